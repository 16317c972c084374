import { z } from 'zod';
import { schemaFault } from '../../models/faults';
import { clockTimeSchema } from '../../models/fields';
import { HOUR_MS, localDate, localTime, shiftDate } from '../time/calendar';

export const pauseFormSchema = z.object({
  date: z.iso.date(schemaFault('dateMissing')),
  time: clockTimeSchema,
});

/** The local day and clock time at which a pause ends. */
export type PauseEnd = z.infer<typeof pauseFormSchema>;

export const PAUSE_SPANS = ['hour', 'today', 'week'] as const;

export function usualPauseEnds(
  now: number,
  zone: string,
): Record<(typeof PAUSE_SPANS)[number], PauseEnd> {
  const [today, inAnHour] = [localDate(now, zone), now + HOUR_MS];
  return {
    hour: { date: localDate(inAnHour, zone), time: localTime(inAnHour, zone) },
    today: { date: shiftDate(today, 1), time: '00:00' },
    week: { date: shiftDate(today, 7), time: '00:00' },
  };
}
