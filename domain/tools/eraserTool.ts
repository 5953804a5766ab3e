import { getItem } from '@/domain/arrays';
import { layOutDrawings } from '@/domain/diagram/drawingLayout';
import { getTouchOutline } from '@/domain/diagram/selectionShapes';
import { doPolylinesTouch } from '@/domain/geometry/intersection';
import { removeDrawings } from '@/domain/play/drawingEdits';

import { simplifyStroke } from './simplifyStroke';
import { getResolvedToolScene, type Tool } from './tool';

/** The eraser's width as a fraction of a touch target. */
export const ERASER_SIZE_RATIO = 0.4;
/** In metres. */
const SIMPLIFY_TOLERANCE = 0.02;

/** Tests the segments between touch samples, so that a fast swipe misses nothing. */
export const eraserTool: Tool = {
  getPreview: () => ({ kind: 'curve' }),

  applyStroke(context, stroke) {
    const { play, sceneIndex, view, touchRadius } = context;
    const layouts = layOutDrawings(getResolvedToolScene(context), view);
    const path = simplifyStroke(stroke, SIMPLIFY_TOLERANCE);
    return removeDrawings(play, sceneIndex, (_, index) =>
      doPolylinesTouch(
        path,
        getTouchOutline(getItem(layouts, index), view),
        ERASER_SIZE_RATIO * touchRadius,
      ),
    );
  },
};
