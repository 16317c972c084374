import { z } from 'zod';
import { createFault, firstFault, type Fault } from './faults';
import { stampSchema, type Tombstone } from './fields';
import RECORD_TABLE, { type RecordRules } from './recordTable';

type Table = typeof RECORD_TABLE;

export type RecordType = keyof Table;

/** The types that are filed by date. */
export type DatedType = {
  [Type in RecordType]: Table[Type]['shard'] extends { name: string }
    ? never
    : Type;
}[RecordType];

/** The field that lists a type's parts. */
export type PartsField<Type extends RecordType> = Table[Type] extends {
  parts: { field: infer Field extends string };
}
  ? Field
  : never;

export type LiveRecord<Type extends RecordType = RecordType> = z.infer<
  Table[Type]['schema']
>;
export type AnyRecord<Type extends RecordType = RecordType> =
  LiveRecord<Type> | Tombstone;

/** A record or part as the sync engine sees it. */
export type Version = {
  id: string;
  updatedAt: string;
  date?: string | null;
  [field: string]: unknown;
};

/** A record with its type, as it travels in a batch or a sync page. */
export type Envelope = { type: RecordType; record: AnyRecord };

export type Checked = { record: AnyRecord } | { fault: Fault };

export const RECORD_TYPES = Object.keys(RECORD_TABLE) as RecordType[];

export const recordTypeSchema = z.enum(RECORD_TYPES);

export function rulesOf(type: RecordType): RecordRules {
  return RECORD_TABLE[type];
}

const versionSchema = z.object({
  id: z.string(),
  updatedAt: stampSchema,
  date: z.string().nullish(),
});

/** Whether this has the form that a record of any release has. */
export function isVersion(input: unknown): input is Version {
  return versionSchema.safeParse(input).success;
}

/** Checks a record or tombstone, and drops fields that its type does not have. */
export function checkRecord(type: RecordType, input: unknown): Checked {
  const { schema, tombstone, idIsDate } = rulesOf(type);
  const deleted = Boolean((input as Partial<Tombstone> | null)?.deletedAt);
  const { data, error } = (deleted ? tombstone : schema).safeParse(input);
  if (error) return { fault: firstFault(error) };
  const { id, date } = data as Version;
  if (idIsDate && id !== date)
    return {
      fault: createFault('idNotDate', { field: 'id', values: { type } }),
    };
  return { record: data as AnyRecord };
}
