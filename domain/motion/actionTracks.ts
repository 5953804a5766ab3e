import { isRunType } from '@/domain/actions/drawingTypes';
import { listHeldBalls, type SceneState } from '@/domain/actions/sceneState';
import { getItem, listFractions } from '@/domain/arrays';
import { interpolatePoint } from '@/domain/geometry/points';
import { samplePolyline } from '@/domain/geometry/polylines';

import { getRunProgress, JOIN_SPEED } from './runProfile';
import type { ScheduledAction } from './scheduleActions';
import { getActionDurationMs, TRANSFER_MS } from './timingRules';
import {
  appendKeyframe,
  appendStraightMove,
  createTrack,
  getTrackEndMs,
  type Track,
} from './track';

/** At the default pace. */
const KEYFRAME_INTERVAL_MS = 80;
/** Bounds the cost of a run that lasts for minutes. */
const MAX_RUN_STEP_COUNT = 150;

function getAverageSpeed({ action, startMs, endMs }: ScheduledAction): number {
  return action.length / (endMs - startMs);
}

/** Returns the speed at which `run` meets the actor's `adjacentRun`, relative to its own average. */
function getJoinSpeed(run: ScheduledAction, adjacentRun: ScheduledAction | undefined): number {
  if (!adjacentRun || run.action.length === 0) return 0;
  return JOIN_SPEED * Math.min(1, getAverageSpeed(adjacentRun) / getAverageSpeed(run));
}

function appendRun(tracks: Track[], run: ScheduledAction, schedule: ScheduledAction[]): void {
  const { action, startMs, endMs } = run;
  const { actorIndex, ballIndex, before, after } = action;
  const actorRuns = schedule.filter(
    (other) => other.action.actorIndex === actorIndex && isRunType(other.action.type),
  );
  const profile = {
    entrySpeed: getJoinSpeed(
      run,
      actorRuns.find((other) => other.endMs === startMs),
    ),
    exitSpeed: getJoinSpeed(
      run,
      actorRuns.find((other) => other.startMs === endMs),
    ),
  };
  const unpacedMs = getActionDurationMs(action);
  const timeFractions = listFractions(
    Math.min(Math.ceil(unpacedMs / KEYFRAME_INTERVAL_MS), MAX_RUN_STEP_COUNT),
  );
  const points = samplePolyline(
    action.path,
    timeFractions.map((timeFraction) => getRunProgress(timeFraction, profile)),
  );
  const transferFraction = TRANSFER_MS / unpacedMs;
  const heldBalls = listHeldBalls(before, actorIndex);

  for (const tokenIndex of [actorIndex, ...heldBalls]) {
    const track = getItem(tracks, tokenIndex);
    timeFractions.forEach((timeFraction, index) => {
      let point = getItem(points, index);
      const remainingTransfer = (1 - timeFraction) / transferFraction;
      if (tokenIndex === ballIndex && remainingTransfer < 1) {
        point = interpolatePoint(getItem(after.positions, ballIndex), point, remainingTransfer);
      }
      appendKeyframe(track, startMs + timeFraction * (endMs - startMs), point);
    });
  }

  if (ballIndex !== null && !heldBalls.includes(ballIndex)) {
    const track = getItem(tracks, ballIndex);
    const transferStartMs = Math.max(
      endMs - transferFraction * (endMs - startMs),
      getTrackEndMs(track),
    );
    appendStraightMove(track, getItem(after.positions, ballIndex), transferStartMs, endMs);
  }
}

/** Returns each token's motion through a scene's actions, in token order. */
export function buildActionTracks(start: SceneState, schedule: ScheduledAction[]): Track[] {
  const tracks = start.positions.map(createTrack);
  for (const scheduledAction of schedule) {
    const { action, startMs, endMs } = scheduledAction;
    if (isRunType(action.type)) {
      appendRun(tracks, scheduledAction, schedule);
    } else if (action.ballIndex !== null) {
      const track = getItem(tracks, action.ballIndex);
      appendKeyframe(track, startMs, getItem(action.before.positions, action.ballIndex));
      appendKeyframe(track, endMs, getItem(action.after.positions, action.ballIndex));
    }
  }
  return tracks;
}
