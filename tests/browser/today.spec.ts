import { EVERY_DAY, mealRecords } from '../support/mealRecords';
import { tap } from './support/app';
import audit from './support/audit';
import { expect, test } from './support/fixtures';
import { mealRow, openMeals } from './support/meals';

test.use({ locale: 'en-GB', viewport: { width: 390, height: 844 } });

const SIX = mealRecords(
  'Work',
  {
    Breakfast: '07:30',
    Snack: '10:00',
    Lunch: '12:30',
    Tea: '15:30',
    Dinner: '18:30',
    Supper: '21:00',
  },
  { weekdays: EVERY_DAY, activeFrom: '2026-02-20T00:00:00.000Z' },
);

test('six meals leave water on the first screen, also on a late day', async ({
  page,
  api,
}) => {
  await openMeals(page, api, { time: '07:55', plans: [SIX] });
  const water = page.getByRole('button', { name: /^Water today/ });
  await expect(mealRow(page, 'Supper')).toBeVisible();
  await expect(water).toBeInViewport({ ratio: 1 });
  await tap(page, 'Mark eaten');
  await expect(page.getByText('Move the rest by 25 min')).toBeInViewport();
  await expect(water).toBeInViewport({ ratio: 1 });
  await tap(page, 'Move the rest by 25 min');
  await expect(mealRow(page, 'Supper, 21:25')).toBeVisible();
});

test('a late, a finished and an earlier day pass axe, and cut nothing off', async ({
  page,
  api,
}) => {
  test.slow();
  await openMeals(page, api, { time: '07:55', plans: [SIX] });
  await tap(page, 'Mark Breakfast eaten');
  await audit(page, 'today-late');
  await mealRow(page, 'Breakfast').click();
  await audit(page, 'marked-meal');
  await tap(page, 'Close');
  await tap(page, 'Skip the rest');
  await audit(page, 'today-done');
  await tap(page, 'Previous day');
  await expect(page.getByText('6 missed')).toBeVisible();
  await audit(page, 'earlier-day');
});

test('a day that is chosen in Progress opens on Today', async ({
  page,
  api,
}) => {
  await openMeals(page, api, { plans: [SIX] });
  await tap(page, 'Progress');
  await tap(page, 'Previous week');
  await page.getByRole('button', { name: /^Thu 26 Feb/ }).click();
  await expect(page.getByRole('heading', { name: 'Thu 26 Feb' })).toBeVisible();
  await expect(mealRow(page, 'Supper, 21:00, missed')).toBeVisible();
  await tap(page, 'Back to today');
  await expect(page.getByText('07:30, in 30 min')).toBeVisible();
});
