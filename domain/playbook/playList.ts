import { differenceInCalendarDays, format, isSameYear, parseISO } from 'date-fns';

import { removeDuplicates, findMinimumIndex } from '@/domain/arrays';
import type { Play, PlayContent } from '@/domain/schemas/play';
import { formatCount } from '@/domain/text';

export function sortNewestFirst(plays: readonly Play[]): Play[] {
  return plays
    .map((play) => ({ play, updatedMs: Date.parse(play.updatedAt) }))
    .sort((first, second) => second.updatedMs - first.updatedMs)
    .map(({ play }) => play);
}

/** Returns the distinct tags of `plays` in alphabetical order. */
export function getTags(plays: readonly Play[]): string[] {
  return removeDuplicates(plays.flatMap((play) => play.tags)).sort((first, second) =>
    first.localeCompare(second),
  );
}

/** Returns the first scene with the most drawings, which distinguishes plays of one formation. */
export function getThumbnailSceneIndex({ scenes }: PlayContent): number {
  return findMinimumIndex(scenes, (scene) => -scene.drawings.length) ?? 0;
}

/** Returns "3 scenes", or "2 options" for a play that has options. */
export function formatPlaySize({ scenes, options }: Play): string {
  return options.length > 0
    ? formatCount(options.length, 'option')
    : formatCount(scenes.length, 'scene');
}

/** Formats the local day of `timestamp`: "Today", "Yesterday", "3 Jan" or "19 Dec 2025". */
export function formatUpdateDay(timestamp: string, now: Date): string {
  const date = parseISO(timestamp);
  const elapsedDayCount = differenceInCalendarDays(now, date);
  if (elapsedDayCount === 0) return 'Today';
  if (elapsedDayCount === 1) return 'Yesterday';
  return format(date, isSameYear(date, now) ? 'd MMM' : 'd MMM yyyy');
}
