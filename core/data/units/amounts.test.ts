import LIMITS from '../../models/limits';
import { wordsIn } from '../../../tests/support/inEnglish';
import { amountSchema, readTypedNumber, toFieldText } from './amounts';
import { toShown, toStored } from './units';

const ENGLISH = { decimal: '.', group: ',' };
const GERMAN = { decimal: ',', group: '.' };
const ARABIC = { decimal: '٫', group: '٬' };
const weight = (unit, original?) =>
  amountSchema({ unit, range: LIMITS.weightKg, separators: ENGLISH, original });

test.each([
  ['82,4', ENGLISH, 82.4],
  [' 82.4 ', GERMAN, 82.4],
  ['2.000', GERMAN, 2000],
  ['2,000', ENGLISH, 2000],
  ['2 000', GERMAN, 2000],
  ['82.375', ENGLISH, 82.375],
  ['85,', ENGLISH, 85],
  ['82,4,1', ENGLISH, undefined],
  ['2,000,5', ENGLISH, undefined],
  ['۸۲٫۴', ENGLISH, 82.4],
  ['٨٢٫٤', GERMAN, 82.4],
  ['８２．４', ENGLISH, 82.4],
  ['८२.४', ENGLISH, 82.4],
  ['\u200f82٫4', ARABIC, 82.4],
  ['٢٬٠٠٠', ENGLISH, 2000],
  ['٨٢٫٣٧٥', GERMAN, 82.375],
  ['２，０００', ENGLISH, 2000],
  ["2'000", { decimal: '.', group: '’' }, 2000],
  ['٨٢٬٤', ARABIC, undefined],
  ['8²', ENGLISH, undefined],
  ['1e2', ENGLISH, undefined],
  ['', ENGLISH, undefined],
])('"%s" with %j reads as %s', (text, separators, value) => {
  expect(readTypedNumber(text, separators)).toBe(value);
});

test('pounds are stored unrounded', () => {
  expect(weight('lb').parse('180')).toBeCloseTo(81.6466266, 10);
});

test('every weight from 44.1 to 881.8 lb reads back as typed', () => {
  const schema = weight('lb');
  const typed = Array.from({ length: 8818 - 440 }, (_, i) =>
    String((441 + i) / 10),
  );
  expect(
    typed.map(text =>
      toFieldText(
        JSON.parse(JSON.stringify(schema.parse(text))),
        'lb',
        ENGLISH,
      ),
    ),
  ).toEqual(typed);
});

test.each([
  ['44.0', 'low'],
  ['20,5', 'low'],
  ['35,5', 'low'],
  ['881.9', 'high'],
])('%s lb is refused in pounds', (text, side) => {
  expect(wordsIn(weight('lb').safeParse(text).error)).toBe(
    `That is too ${side}. Enter 44.1 to 881.8 lb.`,
  );
});

test('a field that was not touched is not converted back', () => {
  expect(weight('lb', 82.37).parse('181.6')).toBe(82.37);
});

test('eight drinks of 8 oz total 64 oz', () => {
  const total = Array(8)
    .fill(toStored(8, 'oz'))
    .reduce((sum, ml) => sum + ml);
  expect(toShown(total, 'oz')).toBe(64);
});

test('a change that rounds to nothing has no minus sign', () => {
  expect(toShown(-0.01, 'kg')).toBe(0);
});
