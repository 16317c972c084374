import { screen } from '@testing-library/react-native';
import { EMAIL } from '../../tests/support/localDevice';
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
