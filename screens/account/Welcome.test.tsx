import { fireEvent, screen } from '@testing-library/react-native';
import {
  alerts,
  callsTo,
  enter,
  isInside,
  signUpAs,
} from '../../tests/support/accountSteps';
import {
  createDevice,
  createWorld,
  EMAIL,
  PASSWORD,
} from '../../tests/support/localDevice';
import {
  goBack,
  meanwhile,
  openApp,
  tap,
  typeInto,
} from '../../tests/support/openApp';
import { selectPhase, selectServer } from '../../store/account/selectors';

const openWelcome = options => openApp({ signedIn: false, ...options });
const NEW_PASSWORD = 'another long phrase';

async function resetWith(code) {
  await typeInto('Code', code);
  await typeInto('New password', NEW_PASSWORD);
  await tap('Save and sign in');
}

async function askForCode(email, button = 'Send a code') {
  await typeInto('Email', email);
  await tap('Forgot your password?');
  await tap(button);
}

describe('signing in', () => {
  test('the email is trimmed and compared without case', async () => {
    await openWelcome();
    await enter(' Name@Example.com ');
    await tap('Settings');
    expect(screen.getByText('name@example.com')).toBeVisible();
  });

  test('bad input is refused beside its field, without a call', async () => {
    const { server } = await openWelcome();
    await enter('name', '');
    expect(alerts()).toEqual([
      'Enter an email address, such as name@example.com.',
      'Enter your password.',
    ]);
    expect(server.calls).toEqual(['health']);
  });

  test('a wrong password and no network show inline, and keep what was typed', async () => {
    const { device } = await openWelcome();
    await enter(EMAIL, 'not the password');
    expect(alerts()).toEqual(['The email or the password is wrong.']);
    expect(screen.getByLabelText('Password')).toHaveDisplayValue(
      'not the password',
    );

    device.goOffline();
    await enter();
    expect(alerts()).toEqual([expect.stringMatching(/offline/)]);
    await meanwhile(device.goOnline);
    await tap('Sign in');
    expect(isInside()).toBe(true);
  });

  test('taps and the return key send one request while it is under way', async () => {
    const { server, device } = await openWelcome();
    server.switches.slowMs = 2000;
    await enter();
    await tap('Sign in');
    await meanwhile(() =>
      fireEvent(screen.getByLabelText('Password'), 'submitEditing'),
    );
    expect(screen.getByRole('button', { name: 'Sign in' })).toBeBusy();
    server.switches.slowMs = 0;
    await meanwhile(() => device.advance(2000));
    expect(callsTo(server, 'signIn')).toBe(1);
    expect(isInside()).toBe(true);
  });

  test('the return key signs in, and the password can be shown', async () => {
    await openWelcome();
    const field = () => screen.getByLabelText('Password');
    await typeInto('Email', EMAIL);
    await typeInto('Password', PASSWORD);
    expect(field()).toHaveProp('secureTextEntry', true);
    await tap('Show password');
    expect(field()).toHaveProp('secureTextEntry', false);
    await meanwhile(() => fireEvent(field(), 'submitEditing'));
    expect(isInside()).toBe(true);
  });

  test('a first sync that is cut off says so, and goes on after a restart', async () => {
    const world = createWorld();
    let cut = true;
    const { device } = await openWelcome({
      world,
      fetch: (url, init) =>
        cut && url.includes('/sync')
          ? Promise.reject(new TypeError('offline'))
          : world.server.fetch(url, init),
    });
    await enter();
    expect(screen.getByText(/go on from where it stopped/)).toBeVisible();
    cut = false;
    await meanwhile(device.relaunch);
    expect(device.select(selectPhase)).toBe('ready');
  });
});

describe('signing up', () => {
  test('units and the time zone start from the phone', async () => {
    const { server } = await openWelcome({
      world: createWorld({ zone: 'America/Chicago' }),
      locale: { weightUnit: 'lb', volumeUnit: 'oz' },
    });
    await signUpAs('sam@example.com');
    await tap('Settings');
    expect(screen.getByRole('radio', { name: 'lb' })).toBeChecked();
    expect(screen.getByRole('radio', { name: 'oz' })).toBeChecked();
    expect(server.user('sam@example.com').timezone).toBe('America/Chicago');
  });

  test('a short password is refused, and the email carries over to signing in', async () => {
    await openWelcome();
    await signUpAs('sam@example.com', 'too short');
    expect(alerts()).toEqual(['Use at least 10 characters.']);
    await tap('Sign in');
    expect(screen.getByLabelText('Email')).toHaveDisplayValue(
      'sam@example.com',
    );
  });

  test('Sam@ and sam@ are one account at sign-up, sign-in and reset', async () => {
    const { world, server } = await openWelcome();
    await signUpAs('Sam@example.com');

    await openWelcome({ world });
    await enter('sam@example.com');
    expect(isInside()).toBe(true);

    await openWelcome({ world });
    await signUpAs('sam@example.com');
    expect(alerts()).toEqual(['That email has an account.']);
    await tap('Sign in');
    await askForCode('sam@example.com');
    await resetWith(server.resetCode('sam@example.com'));
    await tap('It is mine, keep my entries');
    expect(isInside()).toBe(true);
  });
});

