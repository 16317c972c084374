import { dayNumber } from '../time/calendar';
import { byText } from '../lists';
import { forEachSliced, type Sliced } from './slices';
import type { FileEntry } from './types';

type Reading = Pick<FileEntry, 'date' | 'weightKg'>;
type Day = { number: number; weights: number[] };

/** How far apart one person's readings can be, as a share of the lower. */
const REACH = { atOnce: 0.08, perDay: 0.002, support: 0.15 };
const DATES_COMPARED = 8;
/** Keeps the work for a reading small, however many share a date. */
const READINGS_PER_DATE = 12;

const apart = (a: number, b: number): number =>
  Math.abs(a - b) / Math.min(a, b);

/** Too far apart to be one person on one day. */
export function areFarApart(a: Reading, b: Reading): boolean {
  return apart(a.weightKg, b.weightKg) > REACH.atOnce;
}

/** More of the dates around it agree on another weight than bear this one out. */
function isOdd(weightKg: number, day: Day, neighbours: Day[]): boolean {
  let support = 1;
  const rivals: number[] = [];
  for (const { number, weights } of neighbours) {
    const reach = REACH.atOnce + REACH.perDay * Math.abs(number - day.number);
    const gap = Math.min(...weights.map(other => apart(weightKg, other)));
    // A date long ago is within reach of nearly any weight, and so says nothing for this one.
    if (gap <= Math.min(reach, REACH.support)) support += 1;
    else if (gap > reach) rivals.push(weights[0] ?? weightKg);
  }
  return rivals.some(
    rival =>
      rivals.filter(other => apart(rival, other) <= REACH.support).length >
      support,
  );
}

/** The readings far from their neighbours: another person on a shared scale, a pet or a slip. */
export function* findOdd<Item extends Reading>(
  byDate: ReadonlyMap<string, Item[]>,
): Sliced<Set<Item>> {
  const days = [...byDate]
    .sort(byText(([date]) => date))
    .map(([date, readings], at) => ({
      at,
      number: dayNumber(date),
      readings,
      weights: readings
        .slice(0, READINGS_PER_DATE)
        .map(({ weightKg }) => weightKg),
    }));
  const odd = new Set<Item>();
  yield* forEachSliced(days, day => {
    const latestStart = days.length - DATES_COMPARED - 1;
    const from = Math.max(
      0,
      Math.min(day.at - DATES_COMPARED / 2, latestStart),
    );
    const neighbours = days
      .slice(from, from + DATES_COMPARED + 1)
      .filter(other => other !== day);
    day.readings
      .filter(({ weightKg }) => isOdd(weightKg, day, neighbours))
      .forEach(reading => odd.add(reading));
  });
  // With no reading left to judge by, none is odd.
  const all = days.every(day => day.readings.every(one => odd.has(one)));
  return all ? new Set() : odd;
}

/** The entries with odd readings taken back in, each in place of its date's other reading. */
export function withOddReadings(
  entries: readonly FileEntry[],
  taken: readonly FileEntry[],
): FileEntry[] {
  const byDate = new Map(entries.map(entry => [entry.date, entry]));
  taken.forEach(({ date, weightKg, note }) =>
    byDate.set(date, { date, weightKg, note }),
  );
  return [...byDate.values()].sort(byText(({ date }) => date));
}
