import { settle } from '../../tests/support/localDevice';
import { mealPhone, worldWith } from '../../tests/support/mealDevice';
import {
  before,
  EVERY_DAY,
  mealRecords,
} from '../../tests/support/mealRecords';
import { chooseForDevice } from '../device/commands';

test('pending reminders are reworded when the language changes', async () => {
  const plan = mealRecords(
    'Daily',
    { Lunch: '12:00' },
    { weekdays: EVERY_DAY, reminders: [before(90)] },
  );
  const phone = await mealPhone(worldWith([plan], { at: '2026-03-02T07:00Z' }));
  const bodies = async () =>
    (await phone.reminders.pending()).map(({ body }) => body);
  expect((await bodies())[0]).toBe('Coming up at 12:00.');

  await phone.run(chooseForDevice({ language: 'de' }));
  await settle();
  expect(await bodies()).toEqual([
    'Um 12:00 ist es so weit.',
    'Um 12:00 ist es so weit.',
    'Sie werden zwei Tage im Voraus gestellt, und die sind um.',
  ]);
});
