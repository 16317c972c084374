import LIMITS from '../../models/limits';
import type { Settings } from '../../models/settings';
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
export function goalOn(settings: GoalSettings, date: string): number {
  return (
    settings.earlierWaterGoals?.find(({ until }) => date < until)?.goalMl ??
    settings.waterGoalMl
  );
}

/** The settings that make a goal hold from today on, while each earlier day keeps its own. */
export function withWaterGoal(
  settings: GoalSettings,
  goalMl: number,
  today: string,
): Omit<GoalSettings, 'volumeUnit'> {
  const earlier = (settings.earlierWaterGoals ?? []).filter(
    ({ until }) => until < today,
  );
  const yesterdays = goalOn(settings, shiftDate(today, -1));
  if (yesterdays !== goalMl) earlier.push({ until: today, goalMl: yesterdays });
  return {
    waterGoalMl: goalMl,
    earlierWaterGoals: earlier.slice(-LIMITS.earlierWaterGoals),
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
