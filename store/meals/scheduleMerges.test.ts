import fc from 'fast-check';
import {
  nextMealRow,
  scheduleFormOf,
  scheduleFormSchema,
  offsetRow,
} from '../../core/data/meals/mealForms';
import { clockTimeAt } from '../../core/data/meals/mealPlaces';
import { surplusesAmong } from '../../core/data/meals/schedules';
import { EMAIL } from '../../tests/support/localDevice';
import { mealPhone, worldWith } from '../../tests/support/mealDevice';
import { mealRecords } from '../../tests/support/mealRecords';
import { deleteSchedule } from './scheduleCommands';
import {
  selectEmptiedSchedules,
  selectWholeSchedule,
  selectWholeSchedules,
} from './selectors';

const MEALS = { Breakfast: '08:00', Lunch: '12:00', Dinner: '18:00' };
const WORK = mealRecords('Work', MEALS);

const wholeOn = phone =>
  phone.select(state => selectWholeSchedule(state, 'work'));
const mealsOn = phone =>
  wholeOn(phone)?.templates.map(
    ({ label, time, offsetMin }) => `${label} ${time ?? offsetMin}`,
  );

const inEditor = change => phone => phone.openEditor('work')(change);
const deletion = phone => phone.run(deleteSchedule('work'));
const setMeal =
  (index, fields) =>
  ({ meals }) => ({
    meals: meals.map((meal, at) =>
      at === index ? { ...meal, ...fields } : meal,
    ),
  });
const add =
  (label, fields = {}) =>
  ({ meals }) => ({
    meals: [...meals, { ...nextMealRow(meals.at(-1)), label, ...fields }],
  });
const remove =
  index =>
  ({ meals }) => ({ meals: meals.filter((_, at) => at !== index) });
const tuesdayToo = () => ({ weekdays: [1, 2] });
const hourly = () => ({ type: 'hourly' });
const both = (first, second) => form => ({ ...first(form), ...second(form) });

async function twoPhones(plan = WORK) {
  const world = worldWith([plan]);
  const phones = [await mealPhone(world), await mealPhone(world)];
  phones.forEach(phone => phone.goOffline());
  return { world, phones };
}

async function sync(phone) {
  await phone.goOnline();
  await phone.foreground();
  phone.goOffline();
}

/** A edits, then B, both offline. Either may sync first. Returns A, which B then agrees with. */
async function merged(onA, onB, first, plan = WORK) {
  const { phones } = await twoPhones(plan);
  const [a, b] = phones;
  await onA(a);
  await a.advance(1000);
  await onB(b);
  for (const phone of first === 'A' ? [a, b, a] : [b, a, b]) await sync(phone);
  expect(wholeOn(b)).toEqual(wholeOn(a));
  phones.forEach(phone => phone.close());
  return a;
}

