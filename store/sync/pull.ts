import equal from 'fast-deep-equal';
import type { Clock } from '../../clients/clock/clock';
import { byText, inSlices } from '../../core/data/lists';
import { receive, resend } from '../../core/data/sync/reconcile';
import { addressOf, shardOf } from '../../core/data/sync/shards';
import { toStamp } from '../../core/data/sync/stamps';
import { shiftDate } from '../../core/data/time/calendar';
import type { SyncPage } from '../../core/models/calls';
import type { Entry, RecordEntry } from '../../core/models/entries';
import {
  isVersion,
  recordTypeSchema,
  type AnyRecord,
} from '../../core/models/records';
import type SignedInStorage from '../../storage/signedInStorage';
import type { Change } from '../../storage/signedInStorage';
import { withoutCursor, type Progress } from '../../storage/progress';
import type { Connection } from '../account/connection';
import type { Paces } from './pace';
import { keepUnknown, resendUnknown } from './unknownTypes';

/** Records checked or saved between two frames. */
const RECORDS_PER_SLICE = 250;

/** A clock this close to the server's is taken as right. */
const CLOCK_SLACK_MS = 2000;

/** The days before today that a new device has when it opens: a week, in any time zone. */
const RECENT_DAYS = 8;

export type Link = {
  storage: SignedInStorage;
  call: Connection;
  clock: Clock;
  paces: Paces;
};

/** A way through the server's records: where it has got to, and what a page of it achieves. */
type Stream = {
  query: (progress: Progress) => { since?: string; from?: string };
  advance: (progress: Progress, page: SyncPage, now: string) => Progress;
};

const EVERYTHING: Stream = {
  query: ({ cursor }) => (cursor ? { since: cursor } : {}),
  advance(progress, { cursor, more, now: serverNow }, now) {
    if (!more)
      return {
        ...progress,
        cursor,
        firstSyncDone: true,
        lastSyncAt: now,
        recentFrom: undefined,
        recentCursor: undefined,
      };
    if (progress.firstSyncDone) return { ...progress, cursor };
    const recentFrom = shiftDate(serverNow.slice(0, 10), -RECENT_DAYS);
    return { ...progress, cursor, recentFrom };
  },
};

const RECENT: Stream = {
  query: ({ recentCursor, recentFrom }) => ({
    from: recentFrom,
    ...(recentCursor && { since: recentCursor }),
  }),
  advance: (progress, { cursor, more }) => ({
    ...progress,
    recentCursor: cursor,
    firstSyncDone: progress.firstSyncDone || !more,
  }),
};

type PullListener = {
  serverTime: (ms: number) => void;
  received: (count: number) => void;
  account?: (standing: SyncPage['account']) => void;
};

/** The server read its clock at some moment between the asking and the answer. */
function clockOffset(
  serverMs: number,
  askedMs: number,
  answeredMs: number,
): number {
  const agrees =
    serverMs > askedMs - CLOCK_SLACK_MS &&
    serverMs < answeredMs + CLOCK_SLACK_MS;
  return agrees ? 0 : Math.round(serverMs - (askedMs + answeredMs) / 2);
}

function toChanges({
  type: typeName,
  record,
}: SyncPage['records'][number]): Change<RecordEntry>[] {
  const type = recordTypeSchema.safeParse(typeName).data;
  if (!type || !isVersion(record)) return [];
  const envelope = { type, record: record as AnyRecord };
  return [
    { address: addressOf(envelope), apply: entry => receive(entry, envelope) },
  ];
}

async function savePage(
  { storage, clock }: Link,
  page: SyncPage,
  listener: PullListener,
): Promise<void> {
  const changes: (Change<RecordEntry> & { shard: string })[] = [];
  for (const slice of inSlices(page.records, RECORDS_PER_SLICE)) {
    if (changes.length > 0) await clock.yieldToScreen();
    changes.push(
      ...slice
        .flatMap(toChanges)
        .map(change => ({ ...change, shard: shardOf(change.address) })),
    );
  }
  await keepUnknown(storage, page.records);
  // In shard order, so that a slice rewrites few shards.
  for (const slice of inSlices(
    changes.sort(byText(({ shard }) => shard)),
    RECORDS_PER_SLICE,
  )) {
    await storage.update(slice);
    listener.received(slice.length);
  }
}

/** The server went back to a backup. Everything here is offered again, and the merge keeps the latest. */
async function resendAll({ storage }: Link): Promise<void> {
  await resendUnknown(storage);
  for (const name of await storage.shardNames()) {
    const entries = (await storage.read([name]))[name] ?? [];
    await storage.update(
      entries.map(known => ({
        address: addressOf(known),
        apply: (entry?: Entry) => entry && resend(entry),
      })),
    );
  }
}

/** Fetches one page, and returns whether more follow. Records are saved before the cursor is. */
async function pullPage(
  link: Link,
  listener: PullListener,
  stream: Stream,
  before: Progress,
): Promise<boolean> {
  const { storage, call, clock, paces } = link;
  const { size } = paces.pages;
  const query = stream.query(before);
  const askedMs = clock.now();
  const page = await paces.pages.time(
    size,
    () => call('sync', { query: { ...query, limit: `${size}` } }),
    ({ records }) => records.length,
  );
  const clockOffsetMs = clockOffset(Date.parse(page.now), askedMs, clock.now());
  listener.serverTime(Date.parse(page.now));
  listener.account?.(page.account);

  if (before.generation !== page.generation) {
    if (before.generation) await resendAll(link);
    await storage.progress(progress => ({
      ...(before.cursor ? withoutCursor(progress) : progress),
      generation: page.generation,
    }));
  }
  await savePage(link, page, listener);
  let overtaken = false;
  await storage.progress(progress => {
    // The page follows only the cursor that asked for it, which a sign-out or another tab may have changed.
    overtaken =
      progress.restarts !== before.restarts ||
      !equal(stream.query(progress), query);
    return overtaken
      ? progress
      : {
          ...stream.advance(progress, page, toStamp(clock.now())),
          clockOffsetMs,
          clockMeasuredAtMs: askedMs,
        };
  });
  return page.more || overtaken;
}

/**
 * Fetches what the server has received, and returns whether some was left for a later turn. While
 * the history is on its way, the recent days go first.
 */
export default async function pull(
  link: Link,
  listener: PullListener,
  turnIsOver: () => boolean = () => false,
): Promise<boolean> {
  let recentIsIn = false;
  for (;;) {
    const progress = await link.storage.progress();
    if (progress.cursor && progress.recentFrom && !recentIsIn) {
      recentIsIn = !(await pullPage(link, listener, RECENT, progress));
      // However long the asking took, the history gets a page too.
      if (!recentIsIn && turnIsOver()) return true;
      // Today is drawn before the history competes with it.
      await link.clock.yieldToScreen();
    } else {
      if (!(await pullPage(link, listener, EVERYTHING, progress))) return false;
      if (turnIsOver()) return true;
      recentIsIn &&= progress.firstSyncDone;
    }
  }
}
