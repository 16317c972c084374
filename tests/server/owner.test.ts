import { randomUUID } from 'node:crypto';
import { PassThrough } from 'node:stream';
import { DAY_MS, MINUTE_MS } from '../../core/data/time/calendar';
import { inTurn } from '../../server/accounts/hashQueue';
import { printResetCode } from '../../server/cli/operator';
import { SERVER_LIMITS } from '../../server/limits';
import { PASSWORD } from '../support/testServer';
import { NEW_PASSWORD, mailbox, serve, times } from './harness';

jest.setTimeout(60_000);

const email = 'sam@example.com';
const WRONG = 'not the password';
const PROXY = '127.0.0.1';

const statuses = replies => replies.map(({ status }) => status).sort();
const longCodeIn = ({ body }) => /\d{20}/.exec(body)[0];

/** Unless a device has an address of its own, all share one, as behind a proxy without TRUST_PROXY. */
async function attacked(env = {}) {
  const mail = await mailbox();
  const server = await serve({ ...mail.env, RATE_LIMITS: 'on', ...env });
  const account = await server.addAccount(email);
  function device(from = PROXY, headers = {}) {
    const secret = randomUUID();
    const call = (method, url, parts) =>
      server.call(method, url, {
        ...parts,
        from,
        headers: { 'device-secret': secret, ...headers },
      });
    const post = (url, body, token?) => call('POST', url, { body, token });
    return {
      secret,
      call,
      post,
      signIn: (password = PASSWORD, who = email) =>
        post('/auth/login', { email: who, password }),
      ask: (who = email) => post('/auth/reset', { email: who }),
      reset: (code, password = NEW_PASSWORD) =>
        post('/auth/reset/confirm', { email, code, password }),
    };
  }
  const phone = device();
  const { token } = (await phone.signIn()).body;
  await phone.post('/auth/logout', undefined, token);
  const guessUntilStopped = () =>
    Promise.all(times(32, () => device().signIn(WRONG)));
  return { server, mail, account, device, phone, guessUntilStopped };
}

test('a squatter who changes the password every second does not end the code, and is forgotten', async () => {
  const { server, mail, device, phone: squatter } = await attacked();
  const { token } = (await squatter.signIn()).body;
  const owner = device();
  await owner.ask();
  const { code } = await mail.next();
  const passwords = [PASSWORD, ...times(3, n => `squatting phrase ${n}`)];
  for (const [index, newPassword] of passwords.slice(1).entries()) {
    server.clock.ms += 1000;
    const body = { password: passwords[index], newPassword };
    const changed = await squatter.post('/account/password', body, token);
    expect(changed.status).toBe(204);
  }
  await Promise.all(times(5, () => squatter.reset('00000000')));

  expect((await owner.reset(code)).status).toBe(200);
  expect((await squatter.call('GET', '/account', { token })).status).toBe(401);
  expect((await server.dump()).familiarDevices).toHaveLength(1);
});

test('a stranger who fills the hash queue from three addresses is the one refused', async () => {
  const { device, phone } = await attacked();
  const addresses = times(3, n => `198.51.100.${n}`);
  let release;
  const held = inTurn(
    { pool: 'strangers', name: addresses[0] },
    () =>
      new Promise(resolve => {
        release = resolve;
      }),
  );
  const limit = jest.replaceProperty(
    SERVER_LIMITS,
    'hashesWaiting',
    9 as never,
  );
  const flood = times(10, n =>
    device(addresses[n % 3]).signIn(WRONG, `other${n}@example.com`),
  );
  const firstRefused = await Promise.race(flood);
  const owners = [phone.signIn(), device('192.0.2.1').signIn()];
  // The newcomer's place is made by turning away one more of the flood.
  await new Promise(resolve => {
    let answered = 0;
    [...flood, ...owners].forEach(reply =>
      reply.then(() => {
        answered += 1;
        if (answered === 2) resolve(undefined);
      }),
    );
  });
  release();
  await held;
  const replies = [await Promise.all(owners), await Promise.all(flood)];
  limit.restore();

  expect(firstRefused.status).toBe(429);
  expect(replies.map(statuses)).toEqual([
    [200, 200],
    [...times(8, () => 401), 429, 429],
  ]);
});

