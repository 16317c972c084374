import { DAY_MS, MINUTE_MS } from '../../core/data/time/calendar';
import { goalOn } from '../../core/data/water/waterGoal';
import { swapWeighIns } from '../../store/importing/commands';
import { undoImport } from '../../store/importing/saving';
import { markMeal, editMeal, snoozeMeal } from '../../store/meals/commands';
import { selectThisDay } from '../../store/meals/selectors';
import { editRecords, undoEdits } from '../../store/records/commands';
import { loadWeighIns } from '../../store/records/loading';
import { selectRecord } from '../../store/records/selectors';
import { editSettings } from '../../store/settings/commands';
import { selectSettings } from '../../store/settings/selectors';
import { selectWaiting } from '../../store/sync/selectors';
import { selectLostWeighIns } from '../../store/weighIns/selectors';
import {
  deleteSize,
  editDrink,
  logDrink,
  saveSize,
  setWaterGoal,
} from '../../store/water/commands';
import { selectDrinksOn, selectSizeSources } from '../../store/water/selectors';
import { sizesOf } from '../../core/data/water/sizes';
import {
  deleteWeighIn,
  putBack,
  saveWeighIn,
  setGoalWeight,
} from '../../store/weighIns/commands';
import { drinkOn } from '../support/drinks';
import { createDevice, createWorld, EMAIL } from '../support/localDevice';

const DATE = '2026-03-02';
let world;
let a;
let b;

const later = (ms = MINUTE_MS) => world.clock.set(world.clock.now() + ms);
const goApart = () => [a, b].forEach(device => device.goOffline());
const onBoth = read => [read(a), read(b)];
const weighInOn = device =>
  device.select(state => selectRecord(state, { type: 'weighIn', id: DATE }));
const lostOn = device =>
  device.select(selectLostWeighIns).map(({ lost }) => lost);
const log = (device, weightKg, note = '') =>
  device.run(saveWeighIn({ date: DATE, weightKg, note }));
const change = (device, fields) => {
  const { date, weightKg, note } = weighInOn(device);
  return device.run(
    saveWeighIn({ date, weightKg, note, ...fields }, weighInOn(device)),
  );
};

beforeEach(async () => {
  world = createWorld();
  [a, b] = [
    await createDevice(world).signIn(),
    await createDevice(world).signIn(),
  ];
  for (const device of [a, b]) await device.run(loadWeighIns());
});
afterEach(() => [a, b].forEach(device => device.close()));

describe.each(['A', 'B'])('when %s connects first', first => {
  async function meet() {
    for (const device of first === 'A' ? [a, b, a] : [b, a, b])
      await device.goOnline();
    expect(onBoth(device => device.select(selectWaiting))).toEqual([[], []]);
  }

  test("two goals hold beside another device's sound", async () => {
    // A goal reaches back only while no drink was logged towards the default.
    world.server.put(EMAIL, 'drinkLog', drinkOn('2026-03-01', 250));
    await a.goOnline();
    goApart();
    await a.run(setGoalWeight(75));
    await a.run(setWaterGoal(2500));
    later();
    await b.run(editSettings(() => ({ reminderSound: 'chime' })));
    await meet();
    onBoth(device => device.select(selectSettings)).forEach(settings => {
      expect(settings).toMatchObject({
        goalWeightKg: 75,
        waterGoalMl: 2500,
        reminderSound: 'chime',
      });
      expect(goalOn(settings, '2026-03-01')).toBe(2000);
    });
  });

  test("a mark and a move hold beside another device's snoozes", async () => {
    const meal = (label, time, order) => ({
      type: 'mealTemplate',
      id: label,
      change: () => ({
        scheduleId: 's',
        label,
        time,
        offsetMin: null,
        order,
        reminders: [],
      }),
    });
    const schedule = {
      name: 'Week',
      type: 'weekly',
      weekdays: [1],
      date: null,
      enabled: true,
      firstMealReminder: { enabled: false, time: '07:00' },
    };
    await a.run(
      editRecords([
        { type: 'schedule', id: 's', change: () => schedule },
        meal('Lunch', '12:00', 0),
        meal('Dinner', '18:00', 1),
      ]),
    );
    await b.foreground();
    const [lunch, dinner] = a
      .select(selectThisDay)
      .meals.map(({ id }) => ({ date: DATE, mealId: id }));
    goApart();
    await a.run(markMeal(lunch, 'eaten'));
    await a.run(editMeal(dinner, { time: '19:15' }));
    later();
    await b.run(snoozeMeal(lunch));
    await b.run(snoozeMeal(dinner));
    await meet();
    const meals = [
      { status: 'eaten' },
      { time: `${DATE}T19:15:00.000Z`, snoozedUntil: `${DATE}T07:11:00.000Z` },
    ];
    expect(onBoth(device => device.select(selectThisDay).meals)).toMatchObject([
      meals,
      meals,
    ]);
  });

  test("a size's name and volume, and a drink's kind and amount, each hold", async () => {
    const [{ after }] = await a.run(logDrink({ iconId: 'tea', volumeMl: 250 }));
    await b.foreground();
    const cup = { id: 'tea-0', label: 'Cup', volumeMl: 250 };
    goApart();
    await a.run(saveSize('tea', { label: 'Blue cup', volumeMl: 250 }, cup));
    await a.run(editDrink(after.record, { iconId: 'coffee' }));
    later();
    await b.run(saveSize('tea', { label: 'Cup', volumeMl: 200 }, cup));
    await b.run(editDrink(after.record, { volumeMl: 300 }));
    await meet();
    [a, b].forEach(device => {
      expect(sizesOf(device.select(selectSizeSources)('tea'))[0]).toMatchObject(
        { label: 'Blue cup', volumeMl: 200 },
      );
      expect(device.select(state => selectDrinksOn(state, DATE))).toMatchObject(
        [{ iconId: 'coffee', volumeMl: 300 }],
      );
    });
  });

  test('a weight and a note changed apart both hold, with no notice', async () => {
    await log(a, 80);
    await b.foreground();
    goApart();
    await change(a, { weightKg: 81 });
    later();
    await change(b, { note: 'Ill' });
    await meet();
    expect(onBoth(weighInOn)).toMatchObject(
      Array(2).fill({ weightKg: 81, note: 'Ill' }),
    );
    expect(onBoth(lostOn)).toEqual([[], []]);
  });

  test.each([
    ['a weigh-in', async () => a.run(undoEdits(await log(a, 90)))],
    [
      'an import',
      async () => {
        const swaps = [
          { date: DATE, to: { date: DATE, weightKg: 90, note: '' } },
        ];
        const { edits } = await a.run(swapWeighIns(swaps, () => undefined));
        await a.run(undoImport(edits, () => undefined));
      },
    ],
  ])("undoing %s offline leaves another device's", async (_, doAndUndo) => {
    goApart();
    await log(b, 90.4);
    later();
    await doAndUndo();
    await meet();
    expect(onBoth(weighInOn)).toMatchObject(Array(2).fill({ weightKg: 90.4 }));
    expect(onBoth(lostOn)).toEqual([[], []]);
  });

  test("undoing a size's deletion leaves another device's new name", async () => {
    goApart();
    await b.run(
      saveSize(
        'tea',
        { label: 'Blue cup', volumeMl: 250 },
        { id: 'tea-0', label: 'Cup', volumeMl: 250 },
      ),
    );
    later();
    await a.run(undoEdits(await a.run(deleteSize('tea', 'tea-0'))));
    await meet();
    expect(
      sizesOf(a.select(selectSizeSources)('tea')).map(({ label }) => label),
    ).toEqual(['Blue cup', 'Mug']);
  });
});

