import type { Settings } from '../../models/settings';
import type { PlannedReminder, ReminderSource } from '../reminders/source';
import { instantOf, shiftDate, weekdayOf } from '../time/calendar';

type WeighInReminderInputs = {
  dates: string[];
  zone: string;
  settings: Pick<
    Settings,
    'weighInReminder' | 'weighInWeekdays' | 'weighInTime'
  >;
  /** Those of `dates` that have an entry. */
  weighedOn: string[];
  words: Pick<PlannedReminder, 'title' | 'body'>;
};

/** One on each chosen weekday that has no entry. It stands until that day ends. */
export function weighInSource({
  dates,
  zone,
  settings,
  weighedOn,
  words,
}: WeighInReminderInputs): ReminderSource {
  const weekdays = settings.weighInReminder ? settings.weighInWeekdays : [];
  return {
    channel: 'weighIns',
    priority: 1,
    groups: dates
      .filter(date => weekdays.includes(weekdayOf(date)))
      .filter(date => !weighedOn.includes(date))
      .map(date => [
        {
          id: `${date}/weighIn`,
          occasion: `${date}/weighIn@${settings.weighInTime}`,
          at: instantOf(date, settings.weighInTime, zone),
          ...words,
          about: { kind: 'weighIn', date },
          actions: [],
          staleAt: instantOf(shiftDate(date, 1), '00:00', zone),
        },
      ]),
    continuesLater: weekdays.length > 0,
  };
}
