import { createFakeServices } from '@/dev/fakes/createFakeServices';
import type { FakeApiClient } from '@/dev/fakes/fakeApiClient';
import { createId } from '@/domain/ids';
import type { Link } from '@/domain/schemas/link';
import type { Play } from '@/domain/schemas/play';
import { createPlaySnapshot } from '@/domain/sharing/playSnapshot';

import { buildPlay } from './builders';

export const PUBLIC_ID = 'aB3dE5gH7k';
export const EDIT_SECRET = 'edit-secret-0123456789';

export function buildLink(overrides: Partial<Link> = {}): Link {
  return {
    editSecret: createId(),
    kind: 'play',
    subjectId: createId(),
    title: 'Horns',
    publicId: PUBLIC_ID,
    isStopPending: false,
    createdAt: '2025-03-01T19:00:00.000Z',
    ...overrides,
  };
}

/** Builds a play that has not been edited since it was published as `PUBLIC_ID`. */
export function buildPublishedPlay(overrides: Parameters<typeof buildPlay>[0] = {}) {
  return buildPlay({
    publicId: PUBLIC_ID,
    updatedAt: '2025-03-01T18:00:00.000Z',
    publishedAt: '2025-03-01T19:00:00.000Z',
    ...overrides,
  });
}

/** Builds the seed options of a phone that holds `play`, and of a server that holds its link. */
export function buildPublishedSeed(play: Play) {
  const services = createFakeServices();
  const snapshot = createPlaySnapshot(play, true);
  services.api.plays.set(PUBLIC_ID, { snapshot, editSecret: EDIT_SECRET });
  return {
    services,
    plays: [play],
    links: [buildLink({ subjectId: play.id, editSecret: EDIT_SECRET })],
  };
}

/** Returns the label of the first token of each play that the server holds. */
export function getPublishedLabels(api: FakeApiClient) {
  return [...api.plays.values()].map(({ snapshot }) => snapshot.scenes[0]?.tokens[0]?.label);
}
