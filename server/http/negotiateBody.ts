import { pipeline, Readable } from 'node:stream';
import { createGunzip } from 'node:zlib';

import { negotiate } from '@fastify/accept-negotiator';
import type { FastifyReply } from 'fastify';

/** Sets the content headers and returns the gzipped `body`, or a plain stream if gzip is refused. */
export function negotiateBody(
  reply: FastifyReply,
  contentType: 'application/json' | 'text/html',
  body: Uint8Array | Readable,
): Uint8Array | Readable {
  reply.type(`${contentType}; charset=utf-8`).header('vary', 'accept-encoding');
  if (negotiate(reply.request.headers['accept-encoding'] ?? '', ['gzip'])) {
    reply.header('content-encoding', 'gzip');
    return body;
  }
  reply.removeHeader('content-length');
  // `pipeline` passes an error on to the stream that it returns, where Fastify handles it.
  return pipeline(body instanceof Readable ? body : [body], createGunzip(), () => {});
}
