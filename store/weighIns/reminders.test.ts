import { createWorld, EMAIL } from '../../tests/support/localDevice';
import { mealPhone } from '../../tests/support/mealDevice';
import { dailyLog } from '../../tests/support/weighInLog';
import { editSettings } from '../settings/commands';
import { deleteWeighIn, saveWeighIn } from './commands';

const MONDAY = '03-02 07:30 Time to weigh in';
const TUESDAY = '03-03 07:30 Time to weigh in';
const reading = { date: '2026-03-02', weightKg: 80, note: '' };
const choose = changes => editSettings(() => changes);

test('it is off until chosen, and keeps to its weekdays and time', async () => {
  const phone = await mealPhone(createWorld());
  expect(await phone.pending()).toEqual([]);
  await phone.run(choose({ weighInReminder: true }));
  expect(await phone.pending()).toEqual([MONDAY, TUESDAY]);
  await phone.run(choose({ weighInWeekdays: [3], weighInTime: '06:15' }));
  expect(await phone.pending()).toEqual(['03-04 06:15 Time to weigh in']);
});

test('an entry on another device drops it, and deleting that brings it back', async () => {
  const world = createWorld();
  const [phone, tablet] = [await mealPhone(world), await mealPhone(world)];
  await phone.run(choose({ weighInReminder: true }));
  await tablet.run(saveWeighIn(reading));
  await phone.pass(1);
  await phone.foreground();
  expect(await phone.pending()).toEqual([TUESDAY]);
  await phone.run(deleteWeighIn(reading.date));
  expect(await phone.pending()).toEqual([MONDAY, TUESDAY]);
});

test("a launch knows of today's entry from this month alone", async () => {
  const world = createWorld();
  dailyLog(90, '2026-03-02').forEach(entry =>
    world.server.put(EMAIL, 'weighIn', entry),
  );
  const phone = await mealPhone(world);
  await phone.run(choose({ weighInReminder: true }));
  await phone.pass(1);
  await phone.relaunch();
  await phone.foreground();
  const loaded = Object.keys(phone.select(({ records }) => records.shards));
  expect(loaded.filter(name => name.startsWith('weighIn'))).toEqual([
    'weighIn/2026-03',
  ]);
  expect(await phone.pending()).toEqual([TUESDAY]);
});

test('its days and its time, set on two devices, both hold', async () => {
  const world = createWorld();
  const [phone, tablet] = [await mealPhone(world), await mealPhone(world)];
  tablet.goOffline();
  await tablet.run(choose({ weighInTime: '09:00' }));
  await phone.run(choose({ weighInReminder: true, weighInWeekdays: [2] }));
  await phone.pass(1);
  await tablet.goOnline();
  await tablet.pass(1);
  expect(await tablet.pending()).toEqual(['03-03 09:00 Time to weigh in']);
});
