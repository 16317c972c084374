import type { Entry } from '../../models/entries';
import { createFault } from '../../models/faults';
import {
  RECORD_TYPES,
  rulesOf,
  type DatedType,
  type Version,
} from '../../models/records';
import { dateOfDay, dayNumber } from '../time/calendar';

/** Entries by shard name. A shard is one stored value, read and written whole. */
export type Shards = Record<string, Entry[]>;

/** What it takes to find an entry. One of a dated type needs its date, unless that is its id. */
export type Address = { type: Entry['type']; id: string; date?: string };

/** Devices file a record by its date, so one that moved would count on both days. */
export const KEEPS_ITS_DATE = createFault('keepsItsDate', { field: 'date' });

export const UNDATED_SHARDS = [
  ...new Set(
    RECORD_TYPES.map(type => rulesOf(type).shard).flatMap(shard =>
      'name' in shard ? shard.name : [],
    ),
  ),
  'feedback',
];

/** Dated shards keep a save to the same few kilobytes after ten years as after a month. */
export function shardOf({ type, id, date = id }: Address): string {
  if (type === 'feedback') return type;
  const { shard } = rulesOf(type);
  return 'name' in shard
    ? shard.name
    : `${type}/${date.slice(0, shard.dateLetters)}`;
}

export function addressOf({
  type,
  record,
}: Pick<Entry, 'type' | 'record'>): Address {
  return { type, id: record.id, date: (record as Version).date ?? undefined };
}

export function isShardOf(type: DatedType, shard: string): boolean {
  return shard.startsWith(`${type}/`);
}

/** The shards that hold the days from one date to another, both included. */
export function shardsBetween(
  type: DatedType,
  from: string,
  to: string,
): string[] {
  const names = new Set<string>();
  for (let day = dayNumber(from); day <= dayNumber(to); day += 1) {
    names.add(shardOf({ type, id: dateOfDay(day) }));
  }
  return [...names];
}
