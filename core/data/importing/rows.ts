import { POUNDS_PER_STONE } from '../units/stones';
import { filledCount, isDate, isValue } from './cells';
import { readWeightMetric, unitNamed } from './headers';
import type { Layout } from './layout';
import { plausibleUnits, readMass, type Mass } from './masses';
import type { SkipReason } from './messages';
import {
  readMoment,
  readYearless,
  type DateOrTime,
  type WrittenDate,
} from './moments';
import { readNote } from './notes';
import type { Section } from './sections';
import { splitSpaced } from './spacedRows';
import { excerpt, fold, isBlank } from './text';
import type { Row, Skipped } from './types';
import { NO, PLANNED } from './vocabulary';

/** A weigh-in as its row gives it. Its unit and date order may still be open. */
export type RawEntry = Mass &
  DateOrTime & {
    line: number;
    date: WrittenDate;
    /** The weight's cell, for messages. */
    written: string;
    /** Its heading names both stones and pounds. */
    underPounds?: boolean;
    note: string;
    person: string;
  };

type Skip = Omit<Skipped, 'line'>;

export const faulty = (reason: SkipReason): Skip => ({
  reason,
  fault: true,
});
export const ignored = (reason: SkipReason): Skip => ({
  reason,
  fault: false,
});

export const NOT_ABOUT_WEIGHT = ignored({ code: 'otherSubject' });
const NO_WEIGHT = ignored({ code: 'noWeight' });

function cellAt({ cells }: Row, index: number | undefined): string {
  return index === undefined ? '' : (cells[index] ?? '');
}

function isTicked(cell: string): boolean {
  return !isBlank(cell) && !NO.includes(fold(cell));
}

function dateCell(row: Row, { date, month, year }: Layout): string {
  const parts =
    month === undefined || year === undefined
      ? [date, month, year]
      : [year, month, date];
  return parts
    .filter(index => index !== undefined)
    .map(index => cellAt(row, index))
    .join('-');
}

function momentIn(cell: string, { yearless }: Layout): DateOrTime | undefined {
  const moment = readMoment(cell);
  if (moment?.date || !(yearless || isDate(cell))) return moment;
  return readYearless(cell) ?? moment;
}

function hasWeight(row: Row, { weights }: Layout): boolean {
  return weights.some(({ index }) => !isBlank(cellAt(row, index)));
}

/** A row typed with spaces in place of the separator, with its cells put where they belong. */
function respaced(row: Row, layout: Layout): Row {
  const { date, weights, note } = layout;
  const [typed = '', ...others] = row.cells.filter(cell => cell.trim());
  const parts = !isValue(typed) && splitSpaced(typed);
  // Digits in the next cell may be the decimals of a weight that a comma has split.
  if (!parts || !weights[0] || /^\d/.test(others[0] ?? '')) return row;
  const text = [parts.rest, ...others].join(' ').trim();
  // The weight is then in the wrong one of several columns, or the text has no place.
  if (weights.length > 1 || (text && note === undefined)) return row;
  const cells: string[] = [];
  cells[date] = parts.date;
  cells[weights[0].index] = parts.weight;
  if (note !== undefined) cells[note] = text;
  return { line: row.line, cells: Array.from(cells, (cell = '') => cell) };
}

function hasOnlyTime(row: Row | undefined, layout: Layout): boolean {
  const moment = row && momentIn(dateCell(row, layout), layout);
  return moment !== undefined && !moment.date;
}

type Context = {
  section: Section;
  layout: Layout;
  delimiter: string;
  /** Told of every date, since rows with no weight also show the order of day and month. */
  onDate: (date: WrittenDate, cell: string) => void;
};

/** A separator inside an unquoted cell moves the cells after it into the wrong columns. */
function shiftIn(
  row: Row,
  weightAt: number,
  { section, layout, delimiter }: Context,
): Skip | undefined {
  const { names } = section;
  const extra = names.length > 0 ? row.cells.slice(names.length) : [];
  const [whole, next] = [cellAt(row, weightAt), cellAt(row, weightAt + 1)];
  const looksSplit =
    delimiter === ',' && /^\d+,\d\d?\s*$/.test(`${whole.trim()},${next}`);
  const noteTakesExtra = layout.note === names.length - 1;
  if (looksSplit && (extra.length > 0 || !names[weightAt + 1]?.trim()))
    return faulty({ code: 'splitWeight', cell: excerpt(`${whole},${next}`) });
  return !noteTakesExtra && extra.some(isValue)
    ? faulty({ code: 'extraCells' })
    : undefined;
}

/** A row with no weight may have it in the note, or in a column with no name. */
function withoutWeight(row: Row, { layout, section }: Context): Skip {
  const stray = row.cells.find((cell, at) => {
    const loose = at === layout.note || !section.names[at]?.trim();
    const mass = loose && at !== layout.date && readMass(cell);
    return mass && plausibleUnits(mass).includes('lb');
  });
  return stray
    ? faulty({ code: 'strayNumber', cell: excerpt(stray) })
    : NO_WEIGHT;
}

