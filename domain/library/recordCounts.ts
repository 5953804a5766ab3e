import { RECORD_KINDS, type Library } from '@/domain/schemas/library';
import { formatCount } from '@/domain/text';

interface RecordCounts {
  playCount: number;
  squadCount: number;
  gameCount: number;
}

export function countRecords(library: Pick<Library, 'plays' | 'squads' | 'games'>): RecordCounts {
  return {
    playCount: Object.keys(library.plays).length,
    squadCount: Object.keys(library.squads).length,
    gameCount: Object.keys(library.games).length,
  };
}

/** Links do not count: a restore keeps them. */
export function hasRecords(library: Library): boolean {
  return RECORD_KINDS.some((kind) => kind !== 'links' && Object.keys(library[kind]).length > 0);
}

/** Formats the counts as "24 plays · 2 squads · 1 game". */
export function formatRecordCounts({ playCount, squadCount, gameCount }: RecordCounts): string {
  return [
    formatCount(playCount, 'play'),
    formatCount(squadCount, 'squad'),
    formatCount(gameCount, 'game'),
  ].join(' · ');
}
