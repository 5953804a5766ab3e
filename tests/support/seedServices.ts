import { createFakeServices, type FakeServices } from '@/dev/fakes/createFakeServices';
import { indexById } from '@/domain/arrays';
import type { Collection } from '@/domain/schemas/collection';
import type { SavedFormation } from '@/domain/schemas/formation';
import type { GameRecord } from '@/domain/schemas/game';
import type { Link } from '@/domain/schemas/link';
import type { Play } from '@/domain/schemas/play';
import type { SquadRecord } from '@/domain/schemas/squad';
import { indexByEditSecret } from '@/domain/sharing/links';
import { replaceLibrary } from '@/services/storage/replaceLibrary';

export interface SeedOptions {
  plays?: Play[];
  squads?: SquadRecord[];
  games?: GameRecord[];
  collections?: Collection[];
  formations?: SavedFormation[];
  links?: Link[];
  /** The store account owns Pro, and the device has cached that. */
  isPro?: boolean;
  /** Fakes that the test has prepared. Their storage is kept unless another option is given. */
  services?: FakeServices;
}

/** Returns fake services whose storage holds the given records, as after an earlier launch. */
export async function seedServices({ services = createFakeServices(), ...seed }: SeedOptions) {
  if (Object.keys(seed).length === 0) return services;

  if (seed.isPro) services.billing.ownsPro = true;
  await replaceLibrary(services.storage, {
    plays: indexById(seed.plays ?? []),
    squads: indexById(seed.squads ?? []),
    games: indexById(seed.games ?? []),
    collections: indexById(seed.collections ?? []),
    formations: indexById(seed.formations ?? []),
    links: indexByEditSecret(seed.links ?? []),
    entitlement: seed.isPro
      ? { pro: true, source: 'STORE', verifiedAt: '2027-01-01T12:00:00.000Z' }
      : undefined,
  });
  services.storage.writtenKeys = [];
  return services;
}
