import { DAY_MS, HOUR_MS } from '../../core/data/time/calendar';
import { sizesOf } from '../../core/data/water/sizes';
import { toShown, toStored } from '../../core/data/units/units';
import { datesFrom, drinkOn } from '../../tests/support/drinks';
import {
  createDevice,
  createWorld,
  EMAIL,
} from '../../tests/support/localDevice';
import { syncRequested } from '../events';
import { loadShards } from '../records/loading';
import {
  selectDrinksOn,
  selectProgressOn,
  selectRecentServings,
  selectSizeSources,
  selectStreaks,
} from './selectors';
import { signOut } from '../account/commands';
import {
  deleteDrink,
  deleteSize,
  editDrink,
  logDrink,
  saveSize,
  setWaterGoal,
} from './commands';
import { loadDayTotals, loadRecentDrinks } from './loading';

const TODAY = '2026-03-02';
const water = volumeMl => ({ iconId: 'water', volumeMl });
const drinksOn = (device, date = TODAY) =>
  device.select(state => selectDrinksOn(state, date));
const totalOn = (device, date = TODAY) =>
  device.select(state => selectProgressOn(state, date)).totalMl;
const teaSizes = device =>
  sizesOf(device.select(selectSizeSources)('tea')).map(size => size.volumeMl);
const size = volumeMl => ({ label: 'Mine', volumeMl });

async function open({ stored = [], ...when } = {}) {
  const world = createWorld(when);
  stored.forEach(log => world.server.put(EMAIL, 'drinkLog', log));
  const device = await createDevice(world).signIn();
  await device.relaunch();
  return { ...world, world, device };
}

async function openTwoOffline() {
  const { world, device: a, server } = await open();
  const b = await createDevice(world).signIn();
  const reconnect = async () => {
    for (const device of [a, b, a]) await device.goOnline();
  };
  [a, b].forEach(device => device.goOffline());
  return { a, b, server, reconnect };
}

describe('days', () => {
  test('a drink at 23:30 in Los Angeles counts for 2 March, also after a flight to Tokyo', async () => {
    const { device, clock } = await open({
      at: '2026-03-02T23:30:00-08:00',
      zone: 'America/Los_Angeles',
    });
    await device.run(logDrink(water(250)));
    clock.setZone('Asia/Tokyo');
    await device.foreground();
    await device.run(editDrink(drinksOn(device)[0], { volumeMl: 300 }));
    expect(drinksOn(device)).toMatchObject([
      { at: '2026-03-03T07:30:00.000Z', volumeMl: 300 },
    ]);
    expect(totalOn(device, '2026-03-03')).toBe(0);
  });

  test('a drink goes by the clock when the screen has not yet seen midnight', async () => {
    const { device, clock } = await open();
    clock.set(clock.now() + DAY_MS);
    const [{ after }] = await device.run(logDrink(water(250)));
    expect(after.record).toMatchObject({
      date: '2026-03-03',
    });
  });

  test('neither a day nor a time to come is taken', async () => {
    const { device } = await open();
    await expect(
      device.run(logDrink(water(250), '2026-03-03')),
    ).rejects.toThrow(/(day|time)NotCome/);
    await device.run(logDrink(water(250)));
    await expect(
      device.run(editDrink(drinksOn(device)[0], { time: '07:01' })),
    ).rejects.toThrow(/(day|time)NotCome/);
  });

  test('a time that the clock change skips stays on its day', async () => {
    const { device } = await open({
      at: '2026-03-09T20:00:00Z',
      zone: 'America/Los_Angeles',
    });
    await device.run(logDrink(water(250), '2026-03-08'));
    await device.run(
      editDrink(drinksOn(device, '2026-03-08')[0], { time: '02:30' }),
    );
    expect(drinksOn(device, '2026-03-08')).toMatchObject([
      { at: '2026-03-08T10:30:00.000Z' },
    ]);
  });
});

