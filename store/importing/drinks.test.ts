import { runAtOnce } from '../../core/data/importing/slices';
import { readTable } from '../../core/data/importing/table';
import { toStored } from '../../core/data/units/units';
import { drinkOn } from '../../tests/support/drinks';
import {
  createDevice,
  createWorld,
  EMAIL,
} from '../../tests/support/localDevice';
import { editDrink } from '../water/commands';
import moveDrink from '../water/moving';
import { exportDrinks, previewDrinks, saveDrinks } from './drinks';
import { undoImport } from './saving';

const FILE = `Date,Time,Drink,Amount (ml)
2026-02-01,08:00,Tea,250
2026-02-01,08:00,Tea,250
2026-02-02,,Water,500`;

const onServer = ({ server }) =>
  server.records(EMAIL, 'drinkLog').filter(log => !log.deletedAt);

async function freshIn(device, text) {
  const table = runAtOnce(readTable(new TextEncoder().encode(text)));
  return (await device.run(previewDrinks(table, {}))).fresh;
}

const importInto = async (device, text) =>
  device.run(saveDrinks(await freshIn(device, text), () => {}));

test('two equal drinks both count, once, and come back after an Undo', async () => {
  const world = createWorld();
  const device = await createDevice(world).signIn();
  const { edits } = await importInto(device, FILE);
  expect(onServer(world)).toHaveLength(3);
  expect(await freshIn(device, FILE)).toEqual([]);
  await device.run(undoImport(edits, () => {}));
  expect(onServer(world)).toEqual([]);
  await importInto(device, FILE);
  expect(onServer(world)).toHaveLength(3);
});

test('two devices that import at once make no doubles', async () => {
  const world = createWorld();
  const [a, b] = [
    await createDevice(world).signIn(),
    await createDevice(world).signIn(),
  ];
  [a, b].forEach(device => device.goOffline());
  for (const device of [a, b]) await importInto(device, FILE);
  for (const device of [a, b]) await device.goOnline();
  expect(onServer(world)).toHaveLength(3);
});

test('a drink that was logged by hand, edited or moved is not imported again', async () => {
  const world = createWorld();
  world.server.put(EMAIL, 'drinkLog', drinkOn('2026-02-02', 500));
  const device = await createDevice(world).signIn();
  const [first, second, ...rest] = await freshIn(device, FILE);
  expect(rest).toEqual([]);
  await importInto(device, FILE);
  await device.run(editDrink(first, { volumeMl: 300 }));
  const [{ after }] = await device.run(moveDrink(second, '2026-01-05'));
  expect(await freshIn(device, FILE)).toEqual([]);
  await device.run(moveDrink(after.record, '2026-01-06'));
  expect(await freshIn(device, FILE)).toEqual([]);
});

test('our export adds nothing at home, and reads back whole in another zone and account', async () => {
  const logs = [
    drinkOn('2026-02-01', toStored(16.9, 'oz'), 'sports', '23:30'),
    drinkOn('2026-02-02', 250, 'tea'),
  ];
  const world = createWorld();
  logs.forEach(log => world.server.put(EMAIL, 'drinkLog', log));
  const device = await createDevice(world, {
    locale: { volumeUnit: 'oz' },
  }).signIn();
  await device.run(exportDrinks());
  const [{ text }] = device.services.files.shared;
  expect(await freshIn(device, text)).toEqual([]);

  const other = await createDevice(
    createWorld({ zone: 'Asia/Tokyo' }),
  ).signIn();
  expect(await freshIn(other, text)).toMatchObject(
    logs.map(({ date, at, iconId, volumeMl }) => ({
      date,
      at,
      iconId,
      volumeMl,
    })),
  );
});
