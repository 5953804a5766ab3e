import type { ReactElement } from 'react';

import { BottomSheet } from '@/components/shared/BottomSheet';
import { Button } from '@/components/ui/Button';
import { ColourPicker } from '@/components/ui/ColourPicker';
import { Field } from '@/components/ui/Field';
import { ToggleGroup } from '@/components/ui/ToggleGroup';
import { restyleDrawing } from '@/domain/play/drawingEdits';
import type { Drawing } from '@/domain/schemas/play';
import { DEFAULT_DRAWING_STYLE, type DrawingStyle } from '@/domain/tools/tool';
import { useAppDispatch, useAppSelector } from '@/hooks/storeHooks';
import { styleChanged } from '@/store/board/boardSlice';
import { editPlay } from '@/store/board/editThunks';

const WIDTH_OPTIONS = [
  { value: 1.25, label: 'Thin' },
  { value: DEFAULT_DRAWING_STYLE.width, label: 'Medium' },
  { value: 3.5, label: 'Thick' },
];

interface LineStyleSheetProps {
  /** The drawing to restyle. Without one, the sheet sets the style of the drawings that follow. */
  drawing?: Drawing;
  onClose: () => void;
}

export function LineStyleSheet({ drawing, onClose }: LineStyleSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const style = useAppSelector((state) => drawing ?? state.board.style);

  function changeStyle(changes: Partial<DrawingStyle>): void {
    if (drawing) {
      dispatch(
        editPlay((play, sceneIndex) => restyleDrawing(play, sceneIndex, drawing.id, changes)),
      );
    } else dispatch(styleChanged(changes));
  }

  return (
    <BottomSheet
      isOpen
      title={drawing ? 'Edit drawing' : 'Colour and width'}
      onClose={onClose}
      footer={<Button label="Done" onPress={onClose} />}
    >
      <ColourPicker
        label="Colour"
        value={style.colour}
        onChange={(colour) => changeStyle({ colour })}
      />
      <Field label="Width">
        <ToggleGroup
          label="Width"
          options={WIDTH_OPTIONS}
          value={style.width}
          onChange={(width) => changeStyle({ width })}
        />
      </Field>
    </BottomSheet>
  );
}
