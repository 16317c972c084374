import { z } from 'zod';
import { dateSchema, stampSchema } from '../core/models/fields';

export const progressSchema = z.object({
  /** Everything that the server received up to here is on the device. */
  cursor: stampSchema.optional(),
  /** Counts the times that the cursor was dropped. A pull begun before a drop must not save its own. */
  restarts: z.int(),
  /** The server database that the cursor belongs to. */
  generation: z.string().optional(),
  /** The device has enough to open Today. */
  firstSyncDone: z.boolean(),
  /** Set while the history is on its way: records of days before this one may be missing. */
  recentFrom: dateSchema.optional(),
  /** Meanwhile the recent days have a cursor of their own. */
  recentCursor: stampSchema.optional(),
  lastSyncAt: stampSchema.optional(),
  /** The server's clock minus this device's. */
  clockOffsetMs: z.number(),
  /** What this device's clock showed when that was measured. */
  clockMeasuredAtMs: z.number().optional(),
  /** How many unreadable shards were set aside. */
  setAside: z.int(),
});

/** How far one account's sync has come on this device. */
export type Progress = z.infer<typeof progressSchema>;

export const NO_PROGRESS: Progress = {
  restarts: 0,
  firstSyncDone: false,
  clockOffsetMs: 0,
  setAside: 0,
};

/** Makes the next pull fetch everything. */
export function withoutCursor(progress: Progress): Progress {
  return {
    ...progress,
    cursor: undefined,
    recentCursor: undefined,
    restarts: progress.restarts + 1,
  };
}
