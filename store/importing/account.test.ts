import { readFileSync } from 'node:fs';
import {
  exportOf,
  figuresOf,
  importInto,
  planOf,
  uploaded,
} from '../../tests/support/accountFiles';
import {
  createDevice,
  createWorld,
  EMAIL,
} from '../../tests/support/localDevice';
import { mealPhone, putPlans } from '../../tests/support/mealDevice';
import { mealRecords } from '../../tests/support/mealRecords';
import { selectUser } from '../account/selectors';
import { markMeal } from '../meals/commands';
import { deleteSchedule } from '../meals/scheduleCommands';
import { selectWholeSchedules } from '../meals/selectors';
import { editRecords } from '../records/commands';
import { selectRecord } from '../records/selectors';
import { editSettings } from '../settings/commands';
import {
  deleteDrink,
  deleteSize,
  saveSize,
  setWaterGoal,
} from '../water/commands';
import { deleteWeighIn } from '../weighIns/commands';
import { importAccount, previewAccount } from './account';

/** Written by 1.0.0's own export, at 07:01 on 2 March 2026. */
const oldFile = () =>
  JSON.parse(readFileSync('tests/fixtures/export-v1.json', 'utf8'));
const DATES = ['2026-02-28', '2026-03-01', '2026-03-02', '2026-03-03'];
const ALL_NEW = {
  settings: { fresh: 1 },
  weighIn: { fresh: 2 },
  drinkIcon: { fresh: 1 },
  drinkLog: { fresh: 2 },
  schedule: { fresh: 1 },
  dayPlan: { fresh: 1 },
};
const EVERYTHING = { different: true, deleted: true };

let world;
let device;

beforeEach(async () => {
  world = createWorld({ at: '2026-03-02T09:00:00Z' });
  world.server.put(EMAIL, 'settings', {
    id: 'me',
    updatedAt: '1970-01-01T00:00:00.001Z',
    weightUnit: 'kg',
    volumeUnit: 'ml',
    waterEnabled: true,
    waterGoalMl: 2000,
    timezone: 'UTC',
  });
  device = await mealPhone(world);
});
afterEach(() => device.close());

const figures = () => figuresOf(device, DATES);
const weigh = (phone, id, weightKg) =>
  phone.run(
    editRecords([
      {
        type: 'weighIn',
        id,
        change: (now, createdAt) =>
          now ? { weightKg } : { weightKg, note: '', createdAt },
      },
    ]),
  );
const weights = () =>
  Object.fromEntries(
    world.server
      .records(EMAIL, 'weighIn')
      .filter(({ deletedAt }) => !deletedAt)
      .map(({ id, weightKg }) => [id, weightKg]),
  );
const schedules = () =>
  device
    .select(selectWholeSchedules)
    .map(
      ({ schedule, templates }) =>
        `${schedule.name} ${schedule.enabled ? 'on' : 'off'}: ${templates.map(({ label }) => label)}`,
    )
    .sort();
const fileWith = plans => ({
  exportedAt: '2026-03-02T07:00:00Z',
  records: {
    schedule: plans.map(({ schedule }) => schedule),
    mealTemplate: plans.flatMap(({ templates }) => templates),
  },
});

test('a file from 1.0.0 fills a new account, without its email, premium or feedback', async () => {
  const file = oldFile();
  file.user.email = 'other@example.com';
  expect((await importInto(device, file)).counts).toEqual(ALL_NEW);
  await uploaded(device);

  const { settings, goal, sizes, days } = await figures();
  expect(settings).toMatchObject({ weightUnit: 'lb', reminderSound: 'chime' });
  expect(goal.goalKg).toBe(78);
  expect(weights()).toEqual({ '2026-03-01': 82.4, '2026-03-02': 82.1 });
  expect(sizes.flat().map(({ id }) => id)).not.toContain('tea-0');
  expect(sizes.flat()).toContainEqual(
    expect.objectContaining({ label: 'Pot' }),
  );
  expect(days.map(({ water }) => [water.totalMl, water.goalMl])).toEqual([
    [0, 2000],
    [1600, 2000],
    [300, 1500],
    [0, 1500],
  ]);
  expect(device.rows()).toEqual([
    'Breakfast 08:00 eaten',
    'Apple 10:00 upcoming',
    'Lunch 12:30 upcoming',
  ]);
  expect(device.select(selectUser)).toMatchObject({
    email: EMAIL,
    isPremium: false,
  });
  expect((await exportOf(device)).feedback).toEqual([]);
  expect((await planOf(device, file, EVERYTHING)).changes.total).toBe(0);
});

