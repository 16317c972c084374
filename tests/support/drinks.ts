import { shiftDate } from '../../core/data/time/calendar';

/** A logged drink, as a record. */
export function drinkOn(date, volumeMl, iconId = 'water', time = '06:00') {
  const at = `${date}T${time}:00.000Z`;
  const id = `${date}.${time}.${iconId}`;
  return { id, updatedAt: at, date, at, iconId, volumeMl };
}

/** Every date from one to another, both included. */
export function datesFrom(from, to) {
  const dates = [];
  for (let date = from; date <= to; date = shiftDate(date, 1)) dates.push(date);
  return dates;
}
