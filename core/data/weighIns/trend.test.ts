import fc from 'fast-check';
import { shiftDate } from '../time/calendar';
import { trendOf } from './trend';

const log = (kgs, { from = 0, every = 1 } = {}) =>
  kgs.map((weightKg, at) => ({
    date: shiftDate('2020-01-01', from + at * every),
    weightKg,
  }));
const series = (length, kgAt) => Array.from({ length }, (_, at) => kgAt(at));
const wobble = at => 0.5 * Math.sin(at * 2.1) + 0.3 * Math.sin(at * 0.9);
const furthestFrom = (kg, kgs) =>
  Math.max(...kgs.map(one => Math.abs(one - kg)));

test('no readings, one reading and equal readings', () => {
  expect(trendOf([])).toEqual({ trendKg: [], weeklyRateKg: null });
  expect(trendOf(log([80]))).toEqual({ trendKg: [80], weeklyRateKg: null });
  expect(trendOf(log(series(14, () => 80)))).toEqual({
    trendKg: series(14, () => 80),
    weeklyRateKg: 0,
  });
});

test('a rate needs two weeks of readings', () => {
  expect(trendOf(log([80, 79.5], { every: 12 })).weeklyRateKg).toBeNull();
  expect(trendOf(log([80, 79.5], { every: 13 })).weeklyRateKg).toBeLessThan(0);
});

test.each([
  [-0.7, 1],
  [0.35, 1],
  [-0.7, 7],
  [-0.5, 30],
  [-2, 1],
])('keeps up with %d kg a week, weighed every %d days', (weekly, every) => {
  const truth = at => 140 + (weekly / 7) * at * every;
  const count = Math.ceil(180 / every);
  const { trendKg, weeklyRateKg } = trendOf(
    log(
      series(count, at => truth(at) + wobble(at)),
      { every },
    ),
  );
  // Monthly readings are too few to average the wobble out.
  const allowed = every < 30 ? 0.45 : 0.8;
  expect(Math.abs(trendKg.at(-1) - truth(count - 1))).toBeLessThan(allowed);
  expect(Math.abs(weeklyRateKg - weekly)).toBeLessThan(0.2);
});

test('stays level at a steady weight, and after a diet ends', () => {
  const { trendKg, weeklyRateKg } = trendOf(
    log(series(150, at => 80 + Math.max(0, 60 - at) * 0.1 + wobble(at))),
  );
  expect(furthestFrom(80, trendKg.slice(90))).toBeLessThan(0.2);
  expect(Math.abs(weeklyRateKg)).toBeLessThan(0.05);
});

test('starts afresh after a year away', () => {
  const diet = log(series(60, at => 90 - at * 0.1));
  const { trendKg, weeklyRateKg } = trendOf([
    ...diet,
    ...log([95], { from: 425 }),
  ]);
  expect(trendKg.at(-1)).toBe(95);
  expect(weeklyRateKg).toBeNull();
});

describe.each([28, 77, 88, 180])('a slip of %d among readings of 80', typed => {
  test.each([0, 1, 20, 38, 39])('at place %d moves nothing', place => {
    const { trendKg, weeklyRateKg } = trendOf(
      log(series(40, at => (at === place ? typed : 80 + wobble(at) / 2))),
    );
    expect(furthestFrom(80, trendKg)).toBeLessThan(0.4);
    expect(Math.abs(weeklyRateKg)).toBeLessThan(0.1);
  });
});

test('no one reading, however high, carries the trend with it', () => {
  const lastTrends = series(120, step => {
    const kgs = series(60, at => (at < 59 ? 81 - at / 20 : 78 + step / 20));
    return trendOf(log(kgs)).trendKg.at(-1);
  });
  expect(furthestFrom(78, lastTrends)).toBeLessThan(0.7);
});

test('a slip on the first day back takes the level of the days after it', () => {
  const entries = [...log([90, 90, 90]), ...log([28, 82, 82], { from: 400 })];
  expect(trendOf(entries).trendKg).toEqual([90, 90, 90, 82, 82, 82]);
});

test.each([-6, 2, 10])('follows a lasting step of %d kg', step => {
  const { trendKg } = trendOf(
    log(series(70, at => 80 + (at < 40 ? 0 : step) + wobble(at) / 2)),
  );
  expect(furthestFrom(80 + step, trendKg.slice(48))).toBeLessThan(0.6);
});

test('any log gives one finite value for each reading, near the readings', () => {
  const reading = fc.tuple(
    fc.integer({ min: 1, max: 200 }),
    fc.integer({ min: 20, max: 400 }),
  );
  fc.assert(
    fc.property(fc.array(reading, { minLength: 1, maxLength: 40 }), pairs => {
      let day = 0;
      const entries = pairs.flatMap(([gap, kg]) => {
        day += gap;
        return log([kg], { from: day });
      });
      const { trendKg, weeklyRateKg } = trendOf(entries);
      expect(trendKg).toHaveLength(entries.length);
      expect(furthestFrom(210, trendKg)).toBeLessThan(200);
      expect(weeklyRateKg).not.toBeNaN();
    }),
    { seed: 1, numRuns: 200 },
  );
});
