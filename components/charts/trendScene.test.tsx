import { seriesOf, stretchOf } from '../../core/data/weighIns/weightChart';
import { LOCALE } from '../../tests/support/localDevice';
import { dailyLog, weighIn } from '../../tests/support/weighInLog';
import createFormats from '../../utils/formats';
import { COLORS } from '../../styles/colors';
import roundTicks from './ticks';
import { dateLabels, trendShapes, weightAxis } from './trendScene';

const TODAY = '2026-03-10';
const WIDTH = 312;

/** The chart on a side axis where a pixel is a kg. */
function chart(log, period, { weightUnit = 'kg', inStones, goal } = {}) {
  const formats = createFormats({
    locale: LOCALE,
    language: 'en',
    zone: 'UTC',
    weightUnit,
    inStones,
  });
  const stretch = stretchOf(seriesOf(log).points, period, TODAY);
  const axis = weightAxis(stretch, formats, goal);
  const frame = {
    colors: COLORS.light,
    width: WIDTH,
    height: 200,
    y: kg => kg,
  };
  const shapes = trendShapes(stretch, axis, frame);
  const monthName = formats.dateAs({ month: 'short' });
  return {
    axis,
    side: axis.ticks.map(({ label }) => label),
    foot: dateLabels(stretch, frame, formats, monthName).map(at => at.label),
    dots: shapes.find(({ kind }) => kind === 'dots').spots,
    trend: shapes.at(-1).runs,
    dashed: shapes.find(({ dash }) => dash)?.runs[0],
  };
}

const MONTH = dailyLog(30, TODAY, ago => 81 + (ago % 3));

test('the side axis spans the data and a margin, in round steps of the unit', () => {
  expect(chart(MONTH, '1M').side.join(' ')).toBe(
    '80.5 81.0 81.5 82.0 82.5 83.0 83.5',
  );
  expect(chart(MONTH, '1M', { weightUnit: 'lb' }).side.join(' ')).toBe(
    '178 179 180 181 182 183 184',
  );
});

test('the time axis is proportional', () => {
  const log = ['01', '02', '10'].map(day => weighIn(`2026-03-${day}`, 80));
  const [a, b, c] = chart(log, 'All').dots;
  expect((c.x - b.x) / (b.x - a.x)).toBeCloseTo(8);
});

test('days without an entry are not drawn as zero', () => {
  const { dots, trend } = chart(MONTH.slice(-10), '1M');
  expect(dots).toHaveLength(10);
  [...dots, ...trend.flat()].forEach(({ x, y }) => {
    expect(x).toBeGreaterThan(WIDTH / 2);
    expect(y).toBeGreaterThan(80);
  });
});

test('one entry is one dot in the middle', () => {
  expect(chart([weighIn('2026-01-24', 80)], 'All').dots).toEqual([
    { x: WIDTH / 2, y: 80 },
  ]);
});

test('equal values are a flat line in the middle of a padded axis', () => {
  const { side, trend } = chart(
    dailyLog(3, TODAY, () => 80),
    '1M',
  );
  expect(side.join(' ')).toBe('79.0 79.5 80.0 80.5 81.0');
  expect(trend.flat().map(({ y }) => y)).toEqual([80, 80, 80]);
});

test('a long gap breaks the trend line', () => {
  const log = [...dailyLog(5, '2025-01-10'), ...dailyLog(5, TODAY)];
  expect(chart(log, 'All').trend).toHaveLength(2);
});

test('ten years are thinned, and keep their extremes', () => {
  const log = dailyLog(3650, TODAY);
  log[1234].weightKg = 60;
  log[2345].weightKg = 99;
  const { dots, trend } = chart(log, 'All');
  expect(Math.max(dots.length, trend[0].length)).toBeLessThan(210);
  expect(dots.map(({ y }) => y)).toEqual(expect.arrayContaining([60, 99]));
});

test('a goal is a dashed line, unless it would flatten a short period', () => {
  const near = chart(MONTH, '1M', { goal: { kg: 75 } });
  expect(near.dashed.map(({ y }) => y)).toEqual([75, 75]);
  const far = chart(MONTH, '1M', { goal: { kg: 60 } });
  expect([far.dashed, far.axis.goal.lies]).toEqual([undefined, 'below']);
  const all = chart(MONTH, 'All', { goal: { kg: 60, always: true } });
  expect(all.dashed[0].y).toBe(60);
});

test.each([
  ['1M', '16 Feb,23 Feb,2 Mar,9 Mar'],
  ['3M', '2026,Feb,Mar'],
  ['1Y', 'May,Jul,Sept,Nov,2026,Mar'],
  ['All', '2018,2020,2022,2024,2026'],
])('%s is labelled with round dates', (period, labels) => {
  expect(chart(dailyLog(3650, TODAY), period).foot.join()).toBe(labels);
});

test.each([
  [0, 2300, [0, 500, 1000, 1500, 2000, 2500]],
  [0.1, 0.4, [0.1, 0.2, 0.3, 0.4]],
  [19, 401, [0, 100, 200, 300, 400, 500]],
  [0, 0, [0, 0.1]],
])('round ticks cover %d to %d', (low, high, ticks) => {
  expect(roundTicks(low, high)).toEqual(ticks);
});

test('in stones the side axis steps by parts of a stone', () => {
  const side = log =>
    chart(log, 'All', { weightUnit: 'lb', inStones: true }).side;
  expect(side(MONTH)).toEqual([
    '12 st 10',
    '12 st 11',
    '12 st 12',
    '12 st 13',
    '13 st',
    '13 st 1',
    '13 st 2',
  ]);
  expect(side(dailyLog(30, TODAY, ago => 78 + ago / 3))).toEqual([
    '12 st',
    '12 st 7',
    '13 st',
    '13 st 7',
    '14 st',
  ]);
});
