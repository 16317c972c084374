import { sql } from 'kysely';
import { DAY_MS, MINUTE_MS } from '../../core/data/time/calendar';
import { FREE_BYTES } from '../../server/db/sqliteFiles';
import { POSTGRES_URL, asAdministrator } from '../support/testDatabase';
import { afterTest, drink, serve, times } from './harness';

const UNAVAILABLE = {
  status: 503,
  headers: { 'retry-after': '5' },
  body: { error: { code: 'unavailable' } },
};

/** Each makes its database answer as it does when the disk is full, and gives the way back. */
const FILL = {
  async sqlite(db) {
    await sql`pragma max_page_count = 1`.execute(db);
    return () => sql`pragma max_page_count = 1000000`.execute(db);
  },
  async postgres(db) {
    await sql`
      create function fail() returns trigger language plpgsql as $$ begin raise disk_full; end $$;
      create trigger fail before insert on records execute function fail();
      create trigger fail before update on tokens execute function fail()`.execute(
      db,
    );
    return () => sql`drop function fail cascade`.execute(db);
  },
};

test('a full disk is a 503 that stores nothing, reads go on, and writes resume by themselves', async () => {
  const server = await serve();
  const { token } = await server.addAccount();
  const count = async () =>
    (await server.call('GET', '/sync', { token })).body.records.length;
  const records = times(500, () => drink());
  await server.put(token, drink());
  const free = await FILL[server.engine.kind](server.db);
  server.clock.ms += DAY_MS;
  expect(await server.upload(token, records)).toMatchObject(UNAVAILABLE);
  expect(await count()).toBe(1);
  await free();
  expect((await server.upload(token, records)).status).toBe(200);
  expect(await count()).toBe(501);
});

test('/health says that writes cannot be stored, for a minute after one was refused', async () => {
  const server = await serve();
  const { token } = await server.addAccount();
  const health = () => server.call('GET', '/health');
  expect((await health()).body.writable).toBe(true);
  const free = await FILL[server.engine.kind](server.db);
  await server.upload(
    token,
    times(500, () => drink()),
  );
  expect(await health()).toMatchObject({
    status: 200,
    body: { writable: false },
  });
  await free();
  server.clock.ms += MINUTE_MS;
  expect((await health()).body.writable).toBe(true);
});

test('/health does not wait on a database that is silent', async () => {
  const server = await serve();
  jest
    .spyOn(server.engine, 'acceptsWrites')
    .mockReturnValue(new Promise(() => {}));
  expect(await server.call('GET', '/health')).toMatchObject(UNAVAILABLE);
});

test('/health says so before any write, when the disk is nearly full or the database is read-only', async () => {
  const first = await serve();
  if (first.engine.kind === 'postgres') {
    await asAdministrator(
      `alter database ${first.databaseName} set default_transaction_read_only = on`,
    );
  } else {
    afterTest(jest.replaceProperty(FREE_BYTES, 'toWrite', Infinity).restore);
  }
  expect(await (await serve(first.env)).call('GET', '/health')).toMatchObject({
    status: 200,
    body: { writable: false },
  });
});

(POSTGRES_URL ? describe : describe.skip)('PostgreSQL', () => {
  const dropConnections = name =>
    asAdministrator(
      `select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = '${name}'`,
    );

  test('while it is away every call is a 503, never a 401, and then all is well', async () => {
    const server = await serve();
    const { token, email } = await server.addAccount();
    const calls = () =>
      Promise.all([
        server.call('GET', '/health'),
        server.call('GET', '/sync', { token }),
        server.put(token, drink()),
        server.signIn(email),
      ]);
    await asAdministrator(
      `alter database ${server.databaseName} allow_connections false`,
    );
    await dropConnections(server.databaseName);
    expect(await calls()).toMatchObject(times(4, () => UNAVAILABLE));
    await asAdministrator(
      `alter database ${server.databaseName} allow_connections true`,
    );
    expect(await calls()).toMatchObject(times(4, () => ({ status: 200 })));
  });

  test('plans that were made for empty tables still look rows up by key', async () => {
    const server = await serve();
    const { token } = await server.addAccount();
    await server.put(token, drink());
    await server.call('GET', '/sync', { token });
    await sql`set plan_cache_mode = force_generic_plan`.execute(server.db);
    const { rows } = await sql<{ name: string; count: number }>`
      select name, cardinality(parameter_types) as count from pg_prepared_statements
      where statement like '%as given%'`.execute(server.db);
    expect(rows).toHaveLength(5);
    const plans = [];
    for (const { name, count } of rows) {
      plans.push(
        await sql
          .raw(`explain execute ${name}(${times(count, () => "'1'")})`)
          .execute(server.db),
      );
    }
    expect(JSON.stringify(plans)).not.toMatch(
      /Seq Scan|Join Filter|recordsByStamp/,
    );
  });

  test('commits are synced even where its default says not to', async () => {
    const first = await serve();
    await asAdministrator(
      `alter database ${first.databaseName} set synchronous_commit = off`,
    );
    const { db } = await serve(first.env);
    expect((await sql`show synchronous_commit`.execute(db)).rows).toEqual([
      { synchronous_commit: 'on' },
    ]);
  });
});
