import type { Clock } from './clock';

export type LocalClock = Clock & {
  /** Moves time on, running each timer at its moment and awaiting `settle` after it. */
  advance: (ms: number, settle?: () => Promise<unknown>) => Promise<void>;
  /** Changes what the clock shows, as a person can. Timers keep their delays. */
  set: (ms: number) => void;
  setZone: (zone: string) => void;
};

type Timer = { due: number; action: () => void };

/** A clock that stands still until it is advanced. */
export default function createLocalClock(
  startMs: number,
  startZone = 'UTC',
): LocalClock {
  const timers = new Set<Timer>();
  let elapsed = 0;
  let origin = startMs;
  let zone = startZone;
  const nextTimer = (): Timer | undefined =>
    [...timers].sort((a, b) => a.due - b.due)[0];

  return {
    now: () => origin + elapsed,
    zone: () => zone,
    after(ms, action) {
      const timer = { due: elapsed + ms, action };
      timers.add(timer);
      return () => timers.delete(timer);
    },
    yieldToScreen: () => Promise.resolve(),
    async advance(ms, settle) {
      const end = elapsed + ms;
      for (
        let timer = nextTimer();
        timer && timer.due <= end;
        timer = nextTimer()
      ) {
        timers.delete(timer);
        elapsed = Math.max(elapsed, timer.due);
        timer.action();
        await settle?.();
      }
      elapsed = end;
    },
    set(ms) {
      origin = ms - elapsed;
    },
    setZone(name) {
      zone = name;
    },
  };
}
