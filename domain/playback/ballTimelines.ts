import { isRunType } from '@/domain/actions/drawingTypes';
import type { ResolvedScene } from '@/domain/actions/resolveScene';
import { findHolder } from '@/domain/actions/sceneState';
import { getBallOffset } from '@/domain/diagram/tokenLayout';
import type { ScheduledAction } from '@/domain/motion/scheduleActions';
import { appendStraightMove, createTrack, getTrackEndMs } from '@/domain/motion/track';

import type { BallTimeline } from './timeline';

const SHOULDER_CHANGE_MS = 300;

/** Returns how each ball is drawn through a scene: at which shoulder, and when it is in the air. */
export function buildBallTimelines(
  resolved: ResolvedScene,
  schedule: ScheduledAction[],
  next: ResolvedScene | undefined,
  durationMs: number,
): BallTimeline[] {
  return resolved.start.possessions.map(({ ballIndex }) => {
    const ballActions = schedule.filter(
      ({ action }) =>
        action.ballIndex === ballIndex ||
        (isRunType(action.type) && findHolder(action.before, ballIndex) === action.actorIndex),
    );
    const offsetTrack = createTrack(getBallOffset(resolved, ballIndex));
    for (const { action, startMs, endMs } of ballActions) {
      // A run that collects the ball starts before the ball has come to rest.
      const moveStartMs = Math.max(startMs, getTrackEndMs(offsetTrack));
      const offset = getBallOffset({ ...resolved, start: action.after }, ballIndex);
      appendStraightMove(offsetTrack, offset, moveStartMs, endMs);
    }
    if (next) {
      const moveStartMs = Math.max(durationMs - SHOULDER_CHANGE_MS, getTrackEndMs(offsetTrack));
      appendStraightMove(offsetTrack, getBallOffset(next, ballIndex), moveStartMs, durationMs);
    }

    const shots = ballActions
      .filter(({ action }) => action.type === 'ARROW_DOTTED')
      .map(({ action, startMs, endMs }) => ({ drawingIndex: action.drawingIndex, startMs, endMs }));
    return { ballIndex, offsetTrack, shots };
  });
}
