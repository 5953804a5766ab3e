import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { DetailHeader } from '@/components/layout/DetailHeader';
import { ShareButton } from '@/components/sharing/ShareButton';
import type { Play } from '@/domain/schemas/play';
import { useIsLargeText } from '@/hooks/useIsLargeText';

import { CourtControls } from './CourtControls';
import { PlayMenu } from './PlayMenu';
import { PlayNameField } from './PlayNameField';

/** The narrowest window, in points, that has room for the word "Share" beside the play's name. */
const MIN_SHARE_LABEL_WIDTHS = { portrait: 360, landscape: 720 };

interface BoardHeaderProps {
  play: Play;
  isLandscape: boolean;
}

export function BoardHeader({ play, isLandscape }: BoardHeaderProps): ReactElement {
  const { width } = useWindowDimensions();
  const isLargeText = useIsLargeText();
  const isNarrow = width < MIN_SHARE_LABEL_WIDTHS[isLandscape ? 'landscape' : 'portrait'];
  const courtControls = <CourtControls format={play.format} courtSide={play.courtSide} />;

  return (
    <>
      <DetailHeader title={<PlayNameField name={play.name} />}>
        {isLandscape && <View className="w-[340px] pl-2">{courtControls}</View>}
        <ShareButton playId={play.id} isIconOnly={isNarrow || isLargeText} />
        <PlayMenu play={play} />
      </DetailHeader>
      {!isLandscape && <View className="px-3 pb-1">{courtControls}</View>}
    </>
  );
}
