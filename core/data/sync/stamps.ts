import {
  rulesOf,
  type AnyRecord,
  type RecordType,
  type Version,
} from '../../models/records';

/** The stamp of what nobody edited, such as a default. It loses to every edit. */
export const NEVER = '1970-01-01T00:00:00.000Z';

/** How far ahead of the server's clock a stamp may be and still count as written. */
export const CLOCK_TOLERANCE_MS = 30_000;

export function toStamp(ms: number): string {
  return new Date(ms).toISOString();
}

export function laterStamp(a: string, b: string): string {
  return a > b ? a : b;
}

/** The later of now and the previous stamp + 1 ms, so an edit beats what it edits on any clock. */
export function nextStamp(nowMs: number, previous: string = NEVER): string {
  return toStamp(Math.max(nowMs, Date.parse(previous) + 1));
}

export function partsOf(type: RecordType, record: Version): Version[] {
  const field = rulesOf(type).parts?.field;
  return ((field && record[field]) || []) as Version[];
}

export function latestStamp(
  type: RecordType,
  record: Version | undefined,
): string {
  if (!record) return NEVER;
  const fields = Object.values(rulesOf(type).stampFields ?? {});
  return [
    ...fields.map(field => (record[field] ?? NEVER) as string),
    ...partsOf(type, record).map(part => part.updatedAt),
  ].reduce(laterStamp, record.updatedAt);
}

/**
 * Pulls stamps from a clock that ran ahead back to the present, so that they freeze no record.
 * The edit still beats `standing`, the version that the server holds.
 */
export function withoutFutureStamps<Item extends AnyRecord>(
  type: RecordType,
  record: Item,
  standing: AnyRecord | undefined,
  nowMs: number,
): Item {
  const standingStamp = latestStamp(type, standing);
  const limit = laterStamp(toStamp(nowMs + CLOCK_TOLERANCE_MS), standingStamp);
  if (latestStamp(type, record) <= limit) return record;
  const present = nextStamp(nowMs, standingStamp);
  const stampFields = Object.values(rulesOf(type).stampFields ?? {});
  return JSON.parse(JSON.stringify(record), (key, value: unknown) =>
    ['updatedAt', 'deletedAt', ...stampFields].includes(key) &&
    String(value) > limit
      ? present
      : value,
  ) as Item;
}
