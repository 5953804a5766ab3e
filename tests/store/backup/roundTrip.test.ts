import fc from 'fast-check';
import { expect, it } from 'vitest';

import {
  createBackedUpDevice,
  createSecondDevice,
  downloadAndRestoreBackup,
  getLibrary,
} from '@/tests/support/backupDevices';
import { createTestStore } from '@/tests/support/createTestStore';
import { librarySeedArbitrary } from '@/tests/support/libraryArbitraries';

it('restores any library unchanged on a second, empty device', async () => {
  await fc.assert(
    fc.asyncProperty(librarySeedArbitrary, async (seed) => {
      const { api, backupCode } = await createBackedUpDevice(seed);
      const { store, services } = await createSecondDevice(api);

      await downloadAndRestoreBackup(store, backupCode);

      const nextLaunch = await createTestStore({ services });
      const library = Object.entries(getLibrary(nextLaunch.store));
      const lists = library.map(([kind, records]) => [kind, Object.values(records)]);
      expect(Object.fromEntries(lists)).toEqual(seed);
    }),
    { seed: 6, numRuns: 50 },
  );
});
