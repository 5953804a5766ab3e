import type { FastifyInstance, FastifyRequest } from 'fastify';

import { editSecretSchema } from '@/domain/schemas/link';
import { publicIdSchema } from '@/domain/schemas/play';

import { hashBearerToken } from '../http/bearerToken';
import { negotiateBody } from '../http/negotiateBody';
import { BufferLimit } from '../limits/bufferLimit';
import { getClientAddress } from '../limits/clientAddress';
import { createNotFoundError, type LinkStore } from '../links/linkStore';
import { LINK_TYPES } from '../links/linkTypes';
import { runWithBody } from '../uploads/requestBody';

const MAX_BUFFERED_UPLOAD_BYTES = 32_000_000;
const MAX_BUFFERED_DOWNLOAD_BYTES = 64_000_000;
/** A response up to this size fits the kernel's socket buffer, so it never waits in this process. */
const SOCKET_BUFFER_BYTES = 16_000;

interface LinkRoute {
  Params: { publicId: string };
}

/** Registers `/plays` or `/collections`. */
export function registerLinkRoutes(server: FastifyInstance, { store }: { store: LinkStore }): void {
  const { resourceName, maxBytes } = LINK_TYPES[store.kind];
  const path = `/${resourceName}`;
  const bodyLimits = { maxBytes, bufferLimit: new BufferLimit(MAX_BUFFERED_UPLOAD_BYTES) };
  const downloadLimit = new BufferLimit(MAX_BUFFERED_DOWNLOAD_BYTES);

  server.post(path, async (request, reply) => {
    const writer = identifyWriter(request);
    const { publicId, isNew } = await runWithBody(request, bodyLimits, (body) =>
      store.publishLink({ ...writer, body }),
    );
    return reply.code(isNew ? 201 : 200).send({ publicId });
  });

  server.put<LinkRoute>(`${path}/:publicId`, async (request) => {
    const writer = identifyWriter(request);
    const publicId = parsePublicId(request);
    await runWithBody(request, bodyLimits, (body) =>
      store.updateLink(publicId, { ...writer, body }),
    );
    return { publicId };
  });

  server.delete<LinkRoute>(`${path}/:publicId`, async (request, reply) => {
    const { editSecretHash } = identifyWriter(request);
    await store.deleteLink({ publicId: parsePublicId(request), editSecretHash });
    return reply.code(204).send();
  });

  server.delete(path, async (request, reply) => {
    await store.deleteLinkBySecret(identifyWriter(request).editSecretHash);
    return reply.code(204).send();
  });

  server.get<LinkRoute>(`${path}/:publicId`, async (request, reply) => {
    reply.header('cache-control', 'no-cache');
    const document = await store.findDocument(parsePublicId(request));
    if (!document) throw createNotFoundError();
    if (document.length > SOCKET_BUFFER_BYTES) {
      downloadLimit.reserveResponseBytes(reply, document.length);
    }
    return negotiateBody(reply, 'application/json', document);
  });
}

function identifyWriter(request: FastifyRequest): {
  editSecretHash: Buffer;
  clientAddress: string;
} {
  return {
    editSecretHash: hashBearerToken(request, editSecretSchema),
    clientAddress: getClientAddress(request),
  };
}

function parsePublicId({ params }: FastifyRequest<LinkRoute>): string {
  if (!publicIdSchema.validate(params.publicId)) throw createNotFoundError();
  return params.publicId;
}