describe.each(['A', 'B'])('when %s syncs first', first => {
  test.each([
    ['a weekday is added', tuesdayToo],
    ['a meal is renamed', setMeal(1, { label: 'Soup' })],
    ['both are', both(tuesdayToo, setMeal(1, { label: 'Soup' }))],
    ['a weekday and a meal are added', both(tuesdayToo, add('Supper'))],
  ])('a deleted schedule stays gone if %s', async (_, change) => {
    const phone = await merged(deletion, inEditor(change), first);
    expect(phone.select(selectWholeSchedules)).toEqual([]);
    expect(phone.select(selectEmptiedSchedules)).toEqual([]);
    expect(await phone.pending()).toEqual([]);
  });

  test('a deleted schedule is back whole if all of it is edited', async () => {
    expect(mealsOn(await merged(deletion, inEditor(hourly), first))).toEqual([
      'Breakfast 0',
      'Lunch 180',
      'Dinner 360',
    ]);
  });

  test.each([
    [
      'hour-based, and a new name',
      hourly,
      setMeal(1, { label: 'Soup' }),
      'Breakfast 0, Soup 180, Dinner 360',
    ],
    [
      'hour-based, and a new clock time',
      hourly,
      setMeal(1, { time: '13:00' }),
      'Breakfast 0, Lunch 180, Dinner 360',
    ],
    [
      'hour-based, and a meal at a clock time',
      hourly,
      add('Tea', { time: '15:00' }),
      'Breakfast 0, Lunch 180, Tea 270, Dinner 360',
    ],
    ['hour-based, and no first meal', hourly, remove(0), 'Lunch 0, Dinner 360'],
    ['two removed meals', remove(0), remove(2), 'Lunch 12:00'],
    [
      'a removed meal, and one added before it',
      remove(2),
      add('Tea', { time: '15:00' }),
      'Breakfast 08:00, Lunch 12:00, Tea 15:00',
    ],
    [
      'two meals at one time',
      setMeal(0, { time: '23:59' }),
      setMeal(1, { time: '23:59' }),
      'Dinner 18:00, Breakfast 23:58, Lunch 23:59',
    ],
  ])('%s', async (_, onA, onB, meals) => {
    const phone = await merged(inEditor(onA), inEditor(onB), first);
    expect(mealsOn(phone).join(', ')).toBe(meals);
  });

  test('of two meals that are each removed, the one kept last stays', async () => {
    const plan = mealRecords('Work', { Lunch: '12:00', Dinner: '18:00' });
    const phone = await merged(
      inEditor(remove(0)),
      inEditor(remove(1)),
      first,
      plan,
    );
    expect(mealsOn(phone)).toEqual(['Lunch 12:00']);
  });

  test('a schedule that loses all its meals between them is told of, and can be deleted', async () => {
    const keepLast = ({ meals }) => ({ meals: meals.slice(-1) });
    const phone = await merged(inEditor(keepLast), inEditor(remove(2)), first);
    expect(wholeOn(phone)).toBeUndefined();
    expect(phone.select(selectEmptiedSchedules)).toMatchObject([
      { schedule: { name: 'Work' } },
    ]);
    await deletion(phone);
    expect(phone.select(selectEmptiedSchedules)).toEqual([]);
  });

  test('of thirteen meals twelve apply, and none is lost', async () => {
    const eleven = Array.from({ length: 11 }, (_, hour) => [
      `M${hour}`,
      clockTimeAt(hour * 60),
    ]);
    const phone = await merged(
      inEditor(add('Tea', { time: '15:00' })),
      inEditor(add('Supper', { time: '20:00' })),
      first,
      mealRecords('Work', Object.fromEntries(eleven)),
    );
    expect(phone.rows()).toHaveLength(12);
    expect(mealsOn(phone).at(-1)).toBe('Supper 20:00');
    expect(surplusesAmong(phone.select(selectWholeSchedules))).toEqual([
      { name: 'Work', meals: 13, most: 12 },
    ]);
  });
});

describe('a client that knows only 1.0.0', () => {
  const putNow = ({ server, clock }, type, record) =>
    server.put(EMAIL, type, {
      ...record,
      updatedAt: new Date(clock.now()).toISOString(),
    });

  test.each([
    [
      'renames a meal',
      'mealTemplate',
      { ...WORK.templates[1], label: 'Soup' },
      ['Breakfast 0', 'Soup 180', 'Dinner 360'],
    ],
    [
      'saves it as weekly',
      'schedule',
      WORK.schedule,
      ['Breakfast 08:00', 'Lunch 11:00', 'Dinner 14:00'],
    ],
  ])('%s after it was made hour-based', async (_, type, record, meals) => {
    const {
      world,
      phones: [phone],
    } = await twoPhones();
    await inEditor(hourly)(phone);
    await phone.advance(1000);
    putNow(world, type, record);
    await sync(phone);
    expect(mealsOn(phone)).toEqual(meals);
  });

  test('cannot bring back part of a deleted schedule', async () => {
    const {
      world,
      phones: [phone],
    } = await twoPhones();
    await deletion(phone);
    await phone.advance(1000);
    putNow(world, 'schedule', WORK.schedule);
    putNow(world, 'mealTemplate', WORK.templates[0]);
    await sync(phone);
    expect(wholeOn(phone)).toBeUndefined();
  });

  test('deletes a schedule for good while a weekday is added', async () => {
    const {
      world,
      phones: [phone],
    } = await twoPhones();
    const deletedAt = WORK.schedule.updatedAt;
    putNow(world, 'schedule', { id: 'work', deletedAt });
    WORK.templates.forEach(({ id }) =>
      putNow(world, 'mealTemplate', { id, deletedAt }),
    );
    await phone.advance(1000);
    await inEditor(tuesdayToo)(phone);
    await sync(phone);
    expect(wholeOn(phone)).toBeUndefined();
  });
});

