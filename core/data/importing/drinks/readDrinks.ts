import type { DrinkLog } from '../../../models/drinks';
import LIMITS from '../../../models/limits';
import { toStamp } from '../../sync/stamps';
import { DAY_MS, instantOf, localDate, MINUTE_MS } from '../../time/calendar';
import { placeDrink } from '../../water/drinkLog';
import { createOrderEvidence } from '../dateOrder';
import { dateIn } from '../moments';
import { faulty } from '../rows';
import { splitSections } from '../sections';
import { forEachSliced, type Sliced } from '../slices';
import type { Answers, FileError, Questions, Skipped, Table } from '../types';
import { findDrinkColumns } from './columns';
import { createDrinkReader, type RawDrink } from './rows';
import { toMl } from './volumes';

/** `written` is its day and time as the file has them, which are the same in every time zone. */
export type FileDrink = Pick<
  DrinkLog,
  'date' | 'at' | 'iconId' | 'volumeMl'
> & {
  written: { date: string; time?: string };
};

export type DrinkContent = {
  drinks: FileDrink[];
  skipped: Skipped[];
  /** Names that are none of the fourteen, and come in as water. */
  otherNames: string[];
  /** Rows that hold more than one drink can, and come in as several. */
  splitRows: number;
};

type Here = { now: number; zone: string; today: string };

/** A row may be a whole day's total. */
const MOST_ML_IN_A_ROW = 10_000;

function settle(
  raw: RawDrink,
  answers: Answers,
  here: Here,
): FileDrink[] | Skipped {
  const { line, timeMs, iconId } = raw;
  const day = dateIn(raw.date, answers.dateOrder);
  if (!day) return { line, ...faulty({ code: 'otherDateOrder' }) };
  const time =
    timeMs === undefined
      ? undefined
      : toStamp(Math.min(timeMs, DAY_MS - MINUTE_MS)).slice(11, 16);
  const stated = time && instantOf(day, time, raw.utc ? 'UTC' : here.zone);
  const date = stated && raw.utc ? localDate(stated, here.zone) : day;
  if (date > here.today) return { line, ...faulty({ code: 'future', date }) };
  // Our own export has the instant, which holds unless the row's date was edited since.
  const exact =
    raw.instant &&
    Math.abs(raw.instant - Date.parse(`${day}T12:00Z`)) < 1.1 * DAY_MS;
  const instant = exact ? raw.instant : stated;
  const at = instant
    ? toStamp(Math.min(instant, here.now))
    : placeDrink(here, date).at;

  const unit = raw.unit ?? answers.volumeUnit ?? 'ml';
  const totalMl = toMl(raw.amount, unit);
  const { min, max } = LIMITS.drinkMl;
  if (!(totalMl >= min && totalMl <= MOST_ML_IN_A_ROW))
    return {
      line,
      ...faulty({
        code: 'amountOutOfRange',
        cell: `${raw.amount} ${unit}`,
        min,
        max: MOST_ML_IN_A_ROW,
      }),
    };
  const parts = Math.ceil(totalMl / max);
  const even = Math.ceil(totalMl / parts);
  return Array.from({ length: parts }, (_, part) => ({
    date,
    at,
    iconId,
    volumeMl: Math.min(even, totalMl - part * even),
    written: { date: day, time },
  }));
}

/** Reads a table's drinks. An answer counts only for what the file itself leaves open. */
export function* readDrinks(
  table: Table,
  answers: Answers,
  here: Here,
): Sliced<DrinkContent | { ask: Questions } | FileError> {
  const raws: RawDrink[] = [];
  const skipped: Skipped[] = [];
  const evidence = createOrderEvidence();
  for (const section of yield* splitSections(table.rows)) {
    const columns = findDrinkColumns(section);
    const amounts = columns.date === undefined ? [] : columns.amounts;
    const amount =
      amounts.length === 1
        ? amounts[0]
        : amounts.find(({ index }) => index === answers.amountColumn);
    if (amounts.length > 1 && answers.amountColumn === undefined)
      return { ask: { amountColumn: amounts } };
    const read = amount && createDrinkReader(section, columns, amount.index);
    yield* forEachSliced(section.rows, row => {
      if (!row.cells.some(cell => /\d/.test(cell))) return;
      const raw = read?.(row) ?? {
        line: row.line,
        ...faulty({ code: 'noAmount' }),
      };
      if ('reason' in raw) skipped.push(raw);
      else {
        evidence.note(raw.date, raw.dateCell);
        raws.push(raw);
      }
    });
  }

  const bare = raws.find(({ unit }) => !unit);
  if (bare && !answers.volumeUnit)
    return { ask: { volumeUnit: { example: bare.amount } } };
  const order = evidence.verdict();
  if (typeof order !== 'string' && !answers.dateOrder)
    return { ask: { dateOrder: order } };
  const settled = {
    ...answers,
    dateOrder: typeof order === 'string' ? order : answers.dateOrder,
  };

  const drinks: FileDrink[] = [];
  const otherNames = new Set<string>();
  let splitRows = 0;
  yield* forEachSliced(raws, raw => {
    const parts = settle(raw, settled, here);
    if ('reason' in parts) skipped.push(parts);
    else {
      drinks.push(...parts);
      splitRows += Number(parts.length > 1);
      if (raw.otherName) otherNames.add(raw.otherName);
    }
  });
  skipped.sort((a, b) => a.line - b.line);
  if (drinks.length > 0)
    return { drinks, skipped, otherNames: [...otherNames], splitRows };
  const first = skipped.find(({ reason }) => reason.code !== 'noAmount');
  return {
    error: first
      ? { code: 'noUsableDrink', line: first.line, reason: first.reason }
      : { code: 'noDrinks' },
  };
}
