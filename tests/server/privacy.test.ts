// The promises of docs/privacy.md that span the whole server.
import { randomUUID } from 'node:crypto';
import { Socket } from 'node:net';
import { DefaultQueryExecutor } from 'kysely';
import { DAY_MS, MINUTE_MS } from '../../core/data/time/calendar';
import * as hashQueue from '../../server/accounts/hashQueue';
import { PASSWORD } from '../support/testServer';
import {
  NEW_PASSWORD,
  afterTest,
  goodRequests,
  mailbox,
  serve,
  times,
  until,
  weighIn,
} from './harness';

const email = 'private-person@example.com';
const ADDRESS = '198.51.100.77';
const NOTE = 'zqnoteqz';

function spyOn(owner, name) {
  const spy = jest.spyOn(owner, name);
  afterTest(() => spy.mockRestore());
  return spy;
}

const filled = dump =>
  Object.keys(dump)
    .filter(table => dump[table].length > 0)
    .sort();

/** An account that has left a row in every table that can hold one of its own. */
async function inFullUse() {
  const mail = await mailbox();
  const server = await serve({ ...mail.env, RATE_LIMITS: 'on' });
  const secret = randomUUID();
  const call = (method, url, token?, body?) =>
    server.call(method, url, {
      token,
      body,
      from: ADDRESS,
      headers: { 'device-secret': secret },
    });
  const credentials = { email, password: PASSWORD };
  const { token, user } = (await call('POST', '/auth/signup', '', credentials))
    .body;
  const ended = (await call('POST', '/auth/login', '', credentials)).body.token;
  await call('POST', '/auth/logout', ended);
  await call('POST', '/auth/reset', '', { email });
  await call('POST', '/feedback', token, {
    category: 'bug',
    message: NOTE,
    appVersion: '1',
  });
  await server.put(token, weighIn({ note: NOTE }));
  const letters = [await mail.next(), await mail.next()];
  const codes = letters.flatMap(({ body }) =>
    body.match(/\d{20}|(?<=code is )\d{8}/g),
  );
  expect(codes).toHaveLength(3);
  const secrets = [PASSWORD, ADDRESS, secret, token, ended, ...codes];
  async function makeEveryCall() {
    // These would end the token that the others need.
    const requests = goodRequests({ email }).filter(
      ({ name }) => !['signOut', 'deleteAccount'].includes(name),
    );
    for (const { method, url, body } of requests)
      await call(method, url, token, body);
  }
  return { server, mail, call, token, user, secret, secrets, makeEveryCall };
}

test('the tables hold what the page lists, and nothing else', async () => {
  const dump = await (await inFullUse()).server.dump();
  const columns = filled(dump).map(
    table => `${table}: ${Object.keys(JSON.parse(dump[table][0])).join(' ')}`,
  );
  expect(columns).toEqual([
    'counters: emailHash key count expiresAt',
    'emailCodes: userId hash expiresAt tries',
    'endedTokens: hash userId endedAt',
    'familiarDevices: userId hash lastUsedAt',
    'feedback: userId id createdAt body',
    'meta: name value',
    'records: userId type id stamp body',
    'resetCodes: emailHash hash askedFrom expiresAt tries ownTries',
    'tokens: hash id userId nameJson createdAt lastUsedAt deviceSeenAt',
    'users: id email passwordHash createdAt timezone premiumUntil lastStamp recordCount recordBytes emailConfirmedAt lastUsedAt',
  ]);
  expect(
    Object.keys(dump)
      .filter(table => dump[table].length === 0)
      .sort(),
  ).toEqual(['deletedAccounts', 'deletedTokens']);
});

test('no password, address, secret, token or code is stored as it is, and the email only once', async () => {
  const { server, secrets } = await inFullUse();
  const stored = Object.values(await server.dump())
    .flat()
    .join();
  const isStored = text =>
    stored.includes(/^\d+$/.test(text) ? `"${text}"` : text);
  expect(secrets.filter(isStored)).toEqual([]);
  expect(stored.split(email)).toHaveLength(2);
});

test('only the latest version of an entry is kept, and a deleted one leaves its id, date and times', async () => {
  const { server, token } = await inFullUse();
  const bodies = async () =>
    (await server.dump()).records.map(row => JSON.parse(JSON.parse(row).body));
  const edit = weighIn({
    note: 'Edited',
    updatedAt: '2026-03-08T00:00:00.000Z',
  });
  await server.put(token, edit);
  expect(await bodies()).toEqual([edit.record]);
  const deletedAt = '2026-03-09T00:00:00.000Z';
  const { id, date } = edit.record;
  await server.put(token, {
    ...edit,
    record: { ...edit.record, updatedAt: deletedAt, deletedAt },
  });
  expect(await bodies()).toEqual([
    { id, date, updatedAt: deletedAt, deletedAt },
  ]);
});

