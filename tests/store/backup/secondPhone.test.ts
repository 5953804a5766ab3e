import fc from 'fast-check';
import { expect, it } from 'vitest';

import {
  createBackedUpPhone,
  createSecondPhone,
  downloadAndRestoreBackup,
  getLibrary,
} from '@/tests/support/backupPhones';
import { createTestStore } from '@/tests/support/createTestStore';
import { librarySeedArbitrary } from '@/tests/support/libraryArbitraries';

it('restores any library unchanged on a second, empty phone', async () => {
  await fc.assert(
    fc.asyncProperty(librarySeedArbitrary, async (seed) => {
      const { api, backupCode } = await createBackedUpPhone(seed);
      const { store, services } = await createSecondPhone(api);

      await downloadAndRestoreBackup(store, backupCode);

      const relaunched = await createTestStore({ services });
      const library = Object.entries(getLibrary(relaunched.store));
      const lists = library.map(([kind, records]) => [kind, Object.values(records)]);
      expect(Object.fromEntries(lists)).toEqual(seed);
    }),
    { seed: 6, numRuns: 50 },
  );
});
