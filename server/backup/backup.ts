import { randomUUID } from 'node:crypto';
import { createWriteStream, existsSync } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import { createGzip } from 'node:zlib';
import { sql } from 'kysely';
import type { Db } from '../db/tables';
import {
  emptyTally,
  HEADER,
  BACKED_UP,
  BACKUP_TABLES,
  ROWS_AT_ONCE,
  type BackupTable,
  type Row,
  type Tally,
} from './format';

async function pageAfter(
  trx: Db,
  table: BackupTable,
  last?: Row,
): Promise<Row[]> {
  const key = BACKED_UP[table].key as (keyof Row)[];
  const columns = sql.join(key.map(column => sql.ref(column)));
  const onward = last
    ? sql`(${columns}) > (${sql.join(key.map(column => last[column]))})`
    : sql`true`;
  // A deletion under way has records left, but no user.
  const owned =
    table === 'records'
      ? sql`(select true from users where users.id = records."userId")`
      : sql`true`;
  const { rows } = await sql<Row>`
    select * from ${sql.table(table)} where ${onward} and ${owned}
    order by ${columns} limit ${ROWS_AT_ONCE}`.execute(trx);
  return rows;
}

const toLine = (value: unknown): string => `${JSON.stringify(value)}\n`;

async function writeRows(trx: Db, file: string): Promise<Tally> {
  const tally = emptyTally();
  async function* lines(): AsyncGenerator<string> {
    yield toLine(HEADER);
    for (const table of BACKUP_TABLES) {
      let rows = await pageAfter(trx, table);
      while (rows.length > 0) {
        tally[table] += rows.length;
        yield rows.map(row => toLine([table, row])).join('');
        rows = await pageAfter(trx, table, rows.at(-1));
      }
    }
  }
  // Node flushes the file to disk before it closes it.
  const options = { flags: 'wx', mode: 0o600, flush: true };
  await pipeline(lines, createGzip(), createWriteStream(file, options));
  return tally;
}

/** Writes the database as it stood at one instant, while writers go on. The file is whole or absent. */
export async function backUp(
  db: Db,
  file: string,
  { replace = false } = {},
): Promise<Tally> {
  if (!replace && existsSync(file)) {
    throw new Error(`${file} exists. Choose another name, or add --replace.`);
  }
  const partial = `${file}.${randomUUID()}.partial`;
  try {
    const tally = await db
      .transaction()
      .setAccessMode('read only')
      .setIsolationLevel('repeatable read')
      .execute(trx => writeRows(trx, partial));
    await rename(partial, file);
    return tally;
  } finally {
    await rm(partial, { force: true });
  }
}
