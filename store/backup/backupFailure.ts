import type { DocumentFailure } from '@/domain/backup/parseBackupDocument';
import { MAX_BACKUP_BYTES } from '@/domain/limits';
import type { ApiFailure } from '@/services/api/apiClient';
import { describeApiFailure } from '@/services/api/apiFailureText';
import type { StorageFailure } from '@/services/storage/keyValueStorage';

import type { CloudBackup } from './downloadBackup';

export type BackupFailure =
  | ApiFailure
  | DocumentFailure
  | StorageFailure
  | { kind: 'invalidLibrary'; detail: string }
  | { kind: 'secureStorageUnavailable' };

/** The cloud holds a backup that this device has neither uploaded nor restored. */
export interface BackupConflict {
  kind: 'conflict';
  backup: CloudBackup;
}

/** Describes the cause of a failed backup, restore or deletion to the coach. */
export function describeBackupFailure(failure: BackupFailure): string {
  switch (failure.kind) {
    case 'unauthorized':
      return 'Wrong backup code. No backup has this code, so check it and try again.';
    case 'tooLarge':
      return `A backup holds up to ${MAX_BACKUP_BYTES / 1_000_000} MB, and this one is larger. Delete some plays, then try again.`;
    case 'damaged':
      return `This backup is damaged and can't be restored. If you still have the phone that made it, back up again from there.\nDetails: ${failure.detail}`;
    case 'newerVersion':
      return 'This backup was made by a newer version of Pindown. Update the app, then try again.';
    case 'invalidLibrary':
      return `Something on this phone is damaged, so the backup couldn't be restored later. Close and reopen Pindown, then try again.\nDetails: ${failure.detail}`;
    case 'storageFull':
      return "This phone's storage is full, so nothing was replaced. Free up some space, then try again.";
    case 'storageError':
      return `This phone couldn't save the backup, so nothing was replaced. Restart the phone, then try again.\nDetails: ${failure.detail}`;
    case 'secureStorageUnavailable':
      return "This phone's backup code is out of reach. Restart the phone, then try again.";
    default:
      return describeApiFailure(failure);
  }
}
