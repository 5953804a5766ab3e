import type { Play } from '@/domain/schemas/play';
import { getStarterPlay, type StarterPlay } from '@/domain/starterPlays/starterPlays';

const previewPlays = new Map<string, Play>();

/** Returns a starter play for display. It is built on first use, and must never be stored. */
export function getPreviewPlay(starterPlayId: string): Play {
  const play = previewPlays.get(starterPlayId) ?? getStarterPlay(starterPlayId).createPlay();
  previewPlays.set(starterPlayId, play);
  return play;
}

/** Each has one scene, and so is free to add. */
const FEATURED_IDS = ['give-and-go', 'dribble-hand-off', 'stack-inbound', 'cone-dribbling'];

/** Returns up to `count` plays for a first launch. */
export function listFeaturedStarterPlays(count: number): StarterPlay[] {
  return FEATURED_IDS.slice(0, count).map(getStarterPlay);
}
