import { isDate } from './cells';
import { readMass } from './masses';

export type SpacedCells = { date: string; weight: string; rest: string };

const MOST_DATE_WORDS = 7;
/** As in "12 st 9 lb". */
const MOST_WEIGHT_WORDS = 4;

/** Splits a date, a weight and perhaps a note that were typed into one cell with spaces between. */
export function splitSpaced(cell: string): SpacedCells | undefined {
  const words = cell.trim().split(/\s+/);
  const text = (from: number, to?: number): string =>
    words.slice(from, to).join(' ');
  for (let at = Math.min(MOST_DATE_WORDS, words.length - 1); at > 0; at -= 1) {
    const last = isDate(text(0, at)) ? at + MOST_WEIGHT_WORDS : at;
    for (let end = last; end > at; end -= 1) {
      // With a second number, nothing says which is the weight.
      if (readMass(text(at, end)) && !readMass(text(end, end + 1)))
        return { date: text(0, at), weight: text(at, end), rest: text(end) };
    }
  }
  return undefined;
}
