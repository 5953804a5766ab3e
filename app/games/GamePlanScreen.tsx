import { useCallback, useState, type ReactElement } from 'react';

import type { RootScreenProps } from '@/app/navigation/routes';
import { GameMenu } from '@/components/game/GameMenu';
import { PlanBody, type PlanTab } from '@/components/game/PlanBody';
import { PlanFooter } from '@/components/game/PlanFooter';
import { DetailHeader } from '@/components/layout/DetailHeader';
import { Screen } from '@/components/layout/Screen';
import { IconButton } from '@/components/ui/IconButton';
import { getPlanState } from '@/domain/rotation/planState';
import { useAppDispatch, useAppSelector } from '@/hooks/storeHooks';
import { selectCanUndoGameEdit } from '@/store/games/gameSelectors';
import { undoGameEdit } from '@/store/games/gameThunks';

export function GamePlanScreen({ route }: RootScreenProps<'GamePlan'>): ReactElement | null {
  const { gameId } = route.params;
  const dispatch = useAppDispatch();
  const game = useAppSelector((state) => state.games[gameId]);
  const squad = useAppSelector((state) => game && state.squads[game.squadId]);
  const canUndo = useAppSelector((state) => selectCanUndoGameEdit(state, gameId));
  // A new plan starts with availability.
  const [tab, setTab] = useState<PlanTab>(
    game && getPlanState(game).type === 'empty' ? 'players' : 'rotation',
  );
  const showRotation = useCallback(() => setTab('rotation'), []);

  // A deleted game's screen stays mounted until its exit transition ends.
  if (!game || !squad) return null;
  return (
    <Screen>
      <DetailHeader title={`vs ${game.opponent}`}>
        <IconButton
          icon="undo"
          label="Undo"
          isDisabled={!canUndo}
          onPress={() => dispatch(undoGameEdit(gameId))}
        />
        <GameMenu game={game} squad={squad} />
      </DetailHeader>
      <PlanBody game={game} squad={squad} tab={tab} onChangeTab={setTab} />
      <PlanFooter
        gameId={gameId}
        isBlocked={getPlanState(game).type === 'blocked'}
        onPlanned={showRotation}
      />
    </Screen>
  );
}
