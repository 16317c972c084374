import { mealRecords } from '../support/mealRecords';
import { openSheets, openTab, signIn, tap, typeInto } from './support/app';
import { doubleTap } from './support/doubleTaps';
import { expect, test } from './support/fixtures';
import { METRIC } from './support/weighIns';

// These controls end the way to their own screen, so the sweep cannot return to them.
test.use({ hasTouch: true, locale: METRIC });

const button = (page, name) =>
  page.getByRole('button', { name, exact: true }).last();

test.beforeEach(async ({ page, api }) => {
  const account = await api.signUp();
  for (const day of [2, 3]) {
    const { schedule, templates } = mealRecords(
      `Day ${day}`,
      { Lunch: '12:00' },
      { weekdays: [day] },
    );
    await api.seed(account, 'schedule', [schedule]);
    await api.seed(account, 'mealTemplate', templates);
  }
  await signIn(page, account);
});

test('the size form adds one size', async ({ page }) => {
  await openTab(page, 'Water');
  for (const name of ['Coffee', 'Edit sizes', 'Add size'])
    await tap(page, name);
  await typeInto(page, 'Name', 'Flask');
  await typeInto(page, 'Volume (ml)', '400');
  await doubleTap(button(page, 'Save'));
  await expect(button(page, /^Delete .*Flask/)).toBeVisible();
  await expect(openSheets(page)).toHaveCount(0);
  await expect(page.getByRole('button', { name: /^Delete / })).toHaveCount(4);
});

test('a question takes one answer', async ({ page }) => {
  await openTab(page, 'Schedules');
  await tap(page, /^Day 2, /);
  await doubleTap(button(page, 'Delete schedule'));
  await doubleTap(button(page, 'Cancel'));
  await expect(openSheets(page)).toHaveCount(0);
  await doubleTap(button(page, 'Delete schedule'));
  await doubleTap(button(page, 'Delete'), 260);
  await expect(page.getByRole('switch', { name: /^Day/ })).toHaveCount(1);
  await expect(button(page, 'New schedule')).toBeVisible();
});

test('the calendar steps twice, and the paywall sells once', async ({
  page,
}) => {
  const purchases = [];
  page.on('request', request => {
    if (/purchase/.test(request.url())) purchases.push(request.method());
  });
  await openTab(page, 'Schedules');
  await tap(page, 'New schedule');
  await typeInto(page, 'Name', 'Trip');
  await typeInto(page, 'Meal 1 label', 'Tea');
  await doubleTap(page.getByRole('radio', { name: 'One-time' }));
  await doubleTap(button(page, 'Next month'));
  const now = new Date();
  const month = new Date(
    Date.UTC(now.getUTCFullYear(), now.getUTCMonth() + 2),
  ).toLocaleString('en', { month: 'long', timeZone: 'UTC' });
  const day = page.getByRole('checkbox', { name: `15 ${month}` });
  await doubleTap(day);
  await expect(day).toBeChecked();
  await doubleTap(button(page, 'Save'));
  await doubleTap(button(page, 'Purchase'), 260);
  await expect(page.getByRole('switch', { name: 'Trip' })).toBeChecked();
  expect(purchases).toEqual(['POST']);
});
