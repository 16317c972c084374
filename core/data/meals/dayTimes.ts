import { HOUR_MS, instantOf, localDate, shiftDate } from '../time/calendar';

// Which day a typed clock time belongs to. A day runs on past midnight, into the small hours.

const SMALL_HOURS_END = '06:00';

/** An extra meal lies less than this long ago. */
export const OLDEST_EXTRA_MS = HOUR_MS;

export type Now = { now: number; zone: string };

/** An instant, and the day whose plan holds it. */
export type Placed = { date: string; ms: number };

function instantsOn(
  date: string,
  distances: number[],
  time: string,
  zone: string,
): number[] {
  return distances.map(days => instantOf(shiftDate(date, days), time, zone));
}

function nearest(instants: number[], nearMs: number): number {
  return instants.reduce((best, ms) =>
    Math.abs(ms - nearMs) < Math.abs(best - nearMs) ? ms : best,
  );
}

/**
 * A meal's new time. `plannedMs` is where its schedule puts it, so an earlier move has no say. Seen
 * from 23:00, or from a meal that is planned past midnight, 00:30 is on the next date.
 */
export function placeMeal(
  time: string,
  { date, plannedMs, zone }: { date: string; plannedMs: number; zone: string },
): number {
  const mayRunOver =
    time < SMALL_HOURS_END || localDate(plannedMs, zone) > date;
  return nearest(
    instantsOn(date, mayRunOver ? [0, 1] : [0], time, zone),
    plannedMs,
  );
}

/** A new extra meal: within the last hour, later today or in the coming small hours. Else undefined. */
export function placeExtra(
  time: string,
  { now, zone }: Now,
): Placed | undefined {
  const today = localDate(now, zone);
  const [ms] = instantsOn(today, [-1, 0], time, zone).filter(
    instant => instant > now - OLDEST_EXTRA_MS,
  );
  if (ms !== undefined) return { date: localDate(ms, zone), ms };
  const tonight = placeMeal(time, { date: today, plannedMs: now, zone });
  return tonight > now ? { date: today, ms: tonight } : undefined;
}

/** The corrected start of an hour-based day. One made in the small hours may have meant the evening before. */
export function placeStart(
  time: string,
  { date, startedMs, zone }: { date: string; startedMs: number; zone: string },
): Placed {
  const startedOn = localDate(startedMs, zone);
  if (startedOn > date)
    return { date, ms: placeMeal(time, { date, plannedMs: startedMs, zone }) };
  const inSmallHours = startedMs < instantOf(date, SMALL_HOURS_END, zone);
  const eveningBefore = inSmallHours && time >= '18:00';
  const meant = eveningBefore ? shiftDate(date, -1) : date;
  return { date: meant, ms: instantOf(meant, time, zone) };
}

/** When a meal was eaten: the time nearest to the meal's own. Undefined if that has not come yet. */
export function placeMark(
  time: string,
  mealMs: number,
  { now, zone }: Now,
): number | undefined {
  const date = localDate(mealMs, zone);
  const ms = nearest(
    instantsOn(date, time < SMALL_HOURS_END ? [0, 1] : [0], time, zone),
    mealMs,
  );
  const mealInSmallHours = mealMs < instantOf(date, SMALL_HOURS_END, zone);
  const meant = mealInSmallHours
    ? nearest([ms, instantOf(shiftDate(date, -1), time, zone)], mealMs)
    : ms;
  return meant <= now ? meant : undefined;
}
