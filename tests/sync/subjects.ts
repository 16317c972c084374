/**
 * What a person can do, by the app's own commands. A subject lists the deeds that a thing allows.
 * A deed is a command with its effects, each { thing, sets }, where `sets` has the fields that the
 * person means to set, or is null for a deletion. Values come from a serial number where they can,
 * so that the judge can tell whose they are.
 */
import { shiftDate } from '../../core/data/time/calendar';
import { DRINK_KEYS } from '../../core/models/drinks';
import { REMINDER_SOUNDS } from '../../core/models/settings';
import {
  correctStart,
  deleteExtraMeal,
  markMeal,
  editMeal,
  snoozeMeal,
} from '../../store/meals/commands';
import { editSettings } from '../../store/settings/commands';
import {
  deleteDrink,
  deleteSize,
  editDrink,
  logDrink,
  saveSize,
  setWaterGoal,
} from '../../store/water/commands';
import {
  deleteWeighIn,
  saveWeighIn,
  setGoalWeight,
} from '../../store/weighIns/commands';
import editorDeeds from './editorDeeds';
import { DAYS, TODAY } from './seeds';
import * as things from './things';

const MINUTE = 60_000;

const stamp = ms => new Date(ms).toISOString();
const timeOf = serial => stamp((13 * 60 + serial) * MINUTE).slice(11, 16);
const laterDate = serial => shiftDate('2027-01-01', serial);
const instant = (date, time) => `${date}T${time}:00.000Z`;
const after = (value, values) =>
  values[(values.indexOf(value) + 1) % values.length];
const deed = (thing, sets, command, more = {}) => ({
  effects: [{ thing, sets }],
  command,
  ...more,
});
const oneEach = values =>
  Object.entries(values).map(([field, value]) => ({ [field]: value }));

/** `shown` is the thing on the person's screen. In a form that was left open, `current` may differ. */
function weighInDeeds({ thing, slot, shown, current, serial }) {
  const date = thing.id;
  const fresh = { weightKg: 50 + serial, note: `note ${serial}` };
  if (!shown)
    return [fresh, { ...fresh, note: '' }].map(sets =>
      deed(thing, sets, saveWeighIn({ date, ...sets })),
    );
  const typed = { date, weightKg: shown.weightKg, note: shown.note };
  const changes = [...oneEach(fresh), ...oneEach(fresh)].map(sets =>
    deed(
      thing,
      current || !sets.weightKg ? sets : { note: typed.note, ...sets },
      saveWeighIn({ ...typed, ...sets }, shown),
    ),
  );
  const other = things.weighIn(1 - slot);
  const move = current && {
    effects: [
      { thing: other, sets: thing.read(current) },
      { thing, sets: null, knew: thing.read(current) },
    ],
    command: saveWeighIn({ ...typed, date: other.id }, shown),
  };
  const deletion = current && deed(thing, null, deleteWeighIn(date, shown));
  return [...changes, deletion, move];
}

function drinkDeeds({ thing, shown, current, serial }) {
  const serving = {
    iconId: DRINK_KEYS[serial % DRINK_KEYS.length],
    volumeMl: 50 + serial,
  };
  if (!shown) {
    const sets = { ...serving, at: instant(thing.date, '12:00') };
    const command = logDrink(serving, thing.date);
    return [deed(thing, sets, command, { newId: thing.id })];
  }
  const time = timeOf(serial);
  return [
    ...oneEach({ ...serving, iconId: after(shown.iconId, DRINK_KEYS) }).map(
      sets => deed(thing, sets, editDrink(shown, sets)),
    ),
    deed(thing, { at: instant(thing.date, time) }, editDrink(shown, { time })),
    current && deed(thing, null, deleteDrink(shown)),
  ];
}

function settingsDeeds({ thing, shown, serial }) {
  const switches = {
    weightUnit: after(shown.weightUnit, ['kg', 'lb']),
    volumeUnit: after(shown.volumeUnit, ['ml', 'oz']),
    waterEnabled: !shown.waterEnabled,
    reminderSound: after(shown.reminderSound, REMINDER_SOUNDS),
  };
  const goalWeightKg = 50 + serial;
  return [
    ...oneEach(switches).map(sets =>
      deed(
        thing,
        sets,
        editSettings(() => sets),
      ),
    ),
    deed(thing, { goalWeightKg }, setGoalWeight(goalWeightKg)),
  ];
}

/** A goal holds from the phone's today on, until a later day's own goal. */
function waterGoalDeeds({ serial, clockMs }) {
  const [today, goalMl] = [stamp(clockMs).slice(0, 10), 1000 + serial];
  const effects = DAYS.filter(date => date >= today).map(date => ({
    thing: things.waterGoal(date),
    sets: { goalMl },
    perhaps: date > today,
  }));
  return [{ effects, command: setWaterGoal(goalMl), final: true }];
}

