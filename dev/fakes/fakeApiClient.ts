import { MAX_BACKUP_BYTES } from '@/domain/limits';
import { backupCodeSchema, type BackupDocument } from '@/domain/schemas/backup';
import { collectionSnapshotSchema } from '@/domain/schemas/collection';
import { describeSchemaError } from '@/domain/schemas/common';
import { editSecretSchema, type LinkKind } from '@/domain/schemas/link';
import { playSnapshotSchema } from '@/domain/schemas/play';
import { formatLinkPath, type LinkAddress } from '@/domain/sharing/linkAddress';
import { isSnapshotTooLarge, type LinkSnapshot } from '@/domain/sharing/linkSnapshot';
import type {
  ApiClient,
  ApiFailure,
  ApiResult,
  BackupDownload,
  BackupPrecondition,
} from '@/services/api/apiClient';
import { strToU8 } from 'fflate';

interface StoredLink {
  kind: LinkKind;
  snapshot: LinkSnapshot;
  editSecret: string;
}

/** The server's behaviour, in memory. Two apps that share one instance share one server. */
export class FakeApiClient implements ApiClient {
  /** Published plays and collections by public id. */
  readonly links = new Map<string, StoredLink>();
  /** Backups by backup code. A test can store a damaged or newer document here. */
  readonly backups = new Map<string, BackupDownload>();
  /** While set, every request returns this failure and changes nothing. */
  failure: ApiFailure | null = null;
  /** While true, every request takes effect and then times out. */
  isResponseLost = false;

  private sequenceNumber = 0;

  getLinkUrl(address: LinkAddress): string {
    return `https://pindown.example${formatLinkPath(address)}`;
  }

  downloadLink({ kind, publicId }: LinkAddress): Promise<ApiResult<unknown>> {
    return this.handleRequest(() => {
      const stored = this.links.get(publicId);
      if (stored?.kind !== kind) return createFailure('notFound');
      return { ok: true, value: { publicId, ...stored.snapshot } };
    });
  }

  createLink(
    kind: LinkKind,
    snapshot: LinkSnapshot,
    editSecret: string,
  ): Promise<ApiResult<{ publicId: string }>> {
    return this.handleRequest(() => {
      if (!editSecretSchema.safeParse(editSecret).success) return createFailure('unauthorized');
      const publicId = this.findPublicId(kind, editSecret) ?? `Link${this.createSequenceId()}`;
      return this.storeLink(publicId, { kind, snapshot, editSecret });
    });
  }

  updateLink(
    { kind, publicId }: LinkAddress,
    snapshot: LinkSnapshot,
    editSecret: string,
  ): Promise<ApiResult<{ publicId: string }>> {
    return this.handleRequest(() => {
      const stored = this.links.get(publicId);
      if (stored?.kind !== kind) return createFailure('notFound');
      if (stored.editSecret !== editSecret) return createFailure('unauthorized');
      return this.storeLink(publicId, { kind, snapshot, editSecret });
    });
  }

  deleteLink(kind: LinkKind, editSecret: string): Promise<ApiResult<null>> {
    return this.handleRequest(() => {
      const publicId = this.findPublicId(kind, editSecret);
      if (!publicId) return createFailure('notFound');
      this.links.delete(publicId);
      return { ok: true, value: null };
    });
  }

  uploadBackup(
    backupCode: string,
    document: BackupDocument,
    precondition: BackupPrecondition,
  ): Promise<ApiResult<{ etag: string }>> {
    return this.handleRequest(() => {
      const json = JSON.stringify(document);
      if (strToU8(json).length > MAX_BACKUP_BYTES) return createFailure('tooLarge');
      if (!backupCodeSchema.safeParse(backupCode).success) return createFailure('unauthorized');
      const stored = this.backups.get(backupCode);
      if (precondition.kind === 'create' && stored) return createFailure('preconditionFailed');
      if (precondition.kind !== 'create' && !stored) return createFailure('unauthorized');
      if (precondition.kind === 'match' && precondition.etag !== stored?.etag) {
        return createFailure('preconditionFailed');
      }
      const etag = `"${this.createSequenceId()}"`;
      this.backups.set(backupCode, {
        document: JSON.parse(json),
        etag,
        uploadedAt: new Date().toISOString(),
      });
      return { ok: true, value: { etag } };
    });
  }

  downloadBackup(backupCode: string): Promise<ApiResult<BackupDownload>> {
    return this.handleRequest(() => {
      const stored = this.backups.get(backupCode);
      return stored ? { ok: true, value: stored } : createFailure('unauthorized');
    });
  }

  deleteBackup(backupCode: string, etag: string): Promise<ApiResult<null>> {
    return this.handleRequest(() => {
      const stored = this.backups.get(backupCode);
      if (!stored) return createFailure('unauthorized');
      if (stored.etag !== etag) return createFailure('preconditionFailed');
      this.backups.delete(backupCode);
      return { ok: true, value: null };
    });
  }

  private handleRequest<T>(applyRequest: () => ApiResult<T>): Promise<ApiResult<T>> {
    if (this.failure) return Promise.resolve({ ok: false, failure: this.failure });
    const result = applyRequest();
    return Promise.resolve(this.isResponseLost ? createFailure('timeout') : result);
  }

  private findPublicId(kind: LinkKind, editSecret: string): string | undefined {
    return [...this.links].find(
      ([, link]) => link.kind === kind && link.editSecret === editSecret,
    )?.[0];
  }

  private storeLink(publicId: string, link: StoredLink): ApiResult<{ publicId: string }> {
    if (isSnapshotTooLarge(link.kind, link.snapshot)) return createFailure('tooLarge');
    const schema = link.kind === 'play' ? playSnapshotSchema : collectionSnapshotSchema;
    const parsed = schema.safeParse(link.snapshot);
    if (!parsed.success) {
      const message = describeSchemaError(parsed.error);
      return { ok: false, failure: { kind: 'invalidRequest', message } };
    }
    this.links.set(publicId, { ...link, snapshot: parsed.data });
    return { ok: true, value: { publicId } };
  }

  private createSequenceId(): string {
    this.sequenceNumber += 1;
    return String(this.sequenceNumber).padStart(6, '0');
  }
}

function createFailure(kind: Exclude<ApiFailure['kind'], 'invalidRequest'>): ApiResult<never> {
  return { ok: false, failure: { kind } };
}
