import type { Clock } from '../../clients/clock/clock';
import { byText, inSlices } from '../../core/data/lists';
import { receive, resend } from '../../core/data/sync/reconcile';
import { addressOf, shardOf } from '../../core/data/sync/shards';
import { toStamp } from '../../core/data/sync/stamps';
import type { SyncPage } from '../../core/models/calls';
import type { Entry, RecordEntry } from '../../core/models/entries';
import { checkRecord, recordTypeSchema } from '../../core/models/records';
import type SignedInStorage from '../../storage/signedInStorage';
import type { Change } from '../../storage/signedInStorage';
import { withoutCursor } from '../../storage/progress';
import type { Connection } from '../account/connection';

/** Records checked or saved between two frames. */
const RECORDS_PER_SLICE = 250;

/** A clock this close to the server's is taken as right. */
const CLOCK_SLACK_MS = 2000;

export type Link = { storage: SignedInStorage; call: Connection; clock: Clock };

type PullListener = {
  serverTime: (ms: number) => void;
  received: (count: number) => void;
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
  record: input,
}: SyncPage['records'][number]): Change<RecordEntry>[] {
  // What this version cannot read came from a later one, and stays on the server.
  const type = recordTypeSchema.safeParse(typeName).data;
  const checked = type && checkRecord(type, input);
  if (!type || !checked || 'fault' in checked) return [];
  const envelope = { type, record: checked.record };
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

/** Fetches what the server has received since the cursor. Records are saved before the cursor is. */
export default async function pull(
  link: Link,
  listener: PullListener,
): Promise<void> {
  const { storage, call, clock } = link;
  for (let more = true; more;) {
    const { cursor, generation, restarts } = await storage.progress();
    const askedMs = clock.now();
    const page = await call('sync', { query: cursor ? { since: cursor } : {} });
    const clockOffsetMs = clockOffset(
      Date.parse(page.now),
      askedMs,
      clock.now(),
    );
    listener.serverTime(Date.parse(page.now));

    if (generation !== page.generation) {
      if (generation) await resendAll(link);
      await storage.progress(progress => ({
        ...(cursor ? withoutCursor(progress) : progress),
        generation: page.generation,
      }));
    }
    await savePage(link, page, listener);
    let overtaken = false;
    await storage.progress(progress => {
      // The page follows only the cursor that asked for it, which a sign-out or another tab may have changed.
      overtaken = progress.restarts !== restarts || progress.cursor !== cursor;
      return overtaken
        ? progress
        : {
            ...progress,
            cursor: page.cursor,
            clockOffsetMs,
            ...(!page.more && {
              firstSyncDone: true,
              lastSyncAt: toStamp(clock.now()),
            }),
          };
    });
    more = page.more || overtaken;
  }
}
