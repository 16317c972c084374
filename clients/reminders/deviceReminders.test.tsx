// The library's own JavaScript runs here. Its native modules are stand-ins, which answer in the
// shapes that its Kotlin and Swift sources give.
import { startActivityAsync } from 'expo-intent-launcher';
import native from 'expo-notifications/build/NotificationScheduler';
import { DeviceEventEmitter, Platform } from 'react-native';
import { settle } from '../../tests/support/localDevice';
import deviceReminders from './deviceReminders';

jest.mock('expo-intent-launcher', () => ({
  ...jest.requireActual('expo-intent-launcher'),
  startActivityAsync: jest.fn(),
}));
jest.mock('expo-constants', () => ({
  expoConfig: jest.requireActual('../../app.json').expo,
}));
jest.mock('expo-notifications/build/NotificationScheduler', () => ({
  addListener: () => undefined,
  removeListeners: () => undefined,
}));
jest.mock('expo-notifications/build/NotificationCategoriesModule', () =>
  jest.requireMock('expo-notifications/build/NotificationScheduler'),
);
jest.mock('expo-notifications/build/NotificationChannelManager', () =>
  jest.requireMock('expo-notifications/build/NotificationScheduler'),
);
jest.mock('expo-notifications/build/NotificationPermissionsModule', () =>
  jest.requireMock('expo-notifications/build/NotificationScheduler'),
);
jest.mock('expo-notifications/build/NotificationPresenterModule', () =>
  jest.requireMock('expo-notifications/build/NotificationScheduler'),
);
jest.mock('expo-notifications/build/NotificationsEmitterModule', () =>
  jest.requireMock('expo-notifications/build/NotificationScheduler'),
);
jest.mock('expo-notifications/build/NotificationsHandlerModule', () =>
  jest.requireMock('expo-notifications/build/NotificationScheduler'),
);
jest.mock('expo-notifications/build/warnOfExpoGoPushUsage');
// Jest resolves the iOS files, where channels do nothing.
jest.mock('expo-notifications/build/setNotificationChannelAsync', () =>
  jest.requireActual(
    'expo-notifications/build/setNotificationChannelAsync.android',
  ),
);

const NOW = Date.parse('2026-03-02T07:00Z');
const LUNCH = {
  id: '2026-03-02.lunch/before-10',
  at: NOW + 600_000,
  title: 'Lunch',
  body: 'Coming up in 10 min.',
  sound: 'default',
  owner: 'me',
  about: { kind: 'meal', date: '2026-03-02', mealId: '2026-03-02.lunch' },
};

function setUp(os, version = 34) {
  const requests = new Map();
  const phone = { requests, permission: {}, lastResponse: null };
  Object.assign(native, {
    scheduleNotificationAsync: jest.fn(async (identifier, content, trigger) => {
      if (content.title === 'Refused') throw new Error('Failed to schedule');
      const { data, ...rest } = content;
      requests.set(
        identifier,
        os === 'android'
          ? {
              identifier,
              content: { ...rest, dataString: JSON.stringify(data) },
              trigger: { type: 'date', value: trigger.timestamp },
            }
          : { identifier, content, trigger: { type: 'timeInterval' } },
      );
    }),
    getAllScheduledNotificationsAsync: async () => [...requests.values()],
    cancelScheduledNotificationAsync: async id => requests.delete(id),
    cancelAllScheduledNotificationsAsync: async () => requests.clear(),
    setNotificationCategoryAsync: jest.fn(),
    dismissNotificationAsync: jest.fn(),
    dismissAllNotificationsAsync: jest.fn(),
    handleNotificationAsync: jest.fn(),
    getPermissionsAsync: async () => phone.permission,
    requestPermissionsAsync: jest.fn(),
    setNotificationChannelAsync: jest.fn(),
    getLastNotificationResponse: () => phone.lastResponse,
    clearLastNotificationResponse() {
      phone.lastResponse = null;
    },
  });
  jest.spyOn(Date, 'now').mockReturnValue(NOW);
  jest.replaceProperty(Platform, 'OS', os);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
  return phone;
}

