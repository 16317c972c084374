import { t } from 'i18next';
import english from '../../../locales/en';
import { speak } from '../../../locales/language';
import { linesOf, readText } from '../../../tests/support/weightFiles';
import { cautionText, refusalText, skipText } from '../../../utils/importWords';

const VOICE = { t, decimal: '.' };
beforeAll(() => speak('en', english));

const asked = (text, answers) => Object.keys(readText(text, answers).ask ?? {});
const refusalOf = (text, answers?) =>
  refusalText(readText(text, answers).error, VOICE);
const reasons = ({ skipped }) =>
  skipped.map(({ line, reason }) => `${line} ${skipText(reason, VOICE)}`);

describe('questions', () => {
  test('all that is open is asked at once', () => {
    const text =
      'Date,Name,Weight\n01/02/2025,Ana,60\n03/02/2025,Bo,80\n04/02/2025,ana,61';
    expect(readText(text).ask).toMatchObject({
      person: [
        { name: 'Ana', count: 2 },
        { name: 'Bo', count: 1 },
      ],
      unit: { example: 60, units: ['kg', 'lb'] },
      dateOrder: {
        example: '01/02/2025',
        readings: [
          { order: 'dmy', date: '2025-02-01' },
          { order: 'mdy', date: '2025-01-02' },
        ],
      },
    });
    const answers = { person: 'ANA', unit: 'kg', dateOrder: 'dmy' };
    expect(linesOf(text, answers)).toEqual(['2025-02-01 60', '2025-02-04 61']);
    expect(refusalOf(text, { ...answers, person: 'Cy' })).toBe(
      'No row is for “Cy”. The file has “Ana”, “Bo”.',
    );
  });

  test('an answer never overrides the file', () => {
    const answers = {
      unit: 'lb',
      dateOrder: 'mdy',
      person: 'Bo',
      columns: { date: 0, weight: 3 },
    };
    expect(
      linesOf(
        'Date,User,Weight (kg),Goal\n01/02/2025,Ana,60,55\n13/02/2025,Ana,,55',
        answers,
      ),
    ).toEqual(['2025-02-01 60']);
  });

  test('the unit is asked however telling the numbers look', () => {
    expect(asked('Date,Weight\n2025-01-01,450')).toEqual(['unit']);
    expect(asked('Goal weight: 70 kg\nDate,Weight\n2025-01-01,80')).toEqual([
      'unit',
    ]);
    expect(readText('Date,Weight\n2025-01-01,12.5').ask.unit.units).toContain(
      'st',
    );
  });

  test('dates that contradict each other are asked about, and the others skipped', () => {
    const text = 'Date,kg\n13/01/2025,80\n01/14/2025,81\n01/02/2025,82';
    expect(asked(text)).toEqual(['dateOrder']);
    expect(linesOf(text, { dateOrder: 'dmy' })).toEqual([
      '2025-01-13 80',
      '2025-02-01 82',
    ]);
  });

  test('a short year that may come first is asked about', () => {
    const text = 'Datum;Vikt (kg)\n25-05-16;80\n25-05-17;81';
    expect(
      readText(text).ask.dateOrder.readings.map(({ order }) => order),
    ).toEqual(['dmy', 'ymd']);
    expect(linesOf(text, { dateOrder: 'ymd' })).toEqual([
      '2025-05-16 80',
      '2025-05-17 81',
    ]);
    expect(asked('Date,kg\n16/05/25,80\n17/05/25,81')).toEqual([]);
  });

  test('no order is asked where both give the same, or the header names it', () => {
    expect(linesOf('Date,kg\n02/02/2025,80')).toEqual(['2025-02-02 80']);
    expect(linesOf('Date (mm/dd/yyyy),kg\n01/02/2025,80')).toEqual([
      '2025-01-02 80',
    ]);
  });

  test.each([
    'Date,Goal weight,Mine',
    'Date,Weight (trend),Weight (goal)',
    'Date,Weight,Weight',
    'Date,Fat mass (kg),Waist',
    'Date,Reps,Weight (kg)',
    'Date,Ana,Bo',
    'Date,Steps,Value',
  ])('the columns of "%s" are asked', header => {
    const text = `${header}\n2025-01-01,70,80`;
    expect(
      readText(text).ask.columns.weights.map(({ index }) => index),
    ).toEqual([1, 2]);
    expect(
      linesOf(text, { columns: { date: 0, weight: 2 }, unit: 'kg' }),
    ).toEqual(['2025-01-01 80']);
  });
});

describe('one entry for a date', () => {
  test('is the earliest reading, else the first row', () => {
    const timed =
      'Date,Time,kg\n2025-01-01,9:00 PM,82\n2025-01-01,7:00 AM,81\n2025-01-01,8:00 AM,83';
    expect(linesOf(timed)).toEqual(['2025-01-01 81']);
    expect(readText(timed).skipped.map(({ line }) => line)).toEqual([2, 4]);
    expect(linesOf('Date,kg\n2025-01-01,82\n2025-01-01,81')).toEqual([
      '2025-01-01 82',
    ]);
  });

  test('a UTC stamp counts in the phone’s zone, and any other as written', () => {
    const text =
      'Date,kg\n2025-01-02T03:00:00Z,80\n2025-01-04T03:00:00+01:00,81\n2025-01-06 03:00,82\n1736305200,83';
    expect(linesOf(text, {}, 'America/Los_Angeles')).toEqual([
      '2025-01-01 80',
      '2025-01-04 81',
      '2025-01-06 82',
      '2025-01-07 83',
    ]);
    expect(
      linesOf('Time (UTC),kg\n2025-01-01 23:00,80', {}, 'Asia/Tokyo'),
    ).toEqual(['2025-01-02 80']);
  });
});

