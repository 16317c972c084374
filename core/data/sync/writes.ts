import LIMITS from '../../models/limits';
import {
  checkRecord,
  recordTypeSchema,
  RECORD_TYPES,
  type AnyRecord,
  type Checked,
  type Envelope,
} from '../../models/records';
import { mergeRecords } from './merge';
import { partsOf, toStamp, withoutFutureStamps } from './stamps';

/** Kiribati, at UTC+14, is the first to reach each date. */
const FURTHEST_ZONE_MS = 14 * 3_600_000;

/** A server's check of one incoming record, before it looks at what is stored. */
export function checkWrite(
  typeName: unknown,
  input: unknown,
  nowMs: number,
): Envelope | { fault: string } {
  const type = recordTypeSchema.safeParse(typeName).data;
  if (!type) return { fault: `type: Use one of ${RECORD_TYPES.join(', ')}.` };
  const checked = checkRecord(type, input);
  if ('fault' in checked) return checked;
  const { record } = checked;
  const logged = 'weightKg' in record || 'volumeMl' in record;
  if (logged && record.date > toStamp(nowMs + FURTHEST_ZONE_MS).slice(0, 10)) {
    return { fault: 'date: That day has not come yet.' };
  }
  return { type, record };
}

/** What a server stores for a checked record. It is `stored` itself when nothing changes. */
export function settleWrite(
  stored: AnyRecord | undefined,
  { type, record }: Envelope,
  nowMs: number,
): Checked {
  // Devices file drinks by date, so one that moved would count on both days.
  if (
    type === 'drinkLog' &&
    stored &&
    'date' in stored &&
    'date' in record &&
    stored.date !== record.date
  ) {
    return {
      fault: 'date: A drink keeps its date. Delete it and log another.',
    };
  }
  const merged = mergeRecords(
    stored,
    withoutFutureStamps(record, stored, nowMs),
  );
  if (partsOf(merged).length > LIMITS.partsPerRecord) {
    const field = type === 'dayPlan' ? 'meals' : 'sizes';
    return {
      fault: `${field}: A record holds at most ${LIMITS.partsPerRecord}, deleted ones included.`,
    };
  }
  return { record: merged };
}
