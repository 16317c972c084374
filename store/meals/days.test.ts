import {
  NEW_SCHEDULE,
  scheduleFormSchema,
} from '../../core/data/meals/mealForms';
import { outcomesOf } from '../../core/data/meals/outcomes';
import { mealPhone, worldWith } from '../../tests/support/mealDevice';
import { after, EVERY_DAY, mealRecords } from '../../tests/support/mealRecords';
import { undoEdits } from '../records/commands';
import {
  addExtraMeal,
  correctStart,
  editMeal,
  markMeal,
  shiftRestOfDay,
  skipRestOfDay,
  startDay,
  takeStartBack,
} from './commands';
import { loadMealDays } from './loading';
import {
  deleteSchedule,
  saveSchedule,
  switchSchedule,
} from './scheduleCommands';
import { selectThisDay } from './selectors';

const DAY_MINUTES = 1440;
const phones = [];
const daily = (meals, fields = {}) =>
  mealRecords('Week', meals, { weekdays: EVERY_DAY, ...fields });

async function phoneAt(
  at,
  plans,
  world = worldWith(plans, { at: `2026-${at}:00Z` }),
) {
  phones.push(await mealPhone(world));
  return Object.assign(phones.at(-1), { world });
}
afterEach(() => phones.splice(0).forEach(phone => phone.close()));

async function jump(phone, minutes) {
  phone.world.clock.set(phone.world.clock.now() + minutes * 60_000);
  await phone.foreground();
}

async function outcomes(phone, from, to = from) {
  const days = await phone.run(loadMealDays(`2026-${from}`, `2026-${to}`));
  const { today, now } = phone.select(({ device }) => device);
  return days.map(day =>
    outcomesOf(day, today, now)
      .map(({ label, outcome }) => `${label} ${outcome}`)
      .join(', '),
  );
}

function create(phone, meals, fields = {}) {
  const [row] = NEW_SCHEDULE.meals;
  const rows = Object.entries(meals).map(([label, time]) => ({
    ...row,
    label,
    time,
    reminders: [{ direction: 'after', minutes: '240' }],
  }));
  return phone.run(
    saveSchedule(
      scheduleFormSchema.parse({
        ...NEW_SCHEDULE,
        name: 'New',
        weekdays: EVERY_DAY,
        meals: rows,
        ...fields,
      }),
    ),
  );
}

describe('around midnight', () => {
  test("at 00:10 last night's supper is the one to mark, and tonight's still reminds", async () => {
    const phone = await phoneAt('03-03T00:10', [daily({ Supper: '23:30' })]);
    expect(phone.address('Supper').date).toBe('2026-03-02');
    await phone.run(markMeal(phone.address('Supper'), 'eaten'));
    expect(phone.rows()).toEqual([
      'Supper 23:30 eaten',
      'Supper 23:30 upcoming',
    ]);
    expect(await outcomes(phone, '03-02')).toEqual(['Supper late']);
    expect(await phone.pending()).toContain('03-03 23:20 Supper');
  });

  test('a meal moved to the small hours by a slip comes back to today', async () => {
    const phone = await phoneAt('03-02T12:00', [daily({ Dinner: '18:00' })]);
    await phone.run(editMeal(phone.address('Dinner'), { time: '05:00' }));
    await phone.run(editMeal(phone.address('Dinner'), { time: '16:45' }));
    expect(phone.select(selectThisDay).meals[0].time).toBe(
      '2026-03-02T16:45:00.000Z',
    );
  });

  test('a snack at 23:50, added at 00:10, was last night', async () => {
    const phone = await phoneAt('03-03T00:10', []);
    const [{ after: plan }] = await phone.run(
      addExtraMeal({ label: 'Snack', time: '23:50', reminders: [] }),
    );
    expect(plan.record).toMatchObject({
      date: '2026-03-02',
      meals: [{ time: '2026-03-02T23:50:00.000Z' }],
    });
    expect(phone.rows()).toEqual(['Snack 23:50 upcoming']);
  });

  test("a start corrected to 23:30 at 00:10 is last night's, and today waits for its own", async () => {
    const phone = await phoneAt('03-03T00:10', [
      daily({ First: 0, Second: 180 }),
    ]);
    await phone.run(startDay());
    await phone.run(correctStart('2026-03-03', '23:30'));
    expect(phone.rows()).toEqual([
      'First 23:30 upcoming',
      'Second 02:30 upcoming',
      'First waiting',
      'Second waiting',
    ]);
  });

  test('a start can be taken back', async () => {
    const phone = await phoneAt('03-02T19:00', [daily({ First: 0 })]);
    await phone.run(startDay());
    await phone.run(takeStartBack('2026-03-02'));
    expect([phone.rows(), await phone.pending()]).toEqual([
      ['First waiting'],
      [],
    ]);
  });

  test("switching a schedule off after midnight ends last night's meals to come", async () => {
    const phone = await phoneAt('03-02T22:00', [
      daily({ First: 0, Second: 360 }),
    ]);
    await phone.run(startDay());
    await jump(phone, 150);
    await phone.run(switchSchedule('week', false));
    expect(await phone.pending()).toEqual([]);
    expect(await outcomes(phone, '03-02')).toEqual(['First missed']);
  });
});

