import { screen } from '@testing-library/react-native';
import { EMAIL } from '../../tests/support/localDevice';
import { meanwhile, openApp, tap } from '../../tests/support/openApp';

let app;

const shows = words => expect(screen.getByText(words)).toBeTruthy();
const onServer = () =>
  app.server
    .records(EMAIL, 'weighIn')
    .filter(record => !record.deletedAt)
    .map(({ date, weightKg }) => `${date} ${weightKg.toFixed(1)}`)
    .sort();

async function choose(text) {
  app.device.services.files.offer('weights.csv', text);
  await tap('Choose a file');
}

beforeEach(async () => {
  app = await openApp();
  await tap('Weigh-ins');
  await meanwhile();
  await tap('Import from another app');
});

test('asks only what is open, one question at a time, and lets an answer be changed', async () => {
  await choose(
    'Date,Name,Mine,Goal\n01/02/2026,Ana,150,140\n01/02/2026,Bo,200,190',
  );
  await tap(/^Mine/);
  await tap(/^Ana/);
  await tap(/^Pounds/);
  shows('Which day is 01/02/2026?');
  await tap(/^Month first/);
  await tap('Previous step');
  await tap(/^Day first/);
  shows('The row is another person’s.');
  expect(onServer()).toEqual([]);
  await tap('Import 1 weigh-in');
  shows('1 weigh-in added.');
  expect(onServer()).toEqual(['2026-02-01 68.0']);
});

test('an answer that leaves no usable row keeps the question', async () => {
  await choose('Date,Weight\n2026-01-01,450');
  await tap(/^Kilograms/);
  shows(/“450” is outside 20 to 400 kg/);
  await tap(/^Pounds/);
  shows('Import 1 weigh-in');
});

test('conflicts are kept unless replaced, and Undo puts them back', async () => {
  await choose('Date,kg\n2026-01-01,80');
  await tap('Import 1 weigh-in');
  await tap('Choose another file');
  await choose('Date,kg\n2026-01-01,81\n2026-01-02,82\n2026-01-03,eighty');
  shows(/Yours: 80.0 kg\sFile: 81.0 kg/);
  shows(/1 row could not be read/);
  shows('Line 4');
  shows('Import 1 weigh-in');
  await tap('Replace mine', 'radio');
  await tap('Import 2 weigh-ins');
  shows('1 weigh-in added, 1 replaced.');
  await tap('Undo import');
  shows('1 weigh-in removed, 1 put back.');
  expect(onServer()).toEqual(['2026-01-01 80.0']);
});

test('conflicts are settled one by one, on top of the choice for all', async () => {
  const file = kg =>
    `Date,kg\n2026-01-01,${kg}\n2026-01-02,${kg}\n2026-01-03,${kg}`;
  await choose(file(80));
  await tap('Import 3 weigh-ins');
  await tap('Choose another file');
  await choose(file(81));
  await tap(/^Replace mine on .*3/, 'checkbox');
  shows('Import 1 weigh-in');
  await tap('Replace mine', 'radio');
  await tap(/^Replace mine on .*1/, 'checkbox');
  await tap('Import 2 weigh-ins');
  expect(onServer()).toEqual([
    '2026-01-01 80.0',
    '2026-01-02 81.0',
    '2026-01-03 81.0',
  ]);
});

test('the preview warns of what is left out, and an odd reading can be ticked in', async () => {
  await choose(
    'Date,kg,Mood\n2026-01-01,80,good\n2026-01-01,81,\n2026-01-02,45,\n2026-01-03,80,',
  );
  shows(/1 odd reading is left out/);
  shows(/1 row with a number is left out/);
  shows(/The text under “Mood” is left out/);
  shows('Import 2 weigh-ins');
  await tap(/^Import 45.0 kg on/, 'checkbox');
  expect(screen.queryByText(/odd reading is left out/)).toBeNull();
  await tap('Import 3 weigh-ins');
  expect(onServer()).toContain('2026-01-02 45.0');
});

test('asks what a point in stones means, and for a missing year', async () => {
  await choose('Date,Stones\n12-30,12.10');
  shows('What does 12.10 mean?');
  shows('12 st 1.4 lb');
  await tap(/^Stones and pounds/);
  await tap(/^2024/);
  await tap('Import 1 weigh-in');
  expect(onServer()).toEqual(['2024-12-30 80.7']);
});

test('a closed picker and a refused file both leave the first step', async () => {
  await tap('Choose a file');
  await choose('');
  shows('The file is empty. Nothing was changed.');
  shows('Choose a file');
});

test('a failed save is shown as one', async () => {
  await choose('Date,kg\n2026-01-01,80');
  app.device.switches.storageFull = true;
  await tap('Import 1 weigh-in');
  shows('Import stopped');
  shows(/Free some space/);
});
