import type { LinkKind } from '@/domain/schemas/link';
import type { Play } from '@/domain/schemas/play';
import { findCurrentLink } from '@/domain/sharing/links';
import type { NamesChoice } from '@/domain/sharing/liveCopy';
import { playAdded } from '@/store/plays/playsSlice';
import { deleteCollection, deletePlays } from '@/store/plays/playThunks';
import { publishLink } from '@/store/sharing/publishLink';

import { buildCollection, buildPlay, buildToken } from './builders';
import { createTestStore } from './createTestStore';
import type { SeedOptions } from './seedServices';

export const LINK_KINDS = ['play', 'collection'] as const;

/** Creates a store whose `subject` is one play, in which 4 is Sam, or a collection of that play. */
export async function createSharingDevice(kind: LinkKind, seed: SeedOptions = {}) {
  const play = seed.plays?.[0] ?? buildPlay({ tokens: [buildToken({ number: 4, label: 'Sam' })] });
  const collection = buildCollection([play]);
  const { store, services } = await createTestStore({
    plays: [play],
    collections: [collection],
    ...seed,
  });
  const subject = { kind, id: kind === 'play' ? play.id : collection.id };
  return {
    store,
    services,
    api: services.api,
    play,
    subject,
    deletion: kind === 'play' ? deletePlays([play.id]) : deleteCollection(collection.id),
    getLink: () => findCurrentLink(store.getState().links, subject),
    publishSubject: (choice?: NamesChoice) => store.dispatch(publishLink(subject, choice)),
    changePlay: (changes: Partial<Play>) =>
      store.dispatch(playAdded({ ...store.getState().plays[play.id], ...changes })),
  };
}

export async function createPublishedDevice(kind: LinkKind, choice: NamesChoice = 'showNames') {
  const device = await createSharingDevice(kind);
  await device.publishSubject(choice);
  return device;
}
