// What a person should be reminded of, worked out from the manual's rules. It imports nothing of the app.

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
const DAY = 24 * HOUR;

const clocks = new Map();

/** "2026-03-02 07:00" on a zone's wall clock. */
function wallClock(ms, timeZone) {
  if (!clocks.has(timeZone))
    clocks.set(
      timeZone,
      new Intl.DateTimeFormat('sv-SE', {
        timeZone,
        dateStyle: 'short',
        timeStyle: 'short',
      }),
    );
  return clocks.get(timeZone).format(ms);
}

export const dateAt = (ms, zone) => wallClock(ms, zone).slice(0, 10);
const dayAfter = (date, days) =>
  new Date(Date.parse(date) + days * DAY).toISOString().slice(0, 10);
const weekday = date => new Date(date).getUTCDay();
export const isWeekend = date => [0, 6].includes(weekday(date));

/** A time that the clocks skip is read with the offset from before the change. */
export function instant(date, time, zone) {
  const plain = Date.parse(`${date}T${time}Z`);
  const [early, late] = [plain - DAY, plain + DAY].map(
    near =>
      plain -
      (Date.parse(`${wallClock(near, zone).replace(' ', 'T')}Z`) - near),
  );
  return (
    [early, late].find(ms => wallClock(ms, zone) === `${date} ${time}`) ?? early
  );
}

/** A date's meals, each with its time and what was done to it. */
export function mealsOn(life, date) {
  const { zone, fixed, hourly, starts, done, extras } = life;
  const start = starts[date];
  const planned = isWeekend(date)
    ? Object.entries(start ? hourly : {}).map(([label, minutes]) => [
        label,
        start + minutes * MINUTE,
      ])
    : Object.entries(fixed).map(([label, time]) => [
        label,
        instant(date, time, zone),
      ]);
  return [...planned, ...(extras[date] ?? [])].map(([label, ms]) => {
    const deeds = done[`${date} ${label}`] ?? {};
    return {
      date,
      label,
      ...deeds,
      ms: deeds.movedTo ?? deeds.mark?.mealMs ?? ms,
    };
  });
}

function mealReminders(life, date) {
  const prompts = isWeekend(date) && !life.starts[date] ? [0, 30, 90] : [];
  return [
    ...prompts.map(minutes => ({
      at: instant(date, life.promptTime, life.zone) + minutes * MINUTE,
      what: `start ${date}`,
      once: minutes,
    })),
    ...mealsOn(life, date).flatMap(
      ({ label, ms, mark, snoozedUntil, movedTo }) =>
        [
          ...new Set([
            ...life.distances.map(minutes => ms + minutes * MINUTE),
            snoozedUntil,
          ]),
        ]
          .filter(Boolean)
          .map(at => ({
            at,
            what: `meal ${date} ${label}`,
            marked: Boolean(mark),
            ...(!isWeekend(date) &&
              label in life.fixed &&
              !movedTo &&
              at !== snoozedUntil && { once: [life.fixed[label], at - ms] }),
          })),
    ),
  ];
}

/** Awake from 08:00 to 20:00, so a turn comes every two hours, or up to an hour earlier to avoid a meal. */
function waterReminders(life, date, busy) {
  const wake = instant(date, '08:00', life.zone);
  const drunk = life.drinks
    .filter(drink => drink.date === date)
    .reduce((sum, { ml }) => sum + ml, 0);
  const lastDrink = life.drinks.at(-1)?.at ?? 0;
  return [2, 4, 6, 8, 10]
    .map(hours => ({
      at: [0, 15, 30, 45, 60]
        .map(minutes => wake + hours * HOUR - minutes * MINUTE)
        .find(at => busy.every(other => Math.abs(other - at) > 30 * MINUTE)),
      what: `water ${date}`,
      once: hours,
    }))
    .filter(({ at }) => at > lastDrink + 30 * MINUTE)
    .filter(({ at }) => (2000 * (at - wake)) / (12 * HOUR) - drunk > 100);
}

/** What goes by the wall clock comes once. This notes each that has come. */
function comesFirstTime(life, { what, once }) {
  if (once === undefined) return true;
  const key = `${what} ${once}`;
  return !life.came.includes(key) && life.came.push(key) > 0;
}

/** Everything that should fire after `from`, up to and including `until`, if nothing more is done. */
export function wantedBetween(life, from, until) {
  const today = dateAt(from, life.zone);
  const dates = [-2, -1, 0, 1, 2, 3].map(days => dayAfter(today, days));
  const meals = dates.flatMap(date => mealReminders(life, date));
  const marks = dates
    .flatMap(date => mealsOn(life, date))
    .flatMap(({ mark }) => mark?.at ?? []);
  const busy = [...meals.map(({ at }) => at), ...marks];
  return [
    ...meals.filter(({ marked }) => !marked),
    ...dates.flatMap(date => waterReminders(life, date, busy)),
    ...dates
      .filter(
        date =>
          life.weighInWeekdays.includes(weekday(date)) &&
          !life.weighed.includes(date),
      )
      .map(date => ({
        at: instant(date, life.weighInTime, life.zone),
        what: `weighIn ${date}`,
        once: life.weighInTime,
      })),
  ]
    .filter(({ at }) => at > from && at <= until && at >= life.pausedUntil)
    .filter(one => comesFirstTime(life, one));
}
