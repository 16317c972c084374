import { localDate } from '../../core/data/time/calendar';
import { dailyLog } from '../support/weighInLog';
import { cloudBadge, openSheets, syncNow, tap, typeInto } from './support/app';
import audit from './support/audit';
import { expect, test } from './support/fixtures';
import { METRIC, openLog, rowsOf, saveWeight } from './support/weighIns';

const SLOW = { timeout: 60_000 };
const today = () => localDate(Date.now(), 'UTC');

test.use({ locale: METRIC });

async function openWith(page, api, log) {
  const account = await api.signUp();
  await api.seed(account, 'weighIn', log);
  await openLog(page, account);
}

async function plotOf(page) {
  await expect(page.locator('canvas')).toBeVisible(SLOW);
  await page.getByTestId('plot').scrollIntoViewIfNeeded();
  return page.getByTestId('plot').boundingBox();
}

/** How many pixels of the plot have about the trend line's dark blue. */
async function trendPixels(page) {
  const picture = await page.getByTestId('plot').screenshot();
  return page.evaluate(
    async bytes => {
      const image = await createImageBitmap(new Blob([new Uint8Array(bytes)]));
      const { width, height } = image;
      const canvas = new OffscreenCanvas(width, height).getContext('2d');
      canvas.drawImage(image, 0, 0);
      const { data } = canvas.getImageData(0, 0, width, height);
      return data.filter(
        (red, at) => at % 4 === 0 && red < 40 && data[at + 2] > 140,
      ).length;
    },
    [...picture],
  );
}

test('ten years are imported, read by dragging, and edited offline on two devices', async ({
  page: a,
  api,
  newDevice,
}) => {
  test.slow();
  const account = await api.signUp();
  const log = dailyLog(3650, '2025-12-31', ago => 82 + ago / 200);
  await openLog(a, account);
  await tap(a, 'Import from another app');
  const chooser = a.waitForEvent('filechooser');
  await tap(a, 'Choose a file');
  const csv = log.map(({ date, weightKg }) => `${date},${weightKg.toFixed(1)}`);
  await (
    await chooser
  ).setFiles({
    name: 'weights.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(['Date,Weight (kg)', ...csv].join('\n')),
  });
  await tap(a, 'Import 3650 weigh-ins');
  await expect(a.getByText('3650 weigh-ins added.')).toBeVisible(SLOW);
  await tap(a, 'Done');
  await expect(cloudBadge(a)).toBeVisible(SLOW);

  await expect(rowsOf(a).first()).toBeAttached();
  await expect.poll(() => rowsOf(a).count()).toBeLessThan(30);

  await tap(a, 'All', 'radio');
  const { x, y, width } = await plotOf(a);
  await expect.poll(() => trendPixels(a)).toBeGreaterThan(200);
  const slider = a.getByRole('slider');
  await a.mouse.move(x + 30, y + 50);
  await a.mouse.down();
  await a.mouse.move(x + width / 2, y + 50, { steps: 10 });
  await expect(a.getByText(/202[01] · trend 91\.\d kg/)).toBeVisible();
  // React has heard nothing of the drag so far.
  await expect(slider).toHaveAttribute('aria-valuenow', '3650');
  await a.mouse.move(x, y + 50, { steps: 10 });
  await a.mouse.up();
  await expect(slider).toHaveAttribute('aria-valuetext', /4 January 2016/);

  const b = await newDevice();
  await openLog(b, account);
  for (const [device, weight] of [
    [a, '82.4'],
    [b, '82.9'],
  ] as const) {
    await device.context().setOffline(true);
    await device.getByRole('button', { name: /31 Dec, 82.0 kg/ }).click();
    await saveWeight(device, weight);
    await expect(rowsOf(device, weight)).toContainText('Waiting to sync');
  }
  for (const device of [a, b]) {
    await device.context().setOffline(false);
    await expect(cloudBadge(device)).toBeVisible();
  }
  await syncNow(a);
  await expect(
    a.getByText(
      'Your 82.4 kg for 31 December 2025 was replaced by 82.9 kg from another device.',
    ),
  ).toBeVisible();
  await expect(rowsOf(a, '82.9')).toBeVisible();
  await expect(rowsOf(b, '82.9')).toBeVisible();
  await expect(b.getByText(/from another device/)).toBeHidden();

  await tap(a, 'Put mine back');
  await expect(rowsOf(a, '82.4')).toHaveAccessibleName(/kg$/);
  await syncNow(b);
  await expect(rowsOf(b, '82.4')).toBeVisible();
});

