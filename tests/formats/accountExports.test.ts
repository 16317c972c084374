import { shiftDate } from '../../core/data/time/calendar';
import { switchSchedule } from '../../store/meals/scheduleCommands';
import { editSettings } from '../../store/settings/commands';
import { deleteSize, saveSize } from '../../store/water/commands';
import { setGoalWeight } from '../../store/weighIns/commands';
import {
  exportOf,
  figuresOf,
  importInto,
  planOf,
  uploaded,
} from '../support/accountFiles';
import {
  createDevice,
  createWorld,
  EMAIL,
  settle,
} from '../support/localDevice';
import { putPlans } from '../support/mealDevice';
import { mealRecords } from '../support/mealRecords';
import { selectAwaitsHistory } from '../../store/sync/selectors';

const DATES = Array.from({ length: 3650 }, (_, at) =>
  shiftDate('2026-03-02', at - 3649),
);

/** Each day has a weigh-in, a marked meal and eight drinks. The water goal changes every 200 days. */
function storeTenYears(world) {
  const put = (type, record) => world.server.put(EMAIL, type, record);
  const goalMl = at => 1500 + (Math.floor(at / 200) % 4) * 250;
  putPlans(world, [
    mealRecords(
      'Week',
      { Lunch: '12:00', Dinner: '19:00' },
      { weekdays: [1, 2, 3, 4, 5], activeFrom: `${DATES[0]}T00:00:00.000Z` },
    ),
    mealRecords('Weekend', { First: 0, Second: 240 }, { weekdays: [0, 6] }),
  ]);
  put('settings', {
    id: 'me',
    updatedAt: '2026-03-01T00:00:00.000Z',
    weightUnit: 'kg',
    volumeUnit: 'oz',
    waterEnabled: true,
    waterGoalMl: goalMl(DATES.length),
    timezone: 'UTC',
    mealHistoryFrom: '2026-02-01',
    earlierWaterGoals: DATES.flatMap((until, at) =>
      at % 200 === 0 && at > 0 ? { until, goalMl: goalMl(at - 1) } : [],
    ),
  });
  DATES.forEach((date, at) => {
    const updatedAt = `${date}T06:00:00.000Z`;
    const day = { id: date, date, updatedAt };
    put('weighIn', {
      ...day,
      weightKg: 95 - at / 250 + (at % 5) / 10,
      note: at % 30 ? '' : 'Monthly',
      createdAt: updatedAt,
    });
    put('dayPlan', {
      ...day,
      scheduleId: 'week',
      startedAt: at % 2 ? updatedAt : null,
      meals: [
        {
          id: `${date}.week-lunch`,
          updatedAt,
          label: 'Lunch',
          time: `${date}T12:00:00.000Z`,
          source: 'template',
          templateId: 'week-lunch',
          status: at % 9 ? 'eaten' : 'skipped',
          reminders: [],
          edited: false,
        },
      ],
    });
    for (let drink = 0; drink < 8; drink += 1)
      put('drinkLog', {
        ...day,
        id: `${date}-${drink}`,
        at: `${date}T06:0${drink}:00.000Z`,
        iconId: drink % 3 ? 'water' : 'tea',
        volumeMl: 200 + (at % 11) * 10,
      });
  });
}

test('ten years exported, and imported on another server, give the same figures', async () => {
  const [here, there] = [
    createWorld(),
    createWorld({ at: '2026-03-02T07:05:00Z' }),
  ];
  storeTenYears(here);
  // Reselect warns of a selector that is asked for over a thousand dates.
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
  const source = await createDevice(here).signIn();
  while (source.select(selectAwaitsHistory)) await settle();
  await source.run(
    editSettings(() => ({ weightUnit: 'lb', inStones: true, heightCm: 178 })),
  );
  await source.run(setGoalWeight(75));
  await source.run(saveSize('tea', { label: 'Pot', volumeMl: 900 }));
  await source.run(deleteSize('water', 'water-0'));
  await source.run(switchSchedule('week', false));
  const file = await exportOf(source);
  const expected = await figuresOf(source, DATES);
  source.close();
  expect(expected.series.points).toHaveLength(3650);
  expect(
    expected.days.filter(({ day }) => day.meals.length > 1).length,
  ).toBeGreaterThan(2600);
  expect(expected.goal.goalKg).toBe(75);
  expect(expected.streaks.best).toBeGreaterThan(100);

  const target = await createDevice(there).signIn();
  const progress = [];
  await importInto(target, file, {}, done => progress.push(done));
  expect(progress.length).toBeGreaterThan(100);
  expect(progress.at(-1)).toBe(36_506);
  await uploaded(target);
  expect(there.server.records(EMAIL, 'drinkLog')).toHaveLength(29_200);
  expect(await figuresOf(target, DATES)).toEqual(expected);
  const again = await planOf(target, file, { different: true, deleted: true });
  expect(again.changes.total).toBe(0);
  target.close();
}, 600_000);
