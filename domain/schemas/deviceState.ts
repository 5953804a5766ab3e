import { z } from 'zod';

import { idSchema, timestampSchema } from './common';

const entitlementSchema = z.object({
  pro: z.boolean(),
  source: z.literal('STORE'),
  /** The time of the store's last definite answer; null before the first one. */
  verifiedAt: timestampSchema.nullable(),
  /** The time at which a purchase began to wait for approval; absent if none is waiting. */
  pendingSince: timestampSchema.optional(),
});

const backupStateSchema = z.object({
  lastBackupAt: timestampSchema.nullable(),
  lastRestoreAt: timestampSchema.nullable(),
  /** The ETag of the cloud backup that this device last uploaded or restored. */
  etag: z.string().nullable(),
  /** The `uploadId` of the uploads since then, any of which the server may have stored. */
  unconfirmedUploadId: idSchema.optional(),
  /** When the coach last dismissed the Playbook's offer of a backup. */
  offerDismissedAt: timestampSchema.optional(),
});

/** The built-in or saved formation that Quick board opens. */
const lastFormationSchema = z.object({ formationId: z.string().nullable() });

export type LastFormation = z.infer<typeof lastFormationSchema>;
export type Entitlement = z.infer<typeof entitlementSchema>;
export type BackupState = z.infer<typeof backupStateSchema>;

export const DEVICE_RECORD_SCHEMAS = {
  entitlement: entitlementSchema,
  backup: backupStateSchema,
  lastFormation: lastFormationSchema,
};

const deviceStateSchema = z.object(DEVICE_RECORD_SCHEMAS);
export const DEVICE_RECORD_NAMES = deviceStateSchema.keyof().options;

/** Stored state that belongs to this device. No backup holds it. */
export type DeviceState = z.infer<typeof deviceStateSchema>;
