import { expect, it } from 'vitest';

import { describeBackupState } from '@/domain/backup/describeBackupState';

const NOW = new Date(2027, 0, 7, 0, 30);
const NO_BACKUP = { lastBackupAt: null, lastRestoreAt: null, etag: null };

it.each([
  [new Date(2027, 0, 7, 0, 5), 'Today, 00:05'],
  [new Date(2027, 0, 6, 23, 55), 'Yesterday, 23:55'],
  [new Date(2026, 11, 20, 18, 42), '20 Dec 2026, 18:42'],
])('formats a backup made at %s as "%s"', (date, value) => {
  const state = { ...NO_BACKUP, lastBackupAt: date.toISOString() };

  expect(describeBackupState(state, NOW)).toEqual({ label: 'Last backup', value });
});

it('shows the restore time on a phone that has only restored', () => {
  const state = { ...NO_BACKUP, lastRestoreAt: NOW.toISOString() };

  expect(describeBackupState(state, NOW)).toEqual({
    label: 'Restored from backup',
    value: 'Today, 00:30',
  });
});

it('says that a new phone is not backed up', () => {
  expect(describeBackupState(NO_BACKUP, NOW).value).toBe('Not backed up');
});
