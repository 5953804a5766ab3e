// The fixtures are data that release 2.0.0 has written. Never edit them: add a migration instead.
import { expect, it } from 'vitest';

import { createFakeServices } from '@/dev/fakes/createFakeServices';
import { parseBackupDocument } from '@/domain/backup/parseBackupDocument';
import { parseSnapshot } from '@/domain/migrations/parseSnapshot';
import { getKeyPrefix } from '@/services/storage/generation';
import backupDocument from '@/tests/fixtures/version2/backupDocument.json';
import deviceRecords from '@/tests/fixtures/version2/deviceRecords.json';
import publishedSnapshot from '@/tests/fixtures/version2/publishedSnapshot.json';
import { getLibrary } from '@/tests/support/backupDevices';
import { createTestStore } from '@/tests/support/createTestStore';

const { activeGeneration, ...records } = deviceRecords;

function loadDeviceRecords() {
  const services = createFakeServices();
  for (const [key, value] of Object.entries(deviceRecords)) {
    services.storage.values.set(key, JSON.stringify(value));
  }
  return createTestStore({ services });
}

it.each(Object.entries(records))('loads every field of the record %s', async (key, record) => {
  const statePath = key.replace(getKeyPrefix(activeGeneration), '').split('/');

  const { store } = await loadDeviceRecords();

  expect(store.getState()).toHaveProperty(statePath, record.data);
});

it('parses the version 2 backup document to the library of the device records', async () => {
  const { store } = await loadDeviceRecords();

  const result = await parseBackupDocument(backupDocument);

  expect(result.value.library).toEqual(getLibrary(store));
});

it('parses every field of the version 2 published snapshot', () => {
  const { publicId: _publicId, ...snapshot } = publishedSnapshot;

  expect(parseSnapshot(publishedSnapshot).data).toMatchObject(snapshot);
});
