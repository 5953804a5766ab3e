import { FORMAT_LABELS } from '@/domain/format';
import {
  CATEGORY_LABELS,
  LEVEL_LABELS,
  type StarterCategory,
} from '@/domain/starterPlays/playScript';
import { listStarterPlays, type StarterPlay } from '@/domain/starterPlays/starterPlays';

import { createSearchIndex, searchIndex } from './search';

export interface StarterPlayFilter {
  query: string;
  category: StarterCategory | null;
}

export const EMPTY_STARTER_FILTER: StarterPlayFilter = { query: '', category: null };

const STARTER_PLAY_INDEX = createSearchIndex(listStarterPlays(), (starterPlay) => [
  starterPlay.name,
  CATEGORY_LABELS[starterPlay.category],
  LEVEL_LABELS[starterPlay.level],
  FORMAT_LABELS[starterPlay.format],
]);

export function filterStarterPlays({ query, category }: StarterPlayFilter): StarterPlay[] {
  return searchIndex(STARTER_PLAY_INDEX, query).filter(
    (starterPlay) => category === null || starterPlay.category === category,
  );
}
