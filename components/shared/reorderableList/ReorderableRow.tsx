import type { ReactElement, ReactNode } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useServices } from '@/hooks/useServices';

import { getRowOffset, moveDrag, startDrag, type RowDrag } from './dragGeometry';
import { DragHandle } from './DragHandle';

interface ReorderableRowProps {
  index: number;
  rowKey: string;
  /** The keys of all rows, in order. */
  rowKeys: string[];
  label: string;
  heightsByKey: SharedValue<Record<string, number>>;
  drag: SharedValue<RowDrag | null>;
  onReorder: (fromIndex: number, toIndex: number) => void;
  renderContent: (dragHandle: ReactElement) => ReactNode;
}

const DRAGGED_ROW_SCALE = 1.02;

export function ReorderableRow({
  index,
  rowKey,
  rowKeys,
  label,
  heightsByKey,
  drag,
  onReorder,
  renderContent,
}: ReorderableRowProps): ReactElement {
  const { device } = useServices();

  function handleLayout(event: LayoutChangeEvent): void {
    const { height } = event.nativeEvent.layout;
    heightsByKey.modify((heights) => {
      'worklet';
      return { ...heights, [rowKey]: height };
    });
  }

  function moveRow(toIndex: number): void {
    if (toIndex !== index) onReorder(index, toIndex);
    drag.set(null);
  }

  const playHaptic = (): void => device.playLightHaptic();
  const gesture = Gesture.Pan()
    .withTestId(`reorder-${label}`)
    // Activates before a surrounding scroll view does.
    .minDistance(1)
    .onStart(() => {
      // A row that is not rendered yet is assumed to be as high as this one.
      const heights = heightsByKey.get();
      const rowHeights = rowKeys.map((key) => heights[key] ?? heights[rowKey] ?? 0);
      drag.set(startDrag(rowHeights, index));
      scheduleOnRN(playHaptic);
    })
    .onChange((event) => {
      const currentDrag = drag.get();
      if (currentDrag) drag.set(moveDrag(currentDrag, event.changeY));
    })
    .onEnd((_event, isCompleted) => {
      scheduleOnRN(moveRow, isCompleted ? (drag.get()?.toIndex ?? index) : index);
    });

  const animatedStyle = useAnimatedStyle(() => {
    const isDragged = drag.get()?.fromIndex === index;
    return {
      zIndex: isDragged ? 1 : 0,
      transform: [
        { translateY: getRowOffset(index, drag.get()) },
        { scale: isDragged ? DRAGGED_ROW_SCALE : 1 },
      ],
    };
  });

  return (
    <Animated.View testID="reorderable-row" style={animatedStyle} onLayout={handleLayout}>
      {renderContent(
        <DragHandle
          label={label}
          index={index}
          rowCount={rowKeys.length}
          gesture={gesture}
          onMove={moveRow}
        />,
      )}
    </Animated.View>
  );
}
