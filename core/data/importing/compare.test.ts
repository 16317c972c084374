import { compareEntries } from './compare';

const logged = { date: '2025-01-01', weightKg: 66.4, note: 'after run' };
const compare = change =>
  compareEntries([{ ...logged, ...change }], date =>
    date === logged.date ? logged : undefined,
  );

test.each([
  ['fresh', { date: '2025-01-02' }],
  ['identical', {}],
  ['identical', { weightKg: 66.4000015258789 }],
  ['identical', { note: '' }],
  ['conflicts', { weightKg: 66.41 }],
  ['conflicts', { note: 'before run' }],
])('counts as %s with %j', (kind, change) => {
  const filled = Object.entries(compare(change)).filter(
    ([, list]) => list.length > 0,
  );
  expect(filled.map(([name]) => name)).toEqual([kind]);
});

test('a replacement with no note keeps the logged one', () => {
  expect(compare({ weightKg: 70, note: '' }).conflicts[0].incoming).toEqual({
    ...logged,
    weightKg: 70,
  });
});
