import { getItem, getLastItem, listFractions } from '@/domain/arrays';
import { interpolatePoint, isSamePoint } from '@/domain/geometry/points';
import type { Point } from '@/domain/schemas/play';

import { getRunProgress } from './runProfile';

const STRAIGHT_MOVE_STEP_COUNT = 16;

/** Keyframes in time order, joined by straight lines. Number arrays are cheap to copy to the UI thread. */
export interface Track {
  timesMs: number[];
  xValues: number[];
  yValues: number[];
}

export function createTrack(start: Point): Track {
  return { timesMs: [0], xValues: [start[0]], yValues: [start[1]] };
}

export function appendKeyframe(track: Track, timeMs: number, point: Point): void {
  track.timesMs.push(timeMs);
  track.xValues.push(point[0]);
  track.yValues.push(point[1]);
}

export function getTrackEnd(track: Track): Point {
  return [getLastItem(track.xValues), getLastItem(track.yValues)];
}

export function getTrackEndMs(track: Track): number {
  return getLastItem(track.timesMs);
}

/** Adds an eased straight move to `target`, unless the track already ends there. */
export function appendStraightMove(
  track: Track,
  target: Point,
  startMs: number,
  endMs: number,
): void {
  const start = getTrackEnd(track);
  if (isSamePoint(start, target)) return;
  for (const timeFraction of listFractions(STRAIGHT_MOVE_STEP_COUNT).slice(0, -1)) {
    const progress = getRunProgress(timeFraction, { entrySpeed: 0, exitSpeed: 0 });
    const timeMs = startMs + timeFraction * (endMs - startMs);
    appendKeyframe(track, timeMs, interpolatePoint(start, target, progress));
  }
  appendKeyframe(track, endMs, target);
}

/** Before its first keyframe and after its last, a track is at rest. */
export function sampleTrack({ timesMs, xValues, yValues }: Track, timeMs: number): Point {
  'worklet';
  let index = 0;
  let upperIndex = timesMs.length - 1;
  while (index < upperIndex) {
    const middleIndex = (index + upperIndex + 1) >> 1;
    if (getItem(timesMs, middleIndex) <= timeMs) index = middleIndex;
    else upperIndex = middleIndex - 1;
  }
  const point: Point = [getItem(xValues, index), getItem(yValues, index)];
  const keyframeMs = getItem(timesMs, index);
  const nextKeyframeMs = timesMs[index + 1];
  if (nextKeyframeMs === undefined || timeMs <= keyframeMs) return point;
  return interpolatePoint(
    point,
    [getItem(xValues, index + 1), getItem(yValues, index + 1)],
    (timeMs - keyframeMs) / (nextKeyframeMs - keyframeMs),
  );
}
