import {
  LATEST_DELIVERY_MS,
  MAX_PENDING,
  WINDOW_MS,
} from '../../core/data/reminders/notifications';
import type {
  AppNotification,
  NotificationAnswer,
  Permission,
  ReminderChannel,
} from '../../core/models/reminders';
import type { Clock } from '../clock/clock';
import type { Reminders } from './reminders';
import { createSignal } from '../signals/signal';

export type LocalReminders = Reminders & {
  /** `reply` is what the person says when asked. */
  switches: {
    permission: Permission;
    reply: Permission;
    blocked: ReminderChannel[];
  };
  /** What has fired, oldest first. */
  delivered: AppNotification[];
  settingsOpened: string[];
  /** Taps a notification. While the app is closed, the tap waits for it. */
  answer: (answer: NotificationAnswer) => void;
};

/** Keeps the pending list in memory, and fires it on the given clock. */
export default function createLocalReminders(
  clock: Clock,
  onFired?: (notification: AppNotification) => void,
): LocalReminders {
  const pending = new Map<string, AppNotification>();
  const soonestFirst = (): AppNotification[] =>
    [...pending.values()].sort((a, b) => a.at - b.at);
  const switches: LocalReminders['switches'] = {
    permission: 'undetermined',
    reply: 'granted',
    blocked: [],
  };
  const showing = new Map<string, AppNotification>();
  const delivered: AppNotification[] = [];
  const settingsOpened: string[] = [];
  const unheard: NotificationAnswer[] = [];
  let listener: ((answer: NotificationAnswer) => void) | undefined;
  let stopTimer: (() => void) | undefined;

  // Timers stand still while a computer sleeps, so the clock decides what is due.
  function fireDue(): void {
    const now = clock.now();
    soonestFirst()
      .filter(({ at }) => at <= now)
      .forEach(notification => {
        pending.delete(notification.id);
        const tooLate = now - notification.at > LATEST_DELIVERY_MS;
        if (tooLate || switches.permission === 'denied') return;
        if (switches.blocked.includes(notification.channel)) return;
        showing.set(notification.id, notification);
        delivered.push(notification);
        onFired?.(notification);
      });
    const [next] = soonestFirst();
    stopTimer?.();
    stopTimer = next && clock.after(next.at - now, fireDue);
  }

  return {
    switches,
    delivered,
    settingsOpened,
    async schedule(notifications) {
      const now = clock.now();
      notifications
        .filter(({ at }) => at > now && at <= now + WINDOW_MS)
        .forEach(notification => pending.set(notification.id, notification));
      soonestFirst()
        .slice(MAX_PENDING)
        .forEach(({ id }) => pending.delete(id));
      fireDue();
    },
    cancel: async ids => ids.forEach(id => pending.delete(id)),
    async cancelAll() {
      pending.clear();
      showing.clear();
    },
    shown: async () => [...showing.values()],
    dismiss: async ids => ids.forEach(id => showing.delete(id)),
    blockedChannels: async () => switches.blocked,
    async pending() {
      fireDue();
      return soonestFirst();
    },
    permission: async () => switches.permission,
    async askPermission() {
      if (switches.permission === 'undetermined')
        switches.permission = switches.reply;
    },
    async openSettings(page) {
      settingsOpened.push(page);
    },
    onAnswer(hear) {
      listener = hear;
      unheard.splice(0).forEach(answer => hear(answer));
      return () => {
        listener = undefined;
      };
    },
    onDue: createSignal<AppNotification>().subscribe,
    answer: answer => (listener ? listener(answer) : unheard.push(answer)),
  };
}
