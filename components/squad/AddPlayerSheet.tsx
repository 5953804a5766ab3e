import { useRef, useState, type ReactElement } from 'react';
import type { TextInput } from 'react-native';

import { ButtonRow } from '@/components/layout/ButtonRow';
import { FormSheet } from '@/components/shared/FormSheet';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import type { SquadRecord } from '@/domain/schemas/squad';
import { createSquadPlayer } from '@/domain/squad/createSquad';
import type { PlayerFields } from '@/domain/squad/playerDraft';
import { DEFAULT_MERIT, getLeastUsedPosition } from '@/domain/squad/players';
import { formatCount } from '@/domain/text';
import { useAppDispatch } from '@/hooks/storeHooks';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { playersAdded } from '@/store/squads/squadsSlice';

import { MeritField } from './MeritStars';
import { PlayerFormFields } from './PlayerFormFields';
import { usePlayerForm } from './usePlayerForm';

interface AddPlayerSheetProps {
  squad: SquadRecord;
  onClose: () => void;
}

export function AddPlayerSheet({ squad, onClose }: AddPlayerSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const nameInputRef = useRef<TextInput>(null);
  const [statusText, setStatusText] = useState<string | null>(null);
  const position = getLeastUsedPosition(squad.players);
  const form = usePlayerForm(
    { name: '', numberText: '', position, merit: DEFAULT_MERIT },
    squad.players,
  );
  useAnnouncement(statusText);

  function addPlayer(fields: PlayerFields): void {
    dispatch(playersAdded({ squadId: squad.id, players: [createSquadPlayer(squad.id, fields)] }));
  }

  function handleSave(): void {
    form.submitDraft((fields) => {
      addPlayer(fields);
      onClose();
    });
  }

  function handleSaveAndContinue(): void {
    form.submitDraft((fields) => {
      addPlayer(fields);
      form.resetDraft();
      setStatusText(`${fields.name} added · ${formatCount(squad.players.length + 1, 'player')}`);
      nameInputRef.current?.focus();
    });
  }

  const isFormEmpty = statusText !== null && !form.isDirty;
  return (
    <FormSheet
      title="Add player"
      hasUnsavedInput={form.isDirty}
      onClose={onClose}
      footer={
        <>
          {statusText !== null && (
            <Text weight="medium" colour="success" numberOfLines={1}>
              {statusText}
            </Text>
          )}
          <ButtonRow>
            <Button
              label={isFormEmpty ? 'Done' : 'Save'}
              variant="secondary"
              onPress={isFormEmpty ? onClose : handleSave}
              className="grow"
            />
            <Button label="Save and add another" onPress={handleSaveAndContinue} className="grow" />
          </ButtonRow>
        </>
      }
    >
      <PlayerFormFields
        form={form}
        onSubmit={handleSaveAndContinue}
        nameInputRef={nameInputRef}
        autoFocusField="name"
      />
      <MeritField merit={form.draft.merit} onChange={(merit) => form.updateDraft({ merit })} />
    </FormSheet>
  );
}
