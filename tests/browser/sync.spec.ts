import {
  cloudBadge,
  LATER_PARTS,
  openTab,
  signIn,
  tap,
  typeInto,
} from './support/app';
import audit from './support/audit';
import { expect, test } from './support/fixtures';

test.use({ locale: 'en-GB' });

async function openSecondTab(page) {
  const second = await page.context().newPage();
  const parts = second.waitForResponse(LATER_PARTS);
  await second.goto('/');
  await (await parts).finished();
  await expect(cloudBadge(second)).toBeVisible();
  return second;
}

async function logFirstSize(page, drink) {
  await openTab(page, 'Water');
  await tap(page, drink);
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /ml/ })
    .first()
    .click();
}

test('drinks logged offline in two tabs both arrive', async ({ page, api }) => {
  const account = await api.signUp();
  await signIn(page, account);
  const second = await openSecondTab(page);
  await page.context().setOffline(true);
  await Promise.all([
    logFirstSize(page, 'Tea'),
    logFirstSize(second, 'Coffee'),
  ]);
  for (const tab of [page, second])
    await expect(tab.getByLabel(/^Delete (Tea|Coffee), /)).toHaveCount(2);
  await expect(cloudBadge(page, 'Waiting')).toBeVisible();
  await page.context().setOffline(false);
  await expect
    .poll(async () =>
      (await api.records(account, 'drinkLog'))
        .map(({ iconId }) => iconId)
        .sort(),
    )
    .toEqual(['coffee', 'tea']);
});

test('signing out in one tab signs the other out too', async ({
  page,
  api,
}) => {
  await signIn(page, await api.signUp());
  const second = await openSecondTab(page);
  await openTab(page, 'Settings');
  await tap(page, 'Sign out');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Sign out' })
    .click();
  await expect(
    second.getByRole('button', { name: 'Sign in', exact: true }),
  ).toBeVisible();
});

test('a weigh-in made while the server is down arrives with no tap once it is back', async ({
  page,
  api,
  server,
}) => {
  const account = await api.signUp();
  await signIn(page, account);
  await server.stop();
  await openTab(page, 'Weigh-ins');
  await tap(page, 'Add weigh-in');
  await typeInto(page, 'Weight (kg)', '82.4');
  await tap(page, 'Save');
  await expect(cloudBadge(page, 'Waiting')).toBeVisible();
  await server.start();
  await expect(cloudBadge(page)).toBeVisible({ timeout: 45_000 });
  expect(await api.records(account, 'weighIn')).toMatchObject([
    { weightKg: 82.4 },
  ]);
});

test('a first sync that is cut off, a refused change and a newer format each have a screen that says what to do', async ({
  page,
  api,
}) => {
  test.slow();
  const account = await api.signUp();
  await page.route('**/sync*', route => route.abort());
  await page.goto('/');
  await typeInto(page, 'Email', account.email);
  await typeInto(page, 'Password', account.password);
  await tap(page, 'Sign in');
  await expect(
    page.getByText('This will go on from where it stopped.'),
  ).toBeVisible();
  await audit(page, 'first-sync');
  await page.unrouteAll();
  await expect(cloudBadge(page)).toBeVisible({ timeout: 45_000 });

  const error = { code: 'account_full', message: 'This account is full.' };
  await page.route('**/records', route =>
    route.fulfill({ json: { results: [{ status: 413, error }] } }),
  );
  await logFirstSize(page, 'Tea');
  await cloudBadge(page, 'Failed').click();
  await expect(page.getByText(error.message)).toBeVisible();
  await audit(page, 'cloud-failed');
  await page.unrouteAll();
  await tap(page, 'Retry');
  await expect(page.getByText('All saved to the cloud')).toBeVisible();

  await page.evaluate(
    () =>
      new Promise(resolve => {
        const opening = indexedDB.open('meal-reminder');
        opening.onsuccess = () => {
          const change = opening.result.transaction('values', 'readwrite');
          change.objectStore('values').put('999', 'format');
          change.oncomplete = () => resolve(undefined);
        };
      }),
  );
  await page.reload();
  await expect(page.getByText(/saved by a newer version/)).toBeVisible();
  await audit(page, 'newer-format');
});
