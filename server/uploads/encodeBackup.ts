import { gzipSync } from 'node:zlib';

import { z } from 'zod';

import { MAX_BACKUP_BYTES } from '@/domain/limits';
import { describeSchemaError } from '@/domain/schemas/common';

import { decodeText, decompressBody, hasGzipSignature } from './decodeBody';
import { readEnvelope } from './readEnvelope';
import { createTaskHandler } from './workerPool';
import { HttpError } from '../http/httpError';

/** All that the server checks, so that it also stores the backups of newer app versions. */
const envelopeSchema = z.object({
  version: z.int().positive(),
  squads: z.array(z.unknown()),
  players: z.array(z.unknown()),
  games: z.array(z.unknown()),
  lineupCells: z.array(z.unknown()),
  plays: z.array(z.unknown()),
});

/** Returns the gzipped JSON to store. It keeps the fields that this server does not know. */
async function encodeBackup(body: Uint8Array): Promise<Uint8Array> {
  const json = await decompressBody(body, MAX_BACKUP_BYTES);
  const envelope = readEnvelope(decodeText(json), Object.keys(envelopeSchema.shape));
  const { error } = envelopeSchema.safeParse(envelope);
  if (error) throw new HttpError(400, describeSchemaError(error));
  return hasGzipSignature(body) ? body : gzipSync(body);
}

export default createTaskHandler(encodeBackup);
