import { createFakeServer } from '../support/fakeServer';

const ORIGIN = 'http://localhost';
const email = 'sam@example.com';
const password = 'plum-kettle-river';

async function signedIn(options?) {
  const server = createFakeServer(options);
  const response = await server.fetch(`${ORIGIN}/auth/signup`, {
    method: 'POST',
    body: JSON.stringify({ email, password }),
  });
  const headers = { Authorization: `Bearer ${(await response.json()).token}` };
  const call = (path, init?) =>
    server.fetch(ORIGIN + path, { headers, ...init });
  return { server, call };
}

test('offline, a request fails and changes nothing', async () => {
  const { server, call } = await signedIn();
  server.switches.offline = true;
  await expect(call('/auth/logout', { method: 'POST' })).rejects.toThrow(
    TypeError,
  );
  server.switches.offline = false;
  expect((await call('/sync?since=2026-03-02T07:00:00.000Z')).status).toBe(200);
});

test('the 401 switch refuses a token without ending it', async () => {
  const { server, call } = await signedIn();
  server.switches.unauthorized = true;
  expect((await call('/account')).status).toBe(401);
  expect((await call('/health')).status).toBe(200);
  server.switches.unauthorized = false;
  expect((await call('/auth/logout', { method: 'POST' })).status).toBe(204);
});

test('a slow reply waits for the timer, and can be given up', async () => {
  const after = jest.fn();
  const { server, call } = await signedIn({ after });
  server.switches.slowMs = 20_000;
  const controller = new AbortController();
  const patient = call('/account');
  const impatient = call('/account', { signal: controller.signal });
  controller.abort();
  await expect(impatient).rejects.toMatchObject({ name: 'AbortError' });
  expect(after).toHaveBeenCalledWith(20_000, expect.any(Function));
  after.mock.calls[0][1]();
  expect((await patient).status).toBe(200);
});
