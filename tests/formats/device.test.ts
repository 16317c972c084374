import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { DEVICE_FORMAT } from '../../storage/format';
import createLocalKeyValue from '../../storage/localKeyValue';
import { scanShards } from '../../store/records/loading';
import { selectPhase, selectUser } from '../../store/account/selectors';
import { selectFailed, selectWaiting } from '../../store/sync/selectors';
import { selectLostWeighIns } from '../../store/weighIns/selectors';
import { leaveAccount } from '../../store/account/session';
import { createWorld, EMAIL, settle } from '../support/localDevice';
import { newPhone, weigh, weightsOn } from '../sync/phones';

const storedBy = version =>
  new Map(
    Object.entries(
      JSON.parse(
        readFileSync(
          join(__dirname, `../fixtures/device-v${version}.json`),
          'utf8',
        ),
      ),
    ),
  );
const keyEnding = (values, end) =>
  [...values.keys()].find(key => key.endsWith(end));

async function openOffline(values) {
  const phone = newPhone(createWorld(), { values });
  phone.goOffline();
  await settle();
  return phone;
}

test('what format 1 stored opens whole', async () => {
  const phone = await openOffline(storedBy(1));
  const entries = [];
  await phone.run(
    scanShards(undefined, shards =>
      entries.push(...Object.values(shards).flat()),
    ),
  );
  const stored = [...storedBy(1)]
    .filter(([key]) => key.includes('/shard/'))
    .flatMap(([, text]) => JSON.parse(text));
  const records = list => new Set(list.map(({ record }) => record));

  expect(records(entries)).toEqual(records(stored));
  expect(new Set(entries.map(({ type }) => type)).size).toBe(8);
  expect(phone.select(selectUser).email).toBe(EMAIL);
  expect(
    [selectWaiting, selectFailed, selectLostWeighIns].map(
      selector => phone.select(selector).length,
    ),
  ).toEqual([2, 1, 1]);
});

test.each([0, 1, 2, 3])(
  'leaving format 1, cut off after %i writes, drops each cursor and nothing else',
  async writes => {
    const before = storedBy(1);
    const progressKey = keyEnding(before, '/progress');
    const dormantKey = progressKey.replace('user-1', 'user-2');
    before.set(dormantKey, before.get(progressKey));
    const values = new Map(before);
    let left = writes;
    const dying = createLocalKeyValue(values, () => {
      left -= 1;
      if (left < 0) throw new Error('killed');
    });
    const first = newPhone(createWorld(), { keyValue: dying });
    first.goOffline();
    await settle();
    first.close();
    expect(values.get('format')).toBe(writes < 3 ? '1' : '2');

    const phone = await openOffline(values);
    expect(phone.select(selectPhase)).toBe('ready');
    expect(values.get('format')).toBe('2');
    [progressKey, dormantKey].forEach(key => {
      const progress = JSON.parse(values.get(key));
      expect(progress).toMatchObject({
        firstSyncDone: true,
        generation: 'first',
      });
      expect(progress.cursor).toBeUndefined();
    });
    [...before]
      .filter(([key]) => /shard|marked/.test(key))
      .forEach(([key, text]) => expect(values.get(key)).toBe(text));
  },
);

test("a newer version's data is refused untouched", async () => {
  const values = new Map([
    ...storedBy(1),
    ['format', String(DEVICE_FORMAT + 1)],
    ['session', 'something new'],
  ]);
  const before = new Map(values);
  const phone = await openOffline(values);
  await phone.foreground();
  expect(phone.select(selectPhase)).toBe('blocked');
  expect(values).toEqual(before);
});

test.each([
  ['cut short', text => text.slice(0, -9)],
  ['no list', () => '{}'],
  ['holding one bad entry', text => text.replace('82.4', '"heavy"')],
])('a shard that is %s is set aside and fetched again', async (_, damage) => {
  const phone = await newPhone(createWorld()).signIn();
  await phone.run(weigh(81, '2026-03-01'));
  await phone.run(weigh(82.4));
  await phone.foreground();
  const key = keyEnding(phone.values, 'weighIn/2026-03');
  const damaged = damage(phone.values.get(key));
  phone.values.set(key, damaged);

  await phone.relaunch();
  await weightsOn(phone);
  await phone.foreground();
  expect(await weightsOn(phone)).toEqual([81, 82.4]);
  expect(phone.values.get(`${key}#aside0`)).toBe(damaged);
  expect(phone.select(({ sync }) => sync.progress.setAside)).toBe(1);
});

test.each(['/marked', '/progress', 'session'])(
  'an unreadable %s value loses no unsent change',
  async name => {
    const world = createWorld();
    const phone = await newPhone(world).signIn();
    phone.goOffline();
    await phone.run(weigh(90, '2025-01-01'));
    const key = keyEnding(phone.values, name);
    phone.values.set(key, '\u0000');
    await phone.relaunch();
    await phone.goOnline();
    await phone.signIn();
    expect(world.server.records(EMAIL, 'weighIn')).toMatchObject([
      { weightKg: 90 },
    ]);
    expect(phone.values.get(`${key}#aside0`)).toBe('\u0000');
  },
);

test('deleting the account also removes a damaged session that names it', async () => {
  const values = new Map([['session', `{"email":"${EMAIL}`]]);
  const phone = await newPhone(createWorld(), { values }).signIn();
  expect(values.get('session#aside0')).toContain(EMAIL);
  await phone.run(leaveAccount('deleted'));
  expect([...values.values()].join()).not.toContain(EMAIL);
});
