import { PASSWORD } from '../support/testServer';
import { NEW_PASSWORD, mailbox, serve, times } from './harness';

const email = 'sam@example.com';
const signUp = (server, password) =>
  server.call('POST', '/auth/signup', { body: { email, password } });

test.each([
  'short one',
  'x'.repeat(64).concat('y'.repeat(65)),
  'qwertyuiop',
  'Password123',
  '1234567890',
  'ßßßßßßßßßß',
])('the password %s is refused, by its field', async password => {
  const { status, body } = await signUp(await serve(), password);
  expect([status, body.error.message]).toEqual([
    400,
    expect.stringMatching(/^password: /),
  ]);
});

test('a change to a common password is refused, by its field', async () => {
  const server = await serve();
  const { token } = await server.addAccount();
  const { body } = await server.call('POST', '/account/password', {
    token,
    body: { password: PASSWORD, newPassword: 'basketball' },
  });
  expect(body.error.message).toMatch(/^newPassword: .*common/);
});

test.each([
  [
    'spaces and a NUL',
    ' tea\0time is here ',
    ' tea\0time is here ',
    ' tea\0time is gone ',
  ],
  [
    '128 emoji',
    '🍵🍐'.repeat(64),
    '🍵🍐'.repeat(64),
    `${'🍵🍐'.repeat(63)}🍵🍵`,
  ],
  [
    'accents composed either way',
    'cre\u0300me bru\u0302le\u0301e',
    'crème brûlée',
    'creme brulee',
  ],
])('a password may hold %s', async (_, chosen, typed, wrong) => {
  const server = await serve();
  expect((await signUp(server, chosen)).status).toBe(201);
  expect((await server.signIn(email, typed)).status).toBe(200);
  expect((await server.signIn(email, wrong)).status).toBe(401);
});

test('a password is stored as argon2id, at 19 MiB and two passes', async () => {
  const server = await serve();
  await signUp(server, PASSWORD);
  expect((await server.dump()).users[0]).toContain(
    '"$argon2id$v=19$m=19456,t=2,p=1$',
  );
});

test('of sign-ups that race for an email, one wins', async () => {
  const server = await serve();
  const replies = await Promise.all(times(4, () => signUp(server, PASSWORD)));
  expect(replies.map(({ status }) => status).sort()).toEqual([
    201, 409, 409, 409,
  ]);
});

test('sign-in, reset and sign-up take an email in any case', async () => {
  const mail = await mailbox();
  const server = await serve(mail.env);
  await server.call('POST', '/auth/signup', {
    body: { email: 'Sam@example.com', password: PASSWORD },
  });
  await mail.next();
  expect((await server.signIn(' SAM@Example.com ')).body.user.email).toBe(
    email,
  );
  await server.call('POST', '/auth/reset', { body: { email } });
  const { code } = await mail.next();
  const reset = await server.call('POST', '/auth/reset/confirm', {
    body: { email: 'sAm@example.com', code, password: NEW_PASSWORD },
  });
  expect(reset.status).toBe(200);
  expect((await signUp(server, PASSWORD)).status).toBe(409);
});

test('the old address hears of a change of email, and its reset code ends', async () => {
  const mail = await mailbox();
  const server = await serve(mail.env);
  const { token } = await server.addAccount(email);
  await server.call('POST', '/auth/reset', { body: { email } });
  await mail.next();
  await server.call('POST', '/account/email', {
    token,
    body: { email: 'new@example.com', password: PASSWORD },
  });
  expect([await mail.next(), await mail.next()]).toContainEqual({
    to: email,
    body: expect.stringContaining('new@example.com'),
  });
  expect((await server.dump()).resetCodes).toEqual([]);
});

test('a new password differs from the old, however its letters are written', async () => {
  const server = await serve();
  const { token } = await server.addAccount();
  for (const newPassword of [PASSWORD, PASSWORD.replace('p', '\uff50')]) {
    const { status, body } = await server.call('POST', '/account/password', {
      token,
      body: { password: PASSWORD, newPassword },
    });
    expect(status).toBe(400);
    expect(body.error.message).toMatch(/^newPassword: .*differs/);
  }
});
