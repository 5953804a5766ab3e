import { useEffect, useState, type ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import type { RootScreenProps } from '@/app/navigation/routes';
import { DetailHeader } from '@/components/layout/DetailHeader';
import { Screen } from '@/components/layout/Screen';
import { CopyFailurePlaceholder } from '@/components/sharing/copy/CopyFailurePlaceholder';
import { CopyPreview } from '@/components/sharing/copy/CopyPreview';
import { SaveCopyFooter } from '@/components/sharing/copy/SaveCopyFooter';
import { colours } from '@/constants/theme';
import type { Result } from '@/domain/result';
import { useAppDispatch } from '@/hooks/storeHooks';
import { downloadCopy, type CopyFailure, type DownloadedCopy } from '@/store/sharing/saveCopy';

export function SaveCopyScreen({ route }: RootScreenProps<'SaveCopy'>): ReactElement {
  const dispatch = useAppDispatch();
  const address = route.params;
  const [download, setDownload] = useState<Result<DownloadedCopy, CopyFailure> | null>(null);
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    void dispatch(downloadCopy(address)).then((result) => {
      if (isCurrent) setDownload(result);
    });
    return (): void => {
      isCurrent = false;
      setDownload(null);
    };
  }, [address, dispatch, retryCount]);

  return (
    <Screen>
      <DetailHeader title="Save a copy" />
      {download === null && (
        <View className="flex-1 justify-center">
          <ActivityIndicator aria-label="Opening the link" size="large" color={colours.brand} />
        </View>
      )}
      {download?.ok === false && (
        <CopyFailurePlaceholder
          failure={download.failure}
          onRetry={() => setRetryCount(retryCount + 1)}
        />
      )}
      {download?.ok && (
        <CopyPreview copy={download.value} footer={<SaveCopyFooter copy={download.value} />} />
      )}
    </Screen>
  );
}
