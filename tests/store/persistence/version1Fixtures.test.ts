// The fixtures are data that release 1.0.0 has written. Never edit them: add a migration instead.
import { describe, expect, it, vi } from 'vitest';

import { createFakeServices } from '@/dev/fakes/createFakeServices';
import { createId } from '@/domain/ids';
import { parseSnapshot } from '@/domain/migrations/parseSnapshot';
import { readStoredData } from '@/services/storage/readStoredData';
import { flushAutosave } from '@/store/persistence/autosave';
import { retryPendingStops, stopLinks } from '@/store/sharing/stopLinks';
import backupDocument from '@/tests/fixtures/version1/backupDocument.json';
import deviceRecords from '@/tests/fixtures/version1/deviceRecords.json';
import publishedSnapshot from '@/tests/fixtures/version1/publishedSnapshot.json';
import { downloadAndRestoreBackup, getLibrary } from '@/tests/support/backupDevices';
import { createTestStore } from '@/tests/support/createTestStore';

const BACKUP_CODE = '7KQ4M2XD9HTBW5RC3FJN';

function loadDeviceRecords(services = createFakeServices()) {
  for (const [key, value] of Object.entries(deviceRecords)) {
    services.storage.values.set(key, JSON.stringify(value));
  }
  return createTestStore({ services });
}

describe('version 1 device records', () => {
  const records = Object.entries(deviceRecords);
  const unchangedRecords = records.filter(([key]) => /squads|games|entitlement|backup/.test(key));
  const [sharedPlay] = backupDocument.plays;

  it.each(unchangedRecords)('load %s', async (key, record) => {
    const statePath = key.replace('records/1/', '').split('/');

    const { store } = await loadDeviceRecords();

    expect(store.getState()).toHaveProperty(statePath, expect.objectContaining(record.data));
  });

  it.each(backupDocument.plays)('keep every field of the play $name', async (storedPlay) => {
    const { showPlayerNames: _showPlayerNames, ...expected } = storedPlay;

    const { store } = await loadDeviceRecords();

    expect(store.getState().plays[storedPlay.id]).toMatchObject(expected);
  });

  it('turn an edit secret into the link of its play', async () => {
    const { store } = await loadDeviceRecords();

    expect(store.getState().links['example-edit-secret-0001']).toMatchObject({
      subjectId: sharedPlay.id,
      title: sharedPlay.name,
      publicId: sharedPlay.publicId,
      isStopPending: false,
    });
  });

  it('turn a pending unpublish into a pending stop', async () => {
    const { store } = await loadDeviceRecords();

    expect(store.getState().links['example-edit-secret-0002'].isStopPending).toBe(true);
  });

  it('turn a pending unpublish into a pending stop when its edit secret is still stored', async () => {
    const services = createFakeServices();
    const editSecret = 'example-edit-secret-0002';
    // Storage lists its keys in no particular order.
    services.storage.values.set('records/1/pendingUnpublishes', '');
    services.storage.values.set(
      `records/1/editSecrets/${createId()}`,
      JSON.stringify({ version: 1, data: editSecret }),
    );

    const { store } = await loadDeviceRecords(services);

    expect(store.getState().links[editSecret].isStopPending).toBe(true);
  });

  it('are migrated only at the first launch', async () => {
    const { services } = await loadDeviceRecords();

    const { migratedPlays } = await readStoredData(services.storage);

    expect([...migratedPlays]).toEqual([]);
  });

  it('give the same plays once they are migrated', async () => {
    const { store, services } = await loadDeviceRecords();

    const nextLaunch = await createTestStore({ services });

    expect(nextLaunch.store.getState().plays).toEqual(store.getState().plays);
  });

  it('load whole on a disk that is too full for the migrated records', async () => {
    vi.spyOn(console, 'warn').mockImplementation(() => {});
    const expected = await loadDeviceRecords();
    const services = createFakeServices();
    services.storage.failWrites();

    const { store } = await loadDeviceRecords(services);

    expect(getLibrary(store)).toEqual(getLibrary(expected.store));
  });

  it('keep their links after a relaunch', async () => {
    const { store, services } = await loadDeviceRecords();

    const nextLaunch = await createTestStore({ services });

    expect(nextLaunch.store.getState().links).toEqual(store.getState().links);
  });

  it('do not bring back a link that was stopped after the upgrade', async () => {
    const { store, services } = await loadDeviceRecords();
    await store.dispatch(stopLinks(Object.values(store.getState().links)));
    await store.dispatch(flushAutosave());

    const nextLaunch = await createTestStore({ services });

    expect(nextLaunch.store.getState().links).toEqual({});
  });
});

it('restores the version 1 backup document to the library of the device records', async () => {
  const original = await loadDeviceRecords();
  await original.store.dispatch(retryPendingStops());
  const { store, services } = await createTestStore();
  services.api.backups.set(BACKUP_CODE, {
    document: backupDocument,
    etag: '"1"',
    uploadedAt: '2027-01-06T08:00:00.000Z',
  });
  const [editSecret] = Object.values(backupDocument.editSecrets);
  services.api.links.set(publishedSnapshot.publicId, {
    kind: 'play',
    snapshot: publishedSnapshot,
    editSecret,
  });

  await downloadAndRestoreBackup(store, BACKUP_CODE);

  expect(getLibrary(store)).toEqual(getLibrary(original.store));
});

it('parses every field of the version 1 published snapshot', () => {
  const { publicId: _publicId, ...snapshot } = publishedSnapshot;

  expect(parseSnapshot(publishedSnapshot).data).toMatchObject(snapshot);
});
