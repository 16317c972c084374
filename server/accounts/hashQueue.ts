import { Refusal } from '../../core/models/refusals';
import { SERVER_LIMITS } from '../limits';

/** Where a hash waits. The pools take turns, and so do the lanes of a pool. */
export type Lane = { pool: 'owners' | 'strangers'; name: string };

type Waiter = { start: () => void; refuse: (refusal: Refusal) => void };
/** A map keeps the order of insertion, so its first lane is the next. */
type Pool = Map<string, Waiter[]>;

const pools: Record<Lane['pool'], Pool> = {
  owners: new Map(),
  strangers: new Map(),
};
let lastServed: Lane['pool'] = 'strangers';
let running = 0;

function startNext(): void {
  if (running >= SERVER_LIMITS.hashesAtOnce) return;
  const other = lastServed === 'owners' ? 'strangers' : 'owners';
  if (pools[other].size > 0) lastServed = other;
  const pool = pools[lastServed];
  const [first] = pool;
  if (!first) return;
  const [name, [waiter, ...behind]] = first;
  pool.delete(name);
  if (behind.length > 0) pool.set(name, behind);
  running += 1;
  waiter?.start();
}

/** A full pool turns away the last of its longest lane, so whoever fills it is who is refused. */
function shedExcess(pool: Pool): void {
  const lanes = [...pool];
  const waiting = lanes.reduce((sum, [, { length }]) => sum + length, 0);
  if (waiting <= SERVER_LIMITS.hashesWaiting) return;
  const [name, waiters] = lanes.reduce((longest, lane) =>
    lane[1].length >= longest[1].length ? lane : longest,
  );
  waiters.pop()?.refuse(new Refusal('busy', { retryAfterMs: 5000 }));
  if (waiters.length === 0) pool.delete(name);
}

export async function inTurn<Result>(
  { pool: poolName, name }: Lane,
  work: () => Promise<Result>,
): Promise<Result> {
  const pool = pools[poolName];
  await new Promise<void>((resolve, reject) => {
    const waiter = { start: resolve, refuse: reject };
    pool.set(name, [...(pool.get(name) ?? []), waiter]);
    startNext();
    shedExcess(pool);
  });
  try {
    return await work();
  } finally {
    running -= 1;
    startNext();
  }
}
