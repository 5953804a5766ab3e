import { useMemo } from 'react';
import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Point } from '@/domain/schemas/play';

/** In points. A shorter movement is a tap or a long press. */
const MIN_DRAG_DISTANCE = 6;

/** Each is called on the JavaScript thread, with points in view units. */
export interface CourtGestureHandlers {
  onTouchDown: (point: Point) => void;
  /** `stroke` is empty if the finger did not drag, or if the drag was cancelled. */
  onTouchUp: (stroke: Point[]) => void;
  onTap: (point: Point) => void;
  onLongPress: (point: Point) => void;
}

/**
 * Records the finger's path in `stroke` on the UI thread, so that moving it renders nothing in
 * React. Emptying `stroke` cancels the drag. `scale` is points per view unit.
 */
export function useCourtGesture(
  stroke: SharedValue<Point[]>,
  scale: number,
  handlers: CourtGestureHandlers,
): ComposedGesture {
  const hasSecondFinger = useSharedValue(false);

  return useMemo(() => {
    const { onTouchDown, onTouchUp, onTap, onLongPress } = handlers;

    function getViewPoint(event: { x: number; y: number }): Point {
      'worklet';
      return [event.x / scale, event.y / scale];
    }

    function cancelOnSecondFinger(fingerCount: number): void {
      'worklet';
      if (fingerCount < 2) return;
      hasSecondFinger.set(true);
      stroke.set([]);
    }

    function extendStroke(event: { x: number; y: number; numberOfPointers: number }): void {
      'worklet';
      cancelOnSecondFinger(event.numberOfPointers);
      if (stroke.get().length > 0) stroke.set(stroke.get().concat([getViewPoint(event)]));
    }

    const drag = Gesture.Pan()
      .withTestId('court-drag')
      .minDistance(MIN_DRAG_DISTANCE)
      .onBegin((event) => {
        hasSecondFinger.set(false);
        stroke.set([getViewPoint(event)]);
        scheduleOnRN(onTouchDown, getViewPoint(event));
      })
      .onTouchesDown((event) => cancelOnSecondFinger(event.numberOfTouches))
      .onStart(extendStroke)
      .onUpdate(extendStroke)
      .onFinalize((_event, isCompleted) =>
        scheduleOnRN(onTouchUp, isCompleted ? stroke.get() : []),
      );

    const tap = Gesture.Tap()
      .withTestId('court-tap')
      .maxDistance(MIN_DRAG_DISTANCE)
      .onEnd((event, isCompleted) => {
        if (isCompleted && !hasSecondFinger.get()) scheduleOnRN(onTap, getViewPoint(event));
      });

    const longPress = Gesture.LongPress()
      .withTestId('court-long-press')
      .maxDistance(MIN_DRAG_DISTANCE)
      .onStart((event) => {
        if (!hasSecondFinger.get()) scheduleOnRN(onLongPress, getViewPoint(event));
      });

    // A long press runs beside the drag, so a finger that rests on open floor can still draw.
    return Gesture.Simultaneous(Gesture.Race(drag, tap), longPress);
  }, [handlers, hasSecondFinger, scale, stroke]);
}
