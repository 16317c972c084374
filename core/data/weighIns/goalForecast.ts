import { dateOfDay, dayNumber } from '../time/calendar';
import type { ChartPoint, Series } from './weightChart';

export type Forecast =
  /** Show only the months of these dates. */
  | { kind: 'dated'; earliest: string; latest: string; weeklyRateKg: number }
  | { kind: 'early' | 'stale' | 'flat' | 'away' | 'uneven' | 'far' };

/** A pace this old says nothing about today. */
export const STALE_DAYS = 30;
/** A slower pace shows as 0.0 kg a week. */
const FLAT_KG_A_WEEK = 0.05;
const FURTHEST_DAYS = 2 * 365;
const FORTNIGHT = 14;
/** What it takes to judge two fortnights. */
const EVIDENCE = { fewestReadings: 5, mostDays: 70 };
/** The range of dates, as multiples of the present pace. A pace fades more often than it grows. */
const PACE = { slowest: 0.5, fastest: 1.25 };

/** The trend's kg a week in each of the last two fortnights, if there are readings enough. */
function recentPaces(
  points: readonly ChartPoint[],
  last: ChartPoint,
): number[] | undefined {
  const middle = points.findLast(({ day }) => day <= last.day - FORTNIGHT);
  const first = points.findLast(({ day }) => day <= last.day - 2 * FORTNIGHT);
  if (!middle || !first || middle === first) return undefined;
  if (last.day - first.day > EVIDENCE.mostDays) return undefined;
  if (points.length - points.lastIndexOf(first) < EVIDENCE.fewestReadings)
    return undefined;
  const pace = (from: ChartPoint, to: ChartPoint): number =>
    (7 * (to.trendKg - from.trendKg)) / (to.day - from.day);
  return [pace(first, middle), pace(middle, last)];
}

/** When the trend may meet the goal, or why that cannot be said. */
export function forecastOf(
  { points, weeklyRateKg }: Series,
  goalKg: number,
  today: string,
): Forecast {
  const last = points.at(-1);
  if (!last) return { kind: 'early' };
  if (dayNumber(today) - last.day > STALE_DAYS) return { kind: 'stale' };
  if (weeklyRateKg === null) return { kind: 'early' };
  if (Math.abs(weeklyRateKg) < FLAT_KG_A_WEEK) return { kind: 'flat' };
  const days = (7 * (goalKg - last.trendKg)) / weeklyRateKg;
  if (days < 0) return { kind: 'away' };

  const paces = recentPaces(points, last);
  if (!paces) return { kind: 'early' };
  if (paces.some(pace => pace / weeklyRateKg < PACE.slowest))
    return { kind: 'uneven' };
  if (days / PACE.slowest > FURTHEST_DAYS) return { kind: 'far' };

  const dayAt = (pace: number): number => last.day + Math.ceil(days / pace);
  if (dayAt(PACE.slowest) < dayNumber(today)) return { kind: 'stale' };
  return {
    kind: 'dated',
    earliest: dateOfDay(Math.max(dayAt(PACE.fastest), dayNumber(today))),
    latest: dateOfDay(dayAt(PACE.slowest)),
    weeklyRateKg,
  };
}
