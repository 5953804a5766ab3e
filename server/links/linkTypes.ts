import { MAX_COLLECTION_BYTES, MAX_PLAY_BYTES } from '@/domain/limits';
import type { LinkKind } from '@/domain/schemas/link';

import type { Preview } from '../http/viewerPage';

/** All that differs between a play's link and a collection's, apart from the snapshot's schema. */
interface LinkType {
  /** The first segment of the API paths, and the table's name. */
  resourceName: 'plays' | 'collections';
  viewerPath: string;
  maxBytes: number;
  /** The link's name replaces the title. */
  preview: Preview;
}

export const LINK_TYPES: Record<LinkKind, LinkType> = {
  play: {
    resourceName: 'plays',
    viewerPath: '/p',
    maxBytes: MAX_PLAY_BYTES,
    preview: {
      title: 'A basketball play',
      description: 'Watch this basketball play in your browser. No app needed.',
    },
  },
  collection: {
    resourceName: 'collections',
    viewerPath: '/c',
    maxBytes: MAX_COLLECTION_BYTES,
    preview: {
      title: 'Basketball plays',
      description: 'Watch these basketball plays in your browser. No app needed.',
    },
  },
};
