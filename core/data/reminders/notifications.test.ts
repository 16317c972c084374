import fc from 'fast-check';
import {
  after,
  before,
  EVERY_DAY,
  mealRecords,
} from '../../../tests/support/mealRecords';
import { HOUR_MS, localDate, MINUTE_MS, shiftDate } from '../time/calendar';
import { resolveDay } from '../meals/days';
import { mealSource } from '../meals/mealReminders';
import { compareNotifications, wantedNotifications } from './notifications';

const daily = (meals, fields = {}) =>
  mealRecords('Daily', meals, { weekdays: EVERY_DAY, ...fields });

function outlookAt(now, { schedule, templates }, zone = 'UTC', startedAt = '') {
  const routine = { schedules: [schedule], templates, zone };
  const days = [-2, -1, 0, 1, 2, 3].map(distance =>
    resolveDay(
      shiftDate(localDate(now, zone), distance),
      distance === 0 ? { startedAt, meals: [] } : undefined,
      routine,
    ),
  );
  return {
    days,
    sources: [mealSource(days, routine, phrase => phrase)],
    zone,
    sound: 'default',
    owner: 'me',
    pausedUntilMs: 0,
    refillWords: { title: 'refillTitle', body: 'refillBody' },
  };
}

function wantedAt(stamp, ...rest) {
  const now = Date.parse(stamp);
  return wantedNotifications(outlookAt(now, ...rest), now);
}

const times = (notifications, kind = 'meal') =>
  notifications
    .filter(({ about }) => about.kind === kind)
    .map(({ at }) => new Date(at).toISOString().slice(5, 16));

const SIX = [5, 10, 15].flatMap(minutes => [before(minutes), after(minutes)]);
const TWELVE = Object.fromEntries(
  Array.from({ length: 12 }, (_, index) => [`M${index}`, `${10 + index}:00`]),
);

describe('the cap of 60', () => {
  test('covers all 24 meals of two days, then the soonest, then the notice', () => {
    const notifications = wantedAt(
      '2026-03-02T07:00Z',
      daily(TWELVE, { reminders: SIX }),
    );
    const counts = new Map();
    notifications.slice(0, -1).forEach(({ about: { mealId } }) => {
      counts.set(mealId, (counts.get(mealId) ?? 0) + 1);
    });
    expect([...counts.values()]).toEqual([
      ...Array(7).fill(6),
      ...Array(17).fill(1),
    ]);
    expect(notifications).toHaveLength(60);
    expect(notifications.at(-1).title).toBe('refillTitle');
  });

  test('and the 48 hours hold at any moment in any zone', () => {
    const plan = daily({ ...TWELVE, M0: '00:05' }, { reminders: SIX });
    const minutes = fc.integer({ min: 0, max: 365 * 1440 });
    const zones = fc.constantFrom('UTC', 'Europe/Berlin', 'Pacific/Chatham');
    fc.assert(
      fc.property(minutes, zones, (minute, zone) => {
        const now = Date.parse('2026-01-01') + minute * MINUTE_MS;
        const inputs = outlookAt(now, plan, zone);
        const notifications = wantedNotifications(inputs, now);
        const inWindow = ({ at }) => at > now && at <= now + 48 * HOUR_MS;
        expect(new Set(notifications.map(({ id }) => id)).size).toBe(60);
        expect(notifications.every(inWindow)).toBe(true);
        expect(Math.max(...notifications.map(({ at }) => at))).toBe(
          notifications[59].at,
        );
        expect(compareNotifications(notifications, inputs, now)).toMatchObject({
          missing: [],
          surplusIds: [],
        });
      }),
      { seed: 1, numRuns: 60 },
    );
  });
});

