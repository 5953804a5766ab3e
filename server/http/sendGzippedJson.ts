import { promisify } from 'node:util';
import { gunzip } from 'node:zlib';

import { negotiate } from '@fastify/accept-negotiator';
import type { FastifyReply } from 'fastify';

const gunzipAsync = promisify(gunzip);

/** Sends a stored document as it is, and decompresses it only for a client without gzip. */
export async function sendGzippedJson(
  reply: FastifyReply,
  gzippedJson: Buffer,
): Promise<FastifyReply> {
  reply.type('application/json; charset=utf-8').header('vary', 'accept-encoding');
  if (negotiate(reply.request.headers['accept-encoding'] ?? '', ['gzip'])) {
    return reply.header('content-encoding', 'gzip').send(gzippedJson);
  }
  return reply.send(await gunzipAsync(gzippedJson));
}
