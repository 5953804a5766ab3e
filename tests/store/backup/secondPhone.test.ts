import fc from 'fast-check';
import { describe, expect, it, vi } from 'vitest';

import { publishPlay } from '@/store/sharing/publishPlay';
import { unpublishPlay } from '@/store/sharing/unpublishThunks';
import {
  createBackedUpPhone,
  createSecondPhone,
  downloadAndRestoreBackup,
  getLibrary,
} from '@/tests/support/backupPhones';
import { buildPlay, buildToken } from '@/tests/support/builders';
import { createTestStore } from '@/tests/support/createTestStore';
import { librarySeedArbitrary } from '@/tests/support/libraryArbitraries';
import { buildPublishedPlay, buildPublishedSeed, PUBLIC_ID } from '@/tests/support/sharingBuilders';

it('restores any library unchanged on a second, empty phone', async () => {
  await fc.assert(
    fc.asyncProperty(librarySeedArbitrary, async (seed) => {
      const { api, backupCode } = await createBackedUpPhone(seed);
      const { store, services } = await createSecondPhone(api);

      await downloadAndRestoreBackup(store, backupCode);

      const relaunched = await createTestStore({ services });
      const { plays, squads, games, editSecrets } = getLibrary(relaunched.store);
      expect({
        plays: Object.values(plays),
        squads: Object.values(squads),
        games: Object.values(games),
        editSecrets,
      }).toEqual(seed);
    }),
    { seed: 6, numRuns: 50 },
  );
});

describe('a restored shared play', () => {
  const play = buildPublishedPlay({ tokens: [buildToken({ label: 'Sam' })] });

  async function restoreBackupOnSecondPhone() {
    const { api, backupCode } = await createBackedUpPhone(buildPublishedSeed(play));
    const { store } = await createSecondPhone(api, { isPro: true });
    await downloadAndRestoreBackup(store, backupCode);
    return { store, api };
  }

  it('can be republished to the same link', async () => {
    const { store, api } = await restoreBackupOnSecondPhone();

    await store.dispatch(publishPlay(play.id, true));

    expect(api.plays.get(PUBLIC_ID)?.snapshot.scenes[0].tokens[0].label).toBe('Sam');
  });

  it('can be unshared', async () => {
    const { store, api } = await restoreBackupOnSecondPhone();

    await store.dispatch(unpublishPlay(play.id));

    expect(api.plays.has(PUBLIC_ID)).toBe(false);
  });

  it('keeps its link on the phone that made the backup', async () => {
    const { store, api, backupCode } = await createBackedUpPhone(buildPublishedSeed(play));

    await downloadAndRestoreBackup(store, backupCode);

    expect(api.plays.has(PUBLIC_ID)).toBe(true);
  });

  it('is not shared if its link was stopped after the backup', async () => {
    const { store, backupCode } = await createBackedUpPhone(buildPublishedSeed(play));
    await store.dispatch(unpublishPlay(play.id));

    await downloadAndRestoreBackup(store, backupCode);

    await expect.poll(() => store.getState().plays[play.id].publicId).toBeNull();
  });

  it('stays shared if its link cannot be checked', async () => {
    const { store, api, backupCode } = await createBackedUpPhone(buildPublishedSeed(play));
    vi.spyOn(api, 'checkPlay').mockResolvedValue({ ok: false, failure: { kind: 'timeout' } });

    await downloadAndRestoreBackup(store, backupCode);

    await expect.poll(() => api.checkPlay).toHaveResolved();
    expect(store.getState().plays[play.id].publicId).toBe(PUBLIC_ID);
  });

  it('has an out-of-date link if it was republished after the backup', async () => {
    const { store, backupCode } = await createBackedUpPhone(buildPublishedSeed(play));
    await store.dispatch(publishPlay(play.id, true));

    await downloadAndRestoreBackup(store, backupCode);

    expect(store.getState().plays[play.id].publishedAt).toBeNull();
  });
});

describe('a shared play that a restore removes', () => {
  async function prepareRestore() {
    const play = buildPlay();
    const { api, backupCode } = await createBackedUpPhone({ plays: [buildPlay()] });
    const { store, services } = await createSecondPhone(api, { plays: [play], isPro: true });
    await store.dispatch(publishPlay(play.id));
    return { store, services, api, backupCode, publicId: store.getState().plays[play.id].publicId };
  }

  it('loses its link', async () => {
    const { store, api, backupCode } = await prepareRestore();

    await downloadAndRestoreBackup(store, backupCode);

    expect(api.plays.size).toBe(0);
  });

  it('keeps its link queued for removal across a relaunch when offline', async () => {
    const { store, services, api, backupCode, publicId } = await prepareRestore();
    vi.spyOn(api, 'deletePlay').mockResolvedValue({ ok: false, failure: { kind: 'offline' } });

    await downloadAndRestoreBackup(store, backupCode);

    const relaunched = await createTestStore({ services });
    expect(relaunched.store.getState().pendingUnpublishes).toMatchObject([{ publicId }]);
  });
});
