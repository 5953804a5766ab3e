import { isBallArrowType, isReleaseType, isRunType } from '@/domain/actions/drawingTypes';
import type { ResolvedAction } from '@/domain/actions/resolveScene';
import { PASSING_DISTANCE } from '@/domain/actions/screens';

import { getRunTimeFraction, JOIN_SPEED } from './runProfile';

// Times are whole milliseconds at the default pace, and speeds are metres per second. The durations
// are fitted to SkillCorner's open Liga ACB tracking data, with passes at the slow end so that the
// eye can follow them.
const RUN = { baseMs: 600, speed: 4.5 };
const PASS = { baseMs: 100, speed: 14 };
const SHOT = { baseMs: 300, speed: 7 };
const STANDING_MS = 200;
const FOLLOW_THROUGH_MS = 100;
export const CATCH_HOLD_MS = 300;
/** The end of a run, in which a ball that is handed off or collected changes hands. */
export const TRANSFER_MS = 200;

export function getActionDurationMs({ type, length }: ResolvedAction): number {
  if (isRunType(type) && length === 0) return STANDING_MS;
  const ballFlight = type === 'ARROW_DASHED' ? PASS : SHOT;
  const { baseMs, speed } = isRunType(type) ? RUN : ballFlight;
  return baseMs + Math.round((1000 * length) / speed);
}

/**
 * Returns the least time from the start of `earlier` to the start of `later`, which can be
 * negative, or null if the rule does not relate the two. `actions` is the scene's whole list.
 */
type TimingRule = (
  earlier: ResolvedAction,
  later: ResolvedAction,
  actions: ResolvedAction[],
) => number | null;

function getActorBusyMs(action: ResolvedAction): number {
  return isRunType(action.type) ? getActionDurationMs(action) : FOLLOW_THROUGH_MS;
}

const waitForOwnAction: TimingRule = (earlier, later) =>
  earlier.actorIndex === later.actorIndex ? getActorBusyMs(earlier) : null;

/** A run waits for the catch of any ball, and a pass or shot only for the ball that it releases. */
const waitForCatch: TimingRule = (earlier, later) => {
  if (isRunType(later.type)) {
    return earlier.receiverIndex === later.actorIndex ? getActionDurationMs(earlier) : null;
  }
  return earlier.ballIndex === later.ballIndex
    ? getActionDurationMs(earlier) + CATCH_HOLD_MS
    : null;
};

const waitForReceiver: TimingRule = (earlier, later) =>
  later.receiverIndex === earlier.actorIndex
    ? getActorBusyMs(earlier) - getActionDurationMs(later)
    : null;

const waitForLooseBall: TimingRule = (earlier, later) =>
  !isReleaseType(later.type) && later.ballIndex !== null && later.ballIndex === earlier.ballIndex
    ? getActionDurationMs(earlier) + TRANSFER_MS - getActionDurationMs(later)
    : null;

const waitForScreen: TimingRule = (earlier, later) => {
  if (earlier.type !== 'SCREEN') return null;
  const { targetIndex, drawingIndex } = earlier;
  const isWaiting =
    later.actorIndex === targetIndex ||
    (isBallArrowType(later.type) && targetIndex !== null && later.targetIndex === targetIndex) ||
    later.usedScreens.some((screen) => screen.drawingIndex === drawingIndex);
  return isWaiting ? getActionDurationMs(earlier) : null;
};

const holdScreenUntilUsed: TimingRule = (earlier, later, actions) => {
  const screen = earlier.usedScreens.find(
    ({ screenerIndex }) => screenerIndex === later.actorIndex,
  );
  if (!screen || !isRunType(later.type)) return null;
  // A run that joins another does not slow at its end, and so is slower before it.
  const canJoinNextRun = actions.some(
    ({ type, actorIndex, drawingIndex }) =>
      isRunType(type) && actorIndex === earlier.actorIndex && drawingIndex > earlier.drawingIndex,
  );
  const timeFraction = getRunTimeFraction((screen.pathLength + PASSING_DISTANCE) / earlier.length, {
    entrySpeed: 0,
    exitSpeed: canJoinNextRun ? JOIN_SPEED : 0,
  });
  return Math.ceil(timeFraction * getActionDurationMs(earlier));
};

/**
 * With several balls only a shot cues a run, so that each group in a drill keeps its own time. The
 * rebounder of that shot does not wait for it, but runs in with the shooter.
 */
const waitForRelease: TimingRule = (earlier, later) => {
  const isCue =
    earlier.before.possessions.length > 1
      ? earlier.type === 'ARROW_DOTTED' && earlier.ballIndex !== later.ballIndex
      : isReleaseType(earlier.type);
  if (!isCue || !isRunType(later.type)) return null;
  return earlier.type === 'HANDOFF' ? getActionDurationMs(earlier) : 0;
};

/** Without these a player or a ball would be in two places at once. */
export const PHYSICAL_RULES = [waitForOwnAction, waitForCatch, waitForReceiver, waitForLooseBall];

/** These are good basketball, and "With previous" overrides them. */
export const TACTICAL_RULES = [waitForScreen, holdScreenUntilUsed, waitForRelease];
