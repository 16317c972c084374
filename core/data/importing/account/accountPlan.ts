import type { RecordEntry } from '../../../models/entries';
import { isLive } from '../../../models/fields';
import { RECORD_TYPES, type RecordType } from '../../../models/records';
import type { Edit } from '../../sync/edits';
import { readableRecord } from '../../sync/readable';
import { layoutOf } from '../../sync/stampedItem';
import {
  differencesFrom,
  patchOf,
  type Difference,
  type DifferenceKind,
} from './differences';
import type { FileRecord } from './readAccountFile';

/** Whether the person wants the file's side in each kind of difference. What is new is always taken. */
export type Choices = Record<Exclude<DifferenceKind, 'fresh'>, boolean>;

export const KEEP_MINE: Choices = { different: false, deleted: false };

export type Standing = DifferenceKind | 'identical';

/** One thing in the file, as the preview counts it. */
export type Counted = { type: RecordType; differences: Difference[] };

export type Compared = FileRecord & Counted & { entry?: RecordEntry };

export type Tally = { type: RecordType } & Record<Standing, number>;

export function compareRecord(
  entry: RecordEntry | undefined,
  incoming: FileRecord,
): Compared {
  return { ...incoming, entry, differences: differencesFrom(entry, incoming) };
}

export function isTaken(kind: DifferenceKind, choices: Choices): boolean {
  return kind === 'fresh' || choices[kind];
}

export function hasKind(
  { differences }: Counted,
  kind: DifferenceKind,
): boolean {
  return differences.some(difference => difference.kind === kind);
}

/** Of several kinds of difference in one thing, the one that most needs a decision. */
export function standingOf(counted: Counted): Standing {
  const kinds = ['different', 'deleted', 'fresh'] as const;
  return kinds.find(kind => hasKind(counted, kind)) ?? 'identical';
}

/** For each type that the file holds. */
export function talliesOf(things: Counted[]): Tally[] {
  return RECORD_TYPES.flatMap(type => {
    const ofType = things.filter(thing => thing.type === type);
    const tally = { type, fresh: 0, identical: 0, different: 0, deleted: 0 };
    ofType.forEach(thing => {
      tally[standingOf(thing)] += 1;
    });
    return ofType.length > 0 ? tally : [];
  });
}

export function takenIn(
  { differences }: Counted,
  choices: Choices,
): Difference[] {
  return differences.filter(({ kind }) => isTaken(kind, choices));
}

/**
 * Saves these differences, unless the record has changed since it was compared. What is only added
 * keeps the file's time, so that it beats no later edit which this device has yet to hear of.
 */
export function editOf(
  { type, record, entry }: Compared,
  taken: Difference[],
  onChanged: () => void = () => undefined,
): Edit {
  const seen = entry && readableRecord(entry);
  const seenAt = isLive(seen) ? seen.updatedAt : undefined;
  return {
    type,
    id: record.id,
    ...(layoutOf(type).identity.includes('date') && { date: record.date }),
    ...(taken.every(({ kind }) => kind === 'fresh') && {
      madeAt: record.updatedAt,
    }),
    change(current?: { updatedAt: string }) {
      if (current?.updatedAt === seenAt) return patchOf(type, taken);
      onChanged();
      return undefined;
    },
  } as Edit;
}
