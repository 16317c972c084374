import { PASSWORD } from '../support/testServer';
import { serve } from './harness';

const password = PASSWORD;
const signUp = (server, email) =>
  server.call('POST', '/auth/signup', { body: { email, password } });
const change = (server, token, email) =>
  server.call('POST', '/account/email', { token, body: { email, password } });
const refused = (status, code, start = '') => ({
  status,
  body: { error: { code, message: expect.stringMatching(`^${start}`) } },
});
const LIST = { SIGNUPS: ' Dana@Example.com, sam@example.com,' };

test.each(['dana@gmail', 'dana@gmail.', 'dana@gmail.c', 'dana@10.0.0.15'])(
  '%s is refused as a new email',
  async email => {
    const server = await serve();
    const { token } = await server.addAccount();
    const refusal = refused(400, 'invalid', 'email: ');
    expect(await signUp(server, email)).toMatchObject(refusal);
    expect(await change(server, token, email)).toMatchObject(refusal);
  },
);

test.each(["o'hara+meals@mail.example.co.uk", 'dana@example.xn--p1ai'])(
  '%s signs up',
  async email => {
    expect((await signUp(await serve(), email)).status).toBe(201);
  },
);

test('an account that has an email without an ending signs in and changes it', async () => {
  const server = await serve();
  await server.addAccount('dana@gmail');
  const { token } = (await server.signIn('dana@gmail')).body;
  expect((await change(server, token, 'dana@example.com')).status).toBe(200);
});

test.each([
  [{}, 'open'],
  [{ SIGNUPS: 'closed' }, 'closed'],
  [LIST, 'listed'],
])('with %j, /health says %s and names nobody', async (env, signUps) => {
  const { body } = await (await serve(env)).call('GET', '/health');
  expect(body.signUps).toBe(signUps);
  expect(JSON.stringify(body)).not.toContain('@');
});

test('closed refuses every sign-up alike, and accounts go on as before', async () => {
  const server = await serve({ SIGNUPS: 'closed' });
  const { email, token } = await server.addAccount();
  for (const who of [email, 'new@example.com'])
    expect(await signUp(server, who)).toMatchObject(
      refused(403, 'signups_closed'),
    );
  expect((await server.signIn(email)).status).toBe(200);
  expect((await change(server, token, 'new@example.com')).status).toBe(200);
});

test('a list admits its emails in any case, and no others', async () => {
  const server = await serve(LIST);
  expect((await signUp(server, 'DANA@example.com')).status).toBe(201);
  expect(await signUp(server, 'dana+2@example.com')).toMatchObject(
    refused(403, 'signups_closed', 'email: '),
  );
});

test('a change of email cannot take an account off the list', async () => {
  const server = await serve(LIST);
  const { token } = (await signUp(server, 'dana@example.com')).body;
  expect(await change(server, token, 'free@example.com')).toMatchObject(
    refused(403, 'signups_closed', 'email: '),
  );
  expect((await signUp(server, 'dana@example.com')).status).toBe(409);
  expect((await change(server, token, 'sam@example.com')).status).toBe(200);
  expect((await change(server, token, 'free@example.com')).status).toBe(403);
});

test('an account from before the list changes its email freely', async () => {
  const server = await serve(LIST);
  const { token } = await server.addAccount('early@example.com');
  expect((await change(server, token, 'free@example.com')).status).toBe(200);
});
