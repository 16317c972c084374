import { screen } from '@testing-library/react-native';
import { EMAIL } from '../support/localDevice';
import { mealRecords } from '../support/mealRecords';
import { addSchedule, mealRows, openMeals } from '../support/mealScreens';
import { pick, tap, typeInto } from '../support/openApp';

const WORK = mealRecords('Work week', { Dinner: '18:00' });

test('check 1: a weekly schedule fires reminders', async () => {
  const { phone, pass } = await openMeals([], { time: '11:40' });
  await addSchedule({ name: 'Work week', label: 'Lunch', time: '12:00' });
  await tap('Today');
  expect(mealRows()).toEqual(['Lunch, 12:00, upcoming']);
  await pass(9);
  expect(phone.fired()).toEqual([]);
  await pass(1);
  expect(phone.fired()).toEqual(['11:50 Lunch']);
  await pass(10);
  expect(phone.fired()).toEqual(['11:50 Lunch', '12:00 Lunch']);
});

test('check 2: a date schedule overrides a weekly one', async () => {
  await openMeals([WORK]);
  await addSchedule({
    name: 'Holiday',
    date: '2 March 2026',
    label: 'Brunch',
    time: '10:30',
  });
  await tap('Today');
  expect(mealRows()).toEqual(['Brunch, 10:30, upcoming']);
});

test('check 3: a schedule that is off stays silent', async () => {
  const { phone } = await openMeals([WORK]);
  expect(await phone.pending()).toEqual(['03-02 17:50 Dinner']);
  await tap('Schedules');
  await tap('Work week', 'switch');
  await tap('Today');
  expect(screen.getByText('No schedule active today')).toBeVisible();
  expect(await phone.reminders.pending()).toEqual([]);
});

test('check 4: hour-based meals follow the start', async () => {
  const plan = mealRecords('Shifts', { First: 0, Second: 180, Third: 360 });
  await openMeals([plan], { time: '07:30' });
  expect(screen.getAllByText('waiting to start')).toHaveLength(3);
  await tap('Start my day');
  expect(mealRows()).toEqual([
    'First, 07:30, upcoming',
    'Second, 10:30, upcoming',
    'Third, 13:30, upcoming',
  ]);
});

test("check 5: editing today's meal leaves the template alone", async () => {
  await openMeals([WORK]);
  await tap(/^Dinner, 18:00/);
  await pick('Time', '19:15');
  await tap('Save');
  expect(mealRows()).toEqual(['Dinner, 19:15, upcoming']);
  await tap('Schedules');
  await tap(/^Work week/);
  expect(screen.getByLabelText('Meal 1 time')).toHaveTextContent('18:00');
});

test('check 6: an extra meal gets reminders', async () => {
  const { phone } = await openMeals([WORK], { time: '14:00' });
  await tap('Add meal');
  await typeInto('Label', 'Snack');
  await pick('Time', '14:30');
  await tap('10 min before this meal', 'checkbox');
  await tap('10 min after this meal', 'checkbox');
  await tap('Save');
  expect(mealRows()[0]).toBe('Snack, 14:30, upcoming, extra');
  expect(screen.getByText('extra')).toBeVisible();
  expect(await phone.pending()).toEqual([
    '03-02 14:30 Snack',
    '03-02 14:40 Snack',
    '03-02 17:50 Dinner',
  ]);
});

test('check 7: overlapping weekdays are blocked', async () => {
  const { server } = await openMeals([WORK]);
  await addSchedule({ name: 'Second', label: 'Tea', time: '16:00' });
  expect(screen.getByRole('alert')).toHaveTextContent(
    "Monday is already covered by 'Work week'.",
  );
  expect(server.records(EMAIL, 'schedule')).toHaveLength(1);
});

test('check 10: a third schedule opens the paywall', async () => {
  const plan = day =>
    mealRecords(
      `Day ${day}`,
      { Lunch: '12:00' },
      { weekdays: [day], enabled: day < 3 },
    );
  await openMeals([1, 2, 3].map(plan));
  await tap('Schedules');
  await tap('Day 3', 'switch');
  expect(screen.getByText('What it unlocks')).toBeVisible();
  expect(
    screen.getByLabelText('Day 3', { includeHiddenElements: true }),
  ).not.toBeChecked();
});
