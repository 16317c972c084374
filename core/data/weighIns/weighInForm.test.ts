import {
  slipAgainst,
  stepWeight,
  weighInFormSchema,
  weightText,
} from './weighInForm';
import { wordsIn } from '../../../tests/support/inEnglish';

const separators = { decimal: '.', group: ',' };
const KG = { unit: 'kg', separators };
const LB = { unit: 'lb', separators };
const TODAY = '2026-03-02';

function read(notation, typed, editing) {
  const { data, error } = weighInFormSchema(notation, TODAY, editing).safeParse(
    { weightKg: '80', date: TODAY, note: '', ...typed },
  );
  return data ?? wordsIn(error);
}

test('every weight from 44.1 to 881.8 lb reads back as typed', () => {
  const schema = weighInFormSchema(LB, TODAY);
  const typed = Array.from({ length: 8378 }, (_, at) =>
    ((441 + at) / 10).toFixed(1),
  );
  const readBack = typed.map(weightKg => {
    const saved = schema.parse({ weightKg, date: TODAY, note: '' });
    return weightText(JSON.parse(JSON.stringify(saved)).weightKg, LB);
  });
  expect(typed.at(-1)).toBe('881.8');
  expect(readBack).toEqual(typed);
});

test('pounds are stored as unrounded kg', () => {
  expect(read(LB, { weightKg: '180' }).weightKg).toBeCloseTo(81.6466266, 9);
});

test.each([
  ['82,4', 82.4],
  [' 82.4 ', 82.4],
  ['93,5', 93.5],
  ['65,5', 65.5],
  ['20', 20],
  ['400', 400],
])('%j is %d kg', (weightKg, kg) => {
  expect(read(KG, { weightKg }).weightKg).toBe(kg);
});

test.each([
  [LB, '44.0', 'That is too low. Enter 44.1 to 881.8 lb.'],
  [LB, '881.9', 'That is too high. Enter 44.1 to 881.8 lb.'],
  [LB, '20,5', 'That is too low. Enter 44.1 to 881.8 lb.'],
  [LB, '35,5', 'That is too low. Enter 44.1 to 881.8 lb.'],
  [KG, '82,4,1', 'Enter a number from 20 to 400 kg.'],
  [KG, '1e2', 'Enter a number from 20 to 400 kg.'],
  [KG, '', 'Enter a number from 20 to 400 kg.'],
])('a bad weight is refused in its own unit (%#)', (unit, weightKg, why) => {
  expect(read(unit, { weightKg })).toBe(why);
});

test.each([
  [LB, 82.37, '181.6'],
  [KG, 82.04, '82.0'],
])('an untouched weight stays exact (%#)', (unit, weightKg, shown) => {
  expect(weightText(weightKg, unit)).toBe(shown);
  const saved = read(unit, { weightKg: shown }, { date: TODAY, weightKg });
  expect(saved.weightKg).toBe(weightKg);
});

test.each([
  [{ date: '2026-03-03' }, 'Choose today or an earlier day.'],
  [{ date: '' }, 'Choose a date.'],
  [{ date: '2026-02-30' }, 'Choose a date.'],
  [{ date: '0026-03-02' }, 'Check the year.'],
  [{ note: 'x'.repeat(201) }, 'Use at most 200 characters.'],
])('a bad date or note is refused (%#)', (typed, why) => {
  expect(read(KG, typed)).toBe(why);
});

test('an entry dated tomorrow by a phone further east can be edited', () => {
  const date = '2026-03-03';
  expect(read(KG, { date }, { date, weightKg: 81 })).toMatchObject({ date });
});

test.each([
  ['82.4', 1, '82.5'],
  ['82,1', -1, '82.0'],
  ['20', -1, '20.0'],
  ['400', 1, '400.0'],
  ['', 1, '70.0'],
])('%j stepped by %d tenths is %j', (typed, direction, stepped) => {
  expect(stepWeight(typed, direction, KG)).toBe(stepped);
});

describe('a slip', () => {
  const log = [
    { date: '2026-01-01', weightKg: 100 },
    { date: '2026-03-01', weightKg: 80 },
  ];
  const against = (date, weightKg, editing) =>
    slipAgainst(log, { date, weightKg }, editing)?.weightKg;

  test('is more than a tenth from its neighbour', () => {
    expect(
      [88, 88.1, 72, 71.9].map(weightKg => against(TODAY, weightKg)),
    ).toEqual([undefined, 80, undefined, 80]);
  });

  test('is far from the entries on both sides of its own date', () => {
    expect(against('2026-02-01', 99)).toBeUndefined();
    expect(against('2026-02-01', 120)).toBe(100);
    expect(against('2025-12-01', 80)).toBe(100);
  });

  test('is never a first entry, a correction or an unchanged weight', () => {
    expect(slipAgainst([], log[0])).toBeUndefined();
    expect(against('2026-03-01', 80, log[1])).toBeUndefined();
    expect(against(TODAY, 99, log[1])).toBeUndefined();
  });
});
