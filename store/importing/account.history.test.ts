import { DEFAULT_PREFERENCES } from '../../core/models/settings';
import { exportOf, importInto, planOf } from '../../tests/support/accountFiles';
import { createWorld, EMAIL } from '../../tests/support/localDevice';
import { mealPhone, worldWith } from '../../tests/support/mealDevice';
import { EVERY_DAY, mealRecords } from '../../tests/support/mealRecords';
import { loadMealDays } from '../meals/loading';
import { deleteSchedule } from '../meals/scheduleCommands';
import { editSettings } from '../settings/commands';
import { selectSettings } from '../settings/selectors';

const activeFrom = '2026-02-01T00:00:00.000Z';
const daily = meals =>
  mealRecords('Daily', meals, { weekdays: EVERY_DAY, activeFrom });
const fileWith = records => ({ exportedAt: '2026-03-02T07:00:00Z', records });
const fileOf = plans =>
  fileWith({
    schedule: plans.map(({ schedule }) => schedule),
    mealTemplate: plans.flatMap(({ templates }) => templates),
  });

let device;
afterEach(() => device.close());

const mealsIn = async (from, to) =>
  (await device.run(loadMealDays(from, to))).map(({ meals }) =>
    meals.map(({ label }) => label).join(),
  );

test('a schedule that the file replaces keeps its earlier days, also after Undo', async () => {
  device = await mealPhone(worldWith([daily({ Lunch: '12:00' })]));
  const file = fileOf([daily({ Supper: '20:00' })]);
  const { undo } = await importInto(device, file, { different: true });
  expect(await mealsIn('2026-03-01', '2026-03-02')).toEqual([
    'Lunch',
    'Supper',
  ]);
  expect((await undo()).changedMeanwhile).toBe(0);
  expect(await mealsIn('2026-03-01', '2026-03-02')).toEqual(['Lunch', 'Lunch']);
});

test('a schedule that is brought back gives no meals to the days without it', async () => {
  device = await mealPhone(worldWith([daily({ Lunch: '12:00' })]));
  const file = await exportOf(device);
  await device.run(deleteSchedule('daily'));
  device.services.clock.set(Date.parse('2026-03-04T07:00Z'));
  await device.foreground();
  await importInto(device, file, { deleted: true });
  expect(await mealsIn('2026-03-01', '2026-03-04')).toEqual([
    'Lunch',
    '',
    '',
    'Lunch',
  ]);
});

test('a schedule that the free limit switches off brings its earlier days', async () => {
  device = await mealPhone(createWorld());
  const plans = ['A', 'B', 'C'].map((name, at) =>
    mealRecords(name, { [name]: '12:00' }, { weekdays: [at + 2], activeFrom }),
  );
  await importInto(device, fileOf(plans));
  expect(await mealsIn('2026-02-24', '2026-02-26')).toEqual(['A', 'B', 'C']);
  expect(await mealsIn('2026-03-03', '2026-03-05')).toEqual(['', 'B', 'C']);
});

describe('settings that belong together', () => {
  const settingsOf = (fields, updatedAt = '2026-02-01T00:00:00.000Z') => ({
    id: 'me',
    updatedAt,
    ...DEFAULT_PREFERENCES,
    ...fields,
  });
  const shown = () => device.select(selectSettings);

  test.each([
    [
      { weightUnit: 'lb', inStones: true },
      { weightUnit: 'lb' },
      { inStones: false },
    ],
    [{ weightUnit: 'kg' }, { weightUnit: 'lb', inStones: true }, {}],
    [
      { goalWeightKg: 80, goalStartKg: 90 },
      { goalWeightKg: 70, goalStartKg: 75, goalSetOn: '2026-01-05' },
      {},
    ],
    [
      { goalWeightKg: 70, goalStartKg: 75, goalSetOn: '2026-01-05' },
      { goalWeightKg: 80, goalStartKg: 90 },
      { goalSetOn: null },
    ],
  ])('%j stays whole or gives way whole to %j', async (own, theirs, reset) => {
    const world = createWorld();
    world.server.put(
      EMAIL,
      'settings',
      settingsOf(own, '2026-03-01T00:00:00.000Z'),
    );
    device = await mealPhone(world);
    const file = fileWith({ settings: [settingsOf(theirs)] });
    expect((await planOf(device, file)).changes.total).toBe(0);
    const { undo } = await importInto(device, file, { different: true });
    expect(shown()).toMatchObject({ ...theirs, ...reset });
    await undo();
    expect(shown()).toMatchObject(own);
  });

  test('stones that had lapsed do not come back', async () => {
    device = await mealPhone(createWorld());
    await device.run(
      editSettings(() => ({ weightUnit: 'lb', inStones: true })),
    );
    await device.pass(1);
    await device.run(editSettings(() => ({ weightUnit: 'lb' })));
    const file = await exportOf(device);
    device.close();
    device = await mealPhone(createWorld({ at: '2026-03-02T09:00:00Z' }));
    await importInto(device, file);
    expect(shown()).toMatchObject({ weightUnit: 'lb', inStones: false });
  });
});
