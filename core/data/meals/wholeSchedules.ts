import { isLive } from '../../models/fields';
import type { MealTemplate, MealTombstone, Schedule } from '../../models/meals';
import { placeMeals } from './mealPlaces';

export type StoredMeal = MealTemplate | MealTombstone;

/** A schedule with all its meals, in order. */
export type WholeSchedule = { schedule: Schedule; templates: MealTemplate[] };

/** A schedule's meals, and what is left of those that were deleted with it. */
export function storedMealsOf(id: string, meals: StoredMeal[]): StoredMeal[] {
  return meals.filter(
    meal => (isLive(meal) ? meal.scheduleId : meal.deletedWith) === id,
  );
}

/**
 * The only way from stored records to schedules. They merge one by one, so an edit can outlive its
 * schedule's deletion, or suit a type that it no longer has. One that is back only in part stays gone.
 */
export function wholeSchedules(
  schedules: Schedule[],
  meals: StoredMeal[],
): WholeSchedule[] {
  return schedules.flatMap(schedule => {
    const own = storedMealsOf(schedule.id, meals);
    const live = own.filter(meal => isLive(meal));
    if (live.length === 0 || live.length < own.length) return [];
    return { schedule, templates: placeMeals(schedule.type, live) };
  });
}

/** Schedules that nobody deleted, whose meals were all removed, some here and the rest elsewhere. */
export function emptiedSchedules(
  schedules: Schedule[],
  meals: StoredMeal[],
): Schedule[] {
  return schedules.filter(({ id }) => storedMealsOf(id, meals).length === 0);
}
