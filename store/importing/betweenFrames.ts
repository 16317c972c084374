import type { Sliced } from '../../core/data/importing/slices';
import type { Command } from '../types';

const WORK_BETWEEN_FRAMES_MS = 20;

export default function runBetweenFrames<Result>(
  work: Sliced<Result>,
): Command<Promise<Result>> {
  return async (_, __, { clock }) => {
    let since = clock.now();
    for (;;) {
      const step = work.next();
      if (step.done) return step.value;
      if (Math.abs(clock.now() - since) >= WORK_BETWEEN_FRAMES_MS) {
        await clock.yieldToScreen();
        since = clock.now();
      }
    }
  };
}
