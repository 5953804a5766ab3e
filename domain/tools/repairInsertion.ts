import { resolvePlay } from '@/domain/actions/resolvePlay';
import {
  getStateBefore,
  type ResolvedAction,
  type ResolvedScene,
} from '@/domain/actions/resolveScene';
import { findHolder, isHolder } from '@/domain/actions/sceneState';
import { getOptionalItem, findMinimumIndex, getItem, getLastItem } from '@/domain/arrays';
import { getDistance } from '@/domain/geometry/points';
import { updateScene } from '@/domain/play/sceneStarts';
import type { Play, Point } from '@/domain/schemas/play';

import { type ArrowToolId, findActorInState } from './dragActor';
import { createDraft, type Draft, type Insertion } from './insertAction';
import { getResolvedToolScene, getScene, type ToolContext } from './tool';

// Erasing an action leaves evidence, and a drag that removes it is the erased action, drawn again.
// An action that lacks its ball is always evidence. Weak evidence, a displaced arrow end or a cut
// with the ball, has other causes too, so it counts only for a player whose action was erased.

/** In metres. An arrow end this far from where it was drawn costs 1, and so does any further one. */
const FULL_DISPLACEMENT = 1.5;
/** The saving from bringing one displaced end back to within 1 m. */
const MIN_SAVING = 1 / 3;
/** Outweighs every displacement in a scene of ordinary length. */
const MISSING_BALL_COST = 10;
/** Each reading resolves the whole scene, so a very long scene tries only its latest ones. */
const MAX_RESOLVED_ACTION_COUNT = 2000;

function lacksBall(action: ResolvedAction): boolean {
  const { type, isBlocked, before, actorIndex, targetIndex, ballIndex } = action;
  if (type === 'DRIBBLE') return !isHolder(before, actorIndex);
  const isCollectingRun = getOptionalItem(before.tokens, targetIndex)?.kind === 'BALL';
  return isBlocked || (isCollectingRun && ballIndex === null);
}

function countMissingBalls(scenes: ResolvedScene[]): number {
  return scenes.flatMap(({ actions }) => actions.filter(lacksBall)).length;
}

function getDisplacementCost({ scene, actions }: ResolvedScene): number {
  const getEndCost = (drawnPoint: Point, resolvedPoint: Point): number =>
    Math.min(getDistance(drawnPoint, resolvedPoint) / FULL_DISPLACEMENT, 1);
  return actions.reduce((cost, { drawingIndex, path, aim }) => {
    const { points } = getItem(scene.drawings, drawingIndex);
    return (
      cost + getEndCost(getItem(points, 0), getItem(path, 0)) + getEndCost(getLastItem(points), aim)
    );
  }, 0);
}

function getWeakEvidenceCost(resolved: ResolvedScene): number {
  const carryingRuns = resolved.actions.filter(
    ({ type, before, actorIndex }) =>
      (type === 'ARROW_SOLID' || type === 'SCREEN') && isHolder(before, actorIndex),
  );
  return getDisplacementCost(resolved) + carryingRuns.length;
}

/**
 * Returns a function that counts how many actions of later scenes regain their ball in a draft. That
 * depends only on who ends the scene with each ball, so it is computed once for each such outcome.
 */
function createLaterRepairCounter({ play, sceneIndex }: ToolContext): (draft: Draft) => number {
  const countLaterMissingBalls = (version: Play): number =>
    countMissingBalls(resolvePlay(version).slice(sceneIndex + 1));
  const missingBallCount = countLaterMissingBalls(play);
  const countByHolders = new Map<string, number>();
  return ({ drawings, resolved: { end } }) => {
    if (missingBallCount === 0) return 0;
    const holders = end.tokens.map((_, index) => findHolder(end, index)).join();
    const count =
      countByHolders.get(holders) ??
      missingBallCount - countLaterMissingBalls(updateScene(play, sceneIndex, { drawings }));
    countByHolders.set(holders, count);
    return count;
  };
}

function hasErasedAction(context: ToolContext, tokenIndex: number): boolean {
  const { tokens, erasedActorIds = [] } = getScene(context);
  return erasedActorIds.includes(getItem(tokens, tokenIndex).id);
}

/** Reads a drag at each index at which someone is where it starts, latest first. */
function listReadings(context: ToolContext, toolId: ArrowToolId, stroke: Point[]): Insertion[] {
  const resolved = getResolvedToolScene(context);
  const { actions, scene } = resolved;
  const indices = [...actions.map(({ drawingIndex }) => drawingIndex), scene.drawings.length];
  const readings = indices.reverse().flatMap((index): Insertion[] => {
    const state = getStateBefore(resolved, index);
    const actor = findActorInState(context, state, toolId, getItem(stroke, 0));
    if (!actor) return [];
    const reading = { toolId, actor, stroke, index };
    // Auto reads a dribble that ends at the ring, or on a teammate's token, as a shot or a pass.
    const canBeErasedDribble =
      toolId === 'AUTO' &&
      isHolder(state, actor.tokenIndex) &&
      hasErasedAction(context, actor.tokenIndex);
    return canBeErasedDribble ? [reading, { ...reading, toolId: 'DRIBBLE' }] : [reading];
  });
  return readings.slice(0, Math.ceil(MAX_RESOLVED_ACTION_COUNT / indices.length));
}

/** Returns the reading of a drag that repairs most, or of equal ones the latest, if any repairs. */
export function findRepairInsertion(
  context: ToolContext,
  toolId: ArrowToolId,
  stroke: Point[],
): Insertion | undefined {
  const { play, sceneIndex } = context;
  const { erasedActorIds = [] } = getScene(context);
  const isIntact =
    erasedActorIds.length === 0 && countMissingBalls(resolvePlay(play).slice(sceneIndex)) === 0;
  if (isIntact) return undefined;

  const resolved = getResolvedToolScene(context);
  const missingBallCount = countMissingBalls([resolved]);
  const weakEvidenceCost = getWeakEvidenceCost(resolved);
  const countLaterRepairs = createLaterRepairCounter(context);
  const readings = listReadings(context, toolId, stroke);
  const bestIndex = findMinimumIndex(readings, (reading) => {
    const draft = createDraft(context, reading);
    const repairCount = missingBallCount - countMissingBalls([draft.resolved]);
    if (repairCount < 0) return Infinity;
    const weakEvidenceSaving = hasErasedAction(context, reading.actor.tokenIndex)
      ? weakEvidenceCost - getWeakEvidenceCost(draft.resolved)
      : 0;
    const saving =
      MISSING_BALL_COST * (repairCount + countLaterRepairs(draft)) + weakEvidenceSaving;
    return saving >= MIN_SAVING ? -saving : Infinity;
  });
  return getOptionalItem(readings, bestIndex);
}
