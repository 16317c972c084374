import { dateRank, UNNAMED_DATE_RANK } from './headers';
import { readMass } from './masses';
import { readMoment, readYearless } from './moments';

/** A number or a date, as opposed to a name. */
export function isValue(cell: string): boolean {
  return (
    /\d/.test(cell) &&
    Boolean(readMass(cell) ?? readMoment(cell) ?? readYearless(cell))
  );
}

/** A date that is plainly one: a short number alone may as well be a count of steps. */
export function isDate(cell: string): boolean {
  if (/^\s*\d{6}\s*$/.test(cell)) return Boolean(readMoment(cell)?.date);
  return (
    /[\d０-９]/.test(cell) &&
    !/^\s*\d{1,7}([.,]\d+)?\s*(st)?\s*$/i.test(cell) &&
    !/\d\s*st\s*\d/i.test(cell) &&
    Boolean(readMoment(cell)?.date ?? readYearless(cell))
  );
}

export function filledCount(cells: readonly string[]): number {
  return cells.filter(cell => cell.trim()).length;
}

/** Two or more names, one of which is for a date. */
export function isHeader(cells: readonly string[]): boolean {
  return (
    !cells.some(isValue) &&
    filledCount(cells) > 1 &&
    cells.some(cell => dateRank(cell) < UNNAMED_DATE_RANK)
  );
}
