import { HOUR_MS, MINUTE_MS } from '../../core/data/time/calendar';
import createLocalClock from '../clock/localClock';
import createLocalReminders from './localReminders';

function setUp() {
  const clock = createLocalClock(0);
  return { clock, reminders: createLocalReminders(clock) };
}
const alertAt = at => ({ id: `at ${at}`, at });

test('it holds the soonest 60 of the next 48 hours', async () => {
  const { reminders } = setUp();
  await reminders.schedule([0, 48 * HOUR_MS, 48 * HOUR_MS + 1].map(alertAt));
  expect(await reminders.pending()).toEqual([alertAt(48 * HOUR_MS)]);
  const soon = Array.from({ length: 60 }, (_, index) => alertAt(index + 1));
  await reminders.schedule(soon);
  expect(await reminders.pending()).toEqual(soon);
});

test('after a sleep it fires what was due in the last hour, and drops the rest', async () => {
  const { clock, reminders } = setUp();
  await reminders.schedule([MINUTE_MS, 2 * HOUR_MS].map(alertAt));
  clock.set(2.5 * HOUR_MS);
  expect(await reminders.pending()).toEqual([]);
  expect(reminders.delivered).toEqual([alertAt(2 * HOUR_MS)]);
});
