import { MINUTE_MS } from '../../core/data/time/calendar';
import { GUARDS, createGuards } from '../../server/accounts/guards';
import { SERVER_LIMITS } from '../../server/limits';
import { PASSWORD } from '../support/testServer';
import { NEW_PASSWORD, goodRequests, mailbox, serve, times } from './harness';

const email = 'sam@example.com';
const WRONG = 'not the password';
const [HOME, AWAY, STRANGER] = ['192.0.2.1', '192.0.2.2', '198.51.100.1'];

const statuses = replies => replies.map(({ status }) => status).sort();

async function guarded(env = {}) {
  const server = await serve({ RATE_LIMITS: 'on', ...env });
  const account = await server.addAccount(email);
  const guards = createGuards(server.db, () => server.clock.ms, true);
  /** Uses up one limit of a guard, as other callers would. */
  async function exhaust(name, per, address = STRANGER) {
    for (
      let count = 0;
      count < GUARDS[name].find(limit => limit.per === per).max;
      count += 1
    ) {
      await guards.spend(name, {
        ...(['emailChange', 'feedback', 'confirmationMail'].includes(name)
          ? { userId: account.id }
          : { email }),
        ...(per === 'address' && { email: `other${count}@example.com` }),
        ...(per === 'pair' && { deviceSecret: `made up ${count}` }),
        address: per === 'account' ? `203.0.113.${count}` : address,
      });
    }
  }
  return { server, exhaust, ...account };
}

test.each([email, 'nobody@example.com'])(
  'ten wrong passwords for %s, even at once, and then 429',
  async who => {
    const { server } = await guarded();
    const replies = await Promise.all(
      times(13, () => server.signIn(who, WRONG, STRANGER)),
    );
    expect(statuses(replies)).toEqual([...times(10, () => 401), 429, 429, 429]);
    expect(await server.signIn(who, PASSWORD, STRANGER)).toMatchObject({
      status: 429,
      headers: { 'retry-after': '900' },
      body: { error: { code: 'too_many' } },
    });
    expect((await server.signIn(email, PASSWORD, HOME)).status).toBe(200);
    server.clock.ms += 15 * MINUTE_MS;
    expect((await server.signIn(email, PASSWORD, STRANGER)).status).toBe(200);
  },
);

test('right passwords are not counted', async () => {
  const { server } = await guarded();
  for (let count = 0; count < 12; count += 1)
    expect((await server.signIn(email)).status).toBe(200);
});

test('a second server on the database shares the count', async () => {
  const { server } = await guarded();
  const second = await serve(server.env);
  for (let count = 0; count < 10; count += 1)
    await [server, second][count % 2].signIn(email, WRONG);
  expect(
    statuses([await server.signIn(email), await second.signIn(email)]),
  ).toEqual([429, 429]);
});

test('under attack from many addresses, each gets one try, and the owner still gets in', async () => {
  const { server, exhaust } = await guarded();
  await exhaust('password', 'account');
  const twice = async (from, second) => [
    (await server.signIn(email, WRONG, from)).status,
    (await server.signIn(email, second, from)).status,
  ];
  expect(await twice(STRANGER, WRONG)).toEqual([401, 429]);
  expect((await server.signIn(email, PASSWORD, AWAY)).status).toBe(200);
});

test("strangers cannot use up the owner's reset mail, and a reset lifts the block on sign-in", async () => {
  const mail = await mailbox();
  const { server, exhaust } = await guarded(mail.env);
  await exhaust('resetMail', 'account');
  await exhaust('password', 'pair', HOME);
  await server.call('POST', '/auth/reset', { body: { email }, from: HOME });
  const { code } = await mail.next();
  await server.call('POST', '/auth/reset/confirm', {
    body: { email, code, password: NEW_PASSWORD },
    from: HOME,
  });
  expect((await server.signIn(email, NEW_PASSWORD, HOME)).status).toBe(200);
});

