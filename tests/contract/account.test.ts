import { DEFAULT_PREFERENCES } from '../../core/models/settings';
import { PASSWORD } from '../support/apiDriver';
import { weighIn } from './samples';
import { CALLS_WITH_TOKEN, onBothServers, refusal } from './servers';

const NEW_PASSWORD = 'walnut-ladder-stream';
const SIGNED_OUT = refusal(401, 'unauthorized');

onBothServers(server => {
  const accountOf = ({ token }) => server.api.call('account', { token });

  test('a new account is free, with the defaults and its own zone', async () => {
    const { token, user } = await server.api.ok('signUp', {
      body: {
        email: ' Name@Example.com ',
        password: PASSWORD,
        timezone: 'Asia/Tokyo',
      },
    });
    expect(user).toEqual({
      ...DEFAULT_PREFERENCES,
      id: expect.any(String),
      createdAt: expect.any(String),
      email: 'name@example.com',
      emailConfirmed: false,
      timezone: 'Asia/Tokyo',
      isPremium: false,
      premiumExpiresAt: null,
    });
    expect((await accountOf({ token })).body).toEqual({ user });
  });

  test('the units of a sign-up are a settings record that any edit beats', async () => {
    const units = { weightUnit: 'lb', volumeUnit: 'oz' };
    const { token, user } = await server.api.ok('signUp', {
      body: { email: 'units@example.com', password: PASSWORD, ...units },
    });
    expect(user).toMatchObject(units);
    expect((await accountOf({ token })).body).toEqual({ user });
    expect((await server.api.ok('sync', { token })).records).toMatchObject([
      { type: 'settings', record: units },
    ]);
    const { record } = await server.api.ok('putRecord', {
      token,
      params: { type: 'settings', id: 'me' },
      body: {
        ...DEFAULT_PREFERENCES,
        id: 'me',
        updatedAt: '2001-01-01T00:00:00Z',
      },
    });
    expect(record.weightUnit).toBe('kg');
  });

  test('an empty sync names the email and premium as they stand', async () => {
    const { token } = await server.api.signUp();
    const email = 'renamed@example.com';
    await server.api.ok('changeEmail', {
      token,
      body: { email, password: PASSWORD },
    });
    const { user } = await server.api.ok('testPurchase', { token });
    expect((await server.api.ok('sync', { token })).account).toEqual({
      email,
      emailConfirmed: false,
      isPremium: true,
      premiumExpiresAt: user.premiumExpiresAt,
    });
  });

  test('an email has one account, whatever its case', async () => {
    const account = await server.api.signUp('Sam@example.com');
    const email = 'sam@EXAMPLE.com';
    expect((await server.api.signIn({ ...account, email })).user).toEqual(
      account.user,
    );
    expect(
      await server.api.call('signUp', { body: { email, password: PASSWORD } }),
    ).toEqual(refusal(409, 'email_in_use'));
  });

  test.each([
    ['email', { email: 'nobody', password: PASSWORD }],
    ['password', { email: 'short@example.com', password: 'short' }],
  ])('sign-up names a bad %s', async (field, body) => {
    expect(await server.api.call('signUp', { body })).toEqual(
      refusal(400, 'invalid', field),
    );
  });

  test('sign-in and reset do not tell which emails have accounts', async () => {
    const { email } = await server.api.signUp();
    const tryBoth = (name, rest = {}) =>
      Promise.all(
        [email, 'unknown@example.com'].map(address =>
          server.api.call(name, { body: { email: address, ...rest } }),
        ),
      );
    const password = NEW_PASSWORD;
    const answers = [
      await tryBoth('signIn', { password }),
      await tryBoth('requestReset'),
      await tryBoth('confirmReset', { password, code: '00000000' }),
    ];
    answers.forEach(([known, unknown]) => expect(unknown).toEqual(known));
    expect(answers.map(([known]) => known)).toEqual([
      refusal(401, 'wrong_credentials'),
      { status: 202, body: { mail: expect.any(Boolean) } },
      refusal(400, 'wrong_code'),
    ]);
  });

  test.each(CALLS_WITH_TOKEN)('%s needs a known token', async name => {
    const params = { type: 'weighIn', id: '2026-03-02' };
    expect(await server.api.call(name, { params })).toEqual(SIGNED_OUT);
    expect(await server.api.call(name, { params, token: 'unknown' })).toEqual(
      SIGNED_OUT,
    );
  });

  test('signing out ends only that token', async () => {
    const first = await server.api.signUp();
    const second = await server.api.signIn(first);
    await server.api.ok('signOut', first);
    expect(await accountOf(first)).toEqual(SIGNED_OUT);
    expect((await accountOf(second)).status).toBe(200);
  });

  test('a reset code outlasts a change of password', async () => {
    const account = await server.api.signUp();
    const { email } = account;
    const code = await server.resetCode(email);
    await server.api.ok('changePassword', {
      ...account,
      body: { password: PASSWORD, newPassword: 'a squatter chose this' },
    });
    const body = { email, code, password: NEW_PASSWORD };
    expect((await server.api.call('confirmReset', { body })).status).toBe(200);
  });

  test.each([
    ['a'.repeat(22), 200],
    ['a'.repeat(21), 400],
  ])('the device secret %s gets %d', async (secret, status) => {
    const { token } = await server.api.signUp();
    const headers = {
      authorization: `Bearer ${token}`,
      'device-secret': secret,
    };
    expect((await server.raw('/account', { headers })).status).toBe(status);
  });

  test('a reset code works once, and signs other devices out', async () => {
    const account = await server.api.signUp();
    const { email } = account;
    const code = await server.resetCode(email);
    const body = { email, code, password: NEW_PASSWORD };
    const unchanged = { ...body, password: account.password };
    expect(await server.api.call('confirmReset', { body: unchanged })).toEqual(
      refusal(400, 'invalid'),
    );
    const fresh = await server.api.ok('confirmReset', { body });
    expect((await accountOf(fresh)).body.user.id).toBe(account.user.id);
    expect(await accountOf(account)).toEqual(SIGNED_OUT);
    expect(await server.api.call('confirmReset', { body })).toEqual(
      refusal(400, 'wrong_code'),
    );
    await expect(server.api.signIn(account)).rejects.toThrow('401');
    await server.api.signIn({ ...account, password: NEW_PASSWORD });
  });

  test.each([
    ['changePassword', { newPassword: NEW_PASSWORD }],
    ['changeEmail', { email: 'other@example.com' }],
    ['deleteAccount', {}],
  ])('%s needs the password', async (name, rest) => {
    const account = await server.api.signUp();
    const body = { ...rest, password: 'not-the-password' };
    expect(await server.api.call(name, { ...account, body })).toEqual(
      refusal(403, 'wrong_password'),
    );
    expect((await server.api.signIn(account)).user).toEqual(account.user);
  });

  test('a new password signs out every other device', async () => {
    const here = await server.api.signUp();
    const there = await server.api.signIn(here);
    const body = { password: PASSWORD, newPassword: NEW_PASSWORD };
    await server.api.ok('changePassword', { ...here, body });
    expect((await accountOf(here)).status).toBe(200);
    expect(await accountOf(there)).toEqual(SIGNED_OUT);
    await server.api.signIn({ ...here, password: NEW_PASSWORD });
  });

  test('an account moves to a free email, and not to a taken one', async () => {
    const account = await server.api.signUp();
    const moveTo = email =>
      server.api.call('changeEmail', {
        ...account,
        body: { email, password: PASSWORD },
      });
    const taken = await server.api.signUp();
    expect(await moveTo(taken.email)).toEqual(refusal(409, 'email_in_use'));
    const email = 'moved@example.com';
    expect((await moveTo(email)).body.user).toEqual({ ...account.user, email });
    await server.api.signIn({ ...account, email });
    await expect(server.api.signIn(account)).rejects.toThrow('401');
  });

  test("a device is listed, and only its owner's call signs it out", async () => {
    const here = await server.api.signUp();
    const tablet = await server.api.ok('signIn', {
      body: { email: here.email, password: PASSWORD, deviceName: 'Tablet' },
    });
    const { devices } = await server.api.ok('devices', here);
    expect(devices).toHaveLength(2);
    const { id, name } = devices.find(({ current }) => !current);
    expect(name).toBe('Tablet');

    const stranger = await server.api.signUp();
    await server.api.ok('signOutDevice', { ...stranger, params: { id } });
    expect((await accountOf(tablet)).status).toBe(200);
    await server.api.ok('signOutDevice', { ...here, params: { id } });
    expect(await accountOf(tablet)).toEqual(SIGNED_OUT);
  });

  test('other devices hear of a deletion, and the email starts empty', async () => {
    const here = await server.api.signUp();
    const there = await server.api.signIn(here);
    await server.api.seed(here, 'weighIn', [weighIn()]);
    const body = { password: PASSWORD };
    await server.api.ok('deleteAccount', { ...here, body });
    const again = await server.api.signUp(here.email);
    expect(again.user.id).not.toBe(here.user.id);
    expect(await server.api.pull(again)).toEqual([]);
    expect(await server.api.call('sync', there)).toEqual(
      refusal(401, 'account_deleted'),
    );
  });

  test('a test purchase gives premium that ends', async () => {
    const account = await server.api.signUp();
    const { user } = await server.api.ok('testPurchase', account);
    expect(user.isPremium).toBe(true);
    expect(Date.parse(user.premiumExpiresAt)).toBeGreaterThan(Date.now());
    expect((await accountOf(account)).body).toEqual({ user });
    expect((await server.api.ok('health')).testPurchases).toBe(true);
  });
});

onBothServers(
  server => {
    test('with test purchases off, nothing is sold', async () => {
      const account = await server.api.signUp();
      expect(await server.api.call('testPurchase', account)).toEqual(
        refusal(403, 'purchases_off'),
      );
      const { user } = await server.api.ok('account', account);
      expect(user.isPremium).toBe(false);
      expect((await server.api.ok('health')).testPurchases).toBe(false);
    });
  },
  { testPurchases: false },
);
