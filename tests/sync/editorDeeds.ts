import { wholeSchedules } from '../../core/data/meals/wholeSchedules';
import { isLive } from '../../core/models/fields';
import {
  deleteSchedule,
  saveSchedule,
} from '../../store/meals/scheduleCommands';
import * as things from './things';

const SCHEDULE = things.schedule();
const MEALS = [0, 1].map(things.template);
const SCHEDULE_FIELDS = [...SCHEDULE.fields, 'enabled'];
const MEAL_FIELDS = [...MEALS[0].fields, 'id', 'order'];

/** The schedule as a screen shows it, or undefined where it is gone. */
export const wholeIn = recordOf =>
  wholeSchedules([recordOf(SCHEDULE)].filter(isLive), MEALS.map(recordOf))[0];
const shownIn = ({ schedule, templates }, { id }) =>
  [schedule, ...templates].find(record => record.id === id);
const isIn = (whole, meal) => Boolean(shownIn(whole, meal));

/** The editor saves the schedule as it opened, with one field or its type changed or one meal removed, or deletes it. */
export default function editorDeeds(changesFor) {
  return ({ thing, shown, recordOf, currentOf, serial }) => {
    const [opened, standing] = [recordOf, currentOf].map(wholeIn);
    if (!opened || !shown) return [];
    const meals = MEALS.filter(meal => isIn(opened, meal));

    function save({ sets, mealSets = {} }) {
      const setsOn = ({ id }) =>
        id === thing.id ? sets : (mealSets[id] ?? {});
      const typed = (record, fields) => ({
        ...Object.fromEntries(fields.map(field => [field, record[field]])),
        ...setsOn(record),
      });
      const draft = {
        schedule: typed(opened.schedule, SCHEDULE_FIELDS),
        meals: opened.templates
          .filter(setsOn)
          .map(meal => typed(meal, MEAL_FIELDS)),
      };
      // What was deleted meanwhile comes back as the form shows it.
      const effectOn = one => {
        const stands = standing && (one === SCHEDULE || isIn(standing, one));
        const back = !stands && one.read(shownIn(opened, one));
        return { thing: one, sets: setsOn(one) && { ...back, ...setsOn(one) } };
      };
      // Removing a meal keeps the last one, whoever else removes that.
      const saved = [SCHEDULE, ...meals].filter(
        one =>
          !standing ||
          one.id === thing.id ||
          one.id in mealSets ||
          (!sets && one !== SCHEDULE),
      );
      const remains = MEALS.filter(
        meal =>
          !standing &&
          !meals.includes(meal) &&
          (isLive(currentOf(meal)) || currentOf(meal).deletedWith),
      );
      // A save may store the place that the app had worked out for a meal.
      const place = standing?.schedule.type === 'hourly' ? 'offsetMin' : 'time';
      const placed = meals
        .filter(meal => standing && isIn(standing, meal) && setsOn(meal))
        .map(meal => ({
          thing: meal,
          sets: { [place]: shownIn(standing, meal)[place] },
          perhaps: true,
        }))
        .filter(one => currentOf(one.thing)[place] !== one.sets[place]);
      return {
        effects: [
          ...placed,
          ...saved.map(effectOn),
          ...remains.map(one => ({ thing: one, sets: null })),
        ],
        command: saveSchedule(draft, opened),
        final: true,
      };
    }

    const changes = changesFor({ serial, opened, thing }).map(save);
    const deletion =
      thing.type === 'schedule'
        ? standing && {
            effects: [
              SCHEDULE,
              ...MEALS.filter(meal => isIn(standing, meal)),
            ].map(one => ({ thing: one, sets: null })),
            command: deleteSchedule(SCHEDULE.id),
            final: true,
          }
        : meals.length > 1 && save({ sets: null });
    return [...changes, ...changes, ...changes, deletion];
  };
}
