import { memo, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Text } from '@/components/ui/Text';
import type { Player } from '@/domain/schemas/squad';
import { POSITION_NAMES } from '@/domain/squad/players';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';

import { JerseyNumber } from './JerseyNumber';
import { MeritStars } from './MeritStars';

interface PlayerListItemProps {
  player: Player;
  colour: string;
  onPress: (player: Player) => void;
}

export const PlayerListItem = memo(function PlayerListItem({
  player,
  colour,
  onPress,
}: PlayerListItemProps): ReactElement {
  const isNarrow = useIsNarrowLayout();
  const { name, number, position, merit } = player;
  return (
    <Pressable
      role="button"
      aria-label={`${name}, number ${number}, ${POSITION_NAMES[position]}, merit ${merit}`}
      onPress={() => onPress(player)}
      className="flex-row items-center gap-3 px-3 py-2 active:opacity-60"
    >
      <JerseyNumber number={number} colour={colour} />
      <View
        className={`flex-1 ${isNarrow ? 'gap-0.5' : 'flex-row items-center justify-between gap-2'}`}
      >
        <Text variant="heading-sm" numberOfLines={2} className="shrink">
          {name}
        </Text>
        <View className="flex-row items-center gap-2.5">
          <View className="min-w-9 items-center">
            <Badge label={position} />
          </View>
          <MeritStars merit={merit} />
        </View>
      </View>
    </Pressable>
  );
});
