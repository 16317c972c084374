import { readFile } from 'node:fs/promises';
import { shiftDate } from '../../core/data/time/calendar';
import { tap } from './support/app';
import audit from './support/audit';
import { expect, test } from './support/fixtures';
import { expectText, openWater } from './support/water';

const SLOW = { timeout: 90_000 };
const TEN_YEARS = [
  'Date,Time,Drink,Amount (ml)',
  ...Array.from(
    { length: 30_000 },
    (_, at) =>
      `${shiftDate('2015-11-01', Math.floor(at / 8))},${10 + (at % 8)}:00,${at % 2 ? 'Tee' : 'Agua'},250`,
  ),
].join('\n');

async function choose(page, buffer) {
  const chooser = page.waitForEvent('filechooser');
  await tap(page, 'Choose a file');
  await (
    await chooser
  ).setFiles({ name: 'drinks.csv', mimeType: 'text/csv', buffer });
}

test('ten years of drinks are imported, and their export adds nothing', async ({
  page,
  api,
}) => {
  test.slow();
  await openWater(page, await api.signUp());
  await tap(page, 'History');
  await tap(page, 'Import drinks');
  await choose(page, Buffer.from(TEN_YEARS));
  const save = page.getByRole('button', { name: /^Import 30,?000 drinks/ });
  await expect(save).toBeVisible(SLOW);
  await audit(page, 'import-drinks');
  await save.click();
  await expect(page.getByText(/^30,?000 drinks added/)).toBeVisible(SLOW);
  await tap(page, 'Done');

  const download = page.waitForEvent('download', SLOW);
  await tap(page, 'Export drinks');
  const exported = await readFile(await (await download).path());
  await tap(page, 'Import drinks');
  await choose(page, exported);
  await expect(page.getByText(/^30,?000 drinks$/)).toBeVisible(SLOW);
  await expectText(page, 'Your log already has every drink in this file.');
});
