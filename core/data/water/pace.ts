import type { Settings } from '../../models/settings';
import { instantOf, shiftDate } from '../time/calendar';
import type { DayProgress } from './waterGoal';

export type WakingHours = Pick<Settings, 'wakingFrom' | 'wakingUntil'>;

export type Span = { start: number; end: number };

export type Pace = {
  /** What an even pace to the goal has reached. */
  dueMl: number;
  behind: boolean;
};

/** Less than this share of the goal short of the pace is not behind. */
const LEEWAY = 0.05;

/** A date's waking time, in order. Hours that pass midnight give it two spans, since its total starts at midnight. */
export function wakingSpans(
  { wakingFrom, wakingUntil }: WakingHours,
  date: string,
  zone: string,
): Span[] {
  const from = instantOf(date, wakingFrom, zone);
  const until = instantOf(date, wakingUntil, zone);
  const spans =
    wakingFrom <= wakingUntil
      ? [{ start: from, end: until }]
      : [
          { start: instantOf(date, '00:00', zone), end: Math.min(until, from) },
          { start: from, end: instantOf(shiftDate(date, 1), '00:00', zone) },
        ];
  return spans.filter(({ start, end }) => start < end);
}

/** The waking time up to an instant, or all of it. */
export function awakeMs(spans: Span[], until = Infinity): number {
  return spans.reduce(
    (sum, { start, end }) => sum + Math.max(Math.min(end, until) - start, 0),
    0,
  );
}

/** A day's total against an even pace through its waking time. */
export function paceAt(day: DayProgress, spans: Span[], at: number): Pace {
  const passedMs = awakeMs(spans, at);
  const dueMl = passedMs > 0 ? (day.goalMl * passedMs) / awakeMs(spans) : 0;
  return {
    dueMl,
    behind: !day.met && dueMl - day.totalMl > LEEWAY * day.goalMl,
  };
}
