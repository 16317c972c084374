import { DEFAULT_PREFERENCES } from '../../models/settings';
import { describeFault } from '../../../server/wording';
import { checkWrite, settleWrite } from './writes';

const NOW = Date.parse('2026-03-02T10:00:00Z');
const weighIn = (fields = {}) => ({
  id: '2026-03-02',
  date: '2026-03-02',
  weightKg: 82.4,
  note: '',
  createdAt: '2026-03-02T07:00:00.000Z',
  updatedAt: '2026-03-02T07:00:00.000Z',
  ...fields,
});

test.each([
  [{ weightKg: 19.9 }, 'weightKg: Enter 20 to 400 kg.'],
  [{ id: '2026-03-01' }, "id: A weighIn's id is its date."],
  [
    { id: '2026-02-30', date: '2026-02-30' },
    'date: Use a real date, as YYYY-MM-DD.',
  ],
  [
    { id: '2026-03-04', date: '2026-03-04' },
    'date: That day has not come yet.',
  ],
  [{ updatedAt: 'noon' }, 'updatedAt: Use an ISO date and time.'],
])('a weigh-in with %j is refused', (fields, fault) => {
  expect(describeFault(checkWrite('weighIn', weighIn(fields), NOW).fault)).toBe(
    fault,
  );
});

test('a date that has begun in any zone is accepted, and stamps become UTC', () => {
  const sent = weighIn({
    id: '2026-03-03',
    date: '2026-03-03',
    updatedAt: '2026-03-03T00:00:00+14:00',
  });
  expect(checkWrite('weighIn', sent, NOW).record.updatedAt).toBe(
    '2026-03-02T10:00:00.000Z',
  );
});

test('a fault inside a size names that field', () => {
  const { updatedAt } = weighIn();
  const sizes = [{ id: 'a', updatedAt, label: 'Cup', volumeMl: 5 }];
  expect(checkWrite('drinkIcon', { id: 'tea', updatedAt, sizes }, NOW)).toEqual(
    {
      fault: {
        key: 'outOfRange',
        field: 'sizes.0.volumeMl',
        values: { min: 10, max: 2000, unit: 'ml' },
      },
    },
  );
});

test('a tombstone keeps no weight or note', () => {
  const { id, date, updatedAt } = weighIn();
  const { record } = checkWrite(
    'weighIn',
    weighIn({ deletedAt: updatedAt, note: 'private' }),
    NOW,
  );
  expect(record).toEqual({ id, date, updatedAt, deletedAt: updatedAt });
});

test('after a write from a year ahead, an edit a minute later wins', () => {
  const ahead = weighIn({ updatedAt: '2027-03-02T10:00:00.000Z' });
  const { record: stored } = settleWrite(
    undefined,
    checkWrite('weighIn', ahead, NOW),
    NOW,
  );
  const record = weighIn({
    weightKg: 83,
    updatedAt: '2026-03-02T10:01:00.000Z',
  });
  expect(
    settleWrite(stored, checkWrite('weighIn', record, NOW), NOW + 60_000),
  ).toEqual({ record });
});

describe('a write sets the fields that it carries, at its updatedAt', () => {
  const [EARLIER, LATER] = [
    '2026-03-02T06:00:00.000Z',
    '2026-03-02T08:00:00.000Z',
  ];
  const write = (stored, record, type = 'weighIn') =>
    settleWrite(stored, checkWrite(type, record, NOW), NOW).record;

  test('and leaves the rest', () => {
    const { note, ...withoutNote } = weighIn({
      weightKg: 83,
      updatedAt: LATER,
    });
    expect(write(weighIn({ note: 'Ill' }), withoutNote)).toMatchObject({
      weightKg: 83,
      note: 'Ill',
    });
    const settings = { ...DEFAULT_PREFERENCES, id: 'me', updatedAt: EARLIER };
    expect(
      write(
        { ...settings, goalWeightKg: 75 },
        { ...settings, weightUnit: 'lb', updatedAt: LATER },
        'settings',
      ),
    ).toMatchObject({ goalWeightKg: 75, weightUnit: 'lb', updatedAt: LATER });
  });

  test('also where it echoes the stamps of the version that it read', () => {
    const read = weighIn({
      fieldStamps: {
        updatedAt: weighIn().updatedAt,
        '*': EARLIER,
        note: weighIn().updatedAt,
      },
    });
    expect(
      write(read, { ...read, weightKg: 70, updatedAt: LATER }).weightKg,
    ).toBe(70);
  });

  test('and no field is stamped later than its record', () => {
    const frozen = weighIn({
      fieldStamps: {
        updatedAt: weighIn().updatedAt,
        '*': '2099-01-01T00:00:00.000Z',
      },
    });
    expect(
      write(
        write(undefined, frozen),
        weighIn({ weightKg: 70, updatedAt: LATER }),
      ).weightKg,
    ).toBe(70);
  });
});
