import { getItem } from '@/domain/arrays';
import type { CourtView } from '@/domain/court/courtView';
import { projectTokens } from '@/domain/diagram/tokenLayout';
import { interpolatePoint } from '@/domain/geometry/points';
import type { Point } from '@/domain/schemas/play';

import type { Timeline, Track } from './timeline';

// These functions run on the UI thread for every frame. A worklet captures the functions that it
// calls when it is defined, so each is declared before its callers.

/** Returns the index of the last item that has started by `timeMs`, or 0 if none has. */
function findStartedIndex(items: readonly { startMs: number }[], timeMs: number): number {
  'worklet';
  let index = 0;
  while (index + 1 < items.length && getItem(items, index + 1).startMs <= timeMs) index += 1;
  return index;
}

export function sampleTrack(track: Track, timeMs: number): Point {
  'worklet';
  const segment = track.segments[findStartedIndex(track.segments, timeMs)];
  if (!segment || timeMs < segment.startMs) return track.start;
  const { points } = segment;
  const progress = Math.min((timeMs - segment.startMs) / segment.durationMs, 1);
  const easedProgress = progress * progress * (3 - 2 * progress);
  const fractionalIndex = easedProgress * (points.length - 1);
  const from = getItem(points, Math.floor(fractionalIndex));
  return interpolatePoint(
    from,
    points[Math.floor(fractionalIndex) + 1] ?? from,
    fractionalIndex % 1,
  );
}

export function getSceneIndexAt(timeline: Timeline, timeMs: number): number {
  'worklet';
  return findStartedIndex(timeline.scenes, timeMs);
}

/** Returns each token's court position, in metres and in token order. */
export function sampleTimeline(timeline: Timeline, timeMs: number): Point[] {
  'worklet';
  const scene = getItem(timeline.scenes, getSceneIndexAt(timeline, timeMs));
  return scene.tokenTracks.map((track) => sampleTrack(track, timeMs - scene.startMs));
}

/** Returns where each token is drawn, in view units: a held ball is at its holder's shoulder. */
export function sampleViewPositions(timeline: Timeline, timeMs: number, view: CourtView): Point[] {
  'worklet';
  const scene = getItem(timeline.scenes, getSceneIndexAt(timeline, timeMs));
  const ballOffset = sampleTrack(scene.ballOffsetTrack, timeMs - scene.startMs);
  return projectTokens(sampleTimeline(timeline, timeMs), timeline.ballIndex, ballOffset, view);
}
