import { describe, expect, it, vi } from 'vitest';

import { createBackupDocument } from '@/domain/backup/backupDocument';
import { collectionChanged } from '@/store/collections/collectionsSlice';
import { playAdded } from '@/store/plays/playsSlice';
import { checkLink } from '@/store/sharing/linkRequests';
import { publishLink } from '@/store/sharing/publishLink';
import { hideLinkNames } from '@/store/sharing/rewriteLinks';
import { stopLinks } from '@/store/sharing/stopLinks';
import { buildBackupCode } from '@/tests/support/apiBuilders';
import { createSecondDevice, downloadAndRestoreBackup } from '@/tests/support/backupDevices';
import { buildPlay } from '@/tests/support/builders';
import { createTestStore } from '@/tests/support/createTestStore';
import { getPublishedLabels } from '@/tests/support/sharingBuilders';
import {
  createPublishedDevice,
  createSharingDevice,
  LINK_KINDS,
} from '@/tests/support/sharingDevice';

const OFFLINE = { ok: false, failure: { kind: 'offline' } } as const;

/** Puts a backup of the device's library on the server, and returns its code. */
function storeBackup({ store, services }) {
  const backupCode = buildBackupCode();
  const document = createBackupDocument(store.getState());
  services.api.backups.set(backupCode, { document, etag: '"1"' });
  return backupCode;
}

describe.each(LINK_KINDS)("after a restore, a %s's link", (kind) => {
  it('stays numbers only if its names were hidden after the backup', async () => {
    const device = await createPublishedDevice(kind);
    const backupCode = storeBackup(device);
    await device.store.dispatch(hideLinkNames(device.getLink()));
    await downloadAndRestoreBackup(device.store, backupCode);

    await device.publishSubject();

    expect(getPublishedLabels(device.api)).toEqual(['']);
  });

  it('is found to show names if it is newer than the backup', async () => {
    const device = await createSharingDevice(kind);
    const backupCode = storeBackup(device);
    await device.publishSubject('showNames');
    await downloadAndRestoreBackup(device.store, backupCode);

    const result = await device.store.dispatch(checkLink(device.getLink()));

    expect(result.value.isShowingNames).toBe(true);
  });

  it('is updated in place from a second device', async () => {
    const device = await createPublishedDevice(kind);
    const { store } = await createSecondDevice(device.api);
    await downloadAndRestoreBackup(store, storeBackup(device));

    const result = await store.dispatch(publishLink(device.subject));

    expect(result.value).toEqual({ publicId: device.getLink().publicId });
  });

  it('keeps working when a colleague then restores their own backup', async () => {
    const device = await createPublishedDevice(kind);
    const colleague = await createSecondDevice(device.api);
    const colleagueCode = storeBackup(colleague);
    await downloadAndRestoreBackup(colleague.store, storeBackup(device));

    await downloadAndRestoreBackup(colleague.store, colleagueCode);

    expect(colleague.store.getState().links).toEqual(device.store.getState().links);
    expect(device.api.links.size).toBe(1);
  });

  it('has a stored record if it was first published during the restore', async () => {
    const device = await createSharingDevice(kind);
    const { services } = device;
    let publication;
    vi.spyOn(services.storage, 'getAllKeys').mockImplementationOnce(async () => {
      publication = device.publishSubject('showNames');
      return [...services.storage.values.keys()];
    });
    await downloadAndRestoreBackup(device.store, storeBackup(device));
    await publication;

    const nextLaunch = await createTestStore({ services });

    const [{ editSecret }] = device.api.links.values();
    expect(Object.keys(nextLaunch.store.getState().links)).toEqual([editSecret]);
  });

  it('loses its names together with the link that a second device made', async () => {
    const device = await createSharingDevice(kind);
    const secondDevice = await createSecondDevice(device.api);
    await downloadAndRestoreBackup(secondDevice.store, storeBackup(device));
    await secondDevice.store.dispatch(publishLink(device.subject, 'showNames'));
    await device.publishSubject('showNames');
    await downloadAndRestoreBackup(device.store, storeBackup(secondDevice));

    await device.store.dispatch(hideLinkNames(device.getLink()));

    expect(getPublishedLabels(device.api)).toEqual(['', '']);
  });

  it('keeps its pending stop', async () => {
    const device = await createPublishedDevice(kind);
    const backupCode = storeBackup(device);
    vi.spyOn(device.api, 'deleteLink').mockResolvedValue(OFFLINE);
    await device.store.dispatch(stopLinks([device.getLink()]));

    await downloadAndRestoreBackup(device.store, backupCode);

    expect(Object.values(device.store.getState().links)).toMatchObject([{ isStopPending: true }]);
  });

  it('is dropped if it was stopped after the backup', async () => {
    const device = await createPublishedDevice(kind);
    const backupCode = storeBackup(device);
    await device.store.dispatch(stopLinks([device.getLink()]));

    await downloadAndRestoreBackup(device.store, backupCode);

    await expect.poll(() => device.store.getState().links).toEqual({});
  });
});

it("adds the plays that a second device sent to a collection's link to the link's record", async () => {
  const device = await createPublishedDevice('collection');
  const secondDevice = await createSecondDevice(device.api);
  const addedPlay = buildPlay();
  await downloadAndRestoreBackup(secondDevice.store, storeBackup(device));
  secondDevice.store.dispatch(playAdded(addedPlay));
  secondDevice.store.dispatch(
    collectionChanged({ id: device.subject.id, playIds: [addedPlay.id] }),
  );
  await secondDevice.store.dispatch(publishLink(device.subject));

  await downloadAndRestoreBackup(device.store, storeBackup(secondDevice));

  expect(device.getLink().playIds).toContain(addedPlay.id);
});

it('gives a restored play the public id of a link that is newer than the backup', async () => {
  const device = await createSharingDevice('play');
  const backupCode = storeBackup(device);
  await device.publishSubject('showNames');

  await downloadAndRestoreBackup(device.store, backupCode);

  expect(device.store.getState().plays[device.play.id].publicId).toBe(device.getLink().publicId);
});
