import { isRunType } from '@/domain/actions/drawingTypes';
import type { SceneState } from '@/domain/actions/sceneState';
import { getItem } from '@/domain/arrays';
import { getRunTimeFraction } from '@/domain/motion/runProfile';
import type { ScheduledAction } from '@/domain/motion/scheduleActions';
import type { Point } from '@/domain/schemas/play';

/** The part of a run for which a screen holds up the runner's defender. */
const SCREENED_RUN_FRACTION = 0.75;

/** A change of possession or of match-ups, at the time that the defence responds to it. */
interface Cue {
  timeMs: number;
  applyTo: (state: SceneState) => SceneState;
}

/** A period in which a screen slows one defender. */
export interface ScreenHold {
  startMs: number;
  endMs: number;
  /** Present for a zone defender, who is slowed only while next to the screener. */
  screenerPosition?: Point;
}

/** A pass counts from its release, so that the close-out starts as the ball leaves. */
function listPossessionCues({ action, startMs, endMs }: ScheduledAction): Cue[] {
  const { type, ballIndex, receiverIndex } = action;
  if (ballIndex === null) return [];
  const applyTo = (state: SceneState): SceneState => ({
    ...state,
    possessions: state.possessions.map((possession) =>
      possession.ballIndex === ballIndex ? { ballIndex, holderIndex: receiverIndex } : possession,
    ),
  });
  return [{ timeMs: type === 'ARROW_DASHED' ? startMs : endMs, applyTo }];
}

function createAssignmentCue(timeMs: number, assignments: SceneState['assignments']): Cue {
  return { timeMs, applyTo: (state) => ({ ...state, assignments }) };
}

/**
 * Defenders switch as the runner reaches the screen. If they do not switch, the screener's defender
 * also guards a dribbler from then until the dribble ends, which is what leaves the screener free.
 */
function listScreenCues({ action, startMs, endMs }: ScheduledAction): Cue[] {
  const { type, actorIndex, usedScreens, length, before, after } = action;
  const [screen] = usedScreens;
  if (!screen) return [];
  const timeFraction = getRunTimeFraction(screen.pathLength / length, {
    entrySpeed: 0,
    exitSpeed: 0,
  });
  const screenMs = startMs + timeFraction * (endMs - startMs);
  if (after.assignments !== before.assignments) {
    return [createAssignmentCue(screenMs, after.assignments)];
  }
  if (type !== 'DRIBBLE' || after.defence?.isSwitchingEnabled) return [];

  const screenerId = getItem(after.tokens, screen.screenerIndex).id;
  const helpAssignments = after.assignments.map((assignment) =>
    assignment && 'attackerId' in assignment && assignment.attackerId === screenerId
      ? { attackerId: getItem(after.tokens, actorIndex).id }
      : assignment,
  );
  return [
    createAssignmentCue(screenMs, helpAssignments),
    createAssignmentCue(endMs, after.assignments),
  ];
}

/** Returns a scene's cues in time order. */
export function listCues(schedule: ScheduledAction[]): Cue[] {
  return [...schedule.flatMap(listPossessionCues), ...schedule.flatMap(listScreenCues)].sort(
    (first, second) => first.timeMs - second.timeMs,
  );
}

/** A runner's defender is held up unless they switch. A zone defender is held by any set screen. */
export function listScreenHolds(schedule: ScheduledAction[], defenderIndex: number): ScreenHold[] {
  return schedule.flatMap(({ action, startMs, endMs }): ScreenHold[] => {
    const { type, actorIndex, usedScreens, before, after } = action;
    const assignment = getItem(after.assignments, defenderIndex);
    if (assignment === null || assignment !== before.assignments[defenderIndex]) return [];
    if ('attackerId' in assignment) {
      const isScreened =
        usedScreens.length > 0 && assignment.attackerId === getItem(after.tokens, actorIndex).id;
      const releaseMs = startMs + SCREENED_RUN_FRACTION * (endMs - startMs);
      return isScreened ? [{ startMs, endMs: releaseMs }] : [];
    }
    if (type !== 'SCREEN') return [];
    const nextRun = schedule.find(
      (other) =>
        other.action.actorIndex === actorIndex &&
        isRunType(other.action.type) &&
        other.startMs >= endMs,
    );
    const screenerPosition = getItem(after.positions, actorIndex);
    return [{ startMs: endMs, endMs: nextRun?.startMs ?? Infinity, screenerPosition }];
  });
}
