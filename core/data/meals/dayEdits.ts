import type { Tombstone } from '../../models/fields';
import type { DayMeal, DayPlan } from '../../models/meals';
import { resolveDay, type Day, type Routine } from './days';
import type { Edit } from '../sync/edits';
import { NEVER } from '../sync/stamps';

/** One change to a day: a new start, a meal to store, or a meal to delete. */
export type DayChange =
  | { startedAt: string }
  | { meal: Omit<DayMeal, 'updatedAt'> }
  | { deletedId: string };

function mealsAfter(
  meals: DayPlan['meals'],
  change: DayChange,
  stamp: string,
): DayPlan['meals'] {
  if ('startedAt' in change) return meals;
  const part: DayMeal | Tombstone =
    'meal' in change
      ? { ...change.meal, updatedAt: stamp }
      : { id: change.deletedId, updatedAt: stamp, deletedAt: stamp };
  return [...meals.filter(({ id }) => id !== part.id), part];
}

/** Only what `decide` changes is stored and stamped, so the rest cannot beat another device's edit. */
export function dayEdit(
  date: string,
  routine: Routine,
  decide: (day: Day) => DayChange | undefined,
): Edit {
  return {
    type: 'dayPlan',
    id: date,
    change: (plan, stamp) => {
      const day = resolveDay(date, plan, routine);
      const change = decide(day);
      if (!change) return undefined;
      const start =
        'startedAt' in change
          ? { startedAt: change.startedAt, startUpdatedAt: stamp }
          : {
              startedAt: plan?.startedAt ?? null,
              startUpdatedAt: plan?.startUpdatedAt ?? NEVER,
            };
      return {
        date,
        scheduleId: day.schedule?.id ?? null,
        ...start,
        meals: mealsAfter(plan?.meals ?? [], change, stamp),
      };
    },
  };
}
