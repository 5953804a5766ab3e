import { getTokenPosition } from '@/domain/actions/sceneState';
import { getOffset, roundToCentimetre } from '@/domain/geometry/points';
import type { DrawingSnapshot, Point, SceneSnapshot } from '@/domain/schemas/play';

type PointMapper = (point: Point) => Point;

function transformDrawing(drawing: DrawingSnapshot, mapPoint: PointMapper): DrawingSnapshot {
  const points = drawing.points.map((point) => roundToCentimetre(mapPoint(point)));
  const { action } = drawing;
  if (!action?.anchorOffset) return { ...drawing, points };
  const anchorOffset = roundToCentimetre(
    getOffset(mapPoint([0, 0]), mapPoint(action.anchorOffset)),
  );
  return { ...drawing, points, action: { ...action, anchorOffset } };
}

/** Applies a translation, rotation or reflection to every token and drawing. */
export function transformScenes<AnyScene extends SceneSnapshot>(
  scenes: AnyScene[],
  mapPoint: PointMapper,
): AnyScene[] {
  return scenes.map((scene) => ({
    ...scene,
    tokens: scene.tokens.map((token) => {
      const [x, y] = roundToCentimetre(mapPoint(getTokenPosition(token)));
      return { ...token, x, y };
    }),
    drawings: scene.drawings.map((drawing) => transformDrawing(drawing, mapPoint)),
  }));
}
