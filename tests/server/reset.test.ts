import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '../../core/data/time/calendar';
import { PASSWORD } from '../support/testServer';
import { NEW_PASSWORD, mailbox, serve, times } from './harness';

const email = 'sam@example.com';
const [HOME, AWAY, STRANGER] = ['192.0.2.1', '192.0.2.2', '198.51.100.1'];

async function withCode() {
  const mail = await mailbox();
  const server = await serve({ ...mail.env, RATE_LIMITS: 'on' });
  await server.addAccount(email);
  const ask = (from, who = email) =>
    server.call('POST', '/auth/reset', { body: { email: who }, from });
  const confirm = (code, from = HOME, fields = {}) =>
    server.call('POST', '/auth/reset/confirm', {
      body: { email, code, password: NEW_PASSWORD, ...fields },
      from,
    });
  await ask(HOME);
  const { code } = await mail.next();
  const wrong = code === '00000000' ? '00000001' : '00000000';
  const guess = (count, from = HOME) =>
    Promise.all(times(count, () => confirm(wrong, from)));
  return { server, mail, ask, confirm, guess, code, wrong };
}

test('a code is stored hashed, and works for one of two callers at once', async () => {
  const { server, confirm, code } = await withCode();
  expect((await server.dump()).resetCodes).toEqual(
    times(2, () => expect.not.stringContaining(`"${code}"`)),
  );
  const replies = await Promise.all([confirm(code), confirm(code)]);
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 400]);
  expect((await server.signIn(email, NEW_PASSWORD)).status).toBe(200);
});

test.each([
  [15 * MINUTE_MS - 1, 200],
  [15 * MINUTE_MS, 400],
])('after %d ms a code gets %d', async (ms, status) => {
  const { server, confirm, code } = await withCode();
  server.clock.ms += ms;
  expect((await confirm(code)).status).toBe(status);
});

test.each([
  [4, 200],
  [5, 400],
])('after %d wrong tries the right code gets %d', async (count, status) => {
  const { confirm, guess, code } = await withCode();
  await guess(count);
  expect((await confirm(code)).status).toBe(status);
});

test('a refused password does not use the code up', async () => {
  const { confirm, code } = await withCode();
  expect((await confirm(code, HOME, { password: 'qwertyuiop' })).status).toBe(
    400,
  );
  expect((await confirm(code)).status).toBe(200);
});

test('the old password is refused, which only whoever has the code is told', async () => {
  const { confirm, guess, code, wrong } = await withCode();
  const password = PASSWORD.replace('p', '\uff50');
  expect((await confirm(wrong, HOME, { password })).body).toEqual(
    (await guess(1))[0].body,
  );
  expect((await confirm(code, HOME, { password })).body.error.message).toMatch(
    /^password: .*differs/,
  );
  expect((await confirm(code)).status).toBe(200);
});

test.each([
  ['a stranger', false, 21],
  ['new familiar devices', true, 11],
])(
  'a loop of sign-up and deletion does not renew the mails for %s',
  async (_, familiar, most) => {
    const mail = await mailbox();
    const server = await serve({ ...mail.env, RATE_LIMITS: 'on' });
    for (let round = 0; round < 5; round += 1) {
      const { token } = await server.addAccount(email);
      const headers = { 'device-secret': randomUUID() };
      if (familiar) await server.call('GET', '/account', { token, headers });
      for (let count = 0; count < 5; count += 1)
        await server.call('POST', '/auth/reset', { body: { email }, headers });
      await server.call('DELETE', '/account', {
        token,
        body: { password: PASSWORD },
      });
    }
    await server.app.close();
    expect(mail.unread).toHaveLength(most);
  },
);

test("a code does not open another's account", async () => {
  const { server, confirm, code } = await withCode();
  const other = await server.addAccount();
  expect((await confirm(code, HOME, { email: other.email })).status).toBe(400);
});

test('asking again ends the earlier code', async () => {
  const { mail, ask, confirm, code } = await withCode();
  await ask(HOME);
  const fresh = await mail.next();
  expect((await confirm(code)).status).toBe(400);
  expect((await confirm(fresh.code)).status).toBe(200);
});

test("strangers' tries and requests end a code for everyone but whoever asked for it", async () => {
  const { ask, confirm, guess, code } = await withCode();
  await ask(STRANGER);
  await guess(5, STRANGER);
  expect((await confirm(code, AWAY)).status).toBe(400);
  expect((await confirm(code, HOME)).status).toBe(200);
});

test('an unknown email gets the same answers, the same writes and no mail', async () => {
  const { server, mail, ask, confirm, guess, code } = await withCode();
  const unknown = await ask(HOME, 'nobody@example.com');
  expect((await server.dump()).resetCodes).toHaveLength(4);
  expect(unknown).toMatchObject({ status: 202, body: (await ask(HOME)).body });
  expect(
    (await confirm(code, HOME, { email: 'nobody@example.com' })).body,
  ).toEqual((await guess(1))[0].body);
  await server.app.close();
  expect(mail.unread.map(({ to }) => to)).toEqual([email]);
});

test('mail that fails is logged without its code or address', async () => {
  const mail = await mailbox();
  const server = await serve({
    ...mail.env,
    SMTP_URL: `${mail.env.SMTP_URL}?requireTLS=true`,
  });
  await server.addAccount(email);
  expect(
    (await server.call('POST', '/auth/reset', { body: { email } })).status,
  ).toBe(202);
  await server.app.close();
  expect(server.logs).toEqual([expect.stringContaining('SMTP_URL')]);
  expect(server.logs[0]).not.toMatch(/sam@|code is/);
});

test('without mail, the answer says so', async () => {
  const reply = await (
    await serve()
  ).call('POST', '/auth/reset', { body: { email } });
  expect(reply).toMatchObject({ status: 202, body: { mail: false } });
});
