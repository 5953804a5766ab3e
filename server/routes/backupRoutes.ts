import { randomUUID } from 'node:crypto';

import type { FastifyInstance } from 'fastify';

import { MAX_BACKUP_BYTES } from '@/domain/limits';
import { backupCodeSchema } from '@/domain/schemas/backup';

import {
  deleteBackup,
  findBackup,
  hasBackup,
  insertBackup,
  updateBackup,
} from '../database/backupQueries';
import type { Database } from '../database/database';
import { hashBearerToken } from '../http/bearerToken';
import { HttpError } from '../http/httpError';
import { negotiateJsonBody } from '../http/negotiateJsonBody';
import { UploadEncoder } from '../uploads/uploadEncoder';

export function registerBackupRoutes(
  server: FastifyInstance,
  { database }: { database: Database },
): void {
  const encoder = new UploadEncoder();
  server.addHook('onClose', () => encoder.close());

  server.put('/backup', { bodyLimit: MAX_BACKUP_BYTES }, async (request, reply) => {
    const codeHash = hashBearerToken(request, backupCodeSchema);
    const document = await encoder.encode({ kind: 'backup' }, request.body);
    const backup = { codeHash, document, etag: `"${randomUUID()}"` };

    if (request.headers['if-none-match'] === '*') {
      if (!(await insertBackup(database, backup))) {
        throw new HttpError(412, 'If-None-Match: This code already has a backup');
      }
      return reply.code(201).header('etag', backup.etag).send();
    }

    if (!(await updateBackup(database, backup, parseIfMatch(request.headers['if-match'])))) {
      throw (await hasBackup(database, codeHash))
        ? new HttpError(412, 'If-Match: The stored backup has a different ETag')
        : createUnknownCodeError();
    }
    return reply.code(204).header('etag', backup.etag).send();
  });

  server.get('/backup', async (request, reply) => {
    const backup = await findBackup(database, hashBearerToken(request, backupCodeSchema));
    if (!backup) throw createUnknownCodeError();
    return negotiateJsonBody(reply.header('etag', backup.etag), backup.document);
  });

  server.delete('/backup', async (request, reply) => {
    const codeHash = hashBearerToken(request, backupCodeSchema);
    if (!(await deleteBackup(database, codeHash))) throw createUnknownCodeError();
    return reply.code(204).send();
  });
}

/** Returns the expected ETag, or null for any. A proxy that recompresses a download adds `W/`. */
function parseIfMatch(header: string | undefined): string | null {
  return header === undefined || header === '*' ? null : header.replace(/^W\//, '');
}

function createUnknownCodeError(): HttpError {
  return new HttpError(401, 'Authorization: No backup has this code');
}
