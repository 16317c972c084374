import { inSlices } from '../../core/data/lists';
import {
  acknowledge,
  refuse,
  readyToSend,
} from '../../core/data/sync/reconcile';
import { addressOf } from '../../core/data/sync/shards';
import type { BatchResult } from '../../core/models/calls';
import {
  createFault,
  faultOf,
  packFault,
  type Fault,
} from '../../core/models/faults';
import type {
  Entry,
  FeedbackEntry,
  RecordEntry,
} from '../../core/models/entries';
import {
  faultInReply,
  ServerRefusal,
  ServerUnreachable,
} from '../../core/models/errors';
import { isVersion, type AnyRecord } from '../../core/models/records';
import type { Change } from '../../storage/signedInStorage';
import { SHARDS_PER_SLICE } from '../records/loading';
import type { Link } from './pull';

/** 401 waits for a sign-in, and 408 and 429 for a better moment. Any other 4xx is the last word. */
function isFinal(status: number): boolean {
  return status >= 400 && status < 500 && ![401, 408, 429].includes(status);
}

/** A proxy's 413 counts too, since the same body would meet it again. */
export function refusesForGood(error: unknown): boolean {
  if (error instanceof ServerUnreachable) return error.status === 413;
  return error instanceof ServerRefusal && isFinal(error.status);
}

function refusal(sent: Entry, fault: Fault): Change {
  return {
    address: addressOf(sent),
    apply: entry => refuse(entry, sent, packFault(fault)),
  };
}

function outcome(
  sent: RecordEntry,
  result: BatchResult | undefined,
): (Change | Change<RecordEntry>)[] {
  if (result && isFinal(result.status))
    return [
      refusal(
        sent,
        result.error
          ? faultInReply(result.error)
          : createFault('refusedWithoutReason'),
      ),
    ];
  if (result?.status !== 200) return [];
  const standing = result.record ?? sent.record;
  if (!isVersion(standing)) return [];
  return [
    {
      address: addressOf(sent),
      apply: (entry?: RecordEntry) =>
        acknowledge(entry, sent, standing as AnyRecord),
    },
  ];
}

async function sendBatch(link: Link, batch: RecordEntry[]): Promise<void> {
  let results: BatchResult[];
  try {
    ({ results } = await link.paces.batches.time(batch.length, () =>
      link.call('putRecords', {
        body: { records: batch.map(({ type, record }) => ({ type, record })) },
      }),
    ));
  } catch (error) {
    if (!refusesForGood(error)) throw error;
    // Halving finds the record at fault, so that it holds no other back.
    if (batch.length === 1)
      await link.storage.update(
        batch.map(sent => refusal(sent, faultOf(error))),
      );
    else
      for (const half of inSlices(batch, Math.ceil(batch.length / 2)))
        await sendBatch(link, half);
    return;
  }
  const changes = batch.flatMap((sent, index) => outcome(sent, results[index]));
  await link.storage.update(changes);
  if (changes.length < batch.length) throw new ServerUnreachable();
}

async function sendFeedback(
  { storage, call }: Link,
  sent: FeedbackEntry,
): Promise<void> {
  try {
    await call('sendFeedback', { body: sent.record });
    await storage.update([
      { address: addressOf(sent), apply: () => undefined },
    ]);
  } catch (error) {
    if (!refusesForGood(error)) throw error;
    await storage.update([refusal(sent, faultOf(error))]);
  }
}

/** Reads on through `unread` until a batch is full, since an import can leave years of shards unsent. */
async function fillBatch(
  { storage, paces }: Link,
  unread: string[],
  waiting: Entry[],
): Promise<void> {
  while (unread.length > 0 && waiting.length < paces.batches.size) {
    const shards = await storage.read(unread.splice(0, SHARDS_PER_SLICE));
    waiting.push(
      ...Object.values(shards)
        .flat()
        .filter(({ type }) => type !== 'feedback')
        .filter(({ unsent }) => unsent && !unsent.failure),
    );
  }
}

/**
 * Sends the waiting records, and returns whether some were left for a later turn. One stamped ahead
 * of the server's time is corrected on the device first.
 */
export async function pushRecords(
  link: Link,
  serverNowMs: number,
  turnIsOver: () => boolean,
): Promise<boolean> {
  const unread = await link.storage.flaggedNames();
  const waiting: Entry[] = [];
  await fillBatch(link, unread, waiting);
  while (waiting.length > 0) {
    const slice = waiting.splice(0, link.paces.batches.size);
    const batch: RecordEntry[] = [];
    await link.storage.update(
      slice.map(known => ({
        address: addressOf(known),
        apply: (stored?: RecordEntry) => {
          const entry = stored && readyToSend(stored, serverNowMs);
          if (entry?.unsent) batch.push(entry);
          return entry;
        },
      })),
    );
    if (batch.length > 0) await sendBatch(link, batch);
    await fillBatch(link, unread, waiting);
    if (turnIsOver()) break;
  }
  return waiting.length > 0;
}

export async function pushFeedback(
  link: Link,
  waiting: Entry[],
): Promise<void> {
  for (const entry of waiting)
    if (entry.type === 'feedback') await sendFeedback(link, entry);
}
