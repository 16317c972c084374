import { faultIn } from '../../../tests/support/inEnglish';
import { NEW_SCHEDULE, nextMealRow, scheduleFormSchema } from './mealForms';

const meal = (fields = {}) => ({ ...nextMealRow(), label: 'Lunch', ...fields });
const reminding = (direction, ...minutes) => ({
  meals: [
    meal({
      reminders: minutes.map(typed => ({
        direction,
        minutes: typed,
        typed: true,
      })),
    }),
  ],
});
const offsets = (...typed) => ({
  type: 'hourly',
  meals: typed.map(both => {
    const [hours, minutes] = both.split(':');
    return meal({ offset: { hours, minutes } });
  }),
});
const mealsAt = count =>
  Array.from({ length: count }, (_, hour) => meal({ time: `${10 + hour}:00` }));
const check = fields =>
  scheduleFormSchema.safeParse({
    ...NEW_SCHEDULE,
    name: 'Work',
    weekdays: [1],
    meals: [meal()],
    ...fields,
  });

test.each([
  [{ name: ' ' }, 'name: Enter a name.'],
  [{ name: 'x'.repeat(41) }, 'name: Use at most 40'],
  [{ weekdays: [] }, 'weekdays: Choose at least one day.'],
  [{ type: 'date' }, 'date: Choose a date.'],
  [{ meals: [] }, 'meals: A schedule has 1 to 12'],
  [{ meals: mealsAt(13) }, 'meals: A schedule has 1 to 12'],
  [{ meals: [meal({ label: 'x'.repeat(31) })] }, 'meals.0.label: Use at most'],
  [{ meals: [meal({ time: '' })] }, 'meals.0.time: Use a time'],
  [{ meals: [meal(), meal()] }, 'meals.1.time: Another meal'],
  [offsets('0:30'), 'meals.0.offset: The first meal is at 0'],
  [offsets('0:0', '1:', ':060'), 'meals.2.offset: Another meal'],
  ...['24:0', '23:60', ':', '1.5:0', '1:-5'].map(typed => [
    offsets('0:0', typed),
    'meals.1.offset: Enter whole hours and minutes, under 24 hours in all.',
  ]),
  ...['4', '241', '', '1e2', '7.5', '-10'].map(typed => [
    reminding('before', typed),
    'meals.0.reminders.0.minutes: Enter 5 to 240 whole minutes.',
  ]),
  [reminding('after', '10', '10'), 'reminders.1.minutes: This reminder is'],
  [
    {
      meals: [
        meal({
          reminders: [
            { direction: 'after', minutes: '10', typed: true },
            { direction: 'after', minutes: '10' },
          ],
        }),
      ],
    },
    'reminders.0.minutes: This reminder is',
  ],
  [reminding('after', '5', '6', '7', '8'), 'Use at most 3 reminders'],
  [
    { firstMealReminder: { enabled: true, time: '' } },
    'firstMealReminder.time: Use a time',
  ],
])('refusal %#', (fields, fault) => {
  expect(faultIn(check(fields).error)).toContain(fault);
});

test('the limits themselves pass, and hidden fields are not checked', () => {
  [
    { meals: mealsAt(12) },
    reminding('before', '5', ' 240 ', '60'),
    { meals: [meal({ offset: { hours: 'x', minutes: '' } })] },
    { type: 'hourly', meals: [meal({ time: '' })] },
    { type: 'date', date: '2026-03-02', weekdays: [] },
    { firstMealReminder: { enabled: false, time: '' } },
  ].forEach(fields => expect(check(fields).error).toBeUndefined());
});

test('meals are saved in order, with only the fields of their type', () => {
  expect(check(offsets('23:59', '0:', ':90')).data.meals).toMatchObject(
    [0, 90, 1439].map((offsetMin, order) => ({ offsetMin, order, time: null })),
  );
  const dated = { type: 'date', date: '2026-03-02' };
  expect(check({ ...dated, meals: mealsAt(2).reverse() }).data).toMatchObject({
    schedule: { weekdays: [] },
    meals: [{ time: '10:00', offsetMin: null }, { time: '11:00' }],
  });
});

test('a new meal comes three hours on, with a reminder ten minutes before', () => {
  expect(nextMealRow(meal())).toMatchObject({
    time: '11:00',
    offset: { hours: '3', minutes: '0' },
    reminders: [{ direction: 'before', minutes: '10' }],
  });
  expect(nextMealRow(meal({ time: '22:00' })).time).toBe('23:59');
  expect(nextMealRow(meal({ time: '' })).time).toBe('03:00');
});
