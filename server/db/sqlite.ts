import { appendFileSync, existsSync, mkdirSync } from 'node:fs';
import path from 'node:path';
import {
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
  sql,
} from 'kysely';
import type { Engine } from './engine';
import { driverFor, runInOneStep } from './sqliteDriver';
import { sqliteFiles } from './sqliteFiles';
import { sqliteThread } from './sqliteThread';

export const SQLITE_FILE = 'meal-reminder.sqlite';

/** In WAL mode this build's default would not sync each commit. */
const WRITER_SETTINGS = `
  pragma synchronous = full; pragma fullfsync = on; pragma secure_delete = on;
  pragma wal_autocheckpoint = 8000; pragma cache_size = -4000; pragma temp_store = memory;`;
const READER_SETTINGS = `
  pragma query_only = on; pragma cache_size = -2000; pragma temp_store = memory;`;

export function sqliteEngine(dataDir: string): Engine {
  const filePath = path.join(dataDir, SQLITE_FILE);
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  // SQLite would make the file readable by everyone. Its log takes the same mode.
  if (!existsSync(filePath)) appendFileSync(filePath, '', { mode: 0o600 });
  const writer = sqliteThread(filePath, WRITER_SETTINGS);
  const reader = sqliteThread(filePath, READER_SETTINGS);
  return {
    kind: 'sqlite',
    dialect: {
      createDriver: () => driverFor(writer, reader),
      createQueryCompiler: () => new SqliteQueryCompiler(),
      createIntrospector: db => new SqliteIntrospector(db),
      // SQLite can roll DDL back, so a migration is whole or absent, and runs in one process only.
      createAdapter: () =>
        Object.defineProperty(new SqliteAdapter(), 'supportsTransactionalDdl', {
          value: true,
        }),
    },
    elementsOf: json => sql`jsonb_each(${json})`,
    forSending: text => sql`cast(${text} as blob)`,
    findText: sql`instr`,
    rowLock: sql``,
    keyType: sql`text`,
    runAll: runInOneStep,
    async tune(db) {
      await sql`pragma journal_mode = wal`.execute(db);
    },
    ...sqliteFiles(filePath),
  };
}
