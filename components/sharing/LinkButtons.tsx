import { useEffect, useState, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';

import { ButtonRow } from '@/components/layout/ButtonRow';
import { Button } from '@/components/ui/Button';
import { useServices } from '@/hooks/useServices';

interface LinkButtonsProps {
  url: string;
  /** The live copy's title, if it is known. The one on this device can hold a hidden name. */
  title?: string;
}

const COPIED_LABEL_DURATION_MS = 2000;

export function LinkButtons({ url, title }: LinkButtonsProps): ReactElement {
  const { sharing, notifications } = useServices();
  const [isCopied, setIsCopied] = useState(false);

  useEffect(() => {
    if (!isCopied) return;
    const timer = setTimeout(() => setIsCopied(false), COPIED_LABEL_DURATION_MS);
    return (): void => clearTimeout(timer);
  }, [isCopied]);

  async function copyLink(): Promise<void> {
    try {
      await sharing.copyText(url);
      setIsCopied(true);
      AccessibilityInfo.announceForAccessibility('Link copied');
    } catch {
      notifications.showNotice({
        kind: 'error',
        title: "Can't copy the link",
        message: 'Try Send link instead.',
      });
    }
  }

  async function sendLink(): Promise<void> {
    try {
      await sharing.shareText(title ? `${title}\n${url}` : url);
    } catch {
      notifications.showNotice({
        kind: 'error',
        title: "Can't send the link",
        message: 'Try Copy link instead.',
      });
    }
  }

  return (
    <ButtonRow>
      <Button
        label={isCopied ? 'Copied' : 'Copy link'}
        icon={isCopied ? 'check' : 'content-copy'}
        variant="secondary"
        onPress={() => void copyLink()}
        className="min-w-32 grow"
      />
      <Button
        label="Send link"
        icon="export-variant"
        onPress={() => void sendLink()}
        className="min-w-32 grow-[3]"
      />
    </ButtonRow>
  );
}
