import { pipeline, Readable } from 'node:stream';
import { createGunzip } from 'node:zlib';

import { negotiate } from '@fastify/accept-negotiator';
import type { FastifyReply } from 'fastify';

/** Sends `body` as it is, or decompresses it as the client reads if the client refuses gzip. */
export function sendGzipped(
  reply: FastifyReply,
  contentType: 'application/json' | 'text/html',
  body: Uint8Array | Readable,
): FastifyReply {
  reply.type(`${contentType}; charset=utf-8`).header('vary', 'accept-encoding');
  if (negotiate(reply.request.headers['accept-encoding'] ?? '', ['gzip'])) {
    return reply.header('content-encoding', 'gzip').send(body);
  }
  reply.removeHeader('content-length');
  // `pipeline` passes an error on to the stream that it returns, where Fastify handles it.
  return reply.send(pipeline(body instanceof Readable ? body : [body], createGunzip(), () => {}));
}
