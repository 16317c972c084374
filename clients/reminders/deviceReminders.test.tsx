import { startActivityAsync } from 'expo-intent-launcher';
import { AndroidImportance } from 'expo-notifications/build/NotificationChannelManager.types';
import { DeviceEventEmitter } from 'react-native';
import { settle } from '../../tests/support/localDevice';
import { native, setUpPhone } from '../../tests/support/phoneNotifications';
import deviceReminders from './deviceReminders';

jest.mock('expo-intent-launcher', () => ({
  ...jest.requireActual('expo-intent-launcher'),
  startActivityAsync: jest.fn(),
}));
jest.mock('expo-constants', () => ({
  expoConfig: jest.requireActual('../../app.json').expo,
}));
const NOW = Date.parse('2026-03-02T07:00Z');
const LUNCH = {
  id: '2026-03-02.lunch/before-10',
  at: NOW + 600_000,
  title: 'Lunch',
  body: 'Coming up in 10 min.',
  sound: 'default',
  owner: 'me',
  channel: 'meals',
  actions: ['eaten', 'skip', 'snooze'],
  about: { kind: 'meal', date: '2026-03-02', mealId: '2026-03-02.lunch' },
};
const WATER = {
  ...LUNCH,
  id: 'water',
  channel: 'water',
  actions: ['drink'],
  about: { kind: 'water', date: '2026-03-02', iconId: 'water', volumeMl: 250 },
};

function setUp(os, options) {
  jest.spyOn(Date, 'now').mockReturnValue(NOW);
  return setUpPhone(os, options);
}
const contents = () =>
  native.scheduleNotificationAsync.mock.calls.map(([, content]) => content);

describe.each(['ios', 'android'])('on %s', os => {
  test('a notification gets a date trigger and its buttons, and reads back as it was', async () => {
    setUp(os);
    await deviceReminders.schedule([LUNCH]);
    expect(native.scheduleNotificationAsync).toHaveBeenCalledWith(
      LUNCH.id,
      expect.objectContaining({
        categoryIdentifier: 'eaten_skip_snooze',
        sound: true,
      }),
      { type: 'date', timestamp: LUNCH.at, channelId: 'meals-default' },
    );
    const [category, actions] =
      native.setNotificationCategoryAsync.mock.lastCall;
    expect(category).toBe('eaten_skip_snooze');
    expect(actions).toMatchObject(
      ['Eaten', 'Skip', 'Snooze'].map(buttonTitle => ({
        buttonTitle,
        options: { opensAppToForeground: os === 'ios' },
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

  test('what is showing is listed, also from 1.0.0, and can be taken away', async () => {
    const phone = setUp(os);
    const { channel, actions, ...former } = { ...LUNCH, id: 'former' };
    await deviceReminders.schedule([LUNCH]);
    await native.scheduleNotificationAsync(
      'former',
      { data: former },
      { type: 'date' },
    );
    [LUNCH.id, 'former'].forEach(phone.fire);
    await deviceReminders.dismiss([LUNCH.id]);
    expect(await deviceReminders.shown()).toEqual([
      { ...former, channel, actions },
    ]);
  });

  test('the tap that launched the app is heard once, and a later one again', async () => {
    const phone = setUp(os);
    const start = { ...LUNCH, id: 'start', actions: ['start'] };
    await deviceReminders.schedule([start, LUNCH]);
    const heard = jest.fn();
    phone.lastResponse = {
      actionIdentifier: 'start',
      notification: phone.fire('start'),
    };
    const launch = phone.lastResponse;
    const stop = deviceReminders.onAnswer(heard);
    expect(heard).toHaveBeenCalledTimes(1);
    phone.tellListeners(launch);
    phone.tellListeners({
      actionIdentifier: 'expo.modules.notifications.actions.DEFAULT',
      notification: phone.fire(LUNCH.id),
    });
    stop();
    expect(heard.mock.calls).toEqual([
      [{ notification: start, action: 'start' }],
      [{ notification: LUNCH, action: undefined }],
    ]);
    expect(phone.lastResponse).toBeNull();
    expect(await deviceReminders.shown()).toEqual([]);
  });
});

test.each([
  ['ios', false],
  ['android', true],
])(
  'on %s (Expo Go: %s) Eaten opens the app, and is heard there',
  async (os, expoGo) => {
    const phone = setUp(os, { expoGo });
    await deviceReminders.schedule([LUNCH]);
    expect(
      native.setNotificationCategoryAsync.mock.lastCall[1][0].options,
    ).toEqual({ opensAppToForeground: true });
    const heard = jest.fn();
    const stop = deviceReminders.onAnswer(heard);
    phone.tellListeners({
      actionIdentifier: 'eaten',
      notification: phone.fire(LUNCH.id),
    });
    stop();
    expect(heard.mock.calls).toEqual([
      [{ notification: LUNCH, action: 'eaten' }],
    ]);
  },
);

test('a meal breaks through a Focus, and water does not', async () => {
  setUp('ios');
  await deviceReminders.schedule([LUNCH, WATER]);
  expect(contents().map(content => content.interruptionLevel)).toEqual([
    'timeSensitive',
    'active',
  ]);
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

test('each source and sound has an Android channel, and those of 1.0.0 go', async () => {
  const { channels } = setUp('android');
  const sounds = ['default', 'chime', 'silent'];
  sounds.forEach(id => channels.set(id, { id }));
  await deviceReminders.schedule([
    ...sounds.map(id => ({ ...LUNCH, id, sound: id })),
    WATER,
  ]);
  expect(
    [...channels.values()].map(one => [
      one.id,
      one.name,
      one.sound,
      one.enableVibrate,
    ]),
  ).toEqual([
    ['meals-default', 'Meal reminders · Default', undefined, true],
    ['meals-chime', 'Meal reminders · Chime', 'chime.wav', true],
    ['meals-silent', 'Meal reminders · Silent', null, false],
    ['water-default', 'Water reminders · Default', undefined, true],
  ]);
  expect(channels.get('meals-default')).not.toHaveProperty('sound');
});

test('a silent reminder keeps its pop-up', async () => {
  const { channels } = setUp('android');
  await deviceReminders.schedule([{ ...LUNCH, sound: 'silent' }]);
  // The library's builder calls `setSilent` on content that has neither a sound nor a pattern.
  expect(contents()).toMatchObject([{ sound: false, vibrate: [0] }]);
  expect(channels.get('meals-silent').importance).toBe(AndroidImportance.HIGH);
});

test('a blocked channel is told while a reminder would use it', async () => {
  const { channels } = setUp('android');
  await deviceReminders.schedule([LUNCH, WATER]);
  expect(await deviceReminders.blockedChannels()).toEqual([]);
  channels.get('water-default').importance = AndroidImportance.NONE;
  await deviceReminders.schedule([LUNCH, WATER]);
  expect(await deviceReminders.blockedChannels()).toEqual(['water']);
  await deviceReminders.schedule([{ ...WATER, sound: 'chime' }]);
  expect(await deviceReminders.blockedChannels()).toEqual([]);
});

test('Expo Go, where channels throw, still asks and reminds', async () => {
  const phone = setUp('android', { expoGo: true });
  phone.permission = { granted: false, canAskAgain: true };
  await deviceReminders.askPermission();
  await deviceReminders.schedule([LUNCH]);
  expect(native.requestPermissionsAsync).toHaveBeenCalledTimes(1);
  expect(await deviceReminders.pending()).toEqual([LUNCH]);
  expect(await deviceReminders.blockedChannels()).toEqual([]);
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
  setUp(os, { version });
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
