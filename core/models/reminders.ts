import { z } from 'zod';
import { DRINK_KEYS } from './drinks';
import { dateSchema, idSchema } from './fields';
import { REMINDER_SOUNDS } from './settings';

export const REMINDER_CHANNELS = ['meals', 'water', 'weighIns'] as const;
export type ReminderChannel = (typeof REMINDER_CHANNELS)[number];

const actionSchema = z.enum(['eaten', 'skip', 'snooze', 'start', 'drink']);
export type NotificationAction = z.infer<typeof actionSchema>;

const aboutSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('meal'), date: dateSchema, mealId: idSchema }),
  z.object({ kind: z.literal('start'), date: dateSchema }),
  z.object({
    kind: z.literal('water'),
    date: dateSchema,
    iconId: z.enum(DRINK_KEYS),
    volumeMl: z.number(),
  }),
  z.object({ kind: z.literal('weighIn'), date: dateSchema }),
  z.object({ kind: z.literal('refill') }),
  z.object({ kind: z.literal('notice') }),
  z.object({ kind: z.literal('test') }),
]);

export const ACTIONS_OF: Record<
  z.infer<typeof aboutSchema>['kind'],
  NotificationAction[]
> = {
  meal: ['eaten', 'skip', 'snooze'],
  start: ['start'],
  water: ['drink'],
  weighIn: [],
  refill: [],
  notice: [],
  test: [],
};

/**
 * One notification. The system hands it back, so it carries all that an action on it needs. One
 * that 1.0.0 set has neither a channel nor actions.
 */
export const notificationSchema = z
  .object({
    id: z.string(),
    /** When it fires, in milliseconds. */
    at: z.number(),
    title: z.string(),
    body: z.string(),
    sound: z.enum(REMINDER_SOUNDS),
    /** The account that it belongs to. */
    owner: z.string(),
    about: aboutSchema,
    channel: z.enum(REMINDER_CHANNELS).default('meals'),
    actions: z.array(actionSchema).optional(),
  })
  .transform(({ actions, ...rest }) => ({
    ...rest,
    actions: actions ?? ACTIONS_OF[rest.about.kind],
  }));

export type AppNotification = z.infer<typeof notificationSchema>;

/** Without an action, the notification itself was tapped. */
export type NotificationAnswer = {
  notification: AppNotification;
  action?: NotificationAction;
};

/** `undetermined` means that the system will still ask. */
export type Permission = 'granted' | 'denied' | 'undetermined';
