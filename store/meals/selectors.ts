import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { byText } from '../../core/data/lists';
import type { History } from '../../core/data/meals/pastSchedules';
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
import { isShardOf, shardOf } from '../../core/data/sync/shards';
import type { RootState } from '../types';
import { selectNow, selectToday, selectZone } from '../device/selectors';
import {
  selectAll,
  selectRecord,
  selectShard,
  selectShards,
} from '../records/selectors';
import { liveIn } from '../records/liveIn';
import { selectSettings } from '../settings/selectors';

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
  { memoizeOptions: { resultEqualityCheck: shallowEqual } },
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

const selectChangeLists = createSelector(
  [selectShards],
  shards =>
    Object.keys(shards)
      .filter(name => isShardOf('pastSchedules', name))
      .map(name => liveIn(shards[name] ?? [], 'pastSchedules')),
  { memoizeOptions: { resultEqualityCheck: shallowEqual } },
);

export const selectHistory = createSelector(
  [
    selectToday,
    (state: RootState) => selectSettings(state).mealHistoryFrom,
    selectChangeLists,
  ],
  (today, from, lists): History => ({
    today,
    recordedFrom: from ?? today,
    changes: lists.flat().sort(byText(({ date }) => date)),
  }),
);

export const selectRoutine = createSelector(
  [selectWholeSchedules, selectZone, selectHistory],
  (wholes, zone, history): Routine => ({
    schedules: wholes.map(({ schedule }) => schedule),
    templates: wholes.flatMap(({ templates }) => templates),
    zone,
    history,
  }),
);

const resolveOnce = weakMapMemoize(resolveDay);

/** Any day that `useMealDays` or `loadMealDays` has loaded. It stays the same object until it changes. */
export function selectDay(state: RootState, date: string): Day {
  return resolveOnce(
    date,
    selectRecord(state, { type: 'dayPlan', id: date }),
    selectRoutine(state),
  );
}

function selectDayAt(distance: number): (state: RootState) => Day {
  return state => selectDay(state, shiftDate(selectToday(state), distance));
}

export const selectThisDay = selectDayAt(0);

export const selectDays = createSelector(
  DAYS_AROUND.map(selectDayAt),
  (...days) => [...days],
);

/** Days that began on another date and have meals on this one. */
export const selectDaysReachingIn = createSelector(
  [selectToday, selectDays, selectZone, selectNow],
  daysReachingInto,
);
