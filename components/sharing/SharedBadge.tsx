import type { ReactElement } from 'react';

import { Badge } from '@/components/ui/Badge';
import { findPublishedLink } from '@/domain/sharing/links';
import { useAppSelector } from '@/hooks/storeHooks';

export function SharedBadge(): ReactElement {
  return <Badge label="Shared" tone="success" icon="link-variant" />;
}

/** A play has its own `publicId`. A collection's is only in its link's record. */
export function useIsCollectionShared(collectionId: string): boolean {
  const links = useAppSelector((state) => state.links);
  return findPublishedLink(links, { kind: 'collection', id: collectionId }) !== undefined;
}
