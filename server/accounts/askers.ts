import type { Db } from '../db/tables';
import { isFamiliarDevice } from './familiarDevices';
import type { Lane } from './hashQueue';

/** Who is asking, and about which account. The email need not have one. */
export type Asker = {
  address: string;
  email: string;
  deviceSecret?: string;
  /** Whether the device has been signed in to that account. */
  familiar?: boolean;
};

export type Caller = { address: () => string; deviceSecret?: string };

/** It makes the same queries whether or not the email has an account. */
export async function identify(
  db: Db,
  email: string,
  { address, deviceSecret }: Caller,
): Promise<Asker> {
  const user = await db
    .selectFrom('users')
    .select('id')
    .where('email', '=', email)
    .executeTakeFirst();
  const familiar = await isFamiliarDevice(db, user?.id ?? '', deviceSecret);
  return { email, address: address(), deviceSecret, familiar };
}

/** Anyone can make up a secret, so a device that is not familiar waits with its address. */
export function laneOf({ familiar, email, address }: Asker): Lane {
  if (familiar) return { pool: 'owners', name: email };
  return { pool: 'strangers', name: address };
}
