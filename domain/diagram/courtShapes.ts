import { colours, courtColours } from '@/constants/theme';
import { convertToView, type CourtView, UNITS_PER_METRE } from '@/domain/court/courtView';
import {
  BASKET_DEPTH,
  CENTRE_X,
  CENTRE_Y,
  COURT_LENGTHS,
  COURT_WIDTH,
  type CourtHalf,
  getCourtBounds,
  rotateToOtherEnd,
} from '@/domain/court/dimensions';
import type { Point } from '@/domain/schemas/play';

import {
  formatArc,
  formatCircle,
  formatPolygon,
  formatPolyline,
  formatRoundedRectangle,
} from './pathData';
import { mergePaths, type PathShape, type Shape } from './shapes';

// Metres, from the FIBA Official Basketball Rules 2022, article 2. A depth is from the end line.
const LINE_WIDTH = 0.05;
const RING_RADIUS = 0.225;
const BACKBOARD_DEPTH = 1.2;
const BACKBOARD_HALF_WIDTH = 0.9;
const KEY_DEPTH = 5.8;
const KEY_HALF_WIDTH = 2.45;
const CIRCLE_RADIUS = 1.8;
const THREE_POINT_RADIUS = 6.75;
const THREE_POINT_HALF_WIDTH = CENTRE_Y - 0.9;
const THREE_POINT_STRAIGHT_DEPTH =
  BASKET_DEPTH + Math.sqrt(THREE_POINT_RADIUS ** 2 - THREE_POINT_HALF_WIDTH ** 2);
const NO_CHARGE_RADIUS = 1.25 + LINE_WIDTH / 2;
const REBOUND_MARK_LENGTH = 0.1;
const REBOUND_MARK_DEPTHS = [
  [1.75, 1.8],
  [2.65, 3.05],
  [3.9, 3.95],
  [4.8, 4.85],
] as const;
const OVERHANG_LENGTH = 0.15;
const THROW_IN_DEPTH = 8.325;

/** In view units. */
const COURT_CORNER_RADIUS = 11;
const END_LABEL_FONT_SIZE = 11;
const THUMBNAIL_LINE_SCALE = 2.5;

/** Converts a depth and a signed distance from the court's long axis, in metres, to view units. */
type EndProjection = (depth: number, lateralOffset: number) => Point;

function getPalette(view: CourtView): (typeof courtColours)[keyof typeof courtColours] {
  return courtColours[view.isPrinted ? 'PRINTED' : view.format];
}

function buildLineShape(pathData: string, view: CourtView): PathShape & { strokeWidth: number } {
  const strokeWidth = LINE_WIDTH * UNITS_PER_METRE * (view.isThumbnail ? THUMBNAIL_LINE_SCALE : 1);
  return { kind: 'path', pathData, stroke: getPalette(view).lines, strokeWidth };
}

/** Formats two lines, `halfWidth` either side of the long axis, joined at `arcDepth` by an arc. */
function formatArch(
  projectPoint: EndProjection,
  startDepth: number,
  arcDepth: number,
  halfWidth: number,
  radius: number,
): string {
  return [
    formatPolyline([projectPoint(startDepth, -halfWidth), projectPoint(arcDepth, -halfWidth)]),
    formatArc(
      projectPoint(arcDepth, -halfWidth),
      projectPoint(arcDepth, halfWidth),
      radius * UNITS_PER_METRE,
    ),
    formatPolyline([projectPoint(arcDepth, halfWidth), projectPoint(startDepth, halfWidth)]),
  ].join('');
}

function formatBox(
  projectPoint: EndProjection,
  [nearDepth, farDepth]: readonly [number, number],
  fromOffset: number,
  toOffset: number,
): string {
  return formatPolygon([
    projectPoint(nearDepth, fromOffset),
    projectPoint(farDepth, fromOffset),
    projectPoint(farDepth, toOffset),
    projectPoint(nearDepth, toOffset),
  ]);
}

