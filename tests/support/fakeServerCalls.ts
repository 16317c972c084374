import { DAY_MS } from '../../core/data/time/calendar';
import { sameContent } from '../../core/data/sync/merge';
import { NEVER, nextStamp, toStamp } from '../../core/data/sync/stamps';
import { checkWrite, settleWrite } from '../../core/data/sync/writes';
import { RESET_CODE_DIGITS } from '../../core/models/account';
import type { CallBody, CallName, CallReply } from '../../core/models/calls';
import LIMITS from '../../core/models/limits';
import type { Checked } from '../../core/models/records';
import {
  accountWith,
  addAccount,
  endSessions,
  Refusal,
  userOf,
  type Account,
  type FakeState,
  type Session,
} from './fakeServerState';

const TEST_PREMIUM_MS = 30 * DAY_MS;

type Handlers = {
  [Name in CallName]: (request: {
    body: CallBody<Name>;
    query: { since?: string };
    params: Record<string, string>;
    session: Session;
    account: Account;
  }) => CallReply<Name>;
};

/** Checks, merges and stores one record as a write from a device. */
export function storeRecord(
  state: FakeState,
  owner: Account,
  type: unknown,
  input: unknown,
): Checked {
  const account = owner;
  const checked = checkWrite(type, input, state.now());
  if ('fault' in checked) return checked;
  const key = `${checked.type}/${checked.record.id}`;
  const stored = account.records.get(key)?.record;
  const settled = settleWrite(stored, checked, state.now());
  if ('record' in settled && settled.record !== stored) {
    account.lastReceivedAt = nextStamp(state.now(), account.lastReceivedAt);
    account.records.delete(key);
    account.records.set(key, {
      type: checked.type,
      record: settled.record,
      receivedAt: account.lastReceivedAt,
    });
  }
  return settled;
}

function requirePassword(account: Account, password: string) {
  if (account.password !== password)
    throw new Refusal(403, 'wrong_password', 'password: That is not right.');
}

export function handlersFor(state: FakeState): Handlers {
  const { switches } = state;
  const stamp = () => toStamp(state.now());

  function openSession(account: Account, name = '') {
    const serial = state.serial();
    const token = `token-${serial}`;
    state.sessions.set(token, {
      id: `device-${serial}`,
      name,
      createdAt: stamp(),
      lastUsedAt: stamp(),
      account,
    });
    return { token, user: userOf(state, account) };
  }

  function requireFreeEmail(email: string, holder?: Account) {
    if ((accountWith(state, email) ?? holder) !== holder)
      throw new Refusal(409, 'email_in_use', 'email: It has an account.');
  }

  return {
    health: () => ({
      ok: true,
      mail: switches.mail,
      testPurchases: switches.testPurchases,
    }),
    signUp({ body }) {
      requireFreeEmail(body.email);
      return openSession(addAccount(state, body), body.deviceName);
    },
    signIn({ body }) {
      const account = accountWith(state, body.email);
      if (account?.password !== body.password)
        throw new Refusal(401, 'wrong_credentials', 'Wrong email or password.');
      return openSession(account, body.deviceName);
    },
    requestReset({ body }) {
      const account = accountWith(state, body.email);
      if (account && switches.mail)
        account.resetCode = `${state.serial()}`.padStart(
          RESET_CODE_DIGITS,
          '7',
        );
      return { mail: switches.mail };
    },
    confirmReset({ body }) {
      const account = accountWith(state, body.email);
      if (account?.resetCode !== body.code)
        throw new Refusal(400, 'wrong_code', 'code: It is wrong or too old.');
      Object.assign(account, { password: body.password, resetCode: undefined });
      endSessions(state, other => other.account === account);
      return openSession(account, body.deviceName);
    },
    signOut({ session }) {
      endSessions(state, other => other === session);
    },
    account: ({ account }) => ({ user: userOf(state, account) }),
    testPurchase({ account }) {
      if (!switches.testPurchases)
        throw new Refusal(403, 'purchases_off', 'This server sells nothing.');
      const expiresAt = toStamp(state.now() + TEST_PREMIUM_MS);
      Object.assign(account, { premium: { expiresAt } });
      return { user: userOf(state, account) };
    },
    changePassword({ body, account, session }) {
      requirePassword(account, body.password);
      Object.assign(account, {
        password: body.newPassword,
        resetCode: undefined,
      });
      endSessions(
        state,
        other => other.account === account && other !== session,
      );
    },
    changeEmail({ body, account }) {
      requirePassword(account, body.password);
      requireFreeEmail(body.email, account);
      Object.assign(account, { email: body.email, resetCode: undefined });
      return { user: userOf(state, account) };
    },
    devices: ({ session }) => ({
      devices: [...state.sessions.values()]
        .filter(other => other.account === session.account)
        .map(({ id, name, createdAt, lastUsedAt }) => ({
          id,
          name,
          createdAt,
          lastUsedAt,
          current: id === session.id,
        })),
    }),
    signOutDevice({ params, account }) {
      endSessions(
        state,
        other => other.account === account && other.id === params.id,
      );
    },
    deleteAccount({ body, account }) {
      requirePassword(account, body.password);
      // Its sessions stay, so that each device hears of the deletion.
      state.accounts.delete(account);
    },
    putRecord({ body, params, account }) {
      const result =
        (body as { id?: string } | null)?.id === params.id
          ? storeRecord(state, account, params.type, body)
          : { fault: 'id: It must be the id in the path.' };
      if ('fault' in result) throw new Refusal(400, 'invalid', result.fault);
      return result;
    },
    putRecords: ({ body, account }) => ({
      results: body.records.map(item => {
        const { type, record } = Object(item);
        const result = storeRecord(state, account, type, record);
        if ('fault' in result)
          return {
            status: 400,
            error: { code: 'invalid', message: result.fault },
          };
        return sameContent(result.record, record)
          ? { status: 200 }
          : { status: 200, record: result.record };
      }),
    }),
    sync({ query: { since = NEVER }, account }) {
      const newer = [...account.records.values()].filter(
        ({ receivedAt }) => receivedAt > since,
      );
      const page = newer.slice(0, LIMITS.recordsPerPage);
      return {
        records: page.map(({ type, record }) => ({ type, record })),
        cursor: page.at(-1)?.receivedAt ?? since,
        more: newer.length > page.length,
        now: stamp(),
        generation: state.generation,
      };
    },
    sendFeedback({ body, account }) {
      const id = body.id ?? `feedback-${state.serial()}`;
      if (!account.feedback.has(id))
        account.feedback.set(id, { ...body, id, createdAt: stamp() });
      return { id };
    },
    listFeedback: ({ account }) => ({
      feedback: [...account.feedback.values()],
    }),
  };
}
