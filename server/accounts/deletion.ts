import { setTimeout as pause } from 'node:timers/promises';
import { sql } from 'kysely';
import type { Database } from '../db/database';
import type { Db } from '../db/tables';

const RECORDS_PER_SLICE = 100;
const BYTES_PER_SLICE = 500_000;
/** Writes of other processes, which ask for the lock again and again, get their turn in this time. */
const PAUSE_MS = 4;

/** Deletes a few of the oldest records, and tells whether there were any. */
async function deleteSlice(db: Db, userId: string): Promise<boolean> {
  const oldest = await db
    .selectFrom('records')
    .select(['stamp', sql<number>`octet_length(body)`.as('bytes')])
    .where('userId', '=', userId)
    .orderBy('stamp')
    .limit(RECORDS_PER_SLICE)
    .execute();
  let bytes = 0;
  const last =
    oldest.find(row => {
      bytes += row.bytes;
      return bytes >= BYTES_PER_SLICE;
    }) ?? oldest.at(-1);
  if (!last) return false;
  await db
    .deleteFrom('records')
    .where('userId', '=', userId)
    .where('stamp', '<=', last.stamp)
    .execute();
  return true;
}

/**
 * Call it once `eraseUser` has committed. It deletes the account's records in short steps, between
 * which others are served, and overwrites them in the files. Upkeep finishes what it could not.
 */
export async function eraseRecords(
  { db, engine }: Database,
  userId: string,
): Promise<void> {
  while (await deleteSlice(db, userId)) {
    await engine.keepLogShort(db);
    await pause(PAUSE_MS);
  }
  await engine.flushLog(db);
}

/** Erases the records of every deleted account that a crash or a full disk left behind. */
export async function finishDeletions(database: Database): Promise<void> {
  const unfinished = await database.db
    .selectFrom('deletedAccounts')
    .select('id')
    .where(({ exists, selectFrom }) =>
      exists(
        selectFrom('records')
          .select('stamp')
          .whereRef('userId', '=', 'deletedAccounts.id'),
      ),
    )
    .execute();
  for (const { id } of unfinished) await eraseRecords(database, id);
}
