import type { FastifyInstance, FastifyRequest } from 'fastify';

import { editSecretSchema } from '@/domain/schemas/library';
import { publicIdSchema } from '@/domain/schemas/play';

import type { Database } from '../database/database';
import {
  deletePlay,
  findPlayDocument,
  findPublicId,
  hasPlay,
  insertPlay,
  updatePlay,
  type PlayKey,
} from '../database/playQueries';
import { hashBearerToken } from '../http/bearerToken';
import { HttpError } from '../http/httpError';
import { negotiateJsonBody } from '../http/negotiateJsonBody';
import { createPublicId } from '../publicId';
import { UploadEncoder } from '../uploads/uploadEncoder';

interface PlayRoute {
  Params: { publicId: string };
}

export function registerPlayRoutes(
  server: FastifyInstance,
  { database }: { database: Database },
): void {
  const encoder = new UploadEncoder();
  server.addHook('onClose', () => encoder.close());

  server.post('/plays', async (request, reply) => {
    const editSecretHash = hashBearerToken(request, editSecretSchema);
    // Repeats only if a concurrent request creates or deletes the play between the two queries.
    for (;;) {
      const existingId = await findPublicId(database, editSecretHash);
      const publicId = existingId ?? createPublicId();
      const document = await encoder.encode({ kind: 'play', publicId }, request.body);
      const savePlay = existingId ? updatePlay : insertPlay;
      if (await savePlay(database, { publicId, editSecretHash }, document)) {
        return reply.code(existingId ? 200 : 201).send({ publicId });
      }
    }
  });

  server.put<PlayRoute>('/plays/:publicId', async (request) => {
    const key = parsePlayKey(request);
    const document = await encoder.encode({ kind: 'play', publicId: key.publicId }, request.body);
    if (!(await updatePlay(database, key, document))) throw await createAccessError(database, key);
    return { publicId: key.publicId };
  });

  server.delete<PlayRoute>('/plays/:publicId', async (request, reply) => {
    const key = parsePlayKey(request);
    if (!(await deletePlay(database, key))) throw await createAccessError(database, key);
    return reply.code(204).send();
  });

  server.get<PlayRoute>('/plays/:publicId', async (request, reply) => {
    reply.header('cache-control', 'no-cache');
    const document = await findPlayDocument(database, parsePublicId(request));
    if (!document) throw createNotFoundError();
    return negotiateJsonBody(reply, document);
  });
}

function parsePublicId({ params }: FastifyRequest<PlayRoute>): string {
  if (!publicIdSchema.safeParse(params.publicId).success) throw createNotFoundError();
  return params.publicId;
}

function parsePlayKey(request: FastifyRequest<PlayRoute>): PlayKey {
  const editSecretHash = hashBearerToken(request, editSecretSchema);
  return { publicId: parsePublicId(request), editSecretHash };
}

/** Explains why a write matched no row. */
async function createAccessError(database: Database, { publicId }: PlayKey): Promise<HttpError> {
  return (await hasPlay(database, publicId))
    ? new HttpError(401, 'Authorization: The edit secret does not belong to this play')
    : createNotFoundError();
}

function createNotFoundError(): HttpError {
  return new HttpError(404, 'publicId: Play not found');
}
