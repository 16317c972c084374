import { readFileSync, readdirSync, statSync } from 'node:fs';
import path from 'node:path';
import fc from 'fast-check';
import { sql } from 'kysely';
import { shiftDate } from '../../core/data/time/calendar';
import { toStamp } from '../../core/data/sync/stamps';
import { eraseUser, userById } from '../../server/accounts/users';
import { createWriter } from '../../server/records/writer';
import { PASSWORD } from '../support/testServer';
import { START, drink, mailbox, serve, times, weighIn } from './harness';

const email = 'erase-me@example.com';
const MARK = 'zqmarkqz';

const deleteAccount = (server, token) =>
  server.call('DELETE', '/account', { token, body: { password: PASSWORD } });

function filesWith({ env: { DATA_DIR } }, text) {
  return readdirSync(DATA_DIR).filter(name =>
    readFileSync(path.join(DATA_DIR, name)).includes(text),
  );
}

/** Two accounts' records share pages, and edits move them about, which leaves copies behind. */
async function withHistory(server) {
  const [leaver, stayer] = [
    await server.addAccount(email),
    await server.addAccount(),
  ];
  const edits = fc.sample(
    fc.noBias(fc.tuple(fc.nat(1999), fc.integer({ min: 1, max: 25 }))),
    { seed: 1, numRuns: 12_000 },
  );
  for (let round = 0; edits.length > 0; round += 1) {
    const [{ token }, mark] = round % 2 ? [leaver, MARK] : [stayer, 'it stays'];
    const updatedAt = toStamp(START + round);
    await server.upload(
      token,
      edits
        .splice(0, 20)
        .map(([day, length]) =>
          weighIn(
            { updatedAt, note: mark.repeat(length) },
            shiftDate('2020-01-01', day),
          ),
        ),
    );
  }
  return { leaver, stayer };
}

test("only the account's id and its tokens' hashes stay", async () => {
  const server = await serve({ RATE_LIMITS: 'on', ...(await mailbox()).env });
  const { token, id } = await server.addAccount(email);
  await server.signIn(email);
  await server.put(token, weighIn());
  await server.call('POST', '/auth/reset', { body: { email } });
  await server.call('POST', '/feedback', {
    token,
    body: { category: 'bug', message: MARK, appVersion: '1' },
  });
  expect((await deleteAccount(server, token)).status).toBe(204);
  const { counters, ...rest } = await server.dump();
  expect(counters.filter(row => JSON.parse(row).emailHash)).toEqual([]);
  expect(
    Object.fromEntries(
      Object.entries(rest).filter(
        ([, rows]: [string, string[]]) => rows.length > 0,
      ),
    ),
  ).toEqual({
    meta: [expect.stringContaining('generation')],
    deletedAccounts: [JSON.stringify({ id })],
    deletedTokens: times(2, () => expect.stringMatching(/^{"hash":"[\w-]+"}$/)),
  });
});

test("no byte of the email or the records stays in SQLite's folder", async () => {
  const server = await serve({}, { kind: 'sqlite' });
  const { leaver, stayer } = await withHistory(server);
  const kept = (await server.call('GET', '/sync', stayer)).body.records;
  expect(filesWith(server, MARK)).not.toEqual([]);
  await deleteAccount(server, leaver.token);
  expect([...filesWith(server, MARK), ...filesWith(server, email)]).toEqual([]);
  expect((await server.call('GET', '/sync', stayer)).body.records).toEqual(
    kept,
  );
});

test('a deletion that a crash cut short is erased at the next start', async () => {
  const server = await serve({}, { kind: 'sqlite' });
  const leaver = await server.addAccount();
  await server.put(leaver.token, weighIn({ note: MARK }));
  await server.db
    .transaction()
    .execute(async trx => eraseUser(trx, await userById(trx, leaver.id)));
  expect(filesWith(server, MARK)).not.toEqual([]);
  await serve(server.env);
  expect(filesWith(server, MARK)).toEqual([]);
});

test('writes that race a deletion leave nothing', async () => {
  const server = await serve();
  const { token } = await server.addAccount();
  const writeUntilRefused = async () => {
    const { status, body } = await server.put(token, drink());
    return status === 200 ? writeUntilRefused() : body.error.code;
  };
  const [codes] = await Promise.all([
    Promise.all(times(8, writeUntilRefused)),
    deleteAccount(server, token),
  ]);
  expect(new Set(codes)).toEqual(new Set(['account_deleted']));
  expect((await server.dump()).records).toEqual([]);
});

test('an account that vanished without a deletion, as in a restore, makes no device wipe itself', async () => {
  const server = await serve();
  const write = createWriter(server, Date.now);
  await expect(
    write({ userId: 'dropped', writes: [drink() as never] }),
  ).rejects.toMatchObject({ code: 'unauthorized' });
  await expect(userById(server.db, 'dropped')).rejects.toMatchObject({
    code: 'unauthorized',
  });
});

test('SQLite syncs every commit, in files that only their owner can read', async () => {
  const { db, env } = await serve({}, { kind: 'sqlite' });
  expect((await sql`pragma synchronous`.execute(db)).rows).toEqual([
    { synchronous: 2 },
  ]);
  if (process.platform === 'win32') return;
  const modes = readdirSync(env.DATA_DIR).map(name =>
    statSync(path.join(env.DATA_DIR, name)).mode.toString(8).slice(-3),
  );
  expect(modes).toEqual(['600', '600', '600']);
});
