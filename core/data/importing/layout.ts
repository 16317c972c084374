import { POUNDS_PER_STONE } from '../units/stones';
import { isDate, isValue } from './cells';
import {
  dateRank,
  hasRole,
  mentionsNotes,
  namesDrinkAmount,
  namesTime,
  namesUtc,
  orderNamed,
  readValueName,
  readWeightMetric,
  readWeightName,
  unitMentioned,
  unitNamed,
  UNNAMED_DATE_RANK,
  type ColumnRole,
} from './headers';
import { plausibleUnits, readMass } from './masses';
import { readMoment, readYearless } from './moments';
import type { Section } from './sections';
import { splitSpaced } from './spacedRows';
import { isBlank } from './text';
import type {
  Answers,
  ColumnChoice,
  DateOrder,
  FileUnit,
  Questions,
} from './types';

/** Where a section keeps each thing, as column indexes. */
export type Layout = Partial<
  Record<ColumnRole | 'time' | 'kind' | 'extraPounds', number>
> & {
  date: number;
  /** The same weight in one or more units. A row's first filled one counts. */
  weights: { index: number; unit?: FileUnit }[];
  utc: boolean;
  /** No date in the column has a year, so "14.03" is a day there and not a time. */
  yearless: boolean;
  order?: DateOrder;
};

type Column = { index: number; name: string; unit?: FileUnit; cells: string[] };

const SAMPLE_ROWS = 120;

/** Each column with its filled cells from rows spread evenly over the section. */
function columnsOf({ names, units, rows }: Section): Column[] {
  const stride = Math.ceil(rows.length / SAMPLE_ROWS);
  const sample = rows.filter((_, at) => at % stride === 0 || at === 1);
  const width =
    names.length || Math.max(0, ...sample.map(({ cells }) => cells.length));
  return Array.from({ length: width }, (_, index) => {
    const name = names[index]?.trim() ?? '';
    const named = readWeightName(name) ?? readValueName(name);
    return {
      index,
      name,
      unit: named?.unit ?? unitMentioned(name) ?? unitNamed(units[index] ?? ''),
      cells: sample
        .map(({ cells }) => cells[index] ?? '')
        .filter(cell => !isBlank(cell)),
    };
  });
}

const indexOf = (columns: Column[], role: ColumnRole): number | undefined =>
  columns.find(({ name }) => hasRole(name, role))?.index;

function lowest(
  columns: Column[],
  rankOf: (name: string) => number | undefined,
): Column[] {
  const ranks = columns.map(({ name }) => rankOf(name) ?? Infinity);
  const best = Math.min(...ranks);
  return columns.filter((_, at) => best < Infinity && ranks[at] === best);
}

function dateExample({ name, cells }: Column): string | undefined {
  const named = dateRank(name) < UNNAMED_DATE_RANK;
  if (!named) return cells.find(isDate);
  return (
    cells.find(cell => readMoment(cell)?.date) ??
    cells.find(namesTime(name) ? isDate : readYearless)
  );
}

function holdsDates(column: Column): boolean {
  const { name, cells } = column;
  if (!dateExample(column)) return false;
  if (dateRank(name) < UNNAMED_DATE_RANK) return true;
  const dated = cells.filter(cell => isDate(cell) || splitSpaced(cell));
  return !hasRole(name, 'note') && dated.length > cells.length / 2;
}

function noteColumn(columns: Column[]): number | undefined {
  return columns.find(
    ({ name, cells }) =>
      hasRole(name, 'note') ||
      (mentionsNotes(name) && !(cells[0] && cells.every(isValue))),
  )?.index;
}

function weightExample({ cells, unit }: Column): string | undefined {
  return cells.find(cell => {
    const mass = readMass(cell, unit);
    return (
      mass && plausibleUnits({ ...mass, unit: mass.unit ?? unit }).length > 0
    );
  });
}

/** The column of a file with a row for each metric. "Name" is one only if it names a weight. */
function metricColumn(columns: Column[]): Column | undefined {
  return (
    columns.find(
      ({ name, cells }) =>
        (hasRole(name, 'metric') || hasRole(name, 'person')) &&
        cells.some(readWeightMetric),
    ) ?? columns.find(({ name }) => hasRole(name, 'metric'))
  );
}

