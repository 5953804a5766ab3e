import { Gzip, strToU8 } from 'fflate';

import { sumValues } from '@/domain/arrays';
import { MAX_BACKUP_BYTES } from '@/domain/limits';
import type { BackupDocument } from '@/domain/schemas/backup';
import { mapInTimeSlices, type ProgressListener } from '@/domain/timeSlices';

import type { ApiResult } from './apiClient';

/** One play can be 1 MB, which is too much to compress in one time slice. */
const MAX_CHUNK_BYTES = 32 * 1024;

/** Encodes `document` as gzipped JSON, in time slices: a large library takes several seconds. */
export async function encodeBackup(
  document: BackupDocument,
  onProgress?: ProgressListener,
): Promise<ApiResult<ArrayBuffer>> {
  const json = await encodeJson(document);
  if (json.length > MAX_BACKUP_BYTES) return { ok: false, failure: { kind: 'tooLarge' } };

  const inputChunks = Array.from({ length: Math.ceil(json.length / MAX_CHUNK_BYTES) }, (_, index) =>
    json.subarray(index * MAX_CHUNK_BYTES, (index + 1) * MAX_CHUNK_BYTES),
  );
  const outputChunks: Uint8Array[] = [];
  const stream = new Gzip({ mtime: 0 }, (chunk) => outputChunks.push(chunk));
  await mapInTimeSlices(
    inputChunks,
    (chunk, index) => stream.push(chunk, index === inputChunks.length - 1),
    onProgress,
  );
  return { ok: true, value: concatenateChunks(outputChunks).buffer };
}

/** Serialises each play separately, and appends them to the other fields as the last property. */
async function encodeJson({ plays, ...otherFields }: BackupDocument): Promise<Uint8Array> {
  const opening = `${JSON.stringify(otherFields).slice(0, -1)},"plays":[`;
  const playChunks = await mapInTimeSlices(plays, (play, index) =>
    strToU8((index === 0 ? '' : ',') + JSON.stringify(play)),
  );
  return concatenateChunks([strToU8(opening), ...playChunks, strToU8(']}')]);
}

function concatenateChunks(chunks: Uint8Array[]): Uint8Array<ArrayBuffer> {
  const output = new Uint8Array(sumValues(chunks.map((chunk) => chunk.length)));
  let offset = 0;
  for (const chunk of chunks) {
    output.set(chunk, offset);
    offset += chunk.length;
  }
  return output;
}
