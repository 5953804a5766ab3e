import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ButtonRow } from '@/components/layout/ButtonRow';
import { BottomSheet } from '@/components/shared/BottomSheet';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { formatBackupCode, formatBackupCodeMessage } from '@/domain/backup/backupCode';
import { useServices } from '@/hooks/useServices';

import { useCopyBackupCode } from './useCopyBackupCode';

interface SaveCodeSheetProps {
  backupCode: string;
  onClose: () => void;
}

export function SaveCodeSheet({ backupCode, onClose }: SaveCodeSheetProps): ReactElement {
  const { sharing, notifications } = useServices();
  const copyBackupCode = useCopyBackupCode();

  async function sendBackupCode(): Promise<void> {
    try {
      await sharing.shareText(formatBackupCodeMessage(backupCode));
    } catch {
      notifications.showNotice({
        kind: 'error',
        title: "Can't send the code",
        message: 'Copy it or write it down instead.',
      });
    }
  }

  return (
    <BottomSheet
      isOpen
      title="Save your backup code"
      onClose={onClose}
      footer={<Button label="I've saved it" onPress={onClose} />}
    >
      <Text variant="body" colour="foreground-secondary">
        You’re backed up. If you lose this phone, only this code brings your plays, squads and games
        back, so keep a copy somewhere else.
      </Text>
      <View className="rounded-card bg-brand-soft px-2 py-4">
        <Text
          selectable
          aria-label={[...backupCode].join(' ')}
          variant="title"
          colour="brand"
          className="text-center"
        >
          {formatBackupCode(backupCode)}
        </Text>
      </View>
      <ButtonRow>
        <Button
          label="Copy code"
          icon="content-copy"
          variant="secondary"
          onPress={() => void copyBackupCode(backupCode)}
          className="grow"
        />
        <Button
          label="Send code"
          icon="export-variant"
          variant="secondary"
          onPress={() => void sendBackupCode()}
          className="grow"
        />
      </ButtonRow>
      <Text variant="footnote" colour="foreground-secondary">
        Keep it private: anyone with the code can read, replace or delete your backup.
      </Text>
    </BottomSheet>
  );
}
