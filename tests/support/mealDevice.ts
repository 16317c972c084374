import { localDate, localTime, MINUTE_MS } from '../../core/data/time/calendar';
import { statusOf } from '../../core/data/meals/days';
import {
  scheduleFormOf,
  scheduleFormSchema,
} from '../../core/data/meals/mealForms';
import { saveSchedule } from '../../store/meals/scheduleCommands';
import {
  selectDaysReachingIn,
  selectThisDay,
  selectWholeSchedule,
} from '../../store/meals/selectors';
import { createDevice, createWorld, EMAIL } from './localDevice';

/** Stores schedules in the cloud, as another device would. */
export function putPlans({ server }, plans) {
  plans.forEach(({ schedule, templates }) => {
    server.put(EMAIL, 'schedule', schedule);
    templates.forEach(template => server.put(EMAIL, 'mealTemplate', template));
  });
}

export function worldWith(plans, options = {}) {
  const world = createWorld(options);
  putPlans(world, plans);
  return world;
}

/** Gives a device short ways to read its meals and reminders. */
export function mealPhoneOf(device) {
  const { clock, reminders } = device.services;
  const timeAt = ms => localTime(ms, clock.zone());
  const days = () => [
    ...device.select(selectDaysReachingIn),
    device.select(selectThisDay),
  ];
  return Object.assign(device, {
    reminders,
    pass: minutes => device.advance(minutes * MINUTE_MS),
    /** Today's rows: "Lunch 12:00 upcoming". */
    rows: () =>
      days().flatMap(({ meals, waiting }) => [
        ...waiting.map(({ label }) => `${label} waiting`),
        ...meals.map(
          meal =>
            `${meal.label} ${timeAt(Date.parse(meal.time))} ${statusOf(meal, clock.now())}`,
        ),
      ]),
    address: label =>
      days().flatMap(({ date, meals }) =>
        meals
          .filter(meal => meal.label === label)
          .map(({ id }) => ({ date, mealId: id })),
      )[0],
    /** "03-02 11:50 Lunch", without the closing notice. */
    pending: async () =>
      (await reminders.pending())
        .filter(({ about }) => about.kind !== 'refill')
        .map(
          ({ at, title }) =>
            `${localDate(at, clock.zone()).slice(5)} ${timeAt(at)} ${title}`,
        ),
    /** "11:50 Lunch" */
    fired: () =>
      reminders.delivered.map(({ at, title }) => `${timeAt(at)} ${title}`),
    /** Opens the editor. Returns its Save, which takes what to do to the form. */
    openEditor(id) {
      const opened = device.select(state => selectWholeSchedule(state, id));
      return change => {
        const form = scheduleFormOf(opened.schedule, opened.templates);
        const draft = scheduleFormSchema.parse({ ...form, ...change(form) });
        return device.run(saveSchedule(draft, opened));
      };
    },
  });
}

export async function mealPhone(world, options = {}) {
  return mealPhoneOf(await createDevice(world, options).signIn());
}
