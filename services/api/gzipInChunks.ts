import { Gzip } from 'fflate';

const CHUNK_BYTES = 128 * 1024;

/**
 * Gzips `input`, yielding to the event loop after each chunk: Hermes has no workers, and it needs
 * several seconds for a large library.
 */
export async function gzipInChunks(input: Uint8Array): Promise<ArrayBuffer> {
  const outputChunks: Uint8Array[] = [];
  const stream = new Gzip({ mtime: 0 }, (chunk) => outputChunks.push(chunk));

  let offset = 0;
  for (; offset + CHUNK_BYTES < input.length; offset += CHUNK_BYTES) {
    stream.push(input.subarray(offset, offset + CHUNK_BYTES));
    await new Promise((resolve) => setTimeout(resolve, 0));
  }
  stream.push(input.subarray(offset), true);

  return concatenateChunks(outputChunks);
}

function concatenateChunks(chunks: Uint8Array[]): ArrayBuffer {
  const output = new Uint8Array(chunks.reduce((byteCount, chunk) => byteCount + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    output.set(chunk, offset);
    offset += chunk.length;
  }
  return output.buffer;
}
