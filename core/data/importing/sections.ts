import { filledCount, isDate, isHeader, isValue } from './cells';
import { isRemark, ROWS_COMPARED } from './continuation';
import { readWeightName, unitDeclared, unitNamed } from './headers';
import { forEachSliced, type Sliced } from './slices';
import { splitSpaced } from './spacedRows';
import type { FileUnit, Row } from './types';
import { PLANNED_TITLE } from './vocabulary';

/** A header and the rows under it. A file may hold several, or one with no names. */
export type Section = {
  names: string[];
  /** A row of units under the names, if there is one. */
  units: string[];
  /** The unit that a line above the header declares. */
  declaredUnit?: FileUnit;
  /** A later section whose title says that its weights are goals. */
  planned?: boolean;
  rows: Row[];
};

/** How far down a file its titles and export details may reach. */
const PREAMBLE_ROWS = 50;

function isUnitRow(cells: readonly string[]): boolean {
  return !cells.some(isValue) && cells.some(unitNamed);
}

function isTitle({ cells }: Row): boolean {
  return filledCount(cells) === 1 && !cells.some(isValue);
}

function isReading({ cells }: Row): boolean {
  return cells.some(isDate) && cells.filter(isValue).length > 1;
}

/** A header with no date word that we know is found by its place above the first reading. */
function unknownHeader(rows: readonly Row[]): Row | undefined {
  const top = rows.slice(0, PREAMBLE_ROWS);
  const first = top.findIndex(isReading);
  const width = top[first]?.cells.length ?? 0;
  const above = top.slice(0, Math.max(0, first));
  if (above.some(({ cells }) => isHeader(cells))) return undefined;
  const candidates = above
    .filter(({ cells }) => cells.length > 1 && !cells.some(isValue))
    .reverse();
  return (
    candidates.find(
      ({ cells }) => !isUnitRow(cells) && cells.some(readWeightName),
    ) ??
    candidates.find(
      ({ cells }) =>
        cells.length >= width &&
        filledCount(cells) >= width - 1 &&
        (filledCount(cells) > 1 || !cells[0]),
    )
  );
}

/** A later header may be in words that we don't know. It then has a title, or names the weight. */
function isLaterHeader({ cells }: Row, above: Row | undefined): boolean {
  if (!above || filledCount(cells) < 2) return false;
  return isTitle(above) || (!isUnitRow(cells) && cells.some(readWeightName));
}

export function* splitSections(rows: readonly Row[]): Sliced<Section[]> {
  const header = unknownHeader(rows);
  const top: Section = { names: [], units: [], rows: [] };
  const sections = [top];
  let section = top;
  let declaredUnit: FileUnit | undefined;
  let next = 0;

  function opensSection(row: Row): boolean {
    if (row === header) return true;
    const couldBeHeader =
      isHeader(row.cells) ||
      (section.names.length > 0 && isLaterHeader(row, section.rows.at(-1)));
    return (
      couldBeHeader &&
      !isRemark(row, section, rows.slice(next, next + ROWS_COMPARED))
    );
  }

  yield* forEachSliced(rows, row => {
    const { cells } = row;
    const opening = section.rows.length === 0;
    next += 1;
    if (cells.some(isValue)) section.rows.push(row);
    else if (opensSection(row)) {
      const above = section === top ? undefined : section.rows.at(-1);
      const planned =
        above && isTitle(above) && PLANNED_TITLE.test(above.cells.join(''));
      section = { names: cells, units: [], declaredUnit, planned, rows: [] };
      sections.push(section);
    } else if (opening && section.names.length > 0 && isUnitRow(cells)) {
      section.units = cells;
    } else if (unitDeclared(cells.join(' '))) {
      declaredUnit = unitDeclared(cells.join(' '));
      if (section.names.length === 0) section.declaredUnit = declaredUnit;
    } else section.rows.push(row);
  });
  // What stands above the first header or reading is a title or export details.
  const first = top.rows.slice(0, PREAMBLE_ROWS).findIndex(isReading);
  if (first < 0 && sections.length > 1) return sections.slice(1);
  top.rows = top.rows.filter(
    ({ cells }, at) =>
      at >= first || cells.some(cell => isValue(cell) || splitSpaced(cell)),
  );
  return sections;
}
