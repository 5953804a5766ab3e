import type { Database } from './database';

export interface PlayKey {
  publicId: string;
  editSecretHash: Buffer;
}

export const SELECT_PLAY_DOCUMENT = 'SELECT document FROM plays WHERE public_id = $1';

export async function findPlayDocument(
  database: Database,
  publicId: string,
): Promise<Buffer | undefined> {
  const { rows } = await database.query<{ document: Buffer }>(SELECT_PLAY_DOCUMENT, [publicId]);
  return rows[0]?.document;
}

export async function findPublicId(
  database: Database,
  editSecretHash: Buffer,
): Promise<string | undefined> {
  const { rows } = await database.query<{ public_id: string }>(
    'SELECT public_id FROM plays WHERE edit_secret_hash = $1',
    [editSecretHash],
  );
  return rows[0]?.public_id;
}

export async function hasPlay(database: Database, publicId: string): Promise<boolean> {
  const { rowCount } = await database.query('SELECT 1 FROM plays WHERE public_id = $1', [publicId]);
  return rowCount === 1;
}

/** Returns false if another play has the public id or the edit secret. */
export async function insertPlay(
  database: Database,
  { publicId, editSecretHash }: PlayKey,
  document: Uint8Array,
): Promise<boolean> {
  const { rowCount } = await database.query(
    `INSERT INTO plays (public_id, edit_secret_hash, document) VALUES ($1, $2, $3)
     ON CONFLICT DO NOTHING`,
    [publicId, editSecretHash, document],
  );
  return rowCount === 1;
}

/** Returns false if no play has both the public id and the edit secret. */
export async function updatePlay(
  database: Database,
  { publicId, editSecretHash }: PlayKey,
  document: Uint8Array,
): Promise<boolean> {
  const { rowCount } = await database.query(
    `UPDATE plays SET document = $3, updated_at = now()
     WHERE public_id = $1 AND edit_secret_hash = $2`,
    [publicId, editSecretHash, document],
  );
  return rowCount === 1;
}

/** Returns false if no play has both the public id and the edit secret. */
export async function deletePlay(
  database: Database,
  { publicId, editSecretHash }: PlayKey,
): Promise<boolean> {
  const { rowCount } = await database.query(
    'DELETE FROM plays WHERE public_id = $1 AND edit_secret_hash = $2',
    [publicId, editSecretHash],
  );
  return rowCount === 1;
}