describe('sync', () => {
  test('a drink whose reply was lost counts once', async () => {
    const world = createWorld();
    let loseReply = false;
    const device = await createDevice(world, {
      async fetch(url, init) {
        const reply = await world.server.fetch(url, init);
        if (loseReply && init.method !== 'GET') throw new TypeError('lost');
        return reply;
      },
    }).signIn();
    loseReply = true;
    await device.run(logDrink(water(250)));
    expect(world.server.records(EMAIL, 'drinkLog')).toHaveLength(1);
    loseReply = false;
    await device.advance(HOUR_MS);
    await device.run(syncRequested());
    await device.run(syncRequested());
    expect(world.server.records(EMAIL, 'drinkLog')).toHaveLength(1);
    expect(totalOn(device)).toBe(250);
  });

  test('offline, A adds 330 and B adds 500: both end with every size', async () => {
    const { a, b, reconnect } = await openTwoOffline();
    await a.run(saveSize('tea', size(330)));
    await b.run(saveSize('tea', size(500)));
    await reconnect();
    expect([a, b].map(teaSizes)).toEqual(Array(2).fill([250, 330, 350, 500]));
  });

  test('a new phone stores no defaults, and leaves edited sizes as they are', async () => {
    const { world, device, server } = await open();
    await device.run(deleteSize('tea', 'tea-0'));
    const stored = server.records(EMAIL, 'drinkIcon');
    const other = await createDevice(world, {
      locale: { volumeUnit: 'oz' },
    }).signIn();
    expect(teaSizes(other)).toEqual([12 * 29.5735295625]);
    expect(server.records(EMAIL, 'drinkIcon')).toEqual(stored);
  });

  test('an edit from a form opened earlier keeps what another device changed since', async () => {
    const { a, b, reconnect } = await openTwoOffline();
    await a.run(logDrink(water(250)));
    await reconnect();
    await b.foreground();
    const [opened] = drinksOn(a);
    await b.run(editDrink(drinksOn(b)[0], { iconId: 'tea' }));
    await a.foreground();
    await a.run(editDrink(opened, { volumeMl: 300 }));
    expect(drinksOn(a)).toMatchObject([{ iconId: 'tea', volumeMl: 300 }]);
  });
});

test('the limits on sizes hold for commands that race', async () => {
  const { device } = await open();
  const race = async commands =>
    (await Promise.allSettled(commands.map(device.run))).flatMap(
      ({ reason }) => reason?.message ?? [],
    );
  expect(
    await race(['tea-0', 'tea-1'].map(id => deleteSize('tea', id))),
  ).toEqual(['lastSize']);
  expect(
    await race([10, 20, 30, 40, 50, 60].map(ml => saveSize('tea', size(ml)))),
  ).toEqual(['sizesFull']);
  expect(teaSizes(device)).toEqual([10, 20, 30, 40, 50, 350]);
});

test('a goal of 83.2 oz reads back after a restart, and 16 oz does not meet it', async () => {
  const { device } = await open();
  await device.run(setWaterGoal(toStored(83.2, 'oz')));
  await device.relaunch();
  await device.run(logDrink(water(toStored(16, 'oz'))));
  const { totalMl, goalMl, met } = device.select(state =>
    selectProgressOn(state, TODAY),
  );
  expect([toShown(totalMl, 'oz'), toShown(goalMl, 'oz'), met]).toEqual([
    16,
    83.2,
    false,
  ]);
});

