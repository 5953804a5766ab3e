import { finished } from 'node:stream';

import type { FastifyInstance, FastifyRequest } from 'fastify';

import { describeSizeLimit } from './decodeBody';
import { HttpError } from '../http/httpError';
import type { BufferLimit } from '../limits/bufferLimit';

export const UPLOAD_CONTENT_TYPES = ['application/json', 'application/gzip'];

declare module 'fastify' {
  interface FastifyRequest {
    /** Makes `runWithBody` throw `error`. Null unless the body is being read. */
    rejectBody: ((error: HttpError) => void) | null;
  }
}

/** Stops Fastify from reading bodies, so that a route checks its token before it reads one. */
export function deferBodyReading(server: FastifyInstance): void {
  server.decorateRequest('rejectBody', null);
  server.removeAllContentTypeParsers();
  server.addContentTypeParser(UPLOAD_CONTENT_TYPES, (_request, _payload, done) => done(null));
}

/**
 * Reads the request's body and passes it to `operation`. Its bytes count against `bufferLimit` from
 * before the first one is read until `operation` ends, even if the client has disconnected by then.
 */
export async function runWithBody<T>(
  request: FastifyRequest,
  { maxBytes, bufferLimit }: { maxBytes: number; bufferLimit: BufferLimit },
  operation: (body: Uint8Array) => Promise<T>,
): Promise<T> {
  const capacity = Number(request.headers['content-length'] ?? maxBytes);
  if (capacity > maxBytes) throw new HttpError(413, describeSizeLimit(maxBytes));

  const releaseBytes = bufferLimit.reserveBytes(request, capacity);
  try {
    return await operation(await readBody(request, capacity));
  } finally {
    releaseBytes();
  }
}

function readBody(request: FastifyRequest, capacity: number): Promise<Uint8Array> {
  return new Promise((resolve, reject) => {
    const body = new Uint8Array(capacity);
    let byteCount = 0;

    function appendChunk(chunk: Buffer): void {
      if (byteCount + chunk.length > capacity) {
        stopReading(new HttpError(413, describeSizeLimit(capacity)));
        return;
      }
      body.set(chunk, byteCount);
      byteCount += chunk.length;
    }

    /** The rest of a refused body is discarded as it arrives. */
    function stopReading(error: HttpError | null): void {
      request.raw.off('data', appendChunk);
      removeEndListeners();
      request.rejectBody = null;
      if (error) reject(error);
      else resolve(body.subarray(0, byteCount));
    }

    const removeEndListeners = finished(request.raw, (error) =>
      stopReading(error ? new HttpError(400, 'body: The connection closed before its end') : null),
    );
    request.rejectBody = stopReading;
    request.raw.on('data', appendChunk);
  });
}
