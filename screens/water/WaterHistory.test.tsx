import { fireEvent, screen } from '@testing-library/react-native';
import { datesFrom, drinkOn } from '../../tests/support/drinks';
import { goBack, meanwhile, tap } from '../../tests/support/openApp';
import {
  expectText,
  logSize,
  openWater,
  setGoal,
} from '../../tests/support/openWater';

test('Today, the tab and the history show one total, without yesterday in it', async () => {
  await openWater({
    at: '2026-03-03T11:05:00Z',
    drinks: ['13:19', '22:27'].map(time =>
      drinkOn('2026-03-02', 500, 'water', time),
    ),
  });
  await logSize('Tea', 'Cup, 250 ml');
  expectText('250 / 2000 ml');
  await tap('Today');
  await tap(/^Water today: 250 \/ 2000 ml/);
  await tap('History');
  expectText('250 / 2000 ml');
  ['625 ml', 'Goal met on 0 of 2 logged days', '80%', '20%'].forEach(
    expectText,
  );
});

test('raising the goal keeps the streak', async () => {
  await openWater({
    drinks: [
      ...datesFrom('2025-12-01', '2025-12-09'),
      ...datesFrom('2026-02-26', '2026-03-01'),
    ].map(date => drinkOn(date, 2000)),
  });
  await setGoal('3000');
  await tap('History');
  ['4 days', '9 days', 'No drinks logged in this week'].forEach(expectText);
  await goBack();
  expectText('0 / 3000 ml');
});

test('a bar of an earlier month opens its day', async () => {
  await openWater({ drinks: [drinkOn('2026-02-10', 750, 'milk')] });
  await tap('History');
  await tap('Month', 'radio');
  expect(screen.getByRole('button', { name: 'Next month' })).toBeDisabled();
  await tap('Previous month');
  expectText('February 2026');
  await meanwhile(() =>
    fireEvent(screen.getByTestId('plot'), 'layout', {
      nativeEvent: { layout: { width: 300 } },
    }),
  );
  await meanwhile(() =>
    fireEvent.press(
      screen.getByTestId('bar-9', { includeHiddenElements: true }),
    ),
  );
  await tap(/10 Feb, 750 \/ 2000 ml/);
  expect(
    screen.getByRole('button', { name: 'Edit Milk, 750 ml, 06:00' }),
  ).toBeVisible();
});
