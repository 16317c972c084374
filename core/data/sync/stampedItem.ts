import canonical from 'fast-json-stable-stringify';
import { isLive } from '../../models/fields';
import {
  rulesOf,
  type AnyRecord,
  type RecordType,
  type Version,
} from '../../models/records';
import type { RecordRules } from '../../models/recordTable';
import { byText } from '../lists';
import { NEVER } from './stamps';

/** A value with the time at which it was set. One that was cleared is undefined. */
export type StampedField = { value: unknown; stamp: string };

/** A record or part with every stamp spelled out. Merging, editing and undoing all work on this. */
export type StampedItem = {
  /** What no edit changes: the id, and the date by which it is filed. */
  identity: Record<string, unknown>;
  updatedAt: string;
  deletedAt?: string;
  fields: Map<string, StampedField>;
  parts: Map<string, StampedItem>;
};

/** Where an item keeps its identity, parts and stamps. */
export type Layout = Pick<
  RecordRules,
  'parts' | 'stampFields' | 'tombstoneFields'
> & {
  identity: string[];
};

/** In `fieldStamps`, the stamp of every field that is not listed. */
const OTHERS = '*';

const BOOKKEEPING = ['updatedAt', 'deletedAt', 'fieldStamps', 'replaced'];

/** Whether two values would be stored alike: a field that is undefined counts as absent. */
export function sameContent(a: unknown, b: unknown): boolean {
  // Most values that are alike also list their fields alike, which is far quicker to see.
  return (
    a === b ||
    JSON.stringify(a) === JSON.stringify(b) ||
    canonical(a) === canonical(b)
  );
}

export function layoutOf(type: RecordType): Layout {
  const { shard, parts, stampFields, tombstoneFields } = rulesOf(type);
  return {
    identity: 'name' in shard ? ['id'] : ['id', 'date'],
    parts,
    stampFields,
    tombstoneFields,
  };
}

export function partLayoutOf({ parts }: Layout): Layout {
  return { identity: [parts?.key ?? 'id'] };
}

export function isEditable(
  { identity, parts, stampFields = {} }: Layout,
  name: string,
): boolean {
  return !(
    identity.includes(name) ||
    BOOKKEEPING.includes(name) ||
    name === parts?.field ||
    Object.values(stampFields).includes(name)
  );
}

export function identityOf(
  layout: Layout,
  item: Record<string, unknown>,
): StampedItem['identity'] {
  return Object.fromEntries(layout.identity.map(name => [name, item[name]]));
}

export function partsIn(
  { parts }: Layout,
  item: Record<string, unknown>,
): Version[] {
  const list = parts && item[parts.field];
  return Array.isArray(list) ? (list as Version[]) : [];
}

export function partKey(layout: Layout, part: Record<string, unknown>): string {
  return String(part[layout.parts?.key ?? 'id']);
}

export function tombstoneItem(
  identity: StampedItem['identity'],
  updatedAt: string,
  deletedAt = updatedAt,
): StampedItem {
  return {
    identity,
    updatedAt,
    deletedAt,
    fields: new Map(),
    parts: new Map(),
  };
}

/** The tombstone of a deleted record, or of a patch that deletes. */
export function tombstoneOf(
  layout: Layout,
  source: Record<string, unknown>,
  updatedAt: string,
  deletedAt?: string,
): StampedItem {
  const fields = (layout.tombstoneFields ?? [])
    .filter(name => source[name] !== undefined)
    .map(name => [name, { value: source[name], stamp: updatedAt }] as const);
  return {
    ...tombstoneItem(identityOf(layout, source), updatedAt, deletedAt),
    fields: new Map(fields),
  };
}

export function valuesOf({ fields }: StampedItem): Record<string, unknown> {
  return Object.fromEntries(
    [...fields]
      .filter(([, { value }]) => value !== undefined)
      .map(([name, { value }]) => [name, value]),
  );
}

