import { mealPhone, worldWith } from '../../tests/support/mealDevice';
import { EMAIL } from '../../tests/support/localDevice';
import { after, before, mealRecords } from '../../tests/support/mealRecords';
import {
  addExtraMeal,
  correctStart,
  deleteExtraMeal,
  markMeal,
  editMeal,
  snoozeMeal,
  startDay,
} from './commands';
import { deleteSchedule, switchSchedule } from './scheduleCommands';
import { selectThisDay } from './selectors';

const MEALS = { Breakfast: '08:00', Lunch: '12:00', Dinner: '18:00' };
const WORK = mealRecords('Work', MEALS);
const SHIFTS = mealRecords('Shifts', { First: 0, Second: 180, Third: 360 });
const snack = time => ({ label: 'Snack', time, reminders: [before(10)] });
const phoneAt = (time, ...plans) =>
  mealPhone(worldWith(plans, { at: `2026-03-02T${time}Z` }));

describe('status', () => {
  test('a meal is missed after two hours, keeps its after-reminders and can still be marked', async () => {
    const plan = mealRecords('Work', MEALS, { reminders: [after(180)] });
    const world = worldWith([plan], { at: '2026-03-02T09:59Z' });
    const phone = await mealPhone(world);
    expect(phone.rows()[0]).toBe('Breakfast 08:00 upcoming');
    await phone.pass(1);
    expect(phone.rows()[0]).toBe('Breakfast 08:00 missed');
    expect(await phone.pending()).toContain('03-02 11:00 Breakfast');
    expect(world.server.records(EMAIL, 'dayPlan')).toEqual([]);

    await phone.run(markMeal(phone.address('Breakfast'), 'eaten'));
    expect(phone.rows()[0]).toBe('Breakfast 08:00 eaten');
  });

  test.each(['eaten', 'skipped'])(
    'marking %s cancels all its reminders, and undoing brings them back',
    async status => {
      const reminders = [before(10), after(15)];
      const plan = mealRecords('Work', { Lunch: '12:00' }, { reminders });
      const phone = await phoneAt('07:00', plan);
      await phone.run(markMeal(phone.address('Lunch'), status));
      expect(await phone.pending()).toEqual([]);
      await phone.run(markMeal(phone.address('Lunch'), 'upcoming'));
      expect(await phone.pending()).toEqual([
        '03-02 11:50 Lunch',
        '03-02 12:15 Lunch',
      ]);
    },
  );
});

describe('extra meals', () => {
  test('must be later than an hour ago', async () => {
    const phone = await phoneAt('14:00');
    await expect(phone.run(addExtraMeal(snack('13:00')))).rejects.toThrow(
      /^time: /,
    );
    await phone.run(addExtraMeal(snack('13:01')));
    expect(phone.rows()).toEqual(['Snack 13:01 upcoming']);
    expect(await phone.pending()).toEqual([]);
  });

  test('can lie past midnight, and go with their reminders when deleted', async () => {
    const phone = await phoneAt('23:45');
    await phone.run(addExtraMeal(snack('00:15')));
    expect(await phone.pending()).toEqual(['03-03 00:05 Snack']);
    await phone.pass(16);
    await phone.run(deleteExtraMeal(phone.address('Snack')));
    expect([phone.rows(), await phone.reminders.pending()]).toEqual([[], []]);
  });
});

describe('a day that was lived in', () => {
  async function livedIn(...others) {
    const phone = await phoneAt('08:30', WORK, ...others);
    await phone.run(markMeal(phone.address('Breakfast'), 'eaten'));
    await phone.run(editMeal(phone.address('Dinner'), { time: '19:15' }));
    await phone.run(snoozeMeal(phone.address('Lunch')));
    await phone.run(addExtraMeal(snack('15:00')));
    return phone;
  }
  const KEPT = ['Breakfast 08:00 eaten', 'Snack 15:00 upcoming'];

  test('keeps marked, moved and extra meals when its schedule is edited', async () => {
    const phone = await livedIn();
    await phone.openEditor('work')(({ meals }) => ({
      meals: meals.map(meal => ({
        ...meal,
        time: meal.time.replace(':00', ':30'),
      })),
    }));
    expect(phone.rows()).toEqual([
      KEPT[0],
      'Lunch 12:30 upcoming',
      KEPT[1],
      'Dinner 19:15 upcoming',
    ]);
  });

  test('keeps a moved meal that the schedule no longer has', async () => {
    const phone = await livedIn();
    await phone.openEditor('work')(({ meals }) => ({ meals: [meals[0]] }));
    expect(phone.rows()).toEqual([...KEPT, 'Dinner 19:15 upcoming']);
  });

  test.each([
    ['switched off', switchSchedule('work', false), []],
    ['deleted', deleteSchedule('work'), []],
    ['overridden', switchSchedule('feast', true), ['Roast 20:00 upcoming']],
  ])(
    'loses its unmarked meals when the schedule is %s',
    async (_, command, instead) => {
      const feast = { date: '2026-03-02', enabled: false, reminders: [] };
      const phone = await livedIn(
        mealRecords('Feast', { Roast: '20:00' }, feast),
      );
      await phone.run(command);
      expect(phone.rows()).toEqual([...KEPT, ...instead]);
      expect(await phone.pending()).toEqual(['03-02 14:50 Snack']);
    },
  );

  test('is not rewritten by a later edit, and passes nothing on to next week', async () => {
    const world = worldWith([WORK]);
    const phone = await mealPhone(world);
    await phone.run(editMeal(phone.address('Dinner'), { time: '19:15' }));
    const stored = world.server.records(EMAIL, 'dayPlan');
    world.clock.set(Date.parse('2026-03-09T07:00Z'));
    await phone.foreground();
    expect(phone.rows()).toContain('Dinner 18:00 upcoming');
    await phone.run(deleteSchedule('work'));
    expect(stored).toHaveLength(1);
    expect(world.server.records(EMAIL, 'dayPlan')).toEqual(stored);
  });
});

