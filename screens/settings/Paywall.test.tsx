import { screen } from '@testing-library/react-native';
import { DAY_MS } from '../../core/data/time/calendar';
import { alerts, callsTo, signUpAs } from '../../tests/support/accountSteps';
import { createWorld, EMAIL } from '../../tests/support/localDevice';
import { answer, meanwhile, openApp, tap } from '../../tests/support/openApp';

async function openPaywall(options) {
  const app = await openApp(options);
  await tap('Settings');
  await tap('Purchase');
  return { ...app, billing: app.device.services.billing };
}

const onPaywall = () => screen.queryByText('What it unlocks') !== null;
const UNTIL_APRIL = 'Any number of schedules, until 1 April 2026';

test('a purchase is stored by the server, once, and closes the paywall', async () => {
  const { server, device } = await openPaywall();
  expect(screen.getByText(/no money is taken/)).toBeVisible();
  server.switches.slowMs = 1000;
  await tap('Purchase');
  await tap('Purchase');
  await meanwhile(() => device.advance(1000));
  expect(callsTo(server, 'testPurchase')).toBe(1);
  expect(server.user(EMAIL).isPremium).toBe(true);
  expect(onPaywall()).toBe(false);
  expect(screen.getByText(UNTIL_APRIL)).toBeVisible();
});

test.each([
  ['cancel', []],
  ['fail', ['The purchase did not go through. Try again.']],
])('billing set to %s leaves the account free', async (outcome, shown) => {
  const { server, billing } = await openPaywall();
  billing.set(outcome);
  await tap('Purchase');
  expect(alerts()).toEqual(shown);
  expect(onPaywall()).toBe(true);
  expect(server.user(EMAIL).isPremium).toBe(false);
});

test('a lapsed subscription is not restored, and can be bought again', async () => {
  const { server, device, billing } = await openPaywall();
  await tap('Purchase');
  billing.set('lapse');
  server.setPremium(EMAIL, false);
  await meanwhile(device.foreground);
  await tap('Restore');
  expect(alerts()).toEqual(['There is no purchase to restore.']);
  expect(screen.getByText('Free plan')).toBeVisible();
  await tap('Purchase');
  await tap('Purchase');
  expect(screen.getByText(UNTIL_APRIL)).toBeVisible();
});

test("another account on the device cannot restore the first one's purchase", async () => {
  const { server } = await openPaywall();
  await tap('Purchase');
  await tap('Sign out');
  await answer('Sign out');
  await signUpAs('sam@example.com');
  await tap('Settings');
  await tap('Restore');
  expect(alerts()).toEqual(['There is no purchase to restore.']);
  expect(server.user('sam@example.com').isPremium).toBe(false);
  expect(server.user(EMAIL).isPremium).toBe(true);
});

test('premium ends on time while offline', async () => {
  const { device, clock } = await openPaywall();
  await tap('Purchase');
  device.goOffline();
  clock.set(clock.now() + 31 * DAY_MS);
  await meanwhile(device.foreground);
  expect(screen.getByText('Free plan')).toBeVisible();
});

test('a purchase that the server missed counts only once it is restored', async () => {
  const { server, device } = await openPaywall();
  device.goOffline();
  await tap('Purchase');
  expect(alerts()).toEqual([expect.stringMatching(/offline/)]);
  await meanwhile(device.goOnline);
  expect(screen.queryByText(/Premium is on/)).toBeNull();
  await tap('Restore');
  expect(server.user(EMAIL).isPremium).toBe(true);
  expect(onPaywall()).toBe(false);
});

test('a failed restore shows in place of an earlier failure', async () => {
  const { billing } = await openPaywall();
  billing.set('fail');
  await tap('Purchase');
  await tap('Restore');
  expect(alerts()).toEqual([
    'Your purchases could not be looked up. Try again.',
  ]);
});

test('a server that sells nothing says so, and Restore finds what its operator gave', async () => {
  const world = createWorld();
  world.server.switches.testPurchases = false;
  await openPaywall({ world });
  expect(screen.getByText(/This server sells nothing/)).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Purchase' })).toBeNull();
  world.server.setPremium(EMAIL);
  await tap('Restore');
  expect(screen.getByText('Premium is on')).toBeVisible();
});

test('offline, it offers nothing until the server has answered', async () => {
  const { device } = await openApp();
  await tap('Settings');
  device.goOffline();
  await tap('Purchase');
  expect(screen.getByText(/You are offline/)).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Purchase' })).toBeNull();
  device.switches.offline = false;
  await tap('Try again');
  expect(screen.getByRole('button', { name: 'Purchase' })).toBeVisible();
});
