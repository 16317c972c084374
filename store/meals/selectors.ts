import { createSelector } from '@reduxjs/toolkit';
import { shiftDate } from '../../core/data/time/calendar';
import {
  daysReachingInto,
  resolveDay,
  type Day,
  type Routine,
} from '../../core/data/meals/days';
import type { DayPlan } from '../../core/models/meals';
import type { RootState } from '../types';
import { selectToday, selectZone } from '../device/selectors';
import { selectAll, selectRecord } from '../records/selectors';

/** A late start and a reminder before a small-hours meal both reach into the 48 hours from outside. */
const DAYS_AROUND = [-2, -1, 0, 1, 2, 3];

export const selectRoutine = createSelector(
  [
    (state: RootState) => selectAll(state, 'schedule'),
    (state: RootState) => selectAll(state, 'mealTemplate'),
    selectZone,
  ],
  (schedules, templates, zone): Routine => ({ schedules, templates, zone }),
);

function selectDayAt(distance: number): (state: RootState) => Day {
  const selectDate = (state: RootState): string =>
    shiftDate(selectToday(state), distance);
  const selectPlan = (state: RootState): DayPlan | undefined =>
    selectRecord(state, { type: 'dayPlan', id: selectDate(state) });
  return createSelector([selectDate, selectPlan, selectRoutine], resolveDay);
}

export const selectThisDay = selectDayAt(0);

export const selectDays = createSelector(
  DAYS_AROUND.map(selectDayAt),
  (...days) => [...days],
);

/** Days that began on another date and have meals on this one. */
export const selectDaysReachingIn = createSelector(
  [selectToday, selectDays, selectZone],
  daysReachingInto,
);
