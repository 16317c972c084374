import type { RecordEntry } from '../../../models/entries';
import {
  checkRecord,
  type RecordType,
  type Version,
} from '../../../models/records';
import type { AnyPatch } from '../../sync/patch';
import {
  layoutOf,
  partKey,
  sameContent,
  toItem,
  valuesOf,
  type StampedItem,
} from '../../sync/stampedItem';
import type { FileRecord } from './readAccountFile';
import { inGroups, valueIn, withoutLapsedStones } from './settingsFields';
import { overUnstored, UNSTORED_PART } from './unstoredParts';

/** What the file has and the account lacks, holds otherwise, or has deleted. */
export type DifferenceKind = 'fresh' | 'different' | 'deleted';

export type Difference = {
  kind: DifferenceKind;
  /** The identity of the part that it lies in. */
  part?: StampedItem['identity'];
  /** What takes the file's side. */
  patch: AnyPatch;
};

/** These say how a record came about, so two that differ only in them are the same. */
const ORIGIN = ['createdAt', 'basedOn', 'activeFrom'];

/** The account's earlier days rest on these, so a file sets them only where they are missing. */
const ONLY_ONCE = ['mealHistoryFrom'];

/** These mean something else in a patch, or are set by saving. */
const NOT_IMPORTED = ['generated', 'deleted', 'basedOn'];

/** Each import and each Undo of it moves a stamp on by 1 ms. No person edits that fast. */
const UNDONE_WITHIN_MS = 20;

const isUnchosen = (stamp: string): boolean => stamp.startsWith('1970');

/** Whether a stamp is what an Undo of this very record's import left. */
function isUndone(stamp: string, fileStamp: string): boolean {
  const sinceMs = Date.parse(stamp) - Date.parse(fileStamp);
  return sinceMs > 0 && sinceMs <= UNDONE_WITHIN_MS;
}

function importedFields(item: StampedItem): [string, unknown][] {
  return Object.entries(valuesOf(item)).filter(
    ([name]) => !NOT_IMPORTED.includes(name),
  );
}

function wholePatch(item: StampedItem): AnyPatch {
  return item.deletedAt
    ? { deleted: true }
    : Object.fromEntries(importedFields(item));
}

/** Between two versions of a record or of a part, without their own parts. */
function differencesIn(
  mine: StampedItem | undefined,
  theirs: StampedItem,
  fileStamp: string,
): Difference[] {
  if (!mine) return [{ kind: 'fresh', patch: wholePatch(theirs) }];
  if (mine.deletedAt && theirs.deletedAt) return [];
  const givesWay =
    isUnchosen(mine.updatedAt) || isUndone(mine.updatedAt, fileStamp);
  if (mine.deletedAt) {
    const fresh = givesWay || mine.updatedAt < theirs.updatedAt;
    return [{ kind: fresh ? 'fresh' : 'deleted', patch: wholePatch(theirs) }];
  }
  if (theirs.deletedAt)
    return [
      { kind: givesWay ? 'fresh' : 'different', patch: wholePatch(theirs) },
    ];

  const differs = (name: string): boolean =>
    !sameContent(valueIn(mine, name), valueIn(theirs, name));
  const isOpen = (name: string): boolean => {
    const own = mine.fields.get(name);
    if (!own || isUnchosen(mine.updatedAt) || isUndone(own.stamp, fileStamp))
      return true;
    const theirStamp = theirs.fields.get(name)?.stamp ?? fileStamp;
    return isUnchosen(own.stamp) && !(differs(name) && isUnchosen(theirStamp));
  };
  const names = importedFields(theirs)
    .map(([name]) => name)
    .filter(name => !ORIGIN.includes(name))
    .filter(name => !(ONLY_ONCE.includes(name) && valueIn(mine, name)));
  return inGroups(names).flatMap((group): Difference[] => {
    const taken = group
      .filter(differs)
      .map(name => [name, valueIn(theirs, name)] as const);
    if (taken.length === 0) return [];
    const kind = group.every(isOpen) ? 'fresh' : 'different';
    return [{ kind, patch: Object.fromEntries(taken) }];
  });
}

function differencesBetween(
  type: RecordType,
  stored: Version | undefined,
  incoming: Version,
): Difference[] {
  const [mine, theirs] = [
    stored && toItem(type, withoutLapsedStones(stored)),
    toItem(type, withoutLapsedStones(incoming)),
  ];
  const ofRecord = differencesIn(mine, theirs, theirs.updatedAt);
  const ofParts = [...theirs.parts].flatMap(([key, part]): Difference[] => {
    if (!stored || stored.deletedAt) {
      const kind = ofRecord[0]?.kind ?? 'fresh';
      return [{ kind, part: part.identity, patch: wholePatch(part) }];
    }
    const own = mine?.parts.get(key);
    const shown = own ? undefined : UNSTORED_PART[type]?.(stored, key);
    return differencesIn(own, part, theirs.updatedAt).map(
      ({ kind, patch }) => ({
        kind,
        part: part.identity,
        patch: overUnstored(patch, shown),
      }),
    );
  });
  return [...ofRecord, ...ofParts];
}

/**
 * Field by field and part by part. Fields that only a later release knows come along, but are no
 * difference by themselves: a server that drops them would have them imported again and again.
 */
export function differencesFrom(
  entry: RecordEntry | undefined,
  { type, record, known }: FileRecord,
): Difference[] {
  const all = differencesBetween(type, entry?.record, record);
  if (!entry || all.length === 0) return all;
  const checked = checkRecord(type, entry.record);
  const stored = 'record' in checked ? checked.record : entry.record;
  const kinds = differencesBetween(type, stored, known).map(({ kind }) => kind);
  return all.filter(({ kind }) => kinds.includes(kind));
}

/** One patch that takes the file's side in all of these. */
export function patchOf(type: RecordType, differences: Difference[]): AnyPatch {
  const layout = layoutOf(type);
  const parts = new Map<string, AnyPatch>();
  let fields: AnyPatch = {};
  differences.forEach(({ part, patch }) => {
    if (part) {
      const key = partKey(layout, part);
      parts.set(key, { ...parts.get(key), ...patch, ...part });
    } else fields = { ...fields, ...patch };
  });
  return layout.parts
    ? { ...fields, [layout.parts.field]: [...parts.values()] }
    : fields;
}
