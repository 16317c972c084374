import type { Settings } from '../../models/settings';
import type { Patch } from '../sync/patch';
import { shiftDate } from '../time/calendar';
import { toShown, toStored } from '../units/units';

export type GoalSettings = Pick<
  Settings,
  'waterGoalMl' | 'earlierWaterGoals' | 'volumeUnit'
>;

export type DayProgress = {
  date: string;
  totalMl: number;
  goalMl: number;
  met: boolean;
  /** The goal less the total, as both are shown. Negative past the goal. */
  leftMl: number;
  /** Under 100 until the goal is met, and it goes on past 100. */
  percent: number;
};

/** The goal that a day had. */
export function goalOn(
  { waterGoalMl, earlierWaterGoals: changes }: GoalSettings,
  date: string,
): number {
  const next = changes.findIndex(({ until }) => date < until);
  return changes[next - 1]?.nextGoalMl ?? changes[next]?.goalMl ?? waterGoalMl;
}

/** Makes a goal hold from today on. Each day of change merges by itself, so earlier days keep theirs. */
export function waterGoalPatch(
  settings: GoalSettings,
  goalMl: number,
  today: string,
): Patch<'settings'> {
  const yesterdays = goalOn(settings, shiftDate(today, -1));
  const changes = settings.earlierWaterGoals;
  const previous = changes.filter(({ until }) => until < today).slice(-1);
  const ahead = changes.filter(({ until }) => until > today);
  return {
    waterGoalMl: goalMl,
    earlierWaterGoals: [
      ...previous
        .filter(({ nextGoalMl }) => nextGoalMl !== yesterdays)
        .map(({ until }) => ({ until, generated: { nextGoalMl: yesterdays } })),
      { until: today, nextGoalMl: goalMl, generated: { goalMl: yesterdays } },
      ...ahead.map(({ until }) => ({ until, goalMl, nextGoalMl: goalMl })),
    ],
  };
}

/** A day against its goal. It compares what the screen shows, so "64 / 64 oz" is always met. */
export function progressOn(
  settings: GoalSettings,
  date: string,
  totalMl: number,
): DayProgress {
  const unit = settings.volumeUnit;
  const goalMl = goalOn(settings, date);
  const [total, goal] = [toShown(totalMl, unit), toShown(goalMl, unit)];
  const met = total >= goal;
  const percent = Math.round((100 * total) / goal);
  return {
    date,
    totalMl,
    goalMl,
    met,
    leftMl: toStored(goal - total, unit),
    percent: met ? percent : Math.min(percent, 99),
  };
}
