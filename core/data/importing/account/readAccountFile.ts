import { z } from 'zod';
import { createFault, type Fault } from '../../../models/faults';
import { isLive, stampSchema } from '../../../models/fields';
import {
  recordTypeSchema,
  type RecordType,
  type Version,
} from '../../../models/records';
import {
  preferencesSchema,
  SETTINGS_ID,
  type Preferences,
} from '../../../models/settings';
import { sameContent } from '../../sync/stampedItem';
import { NEVER } from '../../sync/stamps';
import { checkWrite } from '../../sync/writes';
import { forEachSliced, type Sliced } from '../slices';

/** A new field or type of record needs no new number. Files from 1.0.0 name none, and are format 1. */
export const EXPORT_FORMAT = 1;

export type FileRecord = {
  type: RecordType;
  record: Version;
  /** The record without the fields that only a later release knows. */
  known: Version;
};

export type InvalidRecord = {
  type: RecordType;
  /** In its type's list, from 1. */
  place: number;
  given: Partial<Version>;
  fault: Fault;
};

export type AccountFile = {
  exportedAt: string;
  /** False if the app could not sync before it wrote the file. */
  complete: boolean;
  records: FileRecord[];
  invalid: InvalidRecord[];
  /** How many records are of a type that only a later release knows. */
  ofLaterTypes: number;
};

export type AccountRefusal = {
  refusal: 'laterFormat' | 'damaged';
  /** The part of the file that is at fault. */
  field: string;
};

const laterFormatSchema = z.object({ format: z.number().gt(EXPORT_FORMAT) });

const fileSchema = z.object({
  format: z.literal(EXPORT_FORMAT).optional(),
  exportedAt: stampSchema,
  complete: z.boolean().default(true),
  user: preferencesSchema.optional().catch(undefined),
  records: z.record(z.string(), z.array(z.unknown())),
});

const isObject = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null;

/** The checked value, with the fields that the check dropped put back at every depth. */
function withUnknownFields(checked: unknown, given: unknown): unknown {
  if (!isObject(checked) || !isObject(given)) return checked;
  if (Array.isArray(checked))
    return checked.map((item, at) => withUnknownFields(item, given[at]));
  const known = Object.entries(checked).map(
    ([name, value]) => [name, withUnknownFields(value, given[name])] as const,
  );
  return { ...given, ...Object.fromEntries(known) };
}

/** An account that never saved a setting went by its device's, which only `user` names. */
function settingsFrom(
  user: Preferences | undefined,
  shown: Preferences,
): Version[] {
  return user && !sameContent(user, preferencesSchema.parse(shown))
    ? [{ id: SETTINGS_ID, updatedAt: NEVER, ...user }]
    : [];
}

function readList(
  file: AccountFile,
  type: RecordType,
  list: unknown[],
  nowMs: number,
): Sliced<void> {
  const ids = new Set<string>();
  return forEachSliced([...list.entries()], ([at, given]) => {
    const refuse = (fault: Fault): void => {
      const fields = isObject(given) ? given : {};
      file.invalid.push({ type, place: at + 1, given: fields, fault });
    };
    const checked = checkWrite(type, given, nowMs);
    if ('fault' in checked) refuse(checked.fault);
    else if (ids.has(checked.record.id))
      refuse(createFault('idRepeated', { field: 'id' }));
    else if (isLive(checked.record)) {
      const known = checked.record;
      ids.add(known.id);
      const record = withUnknownFields(known, given) as Version;
      file.records.push({ type, record, known });
    }
  });
}

/** Checks each record as a server would. `shown` is what the receiving account goes by. */
export function* readAccountFile(
  json: unknown,
  shown: Preferences,
  nowMs: number,
): Sliced<AccountFile | AccountRefusal> {
  if (laterFormatSchema.safeParse(json).success)
    return { refusal: 'laterFormat', field: 'format' };
  const { data, error } = fileSchema.safeParse(json);
  if (error)
    return { refusal: 'damaged', field: error.issues[0]?.path.join('.') ?? '' };

  const { exportedAt, complete, user, records: lists } = data;
  const file: AccountFile = {
    exportedAt,
    complete,
    records: [],
    invalid: [],
    ofLaterTypes: 0,
  };
  if (!lists.settings?.length) lists.settings = settingsFrom(user, shown);

  for (const [name, list] of Object.entries(lists)) {
    const type = recordTypeSchema.safeParse(name).data;
    if (type) yield* readList(file, type, list, nowMs);
    else file.ofLaterTypes += list.length;
  }
  return file;
}
