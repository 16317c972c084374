import { brotliDecompressSync, gunzipSync, gzipSync } from 'node:zlib';
import { shiftDate } from '../../core/data/time/calendar';
import { SERVER_LIMITS } from '../../server/limits';
import { PASSWORD } from '../support/testServer';
import { START, dayPlan, drink, serve, times, weighIn } from './harness';

const LATER = '2026-03-03T00:00:00.000Z';

afterEach(() => jest.restoreAllMocks());

const lower = (name, value) =>
  jest.replaceProperty(SERVER_LIMITS, name, value as never);
const statusesOf = ({ body }) => body.results.map(({ status }) => status);

async function signedIn() {
  const server = await serve();
  const { token, id } = await server.addAccount();
  const sync = async (since?) =>
    (
      await server.call('GET', since ? `/sync?since=${since}` : '/sync', {
        token,
      })
    ).body;
  return { server, token, id, sync };
}

test('an empty account answers with the cursor it was given, the time and the generation', async () => {
  const { server, sync } = await signedIn();
  expect(await sync()).toEqual({
    records: [],
    cursor: '1970-01-01T00:00:00.000Z',
    more: false,
    now: new Date(START).toISOString(),
    generation: expect.any(String),
    account: expect.objectContaining({ isPremium: false }),
  });
  await server.db.updateTable('meta').set({ value: 'restored' }).execute();
  expect(await sync(LATER)).toMatchObject({
    cursor: LATER,
    generation: 'restored',
  });
  expect(await sync('1900-01-01T00:00:00.000Z')).toMatchObject({ more: false });
});

test("a record is not missed when the server's clock steps back", async () => {
  const { server, token, sync } = await signedIn();
  await server.put(token, drink());
  const { cursor } = await sync();
  server.clock.ms -= 60_000;
  await server.put(token, weighIn());
  expect((await sync(cursor)).records).toEqual([weighIn()]);
});

test('versions of one record, in one batch and in one commit, settle in order', async () => {
  const { server, token, sync } = await signedIn();
  const newest = weighIn({ weightKg: 80, updatedAt: LATER });
  const [batch] = await Promise.all([
    server.upload(token, [weighIn(), newest, weighIn()]),
    server.put(token, weighIn({ weightKg: 70 })),
  ]);
  expect(batch.body.results.slice(1)).toEqual([
    { status: 200 },
    { status: 200, record: newest.record },
  ]);
  expect((await sync()).records).toEqual([newest]);
});

test('a write that fails in the database does not fail those it shares a commit with, and its log holds no data', async () => {
  const { server, token, id } = await signedIn();
  await server.db
    .insertInto('records')
    .values({
      userId: id,
      type: 'weighIn',
      id: '2026-03-02',
      stamp: 1,
      body: 'damaged 77.7',
    })
    .execute();
  const replies = await Promise.all(
    [drink(), weighIn(), drink()].map(item => server.put(token, item)),
  );
  expect(replies.map(({ status }) => status)).toEqual([200, 500, 200]);
  expect(server.logs).toEqual([
    expect.stringContaining('PUT /records/:type/:id'),
  ]);
  [token, '82.4', '77.7', '2026-03-02'].forEach(secret =>
    expect(server.logs[0]).not.toContain(secret),
  );
});

test.each([
  'nul \0 byte',
  'lone \ud83c half',
  '\\u0000 "\'); -- $1',
  '🍵 é \u2028',
])('the text %j comes back as it was sent', async text => {
  const server = await serve();
  const {
    body: { token },
  } = await server.call('POST', '/auth/signup', {
    body: {
      email: "o'neil@example.com",
      password: PASSWORD,
      deviceName: `${text}.`,
    },
  });
  await server.put(token, weighIn({ note: text }));
  await server.call('POST', '/feedback', {
    token,
    body: { category: 'bug', message: `${text}.`, appVersion: text },
  });
  const get = async url => (await server.call('GET', url, { token })).body;
  expect((await get('/sync')).records[0].record.note).toBe(text);
  expect((await get('/feedback')).feedback).toMatchObject([
    { message: `${text}.`, appVersion: text },
  ]);
  expect((await get('/account/devices')).devices[0].name).toBe(`${text}.`);
});

