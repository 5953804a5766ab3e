import { randomInt } from 'node:crypto';

import type { FastifyInstance, FastifyRequest } from 'fastify';

import { editSecretSchema } from '@/domain/schemas/link';
import { publicIdSchema } from '@/domain/schemas/play';

import type { Database } from '../database/database';
import { LinkTable, type LinkKey } from '../database/linkTable';
import { hashBearerToken } from '../http/bearerToken';
import { HttpError } from '../http/httpError';
import { negotiateJsonBody } from '../http/negotiateJsonBody';
import { LINK_TYPES, type LinkKind } from '../linkTypes';
import { UploadEncoder } from '../uploads/uploadEncoder';

const BASE62_ALPHABET = '0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz';
const PUBLIC_ID_LENGTH = 10;

interface LinkRoute {
  Params: { publicId: string };
}

/** Registers `/plays` or `/collections`. */
export function registerLinkRoutes(
  server: FastifyInstance,
  { database, kind }: { database: Database; kind: LinkKind },
): void {
  const { resourceName, maxBytes: bodyLimit } = LINK_TYPES[kind];
  const path = `/${resourceName}`;
  const table = new LinkTable(database, resourceName);
  const encoder = new UploadEncoder();
  server.addHook('onClose', () => encoder.close());

  /** Returns null if a concurrent request created or deleted the link between the two queries. */
  async function publishLink(
    editSecretHash: Buffer,
    body: unknown,
  ): Promise<{ publicId: string; isNew: boolean } | null> {
    const existingId = await table.findPublicId(editSecretHash);
    const key = { publicId: existingId ?? createPublicId(), editSecretHash };
    const document = await encoder.encode({ kind, publicId: key.publicId }, body);
    const isSaved = existingId
      ? await table.updateLink(key, document)
      : await table.insertLink(key, document);
    return isSaved ? { publicId: key.publicId, isNew: !existingId } : null;
  }

  /** Explains why a write matched no row. */
  async function createAccessError(publicId: string): Promise<HttpError> {
    return (await table.hasLink(publicId))
      ? new HttpError(401, `Authorization: The edit secret does not belong to this ${kind}`)
      : createNotFoundError();
  }

  server.post(path, { bodyLimit }, async (request, reply) => {
    const editSecretHash = hashBearerToken(request, editSecretSchema);
    const link =
      (await publishLink(editSecretHash, request.body)) ??
      (await publishLink(editSecretHash, request.body));
    if (!link) throw new HttpError(503, 'Concurrent requests changed this link; retry');
    return reply.code(link.isNew ? 201 : 200).send({ publicId: link.publicId });
  });

  server.put<LinkRoute>(`${path}/:publicId`, { bodyLimit }, async (request) => {
    const key = parseLinkKey(request);
    const document = await encoder.encode({ kind, publicId: key.publicId }, request.body);
    if (!(await table.updateLink(key, document))) throw await createAccessError(key.publicId);
    return { publicId: key.publicId };
  });

  server.delete<LinkRoute>(`${path}/:publicId`, async (request, reply) => {
    const { publicId, editSecretHash } = parseLinkKey(request);
    if (!(await table.deleteLink(editSecretHash, publicId))) {
      throw await createAccessError(publicId);
    }
    return reply.code(204).send();
  });

  server.delete(path, async (request, reply) => {
    if (!(await table.deleteLink(hashBearerToken(request, editSecretSchema), null))) {
      throw new HttpError(404, `Authorization: No ${kind} has this edit secret`);
    }
    return reply.code(204).send();
  });

  server.get<LinkRoute>(`${path}/:publicId`, async (request, reply) => {
    reply.header('cache-control', 'no-cache');
    const document = await table.findDocument(parsePublicId(request));
    if (!document) throw createNotFoundError();
    return negotiateJsonBody(reply, document);
  });
}

function createPublicId(): string {
  return Array.from({ length: PUBLIC_ID_LENGTH }, () =>
    BASE62_ALPHABET.charAt(randomInt(BASE62_ALPHABET.length)),
  ).join('');
}

function parsePublicId({ params }: FastifyRequest<LinkRoute>): string {
  if (!publicIdSchema.safeParse(params.publicId).success) throw createNotFoundError();
  return params.publicId;
}

function parseLinkKey(request: FastifyRequest<LinkRoute>): LinkKey {
  const editSecretHash = hashBearerToken(request, editSecretSchema);
  return { publicId: parsePublicId(request), editSecretHash };
}

function createNotFoundError(): HttpError {
  return new HttpError(404, 'publicId: No link has this id');
}
