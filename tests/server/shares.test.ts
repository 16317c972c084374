import { once } from 'node:events';
import { SERVER_LIMITS } from '../../server/limits';
import { createApiDriver } from '../support/apiDriver';
import {
  askFirstSyncs,
  drinks,
  halfSendBodies,
  hangUp,
  head,
  JUST_UNDER_1_MB,
  openCall,
  withStatus,
} from './floods';
import { afterTest, drink, replaceLimit, serve, times, until } from './harness';

jest.setTimeout(60_000);

const { shares, batchBodyBytes, silenceMs } = SERVER_LIMITS;
const BODIES_THAT_FIT = Math.floor(shares.account.bytes / JUST_UNDER_1_MB);

async function listening() {
  const server = await serve({ RATE_LIMITS: 'on' });
  const url = await server.app.listen({ host: '127.0.0.1', port: 0 });
  afterTest(() => server.app.server.closeAllConnections());
  const [{ token }, other] = [
    await server.addAccount(),
    await server.addAccount(),
  ];
  const api = createApiDriver(url);
  const statusOf = async (method, path, request = {}) =>
    (await server.call(method, path, request)).status;
  return {
    server,
    url,
    token,
    statusOf,
    seed: count => api.seed({ token } as never, 'drinkLog', drinks(count)),
    sendBytes: (bearer, bytes, from = undefined) =>
      statusOf('POST', '/records', {
        token: bearer,
        from,
        body: Buffer.from('{"records":[]}'.padEnd(bytes)),
      }),
    async expectOthersServed() {
      await api.ok('health');
      await api.seed(other as never, 'drinkLog', drinks(250));
      expect(await api.pull(other)).toHaveLength(250);
    },
  };
}

/** Sends the head of a request, and then nothing. */
const stall = (url, count, ...request: Parameters<typeof head>) =>
  times(count, () => openCall(url, head(...request)));

test('of 600 half-sent bodies, all past the share are refused, and others are served', async () => {
  const { url, token, sendBytes, expectOthersServed } = await listening();
  const calls = halfSendBodies(url, token);
  await until(() => withStatus(calls, 429) >= 600 - BODIES_THAT_FIT);
  await expectOthersServed();
  expect(withStatus(calls, undefined)).toBe(BODIES_THAT_FIT);
  expect(await sendBytes(token, 100)).toBe(200);
  hangUp(calls);
  await until(async () => (await sendBytes(token, batchBodyBytes)) === 200);
});

test('of 300 first syncs at once, those past the share are refused, and another account goes between the rest', async () => {
  const { server, seed, token } = await listening();
  const other = await server.addAccount();
  await server.upload(other.token, [drink()]);
  await seed(5000);
  const order = [];
  const sync = async (name, bearer) => {
    const { statusCode, headers } = await server.app.inject({
      url: '/sync',
      headers: { authorization: `Bearer ${bearer}`, 'accept-encoding': 'br' },
    });
    if (statusCode === 200) order.push(name);
    else expect([statusCode, headers['retry-after']]).toEqual([429, '1']);
  };
  await Promise.all([
    ...times(300, () => sync('flood', token)),
    sync('other', other.token),
  ]);
  expect(order).toHaveLength(shares.account.requests + 1);
  expect(order.indexOf('other')).toBeLessThan(shares.account.requests / 2);
});

test('300 first syncs that nobody reads leave others served', async () => {
  const { url, token, seed, expectOthersServed } = await listening();
  await seed(5000);
  const calls = askFirstSyncs(url, token);
  await expectOthersServed();
  await until(() => withStatus(calls, undefined) === 0);
  // How many are refused depends on how fast they arrive.
  expect(withStatus(calls, 200) + withStatus(calls, 429)).toBe(300);
  hangUp(calls);
});

