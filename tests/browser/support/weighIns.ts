import { openTab, signIn, tap, typeInto } from './app';

/** English in kilograms, with the day before the month. */
export const METRIC = 'en-AU';

export async function openLog(page, account) {
  await signIn(page, account);
  await openTab(page, 'Weigh-ins');
}

export async function saveWeight(page, weight) {
  await typeInto(page, 'Weight (kg)', weight);
  await tap(page, 'Save');
}

export async function addWeighIn(page, weight) {
  await tap(page, 'Add weigh-in');
  await saveWeight(page, weight);
}

/** The list's rows that show this weight, or any. */
export const rowsOf = (page, weight = '[\\d.]+') =>
  page.getByRole('button', { name: new RegExp(`\\d \\w+, ${weight} kg,`) });
