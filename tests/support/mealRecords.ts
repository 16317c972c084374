const updatedAt = '2026-03-01T00:00:00.000Z';
const idOf = name => name.toLowerCase().replace(/\W/g, '-');

export const before = minutes => ({ direction: 'before', minutes });
export const after = minutes => ({ direction: 'after', minutes });

export const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];

/** A weekly schedule for Mondays. Its id is its name in lower case. */
export const scheduleRecord = (name, fields = {}) => ({
  id: idOf(name),
  updatedAt,
  name,
  type: 'weekly',
  weekdays: [1],
  date: null,
  enabled: true,
  firstMealReminder: { enabled: false, time: '07:00' },
  ...fields,
});

/** A schedule with its meals, given by label: clock times, or offsets for an hour-based one. */
export function mealRecords(
  name,
  meals,
  { reminders = [before(10)], ...fields } = {},
) {
  const hourly = typeof Object.values(meals)[0] === 'number';
  const schedule = scheduleRecord(name, {
    ...(hourly && { type: 'hourly' }),
    ...(fields.date && { type: 'date', weekdays: [] }),
    ...fields,
  });
  const templates = Object.entries(meals).map(([label, when], order) => ({
    id: idOf(`${name} ${label}`),
    updatedAt,
    scheduleId: schedule.id,
    label,
    time: hourly ? null : when,
    offsetMin: hourly ? when : null,
    order,
    reminders,
  }));
  return { schedule, templates };
}
