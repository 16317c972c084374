import { sql } from 'kysely';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../core/data/time/calendar';
import { Refusal } from '../../core/models/refusals';
import type { Db } from '../db/tables';
import type { Asker } from './askers';
import { fingerprint } from './hashing';

/** A signed-in asker is counted by id, so that a change of email does not reset the count. */
type Counted = Asker | { address: string; userId: string };

type Limit = {
  /** A `pair` is one address and one account, and a `device` is one secret within a pair. */
  per: 'device' | 'pair' | 'address' | 'account';
  max: number;
  windowMs: number;
  /** A spent limit still lets through a pair's first try, so the pair's limit must come before it. */
  sparesFirstTry?: true;
  /** Otherwise whoever signs up with another's email could renew it by deleting the account. */
  outlastsAccount?: true;
};

const QUARTER_MS = 15 * MINUTE_MS;

export const GUARDS = {
  password: [
    { per: 'device', max: 10, windowMs: QUARTER_MS },
    { per: 'pair', max: 30, windowMs: QUARTER_MS },
    { per: 'address', max: 100, windowMs: QUARTER_MS },
    { per: 'account', max: 50, windowMs: QUARTER_MS, sparesFirstTry: true },
  ],
  resetCode: [
    { per: 'device', max: 10, windowMs: QUARTER_MS },
    { per: 'address', max: 50, windowMs: QUARTER_MS },
  ],
  resetRequest: [
    { per: 'device', max: 5, windowMs: HOUR_MS },
    { per: 'address', max: 50, windowMs: QUARTER_MS },
  ],
  resetMail: [
    { per: 'account', max: 20, windowMs: DAY_MS, outlastsAccount: true },
  ],
  /** Its window is shorter than a code's life, so while it refuses, the last mail's code is good. */
  spareMail: [
    { per: 'account', max: 1, windowMs: 10 * MINUTE_MS, outlastsAccount: true },
  ],
  signUp: [{ per: 'address', max: 60, windowMs: HOUR_MS }],
  emailChange: [
    { per: 'address', max: 30, windowMs: HOUR_MS },
    { per: 'account', max: 10, windowMs: DAY_MS },
  ],
  confirmationMail: [
    { per: 'address', max: 60, windowMs: HOUR_MS },
    { per: 'account', max: 10, windowMs: DAY_MS },
  ],
  // For these two, the address is the inbox that the mail goes to.
  codeToInbox: [{ per: 'address', max: 5, windowMs: DAY_MS }],
  noticeToInbox: [{ per: 'address', max: 5, windowMs: DAY_MS }],
  feedback: [
    { per: 'address', max: 100, windowMs: HOUR_MS },
    { per: 'account', max: 20, windowMs: HOUR_MS },
  ],
} satisfies Record<string, Limit[]>;

type GuardName = keyof typeof GUARDS;

/** A familiar device is held to these instead, wherever it is. No stranger can spend them. */
const FAMILIAR_GUARDS: Partial<Record<GuardName, Limit[]>> = {
  password: [
    { per: 'device', max: 10, windowMs: QUARTER_MS },
    { per: 'device', max: 50, windowMs: DAY_MS },
  ],
  resetCode: [{ per: 'device', max: 10, windowMs: QUARTER_MS }],
  resetRequest: [{ per: 'device', max: 5, windowMs: HOUR_MS }],
  // Shared, since whoever has the password can make any number of devices familiar.
  resetMail: [
    { per: 'account', max: 10, windowMs: DAY_MS, outlastsAccount: true },
  ],
};

type Counter = { emailHash: string; key: string };

function countersOf(name: GuardName, asker: Counted): [Counter, Limit][] {
  const account = 'email' in asker ? asker.email : asker.userId;
  const { address, deviceSecret = '', familiar } = asker as Partial<Asker>;
  const own = familiar && FAMILIAR_GUARDS[name];
  return (own || GUARDS[name]).map((limit: Limit) => {
    const { per, windowMs, outlastsAccount } = limit;
    const subject = per === 'address' ? '' : account;
    const place = own ? `familiar ${windowMs}` : address;
    const parts = {
      device: [place, deviceSecret],
      pair: [place],
      address: [place],
      account: [own ? place : ''],
    };
    const counter = {
      emailHash: subject && !outlastsAccount ? fingerprint(subject) : '',
      key: fingerprint([name, subject, ...parts[per]].join(' ')),
    };
    return [counter, limit];
  });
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

export function tooMany(retryAfterMs: number): Refusal {
  const count = Math.ceil(retryAfterMs / MINUTE_MS);
  return new Refusal('waitMinutes', { values: { count }, retryAfterMs });
}

export type Guards = {
  /** Counts a try before it is made, so that parallel tries cannot pass a limit. A refused one is not counted. */
  spend(name: GuardName, asker: Counted): Promise<void>;
  /** Like `spend`, but resolves to false where that refuses. */
  allows(name: GuardName, asker: Counted): Promise<boolean>;
  /** Takes back a try that turned out right. */
  refund(name: GuardName, asker: Asker): Promise<void>;
  /** Starts the counts afresh, but for the address's, which other accounts share. */
  forgive(name: GuardName, asker: Asker): Promise<void>;
};

/** The counts live in the database, so they hold across processes and restarts. */
export function createGuards(db: Db, now: () => number, on: boolean): Guards {
  async function spend(name: GuardName, asker: Counted): Promise<void> {
    if (!on) return;
    await db.transaction().execute(async trx => {
      let firstTry = false;
      for (const [counter, limit] of countersOf(name, asker)) {
        const { count, expiresAt } = await countUp(trx, counter, limit, now());
        if (limit.per === 'pair') firstTry = count === 1;
        const spared = limit.sparesFirstTry && firstTry;
        if (count > limit.max && !spared) throw tooMany(expiresAt - now());
      }
    });
  }

  return {
    spend,

    async allows(name, asker) {
      try {
        await spend(name, asker);
        return true;
      } catch (error) {
        if (error instanceof Refusal && error.code === 'too_many') return false;
        throw error;
      }
    },

    async refund(name, asker) {
      if (!on) return;
      await db.transaction().execute(async trx => {
        for (const [counter] of countersOf(name, asker)) {
          await trx
            .updateTable('counters')
            .set({ count: sql`count - 1` })
            .where(row => row.and(counter))
            .where('count', '>', 0)
            .execute();
        }
      });
    },

    async forgive(name, asker) {
      for (const [counter, { per }] of countersOf(name, asker)) {
        if (per !== 'address') {
          await db
            .deleteFrom('counters')
            .where(row => row.and(counter))
            .execute();
        }
      }
    },
  };
}
