import type { MealTemplate, Schedule } from '../../models/meals';
import type { Draft, Edit } from '../sync/edits';
import { changedFields, unlessEmpty, type Patch } from '../sync/patch';
import type { ScheduleDraft } from './mealForms';
import type { StoredMeal, WholeSchedule } from './wholeSchedules';

type MealDraft = Draft<'mealTemplate'> & { id: string };

/** The editor's schedule, with an id for itself and for each meal. */
export type Typed = {
  id: string;
  schedule: Draft<'schedule'>;
  meals: MealDraft[];
};

export function withIds(
  { schedule, meals }: ScheduleDraft,
  id: string,
  newId: () => string,
): Typed {
  return {
    id,
    schedule,
    meals: meals.map(meal => ({
      ...meal,
      id: meal.id ?? newId(),
      scheduleId: id,
    })),
  };
}

function mealEdit(id: string, patch: Patch<'mealTemplate'>): Edit {
  return { type: 'mealTemplate', id, change: () => patch };
}

function removals(earlier: StoredMeal[], { meals }: Typed): Edit[] {
  return earlier
    .filter(({ id }) => !meals.some(meal => meal.id === id))
    .map(({ id }) => mealEdit(id, { deleted: true }));
}

/** What was changed in the editor. A type is set with its days, and a date with the last, which mean nothing apart. */
export function scheduleChanges(
  { schedule }: Typed,
  opened: Schedule,
  standing: Schedule,
): Partial<Draft<'schedule'>> {
  const { weekdays, date, lastDate, firstMealReminder } = schedule;
  const changes = changedFields(
    {
      ...opened,
      weekdays: [...opened.weekdays].sort(),
      lastDate: opened.lastDate ?? null,
    },
    schedule,
  );
  return {
    ...changes,
    ...(changes.type && { weekdays, date, lastDate }),
    ...(('date' in changes || 'lastDate' in changes) && { date, lastDate }),
    ...(changes.firstMealReminder && {
      firstMealReminder: {
        ...standing.firstMealReminder,
        ...changedFields(opened.firstMealReminder, firstMealReminder),
      },
    }),
  };
}

/** Moving down the list is no edit of a meal, or adding one would bring back another that was deleted. */
function mealChanges(
  meal: MealDraft,
  opened: MealTemplate[],
): Partial<MealDraft> | undefined {
  const before = opened.find(({ id }) => id === meal.id);
  const { order, ...fields } = meal;
  const changes = unlessEmpty(
    changedFields(
      before && { ...before, atTime: before.atTime ?? false },
      fields,
    ),
  );
  return changes && { ...changes, order };
}

export function isUntouched(
  typed: Typed,
  { schedule, templates }: WholeSchedule,
): boolean {
  return (
    !unlessEmpty(scheduleChanges(typed, schedule, schedule)) &&
    typed.meals.length === templates.length &&
    !typed.meals.some(meal => mealChanges(meal, templates))
  );
}

/** Saves all of a new schedule, or of one that was deleted, whose `remains` then give way. */
export function wholeScheduleEdits(
  typed: Typed,
  remains: StoredMeal[],
): Edit[] {
  return [
    { type: 'schedule', id: typed.id, change: () => typed.schedule },
    ...typed.meals.map(meal => mealEdit(meal.id, meal)),
    ...removals(remains, typed),
  ];
}

/** Saves what differs from `opened` onto `standing`, which may have other devices' edits. */
export function changedScheduleEdits(
  typed: Typed,
  opened: WholeSchedule,
  standing: WholeSchedule,
): Edit[] {
  const removed = removals(opened.templates, typed);
  const shownOf = ({ id }: MealDraft): MealTemplate | undefined =>
    standing.templates.find(template => template.id === id);
  // The meals that were kept are claimed where the schedule hangs on them.
  const keeps =
    removed.length > 0 &&
    (typed.meals.length === 1 || !typed.meals.some(shownOf));
  const place = standing.schedule.type === 'hourly' ? 'offsetMin' : 'time';

  const saveMeal = (meal: MealDraft): Edit => ({
    type: 'mealTemplate',
    id: meal.id,
    change: stored => {
      const changes =
        mealChanges(meal, opened.templates) ?? (keeps ? {} : undefined);
      const shown = shownOf(meal);
      if (!stored || !shown) return changes && meal;
      if (stored[place] === shown[place]) return changes;
      // A place that was only worked out would shift with its neighbours.
      return { ...changes, generated: { [place]: shown[place] } };
    },
  });
  return [
    {
      type: 'schedule',
      id: typed.id,
      change: () =>
        unlessEmpty(scheduleChanges(typed, opened.schedule, standing.schedule)),
    },
    ...typed.meals.map(saveMeal),
    ...removed,
  ];
}

export function scheduleDeletion({
  schedule: { id },
  templates,
}: WholeSchedule): Edit[] {
  return [
    { type: 'schedule', id, change: () => null },
    ...templates.map(meal =>
      mealEdit(meal.id, { deleted: true, deletedWith: id }),
    ),
  ];
}
