import { differenceInCalendarDays, format, parseISO } from 'date-fns';

import type { BackupState } from '@/domain/schemas/deviceState';
import type { Library } from '@/domain/schemas/library';

const BACKUP_OFFER_PLAY_COUNT = 10;

/** Formats `timestamp` in local time: "Today, 18:42", "Yesterday, 09:05" or "3 Jan 2027, 18:42". */
export function formatBackupTime(timestamp: string, now: Date): string {
  const date = parseISO(timestamp);
  const time = format(date, 'HH:mm');
  const elapsedDayCount = differenceInCalendarDays(now, date);
  if (elapsedDayCount === 0) return `Today, ${time}`;
  if (elapsedDayCount === 1) return `Yesterday, ${time}`;
  return `${format(date, 'd MMM yyyy')}, ${time}`;
}

/** A restore by version 1 of the app stored only its own time, and not the backup's. */
export function describeBackupState(
  { lastBackupAt, lastRestoreAt }: BackupState,
  now: Date,
): { label: string; value: string } {
  if (lastBackupAt) return { label: 'Last backup', value: formatBackupTime(lastBackupAt, now) };
  if (lastRestoreAt) {
    return { label: 'Restored from backup', value: formatBackupTime(lastRestoreAt, now) };
  }
  return { label: 'Last backup', value: 'Not backed up' };
}

/**
 * Returns the number of plays that were added or edited after the last backup, if that is enough
 * to offer a backup, and otherwise null. A dismissed offer returns after as many plays again.
 */
export function getBackupOfferPlayCount(
  plays: Library['plays'],
  { lastBackupAt, lastRestoreAt, offerDismissedAt }: BackupState,
): number | null {
  // ISO timestamps in UTC sort as strings, and all of them after the empty string.
  const unsavedEditTimes = Object.values(plays)
    .map((play) => play.updatedAt)
    .filter((time) => time > (lastBackupAt ?? '') && time > (lastRestoreAt ?? ''));
  const newEditTimes = unsavedEditTimes.filter((time) => time > (offerDismissedAt ?? ''));
  return newEditTimes.length >= BACKUP_OFFER_PLAY_COUNT ? unsavedEditTimes.length : null;
}
