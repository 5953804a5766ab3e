import type { ReactElement } from 'react';
import { View } from 'react-native';
import { shallowEqual } from 'react-redux';

import { Banner } from '@/components/shared/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { describeBackupState } from '@/domain/backup/describeBackupState';
import { formatRecordCounts } from '@/domain/library/recordCounts';
import { useAppSelector } from '@/hooks/storeHooks';
import { describeBackupFailure, type BackupFailure } from '@/store/backup/backupFailure';
import { selectRecordCounts } from '@/store/backup/backupSelectors';

interface BackupStatusCardProps {
  isBackingUp: boolean;
  /** The failure of the latest attempt. */
  failure: BackupFailure | null;
  onBackUp: () => void;
}

export function BackupStatusCard({
  isBackingUp,
  failure,
  onBackUp,
}: BackupStatusCardProps): ReactElement {
  const backupState = useAppSelector((state) => state.backup);
  const counts = useAppSelector(selectRecordCounts, shallowEqual);
  const { label, value } = describeBackupState(backupState, new Date());

  return (
    <Card className="gap-3 p-4">
      <View accessible>
        <Text variant="footnote" weight="medium" colour="foreground-secondary">
          {label}
        </Text>
        <Text variant="heading-md">{value}</Text>
        <Text colour="foreground-secondary">On this phone: {formatRecordCounts(counts)}</Text>
      </View>
      {failure && (
        <Banner tone="danger" title="Can't back up" message={describeBackupFailure(failure)} />
      )}
      <Button
        label="Back up now"
        icon="cloud-upload-outline"
        isLoading={isBackingUp}
        onPress={onBackUp}
      />
    </Card>
  );
}
