import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { MAX_TOKEN_COUNT } from '@/domain/limits';
import { getColumnLabel } from '@/domain/rotation/columns';
import type { GameRecord } from '@/domain/schemas/game';
import type { Player, SquadRecord } from '@/domain/schemas/squad';
import { useAppDispatch } from '@/hooks/storeHooks';
import { addLineupPlay } from '@/store/games/gameThunks';

import type { GridLayout } from './gridLayout';
import { LineupCell } from './LineupCell';

interface LineupColumnProps {
  game: GameRecord;
  columnIndex: number;
  squad: SquadRecord;
  /** The players of the grid's rows. */
  players: Player[];
  layout: GridLayout;
}

export function LineupColumn({
  game,
  columnIndex,
  squad,
  players,
  layout,
}: LineupColumnProps): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const lineup = game.lineups[columnIndex] ?? [];
  const columnLabel = getColumnLabel(game, columnIndex);

  function handleSendToBoard(): void {
    // A second tap during the transition would create a second play.
    if (!navigation.isFocused()) return;
    const playId = dispatch(addLineupPlay(game, squad, columnIndex));
    navigation.navigate('Board', { playId });
  }

  return (
    <View className="pt-1" style={{ width: layout.columnWidth }}>
      {players.map((player) => (
        <LineupCell
          key={player.id}
          gameId={game.id}
          columnIndex={columnIndex}
          playerId={player.id}
          label={`${player.name} in ${columnLabel}`}
          isOnCourt={lineup.includes(player.id)}
          height={layout.rowHeight}
        />
      ))}
      <View className="mt-1 h-px bg-divider" />
      <View className="items-center justify-center" style={{ height: layout.rowHeight }}>
        <IconButton
          icon="strategy"
          label={`Send ${columnLabel} to board`}
          colour="brand"
          isDisabled={lineup.length === 0 || lineup.length >= MAX_TOKEN_COUNT}
          onPress={handleSendToBoard}
        />
      </View>
    </View>
  );
}
