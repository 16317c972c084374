import { screen } from '@testing-library/react-native';
import { syncRequested } from '../../store/events';
import { weighIn } from '../../tests/contract/samples';
import {
  alerts,
  callsTo,
  enter,
  isInside,
  openAccount,
  signOut,
  signUpAs,
  storedOn,
} from '../../tests/support/accountSteps';
import { createWorld, PASSWORD } from '../../tests/support/localDevice';
import {
  answer,
  meanwhile,
  openApp,
  tap,
  typeInto,
} from '../../tests/support/openApp';

const DANA = 'dana@example.com';
const INCOMPLETE = 'Enter the whole address, such as name@example.com.';
const button = name => screen.queryByRole('button', { name });
const card = () => button('Confirm your email');

function welcome(switches = {}, world = createWorld()) {
  Object.assign(world.server.switches, switches);
  return openApp({ world, signedIn: false });
}

async function signedUp(switches = {}) {
  const app = await welcome(switches);
  await signUpAs(DANA);
  await tap('Settings');
  return app;
}

async function confirmWith(code) {
  await typeInto('Code', code);
  await tap('Confirm');
}

async function changeEmailTo(email) {
  await tap('Change email');
  await typeInto('New email', email);
  await typeInto('Password', PASSWORD);
  await tap('Save');
}

describe('the card', () => {
  test('takes the newest code, and returns after a change of email', async () => {
    const { server } = await signedUp();
    const first = server.emailCode(DANA);
    await tap('Confirm your email');
    await tap('Send a new code');
    expect(screen.getByText(/A new code is on its way/)).toBeVisible();
    await confirmWith(first);
    expect(alerts()).toEqual([expect.stringMatching(/^That code is wrong/)]);
    await confirmWith(server.emailCode(DANA));
    expect(card()).toBeNull();
    await tap(/^Account, /);
    await changeEmailTo('moved@example.com');
    expect(card()).toBeVisible();
  });

  test('a new code clears the refused one and its error', async () => {
    await signedUp();
    await tap('Confirm your email');
    await confirmWith('00000000');
    expect(alerts()).toHaveLength(1);
    await tap('Send a new code');
    expect(alerts()).toEqual([]);
    expect(screen.getByLabelText('Code')).toHaveDisplayValue('');
  });

  test('does not show on a server without mail', async () => {
    await signedUp({ mail: false });
    expect(card()).toBeNull();
  });

  test('goes at the next sync when another device has confirmed', async () => {
    const { server, device } = await signedUp();
    expect(card()).toBeVisible();
    const post = (path, body, token = '') =>
      server.fetch(`http://localhost${path}`, {
        method: 'POST',
        body: JSON.stringify(body),
        headers: { authorization: `Bearer ${token}` },
      });
    const other = await post('/auth/login', {
      email: DANA,
      password: PASSWORD,
    });
    const { token } = await other.json();
    await post(
      '/account/email/confirm',
      { code: server.emailCode(DANA) },
      token,
    );
    await meanwhile(() => device.store.dispatch(syncRequested()));
    expect(card()).toBeNull();
  });

  test('offline, it says that no code was sent', async () => {
    const { server } = await signedUp();
    await tap('Confirm your email');
    server.switches.offline = true;
    await tap('Send a new code');
    expect(alerts()).toEqual([expect.stringMatching(/offline/)]);
    expect(screen.queryByText(/on its way/)).toBeNull();
  });
});

describe('resetting an unconfirmed email', () => {
  const NOTE = 'Written by the first holder';

  async function resetOn(server) {
    await typeInto('Email', DANA);
    await tap('Forgot your password?');
    await tap('Send a code');
    await typeInto('Code', server.resetCode(DANA));
    await typeInto('New password', 'another long phrase');
    await tap('Save and sign in');
  }

  async function asked() {
    const app = await welcome();
    const { server } = app;
    const { id } = server.addUser(DANA, PASSWORD, { emailConfirmed: false });
    server.put(DANA, 'weighIn', weighIn({ note: NOTE }));
    await resetOn(server);
    expect(screen.getByText('Is this your account?')).toBeVisible();
    expect(callsTo(server, 'sync')).toBe(0);
    return { ...app, id };
  }

  test('asks nothing on a device that has used the account', async () => {
    const { server } = await signedUp();
    await signOut();
    await resetOn(server);
    expect(isInside()).toBe(true);
  });

  test('keeping opens the same account, now confirmed', async () => {
    const { server, device, id } = await asked();
    await tap('It is mine, keep my entries');
    expect(isInside()).toBe(true);
    expect(server.user(DANA)).toMatchObject({ id, emailConfirmed: true });
    expect(storedOn(device)).toContain(NOTE);
  });

  test('starting empty asks first, and the old entries never reach the device', async () => {
    const { server, device, id } = await asked();
    await tap('It is not mine, start empty');
    await answer('Cancel');
    expect(server.user(DANA).id).toBe(id);
    await tap('It is not mine, start empty');
    await answer('Delete and start empty');
    expect(isInside()).toBe(true);
    expect(server.user(DANA).id).not.toBe(id);
    expect(storedOn(device)).not.toContain(NOTE);
  });
});

describe('an email without an ending', () => {
  test('is refused under its field at sign-up', async () => {
    const { server } = await welcome();
    await signUpAs('dana@gmail');
    expect(alerts()).toEqual([INCOMPLETE]);
    expect(callsTo(server, 'signUp')).toBe(0);
  });

  test('still signs in, and changes only to a whole one', async () => {
    const { server } = await welcome();
    server.addUser('dana@gmail', PASSWORD);
    await enter('dana@gmail');
    await openAccount();
    await changeEmailTo('dana@outlook');
    expect(alerts()).toEqual([INCOMPLETE]);
    await typeInto('New email', DANA);
    await tap('Save');
    expect(server.user(DANA)).toBeDefined();
  });
});

describe('Welcome', () => {
  test('says that sign-up is closed, and still signs in', async () => {
    await welcome({ signUps: 'closed' });
    expect(screen.getByText(/Sign-up is closed/)).toBeVisible();
    expect(button('Create an account')).toBeNull();
    await enter();
    expect(isInside()).toBe(true);
  });

  test('says that sign-up is by list, and refuses another email under its field', async () => {
    await welcome({ signUps: [DANA] });
    await signUpAs('other@example.com');
    expect(screen.getByText(/Sign-up is by invitation/)).toBeVisible();
    expect(alerts()).toEqual([
      expect.stringMatching(/^This server takes only/),
    ]);
    await enter(DANA, PASSWORD, 'Sign up');
    expect(isInside()).toBe(true);
  });
});
