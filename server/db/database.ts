import { Kysely } from 'kysely';
import { Refusal } from '../../core/models/refusals';
import type { ServerSettings } from '../settings';
import type { Engine } from './engine';
import { migrate } from './migrations';
import { postgresEngine } from './postgres';
import { sqliteEngine } from './sqlite';
import type { Db, Tables } from './tables';

export type Database = { db: Db; engine: Engine };
type Place = Pick<ServerSettings, 'dataDir' | 'databaseUrl'>;

function connect({ dataDir, databaseUrl }: Place, timeoutMs?: number) {
  const engine = databaseUrl
    ? postgresEngine(databaseUrl, timeoutMs)
    : sqliteEngine(dataDir);
  return { db: new Kysely<Tables>({ dialect: engine.dialect }), engine };
}

/**
 * Opens the database, migrated. Close it with `db.destroy()`. With `timeoutMs`, a PostgreSQL that
 * hangs counts as away. A migration is never timed.
 */
export async function openDatabase(
  place: Place,
  timeoutMs?: number,
): Promise<Database> {
  let database: Database | undefined;
  try {
    database = connect(place);
    await migrate(database.db, database.engine);
  } catch (error) {
    await database?.db.destroy();
    const cause = error instanceof Refusal ? error.cause : error;
    const { message, code } = cause as NodeJS.ErrnoException;
    const setting = place.databaseUrl ? 'DATABASE_URL' : 'DATA_DIR';
    throw new Error(`${setting}: ${message || code}`, { cause });
  }
  if (!place.databaseUrl || !timeoutMs) return database;
  await database.db.destroy();
  return connect(place, timeoutMs);
}
