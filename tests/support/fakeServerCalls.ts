import signUpSettings from '../../core/data/signUpSettings';
import { sameContent } from '../../core/data/sync/stampedItem';
import { NEVER, nextStamp, toStamp } from '../../core/data/sync/stamps';
import { settleWrite } from '../../core/data/sync/writes';
import { RESET_CODE_DIGITS, standingSchema } from '../../core/models/account';
import { replyTo } from '../../server/wording';
import type {
  CallBody,
  CallName,
  CallReply,
  SyncQuery,
} from '../../core/models/calls';
import LIMITS from '../../core/models/limits';
import {
  rulesOf,
  type Envelope,
  type Version,
} from '../../core/models/records';
import { Refusal } from '../../core/models/refusals';
import { refuseCommonPassword } from '../../server/accounts/commonPasswords';
import {
  checkEmailChange,
  checkSignUp,
  ruleOf,
} from '../../server/accounts/signUps';
import { SERVER_LIMITS } from '../../server/limits';
import { checkBatch, checkPut } from '../../server/routes/checks';
import {
  accountWith,
  addAccount,
  endSessions,
  userOf,
  type Account,
  type FakeState,
  type Session,
} from './fakeServerState';

type Handlers = {
  [Name in CallName]: (request: {
    body: CallBody<Name>;
    query: SyncQuery;
    params: Record<string, string>;
    session: Session;
    account: Account;
    deviceSecret?: string;
  }) => CallReply<Name>;
};

/** Merges and stores one checked record. */
export function storeRecord(
  state: FakeState,
  owner: Account,
  checked: Envelope,
) {
  const account = owner;
  const key = `${checked.type}/${checked.record.id}`;
  const stored = account.records.get(key)?.record;
  const settled = settleWrite(stored, checked, state.now());
  if ('fault' in settled) return new Refusal(settled.fault);
  if (settled.record !== stored) {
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

function recentOnly(account: Account, from: string) {
  const latestWeighIns = [...account.records.values()]
    .filter(({ type }) => type === 'weighIn')
    .sort((a, b) => (a.record.id < b.record.id ? 1 : -1))
    .slice(0, LIMITS.latestWeighIns);
  return stored =>
    'name' in rulesOf(stored.type).shard ||
    (stored.record as Version).date >= from ||
    latestWeighIns.includes(stored);
}

function requirePassword(account: Account, password: string) {
  if (account.password !== password) throw new Refusal('wrongPassword');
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
      throw new Refusal('emailInUse');
  }

  function newAccount(body) {
    const account = addAccount(state, body);
    const settings = signUpSettings(body, userOf(state, account));
    if (settings)
      storeRecord(
        state,
        account,
        checkPut({ type: 'settings', id: settings.id }, settings, state.now()),
      );
    return account;
  }

  const newCode = () => `${state.serial()}`.padStart(RESET_CODE_DIGITS, '7');

  function mailEmailCode(account: Account) {
    const mail = switches.mail && !account.emailConfirmed;
    if (mail) Object.assign(account, { emailCode: newCode() });
    return { mail };
  }

  return {
    health: () => ({
      ok: true,
      writable: true,
      mail: switches.mail,
      testPurchases: switches.testPurchases,
      signUps: ruleOf(switches.signUps),
    }),
    signUp({ body }) {
      refuseCommonPassword('password', body.password);
      checkSignUp(switches.signUps, body.email);
      requireFreeEmail(body.email);
      const account = newAccount(body);
      mailEmailCode(account);
      return openSession(account, body.deviceName);
    },
    signIn({ body }) {
      const account = accountWith(state, body.email);
      if (account?.password !== body.password)
        throw new Refusal('wrongCredentials');
      return openSession(account, body.deviceName);
    },
    requestReset({ body }) {
      const account = accountWith(state, body.email);
      if (account && switches.mail) account.resetCode = newCode();
      return { mail: switches.mail };
    },
    confirmReset({ body, deviceSecret }) {
      refuseCommonPassword('password', body.password);
      const account = accountWith(state, body.email);
      if (account?.resetCode !== body.code) throw new Refusal('wrongCode');
      const unconfirmed = switches.mail && !account.emailConfirmed;
      if (
        unconfirmed &&
        body.ifUnconfirmed === 'ask' &&
        !account.deviceSecrets.has(deviceSecret)
      )
        throw new Refusal('emailUnconfirmed');
      if (body.password === account.password) throw new Refusal('samePassword');
      if (unconfirmed && body.ifUnconfirmed === 'startEmpty') {
        state.accounts.delete(account);
        const empty = newAccount({ ...body, emailConfirmed: true });
        return openSession(empty, body.deviceName);
      }
      if (unconfirmed) account.emailConfirmed = true;
      Object.assign(account, { password: body.password, resetCode: undefined });
      endSessions(state, other => other.account === account);
      return openSession(account, body.deviceName);
    },
    signOut({ session }) {
      endSessions(state, other => other === session);
    },
    account: ({ account }) => ({ user: userOf(state, account) }),
    testPurchase({ account }) {
      if (!switches.testPurchases) throw new Refusal('purchasesOff');
      const expiresAt = toStamp(state.now() + SERVER_LIMITS.testPremiumMs);
      Object.assign(account, { premium: { expiresAt } });
      return { user: userOf(state, account) };
    },
    changePassword({ body, account, session }) {
      refuseCommonPassword('newPassword', body.newPassword);
      requirePassword(account, body.password);
      Object.assign(account, { password: body.newPassword });
      endSessions(
        state,
        other => other.account === account && other !== session,
      );
    },
    changeEmail({ body, account }) {
      requirePassword(account, body.password);
      requireFreeEmail(body.email, account);
      if (body.email !== account.email) {
        checkEmailChange(switches.signUps, account.email, body.email);
        Object.assign(account, {
          email: body.email,
          emailConfirmed: false,
          resetCode: undefined,
        });
        mailEmailCode(account);
      }
      return { user: userOf(state, account) };
    },
    requestEmailCode: ({ account }) => mailEmailCode(account),
    confirmEmail({ body, account }) {
      if (!account.emailConfirmed && account.emailCode !== body.code)
        throw new Refusal('wrongCode');
      Object.assign(account, { emailConfirmed: true, emailCode: undefined });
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
      const write = checkPut(params, body, state.now());
      const result = storeRecord(state, account, write);
      if (result instanceof Refusal) throw result;
      return result;
    },
    putRecords({ body, account }) {
      const items = body.records.map(Object);
      const results = checkBatch(items, state.now()).map((checked, index) => {
        const result =
          checked instanceof Refusal
            ? checked
            : storeRecord(state, account, checked);
        if (result instanceof Refusal) return replyTo(result);
        return sameContent(result.record, items[index].record)
          ? { status: 200 }
          : { status: 200, record: result.record };
      });
      return { results };
    },
    sync({
      query: { since = NEVER, limit = LIMITS.recordsPerPage, from },
      account,
    }) {
      const newer = [...account.records.values()].filter(
        ({ receivedAt }) => receivedAt > since,
      );
      const wanted = from ? newer.filter(recentOnly(account, from)) : newer;
      const page = wanted.slice(0, limit);
      const last = (page.length < limit ? newer : page).at(-1);
      return {
        records: page.map(({ type, record }) => ({ type, record })),
        cursor: last?.receivedAt ?? since,
        more: last !== newer.at(-1),
        now: stamp(),
        generation: state.generation,
        account: standingSchema.parse(userOf(state, account)),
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
