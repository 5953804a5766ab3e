import { type ReactElement, useId, useState } from 'react';

import { ColourPicker } from '@/components/ui/ColourPicker';
import { TextField } from '@/components/ui/TextField';
import { MAX_TEXT_LENGTH } from '@/domain/limits';
import { addText, restyleDrawing } from '@/domain/play/drawingEdits';
import type { Drawing, Play, Point } from '@/domain/schemas/play';
import { useAppDispatch, useAppSelector } from '@/hooks/storeHooks';
import { editPlay } from '@/store/board/editThunks';
import { deleteSelectedDrawing } from '@/store/board/selectionThunks';

import { DraftSheet } from './DraftSheet';
import { useLineInput } from './useLineInput';

interface TextDetails {
  text: string;
  colour: string;
}

interface TextSheetProps {
  title: string;
  initialDetails: TextDetails;
  onSave: (details: TextDetails) => void;
  onClose: () => void;
}

function TextSheet({ title, initialDetails, onSave, onClose }: TextSheetProps): ReactElement {
  const { line, isValid, fieldProps } = useLineInput(initialDetails.text, MAX_TEXT_LENGTH);
  const [colour, setColour] = useState(initialDetails.colour);
  return (
    <DraftSheet
      title={title}
      isValid={isValid}
      onSave={() => onSave({ text: line, colour })}
      onClose={onClose}
    >
      <TextField label="Text" placeholder="Swap lines" autoFocus {...fieldProps} />
      <ColourPicker label="Colour" value={colour} onChange={setColour} />
    </DraftSheet>
  );
}

interface NewTextSheetProps {
  play: Play;
  centre: Point;
  onClose: () => void;
}

export function NewTextSheet({ play, centre, onClose }: NewTextSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const style = useAppSelector((state) => state.board.style);
  // A draft can be saved more than once, and each save replaces the last.
  const [initialPlay] = useState(play);
  const mergeKey = useId();

  function saveText(details: TextDetails): void {
    if (details.text === '') return;
    dispatch(
      editPlay(
        (_, sceneIndex) => addText(initialPlay, sceneIndex, centre, { ...style, ...details }),
        { mergeKey },
      ),
    );
  }

  return (
    <TextSheet
      title="Add text"
      initialDetails={{ text: '', colour: style.colour }}
      onSave={saveText}
      onClose={onClose}
    />
  );
}

interface EditTextSheetProps {
  drawing: Drawing;
  onClose: () => void;
}

/** Emptying the text deletes it. */
export function EditTextSheet({ drawing, onClose }: EditTextSheetProps): ReactElement {
  const dispatch = useAppDispatch();

  function saveText(details: TextDetails): void {
    if (details.text === '') {
      dispatch(deleteSelectedDrawing());
      onClose();
    } else {
      dispatch(
        editPlay((play, sceneIndex) => restyleDrawing(play, sceneIndex, drawing.id, details)),
      );
    }
  }

  return (
    <TextSheet
      title="Edit text"
      initialDetails={{ text: drawing.text ?? '', colour: drawing.colour }}
      onSave={saveText}
      onClose={onClose}
    />
  );
}
