import Papa from 'papaparse';
import type { WeightUnit } from '../../models/settings';
import { toShown } from '../units/units';
import { needsApostrophe } from './notes';
import type { FileEntry } from './types';

/** Without it, Excel reads the file in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\ufeff';

/** A person's words, which no spreadsheet may run as a formula. */
export function textCell(text: string): string {
  return needsApostrophe(text) ? `'${text}` : text;
}

type Row = (string | number)[];

/** One row at least. */
export function csvLines(rows: Row[]): string {
  const csv = Papa.unparse(rows, {
    quotes: (cell: unknown) => /[;\t']/.test(String(cell)),
  });
  return `${csv}\r\n`;
}

/** A file, or its start, to which more lines can be added. */
export function csvOf(rows: Row[]): string {
  return BYTE_ORDER_MARK + csvLines(rows);
}

/**
 * Kilograms are always written, unrounded, since not every stored weight has an exact value in
 * pounds. They come first, which makes them the column that an import reads.
 */
export function writeCsv(
  entries: readonly FileEntry[],
  unit: WeightUnit,
): string {
  const inPounds = unit === 'lb';
  return csvOf([
    ['Date', 'Weight (kg)', ...(inPounds ? ['Weight (lb)'] : []), 'Note'],
    ...entries.map(({ date, weightKg, note }) => [
      date,
      weightKg,
      ...(inPounds ? [toShown(weightKg, 'lb')] : []),
      textCell(note),
    ]),
  ]);
}
