import type { ReactElement } from 'react';

import { FormSheet } from '@/components/shared/FormSheet';
import { Button } from '@/components/ui/Button';
import { TextField } from '@/components/ui/TextField';
import { MAX_PLAY_NAME_LENGTH } from '@/domain/limits';
import { captureFormation } from '@/domain/play/startingFormations';
import type { Play } from '@/domain/schemas/play';
import { useAppDispatch, useAppSelector } from '@/hooks/storeHooks';
import { useServices } from '@/hooks/useServices';
import { formationAdded } from '@/store/formations/formationsSlice';

import { useLineInput } from './useLineInput';

interface FormationSheetProps {
  play: Play;
  sceneIndex: number;
  onClose: () => void;
}

export function FormationSheet({ play, sceneIndex, onClose }: FormationSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const { notifications } = useServices();
  const savedFormations = useAppSelector((state) => state.formations);
  const { line: name, isValid, fieldProps } = useLineInput(play.name, MAX_PLAY_NAME_LENGTH);

  function saveFormation(): void {
    const formation = captureFormation(play, sceneIndex, name || play.name, savedFormations);
    dispatch(formationAdded(formation));
    onClose();
    notifications.showNotice({
      kind: 'success',
      title: 'Formation saved',
      message: `Find ${formation.name} under New play.`,
    });
  }

  return (
    <FormSheet
      title="Save as formation"
      hasUnsavedInput={name !== play.name}
      onClose={onClose}
      footer={<Button label="Save formation" isDisabled={!isValid} onPress={saveFormation} />}
    >
      <TextField
        label="Name"
        hint="New play will offer the positions that this scene starts from."
        selectTextOnFocus
        {...fieldProps}
      />
    </FormSheet>
  );
}