test('a full account refuses new records, and still takes edits and deletions', async () => {
  lower('recordsPerAccount', 2);
  const { server, token } = await signedIn();
  const reply = await server.upload(token, [
    weighIn(),
    drink(),
    drink(),
    weighIn({ note: 'Edited', updatedAt: LATER }),
  ]);
  expect(statusesOf(reply)).toEqual([200, 200, 413, 200]);
  expect(reply.body.results[2].error.code).toBe('account_full');
  expect(await server.put(token, drink())).toMatchObject({
    status: 413,
    body: { error: { code: 'account_full' } },
  });
});

test('deleting a record makes room for one more, however often it is sent', async () => {
  lower('recordsPerAccount', 1);
  const { server, token } = await signedIn();
  const tombstone = weighIn({ deletedAt: LATER, updatedAt: LATER });
  const revived = weighIn({ updatedAt: '2026-03-04T00:00:00.000Z' });
  const reply = await server.upload(token, [
    weighIn(),
    drink(),
    tombstone,
    tombstone,
    drink(),
    drink(),
    revived,
  ]);
  expect(statusesOf(reply)).toEqual([200, 413, 200, 200, 200, 413, 413]);
});

test("tombstones cannot grow past an account's bytes", async () => {
  lower('bytesPerAccount', 400);
  const { server, token } = await signedIn();
  const reply = await server.upload(
    token,
    times(4, () => drink({ deletedAt: LATER, updatedAt: LATER })),
  );
  expect(statusesOf(reply)).toEqual([200, 200, 413, 413]);
});

test("a deletion frees an account's bytes", async () => {
  lower('bytesPerAccount', 400);
  const { server, token } = await signedIn();
  const tombstone = weighIn({ deletedAt: LATER, updatedAt: LATER });
  const reply = await server.upload(token, [
    weighIn({ note: 'é'.repeat(100) }),
    drink(),
    tombstone,
    drink(),
  ]);
  expect(statusesOf(reply)).toEqual([200, 413, 200, 200]);
});

test('large records come in pages of bounded size, and merge like any other', async () => {
  const { server, token, sync } = await signedIn();
  const dates = times(16, day => shiftDate('2026-01-01', day));
  await server.upload(
    token,
    dates.map(date => dayPlan(date, 500)),
  );
  const first = await sync();
  const second = await sync(first.cursor);
  expect([first.more, second.more]).toEqual([true, false]);
  expect(JSON.stringify(first).length).toBeLessThan(SERVER_LIMITS.pageBytes);
  expect(
    [...first.records, ...second.records].map(({ record }) => record.id),
  ).toEqual(dates);
  const reply = await server.upload(
    token,
    times(30, () => dayPlan(dates[0], 0)),
  );
  expect(reply.body.results[0].record.meals).toHaveLength(500);
  expect(reply.body.results.at(-1).error.code).toBe('too_large');
});

test.each([
  ['gzip', gunzipSync],
  ['br', brotliDecompressSync],
])(
  'a page is sent as %s to a caller that takes it',
  async (encoding, decode) => {
    const { server, token, sync } = await signedIn();
    await server.upload(
      token,
      times(50, () => drink()),
    );
    const reply = await server.app.inject({
      url: '/sync',
      headers: {
        authorization: `Bearer ${token}`,
        'accept-encoding': encoding,
      },
    });
    expect(reply.headers['content-encoding']).toBe(encoding);
    expect(JSON.parse(`${decode(reply.rawPayload)}`)).toEqual(await sync());
  },
);

test('a compressed body is not unpacked', async () => {
  const { server, token, sync } = await signedIn();
  const reply = await server.call('POST', '/records', {
    token,
    body: gzipSync(JSON.stringify({ records: [drink()] })),
    headers: { 'content-encoding': 'gzip' },
  });
  expect(reply.body.error.key).toBe('notJson');
  expect((await sync()).records).toEqual([]);
});
