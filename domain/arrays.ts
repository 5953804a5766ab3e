/** Returns `items[index]`, for callers that know the index is in range. */
export function getItem<T>(items: readonly T[], index: number): T {
  'worklet';
  const item = items[index];
  if (item === undefined) {
    throw new RangeError(`index ${index} is out of range for length ${items.length}`);
  }
  return item;
}

/** Returns undefined if there is no `index`, or no item at it. */
export function getOptionalItem<T>(
  items: readonly T[],
  index: number | null | undefined,
): T | undefined {
  'worklet';
  return typeof index === 'number' ? items[index] : undefined;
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

export function insertItem<T>(items: readonly T[], index: number, item: T): T[] {
  return [...items.slice(0, index), item, ...items.slice(index)];
}

export function replaceItem<T>(items: readonly T[], index: number, item: T): T[] {
  return items.map((other, otherIndex) => (otherIndex === index ? item : other));
}

export function moveItem<T>(items: readonly T[], fromIndex: number, toIndex: number): T[] {
  const otherItems = items.filter((_, index) => index !== fromIndex);
  return insertItem(otherItems, toIndex, getItem(items, fromIndex));
}

/** Returns 0, 1, and the fractions that divide that range into `stepCount` equal steps. */
export function listFractions(stepCount: number): number[] {
  const fractions = [0];
  for (let step = 1; step < stepCount; step += 1) fractions.push(step / stepCount);
  return [...fractions, 1];
}

export function listIndices(count: number): number[] {
  return Array.from({ length: count }, (_, index) => index);
}

export function removeDuplicates<T>(items: Iterable<T>): T[] {
  return [...new Set(items)];
}

export function sumValues(values: readonly number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

export function splitIntoChunks<T>(items: readonly T[], chunkSize: number): T[][] {
  return listIndices(Math.ceil(items.length / chunkSize)).map((chunkIndex) =>
    items.slice(chunkIndex * chunkSize, (chunkIndex + 1) * chunkSize),
  );
}

export function indexById<T extends { id: string }>(records: T[]): Record<string, T> {
  return Object.fromEntries(records.map((record) => [record.id, record]));
}
