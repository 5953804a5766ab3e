import { indexById } from '@/domain/arrays';
import { EMPTY_LIBRARY } from '@/domain/schemas/library';
import type { KeyValueStorage } from '@/services/storage/keyValueStorage';
import { replaceLibrary } from '@/services/storage/replaceLibrary';

import { createSamplePlays } from './samplePlays';
import { createSampleSquads } from './sampleSquads';

/** Stores the sample library, unless `storage` already holds a play or a squad. */
export async function seedSampleData(storage: KeyValueStorage): Promise<void> {
  const keys = await storage.getAllKeys();
  if (keys.some((key) => /\/(plays|squads)\//.test(key))) return;

  const { squads, games } = createSampleSquads();
  await replaceLibrary(storage, {
    ...EMPTY_LIBRARY,
    plays: indexById(createSamplePlays()),
    squads: indexById(squads),
    games: indexById(games),
  });
}
