import { once } from 'node:events';
import { request } from 'node:http';
import { setTimeout as pause } from 'node:timers/promises';
import { weighIn } from '../contract/samples';
import { createApiDriver } from '../support/apiDriver';
import { createServerProcess } from '../support/serverProcess';
import { makeTestDatabase, POSTGRES_URL } from '../support/testDatabase';
import { killDrill, postgresDrill, termDrill } from './drills';

jest.setTimeout(180_000);

/** Windows has no SIGTERM that a process can handle. */
const withSignals = process.platform === 'win32' ? test.skip : test;
const withPostgres = POSTGRES_URL ? test : test.skip;

let database;
beforeEach(async () => {
  database = await makeTestDatabase();
});
afterEach(() => database.remove());

test('kill -9 under load loses no acknowledged write', async () => {
  const { lost, unanswered } = await killDrill(database.env, 3);
  expect(lost).toBe(0);
  expect(unanswered).toBeGreaterThan(0);
});

withSignals('SIGTERM under load ends cleanly and loses nothing', async () => {
  expect((await termDrill(database.env, 1)).lost).toBe(0);
});

withPostgres('the server outlasts a crash of PostgreSQL', async () => {
  const { lost, unavailable, unanswered } = await postgresDrill(2);
  expect({ lost, unanswered }).toEqual({ lost: 0, unanswered: 0 });
  expect(unavailable).toBeGreaterThan(0);
});

withSignals('a request that is open at SIGTERM is finished', async () => {
  const server = await createServerProcess(database.env).start();
  try {
    const api = createApiDriver(server.url);
    const account = await api.signUp();
    const record = weighIn();
    const open = request(`${server.url}/records/weighIn/${record.id}`, {
      method: 'PUT',
      headers: {
        authorization: `Bearer ${account.token}`,
        'content-type': 'application/json',
        expect: '100-continue',
      },
    });
    await once(open, 'continue');
    const exited = server.stop('SIGTERM');
    while (await api.call('health').catch(() => false)) await pause(20);

    const [response] = await once(open.end(JSON.stringify(record)), 'response');
    expect(response.resume().statusCode).toBe(200);
    expect(await exited).toBe(0);
    await server.start();
    expect(await api.records(account, 'weighIn')).toEqual([record]);
  } finally {
    await server.dispose();
  }
});