describe('resetting', () => {
  test('a wrong code shows beside its field, and the right one signs other devices out', async () => {
    const { world, server } = await openWelcome();
    const other = await createDevice(world).signIn();
    await askForCode(EMAIL);
    expect(screen.getByText(/a code is on its way/)).toBeVisible();
    await resetWith('0000 0000');
    expect(alerts()).toEqual([
      'That code is wrong, or no longer good. Check it, or ask for a new one.',
    ]);
    await resetWith(server.resetCode(EMAIL));
    expect(isInside()).toBe(true);
    await other.foreground();
    expect(other.select(selectPhase)).toBe('signedOut');
    other.close();
  });

  test("the system's Back returns to signing in, with the email and without the password", async () => {
    await openWelcome();
    await typeInto('Email', EMAIL);
    await typeInto('Password', PASSWORD);
    await tap('Forgot your password?');
    await goBack();
    expect(screen.getByLabelText('Email')).toHaveDisplayValue(EMAIL);
    expect(screen.getByLabelText('Password')).toHaveDisplayValue('');
  });

  test('"Get a new code" sends one, and the screen says what to do if none comes', async () => {
    const { server, device } = await openWelcome();
    await askForCode(EMAIL);
    const first = server.resetCode(EMAIL);
    expect(screen.getByText(/look in your spam folder/)).toBeVisible();
    device.switches.offline = true;
    await tap('Get a new code');
    expect(alerts()).toEqual([expect.stringMatching(/offline/)]);
    device.switches.offline = false;
    await tap('Get a new code');
    expect(screen.getByText(/a new code is on its way/)).toBeVisible();
    expect(server.resetCode(EMAIL)).not.toBe(first);
    await resetWith(server.resetCode(EMAIL));
    expect(isInside()).toBe(true);
  });

  test('a code outlives closing the app', async () => {
    const { world, server } = await openWelcome();
    await askForCode(EMAIL);
    const code = server.resetCode(EMAIL);
    await openWelcome({ world });
    await askForCode(EMAIL, 'I have a code');
    await resetWith(code);
    expect(isInside()).toBe(true);
  });

  test('without mail the app says to ask the operator', async () => {
    const { server } = await openWelcome();
    server.switches.mail = false;
    await askForCode(EMAIL);
    expect(screen.getByText(/Ask its operator for a reset code/)).toBeVisible();
  });
});

describe('the server address', () => {
  const OWN = 'https://own.example.com';
  const connectTo = async address => {
    await typeInto('Server address', address);
    await tap('Connect');
  };

  test('is asked for when the build names none, and kept only if our server answers', async () => {
    const world = createWorld();
    const { device } = await openWelcome({
      world,
      defaultServer: '',
      fetch: async (url, init) =>
        url.startsWith(OWN)
          ? world.server.fetch(url, init)
          : new Response('<h1>A shop</h1>'),
    });
    await connectTo('shop.example.com');
    expect(alerts()).toEqual([
      expect.stringMatching(/No Meal Reminder server/),
    ]);
    expect(device.select(selectServer)).toBe('');

    await connectTo('own.example.com/');
    await enter();
    expect(isInside()).toBe(true);
    await meanwhile(device.relaunch);
    expect(device.select(selectServer)).toBe(OWN);
  });

  test('must be HTTPS in a release, and can go back to the standard one', async () => {
    const { server, device } = await openWelcome();
    const development = jest.replaceProperty(global, '__DEV__', false);
    await tap('Server: server.test');
    await connectTo('http://own.example.com');
    development.restore();
    expect(alerts()).toEqual([expect.stringMatching(/Use an https/)]);
    expect(server.calls).toEqual(['health']);

    await connectTo(OWN);
    await tap('Server: own.example.com');
    await tap('Use the standard server');
    expect(device.select(selectServer)).toBe('https://server.test');
  });
});