describe('a clean start', () => {
  test('the morning of a schedule made at 15:00 is not missed, never reminds, and leaves no trace', async () => {
    const phone = await phoneAt('03-02T15:00', []);
    await create(phone, { Lunch: '12:00', Dinner: '18:00' });
    expect(phone.rows()).toEqual([
      'Lunch 12:00 earlier',
      'Dinner 18:00 upcoming',
    ]);
    expect((await phone.pending()).slice(0, 2)).toEqual([
      '03-02 18:00 Dinner',
      '03-02 22:00 Dinner',
    ]);
    await jump(phone, DAY_MINUTES);
    expect(await outcomes(phone, '03-01', '03-02')).toEqual([
      '',
      'Dinner missed',
    ]);
  });

  test('switching on starts clean too, but not after a moment off', async () => {
    const phone = await phoneAt('03-02T15:00', [
      daily({ Lunch: '12:00' }, { reminders: [after(240)] }),
    ]);
    await phone.run(switchSchedule('week', false));
    await phone.run(switchSchedule('week', true));
    expect(phone.rows()).toEqual(['Lunch 12:00 missed']);
    await phone.run(switchSchedule('week', false));
    await jump(phone, DAY_MINUTES);
    await phone.run(switchSchedule('week', true));
    expect(phone.rows()).toEqual(['Lunch 12:00 earlier']);
  });
});

describe('earlier days', () => {
  test('stay as they were through an edit, a switch and a deletion, also on a device that was never opened', async () => {
    const phone = await phoneAt('03-02T07:00', []);
    await create(phone, { Lunch: '12:00' });
    const { id } = phone.select(selectThisDay).schedule;
    await jump(phone, 2 * DAY_MINUTES);
    await phone.openEditor(id)(({ meals }) => ({
      meals: [{ ...meals[0], label: 'Brunch' }],
    }));
    await jump(phone, DAY_MINUTES);
    await phone.run(switchSchedule(id, false));
    await jump(phone, DAY_MINUTES);
    await phone.run(switchSchedule(id, true));
    await jump(phone, 40 * DAY_MINUTES);
    await phone.run(deleteSchedule(id));
    const week = [
      '',
      'Lunch missed',
      'Lunch missed',
      'Brunch missed',
      '',
      'Brunch missed',
    ];
    expect(await outcomes(phone, '03-01', '03-06')).toEqual(week);
    expect(
      await outcomes(await phoneAt('', [], phone.world), '03-01', '03-06'),
    ).toEqual(week);
  });

  test("from 1.0.0's data show what was marked, and every meal from the first use on", async () => {
    const phone = await phoneAt('03-10T12:05', [
      daily({ Lunch: '12:00', Dinner: '18:00' }),
    ]);
    await phone.run(markMeal(phone.address('Lunch'), 'eaten'));
    await jump(phone, 2 * DAY_MINUTES);
    await phone.run(switchSchedule('week', false));
    expect(await outcomes(phone, '03-09', '03-11')).toEqual([
      '',
      'Lunch onTime, Dinner missed',
      'Lunch missed, Dinner missed',
    ]);
  });

  test('of a schedule from 1.0.0 count from the first sync, with nothing marked, and a later device leaves that', async () => {
    const phone = await phoneAt('03-10T12:05', [daily({ Lunch: '12:00' })]);
    await jump(phone, 2 * DAY_MINUTES);
    const other = await phoneAt('', [], phone.world);
    expect(await outcomes(other, '03-09', '03-11')).toEqual([
      '',
      'Lunch missed',
      'Lunch missed',
    ]);
  });

  test('can be corrected', async () => {
    const phone = await phoneAt('03-02T07:00', []);
    await create(phone, { Lunch: '12:00' });
    const lunch = phone.address('Lunch');
    await jump(phone, 3 * DAY_MINUTES);
    await phone.run(markMeal(lunch, 'eaten'));
    await phone.run(
      addExtraMeal(
        { label: 'Cake', time: '16:00', reminders: [] },
        '2026-03-02',
      ),
    );
    expect(await outcomes(phone, '03-02')).toEqual([
      'Lunch onTime, Cake onTime',
    ]);
    await phone.run(editMeal(lunch, { markedAt: '12:15', note: 'Meeting' }));
    expect(await outcomes(phone, '03-02')).toEqual(['Lunch late, Cake onTime']);
  });
});

describe('the rest of a day', () => {
  const plan = () => [daily({ Lunch: '12:00', Tea: '15:00', Dinner: '18:00' })];

  test('moves by as much as a meal was late, once, and back', async () => {
    const phone = await phoneAt('03-02T12:40', plan());
    await phone.run(markMeal(phone.address('Lunch'), 'eaten'));
    const [receipts] = await Promise.all(
      [1, 2].map(() => phone.run(shiftRestOfDay('2026-03-02'))),
    );
    expect(phone.rows()).toEqual([
      'Lunch 12:00 eaten',
      'Tea 15:40 upcoming',
      'Dinner 18:40 upcoming',
    ]);
    await phone.run(undoEdits(receipts));
    expect(phone.rows()).toEqual([
      'Lunch 12:00 eaten',
      'Tea 15:00 upcoming',
      'Dinner 18:00 upcoming',
    ]);
  });

  test('stays after a meal that was 14 minutes late', async () => {
    const phone = await phoneAt('03-02T12:14', plan());
    await phone.run(markMeal(phone.address('Lunch'), 'eaten'));
    expect(await phone.run(shiftRestOfDay('2026-03-02'))).toEqual([]);
  });

  test('is skipped at once', async () => {
    const phone = await phoneAt('03-02T14:30', plan());
    await phone.run(skipRestOfDay('2026-03-02'));
    expect(phone.rows()).toEqual([
      'Lunch 12:00 missed',
      'Tea 15:00 skipped',
      'Dinner 18:00 skipped',
    ]);
  });
});
