import { justAfter } from '../../core/data/sync/stamps';
import { drinkOn } from '../../tests/support/drinks';
import {
  createDevice,
  createWorld,
  EMAIL,
} from '../../tests/support/localDevice';
import { undoEdits } from '../records/commands';
import { liveIn } from '../records/liveIn';
import { scanShards } from '../records/loading';
import { editDrink } from './commands';
import moveDrink from './moving';

const TEA = drinkOn('2026-03-01', 250, 'tea');

async function open() {
  const world = createWorld();
  world.server.put(EMAIL, 'drinkLog', TEA);
  return { world, device: await createDevice(world).signIn() };
}

async function drinksOf(device) {
  const logs = [];
  await device.run(
    scanShards('drinkLog', shards =>
      logs.push(...liveIn(Object.values(shards).flat(), 'drinkLog')),
    ),
  );
  return logs.map(({ at, volumeMl }) => `${at.slice(0, 16)} ${volumeMl}`);
}

test('a move keeps the time and a newer amount, and one Undo takes it back', async () => {
  const { device } = await open();
  await device.run(editDrink(TEA, { volumeMl: 300 }));
  const receipts = await device.run(moveDrink(TEA, '2026-02-27'));
  expect(await drinksOf(device)).toEqual(['2026-02-27T06:00 300']);
  await device.run(undoEdits(receipts));
  expect(await drinksOf(device)).toEqual(['2026-03-01T06:00 300']);
});

test('a second tap moves nothing more, and tomorrow is refused', async () => {
  const { device } = await open();
  await expect(device.run(moveDrink(TEA, '2026-03-03'))).rejects.toThrow(
    'dayNotCome',
  );
  await device.run(moveDrink(TEA, '2026-02-27'));
  expect(await device.run(moveDrink(TEA, '2026-02-27'))).toEqual([]);
  expect(await drinksOf(device)).toEqual(['2026-02-27T06:00 250']);
});

test.each(['2026-02-27', '2026-02-28'])(
  'moved to 27 February here and to %s elsewhere, it stays one drink',
  async elsewhere => {
    const { world, device: a } = await open();
    const b = await createDevice(world).signIn();
    [a, b].forEach(device => device.goOffline());
    await a.run(moveDrink(TEA, '2026-02-27'));
    await b.run(moveDrink(TEA, elsewhere));
    for (const device of [a, b, a, b]) await device.goOnline();
    for (const device of [a, b])
      expect(await drinksOf(device)).toEqual(['2026-02-27T06:00 250']);
  },
);

describe('on a device that has not heard of the move', () => {
  /** `meanwhile` is done a minute after the move, offline. Resolves to what both devices end with. */
  async function afterMoving(move, meanwhile) {
    const { world, device: a } = await open();
    const b = await createDevice(world).signIn();
    const receipts = await a.run(moveDrink(TEA, '2026-02-10'));
    const moved = receipts[0].after.record;
    await move({ a, b, moved, receipts });
    await a.advance(60_000);
    await meanwhile({ a, b, moved });
    for (const device of [b, a, b]) await device.goOnline();
    expect(await drinksOf(a)).toEqual(await drinksOf(b));
    return drinksOf(a);
  }
  const unheard = ({ b }) => b.goOffline();
  const hear = async ({ a, b }) => {
    for (const device of [a, b]) await device.foreground();
    b.goOffline();
  };

  test('an edit follows the drink to its new day', async () => {
    expect(
      await afterMoving(unheard, ({ b }) =>
        b.run(editDrink(TEA, { volumeMl: 300, time: '09:30' })),
      ),
    ).toEqual(['2026-02-10T09:30 300']);
  });

  test('a later edit on the new day holds, beside an edit of another field', async () => {
    expect(
      await afterMoving(unheard, async ({ a, b, moved }) => {
        await b.run(editDrink(TEA, { volumeMl: 300, time: '09:30' }));
        await a.advance(60_000);
        await a.run(editDrink(moved, { volumeMl: 400 }));
      }),
    ).toEqual(['2026-02-10T09:30 400']);
  });

  test.each([
    ['first', unheard, () => TEA],
    ['second', hear, moved => moved],
  ])(
    'an edit on its %s day follows it through two moves',
    async (_, cutOff, stale) => {
      expect(
        await afterMoving(
          async devices => {
            await cutOff(devices);
            await devices.a.run(moveDrink(devices.moved, '2026-02-20'));
          },
          ({ b, moved }) => b.run(editDrink(stale(moved), { volumeMl: 300 })),
        ),
      ).toEqual(['2026-02-20T06:00 300']);
    },
  );

  test('or of its Undo, an edit keeps one drink', async () => {
    expect(
      await afterMoving(
        async devices => {
          await hear(devices);
          await devices.a.run(undoEdits(devices.receipts));
        },
        ({ b, moved }) => b.run(editDrink(moved, { volumeMl: 300 })),
      ),
    ).toEqual(['2026-02-10T06:00 300']);
  });

  test('another move takes back no edit', async () => {
    expect(
      await afterMoving(
        async ({ a, b, moved }) => {
          b.goOffline();
          await a.run(editDrink(moved, { volumeMl: 400 }));
        },
        ({ b }) => b.run(moveDrink(TEA, '2026-02-20')),
      ),
    ).toEqual(['2026-02-10T06:00 400']);
  });
});

test('an Undo of which only half has arrived elsewhere loses no drink', async () => {
  const { world, device } = await open();
  const receipts = await device.run(moveDrink(TEA, '2026-02-27'));
  await device.foreground();
  device.goOffline();
  await device.run(undoEdits(receipts));
  const { updatedAt } = receipts[1].after.record;
  world.server.put(EMAIL, 'drinkLog', {
    ...TEA,
    updatedAt: justAfter(updatedAt),
  });
  await device.advance(60_000);
  const other = await createDevice(world).signIn();
  for (const one of [other, device, other]) await one.goOnline();
  for (const one of [device, other])
    expect(await drinksOf(one)).toHaveLength(1);
});

test('when the deletion cannot be saved, the drink stays where it was', async () => {
  const { device } = await open();
  device.goOffline();
  const set = device.values.set.bind(device.values);
  jest.spyOn(device.values, 'set').mockImplementation((key, value) => {
    if (value.includes('deletedAt')) throw new Error('disk full');
    return set(key, value);
  });
  await expect(device.run(moveDrink(TEA, '2026-02-27'))).rejects.toThrow();
  expect(await drinksOf(device)).toEqual(['2026-03-01T06:00 250']);
});
