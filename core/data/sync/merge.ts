import canonical from 'fast-json-stable-stringify';
import { isLive } from '../../models/fields';
import {
  rulesOf,
  type AnyRecord,
  type RecordType,
  type Version,
} from '../../models/records';
import { byText } from '../lists';
import { NEVER, partsOf } from './stamps';

export function sameContent(a: unknown, b: unknown): boolean {
  return a === b || canonical(a) === canonical(b);
}

/** The later `updatedAt` wins. A tie goes to a deletion, then by content, alike everywhere. */
function later<Item extends { updatedAt: string }>(a: Item, b: Item): Item {
  if (a.updatedAt !== b.updatedAt) return a.updatedAt > b.updatedAt ? a : b;
  if ('deletedAt' in a !== 'deletedAt' in b) return 'deletedAt' in a ? a : b;
  return canonical(a) >= canonical(b) ? a : b;
}

function mergeParts(a: Version[], b: Version[]): Version[] {
  const byId = new Map<string, Version>();
  [...a, ...b].forEach(part => {
    byId.set(part.id, later(byId.get(part.id) ?? part, part));
  });
  return [...byId.values()].sort(byText(part => part.id));
}

/** A field without its stamp was set when its record was last written, or never. */
export function withStampFields(type: RecordType, record: Version): Version {
  const stamps = Object.entries(rulesOf(type).stampFields ?? {}).map(
    ([field, stampField]) => [
      stampField,
      record[stampField] ?? (record[field] ? record.updatedAt : NEVER),
    ],
  );
  return { ...record, ...Object.fromEntries(stamps) };
}

function mergeLive(type: RecordType, first: Version, second: Version): Version {
  const { parts, stampFields = {} } = rulesOf(type);
  const [a, b] = [withStampFields(type, first), withStampFields(type, second)];
  const own = [parts?.field, ...Object.entries(stampFields).flat()];
  const restOf = (side: Version): Version =>
    Object.fromEntries(
      Object.entries(side).filter(([field]) => !own.includes(field)),
    ) as Version;
  const merged = later(restOf(a), restOf(b));
  Object.entries(stampFields).forEach(([field, stampField]) => {
    const { value, updatedAt } = later(
      { value: a[field], updatedAt: a[stampField] as string },
      { value: b[field], updatedAt: b[stampField] as string },
    );
    Object.assign(merged, { [field]: value, [stampField]: updatedAt });
  });
  if (parts)
    merged[parts.field] = mergeParts(partsOf(type, a), partsOf(type, b));
  return merged;
}

/**
 * What stands when two versions of one record meet, on a device or on the server. The order does
 * not matter. It returns `standing` itself when `incoming` adds nothing, and `incoming` itself
 * when that holds everything, so callers can compare by identity.
 */
export function mergeRecords(
  type: RecordType,
  standing: AnyRecord | undefined,
  incoming: AnyRecord,
): AnyRecord {
  if (!standing) return incoming;
  if (!isLive(standing) || !isLive(incoming)) return later(standing, incoming);
  const merged = mergeLive(type, standing, incoming);
  return (
    [standing, incoming].find(side =>
      sameContent(mergeLive(type, side, side), merged),
    ) ?? (merged as AnyRecord)
  );
}
