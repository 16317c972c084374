import type { DrinkKey } from '../../../models/drinks';
import type { RecordEntry } from '../../../models/entries';
import {
  checkRecord,
  type RecordType,
  type Version,
} from '../../../models/records';
import { DEFAULT_OPTIONS, type Settings } from '../../../models/settings';
import type { AnyPatch } from '../../sync/patch';
import {
  layoutOf,
  partKey,
  sameContent,
  toItem,
  valuesOf,
  type StampedItem,
} from '../../sync/stampedItem';
import { shiftDate } from '../../time/calendar';
import { defaultSizes } from '../../water/sizes';
import { goalOn } from '../../water/waterGoal';
import type { FileRecord } from './readAccountFile';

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
const ORIGIN = ['createdAt', 'basedOn'];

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

/** What the app shows for a part that is not stored. Undo returns to it, where deleting the part would not do. */
const UNSTORED_PART: Partial<
  Record<RecordType, (stored: Version, key: string) => AnyPatch | undefined>
> = {
  drinkIcon: ({ id }, key) =>
    defaultSizes(id as DrinkKey, 'ml').find(size => size.id === key),
  settings(stored, until) {
    const settings = { ...DEFAULT_OPTIONS, ...stored } as unknown as Settings;
    return {
      goalMl: goalOn(settings, shiftDate(until, -1)),
      nextGoalMl: goalOn(settings, until),
    };
  },
};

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

  return importedFields(theirs).flatMap(([name, value]): Difference[] => {
    const own = mine.fields.get(name);
    if (ORIGIN.includes(name) || sameContent(own?.value, value)) return [];
    const fresh =
      !own ||
      isUnchosen(mine.updatedAt) ||
      isUndone(own.stamp, fileStamp) ||
      (isUnchosen(own.stamp) &&
        !isUnchosen(theirs.fields.get(name)?.stamp ?? fileStamp));
    return [{ kind: fresh ? 'fresh' : 'different', patch: { [name]: value } }];
  });
}

/** An unstored part gets only the fields that the file's has, or one would outlast the import. */
function overUnstored(patch: AnyPatch, shown: AnyPatch | undefined): AnyPatch {
  if (!shown) return patch;
  const fields = Object.entries(shown).filter(
    ([name]) => patch.deleted ?? name in patch,
  );
  return { ...patch, generated: Object.fromEntries(fields) };
}

function differencesBetween(
  type: RecordType,
  stored: Version | undefined,
  incoming: Version,
): Difference[] {
  const [mine, theirs] = [
    stored && toItem(type, stored),
    toItem(type, incoming),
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
