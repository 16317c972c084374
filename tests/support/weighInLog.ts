import { shiftDate } from '../../core/data/time/calendar';

const STAMP = '2026-01-01T00:00:00.000Z';

/** A weigh-in as the server stores it. */
export const weighIn = (date, weightKg, note = '') => ({
  id: date,
  date,
  weightKg,
  note,
  createdAt: STAMP,
  updatedAt: STAMP,
});

/** Slow waves with daily noise, falling toward the end. `ago` counts days back from the last. */
const wavyKg = ago =>
  Number((82 + 5 * Math.sin(ago / 90) + 0.5 * Math.sin(ago * ago)).toFixed(1));

/** One weigh-in a day, oldest first. */
export const dailyLog = (count, lastDate, kgOf = wavyKg) =>
  Array.from({ length: count }, (_, at) =>
    weighIn(shiftDate(lastDate, at + 1 - count), kgOf(count - 1 - at)),
  );