function sizeDeeds({ thing, slot, shown, current, serial }) {
  const fresh = { label: `size ${serial}`, volumeMl: 500 + serial };
  if (!shown)
    return slot === 0
      ? []
      : [
          deed(thing, things.OWN_SIZE, saveSize('tea', things.OWN_SIZE), {
            newId: thing.part,
          }),
        ];
  const typed = { label: shown.label, volumeMl: shown.volumeMl };
  return [
    ...[...oneEach(fresh), ...oneEach(fresh)].map(sets =>
      deed(thing, sets, saveSize('tea', { ...typed, ...sets }, shown)),
    ),
    current && deed(thing, null, deleteSize('tea', thing.part)),
  ];
}

/** Marking or moving a meal ends the snooze that the person sees on it. */
function mealDeeds({ thing, slot, current, serial, clockMs }) {
  if (!current) return [];
  const address = { date: TODAY, mealId: thing.part };
  const unsnoozed = current.snoozedUntil && { snoozedUntil: null };
  const status = after(current.status, ['upcoming', 'eaten', 'skipped']);
  const time = timeOf(serial);
  const snoozedUntil = stamp(clockMs + 10 * MINUTE);
  const changes = [
    deed(thing, { ...unsnoozed, status }, markMeal(address, status)),
    deed(
      thing,
      { ...unsnoozed, time: instant(TODAY, time) },
      editMeal(address, { time }),
    ),
    current.status === 'upcoming' &&
      deed(thing, { snoozedUntil }, snoozeMeal(address)),
  ];
  const deletion = slot === 1 && deed(thing, null, deleteExtraMeal(address));
  return [...changes, ...changes, deletion];
}

function startDeeds({ thing, serial }) {
  const time = timeOf(serial);
  const sets = { startedAt: instant(thing.id, time) };
  return [deed(thing, sets, correctStart(thing.id, time))];
}

/** Another type needs its own days, and gives each meal a time or an offset. */
function retyped(type, serial, { schedule, templates }) {
  const [dated, hourly] = [type === 'date', type === 'hourly'];
  const sets = {
    type,
    weekdays: dated ? [] : [serial % 7],
    date: dated ? laterDate(serial) : null,
  };
  const place = index => ({
    time: hourly ? null : timeOf(serial + 200 * index),
    offsetMin: hourly ? index * (1 + serial) : null,
  });
  const replaced = hourly || schedule.type === 'hourly' ? templates : [];
  return {
    sets,
    mealSets: Object.fromEntries(replaced.map(({ id }, at) => [id, place(at)])),
  };
}

function scheduleChanges({ serial, opened }) {
  const { type, weekdays } = opened.schedule;
  const values = {
    name: `schedule ${serial}`,
    ...(type === 'date'
      ? { date: laterDate(serial) }
      : { weekdays: [(weekdays[0] + 1) % 7] }),
    firstMealReminder: { enabled: true, time: timeOf(serial) },
  };
  return [
    ...oneEach(values).map(sets => ({ sets })),
    ...['weekly', 'date', 'hourly']
      .filter(other => other !== type)
      .map(other => retyped(other, serial, opened)),
  ];
}

/** The first meal of an hour-based day stays at its start. */
function templateChanges({ serial, opened, thing }) {
  const { time, offsetMin } = opened.templates.find(
    ({ id }) => id === thing.id,
  );
  return oneEach({
    label: `meal ${serial}`,
    ...(time && time !== timeOf(serial) && { time: timeOf(serial) }),
    ...(offsetMin && offsetMin !== 1 + serial && { offsetMin: 1 + serial }),
    reminders: [{ direction: 'before', minutes: 5 + (serial % 200) }],
  }).map(sets => ({ sets }));
}

/** One with `form` can be left open while other devices change it. A `final` deed has no Undo. */
export default {
  weighIn: { thingAt: things.weighIn, deeds: weighInDeeds, form: true },
  drink: { thingAt: things.drink, deeds: drinkDeeds, form: true },
  settings: { thingAt: things.settings, deeds: settingsDeeds },
  waterGoal: {
    thingAt: () => things.waterGoal(TODAY),
    deeds: waterGoalDeeds,
  },
  size: { thingAt: things.size, deeds: sizeDeeds, form: true },
  meal: { thingAt: things.meal, deeds: mealDeeds },
  start: { thingAt: things.start, deeds: startDeeds },
  schedule: {
    thingAt: things.schedule,
    form: true,
    deeds: editorDeeds(scheduleChanges),
  },
  template: {
    thingAt: things.template,
    form: true,
    deeds: editorDeeds(templateChanges),
  },
};
