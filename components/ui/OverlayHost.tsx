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
import { View } from 'react-native';

import { useBlockTouches } from './TouchBlocker';

interface OverlayStack {
  topmostId: string | undefined;
  /** Adds an overlay to the top of the stack, and returns the function that removes it. */
  pushOverlay: (id: string) => () => void;
}

const OverlayStackContext = createContext<OverlayStack | null>(null);

/**
 * Renders sheets and dialogs above `children`, which screen readers skip while one is open. While
 * one opens or closes, all touches are blocked, so the second tap of a double tap does nothing.
 */
export function OverlayHost({ children }: { children: ReactNode }): ReactElement {
  const [openIds, setOpenIds] = useState<string[]>([]);
  const blockTouches = useBlockTouches();

  const pushOverlay = useCallback(
    (id: string) => {
      setOpenIds((ids) => [...ids, id]);
      blockTouches();
      return (): void => {
        setOpenIds((ids) => ids.filter((openId) => openId !== id));
        blockTouches();
      };
    },
    [blockTouches],
  );

  return (
    <OverlayStackContext value={{ topmostId: openIds.at(-1), pushOverlay }}>
      <View className="flex-1">
        <OverlayProvider>
          <View aria-hidden={openIds.length > 0} collapsable={false} className="flex-1">
            {children}
          </View>
        </OverlayProvider>
      </View>
    </OverlayStackContext>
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
