import { gzipSync } from 'node:zlib';

import { parseSnapshot } from '@/domain/migrations/parseSnapshot';
import { collectionSnapshotSchema } from '@/domain/schemas/collectionSnapshot';
import { describeSchemaError } from '@/domain/schemas/describeSchemaError';

import { createInvalidJsonError, decodeText, decompressBody } from './decodeBody';
import { createTaskHandler } from './workerPool';
import type { LinkContent } from '../database/linkTable';
import { HttpError } from '../http/httpError';
import type { LinkKind } from '../links/linkTypes';

export interface LinkUpload {
  kind: LinkKind;
  publicId: string;
  /** Plain or gzipped JSON. */
  body: Uint8Array;
  maxBytes: number;
}

/** Keeps only the schema's fields, so that a link cannot serve anything else. */
async function encodeLink({ kind, publicId, body, maxBytes }: LinkUpload): Promise<LinkContent> {
  const value = parseJson(decodeText(await decompressBody(body, maxBytes)));
  const { data: snapshot, error } = kind === 'play' ? parseSnapshot(value) : collectionSnapshotSchema.safeParse(value);
  if (error) throw new HttpError(400, describeSchemaError(error));
  return { name: snapshot.name, document: gzipSync(JSON.stringify({ publicId, ...snapshot })) };
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw createInvalidJsonError();
  }
}

export default createTaskHandler(encodeLink);
