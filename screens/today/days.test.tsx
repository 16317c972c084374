import { screen } from '@testing-library/react-native';
import { shiftDate } from '../../core/data/time/calendar';
import { deleteSchedule } from '../../store/meals/scheduleCommands';
import { EMAIL } from '../../tests/support/localDevice';
import { worldWith } from '../../tests/support/mealDevice';
import { EVERY_DAY, mealRecords } from '../../tests/support/mealRecords';
import { mealRows, openMeals } from '../../tests/support/mealScreens';
import {
  meanwhile,
  openApp,
  pick,
  tap,
  typeInto,
} from '../../tests/support/openApp';

const daily = (meals, activeFrom = '2026-02-20T00:00:00.000Z') =>
  mealRecords('Work', meals, { weekdays: EVERY_DAY, activeFrom });
const WORK = daily({ Lunch: '12:00', Tea: '15:00', Dinner: '18:00' });
const SHIFTS = daily({ First: 0, Last: 360 });

const expectText = text => expect(screen.getByText(text)).toBeVisible();
const button = name => screen.queryByRole('button', { name });

async function saveTime(row, time, field = 'Time') {
  await tap(row);
  await pick(field, time);
  await tap('Save');
}

describe('the day that a meal belongs to', () => {
  test("at 00:10 last night's meal is marked, and tonight's still reminds", async () => {
    const { pass, phone } = await openMeals([daily({ Supper: '23:30' })], {
      time: '23:58',
    });
    await pass(12);
    expectText('23:30, 40 min ago');
    await tap('Mark eaten');
    expect(mealRows()).toEqual([
      'Supper, 23:30, eaten',
      'Supper, 23:30, upcoming',
    ]);
    expect(await phone.pending()).toContain('03-03 23:20 Supper');
  });

  test("last night's 00:30 supper stays all day, below today's meals once it is two hours past", async () => {
    const { pass } = await openMeals([daily({ Lunch: '12:00' })], {
      time: '23:58',
    });
    await tap('Add meal');
    await typeInto('Label', 'Supper');
    await pick('Time', '00:30');
    await tap('Save');
    await pass(32);
    await tap('Mark eaten');
    const rows = ['Supper, 00:30, eaten, extra', 'Lunch, 12:00, upcoming'];
    await pass(119);
    expect(mealRows()).toEqual(rows);
    await pass(1);
    expect(mealRows()).toEqual(rows.toReversed());
  });

  test("at 00:40 yesterday's 01:00 meal leads, and today's start is made and taken back", async () => {
    const { pass } = await openMeals([SHIFTS], { time: '23:58' });
    await tap('Start my day');
    await saveTime(/^Started at/, '19:00');
    await pass(42);
    expectText('01:00, in 20 min');
    await tap('Start my day');
    await tap(/^Started at 00:40/);
    await tap('Take the start back');
    expect(mealRows()).toEqual(['Last, 01:00, upcoming']);
    expect(button('Start my day')).toBeVisible();
    await tap('Undo');
    expect(button(/^Started at 00:40/)).toBeVisible();
  });

  test('a meal that slipped to 05:00 comes back to today', async () => {
    await openMeals([WORK]);
    await saveTime(/^Dinner/, '05:00');
    await saveTime(/^Dinner/, '16:45');
    expect(mealRows()[2]).toBe('Dinner, 16:45, upcoming');
  });

  test("at 00:10 a snack at 23:50 and a start at 23:30 are last night's", async () => {
    await openMeals([SHIFTS], { time: '00:10' });
    await tap('Add meal');
    await typeInto('Label', 'Snack');
    await pick('Time', '23:50');
    await tap('Save');
    expectText('23:50, 20 min ago');
    await tap('Start my day');
    await saveTime(/^Started at 00:10/, '23:30');
    expectText('23:30, 40 min ago');
    expect(mealRows()).toContain('Last, 05:30, upcoming');
  });

  test('meals from before a schedule began neither lead, remind nor count', async () => {
    const plan = daily(
      { Breakfast: '08:00', Lunch: '14:00', Dinner: '18:00' },
      '2026-03-02T15:00:00.000Z',
    );
    const { phone } = await openMeals([plan], { time: '15:00' });
    expect(mealRows()).toEqual([
      'Breakfast, 08:00, earlier',
      'Lunch, 14:00, earlier',
      'Dinner, 18:00, upcoming',
    ]);
    expect((await phone.pending())[0]).toBe('03-02 17:50 Dinner');
    await tap('Mark eaten');
    expectText('1 of 1 eaten');
  });

  test('undoing the mark of a meal without a schedule says so, and can be undone', async () => {
    const { phone } = await openMeals([WORK]);
    await tap('Mark Lunch eaten');
    await meanwhile(() => phone.run(deleteSchedule('work')));
    await tap('Undo Lunch eaten');
    expectText('Lunch is no longer planned, so it left the list');
    expect(mealRows()).toEqual([]);
    await tap('Undo');
    expect(mealRows()).toEqual(['Lunch, 12:00, eaten']);
  });
});

