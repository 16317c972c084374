import { IMPORT_LIMITS } from '../table';
import type { Row, Table } from '../types';
import { RefusedFile } from './bytes';

export function limitRows(count: number): void {
  if (count > IMPORT_LIMITS.rows)
    throw new RefusedFile({ code: 'tooManyRows', rows: IMPORT_LIMITS.rows });
}

/** These cells were never split from text, so no comma in one is a stray separator. */
export function tableOfRows(rows: Row[]): Table {
  limitRows(rows.length - 1);
  return { rows, delimiter: '\t' };
}

/** Where a source has records and no lines, the first record counts as line 1. */
export function tableOfRecords(
  header: string[],
  records: readonly string[][],
): Table {
  return tableOfRows(
    [header, ...records].map((cells, line) => ({ line, cells })),
  );
}
