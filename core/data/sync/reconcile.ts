import type { Entry, RecordEntry } from '../../models/entries';
import { isLive } from '../../models/fields';
import {
  rulesOf,
  type AnyRecord,
  type Envelope,
  type Version,
} from '../../models/records';
import { mergeRecords, sameContent } from './merge';
import { NEVER, withoutFutureStamps } from './stamps';

/** The entry once the server's `record` stands, noting a value of this device's that lost unseen. */
function settled(entry: RecordEntry, record: AnyRecord): RecordEntry {
  const { type, record: mine, own, lost } = entry;
  const standing: Version = record;
  const stands = (other: Version): boolean =>
    (rulesOf(type).announced ?? []).every(
      field => other[field] === standing[field],
    );
  if (own) {
    if (stands(mine)) return { type, record, own };
    const unseen = isLive(record)
      ? (standing.basedOn ?? NEVER) < mine.updatedAt
      : entry.unsent;
    if (unseen) return { type, record, lost: mine };
  }
  return lost && !stands(lost) ? { type, record, lost } : { type, record };
}

/** The entry after a version of its record came from the server. */
export function receive(
  entry: RecordEntry | undefined,
  { type, record: remote }: Envelope,
): RecordEntry {
  if (!entry) return { type, record: remote };
  const { record: local, unsent } = entry;
  if (!unsent) {
    const record =
      remote.updatedAt > local.updatedAt
        ? remote
        : mergeRecords(type, local, remote);
    return record === local ? entry : settled(entry, record);
  }
  const record = mergeRecords(type, remote, local);
  if (record === remote) return settled(entry, record);
  return {
    ...entry,
    record,
    unsent: { ...unsent, base: mergeRecords(type, unsent.base, remote) },
  };
}

/** The entry after the server took `sent`. One that was edited meanwhile stays unsent. */
export function acknowledge(
  entry: RecordEntry | undefined,
  sent: Envelope,
  standing: AnyRecord,
): RecordEntry {
  if (entry && sameContent(entry.record, sent.record))
    return settled(entry, standing);
  return receive(entry, { type: sent.type, record: standing });
}

/** The entry after the server refused `sent`. A newer edit gets its own try. */
export function refuse(
  entry: Entry | undefined,
  sent: Entry,
  failure: string,
): Entry | undefined {
  if (!entry?.unsent || !sameContent(entry.record, sent.record)) return entry;
  return { ...entry, unsent: { ...entry.unsent, failure } };
}

export function retry(entry: Entry | undefined): Entry | undefined {
  return entry?.unsent?.failure
    ? { ...entry, unsent: { ...entry.unsent, failure: undefined } }
    : entry;
}

/** Drops a refused change, and goes back to the server's version if there is one. */
export function discard(entry: Entry | undefined): Entry | undefined {
  if (!entry?.unsent?.failure) return entry;
  if (entry.type === 'feedback' || !entry.unsent.base) return undefined;
  return { type: entry.type, record: entry.unsent.base };
}

/** Flags an entry for a server that may lack it, as after a restore. */
export function resend(entry: Entry): Entry {
  return { ...entry, unsent: {} };
}

/**
 * Corrects an unsent edit's stamps before it leaves. The server would correct them too, but anew
 * at each repeat of the request, and a repeat could then beat a later edit.
 */
export function restamp(entry: RecordEntry, serverNowMs: number): RecordEntry {
  if (!entry.unsent) return entry;
  const record = withoutFutureStamps(
    entry.type,
    entry.record,
    entry.unsent.base,
    serverNowMs,
  );
  return record === entry.record ? entry : { ...entry, record };
}
