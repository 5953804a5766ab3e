import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { NewGameSheet } from '@/components/game/NewGameSheet';
import { ConfirmDialog } from '@/components/shared/ConfirmDialog';
import { OptionsSheet } from '@/components/shared/OptionsSheet';
import { IconButton } from '@/components/ui/IconButton';
import type { SquadRecord } from '@/domain/schemas/squad';
import { formatCount } from '@/domain/text';
import { useAppDispatch, useAppSelector } from '@/hooks/storeHooks';
import { selectSquadGameCount } from '@/store/games/gameSelectors';
import { squadRemoved } from '@/store/squads/squadsSlice';

/** The "⋯" button of a squad, with the overlays that it opens. */
export function SquadMenu({ squad }: { squad: SquadRecord }): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const gameCount = useAppSelector((state) => selectSquadGameCount(state, squad.id));
  const [overlay, setOverlay] = useState<'options' | 'newGame' | 'delete' | null>(null);

  function closeOverlay(): void {
    setOverlay(null);
  }

  function handleDelete(): void {
    // The previous screen can be one of the games that this deletes.
    navigation.dispatch(StackActions.popToTop());
    dispatch(squadRemoved(squad.id));
  }

  const contents = `${formatCount(squad.players.length, 'player')} and ${formatCount(gameCount, 'game')}`;
  return (
    <>
      <IconButton
        icon="dots-horizontal"
        label="Squad options"
        onPress={() => setOverlay('options')}
      />
      <OptionsSheet
        isOpen={overlay === 'options'}
        title={squad.name}
        onClose={closeOverlay}
        options={[
          { icon: 'calendar-plus', label: 'Plan a game', onPress: () => setOverlay('newGame') },
          {
            icon: 'chart-bar',
            label: 'Season minutes',
            onPress: () => navigation.navigate('Season', { squadId: squad.id }),
          },
          {
            icon: 'trash-can-outline',
            label: 'Delete squad',
            isDestructive: true,
            onPress: () => setOverlay('delete'),
          },
        ]}
      />
      {overlay === 'newGame' && <NewGameSheet initialSquad={squad} onClose={closeOverlay} />}
      <ConfirmDialog
        isOpen={overlay === 'delete'}
        title={`Delete ${squad.name}?`}
        message={`This deletes its ${contents}. Your plays stay as they are.`}
        confirmLabel="Delete"
        isDestructive
        onConfirm={handleDelete}
        onCancel={closeOverlay}
      />
    </>
  );
}
