import { createHash } from 'node:crypto';
import { MINUTE_MS, shiftDate } from '../../core/data/time/calendar';
import { selectPhase } from '../../store/account/selectors';
import exportAccount from '../../store/account/exportAccount';
import { editRecords } from '../../store/records/commands';
import { selectAll } from '../../store/records/selectors';
import { selectCloudState } from '../../store/sync/selectors';
import { loadDayTotals } from '../../store/water/loading';
import { selectDrinksOn, selectStreaks } from '../../store/water/selectors';
import { drinkOn } from '../support/drinks';
import { createWorld, EMAIL } from '../support/localDevice';
import { mealRecords } from '../support/mealRecords';
import createSlowLink from '../support/slowLink';
import { weighIn } from '../support/weighInLog';
import { newPhone, weigh, weightsOn } from './phones';

const TODAY = '2026-03-02';
const DRINKS_A_DAY = 8;

/** As long as a real id, and as hard to compress. */
const idOf = text =>
  createHash('sha256').update(text).digest('hex').slice(0, 36);

let world;

beforeEach(() => {
  world = createWorld();
});

/** So many days up to today, oldest first, and a schedule that the server received last. */
function seed(days) {
  for (let ago = days - 1; ago >= 0; ago -= 1) {
    const date = shiftDate(TODAY, -ago);
    if (ago > 0) world.server.put(EMAIL, 'weighIn', weighIn(date, 80));
    for (let n = 0; n < DRINKS_A_DAY; n += 1)
      world.server.put(EMAIL, 'drinkLog', {
        ...drinkOn(date, 400, 'water', `05:${10 + n}`),
        id: idOf(date + n),
      });
  }
  const { schedule } = mealRecords('Weekdays', { Lunch: '12:30' });
  world.server.put(EMAIL, 'schedule', schedule);
}

/** Signs in at once, and syncs over the link. */
async function phoneOn(speeds) {
  const link = createSlowLink(world, speeds);
  const phone = await newPhone(world, {
    fetch: (url, init) =>
      (/\/(sync|records)/.test(url) ? link : world.server).fetch(url, init),
  }).signIn();
  return { phone, link };
}

async function waitUntil(phone, isSo, mostMs) {
  for (let ms = 0; ms < mostMs && !isSo(); ms += 500) await phone.advance(500);
  expect(isSo()).toBe(true);
}

const opens = phone =>
  waitUntil(phone, () => phone.select(selectPhase) === 'ready', 30_000);
const catchesUp = (phone, mostMs = 10 * MINUTE_MS) =>
  waitUntil(phone, () => phone.select(selectCloudState) === 'saved', mostMs);
const drinksToday = phone =>
  phone.select(state => selectDrinksOn(state, TODAY));
const storedDrinks = phone =>
  [...phone.values]
    .filter(([key]) => key.includes('/shard/drinkLog'))
    .flatMap(([, text]) => JSON.parse(text)).length;

test('a new device with a year to fetch opens at 50 kbit/s, and the rest follows', async () => {
  seed(365);
  const { phone, link } = await phoneOn({ downKbit: 50 });
  await opens(phone);
  expect(phone.select(selectCloudState)).toBe('fetching');
  expect(phone.select(state => selectAll(state, 'schedule'))).toHaveLength(1);
  expect(drinksToday(phone)).toHaveLength(DRINKS_A_DAY);
  await phone.run(loadDayTotals());
  expect(phone.select(selectStreaks)).toEqual({});

  await catchesUp(phone);
  expect(storedDrinks(phone)).toBe(365 * DRINKS_A_DAY);
  expect(await weightsOn(phone)).toHaveLength(364);
  expect(phone.select(selectStreaks)).toEqual({ current: 365, best: 365 });
  expect(link.requests.filter(({ timedOut }) => timedOut)).toEqual([]);
});

test('while history is on its way, entries go up and new ones come down', async () => {
  seed(365);
  const { phone } = await phoneOn({ downKbit: 10 });
  await opens(phone);
  await phone.run(weigh(82.4));
  world.server.put(EMAIL, 'drinkLog', drinkOn(TODAY, 330));
  await phone.advance(30_000);
  expect(world.server.records(EMAIL, 'weighIn').at(-1).weightKg).toBe(82.4);
  expect(drinksToday(phone)).toHaveLength(DRINKS_A_DAY + 1);
  expect(phone.select(selectCloudState)).toBe('fetching');
});

