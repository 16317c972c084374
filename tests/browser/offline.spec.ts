// These need the service worker, which `npm run build` adds and `npm run build:web` does not.
import { cpSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Page } from '@playwright/test';
import { localDate } from '../../core/data/time/calendar';
import { CALLS } from '../../core/models/calls';
import { dailyLog } from '../support/weighInLog';
import { cloudBadge, openTab, signIn, tap } from './support/app';
import { expect, test, WEB_DIR } from './support/fixtures';
import { printedBy } from './support/report';

test.use({ serviceWorkers: 'allow' });

const workerInCharge = (page: Page) =>
  expect
    .poll(() => page.evaluate(() => navigator.serviceWorker.controller?.state))
    .toBe('activated');

const cachedPaths = (page: Page) =>
  page.evaluate(async () => {
    const held = await Promise.all(
      (await caches.keys()).map(async name => (await caches.open(name)).keys()),
    );
    return held.flat().map(request => new URL(request.url).pathname);
  });

async function signInWithLog(page: Page, api) {
  const account = await api.signUp();
  const log = dailyLog(3, localDate(Date.now(), 'UTC'), () => 82.4);
  await api.seed(account, 'weighIn', log);
  await signIn(page, account);
}

async function showChart(page: Page) {
  await openTab(page, 'Weigh-ins');
  await expect(page.locator('canvas')).toBeVisible({ timeout: 60_000 });
}

test('the app and its chart open offline once visited', async ({
  page,
  context,
  server,
  api,
}) => {
  const fetched: string[] = [];
  context.on('request', request => fetched.push(request.url()));
  await signInWithLog(page, api);
  await workerInCharge(page);
  expect(fetched.filter(url => url.endsWith('.wasm'))).toEqual([]);

  await showChart(page);
  await expect.poll(() => cachedPaths(page)).toContain('/canvaskit.wasm');
  const apiPaths: string[] = Object.values(CALLS).map(({ path }) => path);
  expect((await cachedPaths(page)).filter(at => apiPaths.includes(at))).toEqual(
    [],
  );

  await server.stop();
  // Only the service worker may help, not the browser's own cache.
  const devtools = await context.newCDPSession(page);
  await devtools.send('Network.clearBrowserCache');
  await page.reload();
  await showChart(page);
  await expect(
    page.getByText('181.7 lb').filter({ visible: true }).first(),
  ).toBeVisible();
  const fontStates = () =>
    page.evaluate(() => [...document.fonts].map(font => font.status));
  await expect.poll(fontStates).toEqual(['loaded']);
  await expect(cloudBadge(page)).toBeHidden();
});

test('a first report is made offline', async ({
  page,
  context,
  server,
  api,
}) => {
  await signInWithLog(page, api);
  await workerInCharge(page);
  await server.stop();
  const devtools = await context.newCDPSession(page);
  await devtools.send('Network.clearBrowserCache');
  await page.reload();
  await tap(page, 'Progress');
  await tap(page, 'Make a report');
  expect(await printedBy(page, 'Print or save as PDF')).toContain('181.7 lb');
});

test('a chart that shows before the worker is ready is kept too', async ({
  page,
  api,
}) => {
  await page.addInitScript(() => {
    navigator.serviceWorker.register = () => undefined;
  });
  await signInWithLog(page, api);
  await showChart(page);
  await page.evaluate(async () => {
    delete navigator.serviceWorker.register;
    await navigator.serviceWorker.register('/sw.js');
  });
  await workerInCharge(page);
  await expect.poll(() => cachedPaths(page)).toContain('/canvaskit.wasm');
});

test('an update shows at the next load', async ({ page, server }, testInfo) => {
  await page.goto('/');
  await workerInCharge(page);

  const updated = testInfo.outputPath('web');
  cpSync(WEB_DIR, updated, {
    recursive: true,
    filter: file => !/\.(br|gz)$/.test(file),
  });
  const index = join(updated, 'index.html');
  writeFileSync(
    index,
    readFileSync(index, 'utf8').replace('<body>', '<body id="updated">'),
  );
  await server.stop();
  await server.start({ WEB_DIR: updated });
  await page.reload();
  await expect(page.locator('body')).toHaveId('updated');
});
