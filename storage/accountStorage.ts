import { z } from 'zod';
import {
  occasionsSchema,
  type Occasions,
} from '../core/data/reminders/occasions';
import type { Shards } from '../core/data/sync/shards';
import { isEntry, isFlagged, type Entry } from '../core/models/entries';
import {
  feedbackDraftSchema,
  type FeedbackDraft,
} from '../core/models/feedback';
import {
  accountPrefix,
  ANSWERS_KEY,
  FEEDBACK_DRAFT_KEY,
  FLAGGED_SHARDS_KEY,
  OCCASIONS_KEY,
  PROGRESS_KEY,
  SHARD_PREFIX,
  SUMMARY_PREFIX,
} from './keys';
import type { KeyValue } from './keyValue';
import {
  NO_PROGRESS,
  progressSchema,
  withoutCursor,
  type Progress,
} from './progress';
import UnknownRecords from './unknownRecords';
import {
  isDamagedCopy,
  keepDamagedCopy,
  parseJson,
  readValue,
  writeValue,
} from './values';

type Pair = [key: string, value: string];

const ANSWERS_KEPT = 100;

/** Stands in the place of a summary whose shard has changed. */
const BLANK = 'null';

/** One account's stored values. The caller holds the storage lock. */
export default class AccountStorage {
  readonly unknown: UnknownRecords;

  private readonly prefix: string;

  private readonly shardPrefix: string;

  constructor(
    private readonly store: KeyValue,
    accountKey: string,
  ) {
    this.prefix = accountPrefix(accountKey);
    this.shardPrefix = this.prefix + SHARD_PREFIX;
    this.unknown = new UnknownRecords(store, this.prefix, () =>
      this.noteDamage(),
    );
  }

  async progress(): Promise<Progress> {
    const key = this.prefix + PROGRESS_KEY;
    return (await readValue(this.store, key, progressSchema)) ?? NO_PROGRESS;
  }

  saveProgress(progress: Progress): Promise<void> {
    return writeValue(this.store, this.prefix + PROGRESS_KEY, progress);
  }

  feedbackDraft(): Promise<FeedbackDraft | undefined> {
    return readValue(
      this.store,
      this.prefix + FEEDBACK_DRAFT_KEY,
      feedbackDraftSchema,
    );
  }

  saveFeedbackDraft(draft: FeedbackDraft | undefined): Promise<void> {
    const key = this.prefix + FEEDBACK_DRAFT_KEY;
    return draft
      ? writeValue(this.store, key, draft)
      : this.store.remove([key]);
  }

  async answers(): Promise<string[]> {
    const key = this.prefix + ANSWERS_KEY;
    return (await readValue(this.store, key, z.array(z.string()))) ?? [];
  }

  async addAnswer(answer: string): Promise<void> {
    const kept = [...(await this.answers()), answer].slice(-ANSWERS_KEPT);
    await writeValue(this.store, this.prefix + ANSWERS_KEY, kept);
  }

  async occasions(): Promise<Occasions> {
    const key = this.prefix + OCCASIONS_KEY;
    return (await readValue(this.store, key, occasionsSchema)) ?? {};
  }

  saveOccasions(occasions: Occasions): Promise<void> {
    return writeValue(this.store, this.prefix + OCCASIONS_KEY, occasions);
  }

  shardsAmong(keys: readonly string[]): string[] {
    return keys
      .filter(key => key.startsWith(this.shardPrefix) && !isDamagedCopy(key))
      .map(key => key.slice(this.shardPrefix.length));
  }

  async shardNames(): Promise<string[]> {
    return this.shardsAmong(await this.store.keys()).sort();
  }

  async read(names: string[]): Promise<Shards> {
    const texts = await this.store.read(
      names.map(name => this.shardPrefix + name),
    );
    const shards: Shards = {};
    for (const [index, name] of names.entries()) {
      const text = texts[index] ?? '[]';
      const stored = parseJson(text);
      const entries = Array.isArray(stored) ? stored.filter(isEntry) : [];
      if (!Array.isArray(stored) || entries.length < stored.length)
        await this.salvage(name, text, entries);
      shards[name] = entries;
    }
    return shards;
  }

  /** The shards that may hold flagged entries, so that finding the outbox reads no history. */
  async flaggedNames(): Promise<string[]> {
    const listed = await readValue(
      this.store,
      this.prefix + FLAGGED_SHARDS_KEY,
      z.array(z.string()),
    );
    if (listed) return listed;
    const all = await this.read(await this.shardNames());
    const flagged = Object.keys(all).filter(name => all[name]?.some(isFlagged));
    await this.saveFlaggedNames(flagged);
    return flagged;
  }

