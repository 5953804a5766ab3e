import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import type { LinkSubject } from '@/domain/schemas/link';
import { findPublishedLink } from '@/domain/sharing/links';
import { useAppSelector, useAppStore } from '@/hooks/storeHooks';
import { selectIsLinkUpdating } from '@/store/sharing/sharingSlice';

import { LinkSheet } from './LinkSheet';
import { usePublishLink } from './usePublishLink';

interface ShareAction {
  buttonProps: { icon: 'export-variant'; isLoading: boolean; onPress: () => void };
  overlays: ReactElement;
}

/** Publishes `subject`, then opens its link sheet. After a failure it offers the existing link. */
function useShareAction(subject: LinkSubject): ShareAction {
  const store = useAppStore();
  const isLoading = useAppSelector((state) => selectIsLinkUpdating(state, subject.id));
  const [sheet, setSheet] = useState<{ isLinkReplaced: boolean } | null>(null);
  const { startPublish, namesDialog } = usePublishLink(subject, (outcome) => {
    if (findPublishedLink(store.getState().links, subject)) setSheet(outcome);
  });
  return {
    buttonProps: { icon: 'export-variant', isLoading, onPress: () => startPublish() },
    overlays: (
      <>
        {namesDialog}
        {sheet && <LinkSheet subject={subject} {...sheet} onClose={() => setSheet(null)} />}
      </>
    ),
  };
}

interface ShareButtonProps {
  playId: string;
  /** Omits the text, for a narrow top bar. */
  isIconOnly?: boolean;
}

export function ShareButton({ playId, isIconOnly = false }: ShareButtonProps): ReactElement {
  const { buttonProps, overlays } = useShareAction({ kind: 'play', id: playId });
  return (
    <>
      {isIconOnly ? (
        <IconButton {...buttonProps} label="Share" colour="brand" />
      ) : (
        <Button {...buttonProps} label="Share" variant="text" />
      )}
      {overlays}
    </>
  );
}

interface ShareCollectionButtonProps {
  collectionId: string;
  playCount: number;
  className?: string;
}

export function ShareCollectionButton({
  collectionId,
  playCount,
  className,
}: ShareCollectionButtonProps): ReactElement {
  const { buttonProps, overlays } = useShareAction({ kind: 'collection', id: collectionId });
  const label = playCount > 1 ? `Share all ${playCount}` : 'Share';
  return (
    <>
      <Button {...buttonProps} label={label} className={className} />
      {overlays}
    </>
  );
}
