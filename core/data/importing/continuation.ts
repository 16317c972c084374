import { filledCount, isDate, isValue } from './cells';
import { dateRank, readWeightName, UNNAMED_DATE_RANK } from './headers';
import { readMass } from './masses';
import type { Section } from './sections';
import type { Row } from './types';

/** How many rows on each side of a text row are compared. */
export const ROWS_COMPARED = 12;
/** Pounds are 2.2 times kilograms, so a change of unit is well outside this. */
const SIMILAR_RATIO = 1.3;

function amountsIn(rows: readonly Row[], column: number): number[] {
  return rows
    .map(({ cells }) => cells[column] ?? '')
    .filter(cell => !isDate(cell))
    .map(cell => readMass(cell, 'st')?.amount ?? 0)
    .filter(amount => amount > 0);
}

/** Whether the rows below carry on the section's numbers, on dates that it does not have yet. */
function carriesOn(section: Section, below: readonly Row[]): boolean {
  const above = section.rows.slice(-ROWS_COMPARED);
  const nextDate = below[0]?.cells.find(isDate);
  const hasNextDate = ({ cells }: Row): boolean =>
    nextDate !== undefined && cells.includes(nextDate);
  // A remark may also stand between two readings of one date.
  const startsOver =
    section.rows.slice(0, ROWS_COMPARED).some(hasNextDate) &&
    !above.slice(-1).some(hasNextDate);
  const weightAt = section.names.findIndex(readWeightName);
  const columns =
    weightAt < 0 ? [...(below[0]?.cells.keys() ?? [])] : [weightAt];
  return (
    !startsOver &&
    columns.some(column => {
      const before = amountsIn(above, column);
      return amountsIn(below, column).some(next =>
        before.some(
          last => Math.max(last, next) / Math.min(last, next) < SIMILAR_RATIO,
        ),
      );
    })
  );
}

/** Whether a row that could be a header is only a remark, after which the section goes on. */
export function isRemark(
  { cells }: Row,
  section: Section,
  following: readonly Row[],
): boolean {
  if (
    cells.some(readWeightName) &&
    cells.some(cell => dateRank(cell) < UNNAMED_DATE_RANK)
  )
    return false;
  const below = following.filter(row => row.cells.some(isValue));
  const next = below[0]?.cells ?? [];
  const dateAt = next.findIndex(isDate);
  const namesValues = next.some(
    (cell, at) => at !== dateAt && isValue(cell) && cells[at]?.trim(),
  );
  // "Date" is seldom anything but a name. "Day", "Start" and "Time" also open remarks.
  if (namesValues && dateRank(cells[dateAt] ?? '') === 0) return false;
  const hasReadings = section.rows
    .slice(-ROWS_COMPARED)
    .some(
      row => row.cells.some(isDate) && row.cells.filter(isValue).length > 1,
    );
  const namesWeight = cells.some(
    (cell, at) => at !== dateAt && readWeightName(cell),
  );
  const titled = section.rows
    .slice(-1)
    .some(row => filledCount(row.cells) === 1);
  const namesDate = dateRank(cells[dateAt] ?? '') < UNNAMED_DATE_RANK;
  if (!hasReadings)
    return (
      !namesWeight &&
      !(titled && namesDate && namesValues) &&
      section.names.some(readWeightName)
    );
  return !namesValues || carriesOn(section, below);
}
