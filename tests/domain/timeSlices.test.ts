import { afterEach, beforeEach, expect, it, vi } from 'vitest';

import { mapInTimeSlices, scaleProgress } from '@/domain/timeSlices';

beforeEach(() => {
  vi.useFakeTimers({ toFake: ['Date'] });
});

afterEach(() => {
  vi.useRealTimers();
});

function doubleInOneSecond(value: number) {
  vi.setSystemTime(Date.now() + 1000);
  return 2 * value;
}

it('maps every item in order across slices', async () => {
  expect(await mapInTimeSlices([1, 2, 3], doubleInOneSecond)).toEqual([2, 4, 6]);
});

it('lets a timer run between slices', async () => {
  const events: unknown[] = [];
  setTimeout(() => events.push('timer'), 0);

  await mapInTimeSlices([1, 2], (value) => events.push(doubleInOneSecond(value)));

  expect(events).toEqual([2, 'timer', 4]);
});

it('reports progress within the range of its step', async () => {
  const onProgress = vi.fn();

  await mapInTimeSlices([1, 2], doubleInOneSecond, scaleProgress(onProgress, 0.5, 1));

  expect(onProgress).toHaveBeenLastCalledWith(0.75);
});
