import type { Database } from './database';
import { HttpError } from '../http/httpError';

export const BACKUP_CHUNK_BYTES = 250_000;

interface BackupRecord {
  codeHash: Buffer;
  etag: string;
  document: Uint8Array;
}

interface BackupSummary {
  etag: string;
  updatedAt: Date;
  byteCount: number;
}

export async function findBackup(
  database: Database,
  codeHash: Buffer,
): Promise<BackupSummary | undefined> {
  const { rows } = await database.query<BackupSummary>(
    `SELECT etag, updated_at AS "updatedAt", octet_length(document) AS "byteCount"
     FROM backups WHERE code_hash = $1`,
    [codeHash],
  );
  return rows[0];
}

/** Yields the gzipped document with one query a chunk, so a slow client holds no connection. */
export async function* readBackupChunks(
  database: Database,
  codeHash: Buffer,
  { etag, byteCount }: BackupSummary,
): AsyncGenerator<Buffer> {
  for (let offset = 0; offset < byteCount; offset += BACKUP_CHUNK_BYTES) {
    const { rows } = await database.query<{ chunk: Buffer }>(
      'SELECT substr(document, $3, $4) AS chunk FROM backups WHERE code_hash = $1 AND etag = $2',
      [codeHash, etag, offset + 1, BACKUP_CHUNK_BYTES],
    );
    if (!rows[0]) {
      throw new HttpError(503, 'The backup was replaced or deleted during its download');
    }
    yield rows[0].chunk;
  }
}

/** Returns false if the code already has a backup. */
export async function insertBackup(
  database: Database,
  { codeHash, etag, document }: BackupRecord,
): Promise<boolean> {
  const { rowCount } = await database.query(
    'INSERT INTO backups (code_hash, etag, document) VALUES ($1, $2, $3) ON CONFLICT DO NOTHING',
    [codeHash, etag, document],
  );
  return rowCount === 1;
}

/**
 * Returns false if the code has no backup, or if its ETag is not `expectedEtag` (null matches any).
 * One statement compares and writes, so only one of several concurrent updates can match.
 */
export async function updateBackup(
  database: Database,
  { codeHash, etag, document }: BackupRecord,
  expectedEtag: string | null,
): Promise<boolean> {
  const { rowCount } = await database.query(
    `UPDATE backups SET etag = $2, document = $3, updated_at = now()
     WHERE code_hash = $1 AND ($4::text IS NULL OR etag = $4)`,
    [codeHash, etag, document, expectedEtag],
  );
  return rowCount === 1;
}

/** Returns false if the code has no backup, or if its ETag is not `expectedEtag` (null matches any). */
export async function deleteBackup(
  database: Database,
  codeHash: Buffer,
  expectedEtag: string | null,
): Promise<boolean> {
  const { rowCount } = await database.query(
    'DELETE FROM backups WHERE code_hash = $1 AND ($2::text IS NULL OR etag = $2)',
    [codeHash, expectedEtag],
  );
  return rowCount === 1;
}
