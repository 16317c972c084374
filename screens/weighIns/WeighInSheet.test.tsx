import { screen } from '@testing-library/react-native';
import { createWorld, EMAIL } from '../../tests/support/localDevice';
import {
  answer,
  lastQuestion,
  meanwhile,
  pick,
  tap,
  typeInto,
} from '../../tests/support/openApp';
import { weighIn } from '../../tests/support/weighInLog';
import {
  addWeighIn,
  inCloud,
  openLog,
  rows,
} from '../../tests/support/weighInSteps';

const field = () => screen.getByLabelText(/^Weight \(/);

test('the form opens on today with the last weight, and steps by a tenth', async () => {
  const { server } = await openLog([weighIn('2026-03-01', 82)]);
  await tap('Add weigh-in');
  expect(field().props).toMatchObject({
    value: '82.0',
    inputMode: 'decimal',
    selectTextOnFocus: true,
  });
  await tap('0.1 kg less');
  await tap('Save');
  expect(inCloud(server)).toEqual({ '2026-03-01': 82, '2026-03-02': 81.9 });
});

test('half-typed text stays on a phone with a decimal comma', async () => {
  const separators = { decimal: ',', group: '\u00A0' };
  const { server } = await openLog([], { locale: { separators } });
  await tap('Add weigh-in');
  for (const typed of ['85', '85,', '85,1']) {
    await typeInto('Weight (kg)', typed);
    expect(field()).toHaveDisplayValue(typed);
  }
  await tap('Save');
  expect(rows()).toEqual(['2 Mar, 85,1 kg, First entry']);
  expect(inCloud(server)).toEqual({ '2026-03-02': 85.1 });
});

test('a bad weight and a future date are refused beside their fields', async () => {
  const { server } = await openLog();
  await addWeighIn('8', '2026-03-03');
  expect(screen.getByText(/too low. Enter 20 to 400 kg/)).toBeVisible();
  expect(screen.getByText('Choose today or an earlier day.')).toBeVisible();
  expect(inCloud(server)).toEqual({});
});

test('editing only the note, in pounds, leaves the kg exact', async () => {
  const { server } = await openLog([weighIn('2026-03-01', 82.37)], {
    locale: { weightUnit: 'lb' },
  });
  await tap(/181.6 lb, First/);
  await typeInto('Note', 'After a run');
  await tap('Save');
  expect(server.records(EMAIL, 'weighIn')).toMatchObject([
    { weightKg: 82.37, note: 'After a run' },
  ]);
});

test('a far weight is asked about once', async () => {
  const { server } = await openLog([
    weighIn('2026-03-01', 82),
    weighIn('2026-03-02', 82.2),
  ]);
  await addWeighIn('28');
  expect(lastQuestion()).toMatchObject({
    title: 'Is 28.0 kg right?',
    message: 'You logged 82.0 kg on 1 March 2026.',
  });
  await answer('Change it');
  await typeInto('Weight (kg)', '95');
  await tap('Save');
  await answer('Yes, save it');
  await answer('Cancel');
  await tap('Save');
  await answer('Replace');
  expect(lastQuestion().count).toBe(4);
  expect(inCloud(server)['2026-03-02']).toBe(95);
});

test('a second entry for a date shows both values, on the local date', async () => {
  // 23:30 on 20 April in Los Angeles.
  const at = '2026-04-21T06:30:00Z';
  const world = createWorld({ at, zone: 'America/Los_Angeles' });
  await openLog([], { world });
  await addWeighIn('80');
  await addWeighIn('80.6');
  expect(lastQuestion()).toMatchObject({
    title: 'Replace the weigh-in for 20 April 2026?',
    message: '80.0 kg will become 80.6 kg.',
  });
  await answer('Replace');
  expect(rows()).toEqual(['20 Apr, 80.6 kg, First entry']);
  expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({
    text: /^80.6 kg on 20 April 2026/,
  });
});

test('moving an entry onto another asks, and Undo brings both back', async () => {
  const { server } = await openLog([
    weighIn('2026-02-27', 83, 'Hotel'),
    weighIn('2026-03-01', 82),
  ]);
  await tap(/1 Mar, 82.0 kg/);
  await pick('Date', '2026-02-27');
  await tap('Save');
  expect(lastQuestion().message).toBe('83.0 kg (“Hotel”) will become 82.0 kg.');
  await answer('Replace');
  expect(inCloud(server)).toEqual({ '2026-02-27': 82 });
  await tap('Undo');
  expect(rows().sort()).toEqual([
    '1 Mar, 82.0 kg, −1.0 kg',
    '27 Feb, 83.0 kg, First entry, Hotel',
  ]);
});

test('a failed save is shown and keeps what was typed, and closing asks', async () => {
  const { device } = await openLog();
  const { switches } = device;
  switches.storageFull = true;
  await addWeighIn('82.4');
  expect(screen.getByRole('alert')).toHaveTextContent(/nothing was saved/);
  await tap('Close');
  await answer('Keep editing');
  expect(field()).toHaveDisplayValue('82.4');
});

test('a change of unit from another device leaves an open form in its unit', async () => {
  const { server, device } = await openLog();
  await tap('Add weigh-in');
  await typeInto('Weight (kg)', '82.4');
  server.put(EMAIL, 'settings', {
    id: 'me',
    updatedAt: '2026-03-02T06:00:00.000Z',
    weightUnit: 'lb',
    volumeUnit: 'ml',
    waterEnabled: true,
    waterGoalMl: 2000,
    timezone: 'UTC',
  });
  await meanwhile(device.foreground);
  await tap('Save');
  expect(rows()).toEqual(['2 Mar, 181.7 lb, First entry']);
});
