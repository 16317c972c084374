import fc from 'fast-check';
import { readWeights } from '../../core/data/importing/readWeights';
import { runAtOnce } from '../../core/data/importing/slices';
import { readAppleHealth } from '../../core/data/importing/sources/appleHealth';
import openFile from '../../core/data/importing/sources/openFile';
import {
  healthRecord,
  healthXml,
  workbookOf,
  zipOf,
} from '../support/sourceFiles';

const HERE = { zone: 'America/Los_Angeles', today: '2026-06-01' };

function open(content, onRead = undefined) {
  const bytes = Buffer.from(content);
  async function read(start, length) {
    onRead?.(length);
    return bytes.subarray(start, start + length);
  }
  return openFile({ size: bytes.length, read }, HERE);
}

const read = ({ weights }, answers = {}) =>
  runAtOnce(readWeights(weights, answers, HERE));
const weighIns = (contents, answers = {}) =>
  read(contents, answers).entries.map(
    ({ date, weightKg }) => `${date} ${weightKg.toFixed(2)}`,
  );
const refusal = async content => (await open(content)).error?.code;

/** Changes a number in the directory's listing of an archive's first file. */
function relisted(zip, position, value) {
  const bytes = Buffer.from(zip);
  bytes.writeUInt32LE(value, bytes.indexOf('PK\x01\x02') + position);
  return bytes;
}

const WATER = healthRecord(
  'DietaryWater',
  'mL',
  250,
  '2025-03-02 10:00:00 +0100',
);
const HEALTH = healthXml([
  healthRecord('BodyMass', 'kg', 83, '2025-03-01 21:00:00 +0100'),
  healthRecord('BodyMass', 'kg', 82.4, '2025-03-01 00:10:00 +0100'),
  healthRecord('LeanBodyMass', 'kg', 61, '2025-03-02 06:00:00 +0100'),
  healthRecord('BodyMassIndex', 'count', 25, '2025-03-02 06:00:00 +0100'),
  healthRecord('BodyMass', 'lb', 181, '2025-03-02 07:00:00 +0100'),
  healthRecord('BodyMass', 'st', 12.9, '2025-03-03 07:00:00 +0100'),
  `<Correlation type="HKCorrelationTypeIdentifierFood">${WATER}</Correlation>`,
  WATER,
]);
const HEALTH_WEIGH_INS = [
  '2025-03-01 82.40',
  '2025-03-02 82.10',
  '2025-03-03 81.92',
];

describe('Apple Health', () => {
  test.each([
    ['bare', HEALTH],
    ['zipped', zipOf({ 'a/export_cda.xml': '<x/>', 'a/export.xml': HEALTH })],
    [
      'stored, under a translated name',
      zipOf({ '导出.xml': HEALTH }, { level: 0 }),
    ],
  ])('gives its weights and its water: %s', async (_, file) => {
    const contents = await open(file);
    expect(weighIns(contents)).toEqual(HEALTH_WEIGH_INS);
    expect(contents.drinks.rows.map(({ cells }) => cells)).toEqual([
      ['Time', 'Amount', 'Unit'],
      ['2025-03-02 10:00:00 +0100', '250', 'mL'],
    ]);
  });

  test('reads alike wherever the pieces are cut', async () => {
    const bytes = Buffer.from(HEALTH);
    const whole = await open(bytes);
    for (let length = 1; length < 200; length += 1) {
      const pour = async take => {
        for (let at = 0; at < bytes.length; at += length)
          take(bytes.subarray(at, at + length));
      };
      expect(
        await readAppleHealth({ size: bytes.length, pour }, jest.fn()),
      ).toEqual(whole);
    }
  });

  test('says so when it is cut short, or holds neither', async () => {
    expect(await refusal(HEALTH.slice(0, -20))).toBe('damaged');
    expect(await refusal(healthXml([]))).toBe('healthWithoutWeights');
  });
});

describe('Fitbit', () => {
  const month = (date, weight) =>
    JSON.stringify([{ logId: 1, weight, bmi: 23, date, time: '23:59:59' }]);

  test('has its month first, and is asked only for the unit', async () => {
    const contents = await open(month('03/04/23', 160));
    expect(Object.keys(read(contents).ask)).toEqual(['unit']);
    expect(weighIns(contents, { unit: 'lb' })).toEqual(['2023-03-04 72.57']);
  });

  test('gives every month of an archive, and reads nothing else of it', async () => {
    let bytesRead = 0;
    const zip = zipOf(
      {
        'Takeout/Fitbit/weight-2023-03-01.json': month('03/04/23', 80),
        'Takeout/Fitbit/steps-2023-03-01.json': ' '.repeat(2 ** 21),
        'Takeout/Fitbit/weight-2023-04-01.json': month('04/05/23', 81),
      },
      { level: 0 },
    );
    const contents = await open(zip, length => {
      bytesRead += length;
    });
    expect(weighIns(contents, { unit: 'kg' })).toEqual([
      '2023-03-04 80.00',
      '2023-04-05 81.00',
    ]);
    expect(bytesRead).toBeLessThan(zip.length / 4);
  });
});

