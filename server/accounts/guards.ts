import { sql } from 'kysely';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../core/data/time/calendar';
import { Refusal } from '../../core/models/refusals';
import type { Db } from '../db/tables';
import { SERVER_LIMITS } from '../limits';
import { fingerprint } from './hashing';

/** Who is asking, and about which account. The email need not have one. */
export type Asker = { address: string; email: string };
/** A signed-in asker is counted by id, so that a change of email does not reset the count. */
type Counted = Asker | { address: string; userId: string };

type Limit = {
  per: 'address' | 'account' | 'pair';
  max: number;
  windowMs: number;
  /** Whom a spent limit lets through, so that strangers cannot lock the owner out. */
  spares?: ('familiar' | 'firstTry')[];
};

const QUARTER_MS = 15 * MINUTE_MS;

/** A `pair` is one address and one account. It comes first, as `firstTry` reads its count. */
export const GUARDS = {
  password: [
    { per: 'pair', max: 10, windowMs: QUARTER_MS },
    { per: 'address', max: 100, windowMs: QUARTER_MS },
    {
      per: 'account',
      max: 50,
      windowMs: QUARTER_MS,
      spares: ['familiar', 'firstTry'],
    },
  ],
  resetCode: [
    { per: 'pair', max: 10, windowMs: QUARTER_MS },
    { per: 'address', max: 50, windowMs: QUARTER_MS },
  ],
  resetMail: [
    { per: 'pair', max: 5, windowMs: HOUR_MS },
    { per: 'address', max: 30, windowMs: HOUR_MS },
    { per: 'account', max: 20, windowMs: DAY_MS, spares: ['familiar'] },
  ],
  signUp: [{ per: 'address', max: 60, windowMs: HOUR_MS }],
  emailChange: [
    { per: 'address', max: 30, windowMs: HOUR_MS },
    { per: 'account', max: 10, windowMs: DAY_MS },
  ],
  feedback: [
    { per: 'address', max: 100, windowMs: HOUR_MS },
    { per: 'account', max: 20, windowMs: HOUR_MS },
  ],
} satisfies Record<string, Limit[]>;

type GuardName = keyof typeof GUARDS;
type Counter = { emailHash: string; key: string };

function counterOf(name: string, per: Limit['per'], asker: Counted): Counter {
  const account = 'email' in asker ? asker.email : asker.userId;
  const subject = per === 'address' ? '' : account;
  const address = per === 'account' ? '' : asker.address;
  return {
    emailHash: subject && fingerprint(subject),
    key: fingerprint(`${name} ${subject} ${address}`),
  };
}

async function countUp(trx: Db, counter: Counter, limit: Limit, now: number) {
  const over = sql`counters."expiresAt" <= ${now}`;
  return trx
    .insertInto('counters')
    .values({ ...counter, count: 1, expiresAt: now + limit.windowMs })
    .onConflict(conflict =>
      conflict.columns(['emailHash', 'key']).doUpdateSet({
        count: sql`case when ${over} then 1 else counters.count + 1 end`,
        expiresAt: sql`case when ${over} then excluded."expiresAt" else counters."expiresAt" end`,
      }),
    )
    .returning(['count', 'expiresAt'])
    .executeTakeFirstOrThrow();
}

/** Notes that this account was signed in to from this address. */
export async function rememberAddress(
  db: Db,
  asker: Asker,
  now: number,
): Promise<void> {
  const expiresAt = now + SERVER_LIMITS.tokenIdleMs;
  await db
    .insertInto('counters')
    .values({ ...counterOf('familiar', 'pair', asker), count: 1, expiresAt })
    .onConflict(conflict =>
      conflict.columns(['emailHash', 'key']).doUpdateSet({ expiresAt }),
    )
    .execute();
}

export async function isFamiliar(
  db: Db,
  asker: Counted,
  now: number,
): Promise<boolean> {
  const found = await db
    .selectFrom('counters')
    .select('key')
    .where(row => row.and(counterOf('familiar', 'pair', asker)))
    .where('expiresAt', '>', now)
    .executeTakeFirst();
  return found !== undefined;
}

export async function forgiveTries(
  db: Db,
  name: GuardName,
  asker: Asker,
): Promise<void> {
  await db
    .deleteFrom('counters')
    .where(row => row.and(counterOf(name, 'pair', asker)))
    .execute();
}

export function tooMany(retryAfterMs: number): Refusal {
  const count = Math.ceil(retryAfterMs / MINUTE_MS);
  if (count === 1) return new Refusal('waitAMinute', { retryAfterMs });
  return new Refusal('waitMinutes', { values: { count }, retryAfterMs });
}

export type Guards = {
  /** Counts a try before it is made, so that parallel tries cannot pass a limit. A refused one is not counted. */
  spend(name: GuardName, asker: Counted): Promise<void>;
  /** Takes back a try that turned out right. */
  refund(name: GuardName, asker: Asker): Promise<void>;
};

/** The counts live in the database, so they hold across processes and restarts. */
export function createGuards(db: Db, now: () => number, on: boolean): Guards {
  return {
    async spend(name, asker) {
      if (!on) return;
      await db.transaction().execute(async trx => {
        let firstTry = false;
        for (const limit of GUARDS[name] as Limit[]) {
          const counter = counterOf(name, limit.per, asker);
          const { count, expiresAt } = await countUp(
            trx,
            counter,
            limit,
            now(),
          );
          if (limit.per === 'pair') firstTry = count === 1;
          const allowed =
            count <= limit.max ||
            (limit.spares?.includes('firstTry') && firstTry) ||
            (limit.spares?.includes('familiar') &&
              (await isFamiliar(trx, asker, now())));
          if (!allowed) throw tooMany(expiresAt - now());
        }
      });
    },

    async refund(name, asker) {
      if (!on) return;
      await db.transaction().execute(async trx => {
        for (const { per } of GUARDS[name]) {
          await trx
            .updateTable('counters')
            .set({ count: sql`count - 1` })
            .where(row => row.and(counterOf(name, per, asker)))
            .where('count', '>', 0)
            .execute();
        }
      });
    },
  };
}
