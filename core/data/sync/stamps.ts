import type { AnyRecord } from '../../models/records';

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

/** The sizes or meals of a record, which carry stamps of their own. */
export function partsOf(
  record: AnyRecord,
): readonly { id: string; updatedAt: string }[] {
  if ('sizes' in record) return record.sizes;
  return 'meals' in record ? record.meals : [];
}

export function latestStamp(record: AnyRecord | undefined): string {
  if (!record) return NEVER;
  const start = ('meals' in record && record.startUpdatedAt) || NEVER;
  return partsOf(record).reduce(
    (latest, part) => laterStamp(latest, part.updatedAt),
    laterStamp(record.updatedAt, start),
  );
}

/**
 * Pulls stamps from a clock that ran ahead back to the present, so that they freeze no record.
 * The edit still beats `standing`, the version that the server holds.
 */
export function withoutFutureStamps<Item extends AnyRecord>(
  record: Item,
  standing: AnyRecord | undefined,
  nowMs: number,
): Item {
  const standingStamp = latestStamp(standing);
  const limit = laterStamp(toStamp(nowMs + CLOCK_TOLERANCE_MS), standingStamp);
  if (latestStamp(record) <= limit) return record;
  const present = nextStamp(nowMs, standingStamp);
  return JSON.parse(JSON.stringify(record), (key, value: unknown) =>
    ['updatedAt', 'startUpdatedAt', 'deletedAt'].includes(key) &&
    String(value) > limit
      ? present
      : value,
  ) as Item;
}
