import { mealPatch } from '../../core/data/meals/dayEdits';
import { isMealMarked, type ShownMeal } from '../../core/data/meals/days';
import {
  placeExtra,
  placeMark,
  placeMeal,
  placeStart,
} from '../../core/data/meals/dayTimes';
import type { ExtraMeal } from '../../core/data/meals/mealForms';
import { restOf, shiftOffer } from '../../core/data/meals/outcomes';
import { MISSED_AFTER_MS } from '../../core/data/meals/pastSchedules';
import { unlessEmpty } from '../../core/data/sync/patch';
import { toStamp } from '../../core/data/sync/stamps';
import { instantOf, localDate, MINUTE_MS } from '../../core/data/time/calendar';
import { faultError } from '../../core/models/faults';
import type { DayMeal } from '../../core/models/meals';
import { readTime } from '../device/saga';
import type { UndoableCommand } from '../records/commands';
import { selectSettings } from '../settings/selectors';
import { changeDay, changeDays } from './dayChanges';
import { selectDay } from './selectors';

export type MealAddress = { date: string; mealId: string };
type Mark = Exclude<DayMeal['status'], 'missed'>;

function unsnoozed(
  meal: ShownMeal,
  changes: Partial<DayMeal>,
): ReturnType<typeof mealPatch> {
  return mealPatch(meal, {
    ...(meal.snoozedUntil && { snoozedUntil: undefined }),
    ...changes,
  });
}

function changeMeal(
  { date, mealId }: MealAddress,
  change: (meal: ShownMeal) => Partial<DayMeal> | undefined,
): UndoableCommand {
  return changeDay(date, ({ meals }) => {
    const meal = meals.find(({ id }) => id === mealId);
    if (!meal) throw faultError('mealGone');
    const changes = change(meal);
    return changes && { meals: [unsnoozed(meal, changes)] };
  });
}

/** Marking a meal upcoming takes its mark away. One of a day that is over counts as eaten at its own time. */
export function markMeal(address: MealAddress, status: Mark): UndoableCommand {
  return (dispatch, _, { clock }) =>
    dispatch(
      changeMeal(address, meal => {
        if (meal.status === status) return undefined;
        if (status === 'upcoming') return { status, markedAt: undefined };
        const { now, zone, today } = readTime(clock);
        const mealMs = Date.parse(meal.time);
        const dayIsOver =
          localDate(mealMs, zone) < today && now - mealMs >= MISSED_AFTER_MS;
        return {
          status,
          markedAt: (meal.beforeStart ?? dayIsOver) ? meal.time : toStamp(now),
        };
      }),
    );
}

/** Sets what was changed in a meal's form: its time, when it was eaten (both HH:mm), and its note. */
export function editMeal(
  address: MealAddress,
  { time, markedAt, note }: { time?: string; markedAt?: string; note?: string },
): UndoableCommand {
  return (dispatch, _, { clock }) =>
    dispatch(
      changeMeal(address, meal => {
        const { now, zone } = readTime(clock);
        const { date } = address;
        const changes: Partial<DayMeal> = note === undefined ? {} : { note };
        // An extra meal has no planned time, and must not be drawn on into the next day by a slip.
        const plannedMs =
          meal.source === 'extra'
            ? Math.min(Date.parse(meal.time), instantOf(date, '23:59', zone))
            : Date.parse(meal.plannedAt ?? meal.time);
        const movedTo = time
          ? toStamp(placeMeal(time, { date, plannedMs, zone }))
          : meal.time;
        if (movedTo !== meal.time)
          Object.assign(changes, { time: movedTo, edited: true });
        // A forgotten meal has one time, so correcting it must not make it late.
        if (
          changes.time &&
          meal.source === 'extra' &&
          meal.markedAt === meal.time &&
          Date.parse(movedTo) <= now
        )
          changes.markedAt = movedTo;
        if (markedAt && isMealMarked(meal)) {
          const markedMs = placeMark(markedAt, Date.parse(movedTo), {
            now,
            zone,
          });
          if (markedMs === undefined)
            throw faultError('timeNotCome', { field: 'markedAt' });
          changes.markedAt = toStamp(markedMs);
        }
        return unlessEmpty(changes);
      }),
    );
}