describe('history', () => {
  const metOn = (from, to) =>
    datesFrom(from, to).map(date => drinkOn(date, 2000));

  async function oldShardsReadForStreaks(device) {
    const read = jest.spyOn(device.services.keyValue, 'read');
    read.mockClear();
    await device.relaunch();
    await device.run(loadDayTotals());
    const keys = read.mock.calls.flat(2);
    const old = keys.filter(key => /shard.drinkLog.202[45]/.test(key));
    return [...new Set(old.map(key => key.slice(-9)))];
  }

  function loseSummaries({ values }) {
    [...values.keys()]
      .filter(key => key.includes('/summary/'))
      .forEach(key => values.delete(key));
  }

  test('streaks are 3 and 5 before and after a backfill, and follow later changes', async () => {
    const { device } = await open({
      at: '2026-03-11T20:00:00Z',
      stored: [
        ...metOn('2026-03-01', '2026-03-05'),
        ...metOn('2026-03-09', '2026-03-11'),
      ],
    });
    expect(device.select(selectStreaks)).toEqual({});
    await device.run(loadDayTotals());
    expect(device.select(selectStreaks)).toEqual({ current: 3, best: 5 });
    await device.run(logDrink(water(2000), '2026-02-20'));
    expect(device.select(selectStreaks)).toEqual({ current: 3, best: 5 });
    const [joining] = await device.run(logDrink(water(2000), '2026-02-28'));
    expect(device.select(selectStreaks).best).toBe(6);
    await device.run(deleteDrink(joining.after.record));
    await device.run(setWaterGoal(3000));
    expect(device.select(selectStreaks)).toEqual({ current: 2, best: 5 });
  });

  test('counting streaks keeps no old drinks in memory, and sees an old one that syncs later', async () => {
    const { device, server } = await open({
      stored: metOn('2025-01-01', '2025-03-31'),
    });
    await device.run(loadDayTotals());
    server.put(EMAIL, 'drinkLog', drinkOn('2025-04-01', 2000));
    await device.foreground();
    expect(device.select(selectStreaks)).toEqual({ current: 0, best: 91 });
    expect(drinksOn(device, '2025-02-01')).toEqual([]);
    await device.run(loadShards(['drinkLog/2025-02-0']));
    expect(drinksOn(device, '2025-02-01')).toHaveLength(1);
  });

  test('after a restart only drinks that are unsent are read again, and signing out leaves no totals', async () => {
    const { device, server } = await open({
      stored: metOn('2025-01-01', '2025-03-31'),
    });
    server.put(EMAIL, 'drinkLog', drinkOn('2024-12-31', 2000));
    await device.foreground();
    device.goOffline();
    await device.run(
      deleteDrink(
        server
          .records(EMAIL, 'drinkLog')
          .find(({ date }) => date === '2025-03-31'),
      ),
    );

    expect(await oldShardsReadForStreaks(device)).toEqual(['2025-03-3']);
    expect(device.select(selectStreaks)).toEqual({ current: 0, best: 90 });

    await device.goOnline();
    await device.foreground();
    expect(await oldShardsReadForStreaks(device)).toEqual([]);
    expect(device.select(selectStreaks)).toEqual({ current: 0, best: 90 });

    device.goOffline();
    await device.run(logDrink(water(250)));
    await device.run(signOut());
    expect(
      [...device.values.keys()].filter(key => key.includes('2025')),
    ).toEqual([]);
  });

  test('missing totals are stored by the next count, or by fetching the same drinks again', async () => {
    const { device } = await open({
      stored: metOn('2025-01-01', '2025-01-19'),
    });
    loseSummaries(device);
    expect(await oldShardsReadForStreaks(device)).toHaveLength(2);
    expect(await oldShardsReadForStreaks(device)).toEqual([]);

    loseSummaries(device);
    device.values.set('format', '1');
    await device.relaunch();
    expect(await oldShardsReadForStreaks(device)).toEqual([]);
    expect(device.select(selectStreaks)).toEqual({ current: 0, best: 19 });
  });

  test('a save that is cut off at any write leaves no outdated total', async () => {
    for (let writes = 0; writes < 8; writes += 1) {
      const { device } = await open({
        stored: metOn('2025-01-01', '2025-01-03'),
      });
      const { keyValue } = device.services;
      const { write } = keyValue;
      let left = writes;
      keyValue.write = async pairs => {
        for (const pair of pairs) {
          left -= 1;
          if (left < 0) throw new Error('killed');
          await write([pair]);
        }
      };
      const saved = await device.run(logDrink(water(2000), '2025-01-04')).then(
        () => true,
        () => false,
      );
      keyValue.write = write;
      device.goOffline();
      await oldShardsReadForStreaks(device);
      expect(device.select(selectStreaks).best).toBe(saved ? 4 : 3);
    }
  });

  test('the current streak shows before the scan ends, and never too short', async () => {
    const { device } = await open({
      stored: [
        ...metOn('2025-01-01', '2025-08-31'),
        ...metOn('2025-11-23', TODAY),
      ],
    });
    loseSummaries(device);
    const seen = new Set();
    device.store.subscribe(() =>
      seen.add(JSON.stringify(device.select(selectStreaks))),
    );
    await device.run(loadDayTotals());
    expect([...seen]).toEqual([
      '{}',
      '{"current":100}',
      '{"current":100,"best":243}',
    ]);
  });

  test('recent servings outlast a break of months, from three reads', async () => {
    const { device } = await open({
      stored: [
        ...metOn('2025-01-01', '2025-10-25'),
        drinkOn('2025-10-26', 330, 'tea'),
      ],
    });
    const read = jest.spyOn(device.services.keyValue, 'read');
    await device.relaunch();
    read.mockClear();
    await device.run(loadRecentDrinks());
    expect(device.select(selectRecentServings)).toEqual([
      { iconId: 'tea', volumeMl: 330 },
      water(2000),
    ]);
    expect(
      read.mock.calls.flat(2).filter(key => /shard.drinkLog/.test(key)),
    ).toHaveLength(3);
  });
});

test('a size cannot be added twice, on one device or on two', async () => {
  const { a, b, reconnect } = await openTwoOffline();
  const before = teaSizes(a);
  for (const device of [a, b]) await device.run(saveSize('tea', size(777)));
  await reconnect();
  for (const twin of [
    { label: 'mine', volumeMl: 777 },
    { label: 'Cup', volumeMl: 250 },
  ])
    await expect(a.run(saveSize('tea', twin))).rejects.toThrow('sizeTwice');
  expect(teaSizes(a)).toEqual([...before, 777]);
});
