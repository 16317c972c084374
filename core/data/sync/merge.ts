import canonical from 'fast-json-stable-stringify';
import type { AnyRecord, RecordType } from '../../models/records';
import { replacedIn } from './losses';
import {
  sameContent,
  toItem,
  toRecord,
  type StampedField,
  type StampedItem,
} from './stampedItem';
import { justAfter, laterStamp } from './stamps';

function unite<Value>(
  a: Map<string, Value>,
  b: Map<string, Value>,
  choose: (a: Value, b: Value) => Value,
): Map<string, Value> {
  const united = new Map(a);
  b.forEach((value, key) => {
    const other = a.get(key);
    united.set(key, other ? choose(other, value) : value);
  });
  return united;
}

/** A tie goes by content, alike everywhere. */
function laterField(a: StampedField, b: StampedField): StampedField {
  if (a.stamp !== b.stamp) return a.stamp > b.stamp ? a : b;
  return canonical([a.value]) >= canonical([b.value]) ? a : b;
}

/** A deletion meets the item as a whole, and wins a tie. Otherwise each field and part stands alone. */
export function mergeItems(a: StampedItem, b: StampedItem): StampedItem {
  if (a.deletedAt || b.deletedAt) {
    if (a.updatedAt !== b.updatedAt) return a.updatedAt > b.updatedAt ? a : b;
    if (a.deletedAt !== b.deletedAt)
      return (a.deletedAt ?? '') > (b.deletedAt ?? '') ? a : b;
    return { ...a, fields: unite(a.fields, b.fields, laterField) };
  }
  return {
    identity: a.identity,
    updatedAt: laterStamp(a.updatedAt, b.updatedAt),
    fields: unite(a.fields, b.fields, laterField),
    parts: unite(a.parts, b.parts, mergeItems),
  };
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
  const [a, b] = [toItem(type, standing), toItem(type, incoming)];
  const merged = toRecord(
    type,
    mergeItems(a, b),
    replacedIn(standing, incoming),
  );
  if (sameContent(merged, toRecord(type, a, replacedIn(standing))))
    return standing;
  return sameContent(merged, toRecord(type, b, replacedIn(incoming)))
    ? incoming
    : merged;
}

function itemAfter(
  item: StampedItem,
  earlier: StampedItem | undefined,
): StampedItem {
  if (!earlier || item.deletedAt) return item;
  const parts = new Map(
    [...item.parts].map(([key, part]) => [
      key,
      itemAfter(part, earlier.parts.get(key)),
    ]),
  );
  const differs =
    [...item.fields].some(
      ([name, field]) => !sameContent(field, earlier.fields.get(name)),
    ) ||
    [...parts].some(
      ([key, part]) => part.updatedAt !== earlier.parts.get(key)?.updatedAt,
    );
  const updatedAt = differs
    ? laterStamp(item.updatedAt, justAfter(earlier.updatedAt))
    : item.updatedAt;
  return { ...item, parts, updatedAt };
}

/** A merge that changed a version is a new one, so its `updatedAt` is later. Its fields keep their stamps. */
export function asVersionAfter(
  type: RecordType,
  merged: AnyRecord,
  earlier: AnyRecord,
): AnyRecord {
  return toRecord(
    type,
    itemAfter(toItem(type, merged), toItem(type, earlier)),
    replacedIn(merged),
  );
}
