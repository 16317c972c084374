import { wordsIn } from '../../../tests/support/inEnglish';
import createFormats from '../../../utils/formats';
import { stepWeight, weightSchema, weightText } from '../weighIns/weighInForm';
import { toShown, toStored } from './units';
import { joinStoneText } from './stoneText';

const separators = { decimal: '.', group: ',' };
const STONES = { unit: 'lb', inStones: true, separators };
const formatsIn = (weightUnit, inStones = false) =>
  createFormats({ locale: { separators }, weightUnit, inStones });
const typed = (stones, pounds) => joinStoneText({ stones, pounds });
const { weight, changeBetween } = formatsIn('lb', true);

test('every weight from 3 st 2.1 lb to 62 st 13.8 lb reads back as typed', () => {
  const schema = weightSchema(STONES);
  const all = Array.from({ length: 8378 }, (_, at) => [
    String(Math.floor((441 + at) / 140)),
    (((441 + at) % 140) / 10).toFixed(1),
  ]);
  const stored = all.map(parts => schema.parse(typed(...parts)));
  expect(stored.map(kg => weightText(kg, STONES))).toEqual(
    all.map(parts => typed(...parts)),
  );
  expect(stored.map(weight)).toEqual(
    all.map(([st, lb]) => `${st} st ${lb} lb`),
  );
  expect(all.at(-1)).toEqual(['62', '13.8']);
});

test('no stored weight shows 14 pounds', () => {
  const shown = Array.from({ length: 38001 }, (_, at) => weight(20 + at / 100));
  expect(shown.filter(text => text.includes('14.0'))).toEqual([]);
  expect(weight(toStored(181.96, 'lb'))).toBe('13 st 0.0 lb');
});

test.each([
  ['12', '14', 'Enter a number from 0 to 13.9 lb.'],
  ['12.5', '', 'Enter 3 st 2.1 to 62 st 13.8 lb.'],
  ['', '5', 'Enter 3 st 2.1 to 62 st 13.8 lb.'],
  ['3', '2', 'That is too low. Enter 3 st 2.1 to 62 st 13.8 lb.'],
  ['62', '13.9', 'That is too high. Enter 3 st 2.1 to 62 st 13.8 lb.'],
])('"%s" st "%s" lb is refused', (stones, pounds, message) => {
  const { error } = weightSchema(STONES).safeParse(typed(stones, pounds));
  expect(wordsIn(error)).toBe(message);
});

test('pounds may be left out or have a comma, and untouched text keeps its weight', () => {
  const schema = weightSchema(STONES, 82.37);
  expect(weight(schema.parse(typed('12', '')))).toBe('12 st 0.0 lb');
  expect(weight(schema.parse(typed('12', '4,5')))).toBe('12 st 4.5 lb');
  expect(schema.parse(weightText(82.37, STONES))).toBe(82.37);
});

test('the steppers carry between pounds and stones', () => {
  expect(stepWeight(typed('12', '13.9'), 1, STONES)).toBe(typed('13', '0.0'));
  expect(stepWeight(typed('13', '0.0'), -1, STONES)).toBe(typed('12', '13.9'));
});

test('a change names stones only from one stone up', () => {
  expect(changeBetween(90, 82.4)).toBe('−1 st 2.7 lb');
  expect(changeBetween(82.4, 83)).toBe('+1.3 lb');
});

test.each(['kg', 'lb'])(
  'in %s a change is the difference of the shown weights',
  unit => {
    const formats = formatsIn(unit);
    const disagreeing = Array.from({ length: 2000 }, (_, at) => [
      60 + at * 0.0371,
      130 - at * 0.0293,
    ]).filter(([from, to]) => {
      const change = parseFloat(
        formats.changeBetween(from, to).replace('−', '-'),
      );
      return Math.abs(toShown(from, unit) + change - toShown(to, unit)) > 1e-9;
    });
    expect(disagreeing).toEqual([]);
  },
);
