import { after, before, mealRecords } from '../../../tests/support/mealRecords';
import { nextMealRow, scheduleFormOf, scheduleFormSchema } from './mealForms';
import {
  REMINDER_STYLES,
  reminderDistances,
  remindingIn,
  styleOf,
} from './reminderStyles';
import { changedScheduleEdits, isUntouched, withIds } from './scheduleEdits';

const OLD = mealRecords('Work', { Lunch: '12:00', Dinner: '18:00' });
const opened = scheduleFormOf(OLD.schedule, OLD.templates);
const typed = form =>
  withIds(scheduleFormSchema.parse(form), OLD.schedule.id, () => 'new');

test.each([
  ['once', []],
  ['standard', [before(10)]],
  ['persistent', [after(10), after(30), after(60)]],
])('%s fills in the fields, and is known by them', (style, reminders) => {
  const meal = { ...opened.meals[0], ...remindingIn(style) };
  expect(typed({ ...opened, meals: [meal] }).meals).toMatchObject([
    { atTime: true, reminders },
  ]);
  expect(styleOf([{ ...meal, reminders: [...meal.reminders].reverse() }])).toBe(
    style,
  );
  expect(styleOf([{ ...meal, atTime: false }])).toBeUndefined();
});

test('meals of different styles have none in common', () => {
  expect(styleOf(REMINDER_STYLES.map(remindingIn))).toBeUndefined();
});

test('a first meal reminds at its time and 10 minutes before, and the next as the one above', () => {
  expect(reminderDistances(nextMealRow())).toEqual([-10, 0]);
  expect(reminderDistances(nextMealRow(opened.meals[0]))).toEqual([-10]);
});

test('a meal from 1.0.0 opens with the switch off, and is not edited unless it was changed', () => {
  expect(opened.meals.map(reminderDistances)).toEqual([[-10], [-10]]);
  expect(isUntouched(typed(opened), OLD)).toBe(true);
  const [lunch, dinner] = opened.meals;
  const form = {
    ...opened,
    meals: [
      { ...lunch, atTime: false },
      { ...dinner, atTime: true },
    ],
  };
  const [, ...edits] = changedScheduleEdits(typed(form), OLD, OLD);
  expect(
    edits.map(({ change }, index) => change(OLD.templates[index])),
  ).toEqual([undefined, { atTime: true, order: 1 }]);
});
