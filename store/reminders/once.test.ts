import { settle } from '../../tests/support/localDevice';
import { mealPhone, worldWith } from '../../tests/support/mealDevice';
import {
  before,
  EVERY_DAY,
  mealRecords,
} from '../../tests/support/mealRecords';
import { editSettings } from '../settings/commands';

const MINUTE = 60_000;

async function open({ lunch = '12:00', settings = {}, schedule = {} } = {}) {
  const plan = mealRecords(
    'Daily',
    { Lunch: lunch },
    { weekdays: EVERY_DAY, reminders: [before(10)], ...schedule },
  );
  const world = worldWith([plan], {
    at: '2026-03-02T06:00Z',
    zone: 'Europe/London',
  });
  const phone = await mealPhone(world);
  await phone.run(editSettings(() => settings));
  const stayClosed = async (minutes, landingIn?) => {
    phone.close();
    await world.clock.advance(minutes * MINUTE);
    if (landingIn) world.clock.setZone(landingIn);
    await phone.relaunch();
  };
  const retimeLunch = async time => {
    await phone.openEditor(plan.schedule.id)(({ meals: [meal] }) => ({
      meals: [{ ...meal, time }],
    }));
    await settle();
  };
  const today = async () =>
    (await phone.pending()).filter(line => line.startsWith('03-02'));
  return { phone, stayClosed, retimeLunch, today };
}

describe('after a flight west', () => {
  test('what has come does not come again that day, also after a restart', async () => {
    const { phone, stayClosed, today } = await open({
      settings: {
        weighInReminder: true,
        weighInWeekdays: EVERY_DAY,
        weighInTime: '09:00',
        waterReminders: true,
      },
      schedule: { firstMealReminder: { enabled: true, time: '08:00' } },
    });
    await stayClosed(6 * 60, 'America/New_York');
    expect(phone.reminders.delivered).toHaveLength(4);
    await stayClosed(1);
    expect(await today()).toEqual(
      ['12:40', '15:00', '17:20', '19:40'].map(time =>
        expect.stringMatching(`${time} .*drink`),
      ),
    );
    expect(await phone.pending()).toContain('03-03 11:50 Lunch');
  });

  test('what has not come yet follows the wall clock', async () => {
    const { stayClosed, today } = await open();
    await stayClosed(5 * 60, 'America/New_York');
    expect(await today()).toEqual(['03-02 11:50 Lunch']);
  });

  test('a meal that is given another time reminds again', async () => {
    const { stayClosed, retimeLunch, today } = await open();
    await stayClosed(6 * 60, 'America/New_York');
    await retimeLunch('13:00');
    expect(await today()).toEqual(['03-02 12:50 Lunch']);
  });
});

test('a water reminder that came early for a meal does not come again when the meal moves', async () => {
  const { phone, stayClosed, retimeLunch } = await open({
    lunch: '13:00',
    settings: { waterReminders: true },
  });
  await stayClosed(6 * 60 + 15);
  await retimeLunch('16:00');
  await stayClosed(60);
  expect(phone.fired().map(line => line.slice(0, 5))).toEqual([
    '10:20',
    '12:10',
  ]);
});

test('a device that takes no writes still sets its reminders', async () => {
  const { phone, stayClosed } = await open();
  jest.spyOn(phone.values, 'set').mockImplementation(() => {
    throw new Error('disk full');
  });
  await stayClosed(24 * 60);
  expect(await phone.pending()).toContain('03-04 11:50 Lunch');
  expect(phone.select(({ reminders }) => reminders.problem)).toBeUndefined();
});
