import Constants from 'expo-constants';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import type { AppNotification, Permission } from '../../core/models/reminders';
import {
  categoryOf,
  declareActions,
  followAnswers,
  notificationIn,
} from './phoneAnswers';
import {
  blockedAmong,
  channelIdOf,
  openChannels,
  soundOf,
} from './phoneChannels';
import type { Reminders } from './reminders';
import { createSignal } from '../signals/signal';

/** These are of use only at their minute, so they may break through a Focus on iOS. */
const TIME_SENSITIVE: AppNotification['about']['kind'][] = [
  'meal',
  'start',
  'weighIn',
  'test',
];

/** From Android 14 exact alarms are off until allowed, and expo-notifications does not tell which. */
const ANDROID_14 = 34;

/** iOS cuts a time down to its second, and rejects one that has then passed. */
const SOONEST_MS = 1000;

// Without a handler nothing shows while the app is in front.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

async function scheduleOne(notification: AppNotification): Promise<void> {
  if (notification.at < Date.now() + SOONEST_MS) return;
  const { id, at, title, body, about, actions } = notification;
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: {
      title,
      body,
      ...soundOf(notification),
      interruptionLevel: TIME_SENSITIVE.includes(about.kind)
        ? 'timeSensitive'
        : 'active',
      data: notification,
      ...(actions.length > 0 && {
        categoryIdentifier: categoryOf(notification),
      }),
    },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: at,
      channelId: channelIdOf(notification),
    },
  });
}

async function permission(): Promise<Permission> {
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted) return 'granted';
  // Android 13 and later say "denied" before they have asked.
  return canAskAgain ? 'undetermined' : 'denied';
}

const heard = new Set<string>();

const deviceReminders: Reminders = {
  async schedule(notifications) {
    await openChannels(notifications);
    await declareActions(notifications);
    const attempts = notifications.map(scheduleOne);
    // A failure is told only once the others are in, so that nothing lands after a later cancel.
    await Promise.allSettled(attempts);
    await Promise.all(attempts);
  },
  async cancel(ids) {
    await Promise.all(
      ids.map(id => Notifications.cancelScheduledNotificationAsync(id)),
    );
  },
  async cancelAll() {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  },
  async pending() {
    const requests = await Notifications.getAllScheduledNotificationsAsync();
    return requests.flatMap(request => notificationIn(request) ?? []);
  },
  async shown() {
    const showing = await Notifications.getPresentedNotificationsAsync();
    return showing.flatMap(({ request }) => notificationIn(request) ?? []);
  },
  async dismiss(ids) {
    await Promise.all(
      ids.map(id => Notifications.dismissNotificationAsync(id)),
    );
  },
  blockedChannels: async () => blockedAmong(await deviceReminders.pending()),
  permission,
  async askPermission() {
    if ((await permission()) !== 'undetermined') return;
    // Android 13 shows its question only to an app that has a channel.
    await openChannels([{ channel: 'meals', sound: 'default' }]);
    await Notifications.requestPermissionsAsync();
  },
  async openSettings(page) {
    if (page === 'notifications') await Linking.openSettings();
    else
      await startActivityAsync(ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM, {
        data: `package:${Constants.expoConfig?.android?.package}`,
      });
  },
  onAnswer: listener =>
    followAnswers('opening', ({ tap, answer }) => {
      // At a cold start the same tap can come both as the last response and as an event.
      if (heard.has(tap)) return;
      heard.add(tap);
      // Android leaves a notification showing after one of its buttons is pressed.
      deviceReminders.dismiss([answer.notification.id]).catch(() => undefined);
      listener(answer);
    }),
  onDue: createSignal<AppNotification>().subscribe,
  get caveat() {
    return Platform.OS === 'android' && Platform.Version >= ANDROID_14
      ? 'mayBeLate'
      : undefined;
  },
};

export default deviceReminders;
