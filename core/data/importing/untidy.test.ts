import { linesOf, readText } from '../../../tests/support/weightFiles';
import { shiftDate } from '../time/calendar';
import { losesNumber } from './leftOut';
import { withOddReadings } from './oddReadings';

const asked = (text, answers?) =>
  Object.keys(readText(text, answers).ask ?? {});
const codes = list => list.map(({ line, reason }) => `${line} ${reason.code}`);
const datesOf = (text, answers?) =>
  readText(text, answers).entries.map(({ date }) => date);
const log = (...rows) => ['Date,Weight (kg),Notes', ...rows].join('\n');
const onDates = dates => log(...dates.split(' ').map(date => `${date},80,`));
const daily = weights =>
  log(...weights.map((kg, at) => `${shiftDate('2025-01-01', at)},${kg},`));

describe('a text row ends nothing', () => {
  describe.each([
    'Start,,back on track',
    'Start,second try,',
    'Time,for a change,',
    'Date,,with Sam',
    'Spring,,\nAway,no scale,',
    'Spring\nWeigh-in,forgotten,',
    'Next goal: fit the suit,,\nDate,Weight (kg),Notes',
    'Day,off,',
    'Week 2,,',
    'March 2025,,',
  ])('%j', remark => {
    const rows = ['2025-03-01,80,', '2025-03-02,80.4,ok', '2025-03-03,80.2,'];
    test.each([0, 1, 2, 3])('after %i readings', at => {
      expect(
        linesOf(log(...rows.slice(0, at), remark, ...rows.slice(at))),
      ).toEqual(['2025-03-01 80', '2025-03-02 80.4 ok', '2025-03-03 80.2']);
    });
  });

  test('between two readings of one date', () => {
    expect(
      linesOf(
        log(
          '2025-03-01,80,',
          'Start,again',
          '2025-03-01,81,',
          '2025-03-02,81,',
        ),
      ),
    ).toHaveLength(2);
  });

  test('in a file with no header either', () => {
    expect(
      linesOf('2025-03-01,80kg\nStart,again\n2025-03-02,81kg'),
    ).toHaveLength(2);
  });

  test.each([
    'Date,Waist\n2025-03-02,82',
    'Vyötärö\nMilloin,Mitta\n2025-03-01,82\n2025-03-02,82',
  ])('but a table of similar numbers is left out: %j', other => {
    const { entries, skipped } = readText(log('2025-03-01,80,', other));
    expect(entries).toHaveLength(1);
    expect(skipped.some(losesNumber)).toBe(true);
  });
});

describe('stones with a point', () => {
  const pounds = (text, answers?) =>
    readText(text, answers).entries.map(({ weightKg }) =>
      Number((weightKg / 0.45359237).toFixed(2)),
    );

  test.each([
    'Date,Weight (st)\n2025-03-01,11.10\n2025-03-02,11.9',
    'Date;Weight\n2025-03-01;11,10 st\n2025-03-02;11,9 st',
    'Date,Weight\n2025-03-01,11.10\n2025-03-02,11.9',
  ])('are asked about: %j', text => {
    expect(asked(text, { unit: 'st' })).toEqual(['stones']);
    expect(pounds(text, { unit: 'st', stones: 'pounds' })).toEqual([164, 163]);
    expect(pounds(text, { unit: 'st', stones: 'decimal' })).toEqual([
      155.4, 166.6,
    ]);
  });

  test('a fraction above 13 settles it, whatever the answer', () => {
    const text = 'Date,Stones\n2025-03-01,11.10\n2025-03-02,11.25';
    expect(pounds(text, { stones: 'pounds' })).toEqual([155.4, 157.5]);
  });

  test('but not under a heading that names pounds', () => {
    const text = 'Date,Weight (st lb)\n2025-03-01,11.15\n2025-03-02,11.10';
    expect(readText(text).ask.stones).toMatchObject({ stones: 11, pounds: 10 });
    expect(codes(readText(text, { stones: 'pounds' }).skipped)).toEqual([
      '2 notPounds',
    ]);
  });

  test('whole stones need no question', () => {
    expect(pounds('Date,st\n2025-03-01,11\n2025-03-02,11.0')).toEqual([
      154, 154,
    ]);
  });
});

