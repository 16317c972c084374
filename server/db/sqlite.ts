import { appendFileSync, existsSync, mkdirSync } from 'node:fs';
import path from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';
import Sqlite from 'better-sqlite3';
import {
  CompiledQuery,
  SqliteAdapter,
  SqliteDriver,
  SqliteIntrospector,
  SqliteQueryCompiler,
  sql,
  type Driver,
  type SqliteDatabase,
} from 'kysely';
import { outage, statementCache, type Engine } from './engine';

export const SQLITE_FILE = 'meal-reminder.sqlite';

const OUTAGE_CODES = /^SQLITE_(FULL|IOERR|BUSY|LOCKED|CANTOPEN|READONLY|NOMEM)/;

function watched<Result>(work: () => Result): Result {
  try {
    return work();
  } catch (error) {
    const { code = '' } = error as { code?: string };
    throw OUTAGE_CODES.test(code) ? outage(error) : error;
  }
}

/** Kysely prepares a statement each time it runs. This prepares it once. */
function withKeptStatements(file: Sqlite.Database): SqliteDatabase {
  const kept = statementCache(text => file.prepare(text));
  return {
    close: () => file.close(),
    prepare(text) {
      const statement = watched(() => kept(text) ?? file.prepare(text));
      return {
        reader: statement.reader,
        all: values => watched(() => statement.all(values)),
        run: values => watched(() => statement.run(values)),
        iterate: values => statement.iterate(values),
      };
    },
  };
}

function driverFor(file: Sqlite.Database): Driver {
  const driver: Driver = new SqliteDriver({
    database: withKeptStatements(file),
  });
  // A plain `begin` takes the write lock late, and then fails at once if another process wrote.
  driver.beginTransaction = async (connection, { accessMode }) => {
    const text = accessMode === 'read only' ? 'begin' : 'begin immediate';
    await connection.executeQuery(CompiledQuery.raw(text));
  };
  // SQLite rolls back by itself when the disk is full.
  driver.rollbackTransaction = async () => {
    if (file.inTransaction) file.exec('rollback');
  };
  return driver;
}

/** When two processes do this to a new file at once, SQLite fails one of them without waiting. */
async function switchToWal(
  file: Sqlite.Database,
  triesLeft = 20,
): Promise<void> {
  try {
    file.pragma('journal_mode = wal');
  } catch (error) {
    if (triesLeft === 0 || (error as { code?: string }).code !== 'SQLITE_BUSY')
      throw error;
    await pause(50);
    await switchToWal(file, triesLeft - 1);
  }
}

export function sqliteEngine(dataDir: string): Engine {
  const filePath = path.join(dataDir, SQLITE_FILE);
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  // SQLite would make the file readable by everyone. Its log takes the same mode.
  if (!existsSync(filePath)) appendFileSync(filePath, '', { mode: 0o600 });
  const file = new Sqlite(filePath);
  return {
    kind: 'sqlite',
    dialect: {
      createDriver: () => driverFor(file),
      createQueryCompiler: () => new SqliteQueryCompiler(),
      createIntrospector: db => new SqliteIntrospector(db),
      // SQLite can roll DDL back, so a migration is whole or absent, and runs in one process only.
      createAdapter: () =>
        Object.defineProperty(new SqliteAdapter(), 'supportsTransactionalDdl', {
          value: true,
        }),
    },
    elementsOf: json => sql`jsonb_each(${json})`,
    findText: sql`instr`,
    rowLock: sql``,
    keyType: sql`text`,
    async tune() {
      await switchToWal(file);
      // In WAL mode this build's default would not sync each commit.
      file.pragma('synchronous = full');
      file.pragma('fullfsync = on');
      file.pragma('secure_delete = on');
      file.pragma('wal_autocheckpoint = 8000');
      file.pragma('cache_size = -4000');
      file.pragma('temp_store = memory');
    },
    async scrub(db) {
      // secure_delete misses the copies that a row leaves when it moves between pages.
      await db.connection().execute(async own => {
        // The copy that a vacuum builds is as large as the database.
        file.pragma('temp_store = file');
        await sql`vacuum`
          .execute(own)
          .finally(() => file.pragma('temp_store = memory'));
      });
      const { rows } = await sql<{
        busy: number;
      }>`pragma wal_checkpoint(truncate)`.execute(db);
      return rows[0]?.busy === 0;
    },
  };
}
