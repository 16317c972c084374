import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { weighIn } from '../contract/samples';
import { createApiDriver } from '../support/apiDriver';
import { createServerProcess } from '../support/serverProcess';
import { makeTestDatabase } from '../support/testDatabase';

jest.setTimeout(120_000);

let database;
let file: string;
beforeEach(async () => {
  database = await makeTestDatabase();
  file = join(database.env.DATA_DIR, 'backup.gz');
});
afterEach(() => database.remove());

test('backup and restore work beside a running server', async () => {
  const server = await createServerProcess(database.env).start();
  try {
    const api = createApiDriver(server.url);
    const account = await api.signUp();
    await api.seed(account, 'weighIn', [weighIn()]);
    expect(await server.command('backup', file)).toMatchObject({
      code: 0,
      stdout: expect.stringContaining('1 account and 1 record'),
    });
    await api.seed(account, 'weighIn', [weighIn({ date: '2026-03-03' })]);

    expect(await server.command('restore', file)).toMatchObject({
      code: 1,
      stderr: expect.stringContaining('--replace'),
    });
    expect((await server.command('restore', file, '--replace')).code).toBe(0);
    expect(await api.records(await api.signIn(account), 'weighIn')).toEqual([
      weighIn(),
    ]);
  } finally {
    await server.dispose();
  }
});

test('a data folder without a database is not backed up as empty', async () => {
  const server = createServerProcess();
  const { code, stderr } = await server.command('backup', file);
  await server.dispose();
  expect([code, existsSync(file)]).toEqual([1, false]);
  expect(stderr).toMatch(/^DATA_DIR: /);
});
