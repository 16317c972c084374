import {
  addressOf,
  shardOf,
  type Address,
  type Shards,
} from '../core/data/sync/shards';
import type { Entry, FeedbackEntry, RecordEntry } from '../core/models/entries';
import { faultError } from '../core/models/faults';
import type { FeedbackDraft } from '../core/models/feedback';
import type { KeyValue } from './keyValue';
import type { Progress } from './progress';
import { accountKeyOf, readSession } from './session';
import AccountStorage from './accountStorage';
import type UnknownRecords from './unknownRecords';

/** Replaces the entry at an address. Returning the same entry writes nothing, and undefined removes it. */
export type Change<Kind extends Entry = Entry> = {
  address: Address;
  apply: (entry: Kind | undefined) => Entry | undefined;
};

type AnyChange = Change | Change<RecordEntry> | Change<FeedbackEntry>;

/** Hears of all that is read or written, in the order that storage saw it. */
export type StorageListener = {
  shards: (shards: Shards) => void;
  progress: (progress: Progress) => void;
};

const slotOf = ({ type, id }: Address): string => `${type}/${id}`;

function applyChanges(stored: Shards, changes: AnyChange[]): Shards {
  const slots = new Map(
    Object.entries(stored).map(([name, entries]) => [
      name,
      new Map(entries.map(entry => [slotOf(addressOf(entry)), entry])),
    ]),
  );
  const changed = new Set<string>();
  (changes as Change[]).forEach(({ address, apply }) => {
    const [name, slot] = [shardOf(address), slotOf(address)];
    const before = slots.get(name)?.get(slot);
    const after = apply(before);
    if (after === before) return;
    changed.add(name);
    if (after) slots.get(name)?.set(slot, after);
    else slots.get(name)?.delete(slot);
  });
  return Object.fromEntries(
    [...changed].map(name => [name, [...(slots.get(name)?.values() ?? [])]]),
  );
}

/**
 * The signed-in account's entries on this device. Each call works on what is stored at that moment,
 * under the storage lock, so two tabs never overwrite each other.
 */
export default class SignedInStorage {
  private readonly accountStorage: AccountStorage;

  constructor(
    private readonly store: KeyValue,
    private readonly accountKey: string,
    private readonly listener: StorageListener,
  ) {
    this.accountStorage = new AccountStorage(store, accountKey);
  }

  shardNames(): Promise<string[]> {
    return this.locked(() => this.accountStorage.shardNames());
  }

  read(names: string[]): Promise<Shards> {
    return this.locked(() => this.readAndTell(names));
  }

  flaggedNames(): Promise<string[]> {
    return this.locked(() => this.accountStorage.flaggedNames());
  }

  /** Every shard that has an unsent, failed or lost entry. */
  readFlagged(): Promise<Shards> {
    return this.locked(async () =>
      this.readAndTell(await this.accountStorage.flaggedNames()),
    );
  }

  /** The summaries that `summarise` stored of these shards, in order. Writing a shard drops its own. */
  summaries(names: string[]): Promise<unknown[]> {
    return this.locked(() => this.accountStorage.summaries(names));
  }

  /** Reads shards, and stores a summary of each to spare the next reading. */
  summarise(
    names: string[],
    summaryOf: (entries: Entry[]) => unknown,
  ): Promise<void> {
    return this.locked(async () => {
      const shards = Object.entries(await this.readAndTell(names))
        // An upgrade reads more of a later release's record, without the shard changing.
        .filter(([, entries]) => !entries.some(entry => 'newer' in entry));
      // A summary only saves time, so a full device does without.
      await this.accountStorage
        .saveSummaries(
          shards.map(([name, entries]) => [name, summaryOf(entries)]),
        )
        .catch(() => undefined);
    });
  }

  /** Takes in what another tab wrote to these storage keys. */
  async reread(keys: string[]): Promise<void> {
    const names = this.accountStorage.shardsAmong(keys);
    if (names.length > 0) await this.read(names);
    await this.progress();
  }

  /** Applies all changes, then writes. If one throws, nothing is written. */
  update(changes: AnyChange[]): Promise<void> {
    return this.locked(async () => {
      const names = [
        ...new Set(changes.map(({ address }) => shardOf(address))),
      ];
      const changed = applyChanges(
        await this.accountStorage.read(names),
        changes,
      );
      if (Object.keys(changed).length === 0) return;
      try {
        await this.accountStorage.write(changed);
      } catch (error) {
        // Some shards may have been written all the same.
        await this.readAndTell(Object.keys(changed));
        throw error;
      }
      this.listener.shards(changed);
    });
  }

  /** Works on the records of types that this release does not know. */
  withUnknown<Result>(
    work: (unknown: UnknownRecords) => Promise<Result>,
  ): Promise<Result> {
    return this.locked(() => work(this.accountStorage.unknown));
  }

  feedbackDraft(): Promise<FeedbackDraft | undefined> {
    return this.locked(() => this.accountStorage.feedbackDraft());
  }

  saveFeedbackDraft(draft: FeedbackDraft | undefined): Promise<void> {
    return this.locked(() => this.accountStorage.saveFeedbackDraft(draft));
  }

  answers(): Promise<string[]> {
    return this.locked(() => this.accountStorage.answers());
  }

  addAnswer(answer: string): Promise<void> {
    return this.locked(() => this.accountStorage.addAnswer(answer));
  }

  /** Reads the progress, and saves what `change` makes of it. */
  progress(
    change: (progress: Progress) => Progress = same => same,
  ): Promise<Progress> {
    return this.locked(async () => {
      const before = await this.accountStorage.progress();
      const after = change(before);
      if (after !== before) await this.accountStorage.saveProgress(after);
      this.listener.progress(after);
      return after;
    });
  }

  private async readAndTell(names: string[]): Promise<Shards> {
    const shards = await this.accountStorage.read(names);
    if (names.length > 0) this.listener.shards(shards);
    return shards;
  }

  /** A reply that arrives after its account signed out must not put data back. */
  private locked<Result>(work: () => Promise<Result>): Promise<Result> {
    return this.store.exclusive(async () => {
      if (accountKeyOf(await readSession(this.store)) !== this.accountKey)
        throw faultError('signedOut');
      return work();
    });
  }
}
