import { MINUTE_MS, shiftDate } from '../../core/data/time/calendar';
import { addressOf } from '../../core/data/sync/shards';
import {
  discardFailed,
  editRecords,
  queueFeedback,
  retryFailed,
} from '../../store/records/commands';
import { selectPhase } from '../../store/account/selectors';
import { selectCloudState, selectFailed } from '../../store/sync/selectors';
import { createWorld, EMAIL, settle } from '../support/localDevice';
import { drink, newPhone, weigh, weightsOn } from './phones';
import { storedFault } from '../../core/models/faults';

let world;
let phone;
/** Stands between the phone and the server. `pass` lets the request through. */
let between;

const onServer = () =>
  world.server.records(EMAIL, 'weighIn').map(({ weightKg }) => weightKg);
const isPush = init => init.method === 'POST';
const refusal = (status, headers = {}) =>
  new Response(JSON.stringify({ error: { code: 'no', message: 'No.' } }), {
    status,
    headers,
  });

beforeEach(async () => {
  world = createWorld();
  between = pass => pass();
  phone = await newPhone(world, {
    fetch: async (url, init) =>
      between(() => world.server.fetch(url, init), init, url),
  }).signIn();
});

test('with the server off for two minutes, the entry arrives with no tap', async () => {
  world.server.switches.offline = true;
  await phone.run(weigh(82.4));
  await phone.advance(2 * MINUTE_MS);
  expect(phone.select(selectCloudState)).toBe('waiting');
  world.server.switches.offline = false;
  await phone.advance(30_000);
  expect([onServer(), phone.select(selectCloudState)]).toEqual([
    [82.4],
    'saved',
  ]);
});

test('retries back off, and a request is given up after 15 seconds', async () => {
  const started = [];
  const start = world.clock.now();
  world.server.switches.slowMs = 60_000;
  between = pass => {
    started.push((world.clock.now() - start) / 1000);
    return pass();
  };
  await phone.run(weigh(82.4));
  await phone.advance(MINUTE_MS);
  expect(started).toEqual([0, 16, 33, 52]);
});

test('an open app pulls every 30 seconds', async () => {
  await (await newPhone(world).signIn()).run(weigh(82.4));
  await phone.advance(29_000);
  expect(await weightsOn(phone)).toEqual([]);
  await phone.advance(1000);
  expect(await weightsOn(phone)).toEqual([82.4]);
});

test('an edit made while its record is being sent is sent afterwards', async () => {
  world.server.switches.slowMs = 1000;
  await phone.run(weigh(82.4));
  await phone.advance(1500);
  expect(onServer()).toEqual([82.4]);
  await phone.run(weigh(82.6));
  await phone.advance(5000);
  expect([onServer(), await weightsOn(phone)]).toEqual([[82.6], [82.6]]);
});

test.each([
  ['a drink', drink('one'), () => world.server.records(EMAIL, 'drinkLog')],
  [
    'feedback',
    queueFeedback({ category: 'idea', message: 'More tea' }),
    () => world.server.feedback(EMAIL),
  ],
])(
  '%s sent again after a lost reply counts once',
  async (_, command, stored) => {
    between = async (pass, init) =>
      isPush(init)
        ? pass().then(() => Promise.reject(new TypeError('lost')))
        : pass();
    await phone.run(command);
    between = pass => pass();
    await phone.advance(MINUTE_MS);
    expect([stored().length, phone.select(selectCloudState)]).toEqual([
      1,
      'saved',
    ]);
  },
);

