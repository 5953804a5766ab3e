import { getItem, getLastItem } from '@/domain/arrays';
import { getDistance } from '@/domain/geometry/points';
import { addDrawing } from '@/domain/play/drawingEdits';
import type { Play } from '@/domain/schemas/play';

import { fitToView, type Tool } from './tool';

/** The shortest diagonal or radius, in metres. */
const MIN_SHAPE_SIZE = 0.3;

/** A rectangle is dragged from corner to corner, and a circle from its centre to its edge. */
export function createShapeTool(type: 'RECT' | 'CIRCLE'): Tool {
  return {
    getPreview: () => ({ kind: type === 'RECT' ? 'rectangle' : 'circle' }),

    applyStroke({ play, sceneIndex, view, style }, stroke): Play {
      const start = fitToView(getItem(stroke, 0), view);
      const end = fitToView(getLastItem(stroke), view);
      if (getDistance(start, end) < MIN_SHAPE_SIZE) return play;
      return addDrawing(play, sceneIndex, { type, ...style, points: [start, end] });
    },
  };
}
