import { differenceInCalendarDays, format, parseISO } from 'date-fns';

import type { BackupState } from '@/domain/schemas/deviceState';

/** Formats `timestamp` in local time: "Today, 18:42", "Yesterday, 09:05" or "3 Jan 2027, 18:42". */
function formatTimestamp(timestamp: string, now: Date): string {
  const date = parseISO(timestamp);
  const time = format(date, 'HH:mm');
  const elapsedDayCount = differenceInCalendarDays(now, date);
  if (elapsedDayCount === 0) return `Today, ${time}`;
  if (elapsedDayCount === 1) return `Yesterday, ${time}`;
  return `${format(date, 'd MMM yyyy')}, ${time}`;
}

/** A backup does not carry its upload time, so a phone that restored one shows when it did. */
export function describeBackupState(
  { lastBackupAt, lastRestoreAt }: BackupState,
  now: Date,
): { label: string; value: string } {
  if (lastBackupAt) return { label: 'Last backup', value: formatTimestamp(lastBackupAt, now) };
  if (lastRestoreAt) {
    return { label: 'Restored from backup', value: formatTimestamp(lastRestoreAt, now) };
  }
  return { label: 'Last backup', value: 'Not backed up' };
}
