import { drinkOn } from '../../tests/support/drinks';
import { meanwhile, tap } from '../../tests/support/openApp';
import { expectText, openWater } from '../../tests/support/openWater';

let app;

const volumes = () =>
  app
    .stored('drinkLog')
    .filter(log => !log.deletedAt)
    .map(log => Math.round(log.volumeMl));

async function choose(name, text) {
  app.device.services.files.offer(name, text);
  await tap('Choose a file');
  await meanwhile();
}

beforeEach(async () => {
  app = await openWater({ drinks: [drinkOn('2026-02-01', 250)] });
});

async function openImport() {
  await tap('History');
  await tap('Import drinks');
}

test('asks for the unit, imports, and undoes', async () => {
  await openImport();
  await choose('mine.csv', 'Date,Amount\n2026-02-03,8');
  await tap(/^Fluid ounces/);
  await tap('Import 1 drink');
  expect(volumes()).toEqual([250, 237]);
  await tap('Undo import');
  expectText('1 drink removed.');
  expect(volumes()).toEqual([250]);
});

test('takes Apple Health’s water, without what is already logged', async () => {
  const record = (date, value) =>
    `<Record type="HKQuantityTypeIdentifierDietaryWater" sourceName="App" unit="mL" startDate="${date} 06:00:00 +0000" value="${value}"/>`;
  await openImport();
  await choose(
    'export.xml',
    `<?xml version="1.0"?><HealthData>${record('2026-02-01', 250)}${record('2026-02-02', 330)}</HealthData>`,
  );
  await tap('Import 1 drink');
  expect(volumes()).toEqual([250, 330]);
});

test('drinks chosen as weigh-ins are offered as drinks', async () => {
  await tap('Weigh-ins');
  await meanwhile();
  await tap('Import from another app');
  await choose('mine.csv', 'Date,Drink,Amount (ml)\n2026-02-03,Tea,300');
  await tap('Import 1 drink');
  expect(volumes()).toEqual([250, 300]);
});
