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
