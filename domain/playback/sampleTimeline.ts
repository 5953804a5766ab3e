import { getItem } from '@/domain/arrays';
import { convertToView, type CourtView } from '@/domain/court/courtView';
import { translatePoint } from '@/domain/geometry/points';
import { sampleTrack } from '@/domain/motion/track';
import type { Point } from '@/domain/schemas/play';

import { type BallTimeline, FADE_MS, type SceneTimeline, type Timeline } from './timeline';

// These functions run on the UI thread for every frame. A worklet captures the functions that it
// calls when it is defined, so each is declared before its callers.

/** How much larger a ball is drawn at the top of a shot's arc. */
const SHOT_GROWTH = 0.7;

/** What to draw at one time. Arrays are in token order. */
export interface Frame {
  /** In view units. A held ball is at its holder's shoulder. */
  positions: Point[];
  scales: number[];
  /** Applies to every token. */
  opacity: number;
}

export function getSceneTimelineAt({ scenes }: Timeline, timeMs: number): SceneTimeline {
  'worklet';
  let index = 0;
  while (index + 1 < scenes.length && getItem(scenes, index + 1).startMs <= timeMs) index += 1;
  return getItem(scenes, index);
}

/** Returns each token's court position, in metres and in token order. */
export function sampleTimeline(timeline: Timeline, timeMs: number): Point[] {
  'worklet';
  const scene = getSceneTimelineAt(timeline, timeMs);
  return scene.tokenTracks.map((track) => sampleTrack(track, timeMs - scene.startMs));
}

function getBallScale({ shots }: BallTimeline, sceneTimeMs: number): number {
  'worklet';
  const shot = shots.find(({ startMs, endMs }) => startMs < sceneTimeMs && sceneTimeMs < endMs);
  if (!shot) return 1;
  const progress = (sceneTimeMs - shot.startMs) / (shot.endMs - shot.startMs);
  return 1 + SHOT_GROWTH * 4 * progress * (1 - progress);
}

export function sampleFrame(timeline: Timeline, timeMs: number, view: CourtView): Frame {
  'worklet';
  const { startMs, balls, cutMs } = getSceneTimelineAt(timeline, timeMs);
  const sceneTimeMs = timeMs - startMs;
  const positions = sampleTimeline(timeline, timeMs);
  const scales = positions.map(() => 1);
  for (const ball of balls) {
    const { ballIndex } = ball;
    const offset = sampleTrack(ball.offsetTrack, sceneTimeMs);
    positions[ballIndex] = translatePoint(getItem(positions, ballIndex), offset, view.symbolScale);
    scales[ballIndex] = getBallScale(ball, sceneTimeMs);
  }
  return {
    positions: positions.map((position) => convertToView(position, view)),
    scales,
    opacity: cutMs === null ? 1 : Math.min(Math.abs(sceneTimeMs - cutMs) / FADE_MS, 1),
  };
}
