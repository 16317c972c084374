import { shiftDate } from '../time/calendar';
import { forecastOf } from './goalForecast';
import { seriesOf } from './weightChart';
import { changedGoal, goalProgress } from './weightGoal';

const TODAY = '2026-03-02';
const ago = days => shiftDate(TODAY, -days);
/** A log that ends today. `kgAt` gets the days since its first entry. */
const logOf = (count, kgAt, every = 1) =>
  Array.from({ length: count }, (_, at) => ({
    date: ago((count - 1 - at) * every),
    weightKg: kgAt(at * every),
  }));
const progress = (log, goalKg, setOn = log[0].date) =>
  goalProgress(seriesOf(log).points, { goalKg, setOn });
const forecast = (log, goalKg, today = TODAY) =>
  forecastOf(seriesOf(log), goalKg, today);
const about = kg => expect.closeTo(kg, 0);
const DIET = logOf(101, day => 90 - day / 10);

describe('progress', () => {
  test('counts from the trend on the day that the goal was set', () => {
    expect(progress(DIET, 75, ago(50))).toMatchObject({
      aim: 'lose',
      start: { date: ago(50), trendKg: about(85) },
      remainingKg: about(5),
      share: expect.closeTo(0.5, 1),
    });
  });

  test('from 70 kg, a goal of 80 is 10 kg to gain and is not reached', () => {
    expect(
      progress(
        logOf(1, () => 70),
        80,
      ),
    ).toMatchObject({
      aim: 'gain',
      remainingKg: 10,
      share: 0,
      reachedOn: undefined,
    });
  });

  test('a slip on the day of the goal that stays in the log does not turn it round', () => {
    const log = logOf(5, day => (day === 2 ? 58 : 85));
    expect(progress(log, 75, ago(2))).toMatchObject({
      aim: 'lose',
      remainingKg: 10,
    });
  });

  test.each([0, 1, 60])(
    'an old entry gives way to a weigh-in %d days after the goal was set',
    days => {
      const log = [
        { date: '2024-06-01', weightKg: 76 },
        { date: TODAY, weightKg: 92 },
      ];
      expect(progress(log, 80, ago(days))).toMatchObject({
        aim: 'lose',
        remainingKg: 12,
        reachedOn: undefined,
      });
    },
  );

  test.each([80, 81, 77])(
    'near a goal of 78, one reading of %d leaves what remains to the trend',
    odd => {
      const log = logOf(61, day => (day === 60 ? odd : 81.6 - day / 20));
      const { remainingKg, latest, reachedOn } = progress(log, 78);
      expect(remainingKg).toBe(latest.trendKg - 78);
      expect(remainingKg).toBeLessThan(1.3);
      expect(reachedOn).toBeUndefined();
    },
  );

  test.each([
    ['passed', day => 80 - day / 10, 76],
    ['passed on the way up', day => 70 + day / 10, 74],
    ['kept', () => 75, 75],
    ['left by a little', day => Math.max(78 - day / 10, 74 + day / 45), 75],
  ])('a goal that is %s is held', (_, kgAt, goalKg) => {
    expect(progress(logOf(61, kgAt), goalKg)).toMatchObject({
      remainingKg: 0,
      share: 1,
    });
  });

  test('a goal that was reached and drifted from keeps its direction and its day', () => {
    const log = logOf(101, day => 74 + Math.abs(60 - day) / 10);
    expect(progress(log, 75)).toMatchObject({
      aim: 'lose',
      remainingKg: about(3),
      reachedOn: expect.stringMatching(/^2026-01-1/),
    });
  });

  test.each([
    [0.05, 'lose'],
    [-0.05, 'gain'],
  ])('a weight to keep, left at %d kg a day, is to %s', (slope, aim) => {
    const log = logOf(61, day => 75 + slope * day);
    expect(progress(log, 75)).toMatchObject({
      aim,
      remainingKg: about(3),
      share: 0,
    });
  });
});

test.each([
  [78, 77.5, ago(100)],
  [78, 79, ago(100)],
  [81, 77, ago(100)],
  [78, 80.3, ago(100)],
  [78, 84, TODAY],
  [78, 95, TODAY],
])(
  'at 80 kg down from 90, a goal changed from %d to %d counts from %s',
  (before, goalKg, setOn) => {
    const standing = { goalKg: before, setOn: ago(100) };
    expect(changedGoal(seriesOf(DIET).points, standing, goalKg, TODAY)).toEqual(
      { goalKg, setOn },
    );
  },
);

describe('the forecast', () => {
  test('is a range around the day that the pace leads to', () => {
    const { earliest, latest, weeklyRateKg } = forecast(DIET, 75);
    expect(weeklyRateKg).toBe(seriesOf(DIET).weeklyRateKg);
    expect(earliest).toMatch(/^2026-04-1/);
    expect(latest).toMatch(/^2026-06-/);
  });

  test('eight days falling evenly from 90 to 89 give no pace and no date', () => {
    const log = logOf(8, day => 90 - day / 7);
    expect(seriesOf(log).weeklyRateKg).toBeNull();
    expect(forecast(log, 80)).toEqual({ kind: 'early' });
  });

  test.each([
    ['flat', logOf(14, () => 80)],
    ['flat', logOf(14, day => 80 - day / 1e6)],
    ['away', logOf(14, day => 80 + day / 10)],
    ['early', logOf(28, day => 82 - day / 10)],
    ['dated', logOf(29, day => 82 - day / 10)],
    ['dated', logOf(5, day => 82 - day / 10, 7)],
    ['early', logOf(6, day => 95 - day / 10, 30)],
    ['uneven', logOf(60, day => 82 - Math.max(0, day - 45) / 7)],
    ['far', logOf(60, day => 130 - day / 10)],
  ])('toward 75 kg is %s (%#)', (kind, log) => {
    expect(forecast(log, 75).kind).toBe(kind);
  });

  test('is never in the past, nor made from an old pace', () => {
    expect(forecast(DIET, 79, ago(-15)).earliest).toBe(ago(-15));
    expect(forecast(DIET, 79, ago(-28))).toEqual({ kind: 'stale' });
    expect(forecast(DIET, 70, ago(-31))).toEqual({ kind: 'stale' });
  });
});
