import { inSlices } from '../../core/data/lists';
import { openStorage } from '../records/storage';
import { listShards, SHARDS_PER_SLICE } from '../records/loading';
import { selectAccountKey } from '../account/selectors';
import { liveIn } from '../records/liveIn';
import { selectAwaitsHistory } from '../sync/selectors';
import { selectRecentServings } from './selectors';
import type { Command } from '../types';
import {
  summarySchema,
  summariesRead,
  drinksScanned,
  RECENT_SERVINGS,
  RECENT_SHARDS,
  scanReached,
  type DrinkSummary,
} from './slice';

/** Stored summaries read between two frames. */
const SUMMARIES_PER_SLICE = 200;

/** Reads the newest few shards of drinks, unless today's has enough recent servings. */
export function loadRecentDrinks(): Command {
  return async (dispatch, getState) => {
    if (selectRecentServings(getState()).length === RECENT_SERVINGS) return;
    const storage = dispatch(openStorage());
    const unread = (await dispatch(listShards('drinkLog')))
      .slice(0, RECENT_SHARDS)
      .filter(name => !(name in getState().water.summaries));
    if (unread.length > 0) await storage.read(unread);
  };
}

/** Whether a drink was saved before that instant, or may have been without this device having heard. */
export function hasLoggedBefore(instant: number): Command<Promise<boolean>> {
  return async (dispatch, getState, { clock }) => {
    const lastSyncAt = getState().sync.progress?.lastSyncAt;
    if (lastSyncAt && Date.parse(lastSyncAt) < instant) return true;
    if (selectAwaitsHistory(getState())) return true;
    const names = await dispatch(listShards('drinkLog'));
    for (const slice of inSlices(names, SHARDS_PER_SLICE)) {
      const shards = await dispatch(openStorage()).read(slice);
      const logs = liveIn(Object.values(shards).flat(), 'drinkLog');
      if (logs.some(log => Date.parse(log.updatedAt) < instant)) return true;
      if (slice.at(-1) !== names.at(-1)) await clock.yieldToScreen();
    }
    return false;
  };
}

function summariseAll(): Command {
  return async (dispatch, getState, { clock }) => {
    const storage = dispatch(openStorage());
    const account = selectAccountKey(getState());
    const isOpen = (): boolean => selectAccountKey(getState()) === account;
    const names = await dispatch(listShards('drinkLog'));
    const summaries: Record<string, DrinkSummary> = {};
    for (const slice of inSlices(names, SUMMARIES_PER_SLICE)) {
      const stored = await storage.summaries(slice);
      slice.forEach((name, index) => {
        const { data } = summarySchema.safeParse(stored[index]);
        if (data) summaries[name] = data;
      });
    }
    if (!isOpen()) return;
    dispatch(summariesRead(summaries));

    const lacking = names.filter(name => !(name in getState().water.summaries));
    for (const slice of inSlices(lacking, SHARDS_PER_SLICE)) {
      dispatch(scanReached(names[names.indexOf(slice[0] ?? '') - 1]));
      await storage.summarise(slice);
      await clock.yieldToScreen();
      if (!isOpen()) return;
    }
    dispatch(drinksScanned('done'));
  };
}

/** Gets every day's total, for the streaks. A shard of drinks is read only if it lacks its summary. */
export function loadDayTotals(): Command {
  return async (dispatch, getState) => {
    if (getState().water.scan !== 'due') return;
    dispatch(drinksScanned('reading'));
    try {
      await dispatch(summariseAll());
    } catch (error) {
      dispatch(drinksScanned('due'));
      throw error;
    }
  };
}
