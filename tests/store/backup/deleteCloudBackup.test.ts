import { expect, it } from 'vitest';

import { backUpLibrary } from '@/store/backup/backUpLibrary';
import { deleteCloudBackup } from '@/store/backup/deleteCloudBackup';
import { createBackedUpDevice } from '@/tests/support/backupDevices';
import { buildPlay } from '@/tests/support/builders';

const seed = { plays: [buildPlay()] };

it('removes the cloud copy', async () => {
  const { store, api, backupCode } = await createBackedUpDevice(seed);

  await store.dispatch(deleteCloudBackup(backupCode, store.getState().backup.etag));

  expect(api.backups.size).toBe(0);
});

it('clears the ETag and the last-backup time', async () => {
  const { store, backupCode } = await createBackedUpDevice(seed);

  await store.dispatch(deleteCloudBackup(backupCode, store.getState().backup.etag));

  expect(store.getState().backup).toMatchObject({ etag: null, lastBackupAt: null });
});

it('succeeds when another device has already deleted the backup', async () => {
  const { store, api, backupCode } = await createBackedUpDevice(seed);
  api.backups.clear();

  expect(
    await store.dispatch(deleteCloudBackup(backupCode, store.getState().backup.etag)),
  ).toMatchObject({ ok: true });
});

it('changes no state when offline', async () => {
  const { store, api, backupCode } = await createBackedUpDevice(seed);
  const previousState = store.getState();
  api.failure = { kind: 'offline' };

  await store.dispatch(deleteCloudBackup(backupCode, store.getState().backup.etag));

  expect(store.getState()).toBe(previousState);
});

it('lets the next backup create a cloud copy with the same code', async () => {
  const { store, backupCode } = await createBackedUpDevice(seed);
  await store.dispatch(deleteCloudBackup(backupCode, store.getState().backup.etag));

  const result = await store.dispatch(backUpLibrary());

  expect(result).toMatchObject({ value: { backupCode } });
});

it("deletes this device's own upload whose response was lost", async () => {
  const { store, api, backupCode } = await createBackedUpDevice(seed);
  api.isResponseLost = true;
  await store.dispatch(backUpLibrary());
  api.isResponseLost = false;

  await store.dispatch(deleteCloudBackup(backupCode, store.getState().backup.etag));

  expect(api.backups.size).toBe(0);
});
