import { shiftDate } from '../../core/data/time/calendar';
import {
  createDevice,
  createWorld,
  EMAIL,
  settle,
} from '../../tests/support/localDevice';
import { editRecords } from '../records/commands';
import {
  exportWeighIns,
  previewImport,
  swapsFor,
  swapWeighIns,
} from './commands';
import { openPicked, pickFile } from './opening';
import { undoImport } from './saving';

const HEADER = 'Date,Weight (kg),Note';
const daily = days =>
  [
    HEADER,
    ...Array.from(
      { length: days },
      (_, at) => `${shiftDate('2016-01-01', at)},80.5,`,
    ),
  ].join('\n');

let world;
let device;

beforeEach(async () => {
  world = createWorld();
  device = await createDevice(world).signIn();
});
afterEach(() => device.close());

const log = (date, weightKg, note = '') =>
  device.run(
    editRecords([
      {
        type: 'weighIn',
        id: date,
        change: (_, createdAt) => ({ date, weightKg, note, createdAt }),
      },
    ]),
  );
const undo = ({ edits }) => device.run(undoImport(edits, () => undefined));
const swap = (swaps, onProgress = () => undefined) =>
  device.run(swapWeighIns(swaps, onProgress));

async function preview(text) {
  device.services.files.offer('weights.csv', text);
  const { weights: table } = await device.run(
    openPicked(await device.run(pickFile())),
  );
  return device.run(previewImport(table, {}));
}

async function onServer(email = EMAIL) {
  await settle();
  return world.server
    .records(email, 'weighIn')
    .filter(record => !record.deletedAt)
    .map(({ date, weightKg, note }) => `${date} ${weightKg} ${note}`.trim())
    .sort();
}

test('ten years reach the server, and a second import has nothing to do', async () => {
  const progress = [];
  await swap(
    swapsFor(await preview(daily(3650)), () => true),
    done => progress.push(done),
  );
  expect(await onServer()).toHaveLength(3650);
  expect(progress.length).toBeGreaterThan(5);
  expect(progress.at(-1)).toBe(3650);

  const again = await preview(daily(3650));
  expect(again.identical).toHaveLength(3650);
  expect(swapsFor(again, () => true)).toEqual([]);
});

describe('with a conflict', () => {
  const FILE = `${HEADER}\n2026-01-01,81,\n2026-01-02,82,new`;
  beforeEach(() => log('2026-01-01', 90, 'mine'));

  test('keeping adds only the new dates', async () => {
    await swap(swapsFor(await preview(FILE), () => false));
    expect(await onServer()).toEqual([
      '2026-01-01 90 mine',
      '2026-01-02 82 new',
    ]);
  });

  test('replacing can be undone, and done again', async () => {
    const receipt = await swap(swapsFor(await preview(FILE), () => true));
    expect(await onServer()).toEqual([
      '2026-01-01 81 mine',
      '2026-01-02 82 new',
    ]);
    await undo(receipt);
    expect(await onServer()).toEqual(['2026-01-01 90 mine']);
    await swap(swapsFor(await preview(FILE), () => true));
    expect(await onServer()).toHaveLength(2);
  });

  test('an entry made after the preview is not overwritten', async () => {
    const swaps = swapsFor(await preview(FILE), () => false);
    await log('2026-01-02', 70);
    expect(await swap(swaps)).toEqual({ edits: [], changedMeanwhile: 1 });
    expect(await onServer()).toContain('2026-01-02 70');
  });

  test('Undo leaves an entry that was edited after the import', async () => {
    const receipt = await swap(swapsFor(await preview(FILE), () => true));
    await log('2026-01-02', 70);
    await undo(receipt);
    expect(await onServer()).toEqual(['2026-01-01 90 mine', '2026-01-02 70']);
  });
});

test('an import that storage stops says so, and what it saved can be undone', async () => {
  device.goOffline();
  const receipt = await swap(
    swapsFor(await preview(daily(700)), () => false),
    () => {
      device.switches.storageFull = true;
    },
  );
  expect(receipt.failure).toEqual({ key: 'storageFailed' });
  device.switches.storageFull = false;
  expect((await preview(daily(700))).identical).toHaveLength(300);
  expect(await undo(receipt)).toMatchObject({ changedMeanwhile: 0 });
  expect((await preview(daily(700))).fresh).toHaveLength(700);
});

test('an import is sent once all of it is saved', async () => {
  const sentMeanwhile = [];
  await swap(
    swapsFor(await preview(daily(700)), () => false),
    () => sentMeanwhile.push(world.server.records(EMAIL, 'weighIn').length),
  );
  expect(sentMeanwhile).toEqual([0, 0, 0]);
  expect(await onServer()).toHaveLength(700);
});

test('the rest of an import never lands in the next account', async () => {
  const swaps = swapsFor(await preview(daily(700)), () => false);
  world.server.addUser('other@example.com', 'another long phrase');
  const { clock } = device.services;
  const yieldToScreen = jest.spyOn(clock, 'yieldToScreen');
  const receipt = await swap(swaps, () =>
    yieldToScreen.mockImplementationOnce(() =>
      device.signIn('other@example.com', 'another long phrase'),
    ),
  );
  expect(receipt.failure).toEqual({ key: 'signedOut' });
  expect(await onServer('other@example.com')).toEqual([]);
});

test('a file over the limit is refused before it is loaded', async () => {
  const read = jest.fn(async (_, length) => new Uint8Array(length));
  await expect(
    device.run(openPicked({ name: 'big.csv', size: 2 ** 30, read })),
  ).resolves.toEqual({ error: { code: 'tooLarge', megabytes: 20 } });
  expect(read).toHaveBeenCalledTimes(1);
});

test('a long read lets the screen draw', async () => {
  const { clock } = device.services;
  let now = clock.now();
  jest.spyOn(clock, 'now').mockImplementation(() => {
    now += 10;
    return now;
  });
  const yieldToScreen = jest.spyOn(clock, 'yieldToScreen');
  await preview(daily(3650));
  expect(yieldToScreen.mock.calls.length).toBeGreaterThan(20);
});

test('an export has the whole log, oldest first, and imports as identical', async () => {
  await log('2026-02-01', 81.6466266, 'a, "b"\nc');
  await log('2019-05-01', 90, '=1+1');
  await device.relaunch();
  await device.run(exportWeighIns());
  const [{ name, text }] = device.services.files.shared;
  expect(name).toBe('weigh-ins-2026-03-02.csv');
  expect(text).toMatch(/2019-05-01.*\r\n2026-02-01/);
  expect((await preview(text)).identical).toEqual([
    { date: '2019-05-01', weightKg: 90, note: '=1+1' },
    { date: '2026-02-01', weightKg: 81.6466266, note: 'a, "b"\nc' },
  ]);
});
