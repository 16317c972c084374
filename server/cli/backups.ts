import { existsSync } from 'node:fs';
import path from 'node:path';
import counted from '../../core/data/counted';
import type { Database } from '../db/database';
import { SQLITE_FILE } from '../db/sqlite';
import type { ServerSettings } from '../settings';
import { backUp } from '../backup/backup';
import type { Tally } from '../backup/format';
import { restore } from '../backup/restore';

type Options = { replace?: boolean };

const describe = ({ users, records }: Tally): string =>
  `${counted(users, 'account')} and ${counted(records, 'record')}`;

/** A scheduled job that runs as another user would otherwise back up a new, empty database. */
export function requireDatabase({
  databaseUrl,
  dataDir,
}: ServerSettings): void {
  if (!databaseUrl && !existsSync(path.join(dataDir, SQLITE_FILE))) {
    throw new Error(
      `DATA_DIR: There is no database in ${dataDir}. Use the server's settings.`,
    );
  }
}

export async function backupCommand(
  { db }: Database,
  file: string,
  options: Options,
): Promise<void> {
  console.log(`Saved ${describe(await backUp(db, file, options))} to ${file}.`);
}

export async function restoreCommand(
  database: Database,
  file: string,
  options: Options,
): Promise<void> {
  const restored = await restore(database, file, options);
  // The restore stands either way, and the server's upkeep tries again.
  await database.engine.flushLog(database.db).catch(() => undefined);
  const { keptDeleted } = restored;
  const leftOut = keptDeleted
    ? `, without ${counted(keptDeleted, 'account')} deleted since`
    : '';
  console.log(
    `Restored ${describe(restored)}${leftOut}. Everyone signs in again, with the email and password that they had at the backup.`,
  );
}
