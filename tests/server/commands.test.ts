import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { version } from '../../package.json';
import { toStamp } from '../../core/data/sync/stamps';
import { DAY_MS } from '../../core/data/time/calendar';
import { createServerProcess } from '../support/serverProcess';
import { hangUp, head, openCall, withStatus } from './floods';
import {
  NEW_PASSWORD,
  START,
  afterTest,
  serve,
  times,
  until,
  weighIn,
} from './harness';

jest.setTimeout(120_000);

function program(env = {}) {
  const { command, dispose } = createServerProcess(env);
  afterTest(dispose);
  return command;
}

async function running() {
  const server = await serve({}, { now: Date.now });
  return {
    server,
    run: program(server.env),
    ...(await server.addAccount('sam@example.com')),
  };
}

test('--version and --help', async () => {
  const run = program();
  expect((await run('--version')).stdout).toBe(`${version}\n`);
  expect((await run('--help')).stdout).toMatch(
    /serve[^]*reset-code[^]*DATABASE_URL/,
  );
});

test('a setting that cannot work stops the server, by name', async () => {
  const taken = createServer(socket => socket.destroy()).listen(0, '127.0.0.1');
  await once(taken, 'listening');
  afterTest(() => taken.close());
  const { port } = taken.address() as AddressInfo;
  const wrong = {
    RATE_LIMITS: 'maybe',
    PORT: `${port}`,
    DATA_DIR: __filename,
    WEB_DIR: __dirname,
    DATABASE_URL: `postgres://sam:hunter2@127.0.0.1:${port}/meals`,
  };
  for (const [name, value] of Object.entries(wrong)) {
    const { code, stderr } = await program({ [name]: value })('serve');
    expect([code, stderr]).toEqual([
      1,
      expect.stringMatching(new RegExp(`^${name}: .+\n$`)),
    ]);
    expect(stderr).not.toContain('hunter2');
  }
});

test('premium is granted for good or for days, and ended', async () => {
  const { server, run, token } = await running();
  const after = async (...flags) => {
    await run('premium', 'Sam@example.com', ...flags);
    return (await server.call('GET', '/account', { token })).body.user;
  };
  expect(await after()).toMatchObject({
    isPremium: true,
    premiumExpiresAt: null,
  });
  expect(
    (Date.parse((await after('--days', '7')).premiumExpiresAt) - Date.now()) /
      86_400_000,
  ).toBeCloseTo(7, 1);
  expect(await after('--end')).toMatchObject({
    isPremium: false,
    premiumExpiresAt: null,
  });
  expect(await run('premium', 'nobody@example.com')).toMatchObject({
    code: 1,
    stderr: expect.stringContaining('No account'),
  });
});

test('reset-code prints a code that sets a password', async () => {
  const { server, run, email } = await running();
  const { stdout } = await run('reset-code', email);
  expect(stdout).toMatch(/^\d{8}\n$/);
  const reply = await server.call('POST', '/auth/reset/confirm', {
    body: { email, code: stdout, password: NEW_PASSWORD },
  });
  expect(reply.status).toBe(200);
});

test('feedback is listed as text that a terminal does not obey', async () => {
  const { server, run, token, email } = await running();
  const message = 'Two\nlines \u001b[2J \u009b2J \u202e!';
  await server.call('POST', '/feedback', {
    token,
    body: { category: 'idea', message, appVersion: '1.0' },
  });
  const { stdout } = await run('feedback');
  expect(stdout).toMatch(/^[ -~]+\n$/);
  expect(JSON.parse(stdout)).toMatchObject({
    email,
    category: 'idea',
    message,
  });
});

test('users lists each account, with a last use that outlasts a sign-out', async () => {
  const server = await serve();
  const { token, email } = await server.addAccount();
  server.clock.ms += DAY_MS;
  const later = await server.addAccount();
  const { body } = await server.put(token, weighIn());
  await server.call('POST', '/auth/logout', { token });
  const run = program(server.env);
  await run('premium', email);
  const lines = (await run('users')).stdout.trim().split('\n');
  const lastUsedAt = toStamp(START + DAY_MS);
  expect(lines.map(line => JSON.parse(line))).toEqual([
    {
      email,
      emailConfirmed: false,
      createdAt: toStamp(START),
      lastUsedAt,
      records: 1,
      bytes: JSON.stringify(body.record).length,
      isPremium: true,
      premiumExpiresAt: null,
    },
    expect.objectContaining({
      email: later.email,
      lastUsedAt,
      bytes: 0,
      isPremium: false,
    }),
  ]);
});

test('delete-user asks, and deletes only on a yes', async () => {
  const { server, run, token, email } = await running();
  await server.put(token, weighIn());
  const { commandWithInput, dispose } = createServerProcess(server.env);
  afterTest(dispose);
  const account = () => server.call('GET', '/account', { token });
  const declined = {
    code: 1,
    stderr: expect.stringMatching(/its 1 record [^]*Nothing was deleted/),
  };
  expect(await run('delete-user', email)).toMatchObject(declined);
  expect(await commandWithInput('no\n', 'delete-user', email)).toMatchObject(
    declined,
  );
  expect((await account()).status).toBe(200);
  expect(await commandWithInput('yes\n', 'delete-user', email)).toMatchObject({
    code: 0,
    stdout: `Deleted ${email}.\n`,
  });
  expect((await account()).body.error.code).toBe('account_deleted');
  expect((await server.dump()).records).toEqual([]);
});

// Other systems hold fewer waiting connections, whatever a program asks for.
(process.platform === 'linux' ? test : test.skip)(
  'a burst of connections waits for a busy server, and none is dropped',
  async () => {
    const server = createServerProcess();
    afterTest(server.dispose);
    await server.start();
    process.kill(server.pid(), 'SIGSTOP');
    const calls = times(600, () => openCall(server.url, head('GET /health')));
    afterTest(() => hangUp(calls));
    await Promise.all(calls.map(({ socket }) => once(socket, 'connect')));
    process.kill(server.pid(), 'SIGCONT');
    await until(() => calls.every(({ status }) => status));
    expect(withStatus(calls, 200)).toBe(600);
  },
);
