import { screen } from '@testing-library/react-native';
import { drinkOn } from '../../tests/support/drinks';
import { createWorld, EMAIL } from '../../tests/support/localDevice';
import {
  meanwhile,
  openApp,
  pick,
  tap,
  typeInto,
} from '../../tests/support/openApp';
import {
  expectText,
  logAmount,
  openWater,
} from '../../tests/support/openWater';
import { dailyLog } from '../../tests/support/weighInLog';
import { editSettings } from '../../store/settings/commands';

test('water reminders are switched on with their hours, which asks for permission', async () => {
  const { device, server } = await openApp();
  await tap('Settings');
  await tap('Water reminders, Off');
  await tap('Remind me to drink', 'switch');
  await pick(/^Awake until/, '08:00');
  await tap('Save');
  expectText('Choose a time that differs from the start.');
  expect(device.services.reminders.switches.permission).toBe('undetermined');

  await pick(/^Awake until/, '20:00');
  await tap('Save');
  expectText('08:00 to 20:00');
  expect(device.services.reminders.switches.permission).toBe('granted');
  await meanwhile(() => device.advance(60_000));
  const [stored] = server.records(EMAIL, 'settings');
  expect(stored).toMatchObject({ waterReminders: true, wakingUntil: '20:00' });
  expect(stored).not.toHaveProperty('wakingFrom');

  await tap('Water tracking', 'switch');
  expect(screen.queryByText('Water reminders')).toBeNull();
});

test('the weigh-in reminder needs a day, and asks for permission', async () => {
  const { device } = await openApp();
  await tap('Settings');
  await tap('Weigh-in reminder, Off');
  await tap('Remind me to weigh in', 'switch');
  await tap('Weekend', 'radio');
  for (const day of ['Saturday', 'Sunday']) await tap(day, 'checkbox');
  await tap('Save');
  expectText('Choose at least one day.');
  await tap('Monday', 'checkbox');
  await tap('Save');
  expectText('Mon · 07:30');
  expect(device.services.reminders.switches.permission).toBe('granted');
});

test('a tap on the weigh-in reminder opens the form from a cold start', async () => {
  const world = createWorld();
  dailyLog(3, '2026-02-20').forEach(entry =>
    world.server.put(EMAIL, 'weighIn', entry),
  );
  const first = await openApp({ world });
  const { reminders, vault } = first.device.services;
  await meanwhile(() =>
    first.device.run(editSettings(() => ({ weighInReminder: true }))),
  );
  const [notification] = await reminders.pending();
  screen.unmount();
  first.device.close();
  await first.device.advance(31 * 60_000);
  reminders.answer({ notification });

  const { values } = first.device;
  await openApp({ world, signedIn: false, values, vault, reminders });
  const lastKg = dailyLog(3, '2026-02-20').at(-1).weightKg.toFixed(1);
  expect(screen.getByDisplayValue(lastKg)).toBeOnTheScreen();
  await typeInto('Note', 'Reminded');
  await tap('Save');
  expect(screen.queryByDisplayValue(lastKg)).toBeNull();
  expect(await reminders.shown()).toEqual([]);
});

test('the Water tab shows the pace that the reminders go by', async () => {
  await openWater({
    at: '2026-03-02T15:00:00Z',
    drinks: [drinkOn('2026-03-02', 500)],
  });
  expectText('Even pace: 1000 ml by now');
  await logAmount('Tea', '400');
  expectText('On pace for today');
  await tap('Previous day');
  expect(screen.queryByText(/pace/)).toBeNull();
});
