import { weighIn } from '../support/weighInLog';
import { openTab, signIn, tap } from './support/app';
import audit from './support/audit';
import { expect, test } from './support/fixtures';

test('an export from 1.0.0 comes in from Account, and is undone', async ({
  page,
  api,
}) => {
  const account = await api.signUp();
  await api.seed(account, 'weighIn', [weighIn('2026-03-01', 90)]);
  const weights = async () =>
    (await api.records(account, 'weighIn'))
      .flatMap(({ weightKg }) => weightKg ?? [])
      .sort();
  await signIn(page, account);
  await openTab(page, 'Settings');
  await page.getByRole('button', { name: /^Account, / }).click();
  await tap(page, 'Import an export');
  const chooser = page.waitForEvent('filechooser');
  await tap(page, 'Choose a file');
  await (await chooser).setFiles('tests/fixtures/export-v1.json');

  await expect(page.getByText('1 new · 1 different')).toBeVisible();
  await audit(page, 'import-account');
  await tap(page, 'Use the file’s', 'radio');
  await tap(page, 'Import 8 entries');
  await expect(page.getByText('8 entries imported.')).toBeVisible();
  await expect.poll(weights).toEqual([82.1, 82.4]);

  await tap(page, 'Undo import');
  await expect(
    page.getByText('8 entries are as they were before.'),
  ).toBeVisible();
  await expect.poll(weights).toEqual([90]);
});
