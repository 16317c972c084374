import { weakMapMemoize } from '@reduxjs/toolkit';
import { readableRecord } from '../../core/data/sync/readable';
import type { Entry } from '../../core/models/entries';
import { isLive } from '../../core/models/fields';
import type { LiveRecord, RecordType } from '../../core/models/records';

const findLive = weakMapMemoize((entries: Entry[], type: RecordType) =>
  entries.flatMap(entry => {
    const record = entry.type === type ? readableRecord(entry) : undefined;
    return isLive(record) ? [record] : [];
  }),
);

/** A shard's records of one type, without tombstones. Computed once for each version of the shard. */
export function liveIn<Type extends RecordType>(
  entries: Entry[],
  type: Type,
): LiveRecord<Type>[] {
  return findLive(entries, type) as LiveRecord<Type>[];
}
