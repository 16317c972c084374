import { z } from 'zod';
import { clockTimeSchema } from '../../models/fields';
import { noteSchema } from '../../models/weighIn';

/** One meal of one day. */
export const dayMealFormSchema = z.object({
  time: clockTimeSchema,
  markedAt: clockTimeSchema,
  note: z.string().trim().pipe(noteSchema),
});
