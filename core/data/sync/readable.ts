import type { RecordEntry } from '../../models/entries';
import {
  checkRecord,
  rulesOf,
  type AnyRecord,
  type RecordType,
  type Version,
} from '../../models/records';

/** The flag of an entry whose record has a value from a later release. */
export function newerFlag(
  type: RecordType,
  record: AnyRecord,
): Pick<RecordEntry, 'newer'> {
  return 'fault' in checkRecord(type, record) ? { newer: true } : {};
}

/**
 * An entry's record as this release can use it. A field that it cannot read takes its type's stand-in
 * or is left out, as is such a part. Undefined if what remains is no record.
 */
export function readableRecord({
  type,
  record,
  newer,
}: RecordEntry): AnyRecord | undefined {
  if (!newer) return record;
  const { schema, parts, standIns } = rulesOf(type);
  const paths =
    schema.safeParse(record).error?.issues.map(({ path }) => path) ?? [];
  const known = Object.entries(record as Version).flatMap(([name, value]) => {
    const faults = paths.filter(([field]) => field === name);
    if (name === parts?.field && Array.isArray(value))
      return [
        [
          name,
          value.filter((_, index) => !faults.some(([, at]) => at === index)),
        ],
      ];
    return faults.length > 0 ? [] : [[name, value]];
  });
  const checked = checkRecord(type, {
    ...standIns,
    ...Object.fromEntries(known),
  });
  return 'record' in checked ? checked.record : undefined;
}
