import { createApiDriver } from '../support/apiDriver';
import { createServerProcess } from '../support/serverProcess';
import { makeTestDatabase } from '../support/testDatabase';
import { afterTest, drink, times } from './harness';

const WRITERS = 12;
const WRITES_EACH = 40;

test('two processes start on one empty database, and pollers on both miss no record', async () => {
  const database = await makeTestDatabase();
  afterTest(database.remove);
  const apis = await Promise.all(
    times(2, async () => {
      const server = createServerProcess({
        ...database.env,
        RATE_LIMITS: 'off',
      });
      afterTest(server.dispose);
      return createApiDriver((await server.start()).url);
    }),
  );
  const accounts = await Promise.all(apis.map(api => api.signUp()));
  const written = accounts.map(() => []);
  let writing = true;

  async function write(writer) {
    for (let count = 0; count < WRITES_EACH; count += 1) {
      const owner = (writer + count) % 2;
      const records = times(1 + (count % 3), () => drink());
      await apis[writer % 2].ok('putRecords', {
        token: accounts[owner].token,
        body: { records },
      });
      written[owner].push(...records.map(({ record }) => record.id));
    }
  }

  async function poll({ token }, since = '1970-01-01T00:00:00.000Z', turn = 0) {
    const last = !writing;
    const page = await apis[turn % 2].ok('sync', { token, query: { since } });
    const ids = page.records.map(({ record }) => record.id);
    return last
      ? ids
      : [...ids, ...(await poll({ token }, page.cursor, turn + 1))];
  }

  const polls = Promise.all(times(4, index => poll(accounts[index % 2])));
  await Promise.all(times(WRITERS, write));
  writing = false;
  (await polls).forEach((ids, index) =>
    expect(ids.sort()).toEqual(written[index % 2].sort()),
  );
}, 120_000);
