import { useIsFocused } from '@react-navigation/native';
import { useMemo, useState } from 'react';

import { EMPTY_FILTER, filterPlays, type PlayFilter } from '@/domain/playbook/playFilter';
import { getTags, sortNewestFirst } from '@/domain/playbook/playList';
import { createSearchIndex } from '@/domain/playbook/search';
import type { Play } from '@/domain/schemas/play';
import { useAppSelector } from '@/hooks/storeHooks';

interface PlayList {
  /** Newest first. */
  allPlays: Play[];
  matchingPlays: Play[];
  tags: string[];
  filter: PlayFilter;
  setFilter: (filter: PlayFilter) => void;
}

export function usePlayList(): PlayList {
  // The Playbook stays mounted under the Board. Ignoring changes until it is in front again keeps
  // the cost of an edit independent of the size of the library.
  const isFocused = useIsFocused();
  const playsById = useAppSelector(
    (state) => state.plays,
    (previous, next) => !isFocused || previous === next,
  );
  const allPlays = useMemo(() => sortNewestFirst(Object.values(playsById)), [playsById]);
  const tags = useMemo(() => getTags(allPlays), [allPlays]);
  const searchIndex = useMemo(() => createSearchIndex(allPlays), [allPlays]);

  const [filter, setFilter] = useState(EMPTY_FILTER);
  // A tag loses its chip with its last play, and could then no longer be deselected.
  if (filter.tag !== null && !tags.includes(filter.tag)) setFilter({ ...filter, tag: null });

  const matchingPlays = useMemo(() => filterPlays(searchIndex, filter), [searchIndex, filter]);
  return { allPlays, matchingPlays, tags, filter, setFilter };
}
