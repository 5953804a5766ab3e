import type { ReactElement } from 'react';
import { View } from 'react-native';

import { BottomSheet } from '@/components/shared/BottomSheet';
import { Button } from '@/components/ui/Button';
import { ColourPicker } from '@/components/ui/ColourPicker';
import { Field } from '@/components/ui/Field';
import { ToggleGroup } from '@/components/ui/ToggleGroup';
import { isArrowType } from '@/domain/actions/drawingTypes';
import { restyleDrawing } from '@/domain/play/drawingEdits';
import type { Drawing } from '@/domain/schemas/play';
import { DEFAULT_DRAWING_STYLE } from '@/domain/tools/tool';
import { useAppDispatch, useAppSelector } from '@/hooks/storeHooks';
import { selectCurrentStyle, selectSelectedDrawing } from '@/store/board/boardSelectors';
import { styleChanged } from '@/store/board/boardSlice';
import { editPlay } from '@/store/board/editThunks';

import { ToolButton } from './ToolButton';
import { ARROW_TOOL_OPTIONS } from './toolOptions';

const TYPE_BUTTON_WIDTH = 56;
const WIDTH_OPTIONS = [
  { value: 1.25, label: 'Thin' },
  { value: DEFAULT_DRAWING_STYLE.width, label: 'Medium' },
  { value: 3.5, label: 'Thick' },
];

/** Restyles the selected drawing, or else sets the style of the drawings that follow. */
export function LineStyleSheet({ onClose }: { onClose: () => void }): ReactElement {
  const dispatch = useAppDispatch();
  const drawing = useAppSelector(selectSelectedDrawing);
  const style = useAppSelector(selectCurrentStyle);

  function changeStyle(changes: Partial<Pick<Drawing, 'type' | 'colour' | 'width'>>): void {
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
      {drawing && isArrowType(drawing.type) && (
        <Field label="Type">
          <View role="radiogroup" aria-label="Type" className="flex-row justify-between">
            {ARROW_TOOL_OPTIONS.map(({ toolId, ...option }) => (
              <ToolButton
                key={toolId}
                {...option}
                width={TYPE_BUTTON_WIDTH}
                isSelected={toolId === drawing.type}
                onPress={() => changeStyle({ type: toolId })}
              />
            ))}
          </View>
        </Field>
      )}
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
