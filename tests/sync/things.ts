import { resolveDay } from '../../core/data/meals/days';
import { sizeId } from '../../core/data/water/drinkIds';
import { sizesOf } from '../../core/data/water/sizes';
import { goalOn } from '../../core/data/water/waterGoal';
import { isLive } from '../../core/models/fields';
import {
  DEFAULT_OPTIONS,
  DEFAULT_PREFERENCES,
} from '../../core/models/settings';
import { DAYS, PAST_DATES, ROUTINE, seedOf, SUNDAY, TODAY } from './seeds';

/**
 * A thing is what a person edits as one: a record, a size, a meal, a day's goal. `find` gets it from
 * its record as a screen does, `read` gives its fields or null, and `unedited` lists what those can
 * be before any edit.
 */
function thing(address, fields, { part = '', find = record => record } = {}) {
  const found = record => find(isLive(record) ? record : undefined);
  const read = record => {
    const item = found(record);
    return item
      ? Object.fromEntries(fields.map(field => [field, item[field] ?? null]))
      : null;
  };
  return {
    ...address,
    name: `${address.type}/${address.id} ${part}`.trim(),
    part,
    fields,
    find: found,
    read,
    unedited: [read(seedOf(address.type, address.id))],
  };
}

const SETTINGS = { type: 'settings', id: 'me' };
const DAY_PLAN = { type: 'dayPlan', id: TODAY };

const withDefaults = record => ({
  ...DEFAULT_PREFERENCES,
  ...DEFAULT_OPTIONS,
  ...record,
});

export const weighIn = slot =>
  thing({ type: 'weighIn', id: PAST_DATES[slot] }, ['weightKg', 'note']);

export const drink = slot =>
  thing({ type: 'drinkLog', id: `drink-${slot}`, date: PAST_DATES[slot] }, [
    'iconId',
    'volumeMl',
    'at',
  ]);

export const settings = () =>
  thing(
    SETTINGS,
    [
      'weightUnit',
      'volumeUnit',
      'waterEnabled',
      'reminderSound',
      'goalWeightKg',
    ],
    { find: withDefaults },
  );

export const waterGoal = date =>
  thing(SETTINGS, ['goalMl'], {
    part: date,
    find: record => ({ goalMl: goalOn(withDefaults(record), date) }),
  });

/** A size's id follows from how it was added, so every phone adds this one. */
export const OWN_SIZE = { label: 'own size', volumeMl: 499 };

/** Slot 0 is a default size, whose volume follows the unit until it is stored. */
export function size(slot) {
  const part = ['tea-0', sizeId(OWN_SIZE.label, OWN_SIZE.volumeMl)][slot];
  const [inMl, inOz] = ['ml', 'oz'].map(unit =>
    thing({ type: 'drinkIcon', id: 'tea' }, ['label', 'volumeMl'], {
      part,
      find: icon =>
        sizesOf({ drink: 'tea', stored: icon?.sizes ?? [], unit }).find(
          ({ id }) => id === part,
        ),
    }),
  );
  return { ...inMl, unedited: [...inMl.unedited, ...inOz.unedited] };
}

/** Slot 0 comes from the schedule, and slot 1 is an extra meal. */
export function meal(slot) {
  const part = [`${TODAY}.lunch`, 'snack'][slot];
  return thing(DAY_PLAN, ['status', 'time', 'snoozedUntil'], {
    part,
    find: plan =>
      resolveDay(TODAY, plan, ROUTINE).meals.find(({ id }) => id === part),
  });
}

export const start = () =>
  thing({ type: 'dayPlan', id: SUNDAY }, ['startedAt'], {
    part: 'start',
    find: plan => plan ?? {},
  });

export const schedule = () =>
  thing({ type: 'schedule', id: 'spare' }, [
    'name',
    'type',
    'weekdays',
    'date',
    'firstMealReminder',
  ]);

export const template = slot =>
  thing({ type: 'mealTemplate', id: `spare-${slot}` }, [
    'label',
    'time',
    'offsetMin',
    'reminders',
  ]);

export const THINGS = [
  ...[weighIn, drink, size, meal, template].flatMap(at => [at(0), at(1)]),
  ...DAYS.map(waterGoal),
  settings(),
  start(),
  schedule(),
];
