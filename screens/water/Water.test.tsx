import { screen, within } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { HOUR_MS } from '../../core/data/time/calendar';
import { drinkOn } from '../../tests/support/drinks';
import {
  answer,
  meanwhile,
  pick,
  tap,
  typeInto,
} from '../../tests/support/openApp';
import {
  expectText,
  logAmount,
  logSize,
  openWater,
  setGoal,
} from '../../tests/support/openWater';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => undefined),
}));

const TODAY = '2026-03-02';
const namesIn = group =>
  within(screen.getByLabelText(group))
    .getAllByRole('button')
    .map(button => button.props.accessibilityLabel);

describe('logging', () => {
  test('a size logs with a haptic, and Undo takes it back', async () => {
    await openWater();
    expect(new Set(namesIn('Drinks')).size).toBe(14);
    Haptics.notificationAsync.mockClear();
    await logSize('Coffee', 'Cup, 250 ml');
    expectText('250 / 2000 ml');
    expect(Haptics.notificationAsync).toHaveBeenCalledTimes(1);
    await tap('Undo');
    expectText('0 / 2000 ml');
  });

  test('a one-off amount makes no size, and the ring goes past 100%', async () => {
    const { stored } = await openWater({ drinks: [drinkOn(TODAY, 2000)] });
    await logAmount('Soup', '420');
    expectText('2420 / 2000 ml');
    expect(
      screen.getByRole('img', { name: '121% of the water goal' }),
    ).toBeVisible();
    expect(stored('drinkIcon')).toEqual([]);
  });

  test('the last four pairs log in one tap, and stay in their places', async () => {
    await openWater({
      drinks: ['wine', 'tea', 'water', 'milk', 'juice', 'tea'].map(
        (key, hour) => drinkOn('2026-01-20', 200, key, `0${hour}:00`),
      ),
    });
    const names = ['Water', 'Tea', 'Juice', 'Milk'].map(
      name => `Log ${name}, 200 ml`,
    );
    expect(namesIn('Recent drinks')).toEqual(names);
    await tap('Log Milk, 200 ml');
    expectText('200 / 2000 ml');
    expect(namesIn('Recent drinks')).toEqual(names);
  });

  test('a drink that cannot be saved says so, and a typed amount stays', async () => {
    const { device } = await openWater();
    device.switches.storageFull = true;
    await logSize('Tea', 'Cup, 250 ml');
    expectText(/nothing was saved/);
    expectText('0 / 2000 ml');
    await logAmount('Tea', '420');
    expect(screen.getByLabelText('Other amount (ml)')).toHaveDisplayValue(
      '420',
    );
    device.switches.storageFull = false;
    await tap('Log this amount');
    expectText('420 / 2000 ml');
  });
});

