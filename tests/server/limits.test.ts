import { shiftDate } from '../../core/data/time/calendar';
import { SERVER_LIMITS } from '../../server/limits';
import { createApiDriver } from '../support/apiDriver';
import { createServerProcess } from '../support/serverProcess';
import { afterTest, dayPlan, drink, times } from './harness';

const list = (count, item) => `[${times(count, () => item)}]`;
const batch = records => `{"records":${records}}`;
const planWith = meals => `{"type":"dayPlan","record":{"meals":${meals}}}`;

test('under a heap of 128 MB, the largest real batch is stored and all past the limits is refused', async () => {
  const server = createServerProcess({
    NODE_OPTIONS: '--max-old-space-size=128',
  });
  afterTest(server.dispose);
  const { url } = await server.start();
  const { token } = await createApiDriver(url).signUp();

  async function post(body, path = '/records') {
    const reply = await fetch(url + path, {
      method: 'POST',
      headers: {
        authorization: `Bearer ${token}`,
        'content-type': 'application/json',
      },
      body,
    });
    const { results, error } = await reply.json();
    return results
      ? [...new Set(results.map(({ status }) => status))].join()
      : `${reply.status} ${error.message}`;
  }

  const fullest = times(1000, day => dayPlan(shiftDate('2020-01-01', day), 12));
  expect(await post(batch(JSON.stringify(fullest)))).toBe('200');
  expect(await post(batch(JSON.stringify(times(1001, () => drink()))))).toMatch(
    /^413 records: /,
  );
  expect(
    await post(`"${'x'.repeat(SERVER_LIMITS.bodyBytes)}"`, '/auth/login'),
  ).toMatch(/^413 body: .* bytes/);
  expect(await post(' '.repeat(3 * SERVER_LIMITS.batchBodyBytes))).toMatch(
    /^413 body: .* bytes/,
  );
  expect(await post('['.repeat(4_000_000))).toMatch(/^400 body: Nest/);
  expect(await post(batch(list(2_000_000, '{}')))).toMatch(
    /^413 body: .* one list/,
  );
  expect(await post(batch(list(1000, list(2000, '{}'))))).toMatch(
    /^413 body: .* objects/,
  );
  expect(await post(batch(list(1000, list(2000, '1'))))).toMatch(
    /^413 body: .* values/,
  );
  // These are within the body's limits, and wrong in as many places as can be.
  expect(await post(batch(list(230, planWith(list(500, '{}')))))).toMatch(
    /^413 records: Too many/,
  );
  expect(
    await post(
      batch(`[${planWith(list(99, `{"reminders":${list(5000, '1')}}`))}]`),
    ),
  ).toBe('400');
  expect((await fetch(`${url}/health`)).status).toBe(200);
}, 120_000);