test('codes, counts and idle tokens go by themselves, within ten minutes of their end', async () => {
  const timers = spyOn(global, 'setInterval');
  const { server } = await inFullUse();
  const [[tick]] = timers.mock.calls.filter(([, ms]) => ms === 10 * MINUTE_MS);
  const start = server.clock.ms;
  for (const [table, ms] of [
    ['resetCodes', 15 * MINUTE_MS],
    ['emailCodes', DAY_MS],
    ['tokens', 90 * DAY_MS],
  ] as const) {
    server.clock.ms = start + ms - 1;
    await server.upkeep();
    expect(filled(await server.dump())).toContain(table);
    server.clock.ms += 1;
    tick();
    await until(async () => !filled(await server.dump()).includes(table));
    const left = filled(await server.dump());
    expect(left).not.toContain(table);
    expect(left.includes('counters')).toBe(ms < DAY_MS);
  }
});

test("a deletion leaves the account's id, its tokens' hashes, and for a day some counts", async () => {
  const { server, call, token, user } = await inFullUse();
  expect(
    (await call('DELETE', '/account', token, { password: PASSWORD })).status,
  ).toBe(204);
  const dump = await server.dump();
  expect(filled(dump)).toEqual([
    'counters',
    'deletedAccounts',
    'deletedTokens',
    'meta',
  ]);
  expect(dump).toMatchObject({
    meta: ['generation', 'scrubDue'].map(name => expect.stringContaining(name)),
    deletedAccounts: [JSON.stringify({ id: user.id })],
    deletedTokens: times(2, () => expect.stringMatching(/^{"hash":"[\w-]+"}$/)),
  });
  expect(dump.counters.filter(row => JSON.parse(row).emailHash)).toEqual([]);
  server.clock.ms += DAY_MS;
  await server.upkeep();
  expect((await server.dump()).counters).toEqual([]);
});

test("a device's secret opens nothing, and is stored differently for each account", async () => {
  const { server, call, secret } = await inFullUse();
  const replies = [
    await call('GET', '/sync'),
    await call('GET', '/sync', secret),
    await call('POST', '/auth/login', '', { email, password: secret }),
  ];
  expect(replies.map(({ status }) => status)).toEqual([401, 401, 401]);
  await call('GET', '/account', (await server.addAccount()).token);
  const { familiarDevices } = await server.dump();
  expect(new Set(familiarDevices.map(row => JSON.parse(row).hash)).size).toBe(
    2,
  );
});

test('calls that work, or are refused, are not logged', async () => {
  const { server, makeEveryCall } = await inFullUse();
  await makeEveryCall();
  await server.app.close();
  expect(server.logs).toEqual([]);
});

test("a fault's log holds nothing of the call, even if the database quotes it", async () => {
  const { server, secrets, makeEveryCall } = await inFullUse();
  const { executeQuery } = DefaultQueryExecutor.prototype;
  const quoted = [email, NOTE, NEW_PASSWORD, '2026-03-02', ...secrets];
  spyOn(DefaultQueryExecutor.prototype, 'executeQuery').mockImplementation(
    function failWrites(query: { sql: string }) {
      if (/^\s*select/.test(query.sql)) return executeQuery.call(this, query);
      throw Object.assign(new Error(`Failing row: ${quoted}`), {
        detail: quoted,
      });
    },
  );
  await makeEveryCall();
  await server.upkeep();
  const log = server.logs.join();
  expect(log).toMatch(/auth\/login[^]*Upkeep failed/);
  expect(log).toContain('/records/:type/:id');
  expect(quoted.filter(text => log.includes(text))).toEqual([]);
});

test('the server connects to its mail server and its database alone', async () => {
  const { server, mail, makeEveryCall } = await inFullUse();
  const connect = spyOn(Socket.prototype, 'connect');
  await makeEveryCall();
  await server.app.close();
  const ports = connect.mock.calls.map(call => {
    const [target] = call.flat();
    return `${target.port ?? target}`;
  });
  const [mailPort, databasePort] = [
    mail.env.SMTP_URL,
    server.env.DATABASE_URL,
  ].map(url => url && new URL(url).port);
  expect(new Set(ports.filter(port => port !== databasePort))).toEqual(
    new Set([mailPort]),
  );
});

test.each([
  ['/auth/login', { password: NEW_PASSWORD }],
  ['/auth/reset', {}],
  ['/auth/reset/confirm', { password: NEW_PASSWORD, code: '00000000' }],
])(
  '%s makes the same queries and hashes, and gives the same answer, for an unknown email',
  async (url, fields) => {
    const { server } = await inFullUse();
    const queries = spyOn(DefaultQueryExecutor.prototype, 'executeQuery');
    const hashes = spyOn(hashQueue, 'inTurn');
    async function workFor(who) {
      [queries, hashes].forEach(spy => spy.mockClear());
      const { status, body } = await server.call('POST', url, {
        body: { email: who, ...fields },
        headers: { 'device-secret': randomUUID() },
      });
      return {
        status,
        body,
        hashes: hashes.mock.calls.length,
        queries: queries.mock.calls.map(([{ sql }]) => sql),
      };
    }
    const known = await workFor(email);
    expect(known).toMatchObject({
      hashes: 1,
      queries: expect.arrayContaining([expect.stringContaining('users')]),
    });
    expect(await workFor('nobody@example.com')).toEqual(known);
  },
);
