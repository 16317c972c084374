import { screen } from '@testing-library/react-native';
import { queueFeedback } from '../../store/records/commands';
import { weigh } from '../../tests/support/accountSteps';
import { createWorld, EMAIL } from '../../tests/support/localDevice';
import { meanwhile, openApp, tap } from '../../tests/support/openApp';

test('a change made offline shows as waiting, then as saved', async () => {
  const { device, server } = await openApp();
  device.goOffline();
  await tap('Settings');
  await tap('lb', 'radio');
  await tap('Cloud sync: Waiting');
  expect(screen.getByText('1 change waiting')).toBeVisible();

  await meanwhile(device.goOnline);
  expect(screen.getByText('All saved to the cloud')).toBeVisible();
  expect(server.records(EMAIL, 'settings')).toMatchObject([
    { weightUnit: 'lb' },
  ]);
});

test('a write that the device refuses is shown, and changes nothing', async () => {
  const { device } = await openApp();
  await tap('Settings');
  device.switches.storageFull = true;
  await tap('lb', 'radio');
  expect(screen.getByRole('alert')).toHaveTextContent(/nothing was saved/);
  expect(screen.getByRole('radio', { name: 'kg' })).toBeChecked();
});

test.each([
  [503, '{"error":{"code":"unavailable","message":"The database is down."}}'],
  [503, '<h1>Service Unavailable</h1>'],
  [502, ''],
])('a %d with the body %j is not called offline', async (status, body) => {
  const world = createWorld();
  let down = false;
  const fetch = async (url, init) =>
    down ? new Response(body, { status }) : world.server.fetch(url, init);
  const { device } = await openApp({ world, fetch });
  down = true;
  await meanwhile(device.foreground);
  await tap('Cloud sync: Unavailable');
  expect(screen.getByText(/The server is unavailable/)).toBeVisible();
  expect(screen.queryByText(/offline/i)).toBeNull();
});

test('a refused change shows its content and the reason, and no field name', async () => {
  const world = createWorld();
  const fetch = (url, init) =>
    world.server.fetch(url, {
      ...init,
      body: init.body
        ?.replace('"weightKg":82.4', '"weightKg":1')
        .replace('More tea', ''),
    });
  const { device } = await openApp({ world, fetch });
  await weigh('82.4');
  expect(screen.getByText('Not synced')).toBeVisible();
  expect(screen.queryByText(/weightKg/)).toBeNull();
  await meanwhile(() =>
    device.run(queueFeedback({ category: 'idea', message: 'More tea' })),
  );
  await tap('Cloud sync: Failed');
  expect(screen.getByText('Weigh-in, 2 Mar, 82.4 kg')).toBeVisible();
  expect(screen.getByText('Feedback, More tea')).toBeVisible();
  expect(screen.getByText('Write a message.')).toBeVisible();
  expect(screen.queryByText(/weightKg|message:/)).toBeNull();
});
