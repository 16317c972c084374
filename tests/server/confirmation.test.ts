import { DAY_MS } from '../../core/data/time/calendar';
import { PASSWORD } from '../support/testServer';
import { NEW_PASSWORD, mailbox, serve, times, weighIn } from './harness';

const email = 'dana@example.com';
const password = PASSWORD;
const HOME_DEVICE = 'h'.repeat(43);
const NEW_DEVICE = 'n'.repeat(43);
const otherThan = code => (code === '00000000' ? '00000001' : '00000000');

async function signedUp(env = {}) {
  const mail = await mailbox();
  const server = await serve({ ...mail.env, RATE_LIMITS: 'on', ...env });
  const post = (url, fields, token = undefined) => {
    const { deviceSecret, ...body } = fields;
    const headers = deviceSecret && { 'device-secret': deviceSecret };
    return server.call('POST', url, { body, token, headers });
  };
  const { token, user } = (
    await post('/auth/signup', { email, password, deviceSecret: HOME_DEVICE })
  ).body;
  return {
    server,
    mail,
    post,
    token,
    user,
    letter: await mail.next(),
    confirm: (code, as = token) => post('/account/email/confirm', { code }, as),
    askAgain: () => server.call('POST', '/account/email/code', { token }),
    changeTo: to => post('/account/email', { email: to, password }, token),
  };
}

describe('confirming', () => {
  test("sign-up mails a code, nothing waits for it, and another device's sync tells of its use", async () => {
    const { server, token, user, letter, confirm, askAgain } = await signedUp();
    const other = { token: await server.addToken(user.id) };
    const confirmed = async () =>
      (await server.call('GET', '/sync', other)).body.account.emailConfirmed;
    expect(letter.to).toBe(email);
    expect(JSON.stringify(await server.dump())).not.toContain(letter.code);
    expect((await server.put(token, weighIn())).status).toBe(200);
    expect(await confirmed()).toBe(false);
    const twice = await Promise.all(times(2, () => confirm(letter.code)));
    expect(twice.map(({ body }) => body.user.emailConfirmed)).toEqual([
      true,
      true,
    ]);
    expect(await confirmed()).toBe(true);
    expect((await askAgain()).body).toEqual({ mail: false });
  });

  test.each([
    [4, 0, 200],
    [5, 0, 400],
    [0, DAY_MS - 1, 200],
    [0, DAY_MS, 400],
  ])(
    'after %d wrong tries and %d ms the code gets %d',
    async (count, ms, status) => {
      const { server, letter, confirm } = await signedUp();
      await Promise.all(times(count, () => confirm(otherThan(letter.code))));
      server.clock.ms += ms;
      expect((await confirm(letter.code)).status).toBe(status);
    },
  );

  test('a new code ends the last, and fits no other account and no reset', async () => {
    const { server, mail, post, letter, confirm, askAgain } = await signedUp();
    await askAgain();
    const { code } = await mail.next();
    const refused = [
      await confirm(letter.code),
      await confirm(code, (await server.addAccount()).token),
      await post('/auth/reset/confirm', { email, code, password }),
    ];
    expect(refused.map(({ status }) => status)).toEqual([400, 400, 400]);
    expect((await confirm(code)).status).toBe(200);
  });

  test('a change of email needs a code of its own', async () => {
    const { mail, letter, confirm, changeTo } = await signedUp();
    await confirm(letter.code);
    const { user } = (await changeTo('moved@example.com')).body;
    expect(user.emailConfirmed).toBe(false);
    const letters = [await mail.next(), await mail.next()];
    const { code } = letters.find(({ to }) => to === user.email);
    expect((await confirm(code)).body.user.emailConfirmed).toBe(true);
  });

  test("the old email's code does not confirm a new one whose mail was held back", async () => {
    const { mail, confirm, askAgain, changeTo } = await signedUp();
    for (let count = 0; count < 3; count += 1) {
      await askAgain();
      await mail.next();
    }
    await askAgain();
    const { code } = await mail.next();
    expect((await askAgain()).status).toBe(429);
    expect((await changeTo('dana+other@example.com')).status).toBe(200);
    expect((await confirm(code)).status).toBe(400);
  });

  test('no round of sign-ups, changes and deletions floods an inbox', async () => {
    const { server, mail, post } = await signedUp();
    for (let round = 0; round < 8; round += 1) {
      const made = await post('/auth/signup', {
        email: `v.ictim+${round}@example.com`,
        password,
      });
      const { token } = made.body;
      await post(
        '/account/email',
        { email: 'victim@example.com', password },
        token,
      );
      const gone = await server.call('DELETE', '/account', {
        token,
        body: { password },
      });
      expect(gone.status).toBe(204);
    }
    await server.app.close();
    const codes = mail.unread.filter(({ code }) => code);
    expect([codes.length, mail.unread.length - codes.length]).toEqual([5, 5]);
  });

  test('without mail, no code is made', async () => {
    const server = await serve();
    const { token } = await server.addAccount();
    const reply = await server.call('POST', '/account/email/code', { token });
    expect(reply).toMatchObject({ status: 202, body: { mail: false } });
    expect((await server.dump()).emailCodes).toEqual([]);
  });
});

