import type { Tombstone } from '../../models/fields';
import type { LiveRecord, PartsField, RecordType } from '../../models/records';
import type RECORD_TABLE from '../../models/recordTable';
import {
  identityOf,
  isEditable,
  partKey,
  partLayoutOf,
  partsIn,
  sameContent,
  tombstoneOf,
  type Layout,
  type StampedItem,
} from './stampedItem';
import { justAfter, NEVER } from './stamps';

type Fields<Item> = Partial<
  Omit<Item, 'updatedAt' | 'fieldStamps' | 'replaced'>
>;

type FieldPatch<Item> = Fields<Item> & {
  /** What the app shows without anyone having chosen it, such as a default. It beats no edit. */
  generated?: Fields<Item>;
};

/** A part's id with the fields to set in it. */
export type PartPatch<Part> = FieldPatch<Part> & { deleted?: true };

type TombstoneField<Type extends RecordType> =
  (typeof RECORD_TABLE)[Type] extends {
    tombstoneFields: readonly (infer Field extends string)[];
  }
    ? Field
    : never;

/** The fields that an edit sets, and no others. Undefined clears one. Its list of parts has those that change. */
export type Patch<Type extends RecordType> = FieldPatch<
  Omit<LiveRecord<Type>, PartsField<Type>>
> & {
  [Field in PartsField<Type> & keyof LiveRecord<Type>]?: NonNullable<
    LiveRecord<Type>[Field]
  > extends (infer Part)[]
    ? PartPatch<Exclude<Part, Tombstone>>[]
    : never;
} & {
  /** Writes a tombstone, even over one, with the `tombstoneFields` that the patch has. */
  deleted?: true;
} & Partial<Record<TombstoneField<Type>, string>>;

export type AnyPatch = Record<string, unknown>;

/** What was changed in a form. The rest may have changed on another device meanwhile. */
export function changedFields<Values extends object>(
  before: Partial<Values> | undefined,
  after: Values,
): Partial<Values> {
  return Object.fromEntries(
    Object.entries(after).filter(
      ([key, value]) => !sameContent(before?.[key as keyof Values], value),
    ),
  ) as Partial<Values>;
}

/** The patch, or undefined if it sets nothing. */
export function unlessEmpty<Changes extends object>(
  changes: Changes,
): Changes | undefined {
  return Object.keys(changes).length > 0 ? changes : undefined;
}

function blankItem(identity: StampedItem['identity']): StampedItem {
  return { identity, updatedAt: NEVER, fields: new Map(), parts: new Map() };
}

const isGroup = (value: unknown): value is object =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

/** The item as the app showed it before the edit: what is stored, and what the patch says was generated. */
export function withGenerated(
  layout: Layout,
  stored: StampedItem | undefined,
  patch: AnyPatch,
): StampedItem | undefined {
  if (stored?.deletedAt || !(stored ?? patch.generated)) return stored;
  const item = stored ?? blankItem(identityOf(layout, patch));
  const [fields, parts] = [new Map(item.fields), new Map(item.parts)];
  Object.entries(patch.generated ?? {}).forEach(([name, value]) => {
    const before = fields.get(name);
    if (isEditable(layout, name) && !sameContent(before?.value, value))
      fields.set(name, {
        value,
        stamp: before ? justAfter(before.stamp) : NEVER,
      });
  });
  partsIn(layout, patch).forEach(partPatch => {
    const key = partKey(layout, partPatch);
    const part = withGenerated(partLayoutOf(layout), parts.get(key), partPatch);
    if (part) parts.set(key, part);
  });
  return { ...item, fields, parts };
}

/** Stamps the fields that the patch sets, and leaves every other as it is, known to this release or not. */
export function applyPatch(
  layout: Layout,
  stored: StampedItem | undefined,
  patch: AnyPatch,
  stamp: string,
): StampedItem {
  const identity = identityOf(layout, patch);
  if (patch.deleted) return tombstoneOf(layout, patch, stamp);
  const item =
    withGenerated(layout, stored?.deletedAt ? undefined : stored, patch) ??
    blankItem(identity);
  const [fields, parts] = [new Map(item.fields), new Map(item.parts)];
  Object.entries(patch).forEach(([name, given]) => {
    const before = fields.get(name)?.value;
    const value =
      isGroup(before) && isGroup(given) ? { ...before, ...given } : given;
    if (name !== 'generated' && isEditable(layout, name))
      fields.set(name, { value, stamp });
  });
  partsIn(layout, patch).forEach(partPatch => {
    const key = partKey(layout, partPatch);
    parts.set(
      key,
      applyPatch(partLayoutOf(layout), parts.get(key), partPatch, stamp),
    );
  });
  return { identity, updatedAt: stamp, fields, parts };
}
