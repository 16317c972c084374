import { once } from 'node:events';
import { access, constants, stat, statfs } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { Worker } from 'node:worker_threads';
import type { FileCare } from './engine';
import { grouped } from './grouped';

/** The least free space on the disk. */
export const FREE_BYTES = { toWrite: 8_000_000, whileCompacting: 250_000_000 };

/** For every connection that writes. In WAL mode this build's default would not sync each commit. */
export const FILE_SETTINGS = `
  pragma synchronous = full; pragma fullfsync = on; pragma secure_delete = on; pragma cache_size = -4000;`;

/**
 * Runs its statements, then moves the log into the file and empties it, also after a failure, which
 * would otherwise leave the disk full. The passive checkpoint does the copying while writers go on.
 * The truncating one stops them, so it waits only briefly for readers.
 *
 * It is text so that it runs alike from source and from the bundle.
 */
const THREAD = `
  const { parentPort, workerData } = require('node:worker_threads');
  const Sqlite = require(workerData.library);
  const file = new Sqlite(workerData.filePath, { fileMustExist: true, timeout: 60000 });
  const nap = () => Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0, 20);
  let emptied = false;
  try {
    file.exec(workerData.statements);
  } finally {
    file.pragma('busy_timeout = 10');
    const deadline = Date.now() + 2000;
    do {
      const [{ busy, log, checkpointed }] = file.pragma('wal_checkpoint(passive)');
      emptied = !busy && log === checkpointed && !file.pragma('wal_checkpoint(truncate)')[0].busy;
    } while (!emptied && Date.now() < deadline && nap());
    file.close();
  }
  parentPort.postMessage(emptied);`;

/**
 * Writers stay locked out while the log is copied, or the request thread's syncs would queue behind
 * it. The last write changes nothing: the first sync after so much is slow, and falls to this thread.
 */
const COMPACTION = `
  pragma temp_store = file; pragma wal_autocheckpoint = 0; vacuum;
  pragma busy_timeout = 1000; pragma wal_checkpoint(truncate); pragma user_version = 0;`;

/** Tells whether the log was emptied. */
async function runInThread(filePath: string, work = ''): Promise<boolean> {
  const thread = new Worker(THREAD, {
    eval: true,
    execArgv: [],
    workerData: {
      library: require.resolve('better-sqlite3'),
      filePath,
      statements: FILE_SETTINGS + work,
    },
  });
  const [emptied] = (await once(thread, 'message')) as [boolean];
  return emptied;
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
  // Deletions that arrive together share one thread.
  const flushLog = grouped<void, boolean>(async callers => {
    const emptied = await runInThread(filePath);
    return callers.map(() => emptied);
  });
  return {
    flushLog,

    acceptsWrites: async () => (await freeBytes(dataDir)) >= FREE_BYTES.toWrite,

    // The copy and the log each grow as large as the file, and may be on one disk.
    async hasRoomToCompact() {
      const { size } = await stat(filePath);
      const folders = [dataDir, await temporaryFolder()];
      const free = await Promise.all(folders.map(freeBytes));
      return Math.min(...free) >= 2 * size + FREE_BYTES.whileCompacting;
    },

    compact: () => runInThread(filePath, COMPACTION),
  };
}
