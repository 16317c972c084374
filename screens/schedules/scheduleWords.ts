import type { TFunction } from 'i18next';
import { weekFrom } from '../../core/data/meals/schedules';
import type { Schedule } from '../../core/models/meals';
import type { Formats } from '../../utils/formats';

/** "Mon, Wed", "Every day" or "2 March 2026" */
export function daysOf(
  { type, date, weekdays }: Schedule,
  formats: Formats,
  t: TFunction,
): string {
  if (type === 'date')
    return date ? formats.longDate(date) : t('meals.schedules.noDate');
  const names = weekFrom(formats.locale.firstWeekday)
    .filter(day => weekdays.includes(day))
    .map(formats.shortWeekday);
  return names.length === 7 ? t('meals.schedules.everyDay') : names.join(', ');
}

/** What an open editor must say of another device's change, since it bears on what saving does. */
export function changeElsewhereWords(
  opened: Schedule,
  standing: Schedule | undefined,
  t: TFunction,
): string | undefined {
  if (!standing) return t('meals.editor.deletedElsewhere');
  if (standing.type === opened.type) return undefined;
  return t(`meals.types.${standing.type}.madeElsewhere`);
}
