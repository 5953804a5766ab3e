import type { Result } from '@/domain/result';
import type { BackupDocument } from '@/domain/schemas/backup';
import type { LinkKind } from '@/domain/schemas/link';
import type { LinkAddress } from '@/domain/sharing/linkAddress';
import type { LinkSnapshot } from '@/domain/sharing/linkSnapshot';
import type { ProgressListener } from '@/domain/timeSlices';

export type ApiFailure =
  | { kind: 'offline' }
  | { kind: 'timeout' }
  | { kind: 'unauthorized' }
  | { kind: 'notFound' }
  | { kind: 'preconditionFailed' }
  | { kind: 'tooLarge' }
  | { kind: 'rateLimited' }
  | { kind: 'dailyLimit' }
  | { kind: 'invalidRequest'; message: string }
  | { kind: 'invalidResponse' }
  | { kind: 'serverError' };

export type ApiResult<T> = Result<T, ApiFailure>;

/** `create` sends `If-None-Match: *`, and `match` sends `If-Match`. */
export type BackupPrecondition = { kind: 'create' } | { kind: 'match'; etag: string };

export interface BackupDownload {
  document: unknown;
  etag: string;
  uploadedAt: string;
}

/** Requests never reject: each failure is an `ApiResult`. */
export interface ApiClient {
  getLinkUrl(address: LinkAddress): string;
  /** Fails with `notFound` if the link is stopped. The caller validates the document. */
  downloadLink(address: LinkAddress): Promise<ApiResult<unknown>>;
  /** A retry with the same `editSecret` updates the link that the first attempt created. */
  createLink(
    kind: LinkKind,
    snapshot: LinkSnapshot,
    editSecret: string,
  ): Promise<ApiResult<{ publicId: string }>>;
  updateLink(
    address: LinkAddress,
    snapshot: LinkSnapshot,
    editSecret: string,
  ): Promise<ApiResult<{ publicId: string }>>;
  /** Needs no public id, so it also stops a link whose first response was lost. */
  deleteLink(kind: LinkKind, editSecret: string): Promise<ApiResult<null>>;
  uploadBackup(
    backupCode: string,
    document: BackupDocument,
    precondition: BackupPrecondition,
    onProgress?: ProgressListener,
  ): Promise<ApiResult<{ etag: string }>>;
  downloadBackup(
    backupCode: string,
    onProgress?: ProgressListener,
  ): Promise<ApiResult<BackupDownload>>;
  /** Fails with `preconditionFailed` if the backup's ETag is not `etag`. */
  deleteBackup(backupCode: string, etag: string): Promise<ApiResult<null>>;
}
