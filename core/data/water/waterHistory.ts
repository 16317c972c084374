import { DRINK_KEYS, type DrinkKey, type DrinkLog } from '../../models/drinks';
import {
  datesBetween,
  dayNumber,
  shiftDate,
  weekdayOf,
} from '../time/calendar';
import { totalOf, totalsByDate } from './drinkLog';
import {
  goalOn,
  progressOn,
  reaches,
  type DayProgress,
  type GoalSettings,
} from './waterGoal';

export const SPANS = ['week', 'month'] as const;

export type Span = (typeof SPANS)[number];

/** Both ends are included. */
export type DateRange = { from: string; to: string };

export type DrinkShare = { drink: DrinkKey; totalMl: number; percent: number };

export type RangeSummary = {
  /** Every day of the range, also those to come. */
  days: DayProgress[];
  loggedDays: number;
  metDays: number;
  /** Over the days that have a drink: a day with none was more likely unlogged than dry. */
  averageMl: number;
  /** Largest first. */
  shares: DrinkShare[];
};

export type Streaks = { current: number; best: number };

export function monthAround(date: string): DateRange {
  const firstOf = (day: string): string => `${day.slice(0, 7)}-01`;
  const from = firstOf(date);
  return { from, to: shiftDate(firstOf(shiftDate(from, 31)), -1) };
}

/** The calendar week or month that holds a date. */
export function rangeAround(
  date: string,
  span: Span,
  firstWeekday: number,
): DateRange {
  if (span === 'month') return monthAround(date);
  const from = shiftDate(date, -((weekdayOf(date) - firstWeekday + 7) % 7));
  return { from, to: shiftDate(from, 6) };
}

/** The percentages add up to 100: those that rounding down cost most get the points left over. */
function sharesOf(logs: readonly DrinkLog[]): DrinkShare[] {
  const whole = totalOf(logs);
  const shares = DRINK_KEYS.map(drink => {
    const totalMl = totalOf(logs.filter(({ iconId }) => iconId === drink));
    return { drink, totalMl, percent: (100 * totalMl) / whole };
  })
    .filter(({ totalMl }) => totalMl > 0)
    .sort((a, b) => (b.percent % 1) - (a.percent % 1));
  const spare = shares.reduce((left, s) => left - Math.floor(s.percent), 100);
  return shares
    .map((share, rank) => ({
      ...share,
      percent: Math.floor(share.percent) + Number(rank < spare),
    }))
    .sort((a, b) => b.totalMl - a.totalMl);
}

export function summarise(
  logs: readonly DrinkLog[],
  { from, to }: DateRange,
  settings: GoalSettings,
): RangeSummary {
  const within = logs.filter(({ date }) => date >= from && date <= to);
  const totals = totalsByDate(within);
  const days = datesBetween(from, to).map(date =>
    progressOn(settings, date, totals[date] ?? 0),
  );
  const loggedDays = Object.keys(totals).length;
  return {
    days,
    loggedDays,
    metDays: days.filter(({ met }) => met).length,
    averageMl:
      days.reduce((sum, day) => sum + day.totalMl, 0) / Math.max(loggedDays, 1),
    shares: sharesOf(within),
  };
}

/** The day numbers on which the goal was met. */
export function metDaysOf(
  totals: Record<string, number>,
  settings: GoalSettings,
): number[] {
  return Object.entries(totals)
    .filter(([date, totalMl]) => reaches(totalMl, goalOn(settings, date)))
    .map(([date]) => dayNumber(date));
}

/** Runs of days on which the goal was met. Today adds to a run, and breaks none until it is over. */
export function streaksOf(metDays: readonly number[], today: string): Streaks {
  const last = dayNumber(today);
  let [run, best, previous] = [0, 0, -Infinity];
  for (const day of metDays.filter(met => met <= last).sort((a, b) => a - b)) {
    run = day === previous + 1 ? run + 1 : 1;
    best = Math.max(best, run);
    previous = day;
  }
  return { current: previous >= last - 1 ? run : 0, best };
}
