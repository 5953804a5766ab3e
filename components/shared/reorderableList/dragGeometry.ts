/** All lengths are in points. */
export interface RowDrag {
  rowHeights: number[];
  fromIndex: number;
  toIndex: number;
  /** How far the pointer has moved over the list's content. */
  pointerOffsetY: number;
  /** How far the dragged row has moved. It stops at the ends of the list. */
  rowOffsetY: number;
}

export function startDrag(rowHeights: number[], index: number): RowDrag {
  'worklet';
  return { rowHeights, fromIndex: index, toIndex: index, pointerOffsetY: 0, rowOffsetY: 0 };
}

/** The dragged row passes each row that it covers by more than half. */
export function moveDrag(drag: RowDrag, deltaY: number): RowDrag {
  'worklet';
  const { rowHeights, fromIndex } = drag;
  const pointerOffsetY = drag.pointerOffsetY + deltaY;
  const distance = Math.abs(pointerOffsetY);
  const step = pointerOffsetY < 0 ? -1 : 1;
  let toIndex = fromIndex;
  let maxDistance = 0;
  for (let index = fromIndex + step; index >= 0 && index < rowHeights.length; index += step) {
    const height = rowHeights[index] ?? 0;
    if (distance > maxDistance + height / 2) toIndex = index;
    maxDistance += height;
  }
  return { ...drag, toIndex, pointerOffsetY, rowOffsetY: step * Math.min(distance, maxDistance) };
}

/** Returns how far the row at `index` is from its layout position during `drag`. */
export function getRowOffset(index: number, drag: RowDrag | null): number {
  'worklet';
  if (!drag) return 0;
  if (index === drag.fromIndex) return drag.rowOffsetY;
  const draggedHeight = drag.rowHeights[drag.fromIndex] ?? 0;
  if (index > drag.fromIndex && index <= drag.toIndex) return -draggedHeight;
  return index < drag.fromIndex && index >= drag.toIndex ? draggedHeight : 0;
}

/** Returns how far the dragged row reaches below the viewport, or above it as a negative length. */
export function getRowOverflow(drag: RowDrag, scrollY: number, viewportHeight: number): number {
  'worklet';
  let top = drag.rowOffsetY - scrollY;
  for (const height of drag.rowHeights.slice(0, drag.fromIndex)) top += height;
  const bottom = top + (drag.rowHeights[drag.fromIndex] ?? 0);
  return top < 0 ? top : Math.max(0, bottom - viewportHeight);
}
