import { expect } from '@playwright/test';
import { openSheets, openTab, signInAt, tap, typeInto } from './app';

/** Signs in with the clock standing at that time, and opens the Water tab. */
export async function openWater(page, account, at = '2026-03-02T20:00:00Z') {
  await signInAt(page, account, at);
  await openTab(page, 'Water');
}

/** Screens that are not showing stay in the page, hidden from the accessibility tree. */
export const shownText = (page, text) =>
  page
    .getByText(text, { exact: true })
    .and(page.locator(':not([aria-hidden="true"] *)'))
    .filter({ visible: true });

export const expectText = (page, text) =>
  expect(shownText(page, text)).toBeVisible();

/** Opens a drink's sizes editor by a long press. */
export async function holdDrink(page, name) {
  await page.getByRole('button', { name, exact: true }).hover();
  await page.mouse.down();
  await expect(page.getByRole('button', { name: 'Add size' })).toBeVisible();
  await page.mouse.up();
}

export async function saveSize(page, label, volume, unit = 'ml') {
  await typeInto(page, 'Name', label);
  await typeInto(page, `Volume (${unit})`, volume);
  await tap(page, 'Save');
  await expect(openSheets(page)).toHaveCount(0);
}

export async function logSize(page, drink, size) {
  await tap(page, drink);
  await tap(page, size);
}
