import { DAY_MS } from '../../core/data/time/calendar';
import { toShown, toStored } from '../../core/data/units/units';
import { drinkOn } from '../../tests/support/drinks';
import {
  createDevice,
  createWorld,
  EMAIL,
} from '../../tests/support/localDevice';
import { editSettings } from '../settings/commands';
import { selectSettings } from '../settings/selectors';
import { logDrink, setWaterGoal } from './commands';
import { loadDayTotals } from './loading';
import { selectProgressOn, selectStreaks } from './selectors';

const [YESTERDAY, TODAY] = ['2026-03-01', '2026-03-02'];
const water = volumeMl => ({ iconId: 'water', volumeMl });
const dayOf = (device, date) =>
  device.select(state => selectProgressOn(state, date));

test('four 16.9 oz bottles meet 2000 ml, also after a switch to ml', async () => {
  const device = await createDevice(createWorld()).signIn();
  await device.run(editSettings(() => ({ volumeUnit: 'oz' })));
  for (let bottle = 0; bottle < 4; bottle += 1)
    await device.run(logDrink(water(toStored(16.9, 'oz'))));
  await device.run(editSettings(() => ({ volumeUnit: 'ml' })));
  await device.run(loadDayTotals());
  expect(dayOf(device, TODAY)).toMatchObject({
    met: true,
    totalMl: 2000,
    leftMl: 0,
  });
  expect(device.select(selectStreaks).current).toBe(1);
});

test('1999 of 2000 ml is not met in ounces either, and does not look met', async () => {
  const device = await createDevice(createWorld()).signIn();
  await device.run(logDrink(water(1999)));
  await device.run(editSettings(() => ({ volumeUnit: 'oz' })));
  const { met, totalMl, goalMl } = dayOf(device, TODAY);
  expect([met, toShown(totalMl, 'oz'), toShown(goalMl, 'oz')]).toEqual([
    false,
    67.5,
    67.6,
  ]);
});

test.each([
  ['then', [setWaterGoal(1500), logDrink(water(1600), YESTERDAY)]],
  ['after', [logDrink(water(1600), YESTERDAY), setWaterGoal(1500)]],
  [
    'by a slip, then',
    [setWaterGoal(5100), setWaterGoal(1500), logDrink(water(1600), YESTERDAY)],
  ],
])(
  'a new user sets 1500 ml %s adding 1600 to yesterday, which is met',
  async (_, steps) => {
    const device = await createDevice(createWorld()).signIn();
    for (const step of steps) await device.run(step);
    expect(dayOf(device, YESTERDAY)).toMatchObject({ met: true, goalMl: 1500 });
  },
);

test('days that were drunk towards the default keep it', async () => {
  const world = createWorld();
  world.server.put(EMAIL, 'drinkLog', drinkOn(YESTERDAY, 2000));
  const device = await createDevice(world).signIn();
  await device.run(setWaterGoal(3000));
  expect(dayOf(device, YESTERDAY)).toMatchObject({ met: true, goalMl: 2000 });
});

test('a device that has been offline for days leaves them the default', async () => {
  const world = createWorld();
  const device = await createDevice(world).signIn();
  device.goOffline();
  world.server.put(EMAIL, 'drinkLog', drinkOn(TODAY, 2000));
  world.clock.set(world.clock.now() + DAY_MS);
  await device.foreground();
  await device.run(setWaterGoal(3000));
  await device.goOnline();
  expect(dayOf(device, TODAY)).toMatchObject({ met: true, goalMl: 2000 });
  device.close();
});

test('of two devices’ first goals the later holds, on every day', async () => {
  const world = createWorld();
  const a = await createDevice(world).signIn();
  const b = await createDevice(world).signIn();
  a.goOffline();
  b.goOffline();
  await a.run(setWaterGoal(1500));
  await a.advance(1000);
  await b.run(setWaterGoal(2500));
  for (const device of [b, a, b]) await device.goOnline();
  expect(
    [a, b].flatMap(device =>
      [YESTERDAY, TODAY].map(date => dayOf(device, date).goalMl),
    ),
  ).toEqual([2500, 2500, 2500, 2500]);
});

test('a goal set in Auckland is today’s goal in Honolulu', async () => {
  const world = createWorld({
    at: '2026-03-03T09:00:00+13:00',
    zone: 'Pacific/Auckland',
  });
  world.server.put(EMAIL, 'drinkLog', drinkOn(YESTERDAY, 2000));
  const device = await createDevice(world).signIn();
  await device.run(setWaterGoal(3000));
  world.clock.setZone('Pacific/Honolulu');
  await device.foreground();
  expect(device.select(selectSettings).waterGoalMl).toBe(3000);
  expect([YESTERDAY, TODAY].map(date => dayOf(device, date).goalMl)).toEqual([
    2000, 3000,
  ]);
});
