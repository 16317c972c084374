import { dateOfDay } from '../../core/data/time/calendar';
import { briefStones } from '../../core/data/units/stones';
import { fromStored, toStored } from '../../core/data/units/units';
import {
  LONG_GAP_DAYS,
  thin,
  type ChartPoint,
  type Stretch,
} from '../../core/data/weighIns/weightChart';
import type { Formats } from '../../utils/formats';
import dateTicks from './dateTicks';
import type { FootLabel } from './FootAxis';
import { across, goalLine, type Frame, type Shape, type Spot } from './shapes';
import roundTicks from './ticks';

type TrendPoint = Pick<ChartPoint, 'day' | 'trendKg'>;

export type WeightAxis = {
  /** Their values are kg, and round in the person's unit. */
  ticks: { value: number; label: string }[];
  goal?: { kg: number; lies: 'within' | 'above' | 'below' };
};

/** Keeps the first and last dots whole. */
export const EDGE = 6;
const LEAST_SPAN_KG = 1.5;
const MARGIN = 0.05;
/** A far goal would flatten the readings. They keep at least this share of the axis. */
const READINGS_SHARE = 1 / 5;
/** At most two points are drawn in a column this wide. */
const COLUMN_PX = { dots: 3, line: 6 };

/** In pounds. Each divides a stone or is whole stones. */
const STONE_STEPS = [1, 2, 7, 14, 28, 70, 140, 280];

const trendPoints = ({ leadIn, points, leadOut }: Stretch): TrendPoint[] =>
  (leadIn ? [leadIn] : []).concat(points, leadOut ?? []);

export function weightAxis(
  stretch: Stretch,
  { weightUnit, inStones, number }: Formats,
  goal?: { kg: number; always: boolean },
): WeightAxis {
  let { lowKg: low, highKg: high } = stretch;
  trendPoints(stretch).forEach(({ trendKg }) => {
    low = Math.min(low, trendKg);
    high = Math.max(high, trendKg);
  });
  const padding = Math.max(
    MARGIN * (high - low),
    (LEAST_SPAN_KG - (high - low)) / 2,
  );
  [low, high] = [low - padding, high + padding];
  if (goal) {
    const [lower, higher] = [Math.min(low, goal.kg), Math.max(high, goal.kg)];
    if (goal.always || high - low >= READINGS_SHARE * (higher - lower))
      [low, high] = [lower, higher];
  }
  const amounts = roundTicks(
    fromStored(low, weightUnit),
    fromStored(high, weightUnit),
    7,
    inStones ? STONE_STEPS : undefined,
  );
  const decimals = amounts.every(Number.isInteger) ? 0 : 1;
  const ticks = amounts.map(amount => ({
    value: toStored(amount, weightUnit),
    label: inStones ? briefStones(amount) : number(amount, decimals),
  }));
  if (!goal) return { ticks };
  const { kg } = goal;
  if (ticks.every(({ value }) => value > kg))
    return { ticks, goal: { kg, lies: 'below' } };
  const above = ticks.every(({ value }) => value < kg);
  return { ticks, goal: { kg, lies: above ? 'above' : 'within' } };
}

/** How far along the time axis a day lies, from 0 to 1. */
export function shareOf({ from, to }: Stretch, day: number): number {
  return (day - from) / (to - from);
}

const xOf = (stretch: Stretch, { width }: Frame, day: number): number =>
  EDGE + shareOf(stretch, day) * (width - 2 * EDGE);

function splitAtGaps(points: TrendPoint[]): TrendPoint[][] {
  const runs: TrendPoint[][] = [];
  let previous = -Infinity;
  points.forEach(point => {
    if (point.day - previous > LONG_GAP_DAYS) runs.push([]);
    runs[runs.length - 1]?.push(point);
    previous = point.day;
  });
  return runs;
}

export function trendShapes(
  stretch: Stretch,
  { goal }: WeightAxis,
  frame: Frame,
): Shape[] {
  const dayPx = (frame.width - 2 * EDGE) / (stretch.to - stretch.from);
  const spot = (day: number, kg: number): Spot => ({
    x: xOf(stretch, frame, day),
    y: frame.y(kg),
  });
  const spots = thin(
    stretch.points,
    COLUMN_PX.dots / dayPx,
    at => at.weightKg,
  ).map(({ day, weightKg }) => spot(day, weightKg));
  const runs = splitAtGaps(trendPoints(stretch)).map(run =>
    thin(run, COLUMN_PX.line / dayPx, at => at.trendKg).map(
      ({ day, trendKg }) => spot(day, trendKg),
    ),
  );
  const gaps = runs
    .slice(1)
    .map((run, at) => [...(runs[at]?.slice(-1) ?? []), ...run.slice(0, 1)]);
  const size = Math.max(3, Math.min(8, 45 / Math.sqrt(spots.length)));
  return [
    {
      kind: 'wash',
      runs: [runs.flat()],
      color: frame.colors.fill.blue,
      opacity: 0.16,
    },
    ...(goal?.lies === 'within'
      ? [goalLine(across(frame, goal.kg), frame.colors.chart.goal)]
      : []),
    {
      kind: 'line',
      runs: gaps,
      color: frame.colors.chart.trend,
      width: 1.5,
      opacity: 0.3,
    },
    { kind: 'dots', spots, size, color: frame.colors.chart.reading },
    {
      kind: 'line',
      runs,
      color: frame.colors.chart.trend,
      width: size > 3 ? 2.5 : 2,
    },
  ];
}

export function dateLabels(
  stretch: Stretch,
  frame: Frame,
  formats: Formats,
  monthName: (date: string) => string,
): FootLabel[] {
  const spell = {
    day: formats.day,
    month: monthName,
    year: (date: string) => date.slice(0, 4),
  };
  return dateTicks(stretch.from, stretch.to, formats.locale.firstWeekday).map(
    ({ day, names }) => ({
      x: xOf(stretch, frame, day),
      label: spell[names](dateOfDay(day)),
    }),
  );
}