function weightIn(
  row: Row,
  context: Context,
): (Mass & Pick<RawEntry, 'written' | 'underPounds'>) | Skip {
  const { layout, section } = context;
  const metric = readWeightMetric(cellAt(row, layout.metric));
  if (layout.metric !== undefined && !metric) return NOT_ABOUT_WEIGHT;
  if (section.planned || PLANNED.test(cellAt(row, layout.kind)))
    return ignored({ code: 'planned' });
  if (isTicked(cellAt(row, layout.deleted)))
    return ignored({ code: 'deleted' });
  if (isTicked(cellAt(row, layout.estimated)))
    return ignored({ code: 'estimated' });
  const column = layout.weights.find(
    ({ index }) => !isBlank(cellAt(row, index)),
  );
  if (!column) return withoutWeight(row, context);

  const unitCell = cellAt(row, layout.unit);
  const stated = column.unit ?? metric?.unit ?? unitNamed(unitCell);
  const unit = stated ?? section.declaredUnit;
  const written = cellAt(row, column.index);
  const mass = readMass(written, unit);
  if (!mass) return faulty({ code: 'notNumber', cell: excerpt(written) });
  if (mass.amount === 0) return NO_WEIGHT;
  if (!mass.unit && !stated && !isBlank(unitCell))
    return faulty({ code: 'notUnit', cell: excerpt(unitCell) });
  const pounds = cellAt(row, layout.extraPounds);
  if (unit === 'st' && !isBlank(pounds)) {
    const left = readMass(pounds)?.amount ?? Infinity;
    return left < POUNDS_PER_STONE
      ? { amount: mass.amount * POUNDS_PER_STONE + left, unit: 'lb', written }
      : faulty({ code: 'notPounds', cell: excerpt(pounds) });
  }
  return (
    shiftIn(row, column.index, context) ?? {
      amount: mass.amount,
      unit: mass.unit ?? unit,
      written,
      underPounds:
        unit === 'st' && /lb|pound/i.test(section.names[column.index] ?? ''),
    }
  );
}

function noteIn(row: Row, { section, layout, delimiter }: Context): string {
  if (layout.note !== section.names.length - 1)
    return readNote(cellAt(row, layout.note));
  const parts = row.cells.slice(layout.note);
  while (parts.length > 1 && !parts.at(-1)?.trim()) parts.pop();
  return readNote(parts.join(delimiter));
}

/** Reads a section's rows in order. It returns nothing for a title or a date that heads a group. */
export function createRowReader(
  context: Context,
): (row: Row) => RawEntry | Skipped | undefined {
  const { section, layout, onDate } = context;
  /** A date with no weight beside it stands for the rows of times below it. */
  let heading: DateOrTime | undefined;

  let at = 0;

  return typed => {
    at += 1;
    const row = respaced(typed, layout);
    const { line, cells } = row;
    const alone = filledCount(cells) === 1;
    if (!/[\d０-９]/.test(cells.join('')))
      return alone ? undefined : { line, ...ignored({ code: 'textRow' }) };
    const cell = dateCell(row, layout);
    const moment = momentIn(cell, layout);
    const weighed = hasWeight(row, layout);
    if (moment?.date) onDate(moment.date, cell);
    if (!moment || moment.date) heading = weighed ? undefined : moment;
    if (heading && moment?.date && hasOnlyTime(section.rows[at], layout))
      return undefined;
    if (
      !moment &&
      !weighed &&
      /\d\D+\d/.test(cells[0] ?? '') &&
      (alone || splitSpaced(cells[0] ?? ''))
    )
      return {
        line,
        ...faulty({ code: 'oneCell', cell: excerpt(cells[0] ?? '') }),
      };

    const weight = weightIn(row, context);
    if ('reason' in weight) return { line, ...weight };
    const { date, noYear } = (moment?.date ? moment : heading) ?? {};
    if (!moment || !date)
      return {
        line,
        ...faulty(
          isBlank(cell)
            ? { code: 'noDate' }
            : { code: 'notDate', cell: excerpt(cell) },
        ),
      };
    const clock = readMoment(cellAt(row, layout.time));
    // A time column that holds a whole stamp may be of another day, so its zone does not carry over.
    const clockIsUtc = clock?.utc === true && !clock.date;
    const timeMs = moment.timeMs || (clock?.timeMs ?? moment.timeMs);
    return {
      ...weight,
      line,
      date:
        typeof date === 'string'
          ? date
          : ((layout.order && date[layout.order]) ?? date),
      noYear,
      timeMs,
      utc: moment.utc || layout.utc || clockIsUtc,
      note: noteIn(row, context),
      person: cellAt(row, layout.person).trim(),
    };
  };
}
