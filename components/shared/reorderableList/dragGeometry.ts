export interface RowDrag {
  fromIndex: number;
  toIndex: number;
  /** How far the dragged row has moved, in points. */
  offsetY: number;
  /** The height of the dragged row, by which the rows that it passes move. */
  rowHeight: number;
}

/** Returns the drag of the row at `fromIndex`. It passes each row that it covers by half. */
export function resolveDrag(rowHeights: number[], fromIndex: number, offsetY: number): RowDrag {
  'worklet';
  const step = offsetY < 0 ? -1 : 1;
  let toIndex = fromIndex;
  let maxDistance = 0;
  for (let index = fromIndex + step; index >= 0 && index < rowHeights.length; index += step) {
    const height = rowHeights[index] ?? 0;
    if (Math.abs(offsetY) > maxDistance + height / 2) toIndex = index;
    maxDistance += height;
  }
  return {
    fromIndex,
    toIndex,
    offsetY: step * Math.min(Math.abs(offsetY), maxDistance),
    rowHeight: rowHeights[fromIndex] ?? 0,
  };
}

/** Returns how far the row at `index` is from its layout position during `drag`. */
export function getRowOffset(index: number, drag: RowDrag | null): number {
  'worklet';
  if (!drag) return 0;
  if (index === drag.fromIndex) return drag.offsetY;
  if (index > drag.fromIndex && index <= drag.toIndex) return -drag.rowHeight;
  return index < drag.fromIndex && index >= drag.toIndex ? drag.rowHeight : 0;
}
