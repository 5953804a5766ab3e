import { listSceneIndices, resolvePlay } from '@/domain/actions/resolvePlay';
import { hasPart, type ResolvedScene } from '@/domain/actions/resolveScene';
import { isHolder, type SceneState } from '@/domain/actions/sceneState';
import { getOptionalItem, getItem } from '@/domain/arrays';
import { isReactingDefender, simulateDefenders } from '@/domain/defence/simulateDefenders';
import { DEFAULT_PACE_MS } from '@/domain/limits';
import { buildActionTracks } from '@/domain/motion/actionTracks';
import { scheduleActions } from '@/domain/motion/scheduleActions';
import { CATCH_HOLD_MS } from '@/domain/motion/timingRules';
import {
  appendKeyframe,
  appendStraightMove,
  getTrackEnd,
  getTrackEndMs,
  type Track,
} from '@/domain/motion/track';
import type { PlayContent } from '@/domain/schemas/play';

import { buildBallTimelines } from './ballTimelines';
import { FADE_MS, type SceneTimeline, type Timeline } from './timeline';

/** A token with no part in the scene leaves at once, and any other when the actions have ended. */
function moveToNextStart(
  tracks: Track[],
  resolved: ResolvedScene,
  nextStart: SceneState,
  actionsEndMs: number,
): void {
  const { scene, actions, end } = resolved;
  tracks.forEach((track, index) => {
    if (isReactingDefender(resolved, index)) return;
    const isInvolved =
      getItem(scene.tokens, index).kind === 'BALL' ||
      isHolder(end, index) ||
      actions.some((action) => hasPart(action, index));
    const startMs = isInvolved ? actionsEndMs : 0;
    const target = getItem(nextStart.positions, index);
    appendStraightMove(track, target, startMs, startMs + scene.durationMs);
  });
}

function cutToNextStart(tracks: Track[], nextStart: SceneState, cutMs: number): void {
  tracks.forEach((track, index) => {
    appendKeyframe(track, cutMs, getTrackEnd(track));
    appendKeyframe(track, cutMs, getItem(nextStart.positions, index));
  });
}

/** The next scene waits for a receiver to control the ball, and a scene with no action is shown. */
function getMinimumDurationMs({ scene }: ResolvedScene, actionsEndMs: number): number {
  if (actionsEndMs === 0) return scene.durationMs;
  return actionsEndMs + Math.round((CATCH_HOLD_MS * scene.durationMs) / DEFAULT_PACE_MS);
}

function buildSceneTimeline(
  resolved: ResolvedScene,
  next: ResolvedScene | undefined,
  sceneCount: number,
): Omit<SceneTimeline, 'sceneIndex' | 'startMs'> {
  const schedule = scheduleActions(resolved);
  const actionsEndMs = Math.max(0, ...schedule.map(({ endMs }) => endMs));
  const tokenTracks = buildActionTracks(resolved.start, schedule);
  const nextStart = next?.scene.startsWithFade ? undefined : next?.start;
  if (nextStart) moveToNextStart(tokenTracks, resolved, nextStart, actionsEndMs);
  simulateDefenders(tokenTracks, resolved, schedule, nextStart, sceneCount);

  let durationMs = Math.max(
    next ? getMinimumDurationMs(resolved, actionsEndMs) : 0,
    ...tokenTracks.map(getTrackEndMs),
  );
  let cutMs: number | null = null;
  if (next?.scene.startsWithFade) {
    cutMs = durationMs + FADE_MS;
    durationMs = cutMs + FADE_MS;
    cutToNextStart(tokenTracks, next.start, cutMs);
  }
  return {
    durationMs,
    actions: schedule.map(({ action, startMs, endMs }) => ({
      drawingIndex: action.drawingIndex,
      startMs,
      endMs,
    })),
    tokenTracks,
    balls: buildBallTimelines(resolved, schedule, next, durationMs),
    cutMs,
  };
}

/** Builds the motion of the shared scenes and of one option, by default the first. */
export function buildTimeline(play: PlayContent, optionId?: string | null): Timeline {
  const resolvedScenes = resolvePlay(play);
  const sceneIndices = listSceneIndices(play, optionId);
  let durationMs = 0;
  const scenes = sceneIndices.map((sceneIndex, index): SceneTimeline => {
    const next = getOptionalItem(resolvedScenes, sceneIndices[index + 1]);
    const resolved = getItem(resolvedScenes, sceneIndex);
    const sceneTimeline = buildSceneTimeline(resolved, next, sceneIndices.length);
    const startMs = durationMs;
    durationMs += sceneTimeline.durationMs;
    return { ...sceneTimeline, sceneIndex, startMs };
  });
  return { durationMs, scenes };
}
