import { resolvePlay } from '@/domain/actions/resolvePlay';
import {
  getStateBefore,
  type ResolvedAction,
  type ResolvedScene,
} from '@/domain/actions/resolveScene';
import { isHolder } from '@/domain/actions/sceneState';
import { findMinimumIndex, getItem, getLastItem } from '@/domain/arrays';
import { getDistance } from '@/domain/geometry/points';
import { updateScene } from '@/domain/play/sceneStarts';
import type { Play, Point } from '@/domain/schemas/play';

import { type ArrowToolId, findActorInState } from './dragActor';
import { countBlockedActions, createDraft, type Insertion } from './insertAction';
import { getResolvedToolScene, type ToolContext } from './tool';

// Erasing an action leaves evidence: later actions are blocked, or no longer start or end where they
// were drawn. A drag that removes that evidence is the erased action, drawn again.

/** In metres. An arrow end this far from where it was drawn costs 1, and so does any further one. */
const FULL_DISPLACEMENT = 1.5;
/** The saving from bringing one displaced end back to within 1 m. */
const MIN_COST_REDUCTION = 1 / 3;
/** Outweighs every displacement in a scene of ordinary length. */
const MISSING_BALL_COST = 10;

function getDisplacementCost(drawnPoint: Point, resolvedPoint: Point): number {
  return Math.min(getDistance(drawnPoint, resolvedPoint) / FULL_DISPLACEMENT, 1);
}

function getActionCost(action: ResolvedAction, drawnPoints: Point[]): number {
  const { type, isBlocked, before, actorIndex, path, aim } = action;
  const lacksBall = isBlocked || (type === 'DRIBBLE' && !isHolder(before, actorIndex));
  return (
    (lacksBall ? MISSING_BALL_COST : 0) +
    getDisplacementCost(getItem(drawnPoints, 0), getItem(path, 0)) +
    getDisplacementCost(getLastItem(drawnPoints), aim)
  );
}

function getSceneCost({ scene, actions }: ResolvedScene): number {
  return actions.reduce(
    (cost, action) =>
      cost + getActionCost(action, getItem(scene.drawings, action.drawingIndex).points),
    0,
  );
}

function getLaterScenesCost(play: Play, sceneIndex: number): number {
  return resolvePlay(play)
    .slice(sceneIndex + 1)
    .reduce((cost, resolved) => cost + MISSING_BALL_COST * countBlockedActions(resolved), 0);
}

/**
 * Reads a drag at each index at which someone is where it starts, and returns the reading that
 * repairs most, or of equal ones the latest. Returns undefined if none repairs anything.
 */
export function findRepairInsertion(
  context: ToolContext,
  toolId: ArrowToolId,
  stroke: Point[],
): Insertion | undefined {
  const { play, sceneIndex } = context;
  const resolved = getResolvedToolScene(context);
  const laterScenesCost = getLaterScenesCost(play, sceneIndex);
  const maxCost = getSceneCost(resolved) + laterScenesCost - MIN_COST_REDUCTION;
  if (maxCost < 0) return undefined;

  const indices = [
    ...resolved.actions.map(({ drawingIndex }) => drawingIndex),
    resolved.scene.drawings.length,
  ];
  const insertions = indices.reverse().flatMap((index) => {
    const actor = findActorInState(
      context,
      getStateBefore(resolved, index),
      toolId,
      getItem(stroke, 0),
    );
    return actor ? [{ toolId, actor, stroke, index }] : [];
  });
  const bestIndex = findMinimumIndex(insertions, (insertion) => {
    const draft = createDraft(context, insertion);
    let cost = getSceneCost(draft.resolved);
    if (laterScenesCost > 0) {
      cost += getLaterScenesCost(
        updateScene(play, sceneIndex, { drawings: draft.drawings }),
        sceneIndex,
      );
    }
    return cost <= maxCost ? cost : Infinity;
  });
  return insertions[bestIndex ?? -1];
}
