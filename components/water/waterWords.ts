import { shiftDate } from '../../core/data/time/calendar';
import type { Serving } from '../../core/data/water/drinkLog';
import type { DayProgress } from '../../core/data/water/waterGoal';
import type { DateRange, Span } from '../../core/data/water/waterHistory';
import type { Formats } from '../../utils/formats';
import DRINKS from './drinks';

/** "Tea, 330 ml" */
export function servingWords(serving: Serving, formats: Formats): string {
  return `${DRINKS[serving.iconId].name}, ${formats.volume(serving.volumeMl)}`;
}

/** "660 / 2000 ml" */
export function totalWords(day: DayProgress, formats: Formats): string {
  return `${formats.volumeNumber(day.totalMl)} / ${formats.volume(day.goalMl)}`;
}

/** "1340 ml to go" */
export function standingWords(
  { met, leftMl, date }: DayProgress,
  today: string,
  formats: Formats,
): string {
  const gap = formats.volume(Math.abs(leftMl));
  if (met) return leftMl < 0 ? `Goal met, +${gap}` : 'Goal met';
  return date === today ? `${gap} to go` : `${gap} under goal`;
}

/** "Today", "Yesterday" or "Mon 2 Mar". A day of another year gets its year. */
export function dayWords(
  date: string,
  today: string,
  formats: Formats,
): string {
  if (date === today) return 'Today';
  if (date === shiftDate(today, -1)) return 'Yesterday';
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
): string {
  if (span === 'month') return formats.month(from);
  if (to >= today) return 'This week';
  const year = to.slice(0, 4);
  const days = `${formats.day(from)} – ${formats.day(to)}`;
  return today.startsWith(year) ? days : `${days}, ${year}`;
}
