import { useMemo } from 'react';
import { shallowEqual } from 'react-redux';
import type { Day } from '../../core/data/meals/days';
import { shardsBetween } from '../../core/data/sync/shards';
import { datesBetween } from '../../core/data/time/calendar';
import { selectToday } from '../device/selectors';
import { useAppSelector, useDays } from '../hooks';
import { loadShards } from '../records/loading';
import type { Command } from '../types';
import { selectDay } from './selectors';

/** The days from one date to another. An earlier day also needs every change of a schedule since. */
export function loadMealDays(
  from: string,
  to: string,
): Command<Promise<Day[]>> {
  return async (dispatch, getState) => {
    await dispatch(
      loadShards([
        ...shardsBetween('dayPlan', from, to),
        ...shardsBetween('pastSchedules', from, selectToday(getState())),
      ]),
    );
    return datesBetween(from, to).map(date => selectDay(getState(), date));
  };
}

/** The same for a screen, kept current. Undefined until they are loaded. */
export function useMealDays(from: string, to: string): Day[] | undefined {
  const today = useAppSelector(selectToday);
  const hasPlans = useDays('dayPlan', from, to);
  const hasChanges = useDays(
    'pastSchedules',
    from < today ? from : today,
    today,
  );
  const dates = useMemo(() => datesBetween(from, to), [from, to]);
  return useAppSelector(
    state =>
      hasPlans && hasChanges
        ? dates.map(date => selectDay(state, date))
        : undefined,
    shallowEqual,
  );
}
