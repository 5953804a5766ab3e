import {
  type Bounds,
  clampValue,
  getDistance,
  getDotProduct,
  getOffset,
  getPerpendicular,
  translatePoint,
} from '@/domain/geometry/points';
import { getDistanceToSegment } from '@/domain/geometry/polylines';
import type { Point } from '@/domain/schemas/play';

import { moveTowards } from './spacing';

// Distances are in metres, and velocities in metres per simulation step.

/** The width of a drawn player. */
const CLEARANCE = 1.15;
/** A defender squeezes this near to a standing player rather than go round them. */
const DETOUR_CLEARANCE = 1;
const DETOUR_LOOKAHEAD = 2;
// In radians.
const DETOUR_ANGLE_STEP = Math.PI / 12;
/** A defender who turned further would circle a crowd that they cannot get into. */
const MAX_DETOUR_ANGLE = 1.9;

/** The cost of contact, relative to the squared deviation from the preferred velocity. */
const CONTACT_WEIGHT = 0.2;
const SEARCH_RADII = [0.35, 0.16, 0.07, 0.03];
// prettier-ignore
const SEARCH_DIRECTIONS: Point[] = [[1, 0], [0.5, 0.87], [-0.5, 0.87], [-1, 0], [-0.5, -0.87], [0.5, -0.87]];

export interface Mover {
  position: Point;
  velocity: Point;
}

/** The disc of velocities that put a defender in contact with a player at one future step. */
export interface VelocityObstacle {
  x: number;
  y: number;
  squaredRadius: number;
}

/** Returns the offset to `target`, turned by the least angle that takes it past `standingPlayers`. */
export function getHeading(mover: Mover, target: Point, standingPlayers: Point[]): Point {
  const { position, velocity } = mover;
  const offset = getOffset(position, target);
  const distance = getDistance(position, target);
  if (distance < DETOUR_CLEARANCE) return offset;
  const searchRadius = Math.min(distance, DETOUR_LOOKAHEAD) + DETOUR_CLEARANCE;
  const neighbours = standingPlayers.filter(
    (player) => getDistance(player, position) < searchRadius,
  );
  const isOpen = (heading: Point): boolean => {
    const end = moveTowards(position, translatePoint(position, heading), DETOUR_LOOKAHEAD);
    return neighbours.every(
      (player) =>
        getDotProduct(getOffset(position, player), heading) <= 0 ||
        getDistanceToSegment(player, position, end) >= DETOUR_CLEARANCE,
    );
  };
  if (isOpen(offset)) return offset;
  const normal = getPerpendicular(offset);
  // The side that the defender is already moving to is searched twice as fast, so they keep to it.
  const turnRates = getDotProduct(velocity, normal) >= 0 ? [1, -0.5] : [-1, 0.5];
  for (let turn = DETOUR_ANGLE_STEP; turn < MAX_DETOUR_ANGLE; turn += DETOUR_ANGLE_STEP) {
    for (const turnRate of turnRates) {
      const forward = translatePoint([0, 0], offset, Math.cos(turn * turnRate));
      const heading = translatePoint(forward, normal, Math.sin(turn * turnRate));
      if (isOpen(heading)) return heading;
    }
  }
  return offset;
}

/** Returns the obstacle, for a defender at `position`, of a player at `point` in `stepCount` steps. */
export function createObstacle(position: Point, point: Point, stepCount: number): VelocityObstacle {
  return {
    x: (point[0] - position[0]) / stepCount,
    y: (point[1] - position[1]) / stepCount,
    squaredRadius: (CLEARANCE * CLEARANCE) / (stepCount * stepCount),
  };
}

function getContactCost(x: number, y: number, obstacles: VelocityObstacle[]): number {
  let cost = 0;
  for (const obstacle of obstacles) {
    const deltaX = x - obstacle.x;
    const deltaY = y - obstacle.y;
    const overlap = obstacle.squaredRadius / (deltaX * deltaX + deltaY * deltaY) - 1;
    if (overlap > 0) cost += CONTACT_WEIGHT * overlap * overlap;
  }
  return cost;
}

/**
 * Returns the velocity that best trades staying near `mover.velocity` against contact, by pattern
 * search. It is at most `maxSpeed`, and keeps the defender in `bounds`.
 */
export function avoidObstacles(
  { position, velocity }: Mover,
  obstacles: VelocityObstacle[],
  maxSpeed: number,
  bounds: Bounds,
): Point {
  // A defender who was dragged out of bounds may stay there.
  const minX = Math.min(bounds.minX - position[0], 0);
  const maxX = Math.max(bounds.maxX - position[0], 0);
  const minY = Math.min(bounds.minY - position[1], 0);
  const maxY = Math.max(bounds.maxY - position[1], 0);
  let bestVelocity = velocity;
  let bestCost = Infinity;
  const tryVelocity = (unlimitedX: number, unlimitedY: number): void => {
    const speed = Math.sqrt(unlimitedX * unlimitedX + unlimitedY * unlimitedY);
    const scale = speed > maxSpeed ? maxSpeed / speed : 1;
    const x = clampValue(unlimitedX * scale, minX, maxX);
    const y = clampValue(unlimitedY * scale, minY, maxY);
    const deviationX = x - velocity[0];
    const deviationY = y - velocity[1];
    const deviationCost = deviationX * deviationX + deviationY * deviationY;
    if (deviationCost >= bestCost) return;
    const cost = deviationCost + getContactCost(x, y, obstacles);
    if (cost >= bestCost) return;
    bestVelocity = [x, y];
    bestCost = cost;
  };

  tryVelocity(velocity[0], velocity[1]);
  for (const radius of SEARCH_RADII) {
    if (bestCost < radius * radius) continue;
    const centre = bestVelocity;
    for (const direction of SEARCH_DIRECTIONS) {
      tryVelocity(centre[0] + direction[0] * radius, centre[1] + direction[1] * radius);
    }
  }
  return bestVelocity;
}
