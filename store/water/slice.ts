import {
  createAction,
  weakMapMemoize,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { z } from 'zod';
import {
  distinctServings,
  newestFirst,
  totalsByDate,
} from '../../core/data/water/drinkLog';
import { moveThatMade } from '../../core/data/water/drinkIds';
import { isShardOf } from '../../core/data/sync/shards';
import { sameContent } from '../../core/data/sync/stampedItem';
import { drinkLogSchema } from '../../core/models/drinks';
import type { Entry } from '../../core/models/entries';
import { accountClosed } from '../events';
import { shardsSeen } from '../records/slice';
import { liveIn } from '../records/liveIn';

export const RECENT_SERVINGS = 4;

/** Recent servings come from this many of the newest shards, however long ago those were filled. */
export const RECENT_SHARDS = 3;

/** What stays in memory of a shard of drinks that no screen shows. */
export const summarySchema = z.object({
  totals: z.record(z.string(), z.number()),
  recent: z.array(drinkLogSchema.pick({ iconId: true, volumeMl: true })),
  /** The drinks that came from another day. */
  moved: z.array(drinkLogSchema.pick({ id: true, date: true })).default([]),
});

export type DrinkSummary = z.infer<typeof summarySchema>;

type WaterState = {
  summaries: Record<string, DrinkSummary>;
  /** It reads the stored summaries, and then counts the shards that lack one. */
  scan: 'due' | 'reading' | 'counting' | 'done';
  /** While it counts: this shard and all newer ones have a summary. */
  reached?: string;
  /** An earlier day on the Water tab. The choice lapses with the day on which it was made. */
  picked?: { date: string; on: string };
};

export const drinksScanned = createAction<WaterState['scan']>('water/scanned');
export const scanReached = createAction<string | undefined>(
  'water/scanReached',
);
export const summariesRead = createAction<WaterState['summaries']>(
  'water/summariesRead',
);
export const dayPicked = createAction<WaterState['picked']>('water/dayPicked');

const initialState: WaterState = { summaries: {}, scan: 'due' };

const summaryOf = weakMapMemoize((entries: Entry[]): DrinkSummary => {
  const logs = liveIn(entries, 'drinkLog');
  return {
    totals: totalsByDate(logs),
    recent: distinctServings(newestFirst(logs), RECENT_SERVINGS),
    moved: logs
      .filter(({ id }) => moveThatMade(id))
      .map(({ id, date }) => ({ id, date })),
  };
});

/** Only shards of drinks have one. */
export function summaryOfShard(
  name: string,
  entries: Entry[],
): DrinkSummary | undefined {
  return isShardOf('drinkLog', name) ? summaryOf(entries) : undefined;
}

export default function water(
  state: WaterState | undefined,
  action: UnknownAction,
): WaterState {
  if (!state || accountClosed.match(action)) return initialState;
  if (drinksScanned.match(action)) return { ...state, scan: action.payload };
  if (scanReached.match(action))
    return { ...state, scan: 'counting', reached: action.payload };
  // Those in the state already follow every write, so they are at least as new.
  if (summariesRead.match(action))
    return { ...state, summaries: { ...action.payload, ...state.summaries } };
  if (dayPicked.match(action)) return { ...state, picked: action.payload };
  if (!shardsSeen.match(action)) return state;
  const seen = Object.entries(action.payload).flatMap(([name, entries]) => {
    const summary = summaryOfShard(name, entries);
    return summary && !sameContent(summary, state.summaries[name])
      ? [[name, summary] as const]
      : [];
  });
  return seen.length > 0
    ? {
        ...state,
        summaries: { ...state.summaries, ...Object.fromEntries(seen) },
      }
    : state;
}
