import { findTokenIndex, isHolder, type SceneState } from '@/domain/actions/sceneState';
import { getOptionalItem, sumValues, getItem } from '@/domain/arrays';
import { getBasket } from '@/domain/court/dimensions';
import {
  clampValue,
  findNearestIndex,
  getDistance,
  getOffset,
  interpolatePoint,
  translatePoint,
} from '@/domain/geometry/points';
import type { Defence, Point } from '@/domain/schemas/play';

import { getSlotPositions } from './slotPositions';
import { moveTowards } from './spacing';

// In metres.
const ON_BALL_DISTANCE = 1.3;
const MAX_HELP_DISTANCE = 3.5;
/** A basket that is further away pulls no harder, so full-court man-to-man stays tight. */
const MAX_BASKET_DISTANCE = 8;
/** A zone defender shares the ball with one who is less than this much nearer to it. */
const SHARED_BALL_MARGIN = 1;
const SHARED_BALL_DISTANCE = 1.9;
/** A zone's pressure fades out between these distances from its nearest defender to the ball. */
const PRESSURE_RANGE = { full: 3.5, none: 5 };
const SHADING_RADIUS = 4;
/** A holder who is past their defender draws help within this distance of the basket. */
const DRIVE_HELP_RADIUS = 7;

/** A helper stops short of the ball, to be able to recover. */
const DRIVE_HELP_FRACTION = 0.7;

/** From Franks, Miller, Bornn and Goldsberry (2015). */
const HELP_WEIGHTS = { attacker: 0.62, ball: 0.11, basket: 0.27 };

/** Returns the positions of the balls that the attack holds. */
function listAttackingBalls({ possessions, positions, tokens }: SceneState): Point[] {
  const balls: Point[] = [];
  for (const { holderIndex } of possessions) {
    if (holderIndex !== null && getItem(tokens, holderIndex).kind !== 'DEFENCE') {
      balls.push(getItem(positions, holderIndex));
    }
  }
  return balls;
}

/** Returns the ball nearest to `point`. A loose ball counts only if the attack holds none. */
function findNearestBall(state: SceneState, point: Point): Point | undefined {
  let balls = listAttackingBalls(state);
  if (balls.length === 0) {
    balls = state.possessions
      .filter(({ holderIndex }) => holderIndex === null)
      .map(({ ballIndex }) => getItem(state.positions, ballIndex));
  }
  return getOptionalItem(balls, findNearestIndex(balls, point, Infinity));
}

function getManTarget(state: SceneState, attackerIndex: number, basket: Point): Point {
  const attacker = getItem(state.positions, attackerIndex);
  if (isHolder(state, attackerIndex)) return moveTowards(attacker, basket, ON_BALL_DISTANCE);
  const ball = findNearestBall(state, attacker) ?? attacker;
  const nearBasket = moveTowards(attacker, basket, MAX_BASKET_DISTANCE);
  const getHelpCoordinate = (axis: 0 | 1): number =>
    HELP_WEIGHTS.attacker * attacker[axis] +
    HELP_WEIGHTS.ball * ball[axis] +
    HELP_WEIGHTS.basket * nearBasket[axis];
  return moveTowards(attacker, [getHelpCoordinate(0), getHelpCoordinate(1)], MAX_HELP_DISTANCE);
}

/** Moves `slot` towards each of `threats` in its area, and further for a nearer one. */
function shadeSlot(slot: Point, threats: Point[]): Point {
  let shift: Point = [0, 0];
  let totalWeight = 0;
  for (const threat of threats) {
    const weight = 1 - getDistance(slot, threat) / SHADING_RADIUS;
    if (weight <= 0) continue;
    shift = translatePoint(shift, getOffset(slot, threat), weight);
    totalWeight += weight;
  }
  return translatePoint(slot, shift, 1 / (1 + totalWeight));
}

/**
 * Sends the nearest of `slots` to the ball. Two that are about as near both close in, so that the
 * targets move continuously as the ball passes from one's area to the other's.
 */
