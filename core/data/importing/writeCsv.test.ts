import fc from 'fast-check';
import Papa from 'papaparse';
import { readText } from '../../../tests/support/weightFiles';
import { shiftDate } from '../time/calendar';
import { withOddReadings } from './oddReadings';
import { writeCsv } from './writeCsv';

const dated = rows =>
  rows.map((row, at) => ({ date: shiftDate('2015-01-01', at), ...row }));

const NOTES = [
  'pizza, "large"\nand cake',
  'a\r\nb',
  'ends in a return\r',
  '"quoted',
  "'tis",
  "'=1",
  "'",
  '=1+1',
  '+1',
  '-0.5 today',
  '@home',
  '\t=1',
  '--',
  'null',
  ' padded ',
  'a;b;c',
  '5',
  'Date',
  'kg',
  'Größe 👩‍🔬',
  '',
];

describe.each(['kg', 'lb'])('an export in %s', unit => {
  test('imports back identically, with no question', () => {
    const entries = dated(
      NOTES.map((note, at) => ({ weightKg: 80 + at / 7, note })),
    );
    expect(readText(writeCsv(entries, unit))).toEqual({
      entries,
      odd: [],
      skipped: [],
      cautions: [],
    });
  });

  test('does so for any weights and notes, with the odd ones ticked', () => {
    const piece = fc.oneof(
      fc.constantFrom(...NOTES, ',', '\n', '2020-01-01;70'),
      fc.string({ unit: 'grapheme', maxLength: 3 }),
    );
    const row = fc.record({
      weightKg: fc.oneof(
        fc.double({ min: 20, max: 400, noNaN: true }),
        fc.integer({ min: 20, max: 400 }),
      ),
      note: fc.array(piece, { maxLength: 4 }).map(pieces => pieces.join('')),
    });
    fc.assert(
      fc.property(
        fc.array(row, { minLength: 1, maxLength: 6 }).map(dated),
        entries => {
          const read = readText(writeCsv(entries, unit));
          expect(withOddReadings(read.entries, read.odd)).toEqual(entries);
        },
      ),
      { seed: 1, numRuns: 300 },
    );
  });
});

test('notes of several lines survive where the file is parsed in pieces', () => {
  const entries = dated(
    Array.from({ length: 3650 }, (_, at) => ({
      weightKg: 70 + at / 100,
      note: `${'é'.repeat(at % 37)}"a",\r\n${at}`,
    })),
  );
  expect(readText(writeCsv(entries, 'kg')).entries).toEqual(entries);
});

test('no cell opens as a formula', () => {
  const entries = dated(NOTES.map(note => ({ weightKg: 80, note })));
  const cells = Papa.parse(writeCsv(entries, 'kg')).data.flat();
  expect(cells).toContain("'=1+1");
  expect(cells.filter(cell => /^\s*[=+\-@]/.test(cell))).toEqual([]);
});

test('someone who weighs in pounds finds them as typed', () => {
  expect(writeCsv(dated([{ weightKg: 81.6466266, note: '' }]), 'lb')).toBe(
    '\ufeffDate,Weight (kg),Weight (lb),Note\r\n2015-01-01,81.6466266,180,\r\n',
  );
});