test('addresses that hold every open request leave room for a sign-in from another', async () => {
  const { server, device } = await attacked();
  const { visitor, visitors } = SERVER_LIMITS.shares;
  const addresses = visitors.requests / visitor.requests + 1;
  const bodies = times(visitors.requests + 1, () => new PassThrough());
  const stalled = bodies.map((payload, n) =>
    server.app
      .inject({
        method: 'POST',
        url: '/auth/login',
        remoteAddress: `198.51.100.${n % addresses}`,
        headers: { 'content-type': 'application/json' },
        payload,
      })
      .then(reply => reply.statusCode),
  );
  const refused = await Promise.race(stalled);
  const owner = await device('192.0.2.1').signIn();
  bodies.forEach(body => body.end('{}'));
  await Promise.all(stalled);
  expect([refused, owner.status]).toEqual([429, 200]);
});

test("with the day's reset mails used up, the mailbox always holds a good code", async () => {
  const { server, mail, device, phone } = await attacked();
  await Promise.all(times(25, () => device().ask()));
  for (let count = 0; count < 21; count += 1) await mail.next();
  server.clock.ms += 20 * MINUTE_MS;
  await device().ask();
  const newest = await mail.next();
  await Promise.all(times(5, () => device().reset('00000000')));
  server.clock.ms += 10 * MINUTE_MS - 1;

  const owner = device();
  expect((await owner.ask()).status).toBe(202);
  expect((await owner.reset(newest.code)).status).toBe(200);
  // That reset ended every code, so the next request is mailed at once.
  await phone.ask();
  expect((await phone.reset((await mail.next()).code, PASSWORD)).status).toBe(
    200,
  );
  await server.app.close();
  expect(mail.unread).toEqual([]);
});

test('a familiar device gets its mail when its address may ask no more', async () => {
  const { mail, device, phone } = await attacked();
  await Promise.all(times(50, n => device().ask(`other${n}@example.com`)));
  expect((await device().ask()).status).toBe(429);
  await phone.ask();
  expect((await phone.reset((await mail.next()).code)).status).toBe(200);
});

test("no number of wrong tries ends the operator's long code, or the short one on a familiar device", async () => {
  const { server, device, phone } = await attacked();
  server.clock.ms = Date.now();
  async function operatorsCodes() {
    const [out, note] = (['log', 'error'] as const).map(name =>
      jest.spyOn(console, name).mockImplementation(),
    );
    await printResetCode(server.db, email);
    const [[[short]], [[body]]] = [out.mock.calls, note.mock.calls];
    [out, note].forEach(spy => spy.mockRestore());
    return { short, long: longCodeIn({ body }) };
  }
  const { long: code } = await operatorsCodes();
  const guesses = await Promise.all([
    ...times(51, () => device().reset('00000000')),
    ...times(20, () => device().reset('0'.repeat(20))),
  ]);
  expect(statuses(guesses)).toEqual([...times(70, () => 400), 429]);
  expect((await device().reset(code)).status).toBe(200);
  expect((await device().reset(code)).status).toBe(400);

  await phone.signIn(NEW_PASSWORD);
  const { short } = await operatorsCodes();
  await Promise.all(times(5, () => device('192.0.2.7').reset('00000000')));
  expect((await device('192.0.2.8').reset(short, PASSWORD)).status).toBe(400);
  expect((await phone.reset(short, PASSWORD)).status).toBe(200);
});

test("a mail's long code works where its short one was spent, until it expires", async () => {
  const { server, mail, device } = await attacked();
  await device().ask();
  const expired = await mail.next();
  server.clock.ms += 15 * MINUTE_MS;
  expect((await device().reset(longCodeIn(expired))).status).toBe(400);
  await device().ask();
  const letter = await mail.next();
  expect(JSON.stringify(await server.dump())).not.toContain(longCodeIn(letter));
  await Promise.all(times(5, () => device().reset('00000000')));
  expect((await device().reset(letter.code)).status).toBe(400);
  expect((await device().reset(longCodeIn(letter))).status).toBe(200);
});

