import { useState, type ReactElement } from 'react';

import { ButtonRow } from '@/components/layout/ButtonRow';
import { ConfirmDialog } from '@/components/shared/ConfirmDialog';
import { FormSheet } from '@/components/shared/FormSheet';
import { Button } from '@/components/ui/Button';
import type { Player, SquadRecord } from '@/domain/schemas/squad';
import { formatCount } from '@/domain/text';
import { useAppDispatch, useAppSelector } from '@/hooks/storeHooks';
import { selectPlayerGameCount } from '@/store/games/gameSelectors';
import { playerChanged, playerRemoved } from '@/store/squads/squadsSlice';

import { MeritField } from './MeritStars';
import { PlayerFormFields } from './PlayerFormFields';
import { usePlayerForm } from './usePlayerForm';

interface EditPlayerSheetProps {
  squad: SquadRecord;
  player: Player;
  onClose: () => void;
}

export function EditPlayerSheet({ squad, player, onClose }: EditPlayerSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const gameCount = useAppSelector((state) => selectPlayerGameCount(state, player.id));
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const { name, number, position, merit } = player;
  const form = usePlayerForm(
    { name, numberText: String(number), position, merit },
    squad.players.filter(({ id }) => id !== player.id),
  );

  function handleSave(): void {
    form.submitDraft((fields) => {
      dispatch(playerChanged({ ...player, ...fields }));
      onClose();
    });
  }

  function handleDelete(): void {
    dispatch(playerRemoved({ squadId: squad.id, playerId: player.id }));
    onClose();
  }

  const effect =
    gameCount === 0
      ? 'No games change.'
      : `This removes them from ${formatCount(gameCount, 'game')}.`;
  return (
    <>
      <FormSheet
        title="Edit player"
        hasUnsavedInput={form.isDirty}
        onClose={onClose}
        footer={
          <ButtonRow>
            <Button
              label="Delete player"
              variant="danger-secondary"
              onPress={() => setIsConfirmingDelete(true)}
              className="grow"
            />
            <Button label="Save" onPress={handleSave} className="grow-[4]" />
          </ButtonRow>
        }
      >
        <PlayerFormFields form={form} onSubmit={handleSave} />
        <MeritField
          merit={form.draft.merit}
          onChange={(value) => form.updateDraft({ merit: value })}
        />
      </FormSheet>
      <ConfirmDialog
        isOpen={isConfirmingDelete}
        title={`Delete ${name}?`}
        message={`${effect} Your plays stay as they are.`}
        confirmLabel="Delete"
        isDestructive
        onConfirm={handleDelete}
        onCancel={() => setIsConfirmingDelete(false)}
      />
    </>
  );
}
