import { setTimeout as pause } from 'node:timers/promises';
import { nextStamp } from '../../core/data/sync/stamps';
import type { AnyRecord } from '../../core/models/records';
import { drink } from '../contract/samples';
import { createApiDriver, type TestAccount } from '../support/apiDriver';

const ACCOUNTS = 4;
const WRITERS_PER_ACCOUNT = 4;
const BATCH = 20;
const RETRY_MS = 25;
const PROGRESS_TIMEOUT_MS = 60_000;
const LONGEST_RUN_MS = 15 * 60_000;

type Versions = Map<string, AnyRecord>;

/** How many of `expected` are missing from `found`, or stand there in an earlier or altered form. */
function countMissing(expected: Versions, found: Versions) {
  return [...expected.values()].filter(record => {
    const standing = found.get(record.id);
    // A later version was sent too, and its reply was lost.
    if (standing?.updatedAt > record.updatedAt) return false;
    return Object.entries(record).some(([key, is]) => standing?.[key] !== is);
  }).length;
}

/**
 * Writers that add, edit and delete drinks as fast as the server answers, and for each account a
 * device that follows `/sync`. It remembers every write that the server acknowledged.
 */
export async function startLoad(origin: string) {
  const api = createApiDriver(origin);
  let deadline = Date.now() + LONGEST_RUN_MS;
  const tally = { acknowledged: 0, unanswered: 0, unavailable: 0 };
  const surprises: string[] = [];
  let stopped = false;
  let writersDone = false;
  const running = () => !stopped && Date.now() < deadline;

  /** The answer's body, or nothing if the server is away or says that its database is. */
  async function attempt(name, parts) {
    const answer = await api.call(name, parts).catch(() => undefined);
    if (answer?.status === 200) return answer.body;
    if (!answer) tally.unanswered += 1;
    else if (answer.status === 503) tally.unavailable += 1;
    else surprises.push(`${name}: ${JSON.stringify(answer)}`);
    return pause(RETRY_MS);
  }

  async function write({ token }: TestAccount, acknowledged: Versions) {
    const note = (record: AnyRecord) => {
      acknowledged.set(record.id, record);
      tally.acknowledged += 1;
    };
    const put = async (body: AnyRecord) => {
      const params = { type: 'drinkLog', id: body.id };
      if (await attempt('putRecord', { token, params, body })) note(body);
    };
    for (let round = 0; running(); round += 1) {
      const record = drink();
      const { id, date } = record;
      const updatedAt = nextStamp(0, record.updatedAt);
      await put(record);
      await put(
        round % 2
          ? { ...record, updatedAt, volumeMl: 500 }
          : { id, date, updatedAt, deletedAt: updatedAt },
      );
      const batch = Array.from({ length: round % BATCH }, () => drink());
      const records = batch.map(item => ({ type: 'drinkLog', record: item }));
      const reply = await attempt('putRecords', { token, body: { records } });
      batch.filter((_, n) => reply?.results[n].status === 200).forEach(note);
    }
  }

  async function follow({ token }: TestAccount) {
    const seen: Versions = new Map();
    let query = {};
    let caughtUp = false;
    while (!caughtUp && Date.now() < deadline) {
      const isLast = writersDone;
      const page = await attempt('sync', { token, query });
      if (page) {
        page.records.forEach(({ record }) => seen.set(record.id, record));
        query = { since: page.cursor };
        caughtUp = isLast && !page.more;
        await pause(RETRY_MS);
      }
    }
    return seen;
  }

  const accounts = await Promise.all(
    Array.from({ length: ACCOUNTS }, async () => ({
      ...(await api.signUp()),
      acknowledged: new Map() as Versions,
    })),
  );
  const writers = accounts.flatMap(account =>
    Array.from({ length: WRITERS_PER_ACCOUNT }, () =>
      write(account, account.acknowledged),
    ),
  );
  const followers = accounts.map(follow);

  return {
    /** Resolves once so many more writes are acknowledged, which shows that the server serves. */
    async progress(writes: number) {
      const target = tally.acknowledged + writes;
      const giveUp = Date.now() + PROGRESS_TIMEOUT_MS;
      while (tally.acknowledged < target) {
        if (Date.now() > giveUp) throw new Error('The server takes no writes.');
        await pause(1);
      }
    },

    /** Ends the load without a verdict. */
    abandon() {
      deadline = 0;
    },

    /** Ends the load, and compares what was acknowledged with what the server holds. */
    async finish() {
      stopped = true;
      await Promise.all(writers);
      writersDone = true;
      const followed = await Promise.all(followers);
      const verdict = { lost: 0, doubled: 0, missedByFollowers: 0 };
      for (const [index, account] of accounts.entries()) {
        const pulled = await api.pull(account);
        const held = new Map(pulled.map(({ record }) => [record.id, record]));
        verdict.lost += countMissing(account.acknowledged, held);
        verdict.doubled += pulled.length - held.size;
        verdict.missedByFollowers += countMissing(held, followed[index]);
      }
      return { ...tally, ...verdict, surprises };
    },
  };
}

export type Load = Awaited<ReturnType<typeof startLoad>>;
