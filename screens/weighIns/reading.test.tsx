import { screen } from '@testing-library/react-native';
import { createWorld, EMAIL } from '../../tests/support/localDevice';
import { meanwhile, openApp, tap, typeInto } from '../../tests/support/openApp';
import { dailyLog, weighIn } from '../../tests/support/weighInLog';
import { inCloud, openLog } from '../../tests/support/weighInSteps';

const shows = words => expect(screen.getByText(words)).toBeVisible();
const button = name => screen.getByRole('button', { name });

test('the chart steps back to the first entry, through empty periods, and forward to today', async () => {
  await openLog([
    weighIn('2025-12-10', 90),
    weighIn('2025-12-20', 89),
    weighIn('2026-02-20', 85),
    weighIn('2026-03-01', 84),
  ]);
  shows('2 Feb – 2 Mar');
  expect(button('Next period')).toBeDisabled();
  await tap('Previous period');
  shows('No weigh-ins in this period.');
  await tap('Previous period');
  shows('2 Dec 2025 – 1 Jan');
  expect(screen.getByRole('adjustable')).toHaveAccessibleName(
    /2 weigh-ins in this period, from 90.0 kg/,
  );
  expect(button('Previous period')).toBeDisabled();
  await tap('Next period');
  shows('2 Jan – 1 Feb');
  await tap('3M', 'radio');
  shows('4 weigh-ins in the last 3 months');
});

test('a height gives BMI, in cm or in feet and inches, and can be removed', async () => {
  await openLog([weighIn('2026-03-01', 81)]);
  await tap(/BMI/);
  await typeInto('Height (cm)', '1.8');
  await tap('Save');
  shows('Enter a number from 90 to 250 cm.');
  await typeInto('Height (cm)', '180');
  await tap('Save');
  shows('25.0');
  await tap('Settings');
  await tap('lb', 'radio');
  await tap('Weigh-ins');
  shows('Latest weigh-in, at 5 ft 10.9 in');
  await tap(/BMI/);
  await typeInto('Inches', '12');
  await tap('Save');
  shows('Enter a number from 0 to 11.9 in.');
  await typeInto('Inches', '7');
  await tap('Save');
  shows('28.0');
  await tap(/BMI/);
  await tap('Remove height');
  shows('Add your height to see it');
  await tap('Undo');
  shows('Latest weigh-in, at 5 ft 7 in');
});

async function openToday(log) {
  const world = createWorld();
  log.forEach(record => world.server.put(EMAIL, 'weighIn', record));
  return openApp({ world });
}

test('Today leaves the log unread at launch, then shows the trend of the Weigh-ins tab', async () => {
  const { device } = await openToday(dailyLog(400, '2026-03-01'));
  expect(device.store.getState().records.weighIns).not.toBe('loaded');
  shows('Your weight');
  await meanwhile(() => device.advance(1000));
  shows('Last weighed 1 Mar');
  const [trend] = /[\d.]+ kg/.exec(
    screen.getByText(/^Weight trend/).props.children,
  );
  await tap(/^Weight trend/);
  expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({
    text: new RegExp(`on 1 March 2026, trend ${trend}$`),
  });
});

test('one tap on Today opens the form with the last weight, and then edits today’s', async () => {
  const { server } = await openToday([weighIn('2025-06-01', 82.4)]);
  await tap('Log weight');
  expect(screen.getByLabelText('Weight (kg)')).toHaveDisplayValue('82.4');
  await tap('Save');
  shows('Weighed today');
  await tap('Edit today’s weight');
  await typeInto('Weight (kg)', '82');
  await tap('Save');
  expect(inCloud(server)).toEqual({ '2025-06-01': 82.4, '2026-03-02': 82 });
});
