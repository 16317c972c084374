import { zipSync } from 'fflate';
import readWorkbook from 'read-excel-file/universal';
import { readWeights } from '../readWeights';
import { runPausing } from '../slices';
import type { LocalDay, ReadResult } from '../types';
import {
  collect,
  damaged,
  limitSize,
  RefusedFile,
  SOURCE_LIMITS,
  type Pause,
} from './bytes';
import type { FileContents, Sheet } from './contents';
import { tableOfRows } from './records';
import { forEachTag } from './xml';
import type { ZipEntry } from './zip';

/** A time with no date falls on day 0 of its date system: in 1899 or 1904. */
const LAST_YEAR_OF_TIMES = 1904;
/** Spreadsheets show no more, which hides the noise in 82.39999999999999. */
const DIGITS = 15;
const MOST_CELLS = 5_000_000;
const LAST_ROW = 2 ** 20;

function cellText(value: unknown): string {
  if (typeof value === 'number')
    return String(Number(value.toPrecision(DIGITS)));
  if (!(value instanceof Date)) return String(value ?? '');
  // The library gives the clock reading as if in UTC, and often a millisecond early.
  const moment = new Date(Math.round(value.getTime() / 1000) * 1000);
  if (Number.isNaN(moment.getTime())) return '';
  const [date = '', time = ''] = moment.toISOString().split(/[T.]/);
  if (moment.getUTCFullYear() <= LAST_YEAR_OF_TIMES) return time;
  return time === '00:00:00' ? date : `${date} ${time}`;
}

/** The library fills the whole rectangle, so one far cell in a tiny file could exhaust memory. */
function cellsSpanned(xml: string): number {
  let [rows, columns, lastRow] = [0, 0, 0];
  forEachTag(xml, (name, { r: address = '' }, isEmpty) => {
    if (name !== 'row' && name !== 'c') return;
    const letters = address.replace(/\d.*/, '');
    const row = Number(address.slice(letters.length));
    if (!(row <= LAST_ROW)) throw damaged();
    lastRow = Math.max(lastRow, row);
    if (name === 'row' || isEmpty) return;
    rows = lastRow;
    columns = Math.max(
      columns,
      [...letters].reduce(
        (sum, letter) => sum * 26 + letter.charCodeAt(0) - 64,
        0,
      ),
    );
  });
  return Math.max(rows * columns, lastRow);
}

async function readSheets(
  parts: readonly ZipEntry[],
  pause: Pause,
): Promise<Sheet[]> {
  limitSize(parts, SOURCE_LIMITS.workbook, 'unpacksTooLarge');
  const unpacked = new Map<string, Uint8Array>();
  let cells = 0;
  for (const part of parts) {
    const xml = await collect(part, pause);
    unpacked.set(part.name, xml);
    cells += cellsSpanned(new TextDecoder().decode(xml));
    if (cells > MOST_CELLS) throw new RefusedFile({ code: 'tooManyCells' });
  }
  // The library would unpack a large part in a worker, which Hermes lacks and our pages forbid.
  const stored = zipSync(Object.fromEntries(unpacked), { level: 0 });
  await pause();
  const sheets = await readWorkbook(stored.buffer).catch(() => {
    throw damaged();
  });
  return sheets.map(({ sheet, data }) => ({
    name: sheet,
    table: {
      dropsZeros: true,
      ...tableOfRows(
        data
          .map((row, at) => ({ line: at + 1, cells: row.map(cellText) }))
          .filter(row => row.cells.some(Boolean)),
      ),
    },
  }));
}

function findingOf(
  result: ReadResult,
): 'weights' | 'unclear' | 'drinks' | 'nothing' {
  if ('error' in result)
    return result.error.code === 'drinks' ? 'drinks' : 'nothing';
  return 'ask' in result && result.ask.columns ? 'unclear' : 'weights';
}

export default async function openWorkbook(
  parts: readonly ZipEntry[],
  here: LocalDay,
  pause: Pause,
): Promise<FileContents> {
  const sheets = (await readSheets(parts, pause))
    .filter(({ table }) => table.rows.length > 0)
    .sort((a, b) => b.table.rows.length - a.table.rows.length);
  if (sheets.length === 0) throw new RefusedFile({ code: 'empty' });

  const found: Record<ReturnType<typeof findingOf>, Sheet[]> = {
    weights: [],
    unclear: [],
    drinks: [],
    nothing: [],
  };
  for (const sheet of sheets) {
    const result = await runPausing(readWeights(sheet.table, {}, here), pause);
    found[findingOf(result)].push(sheet);
  }
  const best = found.weights.length > 0 ? found.weights : found.unclear;
  const drinks = found.drinks[0]?.table;
  // With no usable sheet, the reader says what is wrong with the fullest.
  if (best.length === 0)
    return drinks ? { drinks } : { weights: sheets[0]?.table };
  return {
    weights: best[0]?.table,
    drinks,
    ...(best.length > 1 && { sheets: best }),
  };
}
