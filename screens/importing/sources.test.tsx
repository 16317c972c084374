import { act, screen } from '@testing-library/react-native';
import { meanwhile, openApp, tap } from '../../tests/support/openApp';
import {
  healthRecord,
  healthXml,
  workbookOf,
} from '../../tests/support/sourceFiles';

let files;

const shows = words => expect(screen.getByText(words)).toBeTruthy();

beforeEach(async () => {
  ({ files } = (await openApp()).device.services);
  await tap('Weigh-ins');
  await meanwhile();
  await tap('Import from another app');
});

test('a workbook with a sheet a year is imported a sheet at a time', async () => {
  const year = date => [
    ['Date', 'kg'],
    [date, 80],
  ];
  files.offer(
    'log.xlsx',
    workbookOf({ 2024: year('2024-05-01'), 2025: year('2025-05-01') }),
  );
  await tap('Choose a file');
  await tap('Weigh-ins in “2025”');
  await tap('Import 1 weigh-in');
  await tap('Import more from this file');
  await tap('Weigh-ins in “2024”');
  await tap('Import 1 weigh-in');
  shows('1 weigh-in added.');
});

test('Cancel stops the reading, lets the file go, and says nothing', async () => {
  const record = healthRecord('BodyMass', 'kg', 80, '2025-03-01 07:00:00');
  const bytes = new TextEncoder().encode(healthXml([record.repeat(5000)]));
  let goOn;
  const held = new Promise(resolve => {
    goOn = resolve;
  });
  const read = jest.fn(async (start, length) => {
    if (start > 0) await held;
    return bytes.subarray(start, start + length);
  });
  const release = jest.fn();
  jest.spyOn(files, 'pick').mockResolvedValue({
    name: 'export.xml',
    size: bytes.length,
    read,
    release,
  });
  await tap('Choose a file');
  shows('Reading the file');
  const reads = read.mock.calls.length;
  await tap('Cancel');
  await act(async () => goOn());
  await meanwhile();
  expect(read).toHaveBeenCalledTimes(reads);
  expect(release).toHaveBeenCalledTimes(1);
  shows('Choose a file');
  expect(screen.queryByText(/Nothing was changed/)).toBeNull();
});
