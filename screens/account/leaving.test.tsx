import { render, screen } from '@testing-library/react-native';
import App from '../../App';
import { TIMEOUT_MS } from '../../clients/api/request';
import { deleteAccount } from '../../store/account/commands';
import { selectPhase } from '../../store/account/selectors';
import { saveWeighIn } from '../../store/weighIns/commands';
import {
  alerts,
  callsTo,
  enter,
  isInside,
  signOut,
  signUpAs,
  storedOn,
  weigh,
} from '../../tests/support/accountSteps';
import {
  createDevice,
  createWorld,
  EMAIL,
  PASSWORD,
} from '../../tests/support/localDevice';
import { mealRecords } from '../../tests/support/mealRecords';
import {
  answer,
  lastQuestion,
  meanwhile,
  openApp,
  tap,
  typeInto,
} from '../../tests/support/openApp';
import { dailyLog, weighIn } from '../../tests/support/weighInLog';

const OTHER = 'sam@example.com';

function openWith(weighIns) {
  const world = createWorld();
  weighIns.forEach(one => world.server.put(EMAIL, 'weighIn', one));
  return openApp({ world });
}

const weightsOn = (server, email = EMAIL) =>
  server.records(email, 'weighIn').map(({ weightKg }) => weightKg);

async function expireWhileOffline({ device, server }, work) {
  device.goOffline();
  await work();
  server.expireTokens(EMAIL);
  await meanwhile(device.goOnline);
}

describe('an expired token', () => {
  test('returns to Welcome with the email filled in, and the entry uploads after signing in', async () => {
    const app = await openApp();
    await expireWhileOffline(app, () => weigh('82.4'));
    expect(screen.getByText(/You were signed out/)).toBeVisible();
    expect(screen.getByLabelText('Email')).toHaveDisplayValue(EMAIL);
    expect(weightsOn(app.server)).toEqual([]);
    await typeInto('Password', PASSWORD);
    await tap('Sign in');
    expect(weightsOn(app.server)).toEqual([82.4]);
  });

  test('loses none of ten synced and two unsent weigh-ins', async () => {
    const log = dailyLog(12, '2026-03-02');
    const app = await openWith(log.slice(0, 10));
    await expireWhileOffline(app, async () => {
      for (const one of log.slice(10))
        await meanwhile(() => app.device.run(saveWeighIn(one)));
    });
    await enter();
    expect(weightsOn(app.server)).toEqual(log.map(({ weightKg }) => weightKg));
    log.forEach(({ date }) => expect(storedOn(app.device)).toContain(date));
  });

  test('shows the next account nothing of the first, and uploads nothing for it', async () => {
    const app = await openApp();
    await expireWhileOffline(app, () => weigh('61.0'));
    await signUpAs(OTHER);
    await tap('Weigh-ins');
    expect(screen.getByText('Log your first weigh-in.')).toBeVisible();
    expect(screen.queryByText(/61\.0/)).toBeNull();

    await signOut();
    expect(weightsOn(app.server)).toEqual([]);
    await enter();
    expect(weightsOn(app.server)).toEqual([61]);
    expect(weightsOn(app.server, OTHER)).toEqual([]);
  });

  test('leaves entries that can be removed from the device', async () => {
    const app = await openWith([weighIn('2026-03-01', 61.3)]);
    await expireWhileOffline(app, () => undefined);
    await tap('Remove entries kept on this device');
    await tap(`Remove the entries of ${EMAIL}`);
    await answer('Cancel');
    expect(storedOn(app.device)).toContain('61.3');
    await tap(`Remove the entries of ${EMAIL}`);
    await answer('Remove');
    expect(storedOn(app.device)).not.toMatch(/61\.3|example\.com/);
    expect(screen.getByLabelText('Email')).toHaveDisplayValue('');
    expect(await app.device.services.vault.read()).toBeNull();
  });

  test('names each of two accounts with what is unsent, and removes only the chosen one', async () => {
    const app = await openWith([weighIn('2026-03-01', 61.3)]);
    await expireWhileOffline(app, () => undefined);
    await signUpAs(OTHER);
    app.device.goOffline();
    await weigh('74.6');
    await signOut('Sign out anyway');
    await meanwhile(app.device.goOnline);

    await tap('Remove entries kept on this device');
    expect(screen.getByText(EMAIL)).toBeVisible();
    expect(screen.getByText('Nothing is waiting to be sent.')).toBeVisible();
    await tap(`Remove the entries of ${OTHER}`);
    await answer('Cancel');
    expect(lastQuestion().message).toContain('1 change has not reached');
    await tap(`Remove the entries of ${EMAIL}`);
    await answer('Remove');
    expect(storedOn(app.device)).not.toMatch(/61\.3|name@example/);
    await enter(OTHER);
    expect(weightsOn(app.server, OTHER)).toEqual([74.6]);
  });

  test('says so on Welcome when the account is then deleted', async () => {
    const app = await openApp();
    await expireWhileOffline(app, () => weigh('61.3'));
    const other = await createDevice(app.world).signIn();
    await other.run(deleteAccount(app.server.user(EMAIL).id, PASSWORD));
    other.close();
    await meanwhile(app.device.foreground);
    expect(screen.getByText(/The account was deleted/)).toBeVisible();
    expect(screen.getByLabelText('Email')).toHaveDisplayValue('');
    expect(screen.queryByText(/Remove entries/)).toBeNull();
  });
});