  /** A shard is listed before its flag is written and unlisted after, so a crash hides no flag. */
  async write(shards: Shards): Promise<void> {
    const names = Object.keys(shards);
    const before = await this.flaggedNames();
    const flagged = names.filter(name => shards[name]?.some(isFlagged));
    const during = [...new Set([...before, ...flagged])];
    const after = during.filter(
      name => !(name in shards) || flagged.includes(name),
    );
    // One write for both, as a tap waits for each.
    const first = await this.blanksForSummaries(names);
    if (during.length > before.length)
      first.push([this.prefix + FLAGGED_SHARDS_KEY, JSON.stringify(during)]);
    if (first.length > 0) await this.store.write(first);
    await this.store.write(
      names.map(name => [
        this.shardPrefix + name,
        JSON.stringify(shards[name]),
      ]),
    );
    if (after.length < during.length) await this.saveFlaggedNames(after);
  }

  /** What was worked out from these shards, where they have not changed since. */
  async summaries(names: string[]): Promise<unknown[]> {
    const texts = await this.store.read(names.map(this.summaryKey));
    return texts.map(text => text && parseJson(text));
  }

  /** Writes those that are not stored yet. */
  async saveSummaries(
    summaries: [name: string, summary: unknown][],
  ): Promise<void> {
    const pairs = summaries.map(([name, summary]): Pair => [
      this.summaryKey(name),
      JSON.stringify(summary),
    ]);
    const stored = await this.store.read(pairs.map(([key]) => key));
    const due = pairs.filter(([, text], index) => text !== stored[index]);
    if (due.length > 0) await this.store.write(due);
  }

  /** Removes all but what waits for the server or for the person. Returns whether anything is left. */
  async keepOnlyFlagged(): Promise<boolean> {
    await this.saveProgress({
      ...withoutCursor(await this.progress()),
      firstSyncDone: false,
      lastSyncAt: undefined,
    });
    const kept = Object.entries(await this.read(await this.flaggedNames()))
      .map(([name, entries]) => [name, entries.filter(isFlagged)] as const)
      .filter(([, entries]) => entries.length > 0);
    const shards = Object.fromEntries(kept);
    await this.write(shards);
    const others = (await this.shardNames()).filter(name => !(name in shards));
    await this.store.remove(others.map(this.summaryKey));
    await this.store.remove(others.map(name => this.shardPrefix + name));
    const offers = await this.unknown.keepOnlyOffers();
    const drafted = (await this.feedbackDraft()) !== undefined;
    return (
      kept.length > 0 ||
      offers ||
      drafted ||
      (await this.progress()).setAside > 0
    );
  }

  async wipe(): Promise<void> {
    // The cursor goes first: half a wipe must not look like a whole sync.
    await this.store.remove([this.prefix + PROGRESS_KEY]);
    await this.store.remove(
      (await this.store.keys()).filter(key => key.startsWith(this.prefix)),
    );
  }

  private readonly summaryKey = (name: string): string =>
    this.prefix + SUMMARY_PREFIX + name;

  /** To write before their shards change, so that a crash leaves no summary that is out of date. */
  private async blanksForSummaries(names: string[]): Promise<Pair[]> {
    const keys = names.map(this.summaryKey);
    const texts = await this.store.read(keys);
    return keys
      .filter((_, index) => (texts[index] ?? BLANK) !== BLANK)
      .map(key => [key, BLANK]);
  }

  private saveFlaggedNames(names: string[]): Promise<void> {
    return writeValue(this.store, this.prefix + FLAGGED_SHARDS_KEY, names);
  }

  private async noteDamage(): Promise<void> {
    const progress = await this.progress();
    await this.saveProgress({
      ...withoutCursor(progress),
      setAside: progress.setAside + 1,
    });
  }

  /** Keeps a copy of a damaged shard and its readable entries, and has the rest fetched again. */
  private async salvage(
    name: string,
    text: string,
    readable: Entry[],
  ): Promise<void> {
    await keepDamagedCopy(this.store, this.shardPrefix + name, text);
    await this.noteDamage();
    await this.store.remove([this.summaryKey(name)]);
    await writeValue(this.store, this.shardPrefix + name, readable);
  }
}
