import { extraMealSchema } from '../data/meals/mealForms';
import { confirmEmailSchema } from './account';
import plainDigits from './digits';

test('the digits of every decimal numbering system are read', () => {
  const written = Intl.supportedValuesOf('numberingSystem')
    .map(numberingSystem =>
      new Intl.NumberFormat('en', {
        numberingSystem,
        useGrouping: false,
      }).format(9876543210),
    )
    .filter(text => /^\p{Nd}+$/u.test(text));
  expect(written.length).toBeGreaterThan(50);
  expect(new Set(written.map(plainDigits))).toEqual(new Set(['9876543210']));
});

test('codes and minutes take them too', () => {
  expect(confirmEmailSchema.parse({ code: '۰۱۲۳ ４５６７' }).code).toBe(
    '01234567',
  );
  const reminders = [{ direction: 'before', minutes: '١٥' }];
  expect(
    extraMealSchema.parse({ label: 'Tea', time: '16:00', reminders })
      .reminders[0].minutes,
  ).toBe(15);
});
