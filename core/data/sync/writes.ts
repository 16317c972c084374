import { isLive } from '../../models/fields';
import { createFault, type Fault } from '../../models/faults';
import {
  checkRecord,
  recordTypeSchema,
  RECORD_TYPES,
  rulesOf,
  type Version,
  type AnyRecord,
  type Checked,
  type Envelope,
} from '../../models/records';
import { mergeRecords } from './merge';
import { KEEPS_ITS_DATE } from './shards';
import { withoutFutureStamps } from './futureStamps';
import { layoutOf, partsIn } from './stampedItem';
import { toStamp } from './stamps';

/** Kiribati, at UTC+14, is the first to reach each date. */
const FURTHEST_ZONE_MS = 14 * 3_600_000;

/** A checked record. `sent` is what it was made from, without the defaults that the check fills in. */
export type Write = Envelope & { sent: object };

/** A server's check of one incoming record, before it looks at what is stored. */
export function checkWrite(
  typeName: unknown,
  input: unknown,
  nowMs: number,
): Write | { fault: Fault } {
  const type = recordTypeSchema.safeParse(typeName).data;
  if (!type)
    return {
      fault: createFault('unknownType', {
        field: 'type',
        values: { types: RECORD_TYPES.join(', ') },
      }),
    };
  const checked = checkRecord(type, input);
  if ('fault' in checked) return checked;
  const { record } = checked;
  const { date } = record as Version;
  const today = toStamp(nowMs + FURTHEST_ZONE_MS).slice(0, 10);
  if (rulesOf(type).neverAhead && isLive(record) && date && date > today) {
    return { fault: createFault('dayNotCome', { field: 'date' }) };
  }
  return { type, record, sent: input as object };
}

/** What a server stores for a checked record. It is `stored` itself when nothing changes. */
export function settleWrite(
  stored: AnyRecord | undefined,
  { type, record, sent }: Write,
  nowMs: number,
): Checked {
  const { shard, parts } = rulesOf(type);
  if (
    stored &&
    'dateLetters' in shard &&
    (stored as Version).date !== (record as Version).date
  )
    return { fault: KEEPS_ITS_DATE };
  const corrected = withoutFutureStamps(type, record, stored, nowMs);
  if (!stored) return { record: corrected };
  const filledIn = Object.keys(record).filter(field => !(field in sent));
  const carried = Object.entries(corrected).filter(
    ([field]) => !filledIn.includes(field),
  );
  const merged = mergeRecords(
    type,
    stored,
    Object.fromEntries(carried) as AnyRecord,
  );
  if (merged === stored) return { record: stored };
  if (parts && partsIn(layoutOf(type), merged).length > parts.max) {
    return {
      fault: createFault('tooManyParts', {
        field: parts.field,
        values: { max: parts.max },
      }),
    };
  }
  return checkRecord(type, merged);
}
