import type { GlyphName } from '../../components/icons/Glyph';
import { WEEKDAY_NAMES, weekFrom } from '../../core/data/meals/schedules';
import type { Schedule } from '../../core/models/meals';
import type { Formats } from '../../utils/formats';
import type { FillName } from '../../styles/colors';

type Words = { label: string; hint: string; glyph: GlyphName; fill: FillName };

export const TYPE_WORDS: Record<Schedule['type'], Words> = {
  weekly: {
    label: 'Weekly',
    hint: 'Fixed times on the days that you choose.',
    glyph: 'calendar-week',
    fill: 'blue',
  },
  date: {
    label: 'One-time',
    hint: 'Fixed times on one date, in place of any other schedule.',
    glyph: 'calendar-star',
    fill: 'orange',
  },
  hourly: {
    label: 'Hour-based',
    hint: 'Meals count from your first one, whenever that is.',
    glyph: 'timer-outline',
    fill: 'purple',
  },
};

/** "Mon, Wed", "Every day" or "2 March 2026" */
export function daysOf(
  { type, date, weekdays }: Schedule,
  formats: Formats,
): string {
  if (type === 'date') return date ? formats.longDate(date) : 'No date';
  const names = weekFrom(formats.locale.firstWeekday)
    .filter(day => weekdays.includes(day))
    .map(day => WEEKDAY_NAMES[day]?.slice(0, 3));
  return names.length === 7 ? 'Every day' : names.join(', ');
}

/** What an open editor must say of another device's change, since it bears on what saving does. */
export function changeElsewhereWords(
  opened: Schedule,
  standing: Schedule | undefined,
): string | undefined {
  if (!standing)
    return 'This schedule was deleted on another device. Saving a change brings it back.';
  if (standing.type === opened.type) return undefined;
  return `Another device made this schedule ${TYPE_WORDS[standing.type].label.toLowerCase()}. Days and times set here may not apply, so check them after saving.`;
}
