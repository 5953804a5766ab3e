import { randomInt } from 'node:crypto';

import type { LinkKind } from '@/domain/schemas/link';

import { LINK_TYPES } from './linkTypes';
import type { Database } from '../database/database';
import { LinkTable, type LinkContent, type LinkKey } from '../database/linkTable';
import { HttpError } from '../http/httpError';
import type { DailyByteLimit } from '../limits/dailyByteLimit';
import type { LinkUpload } from '../uploads/encodeLink';
import type { WorkerPool } from '../uploads/workerPool';

const BASE62_ALPHABET = '0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz';
const PUBLIC_ID_LENGTH = 10;

interface LinkStoreDependencies {
  database: Database;
  encoder: WorkerPool<LinkUpload, LinkContent>;
  dailyByteLimit: DailyByteLimit;
}

interface LinkWrite {
  editSecretHash: Buffer;
  clientAddress: string;
  body: Uint8Array;
}

interface Publication {
  publicId: string;
  isNew: boolean;
}

/** The rules of a link, for plays and collections alike. A refusal is thrown as an `HttpError`. */
export class LinkStore {
  readonly kind: LinkKind;
  private readonly table: LinkTable;
  private readonly encoder: LinkStoreDependencies['encoder'];
  private readonly dailyByteLimit: DailyByteLimit;

  constructor(kind: LinkKind, { database, encoder, dailyByteLimit }: LinkStoreDependencies) {
    this.kind = kind;
    this.table = new LinkTable(database, LINK_TYPES[kind].resourceName);
    this.encoder = encoder;
    this.dailyByteLimit = dailyByteLimit;
  }

  /** Returns the gzipped snapshot. */
  async findDocument(publicId: string): Promise<Uint8Array | undefined> {
    return (
      (await this.table.findDocument(publicId)) ?? (await this.upgradeLink(publicId))?.document
    );
  }

  async findName(publicId: string): Promise<string | undefined> {
    return (await this.table.findName(publicId)) ?? (await this.upgradeLink(publicId))?.name;
  }

  /** Creates the edit secret's link, or updates it if it exists. */
  async publishLink(write: LinkWrite): Promise<Publication> {
    const publication = (await this.attemptPublish(write)) ?? (await this.attemptPublish(write));
    if (!publication) throw new HttpError(503, 'Concurrent requests changed this link');
    return publication;
  }

  async updateLink(publicId: string, write: LinkWrite): Promise<void> {
    const isSaved = await this.saveLink({ publicId, isNew: false }, write);
    if (!isSaved) throw await this.createAccessError(publicId);
  }

  async deleteLink({ publicId, editSecretHash }: LinkKey): Promise<void> {
    const isDeleted = await this.table.deleteLink(editSecretHash, publicId);
    if (!isDeleted) throw await this.createAccessError(publicId);
  }

  async deleteLinkBySecret(editSecretHash: Buffer): Promise<void> {
    const isDeleted = await this.table.deleteLink(editSecretHash, null);
    if (!isDeleted) {
      throw createNotFoundError(`Authorization: No ${this.kind} has this edit secret`);
    }
  }

  /** Returns null if a concurrent request created or deleted the link between the two queries. */
  private async attemptPublish(write: LinkWrite): Promise<Publication | null> {
    const existingId = await this.table.findPublicId(write.editSecretHash);
    const publication = { publicId: existingId ?? createPublicId(), isNew: !existingId };
    return (await this.saveLink(publication, write)) ? publication : null;
  }

  private async saveLink(
    { publicId, isNew }: Publication,
    { editSecretHash, clientAddress, body }: LinkWrite,
  ): Promise<boolean> {
    const { maxBytes } = LINK_TYPES[this.kind];
    const content = await this.encoder.runTask({ kind: this.kind, publicId, body, maxBytes });
    const key = { publicId, editSecretHash };
    return this.dailyByteLimit.runWrite(clientAddress, content.document.length, () =>
      isNew ? this.table.insertLink(key, content) : this.table.updateLink(key, content),
    );
  }

  /** Rewrites a row of an earlier release in the current format, so only its first read waits. */
  private async upgradeLink(publicId: string): Promise<LinkContent | undefined> {
    const body = await this.table.findDocumentOfAnyVersion(publicId);
    if (!body) return undefined;
    // The size limit applied to the upload, before the server added the id and the defaults.
    const upload = { kind: this.kind, publicId, body, maxBytes: Infinity };
    const content = await this.encoder.runTask(upload);
    await this.table.upgradeLink(publicId, content);
    return content;
  }

  /** Explains why a write matched no row. */
  private async createAccessError(publicId: string): Promise<HttpError> {
    return (await this.table.hasLink(publicId))
      ? new HttpError(401, `Authorization: The edit secret does not belong to this ${this.kind}`)
      : createNotFoundError();
  }
}

export function createNotFoundError(message = 'publicId: No link has this id'): HttpError {
  return new HttpError(404, message, { code: 'LINK_NOT_FOUND' });
}

function createPublicId(): string {
  return Array.from({ length: PUBLIC_ID_LENGTH }, () =>
    BASE62_ALPHABET.charAt(randomInt(BASE62_ALPHABET.length)),
  ).join('');
}
