import { useState, type ReactElement } from 'react';
import { shallowEqual } from 'react-redux';

import { ExportSheet } from '@/components/export/ExportSheet';
import { FileButtons } from '@/components/export/FileButtons';
import { Banner } from '@/components/shared/Banner';
import { BottomSheet } from '@/components/shared/BottomSheet';
import { MessageCard } from '@/components/shared/MessageCard';
import { Button } from '@/components/ui/Button';
import type { FileFormat } from '@/domain/export/exportRequest';
import type { LinkSubject } from '@/domain/schemas/link';
import { listSubjectPlays } from '@/domain/sharing/deviceCopy';
import { findPublishedLink, listSubjectLinks } from '@/domain/sharing/links';
import { useAppSelector } from '@/hooks/storeHooks';
import { selectIsLinkUpdating } from '@/store/sharing/sharingSlice';

import { LinkDetails } from './LinkDetails';
import { StopSharingDialog } from './StopSharingDialog';
import { usePublishLink } from './usePublishLink';

interface LinkSheetProps {
  subject: LinkSubject;
  /** True if the publish that opened the sheet had to create a new link. */
  isLinkReplaced?: boolean;
  onClose: () => void;
}

/** Shows the link of a shared play or collection while it is mounted. Opening it publishes nothing. */
export function LinkSheet({
  subject,
  isLinkReplaced: isLinkInitiallyReplaced = false,
  onClose,
}: LinkSheetProps): ReactElement {
  const links = useAppSelector((state) => state.links);
  const isUpdating = useAppSelector((state) => selectIsLinkUpdating(state, subject.id));
  const [isLinkReplaced, setIsLinkReplaced] = useState(isLinkInitiallyReplaced);
  const [isConfirmingStop, setIsConfirmingStop] = useState(false);
  const { startPublish, namesDialog } = usePublishLink(subject, (outcome) => {
    if (outcome.isLinkReplaced) setIsLinkReplaced(true);
  });
  const link = findPublishedLink(links, subject);
  const plays = useAppSelector((state) => listSubjectPlays(state, subject), shallowEqual);
  const title = useAppSelector(
    (state) => (state.collections[subject.id] ?? state.plays[subject.id])?.name ?? '',
  );
  const [fileFormat, setFileFormat] = useState<FileFormat | null>(null);

  if (fileFormat) {
    return <ExportSheet plays={plays} title={title} initialFormat={fileFormat} onClose={onClose} />;
  }

  return (
    <>
      <BottomSheet isOpen title={`Share ${subject.kind}`} onClose={onClose}>
        {isLinkReplaced && (
          <Banner
            title={`This ${subject.kind} has a new link`}
            message="The old one no longer works. Send this one to your players."
          />
        )}
        {link ? (
          <LinkDetails link={link} isUpdating={isUpdating} onPublish={startPublish} />
        ) : (
          <>
            <MessageCard
              icon="link-variant-off"
              title="This link was stopped"
              message="It no longer works for anyone. Share again to get a new link."
            />
            <Button
              label="Share again"
              icon="export-variant"
              isLoading={isUpdating}
              onPress={() => startPublish()}
            />
          </>
        )}
        {plays.length > 0 && <FileButtons playCount={plays.length} onSelect={setFileFormat} />}
        {link && (
          <Button
            label="Stop sharing"
            variant="danger-text"
            onPress={() => setIsConfirmingStop(true)}
          />
        )}
      </BottomSheet>
      {namesDialog}
      {isConfirmingStop && (
        <StopSharingDialog
          links={listSubjectLinks(links, subject)}
          onConfirm={onClose}
          onCancel={() => setIsConfirmingStop(false)}
        />
      )}
    </>
  );
}
