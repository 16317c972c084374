import { mealRecords } from '../support/mealRecords';
import { openTab, tap } from './support/app';
import audit from './support/audit';
import { expect, test } from './support/fixtures';
import { mealRow, openMeals, passMinutes, reminder } from './support/meals';

test.use({ locale: 'en-GB' });

const WORK = mealRecords('Work', { Lunch: '12:00', Dinner: '18:00' });
const caveat = page =>
  page.getByText(/only while this page is open/).filter({ visible: true });

test('the caveat moves from Today once read, and a pause shows there', async ({
  page,
  api,
}) => {
  await openMeals(page, api, { plans: [WORK] });
  await expect(caveat(page)).toBeVisible();
  await openTab(page, 'Settings');
  await tap(page, 'Will I be reminded?');
  await expect(page.getByText('Coming next')).toBeVisible();
  await expect(caveat(page)).toBeVisible();
  await audit(page, 'reminded');
  await tap(page, 'Pause all reminders');
  await audit(page, 'pause');
  await tap(page, 'Pause');
  await expect(page.getByRole('button', { name: 'Resume' })).toBeVisible();
  await page.reload();
  await expect(page.getByText(/paused until Tue,? 3 Mar, 00:00/)).toBeVisible();
  await expect(caveat(page)).toBeHidden();
  await audit(page, 'today-paused');
});

test('a test reminder plays the chosen sound', async ({ page, api }) => {
  await page.addInitScript(() => {
    const { play } = HTMLMediaElement.prototype;
    window.played = [];
    HTMLMediaElement.prototype.play = async function record() {
      await play.call(this);
      window.played.push(this.src);
    };
  });
  await openMeals(page, api, {});
  for (const [from, sound] of [
    ['Default', 'Silent'],
    ['Silent', 'Chime'],
  ]) {
    await openTab(page, 'Settings');
    await tap(page, new RegExp(`, ${from}$`));
    await tap(page, sound, 'radio');
    await tap(page, 'Will I be reminded?');
    await tap(page, 'Send a test reminder');
    await expect(
      page.getByText('The test comes in a few seconds'),
    ).toBeVisible();
    await passMinutes(page, 1);
    await expect(reminder(page)).toContainText('Test reminder');
    await tap(page, 'Dismiss reminder');
    await tap(page, 'Back');
  }
  await expect
    .poll(() => page.evaluate(() => window.played))
    .toEqual([expect.stringMatching(/chime.*\.wav$/)]);
});

test('a tap on a reminder leads to its tab', async ({ page, api }) => {
  await openMeals(page, api, { time: '11:49', plans: [WORK] });
  await openTab(page, 'Settings');
  await tap(page, 'Will I be reminded?');
  await passMinutes(page, 1);
  await reminder(page)
    .getByRole('button', { name: /^Lunch/ })
    .click();
  await expect(mealRow(page, 'Lunch, 12:00, upcoming')).toBeVisible();
  await expect(reminder(page)).toBeHidden();
});
