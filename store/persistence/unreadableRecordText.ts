import { removeDuplicates } from '@/domain/arrays';
import { formatCount } from '@/domain/text';
import {
  parseRecordName,
  type StoredData,
  type UnreadableRecord,
} from '@/services/storage/recordFormat';

const RECORD_NOUNS: Record<string, string> = {
  plays: 'play',
  squads: 'squad',
  games: 'game',
  collections: 'collection',
  formations: 'formation',
  links: 'shared link',
  entitlement: 'setting',
  backup: 'setting',
  lastFormation: 'setting',
} satisfies Record<keyof StoredData, string>;

/** Tells the coach what did not load, and what to do about it. */
export function describeUnreadableRecords(records: UnreadableRecord[]): {
  title: string;
  message: string;
} {
  const nouns = records.map((record) => RECORD_NOUNS[parseRecordName(record.name).kind] ?? 'item');
  const counts = removeDuplicates(nouns).map((noun) =>
    formatCount(nouns.filter((other) => other === noun).length, noun),
  );
  return {
    title: `Can't open ${counts.join(', ')}`,
    message: records.some((record) => record.failure.kind === 'newerVersion')
      ? 'Saved by a newer version of Pindown. Update the app; nothing has been deleted.'
      : 'The saved copy is damaged. If you have a backup, restore it in Settings.',
  };
}
