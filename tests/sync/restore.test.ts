import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import createLocalClock from '../../clients/clock/localClock';
import { DAY_MS, MINUTE_MS, shiftDate } from '../../core/data/time/calendar';
import { backUp } from '../../server/backup/backup';
import { restore } from '../../server/backup/restore';
import { openDatabase } from '../../server/db/database';
import { readSettings } from '../../server/settings';
import {
  findEarlierAccount,
  uploadEarlierAccount,
} from '../../store/account/earlierAccount';
import { syncRequested } from '../../store/events';
import { selectPhase } from '../../store/account/selectors';
import { selectCloudState } from '../../store/sync/selectors';
import { settle } from '../support/localDevice';
import { PASSWORD, startTestServer } from '../support/testServer';
import { drink, newPhone, weigh, weightsOn } from './phones';

let clock;
let server;
let operator;
let folder;

beforeEach(async () => {
  clock = createLocalClock(Date.parse('2026-03-01T07:00:00Z'));
  server = await startTestServer({ now: clock.now });
  operator = await openDatabase(readSettings(server.env));
  folder = mkdtempSync(join(tmpdir(), 'meal-reminder-'));
});

afterEach(async () => {
  await operator.db.destroy();
  await server.close();
  rmSync(folder, { recursive: true });
});

async function sync(...phones) {
  const busy = phone => phone.select(state => state.sync.running);
  for (const phone of phones) {
    await phone.run(syncRequested());
    while (busy(phone)) await settle();
  }
}

async function signedIn(email, phone = newPhone({ clock, server })) {
  await sync(await phone.signIn(email, PASSWORD));
  return phone;
}

async function takeBackup() {
  const file = join(folder, 'backup.gz');
  await backUp(operator.db, file, {});
  clock.set(clock.now() + DAY_MS);
  return () => restore(operator, file, { replace: true });
}

async function recordsOf({ id }) {
  return (
    await server.call('GET', '/sync', { token: await server.addToken(id) })
  ).body.records;
}

test('phones make a day-old backup whole', async () => {
  const account = await server.addAccount();
  const [a, b] = [await signedIn(account.email), await signedIn(account.email)];
  for (let day = 0; day < 60; day += 1)
    await a.run(weigh(80, shiftDate('2026-03-01', -day)));
  await sync(a, b);
  const restoreIt = await takeBackup();

  await a.run(weigh(82.4));
  await a.run(weigh(null, '2026-02-01'));
  await sync(a);
  clock.set(clock.now() + MINUTE_MS);
  await b.run(weigh(79, '2026-03-01'));
  await b.run(drink('only-on-b'));
  await sync(b);
  const before = await recordsOf(account);

  await restoreIt();
  expect(await recordsOf(account)).toHaveLength(60);
  await sync(a, b);
  expect([a, b].map(phone => phone.select(selectPhase))).toEqual([
    'signedOut',
    'signedOut',
  ]);
  await signedIn(account.email, a);
  await signedIn(account.email, b);
  await sync(a);

  expect(before).toHaveLength(62);
  expect(new Set(await recordsOf(account))).toEqual(new Set(before));
  expect(await weightsOn(a)).toEqual([...Array(58).fill(80), 79, 82.4]);
  expect(await weightsOn(b)).toEqual(await weightsOn(a));
  expect([a, b].map(phone => phone.select(selectCloudState))).toEqual([
    'saved',
    'saved',
  ]);
});

test('a phone whose account is newer than the backup offers its entries once that email signs up again', async () => {
  const restoreIt = await takeBackup();
  const { email } = await server.addAccount();
  const phone = await signedIn(email);
  await phone.run(weigh(82.4));
  await sync(phone);
  await restoreIt();
  await sync(phone);

  await signedIn((await server.addAccount()).email, phone);
  expect(await phone.run(findEarlierAccount())).toBeUndefined();

  const again = await server.addAccount(email);
  await signedIn(email, phone);
  expect(await recordsOf(again)).toEqual([]);
  await phone.run(uploadEarlierAccount(await phone.run(findEarlierAccount())));
  await sync(phone);
  expect(await recordsOf(again)).toMatchObject([
    { record: { weightKg: 82.4 } },
  ]);
  expect(await phone.run(findEarlierAccount())).toBeUndefined();
});
