import { isRunType } from '@/domain/actions/drawingTypes';
import type { ResolvedAction } from '@/domain/actions/resolveScene';
import { isHolder } from '@/domain/actions/sceneState';
import { getOptionalItem, getItem, getLastItem } from '@/domain/arrays';
import { getNearestBasket } from '@/domain/court/dimensions';
import { getDistance } from '@/domain/geometry/points';

import type { Phrase } from './caption';
import type { CaptionContext } from './captionContext';
import {
  type CourtLocation,
  describeDestination,
  describePosition,
  locatePoint,
} from './courtAreas';

// In metres. A radius is from the ring.
const LAY_UP_RADIUS = 2.3;
const INSIDE_RADIUS = 3.6;
const PERIMETER_RADIUS = 6;
const THREE_POINT_RADIUS = 6.75;
const THREE_POINT_HALF_WIDTH = 6.6;
/** A shorter displacement gives a run no clear direction. */
const MIN_DISPLACEMENT = 1.5;
const MAX_STEP_LENGTH = 3;
const MAX_POP_LENGTH = 7;

interface Movement {
  start: CourtLocation;
  end: CourtLocation;
  /** How much nearer to the ring the end is than the start. */
  approach: number;
}

function getMovement({ path }: ResolvedAction, context: CaptionContext): Movement {
  const start = locatePoint(getItem(path, 0), context);
  const end = locatePoint(getLastItem(path), context);
  return { start, end, approach: start.ringDistance - end.ringDistance };
}

function isTowardsBasket({ end, approach }: Movement): boolean {
  return end.ringDistance <= INSIDE_RADIUS && approach >= MIN_DISPLACEMENT;
}

function isUpCourt({ end, approach }: Movement): boolean {
  return end.isBeyondAttack && approach >= MIN_DISPLACEMENT;
}

/** Returns true for a cut along the perimeter, away from the ball. */
function isFlare(cut: ResolvedAction, context: CaptionContext): boolean {
  const { path, before } = cut;
  const { start, end } = getMovement(cut, context);
  const ball = getOptionalItem(before.positions, before.possessions.at(-1)?.ballIndex);
  if (!ball || Math.min(start.ringDistance, end.ringDistance) < PERIMETER_RADIUS) return false;
  const retreat = getDistance(ball, getLastItem(path)) - getDistance(ball, getItem(path, 0));
  return !end.isBeyondAttack && retreat >= MIN_DISPLACEMENT;
}

function getScreenPhrase(screen: ResolvedAction, context: CaptionContext): Phrase {
  const { targetIndex, before } = screen;
  const { start, end } = getMovement(screen, context);
  if (targetIndex === null) return ['set', ' a screen', describePosition(end)];
  if (isHolder(before, targetIndex)) return ['set', ' a ball screen for ', targetIndex];

  const cut = context.nearbyActions
    .slice(context.nearbyActions.indexOf(screen))
    .find(({ actorIndex, type }) => actorIndex === targetIndex && isRunType(type));
  const descent = start.depth - end.depth;
  const lateralDistance = Math.abs(end.lateralOffset - start.lateralOffset);
  const target = locatePoint(getItem(before.positions, targetIndex), context);
  const crossesKey =
    start.lateralOffset * target.lateralOffset < 0 &&
    Math.max(start.ringDistance, target.ringDistance) < PERIMETER_RADIUS &&
    lateralDistance > 2 * Math.abs(descent);
  const cutMovement = cut && getMovement(cut, context);
  const cutsOutside = cutMovement && cutMovement.end.ringDistance > INSIDE_RADIUS;
  if (crossesKey && !cutsOutside) return ['set', ' a cross screen for ', targetIndex];
  const startsNearerRing = start.ringDistance < target.ringDistance;
  if (startsNearerRing && cutMovement && isTowardsBasket(cutMovement)) {
    return ['set', ' a back screen for ', targetIndex];
  }
  if (cut && isFlare(cut, context)) return ['set', ' a flare screen for ', targetIndex];
  if (descent >= Math.max(MIN_DISPLACEMENT, lateralDistance / 2)) {
    return ['screen', ' down for ', targetIndex];
  }
  return ['screen', ' for ', targetIndex];
}