describe('the closing notice', () => {
  const LUNCH = { Lunch: '12:00' };
  test.each([
    ['a weekly schedule days away', LUNCH, { weekdays: [6] }, 1],
    ['a date just past the window', LUNCH, { date: '2026-03-04' }, 1],
    ['a date months away', LUNCH, { date: '2026-12-25' }, 1],
    ['a date inside the window', LUNCH, { date: '2026-03-03' }, 0],
    ['a date that has passed', LUNCH, { date: '2026-03-01' }, 0],
    ['meals without reminders', LUNCH, { reminders: [] }, 0],
    ['hour-based meals without a prompt', { First: 0 }, {}, 0],
  ])('with %s', (_, meals, fields, count) => {
    const notifications = wantedAt('2026-03-02T07:30Z', daily(meals, fields));
    expect(times(notifications, 'refill')).toEqual(
      Array(count).fill('03-04T07:00'),
    );
  });

  test('wakes nobody', () => {
    const notice = wantedAt('2026-03-02T03:00Z', daily(LUNCH)).at(-1);
    expect(notice).toMatchObject({ id: 'refill', sound: 'silent' });
  });
});

describe('a clock change', () => {
  const LA = 'America/Los_Angeles';
  const BERLIN = 'Europe/Berlin';
  const once = (date, meals) => mealRecords('Day', meals, { date });

  test('moves a skipped time forward, and fires a repeated one once', () => {
    const spring = once('2026-03-08', { Night: '02:30' });
    const autumn = once('2026-11-01', { Night: '01:30' });
    expect(times(wantedAt('2026-03-08T00:00Z', spring, LA))).toEqual([
      '03-08T10:20',
    ]);
    expect(times(wantedAt('2026-11-01T00:00Z', autumn, LA))).toEqual([
      '11-01T08:20',
    ]);
  });

  test('leaves each reminder pending once after five refills', () => {
    const now = Date.parse('2027-03-27T20:00Z');
    const plan = once('2027-03-28', { Night: '02:30', Breakfast: '08:00' });
    const pending = [];
    for (let refill = 0; refill < 5; refill += 1)
      pending.push(
        ...compareNotifications(pending, outlookAt(now, plan, BERLIN), now)
          .missing,
      );
    expect(times(pending)).toEqual(['03-28T01:20', '03-28T05:50']);
  });

  test.each([
    [LA, '2026-11-01T05:00:00.000Z', 360, '2026-11-01T03:00-08:00'],
    [BERLIN, '2027-03-28T00:00:00.000Z', 180, '2027-03-28T05:00+02:00'],
  ])('counts offsets in elapsed time in %s', (zone, start, offset, time) => {
    const plan = daily({ First: 0, Last: offset });
    const { days } = outlookAt(Date.parse(start), plan, zone, start);
    expect(Date.parse(days[2].meals[1].time)).toBe(Date.parse(time));
  });

  test('keeps the first-meal prompt on the wall clock', () => {
    const firstMealReminder = { enabled: true, time: '07:00' };
    const plan = daily({ First: 0 }, { firstMealReminder });
    const start = '2027-03-28T00:00:00.000Z';
    expect(times(wantedAt(start, plan, BERLIN, start), 'start')).toEqual([
      '03-29T05:00',
      '03-29T05:30',
      '03-29T06:30',
    ]);
  });
});

describe('a reminder that the system is late with', () => {
  const plan = daily(TWELVE, { reminders: SIX });
  const pending = wantedAt('2026-03-02T09:00Z', plan);
  const compare = (stamp, records = plan) =>
    compareNotifications(
      pending,
      outlookAt(Date.parse(stamp), records),
      Date.parse(stamp),
    );

  test('is left to arrive, and counts toward the cap', () => {
    const { surplusIds, wanted } = compare('2026-03-02T09:46Z');
    expect(surplusIds).not.toContain(pending[0].id);
    expect(wanted).toHaveLength(59);
  });

  test('is cancelled after an hour, or when its meal has moved', () => {
    const moved = daily({ M0: '09:00' }, { reminders: SIX });
    expect(compare('2026-03-02T10:46Z').surplusIds).toContain(pending[0].id);
    expect(compare('2026-03-02T09:46Z', moved).surplusIds).toContain(
      pending[0].id,
    );
  });
});
