import { expect } from '@playwright/test';
import settled from './settled';

/** The cloud badge of the tab that is showing. */
export const cloudBadge = (page, state = 'Saved') =>
  page.getByRole('button', { name: `Cloud sync: ${state}` });

/** A sheet has the dialog role only once it has faded in, so that role cannot show that one has closed. */
export const openSheets = page => page.locator('[aria-modal]');

export const tap = (page, name, role = 'button') =>
  page.getByRole(role, { name, exact: true }).last().click();

export async function openTab(page, name) {
  await tap(page, name, 'tab');
  await page
    .getByLabel('Opening', { exact: true })
    .waitFor({ state: 'hidden' });
}

/** The bundle of the screens that a launch does not need. */
export const LATER_PARTS = /\/parts-\w+\.js$/;

/** A covered screen keeps its fields in the page, and the one above it may still be loading. */
export const typeInto = (page, label, value) =>
  page
    .getByLabel(label, { exact: true })
    .filter({ visible: true })
    .last()
    .fill(value);

/** It ends once all screens have arrived, so that a test can go offline. */
export async function signIn(page, { email, password }) {
  await page.goto('/');
  await typeInto(page, 'Email', email);
  await typeInto(page, 'Password', password);
  const parts = page.waitForResponse(LATER_PARTS, { timeout: 60_000 });
  await tap(page, 'Sign in');
  await (await parts).finished();
  await expect(cloudBadge(page)).toBeVisible({ timeout: 60_000 });
}

/** Signs in with the clock standing at that time, far from the server's, and vouches for it. */
export async function signInAt(page, account, at) {
  await page.clock.setFixedTime(at);
  await signIn(page, account);
  await tap(page, 'My clock is right');
  await expect(page.getByText('My clock is right')).toHaveCount(0);
}

/** Makes the app sync at once, as coming to the foreground does. An open form hides the cloud badge. */
export async function pull(page) {
  const pulled = page.waitForResponse(/\/sync/);
  await page.evaluate(() =>
    document.dispatchEvent(new Event('visibilitychange')),
  );
  await pulled;
}

export async function syncNow(page) {
  await pull(page);
  await expect(cloudBadge(page)).toBeVisible();
}

/** All that the browser keeps for the app, IndexedDB included. */
export async function storedIn(page) {
  await settled(page);
  return JSON.stringify(await page.context().storageState({ indexedDB: true }));
}

/** Tabs to a control, backwards if it lies behind: past the page's end the browser takes the focus. */
export async function tabTo(page, control) {
  await expect(control).toBeVisible();
  const nextKey = node => {
    if (node === document.activeElement) return undefined;
    const behind =
      document.activeElement.compareDocumentPosition(node) ===
      Node.DOCUMENT_POSITION_PRECEDING;
    return behind ? 'Shift+Tab' : 'Tab';
  };
  for (let presses = 0; presses < 60; presses += 1) {
    const key = await control.evaluate(nextKey);
    if (!key) break;
    await page.keyboard.press(key);
  }
  await expect(control).toBeFocused();
}