describe('a reset', () => {
  async function resetting(env = {}) {
    const scene = await signedUp(env);
    const { server, mail, post, token } = scene;
    await server.put(token, weighIn());
    await post('/auth/reset', { email, deviceSecret: NEW_DEVICE });
    const { code } = await mail.next();
    const reset = fields =>
      post('/auth/reset/confirm', {
        email,
        code,
        password: NEW_PASSWORD,
        deviceSecret: NEW_DEVICE,
        ...fields,
      });
    const typesIn = async reply =>
      (
        await server.call('GET', '/sync', { token: reply.body.token })
      ).body.records.map(({ type }) => type);
    return { ...scene, code, reset, typesIn };
  }

  test.each([
    ['by a client that knows nothing of this', { deviceSecret: undefined }],
    [
      'on a familiar device',
      { ifUnconfirmed: 'ask', deviceSecret: HOME_DEVICE },
    ],
  ])('%s keeps the account and confirms its email', async (_, fields) => {
    const { user, reset, typesIn } = await resetting();
    const reply = await reset(fields);
    expect(reply.body.user).toMatchObject({
      id: user.id,
      emailConfirmed: true,
    });
    expect(await typesIn(reply)).toEqual(['weighIn']);
  });

  test('on a new device asks only whoever has the code, changes nothing, and costs no try', async () => {
    const { server, token, user, code, reset } = await resetting();
    for (let count = 0; count < 4; count += 1) {
      const wrong = await reset({
        ifUnconfirmed: 'ask',
        code: otherThan(code),
      });
      expect(wrong.body.error.code).toBe('wrong_code');
    }
    expect(await reset({ ifUnconfirmed: 'ask' })).toMatchObject({
      status: 409,
      body: { error: { code: 'email_unconfirmed' } },
    });
    expect((await server.call('GET', '/account', { token })).body).toEqual({
      user,
    });
    expect((await reset({ ifUnconfirmed: 'keep' })).body.user.id).toBe(user.id);
  });

  test('that starts empty deletes the old account, also when sign-up is by list', async () => {
    const { server, token, user, reset, typesIn } = await resetting({
      SIGNUPS: email,
    });
    const reply = await reset({
      ifUnconfirmed: 'startEmpty',
      weightUnit: 'lb',
    });
    expect(reply.body.user).toMatchObject({
      email,
      emailConfirmed: true,
      weightUnit: 'lb',
    });
    expect(await typesIn(reply)).toEqual(['settings']);
    const { deletedAccounts, ...rest } = await server.dump();
    expect(deletedAccounts).toEqual([expect.stringContaining(user.id)]);
    expect(JSON.stringify(rest)).not.toContain(user.id);
    const old = await server.call('GET', '/account', { token });
    expect(old.body.error.code).toBe('account_deleted');
    expect((await server.signIn(email, NEW_PASSWORD)).status).toBe(200);
    expect((await reset({ ifUnconfirmed: 'startEmpty' })).status).toBe(400);
  });

  test.each(['ask', 'startEmpty'])(
    'of a confirmed email ignores %s',
    async ifUnconfirmed => {
      const { user, letter, confirm, reset } = await resetting();
      await confirm(letter.code);
      expect((await reset({ ifUnconfirmed })).body.user.id).toBe(user.id);
    },
  );
});
