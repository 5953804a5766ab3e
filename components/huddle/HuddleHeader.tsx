import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { MAX_COMPACT_FONT_SCALE } from '@/constants/layout';
import { getItem } from '@/domain/arrays';

import type { HuddleState } from './useHuddle';

interface HuddleHeaderProps {
  huddle: HuddleState;
  /** The side panel has no room for the title, and has Close at the edge of the screen. */
  isInSidePanel: boolean;
  onClearInk: () => void;
  onClose: () => void;
}

export const HuddleHeader = memo(function HuddleHeader({
  huddle,
  isInSidePanel,
  onClearInk,
  onClose,
}: HuddleHeaderProps): ReactElement {
  const { play, isMirrored, focus, toggleDefence, toggleMirror } = huddle;
  const hasDefenders = getItem(play.scenes, 0).tokens.some(({ kind }) => kind === 'DEFENCE');
  return (
    <View
      className={`h-11 items-center justify-between ${isInSidePanel ? 'flex-row-reverse' : 'flex-row gap-2 px-1.5'}`}
    >
      <IconButton icon="close" label="Close Huddle" colour="card" onPress={onClose} />
      {!isInSidePanel && (
        <Text
          role="heading"
          variant="title"
          colour="card"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          className="flex-1"
        >
          {play.name}
        </Text>
      )}
      <View className="flex-row">
        {hasDefenders && (
          <IconButton
            icon={focus.isDefenceHidden ? 'shield-off-outline' : 'shield-outline'}
            label={focus.isDefenceHidden ? 'Show the defence' : 'Hide the defence'}
            colour={focus.isDefenceHidden ? 'ball' : 'card'}
            onPress={toggleDefence}
          />
        )}
        <IconButton
          icon="flip-horizontal"
          label={isMirrored ? 'Stop mirroring' : 'Mirror the play'}
          colour={isMirrored ? 'ball' : 'card'}
          onPress={toggleMirror}
        />
        <IconButton icon="eraser" label="Clear ink" colour="card" onPress={onClearInk} />
      </View>
    </View>
  );
});
