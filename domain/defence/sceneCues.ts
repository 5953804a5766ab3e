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

/** Defenders switch as the runner reaches the screen. */
function listSwitchCues({ action, startMs, endMs }: ScheduledAction): Cue[] {
  const { assignments } = action.after;
  if (assignments === action.before.assignments) return [];
  const progress = getItem(action.usedScreens, 0).pathLength / action.length;
  const timeFraction = getRunTimeFraction(progress, { entrySpeed: 0, exitSpeed: 0 });
  const timeMs = startMs + timeFraction * (endMs - startMs);
  return [{ timeMs, applyTo: (state) => ({ ...state, assignments }) }];
}

/** Returns a scene's cues in time order. */
export function listCues(schedule: ScheduledAction[]): Cue[] {
  return [...schedule.flatMap(listPossessionCues), ...schedule.flatMap(listSwitchCues)].sort(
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
