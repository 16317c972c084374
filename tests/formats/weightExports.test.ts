import { linesOf, readText } from '../support/weightFiles';

/* Each sample is made up, in the shape that its name says, and holds 80.5 kg on 14 March 2025. */
const EXPECTED = ['2025-03-14 80.5'];

const WITH_UNIT = {
  trale:
    '# This file was created with trale.\n#Date weight[kg]\n2025-03-14T08:00:00.000 80.5000000000',
  Libra:
    '#Version: 6\n#Units: lbs\n\n#date;weight;weight trend;body fat;log\n2025-03-14T06:00:00.000Z;177.5;178.0;;',
  'a stamp in milliseconds beside the date':
    '#Units:kg\n#date;weight;trend;time;fat;comment\n2025-03-14 06:00:00;80.5;81;1741932000000;;',
  'Fitbit Takeout':
    'timestamp,weight grams,data source\n2025-03-14T06:00:00Z,80500,Scale',
  'Apple Health records':
    'sep=,\ntype,sourceName,creationDate,startDate,endDate,unit,value\n' +
    'HKQuantityTypeIdentifierBodyMassIndex,Scale,2025-03-20 06:00:00 +0100,2025-03-14 05:00:00 +0100,2025-03-14 05:00:00 +0100,count,24\n' +
    'HKQuantityTypeIdentifierLeanBodyMass,Scale,2025-03-20 06:00:00 +0100,2025-03-14 05:00:00 +0100,2025-03-14 05:00:00 +0100,kg,60\n' +
    'HKQuantityTypeIdentifierBodyMass,Scale,2025-03-20 06:00:00 +0100,2025-03-14 06:00:00 +0100,2025-03-14 06:00:00 +0100,lb,177.5',
  'Apple Health days':
    'Date/Time,Lean Body Mass (kg),Weight/Body Mass (kg)\n2025-03-14 00:00:00,60,80.5',
  'a start and a finish':
    'Start,Finish,Body Mass (kg)\n14-Mar-2025 00:00,15-Mar-2025 00:00,80.5\n15-Mar-2025 00:00,16-Mar-2025 00:00,0.0',
  Garmin:
    'Time,Weight,Change,BMI,\n" Mar 14, 2025",\n9:21 PM,180.7 lbs,0.6 lbs,26.5,\n7:12 AM,177.5 lbs,0.8 lbs,26.4,',
  'Google Fit':
    'Date,Step count,Average weight (kg),Max weight (kg),Min weight (kg)\n2025-03-13,50,,,\n2025-03-14,70,80.5,81,80',
  'a row for each metric':
    'Day,Group,Metric,Unit,Amount\n2025-03-14,,Body Fat,%,21.5\n2025-03-14,,Weight (goal),kg,70\n2025-03-14,,Weight (Scale),kg,80.5',
  Beurer:
    'Benutzerdetails;;;\nGeburtsdatum;01.01.1980;;\nKörpergröße;180 cm;;\n\nGewicht;;;\nDatum;Uhrzeit;kg;BMI\n14.03.2025;07:00;80,5;24,8',
  HealthCoach:
    'UserId,MeasurementDate,MeasurementTime,WeightKg,WeightPound,BoneMassKg,CreatedDate,IsDeleted\n1,2025-03-14,07:00,80.5,177,3,2025-03-20,0',
  GoldenCheetah:
    'date,weightkg,fatkg,leankg,comment\n2025-03-14T12:00:00Z,80.5,22.1,58.4,',
  'trend before weight':
    'Date,Trend Weight (lbs),Weight (lbs),Optimal Weight(lbs)\n2025-03-14,180,177.5,160',
  'stones in one cell': 'Date,Weight\n14/03/2025,12 st 9.5 lb',
  'stones with a colon': 'Date,Weight (st:lb)\n14/03/2025,12:9.5',
  'stones and pounds apart': 'Date,Stone,Pounds\n14/03/2025,12,9.5',
  'decimal stones': 'Date,Weight (st)\n14/03/2025,12.68',
  'a unit column': 'Date,Weight,Unit\n2025-03-14,177.5,lbs',
  'a row of units': 'Date,Weight,Fat\n,lb,%\n2025-03-14,177.5,20',
  'a date in three columns': 'Year,Month,Day,Weight (kg)\n2025,3,14,80.5',
  'a weekday column': 'Day,Date,Weight kg\nFri,2025-03-14,80.5',
  'an unknown word for the date': 'Weights\nKiedy,Waga (kg)\n2025-03-14,80.5',
  'no header': '2025-03-14,80.5kg',
  Chinese: '测量时间,体重（斤）,体脂率\n2025年3月14日 07:00,161,20',
  Japanese: '測定日,タイムゾーン,体重(kg)\n2025/03/14 07:00,Asia/Tokyo,80.5',
  Korean: '날짜,체중(kg)\n2025. 3. 14.,80.5',
  Russian: 'Дата;Вес, кг\n14.03.2025;80,5',
  Spanish: 'Fecha;Peso corporal (kg);Peso objetivo (kg)\n14/03/2025;80,5;70',
};

