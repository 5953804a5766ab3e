import { z } from 'zod';

import { timestampSchema } from './common';

export const entitlementSchema = z.object({
  pro: z.boolean(),
  source: z.literal('STORE'),
  /** The time of the store's last definite answer; null before the first one. */
  verifiedAt: timestampSchema.nullable(),
  /** The time at which a purchase began to wait for approval; absent if none is waiting. */
  pendingSince: timestampSchema.optional(),
});

export const backupStateSchema = z.object({
  /** Null if there is no backup, or if another phone uploaded the one that was restored. */
  lastBackupAt: timestampSchema.nullable(),
  lastRestoreAt: timestampSchema.nullable(),
  /** The ETag of the cloud backup that this phone last uploaded or restored. */
  etag: z.string().nullable(),
});

/** The built-in or saved formation that Quick board opens. */
export const lastFormationSchema = z.object({ formationId: z.string().nullable() });

export type LastFormation = z.infer<typeof lastFormationSchema>;
export type Entitlement = z.infer<typeof entitlementSchema>;
export type BackupState = z.infer<typeof backupStateSchema>;

/** Stored state that belongs to this phone. No backup holds it. */
export interface DeviceState {
  entitlement: Entitlement;
  backup: BackupState;
  lastFormation: LastFormation;
}
