import { access, constants, stat, statfs } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';
import { sql } from 'kysely';
import type { FileCare } from './engine';
import type { Db } from './tables';

/** The least free space on the disk. */
export const FREE_BYTES = { toWrite: 8_000_000, whileCompacting: 250_000_000 };

/** A read of a request is over well within this. A backup's is not. */
const READERS_WAIT_MS = 2000;
const RETRY_MS = 20;

/** Moves the log into the file, and tells whether no reader stood in the way. */
async function checkpoint(db: Db, mode: 'passive' | 'truncate') {
  const { rows } = await sql<{
    busy: number;
    log: number;
    checkpointed: number;
  }>`pragma wal_checkpoint(${sql.raw(mode)})`.execute(db);
  return rows.every(row => !row.busy && row.log === row.checkpointed);
}

/** The passive step does the copying while other processes' writes go on. */
async function flushLog(db: Db): Promise<boolean> {
  let deadline: number | undefined;
  while (!(
    (await checkpoint(db, 'passive')) && (await checkpoint(db, 'truncate'))
  )) {
    deadline ??= performance.now() + READERS_WAIT_MS;
    if (performance.now() > deadline) return false;
    await pause(RETRY_MS);
  }
  return true;
}

async function compact(db: Db): Promise<boolean> {
  // It builds a copy of the whole file, which is too large for memory.
  await sql`pragma temp_store = file`.execute(db);
  try {
    await sql`vacuum`.execute(db);
  } catch (error) {
    // What it wrote to the log would keep the disk full.
    await flushLog(db);
    throw error;
  } finally {
    await sql`pragma temp_store = memory`.execute(db);
  }
  return flushLog(db);
}

async function freeBytes(folder: string): Promise<number> {
  const { bavail, bsize } = await statfs(folder);
  return bavail * bsize;
}

/** Where SQLite builds a vacuum's copy: the first of these that it can write to. */
async function temporaryFolder(): Promise<string> {
  const { SQLITE_TMPDIR, TMPDIR } = process.env;
  const folders = [SQLITE_TMPDIR, TMPDIR, '/var/tmp', '/usr/tmp'];
  for (const folder of folders) {
    const usable =
      folder &&
      (await access(folder, constants.W_OK).then(
        () => true,
        () => false,
      ));
    if (usable) return folder;
  }
  return tmpdir();
}

export function sqliteFiles(filePath: string): FileCare {
  const dataDir = path.dirname(filePath);
  return {
    flushLog,
    compact,
    keepLogShort: db => checkpoint(db, 'passive'),

    acceptsWrites: async () => (await freeBytes(dataDir)) >= FREE_BYTES.toWrite,

    // The copy and the log each grow as large as the file, and may be on one disk.
    async hasRoomToCompact() {
      const { size } = await stat(filePath);
      const folders = [dataDir, await temporaryFolder()];
      const free = await Promise.all(folders.map(freeBytes));
      return Math.min(...free) >= 2 * size + FREE_BYTES.whileCompacting;
    },
  };
}
