import { type ReactElement, useState } from 'react';

import { ButtonRow } from '@/components/layout/ButtonRow';
import { ConfirmDialog } from '@/components/shared/ConfirmDialog';
import { Button } from '@/components/ui/Button';
import { TextField } from '@/components/ui/TextField';
import { MAX_OPTION_NAME_LENGTH } from '@/domain/limits';
import { moveOption, renameOption } from '@/domain/play/optionEdits';
import type { Play } from '@/domain/schemas/play';
import { formatCount } from '@/domain/text';
import { useAppDispatch } from '@/hooks/storeHooks';
import { editPlay } from '@/store/board/editThunks';
import { deleteOption } from '@/store/board/sceneThunks';

import { DraftSheet } from './DraftSheet';
import { useLineInput } from './useLineInput';

interface OptionSheetProps {
  play: Play;
  option: Play['options'][number];
  onClose: () => void;
}

export function OptionSheet({ play, option, onClose }: OptionSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const { line: name, isValid, fieldProps } = useLineInput(option.name, MAX_OPTION_NAME_LENGTH);
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const { options, scenes } = play;
  const optionIndex = options.indexOf(option);
  const sceneCount = scenes.filter(({ optionId }) => optionId === option.id).length;

  function saveName(): void {
    dispatch(editPlay((openPlay) => renameOption(openPlay, option.id, name || option.name)));
  }

  function handleMove(toIndex: number): void {
    dispatch(editPlay((openPlay) => moveOption(openPlay, optionIndex, toIndex)));
  }

  function handleDelete(): void {
    onClose();
    dispatch(deleteOption(option.id));
  }

  return (
    <>
      <DraftSheet
        title={`Option ${optionIndex + 1} of ${options.length}`}
        isValid={isValid}
        onSave={saveName}
        onClose={onClose}
        destructiveAction={{ label: 'Delete option', onPress: () => setIsConfirmingDelete(true) }}
      >
        <TextField label="Name" placeholder="Hit the roll" selectTextOnFocus {...fieldProps} />
        <ButtonRow>
          <Button
            label="Earlier"
            accessibilityLabel="Move earlier"
            variant="secondary"
            className="grow"
            isDisabled={optionIndex === 0}
            onPress={() => handleMove(optionIndex - 1)}
          />
          <Button
            label="Later"
            accessibilityLabel="Move later"
            variant="secondary"
            className="grow"
            isDisabled={optionIndex === options.length - 1}
            onPress={() => handleMove(optionIndex + 1)}
          />
        </ButtonRow>
      </DraftSheet>
      <ConfirmDialog
        isOpen={isConfirmingDelete}
        title={`Delete ${option.name}?`}
        message={`This deletes its ${formatCount(sceneCount, 'scene')}. The shared scenes stay.`}
        confirmLabel="Delete"
        isDestructive
        onConfirm={handleDelete}
        onCancel={() => setIsConfirmingDelete(false)}
      />
    </>
  );
}
