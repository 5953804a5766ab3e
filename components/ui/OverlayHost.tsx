import { OverlayProvider } from '@gluestack-ui/core/overlay/creator';
import {
  createContext,
  use,
  useCallback,
  useEffect,
  useId,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

interface OverlayStack {
  topmostId: string | undefined;
  /** Adds an overlay to the top of the stack, and returns the function that removes it. */
  pushOverlay: (id: string) => () => void;
}

/** Longer than an overlay's fade and than the interval of a double tap. */
const CLOSING_DURATION_MS = 350;

const OverlayStackContext = createContext<OverlayStack | null>(null);

/**
 * Renders sheets and dialogs above `children`, which screen readers skip while one is open. While
 * one closes, all touches are blocked, so the second tap of a double tap does nothing.
 */
export function OverlayHost({ children }: { children: ReactNode }): ReactElement {
  const [openIds, setOpenIds] = useState<string[]>([]);
  const [closingId, setClosingId] = useState<string | null>(null);

  const pushOverlay = useCallback((id: string) => {
    setOpenIds((ids) => [...ids, id]);
    return (): void => {
      setOpenIds((ids) => ids.filter((openId) => openId !== id));
      setClosingId(id);
    };
  }, []);

  useEffect(() => {
    if (closingId === null) return;
    const timer = setTimeout(() => setClosingId(null), CLOSING_DURATION_MS);
    return (): void => clearTimeout(timer);
  }, [closingId]);

  return (
    <OverlayStackContext value={{ topmostId: openIds.at(-1), pushOverlay }}>
      <View className="flex-1">
        <OverlayProvider>
          <View aria-hidden={openIds.length > 0} collapsable={false} className="flex-1">
            {children}
          </View>
        </OverlayProvider>
      </View>
      {closingId !== null && <TouchBlocker />}
    </OverlayStackContext>
  );
}

/** On Android, a transparent view without a gesture of its own lets gestures through. */
function TouchBlocker(): ReactElement {
  return (
    <GestureDetector gesture={Gesture.Tap()}>
      <View testID="touch-blocker" collapsable={false} style={StyleSheet.absoluteFill} />
    </GestureDetector>
  );
}

/** Keeps the calling overlay on the stack for as long as it is mounted. */
export function useOverlayStack(): { isTopmost: boolean } {
  const id = useId();
  const stack = use(OverlayStackContext);
  if (!stack) throw new Error('useOverlayStack requires an OverlayHost ancestor');
  const { topmostId, pushOverlay } = stack;

  useEffect(() => pushOverlay(id), [id, pushOverlay]);

  return { isTopmost: topmostId === id };
}
