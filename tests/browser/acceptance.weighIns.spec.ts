import { cloudBadge } from './support/app';
import { expect, test } from './support/fixtures';
import { addWeighIn, METRIC, openLog, rowsOf } from './support/weighIns';

test.use({ locale: METRIC });

test('check 8: a weigh-in syncs across devices', async ({
  page,
  api,
  newDevice,
}) => {
  const account = await api.signUp();
  await openLog(page, account);
  await addWeighIn(page, '82.4');
  await expect(rowsOf(page, '82.4')).toHaveAccessibleName(/First entry$/);

  const b = await newDevice();
  await openLog(b, account);
  await expect(rowsOf(b, '82.4')).toBeVisible();
});

test('check 11: an offline weigh-in is saved at once and syncs later', async ({
  page,
  api,
  newDevice,
}) => {
  const account = await api.signUp();
  await openLog(page, account);
  await page.context().setOffline(true);
  await addWeighIn(page, '82.4');
  await expect(rowsOf(page, '82.4')).toContainText('Waiting to sync');
  await expect(page.getByText(/once you are back online/)).toBeVisible();
  expect(await api.records(account, 'weighIn')).toEqual([]);

  await page.context().setOffline(false);
  await expect(cloudBadge(page)).toBeVisible();
  await expect(rowsOf(page, '82.4')).not.toContainText('Waiting');
  expect(await api.records(account, 'weighIn')).toMatchObject([
    { weightKg: 82.4 },
  ]);
  await expect(page.locator('canvas')).toBeVisible({ timeout: 60_000 });

  const b = await newDevice();
  await openLog(b, account);
  await expect(rowsOf(b, '82.4')).toBeVisible();
});
