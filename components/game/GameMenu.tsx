import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { ConfirmDialog } from '@/components/shared/ConfirmDialog';
import { OptionsSheet } from '@/components/shared/OptionsSheet';
import { IconButton } from '@/components/ui/IconButton';
import { applyGameSettings, type GameSettings } from '@/domain/game/gameSettings';
import { getPlanState } from '@/domain/rotation/planState';
import { formatRotationText } from '@/domain/rotation/rotationText';
import type { GameRecord } from '@/domain/schemas/game';
import type { SquadRecord } from '@/domain/schemas/squad';
import { useAppDispatch } from '@/hooks/storeHooks';
import { useServices } from '@/hooks/useServices';
import { gameRemoved } from '@/store/games/gamesSlice';
import { editGame } from '@/store/games/gameThunks';

import { GameFormSheet } from './GameFormSheet';

interface GameMenuProps {
  game: GameRecord;
  squad: SquadRecord;
}

/** The "⋯" button of a game, with the overlays that it opens. */
export function GameMenu({ game, squad }: GameMenuProps): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { sharing, notifications } = useServices();
  const [overlay, setOverlay] = useState<'options' | 'edit' | 'delete' | null>(null);
  const { opponent, date, format, periods, periodMinutes, blockCount } = game;
  const planType = getPlanState(game).type;

  function closeOverlay(): void {
    setOverlay(null);
  }

  async function copyRotation(): Promise<void> {
    const text = formatRotationText(game, squad);
    try {
      await sharing.copyText(text);
      notifications.showNotice({
        kind: 'success',
        title: 'Rotation copied',
        message: 'Paste it into your team chat.',
      });
    } catch {
      notifications.showNotice({
        kind: 'error',
        title: "Can't copy the rotation",
        message: 'Try again.',
      });
    }
  }

  function handleEdit(nextSquad: SquadRecord, settings: GameSettings): void {
    dispatch(editGame(game.id, (current) => applyGameSettings(current, nextSquad, settings)));
  }

  function handleDelete(): void {
    navigation.goBack();
    dispatch(gameRemoved(game.id));
  }

  return (
    <>
      <IconButton
        icon="dots-horizontal"
        label="Game options"
        onPress={() => setOverlay('options')}
      />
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
            onPress: () => void copyRotation(),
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
          mode="edit"
          initialSquad={squad}
          initialSettings={{ opponent, date, format, periods, periodMinutes, blockCount }}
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
