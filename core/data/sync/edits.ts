import type { RecordEntry } from '../../models/entries';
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
import { withStampFields } from './merge';
import { addressOf, KEEPS_ITS_DATE, shardOf } from './shards';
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
} & (Type extends DatedType ? { date?: string } : { date?: undefined });

export type Edit = { [Type in RecordType]: EditOf<Type> }[RecordType];

/** The last version that the person had from the server when editing it. */
function seenStamp(entry: RecordEntry | undefined): unknown {
  const record: Version | undefined = entry?.record;
  return entry?.unsent && isLive(entry.record)
    ? record?.basedOn
    : record?.updatedAt;
}

/** The server's version of an entry, as last seen. */
export function baseOf(entry: RecordEntry | undefined): AnyRecord | undefined {
  return entry?.unsent ? entry.unsent.base : entry?.record;
}

/** The entry after an edit on this device: stamped, checked and flagged unsent. */
export function applyEdit(
  entry: RecordEntry | undefined,
  edit: Edit,
  nowMs: number,
): RecordEntry | undefined {
  const { type, id, date = id } = edit;
  const updatedAt = nextStamp(nowMs, latestStamp(type, entry?.record));
  // A stamp that is only implied would move with the edit, and beat another device's.
  const current = isLive(entry?.record)
    ? withStampFields(type, entry.record)
    : undefined;
  const change = edit.change as (
    record: unknown,
    stamp: string,
  ) => object | null | undefined;
  const draft = change(current, updatedAt);
  if (draft === undefined || (draft === null && !current)) return entry;

  const announced = rulesOf(type).announced && draft !== null;
  const fields = draft ?? { date, deletedAt: updatedAt };
  const checked = checkRecord(type, {
    ...fields,
    id,
    updatedAt,
    ...(announced && { basedOn: seenStamp(entry) }),
  });
  if ('fault' in checked) throw new Error(checked.fault);
  if (shardOf(addressOf({ type, ...checked })) !== shardOf(edit))
    throw new Error(KEEPS_ITS_DATE);
  return {
    type,
    record: checked.record,
    unsent: { base: baseOf(entry) },
    ...(announced && { own: true }),
  };
}
