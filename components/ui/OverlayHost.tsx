import { OverlayProvider } from '@gluestack-ui/core/overlay/creator';
import {
  createContext,
  use,
  useEffect,
  useId,
  useState,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { View } from 'react-native';

/** The ids of the open overlays, from bottom to top, and their setter. */
type OverlayStack = [string[], Dispatch<SetStateAction<string[]>>];

const OverlayStackContext = createContext<OverlayStack | null>(null);

/** Renders sheets and dialogs above `children`, which screen readers skip while one is open. */
export function OverlayHost({ children }: { children: ReactNode }): ReactElement {
  const [openIds, setOpenIds] = useState<string[]>([]);
  return (
    <OverlayStackContext value={[openIds, setOpenIds]}>
      <OverlayProvider>
        <View aria-hidden={openIds.length > 0} collapsable={false} className="flex-1">
          {children}
        </View>
      </OverlayProvider>
    </OverlayStackContext>
  );
}

/** Keeps the calling overlay on the stack for as long as it is mounted. */
export function useOverlayStack(): { isTopmost: boolean } {
  const id = useId();
  const stack = use(OverlayStackContext);
  if (!stack) throw new Error('useOverlayStack requires an OverlayHost ancestor');
  const [openIds, setOpenIds] = stack;

  useEffect(() => {
    setOpenIds((ids) => [...ids, id]);
    return (): void => setOpenIds((ids) => ids.filter((openId) => openId !== id));
  }, [id, setOpenIds]);

  return { isTopmost: openIds.at(-1) === id };
}
