import { Mutex } from 'async-mutex';

const locks = new WeakMap<object, Mutex>();

/** Runs work on one thing, such as a service, one at a time. */
export default function inTurn<Result>(
  thing: object,
  work: () => Promise<Result>,
): Promise<Result> {
  const lock = locks.get(thing) ?? new Mutex();
  locks.set(thing, lock);
  return lock.runExclusive(work);
}