describe.each(['ios', 'android'])('on %s', os => {
  test('a notification gets a date trigger and its buttons, and reads back as it was', async () => {
    setUp(os);
    await deviceReminders.schedule([LUNCH]);
    expect(native.scheduleNotificationAsync).toHaveBeenCalledWith(
      LUNCH.id,
      expect.objectContaining({ categoryIdentifier: 'meal', sound: true }),
      { type: 'date', timestamp: LUNCH.at, channelId: 'default' },
    );
    const [category, actions] =
      native.setNotificationCategoryAsync.mock.lastCall;
    expect(category).toBe('meal');
    expect(actions).toMatchObject(
      ['Eaten', 'Skip', 'Snooze'].map(buttonTitle => ({
        buttonTitle,
        options: { opensAppToForeground: true },
      })),
    );
    expect(await deviceReminders.pending()).toEqual([LUNCH]);
    await deviceReminders.cancel([LUNCH.id]);
    expect(await deviceReminders.pending()).toEqual([]);
  });

  test('a time that has passed is left out, and a refusal stops no other', async () => {
    setUp(os);
    const past = { ...LUNCH, id: 'past', at: NOW + 999 };
    const refused = { ...LUNCH, id: 'refused', title: 'Refused' };
    await expect(
      deviceReminders.schedule([past, refused, LUNCH]),
    ).rejects.toThrow();
    expect(await deviceReminders.pending()).toEqual([LUNCH]);
    await deviceReminders.cancelAll();
    expect(await deviceReminders.pending()).toEqual([]);
    expect(native.dismissAllNotificationsAsync).toHaveBeenCalled();
  });

  test('the tap that launched the app is heard once, and a later one again', async () => {
    const phone = setUp(os);
    await deviceReminders.schedule([LUNCH]);
    // iOS dates a notification in seconds, and Android in milliseconds.
    const tapAt = (second, actionIdentifier) => ({
      actionIdentifier,
      notification: {
        date: os === 'ios' ? second : second * 1000,
        request: phone.requests.get(LUNCH.id),
      },
    });
    const emit = response =>
      DeviceEventEmitter.emit('onDidReceiveNotificationResponse', response);
    const heard = jest.fn();
    phone.lastResponse = tapAt(1, 'snooze');
    const stop = deviceReminders.onAnswer(heard);
    emit(tapAt(1, 'snooze'));
    emit(tapAt(2, 'expo.modules.notifications.actions.DEFAULT'));
    stop();
    expect(heard.mock.calls).toEqual([
      [{ notification: LUNCH, action: 'snooze' }],
      [{ notification: LUNCH, action: undefined }],
    ]);
    expect(phone.lastResponse).toBeNull();
    expect(native.dismissNotificationAsync).toHaveBeenCalledWith(LUNCH.id);
  });
});

test('a reminder shows while the app is in front', async () => {
  setUp('ios');
  const notification = { request: { content: {} } };
  DeviceEventEmitter.emit('onHandleNotification', { id: 'a', notification });
  await settle();
  expect(native.handleNotificationAsync).toHaveBeenCalledWith(
    'a',
    expect.objectContaining({ shouldShowBanner: true, shouldPlaySound: true }),
  );
});

test('each sound has its Android channel', async () => {
  setUp('android');
  const sounds = ['default', 'chime', 'silent'];
  await deviceReminders.schedule(
    sounds.map(id => ({ ...LUNCH, id, sound: id })),
  );
  const channels = native.setNotificationChannelAsync.mock.calls;
  expect(channels.map(([id, { sound }]) => [id, sound])).toEqual([
    ['default', undefined],
    ['chime', 'chime.wav'],
    ['silent', null],
  ]);
  expect(channels[0][1]).not.toHaveProperty('sound');
});

test.each([
  [{ granted: true, canAskAgain: true }, 'granted', 0],
  [{ granted: false, status: 'denied', canAskAgain: true }, 'undetermined', 1],
  [{ granted: false, status: 'denied', canAskAgain: false }, 'denied', 0],
])('permission %j is %s', async (reply, permission, questions) => {
  const phone = setUp('android');
  phone.permission = reply;
  expect(await deviceReminders.permission()).toBe(permission);
  await deviceReminders.askPermission();
  expect(native.requestPermissionsAsync).toHaveBeenCalledTimes(questions);
});

test.each([
  ['android', 34, 'mayBeLate'],
  ['android', 33, undefined],
  ['ios', '40.0', undefined],
])('the caveat on %s %s is %s', (os, version, caveat) => {
  setUp(os, version);
  expect(deviceReminders.caveat).toBe(caveat);
});

test("the alarm setting opens at this app's page", async () => {
  setUp('android');
  await deviceReminders.openSettings('alarms');
  expect(startActivityAsync).toHaveBeenCalledWith(
    'android.settings.REQUEST_SCHEDULE_EXACT_ALARM',
    { data: 'package:app.mealreminder' },
  );
});
