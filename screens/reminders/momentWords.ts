import { localDate } from '../../core/data/time/calendar';
import type { Formats } from '../../utils/formats';

/** An instant as "Mon 2 Mar" and "19:15". */
export default function momentWords(
  ms: number,
  formats: Formats,
): { day: string; time: string } {
  return {
    day: formats.weekdayAndDay(localDate(ms, formats.zone)),
    time: formats.timeAt(ms),
  };
}
