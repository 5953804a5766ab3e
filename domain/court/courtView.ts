import type { Bounds } from '@/domain/geometry/points';
import type { Format } from '@/domain/schemas/common';
import type { CourtSide, Point } from '@/domain/schemas/play';

import { CENTRE_Y, COURT_WIDTH, getCourtBounds, getPlayableBounds } from './dimensions';

/** A view unit is about one point on a phone. SVG text does not render at metre-sized fonts. */
export const UNITS_PER_METRE = 20;

/** The bounding radius of a token with a ball at its shoulder, at a `symbolScale` of 1. */
const SYMBOL_RADIUS_METRES = 0.75;
/** In metres from the end line. */
const MIN_CROPPED_DEPTH = 9;
const FULL_COURT_SYMBOL_SCALE = 1.25;
const THUMBNAIL_SYMBOL_SCALE = 1.4;

export interface CourtViewOptions {
  /** Applies to the full court only: upright in portrait, horizontal in landscape. */
  orientation?: 'portrait' | 'landscape';
  /** A thumbnail has larger symbols and no text. */
  isThumbnail?: boolean;
  /** A printed court has no fill, to save ink. */
  isPrinted?: boolean;
  /** Enlarges the symbols of a court that is shown small. */
  symbolRatio?: number;
  /** In metres. Crops a half court's far end, and any court's surround, to this area. */
  contentBounds?: Bounds;
}

/** The visible part of a court and its rotation. `width` and `height` are in view units. */
export interface CourtView {
  format: Format;
  courtSide: CourtSide;
  width: number;
  height: number;
  /** The court position, in metres, at the centre of the view. */
  centre: Point;
  /** The unit vector along which the court's x axis points on screen. */
  xAxis: Point;
  /** The area, in metres, in which this view shows tokens. */
  playableBounds: Bounds;
  /** Multiplies the size of tokens, arrowheads and line widths. */
  symbolScale: number;
  isThumbnail: boolean;
  isPrinted: boolean;
}

/** Keeps the court centred, and keeps the whole three-point arc. */
function getCroppedBounds(format: Format, courtSide: CourtSide, content: Bounds): Bounds {
  const court = getCourtBounds(format, courtSide);
  const sideMargin = Math.max(0, -content.minY, content.maxY - COURT_WIDTH);
  const minX = courtSide === 'RIGHT' ? court.maxX - MIN_CROPPED_DEPTH : court.minX;
  const maxX = courtSide === 'LEFT' ? MIN_CROPPED_DEPTH : court.maxX;
  return {
    minX: Math.min(minX, content.minX),
    maxX: Math.max(maxX, content.maxX),
    minY: -sideMargin,
    maxY: COURT_WIDTH + sideMargin,
  };
}

export function createCourtView(
  court: { format: Format; courtSide: CourtSide },
  {
    orientation = 'landscape',
    isThumbnail = false,
    isPrinted = false,
    symbolRatio = isThumbnail ? THUMBNAIL_SYMBOL_SCALE : 1,
    contentBounds,
  }: CourtViewOptions = {},
): CourtView {
  const { format } = court;
  const courtSide = format === 'THREE' ? 'RIGHT' : court.courtSide;
  const isHorizontal = courtSide === 'FULL' && orientation === 'landscape';
  const courtScale = courtSide === 'FULL' ? FULL_COURT_SYMBOL_SCALE : 1;
  const symbolScale = courtScale * symbolRatio;
  const margin = SYMBOL_RADIUS_METRES * symbolScale;
  const playableBounds = contentBounds
    ? getCroppedBounds(format, courtSide, contentBounds)
    : getPlayableBounds(format, courtSide);
  const { minX, maxX, minY, maxY } = playableBounds;
  const lengthUnits = Math.round((maxX - minX + 2 * margin) * UNITS_PER_METRE);
  const widthUnits = Math.round((maxY - minY + 2 * margin) * UNITS_PER_METRE);
  return {
    format,
    courtSide,
    width: isHorizontal ? lengthUnits : widthUnits,
    height: isHorizontal ? widthUnits : lengthUnits,
    centre: [(minX + maxX) / 2, CENTRE_Y],
    xAxis: isHorizontal ? [1, 0] : [0, courtSide === 'LEFT' ? 1 : -1],
    playableBounds,
    symbolScale,
    isThumbnail,
    isPrinted,
  };
}

/** Converts court metres to view units. */
export function convertToView(point: Point, view: CourtView): Point {
  'worklet';
  const x = (point[0] - view.centre[0]) * UNITS_PER_METRE;
  const y = (point[1] - view.centre[1]) * UNITS_PER_METRE;
  const cosine = view.xAxis[0];
  const sine = view.xAxis[1];
  return [view.width / 2 + x * cosine - y * sine, view.height / 2 + x * sine + y * cosine];
}

/** Converts view units to court metres. */
export function convertToCourt(point: Point, view: CourtView): Point {
  const x = (point[0] - view.width / 2) / UNITS_PER_METRE;
  const y = (point[1] - view.height / 2) / UNITS_PER_METRE;
  const cosine = view.xAxis[0];
  const sine = view.xAxis[1];
  return [view.centre[0] + x * cosine + y * sine, view.centre[1] - x * sine + y * cosine];
}
