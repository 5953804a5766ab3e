import { isArrowType, isBallArrowType } from '@/domain/actions/drawingTypes';
import { getTokenPosition } from '@/domain/actions/sceneState';
import { findMinimumIndex, getItem, getLastItem } from '@/domain/arrays';
import { isSamePoint } from '@/domain/geometry/points';
import type { Point } from '@/domain/schemas/play';

import type { Version1Scene } from './version1Play';

// Version 1 stored no link between an arrow and a token. This is its geometric rule for who moves.

/** In metres. An arrow end or a ball this close to a player belongs to that player. */
const ATTACH_RADIUS = 0.3;

/** Indices are token indices. Only the first ball, at `ballIndex`, ever moves. */
export interface Version1State {
  tokens: Version1Scene['tokens'];
  positions: Point[];
  ballIndex: number;
  holderIndex: number | null;
}

export interface Version1Movement {
  /** The player who runs, or the ball. */
  tokenIndex: number;
  before: Version1State;
  after: Version1State;
}

/** `Math.hypot` rounds as version 1 did, which matters at exactly `ATTACH_RADIUS`. */
function getAttachedDistance(first: Point, second: Point): number {
  const distance = Math.hypot(first[0] - second[0], first[1] - second[1]);
  return distance <= ATTACH_RADIUS ? distance : Infinity;
}

function findNearestPlayer(
  { tokens, positions }: Version1State,
  point: Point,
  isCandidate: (index: number) => boolean = () => true,
): number | null {
  return findMinimumIndex(positions, (position, index) =>
    getItem(tokens, index).kind !== 'BALL' && isCandidate(index)
      ? getAttachedDistance(position, point)
      : Infinity,
  );
}

/** Where a player has cut to a teammate who still stands at their start, the teammate wins. */
function findRunner(state: Version1State, start: Point): number | null {
  const { tokens, positions } = state;
  const nearestIndex = findNearestPlayer(state, start);
  if (nearestIndex === null) return null;
  const isUnmovedTeammate = (index: number): boolean =>
    getItem(tokens, index).kind === getItem(tokens, nearestIndex).kind &&
    isSamePoint(getTokenPosition(getItem(tokens, index)), getItem(positions, index));
  return (
    findNearestPlayer(state, getItem(positions, nearestIndex), isUnmovedTeammate) ?? nearestIndex
  );
}

function findBall({ positions, ballIndex }: Version1State, start: Point): number | null {
  const ball = positions[ballIndex];
  return ball && getAttachedDistance(ball, start) !== Infinity ? ballIndex : null;
}

function inferHolder(state: Version1State): Version1State {
  const ball = state.positions[state.ballIndex];
  return { ...state, holderIndex: ball ? findNearestPlayer(state, ball) : null };
}

function moveToken(state: Version1State, tokenIndex: number, position: Point): Version1State {
  const { ballIndex, holderIndex } = state;
  const positions = [...state.positions];
  positions[tokenIndex] = position;
  if (tokenIndex === holderIndex) positions[ballIndex] = position;
  const canHolderChange = holderIndex === null || tokenIndex === ballIndex;
  return canHolderChange ? inferHolder({ ...state, positions }) : { ...state, positions };
}

/** Returns what each drawing of `scene` moves, or null where it moves nobody. */
export function inferMovements({ tokens, drawings }: Version1Scene): {
  start: Version1State;
  end: Version1State;
  movements: (Version1Movement | null)[];
} {
  const start = inferHolder({
    tokens,
    positions: tokens.map(getTokenPosition),
    ballIndex: tokens.findIndex(({ kind }) => kind === 'BALL'),
    holderIndex: null,
  });
  let state = start;
  const movements = drawings.map(({ type, points }) => {
    if (!isArrowType(type)) return null;
    const before = state;
    const findMovedToken = isBallArrowType(type) ? findBall : findRunner;
    const tokenIndex = findMovedToken(before, getItem(points, 0));
    if (tokenIndex === null) return null;
    state = moveToken(before, tokenIndex, getLastItem(points));
    return { tokenIndex, before, after: state };
  });
  return { start, end: state, movements };
}
