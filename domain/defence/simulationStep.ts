import type { SceneState } from '@/domain/actions/sceneState';
import { getItem, getLastItem } from '@/domain/arrays';
import {
  type Bounds,
  clampValue,
  getDistance,
  interpolatePoint,
  translatePoint,
} from '@/domain/geometry/points';
import type { Point } from '@/domain/schemas/play';

import { addDriveHelp, getDefenderTargets } from './defenderTargets';
import type { ScreenHold } from './sceneCues';
import { findClearPoint, moveTowards } from './spacing';
import {
  createObstacle,
  avoidObstacles,
  getHeading,
  type Mover,
  type VelocityObstacle,
} from './steering';

// In metres per second, at the default pace.
export const MAX_SPEED = 4.5;
const SCREENED_SPEED = 1;

/** The part of the gap to their target that a defender closes in a step: a lag of about 0.3 s. */
const PURSUIT_GAIN = 0.35;
/** The part of a defender's velocity that carries over to the next step. */
const INERTIA = 0.5;
const LOOKAHEAD_STEP_COUNT = 4;

// In metres.
/** Steering ignores a player who is further away. */
const NEIGHBOUR_DISTANCE = 2.6;
const SCREEN_CONTACT_DISTANCE = 1.5;
/** A screened defender who is this far behind starts to run again, and so trails the cutter. */
const TRAILING_DISTANCE = 2;
/** A player who has less than this left to move counts as standing. */
const STANDING_DISTANCE = 0.3;

export interface Defender extends Mover {
  index: number;
  target: Point;
  /** From their target to where the coach dragged them. */
  offset: Point;
  screenHolds: ScreenHold[];
  /** Their position at each step so far. */
  path: Point[];
}

export interface Simulation {
  defenders: Defender[];
  /** The players who follow their own tracks. */
  playerIndices: number[];
  /** The positions of every token at each step, until those players have stopped. */
  frames: Point[][];
  /** At the scene's pace. */
  stepMs: number;
  /** The furthest that a defender moves in one step. */
  maxStepLength: number;
  bounds: Bounds;
}

export function getGap({ position, target }: Defender): number {
  return getDistance(position, target);
}

function getFrame({ frames }: Simulation, step: number): Point[] {
  return frames[step] ?? getLastItem(frames);
}

function listStandingPlayers(simulation: Simulation, step: number): Point[] {
  const frame = getFrame(simulation, step);
  const laterFrame = getFrame(simulation, step + LOOKAHEAD_STEP_COUNT);
  return simulation.playerIndices
    .filter(
      (index) => getDistance(getItem(frame, index), getItem(laterFrame, index)) < STANDING_DISTANCE,
    )
    .map((index) => getItem(laterFrame, index));
}

/** A target avoids standing players only: one that avoided a runner would flip as they ran through. */
export function updateTargets(simulation: Simulation, step: number, cuedState: SceneState): void {
  const state = { ...cuedState, positions: getFrame(simulation, step) };
  const targets = getDefenderTargets(state);
  for (const { index, position } of simulation.defenders) {
    addDriveHelp(targets, state, index, position);
  }
  const players = listStandingPlayers(simulation, step);
  for (const defender of simulation.defenders) {
    const target = translatePoint(targets.get(defender.index) ?? defender.target, defender.offset);
    const isDragged = getItem(state.tokens, defender.index).hasPositionOverride;
    defender.target = isDragged ? target : findClearPoint(target, players, simulation.bounds);
    players.push(defender.target);
  }
}

/** Returns the part of their full speed at which a defender can chase their target. */
function getSpeedFraction({ position, target, screenHolds }: Defender, timeMs: number): number {
  const isScreened = screenHolds.some(
    ({ startMs, endMs, screenerPosition = position }) =>
      startMs <= timeMs &&
      timeMs < endMs &&
      getDistance(position, screenerPosition) < SCREEN_CONTACT_DISTANCE,
  );
  if (!isScreened) return 1;
  return clampValue(
    getDistance(position, target) - TRAILING_DISTANCE,
    SCREENED_SPEED / MAX_SPEED,
    1,
  );
}

function listObstacles(
  simulation: Simulation,
  defender: Defender,
  step: number,
): VelocityObstacle[] {
  const { defenders, playerIndices } = simulation;
  const { position } = defender;
  const obstacles: VelocityObstacle[] = [];
  const laterFrame = getFrame(simulation, step + LOOKAHEAD_STEP_COUNT - 1);
  for (const index of playerIndices) {
    if (getDistance(position, getItem(laterFrame, index)) > NEIGHBOUR_DISTANCE) continue;
    for (let stepCount = 1; stepCount <= LOOKAHEAD_STEP_COUNT; stepCount += 1) {
      const point = getItem(getFrame(simulation, step + stepCount), index);
      obstacles.push(createObstacle(position, point, stepCount));
    }
  }
  for (const teammate of defenders) {
    if (teammate === defender || getDistance(position, teammate.position) > NEIGHBOUR_DISTANCE) {
      continue;
    }
    // A teammate's path is not known beyond their next step.
    obstacles.push(
      createObstacle(position, translatePoint(teammate.position, teammate.velocity), 1),
    );
  }
  return obstacles;
}

export function moveDefenders(simulation: Simulation, step: number): void {
  const { defenders, frames, stepMs, maxStepLength, bounds } = simulation;
  const standingPlayers = [
    ...listStandingPlayers(simulation, step),
    ...defenders
      .filter((defender) => getGap(defender) < STANDING_DISTANCE)
      .map(({ position }) => position),
  ];
  for (const defender of defenders) {
    const speedFraction = step < frames.length ? getSpeedFraction(defender, step * stepMs) : 1;
    const heading = getHeading(defender, defender.target, standingPlayers);
    const pursuit = translatePoint([0, 0], heading, PURSUIT_GAIN);
    const limitedPursuit = moveTowards([0, 0], pursuit, speedFraction * maxStepLength);
    defender.velocity = interpolatePoint(limitedPursuit, defender.velocity, INERTIA);
    const obstacles = listObstacles(simulation, defender, step);
    defender.velocity = avoidObstacles(defender, obstacles, maxStepLength, bounds);
  }
  for (const defender of defenders) {
    defender.position = translatePoint(defender.position, defender.velocity);
    defender.path.push(defender.position);
  }
}