test('an Undo after the edit was sent brings back the value that it covered unseen', async () => {
  await log(b, 90.4);
  later();
  const receipts = await log(a, 90);
  expect(world.server.records(EMAIL, 'weighIn')).toMatchObject([
    { weightKg: 90 },
  ]);
  await a.run(undoEdits(receipts));
  await b.foreground();
  expect(onBoth(weighInOn)).toMatchObject(Array(2).fill({ weightKg: 90.4 }));
  expect(lostOn(b)).toEqual([]);
});

test('an Undo tapped twice takes back one edit', async () => {
  await log(a, 80);
  const receipts = await change(a, { weightKg: 81 });
  await Promise.all([a.run(undoEdits(receipts)), a.run(undoEdits(receipts))]);
  expect(world.server.records(EMAIL, 'weighIn')).toMatchObject([
    { weightKg: 80 },
  ]);
});

const FOLLOW_UPS = {
  'adds a note': () => change(b, { note: 'Ill' }),
  'changes the weight': () => change(b, { weightKg: 83 }),
  'deletes it': () => b.run(deleteWeighIn(DATE)),
  'moves its date': () => change(b, { date: '2026-03-01' }),
};

test.each(Object.keys(FOLLOW_UPS))(
  'A is told that its weigh-in lost, though B then %s',
  async followUp => {
    b.goOffline();
    await log(a, 82.4);
    a.goOffline();
    later();
    await log(b, 82.9);
    await b.goOnline();
    later();
    await FOLLOW_UPS[followUp]();
    await a.goOnline();
    expect(lostOn(a)).toMatchObject([{ weightKg: 82.4 }]);
    await a.run(putBack(lostOn(a)));
    await b.foreground();
    expect(onBoth(weighInOn)).toMatchObject(Array(2).fill({ weightKg: 82.4 }));
    expect(onBoth(lostOn)).toEqual([[], []]);
  },
);

test.each(Object.keys(FOLLOW_UPS))(
  'A is told nothing when B sees its weigh-in and %s',
  async followUp => {
    await log(a, 82.4);
    await b.foreground();
    a.goOffline();
    later(DAY_MS);
    await change(b, { weightKg: 82.9 });
    await FOLLOW_UPS[followUp]();
    await a.goOnline();
    expect(lostOn(a)).toEqual([]);
  },
);

test('putting a weight back keeps the note that the other device added', async () => {
  goApart();
  await log(a, 82.4);
  later();
  await log(b, 82.9, 'Ill');
  for (const device of [b, a]) await device.goOnline();
  await a.run(putBack(lostOn(a)));
  expect(weighInOn(a)).toMatchObject({ weightKg: 82.4, note: 'Ill' });
});
