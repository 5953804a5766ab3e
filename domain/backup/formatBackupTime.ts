import { differenceInCalendarDays, format, parseISO } from 'date-fns';

/** Formats `timestamp` in local time: "Today, 18:42", "Yesterday, 09:05" or "3 Jan 2027, 18:42". */
export function formatBackupTime(timestamp: string, now: Date): string {
  const date = parseISO(timestamp);
  const time = format(date, 'HH:mm');
  const elapsedDayCount = differenceInCalendarDays(now, date);
  if (elapsedDayCount === 0) return `Today, ${time}`;
  if (elapsedDayCount === 1) return `Yesterday, ${time}`;
  return `${format(date, 'd MMM yyyy')}, ${time}`;
}
