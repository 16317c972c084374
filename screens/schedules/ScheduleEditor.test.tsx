import { screen } from '@testing-library/react-native';
import { EMAIL } from '../../tests/support/localDevice';
import {
  after,
  before,
  EVERY_DAY,
  mealRecords,
} from '../../tests/support/mealRecords';
import { openMeals, tapMeal } from '../../tests/support/mealScreens';
import { meanwhile, pick, tap, typeInto } from '../../tests/support/openApp';

const MEALS = { Lunch: '12:00', Tea: '16:00', Dinner: '19:00' };
const WORK = mealRecords('Work', MEALS, { weekdays: [1, 2, 3, 4, 5] });

async function openSchedules(plans) {
  const app = await openMeals(plans);
  await tap('Schedules');
  const stored = name => {
    const schedule = app.server
      .records(EMAIL, 'schedule')
      .find(one => one.name === name);
    const meals = app.server
      .records(EMAIL, 'mealTemplate')
      .filter(({ scheduleId }) => scheduleId === schedule.id)
      .sort((a, b) => a.order - b.order);
    return { ...schedule, meals };
  };
  return { ...app, stored };
}

test('a starter takes the weekdays that are free, and the week then has no gap', async () => {
  const { stored } = await openSchedules([WORK]);
  expect(screen.getAllByText('No schedule')).toHaveLength(2);
  expect(screen.getByText('No repeating schedule: Sat, Sun')).toBeVisible();
  await tap(/^Start with Eight-hour window/);
  await tap('Save');
  expect(stored('Eight-hour window')).toMatchObject({
    enabled: true,
    weekdays: [0, 6],
  });
  expect(screen.queryByText(/^No (repeating )?schedule/)).toBeNull();
});

test('the hour-based starter is spaced anew in one tap', async () => {
  const { stored } = await openSchedules([]);
  await tap(/^Start with Every few hours/);
  expect(screen.getByRole('radio', { name: '3 h' })).toBeChecked();
  await tap('4 h', 'radio');
  await tap('Save');
  expect(stored('Every few hours').meals.map(meal => meal.offsetMin)).toEqual([
    0, 240, 480, 720, 960,
  ]);
});

test('a duplicate has meals of its own, and starts off when no day is free', async () => {
  const daily = mealRecords('Work', MEALS, { weekdays: EVERY_DAY });
  const { stored } = await openSchedules([daily]);
  await tap(/^Work, Weekly/);
  await tap('Duplicate schedule');
  expect(screen.getByText(/starts switched off/)).toBeVisible();
  await tap('Save');
  expect(stored('Work 2')).toMatchObject({
    enabled: false,
    meals: Object.keys(MEALS).map(label => ({ label })),
  });
  expect(stored('Work').meals).toEqual(daily.templates);
});

test('a blank schedule is filled in from chips alone', async () => {
  const { stored } = await openSchedules([]);
  await tap('New schedule');
  await tap('Name it Work week');
  await tap('Weekdays', 'radio');
  await tap('Name it Breakfast');
  await tap('Add another meal');
  await tap('Name it Snack');
  await tap('Add another meal');
  await tap('Name it Lunch');
  await tap('Remove Meal 2');
  await tap('Save');
  expect(stored('Work week')).toMatchObject({
    weekdays: [1, 2, 3, 4, 5],
    meals: [
      { label: 'Breakfast', time: '08:00' },
      { label: 'Lunch', time: '14:00' },
    ],
  });
});

test("one meal's reminders, a typed one among them, go to all", async () => {
  const { stored } = await openSchedules([WORK]);
  await tap(/^Work, Weekly/);
  await tapMeal(1);
  await tapMeal(2);
  await tap('Other reminder after Meal 2');
  await typeInto('Meal 2 reminder 2, minutes after', '240');
  await tap('5 min before Meal 2', 'checkbox');
  await tap('10 min before Meal 2', 'checkbox');
  await tap('Use these reminders for all meals');
  await tapMeal(3);
  await typeInto('Meal 3 reminder 1, minutes after', '45');
  await tap('Save');
  expect(stored('Work').meals.map(meal => meal.reminders)).toEqual(
    [240, 240, 45].map(minutes => [after(minutes), before(5)]),
  );
});

