import { useState, type ReactElement } from 'react';

import { ConfirmDialog } from '@/components/shared/ConfirmDialog';
import { useAppDispatch, useAppSelector } from '@/hooks/storeHooks';
import { useServices } from '@/hooks/useServices';
import { acceptCollectionUpdates } from '@/store/sharing/rewriteLinks';
import { offerAnswered, type CollectionLinksOffer } from '@/store/sharing/sharingSlice';

import { describeLinkFailure } from './linkFailureText';

function describeOffer({ change, playIds, links, isConfirmed }: CollectionLinksOffer): {
  title: string;
  message: string;
  confirmLabel: string;
} {
  const titles = links.map((link) => `“${link.title}”`).join(', ');
  const [noun, verb] = links.length === 1 ? ['link', 'still shows'] : ['links', 'still show'];
  const opening = `The ${noun} to ${titles} ${isConfirmed ? verb : 'may still show'}`;
  if (change === 'namesHidden') {
    return {
      title: `Hide names in the collection ${noun} too?`,
      message: `${opening} this play with names.`,
      confirmLabel: 'Hide names',
    };
  }
  return {
    title: `Remove from the collection ${noun} too?`,
    message: `${opening} ${playIds.length === 1 ? 'this play' : 'plays that you deleted'}.`,
    confirmLabel: 'Remove',
  };
}

/** Offers to update the collection links that still show a play after a change to its own link. */
export function CollectionLinksDialog(): ReactElement | null {
  const dispatch = useAppDispatch();
  const { notifications } = useServices();
  const offer = useAppSelector((state) => state.sharing.offers[0]);
  const [isUpdating, setIsUpdating] = useState(false);

  async function acceptOffer(acceptedOffer: CollectionLinksOffer): Promise<void> {
    setIsUpdating(true);
    const result = await dispatch(acceptCollectionUpdates(acceptedOffer));
    setIsUpdating(false);
    const noun = acceptedOffer.links.length === 1 ? 'link' : 'links';
    if (result.ok) {
      dispatch(offerAnswered());
      notifications.showNotice({ kind: 'success', title: `Collection ${noun} updated` });
    } else {
      const message = describeLinkFailure(result.failure, 'collection');
      notifications.showNotice({ kind: 'error', title: `Can't update the ${noun}`, message });
    }
  }

  if (!offer) return null;
  return (
    <ConfirmDialog
      isOpen
      {...describeOffer(offer)}
      cancelLabel="Not now"
      isLoading={isUpdating}
      onConfirm={() => void acceptOffer(offer)}
      onCancel={() => dispatch(offerAnswered())}
    />
  );
}
