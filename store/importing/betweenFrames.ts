import type { Clock } from '../../clients/clock/clock';
import { runPausing, type Sliced } from '../../core/data/importing/slices';
import type { Command } from '../types';

const WORK_BETWEEN_FRAMES_MS = 20;

/** Lets the screen draw whenever the work has gone on for a frame. */
export function createFramePause(clock: Clock): () => Promise<void> {
  let since = clock.now();
  return async () => {
    if (Math.abs(clock.now() - since) < WORK_BETWEEN_FRAMES_MS) return;
    await clock.yieldToScreen();
    since = clock.now();
  };
}

export default function runBetweenFrames<Result>(
  work: Sliced<Result>,
): Command<Promise<Result>> {
  return (_, __, { clock }) => runPausing(work, createFramePause(clock));
}
