import { MINUTE_MS } from '../../core/data/time/calendar';
import {
  changePassword,
  deleteAccount,
  resetPassword,
  signOut,
} from '../../store/account/commands';
import { callServer } from '../../store/account/connection';
import { selectPhase, selectUser } from '../../store/account/selectors';
import { chooseServer } from '../../store/account/session';
import { createWorld, EMAIL, PASSWORD, SERVER } from '../support/localDevice';
import { newPhone, weigh, weightsOn } from './phones';

const NEW_PASSWORD = 'a different long phrase';
const OTHER = 'sam@example.com';

let world;
let phone;
let laptop;

const stored = () => JSON.stringify([...phone.values]);
const devices = async () => (await laptop.run(callServer('devices'))).devices;
const deleteFromLaptop = (password = PASSWORD) =>
  laptop.run(deleteAccount(laptop.select(selectUser).id, password));

beforeEach(async () => {
  world = createWorld();
  world.server.addUser(OTHER, PASSWORD);
  phone = await newPhone(world).signIn();
  laptop = await newPhone(world).signIn();
  await phone.run(weigh(61.3));
});

/** Each ends the phone's session, and gives the password that then stands. */
const ENDINGS = {
  'a new password': async () => {
    await laptop.run(
      changePassword({ password: PASSWORD, newPassword: NEW_PASSWORD }),
    );
    return NEW_PASSWORD;
  },
  'a reset': async () => {
    await laptop.run(callServer('requestReset', { body: { email: EMAIL } }));
    const code = world.server.resetCode(EMAIL);
    await laptop.run(
      resetPassword({ email: EMAIL, code, password: NEW_PASSWORD }),
    );
    return NEW_PASSWORD;
  },
  'the device list': async () => {
    const { id } = (await devices()).find(({ current }) => !current);
    await laptop.run(callServer('signOutDevice', { params: { id } }));
    return PASSWORD;
  },
  async expiry() {
    world.server.expireTokens(EMAIL);
    await laptop.signIn();
    return PASSWORD;
  },
};

async function expectWiped() {
  expect(stored()).not.toMatch(/61\.3|example\.com/);
  expect(await phone.services.vault.read()).toBeNull();
}

describe.each(Object.keys(ENDINGS))('signed out by %s', ending => {
  test('a phone that has not heard of it wipes itself after a deletion', async () => {
    await deleteFromLaptop(await ENDINGS[ending]());
    await phone.foreground();
    await expectWiped();
  });

  test('a phone on Welcome keeps its entries until the deletion, and wipes itself then', async () => {
    const password = await ENDINGS[ending]();
    await phone.foreground();
    await phone.relaunch();
    expect(phone.select(selectPhase)).toBe('signedOut');
    expect(stored()).toContain('61.3');
    await deleteFromLaptop(password);
    await phone.advance(5 * MINUTE_MS);
    await expectWiped();
  });
});

test('a deletion wipes what was kept of that account, and nothing of the one in use', async () => {
  phone.goOffline();
  await phone.run(weigh(61.7));
  await phone.run(signOut());
  await phone.goOnline();
  await phone.signIn(OTHER);
  await phone.run(weigh(74.6));
  expect(stored()).toContain('61.7');
  await deleteFromLaptop();
  await phone.foreground();
  expect(stored()).not.toMatch(/61\.7|name@example/);
  expect(await weightsOn(phone)).toEqual([74.6]);
  expect(phone.select(selectPhase)).toBe('ready');
});

test('a token that the server does not know wipes nothing', async () => {
  const restore = world.server.backup();
  world.server.addUser('late@example.com', PASSWORD);
  await phone.signIn('late@example.com');
  await phone.run(weigh(74.6));
  restore();
  await phone.foreground();
  await phone.advance(20 * MINUTE_MS);
  expect(phone.select(selectPhase)).toBe('signedOut');
  expect(stored()).toContain('74.6');
});

describe('after a sign-out offline', () => {
  beforeEach(async () => {
    phone.goOffline();
    await phone.run(signOut());
    expect(await devices()).toHaveLength(2);
  });

  test.each([
    ['on reconnecting', () => phone.goOnline()],
    ['at a restart', () => phone.relaunch()],
    ['once the server is back', () => phone.advance(5 * MINUTE_MS)],
  ])('the session ends %s', async (_, occasion) => {
    phone.switches.offline = false;
    await occasion();
    expect(await devices()).toHaveLength(1);
    await expectWiped();
  });

  test('signing in again ends the old session and not the new', async () => {
    phone.switches.offline = false;
    await phone.signIn();
    await phone.foreground();
    expect(await devices()).toHaveLength(2);
    expect(phone.select(selectPhase)).toBe('ready');
  });

  test('the token goes to its own server, though another was chosen', async () => {
    await phone.run(chooseServer('https://other.test'));
    const fetch = jest.spyOn(world.server, 'fetch');
    await phone.goOnline();
    expect(fetch.mock.calls.map(([url]) => url)).toEqual([
      `${SERVER}/auth/logout`,
    ]);
  });
});
