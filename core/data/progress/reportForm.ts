import { z } from 'zod';
import { schemaFault } from '../../models/faults';
import { dayNumber } from '../time/calendar';

export const REPORT_KINDS = ['pages', 'csv'] as const;

export type ReportKind = (typeof REPORT_KINDS)[number];

/** A month of meals fills two pages. */
export const MOST_DAYS: Record<ReportKind, number> = { pages: 31, csv: 366 };

/** An earlier day needs a read for each month since, which a year such as 0202 would make endless. */
const FIRST_DATE = '2000-01-01';

export type ReportRequest = { kind: ReportKind; from: string; to: string };

export function reportFormSchema(
  today: string,
): z.ZodType<ReportRequest, ReportRequest> {
  const date = z.iso
    .date({ error: schemaFault('dateMissing'), abort: true })
    .refine(day => day >= FIRST_DATE && day <= today, {
      error: schemaFault('reportDateOutside', {
        values: { year: FIRST_DATE.slice(0, 4) },
      }),
      abort: true,
    });
  return z
    .object({ kind: z.enum(REPORT_KINDS), from: date, to: date })
    .superRefine(({ kind, from, to }, context) => {
      const days = dayNumber(to) - dayNumber(from) + 1;
      const refuse = (message: string): void =>
        context.addIssue({ code: 'custom', path: ['to'], message });
      if (days < 1) refuse(schemaFault('reportEndsEarly'));
      if (days > MOST_DAYS[kind])
        refuse(
          schemaFault('reportTooLong', {
            values: { days, max: MOST_DAYS[kind] },
          }),
        );
    });
}
