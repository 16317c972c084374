import fc from 'fast-check';
import { logDrink } from '../store/water/commands';
import { selectWaiting } from '../store/sync/selectors';
import storedByVersion1 from '../tests/fixtures/device-v1.json';
import {
  createIosDisk,
  GARBLED,
  launchIosStorage,
} from '../tests/support/iosAsyncStorage';
import { createDevice, createWorld } from '../tests/support/localDevice';
import { weigh, weightsOn } from '../tests/sync/phones';
import guardIosStorage from './iosKeyValue';
import { withPlainFailures } from './keyValue';

const KEYS = ['short', 'long', 'new'];
const LONG = 'x'.repeat(2000);
const unguarded = store => store;

const histories = fc.array(
  fc.record({
    key: fc.constantFrom(...KEYS),
    act: fc.constantFrom('short', 'long', 'long', 'remove', 'relaunch'),
    luck: fc.array(fc.constantFrom('ok', 'ok', 'ok', 'fail', 'fail', 'kill')),
  }),
  { maxLength: 25, size: 'max' },
);

/** After each step, every key must read as it was last confirmed. */
async function play(guard, steps) {
  const disk = createIosDisk();
  const confirmed = { short: 'old', long: LONG, new: null };
  await launchIosStorage(disk).write(Object.entries(confirmed).slice(0, 2));
  let coming = [];
  let native;
  const launch = () => {
    native = launchIosStorage(disk, () => coming.shift() ?? 'ok');
    return guard(native);
  };
  let store = launch();
  await store.read(KEYS);

  for (const [index, { key, act, luck }] of steps.entries()) {
    const value = { short: `${index}`, long: LONG + index }[act] ?? null;
    const allowed = [confirmed[key]];
    coming = [...luck];
    try {
      if (act === 'relaunch') store = launch();
      else {
        await (value ? store.write([[key, value]]) : store.remove([key]));
        allowed[0] = value;
      }
    } catch {
      const killed = native.isDead();
      if (killed) store = launch();
      // A kill gives no answer either way, and a failed removal may have removed.
      if (killed || !value) allowed.push(value);
    }
    coming = [];
    // After a file that failed to be read, only a launch helps.
    if (!(await store.keys().catch(() => undefined))) store = launch();
    const values = await store.read(KEYS);
    const seen = Object.fromEntries(KEYS.map((one, at) => [one, values[at]]));
    expect(allowed).toContain(seen[key]);
    // Only a removal that failed can still be undone by a launch.
    if (allowed.length > 1 && !value) {
      store = launch();
      [seen[key]] = await store.read([key]);
      expect(allowed).toContain(seen[key]);
    }
    confirmed[key] = seen[key];
    expect(seen).toEqual(confirmed);
  }
}

test('through failures and kills, every value reads as it was last confirmed', () =>
  fc.assert(
    fc.asyncProperty(histories, steps => play(guardIosStorage, steps)),
    { seed: 1, numRuns: 500 },
  ));

const step = (key, act, ...luck) => ({ key, act, luck });

test.each([
  ['a long value fails to be written', [step('long', 'long', 'fail')]],
  [
    'a value shrinks and the app is killed',
    [step('long', 'short', 'ok', 'kill')],
  ],
  ['a short value fails to be written', [step('short', 'short', 'fail')]],
  ['a new value misses the manifest', [step('new', 'long', 'ok', 'fail')]],
])('the guard is what holds when %s', async (_, steps) => {
  await expect(play(unguarded, steps)).rejects.toThrow('toContain');
  await play(guardIosStorage, steps);
});

test('a removal that failed and was then confirmed stays removed', async () => {
  const disk = createIosDisk([['token', 'old']]);
  const coming = ['fail'];
  const store = guardIosStorage(
    launchIosStorage(disk, () => coming.shift() ?? 'ok'),
  );
  await expect(store.remove(['token'])).rejects.toThrow('Failed');
  await store.remove(['token']);
  expect(await launchIosStorage(disk).read(['token'])).toEqual([null]);
});

test('a file that failed to be read never passes for absent, and is back at the next launch', async () => {
  const disk = createIosDisk();
  await launchIosStorage(disk).write([['long', LONG]]);
  const coming = ['fail'];
  const store = guardIosStorage(
    launchIosStorage(disk, () => coming.shift() ?? 'ok'),
  );
  await expect(store.read(['long'])).rejects.toThrow('Failed');
  await expect(store.read(['long'])).rejects.toThrow('Failed');
  await expect(store.write([['new', '1']])).rejects.toThrow('Failed');
  expect(await launchIosStorage(disk).read(['long'])).toEqual([LONG]);
});

test('files that can never be read are set aside, and their entries are fetched again', async () => {
  const disk = createIosDisk();
  const launch = () =>
    withPlainFailures(guardIosStorage(launchIosStorage(disk)));
  const phone = await createDevice(createWorld(), {
    keyValue: launch(),
  }).signIn();
  await phone.run(weigh(80, '2026-02-01'));
  await phone.run(weigh(81, '2026-03-01'));
  [...disk.files.keys()]
    .filter(key => key.includes('/shard/weighIn'))
    .forEach(key => disk.files.set(key, GARBLED));
  phone.services.keyValue = launch();
  await phone.relaunch();
  await weightsOn(phone);
  await phone.foreground();
  expect(await weightsOn(phone)).toEqual([80, 81]);
  expect(phone.select(({ sync }) => sync.progress.setAside)).toBe(2);
  phone.close();
});

test('what 1.0.0 stored reads back as it was', async () => {
  const disk = createIosDisk();
  await launchIosStorage(disk).write(Object.entries(storedByVersion1));
  const store = guardIosStorage(launchIosStorage(disk));
  expect(await store.read(await store.keys())).toEqual(
    Object.values(storedByVersion1),
  );
});

test('a drink that a full iPhone refused is not shown, and the confirmed ones outlast a launch', async () => {
  const disk = createIosDisk();
  let full = false;
  const launch = () =>
    withPlainFailures(
      guardIosStorage(
        launchIosStorage(disk, use =>
          full && use.startsWith('write') ? 'fail' : 'ok',
        ),
      ),
    );
  const phone = await createDevice(createWorld(), {
    keyValue: launch(),
  }).signIn();
  const log = volumeMl => phone.run(logDrink({ iconId: 'tea', volumeMl }));
  const waiting = () =>
    phone.select(selectWaiting).flatMap(({ record }) => record.volumeMl ?? []);
  phone.goOffline();
  await log(100);
  full = true;
  await expect(log(200)).rejects.toThrow('storageFailed');
  expect(waiting()).toEqual([100]);
  full = false;
  await log(300);
  phone.services.keyValue = launch();
  await phone.relaunch();
  expect(waiting()).toEqual([100, 300]);
});
