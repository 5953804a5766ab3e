import { useMemo } from 'react';
import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { type Playback, seekLiveClock } from '@/components/court/usePlayback';
import { formatPoint, formatPolyline } from '@/domain/diagram/pathData';
import type { Point } from '@/domain/schemas/play';
import { useBackGestureGuard } from '@/hooks/useBackGestureGuard';

/** In points. A shorter movement is a tap. */
const MIN_DRAG_DISTANCE = 6;

/** A drag pauses playback and extends `ink`, on the UI thread. `onTap` receives view units. */
export function useHuddleGesture(
  { liveClock, driver }: Playback,
  ink: SharedValue<string>,
  scale: number,
  onTap: (point: Point) => void,
): ComposedGesture {
  const { reportTouchStart, reportTouchCompleted, reportTouchEnd } = useBackGestureGuard();
  const touchStart = useSharedValue<Point>([0, 0]);

  return useMemo(() => {
    function getViewPoint(event: { x: number; y: number }): Point {
      'worklet';
      return [event.x / scale, event.y / scale];
    }

    const drag = Gesture.Pan()
      .withTestId('huddle-drag')
      .minDistance(MIN_DRAG_DISTANCE)
      .maxPointers(1)
      .onBegin((event) => {
        touchStart.set(getViewPoint(event));
        scheduleOnRN(reportTouchStart);
      })
      .onStart((event) => {
        seekLiveClock(driver, liveClock.get().timeMs);
        ink.set(ink.get() + formatPolyline([touchStart.get(), getViewPoint(event)]));
      })
      .onUpdate((event) => ink.set(`${ink.get()}L${formatPoint(getViewPoint(event))}`))
      .onEnd((_event, isCompleted) => {
        if (isCompleted) scheduleOnRN(reportTouchCompleted);
      })
      .onFinalize(() => scheduleOnRN(reportTouchEnd));

    const tap = Gesture.Tap()
      .withTestId('huddle-tap')
      .maxDistance(MIN_DRAG_DISTANCE)
      .onEnd((event, isCompleted) => {
        if (!isCompleted) return;
        scheduleOnRN(reportTouchCompleted);
        scheduleOnRN(onTap, getViewPoint(event));
      });

    return Gesture.Race(drag, tap);
  }, [
    ink,
    liveClock,
    onTap,
    reportTouchCompleted,
    reportTouchEnd,
    reportTouchStart,
    scale,
    driver,
    touchStart,
  ]);
}
