import { z } from 'zod';
import LIMITS from './limits';

/** A calendar date, YYYY-MM-DD. It is local to whoever logged it and never cut from a UTC stamp. */
export const dateSchema = z.iso.date('Use a real date, as YYYY-MM-DD.');

export const clockTimeSchema = z
  .string()
  .regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Use a time from 00:00 to 23:59.');

const STAMP_LENGTH = '2026-03-02T07:00:00.000Z'.length;

/** An instant. Any ISO spelling comes out as UTC with milliseconds, so stamps compare as text. */
export const stampSchema = z.iso
  .datetime({ offset: true, abort: true, error: 'Use an ISO date and time.' })
  .overwrite(text =>
    text.length === STAMP_LENGTH && text.endsWith('Z')
      ? text
      : new Date(text).toISOString(),
  )
  .length(STAMP_LENGTH, 'Use a year from 0000 to 9999.');

/** The app makes UUIDs, and ids such as `tea-0` for what it generates. */
export const idSchema = z
  .string()
  .regex(/^[\w.:-]{1,80}$/, 'Use 1 to 80 letters, digits, or any of _ . : -');

export const timeZoneSchema = z
  .string()
  .regex(/^[\w+:/-]{1,64}$/, 'Use a time zone name, such as Europe/Berlin.');

export function labelSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .min(1, 'Enter a name.')
    .max(maxLength, `Use at most ${maxLength} characters.`);
}

export function rangeSchema(
  { min, max }: { min: number; max: number },
  unit: string,
): z.ZodNumber {
  const message = `Enter ${min} to ${max} ${unit}.`;
  return z.number(message).min(min, message).max(max, message);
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
      `Name at most ${LIMITS.fieldStamps} fields.`,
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
      'Each needs an id of its own.',
    );
}

export function isLive<Item extends object>(
  item: Item | undefined,
): item is Exclude<Item, Tombstone> {
  return item !== undefined && !('deletedAt' in item);
}

type Problem = { path: PropertyKey[]; message: string };

function firstProblem([issue]: readonly z.core.$ZodIssue[]): Problem {
  if (!issue) return { path: [], message: 'Invalid input.' };
  // The last branch of a union is the live shape, which is the one that the sender meant.
  const branch = issue.code === 'invalid_union' && issue.errors.at(-1);
  if (!branch) return issue;
  const inner = firstProblem(branch);
  return { path: [...issue.path, ...inner.path], message: inner.message };
}

/** The first fault, led by the name of its field: "weightKg: Enter 20 to 400 kg." */
export function describeFault(error: z.ZodError): string {
  const { path, message } = firstProblem(error.issues);
  return path.length > 0 ? `${path.join('.')}: ${message}` : message;
}
