import { ACTIONS_OF } from '../../models/reminders';
import { occasionOf } from '../reminders/occasions';
import type { PlannedReminder, ReminderSource } from '../reminders/source';
import { HOUR_MS, instantOf, MINUTE_MS } from '../time/calendar';
import { isMealMarked, type Day, type Routine, type ShownMeal } from './days';
import { MISSED_AFTER_MS } from './pastSchedules';
import { datesOf, templatesOf } from './schedules';

/** A day that has not been started asks again this long after its prompt. */
const ASKS_AGAIN_MINUTES = [30, 90];

/** A reminder that comes late in a meal's life shows this long, though the meal is missed. */
const LEAST_SHOWN_MS = HOUR_MS;

type Phrase =
  | 'comingUp'
  | 'dueNow'
  | 'wasDue'
  | 'snoozeOver'
  | 'startTitle'
  | 'startBody'
  | 'startAgain'
  | 'firstMeal';

/** Words a phrase. Those about a meal name its time. */
export type Say = (phrase: Phrase, mealMs?: number) => string;

function promptTime({ date, schedule }: Day, zone: string): number | undefined {
  return schedule?.firstMealReminder.enabled
    ? instantOf(date, schedule.firstMealReminder.time, zone)
    : undefined;
}

function startPrompts(day: Day, zone: string, say: Say): PlannedReminder[] {
  const firstMs = promptTime(day, zone);
  if (firstMs === undefined || day.waiting.length === 0) return [];
  return [0, ...ASKS_AGAIN_MINUTES].map(minutes => {
    const at = firstMs + minutes * MINUTE_MS;
    const id = `${day.date}/${minutes ? `again-${minutes}` : 'first'}`;
    return {
      id,
      occasion: occasionOf(id, firstMs, zone),
      at,
      title: say('startTitle'),
      body: say(minutes ? 'startAgain' : 'startBody'),
      about: { kind: 'start', date: day.date },
      actions: ACTIONS_OF.start,
      staleAt: at + MISSED_AFTER_MS,
    };
  });
}

function remindersOfMeal(
  day: Day,
  meal: ShownMeal,
  zone: string,
  say: Say,
): PlannedReminder[] {
  if (isMealMarked(meal) || meal.beforeStart) return [];
  const { date, schedule, meals } = day;
  const mealMs = Date.parse(meal.time);
  // By minute, so that two which fall together arrive as one. A snooze ends on any second.
  const planned = new Map<number, PlannedReminder>();
  const plan = (
    id: string,
    at: number,
    phrase: Phrase,
    clockMs?: number,
  ): void => {
    planned.set(Math.floor(at / MINUTE_MS), {
      id,
      occasion:
        clockMs === undefined ? undefined : occasionOf(id, clockMs, zone),
      at,
      title: meal.label,
      body: say(phrase, mealMs),
      about: { kind: 'meal', date, mealId: meal.id },
      actions: ACTIONS_OF.meal,
      staleAt: Math.max(mealMs + MISSED_AFTER_MS, at + LEAST_SHOWN_MS),
    });
  };

  const promptMs = promptTime(day, zone);
  const opensFixedDay =
    schedule?.type !== 'hourly' &&
    meal === meals.find(({ scheduleId }) => scheduleId === schedule?.id);
  if (promptMs !== undefined && opensFixedDay)
    plan(`${date}/first`, promptMs, 'firstMeal', promptMs);
  // Any other meal keeps its moment on a journey.
  const followsClock =
    schedule?.type !== 'hourly' && meal.source === 'template' && !meal.edited;
  const clockMs = followsClock ? mealMs : undefined;
  meal.reminders.forEach(({ direction, minutes }) => {
    const early = direction === 'before';
    plan(
      `${meal.id}/${direction}-${minutes}`,
      mealMs + (early ? -minutes : minutes) * MINUTE_MS,
      early ? 'comingUp' : 'wasDue',
      clockMs,
    );
  });
  if (meal.atTime) plan(`${meal.id}/at`, mealMs, 'dueNow', clockMs);
  if (meal.snoozedUntil)
    plan(`${meal.id}/snooze`, Date.parse(meal.snoozedUntil), 'snoozeOver');
  return [...planned.values()];
}

/** Whether a schedule will remind on some day after those that were worked out. */
function remindsLater(days: Day[], routine: Routine): boolean {
  const lastDate = days.at(-1)?.date ?? '';
  return routine.schedules.some(schedule => {
    const { enabled, type, firstMealReminder } = schedule;
    if (!enabled || (type === 'date' && datesOf(schedule).last <= lastDate))
      return false;
    return templatesOf(schedule, routine.templates).some(
      ({ reminders, atTime }) =>
        firstMealReminder.enabled ||
        (type !== 'hourly' && (reminders.length > 0 || atTime === true)),
    );
  });
}

/** `days` are in order, and reach past both ends of the window. */
export function mealSource(
  days: Day[],
  routine: Routine,
  say: Say,
): ReminderSource {
  return {
    channel: 'meals',
    priority: 0,
    groups: days.flatMap(day => [
      startPrompts(day, routine.zone, say),
      ...day.meals.map(meal => remindersOfMeal(day, meal, routine.zone, say)),
    ]),
    continuesLater: remindsLater(days, routine),
  };
}
