import { MAX_BACKUP_BYTES, MAX_PLAY_BYTES } from '@/domain/limits';
import { backupCodeSchema, type BackupDocument } from '@/domain/schemas/backup';
import { describeSchemaError } from '@/domain/schemas/describeSchemaError';
import { editSecretSchema, type LinkKind } from '@/domain/schemas/link';
import { playSnapshotSchema, type PlaySnapshot } from '@/domain/schemas/play';
import type {
  ApiClient,
  ApiFailure,
  ApiResult,
  BackupPrecondition,
} from '@/services/api/apiClient';
import { strToU8 } from 'fflate';

/** The server's behaviour, in memory. Two apps that share one instance share one server. */
export class FakeApiClient implements ApiClient {
  /** Published plays by public id. */
  readonly plays = new Map<string, { snapshot: PlaySnapshot; editSecret: string }>();
  /** Backups by backup code. A test can store a damaged or newer document here. */
  readonly backups = new Map<string, { document: unknown; etag: string }>();
  /** While set, every request returns this failure and changes nothing. */
  failure: ApiFailure | null = null;
  /** While true, every request takes effect and then times out. */
  isResponseLost = false;

  private sequenceNumber = 0;

  getPlayUrl(publicId: string): string {
    return `https://pindown.example/p/${publicId}`;
  }

  checkPlay(publicId: string): Promise<ApiResult<null>> {
    return this.handleRequest(() =>
      this.plays.has(publicId) ? { ok: true, value: null } : createFailure('notFound'),
    );
  }

  createPlay(snapshot: PlaySnapshot, editSecret: string): Promise<ApiResult<{ publicId: string }>> {
    return this.handleRequest(() => {
      if (!editSecretSchema.safeParse(editSecret).success) return createFailure('unauthorized');
      const parsed = parseSnapshot(snapshot);
      if (!parsed.ok) return parsed;
      const existingEntry = [...this.plays].find(([, play]) => play.editSecret === editSecret);
      const publicId = existingEntry?.[0] ?? `Play${this.createSequenceId()}`;
      this.plays.set(publicId, { snapshot: parsed.value, editSecret });
      return { ok: true, value: { publicId } };
    });
  }

  updatePlay(
    publicId: string,
    snapshot: PlaySnapshot,
    editSecret: string,
  ): Promise<ApiResult<null>> {
    return this.handleRequest(() => {
      const parsed = parseSnapshot(snapshot);
      if (!parsed.ok) return parsed;
      const access = this.checkPlayAccess(publicId, editSecret);
      if (access.ok) this.plays.set(publicId, { snapshot: parsed.value, editSecret });
      return access;
    });
  }

  deleteLink(_kind: LinkKind, editSecret: string): Promise<ApiResult<null>> {
    return this.handleRequest(() => {
      const entry = [...this.plays].find(([, play]) => play.editSecret === editSecret);
      if (!entry) return createFailure('notFound');
      this.plays.delete(entry[0]);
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
      this.backups.set(backupCode, { document: JSON.parse(json), etag });
      return { ok: true, value: { etag } };
    });
  }

  downloadBackup(backupCode: string): Promise<ApiResult<{ document: unknown; etag: string }>> {
    return this.handleRequest(() => {
      const stored = this.backups.get(backupCode);
      return stored ? { ok: true, value: stored } : createFailure('unauthorized');
    });
  }

  deleteBackup(backupCode: string): Promise<ApiResult<null>> {
    return this.handleRequest(() =>
      this.backups.delete(backupCode) ? { ok: true, value: null } : createFailure('unauthorized'),
    );
  }

  private handleRequest<T>(applyRequest: () => ApiResult<T>): Promise<ApiResult<T>> {
    if (this.failure) return Promise.resolve({ ok: false, failure: this.failure });
    const result = applyRequest();
    return Promise.resolve(this.isResponseLost ? createFailure('timeout') : result);
  }

  private checkPlayAccess(publicId: string, editSecret: string): ApiResult<null> {
    const stored = this.plays.get(publicId);
    if (!stored) return createFailure('notFound');
    if (stored.editSecret !== editSecret) return createFailure('unauthorized');
    return { ok: true, value: null };
  }

  private createSequenceId(): string {
    this.sequenceNumber += 1;
    return String(this.sequenceNumber).padStart(6, '0');
  }
}

function createFailure(kind: Exclude<ApiFailure['kind'], 'invalidRequest'>): ApiResult<never> {
  return { ok: false, failure: { kind } };
}

function parseSnapshot(snapshot: PlaySnapshot): ApiResult<PlaySnapshot> {
  if (strToU8(JSON.stringify(snapshot)).length > MAX_PLAY_BYTES) return createFailure('tooLarge');
  const parsed = playSnapshotSchema.safeParse(snapshot);
  if (parsed.success) return { ok: true, value: parsed.data };
  const message = describeSchemaError(parsed.error);
  return { ok: false, failure: { kind: 'invalidRequest', message } };
}
