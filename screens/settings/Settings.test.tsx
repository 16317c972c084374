import { screen } from '@testing-library/react-native';
import { SETTINGS_ID, DEFAULT_PREFERENCES } from '../../core/models/settings';
import { EMAIL } from '../../tests/support/localDevice';
import { meanwhile, openApp, tap } from '../../tests/support/openApp';

test('units and the sound are saved at once, and reach another device', async () => {
  const { world } = await openApp();
  const picks = ['lb', 'oz', 'Chime'];
  await tap('Settings');
  expect(screen.getByText('Meal Reminder 1.0.0')).toBeVisible();
  for (const name of picks) await tap(name, 'radio');

  await openApp({ world });
  await tap('Settings');
  picks.forEach(name =>
    expect(screen.getByRole('radio', { name })).toBeChecked(),
  );
});

test('a settings record cannot grant premium or change the email', async () => {
  const { server, device } = await openApp();
  server.put(EMAIL, 'settings', {
    ...DEFAULT_PREFERENCES,
    id: SETTINGS_ID,
    updatedAt: '2026-03-02T06:00:00.000Z',
    weightUnit: 'lb',
    isPremium: true,
    email: 'sam@example.com',
  });
  await meanwhile(device.foreground);
  await tap('Settings');
  expect(screen.getByRole('radio', { name: 'lb' })).toBeChecked();
  expect(screen.getByText('Free plan')).toBeVisible();
  expect(screen.getByText(EMAIL)).toBeVisible();
});
