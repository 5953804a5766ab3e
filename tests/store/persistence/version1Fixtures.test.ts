// The fixtures are data that release 1.0.0 has written. Never edit them: add a migration instead.
import { describe, expect, it } from 'vitest';

import { createFakeServices } from '@/dev/fakes/createFakeServices';
import { playSnapshotSchema } from '@/domain/schemas/play';
import backupDocument from '@/tests/fixtures/version1/backupDocument.json';
import deviceRecords from '@/tests/fixtures/version1/deviceRecords.json';
import publishedSnapshot from '@/tests/fixtures/version1/publishedSnapshot.json';
import { downloadAndRestoreBackup, getLibrary } from '@/tests/support/backupPhones';
import { createTestStore } from '@/tests/support/createTestStore';

const BACKUP_CODE = '7KQ4M2XD9HTBW5RC3FJN';

function loadDeviceRecords() {
  const services = createFakeServices();
  for (const [key, value] of Object.entries(deviceRecords)) {
    services.storage.values.set(key, JSON.stringify(value));
  }
  return createTestStore({ services });
}

describe('version 1 device records', () => {
  const records = Object.entries(deviceRecords).filter(([key]) => key.startsWith('records/1/'));

  it.each(records)('load %s', async (key, record) => {
    const statePath = key.replace('records/1/', '').split('/');

    const { store } = await loadDeviceRecords();

    expect(store.getState()).toHaveProperty(statePath, record.data);
  });
});

it('restores the version 1 backup document to the library of the device records', async () => {
  const original = await loadDeviceRecords();
  const { store, services } = await createTestStore();
  services.api.backups.set(BACKUP_CODE, { document: backupDocument, etag: '"1"' });
  const [editSecret] = Object.values(backupDocument.editSecrets);
  services.api.plays.set(publishedSnapshot.publicId, { snapshot: publishedSnapshot, editSecret });

  await downloadAndRestoreBackup(store, BACKUP_CODE);

  expect(getLibrary(store)).toEqual(getLibrary(original.store));
});

it('parses every field of the version 1 published snapshot', () => {
  const { publicId: _publicId, ...snapshot } = publishedSnapshot;

  expect(playSnapshotSchema.parse(publishedSnapshot)).toEqual(snapshot);
});
