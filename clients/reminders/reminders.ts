import type {
  AppNotification,
  NotificationAnswer,
  Permission,
  ReminderChannel,
} from '../../core/models/reminders';
import type { Signal } from '../signals/signal';

/** What a person must be told about reminders on this kind of device. */
export type ReminderCaveat = 'pageMustBeOpen' | 'mayBeLate';

export type Reminders = {
  /** A notification replaces a pending one of the same id. */
  schedule: (notifications: AppNotification[]) => Promise<void>;
  cancel: (ids: string[]) => Promise<void>;
  /** Also takes away those that are showing. */
  cancelAll: () => Promise<void>;
  pending: () => Promise<AppNotification[]>;
  /** Those that have fired and are still showing. */
  shown: () => Promise<AppNotification[]>;
  dismiss: (ids: string[]) => Promise<void>;
  /** The channels that the person has switched off in the system's settings. */
  blockedChannels: () => Promise<ReminderChannel[]>;
  permission: () => Promise<Permission>;
  /** Asks the person, if the system still allows that. */
  askPermission: () => Promise<void>;
  openSettings: (page: 'notifications' | 'alarms') => Promise<void>;
  /** Each tap on a notification, once, the one that launched the app included. */
  onAnswer: Signal<NotificationAnswer>;
  /** Notifications that the app has to show itself. A phone shows its own. */
  onDue: Signal<AppNotification>;
  caveat?: ReminderCaveat;
};
