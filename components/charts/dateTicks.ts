import { DAY_MS } from '../../core/data/time/calendar';

export type DateTick = { day: number; names: 'day' | 'month' | 'year' };

const MOST = 6;
const MONTH_DAYS = 30.44;
const MONTH_STEPS = [1, 2, 3, 6, 12, 24, 60, 120, 240, 600];
/** Day 3 is 4 January 1970, a Sunday. */
const A_SUNDAY = 3;

function multiples(from: number, to: number, step: number): number[] {
  const first = Math.ceil(from / step);
  const length = Math.floor(to / step) - first + 1;
  return Array.from({ length }, (_, at) => (first + at) * step);
}

function monthOf(day: number): number {
  const date = new Date(day * DAY_MS);
  return date.getUTCFullYear() * 12 + date.getUTCMonth();
}

/** A few round dates between two day numbers: days, starts of weeks, of months or of years. */
export default function dateTicks(
  from: number,
  to: number,
  firstWeekday: number,
): DateTick[] {
  const dayStep = [1, 2, 7, 14].find(step => (to - from) / step <= MOST - 1);
  if (dayStep) {
    const origin = A_SUNDAY + firstWeekday;
    return multiples(from - origin, to - origin, dayStep).map(day => ({
      day: day + origin,
      names: 'day',
    }));
  }
  const months = (to - from) / MONTH_DAYS;
  const step = MONTH_STEPS.find(size => months / size <= MOST + 0.1) ?? 6000;
  return multiples(monthOf(from - 1) + 1, monthOf(to), step).map(month => ({
    day: new Date(0).setUTCFullYear(0, month) / DAY_MS,
    names: month % 12 === 0 ? 'year' : 'month',
  }));
}
