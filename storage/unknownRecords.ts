import { z } from 'zod';
import {
  unknownShardOf,
  type UnknownEntry,
} from '../core/data/sync/unknownTypes';
import { isVersion, type Version } from '../core/models/records';
import { UNKNOWN_OFFERS_KEY, UNKNOWN_PREFIX } from './keys';
import type { KeyValue } from './keyValue';
import { isDamagedCopy, readValue, writeValue } from './values';

const versionSchema = z.custom<Version>(isVersion);
const shardSchema = z.array(
  z.object({
    type: z.string(),
    record: versionSchema,
    offer: versionSchema.optional(),
  }),
);

/**
 * One account's records of types that this release does not know. They lie apart from its shards,
 * so that nothing else meets them. The caller holds the storage lock.
 */
export default class UnknownRecords {
  private readonly shardPrefix: string;

  private readonly offersKey: string;

  /** `onDamage` runs before an unreadable shard is set aside. */
  constructor(
    private readonly store: KeyValue,
    accountPrefix: string,
    private readonly onDamage: () => Promise<void>,
  ) {
    this.shardPrefix = accountPrefix + UNKNOWN_PREFIX;
    this.offersKey = accountPrefix + UNKNOWN_OFFERS_KEY;
  }

  async shardNames(): Promise<string[]> {
    return (await this.store.keys())
      .filter(key => key.startsWith(this.shardPrefix) && !isDamagedCopy(key))
      .map(key => key.slice(this.shardPrefix.length));
  }

  async read(name: string): Promise<UnknownEntry[]> {
    const key = this.shardPrefix + name;
    return (await readValue(this.store, key, shardSchema, this.onDamage)) ?? [];
  }

  write(name: string, entries: UnknownEntry[]): Promise<void> {
    const key = this.shardPrefix + name;
    return entries.length > 0
      ? writeValue(this.store, key, entries)
      : this.store.remove([key]);
  }

  /** Stores what `combine` makes of each of these and the entry that has its id. */
  async update(
    entries: UnknownEntry[],
    combine: (
      stored: UnknownEntry | undefined,
      given: UnknownEntry,
    ) => UnknownEntry,
  ): Promise<void> {
    const shards = new Map<string, Map<string, UnknownEntry>>();
    for (const given of entries) {
      const name = unknownShardOf(given);
      const byId =
        shards.get(name) ??
        new Map((await this.read(name)).map(one => [one.record.id, one]));
      byId.set(given.record.id, combine(byId.get(given.record.id), given));
      shards.set(name, byId);
    }
    for (const [name, byId] of shards)
      await this.write(name, [...byId.values()]);
  }

  /** Whether offers wait to be sent, so that an ordinary round reads none of these shards. */
  async offersWait(): Promise<boolean> {
    const [text = null] = await this.store.read([this.offersKey]);
    return text !== null;
  }

  setOffersWait(wait: boolean): Promise<void> {
    return wait
      ? writeValue(this.store, this.offersKey, true)
      : this.store.remove([this.offersKey]);
  }

  /** Removes what the server has. Returns whether anything is left. */
  async keepOnlyOffers(): Promise<boolean> {
    for (const name of await this.shardNames())
      await this.write(
        name,
        (await this.read(name)).filter(({ offer }) => offer),
      );
    return (await this.shardNames()).length > 0;
  }
}