/** The columns that are the weight beyond doubt: none if the person has to say. */
function weightColumns(columns: Column[], { declaredUnit }: Section): Column[] {
  if (indexOf(columns, 'repetitions') !== undefined) return [];
  const byName = (among: Column[]): Column[] =>
    lowest(among, name => readWeightName(name)?.rank);
  const named = byName(columns);
  const oneInEachUnit =
    new Set(named.map(({ unit }) => unit)).size === named.length;
  if (
    named.length === 1 ||
    (oneInEachUnit && named[0] && named.every(({ unit }) => unit))
  )
    return named;
  if (named.length > 0) return [];

  const values = columns.filter(
    ({ name, unit, cells }) =>
      readValueName(name) &&
      (unit ??
        declaredUnit ??
        metricColumn(columns) ??
        (indexOf(columns, 'unit') !== undefined ||
          cells.some(cell => readMass(cell)?.unit))),
  );
  const found = columns.some(({ name }) => name)
    ? values
    : columns.filter(column => !holdsDates(column) && weightExample(column));
  return found.length === 1 ? found : [];
}

/** The column of pounds left over, next to one of whole stones. */
function extraPounds(columns: Column[], weights: Column[]): number | undefined {
  const stones = weights.find(({ unit }) => unit === 'st');
  const next = stones && columns[stones.index + 1];
  const holdsRemainder =
    next?.unit === 'lb' &&
    readWeightName(next.name) &&
    next.cells.every(cell => (readMass(cell)?.amount ?? 0) < POUNDS_PER_STONE);
  return holdsRemainder ? next.index : undefined;
}

function dateColumns(columns: Column[]): Column[] {
  const dated = lowest(columns.filter(holdsDates), dateRank);
  // With no date that can be read, the named column lets each row say what is wrong with it.
  return dated.length > 0
    ? dated
    : lowest(columns, dateRank).filter(
        ({ name }) => dateRank(name) < UNNAMED_DATE_RANK,
      );
}

function timeColumn(columns: Column[], date: Column): Column | undefined {
  return columns.find(
    ({ index, name, cells }) =>
      index !== date.index &&
      (namesTime(name) ||
        (!name && cells.some(cell => cell.includes(':') && readMoment(cell)))),
  );
}

/** Undefined if the section has no weights, or if which column holds what is open. */
export function layoutOf(
  section: Section,
  chosen?: Answers['columns'],
): Layout | undefined {
  const columns = columnsOf(section);
  const [date, rival] = chosen ? [columns[chosen.date]] : dateColumns(columns);
  const weights = chosen
    ? columns.filter(({ index }) => index === chosen.weight)
    : weightColumns(columns, section);
  if (!date || rival || !weights[0]) return undefined;

  const metric = readValueName(weights[0].name) && metricColumn(columns);
  const others = columns.filter(column => column !== metric);
  const time = timeColumn(columns, date);
  const pounds = extraPounds(columns, weights);
  const inParts = !holdsDates(date);
  const month = inParts ? indexOf(others, 'month') : undefined;
  const yearless = !date.cells.some(cell => readMoment(cell)?.date);
  return {
    date: date.index,
    weights: weights
      .filter(({ index }) => index !== pounds)
      .map(({ index, unit }) => ({ index, unit })),
    extraPounds: pounds,
    time: time?.index,
    metric: metric?.index,
    kind: indexOf(others, 'metric'),
    year: yearless ? indexOf(others, 'year') : undefined,
    month,
    note: noteColumn(others.filter(column => column !== date)),
    unit: indexOf(others, 'unit'),
    person: indexOf(others, 'person'),
    deleted: indexOf(others, 'deleted'),
    estimated: indexOf(others, 'estimated'),
    yearless,
    utc: namesUtc(date.name) || namesUtc(time?.name ?? ''),
    // A day and a month from columns of their own are joined in that order.
    order:
      month !== undefined
        ? 'dmy'
        : orderNamed(`${date.name} ${section.units[date.index] ?? ''}`),
  };
}

/** The columns that could be the date, and those that could be the weight. */
export function columnChoices(
  section: Section,
): NonNullable<Questions['columns']> {
  const columns = columnsOf(section);
  const choices = (
    exampleOf: (column: Column) => string | undefined,
  ): ColumnChoice[] =>
    columns.flatMap(column => {
      const example = exampleOf(column)?.trim();
      const { index, name } = column;
      return example ? [{ index, name, example }] : [];
    });
  return {
    dates: choices(column =>
      holdsDates(column) ? dateExample(column) : undefined,
    ),
    weights: choices(column =>
      holdsDates(column) || namesDrinkAmount(column.name)
        ? undefined
        : weightExample(column),
    ),
  };
}
