import { editRecords } from '../../store/records/commands';
import { selectAll } from '../../store/records/selectors';
import { createDevice, createWorld } from '../support/localDevice';

// Its parts are called `meals`, as a day plan's are, so a guess by field name would get it wrong.
jest.mock('../../core/models/recordTable', () => {
  const { z } = jest.requireActual('zod');
  const { partsSchema, tombstoneSchema, versionFields } = jest.requireActual(
    '../../core/models/fields',
  );
  const part = z.object({ ...versionFields, dish: z.string() });
  return {
    ...jest.requireActual('../../core/models/recordTable').default,
    menu: {
      schema: z.object({
        ...versionFields,
        title: z.string(),
        meals: partsSchema(part, 9),
      }),
      tombstone: tombstoneSchema,
      shard: { name: 'menu' },
      parts: { field: 'meals', max: 9 },
    },
  };
});

const editMenu = change =>
  editRecords([{ type: 'menu', id: 'sunday', change }]);
const addDish = dish => editMenu(() => ({ meals: [{ id: dish, dish }] }));
const menusOn = device => device.select(state => selectAll(state, 'menu'));

test('a type with parts needs only its entry in the table to sync', async () => {
  const world = createWorld();
  const [a, b] = [
    await createDevice(world).signIn(),
    await createDevice(world).signIn(),
  ];
  await a.run(editMenu(() => ({ title: 'Sunday', meals: [] })));
  await b.foreground();

  [a, b].forEach(device => device.goOffline());
  await a.run(addDish('soup'));
  await b.run(addDish('tart'));
  await a.goOnline();
  await b.goOnline();
  await a.foreground();
  await b.relaunch();
  const menu = { title: 'Sunday', meals: [{ dish: 'soup' }, { dish: 'tart' }] };
  expect([menusOn(a), menusOn(b)]).toMatchObject([[menu], [menu]]);

  await b.run(editMenu(() => null));
  await a.foreground();
  expect(menusOn(a)).toEqual([]);
  [a, b].forEach(device => device.close());
});
