import { memo, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { DetailHeader } from '@/components/layout/DetailHeader';
import { ShareButton } from '@/components/sharing/ShareButton';
import { useAppSelector } from '@/hooks/storeHooks';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { selectIsDraft } from '@/store/board/boardSelectors';

import { CourtControls, type CourtControlsProps } from './CourtControls';
import { PlayMenu } from './PlayMenu';
import { PlayNameField } from './PlayNameField';

/** The narrowest window, in points, that has room for the word "Share" beside the play's name. */
const MIN_SHARE_LABEL_WIDTHS = { portrait: 360, landscape: 720 };

interface BoardHeaderProps extends CourtControlsProps {
  name: string;
  isLandscape: boolean;
}

export const BoardHeader = memo(function BoardHeader({
  name,
  isLandscape,
  ...court
}: BoardHeaderProps): ReactElement {
  const { width } = useWindowDimensions();
  const isLargeText = useIsLargeText();
  const isDraft = useAppSelector(selectIsDraft);
  const isNarrow = width < MIN_SHARE_LABEL_WIDTHS[isLandscape ? 'landscape' : 'portrait'];
  const courtControls = (
    <View className={`flex-row gap-1.5 ${isLandscape ? 'w-[340px] pl-2' : 'px-3 pb-1'}`}>
      <CourtControls {...court} />
    </View>
  );

  return (
    <>
      <DetailHeader title={<PlayNameField name={name} />}>
        {isLandscape && courtControls}
        {!isDraft && <ShareButton playId={court.playId} isIconOnly={isNarrow || isLargeText} />}
        <PlayMenu />
      </DetailHeader>
      {!isLandscape && courtControls}
    </>
  );
});
