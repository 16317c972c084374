import type { Schedule } from '../../models/meals';
import { shiftDate } from '../time/calendar';
import { scheduleOn } from './schedules';

export const WEEKDAY_SETS = {
  everyDay: [0, 1, 2, 3, 4, 5, 6],
  weekdays: [1, 2, 3, 4, 5],
  weekend: [0, 6],
};

/** The weekdays on which no repeating schedule is on. */
export function freeWeekdays(schedules: Schedule[]): number[] {
  const taken = schedules
    .filter(({ enabled, type }) => enabled && type !== 'date')
    .flatMap(({ weekdays }) => weekdays);
  return WEEKDAY_SETS.everyDay.filter(day => !taken.includes(day));
}

export function weekAhead(
  today: string,
  schedules: Schedule[],
): { date: string; schedule: Schedule | undefined }[] {
  return Array.from({ length: 7 }, (_, days) => {
    const date = shiftDate(today, days);
    return { date, schedule: scheduleOn(date, schedules) };
  });
}
