import type { Play } from '@/domain/schemas/play';
import { getStarterPlay } from '@/domain/starterPlays/starterPlays';
import { subDays } from 'date-fns';

const SAMPLE_PLAYS: { starterPlayId: string; tags: string[]; name?: string }[] = [
  { starterPlayId: 'horns-pin-down', tags: ['Man'] },
  { starterPlayId: 'check-ball-give-and-go', tags: ['Man'] },
  { starterPlayId: 'one-four-press-break', tags: ['Press'], name: 'Press break' },
  { starterPlayId: 'box-inbound', tags: ['Inbound'] },
  { starterPlayId: 'chicago', tags: ['Man'] },
  { starterPlayId: 'check-ball-pick-and-roll', tags: ['Man'] },
  { starterPlayId: 'zone-high-low', tags: ['Zone'] },
];

/** Returns copies of starter plays in both formats, newest first. */
export function createSamplePlays(): Play[] {
  return SAMPLE_PLAYS.map(({ starterPlayId, ...details }, index) => ({
    ...getStarterPlay(starterPlayId).createPlay(),
    ...details,
    updatedAt: subDays(new Date(), index * index).toISOString(),
  }));
}