describe('the log', () => {
  const drinks = [drinkOn(TODAY, 250, 'tea')];

  test('amount, drink and time can be edited, but not into the future', async () => {
    const { stored } = await openWater({ drinks });
    await tap('Edit Tea, 250 ml, 06:00');
    await tap('Drink: Tea');
    await tap('Cocoa', 'radio');
    await typeInto('Amount (ml)', '300');
    await pick('Time', '07:30');
    await tap('Save');
    expectText('That time has not come yet.');
    await pick('Time', '05:45');
    await tap('Save');
    expect(stored('drinkLog')).toMatchObject([
      { iconId: 'cocoa', volumeMl: 300, at: `${TODAY}T05:45:00.000Z` },
    ]);
  });

  test('a drink moves to yesterday, and one Undo brings it back', async () => {
    await openWater({ drinks });
    await tap('Edit Tea, 250 ml, 06:00');
    await pick('Day', '2026-03-01');
    await tap('Save');
    expectText('0 / 2000 ml');
    expectText('Drink moved · Yesterday');
    await tap('Undo');
    expectText('250 / 2000 ml');
  });

  test('History opens on the day being shown', async () => {
    await openWater({ drinks: [drinkOn('2026-03-01', 300)] });
    await tap('Previous day');
    await tap('History');
    await meanwhile();
    expect(
      screen.getByRole('button', {
        name: 'Yesterday, 300 / 2000 ml. Open the log',
      }),
    ).toBeOnTheScreen();
  });

  test('an amount that was not touched is not converted back', async () => {
    const { stored } = await openWater({
      drinks,
      locale: { volumeUnit: 'oz' },
    });
    await tap('Edit Tea, 8.5 oz, 06:00');
    await pick('Time', '05:45');
    await tap('Save');
    expect(stored('drinkLog')).toMatchObject([
      { volumeMl: 250, at: `${TODAY}T05:45:00.000Z` },
    ]);
  });

  test('closing over an edit asks first', async () => {
    await openWater({ drinks });
    await tap(/^Edit Tea/);
    await typeInto('Amount (ml)', '300');
    await tap('Close');
    await answer('Keep editing');
    expect(screen.getByLabelText('Amount (ml)')).toHaveDisplayValue('300');
  });

  test('a deleted drink comes back as it was', async () => {
    const { stored } = await openWater({ drinks });
    await tap(/^Delete Tea/);
    expectText('0 / 2000 ml');
    await tap('Undo');
    expect(stored('drinkLog')).toEqual([
      {
        ...drinks[0],
        updatedAt: expect.any(String),
        fieldStamps: {
          '*': drinks[0].updatedAt,
          updatedAt: expect.any(String),
        },
      },
    ]);
  });

  test('a forgotten drink goes on its own day, and the tab then leads back to today', async () => {
    const { stored } = await openWater();
    expect(screen.getByRole('button', { name: 'Next day' })).toBeDisabled();
    await tap('Previous day');
    await logSize('Tea', 'Mug, 350 ml');
    expectText('350 / 2000 ml');
    expect(stored('drinkLog')).toMatchObject([{ date: '2026-03-01' }]);
    await tap('Settings');
    await tap('Water');
    expectText('0 / 2000 ml');
  });
});

describe('midnight', () => {
  const sleep = async ({ clock, device }) => {
    clock.set(clock.now() + 9 * HOUR_MS);
    await device.foreground();
  };
  const stayOpen = ({ device }) => device.advance(2 * HOUR_MS);

  test.each([
    ['in the background', sleep],
    ['with the app open', stayOpen],
  ])('starts a new day %s, and yesterday keeps its total', async (_, pass) => {
    const app = await openWater({ at: '2026-03-09T22:00:00Z' });
    await logAmount('Juice', '1000');
    await meanwhile(() => pass(app));
    expectText('0 / 2000 ml');
    await tap('Previous day');
    expectText('1000 / 2000 ml');
  });
});

describe('the goal', () => {
  test('83.2 oz is stored unrounded, and 16 oz does not meet it', async () => {
    const { stored } = await openWater({ locale: { volumeUnit: 'oz' } });
    await setGoal('83.2');
    await logAmount('Tea', '16');
    expectText('16 / 83.2 oz');
    expectText('67.2 oz to go');
    expect(stored('settings')[0].waterGoalMl).toBeCloseTo(2460.5177, 4);
  });

  test('2.000 is 2000 on a German phone, and earlier days keep their goal', async () => {
    await openWater({
      drinks: [drinkOn('2026-02-27', 250)],
      locale: { separators: { decimal: ',', group: '.' } },
    });
    await setGoal('3.000');
    expectText('0 / 3000 ml');
    await setGoal('2.000');
    expectText('0 / 2000 ml');
    await setGoal('2.500');
    await tap('Previous day');
    expectText('0 / 2000 ml');
  });

  test.each(['249', '6001', ''])('a goal of "%s" is refused', async typed => {
    const { stored } = await openWater();
    await setGoal(typed);
    expect(screen.getByRole('alert')).toHaveTextContent(/250 to 6000 ml/);
    expect(stored('settings')).toEqual([]);
  });
});

test('turning water off hides the tab and the ring, and keeps everything', async () => {
  await openWater({ drinks: [drinkOn(TODAY, 250)] });
  await tap('Settings');
  await tap('Water tracking', 'switch');
  expect(screen.queryByRole('button', { name: 'Water' })).toBeNull();
  await tap('Today');
  expect(screen.queryByText('250 / 2000 ml')).toBeNull();
  await tap('Settings');
  await tap('Water tracking', 'switch');
  await tap('Water');
  expectText('250 / 2000 ml');
});
