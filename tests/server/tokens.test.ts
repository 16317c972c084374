import { DAY_MS } from '../../core/data/time/calendar';
import { CALLS } from '../../core/models/calls';
import { dropExpired } from '../../server/db/upkeep';
import { SERVER_LIMITS } from '../../server/limits';
import { goodRequests, serve, weighIn } from './harness';

const SECRET = 'only-for-ann';

/** Ann has a weigh-in, feedback and a device. */
async function withAnn() {
  const server = await serve({ TEST_PURCHASES: 'on' });
  const ann = await server.addAccount('ann@example.com');
  const { token } = ann;
  await server.put(token, weighIn({ note: SECRET }));
  await server.call('POST', '/feedback', {
    token,
    body: { id: 'first', category: 'bug', message: SECRET, appVersion: '1' },
  });
  const [device] = (await server.call('GET', '/account/devices', { token }))
    .body.devices;
  const walk = goodRequests({ email: ann.email, deviceId: device.id }).filter(
    ({ open }) => !open,
  );
  return { server, ann, device, walk };
}

test.each(['no', 'an unknown', 'an expired', 'a stored hash as a'])(
  'with %s token, every route refuses and changes nothing',
  async kind => {
    const { server, ann, walk } = await withAnn();
    const { hash } = await server.db
      .selectFrom('tokens')
      .select('hash')
      .executeTakeFirst();
    const token = {
      'an unknown': 'x'.repeat(43),
      'an expired': ann.token,
      'a stored hash as a': hash,
    }[kind];
    if (kind === 'an expired') server.clock.ms += 90 * DAY_MS;
    const before = await server.dump();
    for (const { name, method, url, body } of walk) {
      const reply = await server.call(method, url, { token, body });
      expect([name, reply.status, reply.body]).toEqual([
        name,
        401,
        {
          error: {
            code: 'unauthorized',
            message: 'Sign in again.',
            key: 'unauthorized',
          },
        },
      ]);
    }
    expect(await server.dump()).toEqual(before);
  },
);

test("with another account's token, no route reads or changes anything of Ann's", async () => {
  const { server, ann, device, walk } = await withAnn();
  const rowsOfAnn = async () =>
    Object.values(await server.dump())
      .flat()
      .filter((row: string) => row.includes(ann.id));
  const before = await rowsOfAnn();
  expect(before).toHaveLength(4);
  for (const { name, method, url, body } of walk) {
    const { token } = await server.addAccount();
    const reply = await server.call(method, `${url}?userId=${ann.id}`, {
      token,
      body: body && { ...body, userId: ann.id },
    });
    // No code was mailed to the caller.
    const status = name === 'confirmEmail' ? 400 : CALLS[name].status;
    expect([name, reply.status]).toEqual([name, status]);
    [SECRET, ann.id, ann.email, device.id].forEach(trace =>
      expect(JSON.stringify(reply.body ?? '')).not.toContain(trace),
    );
  }
  expect(await rowsOfAnn()).toEqual(before);
});

test('a token has 256 bits, and only its hash is stored', async () => {
  const { server, ann } = await withAnn();
  const { token } = (await server.signIn(ann.email)).body;
  expect(Buffer.from(token, 'base64url')).toHaveLength(32);
  expect(JSON.stringify(await server.dump())).not.toContain(token);
});

test('use keeps a token alive, and an unused one leaves the list and the table', async () => {
  const { server, ann } = await withAnn();
  const idle = await server.addToken(ann.id);
  const devices = token => server.call('GET', '/account/devices', { token });
  server.clock.ms += 89 * DAY_MS;
  expect((await devices(ann.token)).body.devices).toHaveLength(2);
  server.clock.ms += 89 * DAY_MS;
  expect((await devices(ann.token)).body.devices).toMatchObject([
    { current: true, lastUsedAt: new Date(server.clock.ms).toISOString() },
  ]);
  expect((await devices(idle)).status).toBe(401);
  await dropExpired(server.db, server.clock.ms);
  expect((await server.dump()).tokens).toHaveLength(1);
});

test('past the limit on devices, the longest unused is signed out', async () => {
  const { server, ann } = await withAnn();
  server.clock.ms += 1;
  for (let count = 0; count < SERVER_LIMITS.devicesPerAccount; count += 1)
    await server.addToken(ann.id);
  expect((await server.call('GET', '/account', ann)).status).toBe(401);
  expect((await server.dump()).tokens).toHaveLength(
    SERVER_LIMITS.devicesPerAccount,
  );
});