describe('a day that follows you', () => {
  test('a mark shows when, is corrected and takes a note', async () => {
    await openMeals([WORK], { time: '12:20' });
    await tap('Mark eaten');
    expectText('eaten 12:20');
    await saveTime(/^Lunch/, '12:30', 'Eaten at');
    expectText('That time has not come yet.');
    await pick('Eaten at', '12:14');
    await typeInto('Note', ' Soup ');
    await tap('Save');
    expectText('eaten 12:14');
    expect(screen.getByHintText('Marked at 12:14. Soup')).toBeVisible();
    expect(button(/^Move the rest/)).toBeNull();
  });

  test('one tap moves the rest, past a meal that was skipped beforehand', async () => {
    await openMeals([WORK], { time: '12:15' });
    await tap('Skip Dinner');
    await tap('Mark eaten');
    await tap('Move the rest by 15 min');
    expect(mealRows().slice(1)).toEqual([
      'Tea, 15:15, upcoming',
      'Dinner, 18:00, skipped',
    ]);
    expect(button(/^Move the rest/)).toBeNull();
    await tap('Undo');
    expect(mealRows()[1]).toBe('Tea, 15:00, upcoming');
  });

  test('the rest is skipped at once, and Today tells of the day and of tomorrow', async () => {
    await openMeals([WORK], { time: '12:20' });
    await tap('Mark eaten');
    await tap('Skip the rest');
    expectText('1 of 3 eaten');
    expectText('1 late · 2 skipped');
    expectText('Tomorrow: Lunch at 12:00');
    await tap('Undo');
    expectText('15:00, in 2 h 40 min');
  });
});

describe('earlier days', () => {
  test('a day is corrected, and gets a forgotten meal whose time can be changed', async () => {
    await openMeals([WORK]);
    await tap('Previous day');
    expectText('3 missed');
    await tap('Mark Lunch eaten');
    await tap('Add meal');
    await typeInto('Label', 'Cake');
    await pick('Time', '16:00');
    await tap('Save');
    await saveTime(/^Cake/, '10:00');
    expect(mealRows()[0]).toBe('Cake, 10:00, eaten, extra');
    expectText('2 on time · 2 missed');
    await tap('Back to today');
    expectText('12:00, in 5 h');
  });

  test('a day that was never started gets its start', async () => {
    await openMeals([SHIFTS]);
    await tap('Previous day');
    await tap(/^Not started/);
    await tap('Save');
    expect(mealRows()).toEqual(['First, 08:00, missed', 'Last, 14:00, missed']);
  });

  test('opening a reminder, and midnight, return to today', async () => {
    const { pass, phone } = await openMeals([daily({ Supper: '23:59' })], {
      time: '23:48',
    });
    await tap('Previous day');
    await pass(1);
    expectText('Yesterday');
    const [notification] = phone.reminders.delivered;
    await meanwhile(() => phone.reminders.answer({ notification }));
    expectText('Next meal');
    await tap('Previous day');
    await pass(11);
    expectText('Next meal');
  });

  test('a day that is still being fetched says so, and calls nothing missed', async () => {
    const world = worldWith(
      [daily({ Lunch: '12:00' }, '2025-01-01T00:00:00.000Z')],
      { at: '2026-03-02T07:00Z' },
    );
    for (let ago = 250; ago > 0; ago -= 1) {
      const date = shiftDate('2026-03-02', -ago);
      world.server.put(EMAIL, 'dayPlan', {
        id: date,
        date,
        updatedAt: `${date}T12:00:00.000Z`,
        scheduleId: 'work',
        startedAt: null,
        meals: [],
      });
    }
    let release;
    const released = new Promise(resolve => {
      release = resolve;
    });
    const { device } = await openApp({
      world,
      async fetch(url, init) {
        if (url.includes('since=') && !url.includes('from=')) await released;
        return world.server.fetch(url, init);
      },
    });
    const { recentFrom } = device.select(({ sync }) => sync.progress);
    for (
      let date = '2026-03-02';
      date >= recentFrom;
      date = shiftDate(date, -1)
    )
      await tap('Previous day');
    expectText(/earlier entries are still on their way/);
    expect(screen.queryByText(/missed/)).toBeNull();
    await meanwhile(release);
    expect(mealRows()).toEqual(['Lunch, 12:00, missed']);
  });
});
