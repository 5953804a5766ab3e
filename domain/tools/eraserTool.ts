import { doPolylinesTouch } from '@/domain/geometry/intersection';
import { removeDrawings } from '@/domain/play/drawingEdits';
import { getDrawingOutline } from '@/domain/play/drawingOutline';

import { simplifyStroke } from './simplifyStroke';
import type { Tool } from './tool';

/** The eraser's width as a fraction of a touch target. */
export const ERASER_SIZE_RATIO = 0.4;
/** In metres. */
const SIMPLIFY_TOLERANCE = 0.02;

/** Tests the segments between touch samples, so that a fast swipe misses nothing. */
export const eraserTool: Tool = {
  getPreview: () => ({ kind: 'curve' }),

  applyStroke({ play, sceneIndex, touchRadius }, stroke) {
    const path = simplifyStroke(stroke, SIMPLIFY_TOLERANCE);
    return removeDrawings(play, sceneIndex, (drawing) =>
      doPolylinesTouch(path, getDrawingOutline(drawing), ERASER_SIZE_RATIO * touchRadius),
    );
  },
};
