import type { ResolvedAction } from '@/domain/actions/resolveScene';
import { findTokenIndex, isHolder, type SceneState } from '@/domain/actions/sceneState';
import { getItem } from '@/domain/arrays';
import { getDefenderPositions } from '@/domain/defence/defenderPositions';
import { getDistance } from '@/domain/geometry/points';
import type { Point } from '@/domain/schemas/play';

import type { Instruction, Phrase } from './caption';
import type { CaptionContext } from './captionContext';
import { type CourtLocation, describeDestination, locatePoint } from './courtAreas';

/** In metres. Two zone defenders who share the ball stand just inside this. */
const ON_BALL_RADIUS = 2;
const GUARD_BALL: Phrase = ['guard', ' the ball'];

function findGuardedAttacker(state: SceneState, defenderIndex: number): number | null {
  const assignment = state.assignments[defenderIndex];
  return assignment && 'attackerId' in assignment
    ? findTokenIndex(state.tokens, assignment.attackerId)
    : null;
}

function getManReaction(action: ResolvedAction, defenderIndex: number): Phrase | null {
  const { type, actorIndex, receiverIndex, usedScreens, before, after } = action;
  const attackerIndex = findGuardedAttacker(after, defenderIndex);
  if (attackerIndex === null) return null;
  if (attackerIndex !== findGuardedAttacker(before, defenderIndex)) {
    return ['switch', ' onto ', attackerIndex];
  }
  if (type === 'ARROW_DASHED' && receiverIndex === attackerIndex) {
    return ['close', ' out as ', attackerIndex, ' catches'];
  }
  if (actorIndex !== attackerIndex) return null;
  if (type === 'ARROW_DASHED') return ['drop', ' off to help after the pass'];
  if (type === 'ARROW_DOTTED') return ['contest', ' the shot'];
  const screen = usedScreens.find(({ isHandoff }) => !isHandoff);
  return screen ? ['fight', ' through ', screen.screenerIndex, "'s screen"] : null;
}

function listManInstructions(
  defenderIndex: number,
  attackerIndex: number,
  { resolved }: CaptionContext,
): Instruction[] {
  const ballText = isHolder(resolved.start, attackerIndex) ? ', who has the ball' : '';
  const instructions: Instruction[] = [
    { phrase: ['guard', ' ', attackerIndex, ballText], drawingIndices: [] },
  ];
  for (const action of resolved.actions) {
    const phrase = !action.isBlocked && getManReaction(action, defenderIndex);
    if (phrase) instructions.push({ phrase, drawingIndices: [action.drawingIndex] });
  }
  return instructions;
}

/** Returns null for a defender who is on the ball. */
function findZoneLocation(
  position: Point,
  state: SceneState,
  context: CaptionContext,
): CourtLocation | null {
  const isOnBall = state.possessions.some(
    ({ ballIndex, holderIndex }) =>
      holderIndex !== null &&
      getDistance(position, getItem(state.positions, ballIndex)) <= ON_BALL_RADIUS,
  );
  return isOnBall ? null : locatePoint(position, context);
}

function listZoneInstructions(defenderIndex: number, context: CaptionContext): Instruction[] {
  const { start, actions } = context.resolved;
  let location = findZoneLocation(getItem(start.positions, defenderIndex), start, context);
  const instructions: Instruction[] = [
    { phrase: location ? ['cover', ` ${location.area}`] : GUARD_BALL, drawingIndices: [] },
  ];
  for (const { actorIndex, receiverIndex, drawingIndex, after } of actions) {
    const holderIndex = receiverIndex ?? actorIndex;
    const position = isHolder(after, holderIndex) && getDefenderPositions(after)[defenderIndex];
    if (!position) continue;
    const previousArea = location?.area;
    location = findZoneLocation(position, after, context);
    if (location?.area === previousArea) continue;
    const reaction: Phrase = location ? ['shift', describeDestination(location)] : GUARD_BALL;
    instructions.push({
      phrase: [...reaction, ' as ', holderIndex, receiverIndex === null ? ' dribbles' : ' catches'],
      drawingIndices: [drawingIndex],
    });
  }
  return instructions;
}

/** Returns how an assigned defender reacts to a scene, and nothing for any other player. */
export function listDefenderInstructions(
  tokenIndex: number,
  context: CaptionContext,
): Instruction[] {
  const { start } = context.resolved;
  if (!start.defence || !start.assignments[tokenIndex]) return [];
  const attackerIndex = findGuardedAttacker(start, tokenIndex);
  return attackerIndex === null
    ? listZoneInstructions(tokenIndex, context)
    : listManInstructions(tokenIndex, attackerIndex, context);
}
