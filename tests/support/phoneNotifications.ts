// expo-notifications' own JavaScript runs in the tests that import this first. Its native modules
// are stand-ins, which answer in the shapes that its Kotlin and Swift sources give.
import { isRunningInExpoGo } from 'expo';
import native from 'expo-notifications/build/NotificationScheduler';
import { DeviceEventEmitter, Platform } from 'react-native';

jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  isRunningInExpoGo: jest.fn(),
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
jest.mock('expo-notifications/build/BackgroundNotificationTasksModule', () =>
  jest.requireMock('expo-notifications/build/NotificationScheduler'),
);
// Jest resolves the iOS files, where channels do nothing.
jest.mock('expo-notifications/build/setNotificationChannelAsync', () =>
  jest.requireActual(
    'expo-notifications/build/setNotificationChannelAsync.android',
  ),
);
jest.mock('expo-notifications/build/getNotificationChannelsAsync', () =>
  jest.requireActual(
    'expo-notifications/build/getNotificationChannelsAsync.android',
  ),
);
jest.mock('expo-notifications/build/deleteNotificationChannelAsync', () =>
  jest.requireActual(
    'expo-notifications/build/deleteNotificationChannelAsync.android',
  ),
);

export { native };

export function setUpPhone(os, { version = 34, expoGo = false } = {}) {
  const requests = new Map();
  const showing = new Map();
  const channels = new Map();
  const phone = {
    requests,
    showing,
    channels,
    permission: {},
    lastResponse: null,
    /** Shows a pending notification. iOS dates it in seconds, and Android in milliseconds. */
    fire(id) {
      const date = Date.now() / (os === 'ios' ? 1000 : 1);
      showing.set(id, { date, request: requests.get(id) });
      requests.delete(id);
      return showing.get(id);
    },
    tellListeners(response) {
      phone.lastResponse = response;
      DeviceEventEmitter.emit('onDidReceiveNotificationResponse', response);
    },
  };
  const onChannels =
    call =>
    async (...given) => {
      if (expoGo)
        throw new Error('null cannot be cast to NotificationsChannelsProvider');
      return call(...given);
    };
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
              trigger: { type: trigger.type, value: trigger.timestamp },
            }
          : { identifier, content, trigger: { type: 'timeInterval' } },
      );
      if (trigger.type !== 'date') phone.fire(identifier);
    }),
    getAllScheduledNotificationsAsync: async () => [...requests.values()],
    cancelScheduledNotificationAsync: async id => requests.delete(id),
    cancelAllScheduledNotificationsAsync: async () => requests.clear(),
    setNotificationCategoryAsync: jest.fn(),
    getPresentedNotificationsAsync: async () => [...showing.values()],
    dismissNotificationAsync: async id => showing.delete(id),
    dismissAllNotificationsAsync: jest.fn(async () => showing.clear()),
    handleNotificationAsync: jest.fn(),
    getPermissionsAsync: async () => phone.permission,
    requestPermissionsAsync: jest.fn(),
    // Only the name of an existing channel can be changed.
    setNotificationChannelAsync: onChannels((id, options) =>
      channels.set(id, {
        ...(channels.get(id) ?? options),
        id,
        name: options.name,
      }),
    ),
    getNotificationChannelsAsync: onChannels(() => [...channels.values()]),
    deleteNotificationChannelAsync: onChannels(id => channels.delete(id)),
    registerTaskAsync: jest.fn(async () => null),
    getLastNotificationResponse: () => phone.lastResponse,
    clearLastNotificationResponse() {
      phone.lastResponse = null;
    },
  });
  isRunningInExpoGo.mockReturnValue(expoGo);
  jest.replaceProperty(Platform, 'OS', os);
  jest
    .spyOn(jest.requireMock('expo-modules-core').Platform, 'select')
    .mockImplementation(choices =>
      os in choices ? choices[os] : (choices.native ?? choices.default),
    );
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
  return phone;
}
