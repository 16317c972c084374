import { request } from '../../clients/api/request';
import { shiftDate } from '../../core/data/time/calendar';
import { signOut } from '../../store/account/commands';
import exportAccount from '../../store/account/exportAccount';
import { selectPhase } from '../../store/account/selectors';
import { editRecords } from '../../store/records/commands';
import { selectRecord } from '../../store/records/selectors';
import { editSettings } from '../../store/settings/commands';
import { selectSettings } from '../../store/settings/selectors';
import { selectCloudState } from '../../store/sync/selectors';
import loadLaterRelease from '../support/laterRelease';
import { EMAIL, SERVER, settle } from '../support/localDevice';
import { mealRecords } from '../support/mealRecords';
import { newPhone, weigh } from './phones';

const later = loadLaterRelease();
const date = '2026-03-02';
const updatedAt = '2026-03-02T06:00:00.000Z';

const walk = (id, day = date) => ({ id, updatedAt, date: day, steps: 4000 });
const meal = (id, status) => ({
  id,
  updatedAt,
  status,
  label: id,
  time: `${date}T12:00:00.000Z`,
  source: 'extra',
  templateId: null,
  reminders: [],
  edited: false,
});
const LATER_RECORDS = {
  weighIn: {
    id: date,
    date,
    updatedAt,
    createdAt: updatedAt,
    weightKg: 80,
    note: '',
    fatPercent: 21,
  },
  settings: {
    id: 'me',
    updatedAt,
    weightUnit: 'st',
    volumeUnit: 'oz',
    waterEnabled: true,
    waterGoalMl: 2000,
    timezone: 'UTC',
  },
  dayPlan: {
    id: date,
    date,
    updatedAt,
    scheduleId: null,
    startedAt: null,
    meals: [meal('lunch', 'half-eaten'), meal('tea', 'upcoming')],
  },
  schedule: {
    ...mealRecords('Week', {}).schedule,
    updatedAt,
    firstMealReminder: { enabled: true, time: '07:00', volume: 3 },
  },
  walk: walk('morning'),
};

function laterWorld(records = LATER_RECORDS) {
  const world = later.createWorld();
  Object.entries(records).forEach(([type, record]) =>
    world.server.put(EMAIL, type, record),
  );
  return world;
}

/** What the later release finds on this phone's storage, by type, without the server's help. */
async function upgrade(world, phone, { online = false } = {}) {
  phone.close();
  const upgraded = later.createDevice(world, {
    values: phone.values,
    vault: phone.services.vault,
  });
  if (!online) upgraded.goOffline();
  await settle();
  const found = {};
  await upgraded.run(
    later.scanShards(undefined, shards =>
      Object.values(shards)
        .flat()
        .forEach(({ type, record }) => {
          found[type] = record;
        }),
    ),
  );
  upgraded.close();
  return found;
}

const unknownKeys = phone =>
  [...phone.values.keys()].filter(key => key.includes('/unknown/'));

test("this release shows what it can of a later one's records", async () => {
  const phone = await newPhone(laterWorld()).signIn();
  await phone.relaunch();
  expect(phone.select(selectPhase)).toBe('ready');
  expect(phone.select(selectCloudState)).toBe('saved');
  expect(phone.select(selectSettings)).toMatchObject({
    weightUnit: 'kg',
    volumeUnit: 'oz',
  });
  expect(
    phone.select(state => selectRecord(state, { type: 'dayPlan', id: date }))
      .meals,
  ).toMatchObject([{ id: 'tea' }]);

  await phone.run(exportAccount());
  const { records } = JSON.parse(phone.services.files.shared[0].text);
  expect(records).toMatchObject({
    walk: [walk('morning')],
    weighIn: [{ fatPercent: 21 }],
  });
});

test('edits erase nothing that a later release wrote, and an upgrade finds it all', async () => {
  const world = laterWorld();
  const phone = await newPhone(world).signIn();
  await phone.run(weigh(79));
  await phone.run(editSettings(() => ({ reminderSound: 'chime' })));
  await phone.run(
    editRecords([
      {
        type: 'dayPlan',
        id: date,
        change: () => ({ meals: [{ id: 'tea', status: 'eaten' }] }),
      },
      {
        type: 'schedule',
        id: LATER_RECORDS.schedule.id,
        change: () => ({
          firstMealReminder: { enabled: false, time: '07:00' },
        }),
      },
    ]),
  );
  expect(phone.select(selectCloudState)).toBe('saved');

  const edited = {
    weighIn: { weightKg: 79, fatPercent: 21 },
    settings: { weightUnit: 'st', reminderSound: 'chime' },
    dayPlan: { meals: [{ status: 'half-eaten' }, { status: 'eaten' }] },
    schedule: { firstMealReminder: { enabled: false, volume: 3 } },
    walk: walk('morning'),
  };
  Object.entries(edited).forEach(([type, record]) =>
    expect(world.server.records(EMAIL, type)).toMatchObject([record]),
  );
  expect(await upgrade(world, phone)).toMatchObject(edited);
  expect(unknownKeys(phone)).toEqual([]);
});

