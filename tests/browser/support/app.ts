import { expect } from '@playwright/test';

/** The cloud badge of the tab that is showing. */
export const cloudBadge = (page, state = 'Saved') =>
  page.getByRole('button', { name: `Cloud sync: ${state}` });

export const tap = (page, name, role = 'button') =>
  page.getByRole(role, { name, exact: true }).last().click();

export const openTab = (page, name) => tap(page, name, 'tab');

export const typeInto = (page, label, value) =>
  page.getByLabel(label, { exact: true }).last().fill(value);

export async function signIn(page, { email, password }) {
  await page.goto('/');
  await typeInto(page, 'Email', email);
  await typeInto(page, 'Password', password);
  await tap(page, 'Sign in');
  await expect(cloudBadge(page)).toBeVisible({ timeout: 60_000 });
}

/** Makes the app sync at once, as coming to the foreground does. */
export async function syncNow(page) {
  const pulled = page.waitForResponse(/\/sync/);
  await page.evaluate(() =>
    document.dispatchEvent(new Event('visibilitychange')),
  );
  await pulled;
  await expect(cloudBadge(page)).toBeVisible();
}
