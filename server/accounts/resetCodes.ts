import { randomInt } from 'node:crypto';
import { sql, type ExpressionBuilder } from 'kysely';
import {
  LONG_RESET_CODE_DIGITS,
  RESET_CODE_DIGITS,
} from '../../core/models/account';
import type { Db, Tables } from '../db/tables';
import { SERVER_LIMITS } from '../limits';
import { laneOf, type Asker } from './askers';
import { fingerprint, hashResetCode } from './hashing';

/** A short code is easy to type. A long one cannot be guessed, so no wrong try needs to end it. */
export type ResetCodes = { short?: string; long: string };

export const randomDigits = (length: number): string =>
  Array.from({ length }, () => randomInt(10)).join('');

const longHash = (email: string, code: string): string =>
  fingerprint(`${email} ${code}`);

function originOf({ email, address, deviceSecret }: Asker): string {
  return address && fingerprint(`${email} ${deviceSecret ?? address}`);
}

async function store(
  trx: Db,
  code: { emailHash: string; askedFrom: string; hash: string },
  now: number,
): Promise<void> {
  const expiresAt = now + SERVER_LIMITS.resetCodeMs;
  await trx
    .insertInto('resetCodes')
    .values({ ...code, expiresAt, tries: 0, ownTries: 0 })
    .execute();
}

/**
 * Makes both codes, and ends the last that this asker got. Codes asked for elsewhere stay good, so
 * a stranger cannot end the owner's. The operator's address is ''.
 */
export async function issueResetCodes(
  db: Db,
  asker: Asker,
  now: number,
): Promise<Required<ResetCodes>> {
  const short = randomDigits(RESET_CODE_DIGITS);
  const long = randomDigits(LONG_RESET_CODE_DIGITS);
  const owner = {
    emailHash: fingerprint(asker.email),
    askedFrom: originOf(asker),
  };
  const hash = await hashResetCode(short, owner.emailHash, laneOf(asker));
  await db.transaction().execute(async trx => {
    await trx
      .deleteFrom('resetCodes')
      .where(row => row.and(owner))
      .execute();
    await store(trx, { ...owner, hash }, now);
    await store(trx, { ...owner, hash: longHash(asker.email, long) }, now);
  });
  return { short, long };
}

/** A long code alone. It waits for no hash, gives nobody more guesses, and no request ends it. */
export async function issueSpareCode(
  db: Db,
  email: string,
  now: number,
): Promise<ResetCodes> {
  const long = randomDigits(LONG_RESET_CODE_DIGITS);
  const hash = longHash(email, long);
  const emailHash = fingerprint(email);
  await store(db, { emailHash, askedFrom: 'spare', hash }, now);
  return { long };
}

export type Redeeming = {
  /** A right code stays good, with all its tries. */
  keep?: boolean;
};

async function consume(
  db: Db,
  code: { emailHash: string; hash: string },
  now: number,
  { keep }: Redeeming,
): Promise<boolean> {
  const good = (row: ExpressionBuilder<Tables, 'resetCodes'>) =>
    row.and(code).and('expiresAt', '>', now);
  const change = keep
    ? db
        .updateTable('resetCodes')
        .set({ tries: 0, ownTries: 0 })
        .where(good)
        .returning('hash')
    : db.deleteFrom('resetCodes').where(good).returning('hash');
  const used = await change.execute();
  return used.length > 0;
}

export function redeemLongCode(
  db: Db,
  email: string,
  code: string,
  now: number,
  options: Redeeming = {},
): Promise<boolean> {
  const hash = longHash(email, code);
  return consume(db, { emailHash: fingerprint(email), hash }, now, options);
}

/**
 * Spends a try on each of the email's codes, and uses up the one that matches. Five tries end a
 * short code, but others' tries do not count against whoever asked for it.
 */
export async function redeemShortCode(
  db: Db,
  asker: Asker,
  code: string,
  now: number,
  options: Redeeming = {},
): Promise<boolean> {
  const emailHash = fingerprint(asker.email);
  const hash = await hashResetCode(code, emailHash, laneOf(asker));
  const own = sql`"askedFrom" = ${originOf(asker)}`;
  const tried = await db
    .updateTable('resetCodes')
    .set({
      tries: sql`tries + 1`,
      ownTries: sql`"ownTries" + case when ${own} then 1 else 0 end`,
    })
    .where('emailHash', '=', emailHash)
    .where('expiresAt', '>', now)
    .where(
      sql`case when ${own} then "ownTries" else tries end`,
      '<',
      SERVER_LIMITS.resetCodeTries,
    )
    .returning('hash')
    .execute();
  if (!tried.some(row => row.hash === hash)) return false;
  return consume(db, { emailHash, hash }, now, options);
}

export async function endResetCodes(trx: Db, email: string): Promise<void> {
  await trx
    .deleteFrom('resetCodes')
    .where('emailHash', '=', fingerprint(email))
    .execute();
}
