import { shiftDate } from '../time/calendar';
import type { DateRange } from '../water/waterHistory';
import type { ChartPoint } from '../weighIns/weightChart';

export type TrendChange = { first: ChartPoint; last: ChartPoint };

/** Far enough for someone who weighs once a week. */
const DAYS_BEFORE = 7;

/**
 * The two weigh-ins between which a period's trend is read. It starts from the last one before
 * the period where that is recent, so that the changes of successive periods add up.
 */
export function trendChangeIn(
  points: readonly ChartPoint[],
  { from, to }: DateRange,
): TrendChange | undefined {
  const last = points.findLast(({ date }) => date <= to);
  if (!last || last.date < from) return undefined;
  const beforeAt = points.findLastIndex(({ date }) => date < from);
  const earliest = shiftDate(from, -DAYS_BEFORE);
  const first = [points[beforeAt], points[beforeAt + 1]].find(
    point => point && point.date >= earliest,
  );
  return first && first !== last ? { first, last } : undefined;
}
