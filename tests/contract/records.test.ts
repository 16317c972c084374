import { shiftDate } from '../../core/data/time/calendar';
import LIMITS from '../../core/models/limits';
import { DEFAULT_PREFERENCES } from '../../core/models/settings';
import type { TestAccount } from '../support/apiDriver';
import { mealRecords } from '../support/mealRecords';
import { drink, weighIn } from './samples';
import { onBothServers, refusal } from './servers';

const EARLY = '2026-03-02T07:00:00.000Z';
const LATE = '2026-03-02T09:00:00.000Z';

onBothServers(server => {
  let account: TestAccount;
  beforeEach(async () => {
    account = await server.api.signUp();
  });

  const put = (type, body, id = body.id) =>
    server.api.call('putRecord', { ...account, params: { type, id }, body });
  const putAll = records =>
    server.api.call('putRecords', { ...account, body: { records } });
  const sync = (since?) =>
    server.api.ok('sync', { ...account, query: since ? { since } : {} });

  test('a record reaches its own account and no other', async () => {
    const record = weighIn({ note: 'Müsli, "two" bowls\n🥣 \u0000' });
    expect(await put('weighIn', record)).toEqual({
      status: 200,
      body: { record },
    });
    expect(await server.api.pull(await server.api.signIn(account))).toEqual([
      { type: 'weighIn', record },
    ]);
    expect(await server.api.pull(await server.api.signUp())).toEqual([]);
  });

  test('an earlier or repeated write changes nothing', async () => {
    const record = weighIn({ updatedAt: LATE });
    await put('weighIn', record);
    const { cursor } = await sync();
    const earlier = weighIn({ updatedAt: EARLY, weightKg: 90 });
    expect((await put('weighIn', earlier)).body).toEqual({ record });
    expect((await put('weighIn', record)).body).toEqual({ record });
    expect(await sync(cursor)).toMatchObject({
      records: [],
      cursor,
      more: false,
    });
  });

  test('`since` counts from when a record arrived', async () => {
    await put('weighIn', weighIn({ updatedAt: LATE }));
    const first = await sync();
    const record = drink({ updatedAt: EARLY });
    await put('drinkLog', record);
    expect(await sync(first.cursor)).toMatchObject({
      records: [{ type: 'drinkLog', record }],
      generation: first.generation,
    });
  });

  test('a tombstone keeps no weight, and an older copy does not undo it', async () => {
    const record = weighIn({ updatedAt: EARLY });
    const deletion = { updatedAt: LATE, deletedAt: LATE };
    await put('weighIn', record);
    await put('weighIn', { ...record, ...deletion });
    await put('weighIn', record);
    expect(await server.api.records(account, 'weighIn')).toEqual([
      { id: record.id, date: record.date, ...deletion },
    ]);
  });

  test('sizes from two devices both stay', async () => {
    const tea = (id, updatedAt) => ({
      id: 'tea',
      updatedAt,
      sizes: [{ id, updatedAt, label: id, volumeMl: 330 }],
    });
    await put('drinkIcon', tea('pot', LATE));
    const { body } = await put('drinkIcon', tea('mug', EARLY));
    expect(body.record.sizes.map(({ id }) => id)).toEqual(['mug', 'pot']);
  });

  test('a clock that is a year ahead does not freeze a record', async () => {
    const inDays = days => new Date(Date.now() + days * 864e5).toISOString();
    await put('weighIn', weighIn({ updatedAt: inDays(365) }));
    const edit = weighIn({ updatedAt: inDays(1 / 1440), weightKg: 80 });
    expect((await put('weighIn', edit)).body.record.weightKg).toBe(80);
  });

  test('settings show in the user, but not what the server owns', async () => {
    await put('settings', {
      ...DEFAULT_PREFERENCES,
      id: 'me',
      updatedAt: EARLY,
      weightUnit: 'lb',
      isPremium: true,
      email: 'other@example.com',
    });
    expect(await server.api.ok('account', account)).toEqual({
      user: { ...account.user, weightUnit: 'lb' },
    });
  });

  test.each([
    ['weightKg', 'weighIn', weighIn({ weightKg: 401 }), undefined],
    ['date', 'weighIn', weighIn({ date: '2999-01-01' }), undefined],
    ['id', 'weighIn', weighIn(), '2026-03-01'],
    ['type', 'recipe', weighIn(), undefined],
  ])('a bad %s is named, and not stored', async (field, type, record, id) => {
    expect(await put(type, record, id)).toEqual(refusal(400, 'invalid', field));
    expect(await server.api.pull(account)).toEqual([]);
  });

  test('a batch answers each record as its PUT would', async () => {
    const standing = weighIn({ updatedAt: LATE });
    await put('weighIn', standing);
    const [first, last] = [drink(), drink()];
    const { body } = await putAll([
      { type: 'drinkLog', record: first },
      { type: 'drinkLog', record: drink({ volumeMl: 5 }) },
      null,
      { type: 'weighIn', record: weighIn({ updatedAt: EARLY }) },
      { type: 'drinkLog', record: last },
      { type: 'drinkLog', record: last },
    ]);
    expect(body.results).toEqual([
      { status: 200 },
      { status: 400, ...refusal(400, 'invalid', 'volumeMl').body },
      { status: 400, ...refusal(400, 'invalid', 'type').body },
      { status: 200, record: standing },
      { status: 200 },
      { status: 200 },
    ]);
    expect((await server.api.pull(account)).map(e => e.record)).toEqual([
      standing,
      first,
      last,
    ]);
  });

  test('a batch past the limit is refused whole', async () => {
    const envelope = { type: 'weighIn', record: weighIn() };
    expect(
      await putAll(Array(LIMITS.recordsPerBatch + 1).fill(envelope)),
    ).toEqual(refusal(413, 'too_large', 'records'));
    expect(await server.api.pull(account)).toEqual([]);
  });

  test('a long history comes in pages that miss nothing', async () => {
    const records = Array.from({ length: LIMITS.recordsPerPage + 1 }, (_, n) =>
      weighIn({ date: shiftDate('2010-01-01', n) }),
    );
    await server.api.seed(account, 'weighIn', records);
    const first = await sync();
    const second = await sync(first.cursor);
    expect([first.more, second.more]).toEqual([true, false]);
    expect([...first.records, ...second.records].map(e => e.record)).toEqual(
      records,
    );
  });

  const idsIn = ({ records }) => records.map(({ record }) => record.id);

  test('`limit` makes the pages smaller', async () => {
    const records = [drink(), drink(), drink()];
    await server.api.seed(account, 'drinkLog', records);
    const ask = query =>
      server.api.ok('sync', { ...account, query: { limit: '2', ...query } });
    const first = await ask({});
    const second = await ask({ since: first.cursor });
    expect([first.more, second.more]).toEqual([true, false]);
    expect([idsIn(first), idsIn(second)]).toEqual([
      [records[0].id, records[1].id],
      [records[2].id],
    ]);
  });

  test('`from` leaves out earlier days, except the latest weigh-ins', async () => {
    const weighIns = Array.from({ length: LIMITS.latestWeighIns + 2 }, (_, n) =>
      weighIn({
        date: shiftDate('2020-01-01', n),
        note: '"date":"2026-03-02" \u0000',
      }),
    );
    const [recent, gone] = [drink(), drink()];
    const { schedule } = mealRecords('Weekdays', { Lunch: '12:30' });
    await server.api.seed(account, 'weighIn', weighIns);
    await server.api.seed(account, 'schedule', [schedule]);
    await server.api.seed(account, 'drinkLog', [
      recent,
      { id: gone.id, date: gone.date, updatedAt: LATE, deletedAt: LATE },
      drink({ date: '2026-03-01', at: '2026-03-01T07:00:00.000Z' }),
    ]);
    const ask = query =>
      server.api.ok('sync', {
        ...account,
        query: { from: '2026-03-02', limit: '20', ...query },
      });
    const first = await ask({});
    const second = await ask({ since: first.cursor });
    expect([...idsIn(first), ...idsIn(second)]).toEqual(
      [...weighIns.slice(2), schedule, recent, gone].map(({ id }) => id),
    );
    expect([first.more, second.more]).toEqual([true, false]);
    expect(second.cursor).toBe((await sync()).cursor);
  });

  test.each([
    ['limit', '0'],
    ['limit', '1.5'],
    ['limit', 'many'],
    ['limit', `${LIMITS.recordsPerPage + 1}`],
    ['from', 'yesterday'],
  ])('`%s=%s` is refused', async (name, value) => {
    expect(
      await server.api.call('sync', { ...account, query: { [name]: value } }),
    ).toEqual(refusal(400, 'invalid', name));
  });

  test('a bad cursor, a broken body and an unknown path get errors', async () => {
    const answerTo = async (path, init?) => {
      const response = await server.raw(path, {
        headers: {
          authorization: `Bearer ${account.token}`,
          'content-type': 'application/json',
        },
        ...init,
      });
      return { status: response.status, body: await response.json() };
    };
    expect(await answerTo('/sync?since=yesterday')).toEqual(
      refusal(400, 'invalid', 'since'),
    );
    expect(await answerTo('/records', { method: 'POST', body: '{' })).toEqual(
      refusal(400, 'invalid'),
    );
    expect(await answerTo('/recipes')).toEqual(refusal(404, 'not_found'));
  });

  test('feedback sent twice with one id is kept once', async () => {
    const body = { category: 'idea', message: 'Recipes', appVersion: '1.0.0' };
    const send = extra =>
      server.api.call('sendFeedback', {
        ...account,
        body: { ...body, ...extra },
      });
    const created = { status: 201, body: { id: 'first' } };
    expect(await send({ id: 'first' })).toEqual(created);
    expect(await send({ id: 'first' })).toEqual(created);
    expect(await send({ message: ' ' })).toEqual(
      refusal(400, 'invalid', 'message'),
    );
    expect(await server.api.feedback(account)).toEqual([
      { ...body, id: 'first', createdAt: expect.any(String) },
    ]);
    await send({});
    expect(await server.api.feedback(account)).toHaveLength(2);
    expect(await server.api.feedback(await server.api.signUp())).toEqual([]);
  });
});
