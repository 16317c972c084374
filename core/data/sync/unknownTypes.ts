import type { RecordEntry } from '../../models/entries';
import { dateSchema } from '../../models/fields';
import type { AnyRecord, RecordType, Version } from '../../models/records';
import { mergeRecords } from './merge';
import { newerFlag } from './readable';
import { receive, resend } from './reconcile';

/** A record of a type that only a later release knows. This one cannot merge it, so it keeps it whole. */
export type UnknownEntry = {
  type: string;
  /** The latest version that came from the server. */
  record: Version;
  /** A version that the server may lack, as after a restore. */
  offer?: Version;
};

const UNDATED_SHARDS_PER_TYPE = 61;

function bucketOf(id: string): number {
  return [...id].reduce(
    (sum, letter) =>
      (sum * 31 + letter.charCodeAt(0)) % UNDATED_SHARDS_PER_TYPE,
    0,
  );
}

/** Ten days to a shard, as with drinks. Records without a date are spread by their ids. */
export function unknownShardOf({ type, record }: UnknownEntry): string {
  const date = dateSchema.safeParse(record.date).data;
  return `${encodeURIComponent(type)}/${date?.slice(0, 9) ?? bucketOf(record.id)}`;
}

export function receiveUnknown(
  entry: UnknownEntry | undefined,
  incoming: UnknownEntry,
): UnknownEntry {
  return entry && entry.record.updatedAt > incoming.record.updatedAt
    ? entry
    : { ...entry, ...incoming };
}

export function offerAgain(entry: UnknownEntry): UnknownEntry {
  return { ...entry, offer: entry.offer ?? entry.record };
}

/** The ordinary entry for it, once this release knows its type. */
export function asKnown(
  entry: RecordEntry | undefined,
  type: RecordType,
  { record, offer }: UnknownEntry,
): RecordEntry {
  const received = receive(entry, { type, record: record as AnyRecord });
  if (!offer) return received;
  const merged = mergeRecords(type, received.record, offer as AnyRecord);
  return resend({
    ...received,
    record: merged,
    ...newerFlag(type, merged),
  }) as RecordEntry;
}
