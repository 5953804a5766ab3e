import { memo, type ReactElement } from 'react';

import { ButtonRow } from '@/components/layout/ButtonRow';
import { ScreenFooter } from '@/components/layout/ScreenFooter';
import { Button } from '@/components/ui/Button';
import { balanceGame, planGameByMerit } from '@/domain/game/planLineups';
import { isPlanBlocked } from '@/domain/rotation/planState';
import type { Game } from '@/domain/schemas/game';
import { useAppDispatch } from '@/hooks/storeHooks';
import { editGame } from '@/store/games/gameThunks';
import type { AppThunk } from '@/store/store';

interface PlanFooterProps {
  game: Game;
  /** Called after a button has filled the grid. */
  onPlanned: () => void;
}

export const PlanFooter = memo(function PlanFooter({
  game,
  onPlanned,
}: PlanFooterProps): ReactElement {
  const dispatch = useAppDispatch();
  const isBlocked = isPlanBlocked(game);

  function fillGrid(thunk: AppThunk): void {
    dispatch(thunk);
    onPlanned();
  }

  return (
    <ScreenFooter>
      <ButtonRow>
        <Button
          label="Pick by merit"
          variant="secondary"
          isDisabled={isBlocked}
          onPress={() => fillGrid(editGame(game.id, planGameByMerit))}
          className="grow"
        />
        <Button
          label="Balance minutes"
          isDisabled={isBlocked}
          onPress={() => fillGrid(editGame(game.id, balanceGame))}
          className="grow"
        />
      </ButtonRow>
    </ScreenFooter>
  );
});
