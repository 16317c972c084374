import { isRunningInExpoGo } from 'expo';
import * as Notifications from 'expo-notifications';
import { t } from 'i18next';
import { Platform } from 'react-native';
import type {
  AppNotification,
  ReminderChannel,
} from '../../core/models/reminders';
import { REMINDER_SOUNDS } from '../../core/models/settings';

type Voice = Pick<AppNotification, 'channel' | 'sound'>;

const CHIME = 'chime.wav';

// In a channel a missing sound is the system's own, and null is none.
const CHANNEL_SOUNDS = {
  default: {},
  chime: { sound: CHIME },
  silent: { sound: null },
};

/** 1.0.0 named its channels by their sound alone. They do not vibrate, and cannot be changed. */
const FORMER_CHANNEL_IDS = REMINDER_SOUNDS;

/** Expo Go may refuse calls on channels. There the library falls back to a channel of its own. */
export const isAndroidBuild = (): boolean =>
  Platform.OS === 'android' && !isRunningInExpoGo();

/** Android fixes a channel's sound when it is made, so each source has a channel for each sound. */
export const channelIdOf = ({ channel, sound }: Voice): string =>
  `${channel}-${sound}`;

export function soundOf({
  sound,
}: Voice): Pick<Notifications.NotificationContentInput, 'sound' | 'vibrate'> {
  if (sound !== 'silent') return { sound: sound === 'chime' ? CHIME : true };
  // With neither a sound nor a vibration the library takes the pop-up away, so it gets an empty one.
  return { sound: false, ...(isAndroidBuild() && { vibrate: [0] }) };
}

export async function openChannels(voices: Voice[]): Promise<void> {
  if (!isAndroidBuild() || voices.length === 0) return;
  const byId = new Map(voices.map(one => [channelIdOf(one), one]));
  for (const [id, { channel, sound }] of byId)
    await Notifications.setNotificationChannelAsync(id, {
      ...CHANNEL_SOUNDS[sound],
      name: [
        t(`reminders.channels.${channel}`),
        t(`settings.sounds.${sound}`),
      ].join(' · '),
      importance: Notifications.AndroidImportance.HIGH,
      enableVibrate: sound !== 'silent',
    });
  for (const id of FORMER_CHANNEL_IDS)
    await Notifications.deleteNotificationChannelAsync(id);
}

/** The sources of those notifications that a switched-off channel would swallow. */
export async function blockedAmong(
  voices: Voice[],
): Promise<ReminderChannel[]> {
  if (!isAndroidBuild()) return [];
  const blockedIds = (await Notifications.getNotificationChannelsAsync())
    .filter(one => one.importance === Notifications.AndroidImportance.NONE)
    .map(({ id }) => id);
  const blocked = voices.filter(one => blockedIds.includes(channelIdOf(one)));
  return [...new Set(blocked.map(({ channel }) => channel))];
}
