import LIMITS from '../../models/limits';
import { localDate, localTime, MINUTE_MS } from '../time/calendar';
import { byText } from '../lists';
import { shownRange } from '../units/units';
import { isInRange, toKg } from './masses';
import type { CautionReason } from './messages';
import { dateIn, readMoment } from './moments';
import { fitNote } from './notes';
import { areFarApart, findOdd } from './oddReadings';
import { ignored, faulty, type RawEntry } from './rows';
import { forEachSliced, type Sliced } from './slices';
import { answeredMass } from './stones';
import { excerpt, hasLostBytes } from './text';
import type {
  Answers,
  Caution,
  FileContent,
  FileEntry,
  LocalDay,
  Skipped,
} from './types';

type Dated = {
  line: number;
  date: string;
  timeMs?: number;
  weightKg: number;
  note: string;
};

function inZone(
  date: string,
  timeMs: number,
  zone: string,
): Pick<Dated, 'date' | 'timeMs'> {
  const instant = Date.parse(date) + timeMs;
  return {
    date: localDate(instant, zone),
    timeMs:
      Date.parse(`1970-01-01T${localTime(instant, zone)}:00Z`) +
      (timeMs % MINUTE_MS),
  };
}

function settle(
  draft: RawEntry,
  answers: Answers,
  { zone, today }: LocalDay,
): Dated | Skipped {
  const { line, note, timeMs } = draft;
  const written = dateIn(draft.date, answers.dateOrder);
  if (!written)
    return {
      line,
      ...faulty({ code: 'otherDateOrder' }),
    };
  if (draft.noYear && !readMoment(written))
    return { line, ...faulty({ code: 'notDate', cell: written }) };
  const when =
    draft.utc && timeMs !== undefined
      ? inZone(written, timeMs, zone)
      : { date: written, timeMs };
  if (when.date > today)
    return {
      line,
      ...faulty({ code: 'future', date: when.date }),
    };
  const mass = answeredMass(draft, answers);
  if (!mass)
    return {
      line,
      ...faulty({ code: 'notPounds', cell: excerpt(draft.written) }),
    };
  const { amount, unit } = mass;
  const weightKg = unit ? toKg(amount, unit) : NaN;
  const shown = unit === 'lb' || unit === 'st' ? 'lb' : 'kg';
  const { min, max } = shownRange(LIMITS.weightKg, shown);
  return isInRange(weightKg)
    ? { line, ...when, weightKg, note }
    : {
        line,
        ...faulty({
          code: 'outOfRange',
          cell: excerpt(draft.written),
          min,
          max,
          unit: shown,
        }),
      };
}

function cautionsFor(kept: readonly Dated[]): Caution[] {
  const caution = (
    about: (note: string) => boolean,
    reason: CautionReason,
  ): Caution[] => {
    const [first, ...others] = kept.filter(({ note }) => about(note));
    return first ? [{ line: first.line, more: others.length, reason }] : [];
  };
  return [
    ...caution(note => note !== fitNote(note), {
      code: 'noteCut',
      length: LIMITS.noteLength,
    }),
    ...caution(hasLostBytes, { code: 'noteEncoding' }),
  ];
}

function earliestOf(readings: readonly Dated[]): Dated | undefined {
  return readings.reduce<Dated | undefined>(
    (held, next) =>
      !held || (next.timeMs ?? Infinity) < (held.timeMs ?? -Infinity)
        ? next
        : held,
    undefined,
  );
}

function entryOf({ date, weightKg, note }: Dated): FileEntry {
  return { date, weightKg, note: fitNote(note) };
}

/** One entry for each date: its earliest reading that is not odd, else its first such row. */
export function* settleEntries(
  drafts: readonly RawEntry[],
  answers: Answers,
  here: LocalDay,
): Sliced<FileContent & { lines: Set<number> }> {
  const byDate = new Map<string, Dated[]>();
  const skipped: Skipped[] = [];
  yield* forEachSliced(drafts, draft => {
    const next = settle(draft, answers, here);
    if ('reason' in next) skipped.push(next);
    else if (byDate.has(next.date)) byDate.get(next.date)?.push(next);
    else byDate.set(next.date, [next]);
  });
  const amongDates = yield* findOdd(byDate);
  const kept: Dated[] = [];
  const odd: Dated[] = [];
  yield* forEachSliced(
    [...byDate].sort(byText(([date]) => date)),
    ([, readings]) => {
      const first = earliestOf(readings.filter(one => !amongDates.has(one)));
      if (first) kept.push(first);
      for (const other of readings.filter(one => one !== first)) {
        const isOdd =
          !first || amongDates.has(other) || areFarApart(first, other);
        if (isOdd) odd.push(other);
        skipped.push({
          line: other.line,
          ...ignored({ code: isOdd ? 'odd' : 'laterThatDay' }),
        });
      }
    },
  );
  return {
    entries: kept.map(entryOf),
    odd: odd.map(reading => ({ ...entryOf(reading), line: reading.line })),
    skipped,
    cautions: cautionsFor(kept),
    lines: new Set(kept.map(({ line }) => line)),
  };
}
