import { setTimeout as pause } from 'node:timers/promises';
import type Sqlite from 'better-sqlite3';
import {
  CompiledQuery,
  SqliteDriver,
  type DatabaseConnection,
  type Driver,
  type SqliteDatabase,
} from 'kysely';
import { MINUTE_MS } from '../../core/data/time/calendar';
import { outage, statementCache } from './engine';

const OUTAGE_CODES = /^SQLITE_(FULL|IOERR|BUSY|LOCKED|CANTOPEN|READONLY|NOMEM)/;

/** Long enough to outlast a compaction or a restore. */
const LOCK_WAIT_MS = 5 * MINUTE_MS;
const LONGEST_PAUSE_MS = 50;

const codeOf = (error: unknown): string =>
  (error as { code?: string }).code ?? '';

/**
 * Tries `work` again while another connection has the lock that it needs. SQLite's own way to wait
 * would stop the event loop.
 */
export async function whenUnlocked<Result>(
  work: () => Result | Promise<Result>,
): Promise<Result> {
  const deadline = performance.now() + LOCK_WAIT_MS;
  for (let tries = 1; ; tries += 1) {
    try {
      return await work();
    } catch (error) {
      const code = codeOf(error);
      if (!code.startsWith('SQLITE_BUSY') || performance.now() > deadline)
        throw OUTAGE_CODES.test(code) ? outage(error) : error;
    }
    await pause(Math.min(tries, LONGEST_PAUSE_MS));
  }
}

/** Kysely prepares a statement each time it runs. This prepares it once. */
function withKeptStatements(file: Sqlite.Database): SqliteDatabase {
  const kept = statementCache(text => file.prepare(text));
  return {
    close: () => file.close(),
    prepare: text => kept(text) ?? file.prepare(text),
  };
}

/** Shares the one connection. A write that waits for the lock lets go of it, so that reads go on. */
export function driverFor(file: Sqlite.Database): Driver {
  const shared = new SqliteDriver({ database: withKeptStatements(file) });
  /** The shared connection, by the borrower whose transaction holds it. */
  const held = new Map<DatabaseConnection, DatabaseConnection>();

  async function runAlone<Row>(query: CompiledQuery) {
    const connection = await shared.acquireConnection();
    try {
      return await connection.executeQuery<Row>(query);
    } finally {
      await shared.releaseConnection();
    }
  }

  async function release(borrower: DatabaseConnection) {
    if (held.delete(borrower)) await shared.releaseConnection();
  }

  return {
    init: () => shared.init(),
    destroy: () => shared.destroy(),
    releaseConnection: release,

    async acquireConnection() {
      const borrower: DatabaseConnection = {
        executeQuery: <Row>(query: CompiledQuery) =>
          whenUnlocked(
            () =>
              held.get(borrower)?.executeQuery<Row>(query) ??
              runAlone<Row>(query),
          ),
        streamQuery() {
          throw new Error('Read rows in pages, not as a stream.');
        },
      };
      return borrower;
    },

    // A plain `begin` takes the write lock late, and then fails at once if another process wrote.
    beginTransaction: (borrower, { accessMode }) =>
      whenUnlocked(async () => {
        const text = accessMode === 'read only' ? 'begin' : 'begin immediate';
        const connection = await shared.acquireConnection();
        held.set(borrower, connection);
        await connection
          .executeQuery(CompiledQuery.raw(text))
          .catch(async error => {
            await release(borrower);
            throw error;
          });
      }),

    commitTransaction: borrower => shared.commitTransaction(borrower),

    // SQLite rolls back by itself when the disk is full.
    async rollbackTransaction(borrower) {
      if (held.has(borrower) && file.inTransaction) file.exec('rollback');
    },
  };
}
