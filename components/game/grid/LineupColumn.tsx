import { memo, useCallback, type ReactElement } from 'react';
import { View } from 'react-native';

import { canSendToBoard, useSendToBoard } from '@/components/game/useSendToBoard';
import { IconButton } from '@/components/ui/IconButton';
import { toggleLineupCell } from '@/domain/game/planEdits';
import { getColumnLabel, isInRange } from '@/domain/rotation/columns';
import type { Game } from '@/domain/schemas/game';
import type { Player } from '@/domain/schemas/squad';
import { useAppDispatch, useAppSelector } from '@/hooks/storeHooks';
import { selectLineup } from '@/store/games/gameSelectors';
import { editGame } from '@/store/games/gameThunks';

import type { GridLayout } from './gridLayout';
import { LineupCell, type CellState } from './LineupCell';

/** In points, above and below the players' cells. The Send to board row follows them. */
const CELLS_MARGIN = 4;

interface LineupColumnProps {
  game: Game;
  columnIndex: number;
  /** The players of the grid's rows. */
  players: Player[];
  layout: GridLayout;
}

export function LineupColumn({
  game,
  columnIndex,
  players,
  layout,
}: LineupColumnProps): ReactElement {
  const dispatch = useAppDispatch();
  const lineup = useAppSelector((state) => selectLineup(state, game.id, columnIndex));
  const columnLabel = getColumnLabel(game, columnIndex);
  const toggleCell = useCallback(
    (playerId: string) =>
      dispatch(editGame(game.id, (current) => toggleLineupCell(current, columnIndex, playerId))),
    [dispatch, game.id, columnIndex],
  );
  const height = (players.length + 1) * layout.rowHeight + 2 * CELLS_MARGIN;

  function getCellState(playerId: string): CellState {
    if (lineup.includes(playerId)) return 'onCourt';
    return isInRange(game.playerRanges?.[playerId], columnIndex) ? 'benched' : 'absent';
  }

  return (
    <View className="pt-1" style={{ width: layout.columnWidth, height }}>
      {players.map((player) => (
        <LineupCell
          key={player.id}
          playerId={player.id}
          label={`${player.name} in ${columnLabel}`}
          state={getCellState(player.id)}
          height={layout.rowHeight}
          onToggle={toggleCell}
        />
      ))}
      <SendToBoardCell
        gameId={game.id}
        columnIndex={columnIndex}
        columnLabel={columnLabel}
        isDisabled={!canSendToBoard(lineup)}
        height={layout.rowHeight}
      />
    </View>
  );
}

interface SendToBoardCellProps {
  gameId: string;
  columnIndex: number;
  columnLabel: string;
  isDisabled: boolean;
  height: number;
}

const SendToBoardCell = memo(function SendToBoardCell({
  gameId,
  columnIndex,
  columnLabel,
  isDisabled,
  height,
}: SendToBoardCellProps): ReactElement {
  const sendToBoard = useSendToBoard(gameId, columnIndex);
  return (
    <View className="mt-1 items-center justify-center border-t border-divider" style={{ height }}>
      <IconButton
        icon="strategy"
        label={`Send ${columnLabel} to board`}
        colour="brand"
        isDisabled={isDisabled}
        onPress={sendToBoard}
      />
    </View>
  );
});
