import { randomInt } from 'node:crypto';
import { sql } from 'kysely';
import {
  LONG_RESET_CODE_DIGITS,
  RESET_CODE_DIGITS,
} from '../../core/models/account';
import type { Db } from '../db/tables';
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

/** Gives the hash of a right code, which stays good with all its tries until `endResetCodes`. */
async function findCode(
  db: Db,
  code: { emailHash: string; hash: string },
  now: number,
): Promise<string | undefined> {
  const found = await db
    .updateTable('resetCodes')
    .set({ tries: 0, ownTries: 0 })
    .where(row => row.and(code))
    .where('expiresAt', '>', now)
    .returning('hash')
    .executeTakeFirst();
  return found?.hash;
}

export function tryLongCode(
  db: Db,
  email: string,
  code: string,
  now: number,
): Promise<string | undefined> {
  const hash = longHash(email, code);
  return findCode(db, { emailHash: fingerprint(email), hash }, now);
}

/**
 * Spends a try on each of the email's codes. Five tries end a short code, but others' tries do not
 * count against whoever asked for it. The operator asks on behalf of the familiar devices.
 */
export async function tryShortCode(
  db: Db,
  asker: Asker,
  code: string,
  now: number,
): Promise<string | undefined> {
  const emailHash = fingerprint(asker.email);
  const hash = await hashResetCode(code, emailHash, laneOf(asker));
  const origins = [originOf(asker), ...(asker.familiar ? [''] : [])];
  const own = sql`"askedFrom" in (${sql.join(origins)})`;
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
  if (!tried.some(row => row.hash === hash)) return undefined;
  return findCode(db, { emailHash, hash }, now);
}

/** Gives the hashes of the codes that it ended. */
export async function endResetCodes(trx: Db, email: string): Promise<string[]> {
  const ended = await trx
    .deleteFrom('resetCodes')
    .where('emailHash', '=', fingerprint(email))
    .returning('hash')
    .execute();
  return ended.map(({ hash }) => hash);
}
