import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import type { Database } from '../db/database';
import type { Db } from '../db/tables';
import { recountRecords } from '../db/recount';
import { requestScrub } from '../db/scrub';
import { emptyTally, type Row, type Tally } from './format';
import { readBackup } from './read';

export type Restored = Tally & { keptDeleted: number };

/** What the database knows of deletions is not here: it stays, and the backup's is added to it. */
const REPLACED = [
  'records',
  'feedback',
  'tokens',
  'resetCodes',
  'users',
] as const;

async function clear(trx: Db, replace: boolean): Promise<void> {
  const user = await trx
    .selectFrom('users')
    .select('id')
    .limit(1)
    .executeTakeFirst();
  if (user && !replace) {
    throw new Error(
      'This database holds accounts, and is unchanged. Add --replace to put the backup in their place.',
    );
  }
  if (user) await requestScrub(trx);
  for (const table of REPLACED) await trx.deleteFrom(table).execute();
}

function ownerOf(row: Row): string {
  if ('userId' in row) return row.userId;
  return 'email' in row ? row.id : '';
}

async function load(trx: Db, file: string): Promise<Restored> {
  const known = await trx.selectFrom('deletedAccounts').select('id').execute();
  const deleted = new Set(known.map(({ id }) => id));
  const restored = { ...emptyTally(), keptDeleted: 0 };
  for await (const { table, rows } of readBackup(file)) {
    const wanted = rows.filter(row => !deleted.has(ownerOf(row)));
    restored[table] += wanted.length;
    if (table === 'users') restored.keptDeleted += rows.length - wanted.length;
    if (wanted.length > 0) {
      const insert = trx.insertInto(table).values(wanted);
      await (
        table.startsWith('deleted')
          ? insert.onConflict(conflict => conflict.doNothing())
          : insert
      ).execute();
    }
  }
  return restored;
}

/**
 * Puts a backup in the database's place, wholly or not at all. Every token ends, and the new
 * generation tells devices to send what the backup lacks.
 */
export function restore(
  { db, engine }: Database,
  file: string,
  { replace = false } = {},
): Promise<Restored> {
  return db.transaction().execute(async trx => {
    // A running server's writes wait, as they do behind any transaction on SQLite.
    if (engine.kind === 'postgres')
      await sql`lock table users in exclusive mode`.execute(trx);
    await clear(trx, replace);
    await trx
      .updateTable('meta')
      .set({ value: randomUUID() })
      .where('name', '=', 'generation')
      .execute();
    const restored = await load(trx, file);
    await recountRecords(trx);
    return restored;
  });
}
