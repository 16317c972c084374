import { render, screen } from '@testing-library/react-native';
import App from '../../App';
import { selectAccountKey } from '../../store/account/selectors';
import { foregrounded } from '../../store/events';
import { answerNotification } from '../../store/reminders/commands';
import { createDevice, createWorld } from '../../tests/support/localDevice';
import { EVERY_DAY, mealRecords } from '../../tests/support/mealRecords';
import { addSchedule, openMeals } from '../../tests/support/mealScreens';
import { goBack, meanwhile, pick, tap } from '../../tests/support/openApp';

const WORK = mealRecords('Work', { Lunch: '12:00' }, { weekdays: EVERY_DAY });

async function openCheck(plans = [WORK]) {
  const app = await openMeals(plans);
  await tap('Settings');
  await tap('Will I be reminded?');
  return app;
}

const backFromSettings = phone =>
  meanwhile(() => phone.store.dispatch(foregrounded()));

test('it asks for permission, lists what comes, and sends a test', async () => {
  const { phone, pass } = await openCheck();
  expect(screen.getByText('Not allowed yet')).toBeVisible();
  expect(
    screen.getByRole('button', { name: 'Send a test reminder' }),
  ).toBeDisabled();
  await tap('Allow notifications');
  expect(screen.getByText('Allowed')).toBeVisible();
  expect(screen.getAllByText('11:50')).toHaveLength(2);
  expect(
    screen.getByText(/^Reminders are set until Wed,? 4 Mar, 07:00/),
  ).toBeVisible();
  await tap('Send a test reminder');
  await tap('Send a test reminder');
  await pass(1);
  expect(phone.fired()).toEqual(['07:00 Test reminder']);
});

test('a blocked channel shows here, and on Today only if a reminder would be lost', async () => {
  const { phone } = await openCheck();
  Object.assign(phone.reminders.switches, {
    permission: 'granted',
    blocked: ['meals', 'water'],
  });
  await backFromSettings(phone);
  expect(screen.getByText(/^Water reminders are switched off/)).toBeVisible();
  await tap('Open settings');
  expect(phone.reminders.settingsOpened).toEqual(['notifications']);
  await goBack();
  await tap('Today');
  expect(screen.getByText(/^Meal reminders are switched off/)).toBeVisible();
  expect(screen.queryByText(/^Water reminders are switched off/)).toBeNull();
});

test('a pause must end in the future, and Today resumes it', async () => {
  const { phone } = await openCheck();
  await tap('Pause all reminders');
  await tap('1 hour', 'radio');
  await pick('Time', '06:00');
  await tap('Pause');
  expect(screen.getByRole('alert')).toHaveTextContent(
    'Choose a time that is still to come.',
  );
  await pick('Time', '13:00');
  await tap('Pause');
  expect(await phone.pending()).toEqual(['03-03 11:50 Lunch']);
  await goBack();
  await tap('Today');
  expect(
    screen.getByText(/^Reminders are paused until Mon,? 2 Mar, 13:00/),
  ).toBeVisible();
  await tap('Resume');
  expect(await phone.pending()).toEqual([
    '03-02 11:50 Lunch',
    '03-03 11:50 Lunch',
  ]);
  expect(screen.queryByText(/^Reminders are paused/)).toBeNull();
});

test('a pause ends by itself', async () => {
  const { pass } = await openCheck([]);
  await tap('Pause all reminders');
  await tap('1 hour', 'radio');
  await tap('Pause');
  await pass(59);
  expect(screen.getByText(/^Reminders are paused/)).toBeVisible();
  await pass(1);
  expect(screen.queryByText(/^Reminders are paused/)).toBeNull();
});

test('"may be late" leaves Today once dismissed, and stays here', async () => {
  const { phone } = await openMeals([WORK]);
  phone.reminders.caveat = 'mayBeLate';
  phone.reminders.switches.permission = 'granted';
  await backFromSettings(phone);
  await tap('Don’t show again');
  expect(screen.queryByText(/up to an hour late/)).toBeNull();
  await tap('Settings');
  await tap('Will I be reminded?');
  await tap('Alarms & reminders');
  expect(phone.reminders.settingsOpened).toEqual(['alarms']);
});

test("a browser's caveat waits until there is something to remind of", async () => {
  const { phone } = await openMeals([]);
  phone.reminders.caveat = 'pageMustBeOpen';
  await backFromSettings(phone);
  expect(screen.queryByText(/only while this page is open/)).toBeNull();
  await addSchedule({ name: 'Work', label: 'Lunch', time: '12:00' });
  await tap('Today');
  expect(screen.getByText(/only while this page is open/)).toBeVisible();
});

test('a snooze lasts as long as Settings says, and leads to Today', async () => {
  const { phone, pass } = await openMeals([WORK], { time: '11:49' });
  await tap('Settings');
  await tap('Snooze length, 10 min');
  await tap('30 min', 'radio');
  await tap('Will I be reminded?');
  await pass(1);
  const [notification] = phone.reminders.delivered;
  await meanwhile(() =>
    phone.reminders.answer({ notification, action: 'snooze' }),
  );
  expect((await phone.pending())[0]).toBe('03-02 12:20 Lunch');
  expect(
    screen.getByRole('button', { name: 'Mark Lunch eaten' }),
  ).toBeVisible();
});

test.each([
  [
    { kind: 'water', date: '2026-03-02', iconId: 'water', volumeMl: 250 },
    'Water',
  ],
  [{ kind: 'weighIn', date: '2026-03-02' }, 'Weigh-ins'],
])(
  'a tap on %j leads to %s, also when it starts the app',
  async (about, tab) => {
    const device = await createDevice(createWorld()).signIn();
    const owner = device.select(selectAccountKey);
    await device.run(
      answerNotification({ notification: { id: 'a', at: 0, owner, about } }),
    );
    render(<App store={device.store} />);
    await meanwhile();
    expect(
      screen.getByRole('button', {
        name: tab,
        selected: true,
        includeHiddenElements: true,
      }),
    ).toBeOnTheScreen();
    device.close();
  },
);