describe('text', () => {
  test.each(['Notes & remarks', 'MY COMMENTS', 'Tagesnotiz', 'user_note'])(
    'under "%s" is the note',
    name => {
      expect(
        linesOf(`Date,Note ID,kg,${name},Memo\n2025-03-01,7,80,tired,seen`),
      ).toEqual(['2025-03-01 80 tired']);
    },
  );

  test('in any other column is warned of, however seldom it is filled', () => {
    const rows = Array.from(
      { length: 400 },
      (_, at) =>
        `Mon,${shiftDate('2024-01-01', at)},80,21.5 %,${at === 301 ? 'low' : ''}`,
    );
    expect(
      readText(['Day,Date,kg,Fat,Mood', ...rows].join('\n')).cautions,
    ).toEqual([
      { line: 303, more: 0, reason: { code: 'textColumn', name: 'Mood' } },
    ]);
    expect(codes(readText('2025-03-01,80 kg,tired').cautions)).toEqual([
      '1 unnamedText',
    ]);
  });

  test('a weight typed into the note is a row that could not be read', () => {
    expect(readText(log('2025-03-01,80,', '2025-03-02,,80.4')).skipped).toEqual(
      [{ line: 3, fault: true, reason: { code: 'strayNumber', cell: '80.4' } }],
    );
  });
});

describe('odd readings', () => {
  const oddOf = text => readText(text).odd.map(({ weightKg }) => weightKg);
  const shared = log(
    '2025-03-01 07:00,68.2,',
    '2025-03-02 06:50,35,',
    '2025-03-02 07:10,68,',
    '2025-03-03 19:00,90,',
    '2025-03-04 07:00,67.9,',
  );

  test('are left out before a date’s earliest is chosen', () => {
    expect(linesOf(shared)).toEqual([
      '2025-03-01 68.2',
      '2025-03-02 68',
      '2025-03-04 67.9',
    ]);
    expect(codes(readText(shared).skipped)).toEqual(['3 odd', '5 odd']);
  });

  test('take their dates when they are taken back in', () => {
    const { entries, odd } = readText(shared);
    expect(withOddReadings(entries, odd).map(one => one.weightKg)).toEqual([
      68.2, 35, 90, 67.9,
    ]);
  });

  test.each([
    [[50, 80, 80, 81], [50]],
    [[80, 81, 80, 50], [50]],
    [
      [80, 80, 50, 51, 50, 81, 80, 80],
      [50, 51, 50],
    ],
    [[80, 50], []],
    [[80, 83, 79, 84, 80], []],
    [[80, 80, 80, 80, 80, 95, 95, 95, 95, 95], []],
  ])('among %j are %j', (weights, odd) => {
    expect(oddOf(daily(weights))).toEqual(odd);
  });

  test('a new weight after a long gap is not one', () => {
    expect(
      oddOf(
        log(
          '2021-03-01,120,',
          '2021-03-02,120,',
          '2021-03-03,121,',
          '2025-03-01,75,',
        ),
      ),
    ).toEqual([]);
  });
});

describe('rows typed with spaces', () => {
  test.each([
    ['2025-03-02   80.4', ''],
    ['2 Mar 2025 80.4 kg', ''],
    ['2025-03-02 7:30 80.4,,', ''],
    ['20250302 80.4 after a run', ' after a run'],
  ])('%j is read', (row, note) => {
    expect(linesOf(log('2025-03-01,80,', row))[1]).toBe(
      `2025-03-02 80.4${note}`,
    );
  });

  test.each(['2025-03-02 80,4', '2025-03-02 80,4,', '2025-03-02 95 80.4'])(
    '%j is not guessed at',
    row => {
      expect(readText(log('2025-03-01,80,', row)).skipped).toMatchObject([
        { line: 3, fault: true },
      ]);
    },
  );

  test('may open a file with no header, and be most of it', () => {
    expect(
      linesOf('20250301 80.1\n20250302  80.2\n20250303\t80.3', { unit: 'kg' }),
    ).toHaveLength(3);
  });
});

