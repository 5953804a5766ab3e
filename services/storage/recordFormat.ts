import { z } from 'zod';

import type { Result } from '@/domain/result';
import type { DeviceState } from '@/domain/schemas/deviceState';
import type { Library } from '@/domain/schemas/library';

export const RECORD_VERSION = 2;

/** A device record is absent until its state first changes. */
export type StoredData = Library & Partial<DeviceState>;

interface DecodeFailure {
  kind: 'damaged' | 'newerVersion';
}

export interface UnreadableRecord {
  /** The record's key without its generation prefix: `<kind>/<id>`, or only the kind. */
  name: string;
  failure: DecodeFailure;
}

const envelopeSchema = z.object({ version: z.int().positive(), data: z.unknown().optional() });

export function parseRecordName(name: string): { kind: string; id: string } {
  const [kind = '', id = ''] = name.split('/');
  return { kind, id };
}

export function encodeRecord(data: unknown): string {
  return JSON.stringify({ version: RECORD_VERSION, data });
}

/** `text` is null for a key that storage lists but cannot read. */
export function decodeRecord<Data>(
  text: string | null,
  getSchema: (version: number) => z.ZodType<Data>,
): Result<{ version: number; data: Data }, DecodeFailure> {
  if (text === null) return { ok: false, failure: { kind: 'damaged' } };
  try {
    const { version, data } = envelopeSchema.parse(JSON.parse(text));
    if (version > RECORD_VERSION) return { ok: false, failure: { kind: 'newerVersion' } };
    return { ok: true, value: { version, data: getSchema(version).parse(data) } };
  } catch (error) {
    console.warn('Failed to decode a stored record', error);
    return { ok: false, failure: { kind: 'damaged' } };
  }
}