test('after any edits and syncs, a schedule is gone or valid with every meal that nobody removed', async () => {
  const index = fc.nat(3);
  const place = fc
    .constantFrom(0, 1, 720, 1439)
    .map(minute => ({ time: clockTimeAt(minute), offset: offsetRow(minute) }));
  const step = fc.record({
    on: fc.nat(1),
    index,
    place,
    action: fc.constantFrom(
      ...[
        'sync',
        'sync',
        'open',
        'delete',
        'weekday',
        'hourly',
        'weekly',
        'date',
      ],
      ...['rename', 'move', 'add', 'remove', 'oldMeal', 'oldSchedule'],
    ),
  });
  const expectValid = whole => {
    if (!whole) return;
    const { schedule, templates } = whole;
    const { meals } = scheduleFormSchema.parse(
      scheduleFormOf(schedule, templates),
    );
    expect(templates.map(meal => ({ atTime: false, ...meal }))).toMatchObject(
      meals,
    );
  };

  await fc.assert(
    fc.asyncProperty(
      fc.array(step, { minLength: 4, maxLength: 10 }),
      async steps => {
        const { world, phones } = await twoPhones();
        const editors = [];
        const removed = new Set();
        let deleted = false;
        for (const { on, index: at, place: fields, action } of steps) {
          const phone = phones[on];
          await phone.advance(10);
          const updatedAt = new Date(world.clock.now()).toISOString();
          const change = {
            weekday: () => ({ weekdays: [at] }),
            hourly: () => ({ type: 'hourly', weekdays: [1] }),
            weekly: () => ({ type: 'weekly', weekdays: [1] }),
            date: () => ({ type: 'date', date: '2026-03-02' }),
            rename: setMeal(at, { label: `Meal ${updatedAt.slice(-5)}` }),
            move: setMeal(at, fields),
            add: add('Extra', fields),
            remove: form => {
              removed.add(form.meals[at]?.templateId);
              return remove(at)(form);
            },
          }[action];
          if (action === 'sync') await sync(phone);
          if (action === 'oldMeal')
            world.server.put(EMAIL, 'mealTemplate', {
              ...WORK.templates[at % 3],
              updatedAt,
            });
          if (action === 'oldSchedule')
            world.server.put(EMAIL, 'schedule', {
              ...WORK.schedule,
              updatedAt,
            });
          if (wholeOn(phone) && action === 'delete') {
            deleted = true;
            await deletion(phone);
          }
          if (wholeOn(phone) && (change || action === 'open'))
            editors[on] ??= phone.openEditor('work');
          if (change && editors[on]) {
            try {
              await editors[on](change);
            } catch (error) {
              // The form refuses some of these changes, as it would a person's.
              if (error.name !== 'ZodError') throw error;
            }
            editors[on] = undefined;
          }
          expectValid(wholeOn(phone));
        }
        const [a, b] = phones;
        for (const phone of [a, b, a]) await sync(phone);
        phones.forEach(phone => phone.close());

        const whole = wholeOn(a);
        expect(wholeOn(b)).toEqual(whole);
        expectValid(whole);
        const kept = WORK.templates
          .map(({ id }) => id)
          .filter(id => !removed.has(id));
        if (whole || !deleted)
          expect(whole?.templates.map(({ id }) => id) ?? []).toEqual(
            expect.arrayContaining(kept),
          );
      },
    ),
    { seed: 11, numRuns: 40 },
  );
});
