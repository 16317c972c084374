/** Work that yields wherever it can pause, so that a screen can draw in between. */
export type Sliced<Result> = Generator<void, Result, void>;

const ITEMS_PER_SLICE = 200;

export function* forEachSliced<Item>(
  items: readonly Item[],
  visit: (item: Item) => void,
): Sliced<void> {
  for (let from = 0; from < items.length; from += ITEMS_PER_SLICE) {
    items.slice(from, from + ITEMS_PER_SLICE).forEach(item => visit(item));
    yield;
  }
}

export function runAtOnce<Result>(work: Sliced<Result>): Result {
  for (;;) {
    const step = work.next();
    if (step.done) return step.value;
  }
}
