import type { DrinkIcon, DrinkKey, DrinkSize } from '../../models/drinks';
import { faultError } from '../../models/faults';
import { isLive } from '../../models/fields';
import LIMITS from '../../models/limits';
import type { VolumeUnit } from '../../models/settings';
import DEFAULT_SIZES, { STORED_LABELS, type DefaultName } from './defaultSizes';
import { sizeId } from './drinkIds';
import { byText } from '../lists';
import { unlessEmpty, type PartPatch } from '../sync/patch';
import { NEVER } from '../sync/stamps';
import { toShown, toStored } from '../units/units';

type Parts = DrinkIcon['sizes'];

export type SizePatch = PartPatch<DrinkSize>;

export type SizeFields = Pick<DrinkSize, 'id' | 'label' | 'volumeMl'>;

/** A drink, the sizes and tombstones stored for it, and the unit in which its defaults are round. */
export type SizeSource = { drink: DrinkKey; stored: Parts; unit: VolumeUnit };

export function defaultSizes(drink: DrinkKey, unit: VolumeUnit): DrinkSize[] {
  return DEFAULT_SIZES[drink].map((size, slot) => ({
    id: `${drink}-${slot}`,
    updatedAt: NEVER,
    label: STORED_LABELS[size.name],
    volumeMl: toStored(size[unit], unit),
  }));
}

/** Which default name a size still has, whatever its volume. */
export function defaultNameOf(
  drink: DrinkKey,
  { id, label }: Pick<SizeFields, 'id' | 'label'>,
): DefaultName | undefined {
  return DEFAULT_SIZES[drink].find(
    ({ name }, slot) =>
      id === `${drink}-${slot}` && label === STORED_LABELS[name],
  )?.name;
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

/** Undoes every change. Only what differs from the defaults is set. */
export function defaultSizesPatch(source: SizeSource): SizePatch[] {
  const defaults = defaultSizes(source.drink, source.unit);
  return source.stored.flatMap((part): SizePatch[] => {
    if (isLive(part) && isDefault(source.drink, part)) return [];
    const standard = defaults.find(({ id }) => id === part.id);
    if (standard) return [standard];
    return isLive(part) ? [{ id: part.id, deleted: true }] : [];
  });
}

/** Defaults that returned after a merge would vanish again at the next edit, so it restores them. */
function onShownSizes(source: SizeSource, patch: SizePatch): SizePatch[] {
  const isNew = !source.stored.some(({ id }) => id === patch.id);
  if (isNew && source.stored.length >= LIMITS.partsPerRecord) {
    throw faultError('sizesUsedUp');
  }
  return overlaid(source).length > 0
    ? [patch]
    : [...defaultSizesPatch(source), patch];
}

/** Refuses a name and volume that another of the drink's sizes shows. */
export function checkSizeIsNew(
  source: SizeSource,
  { id, label, volumeMl }: Omit<SizeFields, 'id'> & { id?: string },
  translate: (name: DefaultName) => string,
): void {
  const isTwin = (size: SizeFields): boolean => {
    const name = defaultNameOf(source.drink, size);
    return (
      size.id !== id &&
      (name ? translate(name) : size.label).toLowerCase() ===
        label.trim().toLowerCase() &&
      toShown(size.volumeMl, source.unit) === toShown(volumeMl, source.unit)
    );
  };
  if (sizesOf(source).some(isTwin))
    throw faultError('sizeTwice', { field: 'label' });
}

/** The id follows from the size, so that two devices that add it end with one. */
export function idForSize(
  { stored }: SizeSource,
  { label, volumeMl }: Omit<SizeFields, 'id'>,
  newId: () => string,
): string {
  const id = sizeId(label, volumeMl);
  return stored.some(part => part.id === id) ? newId() : id;
}

export function addSizePatch(
  source: SizeSource,
  size: SizeFields,
): SizePatch[] {
  if (sizesOf(source).length >= LIMITS.sizesPerDrink)
    throw faultError('sizesFull', { values: { max: LIMITS.sizesPerDrink } });
  return onShownSizes(source, size);
}

export function editSizePatch(
  source: SizeSource,
  id: string,
  changes: Partial<Omit<SizeFields, 'id'>>,
  newId: () => string,
): SizePatch[] {
  if (!unlessEmpty(changes)) return [];
  const generated = sizesOf(source).find(size => size.id === id);
  if (!generated) throw faultError('sizeGone');
  const { label, volumeMl = generated.volumeMl } = changes;
  // A typed name that reads like the stored default would be translated, so it gets a size of its own.
  if (label && defaultNameOf(source.drink, { id, label })) {
    return [
      ...onShownSizes(source, { id: newId(), label, volumeMl }),
      { id, deleted: true, generated },
    ];
  }
  return onShownSizes(source, { ...changes, id, generated });
}

export function deleteSizePatch(source: SizeSource, id: string): SizePatch[] {
  const sizes = sizesOf(source);
  const generated = sizes.find(size => size.id === id);
  if (!generated) return [];
  if (sizes.length === 1) throw faultError('lastSize');
  return onShownSizes(source, { id, deleted: true, generated });
}
