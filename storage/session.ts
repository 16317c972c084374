import { z } from 'zod';
import { userSchema } from '../core/models/account';
import { SESSION_KEY } from './keys';
import type { KeyValue } from './keyValue';
import { isDamagedCopy, readValue, writeValue } from './values';

const ownerSchema = z.object({
  server: z.string(),
  id: z.string(),
  email: z.string(),
});

const sessionSchema = z.object({
  /** Who is signed in, and where. */
  account: z.object({ server: z.string(), user: userSchema }).optional(),
  /** The server that the person chose in place of the default. */
  chosenServer: z.string().optional(),
  /** Why the last session ended, if the person did not just sign out. */
  ended: z
    .discriminatedUnion('reason', [
      z.object({ reason: z.literal('expired'), email: z.string() }),
      z.object({ reason: z.literal('deleted') }),
    ])
    .optional(),
  /** When the person said that the clock is right, and its distance from the server's then. */
  clockVouched: z.object({ atMs: z.number(), offsetMs: z.number() }).optional(),
  /** The browser cleared its storage under an open page, and the person has yet to read so. */
  wasCleared: z.boolean().optional(),
  /** Accounts that are signed out but still have entries on this device. */
  dormant: z.array(ownerSchema),
});

export type Session = z.infer<typeof sessionSchema>;
export type Account = NonNullable<Session['account']>;
export type Owner = z.infer<typeof ownerSchema>;

export function ownerOf({ server, user }: Account): Owner {
  return { server, id: user.id, email: user.email };
}

/** Local data belongs to one user id on one server. */
export function keyOf({ server, id }: Owner): string {
  return `${encodeURIComponent(server)}/${id}`;
}

export function serverOf(accountKey: string): string {
  return decodeURIComponent(accountKey.split('/')[0] ?? '');
}

export function accountKeyOf({ account }: Session): string | undefined {
  return account && keyOf(ownerOf(account));
}

export async function readSession(store: KeyValue): Promise<Session> {
  return (
    (await readValue(store, SESSION_KEY, sessionSchema)) ?? { dormant: [] }
  );
}

export function writeSession(store: KeyValue, session: Session): Promise<void> {
  return writeValue(store, SESSION_KEY, session);
}

/** The copies that were set aside may name an account that is now deleted. */
export async function removeDamagedSessions(store: KeyValue): Promise<void> {
  const keys = await store.keys();
  await store.remove(
    keys.filter(key => key.startsWith(SESSION_KEY) && isDamagedCopy(key)),
  );
}
