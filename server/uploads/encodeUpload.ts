import { gunzipSync, gzipSync } from 'node:zlib';

import { z } from 'zod';

import { MAX_BACKUP_BYTES } from '@/domain/limits';
import { collectionSnapshotSchema } from '@/domain/schemas/collectionSnapshot';
import { describeSchemaError } from '@/domain/schemas/describeSchemaError';
import { playSnapshotSchema } from '@/domain/schemas/play';

import { LINK_TYPES, type LinkKind } from '../linkTypes';

export const UPLOAD_CONTENT_TYPES = ['application/json', 'application/gzip'];

/** All that the server checks, so that it also stores the backups of newer app versions. */
const backupEnvelopeSchema = z.object({
  version: z.int().positive(),
  squads: z.array(z.unknown()),
  players: z.array(z.unknown()),
  games: z.array(z.unknown()),
  lineupCells: z.array(z.unknown()),
  plays: z.array(z.unknown()),
});

export type UploadTarget = { kind: LinkKind; publicId: string } | { kind: 'backup' };

export interface Upload {
  target: UploadTarget;
  /** Plain or gzipped JSON. */
  body: Uint8Array;
}

interface UploadFailure {
  ok: false;
  statusCode: number;
  message: string;
}

export type UploadResult = { ok: true; gzippedJson: Uint8Array } | UploadFailure;

/** Validates a request body and returns the bytes to store. Blocks its thread while it runs. */
export function encodeUpload({ target, body }: Upload): UploadResult {
  return target.kind === 'backup'
    ? encodeBackup(body)
    : encodeLink(body, target.kind, target.publicId);
}

export function describeSizeLimit(maxBytes: number): string {
  return `body: Exceeds the limit of ${maxBytes / 1_000_000} MB of uncompressed JSON`;
}

/** Keeps only the schema's fields, so that a link cannot serve anything else. */
function encodeLink(body: Uint8Array, kind: LinkKind, publicId: string): UploadResult {
  const json = parseJsonBody(body, LINK_TYPES[kind].maxBytes);
  if (!json.ok) return json;
  const schema = kind === 'play' ? playSnapshotSchema : collectionSnapshotSchema;
  const snapshot = schema.safeParse(json.value);
  if (!snapshot.success) return createFailure(400, describeSchemaError(snapshot.error));
  return { ok: true, gzippedJson: gzipSync(JSON.stringify({ publicId, ...snapshot.data })) };
}

/** Keeps every byte, including the fields of app versions that this server does not know. */
function encodeBackup(body: Uint8Array): UploadResult {
  const json = parseJsonBody(body, MAX_BACKUP_BYTES);
  if (!json.ok) return json;
  const envelope = backupEnvelopeSchema.safeParse(json.value);
  if (!envelope.success) return createFailure(400, describeSchemaError(envelope.error));
  return { ok: true, gzippedJson: hasGzipSignature(body) ? body : gzipSync(body) };
}

function parseJsonBody(
  body: Uint8Array,
  maxBytes: number,
): { ok: true; value: unknown } | UploadFailure {
  try {
    const json = hasGzipSignature(body) ? gunzipSync(body, { maxOutputLength: maxBytes }) : body;
    return { ok: true, value: JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(json)) };
  } catch (error) {
    // zlib throws a RangeError as soon as its output passes `maxOutputLength`.
    return error instanceof RangeError
      ? createFailure(413, describeSizeLimit(maxBytes))
      : createFailure(400, 'body: Expected UTF-8 JSON, plain or gzipped');
  }
}

function hasGzipSignature(body: Uint8Array): boolean {
  return body[0] === 0x1f && body[1] === 0x8b;
}

function createFailure(statusCode: number, message: string): UploadFailure {
  return { ok: false, statusCode, message };
}
