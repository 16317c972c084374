import { MINUTE_MS, shiftDate } from '../../core/data/time/calendar';
import { goalProgress } from '../../core/data/weighIns/weightGoal';
import { DEFAULT_PREFERENCES } from '../../core/models/settings';
import {
  createDevice,
  createWorld,
  EMAIL,
} from '../../tests/support/localDevice';
import { dailyLog, weighIn } from '../../tests/support/weighInLog';
import { undoEdits } from '../records/commands';
import { loadWeighIns } from '../records/loading';
import { editSettings } from '../settings/commands';
import { deleteWeighIn, saveWeighIn, setGoalWeight } from './commands';
import { selectWeightGoal } from './goal';
import { selectReadings, seriesFor } from './selectors';

const TODAY = '2026-03-02';
const DIET = dailyLog(101, TODAY, ago => 80 + ago / 10);
const BEGAN = shiftDate(TODAY, -100);
let world;
let devices;

beforeEach(() => {
  world = createWorld();
  devices = [];
});
afterEach(() => devices.forEach(device => device.close()));

async function deviceWith(log = [], settings = undefined) {
  log.forEach(record => world.server.put(EMAIL, 'weighIn', record));
  if (settings)
    world.server.put(EMAIL, 'settings', {
      id: 'me',
      updatedAt: '2026-03-01T12:00:00.000Z',
      ...DEFAULT_PREFERENCES,
      ...settings,
    });
  const device = await createDevice(world).signIn();
  await device.run(loadWeighIns());
  devices.push(device);
  return device;
}

const weigh = (device, weightKg) =>
  device.run(saveWeighIn({ date: TODAY, weightKg, note: '' }));
const progressOn = device =>
  device.select(state => {
    const { points } = seriesFor(selectReadings(state));
    return goalProgress(points, selectWeightGoal(state, points));
  });
const toLose = remainingKg => ({
  aim: 'lose',
  remainingKg,
  reachedOn: undefined,
});

test.each([
  ['corrected', device => weigh(device, 85)],
  ['deleted', device => device.run(deleteWeighIn(TODAY))],
])('a goal set after a slip follows once the slip is %s', async (_, mend) => {
  const device = await deviceWith([weighIn('2026-01-02', 85)]);
  await weigh(device, 58);
  await device.run(setGoalWeight(75));
  await mend(device);
  expect(progressOn(device)).toMatchObject(toLose(10));
});

test('a goal set on an entry of 2024 starts at the next weigh-in', async () => {
  const device = await deviceWith([weighIn('2024-06-01', 76)]);
  await device.run(setGoalWeight(80));
  await weigh(device, 92);
  expect(progressOn(device)).toMatchObject(toLose(12));
});

test.each([{ goalSetOn: BEGAN }, { goalStartKg: 90 }])(
  'progress stays when a goal with %j goes from 78 to 77.5',
  async start => {
    const device = await deviceWith(DIET, { goalWeightKg: 78, ...start });
    await device.run(setGoalWeight(77.5));
    expect(progressOn(device).share).toBeCloseTo(0.8, 1);
  },
);

test('Undo brings a removed goal back with its start, and a new goal has its own', async () => {
  const device = await deviceWith(DIET, { goalWeightKg: 78, goalStartKg: 90 });
  await device.run(undoEdits(await device.run(setGoalWeight(null))));
  expect(progressOn(device).start.date).toBe(BEGAN);
  await device.run(setGoalWeight(null));
  await device.run(setGoalWeight(78));
  expect(progressOn(device).start.date).toBe(TODAY);
});

describe('a goal that 1.0.0 stored', () => {
  test.each([
    ['a slip', [weighIn('2026-03-01', 85)], 58, 75, 10],
    [
      'an old entry',
      [weighIn('2024-06-01', 76), weighIn('2026-03-01', 92)],
      76,
      80,
      12,
    ],
  ])('is mended if it began at %s', async (_, log, goalStartKg, kg, left) => {
    const device = await deviceWith(log, { goalWeightKg: kg, goalStartKg });
    expect(progressOn(device)).toMatchObject(toLose(left));
  });

  test('stays reached', async () => {
    const device = await deviceWith(DIET, {
      goalWeightKg: 82,
      goalStartKg: 90,
    });
    expect(progressOn(device)).toMatchObject({ aim: 'lose', share: 1 });
  });

  test('does not take over the day of the goal that it replaced', async () => {
    const device = await deviceWith(DIET, {
      goalWeightKg: 82,
      goalSetOn: BEGAN,
    });
    await device.run(
      editSettings(() => ({ goalWeightKg: 85, goalStartKg: 80 })),
    );
    expect(progressOn(device)).toMatchObject({ aim: 'gain', share: 0 });
  });
});

test('of two goals set apart, the later stands with its own start', async () => {
  const a = await deviceWith(DIET, { goalWeightKg: 78, goalSetOn: BEGAN });
  const b = await deviceWith();
  [a, b].forEach(device => device.goOffline());
  await a.run(setGoalWeight(95));
  world.clock.set(world.clock.now() + MINUTE_MS);
  await b.run(setGoalWeight(77.5));
  for (const device of [a, b, a]) await device.goOnline();
  expect(progressOn(a)).toEqual(progressOn(b));
  expect(progressOn(a)).toMatchObject({ aim: 'lose', start: { date: BEGAN } });
});
