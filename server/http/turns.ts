import { setTimeout as pause } from 'node:timers/promises';
import { grouped } from '../db/grouped';
import { SERVER_LIMITS } from '../limits';

type Work<Result> = () => Promise<Result>;

/**
 * Lets accounts take turns at costly work, with other requests served in between. An account's
 * queued work rests as long as its last took, so one account gets half of the time at most.
 */
export function createTurns<Result>(): (
  userId: string,
  work: Work<Result>,
) => Promise<Result> {
  const inLane = grouped<Work<Result>, Result>(
    jobs => Promise.all(jobs.map(job => job())),
    { lanes: SERVER_LIMITS.pagesAtOnce, maxWeight: 1 },
  );
  /** For each account, how long the last work in its line will have taken. */
  const lines = new Map<string, Promise<number>>();

  return (userId, work) => {
    let tookMs = 0;
    const timed = async () => {
      const startMs = performance.now();
      try {
        return await work();
      } finally {
        tookMs = performance.now() - startMs;
      }
    };
    const rested = lines.get(userId)?.then(ms => pause(ms));
    const result = rested ? rested.then(() => inLane(timed)) : inLane(timed);
    const line: Promise<number> = Promise.allSettled([result]).then(() => {
      if (lines.get(userId) === line) lines.delete(userId);
      return tookMs;
    });
    lines.set(userId, line);
    return result;
  };
}