function readFields(
  layout: Layout,
  item: Version,
  updatedAt: string,
): StampedItem['fields'] {
  const written = (item.fieldStamps ?? {}) as Record<string, string>;
  // Stamps that came along from another version say nothing about this one.
  const stamps = new Map(
    written.updatedAt === updatedAt ? Object.entries(written) : [],
  );
  const carried = Object.keys(item).filter(name => item[name] !== undefined);
  const fields: StampedItem['fields'] = new Map();
  [...carried, ...stamps.keys()]
    .filter(name => name !== OTHERS && isEditable(layout, name))
    .forEach(name => {
      const stamp = stamps.get(name) ?? stamps.get(OTHERS) ?? updatedAt;
      const value = carried.includes(name) ? item[name] : undefined;
      fields.set(name, { value, stamp: stamp < updatedAt ? stamp : updatedAt });
    });
  Object.entries(layout.stampFields ?? {}).forEach(([name, stampField]) => {
    const implied = item[name] ? updatedAt : NEVER;
    fields.set(name, {
      value: item[name],
      stamp: (item[stampField] ?? implied) as string,
    });
  });
  return fields;
}

function readItem(
  layout: Layout,
  item: Version,
  parentUpdatedAt = NEVER,
): StampedItem {
  const updatedAt = (item.updatedAt as string | undefined) ?? parentUpdatedAt;
  const identity = identityOf(layout, item);
  if (!isLive(item))
    return tombstoneOf(
      layout,
      item,
      updatedAt,
      (item as Version).deletedAt as string,
    );
  const parts = partsIn(layout, item).map(
    part =>
      [
        partKey(layout, part),
        readItem(partLayoutOf(layout), part, updatedAt),
      ] as const,
  );
  return {
    identity,
    updatedAt,
    fields: readFields(layout, item, updatedAt),
    parts: new Map(parts),
  };
}

function writeStamps(
  { stampFields = {} }: Layout,
  { fields, updatedAt }: StampedItem,
): object {
  const apart = Object.entries(stampFields).map(([name, stampField]) => [
    stampField,
    fields.get(name)?.stamp,
  ]);
  const rest = [...fields].filter(
    ([name]) => !Object.hasOwn(stampFields, name),
  );
  const [oldest = updatedAt] = rest.map(([, { stamp }]) => stamp).sort();
  const listed = rest
    .filter(([, { value, stamp }]) => stamp !== oldest || value === undefined)
    .map(([name, { stamp }]) => [name, stamp]);
  const implied = oldest === updatedAt && listed.length === 0;
  return {
    ...Object.fromEntries(apart),
    ...(!implied && {
      fieldStamps: {
        updatedAt,
        [OTHERS]: oldest,
        ...Object.fromEntries(listed),
      },
    }),
  };
}

function writeItem(layout: Layout, item: StampedItem): object {
  const { identity, updatedAt, deletedAt } = item;
  if (deletedAt)
    return { ...identity, updatedAt, deletedAt, ...valuesOf(item) };
  const parts = [...item.parts]
    .sort(byText(([key]) => key))
    .map(([, part]) => writeItem(partLayoutOf(layout), part));
  const listsParts =
    layout.parts && (parts.length > 0 || !layout.parts.optional);
  return {
    ...identity,
    updatedAt,
    ...valuesOf(item),
    ...(listsParts && layout.parts && { [layout.parts.field]: parts }),
    ...writeStamps(layout, item),
  };
}

export function toItem(type: RecordType, record: Version): StampedItem {
  return readItem(layoutOf(type), record);
}

/** `replaced` belongs to no one version, so it travels beside the item. */
export function toRecord(
  type: RecordType,
  item: StampedItem,
  replaced: string[] = [],
): AnyRecord {
  return {
    ...writeItem(layoutOf(type), item),
    ...(replaced.length > 0 && { replaced }),
  } as AnyRecord;
}
