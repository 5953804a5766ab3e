import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { createFakeServices, type FakeServices } from '@/dev/fakes/createFakeServices';
import { loadBackupCode } from '@/store/backup/loadBackupCode';
import {
  createBackedUpDevice,
  downloadAndRestoreBackup,
  getLibrary,
} from '@/tests/support/backupDevices';
import { buildGame, buildPlay, buildSquad } from '@/tests/support/builders';
import { createTestStore } from '@/tests/support/createTestStore';

beforeEach(() => {
  vi.spyOn(console, 'warn').mockImplementation(() => {});
});

afterEach(() => {
  vi.restoreAllMocks();
});

/** Creates a backed-up device with a library of its own. `content` is its library and code. */
async function createDevice(api = createFakeServices().api) {
  const squad = buildSquad();
  const device = await createBackedUpDevice({
    plays: [buildPlay(), buildPlay()],
    squads: [squad],
    games: [buildGame(squad)],
    services: { ...createFakeServices(), api },
  });
  return { ...device, content: { ...getLibrary(device.store), backupCode: device.backupCode } };
}

async function readContentAtLaunch(services: FakeServices) {
  const { store } = await createTestStore({ services });
  const { value: backupCode } = await store.dispatch(loadBackupCode());
  return { ...getLibrary(store), backupCode };
}

function copyStoredValues(source: FakeServices) {
  const copy = createFakeServices();
  for (const name of ['storage', 'secureStorage'] as const) {
    source[name].values.forEach((value, key) => copy[name].values.set(key, value));
  }
  return copy;
}

/** Returns a list that gains, after each write or removal, what a kill at that moment would leave. */
function recordKillPoints(services: FakeServices) {
  const killPoints: FakeServices[] = [];
  for (const values of [services.storage.values, services.secureStorage.values]) {
    for (const method of ['set', 'delete'] as const) {
      vi.spyOn(values, method).mockImplementation((...parameters) => {
        const result = Map.prototype[method].apply(values, parameters);
        killPoints.push(copyStoredValues(services));
        return result;
      });
    }
  }
  return killPoints;
}

describe('a kill after any write of a restore', () => {
  it('leaves one whole library with its own code', async () => {
    const source = await createDevice();
    const target = await createDevice(source.api);
    const killPoints = recordKillPoints(target.services);

    await downloadAndRestoreBackup(target.store, source.backupCode);

    expect.hasAssertions();
    for (const services of killPoints) {
      expect([target.content, source.content]).toContainEqual(await readContentAtLaunch(services));
    }
  });

  it('leaves one whole library with its own code after a second killed restore', async () => {
    const target = await createDevice();
    const sources = [await createDevice(target.api), await createDevice(target.api)];
    const expectedContents = [target, ...sources].map((device) => device.content);
    const firstKillPoints = recordKillPoints(target.services);
    await downloadAndRestoreBackup(target.store, sources[0].backupCode);

    expect.hasAssertions();
    for (const services of firstKillPoints) {
      const { store } = await createTestStore({ services: { ...services, api: target.api } });
      const secondKillPoints = recordKillPoints(services);
      await downloadAndRestoreBackup(store, sources[1].backupCode);

      const contents = await Promise.all(secondKillPoints.map(readContentAtLaunch));
      expect(expectedContents).toEqual(expect.arrayContaining(contents));
    }
  });
});

describe('a restore that fails', () => {
  const FAULTS = {
    'a full disk': ({ storage }) => storage.fillDisk(),
    'unavailable secure storage': ({ secureStorage }) => secureStorage.failWrites(),
    'a pointer write that takes effect but rejects': ({ storage }) =>
      vi.spyOn(storage, 'setItem').mockImplementationOnce(async (key, value) => {
        storage.values.set(key, value);
        throw new Error('Failed to write manifest file.');
      }),
  };

  it.each(Object.entries(FAULTS))(
    'keeps the library and code after %s',
    async (_name, causeFault) => {
      const source = await createDevice();
      const target = await createDevice(source.api);
      causeFault(target.services);

      await downloadAndRestoreBackup(target.store, source.backupCode);

      expect(await readContentAtLaunch(target.services)).toEqual(target.content);
    },
  );

  it.each(Object.entries(FAULTS))('changes no state after %s', async (_name, causeFault) => {
    const source = await createDevice();
    const { store, services } = await createDevice(source.api);
    const previousState = store.getState();
    causeFault(services);

    await downloadAndRestoreBackup(store, source.backupCode);

    expect(store.getState()).toBe(previousState);
  });

  it.each([
    ['database or disk is full (code 13 SQLITE_FULL)', { kind: 'storageFull' }],
    ['Failed to write value.Error Domain=NSCocoaErrorDomain Code=640', { kind: 'storageFull' }],
    ['database is locked', { kind: 'storageError', detail: 'Error: database is locked' }],
  ])('reports the error "%s" by its cause', async (message, expectedFailure) => {
    const { store, services, backupCode } = await createDevice();
    vi.spyOn(services.storage, 'multiSet').mockRejectedValue([new Error(message)]);

    const result = await downloadAndRestoreBackup(store, backupCode);

    expect(result.failure).toEqual(expectedFailure);
  });

  it('adds none of its records to the next restore', async () => {
    const { store, services, api } = await createDevice();
    const [first, second] = [await createDevice(api), await createDevice(api)];
    services.storage.failWritesAfter(1);
    await downloadAndRestoreBackup(store, first.backupCode);
    services.storage.clearFailures();

    await downloadAndRestoreBackup(store, second.backupCode);

    expect(await readContentAtLaunch(services)).toEqual(second.content);
  });
});
