import { randomUUID } from 'node:crypto';
import type { User } from '../../core/models/account';
import { CALLS, type Call, type CallName } from '../../core/models/calls';
import LIMITS from '../../core/models/limits';
import type {
  AnyRecord,
  Envelope,
  RecordType,
} from '../../core/models/records';

export const PASSWORD = 'plum-kettle-river';

export type TestAccount = {
  email: string;
  password: string;
  token: string;
  user: User;
};

type Parts = {
  token?: string;
  body?: unknown;
  params?: Record<string, string>;
  query?: Record<string, string>;
};

/** Speaks the HTTP API as an outside client does, to the real server or the fake. */
export function createApiDriver(origin: string, send = fetch) {
  /** Any answer, with its status. One that succeeds must fit the call's schema. */
  async function call(name: CallName, parts: Parts = {}) {
    const { token, body, params, query } = parts;
    const { method, path, status, reply }: Call = CALLS[name];
    const url = new URL(
      path.replace(/:(\w+)/g, (_, key) => encodeURIComponent(params[key])),
      origin,
    );
    url.search = new URLSearchParams(query).toString();
    const response = await send(url.href, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body !== undefined && { 'content-type': 'application/json' }),
      },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    const answer = text ? JSON.parse(text) : undefined;
    if (response.status === status) reply?.parse(answer);
    return { status: response.status, body: answer };
  }

  /** The body of an answer that must succeed. */
  async function ok(name: CallName, parts?: Parts) {
    const { status, body } = await call(name, parts);
    if (status === CALLS[name].status) return body;
    throw new Error(`${name} answered ${status}: ${JSON.stringify(body)}`);
  }

  /** Every record and tombstone of an account, in the order received. */
  async function pull({ token }: { token: string }) {
    let page = await ok('sync', { token });
    let records: Envelope[] = [...page.records];
    while (page.more) {
      page = await ok('sync', { token, query: { since: page.cursor } });
      records = records.concat(page.records);
    }
    return records;
  }

  return {
    call,
    ok,
    pull,

    async signUp(email = `${randomUUID()}@example.com`): Promise<TestAccount> {
      const body = { email, password: PASSWORD };
      return { ...body, ...(await ok('signUp', { body })) };
    },

    /** The same account with a new token, as on another device. */
    async signIn({ email, password }: TestAccount): Promise<TestAccount> {
      const body = { email, password };
      return { ...body, ...(await ok('signIn', { body })) };
    },

    /** Stores any number of records of one type, and throws if one is refused. */
    async seed({ token }: TestAccount, type: RecordType, records: unknown[]) {
      for (let at = 0; at < records.length; at += LIMITS.recordsPerBatch) {
        const batch = records.slice(at, at + LIMITS.recordsPerBatch);
        const { results } = await ok('putRecords', {
          token,
          body: { records: batch.map(record => ({ type, record })) },
        });
        const refused = results.find(({ error }) => error);
        if (refused) throw new Error(`${type}: ${refused.error.message}`);
      }
    },

    /** What stands of one type, tombstones included, by id. */
    records: async <Type extends RecordType>(
      account: TestAccount,
      type: Type,
    ) =>
      (await pull(account))
        .filter(envelope => envelope.type === type)
        .map(({ record }) => record as AnyRecord<Type>)
        .sort((a, b) => (a.id < b.id ? -1 : 1)),

    feedback: async ({ token }: TestAccount) =>
      (await ok('listFeedback', { token })).feedback,
  };
}

export type ApiDriver = ReturnType<typeof createApiDriver>;
