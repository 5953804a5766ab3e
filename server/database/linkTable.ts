import type { Database } from './database';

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

  async findDocument(publicId: string): Promise<Buffer | undefined> {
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
  async insertLink({ publicId, editSecretHash }: LinkKey, document: Uint8Array): Promise<boolean> {
    const { rowCount } = await this.database.query(
      `INSERT INTO ${this.tableName} (public_id, edit_secret_hash, document) VALUES ($1, $2, $3)
       ON CONFLICT DO NOTHING`,
      [publicId, editSecretHash, document],
    );
    return rowCount === 1;
  }

  /** Returns false if no link has both the public id and the edit secret. */
  async updateLink({ publicId, editSecretHash }: LinkKey, document: Uint8Array): Promise<boolean> {
    const { rowCount } = await this.database.query(
      `UPDATE ${this.tableName} SET document = $3, updated_at = now()
       WHERE public_id = $1 AND edit_secret_hash = $2`,
      [publicId, editSecretHash, document],
    );
    return rowCount === 1;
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
