import { createHash } from 'node:crypto';
import { hash, hashRaw, verify } from '@node-rs/argon2';
import { inTurn, type Lane } from './hashQueue';

/** The library's algorithm is argon2id unless told otherwise. Memory is in KiB. */
const COST = { memoryCost: 19 * 1024, timeCost: 2, parallelism: 1 };

const NO_CALLER: Lane = { pool: 'strangers', name: '' };

/** Keyboards differ in how they compose an accented letter. */
const normalized = (password: string) => password.normalize('NFKC');

export function hashPassword(
  password: string,
  lane = NO_CALLER,
): Promise<string> {
  return inTurn(lane, () => hash(normalized(password), COST));
}

/** Without a stored hash it does the same work, so an unknown email takes as long as a known one. */
export async function passwordMatches(
  stored: string | undefined,
  password: string,
  lane: Lane,
): Promise<boolean> {
  if (stored) return inTurn(lane, () => verify(stored, normalized(password)));
  await hashPassword(password, lane);
  return false;
}

/** A code has few digits, so it gets the slow hash too. One salt an email lets one hash find it. */
export async function hashResetCode(
  code: string,
  salt: string,
  lane = NO_CALLER,
): Promise<string> {
  const raw = await inTurn(lane, () =>
    hashRaw(code, { ...COST, salt: Buffer.from(salt) }),
  );
  return raw.toString('base64url');
}

export function fingerprint(text: string): string {
  return createHash('sha256').update(text).digest('base64url');
}
