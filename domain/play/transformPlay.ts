import { COURT_WIDTH, rotateToOtherEnd } from '@/domain/court/dimensions';
import { roundToCentimetre } from '@/domain/geometry/points';
import type { Play, Point, Scene } from '@/domain/schemas/play';

import { setTokenPositions } from './attachments';
import { getTokenPosition } from './sceneState';

/** Applies `mapPoint` to every token position and drawing point of a scene. */
export function transformScene(scene: Scene, mapPoint: (point: Point) => Point): Scene {
  const mapAndRound = (point: Point): Point => roundToCentimetre(mapPoint(point));
  return {
    ...setTokenPositions(scene, scene.tokens.map(getTokenPosition).map(mapAndRound)),
    drawings: scene.drawings.map((drawing) => ({
      ...drawing,
      points: drawing.points.map(mapAndRound),
    })),
  };
}

export function transformPlay(play: Play, mapPoint: (point: Point) => Point): Play {
  return { ...play, scenes: play.scenes.map((scene) => transformScene(scene, mapPoint)) };
}

/** Mirrors the play in the line between the baskets: the right wing becomes the left wing. */
export function flipPlay(play: Play): Play {
  return transformPlay(play, ([x, y]) => [x, COURT_WIDTH - y]);
}

/** Moves the play to the other basket. A right wing stays a right wing. */
export function moveToOtherHalf(play: Play): Play {
  return transformPlay(play, (point) => rotateToOtherEnd(point, play.format));
}
