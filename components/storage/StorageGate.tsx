import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { Screen } from '@/components/layout/Screen';
import { Banner } from '@/components/shared/Banner';
import { EmptyPlaceholder } from '@/components/shared/EmptyPlaceholder';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { useAppDispatch, useAppSelector } from '@/hooks/storeHooks';
import { flushAutosave } from '@/store/persistence/autosave';
import { loadStoredData } from '@/store/persistence/loadStoredData';
import { describeUnreadableRecords } from '@/store/persistence/unreadableRecordText';

import { BannerLayout } from './BannerLayout';

/** Renders `children` once the stored data has loaded, and reports storage problems above them. */
export function StorageGate({ children }: { children: ReactNode }): ReactElement {
  const dispatch = useAppDispatch();
  const { loadStatus, loadProgress, hasSaveFailed, unreadableRecords } = useAppSelector(
    (state) => state.persistence,
  );
  const [isReportDismissed, setIsReportDismissed] = useState(false);

  if (loadStatus === 'loading') {
    return (
      <View className="flex-1 items-center justify-center bg-background px-8">
        <View className="w-full max-w-dialog">
          <ProgressBar label="Opening your playbook" fraction={loadProgress} />
        </View>
      </View>
    );
  }

  if (loadStatus === 'failed') {
    return (
      <Screen>
        <EmptyPlaceholder
          icon="database-alert-outline"
          title="Can't open your playbook"
          message="Pindown couldn't read this phone's storage. Nothing has been deleted. If it happens again, restart the phone."
          action={{ label: 'Retry', onPress: () => void dispatch(loadStoredData()) }}
        />
      </Screen>
    );
  }

  function renderBanner(): ReactElement | null {
    if (hasSaveFailed) {
      return (
        <Banner
          tone="danger"
          title="Changes not saved"
          message="This phone may be full. Free up some space before you close Pindown."
          action={{ label: 'Retry', onPress: () => void dispatch(flushAutosave()) }}
        />
      );
    }
    if (unreadableRecords.length === 0 || isReportDismissed) return null;
    return (
      <Banner
        {...describeUnreadableRecords(unreadableRecords)}
        action={{ label: 'Dismiss', onPress: () => setIsReportDismissed(true) }}
      />
    );
  }

  return <BannerLayout banner={renderBanner()}>{children}</BannerLayout>;
}
