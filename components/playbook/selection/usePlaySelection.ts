import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { BackHandler } from 'react-native';

import type { Play } from '@/domain/schemas/play';

export interface PlaySelection {
  /** In the order of selection. Null outside selection mode. */
  selectedIds: string[] | null;
  setSelectedIds: (playIds: string[] | null) => void;
  /** Also enters selection mode. */
  togglePlay: (play: Play) => void;
}

/** The state of selection mode, which Android's Back ends. */
export function usePlaySelection(): PlaySelection {
  const [selectedIds, setSelectedIds] = useState<string[] | null>(null);
  const isSelecting = selectedIds !== null;

  const togglePlay = useCallback(({ id }: Play) => {
    setSelectedIds((ids) =>
      ids?.includes(id) ? ids.filter((other) => other !== id) : [...(ids ?? []), id],
    );
  }, []);

  useFocusEffect(
    useCallback(() => {
      if (!isSelecting) return undefined;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        setSelectedIds(null);
        return true;
      });
      return (): void => subscription.remove();
    }, [isSelecting]),
  );

  return { selectedIds, setSelectedIds, togglePlay };
}
