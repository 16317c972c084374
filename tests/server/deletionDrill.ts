// Another user's slowest calls during a sign-up, deletions, a compaction and a restore, on a large SQLite file.
import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';
import Sqlite from 'better-sqlite3';
import { SQLITE_FILE } from '../../server/db/sqlite';
import { drink } from '../contract/samples';
import { createServerProcess } from '../support/serverProcess';

const FILE_BYTES = 500_000_000;
const TEN_YEARS = 36_500;
const ROUNDS = 5;
const password = 'pear and walnut salad';

type Account = { token: string; user: { id: string } };

/** Gives each account ten years of drinks, and then adds others' until the file is large. */
function fill(filePath: string, userIds: string[]): void {
  const file = new Sqlite(filePath);
  const insert = file.prepare(`
    with recursive serial(stamp) as (select 1 union all select stamp + 1 from serial where stamp < ${TEN_YEARS})
    insert into records select ?, 'drinkLog', hex(randomblob(18)), stamp, ? from serial`);
  const body = JSON.stringify(drink());
  while (statSync(filePath).size < FILE_BYTES)
    insert.run(userIds.pop() ?? randomUUID().slice(0, 16), body);
  file.close();
}

async function measure(dataDir: string) {
  const server = createServerProcess({ DATA_DIR: dataDir, RATE_LIMITS: 'off' });
  const filePath = path.join(dataDir, SQLITE_FILE);

  async function call(method: string, url: string, body?: object, token = '') {
    const reply = await fetch(server.url + url, {
      method,
      body: JSON.stringify(body),
      headers: {
        authorization: `Bearer ${token}`,
        'content-type': 'application/json',
      },
    });
    if (!reply.ok) throw new Error(`${method} ${url}: ${reply.status}`);
    return reply.text();
  }
  async function signUp() {
    const body = { email: `${randomUUID()}@example.com`, password };
    return JSON.parse(await call('POST', '/auth/signup', body)) as Account;
  }
  const leave = (account?: Account) =>
    call('DELETE', '/account', { password }, account?.token);

  try {
    await server.start();
    const { token } = await signUp();
    const large = await Promise.all(Array.from({ length: ROUNDS }, signUp));
    const empty: Account[] = [];
    await server.stop();
    fill(
      filePath,
      large.map(({ user }) => user.id),
    );
    await server.start();

    const write = () => {
      const record = drink();
      return call('PUT', `/records/drinkLog/${record.id}`, record, token);
    };
    // Before a restore's commit it gets 200, and after it 401.
    const poll = () =>
      fetch(`${server.url}/sync?since=2100-01-01T00:00:00.000Z`, {
        headers: { authorization: `Bearer ${token}` },
      }).then(reply => {
        if (![200, 401].includes(reply.status))
          throw new Error(`GET /sync: ${reply.status}`);
        return reply.text();
      });
    const during = async (event: () => Promise<unknown>, writes = true) => {
      const start = performance.now();
      let end = 0;
      async function slowest(request: () => Promise<unknown>) {
        let most = 0;
        while (!end) {
          const sent = performance.now();
          await request();
          most = Math.max(most, performance.now() - sent);
          await pause(5);
        }
        return Math.round(most);
      }
      const [writeMs, pollMs, healthMs] = await Promise.all([
        writes ? slowest(write) : undefined,
        slowest(poll),
        slowest(() => call('GET', '/health')),
        event().finally(() => {
          end = performance.now();
        }),
      ]);
      return { writeMs, pollMs, healthMs, tookMs: Math.round(end - start) };
    };

    await during(() => pause(1000));
    const events = {
      'Sign-up': async () => empty.push(await signUp()),
      'Deleting an empty account': () => leave(empty.pop()),
      'Deleting ten years': () => leave(large.pop()),
    };
    const rows = [];
    for (const [event, run] of Object.entries(events)) {
      for (let round = 0; round < ROUNDS; round += 1)
        rows.push({ event, ...(await during(run)) });
    }

    await server.stop();
    const { size } = statSync(filePath);
    await server.start();
    const compaction = await during(async () => {
      while (statSync(filePath).size >= size) await pause(100);
    });

    async function operate(...args: string[]) {
      const { code, stderr } = await server.command(...args);
      if (code !== 0) throw new Error(stderr);
    }
    const backup = path.join(dataDir, 'backup.gz');
    await operate('backup', backup);
    const restore = await during(
      () => operate('restore', backup, '--replace'),
      false,
    );
    return [
      ...rows,
      { event: 'Compaction', ...compaction },
      { event: 'Restore', ...restore },
    ];
  } finally {
    await server.dispose();
  }
}

export function deletionDrill() {
  const dataDir = mkdtempSync(path.join(tmpdir(), 'meal-reminder-'));
  return measure(dataDir).finally(() => rmSync(dataDir, { recursive: true }));
}
