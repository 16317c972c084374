import { weakMapMemoize } from '@reduxjs/toolkit';
import {
  shardOf,
  type Address,
  type Shards,
} from '../../core/data/sync/shards';
import type { Entry } from '../../core/models/entries';
import { isLive } from '../../core/models/fields';
import type { LiveRecord, RecordType } from '../../core/models/records';
import type { RootState } from '../types';

const NO_ENTRIES: Entry[] = [];

export const selectShards = (state: RootState): Shards => state.records.shards;

/** A shard's entries. The array stays the same until that shard changes. */
export function selectShard(state: RootState, name: string): Entry[] {
  return state.records.shards[name] ?? NO_ENTRIES;
}

const findLive = weakMapMemoize((entries: Entry[], type: RecordType) =>
  entries.flatMap(entry =>
    entry.type === type && isLive(entry.record) ? [entry.record] : [],
  ),
);

/** A shard's records of one type, without tombstones. Computed once for each version of the shard. */
export function liveIn<Type extends RecordType>(
  entries: Entry[],
  type: Type,
): LiveRecord<Type>[] {
  return findLive(entries, type) as LiveRecord<Type>[];
}

/** All records of a type that has no date. */
export function selectAll<
  Type extends 'settings' | 'drinkIcon' | 'schedule' | 'mealTemplate',
>(state: RootState, type: Type): LiveRecord<Type>[] {
  return liveIn(selectShard(state, shardOf({ type, id: '' })), type);
}

export function selectRecord<Type extends RecordType>(
  state: RootState,
  address: Address & { type: Type },
): LiveRecord<Type> | undefined {
  return liveIn<Type>(selectShard(state, shardOf(address)), address.type).find(
    ({ id }) => id === address.id,
  );
}
