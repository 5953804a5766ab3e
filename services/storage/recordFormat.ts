import { z } from 'zod';

import type { DeviceState } from '@/domain/schemas/deviceState';
import type { Library } from '@/domain/schemas/library';

const RECORD_VERSION = 2;

export const DEVICE_RECORD_NAMES = ['entitlement', 'backup', 'lastFormation'] as const;

/** A device record is absent until its state first changes. */
export type StoredData = Library & Partial<DeviceState>;

export interface UnreadableRecord {
  kind: keyof StoredData;
  reason: 'damaged' | 'newerVersion';
}

type DecodeResult<T> = { ok: true; value: T } | { ok: false; reason: UnreadableRecord['reason'] };

const envelopeSchema = z.object({ version: z.int().positive(), data: z.unknown().optional() });

export function encodeRecord(data: unknown): string {
  return JSON.stringify({ version: RECORD_VERSION, data });
}

/**
 * `text` is null for a key that storage lists but cannot read. `version1Schema` parses and upgrades
 * a version 1 record.
 */
export function decodeRecord<T>(
  text: string | null,
  schema: z.ZodType<T>,
  version1Schema = schema,
): DecodeResult<T> {
  if (text === null) return { ok: false, reason: 'damaged' };
  try {
    const { version, data } = envelopeSchema.parse(JSON.parse(text));
    if (version > RECORD_VERSION) return { ok: false, reason: 'newerVersion' };
    return { ok: true, value: (version === 1 ? version1Schema : schema).parse(data) };
  } catch {
    return { ok: false, reason: 'damaged' };
  }
}
