import type { TFunction } from 'i18next';
import { minutesOfOffset, type MealRow } from '../../core/data/meals/mealForms';
import {
  reminderDistances,
  type Reminding,
} from '../../core/data/meals/reminderStyles';
import { datesOf, weekFrom } from '../../core/data/meals/schedules';
import type { MealTemplate, Schedule } from '../../core/models/meals';
import durationWords from '../../store/meals/durationWords';
import type { Formats } from '../../utils/formats';

/** "Mon, Wed" or "Every day" */
export function weekdayWords(
  weekdays: number[],
  formats: Formats,
  t: TFunction,
): string {
  const names = weekFrom(formats.locale.firstWeekday)
    .filter(day => weekdays.includes(day))
    .map(formats.shortWeekday);
  return names.length === 7 ? t('meals.daySets.everyDay') : names.join(', ');
}

/** "2 March 2026" or "2 Mar – 11 Mar 2026" */
export function dateWords(
  first: string,
  last: string,
  formats: Formats,
  t: TFunction,
): string {
  if (first === last) return formats.longDate(first);
  const sameYear = first.slice(0, 4) === last.slice(0, 4);
  return t('meals.schedules.span', {
    first: sameYear ? formats.day(first) : formats.shortDate(first),
    last: formats.shortDate(last),
  });
}

export function daysOf(
  schedule: Schedule,
  formats: Formats,
  t: TFunction,
): string {
  if (schedule.type !== 'date')
    return weekdayWords(schedule.weekdays, formats, t);
  const { first, last } = datesOf(schedule);
  return first
    ? dateWords(first, last, formats, t)
    : t('meals.schedules.noDate');
}

function offsetWords(minutes: number, t: TFunction): string {
  return minutes === 0
    ? t('meals.schedules.atStart')
    : `+${durationWords(minutes, t)}`;
}

/** "08:00 · 13:00" or "Start · +3 h", which wraps only between meals. */
export function timesOf(
  meals: MealTemplate[],
  formats: Formats,
  t: TFunction,
): string {
  return meals
    .map(({ time, offsetMin }) =>
      time ? formats.time(time) : offsetWords(offsetMin ?? 0, t),
    )
    .map(words => words.replaceAll(' ', '\u00A0'))
    .join('\u00A0· ');
}

/** A meal's time or offset in the editor. It is empty while that is half typed. */
export function typedPlaceWords(
  { time, offset }: MealRow,
  hourly: boolean,
  formats: Formats,
  t: TFunction,
): string {
  if (!hourly) return time && formats.time(time);
  const minutes = minutesOfOffset(offset);
  return Number.isNaN(minutes) ? '' : offsetWords(minutes, t);
}

/** "10 min before · 30 min after", in the order in which they come. */
export function reminderWords(meal: Reminding, t: TFunction): string {
  const words = reminderDistances(meal).map(distance => {
    if (distance === 0) return t('reminding.atTime.summary');
    const side = distance < 0 ? 'before' : 'after';
    return t(`reminders.fields.${side}.summary`, {
      minutes: Math.abs(distance),
    });
  });
  return words.join(' · ') || t('reminders.fields.none');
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
