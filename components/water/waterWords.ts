import type { TFunction } from 'i18next';
import { shiftDate } from '../../core/data/time/calendar';
import type { DayProgress } from '../../core/data/water/waterGoal';
import type { DateRange, Span } from '../../core/data/water/waterHistory';
import type { Formats } from '../../utils/formats';

/** "660 / 2000 ml" */
export function totalWords(day: DayProgress, formats: Formats): string {
  return `${formats.volumeNumber(day.totalMl)} / ${formats.volume(day.goalMl)}`;
}

/** "1340 ml to go" */
export function standingWords(
  { met, leftMl, date }: DayProgress,
  today: string,
  formats: Formats,
  t: TFunction,
): string {
  const gap = formats.volume(Math.abs(leftMl));
  if (met)
    return leftMl < 0 ? t('water.day.over', { gap }) : t('water.day.met');
  return date === today
    ? t('water.day.toGo', { gap })
    : t('water.day.under', { gap });
}

/** "Today", "Yesterday" or "Mon 2 Mar". A day of another year gets its year. */
export function dayWords(
  date: string,
  today: string,
  formats: Formats,
  t: TFunction,
): string {
  if (date === today) return t('common.today');
  if (date === shiftDate(today, -1)) return t('common.yesterday');
  return date.startsWith(today.slice(0, 4))
    ? formats.weekdayAndDay(date)
    : formats.longDate(date);
}

/** "This week", "23 Feb – 1 Mar" or "March 2026" */
export function rangeWords(
  { from, to }: DateRange,
  span: Span,
  today: string,
  formats: Formats,
  t: TFunction,
): string {
  if (span === 'month') return formats.month(from);
  if (to >= today) return t('water.history.thisWeek');
  const last = today.startsWith(to.slice(0, 4))
    ? formats.day(to)
    : formats.shortDate(to);
  return `${formats.day(from)} – ${last}`;
}
