import Papa from 'papaparse';
import { isDate, isHeader, isValue } from './cells';
import type { Sliced } from './slices';
import type { FileError, Row, Table } from './types';

export const IMPORT_LIMITS = { megabytes: 20, rows: 100_000 };

/** Text is parsed this many characters at a time, so no row can be longer. */
const WINDOW = 32_768;
const MOST_COLUMNS = 1000;
/** Each one costs a window's parsing. */
const MOST_STRAY_QUOTES = 200;
/** Empty rows are not counted, but no spreadsheet has this many. */
const MOST_LINES = 1_100_000;
const SAMPLE_ROWS = 40;
/** The likeliest first. Papa sees a quoted cell after ", " only if that is the delimiter. */
const DELIMITERS = [',', ';', '\t', '|', ', ', '; ', ' '];

type Dialect = { delimiter: string; newline: '\n' | '\r' };
type Parsed = { cells: string[]; raw: string; strayQuote: boolean };

function refuseSize(byteCount: number): FileError | undefined {
  return byteCount > IMPORT_LIMITS.megabytes * 2 ** 20
    ? { error: { code: 'tooLarge', megabytes: IMPORT_LIMITS.megabytes } }
    : undefined;
}

/** How many rows look like a header or a reading when split this way. */
function fitOf(sample: string, dialect: Dialect): number {
  const { data } = Papa.parse<string[]>(sample, {
    ...dialect,
    preview: SAMPLE_ROWS,
  });
  return data.filter(
    cells =>
      !cells.some(cell => /^ +"/.test(cell)) &&
      (isHeader(cells) ||
        (cells.length > 1 &&
          cells.some(isDate) &&
          cells.filter(isValue).length > 1)),
  ).length;
}

/** Papa's own guess goes by the count of cells, which titles and decimal commas mislead. */
function* dialectOf(text: string): Sliced<Dialect> {
  const sample = text.trimStart().slice(0, WINDOW);
  // Splitting at LF also serves CRLF, and files that mix the two.
  const newline = /^[^\n]*?\r(?![\r\n])/.test(sample) ? '\r' : '\n';
  let best = { delimiter: ',', fit: 0 };
  for (const delimiter of DELIMITERS.filter(one => sample.includes(one))) {
    // Spaces also split titles and dates, so they count only where nothing else fits.
    if (delimiter === ' ' && best.fit > 0) break;
    const fit = fitOf(sample, { delimiter, newline });
    if (fit > best.fit) best = { delimiter, fit };
    yield;
  }
  return { delimiter: best.delimiter, newline };
}

/** The whole rows of a window, up to the first whose quotes do not pair. */
function parseWindow(
  window: string,
  dialect: Dialect,
  isLast: boolean,
): Parsed[] {
  const parsed: Parsed[] = [];
  let from = 0;
  Papa.parse<string[]>(window, {
    ...dialect,
    step({ data, errors, meta }, parser) {
      const mayContinue = !isLast && meta.cursor === window.length;
      if (errors.length > 0 && !(mayContinue && from > 0)) {
        // The quote is then an ordinary character, and the rows below it are kept.
        const end = window.indexOf(dialect.newline, from) + 1 || window.length;
        const raw = window.slice(from, end);
        parsed.push({
          cells: raw.trimEnd().split(dialect.delimiter),
          raw,
          strayQuote: true,
        });
        parser.abort();
      } else if (!mayContinue) {
        parsed.push({
          cells: data,
          raw: window.slice(from, meta.cursor),
          strayQuote: false,
        });
        from = meta.cursor;
      } else parser.abort();
    },
  });
  return parsed;
}

function tidy({ cells, raw }: Parsed, { delimiter }: Dialect): string[] {
  if (delimiter === ' ') return cells.filter(cell => cell.trim());
  return /[^"]\r\n$/.test(raw.slice(-3))
    ? [...cells.slice(0, -1), (cells.at(-1) ?? '').replace(/\r$/, '')]
    : cells;
}

function refuseKind(text: string): FileError | undefined {
  const start = text.slice(0, 16);
  if (!/\S/.test(text)) return { error: { code: 'empty' } };
  if (start.includes('\0') || /^(PK\W|%PDF)/.test(start))
    return { error: { code: 'notText' } };
  return /^\s*<[?!a-z]/i.test(start)
    ? { error: { code: 'markup' } }
    : undefined;
}

/** Splits a file into its rows that are not empty, each with the line that it starts on. */
export function* readTable(bytes: Uint8Array): Sliced<Table | FileError> {
  const tooLarge = refuseSize(bytes.length);
  if (tooLarge) return tooLarge;
  const text = new TextDecoder().decode(bytes);
  const wrongKind = refuseKind(text);
  if (wrongKind) return wrongKind;

  const dialect = yield* dialectOf(text);
  const rows: Row[] = [];
  let [at, line, strayQuotes] = [0, 1, 0];
  while (at < text.length) {
    // Papa drops a byte order mark that opens its input, which would shift its positions.
    if (text[at] === '\ufeff') at += 1;
    const window = text.slice(at, at + WINDOW);
    const parsed = parseWindow(window, dialect, at + WINDOW >= text.length);
    if (
      (window && !parsed[0]) ||
      parsed.some(({ cells }) => cells.length > MOST_COLUMNS)
    )
      return { error: { code: 'longRow', line } };
    for (const row of parsed) {
      if (row.cells.some(cell => cell.trim()))
        rows.push({ line, cells: tidy(row, dialect) });
      if (row.strayQuote) strayQuotes += 1;
      at += row.raw.length;
      line += row.raw.split(dialect.newline).length - 1;
    }
    if (strayQuotes > MOST_STRAY_QUOTES)
      return { error: { code: 'openQuotes', line: line - 1 } };
    // One more is allowed for the header.
    if (rows.length > IMPORT_LIMITS.rows + 1 || line > MOST_LINES)
      return { error: { code: 'tooManyRows', rows: IMPORT_LIMITS.rows } };
    yield;
  }
  return { rows, delimiter: dialect.delimiter };
}
