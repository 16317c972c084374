import createFormats from '../../utils/formats';
import {
  createDevice,
  createWorld,
  EMAIL,
  LOCALE,
} from '../../tests/support/localDevice';
import { dailyLog, weighIn } from '../../tests/support/weighInLog';
import { undoEdits } from '../records/commands';
import { loadWeighIns } from '../records/loading';
import { selectLogLines, selectReadings } from './selectors';
import { saveWeighIn } from './commands';

const TODAY = '2026-03-02';
const reading = (date, weightKg, note = '') => ({ date, weightKg, note });
const weights = device => device.select(selectReadings).map(at => at.weightKg);

async function deviceWith(log, world = createWorld()) {
  log.forEach(record => world.server.put(EMAIL, 'weighIn', record));
  const device = await createDevice(world).signIn();
  await device.run(loadWeighIns());
  return device;
}

test('the log loads by itself, a moment after launch', async () => {
  const device = await deviceWith(dailyLog(100, TODAY));
  await device.relaunch();
  expect(weights(device)).toEqual([]);
  await device.advance(1000);
  expect(weights(device)).toHaveLength(100);
});

test('a save derives only its own month again, and a note leaves the trend alone', async () => {
  const log = dailyLog(400, TODAY);
  const device = await deviceWith(log);
  const [lines, readings] = [selectLogLines, selectReadings].map(device.select);
  await device.run(saveWeighIn({ ...log.at(-1), note: 'New' }, log.at(-1)));
  const fresh = device.select(selectLogLines).filter(at => !lines.includes(at));
  expect(fresh.map(({ key }) => key)).toEqual(['2026-03', TODAY, '2026-03-01']);
  expect(device.select(selectReadings)).toBe(readings);
});

test('pounds read back as typed after a restart and on another device', async () => {
  const world = createWorld();
  const a = await deviceWith([], world);
  await a.run(saveWeighIn(reading('2026-03-01', 151 * 0.45359237)));
  await a.run(saveWeighIn(reading(TODAY, 152 * 0.45359237)));
  await a.relaunch();
  await a.run(loadWeighIns());
  const { weight } = createFormats({ locale: LOCALE, weightUnit: 'lb' });
  [a, await deviceWith([], world)].forEach(device =>
    expect(weights(device).map(weight)).toEqual(['151.0 lb', '152.0 lb']),
  );
});

test('editing a note keeps a weight that arrived while the form was open', async () => {
  const device = await deviceWith([weighIn(TODAY, 81)]);
  await device.run(saveWeighIn(reading(TODAY, 80, 'Run'), weighIn(TODAY, 80)));
  expect(device.select(selectReadings)).toMatchObject([
    reading(TODAY, 81, 'Run'),
  ]);
});

test('Undo leaves a date that has changed since', async () => {
  const device = await deviceWith([]);
  const steps = await device.run(saveWeighIn(reading(TODAY, 80)));
  await device.run(saveWeighIn(reading(TODAY, 81)));
  await expect(device.run(undoEdits(steps))).rejects.toThrow('changedSince');
  expect(weights(device)).toEqual([81]);
});
