import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { Button } from '@/components/ui/Button';
import { SectionTabs } from '@/components/ui/SectionTabs';

import { QuickBoardButton } from './QuickBoardButton';

const SECTION_OPTIONS = [
  { value: 'myPlays', label: 'My plays' },
  { value: 'collections', label: 'Collections' },
  { value: 'starterPlays', label: 'Starter plays' },
] as const;

export type PlaybookSection = (typeof SECTION_OPTIONS)[number]['value'];

interface PlaybookHeaderProps {
  /** Absent while the screen has its own New play button. */
  onCreatePlay?: () => void;
}

export const PlaybookHeader = memo(function PlaybookHeader({
  onCreatePlay,
}: PlaybookHeaderProps): ReactElement {
  return (
    <ScreenHeader title="Playbook">
      <QuickBoardButton />
      {onCreatePlay && <Button label="New play" icon="plus" onPress={onCreatePlay} />}
    </ScreenHeader>
  );
});

interface PlaybookTabsProps {
  section: PlaybookSection;
  onChange: (section: PlaybookSection) => void;
}

export const PlaybookTabs = memo(function PlaybookTabs({
  section,
  onChange,
}: PlaybookTabsProps): ReactElement {
  return (
    <View className="-mt-2">
      <SectionTabs options={SECTION_OPTIONS} value={section} onChange={onChange} />
    </View>
  );
});
