import { z } from 'zod';
import { dateSchema, idSchema } from './fields';
import { REMINDER_SOUNDS } from './settings';

/** One notification. The system hands it back, so it carries all that an action on it needs. */
export const notificationSchema = z.object({
  id: z.string(),
  /** When it fires, in milliseconds. */
  at: z.number(),
  title: z.string(),
  body: z.string(),
  sound: z.enum(REMINDER_SOUNDS),
  /** The account that it belongs to. */
  owner: z.string(),
  about: z.discriminatedUnion('kind', [
    z.object({ kind: z.literal('meal'), date: dateSchema, mealId: idSchema }),
    z.object({ kind: z.literal('start'), date: dateSchema }),
    z.object({ kind: z.literal('refill') }),
  ]),
});

export type AppNotification = z.infer<typeof notificationSchema>;

export type NotificationAction = 'eaten' | 'skip' | 'snooze' | 'start';

export const ACTIONS_OF: Record<
  AppNotification['about']['kind'],
  NotificationAction[]
> = {
  meal: ['eaten', 'skip', 'snooze'],
  start: ['start'],
  refill: [],
};

/** Without an action, the notification itself was tapped. */
export type NotificationAnswer = {
  notification: AppNotification;
  action?: NotificationAction;
};

/** `undetermined` means that the system will still ask. */
export type Permission = 'granted' | 'denied' | 'undetermined';
