import LIMITS from '../../models/limits';
import { localDate, localTime, MINUTE_MS } from '../time/calendar';
import { byText } from '../lists';
import { shownRange } from '../units/units';
import { isInRange, toKg } from './masses';
import type { CautionReason } from './messages';
import { fitNote } from './notes';
import { ignored, faulty, type RawEntry } from './rows';
import { forEachSliced, type Sliced } from './slices';
import { excerpt, fold } from './text';
import type { Answers, Caution, FileContent, LocalDay, Skipped } from './types';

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
  if (
    answers.person !== undefined &&
    fold(draft.person) !== fold(answers.person)
  )
    return { line, ...ignored({ code: 'otherPerson' }) };
  const written =
    typeof draft.date === 'string'
      ? draft.date
      : answers.dateOrder && draft.date[answers.dateOrder];
  if (!written)
    return {
      line,
      ...faulty({ code: 'otherDateOrder' }),
    };
  const when =
    draft.utc && timeMs !== undefined
      ? inZone(written, timeMs, zone)
      : { date: written, timeMs };
  if (when.date > today)
    return {
      line,
      ...faulty({ code: 'future', date: when.date }),
    };
  const unit = draft.unit ?? answers.unit;
  const weightKg = unit ? toKg(draft.amount, unit) : NaN;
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
    ...caution(note => note.includes('\ufffd'), { code: 'noteEncoding' }),
  ];
}

/** One entry for each date: its earliest reading, else its first row. */
export function* settleEntries(
  drafts: readonly RawEntry[],
  answers: Answers,
  here: LocalDay,
): Sliced<FileContent> {
  const byDate = new Map<string, Dated>();
  const skipped: Skipped[] = [];
  yield* forEachSliced(drafts, draft => {
    const next = settle(draft, answers, here);
    if ('reason' in next) {
      skipped.push(next);
      return;
    }
    const held = byDate.get(next.date);
    const earlier = (next.timeMs ?? Infinity) < (held?.timeMs ?? -Infinity);
    if (!held || earlier) byDate.set(next.date, next);
    if (held)
      skipped.push({
        line: earlier ? held.line : next.line,
        ...ignored({ code: 'laterThatDay' }),
      });
  });
  const kept = [...byDate.values()].sort(byText(({ date }) => date));
  yield;
  return {
    entries: kept.map(({ date, weightKg, note }) => ({
      date,
      weightKg,
      note: fitNote(note),
    })),
    skipped,
    cautions: cautionsFor(kept),
  };
}
