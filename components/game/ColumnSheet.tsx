import type { ReactElement } from 'react';

import { OptionsSheet } from '@/components/shared/OptionsSheet';
import { balanceGame, describeKeptColumns } from '@/domain/game/planLineups';
import { getColumnLabel } from '@/domain/rotation/columns';
import type { GameRecord } from '@/domain/schemas/game';
import { useAppDispatch } from '@/hooks/storeHooks';
import { editGame } from '@/store/games/gameThunks';

import { canSendToBoard, useSendToBoard } from './useSendToBoard';

interface ColumnSheetProps {
  game: GameRecord;
  columnIndex: number;
  onClose: () => void;
}

/** The actions of one grid column. */
export function ColumnSheet({ game, columnIndex, onClose }: ColumnSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const sendToBoard = useSendToBoard(game.id, columnIndex);
  const columnLabel = getColumnLabel(game, columnIndex);

  function handleRebalance(): void {
    dispatch(editGame(game.id, (current, context) => balanceGame(current, context, columnIndex)));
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
          isDisabled: !canSendToBoard(game, columnIndex),
          onPress: sendToBoard,
        },
      ]}
    />
  );
}