function pressureBall(slots: Point[], ball: Point, basket: Point): Point[] {
  const distances = slots.map((slot) => getDistance(slot, ball));
  const nearestDistance = Math.min(...distances);
  const { full, none } = PRESSURE_RANGE;
  const pressure = clampValue((none - nearestDistance) / (none - full), 0, 1);
  const weights = distances.map((distance) =>
    Math.max(1 - (distance - nearestDistance) / SHARED_BALL_MARGIN, 0),
  );
  const totalWeight = sumValues(weights);
  const onBallTarget = moveTowards(ball, basket, ON_BALL_DISTANCE);
  return slots.map((slot, index) => {
    const weight = getItem(weights, index);
    if (weight === 0) return slot;
    const sharedTarget = interpolatePoint(slot, onBallTarget, (weight / totalWeight) ** 2);
    const target = moveTowards(ball, sharedTarget, SHARED_BALL_DISTANCE);
    return interpolatePoint(slot, target, weight * pressure);
  });
}

function getZoneTargets(state: SceneState, defence: Defence, slotIndices: number[]): Point[] {
  const { format, tokens, positions } = state;
  const basket = getBasket(defence.basketSide, format);
  const ball = findNearestBall(state, basket);
  const threats = positions
    .filter((_, index) => getItem(tokens, index).kind === 'OFFENCE' && !isHolder(state, index))
    .map((attacker) => moveTowards(attacker, basket, ON_BALL_DISTANCE));
  const slotPositions = getSlotPositions(defence, format, ball);
  const slots = slotIndices.map((index) => shadeSlot(getItem(slotPositions, index), threats));
  return ball && listAttackingBalls(state).length > 0 ? pressureBall(slots, ball, basket) : slots;
}

/**
 * Returns, by token index, where each assigned defender would stand if nobody were in the way. A
 * held ball counts as being at its holder.
 */
export function getDefenderTargets(state: SceneState): Map<number, Point> {
  const { defence, format, tokens } = state;
  const targets = new Map<number, Point>();
  if (!defence) return targets;
  const basket = getBasket(defence.basketSide, format);
  const zoneDefenders: number[] = [];
  const slotIndices: number[] = [];
  state.assignments.forEach((assignment, index) => {
    if (!assignment) return;
    if ('slotIndex' in assignment) {
      zoneDefenders.push(index);
      slotIndices.push(assignment.slotIndex);
      return;
    }
    const attackerIndex = findTokenIndex(tokens, assignment.attackerId);
    if (attackerIndex !== null) targets.set(index, getManTarget(state, attackerIndex, basket));
  });
  if (slotIndices.length > 0) {
    getZoneTargets(state, defence, slotIndices).forEach((target, index) => {
      targets.set(getItem(zoneDefenders, index), target);
    });
  }
  return targets;
}

/**
 * Moves the nearest teammate's target towards the ball if the defender at `position` guards a holder
 * who has got past them.
 */
export function addDriveHelp(
  targets: Map<number, Point>,
  state: SceneState,
  defenderIndex: number,
  position: Point,
): void {
  const assignment = state.assignments[defenderIndex];
  if (!state.defence || !assignment || !('attackerId' in assignment)) return;
  const attackerIndex = findTokenIndex(state.tokens, assignment.attackerId);
  if (attackerIndex === null || !isHolder(state, attackerIndex)) return;

  const basket = getBasket(state.defence.basketSide, state.format);
  const ball = getItem(state.positions, attackerIndex);
  const lead =
    Math.min(getDistance(position, basket), DRIVE_HELP_RADIUS) - getDistance(ball, basket);
  if (lead <= 0) return;
  const helpers = [...targets].filter(([index]) => index !== defenderIndex);
  const ballTargets = pressureBall(
    helpers.map(([, target]) => target),
    ball,
    basket,
  );
  const fraction = Math.min(lead, DRIVE_HELP_FRACTION);
  helpers.forEach(([helperIndex, target], index) => {
    targets.set(helperIndex, interpolatePoint(target, getItem(ballTargets, index), fraction));
  });
}
