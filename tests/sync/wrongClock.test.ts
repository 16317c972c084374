import createLocalClock from '../../clients/clock/localClock';
import { DAY_MS } from '../../core/data/time/calendar';
import { selectClockError, vouchForClock } from '../../store/device/wrongClock';
import { addExtraMeal, markMeal, startDay } from '../../store/meals/commands';
import { editSettings } from '../../store/settings/commands';
import { logDrink, setWaterGoal } from '../../store/water/commands';
import { createWorld, EMAIL } from '../support/localDevice';
import { mealPhoneOf, putPlans } from '../support/mealDevice';
import { EVERY_DAY, mealRecords } from '../support/mealRecords';
import { newPhone, weigh } from './phones';

const THREE_YEARS_MS = 1096 * DAY_MS;
const WRONG = 'clockLooksWrong';
const OUT = [
  ['ahead', THREE_YEARS_MS],
  ['behind', -THREE_YEARS_MS],
];

let world;
let clock;
let phone;

const logTea = async () => {
  const [{ after }] = await phone.run(
    logDrink({ iconId: 'tea', volumeMl: 250 }),
  );
  return after.record;
};
const datesOnServer = () =>
  world.server.records(EMAIL, 'drinkLog').map(({ date }) => date);
const setClockOut = ms => clock.set(world.clock.now() + ms);
const notice = () => phone.select(selectClockError);

beforeEach(async () => {
  world = createWorld();
  clock = createLocalClock(world.clock.now());
  phone = await newPhone(world, { clock }).signIn();
});

describe.each(OUT)('a clock three years %s', (way, ms) => {
  test('is told before a drink is saved, also after a launch offline, and not once it is corrected', async () => {
    setClockOut(ms);
    await phone.foreground();
    expect(notice()).toBe(way);
    await expect(logTea()).rejects.toThrow(WRONG);
    phone.goOffline();
    await phone.relaunch();
    await expect(logTea()).rejects.toThrow(WRONG);

    setClockOut(0);
    await phone.foreground();
    expect(notice()).toBeUndefined();
    await logTea();
    await phone.goOnline();
    expect(datesOnServer()).toEqual(['2026-03-02']);
  });

  test('is told at the very next save when it was set offline', async () => {
    phone.goOffline();
    setClockOut(ms);
    await expect(logTea()).rejects.toThrow(WRONG);
    expect(notice()).toBe(way);
    await phone.advance(120_000);
    await expect(logTea()).rejects.toThrow(WRONG);
    setClockOut(0);
    expect(await logTea()).toMatchObject({ date: '2026-03-02' });
  });

  test('that was vouched for offline is questioned again once the server disagrees', async () => {
    phone.goOffline();
    setClockOut(ms);
    await phone.foreground();
    await phone.run(vouchForClock());
    expect(notice()).toBeUndefined();
    await phone.goOnline();
    expect(notice()).toBe(way);
  });
});

test.each(OUT)(
  "with the server's clock three years %s, one answer lets the person go on for good",
  async (_, ms) => {
    phone.close();
    const at = new Date(clock.now() + ms).toISOString();
    phone = await newPhone(createWorld({ at }), { clock }).signIn();
    await expect(logTea()).rejects.toThrow(WRONG);
    await phone.run(vouchForClock());
    await phone.relaunch();
    expect(await logTea()).toMatchObject({ date: '2026-03-02' });
    expect(notice()).toBeUndefined();
  },
);

test('a wrong clock stops a weigh-in and a water goal, but no deletion or other setting', async () => {
  await phone.run(weigh(80));
  setClockOut(-THREE_YEARS_MS);
  await phone.foreground();
  await expect(phone.run(weigh(81, '2023-03-02'))).rejects.toThrow(WRONG);
  await expect(phone.run(setWaterGoal(3000))).rejects.toThrow(WRONG);
  await phone.run(weigh(null));
  await phone.run(editSettings(() => ({ goalWeightKg: 75 })));
  expect(world.server.records(EMAIL, 'settings')).toMatchObject([
    { goalWeightKg: 75 },
  ]);
});

test.each([
  [
    'an extra',
    '12:00',
    () => addExtraMeal({ label: 'Snack', time: '09:00', reminders: [] }),
  ],
  ['a start', 240, () => startDay()],
  [
    'a mark',
    '12:00',
    () => markMeal(mealPhoneOf(phone).address('Lunch'), 'eaten'),
  ],
])('a wrong clock stops %s', async (_, when, command) => {
  putPlans(world, [
    mealRecords('Daily', { Lunch: when }, { weekdays: EVERY_DAY }),
  ]);
  setClockOut(THREE_YEARS_MS);
  await phone.foreground();
  await expect(phone.run(command())).rejects.toThrow(WRONG);
  expect(world.server.records(EMAIL, 'dayPlan')).toEqual([]);
});

test.each([DAY_MS, -DAY_MS])(
  'a clock that is out by %d ms still logs',
  async ms => {
    setClockOut(-ms);
    await phone.foreground();
    phone.goOffline();
    setClockOut(ms);
    await expect(logTea()).resolves.toHaveProperty('id');
  },
);

test('a right clock logs after two months asleep, a flight, and three years offline', async () => {
  phone.goOffline();
  setClockOut(60 * DAY_MS);
  clock.setZone('Pacific/Pago_Pago');
  await phone.foreground();
  expect(await logTea()).toMatchObject({ date: '2026-04-30' });
  setClockOut(THREE_YEARS_MS);
  await phone.relaunch();
  expect(await logTea()).toMatchObject({ date: '2029-03-01' });
});
