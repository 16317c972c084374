import type { AnyRecord, RecordType, Version } from '../../models/records';
import { replacedIn } from './losses';
import {
  layoutOf,
  partsIn,
  toItem,
  toRecord,
  type StampedItem,
} from './stampedItem';
import { laterStamp, NEVER, nextStamp, toStamp } from './stamps';

/** How far ahead of the server's clock a stamp may be and still count as written. */
export const CLOCK_TOLERANCE_MS = 30_000;

export function latestStamp(
  type: RecordType,
  record: Version | undefined,
): string {
  if (!record) return NEVER;
  const layout = layoutOf(type);
  const stamps = [
    ...Object.values(layout.stampFields ?? {}).map(field => record[field]),
    ...partsIn(layout, record).map(part => part.updatedAt),
  ];
  return stamps
    .filter(stamp => typeof stamp === 'string')
    .reduce(laterStamp, record.updatedAt);
}

function restamped(
  item: StampedItem,
  correct: (stamp: string) => string,
): StampedItem {
  return {
    identity: item.identity,
    updatedAt: correct(item.updatedAt),
    deletedAt: item.deletedAt && correct(item.deletedAt),
    fields: new Map(
      [...item.fields].map(([name, { value, stamp }]) => [
        name,
        { value, stamp: correct(stamp) },
      ]),
    ),
    parts: new Map(
      [...item.parts].map(([key, part]) => [key, restamped(part, correct)]),
    ),
  };
}

/**
 * Pulls stamps from a clock that ran ahead back to the present, so that they freeze no record.
 * The edit still beats `standing`, the version that the server holds.
 */
export function withoutFutureStamps(
  type: RecordType,
  record: AnyRecord,
  standing: AnyRecord | undefined,
  nowMs: number,
): AnyRecord {
  const standingStamp = latestStamp(type, standing);
  const limit = laterStamp(toStamp(nowMs + CLOCK_TOLERANCE_MS), standingStamp);
  if (latestStamp(type, record) <= limit) return record;
  const present = nextStamp(nowMs, standingStamp);
  const item = restamped(toItem(type, record), stamp =>
    stamp > limit ? present : stamp,
  );
  return toRecord(type, item, replacedIn(record));
}
