export function inSlices<Item>(items: readonly Item[], size: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / size) }, (_, index) =>
    items.slice(index * size, (index + 1) * size),
  );
}

/** A comparison by a text key, by code unit: right for dates and stamps, and alike in every locale. */
export function byText<Item>(
  keyOf: (item: Item) => string,
): (a: Item, b: Item) => number {
  return (a, b) => {
    const [x, y] = [keyOf(a), keyOf(b)];
    return Number(x > y) - Number(x < y);
  };
}

/** Several times faster than `flat` on thousands of items. */
export function joined<Item>(lists: readonly Item[][]): Item[] {
  return ([] as Item[]).concat(...lists);
}
