import { expect, it } from 'vitest';

import { backUpLibrary } from '@/store/backup/backUpLibrary';
import { deleteCloudBackup } from '@/store/backup/deleteCloudBackup';
import { createBackedUpPhone } from '@/tests/support/backupPhones';
import { buildPlay } from '@/tests/support/builders';

const seed = { plays: [buildPlay()] };

it('removes the cloud copy', async () => {
  const { store, api } = await createBackedUpPhone(seed);

  await store.dispatch(deleteCloudBackup());

  expect(api.backups.size).toBe(0);
});

it('clears the ETag and the last-backup time', async () => {
  const { store } = await createBackedUpPhone(seed);

  await store.dispatch(deleteCloudBackup());

  expect(store.getState().backup).toMatchObject({ etag: null, lastBackupAt: null });
});

it('succeeds when another phone has already deleted the backup', async () => {
  const { store, api } = await createBackedUpPhone(seed);
  api.backups.clear();

  expect(await store.dispatch(deleteCloudBackup())).toEqual({ ok: true });
});

it('changes no state when offline', async () => {
  const { store, api } = await createBackedUpPhone(seed);
  const previousState = store.getState();
  api.failure = { kind: 'offline' };

  await store.dispatch(deleteCloudBackup());

  expect(store.getState()).toBe(previousState);
});

it('lets the next backup create a cloud copy with the same code', async () => {
  const { store, backupCode } = await createBackedUpPhone(seed);
  await store.dispatch(deleteCloudBackup());

  const outcome = await store.dispatch(backUpLibrary());

  expect(outcome).toMatchObject({ kind: 'uploaded', backupCode });
});
