import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { ConfirmDialog } from '@/components/shared/ConfirmDialog';
import { OptionsSheet } from '@/components/shared/OptionsSheet';
import { IconButton } from '@/components/ui/IconButton';
import { applyGameSettings, getGameSettings, type GameSettings } from '@/domain/game/gameSettings';
import { formatRotationText } from '@/domain/game/rotationText';
import { getPlanState } from '@/domain/rotation/planState';
import type { SquadRecord } from '@/domain/schemas/squad';
import { useAppDispatch, useAppSelector } from '@/hooks/storeHooks';
import { gameRemoved } from '@/store/games/gamesSlice';
import { editGame } from '@/store/games/gameThunks';

import { GameFormSheet } from './GameFormSheet';
import { useCopyText } from './useCopyText';

interface GameMenuProps {
  gameId: string;
  squad: SquadRecord;
}

type GameOverlay = 'options' | 'edit' | 'delete';

/** The "⋯" button of a game, with the overlays that it opens. */
export function GameMenu(props: GameMenuProps): ReactElement {
  const [overlay, setOverlay] = useState<GameOverlay | null>(null);
  return (
    <>
      <IconButton
        icon="dots-horizontal"
        label="Game options"
        onPress={() => setOverlay('options')}
      />
      {overlay && <GameOverlays {...props} overlay={overlay} setOverlay={setOverlay} />}
    </>
  );
}

interface GameOverlaysProps extends GameMenuProps {
  overlay: GameOverlay;
  setOverlay: (overlay: GameOverlay | null) => void;
}

function GameOverlays({
  gameId,
  squad,
  overlay,
  setOverlay,
}: GameOverlaysProps): ReactElement | null {
  const dispatch = useAppDispatch();
  const game = useAppSelector((state) => state.games[gameId]);
  const navigation = useNavigation();
  const copyText = useCopyText('Rotation');
  if (!game) return null;

  const { opponent } = game;
  const planType = getPlanState(game).type;

  function closeOverlay(): void {
    setOverlay(null);
  }

  function handleEdit(nextSquad: SquadRecord, settings: GameSettings): void {
    dispatch(editGame(gameId, (current) => applyGameSettings(current, nextSquad, settings)));
  }

  function handleDelete(): void {
    navigation.goBack();
    dispatch(gameRemoved(gameId));
  }

  return (
    <>
      <OptionsSheet
        isOpen={overlay === 'options'}
        title={`vs ${opponent}`}
        onClose={closeOverlay}
        options={[
          {
            icon: 'content-copy',
            label: 'Copy rotation',
            description: 'As text for a team chat',
            isDisabled: planType === 'empty' || planType === 'blocked',
            onPress: () => void copyText(formatRotationText(game, squad)),
          },
          {
            icon: 'chart-bar',
            label: 'Season minutes',
            description: 'Who is ahead, and who is behind',
            onPress: () => navigation.navigate('Season', { squadId: squad.id }),
          },
          {
            icon: 'pencil-outline',
            label: 'Edit game',
            description: 'Opponent, date, format and periods',
            onPress: () => setOverlay('edit'),
          },
          {
            icon: 'account-group-outline',
            label: 'Edit squad',
            description: squad.name,
            onPress: () => navigation.navigate('SquadEdit', { squadId: squad.id }),
          },
          {
            icon: 'trash-can-outline',
            label: 'Delete game',
            isDestructive: true,
            onPress: () => setOverlay('delete'),
          },
        ]}
      />
      {overlay === 'edit' && (
        <GameFormSheet
          editedGame={game}
          initialSquad={squad}
          initialSettings={getGameSettings(game)}
          onSubmit={handleEdit}
          onClose={closeOverlay}
        />
      )}
      <ConfirmDialog
        isOpen={overlay === 'delete'}
        title="Delete this game?"
        message={`This deletes the game against ${opponent} and its plan. Your plays stay as they are.`}
        confirmLabel="Delete"
        isDestructive
        onConfirm={handleDelete}
        onCancel={closeOverlay}
      />
    </>
  );
}