test.each([
  ['signIn', 'password', 'address'],
  ['signIn', 'password', 'pair'],
  ['changePassword', 'password', 'device'],
  ['changeEmail', 'password', 'device'],
  ['deleteAccount', 'password', 'device'],
  ['confirmReset', 'resetCode', 'device'],
  ['confirmReset', 'resetCode', 'address'],
  ['requestReset', 'resetRequest', 'device'],
  ['requestReset', 'resetRequest', 'address'],
  ['signUp', 'signUp', 'address'],
  ['changeEmail', 'emailChange', 'address'],
  ['changeEmail', 'emailChange', 'account'],
  ['requestEmailCode', 'confirmationMail', 'address'],
  ['requestEmailCode', 'confirmationMail', 'account'],
  ['sendFeedback', 'feedback', 'address'],
  ['sendFeedback', 'feedback', 'account'],
])('%s is held to the %s limit for each %s', async (call, guard, per) => {
  const { server, exhaust, token } = await guarded((await mailbox()).env);
  const { method, url, body } = goodRequests({ email }).find(
    ({ name }) => name === call,
  );
  const send = () => server.call(method, url, { token, body, from: STRANGER });
  await exhaust(guard, per);
  const refused = await send();
  expect(refused.status).toBe(429);
  server.clock.ms += Number(refused.headers['retry-after']) * 1000;
  expect((await send()).status).not.toBe(429);
});

test.each([
  ['off', '127.0.0.1', STRANGER, 200],
  ['on', '127.0.0.1', STRANGER, 429],
  ['on', '127.0.0.1', `${HOME}, ${STRANGER}`, 429],
  ['on', '127.0.0.1', `${STRANGER}, 10.0.0.9`, 200],
  ['127.0.0.1,10.0.0.9', '127.0.0.1', `${STRANGER}, 10.0.0.9`, 429],
  ['on', HOME, STRANGER, 200],
  [HOME, HOME, STRANGER, 429],
])(
  'with TRUST_PROXY=%s, %s forwarding for %s gets %d',
  async (TRUST_PROXY, from, forwarded, status) => {
    const { server, exhaust } = await guarded({ TRUST_PROXY });
    await exhaust('password', 'pair');
    const reply = await server.call('POST', '/auth/login', {
      body: { email, password: PASSWORD },
      from,
      headers: { 'x-forwarded-for': forwarded },
    });
    expect(reply.status).toBe(status);
  },
);

test('one address has one request rate over all routes, with or without a token', async () => {
  const limit = jest.replaceProperty(
    SERVER_LIMITS,
    'requestsPerMinute',
    3 as never,
  );
  const { server, token } = await guarded();
  limit.restore();
  const get = (url, from = STRANGER) => server.call('GET', url, { from });
  expect(
    statuses([await get('/health'), await get('/sync'), await get('/account')]),
  ).toEqual([200, 401, 401]);
  const refused = await server.call('GET', '/sync', { token, from: STRANGER });
  expect(refused).toMatchObject({
    status: 429,
    body: { error: { code: 'too_many' } },
  });
  expect(Number(refused.headers['retry-after'])).toBeGreaterThan(0);
  expect((await get('/health', HOME)).status).toBe(200);
});

test('changes of email count on, whatever the email becomes', async () => {
  const { server, token } = await guarded();
  const replies = [];
  for (let count = 0; count < 11; count += 1) {
    const body = { email: `sam${count}@example.com`, password: PASSWORD };
    replies.push(await server.call('POST', '/account/email', { token, body }));
  }
  expect(statuses(replies)).toEqual([...times(10, () => 200), 429]);
});

test('an account sends only two of the largest bodies at once', async () => {
  const { server, token } = await guarded();
  const other = await server.addAccount();
  const body = Buffer.from(
    '{"records":[]}'.padEnd(SERVER_LIMITS.batchBodyBytes),
  );
  const send = (bearer = token) =>
    server.call('POST', '/records', { token: bearer, body });
  expect(
    statuses(await Promise.all([send(), send(), send(), send(other.token)])),
  ).toEqual([200, 200, 200, 429]);
  expect((await send()).status).toBe(200);
});
