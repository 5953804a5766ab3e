import { gzipSync } from 'node:zlib';

import { z } from 'zod';

import { getSnapshotSchema } from '@/domain/migrations/parseSnapshot';
import { collectionSnapshotSchema } from '@/domain/schemas/collection';
import type { LinkKind } from '@/domain/schemas/link';
import { SNAPSHOT_VERSION } from '@/domain/schemas/play';

import { createInvalidJsonError, decodeText, decompressBody } from './decodeBody';
import { parseWithSchema } from './parseWithSchema';
import { createTaskHandler } from './workerPool';
import type { LinkContent } from '../database/linkTable';

const versionSchema = z.object({ version: z.literal([1, SNAPSHOT_VERSION]).optional() });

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
  // The fields of an unknown version mean nothing, so the version is checked before them.
  parseWithSchema(versionSchema, value);
  const schema = kind === 'play' ? getSnapshotSchema(value) : collectionSnapshotSchema;
  const snapshot = parseWithSchema<{ name: string }>(schema, value);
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
