import { getItem, getLastItem } from '@/domain/arrays';
import { getBallOffsetDirection } from '@/domain/diagram/tokenLayout';
import { isSamePoint } from '@/domain/geometry/points';
import { resamplePolyline } from '@/domain/geometry/polylines';
import { createSceneState, getTokenPosition } from '@/domain/play/sceneState';
import type { Point, SceneSnapshot } from '@/domain/schemas/play';

import { isTokenInvolved, scheduleMovements } from './scheduleMovements';
import type { SceneTimeline, Timeline, Track, TrackSegment } from './timeline';

type TimeSpan = Omit<TrackSegment, 'points'>;

function getTrackEnd(track: Track): Point {
  return track.segments.length === 0
    ? track.start
    : getLastItem(getLastItem(track.segments).points);
}

/** Adds a straight run to `target`, unless the track already ends there. */
function extendTrack(track: Track, target: Point, span: TimeSpan): void {
  const start = getTrackEnd(track);
  if (!isSamePoint(start, target)) track.segments.push({ ...span, points: [start, target] });
}

function buildSceneTimeline(
  scene: SceneSnapshot,
  nextScene: SceneSnapshot | undefined,
  startMs: number,
): SceneTimeline {
  const startState = createSceneState(scene.tokens);
  const tokenTracks = startState.positions.map((start): Track => ({ start, segments: [] }));
  const ballOffsetTrack: Track = { start: getBallOffsetDirection(startState), segments: [] };
  const movements = scheduleMovements(scene);
  const stepCount = Math.max(
    nextScene ? 1 : 0,
    ...movements.map((movement) => movement.stepIndex + 1),
  );

  for (let stepIndex = 0; stepIndex < stepCount; stepIndex += 1) {
    const step = { startMs: stepIndex * scene.durationMs, durationMs: scene.durationMs };
    for (const { path, movingIndices } of movements.filter(
      (movement) => movement.stepIndex === stepIndex,
    )) {
      const pointsAfterStart = resamplePolyline(path, path.length - 1).slice(1);
      for (const track of movingIndices.map((index) => getItem(tokenTracks, index))) {
        track.segments.push({ ...step, points: [getTrackEnd(track), ...pointsAfterStart] });
      }
    }
    const stepEndState = createSceneState(scene.tokens, tokenTracks.map(getTrackEnd));
    extendTrack(ballOffsetTrack, getBallOffsetDirection(stepEndState), step);
  }

  const allSteps = { startMs: 0, durationMs: stepCount * scene.durationMs };
  if (!nextScene) return { startMs, durationMs: allSteps.durationMs, tokenTracks, ballOffsetTrack };

  // A token with no part in a movement has the whole scene to reach its next position.
  const extraStep = { startMs: allSteps.durationMs, durationMs: scene.durationMs / 2 };
  const getTransitionSpan = (tokenIndex: number): TimeSpan =>
    movements.some((movement) => isTokenInvolved(movement, tokenIndex)) ? extraStep : allSteps;
  nextScene.tokens.forEach((token, index) => {
    extendTrack(getItem(tokenTracks, index), getTokenPosition(token), getTransitionSpan(index));
  });
  if (startState.ballIndex !== null) {
    const nextOffset = getBallOffsetDirection(createSceneState(nextScene.tokens));
    extendTrack(ballOffsetTrack, nextOffset, getTransitionSpan(startState.ballIndex));
  }

  const hasExtraStep = [...tokenTracks, ballOffsetTrack].some(
    (track) => track.segments.at(-1)?.startMs === extraStep.startMs,
  );
  const durationMs = allSteps.durationMs + (hasExtraStep ? extraStep.durationMs : 0);
  return { startMs, durationMs, tokenTracks, ballOffsetTrack };
}

export function buildTimeline(scenes: SceneSnapshot[]): Timeline {
  let durationMs = 0;
  const sceneTimelines = scenes.map((scene, index) => {
    const sceneTimeline = buildSceneTimeline(scene, scenes[index + 1], durationMs);
    durationMs += sceneTimeline.durationMs;
    return sceneTimeline;
  });
  const { ballIndex } = createSceneState(getItem(scenes, 0).tokens);
  return { durationMs, ballIndex, scenes: sceneTimelines };
}
