import { z } from 'zod';
import { dateSchema, rangeSchema, stampSchema, versionFields } from './fields';
import LIMITS from './limits';

export const noteSchema = z
  .string()
  .max(LIMITS.noteLength, `Use at most ${LIMITS.noteLength} characters.`);

export const weighInSchema = z.object({
  ...versionFields,
  date: dateSchema,
  weightKg: rangeSchema(LIMITS.weightKg, 'kg'),
  note: noteSchema.default(''),
  createdAt: stampSchema,
  /**
   * The `updatedAt` of the synced version that this one knowingly replaced. A device whose value
   * is newer than that lost to an edit made without seeing it, and says so.
   */
  basedOn: stampSchema.optional(),
});

export type WeighIn = z.infer<typeof weighInSchema>;
