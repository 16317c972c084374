import de from '../../../../locales/de/water';
import en from '../../../../locales/en/water';
import es from '../../../../locales/es/water';
import { runAtOnce } from '../slices';
import { readTable } from '../table';
import drinkNamed from './names';
import { readDrinks } from './readDrinks';

const HERE = {
  now: Date.parse('2026-06-01T20:00Z'),
  zone: 'Europe/Berlin',
  today: '2026-06-01',
};
const read = (text, answers = {}) =>
  runAtOnce(
    readDrinks(
      runAtOnce(readTable(new TextEncoder().encode(text))),
      answers,
      HERE,
    ),
  );
const linesOf = (text, answers?) => {
  const outcome = read(text, answers);
  return (
    outcome.drinks?.map(
      ({ date, at, iconId, volumeMl }) =>
        `${date} ${at.slice(11, 16)}Z ${iconId} ${Math.round(volumeMl)}`,
    ) ?? outcome
  );
};

test.each([en, de, es])(
  'every drink is known by its name in language %#',
  ({ drinks }) => {
    expect(Object.values(drinks).map(drinkNamed)).toEqual(Object.keys(drinks));
  },
);

test.each([
  [
    'Date,Time,Drink,Amount (ml)\n2026-01-13,08:10,Green tea,250',
    '07:10Z tea 250',
  ],
  [
    'Mein Protokoll\nDatum;Uhrzeit;Getränk;Menge (l)\n13.01.2026;08:10;Kaffee;0,25',
    '07:10Z coffee 250',
  ],
  [
    'fecha\tbebida\tcantidad\n13/01/2026\tAgua con gas\t330 ml',
    '11:00Z sparkling 330',
  ],
  [
    'DATE,WATER (FL OZ),GOAL (FL OZ)\n1/13/2026 8:10 PM,16.9,64',
    '19:10Z water 500',
  ],
  ['timestamp,amountMl\n2026-01-12T23:30:00Z,"1,500"', '23:30Z water 1500'],
  [
    'Time,Amount,Unit\n2026-01-13 08:10:00 +0100,8,fl_oz_us',
    '07:10Z water 237',
  ],
  ['Time,Amount,Unit\n2026-01-13 08:10:00 +0100,29.574,mL', '07:10Z water 30'],
  ['2026-01-13,08:10,Juice,200ml', '07:10Z juice 200'],
])('%j is read without a question', (text, drink) => {
  expect(linesOf(text)).toEqual([`2026-01-13 ${drink}`]);
});

test('the column, the unit and the order of a date are asked where they are open', () => {
  const text = 'Date,Ana,Bo\n01/02/2026,8,12';
  expect(read(text).ask.amountColumn.map(({ name }) => name)).toEqual([
    'Ana',
    'Bo',
  ]);
  expect(read(text, { amountColumn: 2 }).ask).toEqual({
    volumeUnit: { example: '12' },
  });
  const answers = { amountColumn: 2, volumeUnit: 'oz' };
  expect(read(text, answers).ask.dateOrder.example).toBe('01/02/2026');
  expect(linesOf(text, { ...answers, dateOrder: 'mdy' })).toEqual([
    '2026-01-02 11:00Z water 355',
  ]);
});

test('a day’s total is split, and whatever is changed or left out is named', () => {
  const { drinks, skipped, otherNames, splitRows } = read(
    `Date,Drink,Amount (ml)
2026-01-13,Water,2501
2026-01-14,Kvass,300
2026-01-15,Tea,2 cups
2026-01-16,Tea,5
2026-06-02,Tea,200
soon,Tea,200
2026-01-17,Tea,0`,
  );
  expect(drinks.map(({ volumeMl }) => volumeMl)).toEqual([1251, 1250, 300]);
  expect([otherNames, splitRows]).toEqual([['Kvass'], 1]);
  expect(skipped.map(({ reason }) => reason.code)).toEqual([
    'notAmount',
    'amountOutOfRange',
    'future',
    'notDate',
    'noAmount',
  ]);
});

test('cups are not guessed at', () => {
  expect(read('Date,Water (cups)\n2026-01-13,8')).toEqual({
    error: { code: 'noDrinks' },
  });
});
