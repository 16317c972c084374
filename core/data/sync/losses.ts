import type { RecordEntry } from '../../models/entries';
import LIMITS from '../../models/limits';
import { rulesOf, type AnyRecord, type Version } from '../../models/records';
import { sameContent, toItem } from './stampedItem';

type LossFlags = Pick<RecordEntry, 'own' | 'ownFields' | 'lost'>;

/** Names one value of one field, in a record's `replaced`. */
export const valueName = (field: string, stamp: string | undefined): string =>
  `${stamp} ${field}`;

/** The values that someone replaced while seeing them, in any of these versions. The oldest drop out. */
export function replacedIn(
  ...versions: (Partial<Version> | undefined)[]
): string[] {
  const names = versions.flatMap(
    version => (version?.replaced ?? []) as string[],
  );
  return [...new Set(names)].sort().slice(-LIMITS.replacedValues);
}

/** The announced fields whose values were entered on this device. */
export function ownFieldsOf(entry: RecordEntry | undefined): readonly string[] {
  return entry?.own
    ? (entry.ownFields ?? rulesOf(entry.type).announced ?? [])
    : [];
}

export function ownFlags(
  type: RecordEntry['type'],
  fields: readonly string[],
): LossFlags {
  const announced = rulesOf(type).announced ?? [];
  const ownFields = announced.filter(field => fields.includes(field));
  if (ownFields.length === 0) return {};
  return ownFields.length === announced.length
    ? { own: true }
    : { own: true, ownFields };
}

/**
 * A version written whole says in `basedOn` which one its writer had before them. Two versions can
 * share a stamp, so that counts only once the server has confirmed this device's.
 */
function wasSeen(
  { type, record: mine, unsent }: RecordEntry,
  field: string,
  standing: Version,
): boolean {
  const { stamp } = toItem(type, mine).fields.get(field) ?? {};
  return (
    replacedIn(standing).includes(valueName(field, stamp)) ||
    (!unsent && !standing.fieldStamps && standing.basedOn === mine.updatedAt)
  );
}

/** An entry's flags once `record` stands in it. A value of this device's that lost unseen is kept to offer back. */
export function lossFlags(entry: RecordEntry, record: AnyRecord): LossFlags {
  const { type, lost } = entry;
  const { announced } = rulesOf(type);
  if (!announced) return {};
  const [mine, standing]: [Version, Version] = [entry.record, record];
  const own = ownFieldsOf(entry);
  const kept = own.filter(field => sameContent(mine[field], standing[field]));
  const beaten = own.filter(
    field =>
      mine[field] && !kept.includes(field) && !wasSeen(entry, field, standing),
  );
  if (beaten.length > 0) {
    // A value that lost earlier stays on offer beside this one.
    const values = Object.fromEntries(
      beaten.map(field => [field, mine[field]]),
    );
    return {
      ...ownFlags(type, kept),
      lost: { ...(lost ?? entry.record), ...values },
    };
  }
  if (!lost) return ownFlags(type, kept);
  const isBack = announced.every(field =>
    sameContent((lost as Version)[field], standing[field]),
  );
  return isBack ? { own: true } : { ...ownFlags(type, kept), lost };
}
