import { mealPhone, worldWith } from '../../tests/support/mealDevice';
import { EVERY_DAY, mealRecords } from '../../tests/support/mealRecords';
import { markMeal } from '../meals/commands';
import { switchSchedule } from '../meals/scheduleCommands';
import { selectRoutine, selectThisDay } from '../meals/selectors';
import { selectWaiting } from '../sync/selectors';
import keepUnchanged from './unchanged';

const entry = (id, fields = {}, flags = {}) => ({
  type: 'weighIn',
  record: { id, weightKg: 80, ...fields },
  ...flags,
});

describe('a shard that is read again', () => {
  const known = [entry('a', {}, { unsent: {}, lost: undefined }), entry('b')];

  it('stays the same list while it says the same', () => {
    expect(keepUnchanged(known, JSON.parse(JSON.stringify(known)))).toBe(known);
  });

  it('keeps the record of an entry whose flag has changed', () => {
    const [sent, other] = keepUnchanged(known, [entry('a'), entry('b')]);
    expect(sent).toEqual(entry('a'));
    expect(sent.record).toBe(known[0].record);
    expect(other).toBe(known[1]);
  });

  it.each([
    ['a changed record', [known[0], entry('b', { weightKg: 81 })]],
    ['a removed entry', [known[0]]],
    ['an added entry', [...known, entry('c')]],
    ['another order', [known[1], known[0]]],
  ])('shows %s', (_, read) => {
    expect(keepUnchanged(known, read)).toEqual(read);
  });
});

describe('an edit that is saved and synced', () => {
  const week = mealRecords('Week', { Lunch: '12:30' }, { weekdays: EVERY_DAY });

  it.each([
    [
      'the day',
      selectThisDay,
      ({ date, meals }) => markMeal({ date, mealId: meals[0].id }, 'eaten'),
    ],
    ['the routine', selectRoutine, () => switchSchedule('week', false)],
  ])('changes %s once', async (_, selector, commandFor) => {
    const phone = await mealPhone(worldWith([week]));
    const seen = new Set([phone.select(selector)]);
    phone.store.subscribe(() => seen.add(phone.select(selector)));
    await phone.run(commandFor(phone.select(selectThisDay)));
    phone.close();
    expect(phone.select(selectWaiting)).toEqual([]);
    expect(seen.size).toBe(2);
  });
});
