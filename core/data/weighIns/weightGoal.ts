import { goalStartOf } from './goalStart';
import type { ChartPoint } from './weightChart';

export type WeightGoal = { goalKg: number; setOn: string };

/** Every figure is the trend's, so one odd reading moves none of them far. */
export type GoalProgress = {
  aim: 'lose' | 'gain';
  start: ChartPoint;
  latest: ChartPoint;
  /** Zero while the goal is held. */
  remainingKg: number;
  /** How much of the way is done, from 0 to 1. */
  share: number;
  /** The day on which the trend first met the goal, even if it has left it since. */
  reachedOn?: string;
};

/** Less than this shows as 0.0 kg. */
const NOTHING_KG = 0.05;
/** A goal that was reached is held until the trend is this far back. */
const HELD_WITHIN_KG = 0.5;

/** Undefined for an empty log. */
export function goalProgress(
  points: readonly ChartPoint[],
  { goalKg, setOn }: WeightGoal,
): GoalProgress | undefined {
  const [start, latest] = [goalStartOf(points, setOn), points.at(-1)];
  if (!start || !latest) return undefined;
  const wayKg = Math.abs(goalKg - start.trendKg);
  // A goal at the starting weight is one to stay near, from either side.
  const from = wayKg < NOTHING_KG ? latest : start;
  const aim = goalKg > from.trendKg ? 'gain' : 'lose';
  const leftAt = ({ trendKg }: ChartPoint): number =>
    aim === 'gain' ? goalKg - trendKg : trendKg - goalKg;
  const reachedOn = points.find(
    point => point.day >= start.day && leftAt(point) < NOTHING_KG,
  )?.date;
  const held = reachedOn !== undefined && leftAt(latest) <= HELD_WITHIN_KG;
  const remainingKg = held ? 0 : leftAt(latest);
  const share = held ? 1 : Math.max(0, 1 - remainingKg / wayKg);
  return { aim, start, latest, remainingKg, share, reachedOn };
}

/** A goal that is only adjusted keeps its start. One that turns round, or that the trend has left behind, is new. */
export function changedGoal(
  points: readonly ChartPoint[],
  standing: WeightGoal | undefined,
  goalKg: number,
  today: string,
): WeightGoal {
  const fresh = { goalKg, setOn: today };
  if (!standing) return fresh;
  const adjusted = { ...standing, goalKg };
  const before = goalProgress(points, standing);
  const after = goalProgress(points, adjusted);
  if (!after || after.aim !== before?.aim) return fresh;
  const isNear = Math.abs(after.latest.trendKg - goalKg) <= HELD_WITHIN_KG;
  return after.reachedOn && !isNear ? fresh : adjusted;
}
