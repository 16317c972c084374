import type { DayMeal } from '../../models/meals';
import type { Edit } from '../sync/edits';
import type { PartPatch, Patch } from '../sync/patch';
import { resolveDay, type Day, type Routine, type ShownMeal } from './days';

/** Sets these fields of a meal. The rest of it is stored as it is shown, and beats no other device's edit. */
export function mealPatch(
  { plannedAt, beforeStart, ...meal }: ShownMeal,
  changes: Partial<DayMeal>,
): PartPatch<DayMeal> {
  return { ...changes, id: meal.id, generated: meal };
}

/** `decide` gets the day as it stands, and returns its new start or the meals that change. */
export function dayEdit(
  date: string,
  routine: Routine,
  decide: (day: Day) => Patch<'dayPlan'> | undefined,
): Edit {
  return {
    type: 'dayPlan',
    id: date,
    change: plan => {
      const day = resolveDay(date, plan, routine);
      const changes = decide(day);
      const generated = {
        scheduleId: day.schedule?.id ?? null,
        startedAt: plan?.startedAt ?? null,
      };
      return changes && { ...changes, generated };
    },
  };
}
