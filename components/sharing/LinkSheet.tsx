import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { Banner } from '@/components/shared/Banner';
import { BottomSheet } from '@/components/shared/BottomSheet';
import { ConfirmDialog } from '@/components/shared/ConfirmDialog';
import { Button } from '@/components/ui/Button';
import { isLinkUpToDate, listSubjectLinks } from '@/domain/sharing/links';
import { useAppDispatch, useAppSelector } from '@/hooks/storeHooks';
import { useProGate } from '@/hooks/useProGate';
import { useServices } from '@/hooks/useServices';
import { publishPlay } from '@/store/sharing/publishPlay';
import { stopLinks } from '@/store/sharing/stopLinks';

import { LinkButtons } from './LinkButtons';
import {
  describePublishFailure,
  describeUnpublishFailure,
  type FailureText,
} from './linkFailureText';
import { LinkSummary } from './LinkSummary';
import { PlayerNamesSwitch } from './PlayerNamesSwitch';

interface OpenLinkSheetProps {
  playId: string;
  /** True if the publish that opened the sheet had to create a new link. */
  isLinkReplaced?: boolean;
  onClose: () => void;
}

/** Shows the link of a published play. Opening it publishes nothing. */
export function LinkSheet({
  isOpen,
  ...sheetProps
}: OpenLinkSheetProps & { isOpen: boolean }): ReactElement | null {
  return isOpen ? <OpenLinkSheet {...sheetProps} /> : null;
}

function OpenLinkSheet({
  playId,
  isLinkReplaced: isLinkInitiallyReplaced = false,
  onClose,
}: OpenLinkSheetProps): ReactElement | null {
  const dispatch = useAppDispatch();
  const { api, notifications } = useServices();
  const runGatedAction = useProGate();
  // A sheet renders above every screen, so it must hide while the Paywall is open.
  const isScreenFocused = useIsFocused();
  const play = useAppSelector((state) => state.plays[playId]);
  const links = useAppSelector((state) => state.links);
  const request = useAppSelector((state) => state.linkRequests[playId]);

  const [failure, setFailure] = useState<FailureText | null>(null);
  const [isLinkReplaced, setIsLinkReplaced] = useState(isLinkInitiallyReplaced);
  const [requestedShowNames, setRequestedShowNames] = useState<boolean>();
  const [isConfirmingStop, setIsConfirmingStop] = useState(false);

  function updateLink(showPlayerNames?: boolean): void {
    runGatedAction({ type: 'publishPlay' }, () => void republishPlay(showPlayerNames));
  }

  async function republishPlay(showPlayerNames?: boolean): Promise<void> {
    setFailure(null);
    setRequestedShowNames(showPlayerNames);
    const result = await dispatch(publishPlay(playId, showPlayerNames));
    setRequestedShowNames(undefined);
    if (result.status === 'failed') setFailure(describePublishFailure(result.failure));
    if (result.status === 'published' && result.isLinkReplaced) setIsLinkReplaced(true);
  }

  async function stopSharing(): Promise<void> {
    const result = await dispatch(stopLinks(listSubjectLinks(links, { kind: 'play', id: playId })));
    if (result.ok) {
      onClose();
      notifications.showNotice({ kind: 'success', title: 'Sharing stopped' });
    } else {
      setIsConfirmingStop(false);
      setFailure(describeUnpublishFailure(result.failure));
    }
  }

  if (!play?.publicId) return null;
  const url = api.getPlayUrl(play.publicId);
  const isUpToDate = isLinkUpToDate(play);

  return (
    <>
      <BottomSheet
        isOpen={isScreenFocused && !isConfirmingStop}
        title="Share play"
        onClose={onClose}
        footer={failure && <Banner tone="danger" {...failure} />}
      >
        {isLinkReplaced && (
          <Banner
            title="This play has a new link"
            message="The old one no longer works. Send this one to your players."
          />
        )}
        <LinkSummary url={url} isUpToDate={isUpToDate} />
        {!isUpToDate && (
          <Button
            label="Update link"
            icon="cloud-upload-outline"
            variant="secondary"
            isLoading={request === 'publish'}
            onPress={() => updateLink()}
          />
        )}
        <LinkButtons url={url} playName={play.name} onFailure={setFailure} />
        <PlayerNamesSwitch
          value={requestedShowNames ?? false}
          isUpdating={request !== undefined}
          onChange={updateLink}
        />
        <Button
          label="Stop sharing"
          variant="danger-text"
          isDisabled={request !== undefined}
          onPress={() => setIsConfirmingStop(true)}
        />
      </BottomSheet>
      <ConfirmDialog
        isOpen={isConfirmingStop}
        title="Stop sharing?"
        message="The link stops working for everyone who has it. Sharing the play again gives it a new link."
        confirmLabel="Stop sharing"
        isDestructive
        isLoading={request === 'unpublish'}
        onConfirm={() => void stopSharing()}
        onCancel={() => setIsConfirmingStop(false)}
      />
    </>
  );
}