describe('an hour-based day', () => {
  test('waits without reminders, starts once, and takes a corrected start', async () => {
    const phone = await phoneAt('07:30:45', SHIFTS);
    expect(phone.rows()[0]).toBe('First waiting');
    expect(await phone.reminders.pending()).toEqual([]);
    await phone.run(startDay());
    await phone.pass(5);
    await phone.run(startDay());
    expect(phone.select(selectThisDay).startedAt).toMatch('07:30:00.000');

    await phone.run(editMeal(phone.address('Third'), { time: '14:00' }));
    await phone.run(correctStart('2026-03-02', '07:00'));
    expect(await phone.pending()).toEqual([
      '03-02 09:50 Second',
      '03-02 13:50 Third',
    ]);
  });

  test('runs past midnight, and its meals stay on Today', async () => {
    const plan = mealRecords(
      'Shifts',
      { First: 0, Second: 180, Third: 360 },
      { reminders: [after(5)] },
    );
    const phone = await phoneAt('22:00', plan);
    await phone.run(startDay());
    expect(await phone.pending()).toEqual([
      '03-02 22:05 First',
      '03-03 01:05 Second',
      '03-03 04:05 Third',
    ]);
    await phone.pass(150);
    await phone.run(editMeal(phone.address('Third'), { time: '07:00' }));
    expect(phone.rows()).toEqual([
      'Second 01:00 upcoming',
      'Third 07:00 upcoming',
    ]);
    expect(phone.address('Second').date).toBe('2026-03-02');
    expect(await phone.pending()).toContain('03-03 07:05 Third');
  });
});

describe('two phones, offline', () => {
  async function afterBoth(plan, onA, onB, atFirst = async () => undefined) {
    const world = worldWith([plan]);
    const a = await mealPhone(world);
    await atFirst(a);
    const b = await mealPhone(world);
    [a, b].forEach(phone => phone.goOffline());
    await a.run(onA(a));
    await a.pass(1);
    await b.run(onB(b));
    for (const phone of [a, b, a]) await phone.goOnline();
    expect(a.rows()).toEqual(b.rows());
    expect(await a.pending()).toEqual(await b.pending());
    return a.rows();
  }
  const mark = (label, status) => phone =>
    markMeal(phone.address(label), status);

  test('a mark and a move both hold', async () => {
    const move = phone => editMeal(phone.address('Dinner'), { time: '19:15' });
    expect(await afterBoth(WORK, mark('Lunch', 'eaten'), move)).toEqual([
      'Breakfast 08:00 upcoming',
      'Lunch 12:00 eaten',
      'Dinner 19:15 upcoming',
    ]);
  });

  test('a mark and an extra both hold', async () => {
    const add = () => addExtraMeal(snack('15:00'));
    const rows = await afterBoth(WORK, mark('Lunch', 'eaten'), add);
    expect(rows.slice(1, 3)).toEqual([
      'Lunch 12:00 eaten',
      'Snack 15:00 upcoming',
    ]);
  });

  test('both mark Lunch: there is one, and the later mark stands', async () => {
    const marks = [mark('Lunch', 'eaten'), mark('Lunch', 'skipped')];
    const rows = await afterBoth(WORK, ...marks);
    expect(rows.filter(row => row.startsWith('Lunch'))).toEqual([
      'Lunch 12:00 skipped',
    ]);
  });

  test('a later extra does not undo a start', async () => {
    const add = () => addExtraMeal(snack('15:00'));
    const rows = await afterBoth(SHIFTS, () => startDay(), add);
    expect(rows[0]).toBe('First 07:00 upcoming');
  });

  test('a later mark does not undo a corrected start', async () => {
    const rows = await afterBoth(
      SHIFTS,
      () => correctStart('2026-03-02', '06:00'),
      mark('First', 'eaten'),
      phone => phone.run(startDay()),
    );
    expect(rows[1]).toBe('Second 09:00 upcoming');
  });
});
