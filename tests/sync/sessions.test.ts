import { MINUTE_MS } from '../../core/data/time/calendar';
import { addressOf } from '../../core/data/sync/shards';
import { NEVER } from '../../core/data/sync/stamps';
import createLocalKeyValue from '../../storage/localKeyValue';
import { vaultIn } from '../../storage/token';
import { deleteAccount, signIn, signOut } from '../../store/account/commands';
import {
  findEarlierAccount,
  uploadEarlierAccount,
} from '../../store/account/earlierAccount';
import { discardFailed } from '../../store/records/commands';
import { syncRequested } from '../../store/events';
import { selectToday } from '../../store/device/selectors';
import { selectPhase, selectUser } from '../../store/account/selectors';
import { selectFailed } from '../../store/sync/selectors';
import { chooseServer } from '../../store/account/session';
import {
  createWorld,
  EMAIL,
  PASSWORD,
  SERVER,
  settle,
} from '../support/localDevice';
import { newPhone, weigh, weightsOn } from './phones';

let world;
let phone;
/** Stands between the phone and the server. `pass` lets the request through. */
let between;

const straight = pass => pass();

/** Holds back the reply to the next request, until the returned function is called. */
function holdNextReply() {
  let release;
  const released = new Promise(resolve => {
    release = resolve;
  });
  between = async pass => {
    between = straight;
    const reply = await pass();
    await released;
    return reply;
  };
  return () => {
    release();
    return settle();
  };
}

function openPhone(options = {}) {
  return newPhone(world, {
    fetch: async (url, init) =>
      between(() => world.server.fetch(url, init), url, init),
    ...options,
  });
}

beforeEach(() => {
  world = createWorld();
  between = straight;
});

afterEach(() => jest.restoreAllMocks());

test('a pull from before a sign-out does not pass for the first sync after it', async () => {
  phone = await openPhone().signIn();
  await phone.run(weigh(82.4));
  await phone.run(syncRequested());
  const release = holdNextReply();
  await phone.run(syncRequested());
  await phone.run(signOut());

  // The new first sync gets one page, and then loses its connection.
  between = async (pass, url) => {
    if (!url.includes('/sync')) return pass();
    if (url.includes('since')) throw new TypeError('offline');
    const page = await (await pass()).json();
    return Response.json({ ...page, records: [], cursor: NEVER, more: true });
  };
  await phone.signIn();
  await release();
  between = straight;
  await phone.advance(MINUTE_MS);
  expect(await weightsOn(phone)).toEqual([82.4]);
});

test('a token goes only to the server that gave it, though another is chosen during the sign-in', async () => {
  phone = openPhone();
  await settle();
  const release = holdNextReply();
  const signingIn = phone.run(signIn({ email: EMAIL, password: PASSWORD }));
  await phone.run(chooseServer('https://other.test'));

  const toldTheToken = new Set();
  between = (pass, url, { headers }) => {
    if (headers.authorization) toldTheToken.add(new URL(url).origin);
    return pass();
  };
  await release();
  await signingIn;
  expect([...toldTheToken]).toEqual([SERVER]);
});

test('a deletion that is cut off at its last write ends at the next launch, and leaves no email', async () => {
  const values = new Map();
  let cutOff = false;
  const keyValue = createLocalKeyValue(values, key => {
    if (cutOff && key === 'session') throw new Error('killed');
  });
  phone = await openPhone({ keyValue }).signIn();
  await phone.run(weigh(82.4));
  cutOff = true;
  await expect(
    phone.run(deleteAccount(phone.select(selectUser).id, PASSWORD)),
  ).rejects.toThrow('killed');

  cutOff = false;
  await phone.relaunch();
  expect(phone.select(selectPhase)).toBe('signedOut');
  expect([...values.values()].join()).not.toContain(EMAIL);
  expect(await phone.services.vault.read()).toBeNull();
});

test('a keychain that refuses does not hold up a sign-out, and loses the token at the next launch', async () => {
  let locked = false;
  const vault = vaultIn(
    createLocalKeyValue(new Map(), () => {
      if (locked) throw new Error('locked');
    }),
  );
  phone = await openPhone({ vault }).signIn();
  locked = true;
  await phone.run(signOut());
  expect(phone.select(selectPhase)).toBe('signedOut');

  locked = false;
  await phone.relaunch();
  expect(await vault.read()).toBeNull();
});

test("discarding an earlier account's refused entry brings back this account's own", async () => {
  const restore = world.server.backup();
  const email = 'late@example.com';
  world.server.addUser(email, PASSWORD);
  phone = await openPhone().signIn(email);
  await phone.advance(MINUTE_MS);
  await phone.run(weigh(82.4));
  restore();
  await phone.run(syncRequested());

  world.server.addUser(email, PASSWORD);
  const at = '2026-03-02T07:00:00.000Z';
  const date = '2026-03-02';
  world.server.put(email, 'weighIn', {
    id: date,
    date,
    weightKg: 80,
    createdAt: at,
    updatedAt: at,
  });
  await phone.signIn(email);
  const full = { error: { code: 'account_full', message: 'Full.' } };
  between = (pass, _, { method }) =>
    method === 'POST' ? Response.json(full, { status: 413 }) : pass();
  await phone.run(uploadEarlierAccount(await phone.run(findEarlierAccount())));
  expect(await weightsOn(phone)).toEqual([82.4]);

  await phone.run(discardFailed(phone.select(selectFailed).map(addressOf)));
  expect(await weightsOn(phone)).toEqual([80]);
});

test('a saga that fails is logged and started again, and the sync goes on', async () => {
  const logged = jest.spyOn(console, 'error').mockImplementation();
  phone = await openPhone().signIn();
  world.clock.setZone('No/Such_Zone');
  await phone.foreground();
  expect(logged).toHaveBeenCalledWith(
    expect.objectContaining({ name: 'RangeError' }),
  );

  await phone.run(weigh(82.4));
  expect(world.server.records(EMAIL, 'weighIn')).toHaveLength(1);
  world.clock.setZone('Pacific/Honolulu');
  await phone.advance(MINUTE_MS);
  expect(phone.select(selectToday)).toBe('2026-03-01');
});
