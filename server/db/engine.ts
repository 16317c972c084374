import type { CompiledQuery, Dialect, RawBuilder } from 'kysely';
import { Refusal } from '../../core/models/refusals';
import type { Db } from './tables';

/** Work on a database's files. None of it holds up the request thread. */
export type FileCare = {
  /** False when writes are sure to fail, or about to. */
  acceptsWrites(db: Db): Promise<boolean>;
  /** Does now, in a short step, the copying from the log that would later hold up writes for long. */
  keepLogShort(db: Db): Promise<unknown>;
  /** Overwrites deleted rows in the file and its log, and tells whether it could. A backup prevents it. */
  flushLog(db: Db): Promise<boolean>;
  hasRoomToCompact(): Promise<boolean>;
  /** Removes the copies that rows left as they moved between pages, and tells whether it could. Writes wait. */
  compact(db: Db): Promise<boolean>;
};

/** All that differs between SQLite and PostgreSQL. */
export type Engine = FileCare & {
  kind: 'sqlite' | 'postgres';
  dialect: Dialect;
  /** A table with a row for each element of a JSON array, in a column named `value`. */
  elementsOf(json: unknown): RawBuilder<unknown>;
  /** Selects a long text that is only passed on, as a string or as its bytes, whichever is quicker. */
  forSending(text: RawBuilder<unknown>): RawBuilder<unknown>;
  /** The function that gives the place of a part in a text, counted from 1. */
  findText: RawBuilder<unknown>;
  /** Ends a select so that no other transaction can change its rows before this one ends. */
  rowLock: RawBuilder<unknown>;
  /** The type of a text column that compares byte by byte. */
  keyType: RawBuilder<unknown>;
  /**
   * Runs some queries of a transaction in order, and gives the rows of each. SQLite's thread gets
   * them in one message. With `isLast`, nothing may follow in the transaction, and it may commit.
   */
  runAll(
    trx: Db,
    queries: CompiledQuery[],
    isLast?: boolean,
  ): Promise<unknown[][]>;
  /** Sets the database up for writing, once its version is known to fit. */
  tune(db: Db): Promise<void>;
};

export function outage(cause: unknown): Refusal {
  return new Refusal('databaseDown', { retryAfterMs: 5000, cause });
}

const MAX_STATEMENTS = 200;
const MAX_STATEMENT_LENGTH = 2000;

/** Remembers what `make` gave for each SQL text, within a bound. Past it the result is undefined. */
export function statementCache<Statement>(
  make: (text: string, serial: number) => Statement,
): (text: string) => Statement | undefined {
  const cache = new Map<string, Statement>();
  return text => {
    const fits =
      cache.size < MAX_STATEMENTS && text.length <= MAX_STATEMENT_LENGTH;
    if (fits && !cache.has(text)) cache.set(text, make(text, cache.size));
    return cache.get(text);
  };
}
