import { readFileSync, readdirSync, statSync } from 'node:fs';
import path from 'node:path';
import Sqlite from 'better-sqlite3';
import fc from 'fast-check';
import { sql } from 'kysely';
import { shiftDate } from '../../core/data/time/calendar';
import { toStamp } from '../../core/data/sync/stamps';
import { eraseUser, userById } from '../../server/accounts/users';
import { backUp } from '../../server/backup/backup';
import { scrubIfDue } from '../../server/db/scrub';
import { SQLITE_FILE } from '../../server/db/sqlite';
import { createWriter } from '../../server/records/writer';
import { PASSWORD } from '../support/testServer';
import {
  START,
  afterTest,
  drink,
  replaceLimit,
  serve,
  times,
  until,
  weighIn,
} from './harness';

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

test("after the compaction, no byte of the email or the records stays in SQLite's folder", async () => {
  const server = await serve({}, { kind: 'sqlite' });
  const { leaver, stayer } = await withHistory(server);
  const kept = (await server.call('GET', '/sync', stayer)).body.records;
  expect(filesWith(server, MARK)).not.toEqual([]);
  await deleteAccount(server, leaver.token);
  await scrubIfDue(server, START);
  expect([...filesWith(server, MARK), ...filesWith(server, email)]).toEqual([]);
  expect((await server.call('GET', '/sync', stayer)).body.records).toEqual(
    kept,
  );
});

test("the rows are overwritten in SQLite's folder before the answer, with no compaction", async () => {
  const server = await serve({}, { kind: 'sqlite' });
  const compact = jest.spyOn(server.engine, 'compact');
  const { token } = await server.addAccount(email);
  await server.put(token, weighIn({ note: MARK }));
  expect(filesWith(server, MARK)).not.toEqual([]);
  await deleteAccount(server, token);
  expect([...filesWith(server, MARK), ...filesWith(server, email)]).toEqual([]);
  expect(compact).not.toHaveBeenCalled();
});

test('rows that a backup is reading are overwritten once it ends', async () => {
  const server = await serve({}, { kind: 'sqlite' });
  jest.spyOn(server.engine, 'hasRoomToCompact').mockResolvedValue(false);
  const { token } = await server.addAccount();
  await server.put(token, weighIn({ note: MARK }));
  const reader = new Sqlite(path.join(server.env.DATA_DIR, SQLITE_FILE));
  afterTest(() => reader.close());
  reader.exec('begin; select * from records');
  expect((await deleteAccount(server, token)).status).toBe(204);
  reader.exec('commit');
  await scrubIfDue(server, START);
  expect(filesWith(server, MARK)).toEqual([]);
});

test("another's writes are stored while a large account goes, which is gone before the answer", async () => {
  const server = await serve();
  const [leaver, stayer] = [
    await server.addAccount(),
    await server.addAccount(),
  ];
  for (let batch = 0; batch < 5; batch += 1)
    await server.upload(
      leaver.token,
      times(1000, () => drink()),
    );
  const left = async () =>
    (
      await server.db
        .selectFrom('records')
        .select('id')
        .where('userId', '=', leaver.id)
        .execute()
    ).length;
  let leftAtAnswer;
  const deletion = deleteAccount(server, leaver.token).then(async () => {
    leftAtAnswer = await left();
  });
  const leftAtWrites = [];
  while (leftAtAnswer === undefined) {
    expect((await server.put(stayer.token, drink())).status).toBe(200);
    leftAtWrites.push(await left());
  }
  await deletion;
  expect(leftAtAnswer).toBe(0);
  expect(leftAtWrites.some(count => count > 0 && count < 5000)).toBe(true);
  expect((await server.dump()).records).toHaveLength(leftAtWrites.length);
});

test('a deletion that takes too long is answered, and then goes on to the end', async () => {
  const server = await serve();
  const { token } = await server.addAccount();
  await server.upload(
    token,
    times(1000, () => drink()),
  );
  replaceLimit('deletionWaitMs', 1);
  const held = [];
  jest.spyOn(server.engine, 'keepLogShort').mockImplementationOnce(
    () =>
      new Promise(resolve => {
        held.push(resolve);
      }),
  );
  const flushLog = jest.spyOn(server.engine, 'flushLog');
  expect((await deleteAccount(server, token)).status).toBe(204);
  expect((await server.call('GET', '/sync', { token })).body.error.code).toBe(
    'account_deleted',
  );
  await until(() => held.length > 0);
  expect((await server.dump()).records).not.toEqual([]);
  held[0](true);
  await until(() => flushLog.mock.calls.length === 1);
  await flushLog.mock.results[0].value;
  expect((await server.dump()).records).toEqual([]);
});

test('a deletion that a crash cut short is in no backup, and is finished at the next start', async () => {
  const server = await serve();
  const [leaver, stayer] = [
    await server.addAccount(),
    await server.addAccount(),
  ];
  await server.put(leaver.token, weighIn({ note: MARK }));
  await server.put(stayer.token, weighIn());
  await server.db
    .transaction()
    .execute(async trx => eraseUser(trx, await userById(trx, leaver.id)));
  expect((await server.dump()).records).toHaveLength(2);
  const file = path.join(server.env.DATA_DIR, 'backup.gz');
  expect(await backUp(server.db, file)).toMatchObject({ users: 1, records: 1 });
  // Closing waits for the work that the start began.
  await (await serve(server.env)).app.close();
  expect((await server.dump()).records).toEqual([
    expect.stringContaining(stayer.id),
  ]);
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