const WITHOUT_UNIT = {
  'openScale 2':
    '"bone","comment","dateTime","lbm","weight"\n3.1,,"2025-03-14 09:57",60,80.5',
  'openScale 3':
    'DATE,TIME,WEIGHT,BODY_FAT,COMMENT\n2025-03-14,09:57:01.123,80.5,20,',
  TrendWeight:
    'Date,Actual Weight,Weight Is Interpolated,Trend Weight,Fat Is Interpolated\n2025-03-13,80.7,Yes,81,Yes\n2025-03-14,80.5,No,81,Yes',
  Zepp: 'time,weight,height,bmi,fatRate\n2025-03-14 11:30:30+0000,80.5,null,null,null',
  'Mi Fitness':
    'Uid,Sid,Key,Time,Value,UpdateTime\n1,s,steps,1741932000,"{""steps"":90}",1742932000\n1,s,weight,1741932000,"{""bmi"":24,""weight"":80.5}",1742932000',
  'Samsung Health':
    'com.samsung.health.weight,6320001,12\nupdate_time,start_time,height,weight,time_offset\n2025-03-20 06:00:00.000,2025-03-14 06:00:00.000,180,80.5,UTC+0100,',
  'Happy Scale': 'Date,Recorded,Moving Average\n2025-03-14,80.5,81',
  'Hacker’s Diet':
    'Date,Weight,Rung,Flag,Comment\nStartTrend,0,0,1195940413,1195940413,1.0\n2025-02-28,,,0,\nDate,Weight,Rung,Flag,Comment\n2025-03-14,80.5,,0,',
  'Fitbit sections':
    'Body\nDate,Weight,BMI\n"2025-03-14","80.5","24"\n\nFoods\nDate,Calories In\n"2025-03-15","185"',
  'a report with details above':
    '# Report Details\nDate,"Friday, March 21, 2025"\n\nDate,Weight\n"Friday, March 14, 2025",80.5',
  'no header, with Unix time': '1741932000;80,5',
  'French times': 'Jour,Heure,Poids\n14/03/25,17h,"81,4"\n14/03/25,6h38,"80,5"',
};

test.each(Object.keys(WITH_UNIT))('%s needs no question', name => {
  expect(linesOf(WITH_UNIT[name])).toEqual(EXPECTED);
});

test.each(Object.keys(WITHOUT_UNIT))('%s needs only the unit', name => {
  expect(Object.keys(readText(WITHOUT_UNIT[name]).ask ?? {})).toEqual(['unit']);
  expect(linesOf(WITHOUT_UNIT[name], { unit: 'kg' })).toEqual(EXPECTED);
});

const RESAVED = {
  'in capitals': text => text.toUpperCase(),
  'with Windows line ends and a byte order mark': text =>
    `\ufeff${text.replaceAll('\n', '\r\n')}\r\n`,
  'with old Mac line ends': text => text.replaceAll('\n', '\r'),
  'with empty rows': text => text.replaceAll('\n', '\n\n  \n'),
  'under a title': text => `My export\n\n${text}`,
};

test.each(Object.keys(RESAVED))('every sample reads the same %s', how => {
  const samples = Object.entries({ ...WITH_UNIT, ...WITHOUT_UNIT });
  expect(
    samples.map(([name, text]) => [
      name,
      linesOf(RESAVED[how](text), { unit: 'kg' }),
    ]),
  ).toEqual(samples.map(([name]) => [name, EXPECTED]));
});

test.each([',', ';', '\t', '|', ', '])('cells may be separated by %j', mark => {
  const rows = [
    ['Date', 'Note', 'Weight (kg)'],
    ['"Mar 14, 2025"', '"a, b; c"', '"80,5"'],
  ];
  expect(linesOf(rows.map(row => row.join(mark)).join('\n'))).toEqual([
    '2025-03-14 80.5 a, b; c',
  ]);
});

test('two exports joined in one file keep their own units', () => {
  expect(
    linesOf(
      'Date,Weight (kg)\n2025-03-14,80.5\nWeight (lb),Date\n177.5,2025-03-15',
    ),
  ).toEqual([...EXPECTED, '2025-03-15 80.5']);
});
