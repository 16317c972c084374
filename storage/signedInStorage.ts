import type { Occasions } from '../core/data/reminders/occasions';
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

/** A shard's summary, if its kind has one. */
export type Summariser = (name: string, entries: Entry[]) => unknown;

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
    private readonly summaryOf: Summariser,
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

  /** The stored summaries of these shards, in order. A shard may lack its own, but never has an outdated one. */
  summaries(names: string[]): Promise<unknown[]> {
    return this.locked(() => this.accountStorage.summaries(names));
  }

  /** Reads shards, and stores a summary of each to spare the next reading. */
  summarise(names: string[]): Promise<void> {
    return this.locked(async () =>
      this.saveSummaries(Object.entries(await this.readAndTell(names))),
    );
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
      const stored = await this.accountStorage.read(names);
      const changed = applyChanges(stored, changes);
      if (Object.keys(changed).length > 0) await this.writeAndTell(changed);
      // A shard with an unsent entry is soon written again, so its summary waits for that.
      await this.saveSummaries(
        Object.entries({ ...stored, ...changed }).filter(
          ([, entries]) => !entries.some(({ unsent }) => unsent),
        ),
      );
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

  occasions(): Promise<Occasions> {
    return this.locked(() => this.accountStorage.occasions());
  }

  saveOccasions(occasions: Occasions): Promise<void> {
    return this.locked(() => this.accountStorage.saveOccasions(occasions));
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

  private async writeAndTell(shards: Shards): Promise<void> {
    try {
      await this.accountStorage.write(shards);
    } catch (error) {
      // Some shards may have been written all the same.
      await this.readAndTell(Object.keys(shards));
      throw error;
    }
    this.listener.shards(shards);
  }

  private async saveSummaries(shards: [string, Entry[]][]): Promise<void> {
    const summaries = shards
      // An upgrade reads more of a later release's record, without the shard changing.
      .filter(([, entries]) => !entries.some(entry => 'newer' in entry))
      .map(([name, entries]): [string, unknown] => [
        name,
        this.summaryOf(name, entries),
      ])
      .filter(([, summary]) => summary !== undefined);
    if (summaries.length === 0) return;
    // A summary only saves time, so a full device does without.
    await this.accountStorage.saveSummaries(summaries).catch(() => undefined);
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