test("the server's answer to an upload is kept whole", async () => {
  const world = laterWorld({});
  const phone = await newPhone(world, {
    fetch: (url, init) => {
      if (url.endsWith('/records'))
        world.server.put(EMAIL, 'weighIn', LATER_RECORDS.weighIn);
      return world.server.fetch(url, init);
    },
  }).signIn();
  await phone.run(weigh(79));
  expect((await upgrade(world, phone)).weighIn).toMatchObject({
    weightKg: 79,
    fatPercent: 21,
  });
});

test('what format 1 stripped or skipped is fetched anew, beside an unsent edit', async () => {
  const world = laterWorld();
  const phone = await newPhone(world).signIn();
  phone.goOffline();
  await phone.run(weigh(81, '2026-03-01'));
  unknownKeys(phone).forEach(key => phone.values.delete(key));
  phone.values.forEach((text, key) =>
    phone.values.set(key, text.replace(/,"(fatPercent|volume)":\d+/g, '')),
  );
  phone.values.set('format', '1');
  await phone.relaunch();
  expect(phone.select(selectPhase)).toBe('ready');

  await phone.goOnline();
  expect(world.server.records(EMAIL, 'weighIn')).toMatchObject([
    { weightKg: 81 },
    { weightKg: 80 },
  ]);
  const found = await upgrade(world, phone);
  expect(found).toMatchObject({
    schedule: LATER_RECORDS.schedule,
    walk: LATER_RECORDS.walk,
  });
  expect([...phone.values.values()].join()).toContain('"fatPercent":21');
});

describe('records of an unknown type', () => {
  async function afterRestore(options = () => ({})) {
    const world = laterWorld({});
    const restore = world.server.backup();
    world.server.put(EMAIL, 'walk', walk('morning'));
    const phone = await newPhone(world, options(world)).signIn();
    restore();
    await phone.foreground();
    await phone.signIn();
    return { world, phone };
  }
  const withoutUploads = world => ({
    fetch: (url, init) =>
      url.endsWith('/records')
        ? Promise.reject(new TypeError('offline'))
        : world.server.fetch(url, init),
  });

  test('are offered again after a restore, once', async () => {
    const { world, phone } = await afterRestore();
    expect(world.server.records(EMAIL, 'walk')).toEqual([walk('morning')]);
    world.server.calls.length = 0;
    await phone.foreground();
    expect(world.server.calls).not.toContain('putRecords');
    await phone.run(signOut());
    expect(unknownKeys(phone)).toEqual([]);
  });

  test('stay on offer through a sign-out and an upgrade', async () => {
    const { world, phone } = await afterRestore(withoutUploads);
    await phone.run(signOut());
    await phone.signIn();
    expect(world.server.records(EMAIL, 'walk')).toEqual([]);
    await upgrade(world, phone, { online: true });
    expect(world.server.records(EMAIL, 'walk')).toEqual([walk('morning')]);
  });

  test('lie ten days to a shard, and a damaged one is fetched again', async () => {
    const world = laterWorld({});
    for (let day = 0; day < 90; day += 1)
      world.server.put(
        EMAIL,
        'walk',
        walk(`walk-${day}`, shiftDate(date, -day)),
      );
    const phone = await newPhone(world).signIn();
    const sizes = () =>
      unknownKeys(phone)
        .filter(key => !key.includes('#'))
        .map(key => JSON.parse(phone.values.get(key)).length);
    expect(Math.max(...sizes())).toBe(10);

    phone.values.set(unknownKeys(phone)[0], '[{');
    await phone.run(exportAccount());
    await phone.foreground();
    expect(sizes().reduce((sum, size) => sum + size)).toBe(90);
  });
});

test.each([
  [
    'health',
    { ok: true, mail: 'queued', testPurchases: true, build: 7 },
    { mail: false, testPurchases: true },
  ],
  [
    'listFeedback',
    {
      feedback: [
        {
          category: 'praise',
          message: 'Hi',
          appVersion: '9',
          createdAt: updatedAt,
        },
      ],
    },
    { feedback: [{ category: 'praise' }] },
  ],
])(
  'a later value in the reply to %s is no reason to seem offline',
  async (name, reply, read) => {
    const route = {
      fetch: async () => new Response(JSON.stringify(reply)),
      clock: later.createWorld().clock,
      server: SERVER,
    };
    expect(await request(route, name)).toMatchObject(read);
  },
);
