import createLocalClock from '../../clients/clock/localClock';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../core/data/time/calendar';
import { dismissLostWeighIns } from '../../store/weighIns/commands';
import { vouchForClock } from '../../store/device/wrongClock';
import { editSettings } from '../../store/settings/commands';
import { selectSettings } from '../../store/settings/selectors';
import { selectLostWeighIns } from '../../store/weighIns/selectors';
import { createWorld, EMAIL } from '../support/localDevice';
import { newPhone, weigh, weightsOn } from './phones';

let world;
let a;
let b;
const later = ms => world.clock.set(world.clock.now() + ms);
const lostOn = phone =>
  phone.select(selectLostWeighIns).map(({ lost }) => lost.weightKg);
const onServer = () =>
  world.server.records(EMAIL, 'weighIn').map(({ weightKg }) => weightKg);

beforeEach(async () => {
  world = createWorld();
  [a, b] = [await newPhone(world).signIn(), await newPhone(world).signIn()];
});

async function logApart(first, second) {
  [a, b].forEach(phone => phone.goOffline());
  await a.run(weigh(first));
  later(5 * MINUTE_MS);
  await b.run(weigh(second));
}

test.each([
  ['A', () => [a, b, a]],
  ['B', () => [b, a, b]],
])(
  'of two offline weigh-ins the later stands and the loser says so, when %s connects first',
  async (_, order) => {
    await logApart(82.4, 82.9);
    for (const phone of order()) await phone.goOnline();
    expect([await weightsOn(a), await weightsOn(b)]).toEqual([[82.9], [82.9]]);
    await a.relaunch();
    expect([lostOn(a), lostOn(b)]).toEqual([[82.4], []]);
    await a.run(dismissLostWeighIns(['2026-03-02']));
    expect(lostOn(a)).toEqual([]);
  },
);

test('two offline edits of one synced weigh-in give the notice too, and putting it back gives none', async () => {
  await a.run(weigh(80));
  await b.foreground();
  await logApart(82.4, 82.9);
  for (const phone of [a, b, a]) await phone.goOnline();
  expect(lostOn(a)).toEqual([82.4]);
  await a.run(weigh(82.4));
  await b.foreground();
  expect([await weightsOn(b), lostOn(a), lostOn(b)]).toEqual([[82.4], [], []]);
});

test('an edit made at 09:00 and uploaded at 11:00 reaches a phone that synced at 10:00', async () => {
  b.goOffline();
  await b.run(weigh(82.4));
  later(HOUR_MS);
  await a.run(weigh(90, '2026-01-01'));
  await a.foreground();
  later(HOUR_MS);
  await b.goOnline();
  await a.foreground();
  expect(await weightsOn(a)).toEqual([90, 82.4]);
});

test('a phone that was offline for a month does not bring a deleted weigh-in back', async () => {
  await a.run(weigh(82.4));
  await b.foreground();
  b.goOffline();
  await a.run(weigh(null));
  later(30 * DAY_MS);
  await b.goOnline();
  expect(await weightsOn(b)).toEqual([]);
  expect(Object.keys(world.server.records(EMAIL, 'weighIn')[0]).sort()).toEqual(
    ['date', 'deletedAt', 'id', 'updatedAt'],
  );
});

test('a phone whose clock was set back an hour can edit what it just received', async () => {
  const clock = createLocalClock(world.clock.now());
  await a.run(weigh(82.4));
  const slow = await newPhone(world, { clock }).signIn();
  clock.set(clock.now() - HOUR_MS);
  await slow.run(weigh(82.6));
  expect(onServer()).toEqual([82.6]);
});

test("after a write from a phone set a year ahead, another phone's edit a minute later wins", async () => {
  const clock = createLocalClock(world.clock.now());
  const ahead = await newPhone(world, { clock }).signIn();
  clock.set(clock.now() + 365 * DAY_MS);
  await ahead.run(vouchForClock());
  await ahead.run(weigh(70));
  later(MINUTE_MS);
  await b.run(weigh(82.9));
  await ahead.foreground();
  expect([onServer(), await weightsOn(ahead)]).toEqual([[82.9], [82.9]]);
});

test('signing in on a new phone in another region leaves edited settings as they are', async () => {
  await a.run(editSettings(() => ({ waterGoalMl: 2500 })));
  const stored = world.server.records(EMAIL, 'settings');
  const clock = createLocalClock(world.clock.now(), 'Asia/Tokyo');
  const phone = await newPhone(world, {
    clock,
    locale: { weightUnit: 'lb' },
  }).signIn();
  expect(phone.select(selectSettings)).toMatchObject({
    waterGoalMl: 2500,
    weightUnit: 'kg',
  });
  expect(world.server.records(EMAIL, 'settings')).toEqual(stored);
});
