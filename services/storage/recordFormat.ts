import { z } from 'zod';

import type { DeviceState } from '@/domain/schemas/deviceState';
import type { Library } from '@/domain/schemas/library';

const RECORD_VERSION = 1;

/** In write order: a record is stored before any record that depends on it. */
export const COLLECTION_NAMES = ['editSecrets', 'plays', 'squads', 'games'] as const;
export const DEVICE_RECORD_NAMES = ['entitlement', 'backup', 'pendingUnpublishes'] as const;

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

/** `text` is null for a key that storage lists but cannot read. */
export function decodeRecord<T>(text: string | null, schema: z.ZodType<T>): DecodeResult<T> {
  if (text === null) return { ok: false, reason: 'damaged' };
  try {
    const { version, data } = envelopeSchema.parse(JSON.parse(text));
    if (version > RECORD_VERSION) return { ok: false, reason: 'newerVersion' };
    return { ok: true, value: schema.parse(data) };
  } catch {
    return { ok: false, reason: 'damaged' };
  }
}
