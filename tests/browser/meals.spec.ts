import { mealRecords } from '../support/mealRecords';
import { openTab, tap } from './support/app';
import audit from './support/audit';
import { expect, test } from './support/fixtures';
import {
  addSchedule,
  mealRow,
  openMeals,
  passMinutes,
  reminder,
} from './support/meals';

test.use({ locale: 'en-GB' });

const WORK = mealRecords('Work', { Lunch: '12:00' });

test('a reminder in the page is snoozed, comes back and is marked', async ({
  page,
  api,
}) => {
  await openMeals(page, api, { time: '11:49', plans: [WORK] });
  await expect(page.getByText(/only while this page is open/)).toBeVisible();
  await openTab(page, 'Settings');
  await passMinutes(page, 1);
  await tap(page, 'Snooze');
  await expect(reminder(page)).toBeHidden();
  await passMinutes(page, 10);
  await expect(reminder(page)).toContainText(
    'Planned for 12:00. Ready to eat?',
  );
  await tap(page, 'Eaten');
  await openTab(page, 'Today');
  await expect(mealRow(page, 'Lunch, 12:00, eaten')).toBeVisible();
});

test('two tabs give one system notification, and one answer does for both', async ({
  page,
  context,
  api,
}) => {
  // The browser's own list would hide a second notification with the same tag, so calls are counted.
  const shown = [];
  await context.exposeFunction('recordShown', title => shown.push(title));
  await context.addInitScript(() => {
    if (!window.isSecureContext) return;
    Object.defineProperty(Notification, 'permission', { value: 'granted' });
    navigator.serviceWorker.getRegistration = async () => ({
      showNotification: window.recordShown,
      getNotifications: async () => [],
    });
  });
  await openMeals(page, api, { time: '11:49', plans: [WORK] });
  const second = await context.newPage();
  await second.goto('/');
  await expect(mealRow(second, 'Lunch')).toBeVisible();

  await passMinutes(page, 1);
  await expect(reminder(page)).toBeVisible();
  await expect(reminder(second)).toBeVisible();
  await tap(second, 'Skip');
  await expect(reminder(page)).toBeHidden();
  expect(shown).toEqual(['Lunch']);
});

test('a swipe deletes after a question, and opens or switches nothing', async ({
  page,
  api,
}) => {
  await openMeals(page, api, { plans: [WORK] });
  await openTab(page, 'Schedules');
  const toggle = page.getByRole('switch', { name: 'Work' });
  const swipeFrom = async control => {
    await control.hover();
    const { x, y, width, height } = await control.boundingBox();
    await page.mouse.down();
    await page.mouse.move(x + width / 2 - 130, y + height / 2, { steps: 12 });
    await page.mouse.up();
    await expect(page.getByText("Delete 'Work'?")).toBeVisible();
  };
  await swipeFrom(toggle);
  await tap(page, 'Cancel');
  await expect(toggle).toBeChecked();
  await toggle.click();
  await expect(toggle).not.toBeChecked();

  await swipeFrom(page.getByRole('button', { name: /^Work/ }));
  await tap(page, 'Delete');
  await expect(page.getByText('No schedules yet')).toBeVisible();
});

test('a third schedule is kept through the paywall, and saves switched off', async ({
  page,
  api,
}) => {
  const gym = mealRecords('Gym', { Lunch: '12:00' }, { weekdays: [2] });
  await openMeals(page, api, { plans: [WORK, gym] });
  const date = '20 March 2026';
  await addSchedule(page, { name: 'Trip', date, label: 'Tea', time: '16:00' });
  await expect(page.getByText('What it unlocks')).toBeVisible();
  await page.goBack();
  await expect(page.getByText(/switch this one off/)).toBeVisible();
  await tap(page, 'Schedule is on', 'switch');
  await tap(page, 'Save');
  await expect(page.getByRole('switch', { name: 'Trip' })).not.toBeChecked();
  await expect(page.getByText(date)).toBeVisible();
});

test('the meal screens pass axe, and cut nothing off', async ({
  page,
  api,
}) => {
  test.slow();
  const check = name => audit(page, name);
  const meals = { Breakfast: 0, 'Dinner with all of the family': 390 };
  const firstMealReminder = { enabled: true, time: '07:01' };
  const name = 'A long name for the early shift at work';
  await openMeals(page, api, {
    plans: [mealRecords(name, meals, { firstMealReminder })],
  });
  await passMinutes(page, 1);
  await expect(reminder(page)).toBeVisible();
  await check('today-waiting');
  await reminder(page).getByRole('button', { name: 'Start my day' }).click();
  await tap(page, 'Mark Breakfast eaten');
  await check('today');
  await tap(page, 'Add meal');
  await check('add-meal');
  await tap(page, 'Close');
  await openTab(page, 'Schedules');
  await check('schedules');
  await page.getByRole('button', { name: /^A long name/ }).click();
  await check('editor');
  await tap(page, 'One-time', 'radio');
  await check('editor-date');
});
