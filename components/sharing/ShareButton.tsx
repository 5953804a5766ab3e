import { useState, type ReactElement } from 'react';

import { ConfirmDialog } from '@/components/shared/ConfirmDialog';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { needsNamesChoice } from '@/domain/sharing/playSnapshot';
import { useAppSelector, useAppStore } from '@/hooks/storeHooks';
import { useProGate } from '@/hooks/useProGate';
import { useServices } from '@/hooks/useServices';
import { publishPlay } from '@/store/sharing/publishPlay';

import { describePublishFailure } from './linkFailureText';
import { LinkSheet } from './LinkSheet';

interface ShareButtonProps {
  playId: string;
  /** Omits the text, for a narrow top bar. */
  isIconOnly?: boolean;
}

/** Publishes the play, then opens its link sheet. */
export function ShareButton({ playId, isIconOnly = false }: ShareButtonProps): ReactElement {
  const store = useAppStore();
  const { notifications } = useServices();
  const runGatedAction = useProGate();
  const isLoading = useAppSelector((state) => playId in state.linkRequests);
  const [overlay, setOverlay] = useState<'namesDialog' | 'linkSheet' | null>(null);
  const [isLinkReplaced, setIsLinkReplaced] = useState(false);

  function handlePress(): void {
    runGatedAction({ type: 'publishPlay' }, () => {
      // Read on demand, so that an edit on the Board does not render this button again.
      const play = store.getState().plays[playId];
      if (play && needsNamesChoice(play)) setOverlay('namesDialog');
      else void sharePlay();
    });
  }

  async function sharePlay(showPlayerNames?: boolean): Promise<void> {
    setOverlay(null);
    const result = await store.dispatch(publishPlay(playId, showPlayerNames));
    if (result.status === 'published') {
      setIsLinkReplaced(result.isLinkReplaced);
      setOverlay('linkSheet');
    } else if (result.status === 'failed') {
      notifications.showNotice({ kind: 'error', ...describePublishFailure(result.failure) });
    }
  }

  const buttonProps = { label: 'Share', icon: 'export-variant', isLoading } as const;
  return (
    <>
      {isIconOnly ? (
        <IconButton {...buttonProps} colour="brand" onPress={handlePress} />
      ) : (
        <Button {...buttonProps} variant="text" onPress={handlePress} />
      )}
      <ConfirmDialog
        isOpen={overlay === 'namesDialog'}
        title="Show player names?"
        message="Anyone with the link can see this play. You can change your choice at any time."
        confirmLabel="Numbers only"
        onConfirm={() => void sharePlay(false)}
        secondaryAction={{ label: 'Show names', onPress: () => void sharePlay(true) }}
        onCancel={() => setOverlay(null)}
      />
      <LinkSheet
        playId={playId}
        isOpen={overlay === 'linkSheet'}
        isLinkReplaced={isLinkReplaced}
        onClose={() => setOverlay(null)}
      />
    </>
  );
}
