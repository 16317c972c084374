import type { DrinkIcon, DrinkKey, DrinkSize } from '../../models/drinks';
import { isLive } from '../../models/fields';
import LIMITS from '../../models/limits';
import type { VolumeUnit } from '../../models/settings';
import DEFAULT_SIZES from './defaultSizes';
import { byText } from '../lists';
import { NEVER } from '../sync/stamps';
import { toStored } from '../units/units';

type Parts = DrinkIcon['sizes'];

export type SizeFields = Pick<DrinkSize, 'id' | 'label' | 'volumeMl'>;

/** A drink, the sizes and tombstones stored for it, and the unit in which its defaults are round. */
export type SizeSource = { drink: DrinkKey; stored: Parts; unit: VolumeUnit };

export const LAST_SIZE = 'A drink needs at least one size.';
export const SIZES_FULL = `A drink has room for ${LIMITS.sizesPerDrink} sizes. Delete one to add another.`;

export function defaultSizes(drink: DrinkKey, unit: VolumeUnit): DrinkSize[] {
  return DEFAULT_SIZES[drink].map((size, slot) => ({
    id: `${drink}-${slot}`,
    updatedAt: NEVER,
    label: size.label,
    volumeMl: toStored(size[unit], unit),
  }));
}

function sameSize(a: SizeFields, b: SizeFields): boolean {
  return a.id === b.id && a.label === b.label && a.volumeMl === b.volumeMl;
}

/** A restored default has to be stored, to beat the edit that it undoes. It still follows the unit. */
function isDefault(drink: DrinkKey, size: SizeFields): boolean {
  return [...defaultSizes(drink, 'ml'), ...defaultSizes(drink, 'oz')].some(
    standard => sameSize(standard, size),
  );
}

function overlaid({ drink, stored, unit }: SizeSource): DrinkSize[] {
  const edits = stored.filter(
    part => !(isLive(part) && isDefault(drink, part)),
  );
  const untouched = defaultSizes(drink, unit).filter(
    ({ id }) => !edits.some(edit => edit.id === id),
  );
  return [...untouched, ...edits.filter(part => isLive(part))];
}

/** A drink's sizes, smallest first. When a merge has left none, the defaults return. */
export function sizesOf(source: SizeSource): DrinkSize[] {
  const sizes = overlaid(source);
  return (sizes.length > 0 ? sizes : defaultSizes(source.drink, source.unit))
    .sort(byText(size => size.id))
    .sort((a, b) => a.volumeMl - b.volumeMl);
}

export function hasOnlyDefaults(source: SizeSource): boolean {
  const sizes = sizesOf(source);
  return (
    sizes.length === DEFAULT_SIZES[source.drink].length &&
    sizes.every(size => isDefault(source.drink, size))
  );
}

function withParts(stored: Parts, parts: Parts): Parts {
  const kept = stored.filter(({ id }) => !parts.some(part => part.id === id));
  if (kept.length + parts.length > LIMITS.partsPerRecord) {
    throw new Error(
      'This drink has had too many sizes to take a new one. Change one that it has.',
    );
  }
  return [...kept, ...parts];
}

const tombstone = (id: string, stamp: string): Parts[number] => ({
  id,
  updatedAt: stamp,
  deletedAt: stamp,
});

/** The stored parts with every change undone. Only what differs from the defaults takes the stamp. */
export function withDefaultSizes(source: SizeSource, stamp: string): Parts {
  const defaults = defaultSizes(source.drink, source.unit);
  return source.stored.map(part => {
    if (isLive(part) && isDefault(source.drink, part)) return part;
    const standard = defaults.find(({ id }) => id === part.id);
    if (standard) return { ...standard, updatedAt: stamp };
    return isLive(part) ? tombstone(part.id, stamp) : part;
  });
}

/** Defaults that returned after a merge would vanish again at the next edit, so it restores them. */
function asShown(source: SizeSource, stamp: string): Parts {
  return overlaid(source).length > 0
    ? source.stored
    : withDefaultSizes(source, stamp);
}

/** The stored parts with a size added or changed, or undefined if it is already so. */
export function withSize(
  source: SizeSource,
  { id, label, volumeMl }: SizeFields,
  stamp: string,
): Parts | undefined {
  const size = { id, label, volumeMl, updatedAt: stamp };
  const sizes = sizesOf(source);
  const before = sizes.find(other => other.id === id);
  if (before && sameSize(before, size)) return undefined;
  if (!before && sizes.length >= LIMITS.sizesPerDrink)
    throw new Error(SIZES_FULL);
  return withParts(asShown(source, stamp), [size]);
}

/** The stored parts with a size deleted, or undefined if it is already gone. */
export function withoutSize(
  source: SizeSource,
  id: string,
  stamp: string,
): Parts | undefined {
  const sizes = sizesOf(source);
  if (!sizes.some(size => size.id === id)) return undefined;
  if (sizes.length === 1) throw new Error(LAST_SIZE);
  return withParts(asShown(source, stamp), [tombstone(id, stamp)]);
}
