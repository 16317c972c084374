import createLocalClock from '../../clients/clock/localClock';
import { HOUR_MS } from '../../core/data/time/calendar';
import { EMAIL, PASSWORD, settle } from '../../tests/support/localDevice';
import { mealPhone, putPlans, worldWith } from '../../tests/support/mealDevice';
import {
  after,
  before,
  EVERY_DAY,
  mealRecords,
} from '../../tests/support/mealRecords';
import { openStorage } from '../records/storage';
import { editSettings } from '../settings/commands';
import { markMeal, editMeal } from '../meals/commands';
import { refillInBackground } from './commands';
import { switchSchedule } from '../meals/scheduleCommands';
import { signOut } from '../account/commands';

const daily = (meals, fields = {}) =>
  mealRecords('Daily', meals, { weekdays: EVERY_DAY, ...fields });
const LUNCH = daily({ Lunch: '12:00' });
const PROMPT = { firstMealReminder: { enabled: true, time: '07:00' } };
const phoneAt = (time, plan) =>
  mealPhone(worldWith([plan], { at: `2026-03-02T${time}Z` }));

async function answerLast(phone, action) {
  phone.reminders.answer({
    notification: phone.reminders.delivered.at(-1),
    action,
  });
  await settle();
}

describe('the pending list', () => {
  test('moves on with the 48 hours, and across midnight', async () => {
    const phone = await phoneAt('23:45', daily({ Late: '00:10' }));
    expect(await phone.pending()).toEqual([
      '03-03 00:00 Late',
      '03-04 00:00 Late',
    ]);
    await phone.pass(15);
    expect(await phone.pending()).toEqual([
      '03-04 00:00 Late',
      '03-05 00:00 Late',
    ]);
    expect(phone.fired()).toEqual(['00:00 Late']);
  });

  test('is left alone while days long past are read', async () => {
    const phone = await phoneAt('07:00', LUNCH);
    const pending = jest.spyOn(phone.reminders, 'pending');
    const read = name =>
      phone.run(dispatch => dispatch(openStorage()).read([name]));
    await read('dayPlan/2020-01');
    expect(pending).not.toHaveBeenCalled();
    await read('dayPlan/2026-03');
    expect(pending).toHaveBeenCalledTimes(1);
  });

  test('is filled again when the system has lost it', async () => {
    const phone = await phoneAt('07:00', LUNCH);
    const wanted = await phone.reminders.pending();
    for (const reopen of [phone.foreground, phone.relaunch]) {
      await phone.reminders.cancelAll();
      await reopen();
      expect(await phone.reminders.pending()).toEqual(wanted);
    }
    expect(wanted).toHaveLength(3);
  });

  test('is left alone while nothing changes, and set again at a foreground', async () => {
    const phone = await phoneAt('07:00', LUNCH);
    const schedule = jest.spyOn(phone.reminders, 'schedule');
    await phone.pass(5);
    expect(schedule.mock.calls.flat(2)).toEqual([]);
    await phone.foreground();
    expect(schedule.mock.calls.flat(2)).toHaveLength(3);
  });

  test('follows a change of zone, which writes nothing', async () => {
    const world = worldWith([LUNCH]);
    const phone = await mealPhone(world);
    world.clock.setZone('Asia/Tokyo');
    await phone.pass(1);
    const [next] = await phone.reminders.pending();
    expect(next.at).toBe(Date.parse('2026-03-03T02:50Z'));
    expect(phone.rows()).toEqual(['Lunch 12:00 missed']);
    expect(world.server.records(EMAIL, 'dayPlan')).toEqual([]);
  });

  test("is each device's own, in its own zone", async () => {
    const world = worldWith([LUNCH]);
    const clock = createLocalClock(world.clock.now(), 'America/New_York');
    const phones = [await mealPhone(world), await mealPhone(world, { clock })];
    const [[home], [away]] = await Promise.all(
      phones.map(phone => phone.reminders.pending()),
    );
    expect(away.at - home.at).toBe(5 * HOUR_MS);
  });

  test('takes the chosen sound', async () => {
    const phone = await phoneAt('07:00', LUNCH);
    await phone.run(editSettings(() => ({ reminderSound: 'chime' })));
    const sounds = (await phone.reminders.pending()).map(({ sound }) => sound);
    expect(sounds).toEqual(['chime', 'chime', 'chime']);
  });

  test('is empty with every schedule off, and after signing out', async () => {
    const phone = await phoneAt('07:00', LUNCH);
    await phone.run(switchSchedule('daily', false));
    expect(await phone.reminders.pending()).toEqual([]);
    await phone.run(switchSchedule('daily', true));
    await phone.run(signOut());
    expect(await phone.reminders.pending()).toEqual([]);
  });

  test('gets nothing from a refill that was under way at sign-out', async () => {
    const phone = await phoneAt('07:00', LUNCH);
    const { schedule } = phone.reminders;
    let finish;
    jest.spyOn(phone.reminders, 'schedule').mockImplementationOnce(
      notifications =>
        new Promise(resolve => {
          finish = () => resolve(schedule(notifications));
        }),
    );
    await phone.foreground();
    await phone.run(signOut());
    finish();
    await settle();
    expect(await phone.reminders.pending()).toEqual([]);
  });

  test('is refilled by the background task, which also syncs', async () => {
    const world = worldWith([LUNCH]);
    const phone = await mealPhone(world);
    // With its sagas stopped, the app is as good as suspended.
    phone.close();
    world.clock.set(Date.parse('2026-04-10T07:00Z'));
    phone.goOffline();
    await expect(phone.run(refillInBackground())).rejects.toThrow();
    expect(await phone.pending()).toContain('04-11 11:50 Lunch');

    putPlans(world, [
      mealRecords('Trip', { Picnic: '13:00' }, { date: '2026-04-11' }),
    ]);
    await phone.goOnline();
    await phone.run(refillInBackground());
    expect(await phone.pending()).toEqual([
      '04-10 11:50 Lunch',
      '04-11 12:50 Picnic',
    ]);
  });
});

