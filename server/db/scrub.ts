import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { DAY_MS } from '../../core/data/time/calendar';
import { finishDeletions } from '../accounts/deletion';
import type { Database } from './database';
import type { Db } from './tables';

/** Call it in the transaction that deletes, so that a crash cannot skip the scrub. */
export async function requestScrub(trx: Db): Promise<void> {
  const value = randomUUID();
  await trx
    .insertInto('meta')
    .values({ name: 'scrubDue', value })
    .onConflict(conflict => conflict.column('name').doUpdateSet({ value }))
    .execute();
}

/** One statement, so that one process wins. A compaction that then fails has had its turn. */
async function takeTodaysTurn(db: Db, now: number): Promise<boolean> {
  const value = `${now}`;
  const taken = await db
    .insertInto('meta')
    .values({ name: 'compactedAt', value })
    .onConflict(conflict =>
      conflict
        .column('name')
        .doUpdateSet({ value })
        // A time far ahead came from a clock that was wrong.
        .where(sql`abs(cast(meta.value as bigint) - ${now})`, '>=', DAY_MS),
    )
    .returning('name')
    .executeTakeFirst();
  return Boolean(taken);
}

/** Finishes deletions, and removes the stray copies that they left. What cannot be done stays due. */
export async function scrubIfDue(
  database: Database,
  now: number,
): Promise<void> {
  const { db, engine } = database;
  const due = await db
    .selectFrom('meta')
    .select('value')
    .where('name', '=', 'scrubDue')
    .executeTakeFirst();
  if (!due) return;
  await finishDeletions(database);
  const compacted =
    (await engine.flushLog(db)) &&
    (await engine.hasRoomToCompact()) &&
    (await takeTodaysTurn(db, now)) &&
    (await engine.compact(db));
  if (!compacted) return;
  await db
    .deleteFrom('meta')
    .where('name', '=', 'scrubDue')
    .where('value', '=', due.value)
    .execute();
}
