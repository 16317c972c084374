import { mealInstant } from './days';

test.each([
  ['19:15', '03-02T18:00', '03-02T19:15'],
  ['07:00', '03-02T22:00', '03-02T07:00'],
  ['05:00', '03-02T08:00', '03-02T05:00'],
  ['00:30', '03-02T23:00', '03-03T00:30'],
  ['07:00', '03-03T04:00', '03-03T07:00'],
  ['23:30', '03-03T01:00', '03-02T23:30'],
])('on 2 March, %s seen from %s is %s', (time, near, meant) => {
  const nearMs = Date.parse(`2026-${near}Z`);
  expect(mealInstant(time, { date: '2026-03-02', nearMs, zone: 'UTC' })).toBe(
    Date.parse(`2026-${meant}Z`),
  );
});