test('unread replies fill the share until their connection closes, also pipelined ones', async () => {
  const { url, token, seed, sendBytes } = await listening();
  await seed(5000);
  const { socket } = openCall(url, head('GET /sync', token).repeat(60));
  await until(async () => (await sendBytes(token, batchBodyBytes)) === 429);
  socket.destroy();
  await until(async () => {
    const both = await Promise.all(
      times(2, () => sendBytes(token, batchBodyBytes)),
    );
    return both.join() === '200,200';
  });
});

test('a sender who falls silent is cut off', async () => {
  const { server, url, token } = await listening();
  expect(server.app.server.timeout).toBe(silenceMs);
  server.app.server.setTimeout(200);
  const [call] = halfSendBodies(url, token, 1);
  await call.closed;
  expect(call.status).toBeUndefined();
});

test('a body that trickles in is refused when its time is up', async () => {
  const { server, url, token } = await listening();
  expect(server.app.server.requestTimeout).toBe(SERVER_LIMITS.requestMs);
  // Node takes the larger of the two as the request's.
  Object.assign(server.app.server, {
    requestTimeout: 400,
    headersTimeout: 400,
  });
  const call = openCall(url, head('POST /records', token, JUST_UNDER_1_MB));
  const trickle = setInterval(() => call.socket.write(' '), 20);
  afterTest(() => clearInterval(trickle));
  await until(() => call.status);
  expect(call.status).toBe(408);
});

test('a reader who takes too long is cut off, which frees the share', async () => {
  const { server, url, token, seed, sendBytes } = await listening();
  await seed(5000);
  Object.assign(server.app.server, { timeout: 0, keepAliveTimeout: 0 });
  replaceLimit('replyMs', 300);
  const connected = once(server.app.server, 'connection');
  const call = openCall(url, head('GET /sync', token).repeat(60));
  afterTest(() => hangUp([call]));
  const [socket] = await connected;
  await until(() => socket.destroyed);
  expect(call.status).toBe(200);
  await until(async () => (await sendBytes(token, batchBodyBytes)) === 200);
});

test('calls without a token have a share of their own', async () => {
  const { url, statusOf, expectOthersServed } = await listening();
  const calls = stall(
    url,
    shares.visitor.requests + 5,
    'POST /auth/login',
    undefined,
    100,
  );
  await until(() => withStatus(calls, 429) === 5);
  await expectOthersServed();
  expect(await statusOf('POST', '/auth/login', { body: {} })).toBe(429);
  expect(
    await statusOf('POST', '/auth/login', { body: {}, from: '192.0.2.1' }),
  ).toBe(400);
  hangUp(calls);
});

test('accounts at one address share its bytes, and one that sends little still has room', async () => {
  const { server, url, token, sendBytes, expectOthersServed } =
    await listening();
  const calls = [];
  for (let count = 0; count < 4; count += 1) {
    const account = await server.addAccount();
    calls.push(
      ...stall(url, 2, 'POST /records', account.token, batchBodyBytes),
    );
  }
  await until(
    () => withStatus(calls, 429) === 8 - shares.address.bytes / batchBodyBytes,
  );
  expect(await sendBytes(token, JUST_UNDER_1_MB)).toBe(429);
  expect(await sendBytes(token, JUST_UNDER_1_MB, '192.0.2.1')).toBe(200);
  await expectOthersServed();
  hangUp(calls);
});

test('60 accounts behind one proxy, each with three devices in the middle of a batch, are all served', async () => {
  const { server, url } = await listening();
  const body = JSON.stringify({ records: times(250, () => drink()) });
  const calls = [];
  let arrived = 0;
  server.app.server.on('request', () => {
    arrived += 1;
  });
  for (let count = 0; count < 60; count += 1) {
    const { token } = await server.addAccount();
    calls.push(...stall(url, 3, 'POST /records', token, body.length));
  }
  await until(() => arrived === calls.length);
  calls.forEach(({ socket }) => socket.write(body));
  await until(() => withStatus(calls, undefined) === 0);
  expect(withStatus(calls, 200)).toBe(180);
  hangUp(calls);
});
