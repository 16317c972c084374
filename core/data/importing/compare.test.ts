import { compareEntries } from './compare';

const logged = { date: '2025-01-01', weightKg: 66.4, note: 'after run' };
const compare = change =>
  compareEntries(
    [{ ...logged, ...change }],
    date => (date === logged.date ? logged : undefined),
    'kg',
  );

test.each([
  ['fresh', { date: '2025-01-02' }],
  ['identical', {}],
  ['identical', { weightKg: 66.4000015258789 }],
  ['identical', { note: '' }],
  ['identical', { weightKg: 66.41 }],
  ['conflicts', { weightKg: 66.5 }],
  ['conflicts', { note: 'before run' }],
])('counts as %s with %j', (kind, change) => {
  const filled = Object.entries(compare(change)).filter(
    ([, list]) => list.length > 0,
  );
  expect(filled.map(([name]) => name)).toEqual([kind]);
});

const LB = 0.45359237;

test.each([
  ['196.2 lb over 89.0 kg', 196.2 * LB, 89, 'kg', 1],
  ['196.2 lb over 89.0 kg', 196.2 * LB, 89, 'lb', 1],
  ['89.0 kg over 196.3 lb', 89, 196.3 * LB, 'lb', 1],
  ['196.2 lb over 196.3 lb', 196.2 * LB, 196.3 * LB, 'lb', 0],
  ['196.4 lb over 89.0 kg', 196.4 * LB, 89, 'kg', 0],
])('%s (%#)', (_, fileKg, loggedKg, unit, identical) => {
  expect(
    compareEntries(
      [{ ...logged, weightKg: fileKg }],
      () => ({ ...logged, weightKg: loggedKg }),
      unit,
    ).identical,
  ).toHaveLength(identical);
});

test('a replacement with no note keeps the logged one', () => {
  expect(compare({ weightKg: 70, note: '' }).conflicts[0].incoming).toEqual({
    ...logged,
    weightKg: 70,
  });
});
