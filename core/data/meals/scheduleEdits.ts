import type { MealTemplate, Schedule } from '../../models/meals';
import type { Draft, Edit } from '../sync/edits';
import type { ScheduleDraft } from './mealForms';
import { sameContent } from '../sync/merge';

/** A schedule as it stood when the editor opened. */
export type Opened = { schedule: Schedule; templates: MealTemplate[] };

/** The fields that were changed in the editor. The rest may have changed elsewhere meanwhile. */
export function changedFields<Fields extends object>(
  before: Fields | undefined,
  after: Fields,
): Partial<Fields> {
  return Object.fromEntries(
    Object.entries(after).filter(
      ([key, value]) => !sameContent(before?.[key as keyof Fields], value),
    ),
  ) as Partial<Fields>;
}

function rewrite<Fields extends object>(
  before: Fields | undefined,
  after: Fields,
): (current: Fields | undefined) => Fields | undefined {
  const changes = changedFields(before, after);
  return current =>
    Object.keys(changes).length > 0
      ? { ...(current ?? after), ...changes }
      : undefined;
}

export function templateDeletions(templates: MealTemplate[]): Edit[] {
  return templates.map(({ id }) => ({
    type: 'mealTemplate',
    id,
    change: () => null,
  }));
}

/** Writes only the records that differ from what the editor opened with. */
export function scheduleEdits(
  scheduleId: string,
  { schedule, meals }: ScheduleDraft,
  { opened, newId }: { opened?: Opened; newId: () => string },
): Edit[] {
  const earlier = opened?.templates ?? [];
  return [
    {
      type: 'schedule',
      id: scheduleId,
      change: rewrite(opened?.schedule, schedule),
    },
    ...meals.map(({ id, ...fields }): Edit => {
      const before = earlier.find(template => template.id === id);
      return {
        type: 'mealTemplate',
        id: id ?? newId(),
        change: rewrite<Draft<'mealTemplate'>>(before, {
          ...fields,
          scheduleId,
        }),
      };
    }),
    ...templateDeletions(
      earlier.filter(({ id }) => !meals.some(meal => meal.id === id)),
    ),
  ];
}
