import path from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';
import { Worker } from 'node:worker_threads';
import type { QueryResult } from 'kysely';
import { MINUTE_MS } from '../../core/data/time/calendar';
import { outage, statementCache } from './engine';

export type Statement = { sql: string; parameters?: readonly unknown[] };

/** A connection to the file. Its thread starts at the first use, and again after it has died. */
export type SqliteThread = {
  /** Runs them in order, up to the first that fails. */
  run(statements: Statement[]): Promise<QueryResult<unknown>[]>;
  inTransaction(): boolean;
  /** What was sent is still answered. An open transaction is rolled back. */
  close(): Promise<void>;
};

type Reply = {
  results: QueryResult<unknown>[];
  failure?: { message: string; code?: string };
  inTransaction: boolean;
};
type Waiter = {
  resolve: (reply: Reply) => void;
  reject: (error: Error) => void;
};

/** The bundle has a file of this name beside it too. */
const WORKER_FILE = path.join(__dirname, 'sqliteWorker.js');

const OUTAGE_CODES = /^SQLITE_(FULL|IOERR|BUSY|LOCKED|CANTOPEN|READONLY|NOMEM)/;

/** Long enough to outlast a restore. */
const LOCK_WAIT_MS = 5 * MINUTE_MS;
const LONGEST_PAUSE_MS = 50;

/** `settings` is SQL that each new connection runs first. */
export function sqliteThread(filePath: string, settings: string): SqliteThread {
  const serialOf = statementCache((_, serial) => serial);
  /** The thread answers in the order in which it was asked. */
  const waiting: Waiter[] = [];
  let worker: Worker | undefined;
  let inTransaction = false;
  let closed = false;

  function start(): Worker {
    const started = new Worker(WORKER_FILE, {
      execArgv: [],
      workerData: { filePath, settings },
      // Nothing that it makes outlives a query.
      resourceLimits: { maxYoungGenerationSizeMb: 2 },
    });
    let cause = new Error("SQLite's thread has ended.");
    started.on('error', error => {
      cause = error;
    });
    started.on('message', (reply: Reply) => {
      inTransaction = reply.inTransaction;
      waiting.shift()?.resolve(reply);
      // An idle thread does not keep the process alive.
      if (waiting.length === 0 && !closed) started.unref();
    });
    started.once('exit', () => {
      worker = undefined;
      inTransaction = false;
      waiting.splice(0).forEach(({ reject }) => reject(outage(cause)));
    });
    return started;
  }

  function ask(statements: Statement[]): Promise<Reply> {
    if (closed) throw outage(new Error('The database is closed.'));
    worker ??= start();
    worker.postMessage(
      statements.map(({ sql, parameters }) => ({
        serial: serialOf(sql),
        sql,
        parameters,
      })),
    );
    worker.ref();
    return new Promise((resolve, reject) => {
      waiting.push({ resolve, reject });
    });
  }

  return {
    inTransaction: () => inTransaction,

    // SQLite's own way to wait for another process's lock could not be ended by a shutdown.
    async run(statements) {
      const done: QueryResult<unknown>[] = [];
      const deadline = performance.now() + LOCK_WAIT_MS;
      for (let tries = 1; ; tries += 1) {
        const { results, failure } = await ask(statements.slice(done.length));
        done.push(...results);
        if (!failure) return done;
        const { message, code = '' } = failure;
        if (!code.startsWith('SQLITE_BUSY') || performance.now() > deadline) {
          const error = Object.assign(new Error(message), { code });
          throw OUTAGE_CODES.test(code) ? outage(error) : error;
        }
        await pause(Math.min(tries, LONGEST_PAUSE_MS));
      }
    },

    close() {
      closed = true;
      return new Promise(resolve => {
        if (!worker) resolve();
        worker?.once('exit', () => resolve());
        worker?.ref();
        worker?.postMessage(null);
      });
    },
  };
}