test('a weigh-in that has not arrived cannot be saved over', async () => {
  seed(365);
  const { phone } = await phoneOn({ downKbit: 10 });
  await opens(phone);
  const date = shiftDate(TODAY, -60);
  await expect(phone.run(weigh(90, date))).rejects.toThrow('dayOnItsWay');
  await phone.run(weigh(90, shiftDate(TODAY, -20)));
  await catchesUp(phone);
  await phone.run(weigh(90, date));
  expect((await weightsOn(phone)).filter(kg => kg === 90)).toHaveLength(2);
});

test('an export made before the history has arrived says that it is not complete', async () => {
  seed(365);
  const { phone } = await phoneOn({ downKbit: 10 });
  await opens(phone);
  expect(await phone.run(exportAccount())).toBe(false);
  expect(JSON.parse(phone.services.files.shared[0].text).complete).toBe(false);
});

test('history goes on from its last page after a restart', async () => {
  seed(365);
  const { phone, link } = await phoneOn({ downKbit: 20 });
  await opens(phone);
  await phone.advance(15_000);
  const { cursor } = phone.select(({ sync }) => sync.progress);
  link.requests.length = 0;
  await phone.relaunch();
  expect([phone.select(selectPhase), phone.select(selectCloudState)]).toEqual([
    'ready',
    'fetching',
  ]);
  await catchesUp(phone);
  const asked = link.requests.map(({ url }) => url.searchParams);
  expect(asked.find(query => !query.has('from')).get('since')).toBe(cursor);
  expect(storedDrinks(phone)).toBe(365 * DRINKS_A_DAY);
});

test('a page that times out holds back no upload, and the next is smaller', async () => {
  seed(365);
  const { phone, link } = await phoneOn({ downKbit: 50 });
  await opens(phone);
  link.speeds.downKbit = 5;
  await phone.run(weigh(82.4));
  await phone.advance(25_000);
  expect(link.requests.some(({ timedOut }) => timedOut)).toBe(true);
  expect(world.server.records(EMAIL, 'weighIn').at(-1).weightKg).toBe(82.4);
  await catchesUp(phone);
  expect(storedDrinks(phone)).toBe(365 * DRINKS_A_DAY);
});

test('on a fast link pages soon reach their full size', async () => {
  seed(365);
  const { phone, link } = await phoneOn({});
  await opens(phone);
  await catchesUp(phone);
  expect(link.requests.map(({ url }) => url.searchParams.get('limit'))).toEqual(
    ['100', '1000', '1030', '5000'],
  );
});

const logDrinks = count =>
  editRecords(
    Array.from({ length: count }, (_, n) => {
      const date = shiftDate(TODAY, -Math.floor(n / DRINKS_A_DAY));
      const id = idOf(`${n}`);
      const change = () => ({ ...drinkOn(date, 250), id });
      return { type: 'drinkLog' as const, id, date, change };
    }),
  );

test('a thousand waiting changes arrive at 20 kbit/s', async () => {
  const { phone, link } = await phoneOn({ upKbit: 20 });
  await opens(phone);
  await phone.run(logDrinks(1000));
  await catchesUp(phone, 3 * MINUTE_MS);
  expect(world.server.records(EMAIL, 'drinkLog')).toHaveLength(1000);
  expect(link.requests.filter(({ timedOut }) => timedOut)).toHaveLength(1);
});

test('on a fast link they go in full batches, after one pull', async () => {
  const { phone, link } = await phoneOn({});
  await opens(phone);
  await catchesUp(phone);
  link.requests.length = 0;
  await phone.run(logDrinks(1000));
  await catchesUp(phone);
  expect(link.requests.map(({ method }) => method).join(' ')).toBe(
    'GET POST POST POST POST',
  );
});

test('nothing is sent in a round in which the server has not answered', async () => {
  const { phone, link } = await phoneOn({});
  await opens(phone);
  await catchesUp(phone);
  link.speeds.downKbit = 0.001;
  await phone.run(weigh(82.4));
  await phone.advance(2 * MINUTE_MS);
  expect(link.requests.filter(({ method }) => method === 'POST')).toEqual([]);
});
