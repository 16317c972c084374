import { isValue } from './cells';
import type { Layout } from './layout';
import { isWeekday } from './moments';
import type { Section } from './sections';
import { forEachSliced, type Sliced } from './slices';
import { excerpt, hasLostBytes, isBlank } from './text';
import type { Caution, Row, Skipped } from './types';

/* What a reading leaves out of a file, for the preview's warnings. */

const MOST_COLUMNS_NAMED = 5;
/** A figure with its sign or a short unit, such as "-0.4", "21.5 %" or "1,500kcal". */
const FIGURE = /^\s*[+\-−]?[\d.,:]+\s*\S{0,5}\s*$/;

function isText(cell: string): boolean {
  return (
    !isBlank(cell) && !FIGURE.test(cell) && !isValue(cell) && !isWeekday(cell)
  );
}

/** The columns of text that are not the note, in the rows on the given lines. */
export function* textColumnCautions(
  { names, rows }: Section,
  { weights, ...roles }: Layout,
  lines: ReadonlySet<number>,
): Sliced<Caution[]> {
  const used = new Set([
    ...Object.values(roles),
    ...weights.map(({ index }) => index),
  ]);
  // A note in the last column takes in the cells after it.
  const width = roles.note === names.length - 1 ? names.length : Infinity;
  const cautions = new Map<string, Caution>();
  const note = ({ line, cells }: Row): void => {
    const counted = new Set<string>();
    cells.slice(0, width).forEach((cell, at) => {
      if (used.has(at) || !isText(cell)) return;
      const name = excerpt(names[at] ?? '');
      const known = cautions.get(name);
      if (counted.has(name)) return;
      counted.add(name);
      if (known) known.more += 1;
      else if (cautions.size < MOST_COLUMNS_NAMED)
        cautions.set(name, {
          line,
          more: 0,
          reason: name
            ? { code: hasLostBytes(name) ? 'nameEncoding' : 'textColumn', name }
            : { code: 'unnamedText', cell: excerpt(cell) },
        });
    });
  };
  yield* forEachSliced(rows, row => {
    if (lines.has(row.line)) note(row);
  });
  return [...cautions.values()];
}

/** The rows that could not be read and hold bytes that are not UTF-8. */
export function encodingCautions(
  rows: readonly Row[],
  skipped: readonly Skipped[],
): Caution[] {
  const unread = new Set(
    skipped.filter(({ fault }) => fault).map(({ line }) => line),
  );
  const [first, ...others] = rows.filter(
    ({ line, cells }) => unread.has(line) && cells.some(hasLostBytes),
  );
  return first
    ? [
        {
          line: first.line,
          more: others.length,
          reason: { code: 'rowEncoding' },
        },
      ]
    : [];
}

/** A row that was read and holds a number, but is not imported. */
export function losesNumber({ reason, fault }: Skipped): boolean {
  return !fault && reason.code !== 'noWeight' && reason.code !== 'textRow';
}
