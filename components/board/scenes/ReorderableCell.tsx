import { createContext, type ReactElement, use, useMemo } from 'react';
import type { CellRendererProps } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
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

interface ReorderableCells {
  /** In points. */
  cellWidth: number;
  drag: SharedValue<CellDrag | null>;
  onReorder: (fromIndex: number, toIndex: number) => void;
}

/** `FlatList` passes no props of ours to its cells. */
export const ReorderableCellsContext = createContext<ReorderableCells | null>(null);

/** Returns how far the cell at `index` moves: with the pointer, or aside to leave a gap. */
function getCellOffset(index: number, cellWidth: number, drag: CellDrag | null): number {
  'worklet';
  if (!drag) return 0;
  if (index === drag.fromIndex) return drag.offsetX;
  if (index > drag.fromIndex && index <= drag.toIndex) return -cellWidth;
  return index < drag.fromIndex && index >= drag.toIndex ? cellWidth : 0;
}

/** A cell of a horizontal `FlatList` that can be long-pressed and dragged to another index. */
export function ReorderableCell<Item>({
  index,
  style,
  onLayout,
  children,
}: CellRendererProps<Item>): ReactElement {
  const { device } = useServices();
  const cells = use(ReorderableCellsContext);
  if (!cells) throw new Error('ReorderableCell requires a ReorderableCellsContext ancestor');
  const { cellWidth, drag, onReorder } = cells;

  const gesture = useMemo(() => {
    const playHaptic = (): void => device.playLightHaptic();
    return Gesture.Pan()
      .withTestId(`reorder-${index}`)
      .activateAfterLongPress(LONG_PRESS_DELAY_MS)
      .onStart(() => {
        drag.set({ fromIndex: index, toIndex: index, offsetX: 0 });
        scheduleOnRN(playHaptic);
      })
      .onUpdate((event) => {
        const toIndex = index + Math.round(event.translationX / cellWidth);
        drag.set({ fromIndex: index, toIndex, offsetX: event.translationX });
      })
      .onEnd((_event, isCompleted) => {
        if (isCompleted) scheduleOnRN(onReorder, index, drag.get()?.toIndex ?? index);
        drag.set(null);
      });
  }, [cellWidth, device, drag, index, onReorder]);

  const animatedStyle = useAnimatedStyle(() => {
    const isDragging = drag.get()?.fromIndex === index;
    return {
      zIndex: isDragging ? 1 : 0,
      transform: [
        { translateX: getCellOffset(index, cellWidth, drag.get()) },
        { scale: isDragging ? DRAGGED_CELL_SCALE : 1 },
      ],
    };
  });

  return (
    <GestureDetector gesture={gesture}>
      <Animated.View style={[style, animatedStyle]} onLayout={onLayout}>
        {children}
      </Animated.View>
    </GestureDetector>
  );
}
