import { unpackFault } from '../../models/faults';
import { mealFiguresOf } from './mealFigures';
import { writeMealsCsv } from './mealsCsv';
import { reportFormSchema } from './reportForm';
import { trendChangeIn } from './trendChange';

const TODAY = '2026-03-04';
const NOW = Date.parse('2026-03-04T09:00Z');

const dayOf = (date, meals, waiting = []) => ({
  date,
  waiting: waiting.map(label => ({ label })),
  meals: meals.map(([label, due, status = 'upcoming', marked, note]) => ({
    label,
    time: `${date}T${due}:00.000Z`,
    status,
    markedAt: marked && `${date}T${marked}:00.000Z`,
    note,
  })),
});

test('the share on time leaves out meals with no time and those to come', () => {
  const figures = mealFiguresOf(
    [
      dayOf('2026-03-03', [
        ['Breakfast', '08:00', 'eaten', '08:14'],
        ['Lunch', '12:00', 'eaten', '12:15'],
        ['Tea', '16:00', 'eaten'],
        ['Dinner', '19:00', 'skipped', '18:00'],
      ]),
      dayOf(TODAY, [['Breakfast', '08:00']]),
    ],
    TODAY,
    NOW,
  );
  expect(figures.onTime).toEqual({ meals: 1, of: 3, percent: 33 });
  expect(figures.mostMissed).toBeUndefined();
});

test('meals that are missed equally often are all named', () => {
  const days = [
    dayOf('2026-03-02', [], ['First', 'Second', 'Third']),
    dayOf('2026-03-03', [], ['First', 'Third']),
    dayOf(TODAY, [], ['First']),
  ];
  expect(mealFiguresOf(days, TODAY, NOW).mostMissed).toEqual({
    labels: ['First', 'Third'],
    times: 2,
  });
});

test.each([
  [['02-23', '03-02', '03-08', '03-09'], '02-23 03-08'],
  [['02-22', '03-02', '03-08'], '03-02 03-08'],
  [['02-25', '03-04'], '02-25 03-04'],
  [['02-22', '03-04'], undefined],
  [['02-27', '03-01', '03-09'], undefined],
  [[], undefined],
])('with weigh-ins on %j, the week of 2 March reads %s', (days, expected) => {
  const change = trendChangeIn(
    days.map(day => ({ date: `2026-${day}`, day })),
    { from: '2026-03-02', to: '2026-03-08' },
  );
  expect(change && `${change.first.day} ${change.last.day}`).toBe(expected);
});

test.each([
  ['pages', '2026-02-02', TODAY, []],
  ['pages', TODAY, TODAY, []],
  ['pages', '2026-02-01', TODAY, ['to reportTooLong']],
  ['csv', '2025-03-04', TODAY, []],
  ['csv', '2025-03-03', TODAY, ['to reportTooLong']],
  ['pages', TODAY, '2026-03-03', ['to reportEndsEarly']],
  ['pages', TODAY, '2026-03-05', ['to reportDateOutside']],
  ['pages', '0202-03-01', TODAY, ['from reportDateOutside']],
  ['pages', '', TODAY, ['from dateMissing']],
])('%s from "%s" to %s has the faults %j', (kind, from, to, faults) => {
  const { error } = reportFormSchema(TODAY).safeParse({ kind, from, to });
  expect(
    (error?.issues ?? []).map(
      ({ path, message }) => `${path} ${unpackFault(message).key}`,
    ),
  ).toEqual(faults);
});

test('the CSV has missed meals, local times, and no cell that runs as a formula', () => {
  const { days } = mealFiguresOf(
    [
      dayOf('2026-03-02', [], ['First']),
      dayOf('2026-03-03', [
        ['=1+1', '07:00', 'eaten', '06:55', '@home, "quick"'],
        ['Lunch', '11:00', 'skipped', '10:00'],
        ['Dinner', '18:00'],
        ['Supper', '22:30', 'eaten', '23:10'],
      ]),
    ],
    TODAY,
    NOW,
  );
  expect(writeMealsCsv(days, 'Europe/Berlin').split('\r\n')).toEqual([
    '\ufeffDate,Meal,Due,Outcome,Eaten,Minutes late,Note',
    '2026-03-02,First,,missed,,,',
    `2026-03-03,"'=1+1",2026-03-03 08:00,on time,2026-03-03 07:55,-5,"'@home, ""quick"""`,
    '2026-03-03,Lunch,2026-03-03 12:00,skipped,,,',
    '2026-03-03,Dinner,2026-03-03 19:00,missed,,,',
    '2026-03-03,Supper,2026-03-03 23:30,late,2026-03-04 00:10,40,',
    '',
  ]);
});
