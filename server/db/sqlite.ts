import { appendFileSync, existsSync, mkdirSync } from 'node:fs';
import path from 'node:path';
import Sqlite from 'better-sqlite3';
import {
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
  sql,
} from 'kysely';
import type { Engine } from './engine';
import { driverFor, whenUnlocked } from './sqliteDriver';
import { FILE_SETTINGS, sqliteFiles } from './sqliteFiles';

export const SQLITE_FILE = 'meal-reminder.sqlite';

export function sqliteEngine(dataDir: string): Engine {
  const filePath = path.join(dataDir, SQLITE_FILE);
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  // SQLite would make the file readable by everyone. Its log takes the same mode.
  if (!existsSync(filePath)) appendFileSync(filePath, '', { mode: 0o600 });
  const file = new Sqlite(filePath, { timeout: 0 });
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
    tune: () =>
      whenUnlocked(() => {
        file.pragma('journal_mode = wal');
        file.exec(FILE_SETTINGS);
        file.pragma('wal_autocheckpoint = 8000');
        file.pragma('temp_store = memory');
      }),
    ...sqliteFiles(filePath),
  };
}
