import { screen } from '@testing-library/react-native';
import { selectRecord } from '../../store/records/selectors';
import { mealRecords } from '../../tests/support/mealRecords';
import { mealRows, openMeals } from '../../tests/support/mealScreens';
import { meanwhile, pick, tap, typeInto } from '../../tests/support/openApp';

const WORK = mealRecords('Work', { Lunch: '12:00', Dinner: '18:00' });

test('meals are marked from the lead card or their row, and unmarked', async () => {
  await openMeals([WORK], { time: '10:30' });
  expect(screen.getByText('12:00, in 1 h 30 min')).toBeVisible();
  await tap('Mark eaten');
  await tap('Skip Dinner');
  expect(mealRows()).toEqual(['Lunch, 12:00, eaten', 'Dinner, 18:00, skipped']);
  expect(screen.getByText('1 of 2 eaten')).toBeVisible();
  await tap('Undo Dinner skipped');
  expect(mealRows()[1]).toBe('Dinner, 18:00, upcoming');
});

test('an extra meal too long ago is refused beside its field, and one can be deleted', async () => {
  await openMeals([], { time: '14:00' });
  await tap('Add meal');
  await typeInto('Label', 'Snack');
  await pick('Time', '12:59');
  await tap('Save');
  expect(screen.getByRole('alert')).toHaveTextContent(/^Choose a time less/);
  await pick('Time', '13:30');
  await tap('Save');

  await tap(/^Snack, 13:30/);
  await tap('Delete meal');
  expect(mealRows()).toEqual([]);
  await tap('Undo');
  expect(mealRows()).toEqual(['Snack, 13:30, upcoming, extra']);
});

test('a late start is corrected, and its meals lead Today after midnight', async () => {
  const plan = mealRecords('Shifts', { First: 0, Second: 180 });
  const { pass } = await openMeals([plan], { time: '23:58' });
  await tap('Start my day');
  await tap(/^Started at 23:58/);
  await pick('Time', '22:00');
  await tap('Save');
  expect(mealRows()[1]).toBe('Second, 01:00 tomorrow, upcoming');
  await pass(2);
  expect(mealRows()).toEqual(['Second, 01:00, upcoming']);
  expect(screen.getByText('01:00, in 1 h')).toBeVisible();
});

test("a meal's form outlasts its day's card", async () => {
  const plan = mealRecords('Work', { Dinner: '18:00' });
  const { pass, phone } = await openMeals([plan], { time: '23:58' });
  await tap(/^Dinner, 18:00/);
  await pick('Time', '19:00');
  await pass(3);
  await tap('Save');
  const { meals } = phone.select(state =>
    selectRecord(state, { type: 'dayPlan', id: '2026-03-02' }),
  );
  expect(meals).toContainEqual(
    expect.objectContaining({
      label: 'Dinner',
      time: '2026-03-02T19:00:00.000Z',
    }),
  );
});

test('denied notifications show a banner with the way to the settings', async () => {
  const { phone } = await openMeals([WORK]);
  phone.reminders.switches.permission = 'denied';
  await meanwhile(phone.foreground);
  await tap('Open settings');
  expect(phone.reminders.settingsOpened).toEqual(['notifications']);
  expect(mealRows()).toHaveLength(2);

  phone.reminders.switches.permission = 'granted';
  await meanwhile(phone.foreground);
  expect(screen.queryByText(/Notifications are off/)).toBeNull();
});

test('Android says that reminders may be late, and links to the setting', async () => {
  const { phone } = await openMeals([WORK]);
  phone.reminders.caveat = 'mayBeLate';
  await tap('Allow notifications');
  expect(screen.getByText(/may be up to an hour late/)).toBeVisible();
  await tap('Alarms & reminders');
  expect(phone.reminders.settingsOpened).toEqual(['alarms']);
});

test('a refill that the system refuses is shown until one works', async () => {
  const { phone, pass } = await openMeals([WORK]);
  await tap('Allow notifications');
  jest
    .spyOn(phone.reminders, 'schedule')
    .mockRejectedValueOnce(new Error('No room.'));
  await pass(1);
  expect(screen.getByRole('alert')).toHaveTextContent(/not be set. No room/);
  await pass(1);
  expect(screen.queryByRole('alert')).toBeNull();
});

test('an action on a notification says what came of it', async () => {
  const { phone, pass } = await openMeals([WORK], { time: '11:49' });
  await pass(1);
  const [notification] = phone.reminders.delivered;
  const eat = () => phone.reminders.answer({ notification, action: 'eaten' });
  phone.switches.storageFull = true;
  await meanwhile(eat);
  expect(screen.getByRole('alert')).toHaveTextContent(/nothing was saved/);
  phone.switches.storageFull = false;
  await meanwhile(eat);
  expect(screen.getByRole('alert')).toHaveTextContent('Lunch marked eaten');
});
