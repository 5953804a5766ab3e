import type { BackupDocument } from '@/domain/schemas/backup';
import { getStarterPlay } from '@/domain/starterPlays/starterPlays';
import type { ApiResult, BackupPrecondition } from '@/services/api/apiClient';

import { FakeApiClient } from './fakeApiClient';

/** After each backup, a second device swaps one play of it for another and backs up. */
export class ConflictingApiClient extends FakeApiClient {
  override async uploadBackup(
    backupCode: string,
    document: BackupDocument,
    precondition: BackupPrecondition,
  ): Promise<ApiResult<{ etag: string }>> {
    const result = await super.uploadBackup(backupCode, document, precondition);
    if (!result.ok) return result;

    const plays = [...document.plays.slice(1), getStarterPlay('horns').createPlay()];
    const otherDocument = { ...document, uploadId: undefined, plays, collections: [] };
    await super.uploadBackup(backupCode, otherDocument, { kind: 'match', ...result.value });
    return result;
  }
}
