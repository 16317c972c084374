import { DEFAULT_PREFERENCES, type Settings } from '../../models/settings';
import type { Patch } from '../sync/patch';
import { shiftDate } from '../time/calendar';
import { DECIMALS, toShown, toStored } from '../units/units';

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

/** Whether any goal so far was chosen today, as the first. */
export function isFirstGoal(settings: GoalSettings, today: string): boolean {
  const changes = settings.earlierWaterGoals;
  if (changes.length === 0)
    return settings.waterGoalMl === DEFAULT_PREFERENCES.waterGoalMl;
  return changes.every(
    ({ until, goalMl, nextGoalMl }) => until === today && goalMl === nextGoalMl,
  );
}

/** Makes a goal hold for every day, earlier ones too. */
export function firstGoalPatch(
  goalMl: number,
  today: string,
): Patch<'settings'> {
  return {
    waterGoalMl: goalMl,
    earlierWaterGoals: [{ until: today, goalMl, nextGoalMl: goalMl }],
  };
}

/** Today has the newest goal, also if that was set where it is already tomorrow. */
export function goalsAsOf(settings: GoalSettings, today: string): GoalSettings {
  const changes = settings.earlierWaterGoals;
  if (changes.every(({ until }) => until <= today)) return settings;
  return {
    ...settings,
    earlierWaterGoals: [
      ...changes.filter(({ until }) => until < today),
      { until: today, goalMl: goalOn(settings, shiftDate(today, -1)) },
    ],
  };
}

/** Amounts that came from ounces are no whole millilitres, and are compared as ounces too. */
export function reaches(totalMl: number, goalMl: number): boolean {
  if ([totalMl, goalMl].every(Number.isInteger)) return totalMl >= goalMl;
  return (['ml', 'oz'] as const).some(
    unit => toShown(totalMl, unit) >= toShown(goalMl, unit),
  );
}

/** A day against its goal. The verdict is the same in either unit, and the total is rounded to agree with it. */
export function progressOn(
  settings: GoalSettings,
  date: string,
  totalMl: number,
): DayProgress {
  const unit = settings.volumeUnit;
  const goalMl = goalOn(settings, date);
  const [nearest, goal] = [toShown(totalMl, unit), toShown(goalMl, unit)];
  const met = reaches(totalMl, goalMl);
  const total = met
    ? Math.max(nearest, goal)
    : Math.min(nearest, goal - 10 ** -DECIMALS[unit]);
  const percent = Math.round((100 * total) / goal);
  return {
    date,
    totalMl: total === nearest ? totalMl : toStored(total, unit),
    goalMl,
    met,
    leftMl: toStored(goal - total, unit),
    percent: met ? percent : Math.min(percent, 99),
  };
}
