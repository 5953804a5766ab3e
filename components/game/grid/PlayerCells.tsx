import { memo, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { formatMinutes } from '@/domain/rotation/minutes';
import type { Player } from '@/domain/schemas/squad';
import { useAppSelector } from '@/hooks/storeHooks';
import { selectPlayerMinutes } from '@/store/games/gameSelectors';

import { GridText } from './GridText';

interface NameCellProps {
  player: Player;
  shortName: string;
  isStarter: boolean;
  isPositionVisible: boolean;
  seasonText: string | null;
  height: number;
  onPress: (player: Player) => void;
}

export const NameCell = memo(function NameCell({
  player,
  shortName,
  isStarter,
  isPositionVisible,
  seasonText,
  height,
  onPress,
}: NameCellProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={`Set when ${player.name} is here`}
      aria-valuetext={seasonText ?? undefined}
      onPress={() => onPress(player)}
      className="justify-center pl-2.5 pr-0.5 active:opacity-60"
      style={{ height }}
    >
      <View className="flex-row items-center gap-0.5">
        <GridText weight="semibold" colour="foreground-secondary" className="min-w-[18px] shrink-0">
          {player.number}
        </GridText>
        <GridText variant="label" weight="medium" className="shrink">
          {shortName}
        </GridText>
        {isPositionVisible && (
          <GridText
            variant="caption"
            weight="regular"
            colour="foreground-secondary"
            className="shrink-0 pl-px"
          >
            {player.position}
          </GridText>
        )}
        {isStarter && <Icon name="pin" size={14} colour="warning" />}
      </View>
      {seasonText !== null && (
        <GridText variant="caption" weight="medium" colour="foreground-secondary">
          {seasonText}
        </GridText>
      )}
    </Pressable>
  );
});

export function MinutesCell({ gameId, player }: { gameId: string; player: Player }): ReactElement {
  const minutes = useAppSelector((state) => selectPlayerMinutes(state, gameId, player.id));
  return (
    <GridText
      aria-label={`${player.name} plays ${formatMinutes(minutes)} minutes`}
      variant="label"
      colour={minutes === 0 ? 'warning' : 'foreground'}
    >
      {formatMinutes(minutes)}
    </GridText>
  );
}
