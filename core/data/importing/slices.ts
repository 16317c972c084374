import { inSlices } from '../lists';

/** Work that yields wherever it can pause, so that a screen can draw in between. */
export type Sliced<Result> = Generator<void, Result, void>;

export const ITEMS_PER_SLICE = 200;

export function* forEachSliced<Item>(
  items: readonly Item[],
  visit: (item: Item) => void,
): Sliced<void> {
  for (const slice of inSlices(items, ITEMS_PER_SLICE)) {
    slice.forEach(item => visit(item));
    yield;
  }
}

export function runAtOnce<Result>(work: Sliced<Result>): Result {
  for (;;) {
    const step = work.next();
    if (step.done) return step.value;
  }
}

export async function runPausing<Result>(
  work: Sliced<Result>,
  pause: () => Promise<void>,
): Promise<Result> {
  for (;;) {
    const step = work.next();
    if (step.done) return step.value;
    await pause();
  }
}
