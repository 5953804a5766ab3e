import type { Result } from '@/domain/result';
import type { BackupDocument } from '@/domain/schemas/backup';
import type { LinkKind } from '@/domain/schemas/link';
import type { PlaySnapshot } from '@/domain/schemas/play';

export type ApiFailure =
  | { kind: 'offline' }
  | { kind: 'timeout' }
  | { kind: 'unauthorized' }
  | { kind: 'notFound' }
  | { kind: 'preconditionFailed' }
  | { kind: 'tooLarge' }
  | { kind: 'rateLimited' }
  | { kind: 'invalidRequest'; message: string }
  | { kind: 'invalidResponse' }
  | { kind: 'serverError' };

export type ApiResult<T> = Result<T, ApiFailure>;

/** `create` sends `If-None-Match: *`, `match` sends `If-Match`, and `replace` sends neither. */
export type BackupPrecondition =
  { kind: 'create' } | { kind: 'match'; etag: string } | { kind: 'replace' };

/** Requests never reject: each failure is an `ApiResult`. */
export interface ApiClient {
  getPlayUrl(publicId: string): string;
  /** Succeeds if the link is live, and fails with `notFound` if it is not. */
  checkPlay(publicId: string): Promise<ApiResult<null>>;
  createPlay(snapshot: PlaySnapshot, editSecret: string): Promise<ApiResult<{ publicId: string }>>;
  updatePlay(
    publicId: string,
    snapshot: PlaySnapshot,
    editSecret: string,
  ): Promise<ApiResult<null>>;
  /** Needs no public id, so it also stops a link whose first response was lost. */
  deleteLink(kind: LinkKind, editSecret: string): Promise<ApiResult<null>>;
  uploadBackup(
    backupCode: string,
    document: BackupDocument,
    precondition: BackupPrecondition,
  ): Promise<ApiResult<{ etag: string }>>;
  downloadBackup(backupCode: string): Promise<ApiResult<{ document: unknown; etag: string }>>;
  deleteBackup(backupCode: string): Promise<ApiResult<null>>;
}
