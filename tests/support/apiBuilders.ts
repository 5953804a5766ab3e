import { randomBytes, randomUUID } from 'node:crypto';

import { BACKUP_VERSION, type BackupDocument } from '@/domain/schemas/backup';
import { playSnapshotSchema } from '@/domain/schemas/play';

import { buildPlay } from './builders';

export function buildSnapshot(overrides: Parameters<typeof buildPlay>[0] = {}) {
  return playSnapshotSchema.parse({ version: 2, ...buildPlay(overrides) });
}

export function buildBackupDocument(overrides: Partial<BackupDocument> = {}): BackupDocument {
  return {
    version: BACKUP_VERSION,
    squads: [],
    players: [],
    games: [],
    lineupCells: [],
    plays: [buildPlay()],
    collections: [],
    formations: [],
    links: [],
    ...overrides,
  };
}

export function buildEditSecret(): string {
  return randomUUID();
}

/** Upper-case hexadecimal digits are a subset of Crockford base32. */
export function buildBackupCode() {
  return randomBytes(10).toString('hex').toUpperCase();
}