test('a keyboard logs a weight, steps the cursor and walks the list in order', async ({
  page,
  api,
}) => {
  await openWith(
    page,
    api,
    dailyLog(60, '2025-12-31', ago => 80 + ago / 10),
  );
  await page.getByRole('button', { name: 'Add weigh-in' }).press('Enter');
  await expect(page.getByLabel('Weight (kg)')).toBeFocused();
  await page.keyboard.type('79,9');
  await page.keyboard.press('Enter');
  await expect(openSheets(page)).toHaveCount(0);

  const slider = page.getByRole('slider');
  await expect(slider).toHaveAccessibleName(/61 weigh-ins.* to 79.9 kg/);
  await slider.press('ArrowLeft');
  await slider.press('ArrowLeft');
  await expect(page.getByText(/^31 Dec 2025 · trend/)).toBeVisible();
  await slider.press('Home');
  await expect(slider).toHaveAttribute('aria-valuetext', /^85.9 kg on 2 Nov/);

  await rowsOf(page, '80.0').focus();
  for (let ago = 1; ago <= 40; ago += 1) {
    const next = rowsOf(page, (80 + ago / 10).toFixed(1));
    await expect(next).toBeAttached();
    await page.keyboard.press('Tab');
    await expect(next).toBeFocused();
  }
});

test.describe('on a touch screen', () => {
  test.use({ hasTouch: true });

  test('a sideways swipe reads the chart, and an upward one scrolls the page', async ({
    page,
    api,
  }) => {
    await openWith(page, api, dailyLog(30, today()));
    const { x, y } = await plotOf(page);
    const cdp = await page.context().newCDPSession(page);
    const swipe = async (right, down) => {
      const touch = (type, share?) =>
        cdp.send('Input.dispatchTouchEvent', {
          type,
          touchPoints:
            share === undefined
              ? []
              : [{ x: x + 40 + right * share, y: y + 100 + down * share }],
        });
      await touch('touchStart', 0);
      for (let step = 1; step <= 10; step += 1)
        await touch('touchMove', step / 10);
      await touch('touchEnd');
    };
    const hide = page.getByRole('button', { name: 'Hide the cursor' });
    await swipe(150, 0);
    await hide.click();
    await swipe(0, -150);
    await expect
      .poll(async () => (await page.getByTestId('plot').boundingBox()).y)
      .toBeLessThan(y - 50);
    await expect(hide).toBeHidden();
  });
});

test('the chart is drawn again after another screen has covered it', async ({
  page,
  api,
}) => {
  await openWith(page, api, dailyLog(30, today()));
  await plotOf(page);
  await tap(page, 'Import');
  await expect(page.getByText('Choose a file', { exact: true })).toBeVisible();
  await page.goBack();
  await plotOf(page);
  await expect.poll(() => trendPixels(page)).toBeGreaterThan(200);
});

test('without WebGL the chart says so, and the list stays', async ({
  page,
  api,
}) => {
  await page.addInitScript(() => {
    HTMLCanvasElement.prototype.getContext = () => null;
  });
  await openWith(page, api, dailyLog(3, today()));
  await expect(page.getByText(/needs WebGL/)).toBeVisible();
  await expect(rowsOf(page)).toHaveCount(3);
});

test('the tab and its forms pass axe, and fit a small phone with large text', async ({
  page,
  api,
}) => {
  const check = name => audit(page, name);
  const log = dailyLog(30, today());
  log.at(-2).note = `After the holidays, before breakfast ${'x'.repeat(60)}`;
  await openWith(page, api, log);
  await plotOf(page);
  await check('weigh-ins');

  await tap(page, 'Set a goal weight');
  await typeInto(page, 'Goal weight (kg)', '79.5');
  await check('goal-form');
  await tap(page, 'Save');
  await expect(openSheets(page)).toHaveCount(0);
  await page.getByRole('slider').press('ArrowLeft');
  await page.getByText('Goal', { exact: true }).scrollIntoViewIfNeeded();
  await check('weigh-in-cursor');

  await page.getByText(/After the holidays/).scrollIntoViewIfNeeded();
  await check('weigh-in-list');
  await page.getByText(/After the holidays/).click();
  await saveWeight(page, '444.4');
  await check('weigh-in-form');
});

test('of ten years only the rows near the view are drawn, and the first entry can be reached', async ({
  page,
  api,
}) => {
  await openWith(page, api, dailyLog(3650, today()));
  const log = page.getByTestId('log');
  await expect(rowsOf(page).first()).toBeAttached();
  await log.evaluate(list => list.scrollTo(0, list.scrollHeight));
  await expect(log.getByText('First entry')).toBeInViewport();
  await expect.poll(() => rowsOf(page).count()).toBeLessThan(60);
});
