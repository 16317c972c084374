import { act, renderHook } from '@testing-library/react-native';
import {
  nextMealRow,
  NEW_SCHEDULE,
  scheduleFormSchema,
} from '../../core/data/meals/mealForms';
import {
  weighInFormSchema,
  weightText,
} from '../../core/data/weighIns/weighInForm';
import { faultError } from '../../core/models/faults';
import { speak } from '../../locales/language';
import CATALOGUES from '../../tests/support/catalogues';
import { listErrors } from './formErrors';
import useSavingForm from './useSavingForm';

const meal = time => ({ ...nextMealRow(), label: 'Meal', time });
const schedule = meals => ({
  ...NEW_SCHEDULE,
  name: 'Plan',
  weekdays: [1],
  meals,
});

async function submitted(
  initial,
  save = jest.fn(),
  schema = scheduleFormSchema,
) {
  await speak('de', CATALOGUES.de);
  const { result } = await renderHook(() =>
    useSavingForm({ schema, initial, save }),
  );
  await act(async () => result.current.submit());
  return {
    set: (name, value) => act(async () => result.current.setValue(name, value)),
    shown: () =>
      listErrors(result.current.formState.errors).map(
        ({ name, error }) => `${name}: ${error.message}`,
      ),
  };
}

test('an error goes once another field mends it, and not before', async () => {
  const form = await submitted(schedule([meal('08:00'), meal('08:00')]));
  await form.set('name', 'Work');
  expect(form.shown()).toEqual([
    'meals.1.time: Zu dieser Zeit gibt es schon eine Mahlzeit.',
  ]);
  await form.set('meals.0.time', '07:00');
  expect(form.shown()).toEqual([]);
});

test("a list's error goes with its first row, which is not yet blamed for being empty", async () => {
  const form = await submitted(schedule([]));
  expect(form.shown()).toEqual(['meals: Ein Plan hat 1 bis 12 Mahlzeiten.']);
  await form.set('meals', [nextMealRow()]);
  expect(form.shown()).toEqual([]);
});

test("the whole form's error goes with the next change", async () => {
  const error = faultError('mondayCovered', { values: { name: 'Work' } });
  const form = await submitted(
    schedule([meal('08:00')]),
    jest.fn().mockRejectedValue(error),
  );
  expect(form.shown()).toEqual([
    'root: Der Montag ist schon durch „Work“ belegt.',
  ]);
  await form.set('weekdays', [2]);
  expect(form.shown()).toEqual([]);
});

test("a save's fault shows at its field, and outlasts a change to another", async () => {
  const error = faultError('nameMissing', { field: 'name' });
  const form = await submitted(
    schedule([meal('08:00')]),
    jest.fn().mockRejectedValue(error),
  );
  await form.set('weekdays', [2]);
  expect(form.shown()).toEqual(['name: Gib einen Namen ein.']);
});

test("an Arabic phone's form takes its own prefilled weight", async () => {
  const notation = { unit: 'kg', separators: { decimal: '٫', group: '٬' } };
  const [date, save] = ['2026-03-02', jest.fn()];
  await submitted(
    { weightKg: weightText(82.4, notation), date, note: '' },
    save,
    weighInFormSchema(notation, date),
  );
  expect(save.mock.calls[0][0].weightKg).toBe(82.4);
});
