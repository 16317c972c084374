import type { RecordEntry } from '../../models/entries';
import { FaultError } from '../../models/faults';
import { isLive } from '../../models/fields';
import {
  checkRecord,
  rulesOf,
  type AnyRecord,
  type DatedType,
  type LiveRecord,
  type RecordType,
  type Version,
} from '../../models/records';
import { latestStamp } from './futureStamps';
import { ownFieldsOf, ownFlags, replacedIn, valueName } from './losses';
import { applyPatch, withGenerated, type AnyPatch, type Patch } from './patch';
import { newerFlag, readableRecord } from './readable';
import { KEEPS_ITS_DATE } from './shards';
import {
  layoutOf,
  sameContent,
  toItem,
  toRecord,
  type StampedItem,
} from './stampedItem';
import { nextStamp } from './stamps';

/** A record's fields without those that saving fills in. */
export type Draft<Type extends RecordType> = Omit<
  LiveRecord<Type>,
  'id' | 'updatedAt' | 'fieldStamps' | 'replaced'
>;

type EditOf<Type extends RecordType> = {
  type: Type;
  id: string;
  /**
   * Gets the record as it is stored at this moment, and the edit's stamp. Returns the fields to
   * set, null to delete the record, or undefined to leave it.
   */
  change: (
    current: LiveRecord<Type> | undefined,
    stamp: string,
  ) => Patch<Type> | null | undefined;
  /** What the person had before them, where that may be older than what is stored, as in a form. */
  seen?: Partial<Draft<Type>>;
  /** When it was made, if that was before now, as with a record from a file. It still beats what it edits. */
  madeAt?: string;
} & (Type extends DatedType ? { date?: string } : { date?: undefined });

export type Edit = { [Type in RecordType]: EditOf<Type> }[RecordType];

/** An entry after an edit, and before it with what was generated for the edit. Undo takes this. */
export type EditReceipt = { before?: RecordEntry; after: RecordEntry };

/** The server's version of an entry, as last seen. */
export function baseOf(entry: RecordEntry | undefined): AnyRecord | undefined {
  return entry?.unsent ? entry.unsent.base : entry?.record;
}

/** Says which values of other devices the edit replaces knowingly, so that those are told of no loss. */
function knowledgeOf(
  entry: RecordEntry | undefined,
  stored: StampedItem | undefined,
  { type, seen }: Edit,
  patch: AnyPatch,
): { replaced: string[]; basedOn: unknown; own: readonly string[] } {
  const own = ownFieldsOf(entry);
  const edited = (rulesOf(type).announced ?? []).filter(
    field => patch.deleted ?? field in patch,
  );
  const known = edited.filter(
    field =>
      !seen ||
      sameContent((seen as Version)[field], stored?.fields.get(field)?.value),
  );
  const replaced = known
    .filter(field => stored?.fields.has(field) && !own.includes(field))
    .map(field => valueName(field, stored?.fields.get(field)?.stamp));
  return {
    replaced: replacedIn(entry?.record, { replaced }),
    // An unsent edit may hide a version that has arrived since, which the person never saw.
    basedOn:
      known.length === edited.length && !entry?.unsent
        ? entry?.record.updatedAt
        : undefined,
    own: patch.deleted ? [] : [...own, ...edited],
  };
}

/** Stamps, checks and flags an edit on this device. Undefined if it changes nothing. */
export function applyEdit(
  entry: RecordEntry | undefined,
  edit: Edit,
  nowMs: number,
): EditReceipt | undefined {
  const { type, id, date = id } = edit;
  const layout = layoutOf(type);
  const madeMs = Math.min(nowMs, edit.madeAt ? Date.parse(edit.madeAt) : nowMs);
  const stamp = nextStamp(madeMs, latestStamp(type, entry?.record));
  const readable = entry && readableRecord(entry);
  const current = isLive(readable) ? readable : undefined;
  const changes = (
    edit.change as (
      record: unknown,
      stamp: string,
    ) => AnyPatch | null | undefined
  )(current, stamp);
  if (changes === undefined || (changes === null && !current)) return undefined;

  const filed = layout.identity.includes('date');
  if (filed && (changes?.date ?? date) !== date)
    throw new FaultError(KEEPS_ITS_DATE);
  const stored = entry && toItem(type, entry.record);
  const { replaced, basedOn, own } = knowledgeOf(
    entry,
    stored,
    edit,
    changes ?? { deleted: true },
  );
  const patch = {
    ...(changes ?? { deleted: true }),
    ...(rulesOf(type).announced && basedOn !== undefined && { basedOn }),
    ...(filed && { date }),
    id,
  };
  const patched = (item: StampedItem | undefined): AnyRecord =>
    toRecord(type, applyPatch(layout, item, patch, stamp), replaced);
  const record = patched(stored);

  // A value from a later release is kept, and must not fail the check of this edit.
  const checked = checkRecord(
    type,
    entry?.newer ? patched(readable && toItem(type, readable)) : record,
  );
  if ('fault' in checked) throw new FaultError(checked.fault);

  const shown = withGenerated(layout, stored, patch);
  return {
    before: shown && {
      ...entry,
      type,
      record: toRecord(type, shown, replacedIn(entry?.record)),
    },
    after: {
      type,
      record,
      unsent: {
        base: baseOf(entry),
        tried: entry?.unsent ? entry.unsent.tried : entry?.record.updatedAt,
      },
      ...ownFlags(type, own),
      ...(entry?.newer && newerFlag(type, record)),
    },
  };
}
