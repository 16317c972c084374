import { screen } from '@testing-library/react-native';
import { EMAIL } from '../../tests/support/localDevice';
import { mealRecords } from '../../tests/support/mealRecords';
import {
  addSchedule,
  mealRows,
  openMeals,
} from '../../tests/support/mealScreens';
import {
  answer,
  goBack,
  meanwhile,
  tap,
  typeInto,
} from '../../tests/support/openApp';

const WORK = mealRecords('Work', { Lunch: '12:00' });
const TEA = { name: 'Tea time', label: 'Tea', time: '16:00' };
const faults = () =>
  screen.queryAllByRole('alert').map(({ props }) => props.children);

test('permission is asked at the first save, and not before or again', async () => {
  const { phone } = await openMeals([]);
  const asking = jest.spyOn(phone.reminders, 'askPermission');
  await tap('Go to Schedules');
  expect(phone.reminders.switches.permission).toBe('undetermined');
  await addSchedule(TEA);
  await addSchedule({ ...TEA, day: 'Friday' });
  expect(asking).toHaveBeenCalledTimes(1);
});

test('an hour-based schedule is checked field by field, then saved as typed', async () => {
  const { server } = await openMeals([]);
  await tap('Schedules');
  await tap('New schedule');
  await tap('Hour-based', 'radio');
  await tap('Add another meal');
  await typeInto('Meal 2 hours after the first meal', '24');
  await typeInto('Meal 2 label', 'Second');
  await tap('Save');
  expect(faults()).toEqual([
    'Enter a name.',
    'Choose at least one day.',
    'Enter a name.',
    'Enter whole hours and minutes, under 24 hours in all.',
    'Not saved yet. Check the fields marked above.',
  ]);

  await typeInto('Name', 'Shifts');
  await tap('Sunday', 'checkbox');
  await typeInto('Meal 1 label', 'First');
  await typeInto('Meal 2 hours after the first meal', '3');
  await typeInto('Meal 2 minutes after the first meal', '20');
  await tap('10 min before Meal 1', 'checkbox');
  for (const minutes of [30, 60, 5])
    await tap(`${minutes} min before Meal 2`, 'checkbox');
  await tap('Save');
  expect(server.records(EMAIL, 'schedule')).toMatchObject([
    { type: 'hourly', weekdays: [0], firstMealReminder: { enabled: true } },
  ]);
  const meals = server.records(EMAIL, 'mealTemplate');
  expect(meals.sort((a, b) => a.order - b.order)).toMatchObject([
    { label: 'First', offsetMin: 0, reminders: [] },
    { offsetMin: 200, reminders: [10, 30, 60].map(minutes => ({ minutes })) },
  ]);
});

test('a purchase saves the schedule that opened the paywall', async () => {
  const tuesday = mealRecords('Gym', { Lunch: '12:00' }, { weekdays: [2] });
  const { server } = await openMeals([WORK, tuesday]);
  await addSchedule({ ...TEA, day: 'Friday' });
  expect(server.records(EMAIL, 'schedule')).toHaveLength(2);
  await tap('Purchase');
  await meanwhile();
  expect(screen.getByRole('switch', { name: 'Tea time' })).toBeChecked();
  expect(server.records(EMAIL, 'schedule')).toHaveLength(3);
});

test('a purchase switches on the third schedule, but not one that was given up', async () => {
  const plan = day =>
    mealRecords(
      `Day ${day}`,
      { Lunch: '12:00' },
      { weekdays: [day], enabled: day < 3 },
    );
  await openMeals([1, 2, 3, 4].map(plan));
  await tap('Schedules');
  await tap('Day 3', 'switch');
  await goBack();
  await tap('Day 4', 'switch');
  await tap('Purchase');
  expect(screen.getByRole('switch', { name: 'Day 4' })).toBeChecked();
  expect(screen.getByRole('switch', { name: 'Day 3' })).not.toBeChecked();
});

test('a save that the device refuses keeps the form', async () => {
  const { phone } = await openMeals([]);
  phone.switches.storageFull = true;
  await addSchedule(TEA);
  expect(screen.getByRole('alert')).toHaveTextContent(/nothing was saved/);
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Tea time');
});

test('a schedule is deleted from its editor after a question', async () => {
  await openMeals([WORK]);
  await tap('Schedules');
  await tap(/^Work, Weekly, Mon/);
  await tap('Delete schedule');
  await answer('Cancel');
  await tap('Delete schedule');
  await answer('Delete');
  expect(screen.getByText('No schedules yet')).toBeVisible();
});

test('an overlap from another device shows a notice until one is off', async () => {
  const updatedAt = '2026-03-02T06:00:00.000Z';
  await openMeals([
    WORK,
    mealRecords('Fast', { Soup: '19:00' }, { updatedAt }),
  ]);
  await tap('Schedules');
  expect(screen.getByText(/'Fast' was changed last/)).toBeVisible();
  await tap('Work', 'switch');
  expect(screen.queryByText(/overlap/)).toBeNull();
  await tap('Work', 'switch');
  expect(faults()).toEqual(["Monday is already covered by 'Fast'."]);
});

test('a schedule with no meals left says so, and applies again once it has one', async () => {
  await openMeals([{ ...WORK, templates: [] }]);
  await tap('Schedules');
  expect(screen.getByText(/^'Work' has no meals left/)).toBeVisible();
  await tap('Edit Work');
  await tap('Add another meal');
  await typeInto('Meal 1 label', 'Tea');
  await tap('Save');
  expect(screen.queryByText(/has no meals left/)).toBeNull();
  await tap('Today');
  expect(mealRows()).toEqual(['Tea, 08:00, upcoming']);
});
