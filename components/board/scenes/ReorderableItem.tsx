import { type ReactElement, type ReactNode, useMemo } from 'react';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { clampValue } from '@/domain/geometry/points';
import { useServices } from '@/hooks/useServices';

/** A drag that starts sooner scrolls the row. */
const PICK_UP_DELAY_MS = 250;
const PICKED_UP_SCALE = 1.08;

export interface ReorderDrag {
  fromIndex: number;
  toIndex: number;
  offsetX: number;
}

interface ReorderableItemProps {
  index: number;
  itemCount: number;
  /** The distance between the starts of two neighbouring items, in points. */
  itemWidth: number;
  /** Shared by all items of the row. */
  drag: SharedValue<ReorderDrag | null>;
  onReorder: (fromIndex: number, toIndex: number) => void;
  children: ReactNode;
}

/** Returns how far the item at `index` moves: with the finger, or aside to leave a gap. */
function getItemOffset(index: number, itemWidth: number, drag: ReorderDrag | null): number {
  'worklet';
  if (!drag) return 0;
  if (index === drag.fromIndex) return drag.offsetX;
  if (index > drag.fromIndex && index <= drag.toIndex) return -itemWidth;
  return index < drag.fromIndex && index >= drag.toIndex ? itemWidth : 0;
}

/** An item of a horizontal row that can be held and then dragged to another index. */
export function ReorderableItem({
  index,
  itemCount,
  itemWidth,
  drag,
  onReorder,
  children,
}: ReorderableItemProps): ReactElement {
  const { device } = useServices();

  const gesture = useMemo(() => {
    const playHaptic = (): void => device.playLightHaptic();
    return Gesture.Pan()
      .withTestId(`reorder-${index}`)
      .activateAfterLongPress(PICK_UP_DELAY_MS)
      .onStart(() => {
        drag.set({ fromIndex: index, toIndex: index, offsetX: 0 });
        scheduleOnRN(playHaptic);
      })
      .onUpdate((event) => {
        const toIndex = clampValue(
          index + Math.round(event.translationX / itemWidth),
          0,
          itemCount - 1,
        );
        drag.set({ fromIndex: index, toIndex, offsetX: event.translationX });
      })
      .onEnd((_event, isCompleted) => {
        if (isCompleted) scheduleOnRN(onReorder, index, drag.get()?.toIndex ?? index);
        drag.set(null);
      });
  }, [device, drag, index, itemCount, itemWidth, onReorder]);

  const animatedStyle = useAnimatedStyle(() => {
    const isPickedUp = drag.get()?.fromIndex === index;
    return {
      zIndex: isPickedUp ? 1 : 0,
      transform: [
        { translateX: getItemOffset(index, itemWidth, drag.get()) },
        { scale: isPickedUp ? PICKED_UP_SCALE : 1 },
      ],
    };
  });

  return (
    <GestureDetector gesture={gesture}>
      <Animated.View style={animatedStyle}>{children}</Animated.View>
    </GestureDetector>
  );
}
