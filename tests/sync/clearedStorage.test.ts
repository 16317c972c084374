import { vaultIn } from '../../storage/token';
import createLocalKeyValue from '../../storage/localKeyValue';
import { dismissClearedNotice } from '../../store/account/clearedStorage';
import { selectPhase } from '../../store/account/selectors';
import { leaveAccount } from '../../store/account/session';
import { selectWaiting } from '../../store/sync/selectors';
import { createWorld, EMAIL, settle } from '../support/localDevice';
import { drink, newPhone, weigh, weightsOn } from './phones';

const [FIRST, SECOND] = [1, 2].map(
  last => `00000000-0000-4000-8000-00000000000${last}`,
);

let world;
let values;
let page;

const openTab = () =>
  newPhone(world, { values, vault: vaultIn(createLocalKeyValue(values)) });
const saysCleared = () =>
  page.select(({ session }) => session.stored.wasCleared);
const drinksOnServer = () =>
  world.server
    .records(EMAIL, 'drinkLog')
    .map(({ id }) => id)
    .sort();

beforeEach(async () => {
  world = createWorld();
  values = new Map();
  page = await openTab().signIn();
  await page.run(weigh(80, '2020-01-01'));
  page.goOffline();
  await page.run(drink(FIRST));
});

test('a page whose storage is cleared says so, and its session and unsent entries outlast a reload', async () => {
  values.clear();
  await page.run(drink(SECOND));
  expect(saysCleared()).toBe(true);
  await page.relaunch();
  await page.goOnline();
  expect(drinksOnServer()).toEqual([FIRST, SECOND]);
  expect(await weightsOn(page)).toEqual([80]);
  await page.run(dismissClearedNotice());
  expect(saysCleared()).toBeUndefined();
});

test('what the page did not hold is fetched again', async () => {
  await page.goOnline();
  await page.run(drink(SECOND, '2020-01-01'));
  await page.relaunch();
  const shards = () =>
    [...values.keys()].filter(key => key.includes('/shard/'));
  const before = shards();
  values.clear();
  await page.foreground();
  expect(shards()).toEqual(expect.arrayContaining(before));
  expect(page.select(selectPhase)).toBe('ready');
});

test('a save that fails while the storage is put back is tried again, and loses nothing', async () => {
  values.clear();
  page.switches.storageFull = true;
  await expect(page.run(drink(SECOND))).rejects.toThrow('storageFailed');
  page.switches.storageFull = false;
  await page.goOnline();
  expect(drinksOnServer()).toEqual([FIRST]);
  expect(page.select(selectWaiting)).toEqual([]);
});

test.each(['signedOut', 'deleted', 'expired'])(
  'a session that another tab ended as %s is not brought back',
  async reason => {
    const other = openTab();
    other.goOffline();
    await settle();
    await other.run(leaveAccount(reason));
    const left = new Map(values);
    await expect(page.run(drink(SECOND))).rejects.toThrow('signedOut');
    expect(values).toEqual(left);
  },
);
