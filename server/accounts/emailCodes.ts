import { sql } from 'kysely';
import { EMAIL_CODE_DIGITS } from '../../core/models/account';
import type { Db, UserRow } from '../db/tables';
import { SERVER_LIMITS } from '../limits';
import { fingerprint } from './hashing';
import { randomDigits } from './resetCodes';

type Holder = Pick<UserRow, 'id' | 'email'>;

/** A code opens nothing without the account's token, so a quick hash serves. It fits one email only. */
function hashOf({ id, email }: Holder, code: string): string {
  return fingerprint(`${id} ${email} ${code}`);
}

export async function endEmailCode(trx: Db, userId: string): Promise<void> {
  await trx.deleteFrom('emailCodes').where('userId', '=', userId).execute();
}

/** Makes the code that confirms the user's email, and ends the last one. */
export async function issueEmailCode(
  trx: Db,
  user: Holder,
  now: number,
): Promise<string> {
  const code = randomDigits(EMAIL_CODE_DIGITS);
  await endEmailCode(trx, user.id);
  await trx
    .insertInto('emailCodes')
    .values({
      userId: user.id,
      hash: hashOf(user, code),
      expiresAt: now + SERVER_LIMITS.emailCodeMs,
      tries: 0,
    })
    .execute();
  return code;
}

/** Spends one of the code's tries, and says whether it was right. */
export async function tryEmailCode(
  trx: Db,
  user: Holder,
  code: string,
  now: number,
): Promise<boolean> {
  const tried = await trx
    .updateTable('emailCodes')
    .set({ tries: sql`tries + 1` })
    .where('userId', '=', user.id)
    .where('expiresAt', '>', now)
    .where('tries', '<', SERVER_LIMITS.emailCodeTries)
    .returning('hash')
    .executeTakeFirst();
  return tried?.hash === hashOf(user, code);
}
