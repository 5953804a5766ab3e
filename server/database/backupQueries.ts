import type { Database } from './database';

interface BackupRecord {
  codeHash: Buffer;
  etag: string;
  document: Uint8Array;
}

export async function findBackup(
  database: Database,
  codeHash: Buffer,
): Promise<{ etag: string; document: Buffer } | undefined> {
  const { rows } = await database.query<{ etag: string; document: Buffer }>(
    'SELECT etag, document FROM backups WHERE code_hash = $1',
    [codeHash],
  );
  return rows[0];
}

export async function hasBackup(database: Database, codeHash: Buffer): Promise<boolean> {
  const { rowCount } = await database.query('SELECT 1 FROM backups WHERE code_hash = $1', [
    codeHash,
  ]);
  return rowCount === 1;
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

/** Returns false if the code has no backup. */
export async function deleteBackup(database: Database, codeHash: Buffer): Promise<boolean> {
  const { rowCount } = await database.query('DELETE FROM backups WHERE code_hash = $1', [codeHash]);
  return rowCount === 1;
}
