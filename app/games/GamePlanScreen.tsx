import type { ReactElement } from 'react';
import { shallowEqual } from 'react-redux';

import type { RootScreenProps } from '@/app/navigation/routes';
import { GameMenu } from '@/components/game/GameMenu';
import { PlanBody } from '@/components/game/PlanBody';
import { DetailHeader } from '@/components/layout/DetailHeader';
import { Screen } from '@/components/layout/Screen';
import { IconButton } from '@/components/ui/IconButton';
import { useAppDispatch, useAppSelector } from '@/hooks/storeHooks';
import { selectCanUndoGameEdit, selectGameWithoutLineups } from '@/store/games/gameSelectors';
import { undoGameEdit } from '@/store/games/gameThunks';

/** The parts that show lineups select them themselves, so a new plan renders only those. */
export function GamePlanScreen({ route }: RootScreenProps<'GamePlan'>): ReactElement | null {
  const { gameId } = route.params;
  const game = useAppSelector((state) => selectGameWithoutLineups(state, gameId), shallowEqual);
  const squad = useAppSelector((state) => game && state.squads[game.squadId]);

  // A deleted game's screen stays mounted until its exit transition ends.
  if (!game || !squad) return null;
  return (
    <Screen>
      <DetailHeader title={`vs ${game.opponent}`}>
        <UndoButton gameId={gameId} />
        <GameMenu gameId={gameId} squad={squad} />
      </DetailHeader>
      <PlanBody game={game} squad={squad} />
    </Screen>
  );
}

function UndoButton({ gameId }: { gameId: string }): ReactElement {
  const dispatch = useAppDispatch();
  const canUndo = useAppSelector((state) => selectCanUndoGameEdit(state, gameId));
  return (
    <IconButton
      icon="undo"
      label="Undo"
      isDisabled={!canUndo}
      onPress={() => dispatch(undoGameEdit(gameId))}
    />
  );
}