function getCutPhrase(cut: ResolvedAction, context: CaptionContext): Phrase {
  const { actorIndex, length, usedScreens } = cut;
  const movement = getMovement(cut, context);
  const { start, end, approach } = movement;
  const destination = describeDestination(end);
  const previous = context.nearbyActions
    .slice(0, context.nearbyActions.indexOf(cut))
    .filter((action) => action.actorIndex === actorIndex)
    .at(-1);
  const followsScreen = previous?.type === 'SCREEN' || previous?.type === 'HANDOFF';

  if (followsScreen && isTowardsBasket(movement)) return ['roll', destination];
  if (usedScreens.length > 0) return ['cut', destination];
  const isPop = end.ringDistance >= PERIMETER_RADIUS && approach < 0 && length <= MAX_POP_LENGTH;
  if (followsScreen && isPop) return ['pop', destination];
  const staysInArea = start.area === end.area;
  if (end.isOutOfBounds) return ['run', destination];
  if (start.isBeyondAttack || end.isBeyondAttack) {
    if (!staysInArea) return ['run', destination];
    return isUpCourt(movement) ? ['run', ' up the court'] : ['get', ' open'];
  }
  if (staysInArea && length <= MAX_STEP_LENGTH) {
    return ['step', approach > 0 ? ' in' : ' out', describePosition(end)];
  }
  const followsStepOut =
    previous?.type === 'ARROW_SOLID' &&
    previous.length <= MAX_STEP_LENGTH &&
    getMovement(previous, context).approach < 0;
  return ['cut', followsStepOut && isTowardsBasket(movement) ? ' backdoor' : '', destination];
}

function getShotPhrase({ path, aim }: ResolvedAction, context: CaptionContext): Phrase {
  const { format } = context;
  const origin = getItem(path, 0);
  // A full-court drill can shoot at both baskets in one scene.
  const distance = getDistance(origin, getNearestBasket(aim, format));
  const { lateralOffset, area, isBeyondAttack } = locatePoint(origin, context);
  if (distance <= LAY_UP_RADIUS) return ['shoot', ' a lay-up'];
  if (distance > THREE_POINT_RADIUS || Math.abs(lateralOffset) > THREE_POINT_HALF_WIDTH) {
    return ['shoot', format === 'THREE' ? ' a two' : ' a three'];
  }
  return isBeyondAttack ? ['shoot'] : ['shoot', ` from ${area}`];
}

/** Names an action where its geometry is clear, and otherwise uses the plain verb. */
export function getActionPhrase(action: ResolvedAction, context: CaptionContext): Phrase {
  const { type, actorIndex, targetIndex, ballIndex, aim, before } = action;
  const { kind } = getItem(before.tokens, actorIndex);
  const movement = getMovement(action, context);
  const { start, end } = movement;
  const destination = describeDestination(end);
  const recipient = targetIndex === null ? [destination] : [' to ', targetIndex];

  if (kind === 'BALL') return ['go', ...recipient];
  if (type === 'ARROW_DASHED') return [start.isOutOfBounds ? 'inbound' : 'pass', ...recipient];
  if (type === 'ARROW_DOTTED') return getShotPhrase(action, context);
  if (type === 'SCREEN') return getScreenPhrase(action, context);
  if (type === 'HANDOFF') {
    return targetIndex === null
      ? ['leave', ' the ball', describePosition(end)]
      : ['hand', ' off to ', targetIndex];
  }
  if (ballIndex !== null) {
    const isRebound = getDistance(aim, getNearestBasket(aim, context.format)) <= LAY_UP_RADIUS;
    return isRebound ? ['rebound'] : ['pick', ' up the ball'];
  }
  if (type === 'DRIBBLE') {
    if (isTowardsBasket(movement)) return ['drive', destination];
    if (start.area !== end.area) return ['dribble', destination];
    return ['dribble', isUpCourt(movement) ? ' up the court' : describePosition(end)];
  }
  return kind === 'OFFENCE' ? getCutPhrase(action, context) : ['move', destination];
}

/** Returns null unless the player starts the next scene in another area, and moves with no arrow. */
export function getRepositionPhrase(tokenIndex: number, context: CaptionContext): Phrase | null {
  const { resolved, next } = context;
  if (!next) return null;
  const start = locatePoint(getItem(resolved.end.positions, tokenIndex), context);
  const end = locatePoint(getItem(next.start.positions, tokenIndex), context);
  return start.area === end.area ? null : ['move', describeDestination(end)];
}
