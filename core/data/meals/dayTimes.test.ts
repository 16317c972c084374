import fc from 'fast-check';
import {
  DAY_MS,
  HOUR_MS,
  instantOf,
  localDate,
  localTime,
  MINUTE_MS,
  shiftDate,
} from '../time/calendar';
import { placeExtra, placeMark, placeMeal, placeStart } from './dayTimes';

test.each([
  ['19:15', '03-02T18:00', '03-02T19:15'],
  ['07:00', '03-02T22:00', '03-02T07:00'],
  ['05:00', '03-02T08:00', '03-02T05:00'],
  ['00:30', '03-02T23:00', '03-03T00:30'],
  ['07:00', '03-03T04:00', '03-03T07:00'],
  ['23:30', '03-03T01:00', '03-02T23:30'],
])('on 2 March, %s seen from %s is %s', (time, planned, meant) => {
  const plannedMs = Date.parse(`2026-${planned}Z`);
  expect(placeMeal(time, { date: '2026-03-02', plannedMs, zone: 'UTC' })).toBe(
    Date.parse(`2026-${meant}Z`),
  );
});

// Days around the clock changes of both hemispheres, in zones with odd offsets too.
const zones = fc.constantFrom(
  'UTC',
  'Europe/Berlin',
  'America/Los_Angeles',
  'Australia/Lord_Howe',
  'Asia/Kathmandu',
  'Pacific/Kiritimati',
);
const nows = fc
  .tuple(
    fc.constantFrom(
      '2026-03-08',
      '2026-03-29',
      '2026-04-05',
      '2026-10-04',
      '2026-10-25',
      '2026-11-01',
    ),
    fc.integer({ min: -1440, max: 2880 }),
  )
  .map(([date, minutes]) => Date.parse(date) + minutes * MINUTE_MS);
const times = fc
  .nat(1439)
  .map(minutes => localTime(minutes * MINUTE_MS, 'UTC'));
const forAll = check =>
  fc.assert(fc.property(zones, nows, times, check), { seed: 15, numRuns: 400 });
const shows = (ms, time, zone) =>
  expect(ms).toBe(instantOf(localDate(ms, zone), time, zone));

test('a moved meal lies on its day or in the small hours after it', () => {
  forAll((zone, plannedMs, time) => {
    const date = localDate(plannedMs, zone);
    const ms = placeMeal(time, { date, plannedMs, zone });
    shows(ms, time, zone);
    expect(ms).toBeGreaterThanOrEqual(instantOf(date, '00:00', zone));
    expect(ms).toBeLessThan(instantOf(shiftDate(date, 1), '06:00', zone));
  });
});

test('an extra meal is less than an hour ago or still to come, and never in a later day than today', () => {
  forAll((zone, now, time) => {
    const placed = placeExtra(time, { now, zone });
    const today = localDate(now, zone);
    const todays = instantOf(today, time, zone);
    expect(Boolean(placed) || todays <= now - HOUR_MS).toBe(true);
    if (!placed) return;
    shows(placed.ms, time, zone);
    expect(placed.ms).toBeGreaterThan(now - HOUR_MS);
    expect([shiftDate(today, -1), today]).toContain(placed.date);
  });
});

test('a start keeps the time typed, on its day or the evening before', () => {
  forAll((zone, startedMs, time) => {
    const date = localDate(startedMs, zone);
    const placed = placeStart(time, { date, startedMs, zone });
    expect(placed.ms).toBe(instantOf(placed.date, time, zone));
    expect(
      placed.date === date || startedMs - placed.ms < DAY_MS / 2 + HOUR_MS,
    ).toBe(true);
  });
});

test('a meal eaten within two hours of its time is placed there, whichever side of midnight', () => {
  fc.assert(
    fc.property(
      zones,
      nows,
      fc.integer({ min: -120, max: 120 }),
      (zone, mealMs, minutes) => {
        const eatenMs = mealMs + minutes * MINUTE_MS;
        const time = localTime(eatenMs, zone);
        const now = mealMs + DAY_MS;
        expect(placeMark(time, mealMs, { now, zone })).toBe(
          instantOf(localDate(eatenMs, zone), time, zone),
        );
        expect(
          placeMark(time, mealMs, { now: eatenMs - 2 * HOUR_MS, zone }),
        ).toBeUndefined();
      },
    ),
    { seed: 15, numRuns: 400 },
  );
});
