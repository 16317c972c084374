import LIMITS from '../../models/limits';
import type { MealTemplate, Schedule } from '../../models/meals';
import { byText } from '../lists';
import { localTime, MINUTE_MS } from '../time/calendar';

export const FIRST_MEAL_TIME = '08:00';
export const MEAL_GAP_MINUTES = 180;

/** Of a clock's day and of an hour-based one alike. */
const LAST_MINUTE = LIMITS.offsetMinutes.max;

export function minuteOfDay(time: string): number {
  return Date.parse(`1970-01-01T${time}Z`) / MINUTE_MS;
}

export function clockTimeAt(minute: number): string {
  return localTime(minute * MINUTE_MS, 'UTC');
}

/** A meal with its offset, or with its clock time as a minute of the day. */
type Placed = { meal: MealTemplate; minute: number };

const earliestFirst = (a: Placed, b: Placed): number => a.minute - b.minute;

function byOffset(meals: MealTemplate[]): Placed[] {
  return meals
    .flatMap(meal =>
      meal.offsetMin === null ? [] : { meal, minute: meal.offsetMin },
    )
    .sort(earliestFirst);
}

function byClock(meals: MealTemplate[]): Placed[] {
  return meals
    .flatMap(meal =>
      meal.time === null ? [] : { meal, minute: minuteOfDay(meal.time) },
    )
    .sort(earliestFirst);
}

function startingAt(start: number, placed: Placed[]): Placed[] {
  const shift = start - (placed[0]?.minute ?? 0);
  return placed.map(({ meal, minute }) => ({ meal, minute: minute + shift }));
}

/** The usual gap from a neighbour, or halfway where two are close. */
function minuteBetween(previous?: number, next?: number): number | undefined {
  if (previous === undefined) return next && next - MEAL_GAP_MINUTES;
  const halfway = Math.floor((previous + (next ?? Infinity)) / 2);
  return Math.min(previous + MEAL_GAP_MINUTES, halfway);
}

/** Moves meals by as few minutes as give each its own, within the day. */
function spreadOut(placed: Placed[]): Placed[] {
  let previous = -1;
  return placed.map(({ meal, minute }, index) => {
    const latest = LAST_MINUTE - (placed.length - 1 - index);
    previous = Math.min(Math.max(minute, previous + 1), latest);
    return { meal, minute: previous };
  });
}

/**
 * Meals in order, each with a time or an offset of its own, as the type needs. One that was saved
 * for another type goes where it stood in the list. The result is the same on every device.
 */
export function placeMeals(
  type: Schedule['type'],
  stored: MealTemplate[],
): MealTemplate[] {
  const hourly = type === 'hourly';
  const meals = [...stored].sort(byText(({ id }) => id));
  const start = hourly ? 0 : minuteOfDay(FIRST_MEAL_TIME);
  const [own, other] = hourly
    ? [byOffset(meals), byClock(meals)]
    : [byClock(meals), byOffset(meals)];
  const placed = own.length > 0 ? own : startingAt(start, other);
  meals
    .filter(meal => !placed.some(one => one.meal === meal))
    .sort((a, b) => a.order - b.order)
    .forEach(meal => {
      const index = Math.min(meal.order, placed.length);
      const minute =
        minuteBetween(placed[index - 1]?.minute, placed[index]?.minute) ??
        start;
      placed.splice(index, 0, { meal, minute });
    });
  if (hourly && placed[0]) placed[0].minute = 0;
  return spreadOut(placed).map(({ meal, minute }, order) => ({
    ...meal,
    order,
    time: hourly ? null : clockTimeAt(minute),
    offsetMin: hourly ? minute : null,
  }));
}
