const SLICE_DURATION_MS = 30;

/** Receives the completed fraction of a long task, from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/**
 * Maps `items`, reporting progress and yielding to the event loop after each time slice. Hermes has
 * no workers, so a long synchronous loop would block touches and rendering.
 */
export async function mapInTimeSlices<Item, Output>(
  items: readonly Item[],
  mapItem: (item: Item, index: number) => Output,
  onProgress?: ProgressListener,
): Promise<Output[]> {
  const outputs: Output[] = [];
  const startMs = Date.now();
  let sliceStartMs = startMs;
  for (const [index, item] of items.entries()) {
    if (Date.now() - sliceStartMs >= SLICE_DURATION_MS) {
      onProgress?.(index / items.length);
      await yieldToEventLoop();
      sliceStartMs = Date.now();
    }
    outputs.push(mapItem(item, index));
  }
  // Otherwise the last slice and the caller's next step would form one block.
  if (Date.now() - startMs >= SLICE_DURATION_MS) await yieldToEventLoop();
  return outputs;
}

/** Returns the listener for the step of a task that runs from `start` to `end` of its progress. */
export function scaleProgress(
  onProgress: ProgressListener | undefined,
  start: number,
  end: number,
): ProgressListener {
  return (fraction) => onProgress?.(start + fraction * (end - start));
}
