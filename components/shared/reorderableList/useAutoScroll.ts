import { useEffect } from 'react';
import type { FlatList, LayoutChangeEvent } from 'react-native';
import {
  scrollTo,
  useAnimatedReaction,
  useAnimatedRef,
  useFrameCallback,
  useScrollOffset,
  useSharedValue,
  type AnimatedRef,
  type SharedValue,
} from 'react-native-reanimated';

import { getRowOverflow, moveDrag, type RowDrag } from './dragGeometry';

interface AutoScrollProps<Item> {
  ref: AnimatedRef<FlatList<Item>>;
  onLayout: (event: LayoutChangeEvent) => void;
}

/** The list scrolls by the dragged row's overflow once in this time, so faster the further out it is. */
const OVERFLOW_SCROLL_DURATION_MS = 80;

/** Returns the props that make a list scroll while its dragged row is partly out of view. */
export function useAutoScroll<Item>(
  drag: SharedValue<RowDrag | null>,
  isDragging: boolean,
): AutoScrollProps<Item> {
  const listRef = useAnimatedRef<FlatList<Item>>();
  const scrollY = useScrollOffset(listRef);
  const viewportHeight = useSharedValue(0);

  // Scrolling moves the row's layout position, and the row must stay under the pointer.
  useAnimatedReaction(
    () => scrollY.get(),
    (y, previousY) => {
      const currentDrag = drag.get();
      if (currentDrag && previousY !== null) drag.set(moveDrag(currentDrag, y - previousY));
    },
  );

  const frameCallback = useFrameCallback(({ timeSincePreviousFrame }) => {
    const currentDrag = drag.get();
    if (!currentDrag) return;
    const overflow = getRowOverflow(currentDrag, scrollY.get(), viewportHeight.get());
    const distance = (overflow * (timeSincePreviousFrame ?? 0)) / OVERFLOW_SCROLL_DURATION_MS;
    if (distance !== 0) scrollTo(listRef, 0, scrollY.get() + distance, false);
  }, false);
  useEffect(() => frameCallback.setActive(isDragging), [frameCallback, isDragging]);

  return { ref: listRef, onLayout: (event) => viewportHeight.set(event.nativeEvent.layout.height) };
}
