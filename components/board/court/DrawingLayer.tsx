import { memo, type ReactElement } from 'react';

import { SvgLayer } from '@/components/court/ShapeLayer';
import { renderShape } from '@/components/diagram/DiagramView';
import type { ResolvedScene } from '@/domain/actions/resolveScene';
import type { CourtView } from '@/domain/court/courtView';
import { buildDrawingShapes } from '@/domain/diagram/drawingShapes';
import { buildOrderLetterShapes } from '@/domain/diagram/orderLetters';
import { buildSelectionShapes } from '@/domain/diagram/selectionShapes';
import { buildEndMarkerShapes } from '@/domain/diagram/tokenShapes';
import { useAppSelector } from '@/hooks/storeHooks';
import { selectSelectedDrawing } from '@/store/board/boardSelectors';

interface DrawingLayerProps {
  resolved: ResolvedScene;
  view: CourtView;
  /** Points per view unit. */
  scale: number;
}

/** Shapes are keyed by index, so each kind has its own list: a new shape shifts no other kind. */
export const DrawingLayer = memo(function DrawingLayer({
  resolved,
  view,
  scale,
}: DrawingLayerProps): ReactElement {
  const selectedDrawing = useAppSelector(selectSelectedDrawing);
  const selectedIndex = resolved.scene.drawings.findIndex((drawing) => drawing === selectedDrawing);
  const hasHandles = useAppSelector(
    (state) => selectedIndex !== -1 && state.board.toolId === 'MOVE',
  );
  return (
    <SvgLayer view={view} scale={scale}>
      {selectedIndex !== -1 &&
        buildSelectionShapes(resolved, selectedIndex, view, hasHandles).map(renderShape)}
      {buildDrawingShapes(resolved, view).map(renderShape)}
      {buildEndMarkerShapes(resolved, view).map(renderShape)}
      {buildOrderLetterShapes(resolved, view).map(renderShape)}
    </SvgLayer>
  );
});
