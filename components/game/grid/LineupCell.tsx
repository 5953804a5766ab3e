import { memo, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { toggleLineupCell } from '@/domain/game/planEdits';
import { useAppDispatch } from '@/hooks/storeHooks';
import { editGame } from '@/store/games/gameThunks';

interface LineupCellProps {
  gameId: string;
  columnIndex: number;
  playerId: string;
  label: string;
  isOnCourt: boolean;
  height: number;
}

/** Every prop is a primitive, so a tap renders one cell again and not the whole grid. */
export const LineupCell = memo(function LineupCell({
  gameId,
  columnIndex,
  playerId,
  label,
  isOnCourt,
  height,
}: LineupCellProps): ReactElement {
  const dispatch = useAppDispatch();
  return (
    <Pressable
      role="checkbox"
      aria-label={label}
      aria-checked={isOnCourt}
      onPress={() =>
        dispatch(editGame(gameId, (game) => toggleLineupCell(game, columnIndex, playerId)))
      }
      className="p-[3px] active:opacity-60"
      style={{ height }}
    >
      <View
        className={`flex-1 items-center justify-center rounded-control ${isOnCourt ? 'bg-brand' : 'bg-control'}`}
      >
        {isOnCourt && <Icon name="check" size={20} colour="card" />}
      </View>
    </Pressable>
  );
});
