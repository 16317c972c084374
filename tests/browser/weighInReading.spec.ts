import { localDate, shiftDate } from '../../core/data/time/calendar';
import { dailyLog } from '../support/weighInLog';
import { openSheets, openTab, tap, typeInto } from './support/app';
import audit from './support/audit';
import { expect, test } from './support/fixtures';
import { doubleText } from './support/largeText';
import { METRIC, openLog } from './support/weighIns';

test.use({ locale: METRIC });

async function openInStones(page, api) {
  const account = await api.signUp();
  const yesterday = shiftDate(localDate(Date.now(), 'UTC'), -1);
  await api.seed(account, 'weighIn', dailyLog(200, yesterday));
  await openLog(page, account);
  await openTab(page, 'Settings');
  await tap(page, 'st', 'radio');
}

test('stones, earlier periods and BMI', async ({ page, api }) => {
  test.slow();
  await openInStones(page, api);
  await openTab(page, 'Today');
  await page.getByText(/^Weight trend \d+ st/).scrollIntoViewIfNeeded();
  await audit(page, 'today-weight');
  await tap(page, 'Log weight');
  await typeInto(page, 'Weight, pounds', '13.5');
  await audit(page, 'stones-form');
  await tap(page, 'Save');
  await expect(openSheets(page)).toHaveCount(0);
  await openTab(page, 'Weigh-ins');
  await page.getByRole('button', { name: /BMI/ }).click();
  await typeInto(page, 'Feet', '5');
  await typeInto(page, 'Inches', '10');
  await audit(page, 'height');
  await tap(page, 'Save');
  await expect(page.getByText('Latest weigh-in, at 5 ft 10 in')).toBeVisible();
  await tap(page, 'Previous period');
  await expect(page.getByText(/weigh-ins in this period$/)).toBeVisible();
  await expect(page.locator('canvas')).toBeVisible({ timeout: 60_000 });
  await audit(page, 'earlier-period');
});

test('at doubled text the chart stays where it is when the cursor appears', async ({
  page,
  api,
}) => {
  await page.setViewportSize({ width: 320, height: 844 });
  await openInStones(page, api);
  await openTab(page, 'Weigh-ins');
  await doubleText(page);
  const plot = page.getByTestId('plot');
  const belowTitle = async () =>
    (await plot.boundingBox()).y -
    (await page.getByRole('heading', { name: 'Progress' }).boundingBox()).y;
  const edit = page.getByRole('button', { name: 'Edit this weigh-in' });
  await expect(edit).toBeHidden();
  const before = await belowTitle();
  await plot.click();
  await expect(edit).toBeVisible();
  expect(await belowTitle()).toBeCloseTo(before);
});
