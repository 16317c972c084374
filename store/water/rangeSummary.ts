import { weakMapMemoize } from '@reduxjs/toolkit';
import type { GoalSettings } from '../../core/data/water/waterGoal';
import {
  summarise,
  type DateRange,
  type RangeSummary,
} from '../../core/data/water/waterHistory';
import type { Entry } from '../../core/models/entries';
import { liveIn } from '../records/liveIn';
import type { RootState } from '../types';
import { selectDrinkShards, selectGoals } from './selectors';

const summariseOnce = weakMapMemoize(
  (goals: GoalSettings, from: string, to: string, ...shards: Entry[][]) =>
    summarise(
      shards.flatMap(entries => liveIn(entries, 'drinkLog')),
      { from, to },
      goals,
    ),
);

/** The drinks of days that are loaded. It stays the same object until they or the goals change. */
export default function selectRangeSummary(
  state: RootState,
  range: DateRange,
): RangeSummary {
  return summariseOnce(
    selectGoals(state),
    range.from,
    range.to,
    ...selectDrinkShards(state, range),
  );
}
