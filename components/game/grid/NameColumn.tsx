import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { describeSeasonDelta } from '@/domain/rotation/season';
import type { GameRecord } from '@/domain/schemas/game';
import type { Player } from '@/domain/schemas/squad';
import { getShortName } from '@/domain/squad/players';
import { useAppSelector } from '@/hooks/storeHooks';
import { selectSeasonMinuteDeltas } from '@/store/games/gameSelectors';

import type { GridLayout } from './gridLayout';
import { GridText } from './GridText';

interface NameColumnProps {
  game: GameRecord;
  players: Player[];
  layout: GridLayout;
}

export function NameColumn({ game, players, layout }: NameColumnProps): ReactElement {
  const seasonDeltas = useAppSelector((state) => selectSeasonMinuteDeltas(state, game));
  const rowStyle = { height: layout.rowHeight };
  return (
    <View className={`flex-1 border-divider pt-1 ${layout.isScrollable ? 'border-r' : ''}`}>
      {players.map((player) => (
        <View key={player.id} accessible className="justify-center pl-2.5 pr-0.5" style={rowStyle}>
          <View className="flex-row items-center gap-0.5">
            <GridText weight="semibold" colour="foreground-secondary" className="min-w-[18px]">
              {player.number}
            </GridText>
            <GridText variant="label" weight="medium" className="shrink">
              {getShortName(player, players)}
            </GridText>
            {game.starterIds.includes(player.id) && <Icon name="pin" size={14} colour="warning" />}
          </View>
          {seasonDeltas && (
            <GridText variant="caption" weight="medium" colour="foreground-secondary">
              {describeSeasonDelta(seasonDeltas[player.id] ?? 0)}
            </GridText>
          )}
        </View>
      ))}
      <View className="mt-1 h-px bg-divider" />
      <View aria-hidden className="justify-center pl-2.5" style={rowStyle}>
        <GridText colour="foreground-secondary" numberOfLines={2}>
          Send to board
        </GridText>
      </View>
    </View>
  );
}
