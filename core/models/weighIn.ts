import { z } from 'zod';
import {
  dateSchema,
  rangeSchema,
  stampSchema,
  tooLong,
  versionFields,
} from './fields';
import LIMITS from './limits';

export const noteSchema = z
  .string()
  .max(LIMITS.noteLength, tooLong(LIMITS.noteLength));

export const weighInSchema = z.object({
  ...versionFields,
  date: dateSchema,
  weightKg: rangeSchema(LIMITS.weightKg, 'kg'),
  note: noteSchema.default(''),
  createdAt: stampSchema,
  /** The `updatedAt` of the synced version that its writer had before them. */
  basedOn: stampSchema.optional(),
  /** The values that someone replaced while seeing them, each as "STAMP FIELD". Any other lost unseen. */
  replaced: z.array(z.string().max(80)).max(LIMITS.replacedValues).optional(),
});

export type WeighIn = z.infer<typeof weighInSchema>;
