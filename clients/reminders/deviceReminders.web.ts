import { MINUTE_MS } from '../../core/data/time/calendar';
import type { AppNotification } from '../../core/models/reminders';
import { faultError } from '../../core/models/faults';
import deviceClock from '../clock/deviceClock';
import createLocalReminders from './localReminders';
import type { Reminders } from './reminders';
import { createSignal } from '../signals/signal';

/** A hidden tab's timers can run a minute late. */
const CLAIM_MS = 2 * MINUTE_MS;

const due = createSignal<AppNotification>();

// Safari on iOS has no Notification outside an installed app.
const browserPermission = (): NotificationPermission =>
  'Notification' in window ? Notification.permission : 'denied';

// Chrome on Android shows notifications only through a service worker.
const worker = async (): Promise<ServiceWorkerRegistration | undefined> =>
  browserPermission() === 'granted'
    ? navigator.serviceWorker.getRegistration()
    : undefined;

/** Every open tab comes here, and the first to claim the notification shows it. */
function notifyOnce({
  id,
  at,
  title,
  body,
  sound,
}: AppNotification): Promise<unknown> {
  const tag = `${id}@${at}`;
  return navigator.locks.request(tag, { ifAvailable: true }, async claim => {
    if (!claim) return;
    const options = { tag, body, silent: sound === 'silent' };
    await (await worker())?.showNotification(title, options);
    await new Promise<void>(release => {
      deviceClock.after(CLAIM_MS, release);
    });
  });
}

const timers = createLocalReminders(deviceClock, notification => {
  due.emit(notification);
  // The page shows the reminder whatever becomes of the notification.
  notifyOnce(notification).catch(() => undefined);
});

const deviceReminders: Reminders = {
  schedule: timers.schedule,
  cancel: timers.cancel,
  pending: timers.pending,
  shown: timers.shown,
  dismiss: timers.dismiss,
  blockedChannels: timers.blockedChannels,
  async cancelAll() {
    await timers.cancelAll();
    const showing = await (await worker())?.getNotifications();
    showing?.forEach(notification => notification.close());
  },
  async permission() {
    const permission = browserPermission();
    return permission === 'default' ? 'undetermined' : permission;
  },
  async askPermission() {
    if (browserPermission() === 'default')
      await Notification.requestPermission();
  },
  openSettings: () => Promise.reject(faultError('noBrowserSettings')),
  onAnswer: timers.onAnswer,
  onDue: due.subscribe,
  caveat: 'pageMustBeOpen',
};

export default deviceReminders;