describe('of three queued weigh-ins with the second refused', () => {
  beforeEach(async () => {
    world.server.switches.offline = true;
    await phone.run(weigh(81, '2026-03-01'));
    await phone.run(weigh(99, '2026-03-04'));
    await phone.run(weigh(82));
    world.server.switches.offline = false;
    await phone.goOnline();
  });
  const failed = () => phone.select(selectFailed).map(addressOf);

  test('the others arrive, and it stays visible with its reason', async () => {
    await phone.relaunch();
    expect([onServer(), await weightsOn(phone)]).toEqual([
      [81, 82],
      [81, 82, 99],
    ]);
    expect(storedFault(phone.select(selectFailed)[0].unsent.failure)).toEqual({
      key: 'dayNotCome',
      field: 'date',
      message: 'That day has not come yet.',
    });
  });

  test('Retry sends it again', async () => {
    world.clock.set(Date.parse('2026-03-04T07:00:00Z'));
    await phone.run(retryFailed(failed()));
    expect(onServer()).toEqual([81, 82, 99]);
  });

  test('Discard drops it', async () => {
    await phone.run(discardFailed(failed()));
    expect([await weightsOn(phone), phone.select(selectCloudState)]).toEqual([
      [81, 82],
      'saved',
    ]);
  });
});

test("discarding a refused edit brings back the server's version", async () => {
  await phone.run(weigh(82.4));
  between = (pass, init) => (isPush(init) ? refusal(400) : pass());
  await phone.run(weigh(90));
  await phone.run(discardFailed(phone.select(selectFailed).map(addressOf)));
  expect(await weightsOn(phone)).toEqual([82.4]);
});

test('a batch that a proxy finds too large goes in smaller ones', async () => {
  between = (pass, { body }) =>
    body?.length > 2000 ? new Response('Too large', { status: 413 }) : pass();
  const dates = Array.from({ length: 40 }, (_, day) =>
    shiftDate('2026-01-01', day),
  );
  await phone.run(
    editRecords(
      dates.map(date => ({
        type: 'weighIn',
        id: date,
        change: (_, createdAt) => ({ date, weightKg: 80, note: '', createdAt }),
      })),
    ),
  );
  await settle(30);
  expect(onServer()).toHaveLength(40);
});

test.each([408, 429, 500, 503])(
  'a %i is retried, and not before its Retry-After',
  async status => {
    between = (pass, init) =>
      isPush(init) ? refusal(status, { 'retry-after': '120' }) : pass();
    await phone.run(weigh(82.4));
    between = pass => pass();
    await phone.advance(119_000);
    await phone.foreground();
    expect([onServer(), phone.select(selectCloudState)]).toEqual([
      [],
      'waiting',
    ]);
    await phone.advance(1000);
    expect(onServer()).toEqual([82.4]);
  },
);

test("feedback's own rate limit holds no record back", async () => {
  between = (pass, _, url) =>
    url.endsWith('/feedback')
      ? refusal(429, { 'retry-after': '3000' })
      : pass();
  await phone.run(queueFeedback({ category: 'bug', message: 'One more' }));
  await phone.run(weigh(82.4));
  expect(onServer()).toEqual([82.4]);
});

test.each([200, 401, 403, 404])(
  "a sign-in portal's %i fails no record and signs nobody out",
  async status => {
    between = (pass, init) =>
      isPush(init)
        ? new Response('<html>Hotel Wi-Fi</html>', { status })
        : pass();
    await phone.run(weigh(82.4));
    expect([phone.select(selectPhase), phone.select(selectCloudState)]).toEqual(
      ['ready', 'waiting'],
    );
  },
);

test('a locked keychain signs nobody out', async () => {
  const read = jest
    .spyOn(phone.services.vault, 'read')
    .mockRejectedValue(new Error('locked'));
  await phone.relaunch();
  await phone.run(weigh(82.4));
  expect([phone.select(selectPhase), onServer()]).toEqual(['ready', []]);
  read.mockRestore();
  await phone.foreground();
  expect(onServer()).toEqual([82.4]);
});

test('feedback that was told to wait goes after the wait, even if the clock is set back', async () => {
  between = (pass, _, url) =>
    url.endsWith('/feedback') ? refusal(429, { 'retry-after': '100' }) : pass();
  await phone.run(queueFeedback({ category: 'bug', message: 'One more' }));
  between = pass => pass();
  world.clock.set(world.clock.now() - 600 * MINUTE_MS);
  await phone.advance(99_000);
  expect(world.server.feedback(EMAIL)).toHaveLength(0);
  await phone.advance(30_000);
  expect(world.server.feedback(EMAIL)).toHaveLength(1);
});
