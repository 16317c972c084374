import { settleWrite, type Write } from '../../core/data/sync/writes';
import { isLive } from '../../core/models/fields';
import LIMITS from '../../core/models/limits';
import type { AnyRecord } from '../../core/models/records';
import { Refusal } from '../../core/models/refusals';
import { refusalForMissing } from '../accounts/users';
import type { Database } from '../db/database';
import { grouped } from '../db/grouped';
import type { Db } from '../db/tables';
import { SERVER_LIMITS } from '../limits';
import {
  writeQueries,
  type RecordKey,
  type RecordRow,
  type Usage,
} from './queries';

export type WriteJob = { userId: string; writes: Write[] };
/** The record that stands after a write, with its JSON. */
export type WrittenRecord = { record: AnyRecord; json: string };
export type WriteResult = WrittenRecord | Refusal;

type Stored = { bytes: number; body: string | null };
/** What one transaction knows, by `nameOf` a record's key. */
type TransactionRecords = {
  stored: Map<string, Stored>;
  added: Map<string, RecordRow>;
  replaced: Map<string, RecordRow>;
};

const nameOf = (userId: string, type: string, id: string) =>
  `${userId} ${type} ${id}`;

const countOf = (record?: AnyRecord) => (record && isLive(record) ? 1 : 0);

async function readLarge(trx: Db, userId: string, { type, record }: Write) {
  const { body } = await trx
    .selectFrom('records')
    .select('body')
    .where(row => row.and({ userId, type, id: record.id }))
    .executeTakeFirstOrThrow();
  return body;
}

/**
 * Deleting a stored record always fits, and so does an edit that makes nothing larger. Tombstones
 * are bounded by their bytes alone.
 */
function fits(user: Usage, addedRecords: number, addedBytes: number): boolean {
  if (addedRecords < 0) return true;
  return (
    (addedRecords === 0 ||
      user.recordCount < SERVER_LIMITS.recordsPerAccount) &&
    (addedBytes <= 0 ||
      user.recordBytes + addedBytes <= SERVER_LIMITS.bytesPerAccount)
  );
}

/** Settles a job's writes in order, and notes what they change in `records` and `owner`. */
async function settleJob(
  trx: Db,
  { stored, added, replaced }: TransactionRecords,
  owner: Usage,
  writes: Write[],
  now: number,
): Promise<WriteResult[]> {
  const user = owner;
  let largeBytes = 0;

  function settle(name: string, write: Write, body?: string): WriteResult {
    const before = body ? (JSON.parse(body) as AnyRecord) : undefined;
    const settled = settleWrite(before, write, now);
    if ('fault' in settled) return new Refusal(settled.fault);
    const { record } = settled;
    if (body && record === before) return { record, json: body };
    const json = JSON.stringify(record);
    const bytes = Buffer.byteLength(json);
    const addedRecords = countOf(record) - countOf(before);
    const addedBytes = bytes - (stored.get(name)?.bytes ?? 0);
    if (!fits(user, addedRecords, addedBytes))
      return new Refusal('accountFull');
    user.recordCount += addedRecords;
    user.recordBytes += addedBytes;
    user.lastStamp = Math.max(now, user.lastStamp + 1);
    stored.set(name, { bytes, body: json });
    const rows = !before || added.has(name) ? added : replaced;
    rows.set(name, [user.id, write.type, record.id, user.lastStamp, json]);
    return { record, json };
  }

  const outcomes: WriteResult[] = [];
  for (const write of writes) {
    const name = nameOf(user.id, write.type, write.record.id);
    const found = stored.get(name);
    const large = found && found.bytes > SERVER_LIMITS.largeRecordBytes;
    if (large) largeBytes += found.bytes;
    if (large && largeBytes > SERVER_LIMITS.largeRecordBytesPerBatch) {
      outcomes.push(new Refusal('tooManyLargeRecords'));
    } else {
      const body =
        found && (found.body ?? (await readLarge(trx, user.id, write)));
      outcomes.push(settle(name, write, body));
    }
  }
  return outcomes;
}

/**
 * Stores checked records, and resolves once they are on disk. Requests that arrive together share
 * one commit. Stamps are given under the user's lock, so they become visible in order, and a
 * reader that has seen one has seen every earlier one.
 */
export function createWriter(
  database: Database,
  now: () => number,
): (job: WriteJob) => Promise<WriteResult[]> {
  const queries = writeQueries(database);

  async function store(trx: Db, jobs: WriteJob[]) {
    const { users, found } = await queries.lockAndFind(
      trx,
      jobs.map(({ userId }) => userId),
      jobs.flatMap(({ userId, writes }) =>
        writes.map(({ type, record }): RecordKey => [userId, type, record.id]),
      ),
    );
    const records: TransactionRecords = {
      stored: new Map(
        found.map(row => [nameOf(row.userId, row.type, row.id), row]),
      ),
      added: new Map(),
      replaced: new Map(),
    };
    const usersById = new Map(users.map(user => [user.id, user]));
    const results: (WriteResult[] | Error)[] = [];
    for (const { userId, writes } of jobs) {
      const user = usersById.get(userId);
      results.push(
        user
          ? await settleJob(trx, records, user, writes, now())
          : await refusalForMissing(trx, userId),
      );
    }
    if (records.added.size + records.replaced.size > 0) {
      await queries.save(trx, {
        added: [...records.added.values()],
        replaced: [...records.replaced.values()],
        users,
      });
    }
    return results;
  }

  async function commit(jobs: WriteJob[]): Promise<(WriteResult[] | Error)[]> {
    try {
      return await database.db.transaction().execute(trx => store(trx, jobs));
    } catch (error) {
      if (error instanceof Refusal || jobs.length === 1)
        return jobs.map(() => error as Error);
      // One job may be at fault, and must not fail the others.
      return (await Promise.all(jobs.map(job => commit([job])))).flat();
    }
  }

  return grouped(commit, {
    maxWeight: LIMITS.recordsPerBatch,
    weigh: ({ writes }) => writes.length,
  });
}
