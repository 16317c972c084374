import { z } from 'zod';
import LIMITS from './limits';
import { schemaFault } from './faults';

/** A calendar date, YYYY-MM-DD. It is local to whoever logged it and never cut from a UTC stamp. */
export const dateSchema = z.iso.date(schemaFault('notDate'));

export const clockTimeSchema = z
  .string()
  .regex(/^([01]\d|2[0-3]):[0-5]\d$/, schemaFault('notClockTime'));

const STAMP_LENGTH = '2026-03-02T07:00:00.000Z'.length;

/** An instant. Any ISO spelling comes out as UTC with milliseconds, so stamps compare as text. */
export const stampSchema = z.iso
  .datetime({ offset: true, abort: true, error: schemaFault('notStamp') })
  .overwrite(text =>
    text.length === STAMP_LENGTH && text.endsWith('Z')
      ? text
      : new Date(text).toISOString(),
  )
  .length(STAMP_LENGTH, schemaFault('yearOutOfRange'));

/** The app makes UUIDs, and ids such as `tea-0` for what it generates. */
export const idSchema = z
  .string()
  .regex(/^[\w.:-]{1,80}$/, schemaFault('notId'));

export const timeZoneSchema = z
  .string()
  .regex(/^[\w+:/-]{1,64}$/, schemaFault('notTimeZone'));

export function tooLong(max: number): string {
  return schemaFault('tooLong', { values: { max } });
}

export function labelSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .min(1, schemaFault('nameMissing'))
    .max(maxLength, tooLong(maxLength));
}

type Range = { min: number; max: number };

function within({ min, max }: Range, message: string): z.ZodNumber {
  return z.number(message).min(min, message).max(max, message);
}

export function rangeSchema(
  range: Range,
  unit: 'kg' | 'ml' | 'cm',
): z.ZodNumber {
  return within(
    range,
    schemaFault('outOfRange', { values: { ...range, unit } }),
  );
}

export function minutesSchema(
  range: Range,
  key: 'minutesOutOfRange' | 'notWholeMinutes' = 'minutesOutOfRange',
): z.ZodNumber {
  return within(range, schemaFault(key, { values: range }));
}

const fieldNameSchema = z.string().regex(/^(\*|[a-zA-Z]{1,40})$/);

export const versionFields = {
  id: idSchema,
  updatedAt: stampSchema,
  /** When each field was set, where not all were at `updatedAt`. docs/api.md has the format. */
  fieldStamps: z
    .record(fieldNameSchema, stampSchema)
    .refine(
      stamps => Object.keys(stamps).length <= LIMITS.fieldStamps,
      schemaFault('tooManyFieldStamps', {
        values: { max: LIMITS.fieldStamps },
      }),
    )
    .optional(),
};

/** What is left of a deleted record, size or meal. */
export const tombstoneSchema = z.object({
  id: idSchema,
  updatedAt: stampSchema,
  deletedAt: stampSchema,
});

export type Tombstone = z.infer<typeof tombstoneSchema> & { date?: string };

/** A record's sizes or meals: each is live or a tombstone, and has an id of its own. */
export function partsSchema<Part extends z.ZodType<{ id: string }>>(
  part: Part,
  maxParts: number,
): z.ZodArray<z.ZodUnion<readonly [typeof tombstoneSchema, Part]>> {
  return z
    .array(z.union([tombstoneSchema, part]))
    .max(maxParts)
    .refine(
      parts => new Set(parts.map(({ id }) => id)).size === parts.length,
      schemaFault('idRepeated'),
    );
}

export function isLive<Item extends object>(
  item: Item | undefined,
): item is Exclude<Item, Tombstone> {
  return item !== undefined && !('deletedAt' in item);
}