export function snoozeMeal(address: MealAddress): UndoableCommand {
  return (dispatch, getState, { clock }) =>
    dispatch(
      changeMeal(address, meal => {
        if (isMealMarked(meal))
          throw faultError(
            meal.status === 'eaten' ? 'alreadyEaten' : 'alreadySkipped',
            { values: { meal: meal.label } },
          );
        const { snoozeMinutes } = selectSettings(getState());
        const backMs = clock.now() + snoozeMinutes * MINUTE_MS;
        return { snoozedUntil: toStamp(backMs) };
      }),
    );
}

/** After a late meal, moves the later ones by as much. A second tap, here or elsewhere, moves nothing more. */
export function shiftRestOfDay(date: string): UndoableCommand {
  return (dispatch, _, { clock }) =>
    dispatch(
      changeDay(date, day => {
        const offer = shiftOffer(day, clock.now());
        if (!offer) return undefined;
        const moved = offer.meals.map(meal =>
          unsnoozed(meal, {
            time: toStamp(Date.parse(meal.time) + offer.minutes * MINUTE_MS),
            edited: true,
          }),
        );
        return {
          meals: [mealPatch(offer.after, { restMoved: true }), ...moved],
        };
      }),
    );
}

export function skipRestOfDay(date: string): UndoableCommand {
  return (dispatch, _, { clock }) =>
    dispatch(
      changeDay(date, day => {
        const markedAt = toStamp(clock.now());
        const meals = restOf(day, clock.now()).map(meal =>
          unsnoozed(meal, { status: 'skipped', markedAt }),
        );
        return meals.length > 0 ? { meals } : undefined;
      }),
    );
}

/** Adds a meal around now, or one that was eaten on an earlier day. */
export function addExtraMeal(
  { label, time, reminders, atTime }: ExtraMeal,
  earlierDay?: string,
): UndoableCommand {
  return async (dispatch, _, { clock, newId }) => {
    const { now, zone } = readTime(clock);
    const placed = earlierDay
      ? { date: earlierDay, ms: instantOf(earlierDay, time, zone) }
      : placeExtra(time, { now, zone });
    if (!placed) throw faultError('timeTooLongAgo', { field: 'time' });
    const at = toStamp(placed.ms);
    const state = earlierDay
      ? { status: 'eaten' as const, markedAt: at, reminders: [] }
      : { status: 'upcoming' as const, reminders, ...(atTime && { atTime }) };
    return dispatch(
      changeDay(placed.date, () => ({
        meals: [
          {
            id: newId(),
            label,
            time: at,
            source: 'extra',
            templateId: null,
            edited: false,
            ...state,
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

export function takeStartBack(date: string): UndoableCommand {
  return changeDay(date, ({ startedAt }) =>
    startedAt ? { startedAt: null } : undefined,
  );
}

/** A start that is corrected to last night becomes yesterday's, if that day still waits for one. */
export function correctStart(date: string, time: string): UndoableCommand {
  return async (dispatch, getState, { clock }) => {
    const { schedule, startedAt: before } = selectDay(getState(), date);
    if (schedule?.type !== 'hourly') throw faultError('notHourly');
    const zone = clock.zone();
    const placed = placeStart(time, {
      date,
      startedMs: before ? Date.parse(before) : instantOf(date, '12:00', zone),
      zone,
    });
    const startedAt = toStamp(placed.ms);
    const meant = selectDay(getState(), placed.date);
    const movesDay =
      placed.date !== date &&
      meant.schedule?.type === 'hourly' &&
      !meant.startedAt;
    return dispatch(
      movesDay
        ? changeDays(
            [placed.date, () => ({ startedAt })],
            [date, () => ({ startedAt: null })],
          )
        : changeDay(date, () => ({ startedAt })),
    );
  };
}
