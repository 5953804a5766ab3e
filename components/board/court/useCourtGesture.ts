import { useMemo } from 'react';
import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Point } from '@/domain/schemas/play';

/** In points. A shorter movement is a tap or a long press. */
export const MIN_DRAG_DISTANCE = 6;

/** Each is called on the JavaScript thread, with points in view units. */
export interface CourtGestureHandlers {
  onTouchDown: (point: Point) => void;
  /** `stroke` is empty if the pointer did not drag, or if the drag was cancelled. */
  onTouchUp: (stroke: Point[]) => void;
  onTap: (point: Point) => void;
  /** Called when the pointer lifts, so that one that rests before it drags still draws. */
  onLongPress: (point: Point) => void;
}

/**
 * Records the pointer's path in `stroke` on the UI thread, so that moving it renders nothing in
 * React. `scale` is points per view unit.
 */
export function useCourtGesture(
  stroke: SharedValue<Point[]>,
  scale: number,
  handlers: CourtGestureHandlers,
): ComposedGesture {
  // True while the touch is one pointer that has not dragged.
  const isPress = useSharedValue(true);

  return useMemo(() => {
    const { onTouchDown, onTouchUp, onTap, onLongPress } = handlers;

    function getViewPoint(event: { x: number; y: number }): Point {
      'worklet';
      return [event.x / scale, event.y / scale];
    }

    function cancelOnSecondPointer(pointerCount: number): void {
      'worklet';
      if (pointerCount < 2) return;
      isPress.set(false);
      stroke.set([]);
    }

    function extendStroke(event: { x: number; y: number; numberOfPointers: number }): void {
      'worklet';
      isPress.set(false);
      cancelOnSecondPointer(event.numberOfPointers);
      if (stroke.get().length > 0) stroke.set(stroke.get().concat([getViewPoint(event)]));
    }

    const drag = Gesture.Pan()
      .withTestId('court-drag')
      .minDistance(MIN_DRAG_DISTANCE)
      .onBegin((event) => {
        isPress.set(true);
        stroke.set([getViewPoint(event)]);
        scheduleOnRN(onTouchDown, getViewPoint(event));
      })
      .onTouchesDown((event) => cancelOnSecondPointer(event.numberOfTouches))
      .onStart(extendStroke)
      .onUpdate(extendStroke)
      .onFinalize((_event, isCompleted) =>
        scheduleOnRN(onTouchUp, isCompleted ? stroke.get() : []),
      );

    const tap = Gesture.Tap()
      .withTestId('court-tap')
      .maxDistance(MIN_DRAG_DISTANCE)
      .onEnd((event, isCompleted) => {
        if (isCompleted && isPress.get()) scheduleOnRN(onTap, getViewPoint(event));
      });

    const longPress = Gesture.LongPress()
      .withTestId('court-long-press')
      .maxDistance(MIN_DRAG_DISTANCE)
      .onEnd((event, isCompleted) => {
        if (isCompleted && isPress.get()) scheduleOnRN(onLongPress, getViewPoint(event));
      });

    return Gesture.Simultaneous(Gesture.Race(drag, tap), longPress);
  }, [handlers, isPress, scale, stroke]);
}
