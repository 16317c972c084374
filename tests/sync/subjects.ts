/** How each subject's value, a serial number, is written into a record and read back. */

const DATES = ['2026-01-31', '2026-02-20'];
const AT = '2026-01-01T08:00:00.000Z';
const startAt = serial =>
  new Date(Date.parse(AT) + serial * 1000).toISOString();
const live = item => (item && !item.deletedAt ? item : undefined);

function whole(type, { id, date = () => undefined, write, read }) {
  return slot => ({
    type,
    id: id(slot),
    date: date(slot),
    write: (_, serial) => (serial === null ? null : write(serial, slot)),
    read: record => (live(record) ? read(record) : null),
  });
}

function part(type, id, list, empty, fields) {
  return slot => {
    const partId = `part-${slot}`;
    return {
      type,
      id,
      partId,
      write(stored, serial, updatedAt) {
        const current = stored ?? empty;
        const content =
          serial === null
            ? { deletedAt: updatedAt }
            : { ...fields, label: String(serial) };
        const others = current[list].filter(other => other.id !== partId);
        return {
          ...current,
          [list]: [...others, { id: partId, updatedAt, ...content }],
        };
      },
      read(record) {
        const found = live(record?.[list].find(other => other.id === partId));
        return found ? Number(found.label) : null;
      },
    };
  };
}

const EMPTY_PLAN = {
  date: DATES[0],
  scheduleId: null,
  startedAt: null,
  startUpdatedAt: '1970-01-01T00:00:00.000Z',
  meals: [],
};

export default {
  weighIn: whole('weighIn', {
    id: slot => DATES[slot],
    write: (serial, slot) => ({
      date: DATES[slot],
      weightKg: 50 + serial,
      note: '',
      createdAt: AT,
    }),
    read: ({ weightKg }) => weightKg - 50,
  }),
  drinkLog: whole('drinkLog', {
    id: slot => `drink-${slot}`,
    date: slot => DATES[slot],
    write: (serial, slot) => ({
      date: DATES[slot],
      at: AT,
      iconId: 'tea',
      volumeMl: 50 + serial,
    }),
    read: ({ volumeMl }) => volumeMl - 50,
  }),
  settings: whole('settings', {
    id: () => 'me',
    write: serial => ({
      weightUnit: 'kg',
      volumeUnit: 'ml',
      waterEnabled: true,
      timezone: 'UTC',
      waterGoalMl: 1000 + serial,
    }),
    read: ({ waterGoalMl }) => waterGoalMl - 1000,
  }),
  schedule: whole('schedule', {
    id: slot => `schedule-${slot}`,
    write: serial => ({
      name: String(serial),
      type: 'weekly',
      weekdays: [1],
      date: null,
      enabled: false,
      firstMealReminder: { enabled: false, time: '07:00' },
    }),
    read: ({ name }) => Number(name),
  }),
  mealTemplate: whole('mealTemplate', {
    id: slot => `template-${slot}`,
    write: (serial, order) => ({
      scheduleId: 'schedule-0',
      label: String(serial),
      time: '12:00',
      offsetMin: null,
      order,
      reminders: [],
    }),
    read: ({ label }) => Number(label),
  }),
  size: part('drinkIcon', 'tea', 'sizes', { sizes: [] }, { volumeMl: 250 }),
  meal: part('dayPlan', DATES[0], 'meals', EMPTY_PLAN, {
    time: AT,
    source: 'extra',
    templateId: null,
    status: 'eaten',
    reminders: [],
    edited: false,
  }),
  start: () => ({
    type: 'dayPlan',
    id: DATES[0],
    partId: 'start',
    write: (current, serial, startUpdatedAt) => ({
      ...(current ?? EMPTY_PLAN),
      startedAt: serial === null ? null : startAt(serial),
      startUpdatedAt,
    }),
    read: record =>
      record?.startedAt
        ? (Date.parse(record.startedAt) - Date.parse(AT)) / 1000
        : null,
  }),
};
