import type { ReactElement } from 'react';

import { ButtonRow } from '@/components/layout/ButtonRow';
import { ScreenFooter } from '@/components/layout/ScreenFooter';
import { Banner } from '@/components/shared/Banner';
import { Button } from '@/components/ui/Button';
import { getAvailablePlayers } from '@/domain/game/planEdits';
import { BLOCKED_PLAN_MESSAGE, getPlanState } from '@/domain/rotation/planState';
import { getPlanWarning } from '@/domain/rotation/planWarning';
import type { GameRecord } from '@/domain/schemas/game';
import type { SquadRecord } from '@/domain/schemas/squad';
import { useAppDispatch } from '@/hooks/storeHooks';
import { balanceGame, planGameByMerit } from '@/store/games/gameThunks';
import type { AppThunk } from '@/store/store';

import type { PlanTab } from './PlanBody';

interface PlanFooterProps {
  game: GameRecord;
  squad: SquadRecord;
  tab: PlanTab;
  /** Called after a button has filled the grid. */
  onPlanned: () => void;
}

/** Warnings appear here and not above the grid, where they would move the cells under a finger. */
export function PlanFooter({ game, squad, tab, onPlanned }: PlanFooterProps): ReactElement {
  const dispatch = useAppDispatch();
  const isBlocked = getPlanState(game).type === 'blocked';
  const warning = getPlanWarning(game, getAvailablePlayers(game, squad));
  const blockCount = warning?.suggestedBlockCount;

  function fillGrid(thunk: AppThunk): void {
    dispatch(thunk);
    onPlanned();
  }

  const splitAction =
    blockCount === undefined
      ? undefined
      : {
          label: `Use ${blockCount} blocks`,
          onPress: (): void => fillGrid(balanceGame({ ...game, blockCount })),
        };

  return (
    <ScreenFooter>
      {isBlocked && tab === 'players' && <Banner message={BLOCKED_PLAN_MESSAGE} />}
      {warning && <Banner message={warning.message} action={splitAction} />}
      <ButtonRow>
        <Button
          label="Pick by merit"
          variant="secondary"
          isDisabled={isBlocked}
          onPress={() => fillGrid(planGameByMerit(game))}
          className="grow"
        />
        <Button
          label="Balance minutes"
          isDisabled={isBlocked}
          onPress={() => fillGrid(balanceGame(game))}
          className="grow"
        />
      </ButtonRow>
    </ScreenFooter>
  );
}
