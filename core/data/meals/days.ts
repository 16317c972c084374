import { addMinutes } from 'date-fns/addMinutes';
import { isLive } from '../../models/fields';
import type {
  DayMeal,
  DayPlan,
  MealTemplate,
  Schedule,
} from '../../models/meals';
import { byText } from '../lists';
import { NEVER, toStamp } from '../sync/stamps';
import { instantOf, localDate, shiftDate } from '../time/calendar';
import {
  MISSED_AFTER_MS,
  schedulesOnEarlierDay,
  type History,
  type ScheduleThen,
} from './pastSchedules';
import { scheduleOn, templatesOf } from './schedules';

/** What days are worked out from. Without a history, every day follows the schedules as they stand. */
export type Routine = {
  schedules: Schedule[];
  templates: MealTemplate[];
  zone: string;
  history?: History;
};

export type ShownMeal = DayMeal & {
  /** Where its schedule puts it, whatever move was made. */
  plannedAt?: string;
  /** Its time had passed when its schedule began. It can be marked, but neither reminds nor is missed. */
  beforeStart?: true;
};

/** A day as it stands: its schedule's meals, with what the person did to them laid on top. */
export type Day = {
  date: string;
  schedule?: Schedule;
  /** When an hour-based day was started. */
  startedAt?: string;
  /** Earliest first. */
  meals: ShownMeal[];
  /** The meals of an hour-based day that has not been started. They have no time yet. */
  waiting: MealTemplate[];
};

export function isMealMarked({ status }: DayMeal): boolean {
  return status === 'eaten' || status === 'skipped';
}

export function statusOf(
  meal: ShownMeal,
  nowMs: number,
): DayMeal['status'] | 'earlier' {
  if (isMealMarked(meal)) return meal.status;
  if (meal.beforeStart) return 'earlier';
  return nowMs - Date.parse(meal.time) >= MISSED_AFTER_MS
    ? 'missed'
    : 'upcoming';
}

export function mealIdOf(date: string, templateId: string): string {
  return `${date}.${templateId}`;
}

function scheduleThen(
  date: string,
  { schedules, templates, zone, history }: Routine,
): ScheduleThen | undefined {
  const standing = schedules.map(schedule => ({
    schedule,
    templates: templatesOf(schedule, templates),
    activeFrom: schedule.activeFrom ?? NEVER,
  }));
  const wholes =
    history && date < history.today
      ? schedulesOnEarlierDay(date, standing, history, zone)
      : standing;
  const applies = scheduleOn(
    date,
    wholes.map(({ schedule }) => schedule),
  );
  return wholes.find(({ schedule }) => schedule === applies);
}

export function resolveDay(
  date: string,
  plan: DayPlan | undefined,
  routine: Routine,
): Day {
  const { zone, history } = routine;
  const {
    schedule,
    templates = [],
    activeFrom = NEVER,
    stoppedAt,
  } = scheduleThen(date, routine) ?? {};
  const isEarlier = date < (history?.today ?? '');
  const hourly = schedule?.type === 'hourly';
  const startedAt = (hourly && plan?.startedAt) || undefined;
  const stored = new Map(
    plan?.meals.filter(isLive).map(meal => [meal.id, meal]),
  );

  const timeOf = ({ time, offsetMin }: MealTemplate): string | null => {
    if (!hourly) return time && toStamp(instantOf(date, time, zone));
    return startedAt && offsetMin !== null
      ? addMinutes(startedAt, offsetMin).toISOString()
      : null;
  };
  const planned = templates.flatMap((template): ShownMeal[] => {
    const [id, time] = [mealIdOf(date, template.id), timeOf(template)];
    if (!time) return [];
    const { label, reminders, atTime, scheduleId } = template;
    const { snoozedUntil, note } = stored.get(id) ?? {};
    const meal: DayMeal = {
      id,
      updatedAt: NEVER,
      label,
      time,
      source: 'template',
      scheduleId,
      templateId: template.id,
      status: 'upcoming',
      reminders,
      ...(atTime && { atTime }),
      edited: false,
      snoozedUntil,
      note,
    };
    // A start is the person's own doing, so it counts wherever they put it.
    return [
      !hourly && time < activeFrom ? { ...meal, beforeStart: true } : meal,
    ];
  });
  const kept = [...stored.values()]
    .filter(
      meal =>
        meal.source === 'extra' ||
        isMealMarked(meal) ||
        (meal.edited && schedule && meal.scheduleId === schedule.id),
    )
    .map((meal): ShownMeal => ({
      ...meal,
      plannedAt: planned.find(({ id }) => id === meal.id)?.time,
    }));
  const isKept = (id: string): boolean => kept.some(meal => meal.id === id);
  const cameAbout = (meal: ShownMeal): boolean =>
    meal.source === 'extra' ||
    isMealMarked(meal) ||
    !(isEarlier && (meal.beforeStart ?? (stoppedAt && meal.time > stoppedAt)));

  const waits =
    hourly &&
    !startedAt &&
    !(isEarlier && Date.parse(activeFrom) > instantOf(date, '00:00', zone));
  return {
    date,
    schedule,
    startedAt,
    meals: [...kept, ...planned.filter(({ id }) => !isKept(id))]
      .filter(cameAbout)
      .sort(byText(({ time, id }) => time + id)),
    waiting: waits
      ? templates.filter(({ id }) => !isKept(mealIdOf(date, id)))
      : [],
  };
}

/** The other days with meals for Today: those that fall on its date, and last night's until they would be missed. */
export function daysReachingInto(
  date: string,
  days: Day[],
  zone: string,
  nowMs: number,
): Day[] {
  const isToday = ({ time }: DayMeal): boolean => {
    const on = localDate(Date.parse(time), zone);
    return (
      on === date || (on < date && nowMs - Date.parse(time) < MISSED_AFTER_MS)
    );
  };
  return days
    .filter(day => day.date !== date && day.date <= shiftDate(date, 1))
    .map(day => ({ ...day, waiting: [], meals: day.meals.filter(isToday) }))
    .filter(({ meals }) => meals.length > 0);
}

/** Whether every meal of a day lies so far back that it would be missed. */
export function isLongOver({ meals }: Day, nowMs: number): boolean {
  return meals.every(({ time }) => nowMs - Date.parse(time) >= MISSED_AFTER_MS);
}

export function nextMealOf(
  days: Day[],
  nowMs: number,
): { date: string; meal: ShownMeal } | undefined {
  return days
    .flatMap(({ date, meals }) => meals.map(meal => ({ date, meal })))
    .filter(({ meal }) => statusOf(meal, nowMs) === 'upcoming')
    .sort(byText(({ meal }) => meal.time))[0];
}
