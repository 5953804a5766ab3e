import { promisify } from 'node:util';
import { gunzip } from 'node:zlib';

import { negotiate } from '@fastify/accept-negotiator';
import type { FastifyReply } from 'fastify';

const gunzipAsync = promisify(gunzip);

/** Sets the content headers and returns the body: as stored, or decompressed if gzip is refused. */
export async function negotiateJsonBody(reply: FastifyReply, gzippedJson: Buffer): Promise<Buffer> {
  reply.type('application/json; charset=utf-8').header('vary', 'accept-encoding');
  const acceptsGzip = negotiate(reply.request.headers['accept-encoding'] ?? '', ['gzip']);
  if (!acceptsGzip) return gunzipAsync(gzippedJson);
  reply.header('content-encoding', 'gzip');
  return gzippedJson;
}
