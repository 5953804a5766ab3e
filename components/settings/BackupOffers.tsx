import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useAppDispatch, useAppSelector } from '@/hooks/storeHooks';
import { selectBackupOfferPlayCount } from '@/store/backup/backupSelectors';
import { backupOfferDismissed } from '@/store/backup/backupSlice';
import { loadBackupCode } from '@/store/backup/loadBackupCode';

import { RestoreFlow } from './RestoreFlow';

/** Offers a backup while many plays are in none, and otherwise renders nothing. */
export function BackupOffer(): ReactElement | null {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const playCount = useAppSelector(selectBackupOfferPlayCount);

  // A recorded backup counts only if the device still has its code.
  useEffect(() => void dispatch(loadBackupCode()), [dispatch]);

  if (playCount === null) return null;
  return (
    <View className="mb-2 flex-row flex-wrap items-center justify-end rounded-card bg-brand-soft pl-3 pr-1.5">
      <View className="shrink grow basis-72 flex-row gap-2 py-2.5 pr-1.5">
        <Icon name="cloud-upload-outline" size={20} colour="brand" />
        <View accessible className="flex-1">
          <Text weight="semibold" colour="brand">
            {playCount} plays aren’t backed up
          </Text>
          <Text colour="brand">If you lose or change this phone, they go with it.</Text>
        </View>
      </View>
      <View className="flex-row flex-wrap gap-x-2">
        <Button
          label="Not now"
          variant="text"
          onPress={() => dispatch(backupOfferDismissed({ dismissedAt: new Date().toISOString() }))}
        />
        <Button
          label="Back up"
          variant="text"
          onPress={() => navigation.navigate('Tabs', { screen: 'Settings' })}
        />
      </View>
    </View>
  );
}

/** Offers a restore, for an empty Playbook. */
export function RestoreOffer(): ReactElement {
  const [isRestoreOpen, setIsRestoreOpen] = useState(false);
  return (
    <>
      <Button
        label="New phone? Restore a backup"
        icon="cloud-download-outline"
        variant="text"
        onPress={() => setIsRestoreOpen(true)}
      />
      {isRestoreOpen && <RestoreFlow onClose={() => setIsRestoreOpen(false)} />}
    </>
  );
}
