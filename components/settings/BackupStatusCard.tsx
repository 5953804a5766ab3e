import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { shallowEqual } from 'react-redux';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { describeBackupState } from '@/domain/backup/backupStatus';
import { formatRecordCounts } from '@/domain/library/recordCounts';
import { useAppDispatch, useAppSelector } from '@/hooks/storeHooks';
import { useServices } from '@/hooks/useServices';
import { backUpLibrary, type BackupOptions, type BackupResult } from '@/store/backup/backUpLibrary';
import { selectRecordCounts } from '@/store/backup/backupSelectors';

import { BackupOutcome } from './BackupOutcome';

interface BackupStatusCardProps {
  isBackingUp: boolean;
  onBackingUpChange: (isBackingUp: boolean) => void;
}

/** Shows the time of the last backup, and makes the next one. */
export function BackupStatusCard({
  isBackingUp,
  onBackingUpChange,
}: BackupStatusCardProps): ReactElement {
  const dispatch = useAppDispatch();
  const { device, notifications } = useServices();
  const backupState = useAppSelector((state) => state.backup);
  const counts = useAppSelector(selectRecordCounts, shallowEqual);
  const [progress, setProgress] = useState(0);
  const [result, setResult] = useState<BackupResult | null>(null);
  const { label, value } = describeBackupState(backupState, new Date());

  async function runBackup(options?: BackupOptions): Promise<void> {
    setResult(null);
    setProgress(0);
    onBackingUpChange(true);
    // A locked screen suspends the app, and its transfer then times out.
    const releaseScreen = device.keepScreenAwake();
    const nextResult = await dispatch(backUpLibrary({ ...options, onProgress: setProgress }));
    releaseScreen();
    onBackingUpChange(false);
    setResult(nextResult);
    if (nextResult.ok && !nextResult.value.isFirstBackup) {
      notifications.showNotice({ kind: 'success', title: 'Backed up' });
    }
  }

  return (
    <Card className="gap-3 p-4">
      <View accessible>
        <Text variant="footnote" weight="medium" colour="foreground-secondary">
          {label}
        </Text>
        <Text variant="heading-md">{value}</Text>
        <Text colour="foreground-secondary">On this phone: {formatRecordCounts(counts)}</Text>
      </View>
      {isBackingUp && <ProgressBar label="Backing up" fraction={progress} />}
      {result && (
        <BackupOutcome
          result={result}
          onBackUp={(options) => void runBackup(options)}
          onClose={() => setResult(null)}
        />
      )}
      <Button
        label="Back up now"
        icon="cloud-upload-outline"
        isLoading={isBackingUp}
        onPress={() => void runBackup()}
      />
    </Card>
  );
}
