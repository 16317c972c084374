import fc from 'fast-check';
import { DRINK_KEYS } from '../../models/drinks';
import { mergeRecords } from './merge';
import { toItem } from './stampedItem';
import { nextStamp } from './stamps';

const at = time => `2026-03-02T${time}:00.000Z`;
const stamp = fc.constantFrom(...['07:00', '07:05', '09:00'].map(at));
const tombstone = id =>
  stamp.map(updatedAt => ({ id, updatedAt, deletedAt: updatedAt }));
/** A live item whose fields may be older than it is. */
const stamped = fields =>
  fc
    .tuple(
      fc.record({ updatedAt: stamp, ...fields }),
      fc.dictionary(fc.constantFrom('*', 'note', 'volumeMl', 'status'), stamp),
    )
    .map(([item, stamps]) => ({
      ...item,
      fieldStamps: { ...stamps, updatedAt: item.updatedAt },
    }));
const parts = fields =>
  fc.uniqueArray(
    fc
      .constantFrom('a', 'b', 'c')
      .chain(id =>
        fc.oneof(tombstone(id), stamped({ id: fc.constant(id), ...fields })),
      ),
    { selector: part => part.id },
  );

const VERSIONS = {
  weighIn: fc.oneof(
    tombstone('2026-03-02'),
    stamped({
      id: fc.constant('2026-03-02'),
      weightKg: fc.constantFrom(82.4, 82.9),
      note: fc.constantFrom('', 'Ill'),
    }),
  ),
  drinkIcon: fc.record({
    id: fc.constant(DRINK_KEYS[2]),
    updatedAt: stamp,
    sizes: parts({ volumeMl: fc.constantFrom(250, 330) }),
  }),
  dayPlan: fc.record(
    {
      id: fc.constant('2026-03-02'),
      date: fc.constant('2026-03-02'),
      updatedAt: stamp,
      scheduleId: fc.constantFrom(null, 's'),
      startedAt: fc.option(stamp, { freq: 2 }),
      startUpdatedAt: stamp,
      meals: parts({ status: fc.constantFrom('eaten', 'skipped') }),
    },
    {
      requiredKeys: [
        'id',
        'date',
        'updatedAt',
        'scheduleId',
        'startedAt',
        'meals',
      ],
    },
  ),
};

const anyDeleted = (...versions) =>
  JSON.stringify(versions).includes('deletedAt');

test.each(Object.entries(VERSIONS))(
  'two versions of a %s merge alike both ways, and again change nothing',
  (type, version) => {
    const merge = (a, b) => mergeRecords(type, a, b);
    fc.assert(
      fc.property(version, version, (a, b) => {
        const merged = merge(a, b);
        [merge(b, a), a, b].forEach(other =>
          expect(merge(merged, other)).toBe(merged),
        );
        expect(toItem(type, merge(b, a))).toEqual(toItem(type, merged));
      }),
      { seed: 1, numRuns: 300 },
    );
  },
);

// A deletion between two edits erases the earlier one only if it arrives between them. The server's order decides.
test.each(Object.entries(VERSIONS))(
  'three versions of a %s with no deletion merge alike in any order',
  (type, version) => {
    const merge = (a, b) => mergeRecords(type, a, b);
    const live = version.filter(one => !anyDeleted(one));
    fc.assert(
      fc.property(live, live, live, (a, b, c) => {
        const merged = toItem(type, [a, b, c].reduce(merge));
        [
          [c, b, a],
          [b, a, c, a],
          [a, merge(c, b)],
        ].forEach(order =>
          expect(toItem(type, order.reduce(merge))).toEqual(merged),
        );
      }),
      { seed: 1, numRuns: 200 },
    );
  },
);

test('the later weigh-in of a date wins on both devices', () => {
  const a = { id: '2026-03-02', weightKg: 82.4, updatedAt: at('07:00') };
  const b = { id: '2026-03-02', weightKg: 82.9, updatedAt: at('07:05') };
  expect([
    mergeRecords('weighIn', a, b),
    mergeRecords('weighIn', b, a),
  ]).toEqual([b, b]);
});

test('sizes added on two devices all stay', () => {
  const size = volumeMl => ({
    id: `s${volumeMl}`,
    volumeMl,
    updatedAt: at('07:00'),
  });
  const a = {
    id: 'tea',
    updatedAt: at('07:00'),
    sizes: [size(250), size(330)],
  };
  const b = {
    id: 'tea',
    updatedAt: at('07:05'),
    sizes: [size(250), size(500)],
  };
  expect(
    mergeRecords('drinkIcon', a, b).sizes.map(({ volumeMl }) => volumeMl),
  ).toEqual([250, 330, 500]);
});

test('a later edit to a meal keeps the start that another device set', () => {
  const plan = {
    id: '2026-03-02',
    date: '2026-03-02',
    scheduleId: 's',
    meals: [],
  };
  const snack = { id: 'snack', updatedAt: at('09:00') };
  const merged = mergeRecords(
    'dayPlan',
    { ...plan, startedAt: at('07:00'), updatedAt: at('07:00') },
    { ...plan, startedAt: null, updatedAt: at('09:00'), meals: [snack] },
  );
  expect(merged).toMatchObject({ startedAt: at('07:00'), meals: [snack] });
});

test('a phone whose clock is an hour slow stamps its edit after what it received', () => {
  expect(nextStamp(Date.parse(at('08:00')), at('09:00'))).toBe(
    '2026-03-02T09:00:00.001Z',
  );
  expect(nextStamp(Date.parse(at('10:00')), at('09:00'))).toBe(at('10:00'));
});
