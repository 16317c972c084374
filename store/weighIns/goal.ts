import { createSelector } from '@reduxjs/toolkit';
import { toItem } from '../../core/data/sync/stampedItem';
import { goalDayOf } from '../../core/data/weighIns/goalStart';
import type { ChartPoint } from '../../core/data/weighIns/weightChart';
import type { WeightGoal } from '../../core/data/weighIns/weightGoal';
import { selectAll } from '../records/selectors';
import { selectSettings } from '../settings/selectors';
import type { RootState } from '../types';

export const selectWeightGoal = createSelector(
  [
    selectSettings,
    (state: RootState) => selectAll(state, 'settings')[0],
    (_: RootState, points: readonly ChartPoint[]) => points,
  ],
  (settings, stored, points): WeightGoal | undefined => {
    if (!stored || settings.goalWeightKg === null) return undefined;
    return {
      goalKg: settings.goalWeightKg,
      setOn: goalDayOf(settings, toItem('settings', stored), points),
    };
  },
);
