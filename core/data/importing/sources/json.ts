import type { Table } from '../types';
import { damaged, RefusedFile } from './bytes';
import type { FileContents } from './contents';
import { tableOfRecords } from './records';

type Fields = Record<string, unknown>;

function hasFields(value: unknown): value is Fields {
  return typeof value === 'object' && value !== null;
}

export function parseJson(bytes: Uint8Array): unknown {
  try {
    return JSON.parse(new TextDecoder().decode(bytes));
  } catch {
    throw damaged();
  }
}

function cellOf(value: unknown): string {
  return typeof value === 'string' || typeof value === 'number'
    ? String(value)
    : '';
}

/** Fitbit writes 03/04/23 for 4 March in every country. It names no unit, so that is asked. */
export function fitbitTable(files: readonly unknown[]): Table {
  const logs = files
    .flatMap(file => (hasFields(file) && 'weight' in file ? file.weight : file))
    .filter(hasFields);
  if (!logs.some(log => 'weight' in log && 'date' in log))
    throw new RefusedFile({ code: 'jsonWithoutWeights' });
  const dates = logs.map(({ date }) => cellOf(date));
  const monthFirst = /^(0\d|1[0-2])\/(\d\d)\/(\d\d)$/;
  const isFitbits = logs.every(
    (log, at) => 'logId' in log && monthFirst.test(dates[at] ?? ''),
  );
  return tableOfRecords(
    ['Date', 'Time', 'Weight', 'Unit', 'Note'],
    logs.map(({ date, time, weight, unit, note }) => [
      isFitbits ? cellOf(date).replace(monthFirst, '20$3-$1-$2') : cellOf(date),
      ...[time, weight, unit, note].map(cellOf),
    ]),
  );
}

export function readJson(bytes: Uint8Array): FileContents {
  const json = parseJson(bytes);
  return hasFields(json) && 'exportedAt' in json && 'records' in json
    ? { account: json }
    : { weights: fitbitTable([json]) };
}
