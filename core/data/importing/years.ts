import { dayNumber } from '../time/calendar';
import { dateIn, STAND_IN_YEAR, type DateOrTime } from './moments';
import type { DateOrder, Questions } from './types';

/** A row's month and day as "-MM-DD", its year if written, and the New Years since the first row. */
type Placed = { day: string; year?: number; turn: number };

const YEAR_DAYS = 366;
/** A row this far out of order is a late entry, and not one from the next year. */
const LATE_DAYS = 31;
const YEARS_OFFERED = 20;

const dayOfYear = ({ day }: Placed): number => dayNumber(STAND_IN_YEAR + day);

/** One place for each date that is real in this order. The rows may run oldest or newest first. */
function place(
  moments: readonly DateOrTime[],
  order: DateOrder | undefined,
): Map<DateOrTime, Placed> {
  const places = new Map<DateOrTime, Placed>();
  for (const moment of moments) {
    const date = moment.date && dateIn(moment.date, order);
    if (date) {
      const year = moment.noYear ? undefined : Number(date.slice(0, 4));
      places.set(moment, { day: date.slice(4), year, turn: 0 });
    }
  }
  const rows = [...places.values()];
  const steps = rows.map(
    (row, at) => dayOfYear(row) - dayOfYear(rows[at - 1] ?? row),
  );
  const back = steps.filter(step => step < 0 && step > -YEAR_DAYS / 2).length;
  const direction = back > steps.filter(Boolean).length / 2 ? -1 : 1;
  let turn = 0;
  for (const [at, row] of rows.entries()) {
    const step = (steps[at] ?? 0) * direction;
    if (step < -LATE_DAYS) turn += direction;
    if (step > YEAR_DAYS - LATE_DAYS) turn -= direction;
    row.turn = turn;
  }
  return places;
}

const earliestTurn = (rows: Placed[]): number =>
  rows.reduce((least, { turn }) => Math.min(least, turn), 0);

/** The years in which the log may have begun, latest first. Undefined if a row gives its year. */
export function askYear(
  moments: readonly DateOrTime[],
  order: DateOrder | undefined,
  today: string,
): Questions['year'] {
  if (!moments[0] || moments.some(({ noYear }) => !noYear)) return undefined;
  const rows = [...place(moments, order).values()].sort(
    (a, b) => a.turn - b.turn || dayOfYear(a) - dayOfYear(b),
  );
  const [first, last] = [rows[0], rows.at(-1)];
  // With the order still open, there is no span to show yet.
  if (!first || !last) return [];
  const endYear = Number(today.slice(0, 4)) - Number(last.day > today.slice(4));
  return Array.from({ length: YEARS_OFFERED }, (_, ago) => {
    const year = endYear - ago - (last.turn - first.turn);
    return { year, from: year + first.day, to: endYear - ago + last.day };
  });
}

/** Gives each date without a year the one that follows from the rows around it, or from the answer. */
export function withYears<Moment extends DateOrTime>(
  moments: readonly Moment[],
  order: DateOrder | undefined,
  firstYear: number | undefined,
): readonly Moment[] {
  if (!moments.some(({ noYear }) => noYear)) return moments;
  const places = place(moments, order);
  const rows = [...places.values()];
  const { year = firstYear ?? NaN, turn = earliestTurn(rows) } =
    rows.find(row => row.year) ?? {};
  let base = year - turn;
  return moments.map(moment => {
    const row = places.get(moment);
    if (row?.year) base = row.year - row.turn;
    return row && !row.year
      ? { ...moment, date: base + row.turn + row.day }
      : moment;
  });
}
