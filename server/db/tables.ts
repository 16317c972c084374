import type { Kysely } from 'kysely';
import type { RecordType } from '../../core/models/records';

/** Times are milliseconds since 1970. Free text is stored as JSON, since PostgreSQL's text cannot hold a NUL. */
export type Tables = {
  meta: { name: 'generation' | 'scrubDue' | 'compactedAt'; value: string };
  users: {
    id: string;
    email: string;
    passwordHash: string;
    createdAt: number;
    /** From the sign-up. It stands until there is a settings record. */
    timezone: string;
    /** 0 without premium, and `PREMIUM_FOREVER` when it does not end. */
    premiumUntil: number;
    /** The highest `stamp` among the user's records. */
    lastStamp: number;
    /** Tombstones are left out. */
    recordCount: number;
    recordBytes: number;
    /** 0 until a code has shown that the user reads this email. */
    emailConfirmedAt: number;
    /** 0 when it is not known. */
    lastUsedAt: number;
  };
  records: {
    userId: string;
    type: RecordType;
    id: string;
    /** When the server received this version. It rises strictly within an account. */
    stamp: number;
    body: string;
  };
  feedback: { userId: string; id: string; createdAt: number; body: string };
  tokens: {
    hash: string;
    id: string;
    userId: string;
    nameJson: string;
    /** When the secret that comes with it was last noted as a familiar device's, or 0. */
    deviceSeenAt: number;
    createdAt: number;
    lastUsedAt: number;
  };
  /** Tokens that were ended from elsewhere, whose devices may still hold entries. */
  endedTokens: { hash: string; userId: string; endedAt: number };
  /** The devices that have been signed in, by the hash of the account's id and their secret. */
  familiarDevices: { userId: string; hash: string; lastUsedAt: number };
  /** The code that would confirm a user's email. */
  emailCodes: {
    userId: string;
    hash: string;
    expiresAt: number;
    tries: number;
  };
  resetCodes: {
    emailHash: string;
    hash: string;
    /** The hashed device or address that asked for it, '' for the operator, or 'spare'. */
    askedFrom: string;
    expiresAt: number;
    tries: number;
    ownTries: number;
  };
  counters: {
    key: string;
    /** The hash of an email or of a user's id, or '' for a count that outlasts an account. */
    emailHash: string;
    count: number;
    expiresAt: number;
  };
  deletedAccounts: { id: string };
  deletedTokens: { hash: string };
};

export const PREMIUM_FOREVER = Number.MAX_SAFE_INTEGER;

/** The database, or a transaction on it. */
export type Db = Kysely<Tables>;
export type UserRow = Tables['users'];
