import { randomBytes, randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { Refusal } from '../../core/models/refusals';
import { compileOnce } from '../db/compiled';
import type { Database } from '../db/database';
import { grouped } from '../db/grouped';
import type { Db } from '../db/tables';
import { SERVER_LIMITS } from '../limits';
import waitAtMost from '../waitAtMost';
import { endTokens } from './endedTokens';
import { rememberDevice } from './familiarDevices';
import { fingerprint } from './hashing';
import { withUserLocked } from './users';

export type ValidToken = {
  hash: string;
  userId: string;
  lastUsedAt: number;
  deviceSeenAt: number;
  /** These come with the token, so an empty poll needs no query of its own. */
  lastStamp: number;
  generation: string;
  email: string;
  emailConfirmedAt: number;
  premiumUntil: number;
};

const BEARER = /^Bearer +([\w-]{43})$/i;

/** Reads go on while the disk is full. */
function ignoreRefusal(error: unknown): void {
  if (!(error instanceof Refusal)) throw error;
}

const inPassing = (write: Promise<unknown>) =>
  waitAtMost(SERVER_LIMITS.tokenTouchWaitMs, write.catch(ignoreRefusal));

/** It is kept with the user too, since tokens end. */
async function noteUse(db: Db, id: string, lastUsedAt: number): Promise<void> {
  await db
    .updateTable('users')
    .set({ lastUsedAt })
    .where('id', '=', id)
    .execute();
}

/** Past the limit on devices, the one that was unused for longest is signed out. */
export async function issueToken(
  trx: Db,
  userId: string,
  now: number,
  deviceName = '',
): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  const kept = trx
    .selectFrom('tokens')
    .select('hash')
    .where('userId', '=', userId)
    .orderBy('lastUsedAt', 'desc')
    .limit(SERVER_LIMITS.devicesPerAccount - 1);
  await endTokens(trx, userId, now, held => held('hash', 'not in', kept));
  await trx
    .insertInto('tokens')
    .values({
      hash: fingerprint(token),
      id: randomUUID(),
      userId,
      nameJson: JSON.stringify(deviceName),
      createdAt: now,
      lastUsedAt: now,
      deviceSeenAt: 0,
    })
    .execute();
  await noteUse(trx, userId, now);
  return token;
}

/** Nothing is cached, so a sign-out or a restore holds at once in every process. */
export function createAuthenticator(
  { db, engine }: Database,
  now: () => number,
): (authorization?: string, deviceSecret?: string) => Promise<ValidToken> {
  const findTokens = compileOnce(
    db,
    ['hashes'],
    ({ hashes }) => sql<ValidToken>`
      select t.hash, t."userId", t."lastUsedAt", t."deviceSeenAt",
        u."lastStamp", u.email, u."emailConfirmedAt", u."premiumUntil",
        (select value from meta where name = 'generation') as generation
      from ${engine.elementsOf(hashes)} as given
      join tokens as t on t.hash = given.value ->> 0
      join users as u on u.id = t."userId"`,
  );

  const lookUp = grouped<string, ValidToken | undefined>(
    async hashes => {
      const { rows } = await db.executeQuery(
        findTokens({ hashes: JSON.stringify(hashes.map(hash => [hash])) }),
      );
      const byHash = new Map(rows.map(row => [row.hash, row]));
      return hashes.map(hash => byHash.get(hash));
    },
    { lanes: 2 },
  );

  async function refusalFor(hash: string): Promise<Refusal> {
    const deleted = await db
      .selectFrom('deletedTokens')
      .select('hash')
      .where('hash', '=', hash)
      .executeTakeFirst();
    return new Refusal(deleted ? 'accountDeleted' : 'unauthorized');
  }

  /** This is how a device that signed in without a secret becomes familiar, and how any stays so. */
  function noteDevice({ hash, userId }: ValidToken, deviceSecret: string) {
    return withUserLocked({ db, engine }, userId, async trx => {
      const { numUpdatedRows } = await trx
        .updateTable('tokens')
        .set({ deviceSeenAt: now() })
        .where('hash', '=', hash)
        .executeTakeFirstOrThrow();
      // A reset may have ended the token meanwhile.
      if (numUpdatedRows > 0)
        await rememberDevice(trx, userId, deviceSecret, now());
    });
  }

  async function touch({ hash, userId }: ValidToken): Promise<void> {
    await db
      .updateTable('tokens')
      .set({ lastUsedAt: now() })
      .where('hash', '=', hash)
      .execute();
    await noteUse(db, userId, now());
  }

  return async (authorization = '', deviceSecret = undefined) => {
    const token = BEARER.exec(authorization)?.[1];
    if (!token) throw new Refusal('unauthorized');
    const hash = fingerprint(token);
    const found = await lookUp(hash);
    if (!found) throw await refusalFor(hash);
    const idleMs = now() - found.lastUsedAt;
    if (idleMs >= SERVER_LIMITS.tokenIdleMs) throw new Refusal('unauthorized');
    const notes: Promise<void>[] = [];
    if (idleMs >= SERVER_LIMITS.tokenTouchMs) notes.push(touch(found));
    const unseenMs = now() - found.deviceSeenAt;
    if (deviceSecret && unseenMs >= SERVER_LIMITS.tokenTouchMs)
      notes.push(noteDevice(found, deviceSecret));
    if (notes.length > 0) await inPassing(Promise.all(notes));
    return found;
  };
}
