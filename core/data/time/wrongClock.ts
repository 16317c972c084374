import { DAY_MS, HOUR_MS } from './calendar';

/** A time or zone that was set by hand is out by a day at most, and the stamps' correction covers that. */
const ALLOWED_ERROR_MS = 26 * HOUR_MS;

/** A sleeping device looks like a clock that leapt, so only a leap longer than any sleep counts. */
const LONGEST_SLEEP_MS = 90 * DAY_MS;

/** The device's clock at one moment, and the server's clock minus it as then known. */
export type ClockReading = { atMs: number; offsetMs: number };

export type ClockEvidence = {
  measured: ClockReading;
  /** When the person last said that the clock is right. */
  vouched?: ClockReading;
  /** Where the clock landed when it last leapt ahead under the running app. */
  leapedToMs?: number;
};

export function isLeap(fromMs: number, toMs: number): boolean {
  return toMs - fromMs > LONGEST_SLEEP_MS;
}

/** Time that merely passed is never held against a clock, and zones play no part. */
export function findClockError(
  nowMs: number,
  { measured, vouched, leapedToMs }: ClockEvidence,
): 'ahead' | 'behind' | undefined {
  const hasReached = (ms: number): boolean => nowMs >= ms - ALLOWED_ERROR_MS;
  const trusted =
    vouched &&
    hasReached(vouched.atMs) &&
    Math.abs(vouched.offsetMs - measured.offsetMs) <= ALLOWED_ERROR_MS;
  const knownMs = trusted
    ? Math.max(vouched.atMs, hasReached(measured.atMs) ? measured.atMs : 0)
    : measured.atMs + measured.offsetMs;

  if (!hasReached(knownMs)) return 'behind';
  const measuredAhead = !trusted && measured.offsetMs < -ALLOWED_ERROR_MS;
  // A clock that lies before the moment at which it was found ahead has been corrected since.
  if (measuredAhead && hasReached(measured.atMs)) return 'ahead';
  if (leapedToMs && hasReached(leapedToMs) && isLeap(knownMs, leapedToMs))
    return 'ahead';
  return undefined;
}
