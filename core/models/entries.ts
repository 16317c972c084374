import { z } from 'zod';
import { feedbackSchema } from './feedback';
import { idSchema } from './fields';
import {
  checkRecord,
  isVersion,
  recordTypeSchema,
  type AnyRecord,
  type RecordType,
} from './records';

type Unsent = {
  /** The server's version as last seen. Discarding the change goes back to it. */
  base?: AnyRecord;
  /** Why the server refused it, for `storedFault` to read. It is not sent again until the person retries or edits it. */
  failure?: string;
  /** The `updatedAt` of the last version that the server has, or may have. */
  tried?: string;
};

/** A record as a device keeps it. Its unsent flag is part of it, so one write saves both. */
export type RecordEntry = {
  type: RecordType;
  record: AnyRecord;
  unsent?: Unsent;
  /** Set where announced fields were entered on this device: those in `ownFields`, or all. */
  own?: true;
  ownFields?: string[];
  /** This device's version that lost to another device's, until the person has seen the notice. */
  lost?: AnyRecord;
  /** Another device's version that an edit made here beat unseen. Undo brings it back. */
  covered?: AnyRecord;
  /** The record has a value that this release cannot read. `readableRecord` gives what it can. */
  newer?: true;
};

const feedbackEntrySchema = z.object({
  type: z.literal('feedback'),
  record: feedbackSchema.extend({ id: idSchema }),
  unsent: z.object({ failure: z.string().optional() }),
});

/** Feedback is kept only until the server has it. */
export type FeedbackEntry = z.infer<typeof feedbackEntrySchema>;
export type Entry = RecordEntry | FeedbackEntry;

const flagsSchema = z.object({
  type: recordTypeSchema,
  record: z.unknown(),
  unsent: z
    .object({
      base: z.unknown().optional(),
      failure: z.string().optional(),
      tried: z.string().optional(),
    })
    .optional(),
  own: z.literal(true).optional(),
  ownFields: z.array(z.string()).optional(),
  lost: z.unknown().optional(),
  covered: z.unknown().optional(),
  newer: z.literal(true).optional(),
});

export function isEntry(stored: unknown): stored is Entry {
  const { data } = flagsSchema.safeParse(stored);
  if (!data) return feedbackEntrySchema.safeParse(stored).success;
  const { type, record, unsent, lost, covered, newer } = data;
  const others = [unsent?.base, lost, covered].filter(Boolean);
  return (
    (newer ? isVersion(record) : 'record' in checkRecord(type, record)) &&
    others.every(isVersion)
  );
}

/** Whether an entry waits for the server or for the person. */
export function isFlagged(entry: Entry): boolean {
  return Boolean(entry.unsent ?? ('lost' in entry && entry.lost));
}
