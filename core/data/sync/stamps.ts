/** The stamp of what nobody edited, such as a default. It loses to every edit. */
export const NEVER = '1970-01-01T00:00:00.000Z';

let last = { ms: 0, stamp: NEVER };

/** It remembers the last, since every record of a batch is checked against the same instant. */
export function toStamp(ms: number): string {
  if (ms !== last.ms) last = { ms, stamp: new Date(ms).toISOString() };
  return last.stamp;
}

export function laterStamp(a: string, b: string): string {
  return a > b ? a : b;
}

/** It beats `stamp`, and no edit that was made after it. */
export function justAfter(stamp: string): string {
  return toStamp(Date.parse(stamp) + 1);
}

/** The later of now and the previous stamp + 1 ms, so an edit beats what it edits on any clock. */
export function nextStamp(nowMs: number, previous: string = NEVER): string {
  return laterStamp(toStamp(nowMs), justAfter(previous));
}
