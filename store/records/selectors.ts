import {
  shardOf,
  type Address,
  type Shards,
} from '../../core/data/sync/shards';
import type { Entry } from '../../core/models/entries';
import type {
  DatedType,
  LiveRecord,
  RecordType,
} from '../../core/models/records';
import type { RootState } from '../types';
import { liveIn } from './liveIn';

const NO_ENTRIES: Entry[] = [];

export const selectShards = (state: RootState): Shards => state.records.shards;

/** A shard's entries. The array stays the same until that shard changes. */
export function selectShard(state: RootState, name: string): Entry[] {
  return state.records.shards[name] ?? NO_ENTRIES;
}

/** All records of a type that has no date. */
export function selectAll<Type extends Exclude<RecordType, DatedType>>(
  state: RootState,
  type: Type,
): LiveRecord<Type>[] {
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