describe('a workbook', () => {
  const log = (serial, kg = 82.39999999999999) => [
    ['Date', 'Weight (kg)'],
    [{ serial }, kg],
  ];

  test.each([
    [false, 45717],
    [true, 44255],
  ])('has its dates as shown, with date1904 %s', async (date1904, serial) => {
    const rows = [
      ['Date', 'Time', 'kg'],
      [],
      [{ serial }, { serial: 7 / 24 }, 82.39999999999999],
    ];
    const contents = await open(workbookOf({ Log: rows }, { date1904 }));
    expect(contents.weights.rows[1]).toEqual({
      line: 3,
      cells: ['2025-03-01', '07:00:00', '82.4'],
    });
    expect(weighIns(contents)).toEqual(['2025-03-01 82.40']);
  });

  test('gives the sheet that holds the weights', async () => {
    const steps = [
      ['Date', 'Steps'],
      [{ serial: 45717 }, 90],
      [{ serial: 45718 }, 95],
    ];
    const contents = await open(
      workbookOf({
        About: [['My log']],
        Steps: steps,
        Empty: [],
        Log: log(45717.3),
      }),
    );
    expect(weighIns(contents)).toEqual(['2025-03-01 82.40']);
    expect(contents.sheets).toBeUndefined();
  });

  test('gives a sheet of drinks beside that of weights', async () => {
    const water = [
      ['Date', 'Drink', 'Amount (ml)'],
      [{ serial: 45717 }, 'Water', 250],
    ];
    const contents = await open(workbookOf({ Water: water, Log: log(45717) }));
    expect(weighIns(contents)).toEqual(['2025-03-01 82.40']);
    expect(contents.drinks.rows[1].cells).toEqual([
      '2025-03-01',
      'Water',
      '250',
    ]);
  });

  test('offers each of several such sheets', async () => {
    const { sheets } = await open(
      workbookOf({ Ana: log(45717), Bo: log(45717, 60) }),
    );
    expect(sheets.map(({ name }) => name)).toEqual(['Ana', 'Bo']);
  });

  test.each([
    ['<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>', 'tooManyCells'],
    ['<row r="4000000000"/>', 'damaged'],
    ['<row r="1"><c r="A1', 'damaged'],
    ['', 'empty'],
  ])('is refused for %s', async (xml, code) => {
    expect(await refusal(workbookOf({ Log: xml }))).toBe(code);
  });
});

describe('an archive', () => {
  const zip = zipOf({ 'export.xml': HEALTH });

  test('gives its one weight.csv', async () => {
    const contents = await open(
      zipOf({ 'sleep.csv': 'a', 'weight.csv': 'Date,kg\n2025-03-01,80' }),
    );
    expect(weighIns(contents)).toEqual(['2025-03-01 80.00']);
  });

  test.each([
    ['no weights', zipOf({ 'a.xml': '<a/>' }), 'archiveWithoutWeights'],
    ['no files', zipOf({}), 'archiveWithoutWeights'],
    ['its end missing', zip.subarray(0, -30), 'damaged'],
    ['a wrong checksum', relisted(zip, 16, 1), 'damaged'],
    ['more than it declares', relisted(zip, 24, 100), 'damaged'],
    ['a password', relisted(zip, 8, 0x80001), 'lockedArchive'],
    [
      'too much to unpack',
      relisted(workbookOf({}), 24, 2 ** 30),
      'unpacksTooLarge',
    ],
    [
      'endless padding',
      zipOf({ 'a.xml': `<HealthData>${' '.repeat(2 ** 24)}<a/></HealthData>` }),
      'damaged',
    ],
  ])('is refused for %s', async (_, file, code) => {
    expect(await refusal(file)).toBe(code);
  });

  test('with any byte changed is refused, or reads the same', async () => {
    const whole = await open(zip);
    await fc.assert(
      fc.asyncProperty(
        fc.nat(zip.length - 1),
        fc.nat(255),
        async (at, value) => {
          const opened = await open(Buffer.from(zip).fill(value, at, at + 1));
          expect('error' in opened ? whole : opened).toEqual(whole);
        },
      ),
      { seed: 1, numRuns: 500 },
    );
  });
});

test('JSON is an account, or is refused with its cause', async () => {
  const account = { exportedAt: '2026-01-01T00:00:00.000Z', records: {} };
  expect(await open(JSON.stringify(account, null, 2))).toEqual({ account });
  expect(await refusal('[{"steps": 5}]')).toBe('jsonWithoutWeights');
  expect(await refusal('[{"weight": 5')).toBe('damaged');
});

test("a workbook's 12.10 stones, which arrive as 12.1, are not read as 12 st 1 lb", async () => {
  const rows = [
    ['Date', 'Weight (st)'],
    ['2025-03-01', 12.9],
    ['2025-03-02', 12.1],
    ['2025-03-03', 12.11],
  ];
  const contents = await open(workbookOf({ Log: rows }));
  expect(read(contents, { stones: 'pounds' })).toMatchObject({
    entries: [{ date: '2025-03-01' }, { date: '2025-03-03' }],
    skipped: [{ line: 3, fault: true, reason: { code: 'oneOrTenPounds' } }],
  });
  expect(read(contents, { stones: 'decimal' }).entries).toHaveLength(3);
});
