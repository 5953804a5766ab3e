import { getTokenPosition } from '@/domain/actions/sceneState';
import type { Play, Point } from '@/domain/schemas/play';

import { buildPlay, buildToken } from './builders';

export const TOP: Point = [19, 7.5];
export const WING: Point = [21, 13];
export const POST: Point = [25, 4.5];
export const BASKET: Point = [26.43, 7.5];

/** The token indices of `buildSetPlay`. */
export const GUARD_INDEX = 0;
export const FORWARD_INDEX = 1;
export const CENTRE_INDEX = 2;
export const BALL_INDEX = 3;

/** Builds attacker 1 at TOP with the ball, 2 on the WING, 3 in the POST, and any `defenders`. */
export function buildSetPlay({
  defenders = [],
  ...overrides
}: Parameters<typeof buildPlay>[0] & { defenders?: Point[] } = {}): Play {
  const attackers = [TOP, WING, POST].map(([x, y], index) =>
    buildToken({ x, y, number: index + 1 }),
  );
  return buildPlay({
    tokens: [
      ...attackers,
      buildToken({ kind: 'BALL', x: TOP[0], y: TOP[1], number: null, holderId: attackers[0].id }),
      ...defenders.map(([x, y], index) => buildToken({ kind: 'DEFENCE', x, y, number: index + 1 })),
    ],
    ...overrides,
  });
}

export function getPosition(play: Play, sceneIndex: number, tokenIndex: number) {
  return getTokenPosition(play.scenes[sceneIndex].tokens[tokenIndex]);
}

export function getDrawingTypes(play: Play, sceneIndex = 0) {
  return play.scenes[sceneIndex].drawings.map((drawing) => drawing.type);
}
