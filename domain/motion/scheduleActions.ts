import { isReleaseType, isRunType } from '@/domain/actions/drawingTypes';
import type { ResolvedAction, ResolvedScene } from '@/domain/actions/resolveScene';
import { DEFAULT_PACE_MS } from '@/domain/limits';

import { getActionDurationMs, PHYSICAL_RULES, TACTICAL_RULES } from './timingRules';

/** Times are from the start of the scene, at the scene's pace. */
export interface ScheduledAction {
  action: ResolvedAction;
  startMs: number;
  endMs: number;
}

/** A node of the precedence graph. Times are at the default pace. */
interface Task {
  action: ResolvedAction;
  startMs: number;
  durationMs: number;
  successors: { task: Task; lagMs: number }[];
}

const ALL_RULES = [...PHYSICAL_RULES, ...TACTICAL_RULES];

/** Returns the least time from the start of `earlier` to that of `later`, or -Infinity for none. */
function getLagMs(
  earlier: Task,
  later: ResolvedAction,
  isAdjacent: boolean,
  actions: ResolvedAction[],
): number {
  let lagMs = -Infinity;
  if (later.timing === 'AFTER_PREVIOUS') lagMs = earlier.durationMs;
  if (later.timing === 'WITH_PREVIOUS' && isAdjacent) lagMs = 0;
  for (const applyRule of later.timing === 'WITH_PREVIOUS' ? PHYSICAL_RULES : ALL_RULES) {
    lagMs = Math.max(lagMs, applyRule(earlier.action, later, actions) ?? -Infinity);
  }
  return lagMs;
}

function scheduleEarliest(actions: ResolvedAction[]): Task[] {
  const tasks: Task[] = [];
  for (const action of actions) {
    const durationMs = getActionDurationMs(action);
    const task: Task = { action, startMs: 0, durationMs, successors: [] };
    for (const earlier of tasks) {
      const lagMs = getLagMs(earlier, action, earlier === tasks.at(-1), actions);
      if (lagMs === -Infinity) continue;
      earlier.successors.push({ task, lagMs });
      task.startMs = Math.max(task.startMs, earlier.startMs + lagMs);
    }
    tasks.push(task);
  }
  return tasks;
}

/** Returns true for a screen, and for a run into a catch or a hand-off. */
function shouldArriveJustInTime(action: ResolvedAction, actions: ResolvedAction[]): boolean {
  const { type, timing, actorIndex, drawingIndex } = action;
  if (timing !== 'AUTO' || !isRunType(type)) return false;
  if (type === 'SCREEN') return true;
  const nextAction = actions.find(
    (other) =>
      other.drawingIndex > drawingIndex &&
      (other.actorIndex === actorIndex || other.receiverIndex === actorIndex),
  );
  return nextAction?.receiverIndex === actorIndex && isReleaseType(nextAction.type);
}

/** Times a scene's unblocked actions by the critical path method, and returns them in list order. */
export function scheduleActions({ scene, actions }: ResolvedScene): ScheduledAction[] {
  const playedActions = actions.filter((action) => !action.isBlocked);
  const tasks = scheduleEarliest(playedActions);
  const endMs = Math.max(0, ...tasks.map((task) => task.startMs + task.durationMs));
  for (const task of [...tasks].reverse()) {
    if (!shouldArriveJustInTime(task.action, playedActions)) continue;
    task.startMs = Math.min(
      endMs - task.durationMs,
      ...task.successors.map((successor) => successor.task.startMs - successor.lagMs),
    );
  }

  const paceFactor = scene.durationMs / DEFAULT_PACE_MS;
  return tasks.map(({ action, startMs, durationMs }) => ({
    action,
    startMs: Math.round(startMs * paceFactor),
    endMs: Math.round((startMs + durationMs) * paceFactor),
  }));
}
