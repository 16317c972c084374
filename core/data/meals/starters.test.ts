import {
  mealRecords,
  scheduleRecord,
} from '../../../tests/support/mealRecords';
import { scheduleFormSchema } from './mealForms';
import { overlapFault } from './schedules';
import { fittedBeside, starterForm, STARTERS, usualMeals } from './starters';
import { WEEKDAY_SETS } from './week';

const formOf = (starter, name = 'Plan') =>
  starterForm(starter, name, meal => meal);

test.each(Object.keys(STARTERS))(
  '%s saves as it is, whichever weekdays are taken',
  starter => {
    for (let taken = 0; taken < 2 ** 7; taken += 1) {
      const weekdays = WEEKDAY_SETS.everyDay.filter(
        day => Math.floor(taken / 2 ** day) % 2,
      );
      const others = [scheduleRecord('Plan', { weekdays })];
      const { schedule } = scheduleFormSchema.parse(
        fittedBeside(others, formOf(starter)),
      );
      expect(overlapFault(schedule, others)).toBeUndefined();
      expect(schedule).toMatchObject({
        name: 'Plan 2',
        enabled: weekdays.length < 7,
      });
    }
  },
);

test('a name at the limit makes room for its number', () => {
  const name = `${'x'.repeat(37)}🍏y`;
  expect(
    fittedBeside([scheduleRecord(name)], formOf('threeMeals', name)).name,
  ).toBe(`${'x'.repeat(37)} 2`);
});

test('the usual meals are those of most days, at clock times', () => {
  const meals = usualMeals([
    mealRecords(
      'Off',
      { Soup: '12:00' },
      { enabled: false, weekdays: [1, 2, 3] },
    ),
    mealRecords('Sunday', { Brunch: '11:00' }, { weekdays: [0] }),
    mealRecords('Shifts', { First: 0, Second: 270 }, { weekdays: [1, 2] }),
  ]);
  expect(meals).toMatchObject([
    { templateId: null, label: 'First', time: '08:00' },
    { templateId: null, label: 'Second', time: '12:30' },
  ]);
});
