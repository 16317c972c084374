import { addMinutes } from 'date-fns/addMinutes';
import { isLive } from '../../models/fields';
import type {
  DayMeal,
  DayPlan,
  MealTemplate,
  Schedule,
} from '../../models/meals';
import { HOUR_MS, instantOf, localDate, shiftDate } from '../time/calendar';
import { byText } from '../lists';
import { scheduleOn, templatesOf } from './schedules';
import { NEVER, toStamp } from '../sync/stamps';

export const MISSED_AFTER_MS = 2 * HOUR_MS;

/** What days are worked out from. */
export type Routine = {
  schedules: Schedule[];
  templates: MealTemplate[];
  zone: string;
};

/** A day as it stands: its schedule's meals, with what the person did to them laid on top. */
export type Day = {
  date: string;
  schedule?: Schedule;
  /** When an hour-based day was started. */
  startedAt?: string;
  /** Earliest first. */
  meals: DayMeal[];
  /** The meals of an hour-based day that has not been started. They have no time yet. */
  waiting: MealTemplate[];
};

export function isMealMarked({ status }: DayMeal): boolean {
  return status === 'eaten' || status === 'skipped';
}

export function statusOf(meal: DayMeal, nowMs: number): DayMeal['status'] {
  if (isMealMarked(meal)) return meal.status;
  return nowMs - Date.parse(meal.time) >= MISSED_AFTER_MS
    ? 'missed'
    : 'upcoming';
}

export function mealIdOf(date: string, templateId: string): string {
  return `${date}.${templateId}`;
}

export function resolveDay(
  date: string,
  plan: DayPlan | undefined,
  { schedules, templates, zone }: Routine,
): Day {
  const schedule = scheduleOn(date, schedules);
  const hourly = schedule?.type === 'hourly';
  const startedAt = (hourly && plan?.startedAt) || undefined;
  const stored = plan?.meals.filter(isLive) ?? [];
  const kept = stored.filter(
    meal =>
      meal.source === 'extra' ||
      isMealMarked(meal) ||
      (meal.edited && schedule && meal.scheduleId === schedule.id),
  );
  const untouched = (schedule ? templatesOf(schedule, templates) : []).filter(
    template => !kept.some(({ id }) => id === mealIdOf(date, template.id)),
  );

  const timeOf = ({ time, offsetMin }: MealTemplate): string | null => {
    if (!hourly) return time && toStamp(instantOf(date, time, zone));
    return startedAt && offsetMin !== null
      ? addMinutes(startedAt, offsetMin).toISOString()
      : null;
  };
  const generated = untouched.flatMap((template): DayMeal[] => {
    const [id, time] = [mealIdOf(date, template.id), timeOf(template)];
    if (!time) return [];
    const { label, reminders, scheduleId } = template;
    return [
      {
        id,
        updatedAt: NEVER,
        label,
        time,
        source: 'template',
        scheduleId,
        templateId: template.id,
        status: 'upcoming',
        reminders,
        edited: false,
        snoozedUntil: stored.find(meal => meal.id === id)?.snoozedUntil,
      },
    ];
  });

  return {
    date,
    schedule,
    startedAt,
    meals: [...kept, ...generated].sort(byText(({ time, id }) => time + id)),
    waiting: hourly && !startedAt ? untouched : [],
  };
}

/** The other days that have meals on this date, with only those meals. */
export function daysReachingInto(
  date: string,
  days: Day[],
  zone: string,
): Day[] {
  return days
    .filter(day => day.date !== date && day.date <= shiftDate(date, 1))
    .map(day => ({
      ...day,
      waiting: [],
      meals: day.meals.filter(
        ({ time }) => localDate(Date.parse(time), zone) === date,
      ),
    }))
    .filter(({ meals }) => meals.length > 0);
}

export function nextMealOf(
  days: Day[],
  nowMs: number,
): { date: string; meal: DayMeal } | undefined {
  return days
    .flatMap(({ date, meals }) => meals.map(meal => ({ date, meal })))
    .filter(({ meal }) => statusOf(meal, nowMs) === 'upcoming')
    .sort(byText(({ meal }) => meal.time))[0];
}

const SMALL_HOURS_END = '06:00';

/**
 * The instant that a clock time means for a meal of `date`. A day can run past midnight, so seen
 * from 23:00, or from a meal that is past midnight already, 00:30 is on the next date.
 */
export function mealInstant(
  time: string,
  { date, nearMs, zone }: { date: string; nearMs: number; zone: string },
): number {
  const sameDate = instantOf(date, time, zone);
  const nextDate = instantOf(shiftDate(date, 1), time, zone);
  const mayRunOver = time < SMALL_HOURS_END || localDate(nearMs, zone) > date;
  return mayRunOver && Math.abs(nextDate - nearMs) < Math.abs(sameDate - nearMs)
    ? nextDate
    : sameDate;
}
