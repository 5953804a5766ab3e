import { createGunzip } from 'node:zlib';

import { formatMegabytes, HttpError } from '../http/httpError';

/** Gzip's header and trailer, with room for a file name. JSON itself always compresses. */
const MAX_GZIP_OVERHEAD_BYTES = 1024;
/** An uncompressed deflate stream adds 5 bytes to each block. */
const MAX_GZIP_RATIO = 1.01;
const GUNZIP_CHUNK_BYTES = 1_000_000;

export function describeSizeLimit(maxBytes: number): string {
  return `body: Exceeds the limit of ${formatMegabytes(maxBytes)} of uncompressed JSON`;
}

export function createInvalidJsonError(): HttpError {
  return new HttpError(400, 'body: Expected UTF-8 JSON, plain or gzipped');
}

export function hasGzipSignature(body: Uint8Array): boolean {
  return body[0] === 0x1f && body[1] === 0x8b;
}

/** Returns the content of a plain or gzipped body, or throws a 400 or 413. */
export async function decompressBody(body: Uint8Array, maxBytes: number): Promise<Uint8Array> {
  if (!hasGzipSignature(body)) return body;

  const gunzip = createGunzip({ chunkSize: GUNZIP_CHUNK_BYTES }).end(body);
  const content = await readChunks(gunzip, maxBytes).catch((error: unknown) => {
    throw error instanceof HttpError ? error : createInvalidJsonError();
  });
  // zlib ignores what follows the stream, and reads empty members and header fields without output.
  const maxGzipBytes = content.length * MAX_GZIP_RATIO + MAX_GZIP_OVERHEAD_BYTES;
  if (gunzip.bytesWritten < body.length || body.length > maxGzipBytes) {
    throw new HttpError(400, 'body: Expected nothing besides the gzipped JSON');
  }
  return content;
}

export function decodeText(content: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(content);
  } catch {
    throw createInvalidJsonError();
  }
}

async function readChunks(stream: AsyncIterable<Buffer>, maxBytes: number): Promise<Buffer> {
  const chunks: Buffer[] = [];
  let byteCount = 0;
  for await (const chunk of stream) {
    byteCount += chunk.length;
    if (byteCount > maxBytes) throw new HttpError(413, describeSizeLimit(maxBytes));
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}
