import chime from '../../assets/chime.wav';
import { MINUTE_MS } from '../../core/data/time/calendar';
import {
  notificationSchema,
  type AppNotification,
} from '../../core/models/reminders';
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

async function closeWhere(
  matches: (notification: Notification) => boolean,
): Promise<void> {
  const showing = await (await worker())?.getNotifications();
  showing?.filter(matches).forEach(notification => notification.close());
}

/** Only a system notification has the default sound, so the chime stands in where none can show. */
async function announce(
  notification: AppNotification,
  tag: string,
): Promise<void> {
  const { title, body, sound } = notification;
  const system = await worker();
  const chimes = sound === 'chime' || (sound === 'default' && !system);
  // A browser refuses to play in a page that nobody has touched. The system's sound is left then.
  const chimed =
    chimes &&
    (await new Audio(chime).play().then(
      () => true,
      () => false,
    ));
  const silent = chimed || sound === 'silent';
  await system?.showNotification(title, {
    tag,
    body,
    silent,
    data: notification,
  });
}

/** Every open tab comes here, and the first to claim the notification shows it. */
function notifyOnce(notification: AppNotification): Promise<unknown> {
  const tag = `${notification.id}@${notification.at}`;
  return navigator.locks.request(tag, { ifAvailable: true }, async claim => {
    if (!claim) return;
    await announce(notification, tag);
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

// The service worker passes on a tap on a system notification.
if ('serviceWorker' in navigator)
  navigator.serviceWorker.addEventListener('message', ({ data }) => {
    const notification = notificationSchema.safeParse(data).data;
    if (notification) timers.answer({ notification });
  });

const deviceReminders: Reminders = {
  schedule: timers.schedule,
  cancel: timers.cancel,
  pending: timers.pending,
  shown: timers.shown,
  async dismiss(ids) {
    await timers.dismiss(ids);
    await closeWhere(({ tag }) => ids.some(id => tag.startsWith(`${id}@`)));
  },
  blockedChannels: timers.blockedChannels,
  async cancelAll() {
    await timers.cancelAll();
    await closeWhere(() => true);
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
