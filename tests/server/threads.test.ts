import { readdirSync } from 'node:fs';
import { Worker } from 'node:worker_threads';
import { sql } from 'kysely';
import { SQLITE_FILE } from '../../server/db/sqlite';
import { afterTest, drink, serve, times } from './harness';

/** A server on SQLite, with every thread that it has sent a query to. */
async function serveWithThreads() {
  const { postMessage } = Worker.prototype;
  const sent = jest.spyOn(Worker.prototype, 'postMessage');
  afterTest(() => sent.mockRestore());
  const server = await serve({}, { kind: 'sqlite' });
  await server.upkeep();
  const threads = () => [...new Set<Worker>(sent.mock.contexts)];
  return {
    server,
    threads,
    endThreads: () => Promise.all(threads().map(thread => thread.terminate())),
    /** The thread that is next sent this text ends without answering. */
    dieAt(text) {
      sent.mockImplementation(function send(this: Worker, message) {
        if (JSON.stringify(message).includes(text)) {
          sent.mockImplementation(postMessage);
          this.terminate().catch(() => undefined);
        } else postMessage.call(this, message);
      });
    },
  };
}

test.each([
  ['writer', 'insert into records'],
  ['reader', 'join tokens'],
])(
  'a request whose %s dies gets 503, and the next one is served',
  async (_, text) => {
    const { server, dieAt } = await serveWithThreads();
    const { token } = await server.addAccount();
    dieAt(text);
    expect(await server.put(token, drink())).toMatchObject({
      status: 503,
      body: { error: { code: 'unavailable' } },
    });
    const stored = drink();
    expect((await server.put(token, stored)).status).toBe(200);
    expect((await server.call('GET', '/sync', { token })).body.records).toEqual(
      [stored],
    );
  },
);

test('a new thread syncs its commits and overwrites what it deletes, as the first did', async () => {
  const { server, endThreads } = await serveWithThreads();
  await endThreads();
  expect([
    ...(await sql`pragma synchronous`.execute(server.db)).rows,
    ...(await sql`pragma secure_delete`.execute(server.db)).rows,
  ]).toEqual([{ synchronous: 2 }, { secure_delete: 1 }]);
});

test('no part of a transaction is stored when its thread dies between two statements', async () => {
  const { server, endThreads } = await serveWithThreads();
  const work = server.db.transaction().execute(async trx => {
    await trx.insertInto('deletedAccounts').values({ id: 'first' }).execute();
    await endThreads();
    await trx.insertInto('deletedAccounts').values({ id: 'second' }).execute();
  });
  await expect(work).rejects.toMatchObject({ code: 'unavailable' });
  expect((await server.dump()).deletedAccounts).toEqual([]);
});

test('/health and polls are answered while the writer is taken, and show nothing uncommitted', async () => {
  const { server } = await serveWithThreads();
  const { token } = await server.addAccount();
  const stored = drink();
  await server.put(token, stored);
  await server.db.transaction().execute(async trx => {
    await trx.deleteFrom('records').execute();
    expect((await server.call('GET', '/health')).status).toBe(200);
    expect((await server.call('GET', '/sync', { token })).body.records).toEqual(
      [stored],
    );
  });
});

test('closing ends both threads, and leaves everything in the one file', async () => {
  const { server, threads } = await serveWithThreads();
  const { token } = await server.addAccount();
  await Promise.all(times(40, () => server.put(token, drink())));
  await server.app.close();
  expect(threads().map(({ threadId }) => threadId)).toEqual([-1, -1]);
  expect(readdirSync(server.env.DATA_DIR)).toEqual([SQLITE_FILE]);
  expect((await (await serve(server.env)).dump()).records).toHaveLength(40);
});
