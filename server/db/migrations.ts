import { randomUUID } from 'node:crypto';
import { Migrator, sql, type CreateTableBuilder } from 'kysely';
import type { Engine } from './engine';
import { recountRecords } from './recount';
import type { Db } from './tables';

type Column = 'key' | 'text' | 'number' | 'owner';

function buildersFor(db: Db, { keyType }: Engine) {
  const types = {
    key: keyType,
    owner: keyType,
    text: sql`text`,
    number: sql`bigint`,
  };
  const table = (
    name: string,
    key: string[],
    columns: Record<string, Column>,
  ) =>
    Object.entries(columns)
      .reduce<CreateTableBuilder<string, string>>(
        (builder, [column, kind]) =>
          builder.addColumn(column, types[kind], definition =>
            kind === 'owner'
              ? definition.notNull().references('users.id').onDelete('cascade')
              : definition.notNull(),
          ),
        db.schema.createTable(name),
      )
      .addPrimaryKeyConstraint(`${name}Key`, key)
      .execute();
  const index = (name: string, on: string, columns: string[]) =>
    db.schema.createIndex(name).on(on).columns(columns);
  /** The rows that are there get 0 or ''. */
  const column = (on: string, name: string, kind: Exclude<Column, 'owner'>) =>
    db.schema
      .alterTable(on)
      .addColumn(name, types[kind], definition =>
        definition.notNull().defaultTo(kind === 'number' ? 0 : ''),
      )
      .execute();
  return { table, index, column };
}

async function firstTables(db: Db, engine: Engine): Promise<void> {
  const { table, index } = buildersFor(db, engine);
  await table('meta', ['name'], { name: 'key', value: 'text' });
  await table('users', ['id'], {
    id: 'key',
    email: 'key',
    passwordHash: 'text',
    createdAt: 'number',
    timezone: 'text',
    premiumUntil: 'number',
    lastStamp: 'number',
    recordCount: 'number',
    recordBytes: 'number',
  });
  await index('usersByEmail', 'users', ['email']).unique().execute();
  // No foreign key, which would cost a look-up a row. Every write holds the user's lock instead.
  await table('records', ['userId', 'type', 'id'], {
    userId: 'key',
    type: 'key',
    id: 'key',
    stamp: 'number',
    body: 'text',
  });
  await index('recordsByStamp', 'records', ['userId', 'stamp']).execute();
  await table('feedback', ['userId', 'id'], {
    userId: 'owner',
    id: 'key',
    createdAt: 'number',
    body: 'text',
  });
  await table('tokens', ['hash'], {
    hash: 'key',
    id: 'key',
    userId: 'owner',
    nameJson: 'text',
    createdAt: 'number',
    lastUsedAt: 'number',
  });
  await index('tokensByUser', 'tokens', ['userId']).execute();
  await table('resetCodes', ['emailHash', 'hash'], {
    emailHash: 'key',
    hash: 'key',
    askedFrom: 'text',
    expiresAt: 'number',
    tries: 'number',
    ownTries: 'number',
  });
  await table('counters', ['emailHash', 'key'], {
    emailHash: 'key',
    key: 'key',
    count: 'number',
    expiresAt: 'number',
  });
  await table('deletedAccounts', ['id'], { id: 'key' });
  await table('deletedTokens', ['hash'], { hash: 'key' });
  await db
    .insertInto('meta')
    .values({ name: 'generation', value: randomUUID() })
    .execute();
}

async function secondVersion(db: Db, engine: Engine): Promise<void> {
  const { table, index, column } = buildersFor(db, engine);
  await column('users', 'emailConfirmedAt', 'number');
  await column('users', 'lastUsedAt', 'number');
  await table('familiarDevices', ['userId', 'hash'], {
    userId: 'owner',
    hash: 'key',
    lastUsedAt: 'number',
  });
  await column('tokens', 'deviceSeenAt', 'number');
  // Version 1 kept hashes of sign-in addresses here, in rows that look like any count.
  await db.deleteFrom('counters').execute();
  await table('emailCodes', ['userId'], {
    userId: 'owner',
    hash: 'key',
    expiresAt: 'number',
    tries: 'number',
  });
  await table('endedTokens', ['hash'], {
    hash: 'key',
    userId: 'owner',
    endedAt: 'number',
  });
  await index('endedTokensByUser', 'endedTokens', ['userId']).execute();
  await recountRecords(db);
}

/** A released step never changes. Add the next one to the end. */
const STEPS = [firstTables, secondVersion];

export const DATABASE_VERSION = STEPS.length;

/** Brings a database up to this release. One from a later release is refused before any write. */
export async function migrate(db: Db, engine: Engine): Promise<void> {
  const migrations = Object.fromEntries(
    STEPS.map((step, index) => [
      `${index + 1}`.padStart(4, '0'),
      { up: (trx: Db) => step(trx, engine) },
    ]),
  );
  const tables = await db.introspection.getTables({
    withInternalKyselyTables: true,
  });
  const { rows: applied } = tables.some(
    ({ name }) => name === 'kysely_migration',
  )
    ? await sql`select name from kysely_migration`.execute(db)
    : { rows: [] };
  if (applied.length > DATABASE_VERSION) {
    throw new Error(
      `This database is version ${applied.length}, from a newer release. This one reads up to version ${DATABASE_VERSION}, and has changed nothing.`,
    );
  }
  await engine.tune(db);
  if (applied.length === DATABASE_VERSION) return;
  const provider = { getMigrations: async () => migrations };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error) throw error as Error;
}
