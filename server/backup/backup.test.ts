import {
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';
import { drink, weighIn } from '../../tests/contract/samples';
import databaseV2 from '../../tests/fixtures/database-v2.json';
import { createApiDriver } from '../../tests/support/apiDriver';
import { POSTGRES_URL } from '../../tests/support/testDatabase';
import { PASSWORD, startTestServer } from '../../tests/support/testServer';
import { openDatabase } from '../db/database';
import { readSettings } from '../settings';
import { backUp } from './backup';
import { BACKUP_TABLES, HEADER, ROWS_AT_ONCE } from './format';
import { restore } from './restore';

/** What each version of the format was, unzipped. They never change. */
const fixture = (version: number) =>
  readFileSync(
    path.join(__dirname, `../../tests/fixtures/backup-v${version}.jsonl`),
    'utf8',
  );
const REPLACE = { replace: true };

let folder: string;
let file: string;
let closers: (() => Promise<unknown>)[];

beforeEach(() => {
  folder = mkdtempSync(path.join(tmpdir(), 'meal-reminder-'));
  file = path.join(folder, 'backup.gz');
  closers = [];
});

afterEach(async () => {
  for (const close of closers) await close();
  rmSync(folder, { recursive: true });
});

/** A server, and a second connection to its database, such as the operator's command has. */
async function serving(kind?) {
  const server = await startTestServer({ kind });
  const operator = await openDatabase(readSettings(server.env));
  closers.push(() => operator.db.destroy(), server.close);
  const api = createApiDriver('http://localhost', server.fetch);
  return { api, operator, db: operator.db };
}

const contentsOf = (db, tables: string[] = BACKUP_TABLES) =>
  Promise.all(
    tables.map(async table =>
      (await db.selectFrom(table).selectAll().execute())
        .map(row => JSON.stringify(row))
        .sort(),
    ),
  );

const erase = (api, account) =>
  api.ok('deleteAccount', { ...account, body: { password: account.password } });

const errorCodeFor = async (api, account) =>
  (await api.call('account', account)).body.error?.code;

const KINDS = POSTGRES_URL ? ['sqlite', 'postgres'] : ['sqlite'];

test.each(KINDS.flatMap(from => KINDS.map(to => [from, to])))(
  'a backup of %s restores whole into %s',
  async (from, to) => {
    const [source, target] = [await serving(from), await serving(to)];
    const account = await source.api.signUp();
    const note = 'a\n"b"\u2028\u0000🥣';
    await source.api.seed(account, 'weighIn', [weighIn({ note })]);
    await source.api.seed(
      account,
      'drinkLog',
      Array.from({ length: 2 * ROWS_AT_ONCE + 1 }, () => drink()),
    );
    await source.api.ok('sendFeedback', {
      ...account,
      body: { category: 'bug', message: note, appVersion: '1' },
    });
    await erase(source.api, await source.api.signUp());

    await backUp(source.db, file);
    await restore(target.operator, file);

    expect(await contentsOf(target.db)).toEqual(await contentsOf(source.db));
    expect(await target.api.pull(await target.api.signIn(account))).toEqual(
      await source.api.pull(account),
    );
  },
);

test('a backup taken during writes shows one instant', async () => {
  const { api, db } = await serving();
  const account = await api.signUp();
  const drinks = length => Array.from({ length }, () => drink());
  await api.seed(account, 'drinkLog', drinks(20 * ROWS_AT_ONCE));
  let saved;
  let writes = 0;
  const saving = backUp(db, file).finally(() => {
    saved = true;
  });
  for (; !saved; writes += 1) await api.seed(account, 'drinkLog', drinks(20));
  const { records } = await saving;

  const lines = gunzipSync(readFileSync(file)).toString().split('\n');
  expect(writes).toBeGreaterThan(0);
  expect(JSON.parse(lines[1])[1].recordCount).toBe(records);
});

test('a backup is private, and overwrites no file unasked', async () => {
  const { db } = await serving();
  writeFileSync(file, 'precious');
  await expect(backUp(db, file)).rejects.toThrow('--replace');
  expect(readFileSync(file, 'utf8')).toBe('precious');
  await backUp(db, file, REPLACE);
  expect(readdirSync(folder)).toEqual(['backup.gz']);
  if (process.platform !== 'win32')
    expect(statSync(file).mode.toString(8)).toMatch(/600$/);
});

test('a restore ends tokens, changes the generation and keeps the deleted deleted', async () => {
  const { api, operator, db } = await serving();
  const [stays, leaves] = [await api.signUp(), await api.signUp()];
  await api.seed(stays, 'weighIn', [weighIn()]);
  await api.seed(leaves, 'weighIn', [weighIn()]);
  await erase(api, await api.signUp());
  await backUp(db, file);
  await api.seed(stays, 'drinkLog', [drink()]);
  await erase(api, leaves);
  const newer = await api.signUp();
  const before = await api.ok('sync', stays);

  await expect(restore(operator, file)).rejects.toThrow('--replace');
  expect(await api.pull(stays)).toHaveLength(2);
  expect(await restore(operator, file, REPLACE)).toMatchObject({
    users: 1,
    records: 1,
    keptDeleted: 1,
  });

  expect(await errorCodeFor(api, stays)).toBe('unauthorized');
  // Told that it was deleted, its phone would wipe the only copy.
  expect(await errorCodeFor(api, newer)).toBe('unauthorized');
  expect(await errorCodeFor(api, leaves)).toBe('account_deleted');
  await expect(api.signIn(leaves)).rejects.toThrow('401');
  const after = await api.ok('sync', await api.signIn(stays));
  expect(after.records).toEqual([{ type: 'weighIn', record: weighIn() }]);
  expect(after.generation).not.toBe(before.generation);
});

test('a backup from the first release restores', async () => {
  const { api, operator } = await serving();
  writeFileSync(file, gzipSync(fixture(1)));
  await restore(operator, file);
  const account = await api.signIn({
    email: 'sam@example.com',
    password: 'plum-kettle-river',
  });
  expect(await api.records(account, 'weighIn')).toMatchObject([
    { date: '2026-03-02', weightKg: 82.4 },
  ]);
  expect(await api.feedback(account)).toMatchObject([{ message: 'Recipes' }]);
});

test.each(Array.from({ length: HEADER.version }, (_, index) => index + 1))(
  'a backup of version %d restores every row that it holds',
  async version => {
    const { operator, db } = await serving();
    writeFileSync(file, gzipSync(fixture(version)));
    await restore(operator, file);
    const [header, ...lines] = fixture(version)
      .trim()
      .split('\n')
      .map(line => JSON.parse(line));
    expect(header.version).toBe(version);
    for (const table of BACKUP_TABLES) {
      const rows = lines.filter(([name]) => name === table);
      const stored = await db.selectFrom(table).selectAll().execute();
      expect(stored).toHaveLength(rows.length);
      expect(stored).toEqual(
        expect.arrayContaining(
          rows.map(([, row]) => expect.objectContaining(row)),
        ),
      );
    }
  },
);

test('a backup of version 2 serves its account as the database of that version did', async () => {
  const { api, operator } = await serving();
  writeFileSync(file, gzipSync(fixture(2)));
  await restore(operator, file);
  const account = await api.signIn({
    email: 'sam@example.com',
    password: PASSWORD,
  });
  expect(await api.ok('sync', account)).toMatchObject({
    records: databaseV2.records,
    account: { emailConfirmed: true, isPremium: true },
  });
});

const edited = (from, to) => () => gzipSync(fixture(1).replace(from, to));

test("the first release's tombstones no longer count after a restore", async () => {
  const { db, operator } = await serving();
  writeFileSync(file, edited('createdAt\\"', 'deletedAt\\"')());
  await restore(operator, file);
  expect(await db.selectFrom('users').select('recordCount').execute()).toEqual([
    { recordCount: 0 },
  ]);
});

test.each([
  ['cut short', 'damaged', () => edited('', '')().subarray(0, -4)],
  ['not gzipped', 'not a backup', () => Buffer.from('date,weight\n')],
  ['empty', 'empty', () => gzipSync('')],
  ['of another program', 'not a Meal', edited('meal-reminder', 'other')],
  ['from a newer release', 'newer', edited('"version":1', '"version":99')],
  ['with a bad row', 'type', edited('"weighIn"', '"recipe"')],
  ['that is missing', 'no such file', undefined],
])('a file %s is refused, and changes nothing', async (_, reason, bytes) => {
  const { api, operator, db } = await serving();
  await api.seed(await api.signUp(), 'weighIn', [weighIn()]);
  const tables = [...BACKUP_TABLES, 'tokens', 'meta'];
  const before = await contentsOf(db, tables);
  if (bytes) writeFileSync(file, bytes());
  await expect(restore(operator, file, REPLACE)).rejects.toThrow(reason);
  expect(await contentsOf(db, tables)).toEqual(before);
});