function buildEndShapes(half: CourtHalf, view: CourtView): PathShape[] {
  const palette = getPalette(view);
  const projectPoint: EndProjection = (depth, lateralOffset) => {
    const leftPoint: Point = [depth, CENTRE_Y + lateralOffset];
    return convertToView(
      half === 'LEFT' ? leftPoint : rotateToOtherEnd(leftPoint, view.format),
      view,
    );
  };
  const circleRadius = CIRCLE_RADIUS * UNITS_PER_METRE;
  const formatInnerSemicircle = (depth: number): string =>
    formatArc(
      projectPoint(depth, CIRCLE_RADIUS),
      projectPoint(depth, -CIRCLE_RADIUS),
      circleRadius,
    );

  const key = formatBox(projectPoint, [0, KEY_DEPTH], -KEY_HALF_WIDTH, KEY_HALF_WIDTH);
  const arcs = [
    formatArch(
      projectPoint,
      0,
      THREE_POINT_STRAIGHT_DEPTH,
      THREE_POINT_HALF_WIDTH,
      THREE_POINT_RADIUS,
    ),
    formatArch(projectPoint, BACKBOARD_DEPTH, BASKET_DEPTH, NO_CHARGE_RADIUS, NO_CHARGE_RADIUS),
    formatArc(
      projectPoint(KEY_DEPTH, -CIRCLE_RADIUS),
      projectPoint(KEY_DEPTH, CIRCLE_RADIUS),
      circleRadius,
    ),
    view.format === 'FIVE' ? formatInnerSemicircle(CENTRE_X) : '',
  ];
  const reboundMarks = REBOUND_MARK_DEPTHS.flatMap((depths) =>
    [-1, 1].map((side) =>
      formatBox(
        projectPoint,
        depths,
        side * KEY_HALF_WIDTH,
        side * (KEY_HALF_WIDTH + REBOUND_MARK_LENGTH),
      ),
    ),
  );
  const backboard = buildLineShape(
    formatPolyline([
      projectPoint(BACKBOARD_DEPTH, -BACKBOARD_HALF_WIDTH),
      projectPoint(BACKBOARD_DEPTH, BACKBOARD_HALF_WIDTH),
    ]),
    view,
  );
  const ring = formatCircle(projectPoint(BASKET_DEPTH, 0), RING_RADIUS * UNITS_PER_METRE);
  const keyShape = { ...buildLineShape(key, view), fill: palette.key };
  if (view.isThumbnail) {
    return [keyShape, buildLineShape(arcs.join('') + backboard.pathData + ring, view)];
  }
  return [
    keyShape,
    buildLineShape(arcs.join(''), view),
    { ...buildLineShape(formatInnerSemicircle(KEY_DEPTH), view), dashArray: [6.65, 6.65] },
    { kind: 'path', pathData: reboundMarks.join(''), fill: palette.lines },
    { ...backboard, stroke: colours.foreground, strokeWidth: 2 * backboard.strokeWidth },
    { ...buildLineShape(ring, view), stroke: colours.accent },
  ];
}

function buildFullCourtLines(view: CourtView): PathShape {
  const formatCrossLine = (x: number, endY: number): string =>
    formatPolyline([convertToView([x, -OVERHANG_LENGTH], view), convertToView([x, endY], view)]);
  const centreLine = formatCrossLine(CENTRE_X, COURT_WIDTH + OVERHANG_LENGTH);
  const throwInMarks =
    formatCrossLine(THROW_IN_DEPTH, 0) + formatCrossLine(COURT_LENGTHS.FIVE - THROW_IN_DEPTH, 0);
  return buildLineShape(centreLine + throwInMarks, view);
}

/** An upright full court names its ends, because they are no longer on the left and right. */
function buildEndLabels(view: CourtView): Shape[] {
  const buildLabel = (text: string, position: Point): Shape => {
    const [x, y] = convertToView(position, view);
    return { kind: 'text', text, x, y, fontSize: END_LABEL_FONT_SIZE, fill: colours.foreground };
  };
  return [buildLabel('RIGHT', [COURT_LENGTHS.FIVE + 0.3, 0.8]), buildLabel('LEFT', [-0.7, 0.7])];
}

export function buildCourtShapes(view: CourtView): Shape[] {
  const palette = getPalette(view);
  const { minX, maxX } = getCourtBounds(view.format, view.courtSide);
  const corners: Point[] = [
    [minX, 0],
    [maxX, 0],
    [maxX, COURT_WIDTH],
    [minX, COURT_WIDTH],
  ];
  const surround = formatRoundedRectangle(
    { minX: 0, maxX: view.width, minY: 0, maxY: view.height },
    COURT_CORNER_RADIUS * (view.isThumbnail ? 2 : 1),
  );
  const floor = formatPolygon(corners.map((corner) => convertToView(corner, view)));
  const floorShapes: Shape[] = [
    { kind: 'path', pathData: surround, fill: palette.margin },
    { ...buildLineShape(floor, view), fill: palette.floor },
  ];
  if (view.courtSide !== 'FULL') return [...floorShapes, ...buildEndShapes(view.courtSide, view)];

  const hasEndLabels = view.height > view.width && !view.isThumbnail;
  return [
    ...floorShapes,
    ...mergePaths([
      ...buildEndShapes('LEFT', view),
      ...buildEndShapes('RIGHT', view),
      buildFullCourtLines(view),
    ]),
    ...(hasEndLabels ? buildEndLabels(view) : []),
  ];
}
