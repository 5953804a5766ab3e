import { getItem } from '@/domain/arrays';
import { type Approach, getNearestApproach } from '@/domain/geometry/polylines';
import type { Point, Token } from '@/domain/schemas/play';

import type { ActionPath } from './actionPath';
import { areTeammates, type PendingScreen, type SceneState } from './sceneState';

// In metres.
export const SCREEN_RADIUS = 2;
/** How far beyond its nearest approach a run must continue to have passed a point. */
export const PASSING_DISTANCE = 0.5;

export interface UsedScreen extends PendingScreen {
  /** The length of the run up to its nearest approach to the screener. */
  pathLength: number;
}

/** Returns the nearest approach of a run that passes `point`, or null if it does not pass it. */
export function findPassingApproach({ path, length }: ActionPath, point: Point): Approach | null {
  const approach = getNearestApproach(path, point);
  const isPassing =
    approach.distance <= SCREEN_RADIUS && approach.pathLength + PASSING_DISTANCE <= length;
  return isPassing ? approach : null;
}

/** Returns the pending screens that a cut or dribble uses, in the order that it reaches them. */
export function listUsedScreens(
  state: SceneState,
  runnerIndex: number,
  run: ActionPath,
): UsedScreen[] {
  const { tokens, positions, pendingScreens } = state;
  return pendingScreens
    .filter(({ screenerIndex, targetIndex }) =>
      targetIndex === null
        ? areTeammates(getItem(tokens, screenerIndex), getItem(tokens, runnerIndex))
        : targetIndex === runnerIndex,
    )
    .flatMap((screen) => {
      const approach = findPassingApproach(run, getItem(positions, screen.screenerIndex));
      return approach ? [{ ...screen, pathLength: approach.pathLength }] : [];
    })
    .sort((first, second) => first.pathLength - second.pathLength);
}

/** Returns the assignments after the defenders of a runner and of each screener have switched. */
export function switchAssignments(
  state: SceneState,
  runnerIndex: number,
  usedScreens: UsedScreen[],
): Token['assignment'][] {
  let { assignments } = state;
  const findDefender = (attackerIndex: number): number =>
    assignments.findIndex(
      (assignment) =>
        assignment !== null &&
        'attackerId' in assignment &&
        assignment.attackerId === getItem(state.tokens, attackerIndex).id,
    );

  for (const { screenerIndex, isHandoff } of usedScreens) {
    const runnerDefender = findDefender(runnerIndex);
    const screenerDefender = findDefender(screenerIndex);
    if (isHandoff || runnerDefender === -1 || screenerDefender === -1) continue;
    const switchedAssignments = [...assignments];
    switchedAssignments[runnerDefender] = getItem(assignments, screenerDefender);
    switchedAssignments[screenerDefender] = getItem(assignments, runnerDefender);
    assignments = switchedAssignments;
  }
  return assignments;
}
