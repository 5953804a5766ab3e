import {
  createContext,
  use,
  useCallback,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

/** Longer than an overlay's fade and than the interval of a double tap. */
const BLOCK_DURATION_MS = 350;

const BlockTouchesContext = createContext<(() => void) | null>(null);

/** Covers `children` for a moment after each call of the function from `useBlockTouches`. */
export function TouchBlocker({ children }: { children: ReactNode }): ReactElement {
  const [requestCount, setRequestCount] = useState(0);
  const blockTouches = useCallback(() => setRequestCount((count) => count + 1), []);

  useEffect(() => {
    if (requestCount === 0) return;
    const timer = setTimeout(() => setRequestCount(0), BLOCK_DURATION_MS);
    return (): void => clearTimeout(timer);
  }, [requestCount]);

  return (
    <BlockTouchesContext value={blockTouches}>
      {children}
      {requestCount > 0 && (
        // On Android, a transparent view without a gesture of its own lets gestures through.
        <GestureDetector gesture={Gesture.Tap()}>
          <View testID="touch-blocker" collapsable={false} style={StyleSheet.absoluteFill} />
        </GestureDetector>
      )}
    </BlockTouchesContext>
  );
}

/**
 * Returns the function to call when other controls replace the one that was pressed, so that the
 * second tap of a double tap reaches none of them.
 */
export function useBlockTouches(): () => void {
  const blockTouches = use(BlockTouchesContext);
  if (!blockTouches) throw new Error('useBlockTouches requires a TouchBlocker ancestor');
  return blockTouches;
}
