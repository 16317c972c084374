import { weakMapMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { readableRecord } from '../../core/data/sync/readable';
import type { Entry } from '../../core/models/entries';
import { isLive } from '../../core/models/fields';
import type { LiveRecord, RecordType } from '../../core/models/records';

const NONE: object[] = [];

/** The latest list that began with each record. */
const lists = new WeakMap<object, object[]>();

function sameListAsBefore(records: object[]): object[] {
  const [first] = records;
  if (!first) return NONE;
  const before = lists.get(first);
  if (before && shallowEqual(before, records)) return before;
  lists.set(first, records);
  return records;
}

const findLive = weakMapMemoize((entries: Entry[], type: RecordType) =>
  sameListAsBefore(
    entries.flatMap(entry => {
      const record = entry.type === type ? readableRecord(entry) : undefined;
      return isLive(record) ? [record] : [];
    }),
  ),
);

/** A shard's records of one type, without tombstones. The list stays the same until they change, whatever becomes of their flags. */
export function liveIn<Type extends RecordType>(
  entries: Entry[],
  type: Type,
): LiveRecord<Type>[] {
  return findLive(entries, type) as LiveRecord<Type>[];
}
