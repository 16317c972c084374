import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { shiftDate } from '../../core/data/time/calendar';
import {
  distinctServings,
  newestFirst,
  totalOf,
} from '../../core/data/water/drinkLog';
import { shardOf, shardsBetween } from '../../core/data/sync/shards';
import type { SizeSource } from '../../core/data/water/sizes';
import {
  goalsAsOf,
  progressOn,
  type GoalSettings,
} from '../../core/data/water/waterGoal';
import {
  metDaysOf,
  streaksOf,
  type DateRange,
  type Streaks,
} from '../../core/data/water/waterHistory';
import type { DrinkKey } from '../../core/models/drinks';
import type { Entry } from '../../core/models/entries';
import type { RootState } from '../types';
import { RECENT_SERVINGS, RECENT_SHARDS, type DrinkSummary } from './slice';
import { selectToday } from '../device/selectors';
import { selectAll, selectShard } from '../records/selectors';
import { liveIn } from '../records/liveIn';
import { selectSettings } from '../settings/selectors';
import { selectAwaitsHistory } from '../sync/selectors';

export const selectWaterEnabled = (state: RootState): boolean =>
  selectSettings(state).waterEnabled;

/** The earlier day that the Water tab shows, if it does not show today. */
export function selectEarlierDay(state: RootState): string | undefined {
  const { picked } = state.water;
  return picked?.on === selectToday(state) ? picked.date : undefined;
}

export const selectGoals = createSelector(
  [selectSettings, selectToday],
  goalsAsOf,
);

/** Of the shards that have a summary. */
export const selectMovedDrinks = createSelector(
  [(state: RootState) => state.water.summaries],
  summaries => Object.values(summaries).flatMap(({ moved }) => moved),
);

const dateGiven = (_: RootState, date: string): string => date;

/** Newest first. */
export const selectDrinksOn = createSelector(
  [
    (state: RootState, date: string) =>
      liveIn(
        selectShard(state, shardOf({ type: 'drinkLog', id: date })),
        'drinkLog',
      ),
    dateGiven,
  ],
  (logs, date) => newestFirst(logs.filter(log => log.date === date)),
);

export const selectProgressOn = createSelector(
  [selectGoals, dateGiven, selectDrinksOn],
  (settings, date, logs) => progressOn(settings, date, totalOf(logs)),
);

/** The shards that cover a range. Compare the result shallowly. */
export function selectDrinkShards(
  state: RootState,
  { from, to }: DateRange,
): Entry[][] {
  return shardsBetween('drinkLog', from, to).map(name =>
    selectShard(state, name),
  );
}

/** A lookup of what each drink's sizes are made from. */
export const selectSizeSources = createSelector(
  [
    (state: RootState) => selectAll(state, 'drinkIcon'),
    (state: RootState) => selectSettings(state).volumeUnit,
  ],
  (icons, unit) =>
    (drink: DrinkKey): SizeSource => ({
      drink,
      unit,
      stored: icons.find(({ id }) => id === drink)?.sizes ?? [],
    }),
);

const servingsIn = weakMapMemoize((...summaries: DrinkSummary[]) =>
  distinctServings(
    summaries.flatMap(({ recent }) => recent),
    RECENT_SERVINGS,
  ),
);

/** The last few drink-and-size pairs, newest first. */
export const selectRecentServings = createSelector(
  [(state: RootState) => state.water.summaries],
  summaries =>
    servingsIn(
      ...Object.keys(summaries)
        .sort()
        .reverse()
        .flatMap(name =>
          summaries[name]?.recent.length ? [summaries[name]] : [],
        )
        .slice(0, RECENT_SHARDS),
    ),
);

const metDaysIn = weakMapMemoize(
  (summary: DrinkSummary, settings: GoalSettings) =>
    metDaysOf(summary.totals, settings),
);

export const selectAwaitsStoredTotals = ({ water }: RootState): boolean =>
  water.scan === 'due' || water.scan === 'reading';

/** Each is undefined until it is known. The scan goes newest first, so the current one comes early. */
export const selectStreaks = createSelector(
  [
    (state: RootState) => state.water,
    selectGoals,
    selectToday,
    selectAwaitsHistory,
  ],
  (
    { summaries, scan, reached },
    settings,
    today,
    awaitsHistory,
  ): Partial<Streaks> => {
    if (awaitsHistory || (scan !== 'done' && !reached)) return {};
    const streaks = streaksOf(
      Object.values(summaries).flatMap(summary => metDaysIn(summary, settings)),
      today,
    );
    if (scan === 'done') return streaks;
    const beforeRun = shiftDate(today, -streaks.current - 1);
    const settled =
      reached && shardOf({ type: 'drinkLog', id: beforeRun }) >= reached;
    return settled ? { current: streaks.current } : {};
  },
);
