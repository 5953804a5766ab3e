import { type ReactElement, useState } from 'react';

import { ButtonRow } from '@/components/layout/ButtonRow';
import { ConfirmDialog } from '@/components/shared/ConfirmDialog';
import { Button } from '@/components/ui/Button';
import { TextField } from '@/components/ui/TextField';
import { MIN_TOUCH_TARGET } from '@/constants/layout';
import { getItem } from '@/domain/arrays';
import { MAX_NOTE_LENGTH } from '@/domain/limits';
import { canAddOption } from '@/domain/play/optionEdits';
import {
  canMoveScene,
  canRemoveScene,
  duplicateScene,
  setSceneDetails,
} from '@/domain/play/sceneEdits';
import type { GatedAction } from '@/domain/pro/proGate';
import type { Play } from '@/domain/schemas/play';
import { useAppDispatch, useAppSelector } from '@/hooks/storeHooks';
import { useProGate } from '@/hooks/useProGate';
import { selectSceneTitle } from '@/store/board/boardSelectors';
import { editPlay } from '@/store/board/editThunks';
import {
  deleteCurrentScene,
  insertNextScene,
  reorderScene,
  startOption,
} from '@/store/board/sceneThunks';
import type { AppThunk } from '@/store/store';

import { ActionList } from './ActionList';
import { DraftSheet } from './DraftSheet';
import { PaceStepper } from './PaceStepper';

function describeSceneRemoval({ scenes, options }: Play, sceneIndex: number): string {
  const { optionId } = getItem(scenes, sceneIndex);
  const option = options.find(({ id }) => id === optionId);
  const isOnlyScene = scenes.filter((scene) => scene.optionId === optionId).length === 1;
  return option && isOnlyScene
    ? `It is the only scene of ${option.name}, so that option goes too.`
    : 'Its drawings and its note go with it.';
}

interface SceneSheetProps {
  play: Play;
  sceneIndex: number;
  onClose: () => void;
}

export function SceneSheet({ play, sceneIndex, onClose }: SceneSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const runGatedAction = useProGate();
  const title = useAppSelector(selectSceneTitle);
  const scene = getItem(play.scenes, sceneIndex);
  const [noteText, setNoteText] = useState(scene.note);
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const note = noteText.trim();
  const isValid = note.length <= MAX_NOTE_LENGTH;

  function saveNote(): void {
    dispatch(editPlay((openPlay) => setSceneDetails(openPlay, sceneIndex, { note })));
  }

  function changePace(durationMs: number): void {
    dispatch(
      editPlay((openPlay) => setSceneDetails(openPlay, sceneIndex, { durationMs }), {
        mergeKey: `pace ${scene.id}`,
      }),
    );
  }

  function closeWithEdit(edit: AppThunk, gatedAction?: GatedAction): void {
    if (isValid) saveNote();
    onClose();
    if (gatedAction) runGatedAction(gatedAction, () => dispatch(edit));
    else dispatch(edit);
  }

  return (
    <>
      <DraftSheet
        title={title}
        isValid={isValid}
        onSave={saveNote}
        onClose={onClose}
        destructiveAction={{
          label: 'Delete scene',
          isDisabled: !canRemoveScene(play, sceneIndex),
          onPress: () => setIsConfirmingDelete(true),
        }}
      >
        <ActionList play={play} sceneIndex={sceneIndex} />
        <TextField
          label="Note"
          multiline
          placeholder="Add a coaching point"
          style={{ minHeight: MIN_TOUCH_TARGET }}
          value={noteText}
          onChangeText={setNoteText}
          error={
            isValid
              ? undefined
              : `A note holds up to ${MAX_NOTE_LENGTH} characters. This one has ${note.length}.`
          }
        />
        <PaceStepper paceMs={scene.durationMs} onChange={changePace} />
        <ButtonRow>
          <Button
            label="Earlier"
            accessibilityLabel="Move earlier"
            variant="secondary"
            className="grow"
            isDisabled={!isValid || !canMoveScene(play, sceneIndex, sceneIndex - 1)}
            onPress={() => closeWithEdit(reorderScene(sceneIndex, sceneIndex - 1))}
          />
          <Button
            label="Later"
            accessibilityLabel="Move later"
            variant="secondary"
            className="grow"
            isDisabled={!isValid || !canMoveScene(play, sceneIndex, sceneIndex + 1)}
            onPress={() => closeWithEdit(reorderScene(sceneIndex, sceneIndex + 1))}
          />
          <Button
            label="Duplicate"
            accessibilityLabel="Duplicate scene"
            variant="secondary"
            className="grow"
            isDisabled={!isValid}
            onPress={() =>
              closeWithEdit(insertNextScene(duplicateScene), { type: 'duplicateScene' })
            }
          />
        </ButtonRow>
        {canAddOption(play, sceneIndex) && (
          <Button
            label="Add an option after this scene"
            icon="source-branch"
            variant="secondary"
            isDisabled={!isValid}
            onPress={() => closeWithEdit(startOption(), { type: 'addOption' })}
          />
        )}
      </DraftSheet>
      <ConfirmDialog
        isOpen={isConfirmingDelete}
        title="Delete this scene?"
        message={describeSceneRemoval(play, sceneIndex)}
        confirmLabel="Delete"
        isDestructive
        onConfirm={() => closeWithEdit(deleteCurrentScene())}
        onCancel={() => setIsConfirmingDelete(false)}
      />
    </>
  );
}
