import { SNAPSHOT_VERSION } from '@/domain/schemas/play';

import type { Database } from './database';

export interface LinkContent {
  name: string;
  /** The gzipped snapshot. */
  document: Uint8Array;
}

export interface LinkKey {
  publicId: string;
  editSecretHash: Buffer;
}

/** The queries on `plays` or `collections`, which have the same columns. */
export class LinkTable {
  private readonly database: Database;
  private readonly tableName: string;

  constructor(database: Database, tableName: 'plays' | 'collections') {
    this.database = database;
    this.tableName = tableName;
  }

  /** Ignores a row of an earlier version. */
  async findDocument(publicId: string): Promise<Buffer | undefined> {
    const { rows } = await this.database.query<{ document: Buffer }>(
      `SELECT document FROM ${this.tableName} WHERE public_id = $1 AND version >= ${SNAPSHOT_VERSION}`,
      [publicId],
    );
    return rows[0]?.document;
  }

  /** Ignores a row of an earlier version. */
  async findName(publicId: string): Promise<string | undefined> {
    const { rows } = await this.database.query<{ name: Buffer }>(
      `SELECT name FROM ${this.tableName} WHERE public_id = $1 AND version >= ${SNAPSHOT_VERSION}`,
      [publicId],
    );
    return rows[0]?.name.toString();
  }

  async findDocumentOfAnyVersion(publicId: string): Promise<Buffer | undefined> {
    const { rows } = await this.database.query<{ document: Buffer }>(
      `SELECT document FROM ${this.tableName} WHERE public_id = $1`,
      [publicId],
    );
    return rows[0]?.document;
  }

  async findPublicId(editSecretHash: Buffer): Promise<string | undefined> {
    const { rows } = await this.database.query<{ public_id: string }>(
      `SELECT public_id FROM ${this.tableName} WHERE edit_secret_hash = $1`,
      [editSecretHash],
    );
    return rows[0]?.public_id;
  }

  async hasLink(publicId: string): Promise<boolean> {
    const { rowCount } = await this.database.query(
      `SELECT 1 FROM ${this.tableName} WHERE public_id = $1`,
      [publicId],
    );
    return rowCount === 1;
  }

  /** Returns false if another link has the public id or the edit secret. */
  async insertLink(
    { publicId, editSecretHash }: LinkKey,
    { name, document }: LinkContent,
  ): Promise<boolean> {
    const { rowCount } = await this.database.query(
      `INSERT INTO ${this.tableName} (public_id, edit_secret_hash, document, name, version)
       VALUES ($1, $2, $3, $4, $5) ON CONFLICT DO NOTHING`,
      [publicId, editSecretHash, document, Buffer.from(name), SNAPSHOT_VERSION],
    );
    return rowCount === 1;
  }

  /** Returns false if no link has both the public id and the edit secret. */
  async updateLink(
    { publicId, editSecretHash }: LinkKey,
    { name, document }: LinkContent,
  ): Promise<boolean> {
    const { rowCount } = await this.database.query(
      `UPDATE ${this.tableName} SET document = $3, name = $4, version = $5, updated_at = now()
       WHERE public_id = $1 AND edit_secret_hash = $2`,
      [publicId, editSecretHash, document, Buffer.from(name), SNAPSHOT_VERSION],
    );
    return rowCount === 1;
  }

  /** Leaves a row that has been republished since it was read. */
  async upgradeLink(publicId: string, { name, document }: LinkContent): Promise<void> {
    await this.database.query(
      `UPDATE ${this.tableName} SET document = $2, name = $3, version = $4
       WHERE public_id = $1 AND version < $4`,
      [publicId, document, Buffer.from(name), SNAPSHOT_VERSION],
    );
  }

  /** Returns false if no link has both the edit secret and `publicId` (null matches any). */
  async deleteLink(editSecretHash: Buffer, publicId: string | null): Promise<boolean> {
    const { rowCount } = await this.database.query(
      `DELETE FROM ${this.tableName}
       WHERE edit_secret_hash = $1 AND ($2::text IS NULL OR public_id = $2)`,
      [editSecretHash, publicId],
    );
    return rowCount === 1;
  }
}
