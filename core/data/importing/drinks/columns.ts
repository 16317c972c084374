import {
  dateRank,
  hasRole,
  namesTime,
  readWeightMetric,
  UNNAMED_DATE_RANK,
} from '../headers';
import { isDate } from '../cells';
import { readMoment } from '../moments';
import type { Section } from '../sections';
import { excerpt, fold, isBlank } from '../text';
import type { ColumnChoice, Table } from '../types';
import drinkNamed from './names';
import {
  namesOtherMeasure,
  readVolume,
  volumeUnitIn,
  volumeUnitNamed,
} from './volumes';
import { INSTANT_HEADING } from './writeDrinks';

export type DrinkColumns = {
  date?: number;
  time?: number;
  drink?: number;
  unit?: number;
  instant?: number;
  /** The columns that may hold the amount. With more than one, the person is asked. */
  amounts: ColumnChoice[];
};

type Column = { index: number; name: string; cells: string[] };

const ROWS_SAMPLED = 200;
const AMOUNT = /amount|volume|quantity|value|intake|menge|wert|cantidad|valor/;
const NOT_AN_AMOUNT =
  /goal|target|ziel|objetivo|meta\b|remaining|caffeine|%|\bid\b/;

function mostly({ cells }: Column, test: (cell: string) => unknown): boolean {
  return cells.filter(test).length > cells.length / 2;
}

function columnsOf({ names, rows }: Section): Column[] {
  const sample = rows.slice(0, ROWS_SAMPLED).map(({ cells }) => cells);
  const width = Math.max(names.length, ...sample.map(cells => cells.length));
  return Array.from({ length: width }, (_, index) => ({
    index,
    name: names[index]?.trim() ?? '',
    cells: sample
      .map(cells => cells[index] ?? '')
      .filter(cell => !isBlank(cell)),
  }));
}

function amountColumns(columns: Column[], isOurs: boolean): Column[] {
  const numbers = columns.filter(
    column =>
      column.cells.some(readVolume) &&
      !NOT_AN_AMOUNT.test(fold(column.name)) &&
      !namesOtherMeasure(column.name),
  );
  const withUnit = numbers.filter(
    column =>
      volumeUnitIn(column.name) ??
      mostly(column, cell => readVolume(cell)?.unit),
  );
  if (withUnit.length > 0) return isOurs ? withUnit.slice(0, 1) : withUnit;
  const named = numbers.filter(
    ({ name }) => AMOUNT.test(fold(name)) || drinkNamed(name),
  );
  return named.length > 0 ? named : numbers;
}

export function findDrinkColumns(section: Section): DrinkColumns {
  const all = columnsOf(section);
  const instant = all.find(({ name }) => name === INSTANT_HEADING);
  const [date] = all
    .filter(column =>
      dateRank(column.name) < UNNAMED_DATE_RANK
        ? column.cells.some(cell => readMoment(cell)?.date)
        : mostly(column, isDate),
    )
    .sort((a, b) => dateRank(a.name) - dateRank(b.name));
  const others = all.filter(column => column !== date && column !== instant);
  const time = others.find(
    column =>
      namesTime(column.name) ||
      mostly(column, cell => /^\s*\d\d?:\d\d/.test(cell)),
  );
  const rest = others.filter(column => column !== time);
  const words = rest.filter(column => !mostly(column, readVolume));
  const drink =
    words.find(({ name }) => hasRole(name, 'drink')) ??
    words.find(
      column => !hasRole(column.name, 'note') && column.cells.some(drinkNamed),
    );
  const unit = words.find(
    column => hasRole(column.name, 'unit') || mostly(column, volumeUnitNamed),
  );
  return {
    date: date?.index,
    time: time?.index,
    drink: drink?.index,
    unit: unit?.index,
    instant: instant?.index,
    amounts: amountColumns(rest, Boolean(instant)).map(
      ({ index, name, cells }) => ({
        index,
        name,
        example: excerpt(cells[0] ?? ''),
      }),
    ),
  };
}

/** False where the file's top names a weight and no volume. */
export function mayHoldDrinks({ rows }: Table): boolean {
  const cells = rows.slice(0, ROWS_SAMPLED).flatMap(row => row.cells);
  return cells.some(volumeUnitIn) || !cells.some(readWeightMetric);
}