test('an account that never saved a setting brings the units that it went by', async () => {
  const file = oldFile();
  file.records.settings = [];
  await importInto(device, file);
  expect((await figures()).settings.weightUnit).toBe('lb');
  expect((await planOf(device, file, EVERYTHING)).changes.total).toBe(0);
});

describe.each(['sent', 'unsent'])('Undo of an import that is %s', state => {
  const begin = () => state === 'unsent' && device.goOffline();

  test('leaves the account as it was, and the file comes in again', async () => {
    const before = await figures();
    begin();
    const { undo } = await importInto(device, oldFile());
    const imported = await figures();
    expect(await undo()).toMatchObject({
      changedMeanwhile: 0,
      failure: undefined,
    });
    await device.goOnline();
    await uploaded(device);
    expect(await figures()).toEqual(before);

    expect((await importInto(device, oldFile())).counts).toEqual(ALL_NEW);
    expect(await figures()).toEqual(imported);
  });

  test('puts back what the file replaced or added to', async () => {
    await weigh(device, '2026-03-01', 90);
    await device.run(saveSize('tea', { label: 'Thermos', volumeMl: 750 }));
    await device.run(
      editSettings(() => ({ waterGoalMl: 3000, reminderSound: 'silent' })),
    );
    const before = await figures();
    begin();
    const { undo } = await importInto(device, oldFile(), EVERYTHING);
    expect((await figures()).settings.reminderSound).toBe('chime');
    await undo();
    await device.goOnline();
    await uploaded(device);
    expect(await figures()).toEqual(before);
  });
});

test('Undo leaves what was edited since', async () => {
  const file = oldFile();
  // Beside a schedule without a start, the first mark would change the settings too.
  file.records.schedule[0].activeFrom = '2026-03-01T00:00:00.000Z';
  const { undo } = await importInto(device, file);
  await device.pass(1);
  await weigh(device, '2026-03-01', 90);
  await device.run(markMeal(device.address('Lunch'), 'eaten'));
  expect((await undo()).changedMeanwhile).toBe(2);
  expect(weights()).toEqual({ '2026-03-01': 90 });
  expect(device.rows()).toContain('Lunch 12:30 eaten');
});

describe('into the account that wrote it', () => {
  let file;
  let exported;

  beforeEach(async () => {
    await importInto(device, oldFile());
    file = await exportOf(device);
    exported = await figures();
    await device.pass(1);
    await weigh(device, '2026-03-01', 90);
    await device.run(setWaterGoal(2500));
    await device.run(deleteWeighIn('2026-03-02'));
    await device.run(deleteDrink(file.records.drinkLog[0]));
    await device.run(deleteSize('tea', file.records.drinkIcon[0].sizes[0].id));
    await device.run(deleteSchedule('every-day'));
  });

  test('nothing changes unasked', async () => {
    const { counts, changes } = await planOf(device, file);
    expect(counts).toEqual({
      settings: { different: 1 },
      weighIn: { different: 1, deleted: 1 },
      drinkIcon: { deleted: 1 },
      drinkLog: { identical: 1, deleted: 1 },
      schedule: { deleted: 1 },
      dayPlan: { identical: 1 },
    });
    expect(changes.total).toBe(0);
  });

  test('what was deleted comes back without touching edits', async () => {
    await importInto(device, file, { deleted: true });
    expect(weights()).toEqual({ '2026-03-01': 90, '2026-03-02': 82.1 });
    expect(schedules()).toEqual(['Every day on: Breakfast,Lunch']);
    expect((await figures()).sizes).toEqual(exported.sizes);
  });

  test('the file wins without bringing back what was deleted', async () => {
    await importInto(device, file, { different: true });
    expect(weights()).toEqual({ '2026-03-01': 82.4 });
    expect(schedules()).toEqual([]);
  });

  test('both together return to the export', async () => {
    await importInto(device, file, EVERYTHING);
    await uploaded(device);
    expect(await figures()).toEqual(exported);
    expect((await planOf(device, file, EVERYTHING)).changes.total).toBe(0);
  });
});

test('an edit made after the preview is kept', async () => {
  const { changes } = await planOf(device, oldFile(), EVERYTHING);
  await weigh(device, '2026-03-01', 90);
  const receipt = await device.run(importAccount(changes, () => undefined));
  expect(receipt.changedMeanwhile).toBe(1);
  expect(weights()['2026-03-01']).toBe(90);
});

test('an old record beats no later edit that this device had not heard of', async () => {
  const other = await createDevice(world).signIn();
  device.goOffline();
  await weigh(other, '2026-03-01', 90);
  await device.pass(1);
  await importInto(device, oldFile());
  await device.goOnline();
  other.close();
  expect(weights()).toEqual({ '2026-03-01': 90, '2026-03-02': 82.1 });
});

