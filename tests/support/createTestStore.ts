import { loadStoredData } from '@/store/persistence/loadStoredData';
import { createAppStore } from '@/store/store';

import { seedServices, type SeedOptions } from './seedServices';

/** Creates the real store on fake services, and loads the seeded storage into it. */
export async function createTestStore(options: SeedOptions = {}) {
  const services = await seedServices(options);
  const store = createAppStore(services);
  await store.dispatch(loadStoredData());
  return { store, services };
}
