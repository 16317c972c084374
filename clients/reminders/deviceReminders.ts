import Constants from 'expo-constants';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import * as Notifications from 'expo-notifications';
import { t } from 'i18next';
import { Linking, Platform } from 'react-native';
import {
  ACTIONS_OF,
  notificationSchema,
  type AppNotification,
  type Permission,
} from '../../core/models/reminders';
import type { ReminderSound } from '../../core/models/settings';
import type { Reminders } from './reminders';
import { createSignal } from '../signals/signal';

const CHIME = 'chime.wav';

// Android fixes a channel's sound when it is made, so each sound has a channel. There a missing
// sound is the system's own, and null is none.
const SOUNDS: Record<
  ReminderSound,
  { content: boolean | string; channel: { sound?: string | null } }
> = {
  default: { content: true, channel: {} },
  chime: { content: CHIME, channel: { sound: CHIME } },
  silent: { content: false, channel: { sound: null } },
};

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

async function openChannel(sound: ReminderSound): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(sound, {
    ...SOUNDS[sound].channel,
    name: t(`reminders.channels.${sound}`),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

async function declareActions(
  kind: AppNotification['about']['kind'],
): Promise<void> {
  if (ACTIONS_OF[kind].length === 0) return;
  await Notifications.setNotificationCategoryAsync(
    kind,
    ACTIONS_OF[kind].map(action => ({
      identifier: action,
      buttonTitle: t(`reminders.actions.${action}`),
      // An action that leaves a closed app closed never reaches JavaScript on iOS.
      options: { opensAppToForeground: true },
    })),
  );
}

async function scheduleOne(notification: AppNotification): Promise<void> {
  if (notification.at < Date.now() + SOONEST_MS) return;
  const { id, at, title, body, sound, about } = notification;
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: {
      title,
      body,
      sound: SOUNDS[sound].content,
      data: notification,
      ...(ACTIONS_OF[about.kind].length > 0 && {
        categoryIdentifier: about.kind,
      }),
    },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: at,
      channelId: sound,
    },
  });
}

// iOS hands a date trigger back as an interval, so the notification is read from the data.
const notificationIn = ({
  content,
}: Notifications.NotificationRequest): AppNotification | undefined =>
  notificationSchema.safeParse(content.data).data;

async function permission(): Promise<Permission> {
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted) return 'granted';
  // Android 13 and later say "denied" before they have asked.
  return canAskAgain ? 'undetermined' : 'denied';
}

const heard = new Set<string>();

const deviceReminders: Reminders = {
  async schedule(notifications) {
    for (const sound of new Set(
      notifications.map(notification => notification.sound),
    ))
      await openChannel(sound);
    for (const kind of new Set(notifications.map(({ about }) => about.kind)))
      await declareActions(kind);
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
  blockedChannels: async () => [],
  permission,
  async askPermission() {
    if ((await permission()) !== 'undetermined') return;
    // Android 13 shows its question only to an app that has a channel.
    await openChannel('default');
    await Notifications.requestPermissionsAsync();
  },
  async openSettings(page) {
    if (page === 'notifications') await Linking.openSettings();
    else
      await startActivityAsync(ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM, {
        data: `package:${Constants.expoConfig?.android?.package}`,
      });
  },
  onAnswer(listener) {
    const hear = ({
      actionIdentifier,
      notification: { request, date },
    }: Notifications.NotificationResponse): void => {
      Notifications.clearLastNotificationResponse();
      // At a cold start the same tap can come both as the last response and as an event.
      const tap = `${request.identifier} ${date} ${actionIdentifier}`;
      const notification = notificationIn(request);
      if (!notification || heard.has(tap)) return;
      heard.add(tap);
      // Android leaves a notification showing after one of its buttons is pressed.
      Notifications.dismissNotificationAsync(request.identifier).catch(
        () => undefined,
      );
      const actions = ACTIONS_OF[notification.about.kind];
      listener({
        notification,
        action: actions.find(id => id === actionIdentifier),
      });
    };
    const subscription =
      Notifications.addNotificationResponseReceivedListener(hear);
    const launch = Notifications.getLastNotificationResponse();
    if (launch) hear(launch);
    return () => subscription.remove();
  },
  onDue: createSignal<AppNotification>().subscribe,
  get caveat() {
    return Platform.OS === 'android' && Platform.Version >= ANDROID_14
      ? 'mayBeLate'
      : undefined;
  },
};

export default deviceReminders;
