import { shiftDate } from '../../core/data/time/calendar';
import { inSlices } from '../../core/data/lists';
import {
  isShardOf,
  shardsBetween,
  UNDATED_SHARDS,
  type Shards,
} from '../../core/data/sync/shards';
import {
  remindsOfWater,
  USUAL_DAYS,
} from '../../core/data/water/waterReminders';
import type { DatedType } from '../../core/models/records';
import { openStorage } from './storage';
import { shardsWanted, weighInsProgressed } from './slice';
import { selectSettings } from '../settings/selectors';
import type { Command } from '../types';

/** Shards read between two frames. */
export const SHARDS_PER_SLICE = 6;

export function loadShards(names: string[]): Command {
  return async (dispatch, getState) => {
    const { wanted, shards } = getState().records;
    if (names.some(name => !(name in wanted))) dispatch(shardsWanted(names));
    const missing = names.filter(name => !(name in shards));
    if (missing.length > 0) await dispatch(openStorage()).read(missing);
  };
}

/** What Today and the reminders need: no more of the history than the days around today. */
export function loadCurrentDays(): Command {
  return async (dispatch, getState) => {
    const { today } = getState().device;
    await dispatch(
      loadShards([
        ...UNDATED_SHARDS,
        ...shardsBetween('dayPlan', shiftDate(today, -2), shiftDate(today, 3)),
        ...shardsBetween(
          'pastSchedules',
          shiftDate(today, -1),
          shiftDate(today, 1),
        ),
        ...shardsBetween('drinkLog', shiftDate(today, -1), today),
      ]),
    );
    const settings = selectSettings(getState());
    if (remindsOfWater(settings))
      await dispatch(
        loadShards(
          shardsBetween('drinkLog', shiftDate(today, -USUAL_DAYS), today),
        ),
      );
    if (settings.weighInReminder)
      await dispatch(
        loadShards(shardsBetween('weighIn', today, shiftDate(today, 3))),
      );
  };
}

/** The stored shards of one type, or of all, newest first. */
export function listShards(type?: DatedType): Command<Promise<string[]>> {
  return async dispatch =>
    (await dispatch(openStorage()).shardNames())
      .filter(name => !type || isShardOf(type, name))
      .reverse();
}

/**
 * Reads stored shards a few at a time, newest first, without freezing the screen. Only those that
 * a screen wants stay in the store. Without a type it reads them all.
 */
export function scanShards(
  type: DatedType | undefined,
  visit: (shards: Shards) => void = () => undefined,
): Command {
  return async (dispatch, _, { clock }) => {
    const storage = dispatch(openStorage());
    const names = await dispatch(listShards(type));
    for (const slice of inSlices(names, SHARDS_PER_SLICE)) {
      visit(await storage.read(slice));
      await clock.yieldToScreen();
    }
  };
}

export function loadWeighIns(): Command {
  return async (dispatch, getState) => {
    if (getState().records.weighIns === 'loaded') return;
    dispatch(weighInsProgressed('loading'));
    await dispatch(scanShards('weighIn'));
    if (getState().records.weighIns === 'loading')
      dispatch(weighInsProgressed('loaded'));
  };
}
