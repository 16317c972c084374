import type { Entry, RecordEntry } from '../../models/entries';
import type { AnyRecord, Envelope } from '../../models/records';
import { withoutFutureStamps } from './futureStamps';
import { lossFlags } from './losses';
import { asVersionAfter, mergeRecords } from './merge';
import { newerFlag } from './readable';
import { sameContent } from './stampedItem';

function holding(entry: RecordEntry, record: AnyRecord): RecordEntry {
  const { type } = entry;
  return {
    type,
    record,
    ...lossFlags(entry, record),
    ...newerFlag(type, record),
  };
}

/** Whether `copy` is `whole` with some fields left out, at any depth, as 1.0.0 stored what it did not know. */
function isStrippedFrom(copy: unknown, whole: unknown): boolean {
  if (!(copy && whole && typeof copy === 'object' && typeof whole === 'object'))
    return copy === whole;
  if (Array.isArray(copy) && copy.length !== (whole as unknown[]).length)
    return false;
  return Object.entries(copy).every(([name, value]) =>
    isStrippedFrom(value, (whole as Record<string, unknown>)[name]),
  );
}

/** Of two versions that the server has held, the one that it held later. */
function newerOnServer(
  { type, record: remote }: Envelope,
  known: AnyRecord | undefined,
): AnyRecord {
  if (!known || remote.updatedAt > known.updatedAt) return remote;
  if (remote.updatedAt < known.updatedAt) return known;
  if (sameContent(known, remote)) return known;
  if (isStrippedFrom(known, remote)) return remote;
  // A copy without its fields' stamps was saved by a release that kept none.
  const stampsOf = (record: AnyRecord): boolean =>
    JSON.stringify(record).includes('"fieldStamps"');
  return stampsOf(remote) && !stampsOf(known)
    ? remote
    : mergeRecords(type, known, remote);
}

/** The entry after a version of its record came from the server. */
export function receive(
  entry: RecordEntry | undefined,
  envelope: Envelope,
): RecordEntry {
  const { type, record: remote } = envelope;
  if (!entry) return { type, record: remote, ...newerFlag(type, remote) };
  const { record: local, unsent } = entry;
  if (!unsent) {
    const record = newerOnServer(envelope, local);
    return record === local ? entry : holding(entry, record);
  }
  const base = newerOnServer(envelope, unsent.base);
  const merged = mergeRecords(type, base, local);
  if (merged === base)
    return { ...holding(entry, base), covered: entry.covered };
  if (base === unsent.base) return entry;
  return {
    ...holding(entry, asVersionAfter(type, merged, base)),
    unsent: { ...unsent, base },
    covered: base,
  };
}

/** The entry after the server took `sent`. One that was edited meanwhile stays unsent. */
export function acknowledge(
  entry: RecordEntry | undefined,
  sent: Envelope,
  standing: AnyRecord,
): RecordEntry {
  const envelope = { type: sent.type, record: standing };
  if (!entry || !sameContent(entry.record, sent.record))
    return receive(entry, envelope);
  return { ...holding(entry, standing), covered: entry.covered };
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
  const { base } = entry.unsent;
  return { type: entry.type, record: base, ...newerFlag(entry.type, base) };
}

/** Flags an entry for a server that may lack it, as after a restore. */
export function resend(entry: Entry): Entry {
  return entry.type === 'feedback'
    ? { ...entry, unsent: {} }
    : { ...entry, unsent: { tried: entry.record.updatedAt } };
}

/**
 * An unsent entry as it is stored just before it leaves. Stamps ahead of the server's time are
 * corrected here, since the server would correct them anew at each repeat of the request, and a
 * repeat could then beat a later edit.
 */
export function readyToSend(
  entry: RecordEntry,
  serverNowMs: number,
): RecordEntry {
  const { type, unsent } = entry;
  if (!unsent) return entry;
  const record = withoutFutureStamps(
    type,
    entry.record,
    unsent.base,
    serverNowMs,
  );
  if (record === entry.record && unsent.tried === record.updatedAt)
    return entry;
  return { ...entry, record, unsent: { ...unsent, tried: record.updatedAt } };
}
