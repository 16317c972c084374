import { createSelector } from '@reduxjs/toolkit';
import { shiftDate } from '../../core/data/time/calendar';
import {
  daysReachingInto,
  resolveDay,
  type Day,
  type Routine,
} from '../../core/data/meals/days';
import {
  emptiedSchedules,
  wholeSchedules,
  type StoredMeal,
  type WholeSchedule,
} from '../../core/data/meals/wholeSchedules';
import { readableRecord } from '../../core/data/sync/readable';
import { shardOf } from '../../core/data/sync/shards';
import type { DayPlan } from '../../core/models/meals';
import type { RootState } from '../types';
import { selectToday, selectZone } from '../device/selectors';
import { selectAll, selectRecord, selectShard } from '../records/selectors';

/** A late start and a reminder before a small-hours meal both reach into the 48 hours from outside. */
const DAYS_AROUND = [-2, -1, 0, 1, 2, 3];

/** Every schedule's meals as they are stored, deleted ones included. */
export const selectStoredMeals = createSelector(
  [
    (state: RootState) =>
      selectShard(state, shardOf({ type: 'mealTemplate', id: '' })),
  ],
  entries =>
    entries.flatMap(entry =>
      entry.type === 'mealTemplate' ? (readableRecord(entry) ?? []) : [],
    ) as StoredMeal[],
);

export const selectWholeSchedules = createSelector(
  [(state: RootState) => selectAll(state, 'schedule'), selectStoredMeals],
  wholeSchedules,
);

export function selectWholeSchedule(
  state: RootState,
  id: string | undefined,
): WholeSchedule | undefined {
  return selectWholeSchedules(state).find(({ schedule }) => schedule.id === id);
}

export const selectEmptiedSchedules = createSelector(
  [(state: RootState) => selectAll(state, 'schedule'), selectStoredMeals],
  (schedules, meals): WholeSchedule[] =>
    emptiedSchedules(schedules, meals).map(schedule => ({
      schedule,
      templates: [],
    })),
);

/** One that has no meals left does not apply, but can be given some or be deleted. */
export function selectEditableSchedule(
  state: RootState,
  id: string | undefined,
): WholeSchedule | undefined {
  return (
    selectWholeSchedule(state, id) ??
    selectEmptiedSchedules(state).find(({ schedule }) => schedule.id === id)
  );
}

export const selectRoutine = createSelector(
  [selectWholeSchedules, selectZone],
  (wholes, zone): Routine => ({
    schedules: wholes.map(({ schedule }) => schedule),
    templates: wholes.flatMap(({ templates }) => templates),
    zone,
  }),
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
