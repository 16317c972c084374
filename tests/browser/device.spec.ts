import { BROWSER_DATABASE, BROWSER_TABLE } from '../../storage/keys';
import { cloudBadge, openTab, signIn, syncNow, tap } from './support/app';
import audit from './support/audit';
import { expect, test } from './support/fixtures';

test.use({ locale: 'en-GB' });

const THREE_YEARS_MS = 1096 * 24 * 3_600_000;

const notice = (page, words) =>
  page.getByText(words).and(page.locator(':not([aria-hidden="true"] *)'));

async function logFirstSize(page, drink) {
  await openTab(page, 'Water');
  await tap(page, drink);
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /ml/ })
    .first()
    .click();
}

const drinksOf = async (api, account) =>
  (await api.records(account, 'drinkLog')).map(({ iconId }) => iconId).sort();

async function clearStorage(page, server) {
  const browser = await page.context().newCDPSession(page);
  await browser.send('Storage.clearDataForOrigin', {
    origin: server.url,
    storageTypes: 'all',
  });
}

/** Keeps the table busy without end, and returns once a read of the app waits for it. */
async function holdStorageUntilRead([database, table]) {
  const opened = await new Promise(resolve => {
    indexedDB.open(database).onsuccess = ({ target }) => resolve(target.result);
  });
  const reading = Promise.withResolvers();
  await navigator.locks.request(database, () => {
    const store = opened.transaction(table, 'readwrite').objectStore(table);
    const keepBusy = () => store.count().addEventListener('success', keepBusy);
    keepBusy();
    const { get } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.get = function tell(key) {
      reading.resolve();
      return get.call(this, key);
    };
  });
  document.dispatchEvent(new Event('visibilitychange'));
  await reading.promise;
}

test('the first save asks for persistent storage, and waits for no answer', async ({
  page,
  api,
}) => {
  await page.addInitScript(() => {
    window.asked = 0;
    navigator.storage.persist = () =>
      new Promise(() => {
        window.asked += 1;
      });
  });
  const account = await api.signUp();
  await signIn(page, account);
  expect(await page.evaluate(() => window.asked)).toBe(0);
  await logFirstSize(page, 'Tea');
  await expect.poll(() => drinksOf(api, account)).toEqual(['tea']);
  expect(await page.evaluate(() => window.asked)).toBe(1);
});

[1, 2].forEach(tabs =>
  test(`storage cleared under ${tabs} open tabs is told, and what waited is sent`, async ({
    page,
    context,
    api,
    server,
  }) => {
    const account = await api.signUp();
    await signIn(page, account);
    if (tabs > 1) {
      const second = await context.newPage();
      await second.goto('/');
      await expect(cloudBadge(second)).toBeVisible();
    }
    await context.route(/\/(sync|records)/, route => route.abort());
    await logFirstSize(page, 'Tea');
    await expect(cloudBadge(page, 'Waiting')).toBeVisible();

    await clearStorage(page, server);
    for (const tab of context.pages())
      await expect(notice(tab, /browser cleared/)).toBeVisible();
    await expect(
      page.getByRole('button', { name: /^Delete Tea, / }),
    ).toBeVisible();
    await audit(page, 'Cleared storage');
    await logFirstSize(page, 'Coffee');
    await expect(page.getByLabel(/^Delete (Tea|Coffee), /)).toHaveCount(2);
    expect(await drinksOf(api, account)).toEqual([]);

    await page.reload();
    await context.unrouteAll();
    await expect.poll(() => drinksOf(api, account)).toEqual(['coffee', 'tea']);
    await page.getByRole('button', { name: 'Got it' }).first().click();
    await expect(notice(page, /browser cleared/)).toHaveCount(0);
  }),
);

test('storage cleared in the middle of a read is told, and the app goes on', async ({
  page,
  api,
  server,
}) => {
  const account = await api.signUp();
  await signIn(page, account);
  await page.evaluate(holdStorageUntilRead, [BROWSER_DATABASE, BROWSER_TABLE]);
  await clearStorage(page, server);
  await expect(notice(page, /browser cleared/)).toBeVisible();
  await logFirstSize(page, 'Tea');
  await expect.poll(() => drinksOf(api, account)).toEqual(['tea']);
});

test('a clock three years out is told before a drink is saved', async ({
  page,
  api,
}) => {
  const account = await api.signUp();
  await page.clock.setFixedTime(Date.now() + THREE_YEARS_MS);
  await signIn(page, account);
  await expect(notice(page, /clock seems to be ahead/)).toBeVisible();
  await audit(page, 'Wrong clock');
  await logFirstSize(page, 'Tea');
  await expect(page.getByText(/clock looks wrong/).last()).toBeVisible();

  await page.clock.setFixedTime(Date.now());
  await page.reload();
  await expect(cloudBadge(page)).toBeVisible();
  await syncNow(page);
  await expect(notice(page, /clock seems/)).toHaveCount(0);
  await logFirstSize(page, 'Coffee');
  await expect.poll(() => drinksOf(api, account)).toEqual(['coffee']);
});
