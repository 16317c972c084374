import type { Settings } from '../../models/settings';
import type { StampedItem } from '../sync/stampedItem';
import { dayNumber, localDate } from '../time/calendar';
import type { ChartPoint } from './weightChart';

/** A weigh-in further than this from the day on which a goal was set is not that day's weight. */
const RECENT_DAYS = 14;

/** The last weigh-in of the two weeks up to `setOn`, or else the first after it, or else the latest. */
export function goalStartOf(
  points: readonly ChartPoint[],
  setOn: string,
): ChartPoint | undefined {
  const day = dayNumber(setOn);
  const before = points.findLast(point => point.day <= day);
  if (before && day - before.day <= RECENT_DAYS) return before;
  return points.find(point => point.day > day) ?? before;
}

/** The day from which the goal counts. Version 1.0.0 stores a weight in place of that day. */
export function goalDayOf(
  { goalSetOn, goalStartKg, timezone }: Settings,
  stored: StampedItem,
  points: readonly ChartPoint[],
): string {
  const stampOf = (name: keyof Settings): string =>
    stored.fields.get(name)?.stamp ?? '';
  if (goalSetOn && stampOf('goalSetOn') >= stampOf('goalStartKg'))
    return goalSetOn;

  const savedOn = localDate(Date.parse(stampOf('goalWeightKg')), timezone);
  // An import renews the stamp, so the weigh-in that was copied is the better witness, unless the log stopped there.
  const at = points.findLastIndex(
    ({ date, weightKg }) => date <= savedOn && weightKg === goalStartKg,
  );
  const [copied, next] = [points[at], points[at + 1]];
  if (copied && next && next.day - copied.day <= RECENT_DAYS)
    return copied.date;
  return savedOn;
}
