import { scheduleRecord } from '../../../tests/support/mealRecords';
import { overlapsAmong, scheduleOn } from './schedules';

const MONDAY = '2026-03-02';
const LATER = { updatedAt: '2026-03-02T00:00:00.000Z' };
const [a, b] = [scheduleRecord('A'), scheduleRecord('B')];
const holiday = scheduleRecord('Holiday', { type: 'date', date: MONDAY });

test.each([
  ['a date beats a later weekly one', [{ ...a, ...LATER }, holiday], 'Holiday'],
  ['one that is off does not', [a, { ...holiday, enabled: false }], 'A'],
  ['the last edited wins', [{ ...a, ...LATER, type: 'hourly' }, b], 'A'],
  ['a tie goes by id', [a, b], 'B'],
  ['another weekday gives no plan', [{ ...a, weekdays: [0, 2] }], undefined],
  ['so does another date', [{ ...holiday, date: '2026-03-09' }], undefined],
])('%s, in either order', (_, schedules, name) => {
  expect(scheduleOn(MONDAY, schedules)?.name).toBe(name);
  expect(scheduleOn(MONDAY, [...schedules].reverse())?.name).toBe(name);
});

test('a notice names the winner of an overlap, until its date has passed', () => {
  const trip = { ...holiday, ...LATER, id: 'trip', name: 'Trip' };
  expect(overlapsAmong([a, holiday, trip], MONDAY)).toEqual([
    { winner: 'Trip', loser: 'Holiday' },
  ]);
  expect(overlapsAmong([a, holiday, trip], '2026-03-03')).toEqual([]);
});