test('timeouts and a restart while offline sign nobody out', async () => {
  const { device, server } = await openWith([weighIn('2026-03-01', 61.3)]);
  server.switches.slowMs = TIMEOUT_MS * 2;
  await meanwhile(() => device.advance(TIMEOUT_MS * 8));
  expect(
    screen.getAllByRole('button', { name: 'Cloud sync: Offline' }),
  ).not.toEqual([]);
  device.goOffline();
  screen.unmount();
  await device.relaunch();
  render(<App store={device.store} />);
  await meanwhile();
  await tap('Weigh-ins');
  expect(screen.getAllByText('61.3 kg')[0]).toBeVisible();
});

describe('signing out', () => {
  test('asks first, and leaves nothing on the device', async () => {
    const { device, server } = await openWith([weighIn('2026-03-01', 61.3)]);
    await signOut('Cancel');
    expect(storedOn(device)).toContain('61.3');
    await signOut();
    expect(storedOn(device)).not.toMatch(/61\.3|example\.com/);
    expect(await device.services.vault.read()).toBeNull();
    expect(screen.getByLabelText('Email')).toHaveDisplayValue('');
    expect(callsTo(server, 'signOut')).toBe(1);
  });

  test('cancels every reminder', async () => {
    const { device, server } = await openApp();
    const { schedule, templates } = mealRecords('Work week', {
      Lunch: '12:00',
    });
    server.put(EMAIL, 'schedule', schedule);
    server.put(EMAIL, 'mealTemplate', templates[0]);
    await meanwhile(device.foreground);
    const { pending } = device.services.reminders;
    expect(await pending()).not.toEqual([]);
    await signOut();
    expect(await pending()).toEqual([]);
  });

  test('warns of unsent changes, and keeps only those for the next sign-in', async () => {
    const { device, server } = await openWith([weighIn('2026-02-01', 61.3)]);
    device.goOffline();
    await weigh('61.7');
    await signOut('Sign out anyway');
    expect(lastQuestion().title).toBe('1 change has not reached the cloud');
    expect(storedOn(device)).not.toContain('61.3');
    await meanwhile(device.goOnline);
    await enter();
    expect(weightsOn(server)).toEqual([61.3, 61.7]);
  });

  test('warns of a weigh-in that can be put back, and offers it at the next sign-in', async () => {
    const { device, server } = await openWith([weighIn('2026-02-01', 61.3)]);
    device.goOffline();
    await weigh('61.7');
    server.put(EMAIL, 'weighIn', {
      ...weighIn('2026-03-02', 62),
      updatedAt: '2026-03-02T07:00:10.000Z',
    });
    await meanwhile(device.goOnline);
    await signOut('Sign out anyway');
    expect(lastQuestion().title).toBe('You can still put back 1 weigh-in');
    await enter();
    await tap('Weigh-ins');
    await tap('Put mine back');
    expect(weightsOn(server)).toEqual([61.3, 61.7]);
  });
});

describe('deleting the account', () => {
  async function deleteWith(password, reply = 'Delete') {
    await typeInto('Password', password);
    await tap('Delete my account');
    await answer(reply);
  }
  async function openDeletion() {
    const app = await openWith([weighIn('2026-03-01', 61.3)]);
    await tap('Settings');
    await tap('Delete account');
    return app;
  }

  test('needs a yes, the password and a connection', async () => {
    const { device, server } = await openDeletion();
    await deleteWith(PASSWORD, 'Cancel');
    expect(callsTo(server, 'deleteAccount')).toBe(0);
    await deleteWith('not the password');
    expect(alerts()).toEqual(['That is not your password.']);
    device.goOffline();
    await deleteWith(PASSWORD);
    expect(alerts()).toEqual([expect.stringMatching(/offline/)]);
    expect(weightsOn(server)).toEqual([61.3]);
    expect(storedOn(device)).toContain('61.3');
  });

  test('wipes this device and the others, and the email starts empty again', async () => {
    const { world, device, server } = await openDeletion();
    const other = await createDevice(world).signIn();
    await deleteWith(PASSWORD);
    expect(screen.getByText(/The account was deleted/)).toBeVisible();
    expect(server.user(EMAIL)).toBeUndefined();
    expect(storedOn(other)).toContain('61.3');
    await other.foreground();
    other.close();
    expect(other.select(selectPhase)).toBe('signedOut');
    expect(storedOn(device) + storedOn(other)).not.toMatch(
      /61\.3|example\.com/,
    );

    await signUpAs(EMAIL);
    await tap('Weigh-ins');
    expect(screen.getByText('Log your first weigh-in.')).toBeVisible();
  });

  test('removes the copy that an export left on the phone', async () => {
    const { shared } = (await openDeletion()).device.services.files;
    await tap('Export everything');
    expect(shared).toHaveLength(1);
    await deleteWith(PASSWORD);
    expect(shared).toEqual([]);
  });

  test('spares an account that signed in while the question was open', async () => {
    const { device, server } = await openDeletion();
    server.addUser(OTHER, PASSWORD);
    await typeInto('Password', PASSWORD);
    await tap('Delete my account');
    await meanwhile(() => device.signIn(OTHER));
    await answer('Delete');
    expect(callsTo(server, 'deleteAccount')).toBe(0);
  });

  test('still wipes the device when the reply is lost', async () => {
    const { device, server } = await openDeletion();
    server.switches.slowMs = TIMEOUT_MS * 2;
    await deleteWith(PASSWORD);
    server.switches.slowMs = 0;
    await meanwhile(() => device.advance(TIMEOUT_MS * 3));
    expect(isInside()).toBe(false);
    expect(storedOn(device)).not.toMatch(/61\.3|example\.com/);
  });
});
