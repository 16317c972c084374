import LIMITS from '../../models/limits';
import { createFault, type Fault } from '../../models/faults';
import type { MealTemplate, Schedule } from '../../models/meals';
import { weekdayOf } from '../time/calendar';
import type { Draft } from '../sync/edits';
import { byText } from '../lists';
import type { WholeSchedule } from './wholeSchedules';

type Cover = Pick<
  Schedule,
  'type' | 'weekdays' | 'date' | 'lastDate' | 'enabled'
>;

/** The first and last day of a one-time schedule. */
export function datesOf({ date, lastDate }: Cover): {
  first: string;
  last: string;
} {
  const first = date ?? '';
  return { first, last: lastDate && lastDate > first ? lastDate : first };
}

export function covers(schedule: Cover, date: string): boolean {
  if (!schedule.enabled) return false;
  if (schedule.type !== 'date')
    return schedule.weekdays.includes(weekdayOf(date));
  const { first, last } = datesOf(schedule);
  return first <= date && date <= last;
}

/** The seven weekday numbers, from the day on which the person's week starts. */
export function weekFrom(firstWeekday: number): number[] {
  return Array.from({ length: 7 }, (_, index) => (firstWeekday + index) % 7);
}

function strongestFirst(schedules: Schedule[]): Schedule[] {
  return schedules
    .filter(({ enabled }) => enabled)
    .sort(byText(({ updatedAt, id }) => updatedAt + id))
    .reverse();
}

/** A schedule for that very date wins over a repeating one. Among equals the last edited wins. */
export function scheduleOn(
  date: string,
  schedules: Schedule[],
): Schedule | undefined {
  const ranked = strongestFirst(schedules).filter(one => covers(one, date));
  return ranked.find(({ type }) => type === 'date') ?? ranked[0];
}

/** The meals that apply, out of those in order. Edits on two devices can leave more. */
export function templatesOf(
  { id }: Schedule,
  templates: MealTemplate[],
): MealTemplate[] {
  return templates
    .filter(({ scheduleId }) => scheduleId === id)
    .slice(0, LIMITS.mealsPerSchedule);
}

export function surplusesAmong(
  wholes: WholeSchedule[],
): { name: string; meals: number; most: number }[] {
  const most = LIMITS.mealsPerSchedule;
  return wholes
    .filter(({ templates }) => templates.length > most)
    .map(({ schedule, templates }) => ({
      name: schedule.name,
      meals: templates.length,
      most,
    }));
}

/** By weekday, from Sunday. */
const COVERED = [
  'sundayCovered',
  'mondayCovered',
  'tuesdayCovered',
  'wednesdayCovered',
  'thursdayCovered',
  'fridayCovered',
  'saturdayCovered',
] as const;

/** The first day that two schedules both claim, as its fault's key. */
function sharedDay(
  a: Cover,
  b: Cover,
): (typeof COVERED)[number] | 'dateCovered' | undefined {
  if (!a.enabled || !b.enabled) return undefined;
  if (a.type === 'date' || b.type === 'date')
    return a.type === b.type &&
      (covers(a, datesOf(b).first) || covers(b, datesOf(a).first))
      ? 'dateCovered'
      : undefined;
  const weekday = weekFrom(1).find(
    day => a.weekdays.includes(day) && b.weekdays.includes(day),
  );
  return weekday === undefined ? undefined : COVERED[weekday];
}

/** Why a schedule cannot be on beside the others, if it cannot. */
export function overlapFault(
  schedule: Cover,
  others: Schedule[],
): Fault | undefined {
  return others.flatMap(other => {
    const day = sharedDay(schedule, other);
    return day ? createFault(day, { values: { name: other.name } }) : [];
  })[0];
}

export function hasPassed(schedule: Cover, today: string): boolean {
  return (
    schedule.type === 'date' &&
    schedule.date !== null &&
    datesOf(schedule).last < today
  );
}

function isInUse(schedule: Cover | undefined, today: string): boolean {
  return Boolean(schedule?.enabled && !hasPassed(schedule, today));
}

/** The names of each two that overlap. Only edits made on two devices can cause one. */
export function overlapsAmong(
  schedules: Schedule[],
  today: string,
): { winner: string; loser: string }[] {
  const ranked = strongestFirst(schedules).filter(one => isInUse(one, today));
  return ranked.flatMap((winner, place) =>
    ranked
      .slice(place + 1)
      .filter(loser => sharedDay(winner, loser))
      .map(loser => ({ winner: winner.name, loser: loser.name })),
  );
}

/** Whether a change puts one schedule too many in use. Those already in use can always be edited. */
export function passesFreeLimit(
  { before, after }: { before?: Schedule; after: Draft<'schedule'> },
  others: Schedule[],
  today: string,
): boolean {
  return (
    isInUse(after, today) &&
    !isInUse(before, today) &&
    others.filter(other => isInUse(other, today)).length >=
      LIMITS.freeEnabledSchedules
  );
}
