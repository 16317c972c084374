import type { WeightUnit } from '../../models/settings';
import { fromStored, toShown } from '../units/units';
import type { FileEntry } from './types';

const UNITS: WeightUnit[] = ['kg', 'lb'];
/** Other apps keep weights as 32-bit floats, which are this far off. */
const FLOAT_NOISE = 1e-4;

/** They read the same on screen, or the file's weight is the logged one as the other unit shows it. */
function isSameWeight(
  loggedKg: number,
  fileKg: number,
  shownIn: WeightUnit,
): boolean {
  return (
    toShown(loggedKg, shownIn) === toShown(fileKg, shownIn) ||
    Math.abs(loggedKg - fileKg) < FLOAT_NOISE ||
    UNITS.some(
      unit =>
        Math.abs(toShown(loggedKg, unit) - fromStored(fileKg, unit)) <
        FLOAT_NOISE,
    )
  );
}

export type Conflict = { logged: FileEntry; incoming: FileEntry };

export type Comparison = {
  fresh: FileEntry[];
  identical: FileEntry[];
  conflicts: Conflict[];
};

/** Sorts a file's entries by what the log holds for their dates. */
export function compareEntries(
  entries: readonly FileEntry[],
  loggedOn: (date: string) => FileEntry | undefined,
  shownIn: WeightUnit,
): Comparison {
  const comparison: Comparison = { fresh: [], identical: [], conflicts: [] };
  for (const entry of entries) {
    const logged = loggedOn(entry.date);
    // A row with no note says nothing against the one that is logged.
    const note = entry.note || (logged?.note ?? '');
    if (!logged) comparison.fresh.push(entry);
    else if (
      isSameWeight(logged.weightKg, entry.weightKg, shownIn) &&
      note === logged.note
    )
      comparison.identical.push(entry);
    else comparison.conflicts.push({ logged, incoming: { ...entry, note } });
  }
  return comparison;
}
