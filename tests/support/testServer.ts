import { randomUUID } from 'node:crypto';
import { hashPassword } from '../../server/accounts/hashing';
import { issueToken } from '../../server/accounts/tokens';
import { addUser } from '../../server/accounts/users';
import { buildServer } from '../../server/app';
import { readSettings } from '../../server/settings';
import { makeTestDatabase } from './testDatabase';

/** The password of every account that `addAccount` makes. */
export const PASSWORD = 'pear and walnut salad';

let passwordHash: Promise<string>;

type Options = {
  /** Settings by their environment names. With DATA_DIR, the caller owns the database. */
  env?: Record<string, string>;
  now?: () => number;
  kind?: 'sqlite' | 'postgres';
};

type Request = {
  token?: string;
  body?: unknown;
  from?: string;
  headers?: Record<string, string>;
};

/** The real server on a database of its own, with rate limits off unless `env` says otherwise. */
export async function startTestServer({
  env = {},
  now = Date.now,
  kind,
}: Options = {}) {
  const database = env.DATA_DIR ? undefined : await makeTestDatabase(kind);
  const fullEnv = { RATE_LIMITS: 'off', ...database?.env, ...env };
  const logs: string[] = [];
  const server = await buildServer(readSettings(fullEnv), {
    now,
    logTo: { write: line => logs.push(line) },
  });
  const { app, db } = server;

  async function call(
    method,
    url: string,
    { token, body, from, headers }: Request = {},
  ) {
    const raw = body === undefined || Buffer.isBuffer(body);
    const reply = await app.inject({
      method,
      url,
      remoteAddress: from,
      payload: raw ? (body as Buffer) : JSON.stringify(body),
      headers: {
        ...(body !== undefined && { 'content-type': 'application/json' }),
        ...(token && { authorization: `Bearer ${token}` }),
        ...headers,
      },
    });
    return {
      status: reply.statusCode,
      headers: reply.headers,
      body: reply.body ? reply.json() : undefined,
    };
  }

  return {
    ...server,
    env: fullEnv,
    databaseName: database?.name,
    logs,
    call,

    /** A `fetch` that reaches the server without a socket. */
    async fetch(
      url: string | URL,
      { method = 'GET', headers, body }: RequestInit = {},
    ) {
      const { pathname, search } = new URL(url);
      const reply = await app.inject({
        method: method as 'GET',
        url: pathname + search,
        headers: Object.fromEntries(new Headers(headers)),
        payload: body as string,
      });
      return new Response(reply.body || null, {
        status: reply.statusCode,
        headers: reply.headers as Record<string, string>,
      });
    },

    /** A signed-in account, made without hashing a password each time. */
    async addAccount(email = `${randomUUID()}@example.com`) {
      passwordHash ??= hashPassword(PASSWORD);
      const fields = { email, passwordHash: await passwordHash };
      return db.transaction().execute(async trx => {
        const { id } = await addUser(trx, fields, now());
        return { id, email, token: await issueToken(trx, id, now()) };
      });
    },

    /** Another device's token. */
    addToken: (userId: string) => issueToken(db, userId, now()),

    async close() {
      await app.close();
      await database?.remove();
    },
  };
}
