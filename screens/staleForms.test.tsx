import { screen } from '@testing-library/react-native';
import { correctStart, editMeal } from '../store/meals/commands';
import { deleteSchedule } from '../store/meals/scheduleCommands';
import { selectRoutine } from '../store/meals/selectors';
import { editSettings } from '../store/settings/commands';
import { selectSettings } from '../store/settings/selectors';
import {
  deleteDrink,
  deleteSize,
  editDrink,
  saveSize,
  setWaterGoal,
} from '../store/water/commands';
import {
  deleteWeighIn,
  saveWeighIn,
  setGoalWeight,
} from '../store/weighIns/commands';
import { drinkOn } from '../tests/support/drinks';
import { EMAIL } from '../tests/support/localDevice';
import { mealPhone, worldWith } from '../tests/support/mealDevice';
import { mealRecords } from '../tests/support/mealRecords';
import { mealRows, tapMeal } from '../tests/support/mealScreens';
import {
  meanwhile,
  openApp,
  pick,
  tap,
  typeInto,
} from '../tests/support/openApp';
import { tapDrink } from '../tests/support/openWater';
import { weighIn } from '../tests/support/weighInLog';

const TEA = drinkOn('2026-03-02', 250, 'tea');
const CUP = { id: 'tea-0', label: 'Cup', volumeMl: 250 };
const ENTRY = weighIn('2026-03-01', 82);
const WORK = mealRecords('Work', { Lunch: '12:00', Dinner: '18:00' });

let other;
afterEach(() => other.close());

/** The app on screen, and another device on its account. */
async function openTwo(tab, { plan = WORK, locale = {} } = {}) {
  const world = worldWith([plan]);
  world.server.put(EMAIL, 'drinkLog', TEA);
  world.server.put(EMAIL, 'weighIn', ENTRY);
  other = await mealPhone(world, { locale });
  const { device } = await openApp({ world, locale });
  await tap(tab);
  const sync = async () => {
    await device.advance(1000);
    await other.foreground();
    await device.foreground();
  };
  return {
    /** Runs a command or an editor's save on the other device, and lets it arrive. */
    elsewhere: action =>
      meanwhile(async () => {
        await sync();
        await other.run(action);
        await sync();
      }),
    stored: type => world.server.records(EMAIL, type),
    settings: () => device.select(selectSettings),
    routine: () => device.select(selectRoutine),
  };
}

const expectSaid = text => expect(screen.getByText(text)).toBeOnTheScreen();
const expectClosed = () =>
  expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();

describe('a drink', () => {
  test('keeps the kind and time set elsewhere, and its typed unit', async () => {
    const { elsewhere, stored } = await openTwo('Water');
    await tap(/^Edit Tea/);
    await typeInto(/^Amount/, '30');
    await elsewhere(editDrink(TEA, { iconId: 'milk', time: '05:00' }));
    await elsewhere(editSettings(() => ({ volumeUnit: 'oz' })));
    await tap('Save');
    expect(stored('drinkLog')).toMatchObject([
      { iconId: 'milk', volumeMl: 30, at: '2026-03-02T05:00:00.000Z' },
    ]);
  });

  test('stays deleted, and a change to it is refused in words', async () => {
    const { elsewhere, stored } = await openTwo('Water');
    await tap(/^Edit Tea/);
    await elsewhere(deleteDrink(TEA));
    await typeInto(/^Amount/, '300');
    await tap('Save');
    expectSaid(/deleted on another device/);
    expect(screen.getByLabelText(/^Amount/)).toHaveDisplayValue('300');
    await typeInto(/^Amount/, '250');
    await tap('Save');
    expectClosed();
    expect(stored('drinkLog')[0]).toHaveProperty('deletedAt');
  });
});

describe('a size', () => {
  async function openCup() {
    const app = await openTwo('Water');
    await tapDrink('Tea');
    await tap('Edit sizes');
    await tap(/^Edit Cup/);
    await typeInto('Name', 'Glass');
    return app;
  }

  test('keeps the volume set elsewhere', async () => {
    const { elsewhere } = await openCup();
    await elsewhere(saveSize('tea', { label: 'Cup', volumeMl: 200 }, CUP));
    await tap('Save');
    expect(
      screen.getByRole('button', { name: 'Edit Glass, 200 ml' }),
    ).toBeVisible();
  });

  test('stays deleted, and the form says so', async () => {
    const { elsewhere, stored } = await openCup();
    await elsewhere(deleteSize('tea', CUP.id));
    await tap('Save');
    expectSaid(/deleted on another device/);
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Glass');
    expect(stored('drinkIcon')[0].sizes[0]).toHaveProperty('deletedAt');
  });
});

test.each([
  ['untouched', '2000', 3000],
  ['changed', '2500', 2500],
])(
  'a water goal that is %s, after one was set elsewhere',
  async (_, typed, goalMl) => {
    const { elsewhere, settings } = await openTwo('Water');
    await tap('Change the goal');
    await elsewhere(setWaterGoal(3000));
    await typeInto(/^Goal/, typed);
    await tap('Save');
    expect(settings().waterGoalMl).toBe(goalMl);
  },
);

