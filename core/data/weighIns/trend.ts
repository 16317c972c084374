import { dayNumber } from '../time/calendar';
import {
  advanceDay,
  estimateOf,
  observe,
  startAt,
  type FilterState,
} from './trendFilter';

export type Reading = { date: string; weightKg: number };

export type Trend = {
  /** One value for each reading. */
  trendKg: number[];
  /** The present pace; negative while losing. Null until the readings cover two weeks. */
  weeklyRateKg: number | null;
};

type Point = { day: number; kg: number };

/** Readings that follow on from each other, with no long gap or step between them. */
type Run = { belief: FilterState; firstDay: number; last: Point };

/** After this long without a reading, what came before says nothing about today. */
const FRESH_START_DAYS = 120;
/** From the first to the last day of two weeks. Any sooner, the pace is mostly the filter's caution. */
const DAYS_FOR_A_RATE = 13;

/** How far apart two true readings can be, as a share of the weight. */
const REACH = { overnight: 0.03, perDay: 0.002 };

function agree(a: Point, b: Point): boolean {
  const reach = REACH.overnight + REACH.perDay * Math.abs(a.day - b.day);
  return Math.abs(a.kg - b.kg) <= reach * Math.min(a.kg, b.kg);
}

/** A slip is out of reach of the two readings nearest in time, and the odd one of the three. */
function isSlip(points: readonly Point[], point: Point, at: number): boolean {
  const [before, after] = [points[at - 1], points[at + 1]];
  if ((!before || agree(point, before)) && (!after || agree(point, after)))
    return false;
  const [first, second] = [points[at - 2], before, after, points[at + 2]]
    .filter(other => other !== undefined)
    .sort((a, b) => Math.abs(a.day - point.day) - Math.abs(b.day - point.day));
  if (!first || !second) return false;
  return [first, second].every(
    other =>
      !agree(point, other) &&
      Math.abs(point.kg - other.kg) > Math.abs(first.kg - second.kg),
  );
}

/** A jump that the next reading bears out, such as a new scale, is a new level and not a pace. */
function isStep(run: Run, point: Point, next?: Point): boolean {
  const { belief, firstDay, last } = run;
  if (agree(last, point)) return false;
  // With nothing after it, a jump outweighs one reading and no more.
  if (!next) return firstDay === last.day;
  const trend = { day: last.day, kg: estimateOf(belief).kg };
  return !agree(trend, point) && !agree(trend, { ...point, kg: next.kg });
}

/** The weight under the day-to-day noise, for readings that are oldest first and one to a date. */
export function trendOf(entries: readonly Reading[]): Trend {
  const points = entries.map(({ date, weightKg }) => ({
    day: dayNumber(date),
    kg: weightKg,
  }));
  const trendKg: number[] = [];
  let run: Run | undefined;

  for (const [at, point] of points.entries()) {
    if (run && point.day - run.last.day > FRESH_START_DAYS) run = undefined;
    if (!isSlip(points, point, at)) {
      if (run && !isStep(run, point, points[at + 1])) {
        let { belief } = run;
        for (let { day } = run.last; day < point.day; day += 1)
          belief = advanceDay(belief);
        run.belief = observe(belief, point.kg);
        run.last = point;
      } else {
        run = { belief: startAt(point.kg), firstDay: point.day, last: point };
      }
    }
    // A slip holds the trend where it was. One that opens a run takes the run's first value.
    if (run) {
      const { kg } = estimateOf(run.belief);
      while (trendKg.length <= at) trendKg.push(kg);
    }
  }

  return {
    trendKg: points.map(({ kg }, at) => trendKg[at] ?? kg),
    weeklyRateKg:
      run && run.last.day - run.firstDay >= DAYS_FOR_A_RATE
        ? 7 * estimateOf(run.belief).kgPerDay
        : null,
  };
}
