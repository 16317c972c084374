import { toStamp } from '../../core/data/sync/stamps';
import { emailSchema } from '../../core/models/account';
import { replyTo } from '../../server/wording';
import { CALLS, type Call, type CallName } from '../../core/models/calls';
import type { AnyRecord, RecordType } from '../../core/models/records';
import { Refusal } from '../../core/models/refusals';
import { parseJson } from '../../server/http/json';
import {
  checkInput,
  deviceSecretIn,
  checkPut,
} from '../../server/routes/checks';
import { handlersFor, storeRecord } from './fakeServerCalls';
import {
  accountWith,
  addAccount,
  endSessions,
  userOf,
  type FakeState,
} from './fakeServerState';

type Options = {
  now?: () => number;
  /** The timer behind `slowMs`. */
  after?: (ms: number, fn: () => void) => unknown;
};

const ROUTES = Object.entries<Call>(CALLS).map(([name, call]) => ({
  name: name as CallName,
  call,
  pattern: new RegExp(`^${call.path.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`),
}));

function jsonResponse(status: number, reply: unknown) {
  return reply === undefined
    ? new Response(null, { status })
    : new Response(JSON.stringify(reply), {
        status,
        headers: { 'content-type': 'application/json' },
      });
}

/** The whole API in memory, behind a `fetch`. Accounts are named by their email. */
export function createFakeServer({
  now = () => Date.now(),
  after = (ms, fn) => setTimeout(fn, ms),
}: Options = {}) {
  let count = 0;
  const state: FakeState = {
    now,
    serial() {
      count += 1;
      return count;
    },
    switches: {
      offline: false,
      slowMs: 0,
      unauthorized: false,
      testPurchases: true,
      mail: true,
      signUps: 'open',
    },
    generation: 'first',
    accounts: new Set(),
    sessions: new Map(),
    endedTokens: new Map(),
  };
  const { switches } = state;
  const handlers = handlersFor(state);
  /** The name of every call that arrived, oldest first. */
  const calls: CallName[] = [];

  function sessionOf(headers: RequestInit['headers']) {
    const bearer = new Headers(headers).get('authorization') ?? '';
    const token = /^Bearer (.+)/.exec(bearer)?.[1];
    const session = state.sessions.get(token);
    const owner = session?.account ?? state.endedTokens.get(token);
    if (!owner || switches.unauthorized) throw new Refusal('unauthorized');
    if (![...state.accounts].some(({ id }) => id === owner.id))
      throw new Refusal('accountDeleted');
    if (!session) throw new Refusal('unauthorized');
    session.lastUsedAt = toStamp(now());
    return session;
  }

  function serve(url: URL, { method = 'GET', headers, body }: RequestInit) {
    const route = ROUTES.find(
      ({ call, pattern }) =>
        call.method === method && pattern.test(url.pathname),
    );
    if (!route) throw new Refusal('notFound');
    const { name, call, pattern } = route;
    calls.push(name);
    const deviceSecret = deviceSecretIn(
      Object.fromEntries(new Headers(headers)),
    );
    const session = call.open ? undefined : sessionOf(headers);
    const params = Object.entries(pattern.exec(url.pathname).groups ?? {});
    const reply = handlers[name]({
      session,
      account: session?.account,
      deviceSecret,
      body: checkInput(
        call.body,
        parseJson(Buffer.from((body ?? '') as string)),
      ),
      query: checkInput(call.query, Object.fromEntries(url.searchParams)),
      params: Object.fromEntries(
        params.map(([key, value]) => [key, decodeURIComponent(value)]),
      ),
    });
    const opened = state.sessions.get(Object(reply).token);
    if (deviceSecret) opened?.account.deviceSecrets.add(deviceSecret);
    return jsonResponse(call.status, reply);
  }

  function answer(url: URL, init: RequestInit) {
    try {
      return serve(url, init);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      const { status, ...body } = replyTo(error);
      return jsonResponse(status, body);
    }
  }

  function accountOf(email: string) {
    const account = accountWith(state, emailSchema.parse(email));
    if (!account) throw new Error(`The fake server has no account ${email}.`);
    return account;
  }

  return {
    switches,
    calls,

    fetch: (url: string | URL, init: RequestInit = {}) =>
      new Promise<Response>((resolve, reject) => {
        const abort = () =>
          reject(Object.assign(new Error('Aborted'), { name: 'AbortError' }));
        if (init.signal?.aborted) abort();
        else if (switches.offline)
          reject(new TypeError('Network request failed'));
        else {
          const response = answer(new URL(url), init);
          init.signal?.addEventListener('abort', abort, { once: true });
          if (switches.slowMs) after(switches.slowMs, () => resolve(response));
          else resolve(response);
        }
      }),

    /** Makes an account that no device is signed in to. */
    addUser: (
      email: string,
      password: string,
      { emailConfirmed = true } = {},
    ) => userOf(state, addAccount(state, { email, password, emailConfirmed })),

    user(email: string) {
      const account = accountWith(state, email);
      return account && userOf(state, account);
    },

    /** What stands of one type, tombstones included, by id. */
    records: <Type extends RecordType>(email: string, type: Type) =>
      [...accountOf(email).records.values()]
        .filter(stored => stored.type === type)
        .map(({ record }) => record as AnyRecord<Type>)
        .sort((a, b) => (a.id < b.id ? -1 : 1)),

    /** Writes a record as another device would. */
    put(email: string, type: RecordType, record) {
      const write = checkPut({ type, id: record.id }, record, now());
      const result = storeRecord(state, accountOf(email), write);
      if (result instanceof Refusal) throw result;
    },

    feedback: (email: string) => [...accountOf(email).feedback.values()],

    /** The code that was last mailed to an account, until it is used. */
    resetCode: (email: string) => accountOf(email).resetCode,

    /** The code that would confirm an account's email. */
    emailCode: (email: string) => accountOf(email).emailCode,

    /** Ends one account's tokens, or everyone's. */
    expireTokens(email?: string) {
      const account = email && accountOf(email);
      endSessions(state, session => !account || session.account === account);
    },

    setPremium(email: string, on = true, expiresAt: string | null = null) {
      accountOf(email).premium = on ? { expiresAt } : null;
    },

    changeGeneration() {
      state.generation = `restored-${state.serial()}`;
    },

    /** Takes a backup. The function that it returns restores it, which ends every token. */
    backup() {
      const copyOf = account => ({
        ...account,
        records: new Map(account.records),
        feedback: new Map(account.feedback),
      });
      const saved = [...state.accounts].map(copyOf);
      return () => {
        const alive = new Set([...state.accounts].map(({ id }) => id));
        endSessions(state, ({ account }) => alive.has(account.id));
        state.endedTokens.forEach(({ id }, token) => {
          if (alive.has(id)) state.endedTokens.delete(token);
        });
        state.accounts = new Set(
          saved.filter(({ id }) => alive.has(id)).map(copyOf),
        );
        state.generation = `restored-${state.serial()}`;
      };
    },
  };
}

export type FakeServer = ReturnType<typeof createFakeServer>;
