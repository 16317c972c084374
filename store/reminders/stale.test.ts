import { EMAIL, settle } from '../../tests/support/localDevice';
import { mealPhone, worldWith } from '../../tests/support/mealDevice';
import {
  after,
  before,
  EVERY_DAY,
  mealRecords,
} from '../../tests/support/mealRecords';
import { signOut } from '../account/commands';
import { markMeal } from '../meals/commands';
import { editSettings } from '../settings/commands';
import { refillInBackground, sendTestReminder } from './commands';
import { selectDueNotification, selectReminderOutlook } from './selectors';
import { notificationCameDue } from './slice';

async function lunchAt(
  time,
  reminders = [before(10)],
  meals = { Lunch: '12:00' },
) {
  const plan = mealRecords('Daily', meals, { weekdays: EVERY_DAY, reminders });
  const world = worldWith([plan], { at: `2026-03-02T${time}Z` });
  const phone = await mealPhone(world);
  const showing = async () =>
    (await phone.reminders.shown()).map(({ body }) => body);
  const answer = async (notification, action) => {
    phone.reminders.answer({ notification, action });
    await settle();
  };
  return { world, phone, showing, answer };
}

describe('a reminder that is showing', () => {
  test('goes when another device marks its meal', async () => {
    const { world, phone, showing } = await lunchAt('11:49');
    const other = await mealPhone(world);
    await phone.pass(1);
    expect(await showing()).toEqual(['Coming up at 12:00.']);
    await other.run(markMeal(other.address('Lunch'), 'eaten'));
    await phone.pass(1);
    await phone.foreground();
    expect(await showing()).toEqual([]);
  });

  test('gives way to a later one, and goes when the meal is missed, which still reminds', async () => {
    const { phone, showing } = await lunchAt('11:49', [
      before(10),
      after(10),
      after(150),
    ]);
    const WAS_DUE = ['It was due at 12:00. Have you eaten?'];
    await phone.pass(22);
    expect(await showing()).toEqual(WAS_DUE);
    await phone.pass(108);
    expect(await showing()).toEqual(WAS_DUE);
    await phone.pass(1);
    expect(await showing()).toEqual([]);
    await phone.pass(31);
    expect(await showing()).toEqual(WAS_DUE);
  });

  test('in the page goes when the meal is missed', async () => {
    const { phone } = await lunchAt('11:49');
    await phone.pass(1);
    phone.store.dispatch(notificationCameDue(phone.reminders.delivered[0]));
    expect(phone.select(selectDueNotification).title).toBe('Lunch');
    await phone.pass(130);
    expect(phone.select(selectDueNotification)).toBeUndefined();
  });
});

describe('an answer', () => {
  test("to yesterday's reminder marks no day, and says so", async () => {
    const { world, phone, answer } = await lunchAt('11:49');
    phone.close();
    await phone.pass(20 * 60);
    await answer(phone.reminders.delivered[0], 'eaten');
    await phone.relaunch();
    expect(world.server.records(EMAIL, 'dayPlan')).toEqual([]);
    expect(phone.select(({ reminders }) => reminders.outcome.message)).toMatch(
      /earlier day/,
    );
  });

  test("just after midnight marks last night's meal", async () => {
    const { world, phone, answer } = await lunchAt('23:19', undefined, {
      Supper: '23:30',
    });
    await phone.pass(60);
    await answer(phone.reminders.delivered[0], 'eaten');
    await phone.pass(1);
    expect(world.server.records(EMAIL, 'dayPlan')).toMatchObject([
      { date: '2026-03-02', meals: [{ status: 'eaten' }] },
    ]);
  });

  test('snoozes once, for the chosen time, though it comes again after a restart', async () => {
    const { phone, answer } = await lunchAt('11:49');
    await phone.run(editSettings(() => ({ snoozeMinutes: 20 })));
    await phone.pass(1);
    const [notification] = phone.reminders.delivered;
    await answer(notification, 'snooze');
    await phone.pass(5);
    await phone.relaunch();
    await answer(notification, 'snooze');
    await phone.pass(30);
    expect(phone.fired()).toEqual(['11:50 Lunch', '12:10 Lunch']);
  });
});

test('a pause holds reminders until its end, but not a test', async () => {
  const { phone } = await lunchAt('11:45', [before(10), after(10)]);
  await phone.run(
    editSettings(() => ({ remindersPausedUntil: '2026-03-02T12:10:00.000Z' })),
  );
  await phone.run(sendTestReminder());
  await phone.foreground();
  const { next, runsOutAt } = phone.select(selectReminderOutlook);
  expect(next[0].at).toBe(Date.parse('2026-03-02T12:10Z'));
  expect(runsOutAt).toBe(Date.parse('2026-03-04T11:00Z'));
  await phone.pass(30);
  expect(phone.fired()).toEqual(['11:45 Test reminder', '12:10 Lunch']);
});

describe('a session', () => {
  const ENDED = ['Your session has ended. Sign in again to get them back.'];

  test('that expires says so once, through relaunches, until the next sign-in', async () => {
    const { world, phone, showing } = await lunchAt('11:00');
    world.server.expireTokens();
    await phone.foreground();
    await phone.relaunch();
    await phone.pass(1);
    await phone.relaunch();
    await phone.pass(60);
    expect(phone.fired()).toEqual(['11:00 Your reminders have stopped']);
    expect(await showing()).toEqual(ENDED);
    await phone.signIn();
    expect(await showing()).toEqual([]);
  });

  test('that the background task finds expired says so too', async () => {
    const { world, phone, showing } = await lunchAt('11:00');
    phone.close();
    world.server.expireTokens();
    await phone.run(refillInBackground()).catch(() => undefined);
    await phone.pass(60);
    expect(await showing()).toEqual(ENDED);
  });

  test('that is signed out of says nothing', async () => {
    const { phone } = await lunchAt('11:00');
    await phone.run(signOut());
    await phone.pass(60);
    expect(phone.fired()).toEqual([]);
  });
});
