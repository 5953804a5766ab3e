import type { ArrowType } from '@/domain/actions/drawingTypes';
import {
  areTeammates,
  canAct,
  findTokenIndex,
  isHolder,
  type SceneState,
} from '@/domain/actions/sceneState';
import { getItem, getLastItem } from '@/domain/arrays';
import type { CourtView } from '@/domain/court/courtView';
import { getNearestBasket } from '@/domain/court/dimensions';
import { getDiscRadiusMetres } from '@/domain/diagram/tokenLayout';
import { getDistance } from '@/domain/geometry/points';
import type { Point } from '@/domain/schemas/play';

import { isStraightStroke } from './simplifyStroke';
import {
  filterByToken,
  findNearestTouchPoint,
  hasMoved,
  listLooseBallPoints,
  listPlayerPoints,
  listVacatedPoints,
  SNAP_RADIUS,
  type TouchPoint,
} from './touchedPlayers';

/** In metres from the centre of the ring. */
const SHOT_RADIUS = 0.8;
/** A shot is a quick flick, so it may bow further than a cut that is stored as straight. */
const SHOT_STRAIGHTNESS_RATIO = 0.12;

/** A drag from a player or a loose ball, at one point in the scene's list. Points are in metres. */
export interface Drag {
  state: SceneState;
  view: CourtView;
  actor: TouchPoint;
  stroke: Point[];
}

function listTeammatePoints({ state, actor }: Drag, touchPoints: TouchPoint[]): TouchPoint[] {
  const actorToken = getItem(state.tokens, actor.tokenIndex);
  // A loose ball can go to anyone.
  return filterByToken(
    touchPoints,
    state,
    (token) => !canAct(actorToken) || areTeammates(actorToken, token),
  );
}

/** Returns the teammate on whose token or end marker the drag ends. */
export function findReceiver(drag: Drag, radius = SNAP_RADIUS): TouchPoint | undefined {
  const touchPoints = [...listPlayerPoints(drag.state), ...listVacatedPoints(drag.state)];
  return findNearestTouchPoint(
    listTeammatePoints(drag, touchPoints),
    getLastItem(drag.stroke),
    radius,
  );
}

/** Returns the teammate who now stands where the drag ends. */
export function findStandingTeammate(drag: Drag): TouchPoint | undefined {
  const touchPoints = listTeammatePoints(drag, listPlayerPoints(drag.state));
  return findNearestTouchPoint(touchPoints, getLastItem(drag.stroke));
}

/** Returns the opponent on whose disc the drag ends. */
export function findOpponent({ state, view, actor, stroke }: Drag): TouchPoint | undefined {
  const actorToken = getItem(state.tokens, actor.tokenIndex);
  const touchPoints = filterByToken(
    listPlayerPoints(state),
    state,
    (token) => token !== actorToken && !areTeammates(actorToken, token),
  );
  return findNearestTouchPoint(touchPoints, getLastItem(stroke), getDiscRadiusMetres(view));
}

/** Returns the teammate whom `defender` guards, if they have not moved away from that defender. */
export function findGuardedTeammate({ state, actor }: Drag, defender: TouchPoint): number | null {
  const { assignment } = getItem(state.tokens, defender.tokenIndex);
  if (!assignment || !('attackerId' in assignment)) return null;
  const index = findTokenIndex(state.tokens, assignment.attackerId);
  return index === null || index === actor.tokenIndex || hasMoved(state, index) ? null : index;
}

export function findCollectedBall({ state, stroke }: Drag): TouchPoint | undefined {
  return findNearestTouchPoint(listLooseBallPoints(state), getLastItem(stroke));
}

function isShot(drag: Drag): boolean {
  const end = getLastItem(drag.stroke);
  const ringDistance = getDistance(end, getNearestBasket(end, drag.state.format));
  return (
    ringDistance <= SHOT_RADIUS &&
    isStraightStroke(drag.stroke, SHOT_STRAIGHTNESS_RATIO) &&
    !findReceiver(drag, ringDistance)
  );
}

/** Returns what the Auto tool makes of a drag. */
export function inferArrowType(drag: Drag): ArrowType {
  const { state, actor } = drag;
  const { kind } = getItem(state.tokens, actor.tokenIndex);
  if (kind === 'BALL' || isHolder(state, actor.tokenIndex)) {
    if (isShot(drag)) return 'ARROW_DOTTED';
    return kind === 'BALL' || findReceiver(drag) ? 'ARROW_DASHED' : 'DRIBBLE';
  }
  if (kind !== 'OFFENCE' || findCollectedBall(drag)) return 'ARROW_SOLID';
  const defender = findOpponent(drag);
  const isScreen =
    findStandingTeammate(drag) || (defender && findGuardedTeammate(drag, defender) !== null);
  return isScreen ? 'SCREEN' : 'ARROW_SOLID';
}
