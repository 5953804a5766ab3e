import type { ResolvedScene } from '@/domain/actions/resolveScene';
import { getItem } from '@/domain/arrays';
import { convertToView, type CourtView } from '@/domain/court/courtView';
import { getHeadLength } from '@/domain/diagram/arrowShapes';
import { type DrawingLayout, layOutDrawings } from '@/domain/diagram/drawingLayout';
import { buildDrawingShapes, getStrokeWidth } from '@/domain/diagram/drawingShapes';
import { type Label, layOutNames, layOutTexts } from '@/domain/diagram/labels';
import { getPaintOrder } from '@/domain/diagram/sceneDiagram';
import type { Diagram, Shape } from '@/domain/diagram/shapes';
import { buildTokenShapes, getTokenExtent } from '@/domain/diagram/tokenShapes';
import { getBounds } from '@/domain/geometry/intersection';
import { type Bounds, clampPoint, expandBounds } from '@/domain/geometry/points';
import { convertLabelToLine, type Picture } from '@/domain/picture/picture';
import { getArrowOpacity } from '@/domain/playback/emphasis';
import type { Frame } from '@/domain/playback/sampleTimeline';
import type { SceneTimeline } from '@/domain/playback/timeline';
import type { Token } from '@/domain/schemas/play';

/** A sprite at a position, in pixels. */
export interface Layer {
  sprite: Picture;
  x: number;
  y: number;
  opacity: number;
}

export interface LayerContext {
  view: CourtView;
  /** Pixels per view unit. */
  scale: number;
  /** Token layers by appearance, so that every scene uses the same sprites. */
  tokenLayers: Map<string, Layer>;
}

/** A ball in a shot has this many sprites for each doubling of its size. */
const SIZE_STEP_COUNT = 10;

/** `bounds` is in view units. */
function createShapeLayer(shapes: Shape[], bounds: Bounds, scale: number): Layer {
  const x = Math.floor(bounds.minX * scale);
  const y = Math.floor(bounds.minY * scale);
  const width = Math.ceil(bounds.maxX * scale) - x;
  const height = Math.ceil(bounds.maxY * scale) - y;
  const diagram: Diagram = {
    width: width / scale,
    height: height / scale,
    shapes: [{ kind: 'group', origin: [-x / scale, -y / scale], shapes }],
  };
  const sprite = { width, height, diagrams: [{ x: 0, y: 0, width, height, diagram }], lines: [] };
  return { sprite, x, y, opacity: 1 };
}

function createLabelLayer(label: Label, scale: number): Layer {
  const line = convertLabelToLine(label, scale);
  const { x, y, width, height } = line;
  const sprite = { width, height, diagrams: [], lines: [{ ...line, x: 0, y: 0 }] };
  return { sprite, x, y, opacity: 1 };
}

function createDrawingLayer(
  resolved: ResolvedScene,
  layouts: DrawingLayout[],
  { view, scale }: LayerContext,
): Layer {
  const viewBounds = { minX: 0, maxX: view.width, minY: 0, maxY: view.height };
  const corners = layouts.flatMap(({ drawing, outline }) => {
    const strokeWidth = getStrokeWidth(drawing.width, view);
    const { minX, maxX, minY, maxY } = expandBounds(
      getBounds(outline.map((point) => convertToView(point, view))),
      getHeadLength(strokeWidth) + strokeWidth,
    );
    return [clampPoint([minX, minY], viewBounds), clampPoint([maxX, maxY], viewBounds)];
  });
  const drawings = new Set(layouts.map(({ drawing }) => drawing));
  const shapes = buildDrawingShapes(resolved, view, ({ drawing }) =>
    drawings.has(drawing) ? {} : { opacity: 0 },
  );
  return createShapeLayer(shapes, getBounds(corners), scale);
}

/** Returns the layer of a token that is centred on the origin. */
function getTokenLayer(token: Token, size: number, context: LayerContext): Layer {
  const { view, scale, tokenLayers } = context;
  const roundedSize = Math.round(size * SIZE_STEP_COUNT) / SIZE_STEP_COUNT;
  const key = [token.kind, token.colour, token.number, roundedSize].join();
  const layer =
    tokenLayers.get(key) ??
    createShapeLayer(
      buildTokenShapes(token, view),
      expandBounds(getBounds([[0, 0]]), getTokenExtent(token, view)),
      scale * roundedSize,
    );
  tokenLayers.set(key, layer);
  return layer;
}

/** Returns the layers of one frame in paint order, relative to the court's top left corner. */
type SceneLayerSampler = (frame: Frame, sceneTimeMs: number) => Layer[];

/** Builds a scene's sprites once. Only their positions and opacities differ between frames. */
export function createSceneLayerSampler(
  resolved: ResolvedScene,
  { actions }: SceneTimeline,
  context: LayerContext,
): SceneLayerSampler {
  const { view, scale } = context;
  const { tokens, drawings } = resolved.scene;
  const layouts = layOutDrawings(resolved, view);
  const sketches = layouts.filter(({ drawing, action }) => !action && drawing.type !== 'TEXT');
  const staticLayers = [
    ...layOutTexts(drawings, view).map((label) => createLabelLayer(label, scale)),
    ...(sketches.length > 0 ? [createDrawingLayer(resolved, sketches, context)] : []),
  ];
  const arrows = actions.map((action) => ({
    action,
    layer: createDrawingLayer(resolved, [getItem(layouts, action.drawingIndex)], context),
  }));
  const nameLayers = layOutNames(resolved, view).map(
    (name) => name && createLabelLayer(name, scale),
  );
  const paintOrder = getPaintOrder(tokens);

  return ({ positions, scales, opacity }, sceneTimeMs) => {
    const moveToToken = ({ sprite, x, y }: Layer, tokenIndex: number): Layer => {
      const position = getItem(positions, tokenIndex);
      return { sprite, x: x + position[0] * scale, y: y + position[1] * scale, opacity };
    };
    return [
      ...nameLayers.flatMap((layer, index) => (layer ? [moveToToken(layer, index)] : [])),
      ...staticLayers,
      ...arrows.map(({ action, layer }) => ({
        ...layer,
        opacity: getArrowOpacity(action, sceneTimeMs),
      })),
      ...paintOrder.map((index) =>
        moveToToken(getTokenLayer(getItem(tokens, index), getItem(scales, index), context), index),
      ),
    ];
  };
}
