import {
  HOUR_MS,
  instantOf,
  localDate,
  MINUTE_MS,
} from '../../core/data/time/calendar';
import { dayEdit, mealPatch } from '../../core/data/meals/dayEdits';
import {
  isMealMarked,
  mealInstant,
  type Day,
} from '../../core/data/meals/days';
import type { ExtraMeal } from '../../core/data/meals/mealForms';
import { SNOOZE_MINUTES } from '../../core/data/reminders/notifications';
import type { Patch } from '../../core/data/sync/patch';
import { toStamp } from '../../core/data/sync/stamps';
import type { DayMeal } from '../../core/models/meals';
import { faultError } from '../../core/models/faults';
import { editUndoably, type UndoableCommand } from '../records/commands';
import { selectRoutine } from './selectors';

type MealAddress = { date: string; mealId: string };
type Mark = Exclude<DayMeal['status'], 'missed'>;

const OLDEST_EXTRA_MS = HOUR_MS;

function changeDay(
  date: string,
  decide: (day: Day) => Patch<'dayPlan'> | undefined,
): UndoableCommand {
  return (dispatch, getState, { clock }) => {
    const routine = { ...selectRoutine(getState()), zone: clock.zone() };
    return dispatch(editUndoably([dayEdit(date, routine, decide)]));
  };
}

function changeMeal(
  { date, mealId }: MealAddress,
  change: (meal: DayMeal) => Partial<DayMeal> | undefined,
): UndoableCommand {
  return changeDay(date, ({ meals }) => {
    const meal = meals.find(({ id }) => id === mealId);
    if (!meal) throw faultError('mealGone');
    const fields = change(meal);
    const unsnoozed = meal.snoozedUntil && { snoozedUntil: undefined };
    return fields && { meals: [mealPatch(meal, { ...unsnoozed, ...fields })] };
  });
}

/** Marking a meal upcoming takes its mark away. */
export function markMeal(address: MealAddress, status: Mark): UndoableCommand {
  return changeMeal(address, meal =>
    meal.status === status ? undefined : { status },
  );
}

export function moveMeal(address: MealAddress, time: string): UndoableCommand {
  return (dispatch, _, { clock }) =>
    dispatch(
      changeMeal(address, meal => {
        const nearMs = Date.parse(meal.time);
        const place = { date: address.date, nearMs, zone: clock.zone() };
        const movedMs = mealInstant(time, place);
        return movedMs === nearMs
          ? undefined
          : { time: toStamp(movedMs), edited: true };
      }),
    );
}

export function snoozeMeal(address: MealAddress): UndoableCommand {
  return (dispatch, _, { clock }) =>
    dispatch(
      changeMeal(address, meal => {
        if (isMealMarked(meal))
          throw faultError(
            meal.status === 'eaten' ? 'alreadyEaten' : 'alreadySkipped',
            { values: { meal: meal.label } },
          );
        const backMs = clock.now() + SNOOZE_MINUTES * MINUTE_MS;
        return { snoozedUntil: toStamp(backMs) };
      }),
    );
}

export function addExtraMeal({
  label,
  time,
  reminders,
}: ExtraMeal): UndoableCommand {
  return async (dispatch, _, { clock, newId }) => {
    const [nearMs, zone] = [clock.now(), clock.zone()];
    const date = localDate(nearMs, zone);
    const atMs = mealInstant(time, { date, nearMs, zone });
    if (atMs <= nearMs - OLDEST_EXTRA_MS)
      throw faultError('timeTooLongAgo', { field: 'time' });
    return dispatch(
      changeDay(date, () => ({
        meals: [
          {
            id: newId(),
            label,
            time: toStamp(atMs),
            source: 'extra',
            templateId: null,
            status: 'upcoming',
            reminders,
            edited: false,
          },
        ],
      })),
    );
  };
}

export function deleteExtraMeal({
  date,
  mealId,
}: MealAddress): UndoableCommand {
  return changeDay(date, () => ({ meals: [{ id: mealId, deleted: true }] }));
}

/** Starts an hour-based day at this minute. A day that has started keeps its start. */
export function startDay(date?: string): UndoableCommand {
  return (dispatch, _, { clock }) => {
    const now = clock.now();
    return dispatch(
      changeDay(date ?? localDate(now, clock.zone()), day => {
        if (day.schedule?.type !== 'hourly') throw faultError('notHourly');
        return day.startedAt
          ? undefined
          : { startedAt: toStamp(now - (now % MINUTE_MS)) };
      }),
    );
  };
}

export function correctStart(date: string, time: string): UndoableCommand {
  return (dispatch, _, { clock }) =>
    dispatch(
      changeDay(date, ({ schedule, startedAt }) => {
        if (schedule?.type !== 'hourly') throw faultError('notHourly');
        const zone = clock.zone();
        // A start that was made after midnight is corrected there.
        const nearMs = Date.parse(startedAt ?? '');
        const ranOver = startedAt && localDate(nearMs, zone) > date;
        return {
          startedAt: toStamp(
            ranOver
              ? mealInstant(time, { date, nearMs, zone })
              : instantOf(date, time, zone),
          ),
        };
      }),
    );
}
