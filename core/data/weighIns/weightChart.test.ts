import fc from 'fast-check';
import { dailyLog, weighIn } from '../../../tests/support/weighInLog';
import { dateOfDay } from '../time/calendar';
import {
  nearestTo,
  openingPeriod,
  PERIODS,
  seriesOf,
  stretchOf,
  thin,
} from './weightChart';

const TODAY = '2026-03-31';
const pointsOn = (...dates) =>
  seriesOf(dates.map(date => weighIn(date, 80))).points;

test.each([
  ['1M', '2026-02-28'],
  ['3M', '2025-12-31'],
  ['1Y', '2025-03-31'],
])('%s runs from %s to today, whatever was logged', (period, first) => {
  const { from, to } = stretchOf(pointsOn('2026-03-25'), period, TODAY);
  expect([from, to].map(dateOfDay)).toEqual([first, TODAY]);
});

test('an entry dated tomorrow by a phone further east is on the chart', () => {
  const { to } = stretchOf(pointsOn('2026-04-01'), '1M', TODAY);
  expect(dateOfDay(to)).toBe('2026-04-01');
});

test('the trend is the same in every period, and runs in from the edge', () => {
  const { points } = seriesOf(dailyLog(500, TODAY));
  const stretches = PERIODS.map(period => stretchOf(points, period, TODAY));
  expect(stretches.map(at => at.points.length)).toEqual([32, 91, 366, 500]);
  stretches.forEach(at =>
    expect(at.points.slice(-32)).toEqual(stretches[0].points),
  );
  expect(stretches[0].leadIn.day).toBe(stretches[0].from);
});

test('the chart opens on the shortest period that has two entries', () => {
  expect(
    [
      pointsOn('2026-03-01', TODAY),
      pointsOn('2026-02-01', TODAY),
      pointsOn('2020-01-01', '2020-01-02'),
      pointsOn(TODAY),
    ].map(points => openingPeriod(points, TODAY)),
  ).toEqual(['1M', '3M', 'All', 'All']);
});

test('the cursor takes the nearest entry', () => {
  const points = [{ day: 1 }, { day: 2 }, { day: 10 }];
  expect([-5, 1.4, 1.6, 5.9, 6.1, 99].map(at => nearestTo(points, at))).toEqual(
    [0, 0, 1, 1, 2, 2],
  );
});

test('thinning keeps the order, the ends and the extremes', () => {
  const values = fc.array(fc.integer(), { minLength: 1, size: 'large' });
  fc.assert(
    fc.property(values, fc.integer({ min: 1, max: 40 }), (all, days) => {
      const items = all.map((value, day) => ({ day, value }));
      const kept = thin(items, days, ({ value }) => value);
      expect(kept).toEqual(items.filter(item => kept.includes(item)));
      expect([kept[0], kept.at(-1)]).toEqual([items[0], items.at(-1)]);
      expect(kept.map(({ value }) => value)).toEqual(
        expect.arrayContaining([Math.min(...all), Math.max(...all)]),
      );
      expect(kept.length).toBeLessThan(2 * (all.length / days) + 5);
    }),
    { seed: 1, numRuns: 50 },
  );
});

test.each(['1M', '3M', '1Y'])(
  'stepping back by %s from a month’s end shows each entry once',
  period => {
    const { points } = seriesOf(dailyLog(800, '2026-03-31'));
    const shown = Array.from(
      { length: 28 },
      (_, back) => stretchOf(points, period, '2026-03-31', back).points,
    );
    expect(shown.reverse().flat()).toEqual(points);
  },
);

test('the trend of an earlier period runs on to its edge', () => {
  const points = pointsOn('2026-02-20', '2026-03-10');
  const { leadOut, to } = stretchOf(points, '1M', TODAY, 1);
  expect(leadOut.day).toBe(to);
});
