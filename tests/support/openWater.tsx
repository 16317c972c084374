import { fireEvent, screen, within } from '@testing-library/react-native';
import { createWorld, EMAIL } from './localDevice';
import { meanwhile, openApp, tap, typeInto } from './openApp';

/** Opens the app on the Water tab, with these drinks already in the account. */
export async function openWater({ drinks = [], at, locale } = {}) {
  const world = createWorld({ at });
  drinks.forEach(log => world.server.put(EMAIL, 'drinkLog', log));
  const app = await openApp({ world, locale });
  await tap('Water');
  return { ...app, stored: type => world.server.records(EMAIL, type) };
}

export function expectText(text) {
  expect(screen.getByText(text)).toBeOnTheScreen();
}

/** Presses an icon of the grid, and not a row of the log that has the same name. */
export function tapDrink(name, event = 'press') {
  const grid = within(screen.getByLabelText('Drinks'));
  return meanwhile(() => fireEvent(grid.getByRole('button', { name }), event));
}

export async function logSize(drink, size) {
  await tapDrink(drink);
  await tap(size);
}

export async function logAmount(drink, amount) {
  await tapDrink(drink);
  await typeInto(/^Other amount/, amount);
  await tap('Log this amount');
}

export async function setGoal(amount) {
  await tap('Change the goal');
  await typeInto(/^Goal/, amount);
  await tap('Save');
}
