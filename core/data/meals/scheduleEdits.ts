import type { MealTemplate, Schedule } from '../../models/meals';
import type { Draft, Edit } from '../sync/edits';
import type { ScheduleDraft } from './mealForms';
import { changedFields, unlessEmpty } from '../sync/patch';

/** A schedule as it stood when the editor opened. */
export type Opened = { schedule: Schedule; templates: MealTemplate[] };

/** Fields that make sense only together, so that a change to the first of a group sets them all. */
const GROUPS = [
  ['type', 'weekdays', 'date'],
  ['time', 'offsetMin'],
  ['offsetMin', 'time'],
];

function rewrite<Fields extends object>(
  before: Fields | undefined,
  after: Fields,
): (current: Fields | undefined) => Partial<Fields> | undefined {
  const changed = Object.keys(changedFields(before, after));
  const names = changed.flatMap(
    name => GROUPS.find(([first]) => first === name) ?? name,
  );
  const changes = Object.entries(after).filter(([name]) =>
    names.includes(name),
  );
  return current =>
    (current
      ? unlessEmpty(Object.fromEntries(changes) as Partial<Fields>)
      : undefined) ?? (before ? undefined : after);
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
