import { mealRecords } from '../support/mealRecords';
import { weighIn } from '../support/weighInLog';
import {
  cloudBadge,
  openTab,
  pull,
  signIn,
  tap,
  typeInto,
} from './support/app';
import { expect, test } from './support/fixtures';
import { tapMeal } from './support/meals';
import { METRIC, openLog, rowsOf, saveWeight } from './support/weighIns';

test.use({ locale: METRIC });

test('a note saved from an old form keeps the weight set on another device', async ({
  page,
  api,
  newDevice,
}) => {
  const account = await api.signUp();
  await api.seed(account, 'weighIn', [weighIn('2026-03-01', 82)]);
  const other = await newDevice();
  for (const device of [page, other]) {
    await openLog(device, account);
    await rowsOf(device).click();
  }
  await typeInto(page, 'Note', 'Hotel');
  await saveWeight(other, '81');
  const stored = () => api.records(account, 'weighIn');
  await expect.poll(stored).toMatchObject([{ weightKg: 81 }]);
  await pull(page);
  await tap(page, 'Save');
  await expect.poll(stored).toMatchObject([{ weightKg: 81, note: 'Hotel' }]);
  await expect(rowsOf(page, '81.0')).toBeVisible();
});

test('the editor says that its schedule was deleted, and a change brings it back whole', async ({
  page,
  api,
  newDevice,
}) => {
  const account = await api.signUp();
  const { schedule, templates } = mealRecords('Work', {
    Lunch: '12:00',
    Dinner: '18:00',
  });
  await api.seed(account, 'schedule', [schedule]);
  await api.seed(account, 'mealTemplate', templates);
  const other = await newDevice();
  for (const device of [page, other]) {
    await signIn(device, account);
    await openTab(device, 'Schedules');
    await device.getByRole('button', { name: /^Work, Weekly/ }).click();
  }
  await tapMeal(page, 1);
  await typeInto(page, 'Meal 1 label', 'Soup');
  await tap(other, 'Delete schedule');
  await tap(other, 'Delete');
  const stored = () => api.records(account, 'mealTemplate');
  await expect
    .poll(stored)
    .toMatchObject([{ deletedWith: 'work' }, { deletedWith: 'work' }]);
  await pull(page);
  await expect(page.getByText(/deleted on another device/)).toBeVisible();
  await tap(page, 'Save');
  await expect(cloudBadge(page)).toBeVisible();
  await expect
    .poll(async () => (await stored()).map(({ label }) => label).sort())
    .toEqual(['Dinner', 'Soup']);
});
