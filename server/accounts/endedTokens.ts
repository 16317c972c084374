import type { Expression, ExpressionBuilder, SqlBool } from 'kysely';
import type { Db, Tables } from '../db/tables';
import { SERVER_LIMITS } from '../limits';

/** A reset can end a full list of devices at once, and must leave room for those before it. */
export const ENDED_TOKENS_PER_ACCOUNT = 2 * SERVER_LIMITS.devicesPerAccount;

type Choice = (
  token: ExpressionBuilder<Tables, 'tokens'>,
) => Expression<SqlBool>;

/**
 * Ends the chosen tokens of an account, or all of them. Their hashes stay, so that a device which
 * kept entries can hear of a later deletion. Call it in a transaction.
 */
export async function endTokens(
  trx: Db,
  userId: string,
  now: number,
  chosen: Choice = token => token.and([]),
): Promise<void> {
  // This locks the user, so that a deletion finds each hash in one table or the other.
  await trx
    .updateTable('users')
    .set(user => ({ lastStamp: user.ref('lastStamp') }))
    .where('id', '=', userId)
    .execute();
  const ended = await trx
    .deleteFrom('tokens')
    .where('userId', '=', userId)
    .where(chosen)
    .returning('hash')
    .execute();
  if (ended.length === 0) return;
  await trx
    .insertInto('endedTokens')
    .values(ended.map(({ hash }) => ({ hash, userId, endedAt: now })))
    .execute();
  const latest = trx
    .selectFrom('endedTokens')
    .select('hash')
    .where('userId', '=', userId)
    .orderBy('endedAt', 'desc')
    .limit(ENDED_TOKENS_PER_ACCOUNT);
  await trx
    .deleteFrom('endedTokens')
    .where('userId', '=', userId)
    .where('hash', 'not in', latest)
    .execute();
}

export async function endIdleTokens(db: Db, now: number): Promise<void> {
  const isIdle: Choice = token =>
    token('lastUsedAt', '<=', now - SERVER_LIMITS.tokenIdleMs);
  const owners = await db
    .selectFrom('tokens')
    .select('userId')
    .distinct()
    .where(isIdle)
    .execute();
  for (const { userId } of owners)
    await db.transaction().execute(trx => endTokens(trx, userId, now, isIdle));
}

/** Keeps the hash of every token that an account had, without a trace of whose it was. */
export async function markTokensDeleted(
  trx: Db,
  userId: string,
): Promise<void> {
  for (const table of ['tokens', 'endedTokens'] as const)
    await trx
      .insertInto('deletedTokens')
      .columns(['hash'])
      .expression(
        trx.selectFrom(table).select('hash').where('userId', '=', userId),
      )
      .onConflict(conflict => conflict.doNothing())
      .execute();
}
