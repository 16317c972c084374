import { readFile } from 'node:fs/promises';
import { shiftDate } from '../../core/data/time/calendar';
import { weighIn } from '../support/weighInLog';
import { openTab, signIn, tap } from './support/app';
import audit from './support/audit';
import { expect, test } from './support/fixtures';

const TEN_YEARS = [
  'Date,Weight (lb)',
  ...Array.from(
    { length: 3650 },
    (_, at) =>
      `${shiftDate('2016-01-01', at)} 07:00,${(200 - at / 100).toFixed(1)}`,
  ),
].join('\r\n');
const SLOW = { timeout: 60_000 };

async function openWeighIns(page, account) {
  await signIn(page, account);
  await openTab(page, 'Weigh-ins');
}

async function choose(page, content) {
  await page
    .getByRole('button', { name: /^Import( from another app)?$/ })
    .click();
  await audit(page, 'import-pick');
  const chooser = page.waitForEvent('filechooser');
  await tap(page, 'Choose a file');
  await (
    await chooser
  ).setFiles({
    name: 'weights.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(content),
  });
}

async function logOf(api, account) {
  return (await api.records(account, 'weighIn'))
    .filter(record => !record.deletedAt)
    .map(({ date, weightKg, note }) => ({ date, weightKg, note }));
}

test('ten years are imported, and importing them twice changes nothing', async ({
  page,
  api,
}) => {
  const account = await api.signUp();
  await openWeighIns(page, account);
  await choose(page, TEN_YEARS);
  await tap(page, 'Import 3650 weigh-ins');
  await expect(page.getByText('3650 weigh-ins added.')).toBeVisible(SLOW);
  await tap(page, 'Done');
  await expect(
    page.getByText('163.5 lb').filter({ visible: true }).first(),
  ).toBeVisible();
  await expect
    .poll(async () => (await logOf(api, account)).length, SLOW)
    .toBe(3650);

  const before = await api.records(account, 'weighIn');
  await choose(page, TEN_YEARS);
  await expect(
    page.getByText('Your log already has every weigh-in in this file.'),
  ).toBeVisible(SLOW);
  await tap(page, 'Close without changes');
  expect(await api.records(account, 'weighIn')).toEqual(before);
});

test('Undo removes what was added and puts back what was replaced', async ({
  page,
  api,
}) => {
  const account = await api.signUp();
  await api.seed(account, 'weighIn', [weighIn('2025-01-01', 90, 'mine')]);
  const before = await logOf(api, account);
  await openWeighIns(page, account);
  await choose(page, 'data;peso\n01/01/2025;81,5\n13/01/2025;82');
  await expect(page.getByRole('button', { name: /^Kilograms/ })).toBeVisible();
  await audit(page, 'import-question');
  await page.getByRole('button', { name: /^Kilograms/ }).click();
  await tap(page, 'Replace mine', 'radio');
  await audit(page, 'import-preview');
  await tap(page, 'Import 2 weigh-ins');
  await expect
    .poll(async () =>
      (await logOf(api, account)).map(({ weightKg }) => weightKg),
    )
    .toEqual([81.5, 82]);
  await audit(page, 'import-result');
  await tap(page, 'Undo import');
  await expect.poll(() => logOf(api, account)).toEqual(before);
});

test('an untidy sheet is asked about, and settled row by row among thousands of conflicts', async ({
  page,
  api,
}) => {
  const account = await api.signUp();
  const dates = Array.from({ length: 2000 }, (_, at) =>
    shiftDate('2018-01-01', at),
  );
  await api.seed(
    account,
    'weighIn',
    dates.slice(0, 1000).map(date => weighIn(date, 80)),
  );
  await api.seed(
    account,
    'weighIn',
    dates.slice(1000).map(date => weighIn(date, 80)),
  );
  await openWeighIns(page, account);
  await choose(
    page,
    [
      'Date,Stones,Mood',
      ...dates.map(date => `${date.slice(5)},12.10,fine`),
      'Holiday,no scale,',
      '06-25,6.10,',
    ].join('\n'),
  );
  await expect(page.getByText('What does 12.10 mean?')).toBeVisible(SLOW);
  await audit(page, 'import-stones');
  await page.getByRole('button', { name: /^Stones and pounds/ }).click();
  await expect(page.getByText('The file’s dates have no year.')).toBeVisible();
  await audit(page, 'import-year');
  await page.getByRole('button', { name: /^2018/ }).click();
  await expect(page.getByText(/1 odd reading is left out/)).toBeVisible(SLOW);
  await audit(page, 'import-warnings');
  await page.getByRole('checkbox', { name: /^Import .* on .*2023/ }).click();
  await page
    .getByRole('checkbox', { name: /^Replace mine on/ })
    .nth(2)
    .click();
  await audit(page, 'import-ticks');
  await tap(page, 'Import 2 weigh-ins');
  await expect
    .poll(
      async () =>
        (await logOf(api, account))
          .filter(({ weightKg }) => weightKg !== 80)
          .map(({ date }) => date)
          .sort(),
      SLOW,
    )
    .toEqual(['2018-01-03', '2023-06-25']);
});

test('an export imports into an empty account identically', async ({
  page,
  api,
  newDevice,
}) => {
  const [first, second] = [await api.signUp(), await api.signUp()];
  await api.seed(first, 'weighIn', [
    weighIn('2025-01-01', 81.6466266, 'pizza, "large"\nand crêpes'),
    weighIn('2025-01-02', 82.37, '=1+1'),
    weighIn('2025-01-03', 82, '--'),
  ]);
  await openWeighIns(page, first);
  const download = page.waitForEvent('download');
  await tap(page, 'Export');
  const file = await readFile(await (await download).path());

  const other = await newDevice();
  await openWeighIns(other, second);
  await choose(other, file);
  await tap(other, 'Import 3 weigh-ins');
  await expect.poll(() => logOf(api, second)).toEqual(await logOf(api, first));
});
