import { describe, expect, it } from 'vitest';

import { indexById } from '@/domain/arrays';
import { describeBackupState, getBackupOfferPlayCount } from '@/domain/backup/backupStatus';
import { buildPlay } from '@/tests/support/builders';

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

it('shows the restore time on a device that has only restored', () => {
  const state = { ...NO_BACKUP, lastRestoreAt: NOW.toISOString() };

  expect(describeBackupState(state, NOW)).toEqual({
    label: 'Restored from backup',
    value: 'Today, 00:30',
  });
});

it('says that a new device is not backed up', () => {
  expect(describeBackupState(NO_BACKUP, NOW).value).toBe('Not backed up');
});

describe('getBackupOfferPlayCount', () => {
  const getTimestamp = (day: number) => new Date(2027, 0, day).toISOString();
  const plays = indexById(
    Array.from({ length: 12 }, (_, index) => buildPlay({ updatedAt: getTimestamp(index + 1) })),
  );

  it.each([
    ['every play before the first backup', {}, 12],
    ['ten plays edited after the last backup', { lastBackupAt: getTimestamp(2) }, 10],
    ['every play again, ten plays after a dismissal', { offerDismissedAt: getTimestamp(2) }, 12],
  ])('counts %s', (_description, state, expectedCount) => {
    expect(getBackupOfferPlayCount(plays, { ...NO_BACKUP, ...state })).toBe(expectedCount);
  });

  it.each(['lastBackupAt', 'lastRestoreAt', 'offerDismissedAt'])(
    'makes no offer for nine plays edited after %s',
    (field) => {
      expect(getBackupOfferPlayCount(plays, { ...NO_BACKUP, [field]: getTimestamp(3) })).toBeNull();
    },
  );
});
