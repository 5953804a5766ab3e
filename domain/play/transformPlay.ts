import { getTokenPosition } from '@/domain/actions/sceneState';
import { COURT_WIDTH, rotateToOtherEnd } from '@/domain/court/dimensions';
import { getOffset, roundToCentimetre } from '@/domain/geometry/points';
import type { Drawing, Play, Point, Scene } from '@/domain/schemas/play';

import { mirrorSlots } from './defenceEdits';
import { setScenes, setTokenPosition } from './sceneStarts';

type PointMapper = (point: Point) => Point;

function transformDrawing(drawing: Drawing, mapPoint: PointMapper): Drawing {
  const points = drawing.points.map((point) => roundToCentimetre(mapPoint(point)));
  const { action } = drawing;
  if (!action?.anchorOffset) return { ...drawing, points };
  const anchorOffset = roundToCentimetre(
    getOffset(mapPoint([0, 0]), mapPoint(action.anchorOffset)),
  );
  return { ...drawing, points, action: { ...action, anchorOffset } };
}

/** Applies a translation, rotation or reflection to every token and drawing. */
export function transformScenes(scenes: Scene[], mapPoint: PointMapper): Scene[] {
  return scenes.map((scene) => ({
    ...scene,
    tokens: scene.tokens.map((token) =>
      setTokenPosition(token, roundToCentimetre(mapPoint(getTokenPosition(token)))),
    ),
    drawings: scene.drawings.map((drawing) => transformDrawing(drawing, mapPoint)),
  }));
}

/** Mirrors the play in the line between the baskets: the right wing becomes the left wing. */
export function flipPlay(play: Play): Play {
  return setScenes(
    play,
    transformScenes(mirrorSlots(play), ([x, y]) => [x, COURT_WIDTH - y]),
  );
}

/** Moves the play to the other basket. A right wing stays a right wing. */
export function moveToOtherHalf(play: Play): Play {
  const basketSide = play.defence?.basketSide === 'LEFT' ? 'RIGHT' : 'LEFT';
  return setScenes(
    { ...play, defence: play.defence && { ...play.defence, basketSide } },
    transformScenes(play.scenes, (point) => rotateToOtherEnd(point, play.format)),
  );
}
