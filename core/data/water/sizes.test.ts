import fc from 'fast-check';
import { DRINK_KEYS, drinkIconSchema } from '../../models/drinks';
import { applyEdit } from '../sync/edits';
import { mergeRecords } from '../sync/merge';
import { changedFields } from '../sync/patch';
import {
  hasOnlyDefaults,
  sizesOf,
  addSizePatch,
  defaultSizesPatch,
  deleteSizePatch,
  editSizePatch,
} from './sizes';
import { NEVER, toStamp } from '../sync/stamps';
import { toShown } from '../units/units';

const at = second => toStamp(Date.UTC(2026, 2, 2, 7, 0, second));
const tea = (stored, unit = 'ml') => ({ drink: 'tea', stored, unit });
const shown = source =>
  sizesOf(source).map(s => `${s.label} ${toShown(s.volumeMl, source.unit)}`);
const patched = (stored, sizes, second) =>
  applyEdit(
    {
      type: 'drinkIcon',
      record: { id: 'tea', updatedAt: NEVER, sizes: stored },
    },
    {
      type: 'drinkIcon',
      id: 'tea',
      change: () => (sizes.length > 0 ? { sizes } : undefined),
    },
    Date.parse(at(second)),
  )?.after.record.sizes;
function put(stored, id, volumeMl, second = 1, label = id) {
  const opened = sizesOf(tea(stored)).find(size => size.id === id);
  const typed = { label, volumeMl };
  return patched(
    stored,
    opened
      ? editSizePatch(tea(stored), id, changedFields(opened, typed))
      : addSizePatch(tea(stored), { id, ...typed }),
    second,
  );
}
const drop = (stored, id, second = 1) =>
  patched(stored, deleteSizePatch(tea(stored), id), second);
const restore = (source, second) =>
  patched(source.stored, defaultSizesPatch(source), second) ?? source.stored;
const merged = (...sides) =>
  sides
    .map(sizes => ({ id: 'tea', updatedAt: at(0), sizes }))
    .reduce((a, b) => mergeRecords('drinkIcon', a, b)).sizes;
const adding = ids => ids.reduce((stored, id) => put(stored, id, 400), []);

test.each(DRINK_KEYS)(
  '%s has two or three defaults, round in each unit',
  drink => {
    const [ml, oz] = ['ml', 'oz'].map(unit =>
      sizesOf({ drink, stored: [], unit }),
    );
    expect([2, 3]).toContain(ml.length);
    expect(oz.map(({ id }) => id)).toEqual(
      ml.map((_, slot) => `${drink}-${slot}`),
    );
    expect(ml.filter(({ volumeMl }) => volumeMl % 10)).toEqual([]);
    expect(oz.filter(({ volumeMl }) => toShown(volumeMl, 'oz') % 1)).toEqual(
      [],
    );
    drinkIconSchema.parse({ id: drink, updatedAt: at(0), sizes: ml });
  },
);

test('an edit stores only the size that changed, and the others still follow the unit', () => {
  const stored = put([], 'tea-1', 330, 1, 'Desk mug');
  expect(stored).toEqual([
    { id: 'tea-1', label: 'Desk mug', volumeMl: 330, updatedAt: at(1) },
  ]);
  expect(shown(tea(stored))).toEqual(['Cup 250', 'Desk mug 330']);
  expect(shown(tea(stored, 'oz'))).toEqual(['Cup 8', 'Desk mug 11.2']);
});

test('saving a size as it is, or deleting one that is gone, is no edit', () => {
  expect(put([], 'tea-0', 250, 1, 'Cup')).toBeUndefined();
  expect(drop(drop([], 'tea-0'), 'tea-0')).toBeUndefined();
});

test('a deleted size keeps no label, and the last cannot go', () => {
  const stored = drop(put([], 'tea-0', 200, 1, 'Private'), 'tea-0', 2);
  expect(stored).toEqual([{ id: 'tea-0', updatedAt: at(2), deletedAt: at(2) }]);
  expect(() => drop(stored, 'tea-1')).toThrow('lastSize');
});

test('a seventh size is refused', () => {
  expect(() => put(adding(['a', 'b', 'c', 'd']), 'e', 400)).toThrow(
    'sizesFull',
  );
});

test('seven sizes after a merge all stay and can be changed, but none can be added', () => {
  const seven = merged(adding(['a', 'b', 'c']), adding(['d', 'e']));
  expect(sizesOf(tea(seven))).toHaveLength(7);
  expect(shown(tea(put(seven, 'a', 900, 2)))).toContain('a 900');
  expect(() => put(seven, 'f', 400)).toThrow('sizesFull');
});

test('when a merge leaves none the defaults return, and they stay through the next edit', () => {
  const none = merged(drop([], 'tea-0'), drop([], 'tea-1'));
  expect(shown(tea(none))).toEqual(['Cup 250', 'Mug 350']);
  expect(shown(tea(merged(none, put(none, 'Pot', 900, 2))))).toEqual([
    'Cup 250',
    'Mug 350',
    'Pot 900',
  ]);
  expect(shown(tea(merged(none, drop(none, 'tea-0', 2))))).toEqual(['Mug 350']);
});

test('restored defaults beat the edits that they undo, and are round in either unit', () => {
  const edited = drop(put(put([], 'Pot', 900), 'tea-0', 200), 'tea-1');
  const restored = merged(edited, restore(tea(edited), 2));
  expect(shown(tea(restored))).toEqual(['Cup 250', 'Mug 350']);
  expect(shown(tea(restored, 'oz'))).toEqual(['Cup 8', 'Mug 12']);
  expect([edited, restored].map(s => hasOnlyDefaults(tea(s)))).toEqual([
    false,
    true,
  ]);
});

test('a drink with no room for another tombstone says so, and its sizes can still change', () => {
  const stored = Array.from({ length: 499 }, (_, n) => ({
    id: `gone-${n}`,
    updatedAt: at(0),
    deletedAt: at(0),
  }));
  const full = put(stored, 'a', 400);
  expect(() => put(full, 'b', 400)).toThrow('sizesUsedUp');
  expect(shown(tea(put(full, 'a', 500, 2)))).toContain('a 500');
});

test('edits on three devices merge to the same sizes in any order, and never to none', () => {
  const step = fc.record({
    kind: fc.constantFrom('put', 'put', 'drop', 'drop', 'restore'),
    id: fc.constantFrom('tea-0', 'tea-1', 'a', 'b', 'c', 'd', 'e', 'f'),
    volumeMl: fc.constantFrom(250, 330, 500),
    unit: fc.constantFrom('ml', 'oz'),
  });
  // Every device stamps its nth step alike, so that ties are common.
  const play = steps =>
    steps.reduce((stored, { kind, id, volumeMl, unit }, n) => {
      const count = sizesOf(tea(stored)).length;
      if (kind === 'restore') return restore(tea(stored, unit), n);
      if (kind === 'put' && count < 6)
        return put(stored, id, volumeMl, n) ?? stored;
      return (count > 1 && drop(stored, id, n)) || stored;
    }, []);
  const device = fc.array(step, { maxLength: 10 }).map(play);
  fc.assert(
    fc.property(device, device, device, (a, b, c) => {
      const sizes = shown(tea(merged(a, b, c)));
      expect(sizes.length).toBeGreaterThan(0);
      [
        merged(a, c, b),
        merged(b, a, c),
        merged(b, c, a),
        merged(c, a, b),
        merged(c, b, a, c),
        merged(a, merged(b, c)),
      ].forEach(other => expect(shown(tea(other))).toEqual(sizes));
    }),
    { seed: 4, numRuns: 300 },
  );
});