describe('a weight goal', () => {
  test('that is accepted as it was filled in is saved', async () => {
    const { settings } = await openTwo('Weigh-ins');
    await tap('Set a goal weight');
    await tap('Save');
    expect(settings().goalWeightKg).toBe(82);
  });

  test.each([
    ['set', null, 75],
    ['changed', 78, 75],
    ['removed', 78, null],
  ])('stays as it was %s elsewhere', async (_, before, after) => {
    const { elsewhere, settings } = await openTwo('Weigh-ins');
    await elsewhere(setGoalWeight(before));
    await tap(before ? 'Edit goal' : 'Set a goal weight');
    await elsewhere(setGoalWeight(after));
    await tap('Save');
    expectClosed();
    expect(settings().goalWeightKg).toBe(after);
  });

  test('typed in pounds is saved as pounds', async () => {
    const { elsewhere, settings } = await openTwo('Weigh-ins', {
      locale: { weightUnit: 'lb' },
    });
    await tap('Set a goal weight');
    await typeInto('Goal weight (lb)', '180');
    await elsewhere(editSettings(() => ({ weightUnit: 'kg' })));
    await tap('Save');
    expect(settings().goalWeightKg).toBeCloseTo(81.65);
  });
});

describe('a weigh-in', () => {
  async function openEntry() {
    const app = await openTwo('Weigh-ins');
    await tap(/1 Mar, 82.0 kg/);
    await typeInto('Note', 'Hotel');
    return app;
  }

  test('keeps the weight set elsewhere', async () => {
    const { elsewhere, stored } = await openEntry();
    await elsewhere(
      saveWeighIn({ date: ENTRY.date, weightKg: 81, note: '' }, ENTRY),
    );
    await tap('Save');
    expect(stored('weighIn')).toMatchObject([{ weightKg: 81, note: 'Hotel' }]);
  });

  test('stays deleted, and the form says so', async () => {
    const { elsewhere, stored } = await openEntry();
    await elsewhere(deleteWeighIn(ENTRY.date));
    await tap('Save');
    expectSaid(/deleted on another device/);
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Hotel');
    expect(stored('weighIn')[0]).toHaveProperty('deletedAt');
  });
});

describe("a meal's time", () => {
  test('stays as it was moved elsewhere', async () => {
    const { elsewhere } = await openTwo('Today');
    await tap(/^Lunch, 12:00/);
    await elsewhere(editMeal(other.address('Lunch'), { time: '13:00' }));
    await tap('Save');
    expect(mealRows()[0]).toBe('Lunch, 13:00, upcoming');
  });

  test('is refused in words once the meal is gone', async () => {
    const { elsewhere } = await openTwo('Today');
    await tap(/^Lunch, 12:00/);
    await pick('Time', '13:00');
    await elsewhere(deleteSchedule('work'));
    await tap('Save');
    expectSaid('That meal is no longer planned.');
  });
});

describe("a day's start", () => {
  async function openStart() {
    const plan = mealRecords('Work', { First: 0 });
    const app = await openTwo('Today', { plan });
    await tap('Start my day');
    await tap(/^Started at 07:00/);
    return app;
  }

  test('stays as it was corrected elsewhere', async () => {
    const { elsewhere } = await openStart();
    await elsewhere(correctStart('2026-03-02', '06:30'));
    await tap('Save');
    expect(mealRows()).toEqual(['First, 06:30, upcoming']);
  });

  test('is refused in words once the schedule is gone', async () => {
    const { elsewhere } = await openStart();
    await pick('Time', '06:00');
    await elsewhere(deleteSchedule('work'));
    await tap('Save');
    expectSaid('No hour-based schedule applies today.');
  });
});

describe('the schedule editor', () => {
  async function openWork() {
    const app = await openTwo('Schedules');
    await tap(/^Work, Weekly/);
    return app;
  }
  const edit = change => () => other.openEditor('work')(change);
  const noLunch = edit(({ meals }) => ({ meals: meals.slice(1) }));
  const labelsOf = ({ templates }) => templates.map(({ label }) => label);

  test('keeps the type and name set elsewhere, and says so', async () => {
    const { elsewhere, routine } = await openWork();
    await tapMeal(2);
    await typeInto('Meal 2 label', 'Supper');
    await elsewhere(edit(() => ({ type: 'hourly', name: 'Shifts' })));
    expectSaid(/Another device made this schedule hour-based/);
    await tap('Save');
    expect(routine()).toMatchObject({
      schedules: [{ type: 'hourly', name: 'Shifts' }],
      templates: [{ offsetMin: 0 }, { label: 'Supper', offsetMin: 180 }],
    });
  });

  test.each([
    ['an untouched meal stays removed', 2, noLunch, ['Soup']],
    ['a renamed meal returns', 1, noLunch, ['Soup', 'Dinner']],
    [
      'a changed schedule returns whole',
      1,
      deleteSchedule('work'),
      ['Soup', 'Dinner'],
    ],
  ])('%s', async (_, row, action, labels) => {
    const { elsewhere, routine } = await openWork();
    await tapMeal(row);
    await typeInto(`Meal ${row} label`, 'Soup');
    await elsewhere(action);
    await tap('Save');
    expect(labelsOf(routine())).toEqual(labels);
  });

  test('an untouched schedule stays deleted', async () => {
    const { elsewhere } = await openWork();
    await elsewhere(deleteSchedule('work'));
    expectSaid(/deleted on another device/);
    await tap('Save');
    expectSaid('No schedules yet');
  });
});
