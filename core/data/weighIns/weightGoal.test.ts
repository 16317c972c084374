import { shiftDate } from '../time/calendar';
import { seriesOf } from './weightChart';
import { goalProgress } from './weightGoal';

const TODAY = '2026-03-02';

const progress = (weightKg, more) =>
  goalProgress({
    goalKg: 75,
    startKg: 85,
    latest: { date: TODAY, weightKg },
    trendKg: weightKg,
    weeklyRateKg: -0.5,
    today: TODAY,
    unit: 'kg',
    ...more,
  });

test('the date follows the pace', () => {
  expect(progress(80)).toEqual({
    aim: 'lose',
    remainingKg: 5,
    share: 0.5,
    forecast: { kind: 'dated', date: shiftDate(TODAY, 70) },
  });
});

test.each([
  [0, 'flat'],
  [-0.000001, 'flat'],
  [0.1, 'away'],
  [-0.1, 'dated'],
])('14 days from 80 kg at %d kg a day, toward 75: %s', (slope, kind) => {
  const { points, weeklyRateKg } = seriesOf(
    Array.from({ length: 14 }, (_, at) => ({
      date: shiftDate(TODAY, at - 13),
      weightKg: 80 + slope * at,
    })),
  );
  const { weightKg, trendKg } = points.at(-1);
  expect(progress(weightKg, { trendKg, weeklyRateKg }).forecast.kind).toBe(
    kind,
  );
});

test('there is no date beyond three years, without a pace, or from an old one', () => {
  const kindOf = (...given) => progress(...given).forecast.kind;
  expect(kindOf(90, { weeklyRateKg: -0.1 })).toBe('dated');
  expect(kindOf(91, { weeklyRateKg: -0.1 })).toBe('far');
  expect(kindOf(80, { weeklyRateKg: null })).toBe('early');
  expect(kindOf(80, { today: '2026-05-01' })).toBe('stale');
});

test('the date is never in the past', () => {
  expect(progress(75.3, { trendKg: 74.8 }).forecast.date).toBe('2026-03-03');
});

test('from 70 kg, a goal of 80 is 10 kg to gain and is not reached', () => {
  expect(progress(70, { startKg: 70, goalKg: 80 })).toEqual({
    aim: 'gain',
    remainingKg: 10,
    share: 0,
    forecast: { kind: 'away' },
  });
});

test.each([
  [75.04, {}],
  [73, {}],
  [76, { startKg: 70 }],
  [75, { startKg: 75 }],
])('%d kg has reached a goal of 75 (%#)', (weightKg, more) => {
  expect(progress(weightKg, more)).toMatchObject({
    share: 1,
    forecast: { kind: 'reached' },
  });
});

test('progress is never below nothing', () => {
  expect(progress(88).share).toBe(0);
  expect(progress(77, { startKg: 75 })).toMatchObject({
    aim: 'lose',
    share: 0,
  });
});
