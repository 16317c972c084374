import { inSlices } from '../../core/data/lists';
import { addressOf } from '../../core/data/sync/shards';
import {
  asKnown,
  offerAgain,
  receiveUnknown,
  type UnknownEntry,
} from '../../core/data/sync/unknownTypes';
import type { BatchResult, SyncPage } from '../../core/models/calls';
import type { RecordEntry } from '../../core/models/entries';
import {
  isVersion,
  RECORD_TYPES,
  type AnyRecord,
} from '../../core/models/records';
import type SignedInStorage from '../../storage/signedInStorage';
import type { Connection } from '../account/connection';
import { refusesForGood } from './push';

/** Their size is not known, so few enough for the slowest link. */
const OFFERS_PER_BATCH = 25;

const shardNamesIn = (storage: SignedInStorage): Promise<string[]> =>
  storage.withUnknown(unknown => unknown.shardNames());

const readShard = (
  storage: SignedInStorage,
  name: string,
): Promise<UnknownEntry[]> =>
  storage.withUnknown(unknown => unknown.read(name));

/** Keeps those of a page's records whose type this release does not know. */
export async function keepUnknown(
  storage: SignedInStorage,
  records: SyncPage['records'],
): Promise<void> {
  const known = new Set<string>(RECORD_TYPES);
  const entries = records.flatMap(({ type, record }) =>
    !known.has(type) && isVersion(record) ? [{ type, record }] : [],
  );
  if (entries.length > 0)
    await storage.withUnknown(unknown =>
      unknown.update(entries, receiveUnknown),
    );
}

export async function readUnknown(
  storage: SignedInStorage,
): Promise<UnknownEntry[]> {
  const shards: UnknownEntry[][] = [];
  for (const name of await shardNamesIn(storage))
    shards.push(await readShard(storage, name));
  return shards.flat();
}

/** Queues these for a server that may lack them. */
export async function queueUnknown(
  storage: SignedInStorage,
  entries: UnknownEntry[],
): Promise<void> {
  if (entries.length === 0) return;
  await storage.withUnknown(async unknown => {
    await unknown.update(entries.map(offerAgain), receiveUnknown);
    await unknown.setOffersWait(true);
  });
}

export async function resendUnknown(storage: SignedInStorage): Promise<void> {
  for (const name of await shardNamesIn(storage))
    await queueUnknown(storage, await readShard(storage, name));
}

/** Sends what was queued. What the server refuses stays on offer, for the next restore or upgrade. */
export async function pushUnknown(
  storage: SignedInStorage,
  call: Connection,
): Promise<void> {
  if (!(await storage.withUnknown(unknown => unknown.offersWait()))) return;
  for (const name of await shardNamesIn(storage)) {
    const offers = (await readShard(storage, name)).flatMap(
      ({ type, offer }) => (offer ? [{ type, record: offer }] : []),
    );
    for (const records of inSlices(offers, OFFERS_PER_BATCH)) {
      const { results } = await call('putRecords', { body: { records } }).catch(
        (error: unknown) => {
          if (!refusesForGood(error)) throw error;
          return { results: [] as BatchResult[] };
        },
      );
      const taken = records.flatMap((sent, index) => {
        const { status, record } = results[index] ?? {};
        if (status !== 200) return [];
        return [isVersion(record) ? { ...sent, record } : sent];
      });
      await storage.withUnknown(unknown =>
        unknown.update(taken, (stored, standing) => ({
          ...receiveUnknown(stored, standing),
          offer: undefined,
        })),
      );
    }
  }
  await storage.withUnknown(unknown => unknown.setOffersWait(false));
}

/** After an upgrade, moves records whose type is now known to their shards. The old copy goes last. */
export async function fileKnownTypes(storage: SignedInStorage): Promise<void> {
  for (const name of await shardNamesIn(storage)) {
    const type = RECORD_TYPES.find(known => name.startsWith(`${known}/`));
    if (type) {
      const entries = await readShard(storage, name);
      await storage.update(
        entries.map(kept => ({
          address: addressOf({ type, record: kept.record as AnyRecord }),
          apply: (entry?: RecordEntry) => asKnown(entry, type, kept),
        })),
      );
      await storage.withUnknown(unknown => unknown.write(name, []));
    }
  }
}
