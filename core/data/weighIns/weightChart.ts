import { DAY_MS, dayNumber } from '../time/calendar';
import { trendOf, type Reading } from './trend';

export type ChartPoint = Reading & { day: number; trendKg: number };

export type Series = { points: ChartPoint[]; weeklyRateKg: number | null };

/** The part of the log that a chart shows. `from` and `to` are day numbers. */
export type Stretch = {
  from: number;
  to: number;
  points: ChartPoint[];
  /** The trend at the left edge, where it runs in from an earlier entry. */
  leadIn?: Pick<ChartPoint, 'day' | 'trendKg'>;
  /** And at the right edge, where it runs on to a later one. */
  leadOut?: Pick<ChartPoint, 'day' | 'trendKg'>;
  /** The lowest and highest readings. */
  lowKg: number;
  highKg: number;
};

export const WHOLE_LOG = 'All';
export const PERIODS = ['1M', '3M', '1Y', WHOLE_LOG] as const;
export type Period = (typeof PERIODS)[number];

const MONTHS = { '1M': 1, '3M': 3, '1Y': 12 };
/** Across a longer gap the trend is a guess, and is drawn faintly. */
export const LONG_GAP_DAYS = 45;
const FEWEST_DAYS = 6;

/** The whole log with its trend, which is therefore the same in every period. */
export function seriesOf(log: readonly Reading[]): Series {
  const { trendKg, weeklyRateKg } = trendOf(log);
  const points = log.map(({ date, weightKg }, at) => ({
    date,
    weightKg,
    day: dayNumber(date),
    trendKg: trendKg[at] ?? weightKg,
  }));
  return { points, weeklyRateKg };
}

/** The same day of an earlier month, or its last day if it has no such day. */
function monthsBefore(date: string, months: number): number {
  const [year = 0, month = 0, day = 0] = date.split('-').map(Number);
  const same = Date.UTC(year, month - 1 - months, day);
  return Math.min(same, Date.UTC(year, month - months, 0)) / DAY_MS;
}

function daysOf(
  points: readonly ChartPoint[],
  period: Period,
  today: string,
  back = 0,
): [number, number] {
  const last = points.at(-1)?.day ?? dayNumber(today);
  if (period !== 'All')
    return [
      monthsBefore(today, MONTHS[period] * (back + 1)),
      back > 0
        ? monthsBefore(today, MONTHS[period] * back) - 1
        : Math.max(last, dayNumber(today)),
    ];
  const first = points[0]?.day ?? last;
  const margin = Math.ceil(Math.max(0, FEWEST_DAYS - (last - first)) / 2);
  return [first - margin, last + margin];
}

/** The trend on a day between two entries, unless a long gap parts them. */
function trendBetween(
  before: ChartPoint | undefined,
  after: ChartPoint | undefined,
  day: number,
): Stretch['leadIn'] {
  if (!before || !after || after.day - before.day > LONG_GAP_DAYS)
    return undefined;
  const share = (day - before.day) / (after.day - before.day);
  return {
    day,
    trendKg: before.trendKg + share * (after.trendKg - before.trendKg),
  };
}

export function stretchBetween(
  all: readonly ChartPoint[],
  from: number,
  to: number,
): Stretch {
  const start = all.findLastIndex(({ day }) => day < from) + 1;
  const end = all.findLastIndex(({ day }) => day <= to) + 1;
  const points = all.slice(start, end);
  return {
    from,
    to,
    points,
    leadIn: trendBetween(all[start - 1], points[0], from),
    leadOut: trendBetween(points.at(-1), all[end], to),
    lowKg: points.reduce((kg, at) => Math.min(kg, at.weightKg), Infinity),
    highKg: points.reduce((kg, at) => Math.max(kg, at.weightKg), -Infinity),
  };
}

/** `back` counts periods before the one that ends today. Every day lies in just one of them. */
export function stretchOf(
  all: readonly ChartPoint[],
  period: Period,
  today: string,
  back = 0,
): Stretch {
  return stretchBetween(all, ...daysOf(all, period, today, back));
}

/** The shortest period that has a line to show. */
export function openingPeriod(
  points: readonly ChartPoint[],
  today: string,
): Period {
  const day = points.at(-2)?.day ?? -Infinity;
  const shows = (period: Period): boolean =>
    day >= daysOf(points, period, today)[0];
  return PERIODS.find(shows) ?? WHOLE_LOG;
}

/** The index of the point nearest to a day, which may be a fraction. */
export function nearestTo(points: readonly ChartPoint[], day: number): number {
  const dayAt = (at: number): number => points[at]?.day ?? Infinity;
  let [low, high] = [0, points.length - 1];
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (day > (dayAt(middle) + dayAt(middle + 1)) / 2) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Keeps the first and last items, and the lowest and highest of every `days` days. */
export function thin<Item extends { day: number }>(
  items: readonly Item[],
  days: number,
  valueOf: (item: Item) => number,
): Item[] {
  const buckets: { index: number; low: Item; high: Item }[] = [];
  items.forEach(item => {
    const index = Math.floor(item.day / days);
    const bucket = buckets[buckets.length - 1];
    if (bucket?.index !== index) buckets.push({ index, low: item, high: item });
    else if (valueOf(item) < valueOf(bucket.low)) bucket.low = item;
    else if (valueOf(item) > valueOf(bucket.high)) bucket.high = item;
  });
  const extremes = buckets.flatMap(({ low, high }) =>
    low.day < high.day ? [low, high] : [high, low],
  );
  return [...new Set([...items.slice(0, 1), ...extremes, ...items.slice(-1)])];
}
