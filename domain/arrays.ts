/** Returns `items[index]`, for callers that know the index is in range. */
export function getItem<T>(items: readonly T[], index: number): T {
  'worklet';
  const item = items[index];
  if (item === undefined) {
    throw new RangeError(`index ${index} is out of range for length ${items.length}`);
  }
  return item;
}

export function getLastItem<T>(items: readonly T[]): T {
  'worklet';
  return getItem(items, items.length - 1);
}

/** Returns the index of the item with the lowest finite cost, or null if there is none. */
export function findMinimumIndex<T>(
  items: readonly T[],
  getCost: (item: T, index: number) => number,
): number | null {
  let minimumIndex: number | null = null;
  let minimumCost = Infinity;
  items.forEach((item, index) => {
    const cost = getCost(item, index);
    if (cost < minimumCost) {
      minimumIndex = index;
      minimumCost = cost;
    }
  });
  return minimumIndex;
}
