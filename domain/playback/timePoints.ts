import { getItem } from '@/domain/arrays';
import { clampValue } from '@/domain/geometry/points';

import type { TimedAction, Timeline } from './timeline';

/** How long a finished arrow stays, fainter, before it goes. */
export const ARROW_FADE_MS = 400;
/** Actions that start within this time of each other are one step. */
const MIN_STEP_MS = 150;

function listTimes({ scenes }: Timeline, getTimes: (action: TimedAction) => number[]): number[] {
  const timesMs = scenes.flatMap(({ startMs, durationMs, actions }) =>
    [0, ...actions.flatMap(getTimes)].map((timeMs) => startMs + Math.min(timeMs, durationMs)),
  );
  return [...new Set(timesMs)].sort((first, second) => first - second);
}

/** Returns every time at which the arrows or the caption change. Between two, only tokens move. */
export function listBoundaries(timeline: Timeline): number[] {
  return listTimes(timeline, ({ startMs, endMs }) => [startMs, endMs, endMs + ARROW_FADE_MS]);
}

/** Returns the index of the last of the ascending `boundariesMs` that `timeMs` has reached. */
export function findBoundaryIndex(boundariesMs: number[], timeMs: number): number {
  'worklet';
  let index = 0;
  while ((boundariesMs[index + 1] ?? Infinity) <= timeMs) index += 1;
  return index;
}

/** Returns the times that Previous and Next stop at: the start of each scene and action. */
export function listStepTimes(timeline: Timeline): number[] {
  const stepTimesMs: number[] = [];
  for (const timeMs of listTimes(timeline, ({ startMs }) => [startMs])) {
    if (timeMs >= (stepTimesMs.at(-1) ?? -Infinity) + MIN_STEP_MS) stepTimesMs.push(timeMs);
  }
  return stepTimesMs;
}

/** `sceneIndex` is an index in `play.scenes`. Returns 0 for a scene of another option. */
export function getSceneStartMs({ scenes }: Timeline, sceneIndex: number): number {
  return scenes.find((scene) => scene.sceneIndex === sceneIndex)?.startMs ?? 0;
}

/** Returns the start of each scene, then the end of the last. A scrubber spaces these evenly. */
export function listSceneBoundaries({ scenes, durationMs }: Timeline): number[] {
  return [...scenes.map(({ startMs }) => startMs), durationMs];
}

/** Returns how far along the scrubber `timeMs` is, from 0 to 1. */
export function convertTimeToFraction(sceneBoundariesMs: number[], timeMs: number): number {
  'worklet';
  const sceneCount = sceneBoundariesMs.length - 1;
  const index = findBoundaryIndex(sceneBoundariesMs, timeMs);
  if (index === sceneCount) return 1;
  const startMs = getItem(sceneBoundariesMs, index);
  const endMs = getItem(sceneBoundariesMs, index + 1);
  return (index + (timeMs - startMs) / (endMs - startMs)) / sceneCount;
}

export function convertFractionToTime(sceneBoundariesMs: number[], fraction: number): number {
  'worklet';
  const progress = clampValue(fraction, 0, 1) * (sceneBoundariesMs.length - 1);
  const startMs = getItem(sceneBoundariesMs, Math.floor(progress));
  const endMs = getItem(sceneBoundariesMs, Math.ceil(progress));
  return startMs + (progress % 1) * (endMs - startMs);
}
