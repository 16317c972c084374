import { z } from 'zod';
import { idSchema, tooLong } from './fields';
import LIMITS from './limits';
import { schemaFault } from './faults';

export const FEEDBACK_CATEGORIES = ['idea', 'bug', 'other'] as const;

export const feedbackSchema = z.object({
  /** With an id, a repeated send makes one row. */
  id: idSchema.optional(),
  category: z.enum(FEEDBACK_CATEGORIES),
  message: z
    .string()
    .trim()
    .min(1, schemaFault('messageMissing'))
    .max(LIMITS.feedbackLength, tooLong(LIMITS.feedbackLength)),
  appVersion: z.string().min(1).max(40),
});

/** What is typed so far, which may be too long to send. */
export const feedbackDraftSchema = z.object({
  category: feedbackSchema.shape.category.catch('other'),
  message: z.string(),
});

export type FeedbackDraft = z.infer<typeof feedbackDraftSchema>;
export type Feedback = z.infer<typeof feedbackSchema>;
