import { endIdleTokens } from '../accounts/endedTokens';
import type { Db } from './tables';

export async function dropExpired(db: Db, now: number): Promise<void> {
  await db.deleteFrom('counters').where('expiresAt', '<=', now).execute();
  await db.deleteFrom('emailCodes').where('expiresAt', '<=', now).execute();
  await db.deleteFrom('resetCodes').where('expiresAt', '<=', now).execute();
  await endIdleTokens(db, now);
}
