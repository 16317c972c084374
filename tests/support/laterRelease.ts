/* eslint-disable @typescript-eslint/no-require-imports */

/** The table of a later release: more fields, values and types than this one's. */
function laterTable() {
  const { z } = require('zod');
  const {
    dateSchema,
    versionFields,
    partsSchema,
  } = require('../../core/models/fields');
  const { dayMealSchema, scheduleSchema } = require('../../core/models/meals');
  const table = jest.requireActual('../../core/models/recordTable').default;
  const widen = (type, shape) => ({
    ...table[type],
    schema: table[type].schema.extend(shape),
  });
  const meal = dayMealSchema.extend({ status: z.string() });
  return {
    ...table,
    weighIn: widen('weighIn', { fatPercent: z.number().optional() }),
    settings: widen('settings', { weightUnit: z.enum(['kg', 'lb', 'st']) }),
    dayPlan: widen('dayPlan', { meals: partsSchema(meal, 99) }),
    schedule: widen('schedule', {
      firstMealReminder: scheduleSchema.shape.firstMealReminder.extend({
        volume: z.number().optional(),
      }),
    }),
    walk: {
      schema: z.object({ ...versionFields, date: dateSchema, steps: z.int() }),
      tombstone: table.drinkLog.tombstone,
      shard: { dateLetters: 7 },
    },
  };
}

/** The app and the fake server once more, built on the later table. */
export default function loadLaterRelease() {
  let release;
  jest.isolateModules(() => {
    jest.doMock('../../core/models/recordTable', laterTable);
    const settings = require('../../core/models/settings');
    // The server describes a user by this schema.
    settings.preferencesSchema = settings.preferencesSchema.extend({
      weightUnit: require('zod').z.string(),
    });
    release = {
      ...require('./localDevice'),
      ...require('../../store/records/loading'),
    };
  });
  jest.dontMock('../../core/models/recordTable');
  return release;
}
