import { getItem, getLastItem } from '@/domain/arrays';
import { getBallOffset } from '@/domain/diagram/tokenLayout';
import { isSamePoint } from '@/domain/geometry/points';
import { resamplePolyline } from '@/domain/geometry/polylines';
import { createSceneState, getTokenPosition } from '@/domain/play/sceneState';
import type { Point, SceneSnapshot } from '@/domain/schemas/play';

import { sampleTrack } from './sampleTimeline';
import { isTokenInvolved, type ScheduledMovement, scheduleMovements } from './scheduleMovements';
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

function buildMovementTracks(
  scene: SceneSnapshot,
  movements: ScheduledMovement[],
  steps: TimeSpan[],
): Track[] {
  const tracks = scene.tokens.map((token): Track => ({
    start: getTokenPosition(token),
    segments: [],
  }));
  for (const { path, movingIndices, stepIndex } of movements) {
    const pointsAfterStart = resamplePolyline(path, path.length - 1).slice(1);
    for (const track of movingIndices.map((index) => getItem(tracks, index))) {
      track.segments.push({
        ...getItem(steps, stepIndex),
        points: [getTrackEnd(track), ...pointsAfterStart],
      });
    }
  }
  return tracks;
}

function buildBallOffsetTrack(
  scene: SceneSnapshot,
  tokenTracks: Track[],
  steps: TimeSpan[],
): Track {
  const offsetTrack: Track = { start: getBallOffset(createSceneState(scene.tokens)), segments: [] };
  for (const step of steps) {
    const endPositions = tokenTracks.map((track) =>
      sampleTrack(track, step.startMs + step.durationMs),
    );
    extendTrack(offsetTrack, getBallOffset(createSceneState(scene.tokens, endPositions)), step);
  }
  return offsetTrack;
}

function buildSceneTimeline(
  scene: SceneSnapshot,
  nextScene: SceneSnapshot | undefined,
  startMs: number,
): SceneTimeline {
  const movements = scheduleMovements(scene);
  const stepCount = Math.max(
    nextScene ? 1 : 0,
    ...movements.map((movement) => movement.stepIndex + 1),
  );
  const steps = Array.from({ length: stepCount }, (_, index) => ({
    startMs: index * scene.durationMs,
    durationMs: scene.durationMs,
  }));
  const tokenTracks = buildMovementTracks(scene, movements, steps);

  // A token with no part in a movement has all the steps to reach its position in the next scene.
  const allSteps = { startMs: 0, durationMs: stepCount * scene.durationMs };
  const extraStep = { startMs: allSteps.durationMs, durationMs: scene.durationMs / 2 };
  nextScene?.tokens.forEach((token, index) => {
    const isInvolved = movements.some((movement) => isTokenInvolved(movement, index));
    extendTrack(
      getItem(tokenTracks, index),
      getTokenPosition(token),
      isInvolved ? extraStep : allSteps,
    );
  });
  if (tokenTracks.some((track) => track.segments.at(-1)?.startMs === extraStep.startMs)) {
    steps.push(extraStep);
  }

  return {
    startMs,
    durationMs: steps.reduce((totalMs, step) => totalMs + step.durationMs, 0),
    tokenTracks,
    ballOffsetTrack: buildBallOffsetTrack(scene, tokenTracks, steps),
  };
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
