import { screen } from '@testing-library/react-native';
import { mealPhoneOf, worldWith } from './mealDevice';
import { meanwhile, openApp, pick, tap, typeInto } from './openApp';

/** Opens the app on an account with these schedules, on Monday 2 March 2026. */
export async function openMeals(plans, { time = '07:00', ...options } = {}) {
  const world = worldWith(plans, { at: `2026-03-02T${time}Z` });
  const { device, server } = await openApp({ world, ...options });
  const phone = mealPhoneOf(device);
  return { phone, server, pass: span => meanwhile(() => phone.pass(span)) };
}

/** Today's rows, as a screen reader names them. */
export const mealRows = () =>
  screen
    .queryAllByRole('button', { name: /Change time$/ })
    .map(row => row.props.accessibilityLabel.replace('. Change time', ''));

/** Opens or closes a meal's row in the editor. The first is 1. */
export const tapMeal = place => tap(new RegExp(`^Meal ${place},`));

/** Fills in and saves a schedule of one meal, for Mondays unless it has a date. */
export async function addSchedule({ name, date, day = 'Monday', label, time }) {
  await tap('Schedules');
  await tap('New schedule');
  await typeInto('Name', name);
  if (date) {
    await tap('One-time', 'radio');
    await tap(date, 'checkbox');
  } else await tap(day, 'checkbox');
  await typeInto('Meal 1 label', label);
  await pick('Meal 1 time', time);
  await tap('Save');
}
