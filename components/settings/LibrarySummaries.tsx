import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';

import { ListItem } from '@/components/shared/ListItem';
import { Card } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { formatBackupTime } from '@/domain/backup/backupStatus';
import { describeLosses } from '@/domain/backup/describeLosses';
import { countRecords, formatRecordCounts } from '@/domain/library/recordCounts';
import type { Library } from '@/domain/schemas/library';
import type { CloudBackup } from '@/store/backup/downloadBackup';

interface SummaryProps {
  backup: CloudBackup;
  deviceLibrary: Library;
  /** The name of the action that erases this side. With it, the card lists what would be lost. */
  actionName?: string;
}

const UNREADABLE_TEXTS = {
  damaged: "It's damaged and can't be opened",
  newerVersion: 'Update Pindown to open it',
};

export function CloudBackupSummary({
  backup: { content, uploadedAt },
  deviceLibrary,
  actionName,
}: SummaryProps): ReactElement {
  const losses = useMemo(
    () =>
      content.ok ? describeLosses(content.value.library, deviceLibrary) : ['Everything in it'],
    [content, deviceLibrary],
  );
  const contentText = content.ok
    ? formatRecordCounts(countRecords(content.value.library))
    : UNREADABLE_TEXTS[content.failure.kind];
  return (
    <SummaryCard
      icon="cloud-outline"
      title={`Backup · ${formatBackupTime(uploadedAt, new Date())}`}
      subtitle={contentText}
      actionName={actionName}
      losses={losses}
    />
  );
}

export function DeviceSummary({
  backup: { content },
  deviceLibrary,
  actionName,
}: SummaryProps): ReactElement {
  const losses = useMemo(
    () => (content.ok ? describeLosses(deviceLibrary, content.value.library) : []),
    [content, deviceLibrary],
  );
  return (
    <SummaryCard
      icon="cellphone"
      title="On this phone now"
      subtitle={formatRecordCounts(countRecords(deviceLibrary))}
      actionName={actionName}
      losses={losses}
    />
  );
}

interface SummaryCardProps {
  icon: IconName;
  title: string;
  subtitle: string;
  actionName?: string;
  losses: string[];
}

function SummaryCard({ actionName, losses, ...itemProps }: SummaryCardProps): ReactElement {
  const hasLosses = losses.length > 0;
  return (
    <Card hasDividers>
      <ListItem {...itemProps} />
      {actionName ? (
        <View accessible className="gap-0.5 px-3 py-2.5">
          <Text weight="semibold" colour={hasLosses ? 'danger' : 'success'}>
            {hasLosses ? `${actionName} loses` : `${actionName} loses nothing`}
          </Text>
          {losses.map((loss) => (
            <Text key={loss}>{loss}</Text>
          ))}
        </View>
      ) : null}
    </Card>
  );
}