test('an error opens its row, which stays open while it is mended', async () => {
  const { stored } = await openSchedules([WORK]);
  await tap(/^Work, Weekly/);
  await tapMeal(1);
  await pick('Meal 1 time', '19:00');
  expect(screen.queryByLabelText('Meal 3 time')).toBeNull();
  await tap('Save');
  expect(
    screen.getByText('Another meal is already at this time.'),
  ).toBeVisible();
  await pick('Meal 3 time', '21:00');
  expect(screen.getByLabelText('Meal 3 time')).toHaveTextContent('21:00');
  await tap('Save');
  expect(stored('Work').meals.find(({ label }) => label === 'Tea')).toEqual(
    WORK.templates[1],
  );
});

test('a third tap on the calendar starts the range again', async () => {
  const { stored } = await openSchedules([]);
  await tap('Plan a holiday');
  for (const day of [10, 5, 14])
    await tap(new RegExp(`^${day} March`), 'checkbox');
  expect(screen.getByText('5 Mar – 14 Mar 2026 · 10 days')).toBeVisible();
  await tap('20 March 2026', 'checkbox');
  await tap('Save');
  expect(stored('Holiday')).toMatchObject({
    date: '2026-03-20',
    lastDate: null,
  });
});

test('a holiday that has begun is lengthened in one tap', async () => {
  const dates = { date: '2026-02-27', lastDate: '2026-03-03' };
  const { stored } = await openSchedules([mealRecords('Trip', MEALS, dates)]);
  await tap(/^Trip, One-time/);
  await tap('6 March 2026', 'checkbox');
  await tap('Save');
  expect(stored('Trip')).toMatchObject({ ...dates, lastDate: '2026-03-06' });
});

test('a range moved on two devices is one of the two, never a mix', async () => {
  const dates = { date: '2026-03-10', lastDate: '2026-03-20' };
  const { phone, stored, pass } = await openSchedules([
    mealRecords('Trip', MEALS, dates),
  ]);
  await tap(/^Trip, One-time/);
  await meanwhile(() =>
    phone.openEditor('trip')(() => ({ date: '2026-03-18' })),
  );
  await tap('10 March 2026', 'checkbox');
  await tap('12 March 2026', 'checkbox');
  await tap('Save');
  await pass(1);
  expect(stored('Trip')).toMatchObject({ ...dates, lastDate: '2026-03-12' });
});

test('a style goes to all meals, and then one meal takes another', async () => {
  const { stored } = await openSchedules([WORK]);
  await tap(/^Work, Weekly/);
  await tap('Persistent for all meals', 'radio');
  await tapMeal(1);
  await tap('Once for Meal 1', 'radio');
  await tapMeal(2);
  await tap('At the meal’s time for Meal 2', 'switch');
  expect(
    screen.queryAllByRole('radio', { name: / for /, checked: true }),
  ).toHaveLength(1);
  await tap('Save');
  const persistent = [10, 30, 60].map(after);
  expect(
    stored('Work').meals.map(({ atTime, reminders }) => ({
      atTime,
      reminders,
    })),
  ).toEqual([
    { atTime: true, reminders: [] },
    { atTime: undefined, reminders: persistent },
    { atTime: true, reminders: persistent },
  ]);
});

test("a new schedule's first-meal reminder follows its type until it is touched", async () => {
  await openSchedules([]);
  const prompt = () =>
    screen.getByRole('switch', { name: 'First-meal reminder' });
  await tap('New schedule');
  await tap('Hour-based', 'radio');
  expect(prompt()).toBeChecked();
  await tap('Weekly', 'radio');
  expect(prompt()).not.toBeChecked();
  await tap('Hour-based', 'radio');
  await tap('First-meal reminder', 'switch');
  await tap('Weekly', 'radio');
  await tap('Hour-based', 'radio');
  expect(prompt()).not.toBeChecked();
});

test("a row's heading follows each change, also after a refused save", async () => {
  await openSchedules([WORK]);
  await tap(/^Work, Weekly/);
  await tapMeal(1);
  const rename = async name => {
    await typeInto('Meal 1 label', name);
    expect(screen.getByLabelText(RegExp(`^Meal 1, ${name},`))).toBeVisible();
  };
  await rename('Brunch');
  await typeInto('Meal 1 label', '');
  await tap('Save');
  await rename('Soup');
  await rename('Salad');
  await tap('Add another meal');
  await rename('Rice');
  await tap('Remove Meal 4');
  await rename('Stew');
});
