import { screen } from '@testing-library/react-native';
import { editSettings } from '../../store/settings/commands';
import { datesFrom, drinkOn } from '../../tests/support/drinks';
import { EMAIL } from '../../tests/support/localDevice';
import { worldWith } from '../../tests/support/mealDevice';
import { EVERY_DAY, mealRecords } from '../../tests/support/mealRecords';
import { meanwhile, openApp, pick, tap } from '../../tests/support/openApp';
import { expectText } from '../../tests/support/openWater';

const ON_THEIR_WAY = /earlier entries are still on their way/;

/** Lunch has been planned for a year and never marked, and each day has a drink. */
function yearOfLunches() {
  const plan = mealRecords(
    'Work',
    { Lunch: '12:00' },
    { weekdays: EVERY_DAY, activeFrom: '2025-03-01T00:00:00.000Z' },
  );
  const world = worldWith([plan], { at: '2026-03-03T07:00Z' });
  datesFrom('2025-03-01', '2026-03-02').forEach(date =>
    world.server.put(EMAIL, 'drinkLog', drinkOn(date, 500)),
  );
  return world;
}

test('a week reads no meals or drinks of earlier months', async () => {
  const { device } = await openApp({ world: yearOfLunches() });
  const wanted = () =>
    device.select(({ records }) => Object.keys(records.wanted));
  const before = wanted();
  await tap('Progress');
  ['0 of 1 meal', '1 missed', '1 open', '500 ml'].forEach(expectText);
  expect(wanted()).toEqual(before);
});

test('days that have not arrived are not called missed, and no report is made of them', async () => {
  const world = yearOfLunches();
  let release;
  const released = new Promise(resolve => {
    release = resolve;
  });
  const { device } = await openApp({
    world,
    async fetch(url, init) {
      if (url.includes('since=') && !url.includes('from=')) await released;
      return world.server.fetch(url, init);
    },
  });
  await tap('Progress');
  await tap('Month', 'radio');
  for (let steps = 0; steps < 3; steps += 1) await tap('Previous month');
  expect(screen.getByText(ON_THEIR_WAY)).toBeVisible();
  expect(screen.queryByText(/\d missed/)).toBeNull();
  await tap('Make a report');
  await tap('Share as PDF');
  expect(screen.getByText(/Try again when they are here/)).toBeOnTheScreen();
  await tap('Meals as CSV', 'radio');
  await tap('Export meals');
  expect(device.services.printer.printed).toEqual([]);
  expect(device.services.files.shared).toEqual([]);

  await tap('Close');
  await meanwhile(release);
  expectText('31 missed');
});

test('a report says its limit, and leaves out drinks while water tracking is off', async () => {
  const { device } = await openApp({ world: yearOfLunches() });
  const { printed } = device.services.printer;
  await tap('Progress');
  await tap('Make a report');
  await pick('First day', '2026-01-31');
  await tap('Share as PDF');
  expect(screen.getByText(/32 days.*31/)).toBeOnTheScreen();
  expect(printed).toEqual([]);

  await pick('First day', '2026-02-01');
  await tap('Share as PDF');
  expect(printed[0].name).toBe('report-2026-02-01-2026-03-03.pdf');
  expect(printed[0].html).toContain('Water 15000 ml (100%)');

  await meanwhile(() =>
    device.run(editSettings(() => ({ waterEnabled: false }))),
  );
  await tap('Share as PDF');
  expect(printed[1].html).not.toMatch(/Water|Drinks/);
});
