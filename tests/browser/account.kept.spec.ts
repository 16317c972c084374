import { openTab, signIn, storedIn, tap, typeInto } from './support/app';
import { expect, test } from './support/fixtures';

const LINK = 'Remove entries kept on this device';

async function weighOfflineAndSignOut(page) {
  await openTab(page, 'Weigh-ins');
  await tap(page, 'Add weigh-in');
  await page.getByLabel(/^Weight \(/).fill('82.4');
  await page.context().setOffline(true);
  await tap(page, 'Save');
  await openTab(page, 'Settings');
  await tap(page, 'Sign out');
  await tap(page, 'Sign out anyway');
  await expect(page.getByText(LINK)).toBeVisible();
  const told = page.waitForResponse(/\/auth\/logout/);
  await page.context().setOffline(false);
  await told;
}

test('of two accounts kept on a device, one is removed by choice and one by its deletion', async ({
  page,
  api,
}) => {
  const ann = await api.signUp('ann@example.com');
  const ben = await api.signUp('benedict.long-surname@mail.example.com');
  for (const account of [ann, ben]) {
    await signIn(page, account);
    await weighOfflineAndSignOut(page);
  }
  expect((await api.ok('devices', ann)).devices).toHaveLength(1);

  await page.getByText(LINK).click();
  await expect(page.getByText(/^1 change has not reached/)).toHaveCount(2);
  await tap(page, `Remove the entries of ${ben.email}`);
  await tap(page, 'Remove');
  await expect(page.getByRole('alert')).toContainText(ben.email);
  await expect(page.getByText(LINK)).toBeVisible();

  await api.ok('deleteAccount', {
    token: ann.token,
    body: { password: ann.password },
  });
  await page.reload();
  await expect(page.getByText(/The account was deleted/)).toBeVisible();
  expect(await storedIn(page)).not.toMatch(/weightKg|example\.com/);
});

test('a sign-up whose reply is lost says that it may have worked, and then gets in', async ({
  page,
}) => {
  await page.goto('/');
  await tap(page, 'Create an account');
  await typeInto(page, 'Email', 'sam@example.com');
  await typeInto(page, 'Password', 'a long enough phrase');
  await page.route('**/auth/login', route => route.abort());
  await page.route('**/auth/signup', async route => {
    await route.fetch();
    await route.abort();
  });
  await tap(page, 'Sign up');
  await expect(page.getByRole('alert')).toHaveText(/may have been created/);
  await page.unrouteAll();
  await tap(page, 'Sign up');
  await expect(page.getByRole('tab', { name: 'Settings' })).toBeVisible();
});
