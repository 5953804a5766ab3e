import { useMemo } from 'react';
import type { ViewStyle } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useServices } from '@/hooks/useServices';

/** A drag that starts sooner scrolls the list. */
const LONG_PRESS_DELAY_MS = 250;
const DRAGGED_CELL_SCALE = 1.08;

export interface CellDrag {
  fromIndex: number;
  /** Not limited to the list's length. */
  toIndex: number;
  offsetX: number;
}

export interface ReorderableCells {
  /** In points. */
  cellWidth: number;
  drag: SharedValue<CellDrag | null>;
}

/** Returns how far the cell at `index` moves: with the pointer, or aside to leave a gap. */
function getCellOffset(index: number, cellWidth: number, drag: CellDrag | null): number {
  'worklet';
  if (!drag) return 0;
  if (index === drag.fromIndex) return drag.offsetX;
  if (index > drag.fromIndex && index <= drag.toIndex) return -cellWidth;
  return index < drag.fromIndex && index >= drag.toIndex ? cellWidth : 0;
}

interface ReorderGestureOptions extends ReorderableCells {
  /** In points. */
  scrollOffset: SharedValue<number>;
  onReorder: (fromIndex: number, toIndex: number) => void;
}

/** Returns the list's gesture: a long press on a cell, then a drag to another index. */
export function useReorderGesture({
  cellWidth,
  drag,
  scrollOffset,
  onReorder,
}: ReorderGestureOptions): PanGesture {
  const { device } = useServices();
  return useMemo(() => {
    const playHaptic = (): void => device.playLightHaptic();
    return Gesture.Pan()
      .withTestId('reorder-cell')
      .activateAfterLongPress(LONG_PRESS_DELAY_MS)
      .onStart((event) => {
        const index = Math.floor((scrollOffset.get() + event.x) / cellWidth);
        drag.set({ fromIndex: index, toIndex: index, offsetX: 0 });
        scheduleOnRN(playHaptic);
      })
      .onUpdate(({ translationX }) => {
        const fromIndex = drag.get()?.fromIndex;
        if (fromIndex === undefined) return;
        const toIndex = fromIndex + Math.round(translationX / cellWidth);
        drag.set({ fromIndex, toIndex, offsetX: translationX });
      })
      .onEnd((_event, isCompleted) => {
        const lastDrag = drag.get();
        if (isCompleted && lastDrag) scheduleOnRN(onReorder, lastDrag.fromIndex, lastDrag.toIndex);
        drag.set(null);
      });
  }, [cellWidth, device, drag, onReorder, scrollOffset]);
}

/** Returns the style that makes the cell at `index` follow the reorder gesture. */
export function useReorderStyle(
  index: number,
  { cellWidth, drag }: ReorderableCells,
): ReturnType<typeof useAnimatedStyle<ViewStyle>> {
  return useAnimatedStyle<ViewStyle>(() => {
    const isDragging = drag.get()?.fromIndex === index;
    return {
      zIndex: isDragging ? 1 : 0,
      transform: [
        { translateX: getCellOffset(index, cellWidth, drag.get()) },
        { scale: isDragging ? DRAGGED_CELL_SCALE : 1 },
      ],
    };
  });
}
