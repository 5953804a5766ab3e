import { getItem, getLastItem } from '@/domain/arrays';
import { getDrawingOutline } from '@/domain/play/drawingOutline';
import {
  createSceneState,
  findMovedToken,
  placeToken,
  type SceneState,
} from '@/domain/play/sceneState';
import type { DrawingType, Point, SceneSnapshot } from '@/domain/schemas/play';

/** An arrow that moves a token. All indices are token indices. */
interface Movement {
  type: DrawingType;
  /** The curve from the token's position to the arrow's end, in metres. */
  path: Point[];
  /** The tokens that travel along `path`: the ball, a player, or a player and their ball. */
  movingIndices: number[];
  /** The moving tokens, a passer or shooter, and a loose ball that the movement collects. */
  involvedIndices: number[];
  /** The player who gains the ball by this movement. */
  receiverIndex: number | null;
}

export interface ScheduledMovement extends Movement {
  stepIndex: number;
}

function listIndices(...indices: (number | null)[]): number[] {
  return indices.filter((index) => index !== null);
}

function getParticipants(
  before: SceneState,
  after: SceneState,
  tokenIndex: number,
): Omit<Movement, 'type' | 'path'> {
  const { ballIndex, holderIndex } = before;
  const receiverIndex = after.holderIndex === holderIndex ? null : after.holderIndex;
  if (tokenIndex === ballIndex) {
    return {
      movingIndices: [ballIndex],
      involvedIndices: listIndices(ballIndex, holderIndex),
      receiverIndex,
    };
  }
  return {
    movingIndices: listIndices(tokenIndex, tokenIndex === holderIndex ? ballIndex : null),
    involvedIndices: listIndices(tokenIndex, tokenIndex === after.holderIndex ? ballIndex : null),
    receiverIndex,
  };
}

function listMovements(scene: SceneSnapshot): Movement[] {
  const movements: Movement[] = [];
  let state = createSceneState(scene.tokens);
  for (const drawing of scene.drawings) {
    const tokenIndex = findMovedToken(state, drawing);
    if (tokenIndex === null) continue;
    const { type } = drawing;
    const points = [getItem(state.positions, tokenIndex), ...drawing.points.slice(1)];
    const nextState = placeToken(state, tokenIndex, getLastItem(points));
    movements.push({
      type,
      path: getDrawingOutline({ type, points }),
      ...getParticipants(state, nextState, tokenIndex),
    });
    state = nextState;
  }
  return movements;
}

export function isTokenInvolved(movement: Movement, tokenIndex: number): boolean {
  return movement.receiverIndex === tokenIndex || movement.involvedIndices.includes(tokenIndex);
}

/** Returns true if `movement` is the cut that collects a `pass` into space. */
function isCutToPass(movement: Movement, pass: Movement): boolean {
  return (
    pass.type === 'ARROW_DASHED' &&
    pass.receiverIndex === null &&
    movement.receiverIndex === movement.movingIndices[0]
  );
}

/** Returns the first step in which `movement` can run, given one movement drawn before it. */
function getEarliestStep(movement: Movement, earlier: ScheduledMovement): number {
  if (
    isCutToPass(movement, earlier) &&
    !isTokenInvolved(earlier, getItem(movement.movingIndices, 0))
  ) {
    return earlier.stepIndex;
  }
  const waitsForScreen = earlier.type === 'SCREEN' && movement.type !== 'SCREEN';
  const sharesToken = movement.involvedIndices.some((index) => isTokenInvolved(earlier, index));
  if (waitsForScreen || sharesToken) return earlier.stepIndex + 1;
  const isReceiverMoving =
    movement.receiverIndex !== null && isTokenInvolved(earlier, movement.receiverIndex);
  return isReceiverMoving ? earlier.stepIndex : 0;
}

/** Holds a pass into space until the `cut` that collects it, unless a movement follows from it. */
function delayPassForCut(cut: ScheduledMovement, earlierMovements: ScheduledMovement[]): void {
  const pass = earlierMovements.findLast((earlier) => isCutToPass(cut, earlier));
  if (!pass) return;
  const movementsAfterPass = earlierMovements.slice(earlierMovements.indexOf(pass) + 1);
  const hasDependent = movementsAfterPass.some((movement) =>
    pass.involvedIndices.some((index) => isTokenInvolved(movement, index)),
  );
  if (!hasDependent) pass.stepIndex = cut.stepIndex;
}

/** Returns the scene's movements in the order drawn, each with the step in which it runs. */
export function scheduleMovements(scene: SceneSnapshot): ScheduledMovement[] {
  const schedule: ScheduledMovement[] = [];
  for (const movement of listMovements(scene)) {
    const stepIndex = Math.max(0, ...schedule.map((earlier) => getEarliestStep(movement, earlier)));
    const scheduledMovement = { ...movement, stepIndex };
    delayPassForCut(scheduledMovement, schedule);
    schedule.push(scheduledMovement);
  }
  return schedule;
}
