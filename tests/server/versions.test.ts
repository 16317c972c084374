import { readFileSync } from 'node:fs';
import path from 'node:path';
import Sqlite from 'better-sqlite3';
import { sql } from 'kysely';
import pg from 'pg';
import { isFamiliarDevice } from '../../server/accounts/familiarDevices';
import { DATABASE_VERSION } from '../../server/db/migrations';
import { SQLITE_FILE } from '../../server/db/sqlite';
import { POSTGRES_URL, makeTestDatabase } from '../support/testDatabase';
import { PASSWORD } from '../support/testServer';
import { NEW_PASSWORD, afterTest, drink, serve, times } from './harness';

const KIND = POSTGRES_URL ? 'postgres' : 'sqlite';

/** Dumps of a database as each version left it. They never change. */
const fixture = name =>
  readFileSync(path.join(__dirname, '../fixtures', name), 'utf8');

async function databaseFrom(dump) {
  const { env, remove } = await makeTestDatabase();
  afterTest(remove);
  if (POSTGRES_URL) {
    const client = new pg.Client(env.DATABASE_URL);
    await client.connect();
    await client.query(dump).finally(() => client.end());
  } else {
    new Sqlite(path.join(env.DATA_DIR, SQLITE_FILE))
      .exec(`pragma foreign_keys = off; ${dump}`)
      .close();
  }
  return env;
}

test.each(times(DATABASE_VERSION, index => index + 1))(
  'a database of version %d opens with all that it held',
  async version => {
    const {
      records,
      [KIND]: { token, deletedToken },
    } = JSON.parse(fixture(`database-v${version}.json`));
    const server = await serve(
      await databaseFrom(fixture(`database-v${version}.${KIND}.sql`)),
    );
    const get = async (url, bearer = token) =>
      (await server.call('GET', url, { token: bearer })).body;
    const page = await get('/sync');
    expect(page.records).toEqual(records);
    expect((await server.signIn('sam@example.com')).body.user).toMatchObject({
      weightUnit: 'lb',
      isPremium: true,
    });
    expect((await get('/feedback')).feedback).toMatchObject([
      { message: 'More tea' },
    ]);
    expect((await get('/account', deletedToken)).error.code).toBe(
      'account_deleted',
    );
    const added = drink();
    await server.put(token, added);
    expect((await get(`/sync?since=${page.cursor}`)).records).toEqual([added]);
  },
);

describe('a database of version 2', () => {
  const { deviceSecret, [KIND]: secrets } = JSON.parse(
    fixture('database-v2.json'),
  );
  const dump = fixture(`database-v2.${KIND}.sql`);
  const open = async () => serve(await databaseFrom(dump));

  test('keeps the rows of every table', async () => {
    const tables = await (await open()).dump();
    const owners = [
      ...dump.matchAll(/^INSERT INTO (?:public\.)?"?(?!kysely)(\w\w+)"? /gm),
    ].map(([, table]) => table);
    expect(new Set(owners).size).toBe(12);
    owners.forEach(table =>
      expect([table, tables[table].length]).toEqual([
        table,
        owners.filter(name => name === table).length,
      ]),
    );
  });

  test('keeps a confirmed email, a familiar device and an ended token', async () => {
    const server = await open();
    const { token, endedToken } = secrets;
    const { user } = (await server.call('GET', '/account', { token })).body;
    expect(user.emailConfirmed).toBe(true);
    expect(await isFamiliarDevice(server.db, user.id, deviceSecret)).toBe(true);
    const heard = async () =>
      (await server.call('GET', '/account', { token: endedToken })).body.error
        .code;
    expect(await heard()).toBe('unauthorized');
    await server.call('DELETE', '/account', {
      token,
      body: { password: PASSWORD },
    });
    expect(await heard()).toBe('account_deleted');
  });

  test('takes the codes that it had mailed', async () => {
    const server = await open();
    const confirmed = await server.call('POST', '/account/email/confirm', {
      token: secrets.unconfirmedToken,
      body: { code: secrets.emailCode },
    });
    expect(confirmed.body.user.emailConfirmed).toBe(true);
    const email = 'dana@example.com';
    await server.call('POST', '/auth/reset/confirm', {
      body: { email, code: secrets.resetCode, password: NEW_PASSWORD },
    });
    expect((await server.signIn(email, NEW_PASSWORD)).status).toBe(200);
  });
});

test('the hashes of sign-in addresses that version 1 kept are dropped', async () => {
  const expiresAt = Number.MAX_SAFE_INTEGER;
  const server = await serve(
    await databaseFrom(`${fixture(`database-v1.${KIND}.sql`)}
      insert into ${POSTGRES_URL ? 'public.' : ''}counters values ('email', 'address', 1, ${expiresAt});`),
  );
  expect((await server.dump()).counters).toEqual([]);
});

test("version 1's tombstones no longer count, and a record with a deleted part does", async () => {
  const server = await serve(
    await databaseFrom(fixture(`database-v1.${KIND}.sql`)),
  );
  const { users, records } = await server.dump();
  expect(records).toHaveLength(8);
  expect(JSON.parse(users[0]).recordCount).toBe(7);
});

test('a database from a newer release is refused untouched', async () => {
  const server = await serve();
  await server.addAccount();
  await sql`insert into kysely_migration values ('9999', '2099-01-01T00:00:00.000Z')`.execute(
    server.db,
  );
  const state = async () =>
    POSTGRES_URL
      ? server.dump()
      : readFileSync(path.join(server.env.DATA_DIR, SQLITE_FILE), 'hex');
  if (!POSTGRES_URL) await server.app.close();
  const before = await state();
  await expect(serve(server.env)).rejects.toThrow(
    /^DATA(_DIR|BASE_URL): .*newer release/,
  );
  expect(await state()).toEqual(before);
});
