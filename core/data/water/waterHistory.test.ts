import { datesFrom, drinkOn } from '../../../tests/support/drinks';
import { metDaysOf, rangeAround, streaksOf, summarise } from './waterHistory';

const SETTINGS = { waterGoalMl: 2000, volumeUnit: 'ml', earlierWaterGoals: [] };
const WEEK = { from: '2026-03-02', to: '2026-03-08' };

const streaks = (dates, today, settings = SETTINGS) =>
  streaksOf(
    metDaysOf(Object.fromEntries(dates.map(date => [date, 2000])), settings),
    today,
  );

describe('streaks', () => {
  const met = [
    ...datesFrom('2026-03-01', '2026-03-05'),
    ...datesFrom('2026-03-09', '2026-03-11'),
  ];

  test.each([
    ['today counts once it is met', '2026-03-11', 3],
    ['today breaks nothing until it is over', '2026-03-12', 3],
    ['a missed day ends the run', '2026-03-13', 0],
    ['a day still to come here does not count', '2026-03-10', 2],
  ])('%s', (_, today, current) => {
    expect(streaks(met, today)).toEqual({ current, best: 5 });
  });

  test('a run goes on over a leap day and a new year', () => {
    const dates = datesFrom('2023-12-30', '2024-03-01');
    expect(streaks(dates, '2024-03-01')).toEqual({ current: 63, best: 63 });
  });

  test('each day is judged by the goal that it had', () => {
    const raised = {
      ...SETTINGS,
      waterGoalMl: 3000,
      earlierWaterGoals: [{ until: '2026-03-11', goalMl: 2000 }],
    };
    expect(streaks(met, '2026-03-11', raised)).toEqual({ current: 2, best: 5 });
  });
});

test.each([
  ['2026-03-01', 'week', 1, '2026-02-23', '2026-03-01'],
  ['2026-03-01', 'week', 0, '2026-03-01', '2026-03-07'],
  ['2026-03-01', 'week', 6, '2026-02-28', '2026-03-06'],
  ['2024-02-29', 'month', 1, '2024-02-01', '2024-02-29'],
  ['2026-12-31', 'month', 1, '2026-12-01', '2026-12-31'],
])(
  '%s lies in a %s (weeks start on day %d) from %s to %s',
  (date, span, first, from, to) => {
    expect(rangeAround(date, span, first)).toEqual({ from, to });
  },
);

test('a summary averages the logged days of its range', () => {
  const logs = [
    drinkOn('2026-03-01', 900),
    drinkOn('2026-03-02', 1500),
    drinkOn('2026-03-02', 500, 'tea'),
    drinkOn('2026-03-08', 1000),
  ];
  const { days, ...figures } = summarise(logs, WEEK, SETTINGS);
  expect(days.map(day => day.totalMl)).toEqual([2000, 0, 0, 0, 0, 0, 1000]);
  expect(figures).toEqual({
    loggedDays: 2,
    metDays: 1,
    averageMl: 1500,
    shares: [
      { drink: 'water', totalMl: 2500, percent: 83 },
      { drink: 'tea', totalMl: 500, percent: 17 },
    ],
  });
});

test('three equal shares add up to 100', () => {
  const logs = ['water', 'tea', 'milk'].map(key =>
    drinkOn(WEEK.from, 250, key),
  );
  const { shares } = summarise(logs, WEEK, SETTINGS);
  expect(shares.map(({ percent }) => percent)).toEqual([34, 33, 33]);
});

test('an empty range has no average and no shares', () => {
  expect(summarise([], WEEK, SETTINGS)).toMatchObject({
    averageMl: 0,
    shares: [],
  });
});
