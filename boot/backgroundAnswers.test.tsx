import { defineTask } from 'expo-task-manager';
import { native, setUpPhone } from '../tests/support/phoneNotifications';
import deviceReminders from '../clients/reminders/deviceReminders';
import { selectAccountKey } from '../store/account/selectors';
import createStore from '../store/createStore';
import { EMAIL, settle } from '../tests/support/localDevice';
import { mealPhone, worldWith } from '../tests/support/mealDevice';
import { EVERY_DAY, mealRecords } from '../tests/support/mealRecords';

let mockDevice;
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('./deviceStore', () => ({
  dispatch: command => mockDevice.store.dispatch(command),
  getState: () => mockDevice.store.getState(),
}));

const SUPPER = mealRecords(
  'Daily',
  { Supper: '23:55' },
  { weekdays: EVERY_DAY },
);
let world;
let phone;
let day = 0;

/** Each test has a day of its own, since a press is told from another by its time. */
beforeEach(async () => {
  day += 1;
  world = worldWith([SUPPER], { at: `2026-03-1${day}T23:40Z` });
  jest.spyOn(Date, 'now').mockImplementation(world.clock.now);
  phone = setUpPhone('android');
  phone.permission = { granted: true };
  mockDevice = await mealPhone(world, { reminders: deviceReminders });
  await settle(30);
});
afterEach(() => mockDevice.close());

/** The app is closed, the next reminder fires, and a button is pressed at five past midnight. */
async function press(actionIdentifier) {
  mockDevice.close();
  const [next] = (await deviceReminders.pending()).sort((a, b) => a.at - b.at);
  await mockDevice.pass(5);
  const notification = phone.fire(next.id);
  await mockDevice.pass(20);
  return { actionIdentifier, notification };
}

/** Nothing is rendered, and the session is not yet open when the task runs. */
function coldStart() {
  Object.assign(mockDevice, createStore(mockDevice.services));
  jest.requireActual('./backgroundAnswers');
  expect(mockDevice.store.getState().session.open).toBe(false);
}

const runTask = data => defineTask.mock.lastCall[1]({ data });
const mealsInCloud = () =>
  world.server
    .records(EMAIL, 'dayPlan')
    .flatMap(({ date, meals }) => meals.map(meal => ({ ...meal, date })));
const showing = () =>
  [...phone.showing.values()].map(({ request }) => request.content.body);

test('the press that starts the app is saved to its own day, refilled and synced before the task ends', async () => {
  const response = await press('eaten');
  phone.lastResponse = response;
  phone.requests.clear();
  coldStart();
  expect(native.registerTaskAsync.mock.calls).toEqual([
    [defineTask.mock.lastCall[0]],
  ]);
  await runTask(response);
  expect(mealsInCloud()).toMatchObject([
    { date: `2026-03-1${day}`, status: 'eaten' },
  ]);
  expect(await mockDevice.pending()).toEqual([
    `03-1${day + 1} 23:45 Supper`,
    `03-1${day + 2} 23:45 Supper`,
  ]);
  expect(showing()).toEqual([]);
  expect(phone.lastResponse).toBeNull();
});

test('a snooze that comes through the task and later the listener counts once', async () => {
  const response = await press('snooze');
  coldStart();
  await runTask(response);
  await mockDevice.pass(2);
  phone.tellListeners(response);
  await settle(30);
  expect(await mockDevice.pending()).toContain(`03-1${day + 1} 00:15 Supper`);
});

test('a drink that comes both ways at once is logged once', async () => {
  mockDevice.close();
  const date = `2026-03-1${day}`;
  phone.requests.clear();
  await deviceReminders.schedule([
    {
      id: 'water',
      at: world.clock.now() + 300_000,
      title: 'Water',
      body: '',
      sound: 'default',
      owner: mockDevice.select(selectAccountKey),
      channel: 'water',
      actions: ['drink'],
      about: { kind: 'water', date, iconId: 'water', volumeMl: 250 },
    },
  ]);
  const response = await press('drink');
  coldStart();
  phone.tellListeners(response);
  await runTask(response);
  expect(world.server.records(EMAIL, 'drinkLog')).toMatchObject([
    { date, volumeMl: 250 },
  ]);
});

test('offline, the answer is kept without a complaint and goes with the next sync', async () => {
  const response = await press('skip');
  mockDevice.goOffline();
  coldStart();
  await runTask(response);
  expect([showing(), mealsInCloud()]).toEqual([[], []]);
  await mockDevice.relaunch();
  await mockDevice.goOnline();
  await mockDevice.pass(1);
  expect(mealsInCloud()).toMatchObject([{ status: 'skipped' }]);
});

test('an answer that cannot be saved says so, and can be given again', async () => {
  const response = await press('eaten');
  mockDevice.switches.storageFull = true;
  coldStart();
  await runTask(response);
  await settle(30);
  expect(showing()).toEqual([
    response.notification.request.content.body,
    expect.stringMatching(/^Your answer was not saved\. \w/),
  ]);
  mockDevice.switches.storageFull = false;
  await runTask(response);
  expect(mealsInCloud()).toMatchObject([{ status: 'eaten' }]);
  expect(showing()).toEqual([]);
});

test('a snooze whose reminder the system refuses says so', async () => {
  const response = await press('snooze');
  native.getAllScheduledNotificationsAsync = () =>
    Promise.reject(new Error('Failed to fetch'));
  coldStart();
  await runTask(response);
  expect(showing()).toEqual([
    expect.stringMatching(/^Reminders could not be set/),
  ]);
});
