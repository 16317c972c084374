import { drinkOn } from '../../tests/support/drinks';
import { EMAIL } from '../../tests/support/localDevice';
import { mealPhone, worldWith } from '../../tests/support/mealDevice';
import { EVERY_DAY, mealRecords } from '../../tests/support/mealRecords';
import { markMeal } from '../meals/commands';
import { editSettings } from '../settings/commands';
import { deleteDrink, logDrink } from './commands';
import { answerWaterReminder } from './reminders';
import { selectDrinksOn } from './selectors';

const DAY = '2026-03-02';

async function reminded(plans = [], drinks = []) {
  const world = worldWith(plans);
  drinks.forEach(log => world.server.put(EMAIL, 'drinkLog', log));
  const phone = await mealPhone(world);
  await phone.run(editSettings(() => ({ waterReminders: true })));
  const water = async () =>
    (await phone.reminders.pending()).filter(one => one.channel === 'water');
  return Object.assign(phone, {
    water,
    times: async () =>
      (await water())
        .filter(({ about }) => about.date === DAY)
        .map(({ at }) => new Date(at).toISOString().slice(11, 16)),
    drinks: date => phone.select(state => selectDrinksOn(state, date)),
    drink: notification =>
      phone.store.dispatch(
        answerWaterReminder({ notification, action: 'drink' }),
      ),
  });
}

test('each drink refills them, and water tracking takes them along', async () => {
  const phone = await reminded();
  expect(await phone.times()).toHaveLength(5);
  await phone.run(logDrink({ iconId: 'water', volumeMl: 1000 }));
  expect(await phone.times()).toEqual(['17:20', '19:40']);
  await phone.run(logDrink({ iconId: 'water', volumeMl: 1000 }));
  expect(await phone.times()).toEqual([]);
  expect(await phone.water()).toHaveLength(5);
  await phone.run(editSettings(() => ({ waterEnabled: false })));
  expect(await phone.water()).toEqual([]);
});

test('it names the usual serving of the week, also after a launch', async () => {
  const phone = await reminded([], [drinkOn('2026-02-25', 330, 'tea')]);
  await phone.relaunch();
  await phone.pass(1);
  expect((await phone.water())[0].body).toBe('Your usual: Tea, 330 ml');
});

test("one keeps clear of a meal's reminder, also once the meal is marked", async () => {
  const plan = mealRecords(
    'Work',
    { Lunch: '13:00' },
    {
      weekdays: EVERY_DAY,
      firstMealReminder: { enabled: true, time: '12:30' },
    },
  );
  const phone = await reminded([plan]);
  expect((await phone.times())[1]).toBe('11:55');
  await phone.pass(5 * 60);
  await phone.run(markMeal(phone.address('Lunch'), 'skipped'));
  expect(await phone.times()).toEqual(['15:00', '17:20', '19:40']);
});

test('an answer logs one drink, however often it is delivered', async () => {
  const phone = await reminded();
  const [first] = await phone.water();
  await phone.pass(3 * 60 + 25);
  await Promise.all([phone.drink(first), phone.drink(first)]);
  await phone.relaunch();
  await phone.drink(first);
  expect(phone.drinks(DAY)).toMatchObject([
    {
      iconId: 'water',
      volumeMl: first.about.volumeMl,
      at: `${DAY}T10:25:00.000Z`,
    },
  ]);

  await phone.run(deleteDrink(phone.drinks(DAY)[0]));
  await phone.drink(first);
  await phone.pass(24 * 60);
  await phone.drink(first);
  expect([phone.drinks(DAY), phone.drinks('2026-03-03')]).toEqual([[], []]);
});

test('an answer just after midnight counts for its own day, and a forgotten one for today', async () => {
  const phone = await reminded();
  await phone.run(editSettings(() => ({ wakingUntil: '23:59' })));
  const today = (await phone.water()).filter(({ about }) => about.date === DAY);
  await phone.pass(17 * 60 + 10);
  await phone.drink(today.at(-1));
  await phone.drink(today[0]);
  expect(phone.drinks(DAY)).toMatchObject([{ at: `${DAY}T21:20:00.000Z` }]);
  expect(phone.drinks('2026-03-03')).toMatchObject([
    { at: '2026-03-03T00:10:00.000Z' },
  ]);
});
