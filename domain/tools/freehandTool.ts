import { getPolylineLength } from '@/domain/geometry/polylines';
import { addDrawing } from '@/domain/play/drawingEdits';

import { simplifyStroke } from './simplifyStroke';
import { fitToView, type Tool } from './tool';

/** In metres: about one point on a phone. */
const SIMPLIFY_TOLERANCE = 0.05;

export const freehandTool: Tool = {
  getPreview: () => ({ kind: 'curve' }),

  applyStroke({ play, sceneIndex, view, style }, stroke) {
    const points = simplifyStroke(
      stroke.map((point) => fitToView(point, view)),
      SIMPLIFY_TOLERANCE,
    );
    if (getPolylineLength(points) === 0) return play;
    return addDrawing(play, sceneIndex, { type: 'FREEHAND', ...style, points });
  },
};
