import type { Play } from '@/domain/schemas/play';
import {
  getStarterPlay,
  listStarterPlays,
  type StarterPlay,
} from '@/domain/starterPlays/starterPlays';

const previewPlays = new Map<string, Play>();

/** Returns a starter play for display. It is built on first use, and must never be stored. */
export function getPreviewPlay(starterPlayId: string): Play {
  const play = previewPlays.get(starterPlayId) ?? getStarterPlay(starterPlayId).createPlay();
  previewPlays.set(starterPlayId, play);
  return play;
}

const FEATURED_CATEGORIES = ['man', 'threeOnThree', 'inbounds', 'drills'] as const;

/** Returns up to `count` plays for a first launch: the first of each featured category. */
export function listFeaturedStarterPlays(count: number): StarterPlay[] {
  return FEATURED_CATEGORIES.slice(0, count).flatMap(
    (category) => listStarterPlays().find((starterPlay) => starterPlay.category === category) ?? [],
  );
}
