import { MINUTE_MS } from '../time/calendar';
import { isMealMarked, statusOf, type Day, type ShownMeal } from './days';

export const LATE_FROM_MINUTES = 15;

/** `eaten` has no time, as 1.0.0 kept none. `open` can still come, or lay before its schedule began. */
export type Outcome =
  'onTime' | 'late' | 'eaten' | 'skipped' | 'missed' | 'open';

export type Tally = Record<Outcome, number>;

/** Whole minutes from a meal's time to when it was eaten. */
export function minutesLate({
  status,
  time,
  markedAt,
}: ShownMeal): number | undefined {
  if (status !== 'eaten' || !markedAt) return undefined;
  return Math.floor((Date.parse(markedAt) - Date.parse(time)) / MINUTE_MS);
}

export function outcomeOf(meal: ShownMeal, nowMs: number): Outcome {
  const status = statusOf(meal, nowMs);
  if (status === 'upcoming' || status === 'earlier') return 'open';
  if (status !== 'eaten') return status;
  const late = minutesLate(meal);
  if (late === undefined) return 'eaten';
  return late >= LATE_FROM_MINUTES ? 'late' : 'onTime';
}

/** Each meal of a day by name. Those of an hour-based day that ended unstarted were missed. */
export function outcomesOf(
  day: Day,
  today: string,
  nowMs: number,
): { label: string; outcome: Outcome; meal?: ShownMeal }[] {
  const unstarted: Outcome = day.date < today ? 'missed' : 'open';
  return [
    ...day.meals.map(meal => ({
      label: meal.label,
      outcome: outcomeOf(meal, nowMs),
      meal,
    })),
    ...day.waiting.map(({ label }) => ({ label, outcome: unstarted })),
  ];
}

export function tallyOf(meals: { outcome: Outcome }[]): Tally {
  const tally: Tally = {
    onTime: 0,
    late: 0,
    eaten: 0,
    skipped: 0,
    missed: 0,
    open: 0,
  };
  meals.forEach(({ outcome }) => {
    tally[outcome] += 1;
  });
  return tally;
}

/** The meals of a day that can still come. */
export function restOf({ meals }: Day, nowMs: number): ShownMeal[] {
  return meals.filter(meal => statusOf(meal, nowMs) === 'upcoming');
}

/** After the last meal was eaten late, the meals that could move by as much. */
export function shiftOffer(
  day: Day,
  nowMs: number,
): { after: ShownMeal; minutes: number; meals: ShownMeal[] } | undefined {
  const after = day.meals.findLast(({ status }) => status === 'eaten');
  const minutes = (after && minutesLate(after)) ?? 0;
  if (!after || after.restMoved || minutes < LATE_FROM_MINUTES)
    return undefined;
  const stillToCome = ({ time }: ShownMeal): boolean =>
    time > after.time && Date.parse(time) + minutes * MINUTE_MS > nowMs;
  const meals = day.meals.filter(
    meal => !meal.beforeStart && !isMealMarked(meal) && stillToCome(meal),
  );
  return meals.length > 0 ? { after, minutes, meals } : undefined;
}
