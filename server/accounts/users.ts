import { randomBytes } from 'node:crypto';
import { sql } from 'kysely';
import { toStamp } from '../../core/data/sync/stamps';
import type { Standing, User } from '../../core/models/account';
import {
  DEFAULT_PREFERENCES,
  SETTINGS_ID,
  preferencesSchema,
} from '../../core/models/settings';
import { Refusal } from '../../core/models/refusals';
import type { Database } from '../db/database';
import { PREMIUM_FOREVER, type Db, type UserRow } from '../db/tables';
import { requestScrub } from '../db/scrub';
import { markTokensDeleted } from './endedTokens';
import { fingerprint } from './hashing';
import { endResetCodes } from './resetCodes';

type NewUser = { email: string; passwordHash: string; timezone?: string };

export async function addUser(
  db: Db,
  { email, passwordHash, timezone = DEFAULT_PREFERENCES.timezone }: NewUser,
  now: number,
): Promise<UserRow> {
  const user = await db
    .insertInto('users')
    .values({
      // It leads every key of every record, so it is shorter than a UUID.
      id: randomBytes(12).toString('base64url'),
      email,
      passwordHash,
      timezone,
      createdAt: now,
      premiumUntil: 0,
      lastStamp: 0,
      recordCount: 0,
      recordBytes: 0,
      emailConfirmedAt: 0,
      lastUsedAt: 0,
    })
    .onConflict(conflict => conflict.column('email').doNothing())
    .returningAll()
    .executeTakeFirst();
  if (!user) throw new Refusal('emailInUse');
  return user;
}

export function findUser(db: Db, email: string): Promise<UserRow | undefined> {
  return db
    .selectFrom('users')
    .selectAll()
    .where('email', '=', email)
    .executeTakeFirst();
}

/**
 * Why the user of a token that was good a moment ago is gone. A device wipes itself when it hears
 * of a deletion, so it must not hear that of an account that a restore dropped.
 */
export async function refusalForMissing(db: Db, id: string): Promise<Refusal> {
  const deleted = await db
    .selectFrom('deletedAccounts')
    .select('id')
    .where('id', '=', id)
    .executeTakeFirst();
  return new Refusal(deleted ? 'accountDeleted' : 'unauthorized');
}

export async function userById(db: Db, id: string): Promise<UserRow> {
  const user = await db
    .selectFrom('users')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirst();
  if (!user) throw await refusalForMissing(db, id);
  return user;
}

/** Runs `work` in a transaction during which nothing else changes or deletes this user. */
export function withUserLocked<Result>(
  { db, engine }: Database,
  id: string,
  work: (trx: Db, user: UserRow) => Promise<Result>,
): Promise<Result> {
  return db.transaction().execute(async trx => {
    const {
      rows: [user],
    } =
      await sql<UserRow>`select * from users where id = ${id} ${engine.rowLock}`.execute(
        trx,
      );
    if (!user) throw await refusalForMissing(trx, id);
    return work(trx, user);
  });
}

export function updateUser(
  db: Db,
  id: string,
  change: Partial<UserRow>,
): Promise<UserRow> {
  return db
    .updateTable('users')
    .set(change)
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** Drops the reset codes and counters that are filed under an email. */
export async function forgetEmail(trx: Db, email: string): Promise<void> {
  await endResetCodes(trx, email);
  await trx
    .deleteFrom('counters')
    .where('emailHash', '=', fingerprint(email))
    .execute();
}

/**
 * Leaves the account's random id, for a restore, and its tokens' hashes, for its devices. Its
 * records can no longer be reached, and `eraseRecords` removes them after the commit.
 */
export async function eraseUser(
  trx: Db,
  { id, email }: UserRow,
): Promise<void> {
  await trx.insertInto('deletedAccounts').values({ id }).execute();
  await markTokensDeleted(trx, id);
  await trx.deleteFrom('users').where('id', '=', id).execute();
  await forgetEmail(trx, email);
  await trx
    .deleteFrom('counters')
    .where('emailHash', '=', fingerprint(id))
    .execute();
  await requestScrub(trx);
}

export function standingOf(
  {
    email,
    emailConfirmedAt,
    premiumUntil,
  }: Pick<UserRow, 'email' | 'emailConfirmedAt' | 'premiumUntil'>,
  now: number,
): Standing {
  const isPremium = premiumUntil > now;
  const ends = isPremium && premiumUntil !== PREMIUM_FOREVER;
  return {
    email,
    emailConfirmed: emailConfirmedAt > 0,
    isPremium,
    premiumExpiresAt: ends ? toStamp(premiumUntil) : null,
  };
}

export async function describeUser(
  db: Db,
  user: UserRow,
  now: number,
): Promise<User> {
  const { id, createdAt, timezone } = user;
  const settings = await db
    .selectFrom('records')
    .select('body')
    .where('userId', '=', id)
    .where('type', '=', 'settings')
    .where('id', '=', SETTINGS_ID)
    .executeTakeFirst();
  const chosen =
    settings && preferencesSchema.safeParse(JSON.parse(settings.body)).data;
  return {
    id,
    createdAt: toStamp(createdAt),
    ...(chosen ?? { ...DEFAULT_PREFERENCES, timezone }),
    ...standingOf(user, now),
  };
}
