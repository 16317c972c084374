import { isLive } from '../../models/fields';
import type {
  MealTemplate,
  PastSchedules,
  Schedule,
  ScheduleAsItWas,
} from '../../models/meals';
import type { Edit } from '../sync/edits';
import { laterStamp, NEVER, toStamp } from '../sync/stamps';
import { HOUR_MS, instantOf, localDate } from '../time/calendar';
import type { WholeSchedule } from './wholeSchedules';

export const MISSED_AFTER_MS = 2 * HOUR_MS;

/** What earlier days are worked out from, beside the schedules as they stand. */
export type History = {
  today: string;
  /** The first day on which a release that keeps earlier schedules was in use. */
  recordedFrom: string;
  /** Oldest first. It must have every one that is dated after the day in question. */
  changes: PastSchedules[];
};

/** A schedule as it was on some day. Its meals after `stoppedAt` did not come. */
export type ScheduleThen = WholeSchedule & {
  activeFrom: string;
  stoppedAt?: string;
};

/**
 * From when a schedule is known to have been as it is. One that does not say was made by another
 * client, and only the last evening before `recordedFrom` still had meals open.
 */
export function activeFromOf(
  { activeFrom, updatedAt }: Schedule,
  recordedFrom: string,
  zone: string,
): string {
  const startOf = (date: string): number => instantOf(date, '00:00', zone);
  return (
    activeFrom ??
    laterStamp(
      toStamp(startOf(recordedFrom) - MISSED_AFTER_MS),
      toStamp(startOf(localDate(Date.parse(updatedAt), zone))),
    )
  );
}

export function wholeAsItWas(
  id: string,
  { changedAt, meals, ...fields }: ScheduleAsItWas,
): ScheduleThen {
  const schedule: Schedule = {
    ...fields,
    id,
    updatedAt: changedAt,
    firstMealReminder: { enabled: false, time: '00:00' },
  };
  const templates = meals.map((meal, order): MealTemplate => ({
    ...meal,
    updatedAt: NEVER,
    scheduleId: id,
    order,
  }));
  return { schedule, templates, activeFrom: fields.activeFrom };
}

/** The schedules as they were when an earlier day ended: each as the first change after it found it. */
export function schedulesOnEarlierDay(
  date: string,
  standing: WholeSchedule[],
  { recordedFrom, changes }: History,
  zone: string,
): ScheduleThen[] {
  const byId = new Map<string, ScheduleThen>(
    standing.map(whole => [
      whole.schedule.id,
      {
        ...whole,
        activeFrom: activeFromOf(whole.schedule, recordedFrom, zone),
      },
    ]),
  );
  changes
    .filter(change => change.date > date)
    .reverse()
    .flatMap(({ schedules }) => schedules.filter(isLive))
    .forEach(({ id, was, stoppedAt }) =>
      byId.set(id, { ...wholeAsItWas(id, was), stoppedAt }),
    );
  return [...byId.values()].filter(
    ({ activeFrom }) => localDate(Date.parse(activeFrom), zone) <= date,
  );
}

/** Keeps a schedule as the day's first change finds it. `stops` says that the change ends its meals. */
export function keepAsItWas(
  { schedule, templates }: WholeSchedule,
  {
    today,
    activeFrom,
    stops,
  }: { today: string; activeFrom: string; stops: boolean },
): Edit {
  const { id, name, type, weekdays, date, lastDate, enabled, updatedAt } =
    schedule;
  const meals = templates.map(
    ({ id: mealId, label, time, offsetMin, reminders, atTime }) => ({
      id: mealId,
      label,
      time,
      offsetMin,
      reminders,
      ...(atTime && { atTime }),
    }),
  );
  const was = {
    name,
    type,
    weekdays,
    date,
    lastDate,
    enabled,
    activeFrom,
    changedAt: updatedAt,
    meals,
  };
  return {
    type: 'pastSchedules',
    id: today,
    change: (current, stamp) => {
      const kept = current?.schedules
        .filter(isLive)
        .find(part => part.id === id);
      if (kept && Boolean(kept.stoppedAt) === stops) return undefined;
      const stoppedAt = stops ? stamp : undefined;
      return {
        generated: {},
        schedules: [
          {
            id,
            generated: kept ? {} : { was },
            ...((stops || kept) && { stoppedAt }),
          },
        ],
      };
    },
  };
}
