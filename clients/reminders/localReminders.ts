import {
  LATEST_DELIVERY_MS,
  MAX_PENDING,
  WINDOW_MS,
} from '../../core/data/reminders/notifications';
import type { Alert, AlertAnswer, Permission } from '../../core/models/reminders';
import type { Clock } from '../clock/clock';
import type { Reminders } from './reminders';
import { createSignal } from '../signals/signal';

export type LocalReminders = Reminders & {
  /** `reply` is what the person says when asked. */
  switches: { permission: Permission; reply: Permission };
  /** What has fired, oldest first. */
  delivered: Alert[];
  settingsOpened: string[];
  /** Taps a notification. While the app is closed, the tap waits for it. */
  answer: (answer: AlertAnswer) => void;
};

/** Keeps the pending list in memory, and fires it on the given clock. */
export default function createLocalReminders(
  clock: Clock,
  onFired?: (alert: Alert) => void,
): LocalReminders {
  const pending = new Map<string, Alert>();
  const soonestFirst = (): Alert[] =>
    [...pending.values()].sort((a, b) => a.at - b.at);
  const switches: LocalReminders['switches'] = {
    permission: 'undetermined',
    reply: 'granted',
  };
  const delivered: Alert[] = [];
  const settingsOpened: string[] = [];
  const unheard: AlertAnswer[] = [];
  let listener: ((answer: AlertAnswer) => void) | undefined;
  let stopTimer: (() => void) | undefined;

  // Timers stand still while a computer sleeps, so the clock decides what is due.
  function fireDue(): void {
    const now = clock.now();
    soonestFirst()
      .filter(({ at }) => at <= now)
      .forEach(alert => {
        pending.delete(alert.id);
        const tooLate = now - alert.at > LATEST_DELIVERY_MS;
        if (tooLate || switches.permission === 'denied') return;
        delivered.push(alert);
        onFired?.(alert);
      });
    const [next] = soonestFirst();
    stopTimer?.();
    stopTimer = next && clock.after(next.at - now, fireDue);
  }

  return {
    switches,
    delivered,
    settingsOpened,
    async schedule(alerts) {
      const now = clock.now();
      alerts
        .filter(({ at }) => at > now && at <= now + WINDOW_MS)
        .forEach(alert => pending.set(alert.id, alert));
      soonestFirst()
        .slice(MAX_PENDING)
        .forEach(({ id }) => pending.delete(id));
      fireDue();
    },
    cancel: async ids => ids.forEach(id => pending.delete(id)),
    cancelAll: async () => pending.clear(),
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
    onDue: createSignal<Alert>().subscribe,
    answer: answer => (listener ? listener(answer) : unheard.push(answer)),
  };
}