describe('what fires', () => {
  test('only the new time of a moved meal, after reopening and syncing', async () => {
    const phone = await phoneAt('15:30', daily({ Dinner: '16:00' }));
    await phone.run(editMeal(phone.address('Dinner'), { time: '17:50' }));
    await phone.relaunch();
    await phone.pass(150);
    expect(phone.rows()).toEqual(['Dinner 17:50 upcoming']);
    expect(phone.fired()).toEqual(['17:40 Dinner']);
  });

  test('one notification for each reminder, though none is answered', async () => {
    const plan = daily({ Breakfast: '10:30', Lunch: '11:30' });
    const phone = await phoneAt('10:00', plan);
    for (let refill = 0; refill < 9; refill += 1) {
      await phone.pass(10);
      await phone.foreground();
    }
    expect(phone.fired()).toEqual(['10:20 Breakfast', '11:20 Lunch']);
  });

  test('a snoozed reminder ten minutes after the tap', async () => {
    const phone = await phoneAt('11:45', LUNCH);
    await phone.pass(7);
    await answerLast(phone, 'snooze');
    await phone.pass(30);
    expect(phone.fired()).toEqual(['11:50 Lunch', '12:02 Lunch']);
  });

  test("one reminder, where a snooze ends in the minute of the meal's next", async () => {
    const reminders = [before(5), after(5)];
    const phone = await phoneAt(
      '11:50',
      daily({ Lunch: '12:00' }, { reminders }),
    );
    await phone.pass(5.5);
    await answerLast(phone, 'snooze');
    await phone.pass(30);
    expect(phone.fired()).toEqual(['11:55 Lunch', '12:05 Lunch']);
  });

  test('nothing more for a meal that was snoozed and then eaten', async () => {
    const reminders = [before(5), after(15), after(30)];
    const phone = await phoneAt(
      '11:50',
      daily({ Lunch: '12:00' }, { reminders }),
    );
    await phone.pass(10);
    await answerLast(phone, 'snooze');
    await phone.pass(5);
    await phone.run(markMeal(phone.address('Lunch'), 'eaten'));
    await answerLast(phone, 'snooze');
    await phone.pass(60);
    expect(phone.fired()).toEqual(['11:55 Lunch']);
    expect(phone.rows()).toEqual(['Lunch 12:00 eaten']);
  });

  test('a last notice, when the app stays closed for three days', async () => {
    const phone = await phoneAt('07:00', LUNCH);
    phone.close();
    await phone.pass(72 * 60);
    expect(phone.fired()).toEqual([
      '11:50 Lunch',
      '11:50 Lunch',
      '07:00 Open the app to keep reminders coming',
    ]);
  });
});

describe('an action', () => {
  test("on Tuesday's reminder, with the app closed since Monday, is recorded once on Tuesday", async () => {
    const world = worldWith([LUNCH], { at: '2026-03-02T20:00Z' });
    const phone = await mealPhone(world);
    phone.close();
    await phone.pass(16 * 60);
    await answerLast(phone, 'eaten');
    await phone.relaunch();
    expect(world.server.records(EMAIL, 'dayPlan')).toMatchObject([
      { date: '2026-03-03', meals: [{ label: 'Lunch', status: 'eaten' }] },
    ]);

    await phone.run(markMeal(phone.address('Lunch'), 'upcoming'));
    await phone.relaunch();
    expect(phone.rows()).toEqual(['Lunch 12:00 upcoming']);
  });

  test('never touches another account, even one with the same ids', async () => {
    const world = worldWith([LUNCH], { at: '2026-03-02T11:49Z' });
    const other = 'other@example.com';
    world.server.addUser(other, PASSWORD);
    world.server.put(other, 'schedule', LUNCH.schedule);
    world.server.put(other, 'mealTemplate', LUNCH.templates[0]);
    const phone = await mealPhone(world);
    await phone.pass(1);
    await phone.run(signOut());
    await answerLast(phone, 'skip');
    await phone.signIn(other);
    expect(phone.rows()).toEqual(['Lunch 12:00 upcoming']);
  });

  test.each(['start', undefined])(
    'on the first-meal prompt starts the day (button: %s)',
    async action => {
      const plan = daily({ First: 0, Second: 180 }, PROMPT);
      const phone = await phoneAt('06:55', plan);
      await phone.pass(10);
      await answerLast(phone, action);
      await phone.pass(10);
      await answerLast(phone, action);
      expect(await phone.pending()).toEqual([
        '03-02 09:55 Second',
        '03-03 07:00 Ready for your first meal?',
        '03-03 07:30 Ready for your first meal?',
        '03-03 08:30 Ready for your first meal?',
        '03-04 07:00 Ready for your first meal?',
      ]);
    },
  );

  test("on yesterday's prompt starts today", async () => {
    const phone = await phoneAt('06:55', daily({ First: 0 }, PROMPT));
    await phone.pass(5);
    phone.services.clock.set(Date.parse('2026-03-03T06:30Z'));
    await phone.foreground();
    await answerLast(phone, 'start');
    expect(phone.rows()).toEqual(['First 06:30 upcoming']);
  });

  test('on the prompt of a fixed day marks its first meal', async () => {
    const plan = daily({ Breakfast: '08:00', Lunch: '12:00' }, PROMPT);
    const phone = await phoneAt('06:55', plan);
    await phone.pass(5);
    await answerLast(phone, 'skip');
    expect(phone.rows()[0]).toBe('Breakfast 08:00 skipped');
  });
});
