import { useEffect } from 'react';
import type { FlatList, LayoutChangeEvent } from 'react-native';
import {
  scrollTo,
  useAnimatedRef,
  useAnimatedScrollHandler,
  useFrameCallback,
  useSharedValue,
  type AnimatedRef,
  type ScrollHandlerProcessed,
  type SharedValue,
} from 'react-native-reanimated';

import { getRowOverflow, moveDrag, type RowDrag } from './dragGeometry';

interface AutoScrollProps<Item> {
  ref: AnimatedRef<FlatList<Item>>;
  onScroll: ScrollHandlerProcessed;
  onLayout: (event: LayoutChangeEvent) => void;
}

/** The list scrolls by the dragged row's overflow once in this time, so faster the further out it is. */
const OVERFLOW_SCROLL_DURATION_MS = 100;
/** Scrolling starts this far from the list's edge, in points. */
const EDGE_INSET = 24;

/** Returns the props that make a list scroll while its dragged row is at its top or bottom edge. */
export function useAutoScroll<Item>(
  drag: SharedValue<RowDrag | null>,
  isDragging: boolean,
): AutoScrollProps<Item> {
  const listRef = useAnimatedRef<FlatList<Item>>();
  const scrollY = useSharedValue(0);
  const viewportHeight = useSharedValue(0);

  // Scrolling moves the row's layout position, and the row must stay under the pointer.
  const handleScroll = useAnimatedScrollHandler(({ contentOffset: { y } }) => {
    const currentDrag = drag.get();
    if (currentDrag) drag.set(moveDrag(currentDrag, y - scrollY.get()));
    scrollY.set(y);
  });

  const frameCallback = useFrameCallback(({ timeSincePreviousFrame }) => {
    const currentDrag = drag.get();
    if (!currentDrag) return;
    const overflow = getRowOverflow(
      currentDrag,
      scrollY.get() + EDGE_INSET,
      viewportHeight.get() - 2 * EDGE_INSET,
    );
    const distance = (overflow * (timeSincePreviousFrame ?? 0)) / OVERFLOW_SCROLL_DURATION_MS;
    if (distance !== 0) scrollTo(listRef, 0, scrollY.get() + distance, false);
  }, false);
  useEffect(() => frameCallback.setActive(isDragging), [frameCallback, isDragging]);

  return {
    ref: listRef,
    onScroll: handleScroll,
    onLayout: (event) => viewportHeight.set(event.nativeEvent.layout.height),
  };
}
