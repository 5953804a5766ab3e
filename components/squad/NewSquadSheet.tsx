import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { FormSheet } from '@/components/shared/FormSheet';
import { Button } from '@/components/ui/Button';
import { ColourPicker } from '@/components/ui/ColourPicker';
import { TextField } from '@/components/ui/TextField';
import { colourSwatches } from '@/constants/theme';
import { createSquad } from '@/domain/squad/createSquad';
import { parseSquadName } from '@/domain/squad/names';
import { useAppDispatch } from '@/hooks/storeHooks';
import { squadAdded } from '@/store/squads/squadsSlice';

/** Creates a squad and opens it. */
export function NewSquadSheet({ onClose }: { onClose: () => void }): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const [nameText, setNameText] = useState('');
  const [colour, setColour] = useState<string>(colourSwatches[0].hex);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const nameResult = parseSquadName(nameText);

  function handleCreate(): void {
    setHasSubmitted(true);
    if (!nameResult.ok) return;
    const squad = createSquad({ name: nameResult.value, colour });
    dispatch(squadAdded(squad));
    onClose();
    navigation.navigate('SquadEdit', { squadId: squad.id });
  }

  return (
    <FormSheet
      title="New squad"
      hasUnsavedInput={nameText.trim() !== ''}
      onClose={onClose}
      footer={<Button label="Create squad" onPress={handleCreate} />}
    >
      <TextField
        label="Team name"
        value={nameText}
        error={hasSubmitted && !nameResult.ok ? nameResult.failure : null}
        onChangeText={setNameText}
        autoFocus
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={handleCreate}
      />
      <ColourPicker label="Team colour" value={colour} onChange={setColour} />
    </FormSheet>
  );
}
