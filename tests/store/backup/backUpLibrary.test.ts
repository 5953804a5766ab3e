import { beforeAll, describe, expect, it, vi } from 'vitest';

import { backUpLibrary } from '@/store/backup/backUpLibrary';
import { playAdded, playRemoved } from '@/store/plays/playsSlice';
import {
  createBackedUpDevice,
  createSecondDevice,
  downloadAndRestoreBackup,
} from '@/tests/support/backupDevices';
import { buildPlay } from '@/tests/support/builders';
import { createTestStore } from '@/tests/support/createTestStore';

const play = buildPlay();

beforeAll(() => {
  vi.spyOn(console, 'warn').mockImplementation(() => {});
});

describe('the first backup', () => {
  it('uploads the library and no device state', async () => {
    const { api, backupCode } = await createBackedUpDevice({ plays: [play], isPro: true });

    expect(api.backups.get(backupCode)?.document).toEqual({
      version: 2,
      uploadId: expect.any(String),
      squads: [],
      players: [],
      games: [],
      lineupCells: [],
      plays: [play],
      collections: [],
      formations: [],
      links: [],
    });
  });

  it('keeps the code out of plain storage', async () => {
    const { services, backupCode } = await createBackedUpDevice({ plays: [play] });

    expect([...services.storage.values.values()].join()).not.toContain(backupCode);
  });

  it('keeps the code of an upload whose response is lost', async () => {
    const { store, services } = await createTestStore({ plays: [play] });
    services.api.isResponseLost = true;

    await store.dispatch(backUpLibrary());

    expect([...services.api.backups.keys()]).toEqual([
      services.secureStorage.values.get('backupCode'),
    ]);
  });

  it('uploads nothing if the new code cannot be stored', async () => {
    const { store, services } = await createTestStore({ plays: [play] });
    services.secureStorage.failWrites();

    await store.dispatch(backUpLibrary());

    expect(services.api.backups.size).toBe(0);
  });
});

describe('a later backup', () => {
  it('uploads under the same code after a relaunch', async () => {
    const { services, backupCode } = await createBackedUpDevice({ plays: [play] });
    const { store } = await createTestStore({ services });

    const result = await store.dispatch(backUpLibrary());

    expect(result).toEqual({ ok: true, value: { backupCode, isFirstBackup: false } });
  });

  it('does not replace a code that it fails to read', async () => {
    const { store, services, backupCode } = await createBackedUpDevice({ plays: [play] });
    services.secureStorage.failReads();

    await store.dispatch(backUpLibrary());

    expect(services.secureStorage.values.get('backupCode')).toBe(backupCode);
  });

  it.each([
    'offline',
    'timeout',
    'unauthorized',
    'preconditionFailed',
    'tooLarge',
    'rateLimited',
    'serverError',
  ] as const)('keeps the last backup when the request fails with %s', async (kind) => {
    const { store, api } = await createBackedUpDevice({ plays: [play] });
    const previousState = store.getState();
    api.failure = { kind };

    await store.dispatch(backUpLibrary());

    expect(store.getState().backup).toMatchObject(previousState.backup);
  });

  it('succeeds on a full disk', async () => {
    const { store, services } = await createBackedUpDevice({ plays: [play] });
    services.storage.fillDisk();

    expect(await store.dispatch(backUpLibrary())).toMatchObject({ ok: true });
  });

  it('starts a new backup after a device transfer, which leaves the code behind', async () => {
    const { store, services } = await createBackedUpDevice({ plays: [play] });
    services.secureStorage.values.clear();

    expect(await store.dispatch(backUpLibrary())).toMatchObject({ value: { isFirstBackup: true } });
  });

  it('refuses a library that a restore would reject', async () => {
    const { store } = await createBackedUpDevice({ plays: [play] });
    store.dispatch(playAdded(buildPlay({ name: '' })));

    const result = await store.dispatch(backUpLibrary());

    expect(result.failure).toEqual({
      kind: 'invalidLibrary',
      detail: expect.stringContaining('name: '),
    });
  });

  it('requires confirmation when the library is empty', async () => {
    const { store } = await createBackedUpDevice({ plays: [play] });
    store.dispatch(playRemoved(play.id));

    const result = await store.dispatch(backUpLibrary());

    expect(result.failure).toMatchObject({ kind: 'dataLossRisk', risk: 'emptyLibrary' });
  });

  it('requires confirmation when a play is unreadable', async () => {
    const { services } = await createBackedUpDevice({ plays: [play, buildPlay()] });
    services.storage.values.set(services.storage.getRecordKey(play.id), '{');
    const { store } = await createTestStore({ services });

    const result = await store.dispatch(backUpLibrary());

    expect(result.failure).toMatchObject({ kind: 'dataLossRisk', risk: 'unreadableRecords' });
  });
});

describe.each([
  ['the first backup', createTestStore],
  ['a later backup', createBackedUpDevice],
])('a retry after the response to %s is lost', (_description, createDevice) => {
  it('uploads the current library without a conflict, also after a relaunch', async () => {
    const addedPlay = buildPlay();
    const { store, services } = await createDevice({ plays: [play] });
    services.api.isResponseLost = true;
    await store.dispatch(backUpLibrary());
    services.api.isResponseLost = false;
    const nextLaunch = await createTestStore({ services });
    nextLaunch.store.dispatch(playAdded(addedPlay));

    await nextLaunch.store.dispatch(backUpLibrary());

    expect([...services.api.backups.values()]).toMatchObject([
      { document: { plays: [play, addedPlay] } },
    ]);
  });
});

describe('two devices with one code', () => {
  async function createDevicePair() {
    const first = await createBackedUpDevice({ plays: [play] });
    const second = await createSecondDevice(first.api);
    await downloadAndRestoreBackup(second.store, first.backupCode);
    return { first, second };
  }

  it("reports a conflict to the device that has not seen the other's backup", async () => {
    const { first, second } = await createDevicePair();
    await second.store.dispatch(backUpLibrary());

    const result = await first.store.dispatch(backUpLibrary());

    expect(result.failure.kind).toBe('conflict');
  });

  it("keeps the other device's backup after a conflict", async () => {
    const addedPlay = buildPlay();
    const { first, second } = await createDevicePair();
    second.store.dispatch(playAdded(addedPlay));
    await second.store.dispatch(backUpLibrary());

    await first.store.dispatch(backUpLibrary());

    expect(first.api.backups.get(first.backupCode)?.document).toMatchObject({
      plays: [play, addedPlay],
    });
  });

  it('reports a conflict when the other device has replaced an unconfirmed upload', async () => {
    const { first, second } = await createDevicePair();
    first.api.isResponseLost = true;
    await first.store.dispatch(backUpLibrary());
    first.api.isResponseLost = false;
    await downloadAndRestoreBackup(second.store, first.backupCode);
    await second.store.dispatch(backUpLibrary());

    const result = await first.store.dispatch(backUpLibrary());

    expect(result.failure.kind).toBe('conflict');
  });

  it('accepts one of two concurrent backups', async () => {
    const { first, second } = await createDevicePair();

    const results = await Promise.all([
      first.store.dispatch(backUpLibrary()),
      second.store.dispatch(backUpLibrary()),
    ]);

    expect(results.filter((result) => result.ok)).toHaveLength(1);
  });

  it('reports a conflict after a reinstall that kept the code in the keychain', async () => {
    const { services } = await createBackedUpDevice({ plays: [play] });
    services.storage.values.clear();
    const { store } = await createTestStore({ services });

    const result = await store.dispatch(backUpLibrary());

    expect(result.failure.kind).toBe('conflict');
  });
});