test('a later field is kept, and does not come in twice from a server that drops it', async () => {
  const file = oldFile();
  file.records.weighIn[0].fatPercent = 21;
  file.records.dayPlan[0].meals[0].mood = 'good';
  file.records.walk = [{ id: 'a' }, { id: 'b' }];
  await figures();
  device.goOffline();
  const { preview } = await importInto(device, file);
  const stored = (type, id) =>
    device.select(state => selectRecord(state, { type, id }));
  expect(preview.ofLaterTypes).toBe(2);
  expect(stored('weighIn', '2026-03-01').fatPercent).toBe(21);
  expect(stored('dayPlan', '2026-03-02').meals[0].mood).toBe('good');
  await device.goOnline();
  expect((await planOf(device, file, EVERYTHING)).changes.total).toBe(0);
});

describe('schedules', () => {
  const weekly = (name, day, meals = { Lunch: '12:00' }) =>
    mealRecords(name, meals, { weekdays: [day] });
  const own = async plans => {
    putPlans(world, plans);
    await device.foreground();
  };

  test('arrive switched off where they overlap or pass the free limit', async () => {
    await own([weekly('Mine', 1)]);
    const file = fileWith([weekly('A', 3), weekly('B', 2), weekly('C', 1)]);
    const { changes } = await importInto(device, file);
    expect(changes.schedules.switchedOff).toEqual([
      { name: 'C', reason: 'overlap' },
      { name: 'A', reason: 'freeLimit' },
    ]);
    expect(schedules()).toEqual([
      'A off: Lunch',
      'B on: Lunch',
      'C off: Lunch',
      'Mine on: Lunch',
    ]);
    expect((await planOf(device, file)).counts).toEqual({
      schedule: { identical: 3 },
    });
  });

  test('all stay on with premium', async () => {
    world.server.setPremium(EMAIL);
    await device.foreground();
    await importInto(
      device,
      fileWith([weekly('A', 1), weekly('B', 2), weekly('C', 3)]),
    );
    expect(schedules()).toEqual(['A on: Lunch', 'B on: Lunch', 'C on: Lunch']);
  });

  test('are never a mixture of both versions', async () => {
    await own([weekly('A', 1, { Lunch: '12:00', Tea: '16:00' })]);
    const file = fileWith([
      weekly('A', 1, { Lunch: '12:00', Supper: '20:00' }),
    ]);
    await importInto(device, file);
    expect(schedules()).toEqual(['A on: Lunch,Tea']);
    const { undo } = await importInto(device, file, { different: true });
    expect(schedules()).toEqual(['A on: Lunch,Supper']);
    await undo();
    expect(schedules()).toEqual(['A on: Lunch,Tea']);
  });
});

test('an invalid record is named and left out, and so is the schedule of an invalid meal', async () => {
  const file = oldFile();
  file.records.weighIn[0].weightKg = 4000;
  file.records.drinkLog.push(null, file.records.drinkLog[0], {
    ...file.records.drinkLog[0],
    id: 'ahead',
    date: '2027-01-01',
  });
  file.records.mealTemplate[1].time = 'noon';
  const { preview } = await importInto(device, file);
  expect(
    preview.invalid.map(({ type, place, fault }) => [type, place, fault.key]),
  ).toEqual([
    ['weighIn', 1, 'outOfRange'],
    ['drinkLog', 3, 'invalidInput'],
    ['drinkLog', 4, 'idRepeated'],
    ['drinkLog', 5, 'dayNotCome'],
    ['mealTemplate', 2, 'notClockTime'],
  ]);
  expect(weights()).toEqual({ '2026-03-02': 82.1 });
  expect(schedules()).toEqual([]);
});

test.each([
  [{ format: 2, records: 'otherwise' }, 'laterFormat', 'format'],
  [{ records: { weighIn: 7 } }, 'damaged', 'records.weighIn'],
  [{ exportedAt: 'once' }, 'damaged', 'exportedAt'],
])('a file with %j is refused', async (fields, refusal, field) => {
  expect(await device.run(previewAccount({ ...oldFile(), ...fields }))).toEqual(
    { refusal, field },
  );
});

test('Undo takes back the settings of an account that had none', async () => {
  device.close();
  world = createWorld({ at: '2026-03-02T09:00:00Z' });
  device = await mealPhone(world);
  const { undo } = await importInto(device, oldFile());
  await uploaded(device);
  await device.pass(1);
  expect((await undo()).changedMeanwhile).toBe(0);
  expect((await figures()).settings.reminderSound).toBe('default');
});
