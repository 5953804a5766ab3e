import { findTokenIndex, isHolder, type SceneState } from '@/domain/actions/sceneState';
import { getItem } from '@/domain/arrays';
import { getBasket } from '@/domain/court/dimensions';
import { getDirection, getDistance, translatePoint } from '@/domain/geometry/points';
import type { Point } from '@/domain/schemas/play';

// In metres.
const ON_BALL_DISTANCE = 1.3;
const MAX_HELP_DISTANCE = 3.5;

/** From Franks, Miller, Bornn and Goldsberry (2015). */
const HELP_WEIGHTS = { attacker: 0.62, ball: 0.11, basket: 0.27 };

function getManPosition(state: SceneState, attackerIndex: number, basket: Point): Point {
  const attacker = getItem(state.positions, attackerIndex);
  if (isHolder(state, attackerIndex)) {
    return translatePoint(attacker, getDirection(attacker, basket), ON_BALL_DISTANCE);
  }
  const ball = getItem(state.positions, state.possessions.at(-1)?.ballIndex ?? attackerIndex);
  const getHelpCoordinate = (axis: 0 | 1): number =>
    HELP_WEIGHTS.attacker * attacker[axis] +
    HELP_WEIGHTS.ball * ball[axis] +
    HELP_WEIGHTS.basket * basket[axis];
  const help: Point = [getHelpCoordinate(0), getHelpCoordinate(1)];
  const distance = Math.min(getDistance(attacker, help), MAX_HELP_DISTANCE);
  return translatePoint(attacker, getDirection(attacker, help), distance);
}

/** Returns, in token order, where each assigned defender rests in `state`, and null for the rest. */
export function getDefenderPositions(state: SceneState): (Point | null)[] {
  const { defence, format, tokens } = state;
  return state.assignments.map((assignment) => {
    if (!defence || !assignment || !('attackerId' in assignment)) return null;
    const attackerIndex = findTokenIndex(tokens, assignment.attackerId);
    if (attackerIndex === null) return null;
    return getManPosition(state, attackerIndex, getBasket(defence.basketSide, format));
  });
}
