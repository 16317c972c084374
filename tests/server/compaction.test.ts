import { spawnSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';
import Sqlite from 'better-sqlite3';
import { DAY_MS } from '../../core/data/time/calendar';
import { SQLITE_FILE } from '../../server/db/sqlite';
import { FREE_BYTES } from '../../server/db/sqliteFiles';
import { createServerProcess } from '../support/serverProcess';
import { PASSWORD } from '../support/testServer';
import { START, afterTest, drink, replaceLimit, serve, times } from './harness';

jest.setTimeout(120_000);
afterEach(() => jest.restoreAllMocks());

async function deleteSomeone(server, records = 1) {
  const { token } = await server.addAccount();
  await server.upload(
    token,
    times(records, () => drink()),
  );
  await server.call('DELETE', '/account', {
    token,
    body: { password: PASSWORD },
  });
}

const fileOf = ({ env }) => path.join(env.DATA_DIR, SQLITE_FILE);
const isDue = async server =>
  (await server.dump()).meta.some(row => row.includes('scrubDue'));

test('it runs only after a deletion, and once a day among all processes and restarts', async () => {
  const first = await serve();
  const second = await serve(first.env);
  await second.upkeep();
  const servers = [first, second];
  const spies = servers.map(({ engine }) => jest.spyOn(engine, 'compact'));
  async function runsBy(ms) {
    servers.forEach(({ clock }) => Object.assign(clock, { ms }));
    await Promise.all(servers.map(server => server.upkeep()));
    return spies.flatMap(spy => spy.mock.calls).length;
  }
  expect(await runsBy(START)).toBe(0);
  await deleteSomeone(first);
  expect(await runsBy(START)).toBe(1);
  await deleteSomeone(second);
  await (await serve(first.env)).upkeep();
  expect(await runsBy(START + DAY_MS - 1)).toBe(1);
  expect(await isDue(first)).toBe(true);
  expect(await runsBy(START + DAY_MS)).toBe(2);
  expect(await runsBy(START + 3 * DAY_MS)).toBe(2);
});

test('a deletion does not rewrite the file, and the compaction waits for room', async () => {
  const server = await serve({}, { kind: 'sqlite' });
  await server.upkeep();
  await deleteSomeone(server, 1000);
  const { size } = statSync(fileOf(server));
  const tight = jest.replaceProperty(FREE_BYTES, 'whileCompacting', Infinity);
  await server.upkeep();
  expect(statSync(fileOf(server)).size).toBe(size);
  tight.restore();
  await server.upkeep();
  expect(statSync(fileOf(server)).size).toBeLessThan(size / 2);
  expect(statSync(`${fileOf(server)}-wal`).size).toBeLessThan(size / 2);
});

test('writes that race it are all stored', async () => {
  const server = await serve();
  const { token } = await server.addAccount();
  await deleteSomeone(server, 1000);
  let done = false;
  const upkeep = server.upkeep().then(() => {
    done = true;
  });
  const statuses = [];
  while (!done) statuses.push((await server.put(token, drink())).status);
  await upkeep;
  expect(new Set(statuses)).toEqual(new Set([200]));
  expect((await server.dump()).records).toHaveLength(statuses.length);
  expect(await isDue(server)).toBe(false);
});

test('while another connection has the write lock, writes wait and reads are answered', async () => {
  const server = await serve({}, { kind: 'sqlite' });
  const { token } = await server.addAccount();
  const other = new Sqlite(fileOf(server));
  afterTest(() => other.close());
  other.exec('begin immediate');
  const write = server.put(token, drink());
  await pause(50);
  expect((await server.call('GET', '/health')).status).toBe(200);
  // By now the token's last use is to be written down too.
  server.clock.ms += DAY_MS;
  replaceLimit('tokenTouchWaitMs', 10);
  expect(await server.call('GET', '/sync', { token })).toMatchObject({
    status: 200,
    body: { records: [] },
  });
  other.exec('commit');
  expect((await write).status).toBe(200);
});

test('the bundled program compacts too', async () => {
  const server = await serve({}, { kind: 'sqlite' });
  await server.upkeep();
  await deleteSomeone(server, 1000);
  const { size } = statSync(fileOf(server));
  // The bundle must be where it finds the native modules.
  const cwd = path.join(__dirname, '../..');
  mkdirSync(path.join(cwd, 'dist'), { recursive: true });
  const folder = mkdtempSync(path.join(cwd, 'dist/test-'));
  afterTest(() => rmSync(folder, { recursive: true }));
  const bundle = path.join(folder, 'main.js');
  const build = `require('./scripts/build/server').buildServer(process.argv[1])`;
  expect(
    spawnSync(process.execPath, ['--require', 'tsx/cjs', '-e', build, bundle], {
      cwd,
    }).status,
  ).toBe(0);
  const program = createServerProcess(server.env, { cwd, program: [bundle] });
  afterTest(program.dispose);
  await program.start();
  while ((await isDue(server)) && !program.output.includes('failed'))
    await pause(50);
  expect(statSync(fileOf(server)).size).toBeLessThan(size / 2);
});
