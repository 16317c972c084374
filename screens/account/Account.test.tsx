import { screen } from '@testing-library/react-native';
import { signIn } from '../../store/account/commands';
import { queueFeedback } from '../../store/records/commands';
import { selectPhase } from '../../store/account/selectors';
import { deleteWeighIn } from '../../store/weighIns/commands';
import {
  alerts,
  callsTo,
  openAccount,
  weigh,
} from '../../tests/support/accountSteps';
import {
  createDevice,
  createWorld,
  EMAIL,
  PASSWORD,
  settle,
} from '../../tests/support/localDevice';
import {
  answer,
  lastQuestion,
  meanwhile,
  openApp,
  tap,
  typeInto,
} from '../../tests/support/openApp';
import { weighIn } from '../../tests/support/weighInLog';

let tablet;
afterEach(() => tablet?.close());

async function openWithTablet() {
  const world = createWorld();
  tablet = createDevice(world, { readDeviceName: () => 'Kitchen tablet' });
  await settle();
  await tablet.run(signIn({ email: EMAIL, password: PASSWORD }));
  const app = await openApp({ world });
  await openAccount();
  return app;
}

async function fill(fields) {
  for (const [label, value] of Object.entries(fields))
    await typeInto(label, value);
  await tap('Save');
}

test('shows the last sync and what is waiting, and the devices once it is online', async () => {
  const { device } = await openApp();
  device.goOffline();
  await weigh('82.4');
  await openAccount();
  expect(screen.getByText('Last synced today at 07:00')).toBeVisible();
  expect(screen.getByText('Weigh-in, 2 Mar, 82.4 kg')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Try again' })).toBeVisible();
  await meanwhile(device.goOnline);
  expect(screen.getByText('This device')).toBeVisible();
});

test('another device is signed out after a question', async () => {
  await openWithTablet();
  await tap('Sign out Kitchen tablet');
  await answer('Sign out');
  expect(screen.queryByText('Kitchen tablet')).toBeNull();
  expect(screen.getByText('This device')).toBeVisible();
  await tablet.foreground();
  expect(tablet.select(selectPhase)).toBe('signedOut');
});

test('a new password needs the current one, and signs out only the other devices', async () => {
  const { device } = await openWithTablet();
  await tap('Change password');
  await fill({
    'Current password': 'a wrong guess',
    'New password': 'another long phrase',
  });
  expect(alerts()).toEqual(['That is not your password.']);
  await fill({ 'Current password': PASSWORD });
  expect(alerts()).toEqual(['Your password is changed.']);
  expect(screen.queryByText('Kitchen tablet')).toBeNull();
  await meanwhile(device.foreground);
  expect(device.select(selectPhase)).toBe('ready');
  await tablet.run(signIn({ email: EMAIL, password: 'another long phrase' }));
});

test('the list of devices follows each sync, and tells two of one name apart', async () => {
  const { world, device } = await openWithTablet();
  await meanwhile(() => device.advance(60_000));
  const twin = createDevice(world, { readDeviceName: () => 'Kitchen tablet' });
  await settle();
  await twin.run(signIn({ email: EMAIL, password: PASSWORD }));
  await tap('Sync now');
  expect(screen.getByText('Kitchen tablet (1)')).toBeVisible();
  expect(screen.getByText(/Signed in .* at 07:01/)).toBeVisible();
  await tap('Sign out Kitchen tablet (2)');
  await answer('Sign out');
  await Promise.all([twin.foreground(), tablet.foreground()]);
  expect([twin, tablet].map(one => one.select(selectPhase))).toEqual([
    'signedOut',
    'ready',
  ]);
  twin.close();
});

test('a new password differs from the old', async () => {
  const { server } = await openApp();
  await openAccount();
  await tap('Change password');
  await fill({ 'Current password': PASSWORD, 'New password': PASSWORD });
  expect(alerts()).toEqual([
    'Choose a password that differs from your current one.',
  ]);
  expect(callsTo(server, 'changePassword')).toBe(0);
});

test('a new email must be free, and shows at once', async () => {
  const { server } = await openApp();
  server.addUser('taken@example.com', PASSWORD);
  await openAccount();
  await tap('Change email');
  await fill({ 'New email': 'Name@example.com', Password: PASSWORD });
  expect(alerts()).toEqual(['That is your email already.']);
  await fill({ 'New email': 'taken@example.com' });
  expect(alerts()).toEqual(['That email has an account.']);
  await tap('Close');
  expect(lastQuestion().title).toBe('Discard your changes?');
  await answer('Keep editing');
  await fill({ 'New email': ' Sam@example.com' });
  expect(screen.getByText('sam@example.com')).toBeVisible();
  expect(server.user('sam@example.com')).toBeDefined();
});

describe('the export', () => {
  async function exportFrom(device) {
    await tap('Export everything');
    const { name, text } = device.services.files.shared.at(-1);
    expect(name).toBe('meal-reminder-2026-03-02.json');
    return JSON.parse(text);
  }
  const feedback = message => queueFeedback({ category: 'idea', message });

  test('holds every live record, also of years ago and of other devices, and no token', async () => {
    const { device, server } = await openApp({ locale: { weightUnit: 'lb' } });
    server.put(EMAIL, 'weighIn', weighIn('2026-03-01', 61.3));
    await meanwhile(() => device.run(feedback('Sent')));
    await meanwhile(() => device.run(deleteWeighIn('2026-03-01')));
    await openAccount();
    const old = weighIn('2017-05-04', 70.25, 'A "note"\nof two lines');
    const drink = {
      id: '7d0c1a52-3b0e-4c55-9d51-0a4a1a1f6c11',
      date: '2018-01-02',
      at: '2018-01-02T08:00:00.000Z',
      iconId: 'tea',
      volumeMl: 330,
      updatedAt: old.updatedAt,
    };
    server.put(EMAIL, 'weighIn', old);
    server.put(EMAIL, 'drinkLog', drink);

    const exported = await exportFrom(device);
    expect(exported).toMatchObject({
      complete: true,
      user: { email: EMAIL, weightUnit: 'lb' },
      records: { weighIn: [old], drinkLog: [drink] },
      feedback: [{ message: 'Sent' }],
    });
    expect(JSON.stringify(exported)).not.toContain('token');
    expect(screen.queryByText(/could not sync/)).toBeNull();
  });

  test('works offline with what is unsent, and says what it lacks', async () => {
    const { device, server } = await openApp();
    device.goOffline();
    await weigh('82.4');
    await meanwhile(() => device.run(feedback('Unsent')));
    await openAccount();
    expect(await exportFrom(device)).toMatchObject({
      complete: false,
      records: { weighIn: [{ weightKg: 82.4 }] },
      feedback: [{ message: 'Unsent' }],
    });
    expect(screen.getByText(/could not sync/)).toBeVisible();
    expect(callsTo(server, 'putRecords')).toBe(0);
  });
});