describe('where everyone has one address', () => {
  test('ten wrong passwords stop only whoever typed them', async () => {
    const { server, device, phone } = await attacked();
    await Promise.all(times(10, () => server.signIn(email, WRONG, PROXY)));
    expect((await server.signIn(email, PASSWORD, PROXY)).status).toBe(429);
    expect((await phone.signIn()).status).toBe(200);
    expect((await device().signIn()).status).toBe(200);
  });

  test('made-up secrets buy thirty guesses, and a new device then gets in by reset', async () => {
    const { mail, device, phone, guessUntilStopped } = await attacked();
    expect(statuses(await guessUntilStopped())).toEqual([
      ...times(30, () => 401),
      429,
      429,
    ]);
    expect((await phone.signIn()).status).toBe(200);
    const owner = device();
    expect((await owner.signIn()).status).toBe(429);
    await owner.ask();
    expect((await owner.reset((await mail.next()).code)).status).toBe(200);
  });

  test('a device that signed in without a secret becomes familiar by one call', async () => {
    const { account, device, guessUntilStopped } = await attacked();
    const upgraded = device();
    await upgraded.call('GET', '/sync', { token: account.token });
    await guessUntilStopped();
    expect((await upgraded.signIn()).status).toBe(200);
  });

  test("a device that is familiar to its own account is a stranger to another's", async () => {
    const { device, guessUntilStopped } = await attacked();
    const other = device();
    await other.post('/auth/signup', {
      email: 'other@example.com',
      password: PASSWORD,
    });
    await guessUntilStopped();
    expect((await other.signIn()).status).toBe(429);
  });
});

test('a familiar device has ten guesses in 15 minutes and fifty a day, and spends no other’s', async () => {
  const { server, device, phone } = await attacked();
  const tablet = device();
  await tablet.signIn();
  for (let round = 0; round < 5; round += 1) {
    const replies = await Promise.all(times(11, () => phone.signIn(WRONG)));
    expect(statuses(replies)).toEqual([...times(10, () => 401), 429]);
    server.clock.ms += 15 * MINUTE_MS;
  }
  expect((await phone.signIn()).status).toBe(429);
  expect((await tablet.signIn()).status).toBe(200);
  server.clock.ms += DAY_MS;
  expect((await phone.signIn()).status).toBe(200);
});

test('with TRUST_PROXY=on, a forged X-Forwarded-For neither escapes a limit nor spends another’s', async () => {
  const { device } = await attacked({ TRUST_PROXY: 'on' });
  const [FORGER, HOME] = ['192.168.1.66', '192.168.1.2'];
  const via = forwarded => device(PROXY, { 'x-forwarded-for': forwarded });
  const replies = await Promise.all([
    ...times(30, () => via(`${HOME}, ${FORGER}`).signIn(WRONG)),
    ...times(2, n => via(`203.0.113.${n}, ${FORGER}`).signIn(WRONG)),
  ]);
  expect(statuses(replies)).toEqual([...times(30, () => 401), 429, 429]);
  expect((await via(HOME).signIn()).status).toBe(200);
});

test('a secret is stored hashed, for only so many devices, and a sign-in leaves no address', async () => {
  const { server, device, phone } = await attacked();
  expect(JSON.stringify(await server.dump())).not.toContain(phone.secret);
  const max = SERVER_LIMITS.familiarDevicesPerAccount;
  for (let count = 0; count < max; count += 1) await device().signIn();
  server.clock.ms += DAY_MS;
  const { familiarDevices, counters } = await server.dump();
  expect(familiarDevices).toHaveLength(max);
  expect(
    counters.filter(row => JSON.parse(row).expiresAt > server.clock.ms),
  ).toEqual([]);
});

test('a secret that is too short to be one is refused, by name', async () => {
  const { device } = await attacked();
  const { status, body } = await device(PROXY, {
    'device-secret': 'phone',
  }).signIn();
  expect([status, body.error.message]).toEqual([
    400,
    expect.stringMatching(/^device-secret: /),
  ]);
});

test('past the limit on mails, an email without an account gets the same answers', async () => {
  const { device } = await attacked();
  const answers = async (who, from) => {
    const replies = await Promise.all(times(23, () => device(from).ask(who)));
    return replies.map(({ status, body }) => [status, body]);
  };
  expect(await answers('nobody@example.com', '192.0.2.1')).toEqual(
    await answers(email, '192.0.2.2'),
  );
});
