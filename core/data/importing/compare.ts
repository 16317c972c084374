import type { FileEntry } from './types';

/** Less than any scale shows, so one weight written with fewer digits is not a conflict. */
const SAME_WEIGHT_KG = 0.005;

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
): Comparison {
  const comparison: Comparison = { fresh: [], identical: [], conflicts: [] };
  for (const entry of entries) {
    const logged = loggedOn(entry.date);
    // A row with no note says nothing against the one that is logged.
    const note = entry.note || (logged?.note ?? '');
    if (!logged) comparison.fresh.push(entry);
    else if (
      Math.abs(logged.weightKg - entry.weightKg) < SAME_WEIGHT_KG &&
      note === logged.note
    )
      comparison.identical.push(entry);
    else comparison.conflicts.push({ logged, incoming: { ...entry, note } });
  }
  return comparison;
}
