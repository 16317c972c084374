import { randomUUID } from 'node:crypto';
import { endIdleTokens } from '../accounts/endedTokens';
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

/** Erases what deletions left in the files. If a backup is reading them, it stays due. */
export async function scrubIfDue({ db, engine }: Database): Promise<void> {
  const due = await db
    .selectFrom('meta')
    .select('value')
    .where('name', '=', 'scrubDue')
    .executeTakeFirst();
  if (!due || !(await engine.scrub(db))) return;
  await db
    .deleteFrom('meta')
    .where('name', '=', 'scrubDue')
    .where('value', '=', due.value)
    .execute();
}

export async function dropExpired(db: Db, now: number): Promise<void> {
  await db.deleteFrom('counters').where('expiresAt', '<=', now).execute();
  await db.deleteFrom('resetCodes').where('expiresAt', '<=', now).execute();
  await endIdleTokens(db, now);
}
