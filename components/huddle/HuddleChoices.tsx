import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { getItem } from '@/domain/arrays';
import { listFollowablePlayers } from '@/domain/playback/emphasis';
import type { Play } from '@/domain/schemas/play';

import { ChoiceRow } from './ChoiceRow';
import type { HuddleLayout } from './huddleLayout';
import type { HuddleState } from './useHuddle';

interface HuddleChoicesProps {
  plays: Play[];
  huddle: HuddleState;
  layout: HuddleLayout;
}

/** The chips of a collection's plays, of the play's options, and of the players. */
export const HuddleChoices = memo(function HuddleChoices({
  plays,
  huddle,
  layout,
}: HuddleChoicesProps): ReactElement {
  const { play, optionId, focus, selectPlay, selectOption, toggleFollowing } = huddle;
  const isCompact = layout.kind === 'compact';
  const isNarrow = layout.kind === 'side' && !layout.isTablet;
  const players = listFollowablePlayers(getItem(play.scenes, 0).tokens, focus.isDefenceHidden);

  return (
    <View className={isCompact ? 'flex-row' : ''}>
      {plays.length > 1 && (
        <View className={isCompact ? 'flex-1' : ''}>
          <ChoiceRow
            label="Plays"
            icon="folder-outline"
            isNarrow={isNarrow}
            choices={plays.map((choice) => ({
              label: choice.name,
              isSelected: choice.id === play.id,
              onPress: () => selectPlay(choice),
            }))}
          />
        </View>
      )}
      {play.options.length > 0 && (
        <View className={isCompact ? 'flex-1' : ''}>
          <ChoiceRow
            label="Options"
            icon="source-branch"
            isNarrow={isNarrow}
            choices={play.options.map(({ id, name }) => ({
              label: name,
              isSelected: id === optionId,
              onPress: () => selectOption(id),
            }))}
          />
        </View>
      )}
      {layout.playerRowCount > 0 && players.length > 0 && (
        <ChoiceRow
          label="Player to follow"
          isGrid={layout.playerRowCount > 1}
          isNarrow={isNarrow}
          choices={[
            {
              label: 'All',
              accessibilityLabel: 'All players',
              isSelected: focus.followedIndex === null,
              onPress: () => toggleFollowing(null),
            },
            ...players.map(({ tokenIndex, symbol, name }) => ({
              label: symbol || name,
              accessibilityLabel: `Follow ${name}`,
              isSelected: tokenIndex === focus.followedIndex,
              onPress: () => toggleFollowing(tokenIndex),
            })),
          ]}
        />
      )}
    </View>
  );
});
