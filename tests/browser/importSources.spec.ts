import { shiftDate } from '../../core/data/time/calendar';
import {
  healthRecord,
  healthXml,
  workbookOf,
  zipOf,
} from '../support/sourceFiles';
import { openTab, signIn, tap } from './support/app';
import audit from './support/audit';
import { expect, test } from './support/fixtures';

test.use({ serviceWorkers: 'allow' });

async function choose(page, name, bytes) {
  const chooser = page.waitForEvent('filechooser');
  await tap(page, 'Choose a file');
  await (
    await chooser
  ).setFiles({ name, mimeType: 'application/zip', buffer: Buffer.from(bytes) });
}

test('workbooks and archives open offline after one visit', async ({
  page,
  context,
  api,
}) => {
  await signIn(page, await api.signUp());
  await expect
    .poll(() => page.evaluate(() => navigator.serviceWorker.controller?.state))
    .toBe('activated');
  await openTab(page, 'Weigh-ins');
  await tap(page, 'Import from another app');
  await audit(page, 'import-sources');
  await context.setOffline(true);

  // Large enough that the workbook library, left to itself, would start a worker.
  const rows = Array.from({ length: 7000 }, (_, at) => [
    shiftDate('2000-01-01', at),
    80,
  ]);
  await choose(
    page,
    'log.xlsx',
    workbookOf({ Log: [['Date', 'kg'], ...rows] }),
  );
  await expect(page.getByText('Import 7000 weigh-ins')).toBeVisible({
    timeout: 30_000,
  });
  await tap(page, 'Previous step');

  const xml = healthXml([
    healthRecord('BodyMass', 'kg', 80, '2025-03-01 07:00:00 +0100'),
    healthRecord('DietaryWater', 'mL', 250, '2025-03-01 08:00:00 +0100'),
  ]);
  await choose(page, 'export.zip', zipOf({ 'export.xml': xml }));
  await expect(page.getByText('What do you want to import?')).toBeVisible();
  await audit(page, 'import-choose');
  await tap(page, 'Weigh-ins');
  await tap(page, 'Import 1 weigh-in');
  await expect(page.getByText('1 weigh-in added.')).toBeVisible();
});
