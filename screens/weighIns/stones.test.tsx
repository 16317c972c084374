import { screen } from '@testing-library/react-native';
import { editSettings } from '../../store/settings/commands';
import { meanwhile, tap, typeInto } from '../../tests/support/openApp';
import { weighIn } from '../../tests/support/weighInLog';
import { inCloud, openLog, rows } from '../../tests/support/weighInSteps';

const LOG = [weighIn('2026-02-20', 90), weighIn('2026-03-01', 82.4)];
const shows = words => expect(screen.getByText(words)).toBeVisible();

async function openIn(unit) {
  const app = await openLog(LOG);
  await tap('Settings');
  await tap(unit, 'radio');
  await tap('Weigh-ins');
  return app;
}

test('from 198.4 to 181.7 lb is −16.7 on the card, above the chart and in the row', async () => {
  await openIn('lb');
  shows('−16.7 lb since 20 Feb');
  expect(screen.getAllByText('−16.7 lb')).toHaveLength(2);
  expect(rows()).toEqual([
    '1 Mar, 181.7 lb, −16.7 lb',
    '20 Feb, 198.4 lb, First entry',
  ]);
});

test('stones are shown, spoken and typed, and stored as kg', async () => {
  const { server } = await openIn('st');
  shows('−1 st 2.7 lb since 20 Feb');
  expect(
    screen.getByLabelText(/1 Mar, 12 stone 13.7 lb, −1 stone 2.7 lb$/),
  ).toBeVisible();
  expect(screen.getByRole('adjustable')).toHaveAccessibleName(
    /Lowest 12 stone 13.7 lb, highest 14 stone 2.4 lb/,
  );
  await tap('Add weigh-in');
  expect(screen.getByLabelText('Weight, stones')).toHaveDisplayValue('12');
  await typeInto('Weight, stones', '13');
  await typeInto('Weight, pounds', '14');
  await tap('Save');
  shows('Enter a number from 0 to 13.9 lb.');
  await typeInto('Weight, pounds', '1');
  await tap('Save');
  expect(
    screen.getByLabelText(/2 Mar, 13 stone 1.0 lb, \+1.3 lb/),
  ).toBeVisible();
  expect(inCloud(server)['2026-03-02']).toBeCloseTo(183 * 0.45359237, 9);
});

test('a release without stones that sets kg and then lb gets what it set', async () => {
  const { device } = await openIn('st');
  const setAlone = changes =>
    meanwhile(() => device.store.dispatch(editSettings(() => changes)));
  await setAlone({ volumeUnit: 'oz' });
  shows('−1 st 2.7 lb since 20 Feb');
  await setAlone({ weightUnit: 'kg' });
  shows('−7.6 kg since 20 Feb');
  await setAlone({ weightUnit: 'lb' });
  shows('−16.7 lb since 20 Feb');
  await tap('Settings');
  await tap('st', 'radio');
  expect(screen.getByRole('radio', { name: 'st' })).toBeChecked();
});