describe('rows that are not taken', () => {
  test('each has its line and its reason', () => {
    const outcome = readText(
      [
        'Date,Weight (kg),Note,Deleted',
        '2025-01-01,80,"two',
        'lines"',
        '',
        '2025-01-02,--,,',
        '2025-01-03,0,,',
        '2025-01-04,81,,true',
        '2025-01-05,about 80,,',
        '2025-02-30,80,,',
        ',80,,',
        '2025-01-06,805,,',
        '2099-01-01,80,,',
        '2025-01-07,80,5,,',
        '2025-01-08;80',
        '2025-01-09,,,',
      ].join('\n'),
    );
    expect(outcome.entries).toHaveLength(1);
    expect(reasons(outcome)).toEqual([
      '5 The row has no weight.',
      '6 The row has no weight.',
      '7 The row is marked as deleted.',
      '8 The weight “about 80” is not a number.',
      '9 “2025-02-30” is not a date with a day, a month and a year.',
      '10 The row has no date.',
      '11 The weight “805” is outside 20 to 400 kg.',
      '12 The date 2099-01-01 is in the future.',
      '13 “80,5” may be one weight or two cells. Write it with a point.',
      '14 “2025-01-08;80” is not a date and a weight in separate cells.',
      '15 The row has no weight.',
    ]);
  });

  test.each(['Date,kg\n', ''])(
    'an unquoted decimal comma is never read as a whole number (%j)',
    header => {
      expect(
        refusalOf(`${header}2025-01-01,80,5`, {
          unit: 'kg',
          columns: { date: 0, weight: 1 },
        }),
      ).toMatch(/“80,5” may be one weight/);
    },
  );

  test('times under a date that can’t be read do not join the date above', () => {
    const text =
      'Time,Weight\n"Jan 2, 2025",\n9:00 AM,80 kg\n"Jam 1, 2025",\n7:00 AM,81 kg';
    expect(linesOf(text)).toEqual(['2025-01-02 80']);
  });

  test('a later section is not read as weights, whatever its words', () => {
    expect(
      linesOf(
        'Date,kg\n2025-01-01,80\n\nRuoka\nMilloin,Kalorit\n2025-01-02,185',
      ),
    ).toEqual(['2025-01-01 80']);
  });

  test('a date that heads a group is no skipped row, and a range is in the file’s unit', () => {
    expect(reasons(readText('Time,lb\n2025-01-02\n7:00,180\n8:00,44'))).toEqual(
      ['4 The weight “44” is outside 44.1 to 881.8 lb.'],
    );
  });

  test('a goal is no weigh-in, by its row’s type or its section’s title', () => {
    const text =
      'Goal tracker\nDate,Type,kg\n2025-01-01,Goal,70\n2025-01-01,Scale,80\nGoals\nDate,kg\n2025-02-01,70';
    expect(linesOf(text)).toEqual(['2025-01-01 80']);
  });

  test('a stray quotation mark loses no row', () => {
    expect(
      linesOf(
        'Date,kg,Note\n2025-01-01,80,"big meal\n2025-01-02,81,\n2025-01-03,82,"ok"',
      ),
    ).toEqual(['2025-01-01 80 "big meal', '2025-01-02 81', '2025-01-03 82 ok']);
  });
});

test('a note that had to change is reported', () => {
  const text = `Date,kg,Note\n2025-01-01,80,${'x'.repeat(199)}👍\n2025-01-02,80,caf\ufffd`;
  const { entries, cautions } = readText(text);
  expect(entries[0].note).toBe('x'.repeat(199));
  expect(cautions.map(caution => cautionText(caution, VOICE))).toEqual([
    expect.stringMatching(/^Line 2: .*200 characters/),
    expect.stringMatching(/^Line 3: .*UTF-8/),
  ]);
});

describe('a refusal names its cause', () => {
  test.each(
    [
      [/empty/, ' \n'],
      [/no rows/, 'Date,Weight\n'],
      [/No column holds dates/, 'Weight\n80\n81'],
      [/No column holds body weights/, 'Date,Mood\n2025-01-01,good'],
      [/Line 2: “March 2025” is not a date/, 'Date,kg\nMarch 2025,80'],
      [/workbook/, 'PK\u0003\u0004'],
      [/UTF-16/, 'D\0a\0t\0e\0'],
      [/web page/, '<html><td>80</td></html>'],
      [/too long/, `Date,kg\n${'x'.repeat(40_000)}\n2025-01-01,80`],
      [/never closed/, `Date,kg,Note\n${'2025-01-01,80,"a"b\n'.repeat(300)}`],
    ].map(([cause, text]) => ({ cause, text })),
  )('$cause', ({ cause, text }) => {
    expect(refusalOf(text)).toMatch(cause);
  });

  test('20 MB and 100,000 rows', () => {
    expect(refusalOf(' '.repeat(20 * 2 ** 20 + 1))).toMatch(
      /larger than 20 MB/,
    );
    expect(refusalOf(`Date,kg\n${'2025-01-01,80\n'.repeat(100_001)}`)).toMatch(
      /more than 100,000 rows/,
    );
  });
});
