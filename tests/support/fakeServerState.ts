import { NEVER, toStamp } from '../../core/data/sync/stamps';
import type { SignedInDevice, User } from '../../core/models/account';
import type { Feedback } from '../../core/models/feedback';
import { isLive } from '../../core/models/fields';
import type { Envelope } from '../../core/models/records';
import {
  DEFAULT_PREFERENCES,
  preferencesSchema,
  SETTINGS_ID,
} from '../../core/models/settings';
import type { SignUps } from '../../server/accounts/signUps';

export type Switches = {
  /** Every request fails as `fetch` does without a network. */
  offline: boolean;
  /** A request is served at once, and its reply takes this long. */
  slowMs: number;
  /** Every call that needs a token answers 401. */
  unauthorized: boolean;
  testPurchases: boolean;
  mail: boolean;
  signUps: SignUps;
};

export type Account = {
  id: string;
  email: string;
  password: string;
  createdAt: string;
  timezone: string;
  premium: { expiresAt: string | null } | null;
  resetCode?: string;
  emailConfirmed: boolean;
  emailCode?: string;
  /** Of the devices that have been signed in. */
  deviceSecrets: Set<string>;
  lastReceivedAt: string;
  /** By "type/id", in the order received. */
  records: Map<string, Envelope & { receivedAt: string }>;
  feedback: Map<string, Feedback & { createdAt: string }>;
};

export type Session = Omit<SignedInDevice, 'current'> & { account: Account };

export type FakeState = {
  now: () => number;
  /** Counts up, so that ids and codes are the same in every run. */
  serial: () => number;
  switches: Switches;
  generation: string;
  accounts: Set<Account>;
  /** By token. */
  sessions: Map<string, Session>;
  /** Whose each ended token was, so that its device hears of a deletion. */
  endedTokens: Map<string, Account>;
};

export function accountWith(state: FakeState, email: string) {
  return [...state.accounts].find(account => account.email === email);
}

export function addAccount(
  state: FakeState,
  {
    email,
    password,
    emailConfirmed = false,
    timezone = DEFAULT_PREFERENCES.timezone,
  },
) {
  const account: Account = {
    id: `user-${state.serial()}`,
    email,
    emailConfirmed,
    password,
    timezone,
    createdAt: toStamp(state.now()),
    premium: null,
    deviceSecrets: new Set(),
    lastReceivedAt: NEVER,
    records: new Map(),
    feedback: new Map(),
  };
  state.accounts.add(account);
  return account;
}

export function endSessions(
  state: FakeState,
  ends: (session: Session) => boolean,
) {
  state.sessions.forEach((session, token) => {
    if (!ends(session)) return;
    state.sessions.delete(token);
    state.endedTokens.set(token, session.account);
  });
}

export function userOf(state: FakeState, account: Account): User {
  const { id, email, createdAt, timezone, premium } = account;
  const settings = account.records.get(`settings/${SETTINGS_ID}`)?.record;
  const expiresAt = premium?.expiresAt ?? null;
  const isPremium =
    premium !== null && (!expiresAt || expiresAt > toStamp(state.now()));
  return {
    id,
    email,
    emailConfirmed: account.emailConfirmed,
    createdAt,
    ...(isLive(settings)
      ? preferencesSchema.parse(settings)
      : { ...DEFAULT_PREFERENCES, timezone }),
    isPremium,
    premiumExpiresAt: isPremium ? expiresAt : null,
  };
}
