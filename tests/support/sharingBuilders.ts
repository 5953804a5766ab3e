import { createFakeServices } from '@/dev/fakes/createFakeServices';
import type { FakeApiClient } from '@/dev/fakes/fakeApiClient';
import { createId } from '@/domain/ids';
import type { Link } from '@/domain/schemas/link';
import type { Play } from '@/domain/schemas/play';
import { listSnapshotPlays } from '@/domain/sharing/linkSnapshot';
import { createPlaySnapshot } from '@/domain/sharing/playSnapshot';

import { buildCollection, buildPlay } from './builders';

export const PUBLIC_ID = 'aB3dE5gH7k';
export const COLLECTION_PUBLIC_ID = 'Zk81mQp2Xa';
export const EDIT_SECRET = 'edit-secret-0123456789';

export function buildLink(overrides: Partial<Link> = {}): Link {
  return {
    editSecret: createId(),
    kind: 'play',
    subjectId: createId(),
    title: 'Horns',
    publicId: PUBLIC_ID,
    isStopPending: false,
    playIds: [],
    createdAt: '2025-03-01T19:00:00.000Z',
    ...overrides,
  };
}

export function buildPublishedPlay(overrides: Parameters<typeof buildPlay>[0] = {}) {
  return buildPlay({ publicId: PUBLIC_ID, publishedAt: '2025-03-01T19:00:00.000Z', ...overrides });
}

/** Builds the seed options of a device that holds `play`, and of a server that holds its link. */
export function buildPublishedSeed(play: Play) {
  const services = createFakeServices();
  const link = buildLink({ subjectId: play.id, title: play.name, editSecret: EDIT_SECRET });
  services.api.links.set(PUBLIC_ID, { ...link, snapshot: createPlaySnapshot(play) });
  return { services, plays: [play], links: [link] };
}

/** Adds to `buildPublishedSeed` the shared collection "Zone offence", which holds `play`. */
export function buildPublishedCollectionSeed(play: Play) {
  const seed = buildPublishedSeed(play);
  const collection = buildCollection([play], { name: 'Zone offence' });
  const link = buildLink({
    kind: 'collection',
    subjectId: collection.id,
    title: collection.name,
    publicId: COLLECTION_PUBLIC_ID,
    playIds: [play.id],
  });
  const plays = [{ ...createPlaySnapshot(play), playId: play.id }];
  seed.services.api.links.set(COLLECTION_PUBLIC_ID, {
    ...link,
    snapshot: { version: 2, name: collection.name, plays },
  });
  return { ...seed, collections: [collection], links: [...seed.links, link] };
}

/** Lists the plays of every link that the server holds. */
export function listPublishedPlays(api: FakeApiClient) {
  return [...api.links.values()].flatMap(({ snapshot }) => listSnapshotPlays(snapshot));
}

/** Returns the label of the first token of each play that the server holds. */
export function getPublishedLabels(api: FakeApiClient) {
  return listPublishedPlays(api).map((play) => play.scenes[0].tokens[0].label);
}
