import { type ReactElement, useState } from 'react';

import { DraftSheet } from '@/components/board/DraftSheet';
import { ButtonRow } from '@/components/layout/ButtonRow';
import { Button } from '@/components/ui/Button';
import { Stepper } from '@/components/ui/Stepper';
import { TextField } from '@/components/ui/TextField';
import { getItem } from '@/domain/arrays';
import { MAX_NOTE_LENGTH, MAX_PACE_MS, MIN_PACE_MS } from '@/domain/limits';
import { duplicateScene, removeScene, setSceneDetails } from '@/domain/play/sceneEdits';
import type { Scene } from '@/domain/schemas/play';
import { useAppDispatch } from '@/hooks/storeHooks';
import { useProGate } from '@/hooks/useProGate';
import { editPlay, reorderScene } from '@/store/board/editThunks';

import { formatSeconds } from './formatSeconds';

const DURATION_INCREMENT_MS = 250;

interface SceneSheetProps {
  scenes: Scene[];
  sceneIndex: number;
  onClose: () => void;
}

export function SceneSheet({ scenes, sceneIndex, onClose }: SceneSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const runGatedAction = useProGate();
  const scene = getItem(scenes, sceneIndex);
  const [noteText, setNoteText] = useState(scene.note);
  const [durationMs, setDurationMs] = useState(scene.durationMs);
  const note = noteText.trim();
  const isValid = note.length <= MAX_NOTE_LENGTH;

  function saveDetails(): void {
    dispatch(editPlay((play) => setSceneDetails(play, sceneIndex, { note, durationMs })));
  }

  function handleMove(toIndex: number): void {
    saveDetails();
    onClose();
    dispatch(reorderScene(sceneIndex, toIndex));
  }

  function handleDuplicate(): void {
    saveDetails();
    onClose();
    runGatedAction({ type: 'duplicateScene' }, () =>
      dispatch(editPlay(duplicateScene, { nextSceneIndex: sceneIndex + 1 })),
    );
  }

  function handleDelete(): void {
    onClose();
    dispatch(editPlay(removeScene));
  }

  return (
    <DraftSheet
      title={`Scene ${sceneIndex + 1} of ${scenes.length}`}
      isValid={isValid}
      onSave={saveDetails}
      onClose={onClose}
      secondaryButton={
        <Button
          label="Delete scene"
          variant="danger-secondary"
          className="grow"
          isDisabled={scenes.length === 1}
          onPress={handleDelete}
        />
      }
    >
      <TextField
        label="Note"
        multiline
        placeholder="What should the players look for?"
        value={noteText}
        onChangeText={setNoteText}
        error={
          isValid
            ? undefined
            : `A note holds up to ${MAX_NOTE_LENGTH} characters. This one has ${note.length}.`
        }
      />
      <Stepper
        label="Time per step"
        value={durationMs}
        min={MIN_PACE_MS}
        max={MAX_PACE_MS}
        step={DURATION_INCREMENT_MS}
        formatValue={formatSeconds}
        onChange={setDurationMs}
      />
      <ButtonRow>
        <Button
          label="Earlier"
          accessibilityLabel="Move earlier"
          icon="arrow-left"
          variant="secondary"
          className="grow"
          isDisabled={!isValid || sceneIndex === 0}
          onPress={() => handleMove(sceneIndex - 1)}
        />
        <Button
          label="Later"
          accessibilityLabel="Move later"
          icon="arrow-right"
          variant="secondary"
          className="grow"
          isDisabled={!isValid || sceneIndex === scenes.length - 1}
          onPress={() => handleMove(sceneIndex + 1)}
        />
        <Button
          label="Duplicate"
          accessibilityLabel="Duplicate scene"
          icon="content-copy"
          variant="secondary"
          className="grow"
          isDisabled={!isValid}
          onPress={handleDuplicate}
        />
      </ButtonRow>
    </DraftSheet>
  );
}
