import { screen } from '@testing-library/react-native';
import { Appearance } from 'react-native';
import { SETTINGS_ID, DEFAULT_PREFERENCES } from '../../core/models/settings';
import { editSettings } from '../../store/settings/commands';
import { COLORS } from '../../styles/colors';
import { EMAIL } from '../../tests/support/localDevice';
import { meanwhile, openApp, tap } from '../../tests/support/openApp';

test('units and the sound are saved at once, and reach another device', async () => {
  const { world } = await openApp();
  const picks = ['lb', 'oz'];
  await tap('Settings');
  expect(screen.getByText('Meal Reminder 1.0.0')).toBeVisible();
  for (const name of picks) await tap(name, 'radio');
  await tap('Reminder sound, Default');
  await tap('Chime', 'radio');

  await openApp({ world });
  await tap('Settings');
  picks.forEach(name =>
    expect(screen.getByRole('radio', { name })).toBeChecked(),
  );
  expect(screen.getByLabelText('Reminder sound, Chime')).toBeVisible();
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

test("the theme reaches the screens and the system's dialogs, and stays on its device", async () => {
  const tellSystem = jest.spyOn(Appearance, 'setColorScheme');
  const { world } = await openApp();
  await tap('Settings');
  await tap('Theme, System');
  await tap('Dark', 'radio');
  expect(screen.getByText('Theme')).toHaveStyle({
    color: COLORS.dark.text.primary,
  });
  expect(tellSystem).toHaveBeenLastCalledWith('dark');

  await openApp({ world });
  await tap('Settings');
  expect(screen.getByLabelText('Theme, System')).toBeVisible();
  expect(tellSystem).toHaveBeenLastCalledWith('unspecified');
});

test('each language is offered under its own name, and is spoken at once', async () => {
  await openApp();
  await tap('Settings');
  await tap('Language, System');
  await tap('Deutsch', 'radio');
  await tap('Sprache, Deutsch');
  await tap('Español', 'radio');
  expect(screen.getByRole('button', { name: 'Ajustes' })).toBeVisible();
});

test('with water off, its open screen and its unit go', async () => {
  const { device } = await openApp();
  await tap('Water');
  await tap('History');
  expect(screen.getByRole('radio', { name: 'Month' })).toBeVisible();
  await meanwhile(() =>
    device.run(editSettings(() => ({ waterEnabled: false }))),
  );
  expect(screen.queryByRole('radio', { name: 'Month' })).toBeNull();
  await tap('Settings');
  expect(screen.getByText('Weight unit')).toBeVisible();
  expect(screen.queryByText('Drink unit')).toBeNull();
});
