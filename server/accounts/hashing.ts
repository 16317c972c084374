import { createHash } from 'node:crypto';
import { hash, hashRaw, verify } from '@node-rs/argon2';
import { Semaphore } from 'async-mutex';
import { Refusal } from '../../core/models/refusals';
import { SERVER_LIMITS } from '../limits';

/** The library's algorithm is argon2id unless told otherwise. Memory is in KiB. */
const COST = { memoryCost: 19 * 1024, timeCost: 2, parallelism: 1 };

const slots = new Semaphore(SERVER_LIMITS.hashesAtOnce);
let pending = 0;

async function inTurn<Result>(work: () => Promise<Result>): Promise<Result> {
  if (pending >= SERVER_LIMITS.hashesWaiting) {
    throw new Refusal('busy', { retryAfterMs: 5000 });
  }
  pending += 1;
  try {
    return await slots.runExclusive(work);
  } finally {
    pending -= 1;
  }
}

/** Keyboards differ in how they compose an accented letter. */
const normalized = (password: string) => password.normalize('NFKC');

export function hashPassword(password: string): Promise<string> {
  return inTurn(() => hash(normalized(password), COST));
}

/** Without a stored hash it does the same work, so an unknown email takes as long as a known one. */
export async function passwordMatches(
  stored: string | undefined,
  password: string,
): Promise<boolean> {
  if (stored) return inTurn(() => verify(stored, normalized(password)));
  await hashPassword(password);
  return false;
}

/** A code has few digits, so it gets the slow hash too. One salt an email lets one hash find it. */
export async function hashResetCode(
  code: string,
  salt: string,
): Promise<string> {
  const raw = await inTurn(() =>
    hashRaw(code, { ...COST, salt: Buffer.from(salt) }),
  );
  return raw.toString('base64url');
}

export function fingerprint(text: string): string {
  return createHash('sha256').update(text).digest('base64url');
}
