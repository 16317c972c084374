import type { RecordEntry } from '../../models/entries';
import { isLive } from '../../models/fields';
import {
  checkRecord,
  type AnyRecord,
  type LiveRecord,
  type RecordType,
} from '../../models/records';
import { startStampOf } from './merge';
import { latestStamp, nextStamp } from './stamps';

/** A record's fields without those that saving fills in. */
export type Draft<Type extends RecordType> = Omit<
  LiveRecord<Type>,
  'id' | 'updatedAt'
>;

type EditOf<Type extends RecordType> = {
  type: Type;
  id: string;
  /**
   * Gets the record as it is stored at this moment, and the stamp for any size or meal that it
   * changes. Returns the new fields, null to delete the record, or undefined to leave it.
   */
  change: (
    current: LiveRecord<Type> | undefined,
    stamp: string,
  ) => Draft<Type> | null | undefined;
} & (Type extends 'drinkLog' ? { date: string } : { date?: undefined });

export type Edit = { [Type in RecordType]: EditOf<Type> }[RecordType];

/** The last version of a weigh-in that the person had from the server when editing it. */
function seenStamp(entry: RecordEntry | undefined): string | undefined {
  if (!entry) return undefined;
  return entry.unsent && 'weightKg' in entry.record
    ? entry.record.basedOn
    : entry.record.updatedAt;
}

/** The server's version of an entry, as last seen. */
export function baseOf(entry: RecordEntry | undefined): AnyRecord | undefined {
  return entry?.unsent ? entry.unsent.base : entry?.record;
}

/** A start stamp that is only implied would move with the edit, and beat another device's start. */
function editable(record: LiveRecord): LiveRecord {
  return 'meals' in record
    ? { ...record, startUpdatedAt: startStampOf(record) }
    : record;
}

/** The entry after an edit on this device: stamped, checked and flagged unsent. */
export function applyEdit(
  entry: RecordEntry | undefined,
  edit: Edit,
  nowMs: number,
): RecordEntry | undefined {
  const { type, id, date = id } = edit;
  const updatedAt = nextStamp(nowMs, latestStamp(entry?.record));
  const current = isLive(entry?.record) ? editable(entry.record) : undefined;
  const change = edit.change as (
    record: unknown,
    stamp: string,
  ) => object | null | undefined;
  const draft = change(current, updatedAt);
  if (draft === undefined || (draft === null && !current)) return entry;

  const isWeight = type === 'weighIn' && draft !== null;
  const fields = draft ?? { date, deletedAt: updatedAt };
  const checked = checkRecord(type, {
    ...fields,
    id,
    updatedAt,
    ...(isWeight && { basedOn: seenStamp(entry) }),
  });
  if ('fault' in checked) throw new Error(checked.fault);
  if (
    type === 'drinkLog' &&
    'date' in checked.record &&
    checked.record.date !== date
  ) {
    throw new Error('date: A drink keeps its date.');
  }
  return {
    type,
    record: checked.record,
    unsent: { base: baseOf(entry) },
    ...(isWeight && { own: true }),
  };
}
