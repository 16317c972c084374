import { DEFAULT_PREFERENCES } from '../../models/settings';
import { applyEdit } from './edits';
import { readableRecord } from './readable';
import { receive } from './reconcile';

test("editing a plan's meals keeps the moment at which its start was set", () => {
  const [date, started] = ['2026-03-02', '2026-03-02T07:00:00.000Z'];
  const record = {
    id: date,
    date,
    scheduleId: null,
    startedAt: started,
    updatedAt: started,
    meals: [],
  };
  const edit = {
    type: 'dayPlan',
    id: date,
    change: () => ({ scheduleId: 's' }),
  };
  expect(
    applyEdit(
      { type: 'dayPlan', record },
      edit,
      Date.parse('2026-03-02T09:00:00Z'),
    ).after.record,
  ).toMatchObject({
    updatedAt: '2026-03-02T09:00:00.000Z',
    startUpdatedAt: started,
  });
});

describe('a record from a later release', () => {
  const updatedAt = '2026-03-02T07:00:00.000Z';
  const received = (type, record) =>
    receive(undefined, { type, record: { ...record, updatedAt } });
  const edited = (entry, patch) =>
    applyEdit(
      entry,
      { type: entry.type, id: entry.record.id, change: () => patch },
      Date.parse('2026-03-02T09:00:00Z'),
    ).after;
  const settings = {
    ...DEFAULT_PREFERENCES,
    id: 'me',
    weightUnit: 'jin',
    heightCm: 170,
  };

  test('keeps its unknown fields and values through an edit, and reads with stand-ins', () => {
    const entry = edited(received('settings', settings), {
      reminderSound: 'chime',
    });
    expect(entry.record).toMatchObject({
      weightUnit: 'jin',
      heightCm: 170,
      reminderSound: 'chime',
    });
    expect(readableRecord(entry)).toMatchObject({
      weightUnit: 'kg',
      reminderSound: 'chime',
    });
  });

  test('still has each edit checked', () => {
    expect(() =>
      edited(received('settings', settings), { waterGoalMl: 1 }),
    ).toThrow(/waterGoalMl/);
  });

  test('keeps a part that cannot be read', () => {
    const size = { id: 'a', label: 'Keg', volumeMl: 9000, updatedAt };
    const entry = edited(received('drinkIcon', { id: 'tea', sizes: [size] }), {
      sizes: [{ id: 'b', label: 'Pot', volumeMl: 900 }],
    });
    expect(entry.record.sizes).toMatchObject([size, { label: 'Pot' }]);
    expect(readableRecord(entry).sizes).toMatchObject([{ label: 'Pot' }]);
  });
});
