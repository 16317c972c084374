import { wholeSchedules } from '../../core/data/meals/wholeSchedules';
import { isLive } from '../../core/models/fields';
import {
  deleteSchedule,
  saveSchedule,
} from '../../store/meals/scheduleCommands';
import * as things from './things';

const SCHEDULE = things.schedule();
const MEALS = [0, 1].map(things.template);
const SCHEDULE_FIELDS = [...SCHEDULE.fields, 'type', 'date', 'enabled'];
const MEAL_FIELDS = [...MEALS[0].fields, 'id', 'offsetMin', 'order'];

/** The schedule as a screen shows it, or undefined where it is gone. */
const wholeIn = recordOf =>
  wholeSchedules([recordOf(SCHEDULE)].filter(isLive), MEALS.map(recordOf))[0];
const isIn = (whole, { id }) => whole.templates.some(meal => meal.id === id);

/** The editor saves the schedule as it opened, with one field changed or one meal removed, or deletes it. */
export default function editorDeeds(valuesFor) {
  return ({ thing, shown, recordOf, currentOf, serial }) => {
    const [opened, standing] = [recordOf, currentOf].map(wholeIn);
    if (!opened || !shown) return [];
    const meals = MEALS.filter(meal => isIn(opened, meal));

    function save(sets) {
      const setsOn = ({ id }) => (id === thing.id ? sets : {});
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
        const back = !stands && one.read(recordOf(one));
        return { thing: one, sets: setsOn(one) && { ...back, ...setsOn(one) } };
      };
      // Removing a meal keeps the last one, whoever else removes that.
      const saved = [SCHEDULE, ...meals].filter(
        one => !standing || one.id === thing.id || (!sets && one !== SCHEDULE),
      );
      const remains = MEALS.filter(
        meal =>
          !standing &&
          !meals.includes(meal) &&
          (isLive(currentOf(meal)) || currentOf(meal).deletedWith),
      );
      return {
        effects: [
          ...saved.map(effectOn),
          ...remains.map(one => ({ thing: one, sets: null })),
        ],
        command: saveSchedule(draft, opened),
        final: true,
      };
    }

    const changes = Object.entries(valuesFor(serial, shown)).map(
      ([field, value]) => save({ [field]: value }),
    );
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
        : meals.length > 1 && save(null);
    return [...changes, ...changes, ...changes, deletion];
  };
}
