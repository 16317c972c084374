import { EVERY_DAY, mealRecords } from '../support/mealRecords';
import { openTab, tap, typeInto } from './support/app';
import audit from './support/audit';
import { expect, test } from './support/fixtures';
import { openMeals, tapMeal } from './support/meals';

test.use({ locale: 'en-GB' });

const MEALS = { Porridge: '07:30', Lunch: '12:30', Supper: '18:30' };
const WORK = mealRecords('Work', MEALS, { weekdays: [1, 2, 3, 4, 5] });

/** Counts what reaches the page from now on. */
async function countEffort(page) {
  await page.evaluate(() => {
    window.effort = { click: 0, input: 0 };
    for (const type of Object.keys(window.effort))
      document.addEventListener(
        type,
        ({ isTrusted }) => {
          window.effort[type] += Number(isTrusted);
        },
        true,
      );
  });
  return () => page.evaluate(() => window.effort);
}

test('three meals take three taps and no typing, with the one that signs up', async ({
  page,
}) => {
  await page.goto('/');
  await tap(page, 'Create an account');
  await typeInto(page, 'Email', 'sam@example.com');
  await typeInto(page, 'Password', 'a long enough phrase');
  const effort = await countEffort(page);
  await tap(page, 'Sign up');
  await expect(page.getByText('No schedule active today')).toBeVisible();
  const starter = page.getByRole('button', {
    name: 'Start with Three meals, 08:00',
  });
  await expect(starter).toBeInViewport();
  await starter.click();
  await tap(page, 'Save');
  await expect(
    page.getByRole('heading', { name: 'Three meals' }),
  ).toBeVisible();
  expect(await effort()).toEqual({ click: 3, input: 0 });
  await openTab(page, 'Schedules');
  await expect(
    page.getByRole('button', {
      name: /^Three meals, Weekly, Every day, 08:00\s· 13:00\s· 19:00/,
    }),
  ).toBeVisible();
});

test("a ten-day holiday across next month's end takes seven taps, on a free account", async ({
  page,
  api,
}) => {
  const account = await openMeals(page, api, { plans: [WORK] });
  const effort = await countEffort(page);
  await openTab(page, 'Schedules');
  await tap(page, 'Plan a holiday');
  await tap(page, 'Next month');
  await tap(page, '25 April 2026', 'checkbox');
  await tap(page, 'Next month');
  await tap(page, '4 May 2026', 'checkbox');
  await expect(page.getByText('25 Apr – 4 May 2026 · 10 days')).toBeVisible();
  await tap(page, 'Save');
  await expect(
    page.getByRole('button', {
      name: /^Holiday, One-time, 25 Apr – 4 May 2026, 07:30\s· 12:30\s· 18:30/,
    }),
  ).toBeVisible();
  expect(await effort()).toEqual({ click: 7, input: 0 });
  await expect
    .poll(() => api.records(account, 'schedule'))
    .toContainEqual(
      expect.objectContaining({
        date: '2026-04-25',
        lastDate: '2026-05-04',
        enabled: true,
      }),
    );
});

test('Save is in reach with twelve meals, and in the room that a keyboard leaves', async ({
  page,
  api,
}) => {
  const twelve = Object.fromEntries(
    Array.from({ length: 12 }, (_, index) => [
      `Bite ${index}`,
      `${10 + index}:00`,
    ]),
  );
  await openMeals(page, api, {
    plans: [mealRecords('Grazing', twelve, { weekdays: EVERY_DAY })],
  });
  await openTab(page, 'Schedules');
  await tap(page, /^Grazing/);
  const save = page.getByRole('button', { name: 'Save', exact: true });
  await expect(save).toBeInViewport({ ratio: 1 });
  await tapMeal(page, 6);
  await page.setViewportSize({ width: 320, height: 320 });
  await typeInto(page, 'Meal 6 label', '');
  await expect(save).toBeInViewport({ ratio: 1 });
  await tapMeal(page, 6);
  await page.getByLabel('Name', { exact: true }).focus();
  await save.click();
  await expect(page.getByLabel('Meal 6 label')).toBeFocused();
  await expect(page.getByLabel('Meal 6 label')).toBeInViewport();
});

test('the starters, the week and the editor read whole in German', async ({
  page,
  api,
}) => {
  test.slow();
  await openMeals(page, api, {});
  await openTab(page, 'Settings');
  await tap(page, 'Language, System');
  await tap(page, 'Deutsch', 'radio');
  await openTab(page, 'Heute');
  await audit(page, 'starters-de');
  await tap(page, /^Beginnen mit: Alle paar Stunden/);
  await tap(page, 'Mo–Fr', 'radio');
  await audit(page, 'editor-de');
  await tap(page, /^Mahlzeit 2, Zweite Mahlzeit/);
  await tap(page, '30 Min. nachher an Mahlzeit 2 erinnern', 'checkbox');
  await audit(page, 'meal-de');
  await tap(page, 'Speichern');
  await openTab(page, 'Pläne');
  await audit(page, 'week-de');
  await tap(page, 'Urlaub planen');
  await tap(page, '5. März 2026', 'checkbox');
  await tap(page, '14. März 2026', 'checkbox');
  await audit(page, 'holiday-de');
});
