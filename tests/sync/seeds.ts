/** Every history starts at noon, so that a clock that is a day out shows one of three dates. */
export const START_MS = Date.parse('2026-03-02T12:00:00Z');
export const TODAY = '2026-03-02';
export const SUNDAY = '2026-03-01';
export const DAYS = [SUNDAY, TODAY, '2026-03-03'];
export const PAST_DATES = ['2026-01-31', '2026-02-20'];

const updatedAt = '2026-01-01T08:00:00.000Z';

const schedule = (id, enabled) => ({
  id,
  updatedAt,
  name: id,
  type: 'weekly',
  weekdays: [1, 2, 3, 4, 5, 6],
  date: null,
  activeFrom: updatedAt,
  enabled,
  firstMealReminder: { enabled: false, time: '07:00' },
});

const template = (id, scheduleId, order) => ({
  id,
  updatedAt,
  scheduleId,
  label: id,
  time: `12:3${order}`,
  offsetMin: null,
  order,
  reminders: [],
});

/** What today's meals come from. No history edits it. */
export const ROUTINE = {
  schedules: [schedule('daily', true)],
  templates: [template('lunch', 'daily', 0)],
  zone: 'UTC',
};

const EXTRA_MEAL = {
  id: 'snack',
  updatedAt,
  label: 'Snack',
  time: `${TODAY}T12:30:00.000Z`,
  source: 'extra',
  templateId: null,
  status: 'upcoming',
  reminders: [],
  edited: false,
};

const RECORDS = {
  // Drunk towards the default goal, so no later goal may reach back to earlier days.
  drinkLog: [
    {
      id: 'first-drink',
      updatedAt,
      date: '2026-01-01',
      at: updatedAt,
      iconId: 'water',
      volumeMl: 250,
    },
  ],
  schedule: [
    ...ROUTINE.schedules,
    schedule('spare', false),
    { ...schedule('sunday', true), type: 'hourly', weekdays: [0] },
  ],
  mealTemplate: [
    ...ROUTINE.templates,
    { ...template('brunch', 'sunday', 0), time: null, offsetMin: 0 },
    template('spare-0', 'spare', 0),
    template('spare-1', 'spare', 1),
  ],
  dayPlan: [
    {
      id: TODAY,
      date: TODAY,
      updatedAt,
      scheduleId: 'daily',
      startedAt: null,
      meals: [EXTRA_MEAL],
    },
  ],
};

/** What each account holds before its history. */
export const SEEDS = Object.entries(RECORDS).flatMap(([type, records]) =>
  records.map(record => ({ type, record })),
);

export const seedOf = (type, id) =>
  SEEDS.find(seed => seed.type === type && seed.record.id === id)?.record;
