import { useState, type ReactElement } from 'react';
import Animated, { useAnimatedReaction, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { RowDrag } from './dragGeometry';
import { useRowRenderer, type ReorderableListProps } from './ReorderableList';
import { useAutoScroll } from './useAutoScroll';

/** A `ReorderableList` that fills a screen. It scrolls while a row is held at its edge. */
export function ReorderableFlatList<Item>(props: ReorderableListProps<Item>): ReactElement {
  const drag = useSharedValue<RowDrag | null>(null);
  const [draggedIndex, setDraggedIndex] = useState<number | null>(null);
  const isDragging = draggedIndex !== null;
  const renderRow = useRowRenderer(props, drag);
  const autoScrollProps = useAutoScroll<Item>(drag, isDragging);

  useAnimatedReaction(
    () => drag.get()?.fromIndex ?? null,
    (index, previousIndex) => {
      if (index !== previousIndex) scheduleOnRN(setDraggedIndex, index);
    },
  );

  return (
    <Animated.FlatList
      {...autoScrollProps}
      data={props.items}
      keyExtractor={props.getKey}
      initialNumToRender={8}
      // The dragged row must stay mounted and attached, however far the list scrolls.
      windowSize={isDragging ? 2 * props.items.length : 3}
      removeClippedSubviews={false}
      // A row's own `zIndex` does not reach outside its cell.
      CellRendererComponentStyle={({ index }) => ({ zIndex: index === draggedIndex ? 1 : 0 })}
      renderItem={({ item, index }) => renderRow(item, index)}
    />
  );
}
