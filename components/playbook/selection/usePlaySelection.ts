import { useCallback, useState } from 'react';

import type { Play } from '@/domain/schemas/play';
import { useBackHandler } from '@/hooks/useBackHandler';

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

  const togglePlay = useCallback(({ id }: Play) => {
    setSelectedIds((ids) =>
      ids?.includes(id) ? ids.filter((other) => other !== id) : [...(ids ?? []), id],
    );
  }, []);

  const endSelection = useCallback(() => setSelectedIds(null), []);
  useBackHandler(selectedIds === null ? null : endSelection);

  return { selectedIds, setSelectedIds, togglePlay };
}
