import { screen } from '@testing-library/react-native';
import {
  deleteDrink,
  editDrink,
  saveSize,
  setWaterGoal,
} from '../../store/water/commands';
import { setGoalWeight } from '../../store/weighIns/commands';
import { drinkOn } from '../support/drinks';
import { createDevice, createWorld, EMAIL } from '../support/localDevice';
import { meanwhile, openApp, tap, typeInto } from '../support/openApp';
import { tapDrink } from '../support/openWater';
import { weighIn } from '../support/weighInLog';

const TEA = drinkOn('2026-03-02', 250, 'tea');

let world;
let device;
let other;

const stored = type => world.server.records(EMAIL, type);

/** The other device does this, and the open one hears of it. */
async function elsewhere(command) {
  await meanwhile(() => other.run(command));
  await meanwhile(device.foreground);
}

beforeEach(async () => {
  world = createWorld();
  world.server.put(EMAIL, 'drinkLog', TEA);
  world.server.put(EMAIL, 'weighIn', weighIn('2026-03-01', 82));
  ({ device } = await openApp({ world }));
  other = await createDevice(world).signIn();
});

afterEach(() => other.close());

test("a drink's form keeps the kind that was set elsewhere", async () => {
  await tap('Water');
  await tap('Edit Tea, 250 ml, 06:00');
  await typeInto('Amount (ml)', '300');
  await elsewhere(editDrink(TEA, { iconId: 'cocoa' }));
  await tap('Save');
  expect(stored('drinkLog')).toMatchObject([
    { iconId: 'cocoa', volumeMl: 300 },
  ]);
});

test("a drink's form brings back no drink that was deleted elsewhere", async () => {
  await tap('Water');
  await tap('Edit Tea, 250 ml, 06:00');
  await typeInto('Amount (ml)', '300');
  await elsewhere(deleteDrink(TEA));
  await tap('Save');
  expect(screen.getByText(/deleted on another device/)).toBeVisible();
  expect(stored('drinkLog')[0]).toHaveProperty('deletedAt');
});

test("a size's form keeps the volume that was set elsewhere", async () => {
  const cup = { id: 'tea-0', label: 'Cup', volumeMl: 250 };
  await tap('Water');
  await tapDrink('Tea', 'longPress');
  await tap(/^Edit Cup/);
  await typeInto('Name', 'Bowl');
  await elsewhere(saveSize('tea', { label: 'Cup', volumeMl: 275 }, cup));
  await tap('Save');
  expect(stored('drinkIcon')[0].sizes).toContainEqual(
    expect.objectContaining({ label: 'Bowl', volumeMl: 275 }),
  );
});

test('an untouched water goal leaves the one that was set elsewhere', async () => {
  await tap('Water');
  await tap('Change the goal');
  await elsewhere(setWaterGoal(3100));
  await tap('Save');
  expect(stored('settings')).toMatchObject([{ waterGoalMl: 3100 }]);
});

test.each([
  ['set', null, 'Set a goal weight', 70],
  ['changed', 75, 'Edit goal', 70],
  ['removed', 75, 'Edit goal', null],
])(
  'an untouched goal weight leaves one that was %s elsewhere',
  async (_, before, button, goalWeightKg) => {
    await elsewhere(setGoalWeight(before));
    await tap('Weigh-ins');
    await tap(button);
    await elsewhere(setGoalWeight(goalWeightKg));
    await tap('Save');
    expect(stored('settings')).toMatchObject([{ goalWeightKg }]);
  },
);
