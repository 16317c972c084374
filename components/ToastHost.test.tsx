import { act, fireEvent, screen } from '@testing-library/react-native';
import { drinkOn } from '../tests/support/drinks';
import { EMAIL } from '../tests/support/localDevice';
import { meanwhile, tap, typeInto } from '../tests/support/openApp';
import {
  expectText,
  logSize,
  openWater,
  tapDrink,
} from '../tests/support/openWater';
import { syncRequested } from '../store/events';
import { showToast } from './toast';

const TODAY = '2026-03-02';
const drinks = [drinkOn(TODAY, 200, 'tea'), drinkOn(TODAY, 500, 'milk')];

const undos = () => screen.queryAllByRole('button', { name: 'Undo' });
const wait = ms => act(() => jest.advanceTimersByTimeAsync(ms));

async function deleteBoth() {
  await openWater({ drinks });
  await tap(/^Delete Tea/);
  await tap(/^Delete Milk/);
}

test('two deletions are undone one after the other', async () => {
  await deleteBoth();
  await tap('Undo');
  expectText('500 / 2000 ml');
  await tap('Undo');
  expectText('700 / 2000 ml');
  expect(undos()).toHaveLength(0);
});

test('the first of two deletions is undone alone', async () => {
  await deleteBoth();
  await tap('1 more');
  await meanwhile(() => fireEvent.press(undos()[0]));
  expectText('200 / 2000 ml');
  expect(screen.getByRole('alert')).toHaveTextContent(/^Deleted Milk/);
});

test('Undos outlast a plain message, and then go together', async () => {
  await deleteBoth();
  await wait(6000);
  act(() => showToast('Premium is on.'));
  await wait(3500);
  expectText('1 more');
  expect(undos()).toHaveLength(1);
  await wait(7000);
  expect(screen.queryByRole('alert')).toBeNull();
});

test('an Undo goes once its drink is edited', async () => {
  await openWater();
  await logSize('Coffee', 'Cup, 250 ml');
  await tap(/^Edit Coffee/);
  await typeInto('Amount (ml)', '300');
  await tap('Save');
  expectText('300 / 2000 ml');
  expect(undos()).toHaveLength(0);
});

test('an Undo outlasts its sync, and goes once another device edits its drink', async () => {
  const { world, device, stored } = await openWater();
  await logSize('Coffee', 'Cup, 250 ml');
  const [logged] = stored('drinkLog');
  expect(undos()).toHaveLength(1);
  const updatedAt = new Date(Date.parse(logged.updatedAt) + 1000).toISOString();
  world.server.put(EMAIL, 'drinkLog', { ...logged, volumeMl: 300, updatedAt });
  await meanwhile(() => device.store.dispatch(syncRequested()));
  expectText('300 / 2000 ml');
  expect(undos()).toHaveLength(0);
});

test('deleting a drink leaves only the Undo of the deletion', async () => {
  await openWater();
  await logSize('Coffee', 'Cup, 250 ml');
  await tap(/^Delete Coffee/);
  expect(screen.getByRole('alert')).toHaveTextContent(/^Deleted Coffee/);
  expect(screen.queryByText('1 more')).toBeNull();
});

test('two deleted sizes of one drink both come back', async () => {
  await openWater();
  await tapDrink('Water', 'longPress');
  const bins = () => screen.getAllByRole('button', { name: /^Delete / });
  const count = bins().length;
  await meanwhile(() => fireEvent.press(bins()[0]));
  await meanwhile(() => fireEvent.press(bins()[0]));
  await tap('Undo');
  await tap('Undo');
  expect(bins()).toHaveLength(count);
});
