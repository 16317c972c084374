import { expect } from '@playwright/test';
import { openTab, signInAt, tap, typeInto } from './app';
import settled from './settled';

/** Signs in to a new account that has these schedules, on Monday 2 March 2026. */
export async function openMeals(page, api, { time = '07:00', plans = [] }) {
  const account = await api.signUp();
  for (const { schedule, templates } of plans) {
    await api.seed(account, 'schedule', [schedule]);
    await api.seed(account, 'mealTemplate', templates);
  }
  // The date stands still, however slow the machine, while timers run.
  await signInAt(page, account, `2026-03-02T${time}:00Z`);
  return account;
}

/** Moves the date on once the reminders are set, then runs the timers that have come due. */
export async function passMinutes(page, minutes) {
  for (const tab of page.context().pages()) await settled(tab);
  const ms = minutes * 60_000;
  await page.clock.setFixedTime((await page.evaluate(() => Date.now())) + ms);
  await page.clock.fastForward(ms);
}

export const mealRow = (page, start) =>
  page.getByRole('button', { name: new RegExp(`^${start}.*Change time$`) });

export const reminder = page => page.getByRole('alert', { name: 'Reminder' });

/** `nextMeal` is the lead card's line, which shows that the page has caught up with the clock. */
export async function expectNoReminder(page, nextMeal) {
  await expect(page.getByText(nextMeal)).toBeVisible();
  await expect(reminder(page)).toBeHidden();
}

/** Opens or closes a meal's row in the editor. The first is 1. */
export const tapMeal = (page, place) =>
  tap(page, new RegExp(`^Meal ${place},`));

/** Fills in and saves a schedule of one meal, for Mondays unless it has a date. */
export async function addSchedule(page, { name, date, label, time }) {
  await openTab(page, 'Schedules');
  await tap(page, 'New schedule');
  await typeInto(page, 'Name', name);
  if (date) {
    await tap(page, 'One-time', 'radio');
    await tap(page, date, 'checkbox');
  } else await tap(page, 'Monday', 'checkbox');
  await typeInto(page, 'Meal 1 label', label);
  await typeInto(page, 'Meal 1 time', time);
  await tap(page, 'Save');
}

/** Each waits until the mark is saved. */
export async function markEaten(page, label) {
  await tap(page, `Mark ${label} eaten`);
  await page.getByRole('button', { name: `Undo ${label} eaten` }).waitFor();
}

export async function skipMeal(page, label) {
  await tap(page, `Skip ${label}`);
  await page.getByRole('button', { name: `Undo ${label} skipped` }).waitFor();
}

/** Gives a schedule's meal another time, and returns to Today. The first meal is 1. */
export async function retimeMeal(page, schedule, place, time) {
  await openTab(page, 'Schedules');
  await tap(page, new RegExp(`^${schedule},`));
  await tapMeal(page, place);
  await typeInto(page, `Meal ${place} time`, time);
  await tap(page, 'Save');
  await openTab(page, 'Today');
}
