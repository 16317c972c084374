import fc from 'fast-check';
import { DEFAULT_OPTIONS, DEFAULT_PREFERENCES } from '../../models/settings';
import { applyEdit } from '../sync/edits';
import { mergeRecords } from '../sync/merge';
import { NEVER } from '../sync/stamps';
import { shiftDate } from '../time/calendar';
import { totalOf } from './drinkLog';
import { toShown, toStored } from '../units/units';
import { goalOn, progressOn, waterGoalPatch } from './waterGoal';

const DAY = '2026-03-02';
const oz = amount => toStored(amount, 'oz');
const progress = (volumes, waterGoalMl, volumeUnit = 'ml') =>
  progressOn(
    { waterGoalMl, volumeUnit, earlierWaterGoals: [] },
    DAY,
    totalOf(volumes.map(volumeMl => ({ volumeMl }))),
  );

test.each([
  [0, { met: false, percent: 0, leftMl: 2000 }],
  [660, { met: false, percent: 33, leftMl: 1340 }],
  [1999, { met: false, percent: 99, leftMl: 1 }],
  [2000, { met: true, percent: 100, leftMl: 0 }],
  [2500, { met: true, percent: 125, leftMl: -500 }],
])('%d of 2000 ml', (totalMl, expected) => {
  expect(progress([totalMl], 2000)).toMatchObject(expected);
});

test('eight drinks of 8 oz total 64.0 oz, and meet a goal of 64 oz', () => {
  const day = progress(Array(8).fill(oz(8)), oz(64), 'oz');
  expect(toShown(day.totalMl, 'oz')).toBe(64);
  expect(day).toMatchObject({ met: true, percent: 100, leftMl: 0 });
});

test('four of 16.9 oz are 67.6 oz, and meet a goal that shows as 67.6 oz', () => {
  const day = progress(Array(4).fill(oz(16.9)), 2000, 'oz');
  expect(toShown(day.totalMl, 'oz')).toBe(67.6);
  expect(day.met).toBe(true);
});

const FRESH = {
  ...DEFAULT_PREFERENCES,
  ...DEFAULT_OPTIONS,
  id: 'me',
  updatedAt: NEVER,
};
const withWaterGoal = (record, goalMl, today) =>
  applyEdit(
    { type: 'settings', record },
    {
      type: 'settings',
      id: 'me',
      change: () => waterGoalPatch(record, goalMl, today),
    },
    Date.parse(today),
  ).after.record;

test('two changes in a day keep one earlier goal', () => {
  expect(
    withWaterGoal(withWaterGoal(FRESH, 2500, DAY), 3000, DAY),
  ).toMatchObject({
    waterGoalMl: 3000,
    earlierWaterGoals: [{ until: DAY, goalMl: 2000 }],
  });
});

test('goals set on two days by two devices each hold from their day', () => {
  const merged = mergeRecords(
    'settings',
    withWaterGoal(FRESH, 2500, DAY),
    withWaterGoal(FRESH, 3000, shiftDate(DAY, 2)),
  );
  expect(
    [-1, 0, 1, 2].map(days => goalOn(merged, shiftDate(DAY, days))),
  ).toEqual([2000, 2500, 2500, 3000]);
});

test('a new goal holds from today and leaves every earlier day, also when the date goes back', () => {
  const days = Array.from({ length: 10 }, (_, n) => shiftDate(DAY, n - 1));
  const change = fc.tuple(
    fc.constantFrom(...days.slice(1)),
    fc.constantFrom(1500, 2000, 2500),
  );
  fc.assert(
    fc.property(fc.array(change), changes => {
      changes.reduce((before, [today, goalMl]) => {
        const after = withWaterGoal(before, goalMl, today);
        expect(days.map(day => goalOn(after, day))).toEqual(
          days.map(day => (day < today ? goalOn(before, day) : goalMl)),
        );
        return after;
      }, FRESH);
    }),
    { seed: 4 },
  );
});
