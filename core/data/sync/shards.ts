import type { Entry } from '../../models/entries';
import { dateOfDay, dayNumber } from '../time/calendar';

/** Entries by shard name. A shard is one stored value, read and written whole. */
export type Shards = Record<string, Entry[]>;

/** What it takes to find an entry. A drink needs its date; a weigh-in's or day plan's is its id. */
export type Address = { type: Entry['type']; id: string; date?: string };

/**
 * How much of the date goes into a shard's name: a month, or ten days of drinks. A save then
 * rewrites the same few kilobytes after ten years as after a month.
 */
const DATE_PREFIX = { weighIn: 7, dayPlan: 7, drinkLog: 9 } as const;

export type DatedType = keyof typeof DATE_PREFIX;

/** The shards that have no date. A schedule shares one with its meals, so they are saved together. */
export const UNDATED_SHARDS = ['settings', 'drinkIcon', 'schedule', 'feedback'];

export function shardOf({ type, id, date = id }: Address): string {
  if (type === 'mealTemplate') return 'schedule';
  return type in DATE_PREFIX
    ? `${type}/${date.slice(0, DATE_PREFIX[type as DatedType])}`
    : type;
}

export function addressOf({
  type,
  record,
}: Pick<Entry, 'type' | 'record'>): Address {
  return {
    type,
    id: record.id,
    date: ('date' in record && record.date) || undefined,
  };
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
