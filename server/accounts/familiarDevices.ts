import type { Db } from '../db/tables';
import { SERVER_LIMITS } from '../limits';
import { fingerprint } from './hashing';

/** It differs for each account, so the table does not show who shares a device. */
function deviceHash(userId: string, deviceSecret: string): string {
  return fingerprint(`${userId} ${deviceSecret}`);
}

/** Whether the device that holds this secret has been signed in to the account. */
export async function isFamiliarDevice(
  db: Db,
  userId: string,
  deviceSecret: string | undefined,
): Promise<boolean> {
  if (!deviceSecret) return false;
  const found = await db
    .selectFrom('familiarDevices')
    .select('hash')
    .where(row => row.and({ userId, hash: deviceHash(userId, deviceSecret) }))
    .executeTakeFirst();
  return found !== undefined;
}

/** Call it with the user locked. Past the limit, the device that was unused for longest is forgotten. */
export async function rememberDevice(
  trx: Db,
  userId: string,
  deviceSecret: string,
  now: number,
): Promise<void> {
  const hash = deviceHash(userId, deviceSecret);
  const kept = trx
    .selectFrom('familiarDevices')
    .select('hash')
    .where('userId', '=', userId)
    .where('hash', '!=', hash)
    .orderBy('lastUsedAt', 'desc')
    .limit(SERVER_LIMITS.familiarDevicesPerAccount - 1);
  await trx
    .deleteFrom('familiarDevices')
    .where('userId', '=', userId)
    .where('hash', 'not in', kept)
    .execute();
  await trx
    .insertInto('familiarDevices')
    .values({ userId, hash, lastUsedAt: now })
    .execute();
}

export async function forgetDevices(trx: Db, userId: string): Promise<void> {
  await trx
    .deleteFrom('familiarDevices')
    .where('userId', '=', userId)
    .execute();
}
