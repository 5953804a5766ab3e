import { useEffect, useMemo, useRef } from 'react';
import { BackHandler } from 'react-native';

/** Android cancels the touch early in the swipe, and sends Back only when the pointer lifts. */
const CANCELLED_TOUCH_TIMEOUT_MS = 2000;

interface BackGestureGuard {
  reportTouchStart: () => void;
  /** The touch was a whole tap, long press or drag. May come before or after `reportTouchEnd`. */
  reportTouchCompleted: () => void;
  reportTouchEnd: () => void;
}

/**
 * Android's Back gesture starts at either screen edge, where the corner players stand. Ignores Back
 * during a touch on the court, and once after a touch that was cancelled.
 */
export function useBackGestureGuard(): BackGestureGuard {
  const guardEndMs = useRef(0);

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      const isGuarded = Date.now() < guardEndMs.current;
      guardEndMs.current = 0;
      return isGuarded;
    });
    return (): void => subscription.remove();
  }, []);

  return useMemo(
    () => ({
      reportTouchStart(): void {
        guardEndMs.current = Infinity;
      },
      reportTouchCompleted(): void {
        guardEndMs.current = 0;
      },
      reportTouchEnd(): void {
        guardEndMs.current = Math.min(guardEndMs.current, Date.now() + CANCELLED_TOUCH_TIMEOUT_MS);
      },
    }),
    [],
  );
}