describe('dates with no year', () => {
  const ACROSS = ['2022-12-30', '2022-12-31', '2023-01-02', '2023-02-14'];

  test.each([
    '12/30 12/31 1/2 2/14',
    '30.12. 31.12. 2.1. 14.2.',
    '30.12 31.12 02.01 14.02',
    '30-Dec 31-Dec 2-Jan 14-Feb',
    '12月30日 12月31日 1月2日 2月14日',
    '02-14 01-02 12-31 12-30',
    '12-30 01-02 12-31 02-14',
  ])('%s runs on from the first year', dates => {
    expect(asked(onDates(dates))).toEqual(['year']);
    expect(datesOf(onDates(dates), { year: 2022 })).toEqual(ACROSS);
  });

  test('the years on offer end no later than today', () => {
    expect(readText(onDates('12-30 06-02')).ask.year[0]).toEqual({
      year: 2024,
      from: '2024-12-30',
      to: '2025-06-02',
    });
  });

  test('the order may be open too', () => {
    expect(asked(onDates('1/2 1/3'))).toEqual(['dateOrder', 'year']);
  });

  test('a year in another row or column settles it, whatever the answer', () => {
    expect(
      datesOf(onDates('30/12 31/12/2022 2/1 14/2'), { year: 2010 }),
    ).toEqual(ACROSS);
    expect(datesOf('Year,Date,kg\n2022,30 Dec,80', { year: 2010 })).toEqual([
      '2022-12-30',
    ]);
  });

  test('a month and a day may have columns of their own', () => {
    expect(datesOf('Month,Day,kg\n1,2,80', { year: 2022 })).toEqual([
      '2022-01-02',
    ]);
  });

  test('29 February needs a leap year', () => {
    expect(
      codes(readText(onDates('02-28 02-29'), { year: 2023 }).skipped),
    ).toEqual(['3 notDate']);
  });
});

describe('six-digit dates', () => {
  test.each([
    '240227 240228 240229 240301',
    '270224 280224 290224 010324',
    '022724 022824 022924 030124',
  ])('%s need no question', dates => {
    const expected = ['2024-02-27', '2024-02-28', '2024-02-29', '2024-03-01'];
    expect(datesOf(onDates(dates))).toEqual(expected);
    expect(datesOf(dates.replace(/(\d+) ?/g, '$1\t80kg\n'))).toEqual(expected);
  });

  test.each(['240301', '240301 240302', '010324 020324 030324 040324'])(
    '%s leave the order open',
    dates => {
      expect(asked(onDates(dates))).toEqual(['dateOrder']);
    },
  );

  test('a log of each month’s first day is not taken for year-first', () => {
    const dates = '01/11/20 01/12/20 01/01/21 01/02/21 01/03/21';
    expect(asked(onDates(dates))).toEqual(['dateOrder']);
  });
});

describe('bytes that are not UTF-8', () => {
  test('are named where they cost a row or a column', () => {
    const { cautions } = readText(
      'Data;Peso (kg);Observa\ufffd\ufffdes\n1 abril 2025;80;bem\n1 mar\ufffdo 2025;81;',
    );
    expect(codes(cautions)).toEqual(['3 rowEncoding', '2 nameEncoding']);
  });

  test('are the cause of a refusal that they bring about', () => {
    expect(readText('Date;kg\n1 ao\ufffdt 2025;80').error).toEqual({
      code: 'notUtf8',
      line: 2,
    });
  });
});

describe('drinks', () => {
  test.each([
    'Date,Beverage,Amount\n2025-03-01,Kombucha,330',
    'Date,Water\n2025-03-01,250',
    'Datum;Menge (ml)\n2025-03-01;250',
    'Date,Amount,Unit\n2025-03-01,64,fl oz',
    'Date,Type,Value\n2025-03-01,Tea,200',
    '2025-03-01,Coffee,200',
    '2025-03-01,200 ml',
  ])('are not offered as weights: %j', text => {
    expect(readText(text, { unit: 'kg' }).error).toEqual({ code: 'drinks' });
  });

  test('in a note do not make a file a drink log', () => {
    expect(asked('Date,Mine,Remark\n2025-03-01,80,2 l')).toEqual(['columns']);
  });

  test('beside weights leave the weights readable', () => {
    expect(linesOf('Date,kg,Drink\n2025-03-01,80,Tea')).toEqual([
      '2025-03-01 80',
    ]);
    expect(
      readText('Date,Mine,Water (ml)\n2025-03-01,80,250').ask.columns.weights,
    ).toMatchObject([{ name: 'Mine' }]);
  });
});
