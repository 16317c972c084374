import fc from 'fast-check';
import { drinkOn } from '../../../tests/support/drinks';
import { DEFAULT_OPTIONS, DEFAULT_PREFERENCES } from '../../models/settings';
import {
  datesBetween,
  HOUR_MS,
  instantOf,
  localDate,
  localTime,
  MINUTE_MS,
  shiftDate,
} from '../time/calendar';
import { usualServing } from './drinkLog';
import { waterSource } from './waterReminders';

const DAY = '2026-03-02';
const ON = { ...DEFAULT_PREFERENCES, ...DEFAULT_OPTIONS, waterReminders: true };

function planned({ settings = {}, ...inputs } = {}) {
  const all = { ...ON, ...settings };
  return waterSource({
    dates: [DAY],
    zone: 'UTC',
    settings: all,
    goals: all,
    drinks: [],
    mealTimes: [],
    serving: { iconId: 'water', volumeMl: 250 },
    say: () => ({ title: '', body: '' }),
    ...inputs,
  }).groups.flat();
}

const timesOf = inputs =>
  planned(inputs)
    .map(({ at }) => localTime(at, 'UTC'))
    .join(' ');

test.each([
  ['nothing is drunk', {}, '10:20 12:40 15:00 17:20 19:40'],
  ['they are off', { settings: { waterReminders: false } }, ''],
  ['water tracking is off', { settings: { waterEnabled: false } }, ''],
  ['the goal is met', { drinks: [drinkOn(DAY, 2000)] }, ''],
  ['half is drunk early', { drinks: [drinkOn(DAY, 1000)] }, '17:20 19:40'],
  [
    'a sip comes just before one',
    { drinks: [drinkOn(DAY, 10, 'tea', '12:10')] },
    '15:00 17:20 19:40',
  ],
  [
    'a meal reminds at 12:50',
    { mealTimes: [instantOf(DAY, '12:50', 'UTC')] },
    '10:20 12:10 15:00 17:20 19:40',
  ],
  ['the day is short', { settings: { wakingUntil: '13:00' } }, '10:00 12:00'],
  [
    'the hours pass midnight',
    { settings: { wakingFrom: '18:00', wakingUntil: '06:00' } },
    '02:00 04:00 20:00 22:00',
  ],
  ['a merge leaves no hours', { settings: { wakingUntil: '08:00' } }, ''],
])('when %s', (_, inputs, times) => {
  expect(timesOf(inputs)).toBe(times);
});

test('the usual serving is the commonest, and never alcohol', () => {
  const sizes = [{ volumeMl: 200 }];
  const beers = ['18:00', '19:00', '20:00'].map(time =>
    drinkOn(DAY, 500, 'beer', time),
  );
  const soft = [
    drinkOn(DAY, 330, 'tea', '08:00'),
    drinkOn(DAY, 330, 'tea', '09:00'),
    drinkOn(DAY, 500, 'water', '10:00'),
  ];
  expect(usualServing([...beers, ...soft], sizes)).toEqual({
    iconId: 'tea',
    volumeMl: 330,
  });
  expect(usualServing(beers, sizes)).toEqual({
    iconId: 'water',
    volumeMl: 200,
  });
});

/** Each begins the day before a clock change, the first aside. */
const PLACES = [
  ['Asia/Kathmandu', '2026-12-31'],
  ['Europe/Berlin', '2026-03-28'],
  ['Europe/Berlin', '2026-10-24'],
  ['America/Santiago', '2026-04-03'],
  ['America/Santiago', '2026-09-05'],
  ['Australia/Lord_Howe', '2026-10-03'],
];

const clockTime = fc
  .integer({ min: 0, max: 47 })
  .map(halves => localTime(halves * 30 * MINUTE_MS, 'UTC'));
const minute = fc.integer({ min: 0, max: 71 * 60 });

test('the rules hold across midnight and clock changes, with a refill at each drink', () => {
  let checked = 0;
  const lives = fc.record({
    place: fc.constantFrom(...PLACES),
    wakingFrom: clockTime,
    wakingUntil: clockTime,
    waterGoalMl: fc.integer({ min: 250, max: 6000 }),
    meals: fc.array(minute, { maxLength: 30, size: 'max' }),
    sips: fc.array(fc.tuple(minute, fc.integer({ min: 10, max: 900 })), {
      maxLength: 15,
      size: 'max',
    }),
  });
  const check = ({ place: [zone, first], meals, sips, ...settings }) => {
    const { wakingFrom, wakingUntil, waterGoalMl } = settings;
    const dates = datesBetween(first, shiftDate(first, 2));
    const start = instantOf(first, '00:00', zone);
    const mealTimes = meals.map(after => start + after * MINUTE_MS);
    const drinks = sips
      .map(([after, volumeMl]) => ({ ms: start + after * MINUTE_MS, volumeMl }))
      .sort((a, b) => a.ms - b.ms)
      .map(drink => ({
        ...drink,
        at: new Date(drink.ms).toISOString(),
        date: localDate(drink.ms, zone),
      }));
    const refills = [start - 1, ...drinks.map(({ ms }) => ms)];
    const fired = refills.flatMap((now, count) =>
      planned({
        dates,
        zone,
        settings,
        mealTimes,
        drinks: drinks.slice(0, count),
      }).filter(({ at }) => at > now && at <= (refills[count + 1] ?? Infinity)),
    );

    fired.forEach(({ at, about: { date } }, place) => {
      const [from, until] = [wakingFrom, wakingUntil].map(time =>
        instantOf(date, time, zone),
      );
      const isAwake = ms =>
        wakingFrom <= wakingUntil
          ? ms >= from && ms < until
          : ms >= from || ms < until;
      expect(localDate(at, zone)).toBe(date);
      expect(isAwake(at)).toBe(true);

      const before = drinks.filter(({ ms }) => ms < at);
      const near = [...mealTimes, ...before.map(({ ms }) => ms)].filter(
        ms => Math.abs(ms - at) <= 30 * MINUTE_MS,
      );
      expect(near).toEqual([]);

      const awake = [];
      const end = instantOf(shiftDate(date, 1), '00:00', zone);
      for (
        let ms = instantOf(date, '00:00', zone);
        ms < end;
        ms += 5 * MINUTE_MS
      )
        if (isAwake(ms)) awake.push(ms);
      const drunkMl = before
        .filter(drink => drink.date === date)
        .reduce((sum, { volumeMl }) => sum + volumeMl, 0);
      expect(drunkMl / waterGoalMl).toBeLessThan(
        awake.filter(ms => ms < at).length / awake.length,
      );

      expect(at - (fired[place - 1]?.at ?? 0)).toBeGreaterThanOrEqual(HOUR_MS);
      expect(
        fired.filter(({ about }) => about.date === date).length,
      ).toBeLessThanOrEqual(5);
      checked += 1;
    });
    expect(new Set(fired.map(({ id }) => id)).size).toBe(fired.length);
  };
  fc.assert(fc.property(lives, check), { seed: 16, numRuns: 200 });
  expect(checked).toBeGreaterThan(500);
});
