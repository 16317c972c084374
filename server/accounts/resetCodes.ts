import { randomInt } from 'node:crypto';
import { sql } from 'kysely';
import { RESET_CODE_DIGITS } from '../../core/models/account';
import type { Db } from '../db/tables';
import { SERVER_LIMITS } from '../limits';
import { isFamiliar, type Asker } from './guards';
import { fingerprint, hashResetCode } from './hashing';

function originOf({ email, address }: Asker): string {
  return address && fingerprint(`${email} ${address}`);
}

/**
 * Makes a code, and ends the last one that this address asked for. Codes asked for elsewhere stay
 * good, so a stranger cannot end the owner's. The operator's address is ''.
 */
export async function issueResetCode(
  db: Db,
  asker: Asker,
  now: number,
): Promise<string> {
  const code = `${randomInt(10 ** RESET_CODE_DIGITS)}`.padStart(
    RESET_CODE_DIGITS,
    '0',
  );
  const owner = {
    emailHash: fingerprint(asker.email),
    askedFrom: originOf(asker),
  };
  const hash = await hashResetCode(code, owner.emailHash);
  await db.transaction().execute(async trx => {
    await trx
      .deleteFrom('resetCodes')
      .where(row => row.and(owner))
      .execute();
    await trx
      .insertInto('resetCodes')
      .values({
        ...owner,
        hash,
        expiresAt: now + SERVER_LIMITS.resetCodeMs,
        tries: 0,
        ownTries: 0,
      })
      .execute();
  });
  return code;
}

/**
 * Spends a try on each of the email's codes, and uses up the one that matches. Five tries end a
 * code, but strangers' tries do not count against the address that asked for it, or a familiar one.
 */
export async function redeemResetCode(
  db: Db,
  asker: Asker,
  code: string,
  now: number,
): Promise<boolean> {
  const emailHash = fingerprint(asker.email);
  const hash = await hashResetCode(code, emailHash);
  const familiar = await isFamiliar(db, asker, now);
  const own = sql`(${sql.lit(familiar)} or "askedFrom" = ${originOf(asker)})`;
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
  const used = await db
    .deleteFrom('resetCodes')
    .where(row => row.and({ emailHash, hash }))
    .returning('hash')
    .execute();
  return used.length > 0;
}

export async function endResetCodes(trx: Db, email: string): Promise<void> {
  await trx
    .deleteFrom('resetCodes')
    .where('emailHash', '=', fingerprint(email))
    .execute();
}
