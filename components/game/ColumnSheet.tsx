import type { ReactElement } from 'react';

import { OptionsSheet } from '@/components/shared/OptionsSheet';
import { balanceGame, describeKeptColumns } from '@/domain/game/planLineups';
import { getColumnLabel } from '@/domain/rotation/columns';
import { useAppDispatch, useAppSelector } from '@/hooks/storeHooks';
import { editGame } from '@/store/games/gameThunks';

import { canSendToBoard, useSendToBoard } from './useSendToBoard';

interface ColumnSheetProps {
  gameId: string;
  columnIndex: number;
  onClose: () => void;
}

/** The actions of one grid column. */
export function ColumnSheet({
  gameId,
  columnIndex,
  onClose,
}: ColumnSheetProps): ReactElement | null {
  const dispatch = useAppDispatch();
  const game = useAppSelector((state) => state.games[gameId]);
  const sendToBoard = useSendToBoard(gameId, columnIndex);
  if (!game) return null;

  const columnLabel = getColumnLabel(game, columnIndex);

  function handleRebalance(): void {
    dispatch(editGame(gameId, (current, context) => balanceGame(current, context, columnIndex)));
  }

  return (
    <OptionsSheet
      isOpen
      title={`${columnLabel} vs ${game.opponent}`}
      onClose={onClose}
      options={[
        {
          icon: 'scale-balance',
          label: `Rebalance from ${columnLabel}`,
          description: describeKeptColumns(game, columnIndex),
          onPress: handleRebalance,
        },
        {
          icon: 'strategy',
          label: 'Send to board',
          description: 'A new play with this lineup',
          isDisabled: !canSendToBoard(game.lineups[columnIndex] ?? []),
          onPress: sendToBoard,
        },
      ]}
    />
  );
}
