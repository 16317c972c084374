import { dayNumber } from '../time/calendar';
import type { WrittenDate } from './moments';
import type { DateOrder, Questions } from './types';

const ORDERS: DateOrder[] = ['dmy', 'mdy', 'ymd'];

type DatesSeen = {
  count: number;
  first: string;
  last: string;
  previous: string;
  /** How often a date is later than the row above, and how often earlier. */
  rises: number;
  falls: number;
};

/** Fewer steps than this, each of a whole year, may still be a real log. */
const YEARLY_STEPS = 3;

export type OrderEvidence = {
  note: (date: WrittenDate, cell: string) => void;
  /** The order that the dates themselves settle, or the question to ask. */
  verdict: () => DateOrder | NonNullable<Questions['dateOrder']>;
};

/** Gathers what a file's dates show about the order of day, month and year. */
export function createOrderEvidence(): OrderEvidence {
  const spans: Partial<Record<DateOrder, DatesSeen>> = {};
  /** For each set of orders that a date can be read in differently, the first such date. */
  const examples = new Map<
    string,
    { cell: string; date: Exclude<WrittenDate, string> }
  >();
  let total = 0;
  let sixDigits = false;

  const daysIn = (order: DateOrder): number => {
    const span = spans[order];
    return span ? dayNumber(span.last) - dayNumber(span.first) : Infinity;
  };

  const outOfTurn = (order: DateOrder): number =>
    Math.min(spans[order]?.rises ?? 0, spans[order]?.falls ?? 0);

  /** Read this way, a year-first log is shuffled, or has one row a year. */
  function garblesYearFirst(order: DateOrder): boolean {
    const steps = (spans[order]?.rises ?? 0) + (spans[order]?.falls ?? 0);
    return (
      (outOfTurn('ymd') === 0 && outOfTurn(order) > 0) ||
      (steps >= YEARLY_STEPS && daysIn(order) >= steps * 365)
    );
  }

  function possibleOrders(): DateOrder[] {
    const fitsAll = (order: DateOrder): boolean =>
      spans[order]?.count === total;
    const usual = ORDERS.filter(order => order !== 'ymd' && fitsAll(order));
    // Nearly any two-digit year can be read as a day, so year-first is in the running only when it
    // draws the dates much closer together.
    const others = Math.min(daysIn('dmy'), daysIn('mdy'));
    const closer = fitsAll('ymd') && 2 * daysIn('ymd') < others;
    if (closer && usual.length > 0 && usual.every(garblesYearFirst))
      return ['ymd'];
    // Six digits are year-first as often as not.
    const yearFirst =
      closer || (sixDigits && fitsAll('ymd') && daysIn('ymd') <= 2 * others);
    const fitting = yearFirst ? [...usual, 'ymd' as const] : usual;
    return fitting.length > 0 ? fitting : ORDERS.filter(order => spans[order]);
  }

  return {
    note(date, cell) {
      if (typeof date === 'string') return;
      total += 1;
      sixDigits ||= /\d{6}/.test(cell);
      ORDERS.forEach(order => {
        const read = date[order];
        if (!read) return;
        const span = spans[order] ?? {
          count: 0,
          first: read,
          last: read,
          previous: read,
          rises: 0,
          falls: 0,
        };
        span.count += 1;
        if (read < span.first) span.first = read;
        if (read > span.last) span.last = read;
        span.rises += Number(read > span.previous);
        span.falls += Number(read < span.previous);
        span.previous = read;
        spans[order] = span;
      });
      const kind = ORDERS.map(order =>
        date[order] ? ORDERS.findIndex(same => date[same] === date[order]) : '',
      ).join();
      if (!examples.has(kind)) examples.set(kind, { cell: cell.trim(), date });
    },

    verdict() {
      const orders = possibleOrders();
      const telling = [...examples.values()].filter(
        ({ date }) => new Set(orders.map(order => date[order])).size > 1,
      );
      const example =
        telling.find(({ date }) => orders.every(order => date[order])) ??
        telling[0];
      if (!example) return orders[0] ?? 'dmy';
      return {
        example: example.cell,
        readings: orders.map(order => ({ order, date: example.date[order] })),
      };
    },
  };
}
