import { randomBytes } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import pg from 'pg';

/** A PostgreSQL on which tests may create databases. Unset, they use SQLite. */
export const POSTGRES_URL = process.env.TEST_DATABASE_URL;

export async function asAdministrator(statement: string) {
  const client = new pg.Client({ connectionString: POSTGRES_URL });
  await client.connect();
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

/** An empty database of its own. `env` holds the settings that point a server at it. */
export async function makeTestDatabase(
  kind: 'sqlite' | 'postgres' = POSTGRES_URL ? 'postgres' : 'sqlite',
) {
  const dataDir = mkdtempSync(path.join(tmpdir(), 'meal-reminder-'));
  const name = `test_${randomBytes(8).toString('hex')}`;
  const env = { DATA_DIR: dataDir, DATABASE_URL: '' };
  if (kind === 'postgres') {
    await asAdministrator(`create database ${name}`);
    const url = new URL(POSTGRES_URL);
    url.pathname = name;
    env.DATABASE_URL = url.href;
  }
  return {
    name,
    env,
    async remove() {
      rmSync(dataDir, { recursive: true, force: true });
      if (kind === 'postgres')
        await asAdministrator(`drop database ${name} with (force)`);
    },
  };
}
