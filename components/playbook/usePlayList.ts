import { useMemo, useState, type Dispatch, type SetStateAction } from 'react';

import {
  EMPTY_FILTER,
  filterPlays,
  indexPlays,
  type PlayFilter,
} from '@/domain/playbook/playFilter';
import { getTags, sortNewestFirst } from '@/domain/playbook/playList';
import type { Play } from '@/domain/schemas/play';
import { useFocusedSelector } from '@/hooks/useFocusedSelector';

export interface FilteredPlays {
  playsById: Record<string, Play>;
  /** Newest first. */
  allPlays: Play[];
  matchingPlays: Play[];
  tags: string[];
  filter: PlayFilter;
  setFilter: Dispatch<SetStateAction<PlayFilter>>;
}

export function usePlayList(): FilteredPlays {
  const playsById = useFocusedSelector((state) => state.plays);
  const allPlays = useMemo(() => sortNewestFirst(Object.values(playsById)), [playsById]);
  const tags = useMemo(() => getTags(allPlays), [allPlays]);
  const searchIndex = useMemo(() => indexPlays(allPlays), [allPlays]);
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const matchingPlays = useMemo(() => filterPlays(searchIndex, filter), [searchIndex, filter]);

  // A tag loses its chip with its last play, and could then no longer be deselected.
  if (filter.tag !== null && !tags.includes(filter.tag)) setFilter({ ...filter, tag: null });

  // The filter must not hide a play that has just been added, from whichever screen.
  const [playCount, setPlayCount] = useState(allPlays.length);
  if (playCount !== allPlays.length) {
    setPlayCount(allPlays.length);
    if (allPlays.length > playCount && matchingPlays[0] !== allPlays[0]) setFilter(EMPTY_FILTER);
  }

  return { playsById, allPlays, matchingPlays, tags, filter, setFilter };
}
