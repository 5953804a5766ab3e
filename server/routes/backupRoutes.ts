import { randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';

import type { FastifyInstance, FastifyRequest } from 'fastify';

import { MAX_BACKUP_BYTES } from '@/domain/limits';
import { backupCodeSchema } from '@/domain/schemas/backup';

import {
  BACKUP_CHUNK_BYTES,
  deleteBackup,
  findBackup,
  insertBackup,
  readBackupChunks,
  updateBackup,
} from '../database/backupQueries';
import type { Database } from '../database/database';
import { hashBearerToken } from '../http/bearerToken';
import { HttpError } from '../http/httpError';
import { negotiateBody } from '../http/negotiateBody';
import { BufferLimit } from '../limits/bufferLimit';
import { getClientAddress } from '../limits/clientAddress';
import type { DailyByteLimit } from '../limits/dailyByteLimit';
import { runWithBody } from '../uploads/requestBody';
import { WorkerPool } from '../uploads/workerPool';

const MAX_BUFFERED_UPLOAD_BYTES = 4 * MAX_BACKUP_BYTES;
const MAX_BUFFERED_DOWNLOAD_BYTES = 64_000_000;
/** A download holds the chunk that it is sending and the next one. */
const BUFFERED_BYTES_PER_DOWNLOAD = 2 * BACKUP_CHUNK_BYTES;

export function registerBackupRoutes(
  server: FastifyInstance,
  { database, dailyByteLimit }: { database: Database; dailyByteLimit: DailyByteLimit },
): void {
  const encoder = new WorkerPool<Uint8Array, Uint8Array>('encodeBackup.ts');
  server.addHook('onClose', () => encoder.close());
  const bodyLimits = {
    maxBytes: MAX_BACKUP_BYTES,
    bufferLimit: new BufferLimit(MAX_BUFFERED_UPLOAD_BYTES),
  };
  const downloadLimit = new BufferLimit(MAX_BUFFERED_DOWNLOAD_BYTES);

  /** Explains why an update or a deletion matched no row. */
  async function createMismatchError(codeHash: Buffer): Promise<HttpError> {
    return (await findBackup(database, codeHash))
      ? new HttpError(412, 'If-Match: The stored backup has a different ETag')
      : createUnknownCodeError();
  }

  server.put('/backup', async (request, reply) => {
    const codeHash = hashBearerToken(request, backupCodeSchema);
    const isNew = request.headers['if-none-match'] === '*';
    const etag = `"${randomUUID()}"`;
    const clientAddress = getClientAddress(request);

    const isSaved = await runWithBody(request, bodyLimits, async (body) => {
      const backup = { codeHash, etag, document: await encoder.runTask(body) };
      return dailyByteLimit.runWrite(clientAddress, backup.document.length, () =>
        isNew
          ? insertBackup(database, backup)
          : updateBackup(database, backup, parseIfMatch(request)),
      );
    });

    if (isSaved) {
      return reply
        .code(isNew ? 201 : 204)
        .header('etag', etag)
        .send();
    }
    throw isNew
      ? new HttpError(412, 'If-None-Match: This code already has a backup')
      : await createMismatchError(codeHash);
  });

  server.get('/backup', async (request, reply) => {
    const codeHash = hashBearerToken(request, backupCodeSchema);
    const backup = await findBackup(database, codeHash);
    if (!backup) throw createUnknownCodeError();

    downloadLimit.reserveResponseBytes(reply, BUFFERED_BYTES_PER_DOWNLOAD);
    reply.headers({
      etag: backup.etag,
      'last-modified': backup.updatedAt.toUTCString(),
      'content-length': backup.byteCount,
    });
    const chunks = readBackupChunks(database, codeHash, backup);
    return negotiateBody(reply, 'application/json', Readable.from(chunks, { objectMode: false }));
  });

  server.delete('/backup', async (request, reply) => {
    const codeHash = hashBearerToken(request, backupCodeSchema);
    const isDeleted = await deleteBackup(database, codeHash, parseIfMatch(request));
    if (!isDeleted) throw await createMismatchError(codeHash);
    return reply.code(204).send();
  });
}

/** Returns the expected ETag, or null for any. A proxy that recompresses a download adds `W/`. */
function parseIfMatch(request: FastifyRequest): string | null {
  const header = request.headers['if-match'];
  return header === undefined || header === '*' ? null : header.replace(/^W\//, '');
}

function createUnknownCodeError(): HttpError {
  return new HttpError(401, 'Authorization: No backup has this code');
}
