import { EMAIL } from '../../tests/support/localDevice';
import { mealPhone, putPlans, worldWith } from '../../tests/support/mealDevice';
import { mealRecords } from '../../tests/support/mealRecords';
import { deleteSchedule, switchSchedule } from './scheduleCommands';
import { selectAll } from '../records/selectors';
import { selectWaiting } from '../sync/selectors';

const LUNCH = { Lunch: '12:00' };
const on = (day, fields = {}) =>
  mealRecords(`Day${day}`, LUNCH, { weekdays: [day], ...fields });
const OFF = { enabled: false };

test('an overlap is refused at the switch, before the free limit', async () => {
  const other = mealRecords('Other', { First: 0 }, { weekdays: [2], ...OFF });
  const phone = await mealPhone(worldWith([on(1), on(2), other]));
  await expect(phone.run(switchSchedule('other', true))).rejects.toMatchObject({
    fault: { key: 'tuesdayCovered', values: { name: 'Day2' } },
  });
});

test('two date schedules cannot be on for one date', async () => {
  const date = '2026-04-03';
  const phone = await mealPhone(
    worldWith([on(1, { date }), on(2, { date, ...OFF })]),
  );
  await expect(phone.run(switchSchedule('day2', true))).rejects.toMatchObject({
    fault: { key: 'dateCovered', values: { name: 'Day1' } },
  });
});

test('two quick switches cannot both take the last free place', async () => {
  const phone = await mealPhone(worldWith([on(1), on(2, OFF), on(3, OFF)]));
  expect(
    await Promise.all(
      ['day2', 'day3'].map(id => phone.run(switchSchedule(id, true))),
    ),
  ).toEqual(['saved', 'needsPremium']);
});

test('a date that has passed does not count, until it is moved ahead', async () => {
  const passed = on(0, { date: '2026-03-01' });
  const phone = await mealPhone(worldWith([passed, on(1), on(2, OFF)]));
  expect(await phone.run(switchSchedule('day2', true))).toBe('saved');
  expect(await phone.openEditor('day0')(() => ({ date: '2026-03-02' }))).toBe(
    'needsPremium',
  );
});

test('after premium lapses all schedules stay and can be edited, but no third goes on', async () => {
  const world = worldWith([on(1), on(2), on(3, OFF)]);
  world.server.setPremium(EMAIL);
  const phone = await mealPhone(world);
  expect(await phone.run(switchSchedule('day3', true))).toBe('saved');
  world.server.setPremium(EMAIL, false);
  await phone.foreground();

  expect(await phone.openEditor('day3')(() => ({ name: 'Wed' }))).toBe('saved');
  expect(await phone.pending()).toHaveLength(2);
  expect(await phone.run(switchSchedule('day3', false))).toBe('saved');
  expect(await phone.run(switchSchedule('day3', true))).toBe('needsPremium');
});

describe('saving', () => {
  const work = mealRecords('Work', { Lunch: '12:00', Dinner: '18:00' });
  const laterDinner = ({ meals: [lunch, dinner] }) => ({
    meals: [lunch, { ...dinner, time: '19:00' }],
  });

  test('writes only the meal that changed', async () => {
    const phone = await mealPhone(worldWith([work]));
    phone.goOffline();
    await phone.openEditor('work')(laterDinner);
    expect(
      phone
        .select(selectWaiting)
        .map(({ type, record }) => `${type} ${record.id}`)
        .sort(),
    ).toEqual(['mealTemplate work-dinner', 'pastSchedules 2026-03-02']);
  });

  test('keeps what another device changed while the editor was open', async () => {
    const world = worldWith([work]);
    const phone = await mealPhone(world);
    const save = phone.openEditor('work');
    const [lunch, dinner] = work.templates;
    const updatedAt = '2026-03-02T06:00:00.000Z';
    const templates = [
      { ...lunch, time: '13:00', updatedAt },
      { ...dinner, label: 'Supper', updatedAt },
    ];
    putPlans(world, [{ ...work, templates }]);
    await phone.foreground();
    await save(laterDinner);
    expect(phone.rows()).toEqual([
      'Lunch 13:00 upcoming',
      'Supper 19:00 upcoming',
    ]);
  });

  test('brings back whole a schedule that was deleted meanwhile', async () => {
    const phone = await mealPhone(worldWith([work]));
    const save = phone.openEditor('work');
    await phone.run(deleteSchedule('work'));
    expect(phone.select(state => selectAll(state, 'mealTemplate'))).toEqual([]);
    await save(laterDinner);
    expect(phone.rows()).toEqual([
      'Lunch 12:00 upcoming',
      'Dinner 19:00 upcoming',
    ]);
  });
});
